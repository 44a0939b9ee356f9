"""Compare the riding of two periods."""

import re

from dateutil.relativedelta import relativedelta

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    EARLIEST_DAY,
    Period,
    create_recent_days,
)
from chainring.coach.replies import Reply, Request, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import METRICS, NO_RIDES, describe_totals, get_total
from chainring.dates import ONE_DAY

SIMILAR_RATIO = 0.03


def compare_periods(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    later, earlier = choose_compared_periods(rider, request)
    metric = METRICS.get(request.slots.metric or "", METRICS["duration"])
    totals = [rider.sum_rides(period) for period in (later, earlier)]
    if None in (get_total(each, metric) for each in totals):
        metric = METRICS["duration"]
    later_value, earlier_value = (get_total(each, metric) or 0 for each in totals)
    later_name, earlier_name = (fmt.format_period(each, rider.today) for each in (later, earlier))
    change = None
    if earlier_value and later_value:
        ratio = later_value / earlier_value - 1
        direction = f"{abs(ratio):.0%} {'more' if ratio > 0 else 'less'}"
        change = f"That is {direction if abs(ratio) > SIMILAR_RATIO else 'about the same'}."
    is_unfinished = later.last_day == rider.today and later.day_count < earlier.day_count - 1
    return Reply(
        fmt.join_sentences(
            f"Your {metric.name} came to {metric.format(rider.user, later_value)} "
            f"{later_name}, against "
            f"{metric.format(rider.user, earlier_value)} {earlier_name}.",
            f"You are only {fmt.format_count(later.day_count, 'day')} in."
            if is_unfinished
            else change,
        ),
        rows=[
            create_row(
                fmt.capitalize_first(name.removeprefix("in ").removeprefix("the ")),
                f"{describe_totals(rider.user, each)}, {fmt.format_number(each.tss)} TSS"
                if each.ride_count
                else "No rides",
            )
            for name, each in zip((later_name, earlier_name), totals, strict=True)
        ],
        quick_replies=("Am I getting fitter?", "Review my week"),
    )


def choose_compared_periods(rider: Rider, request: Request) -> tuple[Period, Period]:
    """Return the later period, then the earlier one."""
    periods = sorted(request.slots.periods or [], key=lambda period: period.first_day)
    if len(periods) > 1:
        return rider.limit_to_past(periods[-1]), rider.limit_to_past(periods[0])
    # On a Monday, this week has nothing to compare yet.
    is_new_week = rider.today.weekday() == 0 and {each.label for each in periods} <= {
        "this week",
        "last week",
    }
    if not periods or periods[0].first_day == EARLIEST_DAY or is_new_week:
        periods = [create_recent_days(rider.today, 7)]
    period = periods[0]
    is_calendar_period = (
        period.first_day.day == 1 and bool(period.label) and "last" not in str(period.label)
    )
    is_year = is_calendar_period and bool(re.search(r"year|\d{4}", str(period.label)))
    step = relativedelta(days=7 if period.label == "this week" else period.day_count)
    if is_calendar_period and "week" not in str(period.label):
        step = relativedelta(years=1) if is_year else relativedelta(months=1)
    if re.search(r"(?:than|with|to|of|against|vs) (?:the )?last", request.text):
        later = Period(period.first_day + step, period.last_day + step)
        if later.first_day <= rider.today:
            return rider.limit_to_past(later), period
    later = rider.limit_to_past(period)
    is_whole = later.last_day < rider.today
    last_day = period.first_day - ONE_DAY if is_whole else later.last_day - step
    return later, Period(period.first_day - step, last_day, "in the same period before")
