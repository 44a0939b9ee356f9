from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.database import Base, UserId
from chainring.media.models import Media

ExportState = Literal["pending", "complete", "failed"]

RETENTION = timedelta(days=7)


class Export(Base):
    """A user has at most one; a new export replaces it."""

    __tablename__ = "exports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    state: Mapped[ExportState] = mapped_column(Text, default="pending")
    progress: Mapped[float] = mapped_column(default=0.0)
    attempt_count: Mapped[int] = mapped_column(default=0)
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
