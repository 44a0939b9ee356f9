"""Requests to ease a day, or to ease, thin out or shift a week."""

import re
from collections.abc import Sequence

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.changes import (
    RESIZE_STEP_S,
    create_coming_week,
    list_open_rides,
    report_no_session,
)
from chainring.coach.skills.sessions import describe_targets, describe_workout, propose_changes
from chainring.dates import ONE_DAY, list_days
from chainring.plan import changes
from chainring.plan.adaptation_rules import ease_session, is_demanding
from chainring.plan.library import choose_workout
from chainring.plan.models import PlannedSession
from chainring.plan.sessions import list_open_sessions
from chainring.plan.workouts import get_reps

EASY_WEEK_DURATION_RATIO = 0.6
WEEK_WORDS = re.compile(r"\b(?:week|plan(?! says| has)|deload|sessions|workouts|training)\b")
RIDE_COUNT = re.compile(r"\b([1-6]) (?:rides?|sessions?|days?|times|workouts?)\b|\b(once|twice)\b")
EASING_REASON = "An easier day costs almost no fitness, and makes the next hard one better."


def ease_sessions(rider: Rider, request: Request) -> Reply:
    period = request.period or (
        create_coming_week(rider) if WEEK_WORDS.search(request.text) else None
    )
    rides = list_open_rides(rider, period)
    if not rides:
        return report_no_session(rider, period)
    if period and len(rides) > 1 and any(map(is_demanding, rides)):
        return _ease_week(rider, period, list(filter(is_demanding, rides)))
    ride = rides[0]
    is_recovery = (
        request.slots.purpose == "recovery"
        or ride.purpose == "endurance"
        or findings.assess_capacity(rider) == "low"
    )
    change = ease_session(ride, "recovery" if is_recovery else "endurance")
    if request.slots.duration_s and not is_recovery:
        change = changes.replace_workout(
            ride, choose_workout("endurance", request.slots.duration_s)
        )
    if ride.purpose == "recovery" or change.after is None:
        return Reply(
            "That’s already as easy as riding gets. You could take the day off.",
            quick_replies=("Skip it",),
        )
    return Reply(
        fmt.join_sentences(
            f"I suggest {describe_workout(change.after.workout)} "
            f"{fmt.format_on_day(ride.date, rider.today)} instead of {ride.title}.",
            describe_targets(rider, change.after.workout),
        ),
        reason=EASING_REASON,
        proposal=propose_changes(
            rider, "Take it easier", "Less intensity, so that you recover.", [change]
        ),
        chosen_slots=Slots(periods=[create_day(ride.date)]),
    )


def limit_rides(rider: Rider, request: Request) -> Reply:
    """Keep the rides with the most training stress."""
    period = request.period or create_coming_week(rider)
    when, rides = fmt.format_period(period, rider.today), list_open_rides(rider, period)
    match = RIDE_COUNT.search(request.text)
    if request.slots.weekdays and not match:
        return _fit_rides_to_days(rider, period, rides, request.slots.weekdays)
    count = int(match[1] or {"once": 1, "twice": 2}[match[2]]) if match else max(len(rides) - 1, 1)
    if len(rides) <= count:
        return Reply(f"That works: you have {fmt.format_count(len(rides), 'ride')} left {when}.")
    dropped_rides = sorted(rides, key=lambda ride: -(ride.target_tss or 0))[count:]
    kept_names = [_name_ride(rider, ride) for ride in rides if ride not in dropped_rides]
    return Reply(
        f"Keep {fmt.join_phrases(kept_names)}, and skip "
        f"{fmt.join_phrases([_name_ride(rider, ride) for ride in dropped_rides])}.",
        reason="I kept the rides with the most training stress, as they do most for your fitness.",
        proposal=propose_changes(
            rider,
            f"Down to {fmt.format_count(count, 'ride')}",
            "The key sessions stay.",
            list(map(changes.skip_session, dropped_rides)),
        ),
        chosen_slots=Slots(periods=[period]),
    )


def _fit_rides_to_days(
    rider: Rider, period: Period, rides: list[PlannedSession], weekdays: Sequence[int]
) -> Reply:
    """Move the other days' rides to the free available days, most training stress first."""
    free_days = [
        day
        for day in list_days(max(period.first_day, rider.today), period.last_day)
        if day.weekday() in weekdays and day not in {ride.date for ride in rides}
    ]
    ride_changes, phrases = [], []
    for ride in sorted(rides, key=lambda ride: -(ride.target_tss or 0)):
        if ride.date.weekday() in weekdays:
            continue
        if not free_days:
            ride_changes.append(changes.skip_session(ride))
            phrases.append(f"skip {_name_ride(rider, ride)}")
            continue
        _, day = min((abs(day - ride.date), day) for day in free_days)
        free_days.remove(day)
        ride_changes.append(changes.move_session(ride, day))
        phrases.append(f"move {ride.title} to {fmt.format_day(day, rider.today)}")
    if not ride_changes:
        return Reply("That works: your rides already fall on those days.")
    return Reply(
        f"I’d {fmt.join_phrases(phrases)}.",
        reason="The rides with the most training stress get the free days first.",
        proposal=propose_changes(rider, "Fit your days", "The key sessions stay.", ride_changes),
    )


def shift_week(rider: Rider, request: Request) -> Reply:
    """Move every session of the period later by the same number of days."""
    period = (
        request.period
        if request.period and request.period.day_count > 1
        else create_coming_week(rider)
    )
    sessions = list_open_sessions(rider.user, period.first_day, period.last_day)
    if not sessions:
        return report_no_session(rider, period)
    day_count = request.slots.day_count or 1
    moves = [changes.move_session(each, each.date + day_count * ONE_DAY) for each in sessions]
    return Reply(
        f"Here’s everything {fmt.format_period(period, rider.today)} moved "
        f"{fmt.format_count(day_count, 'day')} later: {fmt.format_count(len(moves), 'session')}.",
        reason="The order and the gaps stay the same, so the training effect does too.",
        proposal=propose_changes(rider, "Shift the week", "The sessions stay the same.", moves),
    )


def _ease_week(rider: Rider, period: Period, rides: list[PlannedSession]) -> Reply:
    """Intervals become endurance riding, and steady rides become shorter."""
    interval_rides = [ride for ride in rides if get_reps(ride.workout.intervals)]
    steady_rides = [ride for ride in rides if ride not in interval_rides]
    eased = [
        ease_session(ride, "endurance")
        if ride in interval_rides
        else changes.resize_session(
            ride, RESIZE_STEP_S * round(ride.duration_s * EASY_WEEK_DURATION_RATIO / RESIZE_STEP_S)
        )
        for ride in rides
    ]
    details = [
        f"{fmt.format_count(len(each), noun)} {effect}"
        for each, noun, effect in (
            (interval_rides, "interval session", "turned into steady riding"),
            (steady_rides, "longer ride", f"cut by {1 - EASY_WEEK_DURATION_RATIO:.0%}"),
        )
        if each
    ]
    return Reply(
        f"I’d ease off {fmt.format_period(period, rider.today)}, with {fmt.join_phrases(details)}.",
        reason=EASING_REASON,
        proposal=propose_changes(rider, "Take it easier", "Less load, so that you recover.", eased),
        chosen_slots=Slots(periods=[period]),
    )


def _name_ride(rider: Rider, ride: PlannedSession) -> str:
    return f"{ride.title} {fmt.format_on_day(ride.date, rider.today)}"
