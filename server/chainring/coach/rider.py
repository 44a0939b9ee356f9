"""The rider's data for one reply. Each value is read from its domain once, on first use."""

import datetime as dt
from collections.abc import Sequence
from functools import cached_property

from sqlalchemy import ColumnElement, select

from chainring.coach.language.periods import Period
from chainring.database import db
from chainring.dates import ONE_DAY
from chainring.nutrition.targets import FuelDay, list_fuel_days
from chainring.plan.models import PlannedSession
from chainring.plan.sessions import list_open_sessions
from chainring.recovery.service import Readiness, TrendDay, get_readiness, get_trend
from chainring.rides.models import Ride
from chainring.rides.service import list_rides
from chainring.training.best_efforts import RANKING_ORDER, Effort
from chainring.training.load import get_load_status
from chainring.training.load_model import LoadStatus
from chainring.training.models import BestEffort
from chainring.training.totals import TOTAL_COLUMNS, Totals, match_analyzed_rides, sum_rides
from chainring.users.models import User

UPCOMING_DAY_COUNT = 14
USUAL_WEEK_COUNT = 4


class Rider:
    """`must_rest` is true during a safety hold, when no reply may encourage training."""

    def __init__(self, user: User, *, must_rest: bool = False) -> None:
        self.user = user
        self.today = user.get_today()
        self.must_rest = must_rest

    @cached_property
    def readiness(self) -> Readiness:
        return get_readiness(self.user.id, self.today)

    @cached_property
    def load(self) -> LoadStatus | None:
        return get_load_status(self.user)

    @cached_property
    def last_ride(self) -> Ride | None:
        return next(iter(self.list_rides(limit=3)), None)

    @cached_property
    def upcoming_sessions(self) -> list[PlannedSession]:
        return list_open_sessions(self.user, self.today, self.today + UPCOMING_DAY_COUNT * ONE_DAY)

    @cached_property
    def usual_week_s(self) -> float:
        """The mean weekly riding time of the last USUAL_WEEK_COUNT weeks."""
        period = Period(self.today - 7 * USUAL_WEEK_COUNT * ONE_DAY, self.today - ONE_DAY)
        return self.sum_rides(period).duration_s / USUAL_WEEK_COUNT

    def convert_ftp_percent(self, percent: float) -> int | None:
        return round(self.user.ftp_w * percent / 100) if self.user.ftp_w else None

    def sum_rides(self, period: Period) -> Totals:
        return sum_rides(self.user.id, period.first_day, period.last_day)

    def sum_matching_rides(self, period: Period, condition: ColumnElement[bool]) -> Totals:
        is_in_period = match_analyzed_rides(self.user.id, period.first_day, period.last_day)
        statement = select(*TOTAL_COLUMNS).where(is_in_period, condition)
        return Totals(*db.session.execute(statement).one())

    def list_rides(self, period: Period | None = None, *, limit: int) -> list[Ride]:
        """Return the analysed rides among the newest `limit`, newest first."""
        first_day, last_day = (period.first_day, period.last_day) if period else (None, None)
        page = list_rides(self.user.id, limit=limit, first_day=first_day, last_day=last_day)
        return [ride for ride in page.items if ride.tss is not None]

    def find_top_ride(
        self, period: Period, attribute: str, *, is_ascending: bool = False
    ) -> Ride | None:
        column = getattr(Ride, attribute)
        is_in_period = match_analyzed_rides(self.user.id, period.first_day, period.last_day)
        statement = select(Ride).where(is_in_period, column > 0)
        return db.session.scalar(
            statement.order_by(column if is_ascending else column.desc()).limit(1)
        )

    def find_last_ride(self, attribute: str, minimum: float) -> Ride | None:
        is_analyzed = match_analyzed_rides(self.user.id, dt.date.min, self.today)
        statement = select(Ride).where(is_analyzed, getattr(Ride, attribute) >= minimum)
        return db.session.scalar(statement.order_by(Ride.start.desc()).limit(1))

    def find_best_effort(self, period: Period, duration_s: int) -> Effort | None:
        row = db.session.execute(
            select(BestEffort.power_w, BestEffort.source, Ride.id, Ride.title, Ride.local_date)
            .join(Ride, Ride.id == BestEffort.ride_id)
            .where(
                BestEffort.user_id == self.user.id,
                BestEffort.duration_s == duration_s,
                Ride.local_date.between(period.first_day, period.last_day),
            )
            .order_by(*RANKING_ORDER)
            .limit(1)
        ).first()
        return Effort(duration_s, *row) if row else None

    def list_nights(self, period: Period) -> list[TrendDay]:
        """Return the nights with data, oldest first."""
        days = get_trend(self.user.id, period.last_day, max(period.day_count, 1))
        return [day for day in days if day.asleep_minutes is not None]

    def list_fuel_days(self, period: Period) -> Sequence[FuelDay]:
        """Before onboarding there are no targets, and so no days."""
        if not self.user.is_onboarded:
            return []
        return list_fuel_days(self.user, period.first_day, period.last_day)

    def list_open_sessions(self, day: dt.date) -> list[PlannedSession]:
        return list_open_sessions(self.user, day, day)

    def find_planned_ride(self, day: dt.date) -> PlannedSession | None:
        return next((each for each in self.list_open_sessions(day) if each.type == "ride"), None)

    def limit_to_past(self, period: Period, max_day_count: int | None = None) -> Period:
        """Cut off the future. A period longer than `max_day_count` keeps its end."""
        last_day = min(period.last_day, self.today)
        first_day = min(period.first_day, last_day)
        if max_day_count and (last_day - first_day).days >= max_day_count:
            return Period(last_day - (max_day_count - 1) * ONE_DAY, last_day)
        return Period(first_day, last_day, period.label if period.first_day <= last_day else None)
