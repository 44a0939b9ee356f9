from datetime import UTC, datetime, timedelta
from tempfile import TemporaryFile
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, delete, select

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.exports.archive import write_archive
from chainring.exports.models import RETENTION, Export, ExportState
from chainring.jobs import enqueue_after_commit, schedule_periodic_task, try_job_lock
from chainring.media.models import Media
from chainring.media.service import add_media, remove_media
from chainring.realtime import invalidate_after_commit
from chainring.users.locking import lock_user

MAX_ATTEMPT_COUNT = 3
REQUEUE_INTERVAL = timedelta(minutes=1)


@shared_task
def run_export(export_id: UUID) -> None:
    with try_job_lock(f"export:{export_id}") as is_locked:
        export = db.session.get(Export, export_id) if is_locked else None
        if export is None or export.state != "pending":
            return
        try:
            _attempt_export(export)
        except NotFoundError:  # The account was deleted during the export.
            return


@shared_task
def maintain_exports() -> None:
    """Delete expired exports, and restart those that failed or that the broker lost."""
    now = datetime.now(UTC)
    remove_exports(Export.created_at < now - RETENTION)
    is_overdue = (Export.state == "pending") & (Export.created_at < now - REQUEUE_INTERVAL)
    for export_id in db.session.scalars(select(Export.id).where(is_overdue)).all():
        enqueue_after_commit(run_export, export_id)
    db.session.commit()


schedule_periodic_task(maintain_exports, REQUEUE_INTERVAL)


def remove_exports(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the caller has committed."""
    media_ids = db.session.scalars(delete(Export).where(condition).returning(Export.media_id))
    remove_media(Media.id.in_(media_ids.all()))


def _attempt_export(export: Export) -> None:
    lock_user(export.user_id)
    if export.attempt_count >= MAX_ATTEMPT_COUNT:
        _finish_export(export, "failed")
        return
    export.attempt_count += 1
    db.session.commit()

    with TemporaryFile() as file:
        for progress in write_archive(export.user_id, file):
            lock_user(export.user_id)
            export.progress = round(progress, 2)
            db.session.commit()
        lock_user(export.user_id)
        export.media = add_media(export.user_id, file, "application/zip")
    _finish_export(export, "complete")


def _finish_export(export: Export, state: ExportState) -> None:
    export.state = state
    invalidate_after_commit(export.user_id, ["exports"])
    db.session.commit()
