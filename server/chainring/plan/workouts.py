"""What a session asks of the rider, and the figures that follow from it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Literal, Self

import numpy as np

from chainring.rides.metrics.power import (
    NORMALIZED_POWER_WINDOW_S,
    calculate_rolling_power,
    calculate_training_stress,
)

SessionType = Literal["ride", "strength", "mobility"]
IntervalKind = Literal["warmup", "work", "recovery", "cooldown"]
Purpose = Literal[
    "recovery", "endurance", "tempo", "sweet_spot", "threshold", "vo2max", "sprint", "ftp_test"
]

# A title rounds longer reps to whole minutes.
MAX_EXACT_REP_S = 180
PURPOSE_NAMES: dict[Purpose, str] = {
    "recovery": "Recovery spin",
    "endurance": "Endurance",
    "tempo": "Tempo",
    "sweet_spot": "Sweet spot",
    "threshold": "Threshold",
    "vo2max": "VO₂ max",
    "sprint": "Sprints",
    "ftp_test": "FTP test",
}
PURPOSE_MIN_PCT_FTP: dict[Purpose, int] = {
    "sprint": 136,
    "vo2max": 106,
    "threshold": 95,
    "sweet_spot": 86,
    "tempo": 76,
    "endurance": 56,
    "recovery": 0,
}
MAX_EASY_PCT_FTP = 75
HIGH_INTENSITY_PCT_FTP = 90
HIGH_INTENSITY_FACTOR = 0.85
# For a ride that is planned by duration alone.
DEFAULT_INTENSITY_FACTOR = 0.68


@dataclass(frozen=True)
class Interval:
    duration_s: int
    target_pct_ftp: float
    kind: IntervalKind


@dataclass(frozen=True)
class Exercise:
    name: str
    set_count: int
    amount: str
    cue: str
    completed_set_count: int = 0


@dataclass(frozen=True)
class Workout:
    """`workout_key` names the library entry whose reps this workout has."""

    type: SessionType
    title: str
    duration_s: int
    target_tss: float | None = None
    purpose: Purpose | None = None
    workout_key: str | None = None
    description: str = ""
    intervals: tuple[Interval, ...] = ()
    exercises: tuple[Exercise, ...] = ()

    @classmethod
    def from_json(cls, values: Mapping[str, Any]) -> Self:
        """Invert `dataclasses.asdict`."""
        nested_values: dict[str, Any] = {
            "intervals": tuple(Interval(**interval) for interval in values["intervals"]),
            "exercises": tuple(Exercise(**exercise) for exercise in values["exercises"]),
        }
        return cls(**{**values, **nested_values})

    @property
    def intensity_factor(self) -> float:
        if not self.target_tss or not self.duration_s:
            return 0.0
        return float((self.target_tss * 36 / self.duration_s) ** 0.5)

    @property
    def is_high_intensity(self) -> bool:
        return round(self.intensity_factor, 3) >= HIGH_INTENSITY_FACTOR or any(
            interval.target_pct_ftp > HIGH_INTENSITY_PCT_FTP for interval in self.intervals
        )

    def calculate_work_kj(self, ftp_w: float) -> float:
        seconds_at_ftp = sum(
            interval.duration_s * interval.target_pct_ftp / 100 for interval in self.intervals
        )
        return ftp_w * (seconds_at_ftp or self.duration_s * self.intensity_factor) / 1000


def get_default_kind(target_pct_ftp: float) -> IntervalKind:
    return "work" if target_pct_ftp > MAX_EASY_PCT_FTP else "recovery"


def get_reps(intervals: Sequence[Interval]) -> list[Interval]:
    return [interval for interval in intervals if interval.kind == "work"]


def sum_duration_s(intervals: Sequence[Interval]) -> int:
    return sum(interval.duration_s for interval in intervals)


def calculate_tss(intervals: Sequence[Interval]) -> float:
    """Return the TSS of a ride that holds every target exactly."""
    duration_s = sum_duration_s(intervals)
    window_s = min(NORMALIZED_POWER_WINDOW_S, duration_s)
    targets = np.array([interval.target_pct_ftp for interval in intervals], float)
    durations_s = np.array([interval.duration_s for interval in intervals])
    # Past its first window_s seconds, an interval's rolling mean equals its target, so only
    # those seconds need samples.
    sampled_s = np.minimum(durations_s, window_s)
    rolling_means = calculate_rolling_power(np.repeat(targets, sampled_s), window_s)
    fourth_power_sum = (rolling_means**4).sum() + (durations_s - sampled_s) @ targets**4
    normalized_pct_ftp = float(fourth_power_sum / (duration_s - window_s + 1)) ** 0.25
    return calculate_training_stress(duration_s, normalized_pct_ftp, 100)


def classify_purpose(intervals: Sequence[Interval]) -> Purpose:
    """Classify by the mean target of the reps, or of all intervals if there is no rep."""
    main_intervals = get_reps(intervals) or intervals
    mean_pct_ftp = sum(
        interval.duration_s * interval.target_pct_ftp for interval in main_intervals
    ) / sum_duration_s(main_intervals)
    return next(
        purpose for purpose, minimum in PURPOSE_MIN_PCT_FTP.items() if mean_pct_ftp >= minimum
    )


def create_title(purpose: Purpose, intervals: Sequence[Interval]) -> str:
    """Return a title such as "VO₂ max 4 × 5 min"; without equal reps, the purpose's name."""
    reps = get_reps(intervals)
    if len(set(reps)) != 1:
        return PURPOSE_NAMES[purpose]
    rep_s = reps[0].duration_s
    is_in_seconds = rep_s % 60 and rep_s < MAX_EXACT_REP_S
    rep_length = f"{rep_s} s" if is_in_seconds else f"{round(rep_s / 60)} min"
    return f"{PURPOSE_NAMES[purpose]} {len(reps)} × {rep_length}"


def create_ride_workout(
    purpose: Purpose,
    intervals: Sequence[Interval],
    *,
    title: str | None = None,
    description: str = "",
    workout_key: str | None = None,
) -> Workout:
    return Workout(
        type="ride",
        title=title or create_title(purpose, intervals),
        duration_s=sum_duration_s(intervals),
        target_tss=calculate_tss(intervals),
        purpose=purpose,
        workout_key=workout_key,
        description=description,
        intervals=tuple(intervals),
    )
