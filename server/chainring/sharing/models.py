from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.users.models import Units

FlyoverState = Literal["pending", "complete", "failed"]


class HiddenZoneOffset(Base):
    """Drawn once: the centres of many differently placed circles would average to the home."""

    __tablename__ = "hidden_zone_offsets"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    east_m: Mapped[float]
    north_m: Mapped[float]


class Flyover(Base):
    """A ride's latest clip. A new request replaces the row, so an older task finds nothing."""

    __tablename__ = "flyovers"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("state = 'pending'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"), unique=True)
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    units: Mapped[Units] = mapped_column(Text)
    are_ends_hidden: Mapped[bool]
    state: Mapped[FlyoverState] = mapped_column(Text, default="pending")
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
