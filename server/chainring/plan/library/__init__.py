"""The built-in workouts, and the choice of one for a purpose, duration and level."""

from dataclasses import dataclass
from functools import lru_cache

from chainring.plan.library.rides import PROGRESSIONS
from chainring.plan.library.routines import MOBILITY_ROUTINES, STRENGTH_ROUTINES
from chainring.plan.resizing import resize_workout
from chainring.plan.workouts import Purpose, Workout


@dataclass(frozen=True)
class LibraryEntry:
    """`level` starts at 1 within a progression."""

    workout: Workout
    level: int


LIBRARY = {
    workout.workout_key: LibraryEntry(workout, level)
    for progression in (*PROGRESSIONS.values(), STRENGTH_ROUTINES, MOBILITY_ROUTINES)
    for level, workout in enumerate(progression, 1)
}


@lru_cache(maxsize=4096)
def choose_workout(purpose: Purpose, duration_s: int | None = None, level: int = 1) -> Workout:
    """Return the hardest workout up to `level` that fits, resized to `duration_s` if given."""
    candidates = PROGRESSIONS[purpose][: max(level, 1)]
    if duration_s is None:
        return candidates[-1]
    fitting = (workout for workout in reversed(candidates) if workout.duration_s <= duration_s)
    return resize_workout(next(fitting, candidates[0]), duration_s)
