"""Distances between nearby positions."""

import numpy as np

from chainring.rides.metrics.track import FloatArray

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = EARTH_RADIUS_M * np.pi / 180


def wrap_longitude(lon: FloatArray) -> FloatArray:
    return lon - 360 * np.floor((lon + 180) / 360)


def calculate_steps(lat: FloatArray, lon: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the east and north meters between consecutive positions (equirectangular)."""
    east_m = wrap_longitude(np.diff(lon)) * np.cos(np.radians(lat[:-1])) * METERS_PER_DEGREE
    return east_m, np.diff(lat) * METERS_PER_DEGREE
