from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index, Text, desc
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.rides.metrics import PowerSource


class BestEffort(Base):
    """A ride's highest average power over one duration."""

    __tablename__ = "best_efforts"
    __table_args__ = (
        # The ranking order. "measured" sorts after "estimated", so it comes first.
        Index(
            "ix_best_efforts_ranking",
            "user_id",
            "duration_s",
            desc("source"),
            desc("power_w"),
            "ride_start",
        ),
        Index(None, "user_id", "ride_start"),
    )

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    duration_s: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    ride_start: Mapped[datetime]
    source: Mapped[PowerSource] = mapped_column(Text)
    power_w: Mapped[float]


class HeatMapPath(Base):
    """The path that a ride added to the tiles, kept so that it can be subtracted again."""

    __tablename__ = "heat_map_paths"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Both are in the coordinates of heat_map.projection.
    wkb: Mapped[bytes]
    bounds: Mapped[list[float]] = mapped_column(ARRAY(Double))


class HeatMapTile(Base):
    """The sum of a user's paths in one square, in the format of `heat_map.grid`."""

    __tablename__ = "heat_map_tiles"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    tile_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    cells: Mapped[bytes]
