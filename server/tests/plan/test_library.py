from collections import Counter

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from chainring.plan.library import LIBRARY, choose_workout
from chainring.plan.resizing import resize_workout
from chainring.plan.workouts import Interval, calculate_tss, create_title, get_reps, sum_duration_s
from chainring.rides.metrics.power import calculate_normalized_power

RIDES = [entry.workout for entry in LIBRARY.values() if entry.workout.type == "ride"]


def test_library_has_30_rides_and_10_routines():
    counts = Counter(entry.workout.type for entry in LIBRARY.values())
    assert counts["ride"] >= 30
    assert counts["strength"] + counts["mobility"] >= 10


def test_choice_steps_down_to_a_level_that_fits():
    assert choose_workout("sweet_spot", 55 * 60, level=5).title == "Sweet spot 3 × 10 min"


def test_spare_time_becomes_endurance_riding():
    workout = choose_workout("vo2max", 90 * 60, level=4)
    assert (workout.title, workout.intervals[-2].duration_s) == ("VO₂ max 4 × 5 min", 43 * 60)


def test_shortening_drops_reps_and_renames_the_workout():
    workout = resize_workout(choose_workout("vo2max", level=4), 35 * 60)
    assert (workout.title, workout.workout_key) == ("VO₂ max 3 × 5 min", None)


def test_title_rounds_a_long_rep_to_minutes():
    assert create_title("sweet_spot", [Interval(626, 90, "work")]) == "Sweet spot 1 × 10 min"


@given(st.sampled_from(RIDES), st.integers(5, 400))
def test_resized_workout_has_the_requested_duration(workout, minutes):
    assert sum_duration_s(resize_workout(workout, minutes * 60).intervals) == minutes * 60


@given(st.sampled_from(RIDES), st.integers(5, 400))
def test_resized_workout_keeps_reps(workout, minutes):
    resized = resize_workout(workout, minutes * 60)
    assert bool(get_reps(resized.intervals)) == bool(get_reps(workout.intervals))


@given(st.lists(st.tuples(st.integers(5, 600), st.integers(20, 400)), min_size=1, max_size=10))
def test_planned_tss_equals_that_of_a_ride_at_the_targets(steps):
    power_w = np.array([float(pct_ftp) for seconds, pct_ftp in steps for _ in range(seconds)])
    expected_tss = len(power_w) / 36 * (calculate_normalized_power(power_w) / 100) ** 2
    intervals = [Interval(seconds, pct_ftp, "work") for seconds, pct_ftp in steps]
    assert calculate_tss(intervals) == pytest.approx(expected_tss)
