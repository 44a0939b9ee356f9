"""A day's target, and what was eaten against it.

A target is calculated from that day's rides and sessions on each read, so it is right after any
deletion and costs the same however long the history is.
"""

import datetime as dt
from dataclasses import dataclass

from chainring.errors import ConflictError
from chainring.foods.types import Macros
from chainring.nutrition import formulas
from chainring.nutrition.meals import list_meals_between, sum_items
from chainring.nutrition.models import Meal
from chainring.plan.sessions import PlannedWork, sum_planned_work_by_day
from chainring.training.totals import Totals, sum_rides_by_day
from chainring.users import history
from chainring.users.models import User


@dataclass(frozen=True)
class FuelTarget(Macros):
    """The target, and the figures that it was calculated from."""

    date: dt.date
    weight_kg: float
    base_kcal: int
    carb_g_per_kg: float
    completed_kj: int
    completed_tss: int
    planned_kj: int
    planned_tss: int
    # For the longest ride that is still planned; None without any.
    ride_fuel: formulas.RideFuel | None


@dataclass(frozen=True)
class FuelDay:
    date: dt.date
    target: FuelTarget
    eaten: Macros
    meals: list[Meal]


def get_fuel_target(user: User, day: dt.date) -> FuelTarget:
    return _list_targets(user, day, day)[0]


def list_fuel_days(user: User, first_day: dt.date, last_day: dt.date) -> list[FuelDay]:
    """Return both days and those between them, oldest first."""
    meals = list_meals_between(user.id, first_day, last_day)
    fuel_days = []
    for target in _list_targets(user, first_day, last_day):
        day_meals = [meal for meal in meals if meal.local_date == target.date]
        eaten = sum_items(item for meal in day_meals for item in meal.items)
        fuel_days.append(FuelDay(target.date, target, eaten, day_meals))
    return fuel_days


def _list_targets(user: User, first_day: dt.date, last_day: dt.date) -> list[FuelTarget]:
    totals_by_day = sum_rides_by_day(user.id, first_day, last_day)
    weights = history.get_values(user, "weight_kg", totals_by_day)
    planned = sum_planned_work_by_day(user, first_day, last_day)
    return [
        _calculate_target(user, day, weights[day], completed, planned[day])
        for day, completed in totals_by_day.items()
    ]


def _calculate_target(
    user: User, day: dt.date, weight_kg: float | None, completed: Totals, planned: PlannedWork
) -> FuelTarget:
    if weight_kg is None or user.height_cm is None or user.birth_year is None or user.sex is None:
        raise ConflictError(
            "profile_incomplete", "A fuel target needs weightKg, heightCm, birthYear and sex"
        )
    age_years = day.year - user.birth_year
    base_kcal = round(formulas.calculate_base_kcal(weight_kg, user.height_cm, age_years, user.sex))
    # Rounded before they are added, so that the parts on screen add up to the target.
    completed_kj, planned_kj = round(completed.work_kj), round(planned.work_kj)
    tss = completed.tss + planned.tss
    longest_ride_s = planned.longest_duration_s
    return FuelTarget(
        **vars(formulas.calculate_macros(weight_kg, base_kcal, completed_kj + planned_kj, tss)),
        date=day,
        weight_kg=weight_kg,
        base_kcal=base_kcal,
        carb_g_per_kg=formulas.calculate_carb_g_per_kg(tss),
        completed_kj=completed_kj,
        completed_tss=round(completed.tss),
        planned_kj=planned_kj,
        planned_tss=round(planned.tss),
        ride_fuel=formulas.calculate_ride_fuel(longest_ride_s) if longest_ride_s else None,
    )
