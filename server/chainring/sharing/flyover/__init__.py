"""Renders a flyover. Only `route` and `captions` load without OpenCV and PyAV."""
