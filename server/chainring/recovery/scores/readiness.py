from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from math import exp, log
from typing import Literal, Protocol, TypedDict

from chainring.recovery.scores.vitals import Baseline, calculate_baseline

Band = Literal["low", "moderate", "high"]
ContributorKind = Literal["hrv", "rhr", "sleep"]

BASELINE_DAY_COUNT = 30
REQUIRED_NIGHT_COUNT = 7
MODERATE_MIN_SCORE = 40
HIGH_MIN_SCORE = 70
WEIGHTS: dict[ContributorKind, float] = {"hrv": 0.4, "rhr": 0.3, "sleep": 0.3}

MIN_LN_HRV_DEVIATION = 0.12
MIN_RHR_DEVIATION_BPM = 2.0
MIN_TEMP_DEVIATION_C = 0.3
MIN_SPO2_DEVIATION_PCT = 1.0
MIN_SLEEP_SCORE_DEVIATION = 5.0


class NightValues(Protocol):
    @property
    def hrv_ms(self) -> float | None: ...
    @property
    def rhr(self) -> float | None: ...
    @property
    def temp_c(self) -> float | None: ...
    @property
    def spo2_pct(self) -> float | None: ...
    @property
    def sleep_score(self) -> int: ...


class Contributor(TypedDict):
    kind: ContributorKind
    score: float
    weight: float


class NormalRange(TypedDict):
    low: float
    mean: float
    high: float


@dataclass(frozen=True)
class Assessment:
    score: int | None = None
    contributors: list[Contributor] = field(default_factory=list)
    temp_deviation_c: float | None = None
    normal_ranges: dict[str, NormalRange] = field(default_factory=dict)


def get_band(score: int) -> Band:
    if score < MODERATE_MIN_SCORE:
        return "low"
    return "moderate" if score < HIGH_MIN_SCORE else "high"


def assess_night(nights: Sequence[NightValues]) -> Assessment:
    """Assess the last of `nights`, which are those of the BASELINE_DAY_COUNT days up to it."""
    if len(nights) < REQUIRED_NIGHT_COUNT:
        return Assessment()
    night = nights[-1]
    ln_hrv = calculate_baseline(
        (log(each.hrv_ms) for each in nights if each.hrv_ms), MIN_LN_HRV_DEVIATION
    )
    rhr = calculate_baseline((each.rhr for each in nights), MIN_RHR_DEVIATION_BPM)
    temp = calculate_baseline((each.temp_c for each in nights), MIN_TEMP_DEVIATION_C)
    spo2 = calculate_baseline((each.spo2_pct for each in nights), MIN_SPO2_DEVIATION_PCT)
    sleep = calculate_baseline((each.sleep_score for each in nights), MIN_SLEEP_SCORE_DEVIATION)

    scores: dict[ContributorKind, float] = {}
    if ln_hrv and night.hrv_ms:
        scores["hrv"] = _score_z(ln_hrv.calculate_z(log(night.hrv_ms)))
    if rhr and night.rhr:
        scores["rhr"] = _score_z(-rhr.calculate_z(night.rhr))
    contributors = _weigh_scores({**scores, "sleep": night.sleep_score}) if scores else []

    normal_ranges = {
        "hrv_ms": _create_range(ln_hrv, exp),
        "rhr": _create_range(rhr),
        "temp_deviation_c": _create_range(temp and Baseline(0, temp.deviation)),
        "spo2_pct": _create_range(spo2, _clamp_percent),
        "sleep_score": _create_range(sleep, _clamp_percent),
    }
    return Assessment(
        score=round(sum(each["score"] * each["weight"] for each in contributors))
        if scores
        else None,
        contributors=contributors,
        temp_deviation_c=night.temp_c - temp.mean if temp and night.temp_c else None,
        normal_ranges={name: value for name, value in normal_ranges.items() if value},
    )


def _clamp_percent(value: float) -> float:
    return min(100.0, max(0.0, value))


def _score_z(z: float) -> float:
    return _clamp_percent(70 + 25 * z)


def _weigh_scores(scores: dict[ContributorKind, float]) -> list[Contributor]:
    total_weight = sum(WEIGHTS[kind] for kind in scores)
    return [
        {"kind": kind, "score": score, "weight": WEIGHTS[kind] / total_weight}
        for kind, score in scores.items()
    ]


def _create_range(
    baseline: Baseline | None, convert: Callable[[float], float] = float
) -> NormalRange | None:
    if baseline is None:
        return None
    return {
        "low": convert(baseline.mean - baseline.deviation),
        "mean": convert(baseline.mean),
        "high": convert(baseline.mean + baseline.deviation),
    }
