from datetime import UTC, datetime
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, delete

from chainring.database import db
from chainring.exports.archive import write_archive
from chainring.exports.models import RETENTION, Export
from chainring.jobs import schedule_periodic_task
from chainring.media.models import Media
from chainring.media.service import add_media, remove_media, store_file
from chainring.realtime import invalidate_after_commit
from chainring.users.background_jobs import (
    REQUEUE_INTERVAL,
    requeue_pending_jobs,
    run_job,
    update_job,
)
from chainring.users.locking import lock_user


@shared_task
def run_export(export_id: UUID) -> None:
    run_job(
        Export,
        export_id,
        attempt_job=_attempt_export,
        fail_job=lambda export: _finish_export(export, state="failed"),
    )


@shared_task
def maintain_exports() -> None:
    """Delete expired exports, and restart those that failed or that the broker lost."""
    remove_exports(Export.created_at < datetime.now(UTC) - RETENTION)
    requeue_pending_jobs(Export, run_export)


schedule_periodic_task(maintain_exports, REQUEUE_INTERVAL)


def remove_exports(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the caller has committed."""
    media_ids = db.session.scalars(delete(Export).where(condition).returning(Export.media_id))
    remove_media(Media.id.in_(media_ids.all()))


def _attempt_export(export: Export) -> None:
    with TemporaryFile() as file:
        for progress in write_archive(export.user_id, file):
            update_job(export, progress=round(progress, 2))
            db.session.commit()
        media = store_file(export.user_id, file, "application/zip")
    lock_user(export.user_id)
    add_media(media)
    _finish_export(export, state="complete", media_id=media.id)


def _finish_export(export: Export, **changes: Any) -> None:
    update_job(export, **changes)
    invalidate_after_commit(export.user_id, ["exports"])
    db.session.commit()
