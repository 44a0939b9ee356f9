from datetime import UTC, datetime, timedelta

import pytest

from chainring.recovery.scores.readiness import get_band
from chainring.recovery.scores.sleep import calculate_sleep_score, find_wake_window, is_nap
from chainring.recovery.scores.vitals import calculate_baseline, calculate_resting_hr
from tests.support.recovery import FULL_NIGHT, SHORT_NIGHT

MIDNIGHT = datetime(2026, 6, 10, tzinfo=UTC)


def add_minutes(minutes):
    return MIDNIGHT + timedelta(minutes=minutes)


def create_segments(pairs):
    return [{"stage": stage, "minutes": minutes} for stage, minutes in pairs]


@pytest.mark.parametrize(
    ("pairs", "expected_score"),
    [
        (FULL_NIGHT, 100),
        (SHORT_NIGHT, 34),
        ((("light", 200), ("awake", 200)), 0),
        ((*FULL_NIGHT, ("unknown", 200)), 100),
    ],
)
def test_sleep_score(pairs, expected_score):
    assert calculate_sleep_score(create_segments(pairs), 480) == expected_score


@pytest.mark.parametrize(
    ("start_minute", "duration_minutes", "expected"),
    [(120, 150, False), (120, 30, True), (780, 180, True), (1260, 90, True), (540, 420, False)],
    ids=["short_night", "doze", "afternoon", "evening", "after_a_night_shift"],
)
def test_nap_classification(start_minute, duration_minutes, expected):
    assert is_nap(add_minutes(start_minute), timedelta(minutes=duration_minutes)) is expected


@pytest.mark.parametrize(("target_minute", "expected_end"), [(420, 430), (390, 380), (476, 476)])
def test_wake_window_ends_at_the_nearest_light_sleep_end(target_minute, expected_end):
    segments = create_segments([("light", 380), ("rem", 35), ("light", 15)])

    window = find_wake_window(MIDNIGHT, segments, add_minutes(target_minute))

    assert window == (add_minutes(expected_end - 30), add_minutes(expected_end))


def test_resting_hr_is_the_lowest_30_minute_mean():
    values = [60, 40, 60, 60, 60, 60, 50, 50, 50, 52, 52, 52, 60]
    samples = [(add_minutes(5 * index), value) for index, value in enumerate(values)]

    assert calculate_resting_hr(samples, add_minutes(65)) == 51


def test_resting_hr_ignores_an_isolated_sample():
    samples = [(add_minutes(5 * index), 55) for index in range(6)] + [(add_minutes(120), 35)]

    assert calculate_resting_hr(samples, add_minutes(480)) == 55


def test_resting_hr_of_a_night_with_one_sample_a_second():
    samples = [
        (add_minutes(second / 60), 48 if 3600 <= second < 5400 else 60) for second in range(28_800)
    ]

    assert calculate_resting_hr(samples, add_minutes(480)) == 48


def test_baseline_needs_four_values():
    assert calculate_baseline([45, 46, 47, None], min_deviation=2) is None


@pytest.mark.parametrize(
    ("score", "expected_band"), [(39, "low"), (40, "moderate"), (69, "moderate"), (70, "high")]
)
def test_band(score, expected_band):
    assert get_band(score) == expected_band
