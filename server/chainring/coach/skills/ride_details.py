"""Questions about a single ride, and lists of rides."""

import re
from statistics import fmean
from zoneinfo import ZoneInfo

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    Period,
    create_day,
    create_recent_days,
)
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, Row, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import (
    MAX_READ_RIDE_COUNT,
    NO_RIDES,
    Metric,
    choose_metric,
    compare_with_usual_ride,
    describe_ride,
    describe_totals,
    get_stated_length,
    get_total,
    list_detail_rows,
    name_ride,
    report_no_rides,
    report_unmatched_title,
)
from chainring.rides.models import Ride
from chainring.training.totals import find_first_ride_date

MAX_LISTED_RIDE_COUNT = 7
USUAL_DAY_COUNT = 28
USUAL_RATIO = 0.05
RIDE_CHECK = re.compile(
    r"^(?:did|have) i (?:ride|ridden|train|cycle|go out|get out|been out)\b"
    r"(?! (?:more|hard|fast|far|with))"
)
USUAL_WORDS = re.compile(r"\b(?:usual|normal|compar\w+|typical)\b")
MINIMUM_WORDS = re.compile(r"\b(?:over|more than|longer than|at least|plus|when|last time)\b")
RIDE_COUNT = re.compile(r"\blast ([1-9]\d?) (?:rides|sessions|workouts)")
START_WORDS = re.compile(r"what time|when did i (?:start|set off|leave)")


def report_ride(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    period, length = request.period, get_stated_length(request.slots)
    if length and MINIMUM_WORDS.search(request.text):
        return _report_last_long_ride(rider, *length)
    if count := RIDE_COUNT.search(request.text):
        return _list_last_rides(rider, min(int(count[1]), MAX_LISTED_RIDE_COUNT), request)
    if period is None and "first ride" in request.text:
        period = create_day(find_first_ride_date(rider.user.id) or rider.today)
    if period is None and re.search(r"\brides\b", request.text):
        period = create_recent_days(rider.today, 14)
    rides = rider.list_rides(period, limit=MAX_LISTED_RIDE_COUNT) if period else []
    if period and not rides:
        return report_no_rides(rider, period)
    metric = choose_metric(request)
    if period and period.day_count > 1 and len(rides) > 1:
        return _list_rides(rider, period, rides, metric)

    ride = rides[0] if rides else find_named_ride(rider, request.text) or rider.last_ride
    if not rides and (reply := report_unmatched_title(ride, request.text)):
        return reply
    verdict = _compare_metric(rider, ride, metric) if metric else None
    verdict = verdict or compare_with_usual_ride(rider, ride)
    return Reply(
        fmt.join_sentences(
            "Yes." if period and not metric and RIDE_CHECK.match(request.text) else None,
            _describe_asked_detail(rider, request, ride, metric),
            verdict if USUAL_WORDS.search(request.text) else None,
        ),
        reason=compare_with_usual_ride(rider, ride),
        verdict=verdict,
        rows=list_detail_rows(rider.user, ride, ("speed", "power", "np", "hr", "work"), metric),
        link=create_link("ride", ride.id),
        quick_replies=("Debrief this ride",),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def _describe_asked_detail(
    rider: Rider, request: Request, ride: Ride, metric: Metric | None
) -> str:
    user, name = rider.user, name_ride(rider, ride)
    if START_WORDS.search(request.text):
        return f"You started {name} at {ride.start.astimezone(ZoneInfo(user.timezone)):%H:%M}."
    if metric is None or metric.attribute in ("distance_m", "duration_s"):
        is_last_ride = request.period is None and ride is rider.last_ride
        return (
            f"{'Your last ride was' if is_last_ride else 'You rode'} {name}: "
            f"{describe_ride(user, ride)}, "
            f"with {fmt.format_elevation(user, ride.elev_gain_m or 0)} of climbing."
        )
    value = getattr(ride, metric.attribute)
    if value is None:
        return f"{name} has no {metric.name} recorded. That needs a sensor paired in Devices."
    is_estimated = metric.attribute.endswith("_w") and ride.power_source == "estimated"
    source = " (estimated)" if is_estimated else ""
    return f"Your {metric.name} was {metric.format(user, value)}{source} on {name}."


def _compare_metric(rider: Rider, ride: Ride, metric: Metric) -> str | None:
    period = create_recent_days(rider.today, USUAL_DAY_COUNT)
    rides = rider.list_rides(period, limit=MAX_READ_RIDE_COUNT)
    values = [value for each in rides if (value := getattr(each, metric.attribute))]
    value = getattr(ride, metric.attribute)
    if not value or len(values) < 2:
        return None
    ratio = value / fmean(values) - 1
    position = "close to" if abs(ratio) <= USUAL_RATIO else "above" if ratio > 0 else "below"
    return (
        f"That is {position} your four-week average of "
        f"{metric.format(rider.user, fmean(values))} a ride."
    )


def _report_last_long_ride(rider: Rider, metric: Metric, minimum: float) -> Reply:
    length = metric.format(rider.user, minimum)
    ride = rider.find_last_ride(metric.attribute, minimum)
    if ride is None:
        return Reply(
            f"You have no ride of {length} or more.", quick_replies=("What’s my longest ride?",)
        )
    return Reply(
        f"Your last ride of {length} or more was {name_ride(rider, ride)}: "
        f"{describe_ride(rider.user, ride)}.",
        link=create_link("ride", ride.id),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def _list_last_rides(rider: Rider, count: int, request: Request) -> Reply:
    rides = rider.list_rides(limit=count)
    return Reply(
        f"Your last {fmt.format_count(len(rides), 'ride')}:",
        rows=_create_ride_rows(rider, rides, choose_metric(request)),
    )


def _create_ride_rows(rider: Rider, rides: list[Ride], metric: Metric | None) -> list[Row]:
    rows = []
    for ride in rides:
        value = getattr(ride, metric.attribute) if metric else None
        detail = (
            metric.format(rider.user, value)
            if metric and value
            else describe_ride(rider.user, ride)
        )
        rows.append(create_row(fmt.format_short_day(ride.local_date), f"{ride.title}: {detail}"))
    return rows


def _list_rides(rider: Rider, period: Period, rides: list[Ride], metric: Metric | None) -> Reply:
    totals = describe_totals(rider.user, rider.sum_rides(period))
    overall = metric and get_total(rider.sum_rides(period), metric)
    text = fmt.join_sentences(
        f"Your {metric.name} was {metric.format(rider.user, overall)}."
        if metric and overall
        else None,
        f"You rode {totals} {fmt.format_period(period, rider.today)}.",
    )
    return Reply(text, rows=_create_ride_rows(rider, rides, metric))
