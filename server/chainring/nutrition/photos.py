"""How long the server keeps a meal's photo."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select

from chainring.database import db
from chainring.media.models import Media
from chainring.media.service import get_media, remove_media
from chainring.nutrition.models import AnalyzedPhoto, Meal
from chainring.users.locking import lock_user

# Long enough for a meal that waits in the upload queue of an offline phone.
UNSAVED_PHOTO_LIFETIME = timedelta(days=7)


def schedule_photo_expiry(user_id: UUID, media_id: UUID) -> None:
    """Have the photo deleted unless a meal refers to it in time. A ride's image is exempt."""
    lock_user(user_id)
    if get_media(user_id, media_id).ride_id is None:
        db.session.merge(AnalyzedPhoto(media_id=media_id, user_id=user_id))
    db.session.commit()


def expire_photos() -> None:
    is_expired = AnalyzedPhoto.analyzed_at < datetime.now(UTC) - UNSAVED_PHOTO_LIFETIME
    statement = select(AnalyzedPhoto.user_id, AnalyzedPhoto.media_id).where(is_expired)
    for user_id, media_id in db.session.execute(statement).all():
        lock_user(user_id)
        db.session.execute(delete(AnalyzedPhoto).filter_by(media_id=media_id))
        remove_unused_photo(media_id)
        db.session.commit()


def remove_unused_photo(media_id: UUID | None) -> None:
    """The caller holds the user's lock, and commits."""
    if media_id is not None:
        db.session.flush()
        remove_media((Media.id == media_id) & ~exists().where(Meal.photo_ref == media_id))
