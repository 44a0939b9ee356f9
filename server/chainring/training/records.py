"""Personal records. They are read from the top of an index, so a deletion needs no update."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from chainring.database import db
from chainring.rides.metrics import PowerSource
from chainring.rides.models import Ride
from chainring.training.best_efforts import list_top_efforts

RecordKind = Literal[
    "power5s", "power1m", "power5m", "power20m", "longestDistance", "mostElevation"
]

POWER_RECORD_DURATIONS_S: dict[RecordKind, int] = {
    "power5s": 5,
    "power1m": 60,
    "power5m": 5 * 60,
    "power20m": 20 * 60,
}
RANK_COUNT = 3


@dataclass(frozen=True)
class Record:
    kind: RecordKind
    value: float
    source: PowerSource
    ride_id: UUID
    ride_title: str
    date: dt.date
    runners_up: Sequence["Record"] = ()


def list_records(user_id: UUID) -> list[Record]:
    """Return one record for each kind that the rider holds. The earlier ride wins a tie."""
    rankings = [
        *_rank_powers(user_id),
        _rank_rides(user_id, "longestDistance", Ride.distance_m),
        _rank_rides(user_id, "mostElevation", Ride.elev_gain_m),
    ]
    return [replace(ranking[0], runners_up=ranking[1:]) for ranking in rankings if ranking]


def _rank_powers(user_id: UUID) -> list[list[Record]]:
    efforts = list_top_efforts(user_id, list(POWER_RECORD_DURATIONS_S.values()), RANK_COUNT)
    rankings = []
    for kind, duration_s in POWER_RECORD_DURATIONS_S.items():
        ranked = [effort for effort in efforts if effort.duration_s == duration_s]
        rankings.append(
            [
                Record(
                    kind,
                    effort.power_w,
                    effort.source,
                    effort.ride_id,
                    effort.ride_title,
                    effort.date,
                )
                for effort in ranked
                # An estimate can be higher than the measured record above it.
                if effort.source == ranked[0].source
            ]
        )
    return rankings


def _rank_rides(
    user_id: UUID, kind: RecordKind, column: InstrumentedAttribute[float | None]
) -> list[Record]:
    rows = db.session.execute(
        select(column.label("value"), Ride.id, Ride.title, Ride.local_date, Ride.altitude_source)
        .where(Ride.user_id == user_id, column > 0)
        .order_by(column.desc(), Ride.start)
        .limit(RANK_COUNT)
    )
    records = []
    for row in rows:
        is_estimated = kind == "mostElevation" and row.altitude_source == "gps"
        source: PowerSource = "estimated" if is_estimated else "measured"
        records.append(Record(kind, row.value, source, row.id, row.title, row.local_date))
    return records
