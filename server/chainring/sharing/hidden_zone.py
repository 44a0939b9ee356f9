"""The circles that a share leaves out. contracts/hidden-zone.json pins the app to the same rule."""

import math
from dataclasses import dataclass
from random import Random

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray
from chainring.rides.metrics.geometry import METERS_PER_DEGREE, wrap_longitude

RADIUS_M = 500.0
MIN_OFFSET_M = 100.0
MAX_OFFSET_M = 250.0


@dataclass(frozen=True)
class HiddenZone:
    """A circle whose centre lies `east_m` and `north_m` from the position that it hides."""

    east_m: float
    north_m: float
    radius_m: float = RADIUS_M


def create_hidden_zone(random: Random) -> HiddenZone:
    # The square root makes the offset uniform over the annulus.
    offset_m = math.sqrt(random.uniform(MIN_OFFSET_M**2, MAX_OFFSET_M**2))
    angle_rad = random.uniform(0, math.tau)
    return HiddenZone(offset_m * math.cos(angle_rad), offset_m * math.sin(angle_rad))


def find_hidden_positions(lat: FloatArray, lon: FloatArray, zone: HiddenZone) -> NDArray[np.bool_]:
    """Mark every position in the circle of the first or of the last one. None may be NaN."""
    is_hidden = np.zeros(len(lat), dtype=bool)
    for end_index in (0, -1):
        meters_per_lon_degree = METERS_PER_DEGREE * math.cos(math.radians(lat[end_index]))
        east_m = wrap_longitude(lon - lon[end_index]) * meters_per_lon_degree
        north_m = (lat - lat[end_index]) * METERS_PER_DEGREE
        is_hidden |= np.hypot(east_m - zone.east_m, north_m - zone.north_m) < zone.radius_m
    return is_hidden
