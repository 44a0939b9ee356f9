from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.database import UserId
from chainring.media.models import Media
from chainring.users.background_jobs import BackgroundJob

RETENTION = timedelta(days=7)


class Export(BackgroundJob):
    """A user has at most one; a new export replaces it."""

    __tablename__ = "exports"

    job_name = "export"

    user_id: Mapped[UserId] = mapped_column(unique=True)
    # The ZIP; null until the state is `complete`.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )

    media: Mapped[Media | None] = relationship()

    @property
    def expires_at(self) -> datetime:
        return self.created_at + RETENTION

    @property
    def size_bytes(self) -> int | None:
        return None if self.media is None else self.media.size_bytes
