"""What a rider usually eats, from a fixed number of their latest meals."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from chainring.nutrition.meals import list_meals
from chainring.nutrition.models import Meal, MealItem

SAMPLE_MEAL_COUNT = 100
MAX_RECENT_MEAL_COUNT = 12
MAX_RECENT_FOOD_COUNT = 50


@dataclass(frozen=True)
class Recents:
    # The latest meal of each combination of foods, the most frequent combination first.
    meals: list[Meal]
    # The latest item of each name, newest first.
    foods: list[MealItem]


def get_recents(user_id: UUID) -> Recents:
    meals_by_names: dict[frozenset[str], list[Meal]] = defaultdict(list)
    item_by_name: dict[str, MealItem] = {}
    for meal in list_meals(user_id, limit=SAMPLE_MEAL_COUNT).items:
        meals_by_names[frozenset(item["name"] for item in meal.items)].append(meal)
        for item in meal.items:
            item_by_name.setdefault(item["name"], item)
    groups = sorted(meals_by_names.values(), key=len, reverse=True)
    return Recents(
        meals=[group[0] for group in groups[:MAX_RECENT_MEAL_COUNT]],
        foods=list(item_by_name.values())[:MAX_RECENT_FOOD_COUNT],
    )
