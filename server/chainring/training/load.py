"""A rider's daily training load.

It is summed from the rides' stored TSS over a bounded period, so it is right on days without a
write, after any deletion, and costs the same however long the history is.
"""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Integer, func, literal, select, type_coerce

from chainring.database import db
from chainring.dates import ONE_DAY
from chainring.rides.models import Ride
from chainring.training.load_model import (
    ATL_DAY_COUNT,
    CTL_DAY_COUNT,
    DailyLoad,
    Load,
    LoadStatus,
    assess_load,
    decay_load,
    estimate_load,
    project_load,
)
from chainring.training.totals import find_first_ride_date, match_analyzed_rides
from chainring.users.models import User

# Older rides add less than 0.001% of their weight to CTL.
INFLUENCE_PERIOD = dt.timedelta(days=12 * CTL_DAY_COUNT)
MAX_FORECAST_PERIOD = dt.timedelta(days=366)
# With this many rides in the CTL_DAY_COUNT days before sign-up, imported history is current.
MIN_CURRENT_HISTORY_RIDE_COUNT = 4


@dataclass(frozen=True)
class Seed:
    """The load assumed at the start of `date`, from the rider's usual weekly hours."""

    date: dt.date
    load: Load


def list_daily_loads(
    user: User,
    first_day: dt.date | None = None,
    last_day: dt.date | None = None,
    max_count: int | None = None,
) -> list[DailyLoad]:
    """Return each day from the first ride or the seed, within the bounds; by default to today.

    With `max_count`, return at most that many evenly spaced days, which include the last.
    """
    first_ride_date = find_first_ride_date(user.id)
    seed = _find_seed(user, first_ride_date)
    start_dates = [day for day in (first_ride_date, seed.date if seed else None) if day]
    if not start_dates:
        return []
    today = user.get_today()
    first_day = max(first_day or dt.date.min, min(start_dates))
    last_day = min(last_day or today, today + MAX_FORECAST_PERIOD)
    step_days = max(0, (last_day - first_day).days) // max_count + 1 if max_count else 1

    if seed is None or seed.date > last_day:
        return _calculate_days(user.id, first_day, last_day, None, step_days)
    seeded_step_count = (last_day - seed.date).days // step_days + 1
    last_unseeded_day = last_day - seeded_step_count * step_days * ONE_DAY
    return [
        *_calculate_days(user.id, first_day, last_unseeded_day, None, step_days),
        *_calculate_days(user.id, max(first_day, seed.date), last_day, seed, step_days),
    ]


def get_load_status(user: User) -> LoadStatus | None:
    """Return today's load and trend, or None without a ride or usual weekly hours."""
    week = list_daily_loads(user, user.get_today() - 6 * ONE_DAY)
    return assess_load(week) if week else None


def _find_seed(user: User, first_ride_date: dt.date | None) -> Seed | None:
    """Current history moves the seed back to its first ride. Stale history leaves it in place."""
    if not user.usual_weekly_hours:
        return None
    sign_up_date = user.get_local_date(user.created_at)
    ride_count, first_recent_date = db.session.execute(
        select(func.count(), func.min(Ride.local_date)).where(
            match_analyzed_rides(
                user.id, sign_up_date - CTL_DAY_COUNT * ONE_DAY, sign_up_date - ONE_DAY
            )
        )
    ).one()
    is_history_current = ride_count >= MIN_CURRENT_HISTORY_RIDE_COUNT
    seed_date = first_ride_date if is_history_current else first_recent_date
    return Seed(seed_date or sign_up_date, estimate_load(user.usual_weekly_hours))


def _calculate_days(
    user_id: UUID, first_day: dt.date, last_day: dt.date, seed: Seed | None, step_days: int
) -> list[DailyLoad]:
    if first_day > last_day:
        return []
    day_offset = type_coerce(Ride.local_date - first_day, Integer)
    # Two arrays load several times faster than a row for each ride.
    day_indexes, ride_tss = db.session.execute(
        select(func.array_agg(day_offset), func.array_agg(Ride.tss)).where(
            match_analyzed_rides(user_id, first_day, last_day)
        )
    ).one()
    daily_tss = [0.0] * ((last_day - first_day).days + 1)
    for day_index, tss in zip(day_indexes or [], ride_tss or [], strict=True):
        daily_tss[day_index] += tss or 0.0
    initial_load = _calculate_initial_load(user_id, first_day, seed)
    return project_load(initial_load, first_day, daily_tss, step_days)


def _calculate_initial_load(user_id: UUID, day: dt.date, seed: Seed | None) -> Load:
    """Return the load at the start of `day`, by the closed form of `project_load`."""
    seed = seed or Seed(day - INFLUENCE_PERIOD, Load(0, 0))
    age_days = literal(day - ONE_DAY) - Ride.local_date
    ctl_sum, atl_sum = (
        func.coalesce(func.sum(Ride.tss * func.power(1 - 1 / day_count, age_days)), 0) / day_count
        for day_count in (CTL_DAY_COUNT, ATL_DAY_COUNT)
    )
    ctl, atl = db.session.execute(
        select(ctl_sum, atl_sum).where(
            match_analyzed_rides(user_id, max(seed.date, day - INFLUENCE_PERIOD), day - ONE_DAY)
        )
    ).one()
    seed_load = decay_load(seed.load, (day - seed.date).days)
    return Load(seed_load.ctl + ctl, seed_load.atl + atl)
