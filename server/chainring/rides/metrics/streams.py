"""Conversion of recorded points to 1 Hz streams."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, fields
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics.altitude import (
    ALTITUDE_SETTINGS,
    AltitudeSettings,
    calculate_ascent,
    calculate_grade,
)
from chainring.rides.metrics.fix_filter import filter_fixes
from chainring.rides.metrics.geometry import calculate_steps, wrap_longitude
from chainring.rides.metrics.power import estimate_power
from chainring.rides.metrics.series import (
    fill_missing,
    interpolate_series,
    resample_series,
    smooth_series,
)
from chainring.rides.metrics.timer import check_duration, find_timer_intervals
from chainring.rides.metrics.track import AltitudeSource, FloatArray, RideEvent, RiderProfile, Track
from chainring.rounding import round_half_up

POSITION_WINDOW_S = 5


@dataclass(frozen=True, eq=False)
class RideStreams:
    """One sample per second of timer time, so an index is also a timer offset.

    speed_ms, ascent_m and power_w are always known; the other columns can hold NaN. A segment is
    a run of samples without a pause or a GPS discontinuity.
    """

    time_s: FloatArray
    lat: FloatArray
    lon: FloatArray
    alt_m: FloatArray
    speed_ms: FloatArray
    ascent_m: FloatArray
    hr: FloatArray
    cadence: FloatArray
    power_w: FloatArray
    is_segment_start: NDArray[np.bool_]

    def __len__(self) -> int:
        return len(self.time_s)

    def find_index(self, time_s: float) -> int:
        """Return the index of the first sample at or after the Unix time time_s."""
        return int(np.searchsorted(self.time_s, time_s))

    def get_route_segments(self) -> list[FloatArray]:
        """Return an array of (lat, lon) rows for each segment that has positions."""
        positions = np.column_stack((self.lat, self.lon))
        segments = np.split(positions, np.flatnonzero(self.is_segment_start))
        return [segment for segment in segments if not np.isnan(segment).all()]


def build_streams(
    track: Track,
    events: Sequence[RideEvent],
    profile: RiderProfile,
    altitude_source: AltitudeSource,
) -> RideStreams:
    """Raises RideTooLongError when the timer time exceeds MAX_DURATION_S."""
    segments = [
        _build_segment(points, sample_time_s, profile, ALTITUDE_SETTINGS[altitude_source])
        for points, sample_time_s in _split_segments(track, events)
    ]
    return RideStreams(
        *(
            np.concatenate([getattr(segment, field.name) for segment in segments] or [[]])
            for field in fields(RideStreams)
        )
    )


def _split_segments(
    track: Track, events: Sequence[RideEvent]
) -> Iterator[tuple[Track, FloatArray]]:
    """Yield the filtered points and the sample times of each segment."""
    intervals = find_timer_intervals(track.time_s, events)
    check_duration(intervals)
    timer_s = 0.0
    for interval_start_s, interval_end_s in intervals:
        points, segment_starts = filter_fixes(track.select_range(interval_start_s, interval_end_s))
        time_bounds = [interval_start_s, *points.time_s[segment_starts], interval_end_s]
        index_bounds = [0, *segment_starts, len(points)]
        for (start_s, end_s), (start_index, end_index) in zip(
            pairwise(time_bounds), pairwise(index_bounds), strict=True
        ):
            # Rounding the running total keeps fractional seconds from accumulating.
            sample_count = round_half_up(timer_s + (end_s - start_s)) - round_half_up(timer_s)
            timer_s += end_s - start_s
            if sample_count > 0:
                yield points[start_index:end_index], start_s + np.arange(sample_count, dtype=float)


def _build_segment(
    points: Track, time_s: FloatArray, profile: RiderProfile, settings: AltitudeSettings
) -> RideStreams:
    # One extra position closes the step of the last sample.
    lat, lon = _interpolate_positions(np.append(time_s, time_s[-1] + 1), points)
    alt_m = interpolate_series(time_s, points.time_s, points.alt_m)
    speed_ms = fill_missing(
        resample_series(time_s, points.time_s, points.speed_ms), lambda: _derive_speed(lat, lon)
    )
    power_w = fill_missing(
        resample_series(time_s, points.time_s, points.power_w),
        lambda: estimate_power(speed_ms, calculate_grade(alt_m, speed_ms, settings), profile),
    )
    return RideStreams(
        time_s=time_s,
        lat=lat[:-1],
        lon=lon[:-1],
        alt_m=alt_m,
        speed_ms=speed_ms,
        ascent_m=calculate_ascent(alt_m, settings),
        hr=resample_series(time_s, points.time_s, points.hr),
        cadence=resample_series(time_s, points.time_s, points.cadence),
        power_w=power_w,
        is_segment_start=time_s == time_s[0],
    )


def _interpolate_positions(time_s: FloatArray, points: Track) -> tuple[FloatArray, FloatArray]:
    """Join fixes with straight lines, which also bridges tunnels and the antimeridian."""
    # Offsets from the first longitude have no step at the antimeridian.
    first_lon = next(iter(points.lon[~np.isnan(points.lon)]), 0.0)
    lon = interpolate_series(
        time_s, points.time_s, first_lon + wrap_longitude(points.lon - first_lon)
    )
    return interpolate_series(time_s, points.time_s, points.lat), wrap_longitude(lon)


def _derive_speed(lat: FloatArray, lon: FloatArray) -> FloatArray:
    """Average the step vectors before taking their length, so that position noise cancels."""
    east_m, north_m = calculate_steps(lat, lon)
    return np.nan_to_num(
        np.hypot(
            smooth_series(east_m, POSITION_WINDOW_S), smooth_series(north_m, POSITION_WINDOW_S)
        )
    )
