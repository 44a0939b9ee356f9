"""The elevation profile of a route."""

from dataclasses import replace
from typing import TypedDict

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from chainring.rides.metrics import FloatArray
from chainring.rides.metrics.altitude import ALTITUDE_SETTINGS, calculate_ascent

SAMPLE_INTERVAL_M = 30
MAX_SAMPLE_COUNT = 200
MIN_COVERAGE = 0.9
# Valhalla reports -500 m where it has no data.
MIN_ALTITUDE_M = -499
MAX_ALTITUDE_M = 9000
# A terrain model puts a road on the slope beside it, so the profile is averaged over 270 m.
SMOOTHING_SAMPLE_COUNT = 9
# calculate_ascent counts its window in samples, and the profile is smoothed already.
ASCENT_SETTINGS = replace(ALTITUDE_SETTINGS["gps"], ascent_window_s=1)


class ElevationProfile(TypedDict):
    altitudes_m: list[float]
    """Evenly spaced from the start to the finish."""
    gain_m: float


def create_profile(distances_m: FloatArray, altitudes_m: FloatArray) -> ElevationProfile | None:
    """Return None unless nearly all of `altitudes_m` are plausible."""
    is_known = (altitudes_m >= MIN_ALTITUDE_M) & (altitudes_m <= MAX_ALTITUDE_M)
    if len(altitudes_m) < 2 or is_known.mean() < MIN_COVERAGE:
        return None
    sample_count = int(distances_m[-1] / SAMPLE_INTERVAL_M) + 2
    sample_distances_m = np.linspace(0, distances_m[-1], sample_count)
    samples_m = np.interp(sample_distances_m, distances_m[is_known], altitudes_m[is_known])
    padded_m = np.pad(samples_m, SMOOTHING_SAMPLE_COUNT // 2, mode="edge")
    smoothed_m = sliding_window_view(padded_m, SMOOTHING_SAMPLE_COUNT).mean(axis=1)
    profile_distances_m = np.linspace(0, distances_m[-1], min(sample_count, MAX_SAMPLE_COUNT))
    return ElevationProfile(
        altitudes_m=np.interp(profile_distances_m, sample_distances_m, smoothed_m)
        .round(1)
        .tolist(),
        gain_m=round(float(calculate_ascent(smoothed_m, ASCENT_SETTINGS).sum()), 1),
    )
