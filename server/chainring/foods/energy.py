"""Cross-checks a food's energy against its macros, with the Atwater factors."""

KJ_PER_KCAL = 4.184
# 7 kcal/g at 0.789 g/ml.
KCAL_PER_ALCOHOL_PERCENT = 5.5


def estimate_kcal(carb_g: float, protein_g: float, fat_g: float) -> float:
    return 4 * carb_g + 4 * protein_g + 9 * fat_g


def is_energy_consistent(
    kcal: float,
    estimated_kcal: float,
    relative_tolerance: float,
    min_tolerance_kcal: float,
    indigestible_g: float = 0,
    alcohol_percent: float = 0,
) -> bool:
    """`indigestible_g` is fibre and polyols, which count as carbohydrate only in some countries."""
    tolerance = max(estimated_kcal * relative_tolerance, min_tolerance_kcal)
    minimum = estimated_kcal - 4 * indigestible_g - tolerance
    maximum = (
        estimated_kcal + 2 * indigestible_g + KCAL_PER_ALCOHOL_PERCENT * alcohol_percent + tolerance
    )
    return minimum <= kcal <= maximum
