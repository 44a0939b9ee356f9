"""Queries on sleep sessions and sleep settings."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from chainring.database import db
from chainring.recovery.models import SleepSession, SleepSettings
from chainring.recovery.scores import sleep

DEFAULT_NEED_MINUTES = 8 * 60
DEFAULT_TARGET_WAKE_MINUTE = 7 * 60


@dataclass(frozen=True)
class Sleep:
    """A session with its figures. A nap has no score and no wake window."""

    id: UUID
    date: date
    start: datetime
    end: datetime
    timezone: str
    segments: list[sleep.Segment]
    stages: dict[sleep.Stage, int]
    asleep_minutes: int
    efficiency: float
    score: int | None
    wake_window_start: datetime | None
    wake_window_end: datetime | None


def get_sleep_settings(user_id: UUID) -> SleepSettings:
    return db.session.get(SleepSettings, user_id) or SleepSettings(
        user_id=user_id,
        need_minutes=DEFAULT_NEED_MINUTES,
        target_wake_minute=DEFAULT_TARGET_WAKE_MINUTE,
    )


def list_sessions(user_id: UUID, first_day: date, last_day: date) -> list[SleepSession]:
    statement = (
        select(SleepSession)
        .filter_by(user_id=user_id)
        .where(SleepSession.date.between(first_day, last_day))
        .order_by(SleepSession.start)
    )
    return list(db.session.scalars(statement))


def list_sessions_between(user_id: UUID, start: datetime, end: datetime) -> list[SleepSession]:
    """Return the sessions that overlap or touch the interval."""
    # A session lasts at most a day, and its date is within a day of the UTC date of its end.
    first_day = start.astimezone(UTC).date() - timedelta(days=1)
    last_day = end.astimezone(UTC).date() + timedelta(days=2)
    sessions = list_sessions(user_id, first_day, last_day)
    return [session for session in sessions if session.start <= end and session.end >= start]


def select_night_session(sessions: Iterable[SleepSession]) -> SleepSession | None:
    """Of the sessions of one date, return the one with the most sleep that is not a nap."""
    candidates = [
        session
        for session in sessions
        if sleep.sum_asleep_minutes(session.segments) > 0
        and not sleep.is_nap(
            session.start.astimezone(ZoneInfo(session.timezone)),
            session.end.astimezone(UTC) - session.start.astimezone(UTC),
        )
    ]
    return max(candidates, key=lambda each: sleep.sum_asleep_minutes(each.segments), default=None)


def describe_session(session: SleepSession, settings: SleepSettings, *, is_night: bool) -> Sleep:
    start = session.start.astimezone(UTC)
    target_time = time(*divmod(settings.target_wake_minute, 60), tzinfo=ZoneInfo(session.timezone))
    target = datetime.combine(session.date, target_time).astimezone(UTC)
    window_start, window_end = sleep.find_wake_window(start, session.segments, target)
    score = sleep.calculate_sleep_score(session.segments, settings.need_minutes)
    return Sleep(
        id=session.id,
        date=session.date,
        start=start,
        end=session.end.astimezone(UTC),
        timezone=session.timezone,
        segments=session.segments,
        stages=sleep.sum_stage_minutes(session.segments),
        asleep_minutes=sleep.sum_asleep_minutes(session.segments),
        efficiency=sleep.calculate_efficiency(session.segments),
        score=score if is_night else None,
        wake_window_start=window_start if is_night else None,
        wake_window_end=window_end if is_night else None,
    )
