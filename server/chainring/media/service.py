from http import HTTPStatus
from io import SEEK_END, BytesIO
from typing import IO
from uuid import UUID, uuid4

from flask import Response
from sqlalchemy import ColumnElement, delete, insert

from chainring.database import db
from chainring.errors import ApiError, InvalidFieldsError, NotFoundError
from chainring.jobs import enqueue_after_commit
from chainring.media.images import ImageTooLargeError, InvalidImageError, sanitize_image
from chainring.media.models import FileDeletion, Media
from chainring.media.stores import get_file_store
from chainring.media.tasks import delete_files
from chainring.rides.service import ensure_not_deleted, get_ride
from chainring.users.locking import lock_user


def get_media(user_id: UUID, media_id: UUID) -> Media:
    media = db.session.get(Media, media_id)
    if media is None or media.user_id != user_id:
        raise NotFoundError("Media", media_id)
    return media


def open_media(media: Media) -> IO[bytes]:
    return get_file_store().open_file(media.storage_key)


def create_media_response(media: Media) -> Response:
    response = get_file_store().create_response(media.storage_key, media.content_type)
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def upload_image(
    user_id: UUID, file: IO[bytes], *, media_id: UUID | None = None, ride_id: UUID | None = None
) -> Media:
    """Store a client's image. A repeat with the same `media_id` returns the first upload."""
    try:
        image = sanitize_image(file)
    except InvalidImageError as error:
        status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
        raise ApiError(status, "invalid_image", f"file {error}") from error
    except ImageTooLargeError as error:
        raise InvalidFieldsError({"file": [str(error)]}) from error

    media_id = media_id or uuid4()
    if db.session.get(Media, media_id) is not None:
        return get_media(user_id, media_id)
    media = store_file(user_id, BytesIO(image.data), image.content_type)
    lock_user(user_id)
    if db.session.get(Media, media_id) is not None:  # A parallel repeat was committed first.
        return get_media(user_id, media_id)
    media.id = media_id
    add_media(media, ride_id=ride_id)
    db.session.commit()
    return media


def store_file(user_id: UUID, file: IO[bytes], content_type: str) -> Media:
    """Write a seekable, trusted file to the store, and return its row for `add_media`.

    This can take minutes, so call it before taking the user's lock. The file is deleted again
    unless the current transaction commits `add_media`.
    """
    media = Media(
        id=uuid4(),
        user_id=user_id,
        storage_key=uuid4().hex,
        content_type=content_type,
        size_bytes=file.seek(0, SEEK_END),
    )
    _schedule_deletion(media.storage_key)
    file.seek(0)
    get_file_store().write_file(media.storage_key, file)
    return media


def add_media(media: Media, *, ride_id: UUID | None = None) -> None:
    """Keep the result of `store_file`. The caller holds the user's lock, and commits."""
    if ride_id is not None:
        ensure_not_deleted(media.user_id, ride_id)
        media.ride_id = get_ride(media.user_id, ride_id).id
    db.session.add(media)
    db.session.execute(delete(FileDeletion).filter_by(storage_key=media.storage_key))


def delete_media(user_id: UUID, media_id: UUID) -> None:
    lock_user(user_id)
    remove_media(Media.id == get_media(user_id, media_id).id)
    db.session.commit()


def remove_media(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the caller has committed."""
    keys = db.session.scalars(delete(Media).where(condition).returning(Media.storage_key)).all()
    if keys:
        db.session.add_all(FileDeletion(storage_key=key) for key in keys)
        enqueue_after_commit(delete_files)


def _schedule_deletion(storage_key: str) -> None:
    """Commit a FileDeletion on another connection, and lock it in the current transaction.

    `delete_files` skips the row while it is locked, and finds it after a rollback or a crash. The
    loop repeats only if that task took the row between the two steps.
    """
    while db.session.get(FileDeletion, storage_key, with_for_update=True) is None:
        with db.engine.begin() as connection:
            connection.execute(insert(FileDeletion).values(storage_key=storage_key))
