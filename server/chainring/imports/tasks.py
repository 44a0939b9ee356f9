"""The import job. Each result is committed on its own, so another worker can resume the job."""

import shutil
import time
from contextlib import closing
from itertools import islice
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from celery import shared_task

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.imports.models import RideImport
from chainring.imports.results import add_result
from chainring.jobs import schedule_periodic_task
from chainring.media.models import Media
from chainring.media.service import open_media, remove_media
from chainring.realtime import invalidate_after_commit
from chainring.rides.files import read_upload
from chainring.rides.service import RIDE_RESOURCES
from chainring.users.background_jobs import (
    REQUEUE_INTERVAL,
    JobState,
    requeue_pending_jobs,
    run_job,
)
from chainring.users.locking import lock_user

# Each event makes the user's phones refetch their lists.
MIN_INVALIDATION_INTERVAL_S = 5


@shared_task
def run_import(import_id: UUID) -> None:
    run_job(
        RideImport,
        import_id,
        attempt_job=_attempt_import,
        fail_job=lambda ride_import: _finish_import(ride_import, "failed"),
    )


@shared_task
def requeue_pending_imports() -> None:
    requeue_pending_jobs(RideImport, run_import)


schedule_periodic_task(requeue_pending_imports, REQUEUE_INTERVAL)


def _attempt_import(ride_import: RideImport) -> None:
    media = db.session.get(Media, ride_import.media_id)
    if media is None:
        raise NotFoundError("Upload of import", ride_import.id)
    db.session.commit()

    # Reading a ZIP needs random access, which an object store's stream does not offer.
    with TemporaryFile() as upload:
        with closing(open_media(media)) as stored_file:
            shutil.copyfileobj(stored_file, upload)
        _store_remaining_results(ride_import, upload)
    _finish_import(ride_import, "complete")


def _store_remaining_results(ride_import: RideImport, upload: IO[bytes]) -> None:
    file_results = read_upload(upload, ride_import.filename)
    invalidated_at_s = time.monotonic()
    for file_result in islice(file_results, ride_import.result_count, None):
        user = lock_user(ride_import.user_id)
        # replace_imported_copies changes the counts from another transaction.
        db.session.refresh(ride_import)
        add_result(user, ride_import, file_result)
        # Only attempts that store no result count towards the failure.
        ride_import.attempt_count = 0
        if time.monotonic() - invalidated_at_s >= MIN_INVALIDATION_INTERVAL_S:
            invalidate_after_commit(ride_import.user_id, RIDE_RESOURCES)
            invalidated_at_s = time.monotonic()
        db.session.commit()


def _finish_import(ride_import: RideImport, state: JobState) -> None:
    lock_user(ride_import.user_id)
    ride_import.state = state
    if state == "complete":
        ride_import.progress = 1.0
    remove_media(Media.id == ride_import.media_id)
    invalidate_after_commit(ride_import.user_id, [*RIDE_RESOURCES, "imports"])
    db.session.commit()
