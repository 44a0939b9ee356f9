"""The overnight measurements, with their names, formats and means."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from statistics import fmean
from typing import Any

from chainring.coach import formatting as fmt
from chainring.coach.rider import Rider
from chainring.recovery.service import TrendDay
from chainring.users.models import User


@dataclass(frozen=True)
class Measurement:
    """`attribute` is that of `TrendDay` and, except for the readiness score, of `Readiness`."""

    attribute: str
    name: str
    format: Callable[[User, float], str]
    explanation: str


READINESS = Measurement(
    "readiness_score",
    "readiness",
    lambda _, value: f"{value:.0f}",
    "From 70 you are ready for hard work, and under 40 calls for an easy day.",
)
SLEEP = Measurement(
    "asleep_minutes",
    "sleep",
    lambda _, value: fmt.format_duration(value * 60),
    "Most riders need seven to nine hours, and regular times matter as much as the total.",
)
SLEEP_SCORE = Measurement(
    "sleep_score",
    "sleep score",
    lambda _, value: f"{value:.0f}",
    "Half of the score is time asleep, and the rest is efficiency, deep sleep and REM.",
)
HRV = Measurement(
    "hrv_ms",
    "HRV",
    lambda _, value: f"{value:.0f} ms",
    "HRV falls with hard training, short sleep, alcohol, stress or illness. One low night means "
    "little, and several in a row call for easy days.",
)
RESTING_HR = Measurement(
    "rhr",
    "resting heart rate",
    lambda _, value: f"{value:.0f} bpm",
    "It rises with fatigue, heat, alcohol, late meals or illness, and falls as you get fitter.",
)
TEMPERATURE = Measurement(
    "temp_deviation_c",
    "skin temperature",
    lambda user, value: f"{fmt.format_temperature_change(user, value)} from your baseline",
    "A few tenths of a degree is ordinary. The ring is not a medical thermometer.",
)
BLOOD_OXYGEN = Measurement(
    "spo2_pct",
    "blood oxygen",
    lambda _, value: f"{value:.0f}%",
    "From 95 to 100% is usual. The ring is not a medical device, so see a doctor if it stays low.",
)


def format_normal_range(rider: Rider, measurement: Measurement, normal: Mapping[str, Any]) -> str:
    return f"{normal['low']:.0f}–{measurement.format(rider.user, normal['high'])}"


def calculate_mean(nights: Sequence[TrendDay], measurement: Measurement) -> float | None:
    values = [getattr(night, measurement.attribute) for night in nights]
    known_values = [value for value in values if value is not None]
    return fmean(known_values) if known_values else None
