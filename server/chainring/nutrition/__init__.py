"""Meals and daily fuel targets."""
