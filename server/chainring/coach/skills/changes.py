"""Requests for a shorter, longer, easier or harder session. Each one ends in a proposal."""

import re

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills import workouts
from chainring.coach.skills.events import estimate_duration_s
from chainring.coach.skills.sessions import (
    describe_targets,
    describe_workout,
    filter_sessions,
    propose_changes,
)
from chainring.dates import ONE_DAY
from chainring.plan import changes
from chainring.plan.adaptation_rules import is_demanding
from chainring.plan.library import choose_workout
from chainring.plan.models import PlannedSession
from chainring.plan.reports import get_progression_level
from chainring.plan.sessions import list_open_sessions, list_sessions
from chainring.plan.workouts import Purpose

RESIZE_RATIO = 0.25
RESIZE_STEP_S = 300
RESIZE_REASON = "When time is short, the easy riding goes first and the efforts last."


def limit_time(rider: Rider, request: Request) -> Reply:
    day = max(request.period.first_day, rider.today) if request.period else rider.today
    duration_s, session = request.slots.duration_s, rider.find_planned_ride(day)
    if not duration_s:
        return Reply(
            "How long have you got?",
            quick_replies=("30 minutes", "45 minutes", "1 hour"),
            asked_slot="duration_s",
        )
    if re.search(r"\b(?:a|per|each|every) day\b", request.text):
        return _resize_week(rider, -1, request)
    if session is None or request.slots.purpose:
        return workouts.plan_ride(rider, request)
    if duration_s >= session.duration_s and not re.search(r"\bmake\b", request.text):
        return Reply(
            f"That’s enough: {session.title} takes {fmt.format_duration(session.duration_s)}."
            + (" Shall I extend it?" if duration_s > session.duration_s else ""),
            quick_replies=(f"Make it {duration_s // 60} minutes",)
            * (duration_s > session.duration_s),
            chosen_slots=Slots(periods=[create_day(day)]),
        )
    return _propose_duration(rider, session, duration_s)


def resize_session(direction: int, rider: Rider, request: Request) -> Reply:
    """`direction` is −1 for shorter and 1 for longer."""
    rides = [each for each in list_candidates(rider, request, request.period) if each.duration_s]
    if not rides:
        return report_no_session(rider, request.period)
    if request.slots.distance_m and (duration_s := estimate_duration_s(rider, request.slots)):
        return _propose_duration(rider, rides[0], RESIZE_STEP_S * round(duration_s / RESIZE_STEP_S))
    if re.search(r"\b(?:everything|all|rides|sessions|workouts)\b", request.text):
        return _resize_week(rider, direction, request)
    return _propose_duration(
        rider, rides[0], calculate_new_duration_s(rides[0].duration_s, direction, request)
    )


def _resize_week(rider: Rider, direction: int, request: Request) -> Reply:
    period = request.period or create_coming_week(rider)
    durations_s = {
        ride: calculate_new_duration_s(ride.duration_s, direction, request)
        for ride in list_open_rides(rider, period)
    }
    resizes = [
        changes.resize_session(ride, duration_s)
        for ride, duration_s in durations_s.items()
        if workouts.MIN_RIDE_S <= duration_s <= workouts.MAX_RIDE_S
        and direction * (duration_s - ride.duration_s) > 0
        and ride.duration_s
    ]
    if not resizes:
        return report_no_session(rider, period)
    return Reply(
        f"Here’s a {'longer' if direction > 0 else 'shorter'} version of "
        f"{fmt.format_count(len(resizes), 'ride')} {fmt.format_period(period, rider.today)}.",
        reason=RESIZE_REASON,
        proposal=propose_changes(
            rider, "Resize the week", "Resized to the time you have.", resizes
        ),
    )


def create_coming_week(rider: Rider) -> Period:
    return Period(rider.today, rider.today + 6 * ONE_DAY, "in the next 7 days")


def calculate_new_duration_s(duration_s: int, direction: int, request: Request) -> int:
    stated_s = request.slots.duration_s
    if stated_s:
        is_difference = re.search(
            r"\b(?:add|by|extra|another|off)\b|(?:min\w*|h\w*) (?:long|short)er", request.text
        )
        return duration_s + direction * stated_s if is_difference else stated_s
    ratio = 0.5 if re.search(r"halve|in half|half as", request.text) else RESIZE_RATIO
    return duration_s + direction * RESIZE_STEP_S * max(
        1, round(duration_s * ratio / RESIZE_STEP_S)
    )


def step_purpose(purpose: str | None, direction: int) -> Purpose:
    """Return the next easier (−1) or harder (1) purpose. Sprints and tests count as the hardest."""
    ladder = workouts.PURPOSE_LADDER
    index = next(
        (index for index, each in enumerate(ladder) if each == (purpose or "endurance")),
        len(ladder) - 1,
    )
    return ladder[min(max(index + direction, 0), len(ladder) - 1)]


def harden_session(rider: Rider, request: Request) -> Reply:
    rides = list_open_rides(rider, request.period)
    if not rides:
        return report_no_session(rider, request.period)
    ride = rides[0]
    chosen_slots = Slots(periods=[create_day(ride.date)])
    if ride.date == rider.today and findings.assess_capacity(rider) == "low":
        state = fmt.join_phrases(findings.list_state_clauses(rider))
        return Reply(
            f"I wouldn’t today: {state}. Save it for a fresher day.", chosen_slots=chosen_slots
        )
    purpose = step_purpose(ride.purpose, 1)
    level = get_progression_level(rider.user.id, purpose) + (purpose == ride.purpose)
    workout = choose_workout(purpose, request.slots.duration_s or ride.duration_s or None, level)
    if workout.intervals == ride.workout.intervals:
        return Reply(
            f"{ride.title} is as hard as I’d go in that time. If it feels easy, retest your FTP.",
            quick_replies=("Make it longer", "Book me an FTP test"),
            chosen_slots=chosen_slots,
        )
    return Reply(
        fmt.join_sentences(
            f"One step up is {describe_workout(workout)} "
            f"{fmt.format_on_day(ride.date, rider.today)}.",
            describe_targets(rider, workout),
            workouts.describe_caution(rider, ride.date, workout),
        ),
        reason=workout.description,
        proposal=propose_changes(
            rider, "Step it up", workout.description, [changes.replace_workout(ride, workout)]
        ),
        chosen_slots=chosen_slots,
    )


def list_candidates(
    rider: Rider, request: Request, period: Period | None, *, allows_missed: bool = False
) -> list[PlannedSession]:
    """Return the sessions that the request may mean, the likeliest first."""
    if period is None:
        return filter_sessions(rider.upcoming_sessions, request)
    states = ("planned", "missed") if allows_missed else ("planned",)
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    sessions = [session for session in sessions if session.state in states]
    return filter_sessions(sessions, request) or (sessions if period.day_count == 1 else [])


def list_open_rides(rider: Rider, period: Period | None) -> list[PlannedSession]:
    """Return the period's open rides; without a period, the next one."""
    if period is None:
        return [each for each in rider.upcoming_sessions if each.type == "ride"][:1]
    return [
        each
        for each in list_open_sessions(rider.user, period.first_day, period.last_day)
        if each.type == "ride"
    ]


def _propose_duration(rider: Rider, session: PlannedSession, duration_s: int) -> Reply:
    when = fmt.format_on_day(session.date, rider.today)
    chosen_slots = Slots(periods=[create_day(session.date)])
    if not workouts.MIN_RIDE_S <= duration_s <= workouts.MAX_RIDE_S:
        return Reply(
            f"I can plan from {fmt.format_duration(workouts.MIN_RIDE_S)} to "
            f"{fmt.format_duration(workouts.MAX_RIDE_S)}. Shall we move or skip {session.title}?",
            quick_replies=("Move it", "Skip it"),
            chosen_slots=chosen_slots,
        )
    change, note = changes.resize_session(session, duration_s), None
    if (
        session.date == rider.today
        and is_demanding(session)
        and findings.assess_capacity(rider) == "low"
    ):
        change = changes.replace_workout(session, choose_workout("recovery", duration_s))
        note = f"I made it easy too, as {fmt.join_phrases(findings.list_state_clauses(rider))}."
    workout = change.after.workout if change.after else session.workout
    return Reply(
        fmt.join_sentences(
            f"Here’s {describe_workout(workout)} for {when.removeprefix('on ')}.",
            note,
            describe_targets(rider, workout),
        ),
        reason=RESIZE_REASON,
        proposal=propose_changes(
            rider,
            f"Fit it into {fmt.format_duration(duration_s)}",
            "Resized to the time you have.",
            [change],
        ),
        chosen_slots=Slots(periods=[create_day(session.date)], duration_s=duration_s),
    )


def report_no_session(rider: Rider, period: Period | None) -> Reply:
    when = fmt.format_period(period, rider.today) if period else "in the next two weeks"
    first_day = period.first_day if period else rider.today
    upcoming = next((each for each in rider.upcoming_sessions if each.date >= first_day), None)
    is_empty = period and not list_open_sessions(rider.user, period.first_day, period.last_day)
    return Reply(
        fmt.join_sentences(
            f"You have nothing {'' if is_empty else 'like that '}planned {when}.",
            f"The next session is {upcoming.title} {fmt.format_on_day(upcoming.date, rider.today)}."
            if upcoming
            else None,
        ),
        reason="I can only change a session that is still on your plan. Name its day, or ask me to "
        "plan a new ride.",
        chosen_slots=Slots(periods=[create_day(upcoming.date)] if upcoming else None),
        quick_replies=("Move it", "Make it easier", "Skip it") if upcoming else ("Plan a ride",),
    )
