"""Ride upload, storage and analysis."""
