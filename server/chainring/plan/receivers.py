from datetime import date

from sqlalchemy import select

from chainring.database import db
from chainring.plan.matching import match_rides
from chainring.plan.models import PlannedSession
from chainring.plan.reports import store_report
from chainring.plan.sessions import announce_change
from chainring.realtime import invalidate_after_commit
from chainring.recovery.signals import readiness_changed
from chainring.rides.metrics import RideStreams
from chainring.rides.models import Ride
from chainring.rides.signals import ride_analyzed, ride_deleted
from chainring.users.models import User


@ride_analyzed.connect
def complete_session(ride: Ride, *, user: User, streams: RideStreams) -> None:
    dates = {ride.local_date}
    # Trimming the start can move a ride to the next date.
    completed_session = db.session.scalar(select(PlannedSession).filter_by(ride_id=ride.id))
    if completed_session is not None and completed_session.date != ride.local_date:
        dates.add(completed_session.date)
        completed_session.ride_id = None
    if ride.workout_id is not None:
        session = db.session.scalar(
            select(PlannedSession).filter_by(id=ride.workout_id, user_id=user.id, type="ride")
        )
        store_report(user, ride, session, streams)
        # A session that is ridden early or late moves to the day of its ride.
        if session and session.ride_id is None and ride.id not in session.unlinked_ride_ids:
            dates.add(session.date)
            session.date = ride.local_date
    match_rides(user.id, ride.local_date)
    announce_change(user, dates)


@ride_deleted.connect
def match_remaining_rides(ride: Ride, *, user: User) -> None:
    """The foreign key has already reopened the ride's session."""
    match_rides(user.id, ride.local_date)
    announce_change(user, {ride.local_date})


@readiness_changed.connect
def invalidate_review(user: User, *, day: date, score: int | None) -> None:
    if day == user.get_today():
        invalidate_after_commit(user.id, ["plan"])
