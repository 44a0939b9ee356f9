"""The steps that turn any reader's output into a ride, or refuse it."""

from dataclasses import dataclass, replace

import numpy as np

from chainring.rides.files.errors import RideFileError
from chainring.rides.files.speed import MAX_SPEED_MS, has_cycling_speed, select_speed
from chainring.rides.files.sports import is_cycling
from chainring.rides.metrics import (
    MAX_DURATION_S,
    AltitudeSource,
    FloatArray,
    PowerSource,
    RideEvent,
    Track,
)
from chainring.rides.metrics.series import MAX_GAP_S
from chainring.rides.metrics.timer import find_timer_intervals, sum_durations

MAX_LABEL_LENGTH = 100
# Devices write 0, 255 or 65535 for a missing reading.
VALID_RANGES = {
    "lat": (-90, 90),
    "lon": (-180, 180),
    "alt_m": (-499, 9000),
    "speed_ms": (0, MAX_SPEED_MS),
    "hr": (20, 250),
    "cadence": (0, 250),
    "power_w": (0, 3000),
}


@dataclass(frozen=True)
class Activity:
    """One activity as a file states it."""

    # Track's fields and distance_m, in file order; NaN marks a missing value.
    columns: dict[str, FloatArray]
    events: list[RideEvent]
    title: str | None
    sport: str | None
    is_virtual: bool
    altitude_source: AltitudeSource


@dataclass(frozen=True)
class ParsedRide:
    track: Track
    events: list[RideEvent]
    # Unix time at which the timer started.
    start_s: float
    title: str | None
    # None when the file names no sport.
    sport: str | None
    is_virtual: bool
    altitude_source: AltitudeSource
    power_source: PowerSource


def build_ride(activity: Activity) -> ParsedRide:
    if activity.sport is not None and not is_cycling(activity.sport):
        raise RideFileError(
            "other_sport", f"This is not a ride: its sport is {clean_label(activity.sport)}."
        )
    track = _build_track(activity.columns)
    has_meter = np.count_nonzero(~np.isnan(track.power_w)) > len(track) / 2
    start_s = _find_start(track, activity.events)
    if activity.sport is None and not has_meter and not has_cycling_speed(track):
        raise RideFileError(
            "other_sport", "This file names no sport, and has no speed or is too slow to be a ride."
        )
    return ParsedRide(
        track=track,
        events=activity.events,
        start_s=start_s,
        title=clean_label(activity.title),
        sport=clean_label(activity.sport),
        is_virtual=activity.is_virtual,
        altitude_source=activity.altitude_source,
        power_source="measured" if has_meter else "estimated",
    )


def clean_label(label: str | None) -> str | None:
    return " ".join((label or "").replace("\0", "").split())[:MAX_LABEL_LENGTH] or None


def _build_track(columns: dict[str, FloatArray]) -> Track:
    time_s = columns["time_s"]
    if len(time_s) == 0:
        raise RideFileError("no_points", "This file has no recorded points.")
    has_time = ~np.isnan(time_s)
    track = Track.from_columns(
        time_s[has_time],
        **{name: _remove_invalid(columns[name][has_time], name) for name in VALID_RANGES},
    )
    if len(track) < 2:
        if len(time_s) == 1 and has_time[0]:
            raise RideFileError("no_points", "This file has only one recorded point.")
        raise RideFileError(
            "no_times", "This file has no times, so it is a planned route, not a recorded ride."
        )
    distance_m = np.full(len(track), np.nan)
    has_distance = has_time & ~np.isnan(columns["distance_m"])
    point_indices = np.searchsorted(track.time_s, time_s[has_distance])
    distance_m[point_indices] = columns["distance_m"][has_distance]
    return replace(track, speed_ms=select_speed(track, distance_m))


def _remove_invalid(values: FloatArray, name: str) -> FloatArray:
    """Blank values out of range, and a column of zeros, which means that no sensor was paired."""
    minimum, maximum = VALID_RANGES[name]
    is_valid = (values >= minimum) & (values <= maximum)
    is_recorded = name in ("lat", "lon") or values[is_valid].any()
    return np.where(is_valid & is_recorded, values, np.nan)


def _find_start(track: Track, events: list[RideEvent]) -> float:
    intervals = find_timer_intervals(track.time_s, events)
    if sum_durations(intervals) > MAX_DURATION_S:
        raise RideFileError("too_long", f"This ride is longer than {MAX_DURATION_S // 3600} hours.")
    if not intervals:
        raise RideFileError(
            "too_sparse", f"This file's points are all more than {MAX_GAP_S} seconds apart."
        )
    return intervals[0][0]
