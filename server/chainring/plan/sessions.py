"""Reading and writing planned sessions."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.dates import list_days
from chainring.errors import ConflictError, NotFoundError
from chainring.plan.changes import Change, SessionSnapshot
from chainring.plan.matching import match_rides
from chainring.plan.models import PlannedSession
from chainring.plan.signals import sessions_changed
from chainring.realtime import invalidate_after_commit
from chainring.rides.models import Ride
from chainring.rides.tasks import request_analysis
from chainring.users.locking import lock_user
from chainring.users.models import User


@dataclass(frozen=True)
class PlannedWork:
    tss: float
    work_kj: float
    longest_duration_s: int


def list_sessions(user_id: UUID, first_day: dt.date, last_day: dt.date) -> Sequence[PlannedSession]:
    """Return the sessions of both days and those between; within a day, rides come first."""
    return db.session.scalars(
        select(PlannedSession)
        .filter_by(user_id=user_id)
        .where(PlannedSession.date.between(first_day, last_day))
        .order_by(
            PlannedSession.date,
            PlannedSession.type != "ride",
            PlannedSession.title,
            PlannedSession.id,
        )
    ).all()


def list_open_sessions(user: User, first_day: dt.date, last_day: dt.date) -> list[PlannedSession]:
    """Return the sessions whose state is `planned`."""
    sessions = list_sessions(user.id, first_day, last_day)
    return [session for session in sessions if session.state == "planned"]


def sum_planned_work_by_day(
    user: User, first_day: dt.date, last_day: dt.date
) -> dict[dt.date, PlannedWork]:
    """Return the totals of the rides still to do on each day."""
    sessions = list_open_sessions(user, first_day, last_day)
    return {
        day: _sum_planned_work(user, [session for session in sessions if session.date == day])
        for day in list_days(first_day, last_day)
    }


def _sum_planned_work(user: User, sessions: list[PlannedSession]) -> PlannedWork:
    rides = [session.workout for session in sessions if session.type == "ride"]
    return PlannedWork(
        tss=sum(ride.target_tss or 0 for ride in rides),
        work_kj=sum(ride.calculate_work_kj(user.ftp_w or 0) for ride in rides),
        longest_duration_s=max((ride.duration_s for ride in rides), default=0),
    )


def find_session(user_id: UUID, session_id: UUID) -> PlannedSession | None:
    """Return None for an unused id, and raise NotFoundError for another user's."""
    session = db.session.get(PlannedSession, session_id)
    if session is not None and session.user_id != user_id:
        raise NotFoundError("Planned session", session_id)
    return session


def get_session(user_id: UUID, session_id: UUID) -> PlannedSession:
    session = find_session(user_id, session_id)
    if session is None:
        raise NotFoundError("Planned session", session_id)
    return session


def save_session(user_id: UUID, session_id: UUID, snapshot: SessionSnapshot) -> PlannedSession:
    user = lock_user(user_id)
    session = find_session(user_id, session_id)
    if session is not None and session.ride_id is not None:
        _ensure_same_ride(session, snapshot)
    before = SessionSnapshot.from_session(session) if session else None
    apply_changes(user, [Change(session_id, before, snapshot)])
    if session is None:
        _reanalyze_rides(user_id, session_id, snapshot.date)
    db.session.commit()
    return get_session(user_id, session_id)


def delete_session(user_id: UUID, session_id: UUID) -> None:
    user = lock_user(user_id)
    if session := find_session(user_id, session_id):
        db.session.delete(session)
        announce_change(user, {session.date})
    db.session.commit()


def unlink_ride(user_id: UUID, session_id: UUID, ride_id: UUID) -> PlannedSession:
    """Undo a match. If `ride_id` does not complete the session, nothing changes."""
    user = lock_user(user_id)
    session = get_session(user_id, session_id)
    if session.ride_id == ride_id:
        session.unlinked_ride_ids = [*session.unlinked_ride_ids, ride_id]
        match_rides(user_id, session.date)
        announce_change(user, {session.date})
    db.session.commit()
    return session


def apply_changes(user: User, changes: Sequence[Change]) -> None:
    """The caller holds the user's lock, and commits."""
    for change in changes:
        _apply_change(user, change)
    dates = {side.date for change in changes for side in (change.before, change.after) if side}
    # A session added today may be meant for after the ride that is already done.
    for day in dates:
        if day < user.get_today():
            match_rides(user.id, day)
    announce_change(user, dates)


def announce_change(user: User, dates: set[dt.date]) -> None:
    db.session.flush()
    sessions_changed.send(user, dates=dates)
    invalidate_after_commit(user.id, ["plan"])


def _apply_change(user: User, change: Change) -> None:
    if change.before is None:
        session = PlannedSession(id=change.session_id, user_id=user.id)
        db.session.add(session)
    else:
        session = get_session(user.id, change.session_id)
    if change.after is None:
        db.session.delete(session)
        return
    session.date = change.after.date
    session.workout = change.after.workout
    is_derived_state = change.after.state == "missed" or session.ride_id is not None
    session.marked_state = "planned" if is_derived_state else change.after.state


def _reanalyze_rides(user_id: UUID, session_id: UUID, day: dt.date) -> None:
    """A session that was planned and ridden offline can arrive after its ride."""
    statement = select(Ride).filter_by(
        user_id=user_id, local_date=day, workout_id=session_id, state="saved"
    )
    for ride in db.session.scalars(statement):
        request_analysis(ride)


def _ensure_same_ride(session: PlannedSession, snapshot: SessionSnapshot) -> None:
    stored = (session.date, session.type, session.workout.intervals)
    if stored != (snapshot.date, snapshot.workout.type, snapshot.workout.intervals):
        raise ConflictError(
            "session_completed",
            f"Ride {session.ride_id} completed this session, so date, type and intervals are fixed",
        )
