"""Starting and reading imports."""

from typing import IO
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from chainring.api.pagination import Cursor, Page, fetch_page
from chainring.database import db
from chainring.errors import NotFoundError, TooManyRequestsError
from chainring.imports.models import ImportResult, RideImport
from chainring.imports.results import clean_filename
from chainring.imports.tasks import run_import
from chainring.media.models import Media
from chainring.media.service import add_media, store_file
from chainring.rides.files import MAX_UPLOAD_BYTES
from chainring.rides.models import Ride
from chainring.users.background_jobs import add_job
from chainring.users.locking import lock_user

# Bounds the storage that one user's waiting uploads take.
MAX_PENDING_BYTES = 2 * MAX_UPLOAD_BYTES
PENDING_RETRY_AFTER_S = 60
RESULT_RIDE_COLUMNS = (Ride.title, Ride.local_date, Ride.distance_m)


def create_import(user_id: UUID, file: IO[bytes], filename: str) -> RideImport:
    """Put the file in the media store, from where any worker can read it."""
    # The first check spares the store a refused upload; the second one counts parallel uploads.
    _ensure_pending_capacity(user_id)
    media = store_file(user_id, file, "application/octet-stream")
    lock_user(user_id)
    _ensure_pending_capacity(user_id)
    add_media(media)
    # React Native's FormData percent-encodes filenames.
    ride_import = RideImport(
        user_id=user_id, filename=clean_filename(unquote(filename)), media_id=media.id
    )
    add_job(ride_import, run_import)
    db.session.commit()
    return ride_import


def list_imports(user_id: UUID, *, limit: int, cursor: Cursor | None = None) -> Page[RideImport]:
    load_result = selectinload(RideImport.first_result).joinedload(ImportResult.ride)
    statement = (
        select(RideImport)
        .filter_by(user_id=user_id)
        .options(load_result.load_only(*RESULT_RIDE_COLUMNS))
    )
    return fetch_page(statement, RideImport.created_at, RideImport.id, limit=limit, cursor=cursor)


def get_import(user_id: UUID, import_id: UUID) -> RideImport:
    load_results = selectinload(RideImport.results).joinedload(ImportResult.ride)
    ride_import = db.session.scalar(
        select(RideImport)
        .filter_by(id=import_id, user_id=user_id)
        .options(load_results.load_only(*RESULT_RIDE_COLUMNS))
    )
    if ride_import is None:
        raise NotFoundError("Import", import_id)
    return ride_import


def _ensure_pending_capacity(user_id: UUID) -> None:
    pending_bytes = db.session.scalar(
        select(func.sum(Media.size_bytes)).join(RideImport).where(RideImport.user_id == user_id)
    )
    if (pending_bytes or 0) >= MAX_PENDING_BYTES:
        raise TooManyRequestsError(
            "imports_pending",
            f"Pending imports hold {pending_bytes} bytes; the limit is {MAX_PENDING_BYTES}",
            PENDING_RETRY_AFTER_S,
        )
