"""Compares a ride with the intervals that it was meant to follow."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal

import numpy as np

from chainring.plan.workouts import Interval
from chainring.rides.metrics import RideEvent, RideStreams
from chainring.rides.metrics.summary import summarize_range
from chainring.rounding import round_half_up

RepOutcome = Literal["hit", "under", "over", "cut_short", "not_ridden"]

HIT_TOLERANCE = 0.05
MIN_RIDDEN_RATIO = 0.1
MIN_COMPLETED_RATIO = 0.9
SAMPLE_COUNT = 150


@dataclass(frozen=True)
class RepResult:
    """`rep` starts at 1. The actual values are None for a rep that was not ridden."""

    rep: int
    outcome: RepOutcome
    duration_s: int
    ridden_s: int
    target_w: int
    actual_avg_w: int | None = None
    avg_hr: int | None = None
    compliance_score: int | None = None

    @property
    def is_hit(self) -> bool:
        return self.outcome == "hit"


@dataclass(frozen=True)
class PowerSample:
    """The mean power from timer offset `time_s` until the next sample."""

    time_s: int
    power_w: int
    target_w: int


def find_step_ranges(
    intervals: Sequence[Interval], step_starts_s: Mapping[int, int], ride_duration_s: int
) -> list[range]:
    """Return the timer offsets of each interval; one without a start follows its predecessor."""
    ranges = []
    start_s = 0
    for index, interval in enumerate(intervals):
        start_s = step_starts_s.get(index, start_s)
        later_starts_s = (time_s for step, time_s in step_starts_s.items() if step > index)
        end_s = min(start_s + interval.duration_s, ride_duration_s, *later_starts_s)
        ranges.append(range(start_s, max(start_s, end_s)))
        start_s += interval.duration_s
    return ranges


def calculate_compliance_score(actual_w: float, target_w: float) -> int:
    return round_half_up(max(0, 100 - abs(actual_w / target_w - 1) * 200))


def compare_ride(
    intervals: Sequence[Interval], ftp_w: float, streams: RideStreams, events: Sequence[RideEvent]
) -> tuple[list[RepResult], list[PowerSample]]:
    step_starts_s = {
        event.step_index: streams.find_index(event.time_s)
        for event in events
        if event.type == "step" and event.step_index is not None
    }
    step_ranges = find_step_ranges(intervals, step_starts_s, len(streams))
    sample_s = max(1, math.ceil(sum(map(len, step_ranges)) / SAMPLE_COUNT))
    reps: list[RepResult] = []
    samples = []
    for interval, seconds in zip(intervals, step_ranges, strict=True):
        target_w = round_half_up(ftp_w * interval.target_pct_ftp / 100)
        if interval.kind == "work":
            reps.append(_score_rep(len(reps) + 1, interval.duration_s, target_w, seconds, streams))
        for time_s in seconds[::sample_s]:
            power_w = np.mean(streams.power_w[time_s : min(time_s + sample_s, seconds.stop)])
            samples.append(PowerSample(time_s, round(float(power_w)), target_w))
    return reps, samples


def _score_rep(
    rep: int, duration_s: int, target_w: int, seconds: range, streams: RideStreams
) -> RepResult:
    if len(seconds) < duration_s * MIN_RIDDEN_RATIO:
        return RepResult(rep, "not_ridden", duration_s, len(seconds), target_w)
    totals = summarize_range(streams, seconds.start, seconds.stop)
    # The rounded watts decide, so that the outcome agrees with the figures shown.
    actual_w = round_half_up(totals.avg_power_w)
    outcome: RepOutcome = "under" if actual_w < target_w else "over"
    if len(seconds) < duration_s * MIN_COMPLETED_RATIO:
        outcome = "cut_short"
    elif abs(actual_w - target_w) <= target_w * HIT_TOLERANCE:
        outcome = "hit"
    return RepResult(
        rep,
        outcome,
        duration_s,
        len(seconds),
        target_w,
        actual_avg_w=actual_w,
        avg_hr=None if totals.avg_hr is None else round_half_up(totals.avg_hr),
        compliance_score=calculate_compliance_score(actual_w, target_w),
    )
