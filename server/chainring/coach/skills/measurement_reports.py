"""Questions about an overnight measurement, on one night or as a trend."""

import datetime as dt
import re
from collections.abc import Mapping, Sequence
from typing import Any

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    Period,
    create_recent_days,
)
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.coach.skills.measurements import (
    HRV,
    RESTING_HR,
    SLEEP,
    TEMPERATURE,
    Measurement,
    calculate_mean,
    format_normal_range,
)
from chainring.coach.skills.nights import (
    format_night,
    get_wake_day,
    report_missing_night,
)
from chainring.recovery.service import TrendDay, get_readiness
from chainring.recovery.sleep_sessions import get_sleep_settings

MAX_TREND_DAY_COUNT = 366
WEEK_NIGHT_COUNT = 7
STEADY_RATIO = 0.03
# With fewer nights before today, "this week" means the last seven.
MIN_WEEK_NIGHT_COUNT = 2
EXTREME_WORDS = re.compile(r"\b(?:(highest|longest|best)|lowest|shortest|worst)\b(?! part)")
COMPARISON = re.compile(r"\b(?:than|compared? (?:to|with)|vs|versus)\b(?! (?:usual|normal|my))")
NORMAL_QUESTION = re.compile(r"what is my (?:normal|usual|baseline)|\b(?:normal range|baseline)$")
PREMISE_WORDS = re.compile(r"\b(?:(low|lower|down|drop\w*|tank\w*)|high|higher|elevated|raised)\b")
TREND_WORDS = re.compile(
    r"trend|average|been|improv|getting|enough|debt|usually|typical|normally|consistent"
    r"|baseline|com\w+ down|going (?:up|down)|rising|falling|dropping|chang"
)


def report_measurement(measurement: Measurement, rider: Rider, request: Request) -> Reply:
    normal = rider.readiness.normal_ranges.get(measurement.attribute)
    if normal and measurement is not TEMPERATURE and NORMAL_QUESTION.search(request.text):
        return Reply(
            f"Your normal {measurement.name} is {format_normal_range(rider, measurement, normal)}.",
            reason=measurement.explanation,
            link=create_link("recovery"),
        )
    if normal and re.match("how (?:many (?:days|nights)|often)", request.text):
        return _count_unusual_nights(rider, request, measurement, normal)
    if trend := report_trend(rider, request, measurement):
        return trend
    night = get_readiness(rider.user.id, get_wake_day(rider, request))
    when = format_night(rider, night.date, "on ")
    if night.asleep_minutes is None:
        return report_missing_night(rider, night)
    value = getattr(night, measurement.attribute)
    if value is None:
        return Reply(f"I have no {measurement.name} reading for {format_night(rider, night.date)}.")
    text = f"Your {measurement.name} was {measurement.format(rider.user, value)} {when}"
    causes, verdict = [], None
    if normal := night.normal_ranges.get(measurement.attribute):
        position = (
            "below" if value < normal["low"] else "above" if value > normal["high"] else "within"
        )
        text += f", {position} your normal range"
        if measurement is not TEMPERATURE:
            text += f" of {format_normal_range(rider, measurement, normal)}"
        verdict = (
            "It’s normal for you."
            if position == "within"
            else f"It’s {position} your normal. {measurement.explanation}"
        )
        if position == "within" and (premise := PREMISE_WORDS.search(request.text)):
            text = f"It isn’t {'low' if premise[1] else 'high'} for you. {text}"
        if (measurement, position) in ((HRV, "below"), (RESTING_HR, "above")):
            clauses = findings.find_causes(rider, night.date).clauses
            causes = [each for each in clauses if not re.search("HRV|heart rate", each)]
    return Reply(
        fmt.join_sentences(
            f"{text}.", f"It may be because {fmt.join_phrases(causes)}." if causes else None
        ),
        reason=measurement.explanation,
        link=create_link("recovery"),
        verdict=verdict,
        quick_replies=("And the last 30 days?", "What’s my readiness?"),
    )


def list_trend_periods(rider: Rider, request: Request) -> list[Period]:
    """Return the periods asked about, newest first; none for a question about a single night."""
    periods = sorted(request.slots.periods or [], key=lambda each: each.first_day, reverse=True)
    is_single_night = "than" in request.text and "been" not in request.text
    is_new_week = rider.today.weekday() < MIN_WEEK_NIGHT_COUNT
    if is_new_week and [each.label for each in periods] in (
        ["this week"],
        ["this week", "last week"],
    ):
        periods = [create_recent_days(rider.today, 7)]
    if not periods and EXTREME_WORDS.search(request.text):
        periods = [create_recent_days(rider.today, 30)]
    if not periods and TREND_WORDS.search(request.text) and not is_single_night:
        periods = [create_recent_days(rider.today, 7)]
    if len(periods) == 1 and periods[0].last_day < rider.today and COMPARISON.search(request.text):
        day_count = min(periods[0].day_count, (rider.today - periods[0].last_day).days)
        periods = [create_recent_days(rider.today, max(day_count, 7)), periods[0]]
        return periods if periods[1].day_count > 1 else []
    return periods if periods and periods[0].day_count > 1 else []


def report_trend(rider: Rider, request: Request, measurement: Measurement) -> Reply | None:
    """Return None if the question is about a single night."""
    periods = list_trend_periods(rider, request)
    if not periods:
        return _compare_nights(rider, request, measurement)
    period = rider.limit_to_past(periods[0], MAX_TREND_DAY_COUNT)
    when = fmt.format_period(period, rider.today)
    nights = rider.list_nights(period)
    mean = calculate_mean(nights, measurement)
    if mean is None:
        if rider.readiness.state == "no_nights":
            return report_missing_night(rider, rider.readiness)
        return Reply(f"I have no {measurement.name} data {when}.", link=create_link("recovery"))

    step = dt.timedelta(days=max(period.day_count, 7))
    earlier = Period(
        period.first_day - step, period.first_day - dt.timedelta(days=1), "before that"
    )
    earlier = rider.limit_to_past(periods[1], MAX_TREND_DAY_COUNT) if len(periods) > 1 else earlier
    earlier_mean = calculate_mean(rider.list_nights(earlier), measurement)
    if len(periods) == 1 and "since" in request.text and len(nights) >= 2 * WEEK_NIGHT_COUNT:
        return _report_change(rider, measurement, nights)
    text = f"Your {measurement.name} averaged {measurement.format(rider.user, mean)} {when}"
    if len(nights) < period.day_count:
        text += f" ({fmt.format_count(len(nights), 'night')})"
    earlier_name = fmt.format_period(earlier, rider.today)
    if earlier_mean is not None:
        direction = _describe_direction(mean, earlier_mean)
        is_level = direction == "steady" or measurement is TEMPERATURE
        text += ", against " if is_level else f", {direction} from "
        text += f"{measurement.format(rider.user, earlier_mean)} {earlier_name}"
    elif len(periods) > 1:
        text += f", and I have none {earlier_name}"
    need = _describe_norm(rider, measurement, mean)
    if extreme := _describe_extreme(rider, request, measurement, nights):
        text, need = f"{extreme} The average was {measurement.format(rider.user, mean)}", None
    return Reply(
        fmt.join_sentences(f"{text}.", need),
        chosen_slots=Slots(periods=[period]),
        verdict=need,
        reason=measurement.explanation,
        link=create_link("recovery"),
    )


def _count_unusual_nights(
    rider: Rider, request: Request, measurement: Measurement, normal: Mapping[str, Any]
) -> Reply:
    period = rider.limit_to_past(
        request.period or create_recent_days(rider.today, 14), MAX_TREND_DAY_COUNT
    )
    readings = (getattr(night, measurement.attribute) for night in rider.list_nights(period))
    values = [value for value in readings if value is not None]
    is_low = measurement is HRV
    count = sum(value < normal["low"] if is_low else value > normal["high"] for value in values)
    return Reply(
        f"Your {measurement.name} was {'below' if is_low else 'above'} today’s normal range on "
        f"{count} of {fmt.format_count(len(values), 'night')} "
        f"{fmt.format_period(period, rider.today)}."
    )


def _describe_norm(rider: Rider, measurement: Measurement, mean: float) -> str | None:
    if measurement is SLEEP:
        need_minutes = get_sleep_settings(rider.user.id).need_minutes
        shortfall = f"is {fmt.format_duration((need_minutes - mean) * 60)} a night short of"
        relation = shortfall if need_minutes - mean > 10 else "meets"
        return f"That {relation} your need of {fmt.format_duration(need_minutes * 60)}."
    normal = rider.readiness.normal_ranges.get(measurement.attribute)
    if normal and measurement in (HRV, RESTING_HR):
        return f"Your normal range is {format_normal_range(rider, measurement, normal)}."
    return None


def _report_change(rider: Rider, measurement: Measurement, nights: Sequence[TrendDay]) -> Reply:
    """Compare the first week of `nights` with the last."""
    first, last = (
        calculate_mean(each, measurement)
        for each in (nights[:WEEK_NIGHT_COUNT], nights[-WEEK_NIGHT_COUNT:])
    )
    if first is None or last is None:
        return Reply(f"I have too few {measurement.name} readings to tell.")
    return Reply(
        f"Your {measurement.name} is {_describe_direction(last, first)}: "
        f"{measurement.format(rider.user, last)} in your last week of data, against "
        f"{measurement.format(rider.user, first)} in the first, from "
        f"{fmt.format_day(nights[0].date, rider.today)}.",
        reason=measurement.explanation,
        link=create_link("recovery"),
    )


def _describe_direction(value: float, earlier_value: float) -> str:
    if abs(value - earlier_value) <= STEADY_RATIO * abs(earlier_value):
        return "steady"
    return "up" if value > earlier_value else "down"


def _compare_nights(rider: Rider, request: Request, measurement: Measurement) -> Reply | None:
    """Return None unless the question compares two nights that both have a value."""
    days = {period.first_day for period in request.slots.periods or []}
    if COMPARISON.search(request.text) and len(days) == 1:
        is_before = days == {rider.today} and "before" in request.text
        days.add(rider.today - dt.timedelta(days=is_before))
    if len(days) != 2:
        return None
    values = {
        day: calculate_mean(rider.list_nights(Period(day, day)), measurement)
        for day in sorted(days, reverse=True)
    }
    phrases = [
        f"{measurement.format(rider.user, value)} {format_night(rider, day, 'on ')}"
        for day, value in values.items()
        if value is not None
    ]
    if len(phrases) != 2:
        return None
    return Reply(
        f"Your {measurement.name} was {', against '.join(phrases)}.",
        reason=measurement.explanation,
        link=create_link("recovery"),
    )


def _describe_extreme(
    rider: Rider, request: Request, measurement: Measurement, nights: Sequence[TrendDay]
) -> str | None:
    match = EXTREME_WORDS.search(request.text)
    if match is None:
        return None
    is_lower_better = measurement is RESTING_HR and match[0] in ("best", "worst")
    choose = max if bool(match[1]) != is_lower_better else min
    value, day = choose(
        (value, night.date)
        for night in nights
        if (value := getattr(night, measurement.attribute)) is not None
    )
    return (
        f"Your {match[0]} {measurement.name} was {measurement.format(rider.user, value)}, "
        f"{format_night(rider, day, 'on ')}."
    )
