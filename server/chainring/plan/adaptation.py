"""Turns the rider's state, an illness or time away into proposals."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.dates import ONE_DAY
from chainring.plan import changes
from chainring.plan.adaptation_rules import (
    EASY_DAY_COUNT,
    RECENT_DAY_COUNT,
    RULES,
    RiderState,
    ease_session,
    is_demanding,
)
from chainring.plan.calendar import get_calendar
from chainring.plan.models import Proposal
from chainring.plan.proposals import add_proposal, refresh_pending_proposals
from chainring.plan.sessions import list_open_sessions
from chainring.recovery.service import get_readiness
from chainring.training.load import get_load_status
from chainring.users.locking import lock_user
from chainring.users.models import User

TimeOffCause = Literal["illness", "away"]


@dataclass(frozen=True)
class PlanReview:
    """The pending proposals, and the figures that the review considered."""

    proposals: list[Proposal]
    readiness: int | None
    tsb: float | None


def review_plan(user_id: UUID) -> PlanReview:
    """Propose the most urgent adaptation, and withdraw any other that a review made.

    Repeating the call changes nothing.
    """
    user = lock_user(user_id)
    rider = _get_rider_state(user)
    suggestion = next(filter(None, (check(rider) for check in RULES)), None)
    trigger_key = suggestion.trigger_key if suggestion else None
    for proposal in refresh_pending_proposals(user):
        if proposal.trigger_key not in (None, trigger_key):
            proposal.state = "outdated"
    if suggestion and not _was_proposed(user, suggestion.trigger_key):
        add_proposal(
            user,
            suggestion.kind,
            suggestion.title,
            suggestion.reason,
            suggestion.changes,
            trigger_key,
        )
    proposals = refresh_pending_proposals(user)
    db.session.commit()
    return PlanReview(proposals, rider.readiness, rider.tsb)


def propose_time_off(
    user_id: UUID, cause: TimeOffCause, first_day: dt.date, last_day: dt.date
) -> Proposal | None:
    """Skip the period's sessions, and ease the days after an illness. None if nothing changes."""
    user = lock_user(user_id)
    planned_changes = list(map(changes.skip_session, list_open_sessions(user, first_day, last_day)))
    title, reason = "Time away", "Skip these sessions and pick the plan up when you are back."
    if cause == "illness":
        title = "Rest until you are well"
        reason = (
            "Training while ill only prolongs it. Rest, return with easy days, and see a doctor "
            "if you have a fever or chest symptoms."
        )
        next_sessions = list_open_sessions(
            user, last_day + ONE_DAY, last_day + EASY_DAY_COUNT * ONE_DAY
        )
        planned_changes += [
            changes.skip_session(session) if session.type == "strength" else ease_session(session)
            for session in next_sessions
            if session.type == "strength" or is_demanding(session)
        ]
    proposal = (
        add_proposal(user, cause, title, reason, planned_changes) if planned_changes else None
    )
    db.session.commit()
    return proposal


def _get_rider_state(user: User) -> RiderState:
    today = user.get_today()
    period = RECENT_DAY_COUNT * ONE_DAY
    calendar = get_calendar(user.id, today - period, today + period)
    load_status = get_load_status(user)
    return RiderState(
        today,
        calendar.sessions,
        calendar.rides,
        readiness=get_readiness(user.id, today).score,
        tsb=load_status.today.tsb if load_status else None,
    )


def _was_proposed(user: User, trigger_key: str) -> bool:
    statement = select(Proposal.id).filter_by(user_id=user.id, trigger_key=trigger_key)
    return db.session.scalar(statement.where(Proposal.state != "outdated").limit(1)) is not None
