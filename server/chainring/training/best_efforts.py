"""Stores each ride's best efforts, and ranks them."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

import numpy as np
from sqlalchemy import Integer, Subquery, delete, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on

from chainring.database import db
from chainring.rides.metrics import FloatArray, PowerSource, RideStreams
from chainring.rides.metrics.series import resample_series
from chainring.rides.models import Ride
from chainring.rides.tracks import load_track
from chainring.training.efforts import calculate_best_powers
from chainring.training.models import BestEffort
from chainring.users.models import User

RECENT_DAY_COUNT = 90
# Any measured effort outranks every estimate.
RANKING_ORDER = (BestEffort.source.desc(), BestEffort.power_w.desc(), BestEffort.ride_start)


@dataclass(frozen=True)
class Effort:
    duration_s: int
    power_w: float
    source: PowerSource
    ride_id: UUID
    ride_title: str
    date: dt.date


def replace_best_efforts(ride: Ride, streams: RideStreams) -> None:
    db.session.execute(delete(BestEffort).filter_by(ride_id=ride.id))
    best_powers = calculate_best_powers(streams.time_s, _select_power(ride, streams))
    db.session.add_all(
        BestEffort(
            ride_id=ride.id,
            duration_s=duration_s,
            user_id=ride.user_id,
            ride_start=ride.start,
            source=ride.power_source,
            power_w=power_w,
        )
        for duration_s, power_w in best_powers.items()
    )


def list_top_efforts(user_id: UUID, durations_s: Sequence[int], rank_count: int) -> list[Effort]:
    """Return the best `rank_count` efforts of all time for each duration, best first."""
    duration_s = func.unnest(literal(list(durations_s), ARRAY(Integer))).column_valued("duration")
    durations = select(duration_s.label("duration_s")).subquery()
    top_efforts = (
        select(BestEffort)
        .filter_by(user_id=user_id, duration_s=durations.c.duration_s)
        .order_by(*RANKING_ORDER)
        .limit(rank_count)
        .lateral()
    )
    all_top_efforts = select(top_efforts).select_from(durations).join(top_efforts, true())
    return _load_efforts(all_top_efforts.subquery())


def list_recent_efforts(user: User) -> list[Effort]:
    """Return the best effort of the last RECENT_DAY_COUNT days for each duration."""
    first_day = user.get_today() - dt.timedelta(days=RECENT_DAY_COUNT - 1)
    period_start = dt.datetime.combine(first_day, dt.time.min, ZoneInfo(user.timezone))
    return _load_efforts(
        select(BestEffort)
        .where(BestEffort.user_id == user.id, BestEffort.ride_start >= period_start)
        .ext(distinct_on(BestEffort.duration_s))
        .order_by(BestEffort.duration_s, *RANKING_ORDER)
        .subquery()
    )


def _select_power(ride: Ride, streams: RideStreams) -> FloatArray:
    """The streams fill a meter's dropouts with estimates, which must not count as measured."""
    if ride.power_source == "estimated":
        return streams.power_w
    track = load_track(ride)
    return np.nan_to_num(resample_series(streams.time_s, track.time_s, track.power_w))


def _load_efforts(efforts: Subquery) -> list[Effort]:
    columns = efforts.c
    rows = db.session.execute(
        select(
            columns.duration_s,
            columns.power_w,
            columns.source,
            Ride.id,
            Ride.title,
            Ride.local_date,
        )
        .join(Ride, Ride.id == columns.ride_id)
        .order_by(columns.duration_s, columns.source.desc(), columns.power_w.desc(), Ride.start)
    )
    return [Effort(*row) for row in rows]
