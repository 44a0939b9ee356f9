import datetime as dt
from dataclasses import asdict, fields
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chainring.database import Base, UserId
from chainring.plan.workouts import Purpose, SessionType, Workout
from chainring.users.models import User

SessionState = Literal["planned", "done", "missed", "skipped"]
ProposalState = Literal["pending", "accepted", "declined", "outdated"]
ProposalKind = Literal[
    "low_readiness", "fatigue", "high_effort", "missed", "illness", "away", "block", "request"
]


class PlannedSession(Base):
    __tablename__ = "planned_sessions"
    __table_args__ = (Index(None, "user_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    user: Mapped[User] = relationship()
    date: Mapped[dt.date]
    # What the rider chose. `state` adds what follows from a ride and from the date.
    marked_state: Mapped[SessionState] = mapped_column(Text, default="planned")
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rides.id", ondelete="SET NULL"), index=True
    )
    # The rides that the rider unlinked, which never match this session again.
    unlinked_ride_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")

    # The fields of Workout.
    type: Mapped[SessionType] = mapped_column(Text)
    title: Mapped[str]
    duration_s: Mapped[int]
    target_tss: Mapped[float | None]
    purpose: Mapped[Purpose | None] = mapped_column(Text)
    workout_key: Mapped[str | None]
    description: Mapped[str]
    intervals: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    exercises: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    @property
    def state(self) -> SessionState:
        if self.ride_id is not None:
            return "done"
        if self.marked_state == "planned" and self.date < self.user.get_today():
            return "missed"
        return self.marked_state

    @property
    def workout(self) -> Workout:
        return Workout.from_json(
            {field.name: getattr(self, field.name) for field in fields(Workout)}
        )

    @workout.setter
    def workout(self, workout: Workout) -> None:
        for name, value in asdict(workout).items():
            setattr(self, name, value)


class IntervalReport(Base):
    """A ride's execution of a workout. It keeps its own targets, so it outlives the session."""

    __tablename__ = "interval_reports"
    __table_args__ = (Index(None, "user_id", "purpose", "ride_start"),)

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId]
    ride_start: Mapped[dt.datetime]
    purpose: Mapped[Purpose | None] = mapped_column(Text)
    ftp_w: Mapped[float]
    # The fields of Workout, execution.RepResult and execution.PowerSample.
    workout: Mapped[dict[str, Any]] = mapped_column(JSONB)
    reps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    samples: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)


class Proposal(Base):
    __tablename__ = "proposals"
    __table_args__ = (Index(None, "user_id", "state"), Index(None, "user_id", "trigger_key"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    kind: Mapped[ProposalKind] = mapped_column(Text)
    title: Mapped[str]
    reason: Mapped[str]
    state: Mapped[ProposalState] = mapped_column(Text, default="pending")
    # Identifies the cause of an automatic proposal, so that an answered one is not made again.
    trigger_key: Mapped[str | None]
    # Each item is `changes.Change.to_json()`.
    stored_changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
