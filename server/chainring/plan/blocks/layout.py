"""Spreads a week's riding time over the available days."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

Role = Literal["key", "long", "easy"]

STEP_MIN = 5
MIN_RIDE_MIN = 40
MAX_RIDE_MIN = 360
MINUTES_PER_RIDE = 55
MAX_RIDE_DAY_COUNT = 6
# Each ride gets MIN_RIDE_MIN, and this share of the remaining time.
ROLE_WEIGHTS: dict[Role, float] = {"long": 3.0, "key": 1.0, "easy": 1.0}
LONG_RIDE_WEEKDAYS = (5, 6, 4, 3, 2, 1, 0)
KEY_RIDE_WEEKDAYS = (1, 3, 2, 4, 0, 5, 6)
EASY_RIDE_WEEKDAYS = (6, 2, 4, 3, 1, 0, 5)


@dataclass(frozen=True)
class RideDay:
    weekday: int
    role: Role


def rank_ride_days(weekdays: frozenset[int]) -> list[RideDay]:
    """Return the days in the order in which they get a ride as the hours grow.

    Every week of a block uses this one ranking, so key days are not adjacent across weeks either.
    """
    long_day = next(day for day in LONG_RIDE_WEEKDAYS if day in weekdays)
    key_days = [day for day in KEY_RIDE_WEEKDAYS if day in weekdays and day != long_day]
    if not key_days:
        return [RideDay(long_day, "key")]
    second_key_days = [day for day in key_days if 1 < (day - key_days[0]) % 7 < 6][:1]
    easy_days = weekdays - {long_day, key_days[0], *second_key_days}
    return [
        RideDay(key_days[0], "key"),
        RideDay(long_day, "long"),
        *(RideDay(day, "key") for day in second_key_days),
        *(RideDay(day, "easy") for day in EASY_RIDE_WEEKDAYS if day in easy_days),
    ][:MAX_RIDE_DAY_COUNT]


def allocate_minutes(ranked_days: Sequence[RideDay], total_min: int) -> dict[RideDay, int]:
    """Return each ride's minutes, in the order of `ranked_days`; their sum is at most total_min."""
    days = ranked_days[: max(1, total_min // MINUTES_PER_RIDE)]
    minutes = dict.fromkeys(days, min(MIN_RIDE_MIN, total_min))
    spare_min = total_min - sum(minutes.values())
    total_weight = sum(ROLE_WEIGHTS[day.role] for day in days)
    # The longest ride comes first, so that what exceeds MAX_RIDE_MIN passes to the others.
    for day in sorted(days, key=lambda day: -ROLE_WEIGHTS[day.role]):
        share_min = round(spare_min * ROLE_WEIGHTS[day.role] / total_weight / STEP_MIN) * STEP_MIN
        share_min = min(share_min, spare_min, MAX_RIDE_MIN - minutes[day])
        minutes[day] += share_min
        spare_min -= share_min
        total_weight -= ROLE_WEIGHTS[day.role]
    return minutes
