"""The rendering job. It holds no row lock while it draws, so it never delays a ride's sync."""

import gc
import logging
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.jobs import enqueue_after_commit, schedule_periodic_task, try_job_lock
from chainring.media.service import add_media
from chainring.realtime import invalidate_after_commit
from chainring.rides.service import get_ride
from chainring.routing.region_service import iterate_vector_tiles
from chainring.sharing.flyover.captions import Captions
from chainring.sharing.models import Flyover
from chainring.sharing.zones import load_route
from chainring.users.locking import lock_user
from chainring.users.models import User

logger = logging.getLogger(__name__)

FLYOVER_RESOURCES = ["flyovers"]
# A ride that kills its worker would otherwise be retried for ever.
MAX_ATTEMPT_COUNT = 3
REQUEUE_INTERVAL = timedelta(minutes=1)


@shared_task
def render_flyover(flyover_id: UUID) -> None:
    """`task_routes` in the configuration sends this task to the `rendering` queue."""
    with try_job_lock(f"flyover:{flyover_id}") as is_locked:
        flyover = db.session.get(Flyover, flyover_id) if is_locked else None
        if flyover is None or flyover.state != "pending":
            return
        # Detached, its values stay readable after a rollback and after its row is deleted.
        db.session.expunge(flyover)
        try:
            _attempt_rendering(flyover)
        except NotFoundError:  # Replaced by a later request, or deleted with its ride.
            return


@shared_task
def requeue_pending_flyovers() -> None:
    """Enqueue again the clips that the broker or a worker lost. A running one holds its lock."""
    flyover_ids = db.session.scalars(
        select(Flyover.id)
        .filter_by(state="pending")
        .where(Flyover.created_at < datetime.now(UTC) - REQUEUE_INTERVAL)
    )
    for flyover_id in flyover_ids.all():
        enqueue_after_commit(render_flyover, flyover_id)
    db.session.commit()


schedule_periodic_task(requeue_pending_flyovers, REQUEUE_INTERVAL)


def _attempt_rendering(flyover: Flyover) -> None:
    if flyover.attempt_count >= MAX_ATTEMPT_COUNT:
        _commit_changes(flyover, state="failed")
        return
    _commit_changes(flyover, attempt_count=flyover.attempt_count + 1)
    try:
        with TemporaryDirectory() as directory:
            clip_path = Path(directory) / "flyover.mp4"
            _write_clip(flyover, clip_path)
            _store_clip(flyover, clip_path)
    except (NotFoundError, OperationalError):  # After a database outage it is requeued.
        raise
    except Exception:
        logger.exception("Rendering of flyover %s failed", flyover.id)
        db.session.rollback()
        _commit_changes(flyover, state="failed")
    finally:
        # Reference cycles would keep the encoder and its frames in memory during the next clip.
        gc.collect()


def _write_clip(flyover: Flyover, clip_path: Path) -> None:
    # Imported here, so that only rendering workers load OpenCV and PyAV.
    from chainring.sharing.flyover.clip import render_clip

    ride = get_ride(flyover.user_id, flyover.ride_id)
    user = db.session.get_one(User, flyover.user_id)
    route = load_route(user, ride, are_ends_hidden=flyover.are_ends_hidden)
    captions = Captions(
        title=flyover.title,
        date=ride.local_date,
        distance_m=ride.distance_m or 0,
        ascent_m=None if route.alt_m is None else ride.elev_gain_m,
        duration_s=ride.duration_s or 0,
        is_imperial=flyover.units == "imperial",
    )
    db.session.commit()
    render_clip(
        clip_path,
        route,
        captions,
        iterate_vector_tiles,
        lambda progress: _commit_changes(flyover, progress=progress),
    )


def _store_clip(flyover: Flyover, clip_path: Path) -> None:
    lock_user(flyover.user_id)
    # Raises before the file is written if the request is gone, so that no file is orphaned.
    _apply_changes(flyover, state="complete", progress=1)
    with clip_path.open("rb") as file:
        media = add_media(flyover.user_id, file, "video/mp4", ride_id=flyover.ride_id)
    _commit_changes(flyover, media_id=media.id)


def _apply_changes(flyover: Flyover, **changes: Any) -> None:
    statement = update(Flyover).filter_by(id=flyover.id).values(changes).returning(Flyover.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError("Flyover", flyover.id)


def _commit_changes(flyover: Flyover, **changes: Any) -> None:
    _apply_changes(flyover, **changes)
    invalidate_after_commit(flyover.user_id, FLYOVER_RESOURCES, flyover.ride_id)
    db.session.commit()
