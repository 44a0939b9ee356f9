"""Bike lights and their presets."""
