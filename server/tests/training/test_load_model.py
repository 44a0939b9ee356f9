from datetime import date

import pytest

from chainring.training.load_model import Load, assess_load, project_load

MONDAY = date(2026, 6, 1)


def test_day_moves_ctl_by_a_42nd_and_atl_by_a_7th():
    [day] = project_load(Load(0, 0), MONDAY, [84])

    assert (day.ctl, day.atl) == (2, 12)


def test_tsb_is_from_the_day_before():
    days = project_load(Load(0, 0), MONDAY, [84, 300])

    assert [day.tsb for day in days] == [0, -10]


@pytest.mark.parametrize(
    ("initial_load", "daily_tss", "expected_trend"),
    [
        (50, 50, "steady"),
        (50, 70, "building"),
        (50, 130, "fatigued"),
        (50, 25, "fresh"),
        (50, 0, "declining"),
    ],
)
def test_trend_of_a_week(initial_load, daily_tss, expected_trend):
    week = project_load(Load(initial_load, initial_load), MONDAY, [daily_tss] * 7)

    assert assess_load(week).trend == expected_trend


def test_ctl_change_covers_seven_days():
    week = project_load(Load(42, 42), MONDAY, [0] * 7)

    assert assess_load(week).ctl_change_per_week == pytest.approx(42 * (41 / 42) ** 7 - 42)


@pytest.mark.parametrize(("atl", "is_expected"), [(80, False), (80.1, True)])
def test_hole_is_below_minus_30(atl, is_expected):
    assert assess_load(project_load(Load(50, atl), MONDAY, [0])).is_digging_hole is is_expected
