"""Decides which ride completes which session."""

import datetime as dt
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.plan.models import PlannedSession
from chainring.rides.models import Ride

# A completed session leaves Today and the fuel target, so a commute must not complete one.
MIN_DURATION_RATIO = 0.5


def match_rides(user_id: UUID, day: dt.date) -> None:
    """Pair the day's rides and sessions anew: by `workout_id` first, then by closest duration."""
    sessions = db.session.scalars(
        select(PlannedSession).filter_by(user_id=user_id, date=day, type="ride")
    ).all()
    if not sessions:
        return
    rides = db.session.scalars(
        select(Ride)
        .filter_by(user_id=user_id, local_date=day, state="saved")
        .where(Ride.duration_s.is_not(None))
    ).all()

    pairs = [(session, ride) for session in sessions for ride in rides if _can_match(session, ride)]
    ride_ids: dict[UUID, UUID] = {}
    for session, ride in sorted(pairs, key=lambda pair: _rank_pair(*pair)):
        if session.id not in ride_ids and ride.id not in ride_ids.values():
            ride_ids[session.id] = ride.id

    for session in sessions:
        if session.ride_id != ride_ids.get(session.id):
            session.ride_id = ride_ids.get(session.id)
            session.marked_state = "planned"


def _can_match(session: PlannedSession, ride: Ride) -> bool:
    if ride.id in session.unlinked_ride_ids:
        return False
    is_long_enough = (ride.duration_s or 0) >= session.duration_s * MIN_DURATION_RATIO
    return ride.workout_id == session.id or (session.marked_state == "planned" and is_long_enough)


def _rank_pair(session: PlannedSession, ride: Ride) -> tuple[bool, int, dt.datetime, UUID]:
    difference_s = abs((ride.duration_s or 0) - session.duration_s)
    return ride.workout_id != session.id, difference_s, ride.start, session.id
