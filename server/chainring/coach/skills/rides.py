"""Questions about rides: totals and single rides."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from statistics import fmean

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    EARLIEST_DAY,
    Period,
    create_recent_days,
    create_week,
)
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, Row, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.rides.models import Ride
from chainring.training.totals import Totals, find_first_ride_date
from chainring.users.models import User

MAX_LISTED_RIDE_COUNT = 7
MAX_READ_RIDE_COUNT = 500
AVERAGE_WORDS = re.compile(r"average|usual|typical|normal|\bmean\b|how often|(?:a|per|each) week")
ALL_TIME_WORDS = re.compile(
    r"\b(?:in total|grand total|in all|odometer|since i (?:started|joined))"
)
SINGLE_RIDE_WORDS = re.compile(r"(?:typical|average|mean|usual|normal) ride\b|per ride|ride length")
DETAIL_LABELS = {
    "distance": "Distance",
    "duration": "Time",
    "climbing": "Climbing",
    "speed": "Speed",
    "power": "Power",
    "np": "NP",
    "hr": "Heart rate",
    "work": "Energy",
}
NO_RIDES = Reply(
    "I have no rides from you yet. Record one, or import your history from the Rides tab.",
    quick_replies=("Plan a ride", "How do I import past rides?"),
)


@dataclass(frozen=True)
class Metric:
    """`attribute` is that of `Ride` and, where the metric can be summed, of `Totals`."""

    attribute: str
    name: str
    format: Callable[[User, float], str]


def _format_with_unit(unit: str) -> Callable[[User, float], str]:
    return lambda _, value: f"{fmt.format_number(value)} {unit}"


METRICS = {
    "distance": Metric("distance_m", "distance", fmt.format_distance),
    "duration": Metric("duration_s", "riding time", lambda _, value: fmt.format_duration(value)),
    "climbing": Metric("elev_gain_m", "climbing", fmt.format_elevation),
    "tss": Metric("tss", "training stress", _format_with_unit("TSS")),
    "work": Metric("work_kj", "calorie burn", _format_with_unit("kcal")),
    "speed": Metric("avg_speed_ms", "average speed", fmt.format_speed),
    "max_speed": Metric("max_speed_ms", "top speed", fmt.format_speed),
    "power": Metric("avg_power_w", "average power", _format_with_unit("W")),
    "max_power": Metric("max_power_w", "peak power", _format_with_unit("W")),
    "np": Metric("np_w", "normalized power", _format_with_unit("W")),
    "intensity": Metric("intensity_factor", "intensity factor", lambda _, value: f"{value:.2f}"),
    "hr": Metric("avg_hr", "average heart rate", _format_with_unit("bpm")),
    "max_hr": Metric("max_hr", "highest heart rate", _format_with_unit("bpm")),
    "cadence": Metric("avg_cadence", "average cadence", _format_with_unit("rpm")),
}


def describe_totals(user: User, totals: Totals) -> str:
    return (
        f"{fmt.format_distance(user, totals.distance_m)} in "
        f"{fmt.format_duration(totals.duration_s)}"
        f" over {fmt.format_count(totals.ride_count, 'ride')}"
    )


def describe_period(user: User, totals: Totals) -> str:
    return (
        f"{describe_totals(user, totals)}, with {fmt.format_elevation(user, totals.elev_gain_m)} "
        f"of climbing and {fmt.format_number(totals.tss)} TSS"
    )


def describe_ride(user: User, ride: Ride) -> str:
    return (
        f"{fmt.format_distance(user, ride.distance_m or 0)} in "
        f"{fmt.format_duration(ride.duration_s or 0)}, {ride.tss or 0:.0f} TSS"
    )


def report_totals(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    if (request.slots.distance_m or request.slots.duration_s) and request.slots.metric == "count":
        return _count_long_rides(rider, request)
    user = rider.user
    default_period = create_recent_days(
        rider.today, 28 if AVERAGE_WORDS.search(request.text) else 7
    )
    if ALL_TIME_WORDS.search(request.text):
        default_period = Period(EARLIEST_DAY, rider.today, "in all")
    period = rider.limit_to_past(_join_adjacent(request.slots.periods or [default_period]))
    when = fmt.format_period(period, rider.today)
    totals = rider.sum_rides(period)
    if totals.ride_count == 0:
        return report_no_rides(rider, period)

    metric = METRICS.get(request.slots.metric or "")
    value = (get_total(totals, metric) or _combine_rides(rider, period, metric)) if metric else None
    text = f"{when} you rode {describe_period(user, totals)}."
    distance = fmt.format_distance(user, totals.distance_m)
    duration, count = (
        fmt.format_duration(totals.duration_s),
        fmt.format_count(totals.ride_count, "ride"),
    )
    if request.slots.metric == "count":
        text = f"{when} you did {count}: {distance} in {duration}."
    elif request.slots.metric == "duration":
        text = f"{when} you rode for {duration}, covering {distance} over {count}."
    elif metric and value is not None and metric.attribute != "distance_m":
        text = f"Your {metric.name} {when} was {metric.format(user, value)}, from "
        text += f"{describe_totals(user, totals)}."
    first_day = max(period.first_day, find_first_ride_date(user.id) or period.first_day)
    week_count = Period(first_day, period.last_day).day_count / 7
    average_text = None
    if SINGLE_RIDE_WORDS.search(request.text):
        average_text = (
            f"That averages {fmt.format_distance(user, totals.distance_m / totals.ride_count)} and "
            f"{fmt.format_duration(totals.duration_s / totals.ride_count)} a ride."
        )
    elif week_count >= 2 and request.slots.metric in (None, "distance", "duration", "count"):
        average_text = (
            f"That averages {fmt.format_distance(user, totals.distance_m / week_count)}, "
            f"{fmt.format_duration(totals.duration_s / week_count)} and "
            f"{totals.ride_count / week_count:.1f} rides a week."
        )
    return Reply(
        fmt.join_sentences(text, average_text),
        reason=f"I added up your saved rides from {first_day:%-d %B %Y} to "
        f"{period.last_day:%-d %B %Y}.",
        verdict=f"It comes to {fmt.format_duration(totals.duration_s / max(week_count, 1))} "
        f"a week, against your recent average of {fmt.format_duration(rider.usual_week_s)}.",
        quick_replies=("How does that compare?", "Am I getting fitter?"),
        chosen_slots=Slots(periods=[period]),
    )


def report_ride(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    user, period = rider.user, request.period
    if period is None and re.search(r"\brides\b", request.text):
        period = create_recent_days(rider.today, 14)
    rides = rider.list_rides(period, limit=MAX_LISTED_RIDE_COUNT) if period else []
    if period and not rides:
        return report_no_rides(rider, period)
    if period and period.day_count > 1 and len(rides) > 1:
        return _list_rides(rider, period, rides, METRICS.get(request.slots.metric or ""))

    ride = rides[0] if rides else find_named_ride(rider, request.text) or rider.last_ride
    is_last_ride = period is None and ride is rider.last_ride
    name = f"“{ride.title}” {fmt.format_on_day(ride.local_date, rider.today)}"
    text = (
        f"{'Your last ride was' if is_last_ride else 'You rode'} {name}: "
        f"{describe_ride(user, ride)}, "
        f"with {fmt.format_elevation(user, ride.elev_gain_m or 0)} of climbing."
    )
    metric = METRICS.get(request.slots.metric or "")
    if metric and metric.attribute not in ("distance_m", "duration_s"):
        value = getattr(ride, metric.attribute)
        is_estimated = metric.attribute.endswith("_w") and ride.power_source == "estimated"
        text = f"{name} has no {metric.name} recorded. That needs a sensor paired in Devices."
        if value is not None:
            text = f"Your {metric.name} on {name} was {metric.format(user, value)}"
            text += " (estimated)." if is_estimated else "."
    if re.search(r"\b(?:usual|normal|compar\w+|typical)\b", request.text):
        text = compare_with_usual_ride(rider, ride) or text
    return Reply(
        text,
        reason=compare_with_usual_ride(rider, ride),
        rows=list_detail_rows(user, ride, ("speed", "power", "np", "hr", "work"), metric),
        link=create_link("ride", ride.id),
        quick_replies=("Debrief this ride",),
        chosen_slots=Slots(periods=[Period(ride.local_date, ride.local_date)]),
    )


def get_total(totals: Totals, metric: Metric) -> float | None:
    if metric.attribute == "avg_speed_ms" and totals.duration_s:
        return totals.distance_m / totals.duration_s
    if metric.attribute == "avg_power_w" and totals.duration_s:
        return totals.work_kj * 1000 / totals.duration_s
    return getattr(totals, metric.attribute, None)


def compare_with_usual_ride(rider: Rider, ride: Ride) -> str | None:
    totals = rider.sum_rides(create_recent_days(rider.today, 28))
    if totals.ride_count == 0:
        return None
    return (
        f"That ride was {describe_ride(rider.user, ride)}. Your average in the last four weeks is "
        f"{fmt.format_distance(rider.user, totals.distance_m / totals.ride_count)} and "
        f"{totals.tss / totals.ride_count:.0f} TSS."
    )


def _join_adjacent(periods: Sequence[Period]) -> Period:
    """Read "November and December" as one period. Otherwise the first one counts."""
    is_adjacent = len(periods) == 2 and (periods[1].first_day - periods[0].last_day).days == 1
    return Period(periods[0].first_day, periods[1].last_day) if is_adjacent else periods[0]


def list_detail_rows(
    user: User, ride: Ride, metric_names: Sequence[str], stated_metric: Metric | None
) -> list[Row]:
    return [
        create_row(DETAIL_LABELS[name], METRICS[name].format(user, value))
        for name in metric_names
        if METRICS[name] is not stated_metric and (value := getattr(ride, METRICS[name].attribute))
    ]


def _count_long_rides(rider: Rider, request: Request) -> Reply:
    """Answer "how many rides over 100 km"."""
    slots = request.slots
    metric = METRICS["distance" if slots.distance_m else "duration"]
    minimum = slots.distance_m or slots.duration_s or 0
    period = request.period or Period(EARLIEST_DAY, rider.today, "in all")
    count = rider.count_rides(period, metric.attribute, minimum)
    return Reply(
        f"You have {fmt.format_count(count, 'ride') if count else 'no rides'} of "
        f"{metric.format(rider.user, minimum)} or more {fmt.format_period(period, rider.today)}.",
        quick_replies=("What’s my longest ride?",),
    )


def _combine_rides(rider: Rider, period: Period, metric: Metric) -> float | None:
    """Return the maximum of a peak metric, or else the mean weighted by duration."""
    durations_s, values = [], []
    for ride in rider.list_rides(period, limit=MAX_READ_RIDE_COUNT):
        if ride.duration_s and (value := getattr(ride, metric.attribute)):
            durations_s.append(ride.duration_s)
            values.append(value)
    if not values:
        return None
    return max(values) if metric.attribute.startswith("max_") else fmean(values, durations_s)


def _list_rides(rider: Rider, period: Period, rides: list[Ride], metric: Metric | None) -> Reply:
    totals = describe_totals(rider.user, rider.sum_rides(period))
    rows = []
    for ride in rides:
        value = getattr(ride, metric.attribute) if metric else None
        detail = (
            metric.format(rider.user, value)
            if metric and value
            else describe_ride(rider.user, ride)
        )
        rows.append(create_row(fmt.format_short_day(ride.local_date), f"{ride.title}: {detail}"))
    overall = metric and get_total(rider.sum_rides(period), metric)
    text = fmt.join_sentences(
        f"Your {metric.name} was {metric.format(rider.user, overall)}."
        if metric and overall
        else None,
        f"You rode {totals} {fmt.format_period(period, rider.today)}.",
    )
    return Reply(text, rows=rows)


def report_no_rides(rider: Rider, period: Period) -> Reply:
    ride = rider.last_ride
    is_this_week = period.first_day == create_week(rider.today, 0).first_day
    last_week = rider.sum_rides(create_week(rider.today, -1)) if is_this_week else None
    if last_week and last_week.ride_count and period.label == "this week":
        return Reply(
            "You have no rides yet this week. "
            f"Last week you rode {describe_period(rider.user, last_week)}.",
            quick_replies=("And last week?", "Plan a ride"),
        )
    return Reply(
        fmt.join_sentences(
            f"I have no rides from you {fmt.format_period(period, rider.today)}.",
            f"Your last was {fmt.format_on_day(ride.local_date, rider.today)}: "
            f"{describe_ride(rider.user, ride)}."
            if ride
            else None,
        ),
        quick_replies=("And last week?", "Plan a ride") if is_this_week else ("Plan a ride",),
    )
