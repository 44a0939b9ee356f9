"""Descriptions of changes to the calendar. Creating one changes nothing."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import asdict, dataclass, replace
from typing import Any, Self
from uuid import UUID, uuid4

from chainring.plan.models import PlannedSession, SessionState
from chainring.plan.resizing import resize_workout
from chainring.plan.workouts import Workout


@dataclass(frozen=True)
class SessionSnapshot:
    date: dt.date
    state: SessionState
    workout: Workout

    @classmethod
    def from_session(cls, session: PlannedSession) -> Self:
        return cls(session.date, session.state, session.workout)

    @classmethod
    def from_json(cls, values: Mapping[str, Any]) -> Self:
        day = dt.date.fromisoformat(values["date"])
        return cls(day, values["state"], Workout.from_json(values["workout"]))

    def to_json(self) -> dict[str, Any]:
        return {**asdict(self), "date": self.date.isoformat()}


@dataclass(frozen=True)
class Change:
    """`before` is None for a new session, and `after` for a removed one."""

    session_id: UUID
    before: SessionSnapshot | None
    after: SessionSnapshot | None

    @classmethod
    def from_json(cls, values: Mapping[str, Any]) -> Self:
        before, after = (
            values[name] and SessionSnapshot.from_json(values[name]) for name in ("before", "after")
        )
        return cls(UUID(values["session_id"]), before, after)

    def to_json(self) -> dict[str, Any]:
        return {
            "session_id": str(self.session_id),
            "before": self.before and self.before.to_json(),
            "after": self.after and self.after.to_json(),
        }


def add_session(day: dt.date, workout: Workout) -> Change:
    return Change(uuid4(), None, SessionSnapshot(day, "planned", workout))


def remove_session(session: PlannedSession) -> Change:
    return Change(session.id, SessionSnapshot.from_session(session), None)


def replace_workout(session: PlannedSession, workout: Workout) -> Change:
    return _edit_session(session, workout=workout)


def resize_session(session: PlannedSession, duration_s: int) -> Change:
    return replace_workout(session, resize_workout(session.workout, duration_s))


def move_session(session: PlannedSession, day: dt.date) -> Change:
    return _edit_session(session, date=day, state="planned")


def skip_session(session: PlannedSession) -> Change:
    return _edit_session(session, state="skipped")


def _edit_session(session: PlannedSession, **values: Any) -> Change:
    before = SessionSnapshot.from_session(session)
    return Change(session.id, before, replace(before, **values))
