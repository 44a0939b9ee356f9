"""Sessions and rides side by side, with weekly totals."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.dates import ONE_DAY, ONE_WEEK, get_monday
from chainring.plan.models import PlannedSession
from chainring.plan.sessions import list_sessions
from chainring.rides.models import Ride


@dataclass
class WeekTotals:
    """Planned figures leave out skipped sessions. Actual ones cover every ride, planned or not."""

    start_date: dt.date
    planned_tss: float = 0
    actual_tss: float = 0
    planned_duration_s: int = 0
    actual_duration_s: int = 0


@dataclass(frozen=True)
class Calendar:
    sessions: Sequence[PlannedSession]
    rides: Sequence[Ride]
    weeks: list[WeekTotals]


def get_calendar(user_id: UUID, first_day: dt.date, last_day: dt.date) -> Calendar:
    """Return the whole weeks, Monday to Sunday, that contain the period."""
    first_day, last_day = get_monday(first_day), get_monday(last_day) + ONE_WEEK - ONE_DAY
    sessions = list_sessions(user_id, first_day, last_day)
    rides = db.session.scalars(
        select(Ride)
        .filter_by(user_id=user_id, state="saved")
        .where(Ride.local_date.between(first_day, last_day), Ride.tss.is_not(None))
        .order_by(Ride.start)
    ).all()

    week_count = (last_day - first_day) // ONE_WEEK + 1
    weeks = [WeekTotals(first_day + index * ONE_WEEK) for index in range(week_count)]
    for session in sessions:
        week = weeks[(session.date - first_day) // ONE_WEEK]
        if session.state != "skipped":
            week.planned_tss += session.target_tss or 0
            week.planned_duration_s += session.duration_s
        if session.state == "done" and session.ride_id is None:
            week.actual_duration_s += session.duration_s
    for ride in rides:
        week = weeks[(ride.local_date - first_day) // ONE_WEEK]
        week.actual_tss += ride.tss or 0
        week.actual_duration_s += ride.duration_s or 0
    return Calendar(sessions, rides, weeks)
