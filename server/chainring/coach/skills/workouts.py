"""Plan a ride or an off-bike session."""

import datetime as dt
from dataclasses import replace
from typing import cast

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.events import estimate_duration_s
from chainring.coach.skills.sessions import describe_targets, describe_workout, propose_changes
from chainring.coach.skills.training_advice import advise_on_training
from chainring.dates import ONE_DAY
from chainring.plan import changes
from chainring.plan.adaptation_rules import RECOVERY_SPIN_S
from chainring.plan.library import choose_workout
from chainring.plan.library.routines import MOBILITY_ROUTINES, STRENGTH_ROUTINES
from chainring.plan.reports import get_progression_level
from chainring.plan.sessions import list_sessions
from chainring.plan.workouts import HIGH_INTENSITY_FACTOR, PURPOSE_NAMES, Purpose, Workout, get_reps

MIN_RIDE_S = 15 * 60
MAX_RIDE_S = 8 * 3600
MAX_INTERVAL_RIDE_S = 2 * 3600
MAX_WEEKLY_HARD_DAY_COUNT = 2
MIN_INTERVAL_CTL = 20
DURATION_CHOICES = ("45 minutes", "1 hour", "90 minutes", "2 hours")
# Easiest first.
PURPOSE_LADDER: tuple[Purpose, ...] = (
    "recovery",
    "endurance",
    "tempo",
    "sweet_spot",
    "threshold",
    "vo2max",
)
MOBILITY_WORDS = ("mobility", "stretch", "yoga", "flexib")


def plan_ride(rider: Rider, request: Request) -> Reply:
    slots, day = request.slots, choose_day(rider, request)
    when = fmt.format_on_day(day, rider.today)
    planned = rider.find_planned_ride(day)
    is_low = day == rider.today and findings.assess_capacity(rider) == "low"
    duration_s = estimate_duration_s(rider, slots)
    has_preference = bool(duration_s or slots.purpose or slots.effort or slots.variant)
    if planned and not has_preference:
        reply = advise_on_training(rider, replace(request, slots=Slots(periods=[create_day(day)])))
        text = fmt.join_sentences(
            f"Your plan has {describe_workout(planned.workout)} {when}.",
            None if is_low else describe_targets(rider, planned.workout),
            f"{fmt.join_phrases(findings.list_state_clauses(rider))}, so spin easy or rest."
            if is_low
            else describe_caution(rider, day, planned.workout),
        )
        return replace(
            reply, text=text, quick_replies=("Add a route", "Something else", "Make it shorter")
        )

    purpose, reason = _choose_purpose(rider, slots, day, duration_s)
    if purpose == "recovery" and is_low:
        duration_s = min(duration_s or RECOVERY_SPIN_S, RECOVERY_SPIN_S)
    elif purpose == "recovery":
        duration_s = duration_s or RECOVERY_SPIN_S
    duration_s = duration_s or (planned.duration_s if planned else None)
    if not duration_s and (not slots.purpose or purpose == "endurance"):
        is_rest_day = (
            bool(rider.upcoming_sessions) and not has_preference and "should" in request.text
        )
        return Reply(
            f"Your plan has no ride {when}, so rest. If you’d rather ride, how long have you got?"
            if is_rest_day
            else f"How long have you got {when}?",
            quick_replies=DURATION_CHOICES,
            asked_slot="duration_s",
        )
    if duration_s and not MIN_RIDE_S <= duration_s <= MAX_RIDE_S:
        return Reply(
            f"I can plan from {fmt.format_duration(MIN_RIDE_S)} to "
            f"{fmt.format_duration(MAX_RIDE_S)}. How long have you got?",
            quick_replies=DURATION_CHOICES,
            asked_slot="duration_s",
        )

    rounded_s = 300 * round(duration_s / 300) if duration_s else None
    workout = choose_workout(purpose, rounded_s, get_progression_level(rider.user.id, purpose))
    change = (
        changes.replace_workout(planned, workout) if planned else changes.add_session(day, workout)
    )
    return Reply(
        fmt.join_sentences(
            f"I suggest {describe_workout(workout)} {when}.",
            describe_targets(rider, workout),
            reason or describe_caution(rider, day, workout),
        ),
        reason=fmt.join_sentences(reason, workout.description),
        proposal=propose_changes(rider, f"Ride {when}", workout.description, [change]),
        quick_replies=(
            "Add a route",
            "Make it shorter",
            "Make it easier" if purpose != "recovery" else "Why?",
        ),
        chosen_slots=Slots(
            periods=[create_day(day)], duration_s=workout.duration_s, purpose=purpose
        ),
    )


def plan_routine(rider: Rider, request: Request) -> Reply:
    day = rider.today if request.period is None else max(request.period.first_day, rider.today)
    is_mobility = any(word in request.text for word in MOBILITY_WORDS)
    routines = MOBILITY_ROUTINES if is_mobility else STRENGTH_ROUTINES
    matches = [
        each for each in routines if ("core" in request.text) == ("core" in each.title.lower())
    ]
    workout = (matches or routines)[(request.slots.variant or 0) % len(matches or routines)]
    when = fmt.format_on_day(day, rider.today)
    exercises = fmt.join_phrases([exercise.name.lower() for exercise in workout.exercises])
    return Reply(
        f"I suggest {describe_workout(workout)} {when}: {exercises}.",
        reason=workout.description,
        proposal=propose_changes(
            rider, f"Add a session {when}", workout.description, [changes.add_session(day, workout)]
        ),
        quick_replies=("Something else",),
        chosen_slots=Slots(periods=[create_day(day)]),
    )


def describe_caution(rider: Rider, day: dt.date, workout: Workout) -> str | None:
    if (
        day == rider.today
        and workout.is_high_intensity
        and findings.assess_capacity(rider) != "high"
    ):
        return "You’re not fully fresh, so ease off if the warm-up feels heavy."
    return None


def choose_day(rider: Rider, request: Request) -> dt.date:
    if request.period:
        return max(request.period.first_day, rider.today)
    has_ridden = rider.last_ride is not None and rider.last_ride.local_date == rider.today
    is_done = has_ridden and rider.find_planned_ride(rider.today) is None
    return rider.today + ONE_DAY if is_done else rider.today


def _choose_purpose(
    rider: Rider, slots: Slots, day: dt.date, duration_s: int | None
) -> tuple[Purpose, str | None]:
    """Return the purpose and, unless the rider chose it, the reason for it."""
    capacity = findings.assess_capacity(rider) if day == rider.today else "high"
    state = fmt.join_phrases(findings.list_state_clauses(rider))
    requested = cast(Purpose | None, slots.purpose)
    if capacity == "low":
        refusal = (
            ""
            if requested in (None, "recovery")
            else f", so {PURPOSE_NAMES[requested or 'recovery']} can wait"
        )
        return "recovery", f"{state}{refusal or ', so keep it very easy'}."
    if requested:
        return requested, None
    planned = rider.find_planned_ride(day)
    if slots.variant and planned and planned.purpose == "endurance":
        return "tempo", None
    if slots.effort:
        is_hard = slots.effort == "hard"
        return "threshold" if is_hard else "endurance", None
    if capacity == "moderate":
        return "endurance", f"{state}, so steady beats hard today."
    if (duration_s or 0) > MAX_INTERVAL_RIDE_S:
        return "endurance", "A ride this long does most good at a steady pace."
    if rider.last_ride is None or rider.load is None or rider.load.today.ctl < MIN_INTERVAL_CTL:
        return "endurance", "I have little recent riding from you, so we start steady."
    hard_days = _list_hard_days(rider, Period(day - 6 * ONE_DAY, day + ONE_DAY)) - {day}
    if hard_days & {day - ONE_DAY, day + ONE_DAY}:
        return "endurance", "It sits next to a hard day, so keep it steady."
    if len(hard_days) >= MAX_WEEKLY_HARD_DAY_COUNT:
        return "endurance", f"You already have {len(hard_days)} hard days in the week before it."
    return (
        "threshold" if hard_days else "sweet_spot",
        "It has no hard day next to it, so there’s room for some quality.",
    )


def _list_hard_days(rider: Rider, period: Period) -> set[dt.date]:
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    return {
        session.date
        for session in sessions
        if session.state in ("planned", "done") and get_reps(session.workout.intervals)
    } | {
        ride.local_date
        for ride in rider.list_rides(period, limit=2 * period.day_count)
        if (ride.intensity_factor or 0) >= HIGH_INTENSITY_FACTOR
    }
