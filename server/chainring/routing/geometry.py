"""Lines are (n, 2) arrays of latitude and longitude."""

from typing import NamedTuple

import numpy as np
from valhalla.midgard.utils import decode_polyline

from chainring.rides.metrics import FloatArray
from chainring.rides.metrics.geometry import METERS_PER_DEGREE, calculate_steps
from chainring.rides.polylines import PRECISION

type Bounds = tuple[float, float, float, float]
"""West, south, east and north, in degrees."""


class Waypoint(NamedTuple):
    lat: float
    lon: float
    heading_deg: float | None = None


def decode_line(encoded_line: str, precision: int = PRECISION) -> FloatArray:
    return (
        np.array(decode_polyline(encoded_line, precision, "latlng")).reshape(-1, 2).round(precision)
    )


def calculate_distances(line: FloatArray) -> FloatArray:
    """Return the meters along `line` at each of its points."""
    return np.concatenate([[0], np.hypot(*calculate_steps(line[:, 0], line[:, 1])).cumsum()])


def interpolate_line(line: FloatArray, distances_m: FloatArray) -> FloatArray:
    line_distances_m = calculate_distances(line)
    return np.column_stack([np.interp(distances_m, line_distances_m, axis) for axis in line.T])


def offset_waypoint(origin: Waypoint, east_m: float, north_m: float) -> Waypoint:
    return Waypoint(
        origin.lat + north_m / METERS_PER_DEGREE,
        origin.lon + east_m / (METERS_PER_DEGREE * float(np.cos(np.radians(origin.lat)))),
    )


def do_bounds_intersect(first: Bounds, second: Bounds) -> bool:
    return (
        first[0] <= second[2]
        and second[0] <= first[2]
        and first[1] <= second[3]
        and second[1] <= first[3]
    )
