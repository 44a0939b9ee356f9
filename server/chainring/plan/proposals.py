"""Sets of changes that wait for the rider's answer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from chainring.database import db
from chainring.errors import ConflictError, NotFoundError
from chainring.plan.changes import Change, SessionSnapshot
from chainring.plan.models import PlannedSession, Proposal, ProposalKind
from chainring.plan.sessions import apply_changes
from chainring.realtime import invalidate_after_commit
from chainring.users.locking import lock_user
from chainring.users.models import User


def add_proposal(
    user: User,
    kind: ProposalKind,
    title: str,
    reason: str,
    changes: Sequence[Change],
    trigger_key: str | None = None,
) -> Proposal:
    """Supersede any pending proposal of `kind`. The caller holds the user's lock, and commits."""
    db.session.execute(
        update(Proposal)
        .filter_by(user_id=user.id, kind=kind, state="pending")
        .values(state="outdated")
    )
    proposal = Proposal(
        user_id=user.id,
        kind=kind,
        title=title,
        reason=reason,
        trigger_key=trigger_key,
        stored_changes=[change.to_json() for change in changes],
    )
    db.session.add(proposal)
    db.session.flush()
    invalidate_after_commit(user.id, ["plan"])
    return proposal


def get_changes(proposal: Proposal) -> list[Change]:
    return [Change.from_json(change) for change in proposal.stored_changes]


def get_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    proposal = db.session.get(Proposal, proposal_id)
    if proposal is None or proposal.user_id != user_id:
        raise NotFoundError("Proposal", proposal_id)
    return proposal


def refresh_pending_proposals(user: User) -> list[Proposal]:
    """Mark those that are out of date, and return the rest, oldest first.

    The caller holds the user's lock, and commits.
    """
    proposals = db.session.scalars(
        select(Proposal).filter_by(user_id=user.id, state="pending").order_by(Proposal.created_at)
    ).all()
    for proposal in proposals:
        if not _is_current(user, get_changes(proposal)):
            proposal.state = "outdated"
    return [proposal for proposal in proposals if proposal.state == "pending"]


def accept_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    """Apply every change or none. Accepting again changes nothing."""
    user = lock_user(user_id)
    proposal = get_proposal(user_id, proposal_id)
    if proposal.state == "pending":
        changes = get_changes(proposal)
        proposal.state = "accepted" if _is_current(user, changes) else "outdated"
        if proposal.state == "accepted":
            apply_changes(user, changes)
    db.session.commit()
    if proposal.state == "outdated":
        raise ConflictError("proposal_outdated", f"The plan changed after proposal {proposal_id}")
    if proposal.state == "declined":
        raise _create_answered_error(proposal)
    return proposal


def decline_proposal(user_id: UUID, proposal_id: UUID) -> Proposal:
    lock_user(user_id)
    proposal = get_proposal(user_id, proposal_id)
    if proposal.state == "accepted":
        raise _create_answered_error(proposal)
    proposal.state = "declined"
    invalidate_after_commit(user_id, ["plan"])
    db.session.commit()
    return proposal


def _is_current(user: User, changes: Sequence[Change]) -> bool:
    """True if each session is as `before` describes it, and none would be planned in the past."""
    sessions = db.session.scalars(
        select(PlannedSession)
        .filter_by(user_id=user.id)
        .where(PlannedSession.id.in_([change.session_id for change in changes]))
    )
    snapshots = {session.id: SessionSnapshot.from_session(session) for session in sessions}
    today = user.get_today()
    return all(
        snapshots.get(change.session_id) == change.before
        and (change.after is None or change.after.state != "planned" or change.after.date >= today)
        for change in changes
    )


def _create_answered_error(proposal: Proposal) -> ConflictError:
    return ConflictError("proposal_answered", f"Proposal {proposal.id} is already {proposal.state}")
