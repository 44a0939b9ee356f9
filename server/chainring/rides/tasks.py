import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.jobs import enqueue_after_commit, schedule_periodic_task
from chainring.rides.analysis import update_figures
from chainring.rides.models import Ride
from chainring.rides.service import get_ride, invalidate_ride
from chainring.users.locking import lock_user

logger = logging.getLogger(__name__)

ANALYSIS_TIMEOUT = timedelta(minutes=2)
MAX_REQUEUED_RIDE_COUNT = 1000


def request_analysis(ride: Ride) -> None:
    """The caller holds the user's lock, and commits."""
    ride.analysis_state = "pending"
    ride.analysis_requested_at = datetime.now(UTC)
    enqueue_after_commit(analyze_ride, ride.user_id, ride.id)


@shared_task
def analyze_ride(user_id: UUID, ride_id: UUID) -> None:
    try:
        user = lock_user(user_id)
        ride = get_ride(user_id, ride_id)
    except NotFoundError:  # Deleted while the task was queued.
        return
    if ride.analysis_state != "pending":
        return

    had_figures = ride.duration_s is not None
    try:
        with db.session.begin_nested():
            update_figures(user, ride)
    except OperationalError:  # The ride stays pending, so requeue_pending_rides retries it.
        raise
    except Exception:
        logger.exception("Analysis of ride %s failed", ride_id)
        ride.analysis_state = "failed"
    # An FTP change can have thousands of rides analysed again. Only the last one sends an event.
    if not (had_figures and _has_pending_reanalysis(user_id)):
        invalidate_ride(ride)
    db.session.commit()


@shared_task
def requeue_pending_rides() -> None:
    """Enqueue again the analyses that the broker or a worker lost."""
    now = datetime.now(UTC)
    overdue_ids = (
        select(Ride.id)
        .filter_by(state="saved", analysis_state="pending")
        .where(Ride.analysis_requested_at < now - ANALYSIS_TIMEOUT)
        .limit(MAX_REQUEUED_RIDE_COUNT)
        .with_for_update(skip_locked=True)
    )
    requeued_rows = db.session.execute(
        update(Ride)
        .where(Ride.id.in_(overdue_ids))
        .values(analysis_requested_at=now)
        .returning(Ride.user_id, Ride.id)
    )
    for user_id, ride_id in requeued_rows:
        enqueue_after_commit(analyze_ride, user_id, ride_id)
    db.session.commit()


schedule_periodic_task(requeue_pending_rides, timedelta(minutes=1))


def _has_pending_reanalysis(user_id: UUID) -> bool:
    pending_rides = (
        select(Ride.id)
        .filter_by(user_id=user_id, state="saved", analysis_state="pending")
        .where(Ride.duration_s.is_not(None))
    )
    return bool(db.session.scalar(select(pending_rides.exists())))
