"""Compare the riding of two periods."""

import re
from dataclasses import replace

from dateutil.relativedelta import relativedelta

from chainring.coach import formatting as fmt
from chainring.coach.language.period_extraction import MONTH
from chainring.coach.language.periods import (
    EARLIEST_DAY,
    Period,
    create_day,
    create_month,
    create_recent_days,
    create_week,
)
from chainring.coach.replies import Reply, Request, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import (
    METRICS,
    NO_RIDES,
    Metric,
    calculate_metric,
    describe_first_ride,
    describe_totals,
)
from chainring.dates import ONE_DAY, ONE_WEEK
from chainring.training.efforts import CURVE_DURATIONS_S

SPRINT_DURATION_S = 5
SIMILAR_RATIO = 0.03
TREND_WORDS = re.compile(
    r"improv|getting|trend|going (?:up|down)|gone (?:up|down)|chang|used to|increas|same power"
)
# The period after these words is the one to compare the present with.
BASELINE = re.compile(
    rf"(?:than|with|to|of|against|vs|as|time) (?:the |in )?(?:last|{MONTH}|20\d\d|\w+ \w+ ago)"
)
EFFICIENCY_WORDS = re.compile(r"same (?:power|watts|effort|heart)|efficien")
LAST_RIDES = re.compile(r"last 2 rides|(?:last|latest) ride .*(?:before|previous)")
USUAL_WEEK = re.compile(
    r"(?:than|with|to|against|vs) (?:an? |my )?(?:usual|normal|average|typical)\b"
)
METRIC_NAMES_BY_WORD = {
    "harder": "tss",
    "easier": "tss",
    "slower": "speed",
    "further": "distance",
    "farther": "distance",
}
RIDE_COUNT = Metric(
    "ride_count", "ride count", lambda _, value: fmt.format_count(round(value), "ride")
)


def compare_periods(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    periods = choose_compared_periods(rider, request)
    if EFFICIENCY_WORDS.search(request.text):
        return _compare_efficiency(rider, periods)
    if request.slots.duration_s and request.slots.metric in ("power", "max_power"):
        return _compare_best_powers(rider, periods, request.slots.duration_s)
    if "sprint" in request.text:
        return _compare_best_powers(rider, periods, SPRINT_DURATION_S)
    metric = _choose_metric(request)
    if USUAL_WEEK.search(request.text) and periods[0].day_count == 7:
        return _compare_with_usual_week(rider, periods[0])
    totals = [rider.sum_rides(period) for period in periods]
    names = [fmt.format_period(period, rider.today) for period in periods]
    values = [calculate_metric(rider, period, metric) for period in periods]
    first_ride = describe_first_ride(rider, periods[1])
    if first_ride and not totals[1].ride_count:
        text = f"I can’t compare, as I have no rides from you {names[1]}. {first_ride}"
    elif values[0] is None or values[1] is None:
        text = f"I can’t compare, as I have no {metric.name} {names[values.index(None)]}."
    else:
        text = fmt.join_sentences(
            f"Your {metric.name} was {_describe_change(values[0], values[1])} {names[0]}: "
            f"{metric.format(rider.user, values[0])}, against "
            f"{metric.format(rider.user, values[1])} {names[1]}.",
            first_ride,
            "Wind and hills sway speed, so power is the better guide."
            if metric is METRICS["speed"]
            else None,
        )
    return Reply(
        text,
        rows=[
            create_row(
                fmt.capitalize_first(re.sub(r"^(?:in |on )?(?:the )?", "", name)),
                f"{describe_totals(rider.user, each)}, {fmt.format_number(each.tss)} TSS"
                if each.ride_count
                else "No rides",
            )
            for name, each in zip(names, totals, strict=True)
        ],
        quick_replies=("Am I getting fitter?", "Review my week"),
    )


def choose_compared_periods(rider: Rider, request: Request) -> tuple[Period, Period]:
    """Return the later period, then the earlier one."""
    periods = sorted(request.slots.periods or [], key=lambda period: period.first_day)
    last_rides = rider.list_rides(limit=2) if LAST_RIDES.search(request.text) else []
    if len(last_rides) == 2:
        return create_day(last_rides[0].local_date), create_day(last_rides[1].local_date)
    # In "Saturday against the previous Saturday", both mentions are the same day.
    if len(periods) > 1 and periods[0] == periods[-1] and periods[0].day_count < 7:
        first_day, last_day = periods[0].first_day - ONE_WEEK, periods[0].last_day - ONE_WEEK
        return periods[0], Period(first_day, last_day)
    # On a Monday, this week has nothing to compare yet.
    labels = {each.label for each in periods}
    if rider.today.weekday() == 0 and labels and labels <= {"this week", "last week"}:
        return create_week(rider.today, -1), replace(
            create_week(rider.today, -2), label="the week before"
        )
    if len(periods) > 1:
        return _align_periods(rider, periods[-1], periods[0])
    if not periods or periods[0].first_day == EARLIEST_DAY:
        periods = [create_recent_days(rider.today, 28 if TREND_WORDS.search(request.text) else 7)]
    period = periods[0]
    is_calendar_period = (
        period.first_day.day == 1 and bool(period.label) and "last" not in str(period.label)
    )
    is_year = is_calendar_period and bool(re.search(r"year|\d{4}", str(period.label)))
    step = relativedelta(days=7 if period.label == "this week" else period.day_count)
    if is_calendar_period and "week" not in str(period.label):
        step = relativedelta(years=1) if is_year else relativedelta(months=1)
    if BASELINE.search(request.text) and period.last_day < rider.today:
        return _align_periods(rider, _create_current_period(rider, period), period)
    later = rider.limit_to_past(period)
    is_whole = later.last_day < rider.today
    last_day = period.first_day - ONE_DAY if is_whole else later.last_day - step
    return later, Period(period.first_day - step, last_day, "in the same period before")


def _create_current_period(rider: Rider, baseline: Period) -> Period:
    """Return this year for a year, this month for a month, and else as many recent days."""
    today = rider.today
    if baseline.first_day.day == 1 and baseline.day_count >= 365:
        return Period(today.replace(month=1, day=1), today.replace(month=12, day=31), "this year")
    if baseline.first_day.day == 1 and 28 <= baseline.day_count <= 31:
        return create_month(today.replace(day=1), today)
    if baseline.label == "last week":
        return create_week(today, 0)
    if baseline.day_count == 1 and rider.last_ride:
        return create_day(rider.last_ride.local_date)
    return create_recent_days(today, baseline.day_count)


def _compare_efficiency(rider: Rider, periods: tuple[Period, Period]) -> Reply:
    phrases = []
    for period in periods:
        power_w, hr = (calculate_metric(rider, period, METRICS[name]) for name in ("power", "hr"))
        when = fmt.format_period(period, rider.today)
        if not (power_w and hr):
            return Reply(f"I can’t tell, as I have no rides with heart rate {when}.")
        phrases.append(f"{power_w:.0f} W at {hr:.0f} bpm {when}")
    return Reply(
        f"You averaged {', against '.join(phrases)}.",
        reason="More power at the same heart rate is a sign of better aerobic fitness.",
    )


def _compare_best_powers(rider: Rider, periods: tuple[Period, Period], requested_s: int) -> Reply:
    duration_s = min(CURVE_DURATIONS_S, key=lambda each: abs(each - requested_s))
    efforts = {period: rider.find_best_effort(period, duration_s) for period in periods}
    phrases = [
        f"{f'{effort.power_w:,.0f} W' if effort else 'none'} "
        f"{fmt.format_period(period, rider.today)}"
        for period, effort in efforts.items()
    ]
    return Reply(
        f"Your best for {fmt.format_duration(duration_s)} was {', against '.join(phrases)}."
    )


def _compare_with_usual_week(rider: Rider, week: Period) -> Reply:
    duration_s = rider.sum_rides(week).duration_s
    return Reply(
        f"Your riding time was {_describe_change(duration_s, rider.usual_week_s)} "
        f"{fmt.format_period(week, rider.today)}: {fmt.format_duration(duration_s)}, against "
        f"your four-week average of {fmt.format_duration(rider.usual_week_s)}."
    )


def _align_periods(rider: Rider, later: Period, earlier: Period) -> tuple[Period, Period]:
    """Cut `earlier` to as many days as an unfinished `later` has had."""
    elapsed = rider.limit_to_past(later)
    if later.last_day <= rider.today or elapsed.day_count >= earlier.day_count:
        return elapsed, rider.limit_to_past(earlier)
    last_day = earlier.first_day + (elapsed.day_count - 1) * ONE_DAY
    label = f"by this point {earlier.label}" if earlier.label else None
    return elapsed, Period(earlier.first_day, last_day, label)


def _choose_metric(request: Request) -> Metric:
    if request.slots.metric == "count":
        return RIDE_COUNT
    names = (name for word, name in METRIC_NAMES_BY_WORD.items() if word in request.text)
    return METRICS[request.slots.metric or next(names, "duration")]


def _describe_change(value: float, earlier_value: float) -> str:
    if abs(value - earlier_value) <= SIMILAR_RATIO * earlier_value:
        return "about the same"
    direction = "higher" if value > earlier_value else "lower"
    return (
        f"{abs(value / earlier_value - 1):.0%} {direction}"
        if value and earlier_value
        else direction
    )
