"""Derives Night rows on write, so that no read grows with the history.

The caller has locked the user, and commits.
"""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.realtime import invalidate_after_commit
from chainring.recovery import sleep_sessions
from chainring.recovery.models import Night, ReadingKind, RingReading, SleepSession
from chainring.recovery.scores import sleep, vitals
from chainring.recovery.scores.readiness import BASELINE_DAY_COUNT, assess_night
from chainring.recovery.signals import readiness_changed
from chainring.users.models import User

BASELINE_SPAN = timedelta(days=BASELINE_DAY_COUNT - 1)


def list_nights(user_id: UUID, first_day: date, last_day: date) -> list[Night]:
    """Oldest first. A date without a night is absent."""
    statement = (
        select(Night)
        .filter_by(user_id=user_id)
        .where(Night.date.between(first_day, last_day))
        .order_by(Night.date)
    )
    return list(db.session.scalars(statement))


def load_samples(session: SleepSession) -> defaultdict[ReadingKind, list[vitals.Sample]]:
    rows = db.session.execute(
        select(RingReading.kind, RingReading.ts, RingReading.value)
        .filter_by(user_id=session.user_id)
        .where(RingReading.ts.between(session.start, session.end))
        .order_by(RingReading.ts)
    )
    samples: defaultdict[ReadingKind, list[vitals.Sample]] = defaultdict(list)
    for kind, ts, value in rows:
        samples[kind].append((ts, value))
    return samples


def update_nights(user: User, days: Collection[date]) -> None:
    """Derive the nights of `days` again, then assess each night whose baseline includes one."""
    if not days:
        return
    first_day, last_day = min(days), max(days) + BASELINE_SPAN
    stored_nights = list_nights(user.id, first_day - BASELINE_SPAN, last_day)
    night_by_day = {night.date: night for night in stored_nights}
    previous_scores = {night.date: night.readiness_score for night in stored_nights}
    need_minutes = sleep_sessions.get_sleep_settings(user.id).need_minutes

    for day in days:
        sessions = sleep_sessions.list_sessions(user.id, day, day)
        if session := sleep_sessions.select_night_session(sessions):
            night = night_by_day.setdefault(day, Night(user_id=user.id, date=day))
            _set_night_values(night, session, need_minutes)
            db.session.add(night)
        elif day in night_by_day:
            db.session.delete(night_by_day.pop(day))

    nights = sorted(night_by_day.values(), key=lambda night: night.date)
    for index, night in enumerate(nights):
        if night.date >= first_day:
            recent_nights = nights[max(0, index + 1 - BASELINE_DAY_COUNT) : index + 1]
            _assess([each for each in recent_nights if night.date - each.date <= BASELINE_SPAN])
    db.session.flush()

    scores = {night.date: night.readiness_score for night in nights}
    for day in sorted(previous_scores.keys() | scores.keys()):
        if scores.get(day) != previous_scores.get(day):
            readiness_changed.send(user, day=day, score=scores.get(day))
    invalidate_after_commit(user.id, ["recovery"])


def _set_night_values(night: Night, session: SleepSession, need_minutes: int) -> None:
    samples = load_samples(session)
    resting_hr = vitals.calculate_resting_hr(samples["hr"], session.end)
    night.asleep_minutes = sleep.sum_asleep_minutes(session.segments)
    night.sleep_score = sleep.calculate_sleep_score(session.segments, need_minutes)
    night.hrv_ms = vitals.calculate_mean(samples["hrv"])
    night.rhr = resting_hr or vitals.calculate_mean(samples["rhr"])
    night.temp_c = vitals.calculate_mean(samples["temp"])
    night.spo2_pct = vitals.calculate_mean(samples["spo2"])


def _assess(baseline_nights: list[Night]) -> None:
    assessment = assess_night(baseline_nights)
    night = baseline_nights[-1]
    night.baseline_night_count = len(baseline_nights)
    night.readiness_score = assessment.score
    night.contributors = assessment.contributors
    night.temp_deviation_c = assessment.temp_deviation_c
    night.normal_ranges = assessment.normal_ranges
