"""A file's speed, from its reported speed, its odometer or its positions."""

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray, Track
from chainring.rides.metrics.geometry import calculate_steps
from chainring.rides.metrics.series import MAX_GAP_S, fill_missing, resample_series

MAX_SPEED_MS = 45
# Reported speed outside these multiples of the odometer's or the positions' is in another unit.
SPEED_RATIO_RANGE = (0.5, 1.8)
# An odometer can restart at each lap. One that runs back more often mixes two sources.
MAX_BACKWARD_STEP_FRACTION = 0.02
MIN_SPARSE_INTERVAL_S = 2
WALKING_SPEED_LIMIT_MS = 2.5
# Even on steep trails, the descents are a larger part of a ride's distance.
MIN_FAST_DISTANCE_FRACTION = 0.25


def select_speed(track: Track, odometer_m: FloatArray) -> FloatArray:
    """Prefer the reported speed, then the odometer. NaN leaves the speed to the positions.

    With both, the speed is scaled to the odometer: on slow trails devices under-report speed.
    """
    odometer_steps_m = np.diff(_fill_gaps(track, odometer_m))
    if not _is_reliable(odometer_steps_m):
        return _select_speed_by_positions(track)
    ratio = _calculate_speed_ratio(track, odometer_steps_m)
    if ratio is None or not _is_same_unit(ratio):
        return _derive_speed(track, odometer_steps_m)
    return fill_missing(track.speed_ms / ratio, lambda: _derive_speed(track, odometer_steps_m))


def has_cycling_speed(track: Track) -> bool:
    """Whether more of the distance was covered above walking speed than on a walk or a swim."""
    speed_ms = fill_missing(
        track.speed_ms, lambda: _derive_speed(track, _calculate_position_steps(track))
    )[1:]
    steps_m = speed_ms * np.minimum(np.diff(track.time_s), MAX_GAP_S)
    fast_distance_m = steps_m[speed_ms > WALKING_SPEED_LIMIT_MS].sum()
    return bool(fast_distance_m > MIN_FAST_DISTANCE_FRACTION * np.nansum(steps_m))


def _select_speed_by_positions(track: Track) -> FloatArray:
    """Scale a sparse track's speed to its positions, whose noise is small beside such steps."""
    ratio = _calculate_speed_ratio(track, _calculate_position_steps(track))
    if ratio is None:
        return track.speed_ms
    if not _is_same_unit(ratio):
        return np.full(len(track), np.nan)
    is_sparse = np.median(np.diff(track.time_s)) >= MIN_SPARSE_INTERVAL_S
    return track.speed_ms / ratio if is_sparse else track.speed_ms


def _is_reliable(odometer_steps_m: FloatArray) -> bool:
    backward_count = np.count_nonzero(odometer_steps_m < 0)
    forward_count = np.count_nonzero(odometer_steps_m > 0)
    max_backward_count = 1 + MAX_BACKWARD_STEP_FRACTION * forward_count
    return bool(forward_count > 0 and backward_count <= max_backward_count)


def _is_same_unit(speed_ratio: float) -> bool:
    return SPEED_RATIO_RANGE[0] <= speed_ratio <= SPEED_RATIO_RANGE[1]


def _calculate_position_steps(track: Track) -> FloatArray:
    return np.hypot(*calculate_steps(_fill_gaps(track, track.lat), _fill_gaps(track, track.lon)))


def _fill_gaps(track: Track, values: FloatArray) -> FloatArray:
    """Some apps write the position, the odometer and each sensor as points of their own."""
    return resample_series(track.time_s, track.time_s, values)


def _find_valid_steps(track: Track, steps_m: FloatArray) -> NDArray[np.bool_]:
    elapsed_s = np.diff(track.time_s)
    return (elapsed_s <= MAX_GAP_S) & (steps_m >= 0) & (steps_m <= MAX_SPEED_MS * elapsed_s)


def _calculate_speed_ratio(track: Track, steps_m: FloatArray) -> float | None:
    """Return the distance by reported speed over that by `steps_m`, where both are known."""
    reported_steps_m = (track.speed_ms[:-1] + track.speed_ms[1:]) / 2 * np.diff(track.time_s)
    is_comparable = _find_valid_steps(track, steps_m) & ~np.isnan(reported_steps_m)
    reference_m = float(steps_m[is_comparable].sum())
    return float(reported_steps_m[is_comparable].sum()) / reference_m if reference_m > 0 else None


def _derive_speed(track: Track, steps_m: FloatArray) -> FloatArray:
    """Give each point the mean speed of the valid steps on both of its sides."""
    is_valid = _find_valid_steps(track, steps_m)
    span_m = np.convolve(np.where(is_valid, steps_m, 0), [1, 1])
    span_s = np.convolve(np.where(is_valid, np.diff(track.time_s), 0), [1, 1])
    speed_ms: FloatArray = np.divide(
        span_m, span_s, out=np.full(len(track), np.nan), where=span_s > 0
    )
    return speed_ms
