"""The ride workouts. Each purpose is a progression, easiest first."""

from collections.abc import Sequence

from chainring.plan.workouts import Interval, Purpose, Workout, create_ride_workout

MINUTE_S = 60
WARMUP = (Interval(7 * MINUTE_S, 52, "warmup"), Interval(3 * MINUTE_S, 72, "warmup"))
COOLDOWN = Interval(5 * MINUTE_S, 48, "cooldown")

DESCRIPTIONS: dict[Purpose, str] = {
    "recovery": "Light gear, flat road, no effort. You should finish fresher than you started.",
    "endurance": "A pace at which you can talk in full sentences. Keep the climbs as easy as "
    "the flats, and eat from the first hour.",
    "tempo": "Steady pressure with deep, controlled breathing. Builds the stamina for long days "
    "at a small cost in fatigue.",
    "sweet_spot": "Just below threshold: hard, but never a fight. A lot of fitness for the time "
    "that it takes.",
    "threshold": "About the power that you could hold for an hour. Start each rep calmly and "
    "keep it even to the end.",
    "vo2max": "Hard efforts that raise your aerobic ceiling. Spin fast, and ride the first rep "
    "no harder than you can ride the last.",
    "sprint": "Short, sharp efforts with full recovery. Pick a clear road, and stop when your "
    "power drops off.",
    "ftp_test": "Ride the test as hard as you can hold evenly; the target is only a starting "
    "point. Come rested, and use a road without stops.",
}

type MainSet = list[Interval]


def _ride_easy(minutes: int, pct_ftp: int) -> MainSet:
    return [Interval(minutes * MINUTE_S, pct_ftp, "recovery")]


def _repeat(count: int, work_min: float, pct_ftp: int, recovery_min: float) -> MainSet:
    work = Interval(round(work_min * MINUTE_S), pct_ftp, "work")
    recovery = Interval(round(recovery_min * MINUTE_S), 50, "recovery")
    return [work, *[recovery, work] * (count - 1)]


def _join_sets(count: int, main_set: MainSet, recovery_min: int) -> MainSet:
    return [*main_set, *[*_ride_easy(recovery_min, 50), *main_set] * (count - 1)]


UNDER, OVER = Interval(3 * MINUTE_S, 95, "work"), Interval(90, 105, "work")

# (title, or None for the default; the intervals between the warm-up and the cool-down)
MAIN_SETS: dict[Purpose, Sequence[tuple[str | None, MainSet]]] = {
    "recovery": [(None, _ride_easy(minutes, 52)) for minutes in (20, 35, 50)],
    "endurance": [(None, _ride_easy(minutes, 68)) for minutes in (45, 75, 105, 165, 225)],
    "tempo": [
        (None, _repeat(2, 10, 80, 4)),
        (None, _repeat(3, 10, 82, 4)),
        (None, _repeat(2, 20, 82, 5)),
        (None, _repeat(3, 20, 83, 5)),
        (None, _repeat(2, 40, 83, 8)),
    ],
    "sweet_spot": [
        (None, _repeat(3, 6, 88, 3)),
        (None, _repeat(3, 10, 89, 4)),
        (None, _repeat(3, 12, 90, 4)),
        (None, _repeat(2, 20, 90, 5)),
        (None, _repeat(3, 20, 90, 5)),
        (None, _repeat(3, 25, 90, 5)),
    ],
    "threshold": [
        (None, _repeat(3, 6, 97, 3)),
        (None, _repeat(3, 8, 98, 4)),
        (None, _repeat(4, 8, 100, 4)),
        ("Over-unders 3 × 12 min", _join_sets(3, [UNDER, OVER, UNDER, OVER, UNDER], 5)),
        (None, _repeat(2, 20, 98, 8)),
        (None, _repeat(3, 15, 100, 6)),
    ],
    "vo2max": [
        (None, _repeat(5, 2, 115, 3)),
        (None, _repeat(5, 3, 113, 3)),
        (None, _repeat(4, 4, 112, 4)),
        (None, _repeat(4, 5, 110, 4)),
        ("VO₂ max 40/20s", _join_sets(3, _repeat(10, 40 / 60, 120, 20 / 60), 5)),
        (None, _repeat(5, 5, 110, 5)),
    ],
    "sprint": [
        (None, _repeat(5, 0.25, 180, 4)),
        (None, _repeat(8, 0.25, 190, 4)),
        (None, _repeat(6, 0.5, 170, 5)),
        (None, _repeat(8, 0.5, 175, 5)),
    ],
    "ftp_test": [
        ("FTP test 2 × 8 min", _repeat(2, 8, 110, 9)),
        ("FTP test 20 min", [*_ride_easy(10, 65), *_repeat(1, 20, 105, 0), *_ride_easy(5, 50)]),
    ],
}


def _create_workout(purpose: Purpose, level: int, title: str | None, main_set: MainSet) -> Workout:
    warmup: Sequence[Interval] = WARMUP
    if purpose in ("recovery", "endurance"):
        warmup = [Interval((5 if purpose == "recovery" else 10) * MINUTE_S, 48, "warmup")]
    return create_ride_workout(
        purpose,
        [*warmup, *main_set, COOLDOWN],
        title=title,
        description=DESCRIPTIONS[purpose],
        workout_key=f"{purpose}-{level}",
    )


# Sessions store a workout's key, so a progression only ever grows at its end.
PROGRESSIONS: dict[Purpose, list[Workout]] = {
    purpose: [_create_workout(purpose, level, *entry) for level, entry in enumerate(entries, 1)]
    for purpose, entries in MAIN_SETS.items()
}
