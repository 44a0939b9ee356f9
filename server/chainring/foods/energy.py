"""Cross-checks a food's energy against its macros, with the Atwater factors."""

from chainring.foods.types import Macros

KJ_PER_KCAL = 4.184
# 7 kcal/g at 0.789 g/ml.
KCAL_PER_ALCOHOL_PERCENT = 5.5


def estimate_kcal(carb_g: float, protein_g: float, fat_g: float) -> float:
    return 4 * carb_g + 4 * protein_g + 9 * fat_g


def is_energy_consistent(
    macros: Macros,
    relative_tolerance: float,
    min_tolerance_kcal: float,
    indigestible_g: float = 0,
    alcohol_percent: float = 0,
) -> bool:
    """`indigestible_g` is fibre and polyols, which count as carbohydrate only in some countries."""
    estimate = estimate_kcal(macros.carb_g, macros.protein_g, macros.fat_g)
    tolerance = max(estimate * relative_tolerance, min_tolerance_kcal)
    minimum = estimate - 4 * indigestible_g - tolerance
    maximum = estimate + 2 * indigestible_g + KCAL_PER_ALCOHOL_PERCENT * alcohol_percent + tolerance
    return minimum <= macros.kcal <= maximum
