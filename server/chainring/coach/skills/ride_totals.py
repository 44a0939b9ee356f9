"""Questions about the sum of the rides in a period."""

import re
from collections.abc import Sequence

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    EARLIEST_DAY,
    Period,
    create_recent_days,
)
from chainring.coach.language.slots import METERS_PER_MILE, Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.habits import report_habits
from chainring.coach.skills.rides import (
    METRICS,
    NO_RIDES,
    YES_NO_QUESTION,
    Metric,
    calculate_metric,
    describe_first_ride,
    describe_period,
    describe_totals,
    get_stated_length,
    report_no_rides,
)
from chainring.rides.models import Ride
from chainring.training.totals import Totals, find_first_ride_date
from chainring.users.models import User

AVERAGE_WORDS = re.compile(
    r"average|usual|typical|normal(?!i[sz])|\bmean\b|how often|(?:a|per|each) week|weekly"
)
ALL_TIME_WORDS = re.compile(
    r"\b(?:in total|grand total|in all|odometer|yet|far off|rides have i|have i logged"
    r"|since i (?:started|joined))"
)
SINGLE_RIDE_WORDS = re.compile(r"(?:typical|average|mean|usual|normal) ride\b|per ride|ride length")
RIDE_FILTER = re.compile(
    r"\b(?:(indoors?|virtual|zwift|turbo|trainer)"
    r"|(club|gravel|commute|(?<=ridden )with \w+|(?<=rides )with \w+))"
)
PER_MONTH_WORDS = re.compile(r"(?:a|per|each) month\b(?! ago)|monthly")
DAYS_PER_MONTH = 30
GOAL_WORDS = re.compile(r"^(?:did|have|am|will) i |far (?:am i )?off|goal|target")
SIZE_WORDS = re.compile(r"\b(?:big|lot|enough|light|good|heavy)\b")
SUMMED_METRIC_NAMES = ("climbing", "tss", "work")


def report_totals(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    length = get_stated_length(request.slots)
    if length and request.slots.metric == "count":
        return _count_long_rides(rider, request, *length)
    if "how many days" in request.text:
        return report_habits(rider, request)
    if ride_filter := RIDE_FILTER.search(request.text):
        return _report_filtered_totals(rider, request, ride_filter)
    asks_for_average = bool(AVERAGE_WORDS.search(request.text))
    default_period = create_recent_days(rider.today, 28 if asks_for_average else 7)
    if PER_MONTH_WORDS.search(request.text):
        default_period = create_recent_days(rider.today, 3 * DAYS_PER_MONTH)
    if ALL_TIME_WORDS.search(request.text):
        default_period = Period(EARLIEST_DAY, rider.today, "in all")
    period = rider.limit_to_past(_join_adjacent(request.slots.periods or [default_period]))
    totals = rider.sum_rides(period)
    if totals.ride_count == 0:
        return report_no_rides(rider, period)

    first_day = max(period.first_day, find_first_ride_date(rider.user.id) or period.first_day)
    week_count = Period(first_day, period.last_day).day_count / 7
    text = _describe_metric(rider, request, period, totals)
    average = (
        _describe_average(rider.user, request, totals, week_count) if asks_for_average else None
    )
    verdict = (
        f"It comes to {fmt.format_duration(totals.duration_s / max(week_count, 1))} "
        f"a week, against your recent average of {fmt.format_duration(rider.usual_week_s)}."
    )
    if average:
        text = f"{fmt.format_period(period, rider.today)} you averaged {average}."
    return Reply(
        fmt.join_sentences(
            _judge_goal(rider, request, totals, *length)
            if length and GOAL_WORDS.search(request.text)
            else None,
            text,
            _convert_distance(rider.user, request, totals) if not average else None,
            verdict if SIZE_WORDS.search(request.text) else None,
            describe_first_ride(rider, period),
        ),
        reason=f"I added up your saved rides from {first_day:%-d %B %Y} to "
        f"{period.last_day:%-d %B %Y}.",
        verdict=verdict,
        quick_replies=("How does that compare?", "Am I getting fitter?"),
        chosen_slots=Slots(periods=[period]),
    )


def _describe_metric(rider: Rider, request: Request, period: Period, totals: Totals) -> str:
    user, when = rider.user, fmt.format_period(period, rider.today)
    distance = fmt.format_distance(user, totals.distance_m)
    duration = fmt.format_duration(totals.duration_s)
    count = fmt.format_count(totals.ride_count, "ride")
    if request.slots.metric == "count":
        return f"{when} you did {count}: {distance} in {duration}."
    if request.slots.metric == "duration":
        return f"{when} you rode for {duration}, covering {distance} over {count}."
    if request.slots.metric in (None, "distance"):
        return f"{when} you rode {describe_period(user, totals)}."
    metric = METRICS[str(request.slots.metric)]
    value = calculate_metric(rider, period, metric)
    if value is None:
        return f"I have no {metric.name} {when}. That needs a sensor paired in Devices."
    return (
        f"Your {metric.name} {when} was {metric.format(user, value)}, from "
        f"{describe_totals(user, totals)}."
    )


def _describe_average(
    user: User, request: Request, totals: Totals, week_count: float
) -> str | None:
    """Return None for a metric that cannot be summed, or a weekly mean of under two weeks."""
    is_per_ride = bool(SINGLE_RIDE_WORDS.search(request.text))
    if not is_per_ride and week_count < 2:
        return None
    divisor, unit = (totals.ride_count, "a ride") if is_per_ride else (week_count, "a week")
    if not is_per_ride and PER_MONTH_WORDS.search(request.text):
        divisor, unit = 7 * week_count / DAYS_PER_MONTH, "a month"
    asked_name = request.slots.metric or "distance"
    if asked_name in SUMMED_METRIC_NAMES:
        metric = METRICS[asked_name]
        amount = metric.format(user, getattr(totals, metric.attribute) / divisor)
        return f"{amount}{' of climbing' if asked_name == 'climbing' else ''} {unit}"
    amounts = {
        "distance": fmt.format_distance(user, totals.distance_m / divisor),
        "duration": fmt.format_duration(totals.duration_s / divisor),
    }
    if not is_per_ride:
        amounts["count"] = f"{totals.ride_count / divisor:.1f} rides"
    if asked_name not in amounts:
        return None
    return f"{fmt.join_phrases([amounts.pop(asked_name), *amounts.values()])} {unit}"


def _judge_goal(rider: Rider, request: Request, totals: Totals, metric: Metric, goal: float) -> str:
    user, period, value = rider.user, request.period, getattr(totals, metric.attribute)
    is_question = bool(YES_NO_QUESTION.match(request.text))
    if value >= goal:
        return "Yes." if is_question else f"You’re past {metric.format(user, goal)}."
    if (
        period
        and period.last_day > rider.today
        and re.search("on (?:track|course|pace)|will i", request.text)
    ):
        projection = value * period.day_count / rider.limit_to_past(period).day_count
        answer = "Yes" if projection >= goal else "No"
        return f"{answer}: at this rate you reach {metric.format(user, projection)}."
    return f"{'No, you’re' if is_question else 'You’re'} {metric.format(user, goal - value)} short."


def _report_filtered_totals(rider: Rider, request: Request, ride_filter: re.Match[str]) -> Reply:
    """Sum the simulator rides, or those whose title has the words of `ride_filter`."""
    period = request.period or Period(EARLIEST_DAY, rider.today, "in all")
    words, when = ride_filter[2], fmt.format_period(period, rider.today)
    totals = rider.sum_matching_rides(
        period, Ride.title.icontains(words) if words else Ride.is_virtual.is_(True)
    )
    kind = (
        f"Going by titles with “{words}”"
        if words
        else "In a simulator, the only indoor riding that I can tell apart"
    )
    riding = f"rode {describe_totals(rider.user, totals)}" if totals.ride_count else "have no rides"
    return Reply(f"{kind}, you {riding} {when}.", chosen_slots=Slots(periods=[period]))


def _convert_distance(user: User, request: Request, totals: Totals) -> str | None:
    """Answer "how many miles" in miles too, and likewise kilometres."""
    if user.units == "imperial":
        is_asked = re.search(r"many (?:kms?|kilomet)", request.text)
        return f"That is {totals.distance_m / 1000:,.0f} km." if is_asked else None
    is_asked = re.search(r"(?:many|in) miles", request.text)
    return f"That is {totals.distance_m / METERS_PER_MILE:,.0f} miles." if is_asked else None


def _count_long_rides(rider: Rider, request: Request, metric: Metric, minimum: float) -> Reply:
    """Answer "how many rides over 100 km"."""
    period = request.period or Period(EARLIEST_DAY, rider.today, "in all")
    count = rider.sum_matching_rides(period, getattr(Ride, metric.attribute) >= minimum).ride_count
    return Reply(
        f"You have {fmt.format_count(count, 'ride') if count else 'no rides'} of "
        f"{metric.format(rider.user, minimum)} or more {fmt.format_period(period, rider.today)}.",
        quick_replies=("What’s my longest ride?",),
    )


def _join_adjacent(periods: Sequence[Period]) -> Period:
    """Read "November and December" as one period. Otherwise the first one counts."""
    is_adjacent = len(periods) == 2 and (periods[1].first_day - periods[0].last_day).days == 1
    return Period(periods[0].first_day, periods[1].last_day) if is_adjacent else periods[0]
