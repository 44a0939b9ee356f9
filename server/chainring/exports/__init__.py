"""A ZIP of everything that is stored about a user."""
