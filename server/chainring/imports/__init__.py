"""Background import of ride files and archives."""
