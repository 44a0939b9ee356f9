"""Fits a workout to the time available while keeping its intensity."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from chainring.plan.workouts import (
    Interval,
    Workout,
    calculate_tss,
    create_title,
    get_reps,
    sum_duration_s,
)

ENDURANCE_PCT_FTP = 68
MIN_ENDURANCE_S = 300
MIN_WARMUP_S = 480
MIN_EASY_S = 180


@lru_cache(maxsize=4096)
def resize_workout(workout: Workout, duration_s: int) -> Workout:
    """Return `workout` with a duration of exactly `duration_s`."""
    if not workout.intervals:
        tss = workout.target_tss
        scale = duration_s / workout.duration_s if workout.duration_s else 1
        return replace(workout, duration_s=duration_s, target_tss=tss and tss * scale)

    if not get_reps(workout.intervals):
        intervals = _resize_easy_ride(workout.intervals, duration_s)
    elif duration_s >= workout.duration_s:
        intervals = _add_endurance(workout.intervals, duration_s)
    else:
        intervals = _shorten(workout.intervals, duration_s)
    resized = replace(
        workout,
        intervals=tuple(intervals),
        duration_s=duration_s,
        target_tss=calculate_tss(intervals),
    )
    if workout.purpose is None or get_reps(intervals) == get_reps(workout.intervals):
        return resized
    return replace(resized, title=create_title(workout.purpose, intervals), workout_key=None)


def _resize_easy_ride(intervals: Sequence[Interval], duration_s: int) -> list[Interval]:
    """The longest interval takes the difference, unless it would stop being the longest."""
    resized = list(intervals)
    index = max(range(len(resized)), key=lambda index: resized[index].duration_s)
    main_s = resized[index].duration_s + duration_s - sum_duration_s(intervals)
    if main_s < duration_s / 2:
        return _scale(intervals, duration_s)
    resized[index] = replace(resized[index], duration_s=main_s)
    return resized


def _add_endurance(intervals: Sequence[Interval], duration_s: int) -> list[Interval]:
    *leading, last = intervals
    extra_s = duration_s - sum_duration_s(intervals)
    endurance = Interval(extra_s, ENDURANCE_PCT_FTP, "recovery")
    if last.kind == "work":
        return [*intervals, endurance] if extra_s else list(intervals)
    if extra_s < MIN_ENDURANCE_S:
        return [*leading, replace(last, duration_s=last.duration_s + extra_s)]
    return [*leading, endurance, last]


def _shorten(intervals: Sequence[Interval], duration_s: int) -> list[Interval]:
    """Trim the riding around the reps, then drop reps from the end, then scale what is left."""
    rep_indices = [index for index, interval in enumerate(intervals) if interval.kind == "work"]
    first_index, last_index = rep_indices[0], rep_indices[-1]
    warmup, cooldown = intervals[:first_index], intervals[last_index + 1 :]
    if sum_duration_s(warmup) > MIN_WARMUP_S:
        warmup = _scale(warmup, MIN_WARMUP_S)
    cooldown = [
        replace(last, duration_s=min(last.duration_s, MIN_EASY_S)) for last in cooldown[-1:]
    ]

    for end_index in reversed(rep_indices):
        main_set = intervals[first_index : end_index + 1]
        shortened = [*warmup, *main_set, *cooldown]
        spare_s = duration_s - sum_duration_s(shortened)
        if spare_s >= 0:
            trimmed_s = sum_duration_s(intervals[:first_index]) - sum_duration_s(warmup)
            warmup = _scale(
                intervals[:first_index], sum_duration_s(warmup) + min(spare_s, trimmed_s)
            )
            return _add_endurance([*warmup, *main_set, *cooldown], duration_s)
    return _scale(shortened, duration_s)


def _scale(intervals: Sequence[Interval], duration_s: int) -> list[Interval]:
    """Scale in proportion. Each boundary is rounded to a whole minute if no interval vanishes."""
    total_s = sum_duration_s(intervals)
    is_coarse = all(interval.duration_s * duration_s >= 120 * total_s for interval in intervals)
    step_s = 60 if is_coarse else 1
    scaled: list[Interval] = []
    elapsed_s = start_s = 0
    for interval in intervals:
        elapsed_s += interval.duration_s
        end_s = round(elapsed_s * duration_s / total_s / step_s) * step_s
        end_s = duration_s if elapsed_s == total_s else end_s
        if end_s > start_s:
            scaled.append(replace(interval, duration_s=end_s - start_s))
        start_s = end_s
    return scaled
