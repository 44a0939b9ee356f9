"""Requests to change the plan. Each one ends in a proposal, never in a change."""

import datetime as dt
import re

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import ONE_DAY, Period, create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills import workouts
from chainring.coach.skills.sessions import (
    PLANNING_REPLIES,
    describe_targets,
    describe_workout,
    filter_sessions,
    propose_changes,
)
from chainring.plan import changes
from chainring.plan.adaptation import propose_time_off, review_plan
from chainring.plan.adaptation_rules import ease_session, is_demanding
from chainring.plan.library import choose_workout
from chainring.plan.models import PlannedSession
from chainring.plan.reports import get_progression_level
from chainring.plan.sessions import list_open_sessions, list_sessions
from chainring.plan.workouts import Purpose

RESIZE_RATIO = 0.25
RESIZE_STEP_S = 300
MAX_AWAY_DAY_COUNT = 120
TARGET_ONLY = re.compile(
    r"\b(?:to|until|till|for|on) (?:the |next |this )?\w+(?: instead)?$|instead$"
)


def move_session(rider: Rider, request: Request) -> Reply:
    source, target = _choose_move_days(rider, request)
    candidates = _list_candidates(
        rider, request, create_day(source) if source else None, allows_missed=True
    )
    if not candidates:
        return _report_no_session(rider, create_day(source) if source else None)
    session = candidates[0]
    if target is None and (request.slots.day_count or "next day" in request.text):
        direction = -1 if re.search(r"earlier|forward", request.text) else 1
        target = session.date + direction * (request.slots.day_count or 1) * ONE_DAY
    if target is None or target < rider.today or target == session.date:
        days = [rider.today + offset * ONE_DAY for offset in range(7)]
        free_days = [
            day for day in days if not rider.find_planned_ride(day) and day != session.date
        ]
        return Reply(
            f"{session.title} is {fmt.format_on_day(session.date, rider.today)}. Which day "
            "should it move to?",
            quick_replies=[
                fmt.capitalize_first(fmt.format_day(day, rider.today)) for day in free_days[:4]
            ],
            chosen_slots=Slots(periods=[create_day(session.date)]),
            asked_slot="periods",
        )

    moves = [changes.move_session(session, target)]
    text = f"Here’s {session.title} moved to {fmt.format_day(target, rider.today)}."
    other = rider.find_planned_ride(target) if session.type == "ride" else None
    if other and session.date >= rider.today:
        moves.append(changes.move_session(other, session.date))
        text += f" That day already has {other.title}, so I swapped them."
    neighbours = list_open_sessions(rider.user, target - ONE_DAY, target + ONE_DAY)
    if session.workout.is_high_intensity and any(
        each.workout.is_high_intensity and each not in (session, other) for each in neighbours
    ):
        text += " It makes two hard days in a row, so expect the second to feel heavy."
    return Reply(
        text,
        proposal=propose_changes(
            rider, "Move a session", "The session itself stays the same.", moves
        ),
        chosen_slots=Slots(periods=[create_day(session.date), create_day(target)]),
    )


def limit_time(rider: Rider, request: Request) -> Reply:
    day = max(request.period.first_day, rider.today) if request.period else rider.today
    duration_s, session = request.slots.duration_s, rider.find_planned_ride(day)
    if not duration_s:
        return Reply(
            "How long have you got?",
            quick_replies=("30 minutes", "45 minutes", "1 hour"),
            asked_slot="duration_s",
        )
    if session is None:
        return workouts.plan_ride(rider, request)
    if duration_s >= session.duration_s and not re.search(r"\bmake\b", request.text):
        return Reply(
            f"That’s enough: {session.title} takes {fmt.format_duration(session.duration_s)}.",
            chosen_slots=Slots(periods=[create_day(day)]),
        )
    return _propose_duration(rider, session, duration_s)


def resize_session(direction: int, rider: Rider, request: Request) -> Reply:
    """`direction` is −1 for shorter and 1 for longer."""
    rides = [each for each in _list_candidates(rider, request, request.period) if each.duration_s]
    if not rides:
        return _report_no_session(rider, request.period)
    return _propose_duration(
        rider, rides[0], calculate_new_duration_s(rides[0].duration_s, direction, request)
    )


def calculate_new_duration_s(duration_s: int, direction: int, request: Request) -> int:
    stated_s = request.slots.duration_s
    if stated_s:
        is_difference = re.search(
            r"\b(?:add|by|extra|another|off)\b|(?:min\w*|h\w*) (?:long|short)er", request.text
        )
        return duration_s + direction * stated_s if is_difference else stated_s
    ratio = 0.5 if "halve" in request.text else RESIZE_RATIO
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


def ease_sessions(rider: Rider, request: Request) -> Reply:
    period = request.period
    if period is None and re.search(r"\b(?:week|plan)\b", request.text):
        period = Period(rider.today, rider.today + 6 * ONE_DAY)
    rides = _list_rides(rider, period)
    if not rides:
        return _report_no_session(rider, period)
    is_recovery = request.slots.purpose == "recovery" or findings.assess_capacity(rider) == "low"
    eased = [
        ease_session(
            ride, "recovery" if is_recovery or ride.purpose == "endurance" else "endurance"
        )
        for ride in (filter(is_demanding, rides) if len(rides) > 1 else rides)
        if ride.purpose != "recovery"
    ]
    if not eased or eased[0].after is None:
        return Reply(
            "That’s already as easy as riding gets. You could take the day off.",
            quick_replies=("Skip it",),
        )
    text = f"Here are {len(eased)} rides with the intensity taken out."
    if len(eased) == 1:
        workout, when = eased[0].after.workout, fmt.format_on_day(eased[0].after.date, rider.today)
        text = fmt.join_sentences(
            f"Ride {describe_workout(workout)} {when} instead.", describe_targets(rider, workout)
        )
    return Reply(
        text,
        reason="An easier day costs almost no fitness, and makes the next hard one better.",
        proposal=propose_changes(
            rider, "Take it easier", "Less intensity, so that you recover.", eased
        ),
        chosen_slots=Slots(periods=[period or create_day(rides[0].date)]),
    )


def harden_session(rider: Rider, request: Request) -> Reply:
    rides = _list_rides(rider, request.period)
    if not rides:
        return _report_no_session(rider, request.period)
    ride = rides[0]
    chosen_slots = Slots(periods=[create_day(ride.date)])
    if ride.date == rider.today and findings.assess_capacity(rider) == "low":
        state = fmt.join_phrases(findings.list_state_clauses(rider))
        return Reply(
            f"I wouldn’t today: {state}. Save it for a fresher day.", chosen_slots=chosen_slots
        )
    purpose = step_purpose(ride.purpose, 1)
    level = get_progression_level(rider.user.id, purpose) + (purpose == ride.purpose)
    workout = choose_workout(purpose, ride.duration_s or None, level)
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
        ),
        proposal=propose_changes(
            rider, "Step it up", workout.description, [changes.replace_workout(ride, workout)]
        ),
        chosen_slots=chosen_slots,
    )


def skip_sessions(rider: Rider, request: Request) -> Reply:
    sessions = _list_candidates(rider, request, request.period)
    sessions = sessions if request.period else sessions[:1]
    if not sessions:
        return _report_no_session(rider, request.period)
    names = [f"{each.title} {fmt.format_on_day(each.date, rider.today)}" for each in sessions]
    subject = fmt.join_phrases(names) if len(names) <= 2 else f"{len(names)} sessions"
    return Reply(
        f"No problem. Accept to skip {subject}. There’s no need to make it up.",
        proposal=propose_changes(
            rider,
            "Skip it",
            "The rest of your plan stays as it is.",
            list(map(changes.skip_session, sessions)),
        ),
        quick_replies=("Move it instead",) if len(sessions) == 1 else (),
        chosen_slots=Slots(periods=[request.period or create_day(sessions[0].date)]),
    )


def plan_time_away(rider: Rider, request: Request) -> Reply:
    periods, day_count = request.slots.periods or [], request.slots.day_count
    if not periods and not day_count:
        return Reply(
            "Which days are you away?",
            quick_replies=("This weekend", "Next week", "The next 3 days"),
            asked_slot="periods",
        )
    first_day = max(min((each.first_day for each in periods), default=rider.today), rider.today)
    last_day = (
        first_day + (day_count - 1) * ONE_DAY
        if day_count
        else max(each.last_day for each in periods)
    )
    last_day = min(max(first_day, last_day), first_day + MAX_AWAY_DAY_COUNT * ONE_DAY)
    when = fmt.format_period(Period(first_day, last_day), rider.today)
    proposal = propose_time_off(rider.user.id, "away", first_day, last_day)
    if proposal is None:
        return Reply(f"You have nothing planned {when}, so there’s nothing to change.")
    return Reply(
        f"Accept to clear {fmt.format_count(len(proposal.stored_changes), 'session')} {when}. "
        + (
            "A week or less off costs very little fitness."
            if (last_day - first_day).days < 7
            else "Start with two easy rides when you’re back."
        ),
        reason="Cramming missed sessions in around a break adds fatigue and little fitness.",
        proposal=proposal,
    )


def adapt_plan(rider: Rider, request: Request) -> Reply:
    proposals = [each for each in review_plan(rider.user.id).proposals if each.trigger_key]
    if proposals:
        return Reply(
            f"I’d make one change. {proposals[-1].reason}",
            reason=proposals[-1].reason,
            proposal=proposals[-1],
        )
    if not rider.upcoming_sessions:
        return Reply(
            "You have nothing planned in the next two weeks, so there’s nothing to adapt yet.",
            quick_replies=PLANNING_REPLIES,
        )
    state = fmt.join_phrases(findings.list_state_clauses(rider))
    return Reply(
        f"I have no new change to suggest{f': {state}' if state else ''}. Has something "
        "changed on your side?",
        reason="I check your readiness, form, effort ratings and missed sessions against the "
        "next few days.",
        quick_replies=("I’m short on time today", "I’m going away", "Make this week easier"),
    )


def handle_missed_session(rider: Rider, request: Request) -> Reply:
    proposals = [each for each in review_plan(rider.user.id).proposals if each.kind == "missed"]
    if proposals:
        return Reply(f"It happens. {proposals[-1].reason}", proposal=proposals[-1])
    upcoming = next(iter(rider.upcoming_sessions), None)
    return Reply(
        fmt.join_sentences(
            "Let it go. A missed session costs very little, and doubling up costs more.",
            f"Pick up with {upcoming.title} {fmt.format_on_day(upcoming.date, rider.today)}."
            if upcoming
            else None,
        ),
        reason="Fitness is a six-week average, so one day moves it by about 2%.",
        quick_replies=("What’s on my plan?",) if upcoming else PLANNING_REPLIES,
    )


def _choose_move_days(rider: Rider, request: Request) -> tuple[dt.date | None, dt.date | None]:
    """Return the day of the session and its new day, where the request gives them."""
    days = [period.first_day for period in request.slots.periods or []]
    if len(days) > 1:
        is_reversed = "instead of" in request.text
        return (days[-1], days[0]) if is_reversed else (days[0], days[-1])
    if days and TARGET_ONLY.search(request.text) and not request.slots.day_count:
        return None, days[0]
    return next(iter(days), None), None


def _list_candidates(
    rider: Rider, request: Request, period: Period | None, *, allows_missed: bool = False
) -> list[PlannedSession]:
    """Return the sessions that the request may mean, the likeliest first."""
    if period is None:
        return filter_sessions(rider.upcoming_sessions, request)
    states = ("planned", "missed") if allows_missed else ("planned",)
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    sessions = [session for session in sessions if session.state in states]
    return filter_sessions(sessions, request) or (sessions if period.day_count == 1 else [])


def _list_rides(rider: Rider, period: Period | None) -> list[PlannedSession]:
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
        reason="When time is short, the easy riding goes first and the efforts last.",
        proposal=propose_changes(
            rider,
            f"Fit it into {fmt.format_duration(duration_s)}",
            "Resized to the time you have.",
            [change],
        ),
        chosen_slots=Slots(periods=[create_day(session.date)], duration_s=duration_s),
    )


def _report_no_session(rider: Rider, period: Period | None) -> Reply:
    when = fmt.format_period(period, rider.today) if period else "in the next two weeks"
    return Reply(
        f"I see no session like that to change {when}.",
        quick_replies=("What’s on my plan?", "Plan a ride"),
    )
