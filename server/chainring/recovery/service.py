"""Reading recovery data. Other domains use `get_readiness` and `get_trend`."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import func, select

from chainring.database import db
from chainring.recovery import sleep_sessions
from chainring.recovery.models import Night, SleepSettings
from chainring.recovery.nights import BASELINE_SPAN, load_samples
from chainring.recovery.scores import readiness
from chainring.recovery.scores.readiness import Band, Contributor, NormalRange

ReadinessState = Literal["no_nights", "calibrating", "night_missing", "vitals_missing", "scored"]

TREND_DAY_COUNT = 42


@dataclass(frozen=True)
class Readiness:
    """`score` and `band` are None unless `state` is `scored`."""

    date: date
    state: ReadinessState
    baseline_night_count: int
    required_night_count: int = readiness.REQUIRED_NIGHT_COUNT
    score: int | None = None
    band: Band | None = None
    inputs_complete: bool = False
    contributors: list[Contributor] = field(default_factory=list)
    hrv_ms: float | None = None
    rhr: float | None = None
    sleep_score: int | None = None
    asleep_minutes: int | None = None
    temp_deviation_c: float | None = None
    spo2_pct: float | None = None
    # Keyed by the names of the attributes above; empty while calibrating.
    normal_ranges: dict[str, NormalRange] = field(default_factory=dict)


@dataclass(frozen=True)
class TrendDay:
    """Every value is None for a date without a night."""

    date: date
    readiness_score: int | None = None
    sleep_score: int | None = None
    asleep_minutes: int | None = None
    hrv_ms: float | None = None
    rhr: float | None = None
    temp_deviation_c: float | None = None
    spo2_pct: float | None = None


@dataclass(frozen=True)
class Recovery:
    readiness: Readiness
    sleep: sleep_sessions.Sleep | None
    naps: list[sleep_sessions.Sleep]
    heart_rate: list[dict[str, object]]
    trend: list[TrendDay]
    settings: SleepSettings


def get_readiness(user_id: UUID, day: date) -> Readiness:
    """Return the readiness from the night that ended on `day`, never from an earlier one."""
    night = db.session.get(Night, (user_id, day))
    if night is None:
        return _describe_missing_night(user_id, day)
    score = night.readiness_score
    state: ReadinessState = "scored"
    if night.baseline_night_count < readiness.REQUIRED_NIGHT_COUNT:
        state = "calibrating"
    elif score is None:
        state = "vitals_missing"
    return Readiness(
        date=day,
        state=state,
        baseline_night_count=night.baseline_night_count,
        score=score,
        band=None if score is None else readiness.get_band(score),
        inputs_complete=len(night.contributors) == len(readiness.WEIGHTS),
        contributors=night.contributors,
        hrv_ms=night.hrv_ms,
        rhr=night.rhr,
        sleep_score=night.sleep_score,
        asleep_minutes=night.asleep_minutes,
        temp_deviation_c=night.temp_deviation_c,
        spo2_pct=night.spo2_pct,
        normal_ranges=night.normal_ranges,
    )


def get_trend(user_id: UUID, last_day: date, day_count: int) -> list[TrendDay]:
    """Return one item for each of the `day_count` dates up to `last_day`, oldest first."""
    days = [last_day - timedelta(days=offset) for offset in reversed(range(day_count))]
    rows = db.session.execute(
        select(
            Night.date,
            Night.readiness_score,
            Night.sleep_score,
            Night.asleep_minutes,
            Night.hrv_ms,
            Night.rhr,
            Night.temp_deviation_c,
            Night.spo2_pct,
        ).where(Night.user_id == user_id, Night.date.between(days[0], last_day))
    )
    values_by_day = {day: values for day, *values in rows}
    return [TrendDay(day, *values_by_day.get(day, ())) for day in days]


def get_recovery(user_id: UUID, day: date) -> Recovery:
    settings = sleep_sessions.get_sleep_settings(user_id)
    sessions = sleep_sessions.list_sessions(user_id, day, day)
    night_session = sleep_sessions.select_night_session(sessions)
    heart_rate_samples = load_samples(night_session)["hr"] if night_session else []
    return Recovery(
        readiness=get_readiness(user_id, day),
        sleep=(
            sleep_sessions.describe_session(night_session, settings, is_night=True)
            if night_session
            else None
        ),
        naps=[
            sleep_sessions.describe_session(session, settings, is_night=False)
            for session in sessions
            if session is not night_session
        ],
        heart_rate=[{"ts": ts, "value": value} for ts, value in heart_rate_samples],
        trend=get_trend(user_id, day, TREND_DAY_COUNT),
        settings=settings,
    )


def _describe_missing_night(user_id: UUID, day: date) -> Readiness:
    night_count = db.session.execute(
        select(func.count()).where(
            Night.user_id == user_id, Night.date.between(day - BASELINE_SPAN, day)
        )
    ).scalar_one()
    state: ReadinessState = "night_missing"
    if night_count == 0:
        state = "no_nights"
    elif night_count < readiness.REQUIRED_NIGHT_COUNT:
        state = "calibrating"
    return Readiness(date=day, state=state, baseline_night_count=night_count)
