"""Decides whether the rider should train on a day."""

import datetime as dt
import re

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.nights import describe_missing_readiness
from chainring.coach.skills.sessions import describe_workout, propose_changes
from chainring.dates import ONE_DAY
from chainring.plan.adaptation import review_plan
from chainring.plan.adaptation_rules import ease_session, is_demanding
from chainring.plan.models import PlannedSession

REST_QUESTION = re.compile(
    r"\b(?:should i|i need (?:to|a)|recommend) (?:rest|take (?:a|the|today))"
)
TIREDNESS_WORDS = re.compile(
    r"(?<!too )tired|heavy|sore|dead|knackered|exhausted|flat|badly|stiff|shattered|wreck"
    r"|drain|fumes|zombie|up (?:all|half the) night|no sleep|barely slept"
    r"|(?:bad|rough|rubbish|awful) night"
)


def advise_on_training(rider: Rider, request: Request) -> Reply:
    day = max(request.period.first_day, rider.today) if request.period else rider.today
    planned = rider.find_planned_ride(day)
    state = fmt.join_phrases(findings.list_state_clauses(rider))
    causes = findings.find_causes(rider, rider.today)
    reason = fmt.join_sentences(
        f"{fmt.join_phrases(causes.clauses)}."
        if causes.clauses
        else "Nothing in your data is off.",
        findings.describe_missing_sources(causes),
        "Hard work only pays when you are recovered enough to do it well.",
    )
    chosen_slots = Slots(periods=[create_day(day)])
    if day > rider.today:
        return Reply(
            fmt.join_sentences(
                f"You have {describe_workout(planned.workout) if planned else 'no ride planned'} "
                f"{fmt.format_on_day(day, rider.today)}.",
                _judge_future_day(rider, day, planned),
                "Check in that morning, and I’ll look at your recovery.",
            ),
            reason=reason,
            chosen_slots=chosen_slots,
        )

    capacity = findings.assess_capacity(rider)
    if capacity != "low" and TIREDNESS_WORDS.search(request.text):
        return _advise_tired_rider(planned, state, reason, chosen_slots)
    verdict, proposal = _choose_verdict(capacity, planned), None
    if not state:
        verdict = "Go by feel today: if the warm-up feels hard, keep it easy."
    if capacity == "low" and planned:
        if is_demanding(planned):
            pending = [each for each in review_plan(rider.user.id).proposals if each.trigger_key]
            proposal = (
                pending[-1]
                if pending
                else propose_changes(
                    rider,
                    "Recover today",
                    "An easy spin sets up your next hard session.",
                    [ease_session(planned)],
                )
            )
        else:
            verdict = f"Today’s {planned.title} is gentle enough, or take the day off."
    return Reply(
        fmt.join_sentences(
            "You don’t need to rest."
            if capacity != "low" and state and REST_QUESTION.search(request.text)
            else None,
            verdict,
            f"{state}." if state else None,
            f"{fmt.join_phrases(causes.clauses[:3])}."
            if causes.clauses and capacity == "low"
            else None,
            describe_missing_readiness(rider, rider.readiness)
            if rider.readiness.score is None
            else None,
        ),
        reason=reason,
        proposal=proposal,
        quick_replies=("Why?", "Make it easier")
        if planned and not proposal
        else ("Why?", "Plan a ride")[: 1 if planned else 2],
        chosen_slots=chosen_slots,
    )


def _judge_future_day(rider: Rider, day: dt.date, planned: PlannedSession | None) -> str:
    if planned:
        return "Plan on doing it."
    neighbours = filter(None, map(rider.find_planned_ride, (day - ONE_DAY, day + ONE_DAY)))
    if hard_ride := next(filter(is_demanding, neighbours), None):
        return f"It is next to {hard_ride.title}, so rest or ride easy."
    return "There’s room for a hard ride."


def _choose_verdict(capacity: findings.Capacity, planned: PlannedSession | None) -> str:
    if capacity == "low":
        return "Nothing hard today: spin easy or rest."
    if planned is None:
        if capacity == "high":
            return "You’re good to train today."
        return "A steady ride is fine today, but I’d save hard efforts."
    caution = ", but ease off if the warm-up feels heavy" if capacity == "moderate" else ""
    return f"You’re good for today’s {describe_workout(planned.workout)}{caution}."


def _advise_tired_rider(
    planned: PlannedSession | None, state: str, reason: str, chosen_slots: Slots
) -> Reply:
    """What the rider reports outweighs figures that look fine."""
    is_hard = planned is not None and is_demanding(planned)
    return Reply(
        fmt.join_sentences(
            "If that’s how you feel, ride easy or rest: one day costs nothing.",
            f"{state}, but how you feel counts for more." if state else None,
            f"Shall I ease today’s {planned.title}?" if planned and is_hard else None,
        ),
        reason=reason,
        quick_replies=("Make today’s workout easier", "Skip today’s session") if is_hard else (),
        chosen_slots=chosen_slots,
    )
