import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId
from chainring.recovery.scores.readiness import Contributor, NormalRange
from chainring.recovery.scores.sleep import Segment

ReadingKind = Literal["hrv", "rhr", "temp", "spo2", "hr"]


class RingReading(Base):
    __tablename__ = "ring_readings"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    ts: Mapped[dt.datetime] = mapped_column(primary_key=True)
    kind: Mapped[ReadingKind] = mapped_column(Text, primary_key=True)
    value: Mapped[float]


class SleepSession(Base):
    """A night's sleep or a nap. A user's sessions never overlap."""

    __tablename__ = "sleep_sessions"
    __table_args__ = (Index(None, "user_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    start: Mapped[dt.datetime]
    end: Mapped[dt.datetime]
    # Where the user slept, and the date of `end` there.
    timezone: Mapped[str]
    date: Mapped[dt.date]
    segments: Mapped[list[Segment]] = mapped_column(JSONB)


class Night(Base):
    """What `nights.py` derives from the main SleepSession of a date, and from its readings."""

    __tablename__ = "nights"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    asleep_minutes: Mapped[int]
    sleep_score: Mapped[int]
    hrv_ms: Mapped[float | None]
    rhr: Mapped[float | None]
    temp_c: Mapped[float | None]
    spo2_pct: Mapped[float | None]
    # The remaining columns also depend on the nights before this one.
    baseline_night_count: Mapped[int] = mapped_column(default=0)
    readiness_score: Mapped[int | None]
    temp_deviation_c: Mapped[float | None]
    contributors: Mapped[list[Contributor]] = mapped_column(JSONB, default=list)
    normal_ranges: Mapped[dict[str, NormalRange]] = mapped_column(JSONB, default=dict)


class SleepSettings(Base):
    __tablename__ = "sleep_settings"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    need_minutes: Mapped[int]
    # Minutes after local midnight.
    target_wake_minute: Mapped[int]
