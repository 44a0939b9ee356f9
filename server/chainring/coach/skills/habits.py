"""Questions about the rider's biggest weeks and months, streaks and usual days."""

import calendar
import datetime as dt
import re
from collections import Counter, defaultdict
from dataclasses import replace
from itertools import groupby, takewhile
from zoneinfo import ZoneInfo

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import WEEKDAYS, Period, create_recent_days
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.records import report_best_ride
from chainring.coach.skills.rides import (
    MAX_READ_RIDE_COUNT,
    METRICS,
    NO_RIDES,
    SMALLEST_WORDS,
    YES_NO_QUESTION,
    describe_period,
    report_no_rides,
)
from chainring.dates import ONE_DAY, get_monday
from chainring.training.totals import Totals, find_first_ride_date, sum_rides_by_day

SUMMED_METRICS = ("distance", "duration", "climbing", "tss")
HABIT_WEEK_COUNT = 12
USUAL_DAY_COUNT = 3
MONTH_UNIT = re.compile(r"(?<!last )(?<!this )\bmonth")
REST_WORDS = re.compile(r"\b(?:rest|off|without)\b")
TIME_OF_DAY_WORDS = re.compile(r"what time|time of (?:the )?day|morning|evening")
BIGGEST_DAY_WORDS = re.compile(r"\b(?:the most|furthest|longest|biggest)\b")
STREAK_WORDS = re.compile(r"streak|in a row|consecutive|straight|running|on the trot")


def report_best_period(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    is_monthly = bool(MONTH_UNIT.search(request.text))
    # "Was last week my biggest?" names a candidate, and not the period to search.
    period = request.period if request.period and request.period.day_count > 31 else None
    metric_name = request.slots.metric if request.slots.metric in SUMMED_METRICS else "distance"
    metric = METRICS[str(metric_name)]
    sums: dict[dt.date, float] = defaultdict(float)
    for day, totals in _sum_days(rider, period).items():
        start = day.replace(day=1) if is_monthly else get_monday(day)
        sums[start] += getattr(totals, metric.attribute)
    if period and not any(sums.values()):
        return report_no_rides(rider, period)

    is_smallest = bool(SMALLEST_WORDS.search(request.text))
    # The first and the current week or month are incomplete, so they cannot be the lightest.
    whole_starts = list(sums)[1:-1] or list(sums)
    first_day = (
        min(whole_starts, key=sums.__getitem__) if is_smallest else max(sums, key=sums.__getitem__)
    )
    verdict = None
    if request.period and period is None and YES_NO_QUESTION.match(request.text):
        verdict = "Yes. " if request.period.first_day == first_day else "No. "
    next_month = (first_day + 31 * ONE_DAY).replace(day=1)
    best = Period(first_day, next_month - ONE_DAY if is_monthly else first_day + 6 * ONE_DAY)
    name = f"{first_day:%B %Y}" if is_monthly else f"the week of {first_day:%-d %B %Y}"
    return Reply(
        f"{verdict or ''}Your {'lightest' if is_smallest else 'biggest'} "
        f"{'month' if is_monthly else 'week'} for {metric.name} was {name}: "
        f"{describe_period(rider.user, rider.sum_rides(best))}.",
        quick_replies=("What’s my longest ride?", "Am I getting fitter?"),
    )


def report_habits(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    periods = [each for each in request.slots.periods or [] if each.day_count > 2]
    if periods and periods[0].day_count <= 7 and BIGGEST_DAY_WORDS.search(request.text):
        return report_best_ride(rider, request)
    period = (
        periods[0]
        if periods
        else replace(
            create_recent_days(rider.today, 7 * HABIT_WEEK_COUNT),
            label=f"in the last {HABIT_WEEK_COUNT} weeks",
        )
    )
    has_ride = {day: totals.ride_count > 0 for day, totals in _sum_days(rider, period).items()}
    if not any(has_ride.values()):
        return report_no_rides(rider, period)
    when = fmt.format_period(period, rider.today)
    if STREAK_WORDS.search(request.text):
        return Reply(_describe_streaks(rider, has_ride, when))
    if re.search(r"\b(?:gap|break)\b|longest .*(?:without|off)", request.text):
        runs = (len(list(run)) for is_ridden, run in groupby(has_ride.values()) if not is_ridden)
        return Reply(f"Your longest gap {when} is {fmt.format_count(max(runs, default=0), 'day')}.")
    if REST_WORDS.search(request.text):
        return Reply(_describe_rest_days(rider, has_ride, when))
    if TIME_OF_DAY_WORDS.search(request.text):
        return Reply(_describe_start_times(rider, period, when))
    if re.search("weekend|weekday", request.text):
        return Reply(_describe_weekends(rider, period, when))

    counts = Counter(day.weekday() for day, is_ridden in has_ride.items() if is_ridden)
    names = [
        f"{WEEKDAYS[weekday].capitalize()}s ({count})"
        for weekday, count in counts.most_common(USUAL_DAY_COUNT)
    ]
    return Reply(
        fmt.join_sentences(
            f"{when} you rode on {counts.total()} of {fmt.format_count(len(has_ride), 'day')}"
            + (f", most often on {fmt.join_phrases(names)}." if len(has_ride) > 7 else "."),
            f"That is {7 * counts.total() / len(has_ride):.1f} days a week."
            if len(has_ride) > 7
            else None,
        )
    )


def _sum_days(rider: Rider, period: Period | None) -> dict[dt.date, Totals]:
    """Cover `period`, or all time, from no earlier than the first ride up to today."""
    first_day = find_first_ride_date(rider.user.id) or rider.today
    period = rider.limit_to_past(period or Period(first_day, rider.today))
    return sum_rides_by_day(
        rider.user.id, min(max(first_day, period.first_day), period.last_day), period.last_day
    )


def _describe_start_times(rider: Rider, period: Period, when: str) -> str:
    zone = ZoneInfo(rider.user.timezone)
    rides = rider.list_rides(period, limit=MAX_READ_RIDE_COUNT)
    hours = [ride.start.astimezone(zone).hour for ride in rides]
    counts = Counter(
        "morning" if hour < 12 else "afternoon" if hour < 17 else "evening" for hour in hours
    )
    name, count = counts.most_common(1)[0]
    return (
        f"You mostly start in the {name}: {count} of {fmt.format_count(len(hours), 'ride')} {when}."
    )


def _describe_weekends(rider: Rider, period: Period, when: str) -> str:
    durations_s: Counter[bool] = Counter()
    for day, totals in _sum_days(rider, period).items():
        durations_s[day.weekday() >= calendar.SATURDAY] += totals.duration_s
    return fmt.capitalize_first(
        f"{when} you rode for {fmt.format_duration(durations_s[True])} at weekends and "
        f"{fmt.format_duration(durations_s[False])} on weekdays."
    )


def _describe_streaks(rider: Rider, has_ride: dict[dt.date, bool], when: str) -> str:
    longest_count = max(
        len(list(run)) for is_ridden, run in groupby(has_ride.values()) if is_ridden
    )
    longest = f"Your longest run {when} is {fmt.format_count(longest_count, 'day')}."
    if rider.today not in has_ride:
        return longest
    # Today is unfinished, so it cannot end a streak.
    days = [day for day in reversed(has_ride) if day < rider.today or has_ride[day]]
    count = len(list(takewhile(has_ride.get, days)))
    current = f"You’ve ridden {fmt.format_count(count, 'day')} in a row."
    return f"{current if count else 'You have no streak going.'} {longest}"


def _describe_rest_days(rider: Rider, has_ride: dict[dt.date, bool], when: str) -> str:
    rest_days = [day for day, is_ridden in has_ride.items() if not is_ridden and day < rider.today]
    if not rest_days:
        return f"You’ve had no full day off the bike {when}. I’d take at least one a week."
    return (
        f"You had {fmt.format_count(len(rest_days), 'day')} off the bike {when}, most recently "
        f"{fmt.format_on_day(rest_days[-1], rider.today)}."
    )
