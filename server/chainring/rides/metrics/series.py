"""Resampling and smoothing of a single column."""

from collections.abc import Callable

import numpy as np

from chainring.rides.metrics.track import FloatArray

MAX_GAP_S = 30
MAX_HOLD_S = 5


def interpolate_series(
    sample_time_s: FloatArray, time_s: FloatArray, values: FloatArray
) -> FloatArray:
    """Interpolate across gaps of any length and hold the first and last known value."""
    is_known = ~np.isnan(values)
    if not is_known.any():
        return np.full(len(sample_time_s), np.nan)
    return np.interp(sample_time_s, time_s[is_known], values[is_known])


def resample_series(
    sample_time_s: FloatArray, time_s: FloatArray, values: FloatArray
) -> FloatArray:
    """Interpolate gaps up to MAX_GAP_S and hold the ends for MAX_HOLD_S; the rest is NaN."""
    samples = interpolate_series(sample_time_s, time_s, values)
    known_time_s = time_s[~np.isnan(values)]
    if len(known_time_s) == 0:
        return samples
    for index in np.flatnonzero(np.diff(known_time_s) > MAX_GAP_S):
        start_index = sample_time_s.searchsorted(known_time_s[index], side="right")
        samples[start_index : sample_time_s.searchsorted(known_time_s[index + 1])] = np.nan
    samples[sample_time_s < known_time_s[0] - MAX_HOLD_S] = np.nan
    samples[sample_time_s > known_time_s[-1] + MAX_HOLD_S] = np.nan
    return samples


def smooth_series(values: FloatArray, window_size: int) -> FloatArray:
    """Return the centered moving average. The window is truncated at both ends."""
    sums = np.concatenate(([0.0], np.cumsum(values)))
    window_starts = np.arange(len(values)) - window_size // 2
    start_indices = np.maximum(window_starts, 0)
    end_indices = np.minimum(window_starts + window_size, len(values))
    means: FloatArray = (sums[end_indices] - sums[start_indices]) / (end_indices - start_indices)
    return means


def fill_missing(values: FloatArray, calculate_fallback: Callable[[], FloatArray]) -> FloatArray:
    is_missing = np.isnan(values)
    return np.where(is_missing, calculate_fallback(), values) if is_missing.any() else values
