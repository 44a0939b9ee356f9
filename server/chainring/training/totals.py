"""Sums of rides over a period, and week by week."""

import datetime as dt
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, func, select, type_coerce

from chainring.database import db
from chainring.dates import ONE_DAY, ONE_WEEK, get_monday, list_days
from chainring.rides.models import Ride
from chainring.users import history
from chainring.users.models import User

MONDAY_TO_SUNDAY = dt.timedelta(days=6)
# In the order of the fields of Totals.
TOTAL_COLUMNS: tuple[ColumnElement[Any], ...] = (
    func.count(),
    *(
        func.coalesce(func.sum(column), 0)
        for column in (
            Ride.duration_s,
            Ride.distance_m,
            Ride.elev_gain_m,
            Ride.tss,
            Ride.work_kj,
            Ride.z2_min,
        )
    ),
)


class Totals(NamedTuple):
    ride_count: int = 0
    duration_s: int = 0
    distance_m: float = 0
    elev_gain_m: float = 0
    tss: float = 0
    work_kj: float = 0
    z2_min: int = 0


NO_TOTALS = Totals()


class Week(NamedTuple):
    week_start: dt.date
    totals: Totals
    # FTP divided by weight, at the end of the week.
    watts_per_kg: float | None


def sum_rides(user_id: UUID, first_day: dt.date, last_day: dt.date) -> Totals:
    statement = select(*TOTAL_COLUMNS).where(match_analyzed_rides(user_id, first_day, last_day))
    return Totals(*db.session.execute(statement).one())


def sum_rides_by_day(user_id: UUID, first_day: dt.date, last_day: dt.date) -> dict[dt.date, Totals]:
    totals_by_index = _sum_periods(user_id, first_day, last_day, ONE_DAY)
    days = list_days(first_day, last_day)
    return {day: totals_by_index.get(index, NO_TOTALS) for index, day in enumerate(days)}


def list_weeks(
    user: User, first_day: dt.date | None = None, last_day: dt.date | None = None
) -> list[Week]:
    """Return the whole weeks that hold the days, oldest first; by default, first ride to today."""
    first_day = first_day or find_first_ride_date(user.id)
    if first_day is None:
        return []
    first_monday = get_monday(first_day)
    last_monday = get_monday(last_day or user.get_today())
    totals_by_week = _sum_periods(user.id, first_monday, last_monday + MONDAY_TO_SUNDAY, ONE_WEEK)
    week_count = (last_monday - first_monday) // ONE_WEEK + 1
    sundays = [first_monday + MONDAY_TO_SUNDAY + index * ONE_WEEK for index in range(week_count)]
    ftp_by_day = history.get_values(user, "ftp_w", sundays)
    weight_by_day = history.get_values(user, "weight_kg", sundays)

    weeks = []
    for index, sunday in enumerate(sundays):
        ftp_w, weight_kg = ftp_by_day[sunday], weight_by_day[sunday]
        watts_per_kg = ftp_w / weight_kg if ftp_w and weight_kg else None
        totals = totals_by_week.get(index, NO_TOTALS)
        weeks.append(Week(sunday - MONDAY_TO_SUNDAY, totals, watts_per_kg))
    return weeks


def find_first_ride_date(user_id: UUID) -> dt.date | None:
    return db.session.scalar(
        select(func.min(Ride.local_date)).where(Ride.user_id == user_id, Ride.tss.is_not(None))
    )


def match_analyzed_rides(
    user_id: UUID, first_day: dt.date, last_day: dt.date
) -> ColumnElement[bool]:
    """Both days are included. A ride that is being analysed again counts with its old figures."""
    return (
        (Ride.user_id == user_id)
        & Ride.local_date.between(first_day, last_day)
        & Ride.tss.is_not(None)
    )


def _sum_periods(
    user_id: UUID, first_day: dt.date, last_day: dt.date, period: dt.timedelta
) -> dict[int, Totals]:
    """Return the totals by the number of whole periods since `first_day`."""
    day_index = type_coerce(Ride.local_date - first_day, Integer)
    period_index = (day_index // period.days).label("period_index")
    rows = db.session.execute(
        select(period_index, *TOTAL_COLUMNS)
        .where(match_analyzed_rides(user_id, first_day, last_day))
        .group_by(period_index)
    )
    return {row[0]: Totals._make(row[1:]) for row in rows.all()}
