from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.routing.elevation import ElevationProfile
from chainring.routing.route_plan import Preference, Turn

DETAIL_GROUP = "detail"


class Route(Base):
    __tablename__ = "routes"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))
    updated_at: Mapped[datetime]
    preference: Mapped[Preference] = mapped_column(Text)
    distance_m: Mapped[float]
    elev_gain_m: Mapped[float | None]
    # At the rider's speed when the route was saved.
    duration_s: Mapped[int]
    thumbnail_polyline: Mapped[str]

    # Large values, which lists do not load.
    polyline: Mapped[str] = mapped_column(deferred_group=DETAIL_GROUP)
    turns: Mapped[list[Turn]] = mapped_column(JSONB, deferred_group=DETAIL_GROUP)
    waypoints: Mapped[list[dict[str, float]]] = mapped_column(JSONB, deferred_group=DETAIL_GROUP)
    elevation: Mapped[ElevationProfile | None] = mapped_column(
        JSONB(none_as_null=True), deferred_group=DETAIL_GROUP
    )
