import pytest

from chainring.foods.types import Macros
from chainring.nutrition.formulas import (
    RideFuel,
    calculate_base_kcal,
    calculate_carb_g_per_kg,
    calculate_macros,
    calculate_ride_fuel,
)


@pytest.mark.parametrize(("sex", "bmr_kcal"), [("male", 1750), ("female", 1584), ("other", 1667)])
def test_base_energy_is_mifflin_times_1_3(sex, bmr_kcal):
    # 10 × 80 + 6.25 × 180 − 5 × 36 = 1745
    assert calculate_base_kcal(80, 180, 36, sex) == pytest.approx(1.3 * bmr_kcal)


@pytest.mark.parametrize(("tss", "expected"), [(0, 5), (75, 6.25), (150, 10), (400, 10)])
def test_carbohydrate_rises_from_5_to_10_g_per_kg(tss, expected):
    assert calculate_carb_g_per_kg(tss) == expected


def test_fat_is_the_remaining_energy():
    # 3000 − 4 × 350 − 4 × 126 = 1096 kcal, or 122 g.
    assert calculate_macros(70, 2000, 1000, 0) == Macros(3000, 350, 126, 122)


def test_fat_is_at_least_half_a_gram_per_kg():
    assert calculate_macros(80, 1900, 0, 0).fat_g == 40


@pytest.mark.parametrize(
    ("minutes", "expected"), [(59, 0), (60, 30), (119, 30), (120, 60), (149, 60), (150, 90)]
)
def test_ride_carbohydrate_rate_rises_with_duration(minutes, expected):
    assert calculate_ride_fuel(minutes * 60).carb_g_per_hour == expected


def test_long_ride_needs_fructose():
    assert calculate_ride_fuel(4 * 3600) == RideFuel(4 * 3600, 90, 360, needs_fructose=True)
