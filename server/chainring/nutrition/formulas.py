"""Daily energy and macronutrient targets, and carbohydrate intake during a ride."""

from dataclasses import dataclass

from chainring.foods.types import Macros

# The constant of the Mifflin-St Jeor equation. "other" is the mean of the two.
BMR_OFFSET_KCAL = {"male": 5, "female": -161, "other": -78}
ACTIVITY_FACTOR = 1.3
REST_CARB_G_PER_KG = 5
MAX_CARB_G_PER_KG = 10
MAX_CARB_TSS = 150
PROTEIN_G_PER_KG = 1.8
MIN_FAT_G_PER_KG = 0.5
KCAL_PER_CARB_G = 4
KCAL_PER_PROTEIN_G = 4
KCAL_PER_FAT_G = 9
SECONDS_PER_HOUR = 3600
# (minimum duration in hours, g/h), longest first (Jeukendrup 2014).
RIDE_CARB_RATES = ((2.5, 90), (2, 60), (1, 30))
# The gut absorbs no more glucose than this; a higher rate needs fructose as well.
MAX_GLUCOSE_G_PER_HOUR = 60


@dataclass(frozen=True)
class RideFuel:
    duration_s: int
    carb_g_per_hour: int
    carb_g: int
    needs_fructose: bool


def calculate_base_kcal(weight_kg: float, height_cm: float, age_years: int, sex: str) -> float:
    """Return the energy of a day without a ride."""
    bmr_kcal = 10 * weight_kg + 6.25 * height_cm - 5 * age_years + BMR_OFFSET_KCAL[sex]
    return ACTIVITY_FACTOR * bmr_kcal


def calculate_carb_g_per_kg(tss: float) -> float:
    load_fraction = min(1, tss / MAX_CARB_TSS) ** 2
    return REST_CARB_G_PER_KG + (MAX_CARB_G_PER_KG - REST_CARB_G_PER_KG) * load_fraction


def calculate_macros(weight_kg: float, base_kcal: float, work_kj: float, tss: float) -> Macros:
    """At a gross efficiency of about 24%, 1 kJ of work costs 1 kcal."""
    kcal = base_kcal + work_kj
    carb_g = calculate_carb_g_per_kg(tss) * weight_kg
    protein_g = PROTEIN_G_PER_KG * weight_kg
    remaining_kcal = kcal - KCAL_PER_CARB_G * carb_g - KCAL_PER_PROTEIN_G * protein_g
    fat_g = max(MIN_FAT_G_PER_KG * weight_kg, remaining_kcal / KCAL_PER_FAT_G)
    return Macros(round(kcal), round(carb_g), round(protein_g), round(fat_g))


def calculate_ride_fuel(duration_s: int) -> RideFuel:
    """Return the carbohydrate to take during a ride. Rates above 30 g/h are upper limits."""
    hours = duration_s / SECONDS_PER_HOUR
    rate = next((rate for min_hours, rate in RIDE_CARB_RATES if hours >= min_hours), 0)
    return RideFuel(duration_s, rate, round(rate * hours), rate > MAX_GLUCOSE_G_PER_HOUR)
