"""The rendering job. It holds no row lock while it draws, so it never delays a ride's sync."""

import gc
import logging
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID

from celery import shared_task
from sqlalchemy.exc import OperationalError

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.jobs import schedule_periodic_task
from chainring.media.service import add_media, store_file
from chainring.realtime import invalidate_after_commit
from chainring.rides.service import get_ride
from chainring.routing.region_service import iterate_vector_tiles
from chainring.sharing.flyover.captions import Captions
from chainring.sharing.models import Flyover
from chainring.sharing.zones import load_route
from chainring.users.background_jobs import (
    REQUEUE_INTERVAL,
    requeue_pending_jobs,
    run_job,
    update_job,
)
from chainring.users.locking import lock_user
from chainring.users.models import User

logger = logging.getLogger(__name__)

FLYOVER_RESOURCES = ["flyovers"]


@shared_task
def render_flyover(flyover_id: UUID) -> None:
    """`task_routes` in the configuration sends this task to the `rendering` queue."""
    run_job(Flyover, flyover_id, attempt_job=_attempt_rendering, fail_job=_fail_flyover)


@shared_task
def requeue_pending_flyovers() -> None:
    requeue_pending_jobs(Flyover, render_flyover)


schedule_periodic_task(requeue_pending_flyovers, REQUEUE_INTERVAL)


def _attempt_rendering(flyover: Flyover) -> None:
    # Detached, its values stay readable after a rollback and after its row is deleted.
    db.session.expunge(flyover)
    _commit_changes(flyover, progress=0)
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
        _fail_flyover(flyover)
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
    with clip_path.open("rb") as file:
        media = store_file(flyover.user_id, file, "video/mp4")
    lock_user(flyover.user_id)
    # Raises if the flyover is gone, as it is after the deletion of its ride.
    update_job(flyover, state="complete", progress=1)
    add_media(media, ride_id=flyover.ride_id)
    _commit_changes(flyover, media_id=media.id)


def _fail_flyover(flyover: Flyover) -> None:
    _commit_changes(flyover, state="failed")


def _commit_changes(flyover: Flyover, **changes: Any) -> None:
    update_job(flyover, **changes)
    invalidate_after_commit(flyover.user_id, FLYOVER_RESOURCES, flyover.ride_id)
    db.session.commit()
