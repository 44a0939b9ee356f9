"""Ascent and grade from the 1 Hz altitude of one segment."""

import math
from dataclasses import dataclass

import numpy as np

from chainring.rides.metrics.series import smooth_series
from chainring.rides.metrics.track import AltitudeSource, FloatArray


@dataclass(frozen=True)
class AltitudeSettings:
    ascent_window_s: int
    ascent_threshold_m: float
    # A larger drop from the peak ends a rise.
    max_dip_m: float
    grade_window_s: int
    grade_distance_m: float


ALTITUDE_SETTINGS: dict[AltitudeSource, AltitudeSettings] = {
    "gps": AltitudeSettings(
        ascent_window_s=30,
        ascent_threshold_m=10,
        max_dip_m=10,
        grade_window_s=10,
        grade_distance_m=300,
    ),
    "barometric": AltitudeSettings(
        ascent_window_s=10,
        ascent_threshold_m=2,
        max_dip_m=0.5,
        grade_window_s=5,
        grade_distance_m=50,
    ),
}


def calculate_ascent(alt_m: FloatArray, settings: AltitudeSettings) -> FloatArray:
    """Return the meters gained at each sample, counting rises that exceed the threshold."""
    ascent_m = np.zeros(len(alt_m))
    valley_m = peak_m = counted_m = math.inf
    for index, altitude_m in enumerate(smooth_series(alt_m, settings.ascent_window_s).tolist()):
        if altitude_m > peak_m:
            peak_m = altitude_m
            if peak_m - valley_m > settings.ascent_threshold_m:
                ascent_m[index] = peak_m - counted_m
                counted_m = peak_m
        elif altitude_m < valley_m or peak_m - altitude_m > settings.max_dip_m:
            valley_m = peak_m = counted_m = altitude_m
    return ascent_m


def calculate_grade(
    alt_m: FloatArray, speed_ms: FloatArray, settings: AltitudeSettings
) -> FloatArray:
    """Return rise over run across a centered distance window; 0 without altitude."""
    smoothed_alt_m = smooth_series(alt_m, settings.grade_window_s)
    distance_m = np.cumsum(speed_ms) - speed_ms
    half_window_m = settings.grade_distance_m / 2
    start_indices = np.searchsorted(distance_m, distance_m - half_window_m, side="right") - 1
    start_indices = np.maximum(start_indices, 0)
    end_indices = np.minimum(
        np.searchsorted(distance_m, distance_m + half_window_m), len(distance_m) - 1
    )
    # The lower bound keeps altitude noise in a very short segment from becoming a steep grade.
    run_m = np.maximum(distance_m[end_indices] - distance_m[start_indices], half_window_m)
    return np.nan_to_num((smoothed_alt_m[end_indices] - smoothed_alt_m[start_indices]) / run_m)
