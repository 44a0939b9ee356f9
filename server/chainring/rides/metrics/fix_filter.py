"""Removal of GPS spikes."""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics.geometry import calculate_steps
from chainring.rides.metrics.track import Track

MAX_REJECTION_COUNT = 5
# Stands in for the speed when neither fix reports one.
MAX_PLAUSIBLE_SPEED_MS = 30
SPEED_MARGIN_MS = 3
POSITION_MARGIN_M = 15
ALTITUDE_MARGIN_M = 6
MAX_VERTICAL_SPEED_MS = 2
MAX_SPEED_CHANGE_MS2 = 4


def filter_fixes(track: Track) -> tuple[Track, list[int]]:
    """Blank the GPS values of implausible points; heart rate, cadence and power remain.

    Also returns the index of each point that starts a new segment.
    """
    has_position = ~np.isnan(track.lat + track.lon)
    is_origin = (track.lat == 0) & (track.lon == 0)
    is_fix = has_position & ~is_origin
    point_indices = np.flatnonzero(is_fix)
    rejected_indices, segment_starts = _find_rejections(track[is_fix])

    is_rejected = np.zeros(len(track), bool)
    is_rejected[point_indices[rejected_indices]] = True
    filtered_track = replace(
        track,
        lat=np.where(is_rejected | ~is_fix, np.nan, track.lat),
        lon=np.where(is_rejected | ~is_fix, np.nan, track.lon),
        alt_m=np.where(is_rejected | is_origin, np.nan, track.alt_m),
        speed_ms=np.where(is_rejected, np.nan, track.speed_ms),
    )
    return filtered_track, point_indices[segment_starts].tolist()


def _find_rejections(fixes: Track) -> tuple[list[int], list[int]]:
    """Check all consecutive pairs at once, then resolve each failed pair sequentially."""
    rejected_indices: list[int] = []
    segment_starts: list[int] = []
    index = 0
    for accepted_index in np.flatnonzero(_find_implausible_steps(fixes)).tolist():
        if accepted_index < index:
            continue
        index = accepted_index + 1
        while index < len(fixes):
            if index - accepted_index > MAX_REJECTION_COUNT:
                segment_starts.append(index)
                break
            pair = fixes[accepted_index : index + 1 : index - accepted_index]
            if not _find_implausible_steps(pair)[0]:
                break
            rejected_indices.append(index)
            index += 1
    return rejected_indices, segment_starts


def _find_implausible_steps(fixes: Track) -> NDArray[np.bool_]:
    """A comparison with a missing altitude or speed is False, so it rejects nothing."""
    elapsed_s = np.diff(fixes.time_s)
    speed_ms = np.fmax(fixes.speed_ms[:-1], fixes.speed_ms[1:])
    speed_ms[np.isnan(speed_ms)] = MAX_PLAUSIBLE_SPEED_MS
    step_m = np.hypot(*calculate_steps(fixes.lat, fixes.lon))
    is_implausible: NDArray[np.bool_] = (
        (step_m > (speed_ms + SPEED_MARGIN_MS) * elapsed_s + POSITION_MARGIN_M)
        | (np.abs(np.diff(fixes.alt_m)) > ALTITUDE_MARGIN_M + MAX_VERTICAL_SPEED_MS * elapsed_s)
        | (np.abs(np.diff(fixes.speed_ms)) > MAX_SPEED_CHANGE_MS2 * elapsed_s)
    )
    return is_implausible
