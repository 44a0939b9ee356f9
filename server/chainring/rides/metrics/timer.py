"""The periods in which a ride's timer ran."""

from collections.abc import Sequence

import numpy as np

from chainring.rides.metrics.series import MAX_GAP_S
from chainring.rides.metrics.track import FloatArray, RideEvent

# Bounds the memory of the 1 Hz streams.
MAX_DURATION_S = 100 * 3600

type TimerInterval = tuple[float, float]


class RideTooLongError(ValueError):
    """The timer time exceeds MAX_DURATION_S."""


def find_timer_intervals(time_s: FloatArray, events: Sequence[RideEvent]) -> list[TimerInterval]:
    """Return (start_s, end_s) pairs. Without pause or resume events, gaps are the pauses."""
    if len(time_s) == 0:
        return []
    timer_events = sorted(
        (event for event in events if event.type in ("pause", "resume")),
        key=lambda event: event.time_s,
    )
    intervals = _split_at_events(time_s, timer_events) if timer_events else _split_at_gaps(time_s)
    return [(start_s, end_s) for start_s, end_s in intervals if end_s > start_s]


def sum_durations(intervals: Sequence[TimerInterval]) -> float:
    return sum(end_s - start_s for start_s, end_s in intervals)


def check_duration(intervals: Sequence[TimerInterval]) -> None:
    duration_s = sum_durations(intervals)
    if duration_s > MAX_DURATION_S:
        raise RideTooLongError(f"duration_s must be at most {MAX_DURATION_S}, got {duration_s:.0f}")


def _split_at_gaps(time_s: FloatArray) -> list[TimerInterval]:
    is_gap = np.diff(time_s) > MAX_GAP_S
    starts = time_s[np.concatenate(([True], is_gap))]
    ends = time_s[np.concatenate((is_gap, [True]))]
    return list(zip(starts.tolist(), ends.tolist(), strict=True))


def _split_at_events(time_s: FloatArray, timer_events: list[RideEvent]) -> list[TimerInterval]:
    intervals = []
    start_s = float(time_s[0]) if timer_events[0].type == "pause" else None
    for event in timer_events:
        if event.type == "resume" and start_s is None:
            start_s = event.time_s
        elif event.type == "pause" and start_s is not None:
            intervals.append((start_s, event.time_s))
            start_s = None
    if start_s is not None:
        intervals.append((start_s, float(time_s[-1])))
    return intervals
