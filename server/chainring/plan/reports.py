"""Interval reports, and the progression levels that follow from them."""

from dataclasses import asdict, dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.plan.advice import Advice, Execution, NextStep, get_advice
from chainring.plan.execution import RepResult, compare_ride
from chainring.plan.library import LIBRARY
from chainring.plan.library.rides import PROGRESSIONS
from chainring.plan.models import IntervalReport, PlannedSession
from chainring.plan.workouts import Purpose, Workout
from chainring.rides.analysis import get_events, get_rider_profile
from chainring.rides.metrics import RideStreams
from chainring.rides.models import Ride
from chainring.rides.service import get_ride
from chainring.training.load import get_load_status
from chainring.users.models import User

CTL_PER_LEVEL = 18
MAX_STARTING_LEVEL = 4
LEVEL_CHANGES: dict[NextStep, int] = {"progress": 1, "ease_off": -1}


@dataclass(frozen=True)
class RideReport:
    """`items` is empty unless the ride followed a workout with reps."""

    session: PlannedSession | None
    items: list[RepResult] = field(default_factory=list)
    samples: list[dict[str, Any]] = field(default_factory=list)
    advice: Advice | None = None
    next_cursor: None = None


def store_report(
    user: User, ride: Ride, session: PlannedSession | None, streams: RideStreams
) -> None:
    """A later analysis keeps the first one's workout and FTP: the targets that were shown."""
    report = db.session.get(IntervalReport, ride.id)
    if report is None:
        if session is None:
            return
        report = IntervalReport(
            ride_id=ride.id,
            user_id=user.id,
            ride_start=ride.start,
            purpose=session.purpose,
            ftp_w=get_rider_profile(user, ride).ftp_w,
            workout=asdict(session.workout),
        )
    intervals = Workout.from_json(report.workout).intervals
    reps, samples = compare_ride(intervals, report.ftp_w, streams, get_events(ride))
    report.reps = [asdict(rep) for rep in reps]
    report.samples = [asdict(sample) for sample in samples]
    db.session.add(report)


def get_ride_report(user_id: UUID, ride_id: UUID) -> RideReport:
    ride = get_ride(user_id, ride_id)
    session = db.session.scalar(select(PlannedSession).filter_by(ride_id=ride_id))
    report = db.session.get(IntervalReport, ride_id)
    if report is None:
        return RideReport(session)
    reps = [RepResult(**rep) for rep in report.reps]
    execution = Execution(
        reps,
        report.purpose,
        is_power_measured=ride.power_source == "measured",
        max_hr=ride.rider_max_hr,
        effort_rating=ride.effort,
    )
    return RideReport(session, reps, report.samples, get_advice(execution))


def get_progression_level(user_id: UUID, purpose: Purpose) -> int:
    """Return the level to ride next."""
    level = _find_advised_level(user_id, purpose) or _estimate_level(user_id)
    return min(level, len(PROGRESSIONS[purpose]))


def get_progression_levels(user_id: UUID) -> dict[Purpose, int]:
    estimated_level = _estimate_level(user_id)
    return {
        purpose: min(_find_advised_level(user_id, purpose) or estimated_level, len(progression))
        for purpose, progression in PROGRESSIONS.items()
    }


def _estimate_level(user_id: UUID) -> int:
    """Return a starting level from the rider's CTL."""
    status = get_load_status(db.session.get_one(User, user_id))
    ctl = status.today.ctl if status else 0
    return min(1 + int(ctl // CTL_PER_LEVEL), MAX_STARTING_LEVEL)


def _find_advised_level(user_id: UUID, purpose: Purpose) -> int | None:
    """Apply the advice on the latest library workout that was ridden to its level."""
    report = db.session.scalar(
        select(IntervalReport)
        .filter_by(user_id=user_id, purpose=purpose)
        .where(IntervalReport.workout["workout_key"].astext.is_not(None))
        .order_by(IntervalReport.ride_start.desc())
        .limit(1)
    )
    if report is None:
        return None
    advice = get_ride_report(user_id, report.ride_id).advice
    level = LIBRARY[report.workout["workout_key"]].level
    level += LEVEL_CHANGES.get(advice.next_step, 0) if advice else 0
    return max(level, 1)
