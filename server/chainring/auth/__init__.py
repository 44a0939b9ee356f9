"""Sign-in codes and sessions."""
