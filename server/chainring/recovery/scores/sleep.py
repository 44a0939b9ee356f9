from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import Literal, TypedDict, get_args

Stage = Literal["awake", "light", "deep", "rem", "unknown"]

MIN_NIGHT_DURATION = timedelta(hours=1)
MAX_NAP_DURATION = timedelta(hours=4)
NIGHT_END_HOUR = 8
WAKE_WINDOW_DURATION = timedelta(minutes=30)
MAX_WAKE_ADJUSTMENT = timedelta(minutes=45)


class Segment(TypedDict):
    stage: Stage
    minutes: int


def sum_stage_minutes(segments: Iterable[Segment]) -> dict[Stage, int]:
    totals: dict[Stage, int] = dict.fromkeys(get_args(Stage), 0)
    for segment in segments:
        totals[segment["stage"]] += segment["minutes"]
    return totals


def sum_asleep_minutes(segments: Iterable[Segment]) -> int:
    totals = sum_stage_minutes(segments)
    return totals["light"] + totals["deep"] + totals["rem"]


def calculate_efficiency(segments: Sequence[Segment]) -> float:
    """Return the fraction asleep of the minutes whose stage is known."""
    asleep_minutes = sum_asleep_minutes(segments)
    known_minutes = asleep_minutes + sum_stage_minutes(segments)["awake"]
    return asleep_minutes / known_minutes if known_minutes else 0.0


def calculate_sleep_score(segments: Sequence[Segment], need_minutes: int) -> int:
    totals = sum_stage_minutes(segments)
    return round(
        50 * _interpolate(sum_asleep_minutes(segments), need_minutes / 2, need_minutes)
        + 20 * _interpolate(calculate_efficiency(segments), 0.65, 0.9)
        + 15 * _interpolate(totals["deep"], 0, 80)
        + 15 * _interpolate(totals["rem"], 0, 100)
    )


def is_nap(local_start: datetime, duration: timedelta) -> bool:
    """A short sleep is a night only when its midpoint lies between 00:00 and NIGHT_END_HOUR."""
    if duration > MAX_NAP_DURATION:
        return False
    return duration < MIN_NIGHT_DURATION or (local_start + duration / 2).hour >= NIGHT_END_HOUR


def find_wake_window(
    start: datetime, segments: Iterable[Segment], target: datetime
) -> tuple[datetime, datetime]:
    """`start` and `target` are in UTC, so that a daylight-saving change shifts no segment."""
    light_ends = []
    segment_end = start
    for segment in segments:
        segment_end += timedelta(minutes=segment["minutes"])
        if segment["stage"] == "light" and abs(segment_end - target) <= MAX_WAKE_ADJUSTMENT:
            light_ends.append(segment_end)
    window_end = min(light_ends, key=lambda end: abs(end - target), default=target)
    return window_end - WAKE_WINDOW_DURATION, window_end


def _interpolate(value: float, low: float, high: float) -> float:
    return min(1.0, max(0.0, (value - low) / (high - low)))
