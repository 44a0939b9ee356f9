import numpy as np
import pytest

from chainring.training.efforts import calculate_best_powers


def test_best_power_is_the_highest_window_mean():
    power_w = np.array([100.0] * 10 + [400] * 5 + [100] * 5)

    best_powers = calculate_best_powers(np.arange(20.0), power_w)

    assert best_powers == {1: 400, 5: 400, 10: 250, 15: 200}


def test_pause_counts_as_zero_power():
    time_s = np.concatenate((np.arange(30.0), 600 + np.arange(30.0)))

    assert calculate_best_powers(time_s, np.full(60, 300.0))[60] == 150


def test_fractional_times_do_not_change_a_window():
    time_s = 1_780_000_000.7 + np.arange(120.0)

    assert calculate_best_powers(time_s, np.full(120, 300.0))[60] == pytest.approx(300)


def test_ride_without_work_has_no_efforts():
    assert calculate_best_powers(np.arange(60.0), np.zeros(60)) == {}
