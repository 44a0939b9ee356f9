"""Observations that join sleep, load and food. Each is stated only when the data shows it."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal

from chainring.coach.formatting import (
    format_duration,
    format_number,
    format_signed,
    join_phrases,
    join_sentences,
)
from chainring.coach.language.periods import create_day
from chainring.coach.rider import Rider
from chainring.dates import ONE_DAY
from chainring.nutrition.targets import FuelDay
from chainring.recovery.service import Readiness, get_readiness
from chainring.recovery.sleep_sessions import get_sleep_settings
from chainring.training.load import list_daily_loads
from chainring.training.load_model import HOLE_TSB

SHORT_SLEEP_RATIO = 0.85
LOW_CARB_RATIO = 0.75
# With fewer meals, a low total more likely means an incomplete log.
MIN_LOGGED_MEAL_COUNT = 2
MAX_CLAUSE_COUNT = 3
TIRED_TSB = -20
BIG_DAY_MIN_TSS = 100
BIG_DAY_CTL_RATIO = 1.8

Capacity = Literal["low", "moderate", "high"]


@dataclass(frozen=True)
class Causes:
    """Clauses on what could make a day feel hard, and the sources that were checked or absent."""

    clauses: list[str]
    checked_sources: list[str]
    missing_sources: list[str]


def assess_capacity(rider: Rider) -> Capacity:
    """Return how much the rider can take on today, by the worse of readiness and form."""
    tsb = rider.load.today.tsb if rider.load else 0
    if rider.readiness.band == "low" or tsb < HOLE_TSB:
        return "low"
    return "moderate" if rider.readiness.band == "moderate" or tsb < TIRED_TSB else "high"


def list_state_clauses(rider: Rider) -> list[str]:
    """Return the figures behind `assess_capacity`."""
    clauses = []
    if rider.readiness.score is not None:
        clauses.append(f"your readiness is {rider.readiness.score}")
    if rider.load and rider.last_ride:
        clauses.append(f"your form is {format_signed(rider.load.today.tsb)}")
    return clauses


def list_night_clauses(rider: Rider, night: Readiness, *, is_past: bool = False) -> list[str]:
    """Return each of HRV, resting heart rate and sleep that is worse than the rider's normal."""
    verb = "was" if is_past else "is"
    clauses = []
    hrv_range, rhr_range = night.normal_ranges.get("hrv_ms"), night.normal_ranges.get("rhr")
    if night.hrv_ms and hrv_range and night.hrv_ms < hrv_range["low"]:
        clauses.append(f"your HRV {verb} {1 - night.hrv_ms / hrv_range['mean']:.0%} under normal")
    if night.rhr and rhr_range and night.rhr > rhr_range["high"]:
        rise = night.rhr - rhr_range["mean"]
        clauses.append(f"your resting heart rate {verb} up {rise:.0f} bpm")
    need_minutes = get_sleep_settings(rider.user.id).need_minutes
    if night.asleep_minutes and night.asleep_minutes < SHORT_SLEEP_RATIO * need_minutes:
        clauses.append(f"you slept only {format_duration(night.asleep_minutes * 60)}")
    return clauses


def is_logged(day: FuelDay) -> bool:
    return len(day.meals) >= MIN_LOGGED_MEAL_COUNT


def is_low_in_carbs(day: FuelDay) -> bool:
    return is_logged(day) and day.eaten.carb_g < LOW_CARB_RATIO * day.target.carb_g


def find_causes(rider: Rider, day: dt.date, *, includes_night: bool = True) -> Causes:
    """Look at the night before `day`, and at the previous day's riding and food."""
    is_past = day < rider.today
    day_before = "the day before" if is_past else "yesterday"
    night = get_readiness(rider.user.id, day)
    clauses = list_night_clauses(rider, night, is_past=is_past) if includes_night else []

    fuel_days = [
        each for each in rider.list_fuel_days(create_day(day - ONE_DAY)) if is_logged(each)
    ]
    clauses += [
        f"you logged only {format_number(each.eaten.carb_g)} of your "
        f"{format_number(each.target.carb_g)} g of carbs {day_before}"
        for each in fuel_days
        if is_low_in_carbs(each)
    ]

    loads = list_daily_loads(rider.user, day - ONE_DAY, day)
    if len(loads) == 2 and loads[0].tss >= max(BIG_DAY_MIN_TSS, BIG_DAY_CTL_RATIO * loads[0].ctl):
        when = "that day" if any(map(is_low_in_carbs, fuel_days)) else day_before
        clauses.append(f"you rode a big {loads[0].tss:.0f} TSS {when}")
    elif loads and loads[-1].tsb < TIRED_TSB:
        verb = "were" if is_past else "are"
        clauses.append(f"you {verb} carrying fatigue (form {format_signed(loads[-1].tsb)})")

    sources = {
        "sleep": night.asleep_minutes is not None,
        "food": bool(fuel_days),
        "training load": bool(loads),
    }
    return Causes(
        clauses,
        [name for name, is_present in sources.items() if is_present],
        [name for name, is_present in sources.items() if not is_present],
    )


def describe_causes(causes: Causes) -> str:
    """Return one sentence, or two where one would run on."""
    first_clauses, other_clauses = (
        causes.clauses[:MAX_CLAUSE_COUNT],
        causes.clauses[MAX_CLAUSE_COUNT:],
    )
    return join_sentences(
        f"{join_phrases(first_clauses)}." if first_clauses else None,
        f"On top of that, {join_phrases(other_clauses)}." if other_clauses else None,
    )


def describe_missing_sources(causes: Causes) -> str | None:
    if not causes.missing_sources:
        return None
    return f"I have no {' or '.join(causes.missing_sources)} data to check."
