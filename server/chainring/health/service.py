from dataclasses import dataclass
from typing import Literal

from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from chainring.database import db
from chainring.extensions import limiter

Status = Literal["ok", "unavailable"]


@dataclass(frozen=True)
class Health:
    database: Status
    redis: Status

    @property
    def status(self) -> Status:
        return "ok" if self.database == self.redis == "ok" else "unavailable"


def check_health() -> Health:
    return Health(
        database=_check_database(), redis="ok" if limiter.storage.check() else "unavailable"
    )


def _check_database() -> Status:
    try:
        db.session.execute(select(1))
    except SQLAlchemyError:
        return "unavailable"
    return "ok"
