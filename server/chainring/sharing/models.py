from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.users.background_jobs import BackgroundJob
from chainring.users.models import Units


class HiddenZoneOffset(Base):
    """Drawn once: the centres of many differently placed circles would average to the home."""

    __tablename__ = "hidden_zone_offsets"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    east_m: Mapped[float]
    north_m: Mapped[float]


class Flyover(BackgroundJob):
    """A ride's latest clip. A new request replaces the row, so an older task finds nothing."""

    __tablename__ = "flyovers"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("state = 'pending'")),)

    job_name = "flyover"

    user_id: Mapped[UserId] = mapped_column(index=True)
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"), unique=True)
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    units: Mapped[Units] = mapped_column(Text)
    are_ends_hidden: Mapped[bool]
