"""Training blocks."""
