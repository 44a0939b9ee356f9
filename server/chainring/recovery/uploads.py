"""Every write of ring data. Each one is idempotent."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.realtime import invalidate_after_commit
from chainring.recovery import sleep_sessions
from chainring.recovery.models import Night, RingReading, SleepSession, SleepSettings
from chainring.recovery.nights import update_nights
from chainring.users.locking import lock_user


def upload_readings(user_id: UUID, readings: Sequence[Mapping[str, Any]]) -> None:
    if not readings:
        return
    user = lock_user(user_id)
    # One statement cannot update a row twice, so the last of two equal keys wins here.
    rows = {(each["ts"], each["kind"]): {**each, "user_id": user_id} for each in readings}
    statement = insert(RingReading)
    changed_times = db.session.scalars(
        statement.on_conflict_do_update(
            index_elements=["user_id", "ts", "kind"],
            set_={"value": statement.excluded.value},
            where=RingReading.value != statement.excluded.value,
        ).returning(RingReading.ts),
        list(rows.values()),
    ).all()
    if changed_times:
        sessions = sleep_sessions.list_sessions_between(
            user_id, min(changed_times), max(changed_times)
        )
        update_nights(user, {session.date for session in sessions})
    db.session.commit()


def upload_sleep_session(
    user_id: UUID, session_id: UUID, upload: Mapping[str, Any]
) -> sleep_sessions.Sleep:
    """Replace the sessions that the upload overlaps, unless it is an early part of one."""
    user = lock_user(user_id)
    same_id_session = db.session.get(SleepSession, session_id)
    if same_id_session is not None and same_id_session.user_id != user_id:
        raise NotFoundError("Sleep session", session_id)
    start, end = upload["start"], upload["end"]
    overlapping_sessions = [
        each
        for each in sleep_sessions.list_sessions_between(user_id, start, end)
        if each.start < end and each.end > start
    ]

    session = next(
        (each for each in overlapping_sessions if each.start == start and each.end > end), None
    )
    if session is None:
        replaced_sessions = {*overlapping_sessions, *filter(None, [same_id_session])}
        changed_days = {each.date for each in replaced_sessions}
        for replaced_session in replaced_sessions:
            db.session.delete(replaced_session)
        db.session.flush()
        timezone = upload.get("timezone", user.timezone)
        session = SleepSession(
            id=session_id,
            user_id=user_id,
            start=start,
            end=end,
            timezone=timezone,
            date=end.astimezone(ZoneInfo(timezone)).date(),
            segments=upload["segments"],
        )
        db.session.add(session)
        update_nights(user, changed_days | {session.date})

    day_sessions = sleep_sessions.list_sessions(user_id, session.date, session.date)
    sleep = sleep_sessions.describe_session(
        session,
        sleep_sessions.get_sleep_settings(user_id),
        is_night=session is sleep_sessions.select_night_session(day_sessions),
    )
    db.session.commit()
    return sleep


def update_sleep_settings(user_id: UUID, changes: Mapping[str, int]) -> SleepSettings:
    user = lock_user(user_id)
    settings = sleep_sessions.get_sleep_settings(user_id)
    previous_need_minutes = settings.need_minutes
    for name, value in changes.items():
        setattr(settings, name, value)
    db.session.add(settings)
    if settings.need_minutes != previous_need_minutes:
        update_nights(user, _list_night_dates(user_id))
    invalidate_after_commit(user_id, ["recovery"])
    db.session.commit()
    return settings


def delete_ring_data(user_id: UUID) -> None:
    user = lock_user(user_id)
    db.session.execute(delete(RingReading).filter_by(user_id=user_id))
    db.session.execute(delete(SleepSession).filter_by(user_id=user_id))
    update_nights(user, _list_night_dates(user_id))
    db.session.commit()


def _list_night_dates(user_id: UUID) -> Sequence[date]:
    return db.session.scalars(select(Night.date).filter_by(user_id=user_id)).all()
