from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.database import Base
from chainring.rides.models import Ride
from chainring.users.background_jobs import BackgroundJob

ResultStatus = Literal["imported", "duplicate", "refused"]


class ImportResult(Base):
    """What became of one ride, or of one file that held none."""

    __tablename__ = "import_results"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    # The position in the output of `read_upload`, which is the same on every attempt.
    index: Mapped[int] = mapped_column(primary_key=True)
    filename: Mapped[str]
    status: Mapped[ResultStatus] = mapped_column(Text)
    # For a duplicate, the ride that was already stored. Null once that ride is deleted.
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rides.id", ondelete="SET NULL"), index=True
    )
    error_code: Mapped[str | None]
    error: Mapped[str | None]

    ride: Mapped[Ride | None] = relationship()


class RideImport(BackgroundJob):
    __tablename__ = "imports"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("state = 'pending'")),
    )

    job_name = "import"

    filename: Mapped[str]
    # The upload, which is deleted when the import ends.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    imported_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    refused_count: Mapped[int] = mapped_column(default=0)

    results: Mapped[list[ImportResult]] = relationship(order_by=ImportResult.index, viewonly=True)
    first_result: Mapped[ImportResult | None] = relationship(
        primaryjoin=lambda: (RideImport.id == ImportResult.import_id) & (ImportResult.index == 0),
        viewonly=True,
    )

    @property
    def result_count(self) -> int:
        return self.imported_count + self.duplicate_count + self.refused_count
