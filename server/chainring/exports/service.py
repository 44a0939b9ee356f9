from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.exports.models import Export
from chainring.exports.tasks import remove_exports, run_export
from chainring.users.background_jobs import add_job
from chainring.users.locking import lock_user


def find_export(user_id: UUID) -> Export | None:
    return db.session.scalar(select(Export).filter_by(user_id=user_id))


def create_export(user_id: UUID) -> Export:
    lock_user(user_id)
    previous_export = find_export(user_id)
    if previous_export is not None and previous_export.state == "pending":
        return previous_export
    remove_exports(Export.user_id == user_id)
    export = Export(user_id=user_id)
    add_job(export, run_export)
    db.session.commit()
    return export
