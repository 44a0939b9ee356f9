from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from chainring.database import db
from chainring.jobs import schedule_periodic_task
from chainring.media.models import FileDeletion
from chainring.media.stores import get_file_store

DELETION_BATCH_SIZE = 100


@shared_task
def delete_files() -> None:
    store = get_file_store()
    statement = select(FileDeletion).limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)
    while deletions := db.session.scalars(statement).all():
        for deletion in deletions:
            store.delete_file(deletion.storage_key)
            db.session.delete(deletion)
        db.session.commit()


schedule_periodic_task(delete_files, timedelta(minutes=10))
