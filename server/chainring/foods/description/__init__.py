"""Parses a meal's description. `tokens`, `mentions`, `dishes` and `amounts` run in that order."""
