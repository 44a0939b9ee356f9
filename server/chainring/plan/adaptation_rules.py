"""When the plan should change, and how. Each rule returns a suggestion or None."""

import datetime as dt
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from chainring.plan import changes
from chainring.plan.advice import MAXIMAL_EFFORT_RATING
from chainring.plan.changes import Change
from chainring.plan.library import choose_workout
from chainring.plan.models import PlannedSession, ProposalKind, SessionState
from chainring.plan.workouts import Purpose, get_reps
from chainring.recovery.scores.readiness import get_band
from chainring.rides.models import Ride
from chainring.training.load_model import HOLE_TSB

RECOVERY_SPIN_S = 45 * 60
MAX_EASY_TSS = 40
MAX_EASY_INTENSITY_FACTOR = 0.72
MAX_EASY_RIDE_S = 2 * 3600
EASY_DAY_COUNT = 3
RECENT_DAY_COUNT = 7

HARD_EFFORT_RATING = 7
BREAK_MISSED_RIDE_COUNT = 3
RETURN_DURATION_RATIO = 0.7
DURATION_STEP_S = 300
RESCHEDULE_DAY_COUNT = 3
MAX_REPLACED_DURATION_RATIO = 1.5


@dataclass(frozen=True)
class RiderState:
    """`sessions` and `rides` cover at least RECENT_DAY_COUNT days around `today`, in order."""

    today: dt.date
    sessions: Sequence[PlannedSession]
    rides: Sequence[Ride]
    readiness: int | None
    tsb: float | None

    @property
    def has_low_readiness(self) -> bool:
        return self.readiness is not None and get_band(self.readiness) == "low"

    def list_rides(
        self, state: SessionState, first_offset: int, last_offset: int
    ) -> list[PlannedSession]:
        """The offsets are days from today, and both are included."""
        return [
            session
            for session in self.sessions
            if session.type == "ride"
            and session.state == state
            and first_offset <= (session.date - self.today).days <= last_offset
        ]


@dataclass(frozen=True)
class Suggestion:
    """Once a suggestion is answered, none with the same `kind` and `trigger` is proposed."""

    kind: ProposalKind
    trigger: object
    title: str
    reason: str
    changes: Sequence[Change]

    @property
    def trigger_key(self) -> str:
        return f"{self.kind}:{self.trigger}"


def ease_session(session: PlannedSession, purpose: Purpose = "recovery") -> Change:
    duration_s = session.duration_s or RECOVERY_SPIN_S
    if purpose == "recovery":
        duration_s = min(duration_s, RECOVERY_SPIN_S)
    return changes.replace_workout(session, choose_workout(purpose, duration_s))


def is_demanding(session: PlannedSession) -> bool:
    return session.workout.is_high_intensity or (session.target_tss or 0) > MAX_EASY_TSS


def _check_readiness(rider: RiderState) -> Suggestion | None:
    hard_rides = _filter_hard(rider.list_rides("planned", 0, 0))
    if not rider.has_low_readiness or not hard_rides:
        return None
    return Suggestion(
        "low_readiness",
        f"{rider.today}:{hard_rides[0].id}",
        "Recover today",
        f"Your readiness is {rider.readiness}, too low for hard work to pay off. "
        "An easy spin today sets up your next hard session.",
        [ease_session(ride) for ride in hard_rides],
    )


def _check_fatigue(rider: RiderState) -> Suggestion | None:
    rides = list(filter(is_demanding, rider.list_rides("planned", 0, EASY_DAY_COUNT - 1)))
    if rider.tsb is None or rider.tsb >= HOLE_TSB or not rides:
        return None
    return Suggestion(
        "fatigue",
        rider.today,
        "Let fatigue clear",
        f"Your form is −{-rider.tsb:.0f}: fatigue is piling up faster than you can absorb it. "
        "A few easy days will turn it into fitness.",
        [ease_session(ride) for ride in rides],
    )


def _check_effort(rider: RiderState) -> Suggestion | None:
    first_day = rider.today - dt.timedelta(days=RECENT_DAY_COUNT)
    rated_rides = [ride for ride in rider.rides if ride.effort and ride.local_date >= first_day]
    hard_rides = _filter_hard(rider.list_rides("planned", 0, EASY_DAY_COUNT - 1))
    if not rated_rides or not hard_rides:
        return None
    last_ride = rated_rides[-1]
    ratings = [ride.effort or 0 for ride in rated_rides[-2:]]
    if len(ratings) == 2 and min(ratings) >= MAXIMAL_EFFORT_RATING:
        cause = f"You rated your last two rides {ratings[0]} and {ratings[1]} out of 10"
    elif ratings[-1] >= HARD_EFFORT_RATING and _is_easy_ride(last_ride):
        cause = f"You rated an easy ride {ratings[-1]} out of 10"
    else:
        return None
    return Suggestion(
        "high_effort",
        last_ride.id,
        "Back off the intensity",
        f"{cause}, a sign that you have not recovered. Ride steadily before going hard again.",
        [ease_session(hard_rides[0], "endurance")],
    )


def _check_break(rider: RiderState) -> Suggestion | None:
    missed_rides = rider.list_rides("missed", -RECENT_DAY_COUNT, -1)
    rides = list(filter(is_demanding, rider.list_rides("planned", 0, RECENT_DAY_COUNT)))[:2]
    if len(missed_rides) < BREAK_MISSED_RIDE_COUNT or not rides:
        return None
    return Suggestion(
        "missed",
        missed_rides[-1].id,
        "Ease back in",
        f"You missed {len(missed_rides)} rides in the last week. Don’t try to make them up: "
        "start again with shorter ones.",
        [_shorten_session(ride) for ride in rides],
    )


def _check_missed_key_ride(rider: RiderState) -> Suggestion | None:
    """A missed interval session takes the place of an easy ride, or else a free day."""
    missed_rides = rider.list_rides("missed", -RESCHEDULE_DAY_COUNT, -1)
    missed_ride = next(filter(_is_key_ride, reversed(missed_rides)), None)
    if missed_ride is None or not _can_reschedule(rider):
        return None
    options = []
    for offset in range(RESCHEDULE_DAY_COUNT + 1):
        neighbours = [
            *rider.list_rides("planned", offset - 1, offset + 1),
            *rider.list_rides("done", offset - 1, offset + 1),
        ]
        easy_rides = rider.list_rides("planned", offset, offset)
        # A long ride is a key session too, and keeps its day.
        max_duration_s = MAX_REPLACED_DURATION_RATIO * missed_ride.duration_s
        is_replaceable = all(ride.duration_s <= max_duration_s for ride in easy_rides)
        # An event is a ride without a duration.
        has_hard_neighbour = any(_is_key_ride(ride) or not ride.duration_s for ride in neighbours)
        is_ridden = bool(rider.list_rides("done", offset, offset))
        if is_replaceable and not is_ridden and not has_hard_neighbour:
            options.append((offset, easy_rides))
    if not options:
        return None
    offset, easy_rides = min(options, key=lambda option: not option[1])
    day = rider.today + dt.timedelta(days=offset)
    return Suggestion(
        "missed",
        missed_ride.id,
        "Make up a key session",
        f"You missed {missed_ride.title} on {missed_ride.date:%A}. It fits "
        f"{f'on {day:%A}' if offset else 'today'} without two hard days in a row.",
        [changes.move_session(missed_ride, day), *map(changes.skip_session, easy_rides)],
    )


def _can_reschedule(rider: RiderState) -> bool:
    """False while the rider needs rest, returns from a break, or has skipped rides for time off."""
    is_fatigued = rider.tsb is not None and rider.tsb < HOLE_TSB
    missed_count = len(rider.list_rides("missed", -RECENT_DAY_COUNT, -1))
    skipped_rides = rider.list_rides("skipped", -RESCHEDULE_DAY_COUNT, RESCHEDULE_DAY_COUNT)
    return not (
        rider.has_low_readiness
        or is_fatigued
        or missed_count >= BREAK_MISSED_RIDE_COUNT
        or skipped_rides
    )


def _shorten_session(session: PlannedSession) -> Change:
    step_count = round(session.duration_s * RETURN_DURATION_RATIO / DURATION_STEP_S)
    return changes.resize_session(session, max(step_count, 1) * DURATION_STEP_S)


def _filter_hard(sessions: Sequence[PlannedSession]) -> list[PlannedSession]:
    return [session for session in sessions if session.workout.is_high_intensity]


def _is_easy_ride(ride: Ride) -> bool:
    is_gentle = (ride.intensity_factor or 0) <= MAX_EASY_INTENSITY_FACTOR
    return is_gentle and (ride.duration_s or 0) <= MAX_EASY_RIDE_S


def _is_key_ride(session: PlannedSession) -> bool:
    return session.workout.is_high_intensity or bool(get_reps(session.workout.intervals))


# Most urgent first.
RULES: Sequence[Callable[[RiderState], Suggestion | None]] = (
    _check_readiness,
    _check_fatigue,
    _check_effort,
    _check_break,
    _check_missed_key_ride,
)
