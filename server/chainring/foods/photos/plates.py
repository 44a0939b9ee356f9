"""Suggests foods for a plate, from the user's earlier photos and from the classifier."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from chainring.foods.catalog import get_everyday_lexicon, read_data_lines
from chainring.foods.photos.classifier import Classification
from chainring.foods.terms import create_phrase
from chainring.foods.types import Analysis, AnalyzedItem, Food

# Of photos of different dishes, 1% have a neighbour at 0.8 or above.
USUAL_MEAL_SIMILARITY = 0.82
SUGGESTION_SIMILARITY = 0.66
SIMILAR_MEAL_COUNT = 3
MIN_PROBABILITY = 0.04
LIKELY_PROBABILITY = 0.5
LATER_FOOD_FACTOR = 0.6
MAX_SUGGESTION_COUNT = 6


@dataclass(frozen=True)
class PastMeal:
    embedding: NDArray[np.float16]
    items: Sequence[AnalyzedItem]


def analyze_plate(classification: Classification, past_meals: Sequence[PastMeal]) -> Analysis:
    """Only an earlier meal yields items: a class says nothing about the amount."""
    similarities = [float(meal.embedding @ classification.embedding) for meal in past_meals]
    ranked = sorted(zip(similarities, past_meals, strict=True), key=lambda pair: -pair[0])
    past_foods = [
        item.food
        for similarity, meal in ranked[:SIMILAR_MEAL_COUNT]
        if similarity >= SUGGESTION_SIMILARITY
        for item in meal.items
    ]
    probabilities = _calculate_food_probabilities(classification)
    foods_by_name: dict[str, Food] = {}
    for food in (*past_foods, *probabilities):
        foods_by_name.setdefault(food.name, food)
    suggestions = list(foods_by_name.values())

    if ranked and ranked[0][0] >= USUAL_MEAL_SIMILARITY:
        items = list(ranked[0][1].items)
        others = [food for food in suggestions if all(item.food != food for item in items)]
        return Analysis("usualMeal", "medium", items, suggestions=others[:MAX_SUGGESTION_COUNT])
    if not suggestions:
        return Analysis("unknown", "low")
    is_likely = probabilities.get(suggestions[0], 0) >= LIKELY_PROBABILITY
    return Analysis(
        "plate", "medium" if is_likely else "low", suggestions=suggestions[:MAX_SUGGESTION_COUNT]
    )


def _calculate_food_probabilities(classification: Classification) -> dict[Food, float]:
    """Return the likely foods, the most likely first."""
    totals: dict[Food, float] = defaultdict(float)
    for class_index, foods in get_class_foods().items():
        for rank, food in enumerate(foods):
            totals[food] += classification.probabilities[class_index] * LATER_FOOD_FACTOR**rank
    ranked = sorted(totals.items(), key=lambda pair: -pair[1])
    return {food: total for food, total in ranked if total >= MIN_PROBABILITY}


@cache
def get_class_foods() -> dict[int, list[Food]]:
    lexicon = get_everyday_lexicon()
    return {
        int(index): [lexicon[create_phrase(name)][0] for name in names.split(",")]
        for index, _, names in read_data_lines("plate_classes.txt")
    }
