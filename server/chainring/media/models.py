from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), index=True
    )
    # Random, not the client's id, so that a pending deletion never hits a later upload.
    storage_key: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class FileDeletion(Base):
    """A file without a Media row. The store has no transactions, so a task deletes it."""

    __tablename__ = "file_deletions"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
