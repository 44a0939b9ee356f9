from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer, Text, desc, false, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.rides.metrics import AltitudeSource, PowerSource

RideState = Literal["recording", "paused", "saved", "discarded"]
AnalysisState = Literal["pending", "complete", "failed"]

DETAIL_GROUP = "detail"


class Ride(Base):
    __tablename__ = "rides"
    __table_args__ = (
        Index(None, "user_id", "start", "id"),
        # Training load and weekly totals read this index alone.
        Index(
            None,
            "user_id",
            "local_date",
            postgresql_include=[
                "tss",
                "duration_s",
                "distance_m",
                "elev_gain_m",
                "work_kj",
                "z2_min",
            ],
        ),
        Index(None, "user_id", "last_point_at"),
        Index("ix_rides_distance_ranking", "user_id", desc("distance_m"), "start"),
        Index("ix_rides_elevation_ranking", "user_id", desc("elev_gain_m"), "start"),
        Index(
            None,
            "analysis_requested_at",
            postgresql_where=text("state = 'saved' AND analysis_state = 'pending'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    title: Mapped[str]
    start: Mapped[datetime]
    # Fixed at upload, so that a ride keeps its day when the rider changes timezone.
    local_date: Mapped[date]
    state: Mapped[RideState] = mapped_column(Text)
    workout_id: Mapped[UUID | None]
    point_count: Mapped[int] = mapped_column(default=0)
    last_point_at: Mapped[datetime | None]
    is_trimmed: Mapped[bool] = mapped_column(server_default=false())
    # Ridden indoors in a simulator, so its positions are not real.
    is_virtual: Mapped[bool] = mapped_column(server_default=false())
    # The rider's own rating, from 1 to 10.
    effort: Mapped[int | None]
    power_source: Mapped[PowerSource] = mapped_column(Text, default="estimated")
    altitude_source: Mapped[AltitudeSource] = mapped_column(Text, default="gps")
    analysis_state: Mapped[AnalysisState] = mapped_column(Text, default="pending")
    analysis_requested_at: Mapped[datetime | None]

    # The rider's values on the day of the ride; null until the first analysis, as are the rest.
    ftp_w: Mapped[int | None]
    weight_kg: Mapped[float | None]
    rider_max_hr: Mapped[int | None]

    # The fields of metrics.RideMetrics.
    duration_s: Mapped[int | None]
    distance_m: Mapped[float | None]
    elev_gain_m: Mapped[float | None]
    avg_speed_ms: Mapped[float | None]
    max_speed_ms: Mapped[float | None]
    avg_power_w: Mapped[float | None]
    max_power_w: Mapped[float | None]
    np_w: Mapped[float | None]
    intensity_factor: Mapped[float | None]
    tss: Mapped[float | None]
    work_kj: Mapped[float | None]
    watts_per_kg: Mapped[float | None]
    avg_hr: Mapped[float | None]
    max_hr: Mapped[float | None]
    avg_cadence: Mapped[float | None]
    zone_seconds_power: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    zone_seconds_hr: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    z2_min: Mapped[int | None]

    thumbnail_polylines: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    # Large values, which lists do not load. events holds metrics.RideEvent's fields.
    polylines: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, deferred_group=DETAIL_GROUP
    )
    laps: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, deferred_group=DETAIL_GROUP
    )
    events: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, deferred_group=DETAIL_GROUP
    )


class RideTrack(Base):
    """A ride's points, in the format of `track_codec`."""

    __tablename__ = "ride_tracks"

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    data: Mapped[bytes]


class DeletedRide(Base):
    """A tombstone, which stops a late upload from restoring a deleted ride."""

    __tablename__ = "deleted_rides"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    ride_id: Mapped[UUID] = mapped_column(primary_key=True)
