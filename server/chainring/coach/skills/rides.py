"""The metrics of rides, and the wording that the questions about rides share."""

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
from chainring.coach.language.text import normalize_text
from chainring.coach.replies import Reply, Request, Row, create_row
from chainring.coach.ride_lookup import TITLE_WORDS
from chainring.coach.rider import Rider
from chainring.rides.models import Ride
from chainring.training.totals import Totals, find_first_ride_date
from chainring.users.models import User

MAX_READ_RIDE_COUNT = 500
YES_NO_QUESTION = re.compile(r"^(?:so |and )?(?:am|are|is|was|were|did|do|does|have|has) ")
PEAK_WORDS = re.compile(
    r"how high|max out|\bpeak\b|fastest (?:speed|i (?:have )?(?:ever )?(?:gone|went|hit))"
)
SMALLEST_WORDS = re.compile(
    r"\b(?:shortest|slowest|easiest|flattest|lightest|smallest|least|lowest|quietest|worst)\b"
)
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


def choose_metric(request: Request) -> Metric | None:
    """A word such as "how high" asks for the peak, and not the mean."""
    name = request.slots.metric or ""
    is_peak = PEAK_WORDS.search(request.text) and f"max_{name}" in METRICS
    return METRICS.get(f"max_{name}" if is_peak else name)


def get_total(totals: Totals, metric: Metric) -> float | None:
    if metric.attribute == "avg_speed_ms" and totals.duration_s:
        return totals.distance_m / totals.duration_s
    if metric.attribute == "avg_power_w" and totals.duration_s:
        return totals.work_kj * 1000 / totals.duration_s
    return getattr(totals, metric.attribute, None)


def calculate_metric(rider: Rider, period: Period, metric: Metric) -> float | None:
    """Return the total, the maximum of a peak metric, or else the mean weighted by duration."""
    if (total := get_total(rider.sum_rides(period), metric)) is not None:
        return total
    durations_s, values = [], []
    for ride in rider.list_rides(period, limit=MAX_READ_RIDE_COUNT):
        if ride.duration_s and (value := getattr(ride, metric.attribute)):
            durations_s.append(ride.duration_s)
            values.append(value)
    if not values:
        return None
    return max(values) if metric.attribute.startswith("max_") else fmean(values, durations_s)


def get_stated_length(slots: Slots) -> tuple[Metric, float] | None:
    if slots.distance_m:
        return METRICS["distance"], slots.distance_m
    return (METRICS["duration"], slots.duration_s) if slots.duration_s else None


def describe_first_ride(rider: Rider, period: Period) -> str | None:
    """Say where the history starts, if over a week of `period` is before it."""
    first_day = find_first_ride_date(rider.user.id)
    if (
        first_day is None
        or period.first_day == EARLIEST_DAY
        or (first_day - period.first_day).days <= 7
    ):
        return None
    return f"Your rides start {fmt.format_on_day(first_day, rider.today)}."


def report_unmatched_title(ride: Ride, text: str) -> Reply | None:
    """Return None unless `text` names a kind of ride that the title of `ride` lacks."""
    match = TITLE_WORDS.search(text)
    if match is None or (words := match[1] or match[2]) in normalize_text(ride.title):
        return None
    return Reply(
        f"I found no recent ride with “{words}” in its title. Tell me its day and I’ll look again.",
        quick_replies=("Show my recent rides",),
    )


def name_ride(rider: Rider, ride: Ride) -> str:
    return f"“{ride.title}” {fmt.format_on_day(ride.local_date, rider.today)}"


def compare_with_usual_ride(rider: Rider, ride: Ride) -> str | None:
    totals = rider.sum_rides(create_recent_days(rider.today, 28))
    if totals.ride_count == 0:
        return None
    return (
        f"That ride was {describe_ride(rider.user, ride)}. Your average in the last four weeks is "
        f"{fmt.format_distance(rider.user, totals.distance_m / totals.ride_count)} and "
        f"{totals.tss / totals.ride_count:.0f} TSS."
    )


def list_detail_rows(
    user: User, ride: Ride, metric_names: Sequence[str], stated_metric: Metric | None
) -> list[Row]:
    return [
        create_row(DETAIL_LABELS[name], METRICS[name].format(user, value))
        for name in metric_names
        if METRICS[name] is not stated_metric and (value := getattr(ride, METRICS[name].attribute))
    ]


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
            describe_first_ride(rider, period)
            or (
                f"Your last was {fmt.format_on_day(ride.local_date, rider.today)}: "
                f"{describe_ride(rider.user, ride)}."
                if ride
                else None
            ),
        ),
        quick_replies=("And last week?", "Plan a ride") if is_this_week else ("Plan a ride",),
    )
