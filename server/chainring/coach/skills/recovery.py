"""Questions about readiness, sleep and overnight measurements."""

import datetime as dt
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from statistics import fmean
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    ONE_DAY,
    WEEKDAY,
    Period,
    create_day,
    create_recent_days,
)
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.recovery.service import Readiness, TrendDay, get_readiness, get_recovery
from chainring.recovery.sleep_sessions import get_sleep_settings
from chainring.users.models import User

MAX_TREND_DAY_COUNT = 366
FALLING_ASLEEP_MINUTES = 30
TREND_WORDS = re.compile(
    r"trend|average|been|improv|getting|enough|debt|usual|baseline|com\w+ down"
    r"|going (?:up|down)|rising|falling|dropping|chang"
)
STAGE_NAMES = {"deep": "Deep", "rem": "REM", "light": "Light", "awake": "Awake"}
CONTRIBUTOR_NAMES = {"hrv": "HRV", "rhr": "resting heart rate", "sleep": "sleep"}
BAND_ADVICE = {
    "low": "Keep today easy.",
    "moderate": "Steady riding is fine, but go carefully with hard efforts.",
    "high": "You’re ready for hard work.",
}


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


def describe_missing_readiness(rider: Rider, night: Readiness) -> str:
    if night.state == "calibrating":
        return (
            f"Readiness is still calibrating: I have {night.baseline_night_count} of the "
            f"{night.required_night_count} nights it needs."
        )
    if night.state == "vitals_missing":
        return "The ring recorded sleep but no HRV or resting heart rate, so there is no readiness."
    if night.state == "no_nights" and rider.user.ring_id is None:
        return "I have no sleep or readiness data, as that needs a ring."
    return f"I have no ring data for {_format_night(rider, night.date)}. Try syncing your ring."


def report_readiness(rider: Rider, request: Request) -> Reply:
    if re.search(r"\b(?:recovered|back) (?:from|after)\b", request.text):
        request = replace(request, slots=Slots())
    if trend := _report_trend(rider, request, READINESS):
        return trend
    night = get_readiness(rider.user.id, _get_day(rider, request))
    if night.score is None or night.band is None:
        return _report_missing(rider, night, describe_missing_readiness(rider, night))
    is_past = night.date < rider.today
    clauses = findings.list_night_clauses(rider, night, is_past=is_past)
    detail = f"{fmt.join_phrases(clauses)}." if clauses else "Nothing is worse than your normal."
    if not clauses and night.band != "high":
        weakest = min(night.contributors, key=lambda contributor: contributor["score"])
        detail = (
            f"Nothing is far from normal, with {CONTRIBUTOR_NAMES[weakest['kind']]} the "
            "weakest part."
        )
    causes = findings.find_causes(rider, night.date, includes_night=False).clauses
    parts = [
        f"{CONTRIBUTOR_NAMES[each['kind']]} scored {each['score']:.0f} ({each['weight']:.0%})"
        for each in night.contributors
    ]
    return Reply(
        fmt.join_sentences(
            f"Your readiness {'was' if is_past else 'is'} {night.score} "
            f"{fmt.format_on_day(night.date, rider.today)}, which is {night.band}.",
            detail,
            f"Also, {fmt.join_phrases(causes)}." if causes and night.band != "high" else None,
            None if is_past or rider.must_rest else BAND_ADVICE[night.band],
        ),
        reason=fmt.join_sentences(f"{fmt.join_phrases(parts)}.", READINESS.explanation),
        link=create_link("recovery"),
        quick_replies=("Should I train today?", "How did I sleep?"),
    )


def report_sleep(rider: Rider, request: Request) -> Reply:
    if request.slots.stage is None and (trend := _report_trend(rider, request, SLEEP)):
        return trend
    recovery = get_recovery(rider.user.id, _get_day(rider, request))
    sleep = recovery.sleep
    if sleep is None:
        return _report_missing(rider, recovery.readiness)
    shortfall_minutes = recovery.settings.need_minutes - sleep.asleep_minutes
    is_short = sleep.asleep_minutes < findings.SHORT_SLEEP_RATIO * recovery.settings.need_minutes
    stage_texts = {
        stage: fmt.format_duration(minutes * 60)
        for stage, minutes in sleep.stages.items()
        if stage in STAGE_NAMES
    }
    stage = next((each for each in stage_texts if each == request.slots.stage), None)
    start, end = (each.astimezone(ZoneInfo(sleep.timezone)) for each in (sleep.start, sleep.end))
    return Reply(
        fmt.join_sentences(
            f"{STAGE_NAMES[stage]}: {stage_texts[stage]}." if stage else None,
            f"You slept {fmt.format_duration(sleep.asleep_minutes * 60)} "
            f"{_format_night(rider, sleep.date, 'on ')}, from {start:%H:%M} to {end:%H:%M}, for a "
            f"sleep score of {sleep.score}.",
            f"That is {fmt.format_duration(shortfall_minutes * 60)} short of your need."
            if is_short
            else None,
        ),
        reason=f"You were asleep for {sleep.efficiency:.0%} of your time in bed. Half of "
        "the score is "
        "time asleep, and the rest is efficiency, deep sleep and REM.",
        rows=[create_row(STAGE_NAMES[name], text) for name, text in stage_texts.items()],
        link=create_link("recovery"),
        quick_replies=("When should I go to bed?", "How can I sleep better?"),
    )


def suggest_bedtime(rider: Rider, request: Request) -> Reply:
    recovery = get_recovery(rider.user.id, rider.today)
    settings, sleep = recovery.settings, recovery.sleep
    wake = dt.datetime.combine(rider.today, dt.time()) + dt.timedelta(
        minutes=settings.target_wake_minute
    )
    bedtime = wake - dt.timedelta(minutes=settings.need_minutes + FALLING_ASLEEP_MINUTES)
    window = None
    if sleep and sleep.wake_window_start and sleep.wake_window_end:
        zone = ZoneInfo(sleep.timezone)
        window = (
            f"This morning’s wake window was {sleep.wake_window_start.astimezone(zone):%H:%M} to "
            f"{sleep.wake_window_end.astimezone(zone):%H:%M}."
        )
    return Reply(
        fmt.join_sentences(
            f"Be in bed by {bedtime:%H:%M} to get "
            f"{fmt.format_duration(settings.need_minutes * 60)} "
            f"before your {wake:%H:%M} wake time.",
            window,
        ),
        reason=f"That allows {FALLING_ASLEEP_MINUTES} minutes for falling asleep and waking in the "
        "night. You can change your wake time in Recovery.",
    )


def report_measurement(measurement: Measurement, rider: Rider, request: Request) -> Reply:
    if trend := _report_trend(rider, request, measurement):
        return trend
    night = get_readiness(rider.user.id, _get_day(rider, request))
    when = _format_night(rider, night.date, "on ")
    if night.asleep_minutes is None:
        return _report_missing(rider, night)
    value = getattr(night, measurement.attribute)
    if value is None:
        return Reply(
            f"I have no {measurement.name} reading for {_format_night(rider, night.date)}."
        )
    text = f"Your {measurement.name} was {measurement.format(rider.user, value)} {when}"
    causes = []
    if normal := night.normal_ranges.get(measurement.attribute):
        position = (
            "below" if value < normal["low"] else "above" if value > normal["high"] else "within"
        )
        text += f", {position} your normal range"
        if measurement is not TEMPERATURE:
            text += f" of {normal['low']:.0f}–{measurement.format(rider.user, normal['high'])}"
        if (measurement, position) in ((HRV, "below"), (RESTING_HR, "above")):
            clauses = findings.find_causes(rider, night.date).clauses
            causes = [each for each in clauses if not re.search("HRV|heart rate", each)]
    return Reply(
        fmt.join_sentences(
            f"{text}.", f"It may be because {fmt.join_phrases(causes)}." if causes else None
        ),
        reason=measurement.explanation,
        link=create_link("recovery"),
        quick_replies=("And the last 30 days?", "What’s my readiness?"),
    )


def calculate_mean(nights: Sequence[TrendDay], measurement: Measurement) -> float | None:
    values = [getattr(night, measurement.attribute) for night in nights]
    known_values = [value for value in values if value is not None]
    return fmean(known_values) if known_values else None


def _report_trend(rider: Rider, request: Request, measurement: Measurement) -> Reply | None:
    """Return None if the question is about a single night."""
    periods = sorted(request.slots.periods or [], key=lambda each: each.first_day, reverse=True)
    is_single_night = "than" in request.text and "been" not in request.text
    if not periods and TREND_WORDS.search(request.text) and not is_single_night:
        periods = [create_recent_days(rider.today, 7)]
    if not periods or periods[0].day_count == 1:
        return None
    period = rider.limit_to_past(periods[0], MAX_TREND_DAY_COUNT)
    when = fmt.format_period(period, rider.today)
    nights = rider.list_nights(period)
    mean = calculate_mean(nights, measurement)
    if mean is None:
        if rider.readiness.state == "no_nights":
            return _report_missing(rider, rider.readiness)
        return Reply(f"I have no {measurement.name} data {when}.", link=create_link("recovery"))

    step = dt.timedelta(days=max(period.day_count, 7))
    earlier = Period(
        period.first_day - step, period.first_day - dt.timedelta(days=1), "before that"
    )
    earlier = rider.limit_to_past(periods[1], MAX_TREND_DAY_COUNT) if len(periods) > 1 else earlier
    text = f"Your {measurement.name} averaged {measurement.format(rider.user, mean)} {when}"
    text += f" ({fmt.format_count(len(nights), 'night')})"
    if (earlier_mean := calculate_mean(rider.list_nights(earlier), measurement)) is not None:
        text += f", against {measurement.format(rider.user, earlier_mean)} "
        text += fmt.format_period(earlier, rider.today)
    need = None
    if measurement is SLEEP:
        need_minutes = get_sleep_settings(rider.user.id).need_minutes
        shortfall = f"{fmt.format_duration((need_minutes - mean) * 60)} a night short of"
        need = f"That {f'is {shortfall}' if need_minutes - mean > 10 else 'meets'} your need of "
        need += f"{fmt.format_duration(need_minutes * 60)}."
    return Reply(
        fmt.join_sentences(f"{text}.", need),
        reason=measurement.explanation,
        link=create_link("recovery"),
    )


def _get_day(rider: Rider, request: Request) -> dt.date:
    """A night belongs to its wake date, so "saturday night" is Sunday's."""
    day = rider.limit_to_past(request.period or create_day(rider.today)).first_day
    is_evening = re.search(rf"\b(?:{WEEKDAY}|yesterday)s? night\b", request.text)
    return min(day + ONE_DAY, rider.today) if is_evening else day


def _format_night(rider: Rider, wake_day: dt.date, preposition: str = "") -> str:
    if wake_day == rider.today:
        return "last night"
    if (rider.today - wake_day).days == 1:
        return "the night before last"
    return f"{preposition}the night before {fmt.format_day(wake_day, rider.today)}"


def _report_missing(rider: Rider, night: Readiness, text: str | None = None) -> Reply:
    if night.state == "no_nights" and rider.user.ring_id is None:
        form = (
            f"Going by your rides, your form is {fmt.format_signed(rider.load.today.tsb)}."
            if rider.load and rider.last_ride
            else None
        )
        return Reply(
            fmt.join_sentences(describe_missing_readiness(rider, night), form),
            link=create_link("devices"),
            quick_replies=("How’s my form?", "Do I need the ring?"),
        )
    return Reply(
        text
        or f"I have no ring data for {_format_night(rider, night.date)}. Try syncing your ring.",
        link=create_link("recovery"),
        quick_replies=("How’s my form?",),
    )
