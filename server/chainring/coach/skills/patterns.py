"""Compares the rider's nights and rides by the kind of day before them."""

import calendar
import re
from statistics import fmean

from chainring.coach import findings
from chainring.coach.language.periods import (
    create_recent_days,
)
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.coach.skills.measurements import HRV, READINESS, RESTING_HR, SLEEP, calculate_mean
from chainring.dates import ONE_DAY
from chainring.recovery.sleep_sessions import get_sleep_settings
from chainring.training.load import list_daily_loads

PATTERN_DAY_COUNT = 42
MIN_SAMPLE_COUNT = 3
MIN_READINESS_DIFFERENCE = 8
MEASUREMENTS_BY_WORDS = {"hrv": HRV, "resting|rhr": RESTING_HR, "sleep|slept": SLEEP}
REST_DAY_WORDS = re.compile(
    r"\b(?:rest|off|days i (?:ride|train)|after (?:a ride|rides|riding|i ride))\b"
)
WEEKEND_WORDS = re.compile("weekend|weekday")


def report_night_pattern(rider: Rider, request: Request) -> Reply:
    named = (
        each for words, each in MEASUREMENTS_BY_WORDS.items() if re.search(words, request.text)
    )
    measurement = next(named, READINESS)
    period = create_recent_days(rider.today, PATTERN_DAY_COUNT)
    loads = list_daily_loads(rider.user, period.first_day - ONE_DAY)
    nights = rider.list_nights(period)
    if REST_DAY_WORDS.search(request.text):
        names = ("after rest days", "after rides")
        days = {load.date + ONE_DAY for load in loads if not load.tss}
    elif WEEKEND_WORDS.search(request.text):
        names = ("at weekends", "on weekdays")
        days = {night.date for night in nights if night.date.weekday() >= calendar.SATURDAY}
    else:
        names = ("after big days", "otherwise")
        days = {load.date + ONE_DAY for load in loads if load.tss >= findings.BIG_DAY_MIN_TSS}
    groups = [[night for night in nights if (night.date in days) == each] for each in (True, False)]
    first, second = (calculate_mean(each, measurement) for each in groups)
    if first is None or second is None or min(map(len, groups)) < MIN_SAMPLE_COUNT:
        return Reply(f"I have too few nights {names[0]} to tell.", link=create_link("recovery"))
    return Reply(
        f"Over six weeks, your {measurement.name} averaged "
        f"{measurement.format(rider.user, first)} {names[0]} and "
        f"{measurement.format(rider.user, second)} {names[1]}.",
        reason=f"That is from {len(groups[0])} and {len(groups[1])} nights. It is a pattern, "
        "not proof of a cause.",
        link=create_link("recovery"),
    )


def compare_sleep_and_rides(rider: Rider) -> str:
    period = create_recent_days(rider.today, PATTERN_DAY_COUNT)
    short_minutes = findings.SHORT_SLEEP_RATIO * get_sleep_settings(rider.user.id).need_minutes
    is_short = {
        night.date: (night.asleep_minutes or 0) < short_minutes
        for night in rider.list_nights(period)
    }
    powers_w: dict[bool, list[float]] = {True: [], False: []}
    for ride in rider.list_rides(period, limit=2 * PATTERN_DAY_COUNT):
        if ride.local_date in is_short and ride.np_w:
            powers_w[is_short[ride.local_date]].append(ride.np_w)
    if min(map(len, powers_w.values())) < MIN_SAMPLE_COUNT:
        return (
            "I have too few rides after both short and full nights to show what sleep does to "
            "your riding."
        )
    return (
        f"Your rides averaged {fmean(powers_w[True]):.0f} W normalized after short nights and "
        f"{fmean(powers_w[False]):.0f} W after full ones."
    )


def find_readiness_pattern(rider: Rider) -> str | None:
    """Compare readiness after the bigger and the smaller training days."""
    period = create_recent_days(rider.today, PATTERN_DAY_COUNT)
    loads = list_daily_loads(rider.user, period.first_day - ONE_DAY)
    big_days = {load.date for load in loads if load.tss >= findings.BIG_DAY_MIN_TSS}
    scores: dict[bool, list[int]] = {True: [], False: []}
    for night in rider.list_nights(period):
        if night.readiness_score is not None:
            scores[night.date - ONE_DAY in big_days].append(night.readiness_score)
    if min(map(len, scores.values())) < MIN_SAMPLE_COUNT:
        return None
    after_big, after_other = fmean(scores[True]), fmean(scores[False])
    if after_other - after_big < MIN_READINESS_DIFFERENCE:
        return "Your readiness holds up well after big days."
    return (
        f"Your readiness averages {after_big:.0f} after big days and {after_other:.0f} "
        "otherwise, so keep the day after easy."
    )
