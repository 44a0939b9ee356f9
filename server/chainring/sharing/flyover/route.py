"""The visible part of a ride. The renderer sees nothing else, so it cannot reveal the rest."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray, RideStreams
from chainring.rides.metrics.geometry import METERS_PER_DEGREE, calculate_steps, wrap_longitude
from chainring.rides.metrics.series import interpolate_series, smooth_series
from chainring.sharing.hidden_zone import HiddenZone, find_hidden_positions

MIN_LENGTH_M = 100
MIN_EXTENT_M = 700
MAX_MERCATOR_LAT = 85
POINT_COUNT = 1000
# A longer step is a transfer during a pause, and is not drawn.
MAX_STEP_M = 150
# The most of the route's length that the camera spends on crossing one gap.
MAX_GAP_FRACTION = 0.04
ALTITUDE_WINDOW_POINT_COUNT = 11
# Heights are fractions of the extent. Less relief than FULL_RELIEF_M is drawn lower.
BASE_HEIGHT = 0.022
RELIEF_HEIGHT = 0.11
FULL_RELIEF_M = 250


class RouteTooShortError(ValueError):
    def __init__(self) -> None:
        super().__init__(f"The visible route is shorter than {MIN_LENGTH_M} m")


@dataclass(frozen=True)
class Projection:
    """Web Mercator, scaled to metres east and north of (`lat`, `lon`)."""

    lat: float
    lon: float

    @property
    def world_size_m(self) -> float:
        return 360 * METERS_PER_DEGREE * math.cos(math.radians(self.lat))

    @property
    def mercator_y(self) -> float:
        return math.asinh(math.tan(math.radians(self.lat)))

    def project_positions(self, lat: FloatArray, lon: FloatArray) -> FloatArray:
        x = np.radians(wrap_longitude(lon - self.lon))
        y = np.arcsinh(np.tan(np.radians(lat))) - self.mercator_y
        positions_m: FloatArray = np.column_stack((x, y)) * self.world_size_m / math.tau
        return positions_m

    def unproject_point(self, east_m: float, north_m: float) -> tuple[float, float]:
        y = self.mercator_y + north_m * math.tau / self.world_size_m
        return math.degrees(math.atan(math.sinh(y))), self.lon + east_m * 360 / self.world_size_m


@dataclass(frozen=True, eq=False)
class Route:
    projection: Projection
    extent_m: float
    length_m: float
    points: FloatArray
    """Rows of east, north and drawn height, in metres."""
    is_joined: NDArray[np.bool_]
    """Whether a line joins each point to the next."""
    progress: FloatArray
    """From 0 to 1, in proportion to the camera's travel."""
    alt_m: FloatArray | None
    figure_fractions: FloatArray
    """Rows of distance, ascent and time, each from 0 to 1 over the visible part.

    The true distance at the first visible point would tell how far away the start is.
    """

    def find_step_index(self, progress: float) -> int:
        """Return the index in `is_joined` of the step that contains `progress`."""
        return min(int(self.progress.searchsorted(progress, "right")), len(self.is_joined)) - 1

    def interpolate_values(self, values: FloatArray, progress: FloatArray | float) -> FloatArray:
        """Return the row or rows of `values`, which has one for each point, at `progress`."""
        return np.stack([np.interp(progress, self.progress, column) for column in values.T], -1)


def build_route(streams: RideStreams, zone: HiddenZone | None) -> Route:
    """Raises RouteTooShortError when too little is visible."""
    indices = np.flatnonzero(np.abs(streams.lat) < MAX_MERCATOR_LAT)
    if zone is not None and len(indices) > 0:
        indices = indices[~find_hidden_positions(streams.lat[indices], streams.lon[indices], zone)]
    lat, lon = streams.lat[indices], streams.lon[indices]
    steps_m = np.hypot(*calculate_steps(lat, lon))
    is_joined = (np.diff(indices) == 1) & (steps_m < MAX_STEP_M)
    length_m = float(steps_m[is_joined].sum())
    if length_m < MIN_LENGTH_M:
        raise RouteTooShortError

    travel_m = np.where(is_joined, steps_m, np.minimum(steps_m, MAX_GAP_FRACTION * length_m))
    progress = _accumulate_fraction(travel_m)
    figure_steps = (steps_m, streams.ascent_m[indices[1:]], np.ones(len(steps_m)))
    figure_fractions = [_accumulate_fraction(steps * is_joined) for steps in figure_steps]
    is_kept = _select_points(progress, is_joined)
    is_joined = is_joined[is_kept[:-1]]

    projection = _center_projection(lat, lon)
    positions_m = projection.project_positions(lat[is_kept], lon[is_kept])
    extent_m = max(float(np.ptp(positions_m, axis=0).max()), MIN_EXTENT_M)
    alt_m = _smooth_altitude(streams.alt_m[indices][is_kept], is_joined)
    heights = np.full(len(positions_m), BASE_HEIGHT)
    if alt_m is not None:
        heights += RELIEF_HEIGHT * calculate_relief(alt_m)
    return Route(
        projection=projection,
        extent_m=extent_m,
        length_m=length_m,
        points=np.column_stack((positions_m, heights * extent_m)),
        is_joined=is_joined,
        progress=progress[is_kept],
        alt_m=alt_m,
        figure_fractions=np.column_stack(figure_fractions)[is_kept],
    )


def calculate_relief(alt_m: FloatArray) -> FloatArray:
    """Scale altitudes to at most 1, without turning a flat ride into mountains."""
    relief: FloatArray = (alt_m - alt_m.min()) / max(np.ptp(alt_m), FULL_RELIEF_M)
    return relief


def split_lines(points: FloatArray, is_joined: NDArray[np.bool_]) -> list[FloatArray]:
    return [line for line in np.split(points, np.flatnonzero(~is_joined) + 1) if len(line) > 1]


def _accumulate_fraction(steps: FloatArray) -> FloatArray:
    totals: FloatArray = np.append(0, np.cumsum(steps))
    return totals / (totals[-1] or 1)


def _select_points(progress: FloatArray, is_joined: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Keep about POINT_COUNT evenly spaced points, and both ends of every line."""
    starts_interval = np.diff(np.floor(progress * POINT_COUNT)) > 0
    is_kept: NDArray[np.bool_] = np.append(True, starts_interval | ~is_joined)
    return is_kept | np.append(~is_joined, True)


def _center_projection(lat: FloatArray, lon: FloatArray) -> Projection:
    lon_offsets = wrap_longitude(lon - lon[0])
    center_lon = wrap_longitude(lon[0] + (lon_offsets.min() + lon_offsets.max()) / 2)
    return Projection(float(lat.min() + lat.max()) / 2, float(center_lon))


def _smooth_altitude(alt_m: FloatArray, is_joined: NDArray[np.bool_]) -> FloatArray | None:
    if np.isnan(alt_m).all():
        return None
    indices = np.arange(len(alt_m), dtype=float)
    lines = np.split(interpolate_series(indices, indices, alt_m), np.flatnonzero(~is_joined) + 1)
    return np.concatenate([smooth_series(line, ALTITUDE_WINDOW_POINT_COUNT) for line in lines])
