"""Builds a block week by week, projecting the rider's load as it goes."""

import datetime as dt
from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import replace

from chainring.dates import ONE_DAY, ONE_WEEK, get_monday
from chainring.plan.blocks.layout import (
    MIN_RIDE_MIN,
    STEP_MIN,
    RideDay,
    allocate_minutes,
    rank_ride_days,
)
from chainring.plan.blocks.types import (
    Block,
    BlockRequest,
    BlockSession,
    BlockWeek,
    Goal,
    Phase,
    StartingPoint,
)
from chainring.plan.library import choose_workout
from chainring.plan.library.routines import MOBILITY_ROUTINES, STRENGTH_ROUTINES
from chainring.plan.resizing import resize_workout
from chainring.plan.workouts import Purpose, Workout, get_reps
from chainring.training.load_model import (
    ATL_DAY_COUNT,
    CTL_DAY_COUNT,
    HOLE_TSB,
    Load,
    decay_load,
    project_load,
)

TARGET_CTL_PER_WEEK = 3.8
MIN_TSB = HOLE_TSB + 1
RECOVERY_WEEK_INTERVAL = 4
RECOVERY_VOLUME_RATIO = 0.6
TAPER_VOLUME_RATIO = 0.5
LONG_TAPER_MIN_WEEK_COUNT = 8
MIN_TAPER_DAY_COUNT = 4
STRENGTH_MIN_WEEKLY_HOURS = 4
# The later routines need a gym or lifting experience.
MAX_STRENGTH_LEVEL = 4
EVENT = Workout(type="ride", title="Event day", duration_s=0)

# The purposes of the key rides, in the first half of a block and in the second.
KEY_PURPOSES: dict[Goal, tuple[Sequence[Purpose], Sequence[Purpose]]] = {
    "fitness": (("sweet_spot", "tempo"), ("threshold", "vo2max")),
    "endurance": (("tempo", "sweet_spot"), ("sweet_spot", "threshold")),
    "climbing": (("sweet_spot", "threshold"), ("threshold", "vo2max")),
    "racing": (("threshold", "sprint"), ("vo2max", "sprint")),
}

type RidesByWeekday = Mapping[int, Workout]


def count_weeks(first_day: dt.date, last_day: dt.date) -> int:
    return (get_monday(last_day) - get_monday(first_day)) // ONE_WEEK + 1


def build_block(request: BlockRequest, start: StartingPoint) -> Block:
    """The same arguments always give the same block."""
    phases = _list_phases(request, start.date)
    ranked_days = rank_ride_days(request.weekdays)
    levels = Counter(start.levels)
    load: Load = start.load
    peak_rides: RidesByWeekday = {}
    weeks = []
    for index, phase in enumerate(phases):
        monday = get_monday(start.date) + index * ONE_WEEK
        routines = _choose_routines(request, phase, index)
        if phase == "build":
            purposes = KEY_PURPOSES[request.goal][index >= len(phases) / 2]
            key_rides = [(purpose, max(levels[purpose], 1)) for purpose in purposes]
            max_min = int(request.weekly_hours * 60) - _sum_minutes(routines)
            first_weekday = max(monday, start.date).weekday()
            rides = _plan_build_week(ranked_days, key_rides, max_min, load, first_weekday)
            peak_rides = rides
            for purpose, level in key_rides:
                levels[purpose] = level + 1
        elif phase == "recovery":
            rides = _plan_recovery_week(ranked_days, peak_rides)
        else:
            rides = _plan_taper_week(peak_rides)
        week = _schedule_week(request, start, monday, phase, rides, routines, load)
        weeks.append(week)
        load = week.days[-1]
    return Block(request, start.load.ctl, weeks)


def _list_phases(request: BlockRequest, first_day: dt.date) -> list[Phase]:
    week_count, taper_week_count = request.week_count, 0
    if request.event_date is not None:
        week_count = count_weeks(first_day, request.event_date)
        is_event_early = request.event_date.weekday() < MIN_TAPER_DAY_COUNT
        taper_week_count = 2 if is_event_early or week_count >= LONG_TAPER_MIN_WEEK_COUNT else 1
    phases: list[Phase] = [
        "build" if number % RECOVERY_WEEK_INTERVAL else "recovery"
        for number in range(1, week_count - taper_week_count + 1)
    ]
    taper_phases: list[Phase] = ["taper"] * taper_week_count
    return phases + taper_phases


def _choose_routines(request: BlockRequest, phase: Phase, week_index: int) -> list[Workout]:
    routines = [MOBILITY_ROUTINES[week_index % len(MOBILITY_ROUTINES)]]
    has_time = request.weekly_hours >= STRENGTH_MIN_WEEKLY_HOURS
    if request.includes_strength and has_time and phase != "taper":
        level = min(2 + week_index // RECOVERY_WEEK_INTERVAL, MAX_STRENGTH_LEVEL)
        routines.append(STRENGTH_ROUTINES[level - 1 if phase == "build" else 0])
    return routines


def _plan_build_week(
    ranked_days: Sequence[RideDay],
    key_rides: Sequence[tuple[Purpose, int]],
    max_min: int,
    load: Load,
    first_weekday: int,
) -> RidesByWeekday:
    """Use the least riding time that reaches TARGET_CTL_PER_WEEK, or else all of `max_min`."""

    def plan_rides(total_min: int) -> RidesByWeekday:
        return _limit_fatigue(_choose_rides(ranked_days, total_min, key_rides), load)

    def calculate_ctl_gain(total_min: int) -> float:
        # A week that starts late can gain more than the whole one, by omitting rest days.
        daily_tss = _list_daily_tss(plan_rides(total_min), range(7))
        projections = (
            project_load(load, dt.date.min, daily_tss[day:]) for day in {0, first_weekday}
        )
        return max(days[-1].ctl for days in projections) - load.ctl

    totals_min = range(MIN_RIDE_MIN, max_min + 1, STEP_MIN)
    index = bisect_left(totals_min, TARGET_CTL_PER_WEEK, key=calculate_ctl_gain)
    return plan_rides(totals_min[min(index, len(totals_min) - 1)])


def _plan_recovery_week(
    ranked_days: Sequence[RideDay], peak_rides: RidesByWeekday
) -> RidesByWeekday:
    """Easy riding. With three rides or more, the second key day is an FTP test."""
    peak_min = _sum_minutes(list(peak_rides.values()))
    total_min = int(peak_min * RECOVERY_VOLUME_RATIO) // STEP_MIN * STEP_MIN
    key_rides: list[tuple[Purpose, int]] = [("recovery", 1), ("ftp_test", 2)]
    if sum(day.role == "key" for day in ranked_days) < len(key_rides):
        key_rides = [("endurance", 1)]
    return _choose_rides(ranked_days, total_min, key_rides) if total_min else {}


def _plan_taper_week(peak_rides: RidesByWeekday) -> RidesByWeekday:
    step_s = STEP_MIN * 60
    return {
        weekday: resize_workout(ride, round(ride.duration_s * TAPER_VOLUME_RATIO / step_s) * step_s)
        for weekday, ride in peak_rides.items()
    }


def _choose_rides(
    ranked_days: Sequence[RideDay], total_min: int, key_rides: Sequence[tuple[Purpose, int]]
) -> RidesByWeekday:
    remaining_key_rides = iter(key_rides)
    rides = {}
    for day, minutes in allocate_minutes(ranked_days, total_min).items():
        purpose, level = next(remaining_key_rides) if day.role == "key" else ("endurance", 1)
        ride = choose_workout(purpose, minutes * 60, level)
        rides[day.weekday] = replace(ride, title="Long ride") if _is_long(day, minutes) else ride
    return rides


def _is_long(day: RideDay, minutes: int) -> bool:
    return day.role == "long" and minutes >= 3 * MIN_RIDE_MIN


def _limit_fatigue(
    rides: RidesByWeekday, load: Load, weekdays: Sequence[int] = range(7)
) -> RidesByWeekday:
    """Shorten or drop each ride that would take the next day's TSB below MIN_TSB."""
    limited_rides = {}
    for weekday in weekdays:
        rested_load = decay_load(load, 1)
        tsb_per_tss = 1 / ATL_DAY_COUNT - 1 / CTL_DAY_COUNT
        max_tss = (rested_load.ctl - rested_load.atl - MIN_TSB) / tsb_per_tss
        if weekday in rides and (ride := _limit_tss(rides[weekday], max_tss)):
            limited_rides[weekday] = ride
        [load] = project_load(load, dt.date.min, _list_daily_tss(limited_rides, [weekday]))
    return limited_rides


def _limit_tss(ride: Workout, max_tss: float) -> Workout | None:
    if _get_tss(ride) <= max_tss:
        return ride
    durations_s = range(MIN_RIDE_MIN * 60, ride.duration_s, STEP_MIN * 60)
    fitting_count = bisect_right(
        durations_s, max_tss, key=lambda duration_s: _get_tss(resize_workout(ride, duration_s))
    )
    return resize_workout(ride, durations_s[fitting_count - 1]) if fitting_count else None


def _schedule_week(
    request: BlockRequest,
    start: StartingPoint,
    monday: dt.date,
    phase: Phase,
    rides: RidesByWeekday,
    routines: Sequence[Workout],
    load: Load,
) -> BlockWeek:
    """Give the week its dates, without the days before the block's start or after its event."""
    event_date = request.event_date
    dates = {weekday: monday + weekday * ONE_DAY for weekday in range(7)}
    weekdays = [day for day in dates if start.date <= dates[day] <= (event_date or dt.date.max)]
    training_days = [day for day in weekdays if dates[day] != event_date]

    easy_dates = {event_date and event_date - ONE_DAY, start.follows_hard_day and start.date}
    rides = {
        day: choose_workout("recovery", ride.duration_s)
        if dates[day] in easy_dates and get_reps(ride.intervals)
        else ride
        for day, ride in rides.items()
    }
    rides = _limit_fatigue(rides, load, training_days)

    sessions = [BlockSession(dates[day], ride) for day, ride in rides.items()]
    routine_days = _rank_routine_days(request.weekdays.intersection(training_days), rides)
    for index, routine in enumerate(reversed(routines) if routine_days else []):
        sessions.append(BlockSession(dates[routine_days[index % len(routine_days)]], routine))
    if event_date is not None and event_date in dates.values():
        sessions.append(BlockSession(event_date, EVENT))
    sessions.sort(key=lambda session: session.date)
    days = project_load(load, dates[weekdays[0]], _list_daily_tss(rides, weekdays))
    return BlockWeek(monday, phase, sessions, days)


def _rank_routine_days(weekdays: frozenset[int], rides: RidesByWeekday) -> list[int]:
    """Prefer a day that is not before a key ride, and then one with little riding."""

    def get_sort_key(weekday: int) -> tuple[bool, int]:
        next_ride = rides.get((weekday + 1) % 7)
        precedes_key_ride = next_ride is not None and bool(get_reps(next_ride.intervals))
        return precedes_key_ride, rides[weekday].duration_s if weekday in rides else 0

    return sorted(sorted(weekdays), key=get_sort_key)


def _list_daily_tss(rides: RidesByWeekday, weekdays: Sequence[int]) -> list[float]:
    return [_get_tss(rides[weekday]) if weekday in rides else 0 for weekday in weekdays]


def _get_tss(ride: Workout) -> float:
    return ride.target_tss or 0


def _sum_minutes(workouts: Sequence[Workout]) -> int:
    return sum(workout.duration_s for workout in workouts) // 60
