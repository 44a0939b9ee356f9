"""Requests to move, skip or adapt sessions. Each one ends in a proposal, never in a change."""

import datetime as dt
import re

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.changes import list_candidates, report_no_session
from chainring.coach.skills.sessions import (
    PLANNING_REPLIES,
    propose_changes,
)
from chainring.coach.skills.week_changes import shift_week
from chainring.dates import ONE_DAY
from chainring.plan import changes
from chainring.plan.adaptation import propose_time_off, review_plan
from chainring.plan.sessions import list_open_sessions, list_sessions

MAX_AWAY_DAY_COUNT = 120
SKIP_REASON = "Fitness is a six-week average, so one day moves it by about 2%."
WHOLE_WEEK_WORDS = re.compile(
    r"\b(?:everything|all (?:of )?(?:my|the)|whole (?:week|plan))\b.*\b(?:back|by|later)\b"
)
TIME_OF_DAY = re.compile(r"\bto the (?:evening|afternoon|morning)|\blater today")
SWAP_WORDS = re.compile(r"\b(?:swap|switch|flip|trade|exchange|other way)")
TARGET_ONLY = re.compile(
    r"\b(?:to|until|till|for|on) (?:the |next |this )?\w+(?: instead)?$|instead$"
)


def move_session(rider: Rider, request: Request) -> Reply:
    if WHOLE_WEEK_WORDS.search(request.text) and len(request.slots.periods or []) < 2:
        return shift_week(rider, request)
    source, target = _choose_move_days(rider, request)
    candidates = list_candidates(
        rider, request, create_day(source) if source else None, allows_missed=True
    )
    if not candidates and source and target and SWAP_WORDS.search(request.text):
        # A swap with a free day can name that day first.
        candidates = list_candidates(rider, request, create_day(target))
        target = source
    if not candidates:
        return report_no_session(rider, create_day(source) if source else None)
    session = candidates[0]
    if target is None and (request.slots.day_count or "next day" in request.text):
        direction = -1 if re.search(r"earlier|forward", request.text) else 1
        target = session.date + direction * (request.slots.day_count or 1) * ONE_DAY
    if target is None and TIME_OF_DAY.search(request.text):
        return Reply("Sessions have a day but no time, so ride whenever suits you that day.")
    if target is None or target < rider.today or target == session.date:
        days = [rider.today + offset * ONE_DAY for offset in range(7)]
        adverb = "already " if target == session.date else ""
        free_days = [
            day for day in days if not rider.find_planned_ride(day) and day != session.date
        ]
        return Reply(
            f"{session.title} is "
            f"{adverb}{fmt.format_on_day(session.date, rider.today)}. Which day "
            "should it move to?",
            quick_replies=[
                fmt.capitalize_first(fmt.format_day(day, rider.today)) for day in free_days[:4]
            ],
            chosen_slots=Slots(periods=[create_day(session.date)]),
            asked_slot="periods",
        )

    moves = [changes.move_session(session, target)]
    text = (
        f"Here’s {session.title} moved from {fmt.format_day(session.date, rider.today)} to "
        f"{fmt.format_day(target, rider.today)}."
    )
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
        reason="Moving a session costs nothing, if an easy day still separates the hard ones.",
        proposal=propose_changes(
            rider, "Move a session", "The session itself stays the same.", moves
        ),
        chosen_slots=Slots(periods=[create_day(session.date), create_day(target)]),
    )


def skip_sessions(rider: Rider, request: Request) -> Reply:
    sessions = list_candidates(rider, request, request.period)
    sessions = sessions if request.period or re.search(r"\ball\b", request.text) else sessions[:1]
    if not sessions:
        return report_no_session(rider, request.period)
    period = request.period or Period(sessions[0].date, sessions[-1].date)
    names = [each.title for each in sessions]
    subject = fmt.join_phrases(names) if len(names) <= 2 else f"{len(names)} sessions"
    return Reply(
        f"No problem. Accept to skip {subject} {fmt.format_period(period, rider.today)}. "
        "There’s no need to make it up.",
        reason=SKIP_REASON,
        proposal=propose_changes(
            rider,
            "Skip it",
            "The rest of your plan stays as it is.",
            list(map(changes.skip_session, sessions)),
        ),
        quick_replies=("Move it instead",) if len(sessions) == 1 else (),
        chosen_slots=Slots(periods=[period]),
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
            _check_missed_day(rider, request) or "Let it go.",
            "A missed session costs very little, and doubling up costs more.",
            f"Pick up with {upcoming.title} {fmt.format_on_day(upcoming.date, rider.today)}."
            if upcoming
            else None,
        ),
        reason=SKIP_REASON,
        quick_replies=("What’s on my plan?",) if upcoming else PLANNING_REPLIES,
    )


def _check_missed_day(rider: Rider, request: Request) -> str | None:
    """Say so if the plan shows no missed session on the day that the rider names."""
    if request.period is None or request.period.day_count > 1:
        return None
    day = request.period.first_day
    states = {each.state for each in list_sessions(rider.user.id, day, day) if each.type == "ride"}
    when = fmt.format_on_day(day, rider.today)
    if states == {"done"}:
        return f"Your plan shows the ride {when} as done, so nothing is owed."
    return None if states else f"You had no ride planned {when}, so nothing is owed."


def _choose_move_days(rider: Rider, request: Request) -> tuple[dt.date | None, dt.date | None]:
    """Return the day of the session and its new day, where the request gives them."""
    periods = request.slots.periods or []
    single_days = [period for period in periods if period.first_day == period.last_day]
    # Beside two named days, a range such as "this week" is only context.
    named_periods = single_days if len(single_days) > 1 else periods
    days = list(dict.fromkeys(period.first_day for period in named_periods))
    if len(days) > 2 and re.search(r" (?:and|or) ", request.text):
        # Of two moves or two targets, the first.
        return days[0], days[1]
    if len(days) > 1:
        is_reversed = re.search(r"\b(?:instead of|rather than)\b", request.text)
        return (days[-1], days[0]) if is_reversed else (days[0], days[-1])
    if days and TARGET_ONLY.search(request.text) and not request.slots.day_count:
        return None, days[0]
    return next(iter(days), None), None
