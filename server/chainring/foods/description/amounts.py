"""Converts an amount as said ("2 large", "half a cup", "200 g") into grams of a food."""

from collections.abc import Sequence
from dataclasses import dataclass

from chainring.foods.terms import create_term_set, extract_terms, normalize_word, singularize_word
from chainring.foods.types import Food, Portion


def _index_spellings(spellings_by_name: dict[str, str]) -> dict[str, str]:
    return {
        term: name
        for name, spellings in spellings_by_name.items()
        for term in create_term_set(f"{name} {spellings}")
    }


GRAMS_PER_UNIT = {"g": 1, "kg": 1000, "oz": 28.3495, "lb": 453.592}
ML_PER_UNIT = {"ml": 1, "cl": 10, "dl": 100, "l": 1000, "fl": 29.5735}
ML_PER_SPOON_OR_CUP = {"tbsp": 15, "tsp": 5, "dessertspoon": 10, "cup": 240}
# For a food that has no such portion of its own.
DEFAULT_GRAMS = {
    **{"glass": 250, "mug": 280, "bottle": 500, "pint": 568, "shot": 35, "sip": 20, "bite": 15},
    **{"handful": 30, "scoop": 50, "dollop": 30, "knob": 10, "splash": 20, "drizzle": 8},
    **{"sprinkle": 5, "pinch": 0.4, "square": 8, "cube": 8, "clove": 3, "leaf": 5},
}
SERVING_UNITS = ("serving", "bowl", "plate", "side", "can", "bag", "pot", "box", "bunch", "sachet")
PIECE_UNITS = ("piece", "slice", "stick", "bar", "fillet", "ball", "block", "row", "head", "stack")
UNITS = _index_spellings(
    dict.fromkeys((*DEFAULT_GRAMS, *SERVING_UNITS, *PIECE_UNITS, *ML_PER_UNIT), "")
    | {
        "g": "gr gm gms gs gram gramme",
        "kg": "kgs kilo kilogram",
        "oz": "ounce ozs",
        "lb": "lbs pound",
        "ml": "mls millilitre milliliter",
        "l": "litre liter ltr",
        "fl": "floz fluid",
        "tbsp": "tbs tbl tblsp tablespoon tablespoonful spoon spoonful",
        "tsp": "teaspoon teaspoonful",
        "dessertspoon": "dsp",
        "cup": "c cupful",
        "serving": "portion helping order serve dish ladle",
        "bowl": "bowlful",
        "plate": "plateful",
        "can": "tin",
        "bag": "pack packet package pkt pouch tube",
        "pot": "tub carton container jar",
        "box": "punnet",
        "bottle": "flask",
        "shot": "measure dram",
        "sip": "swig gulp",
        "bite": "mouthful forkful",
        "dollop": "blob squirt squeeze",
        "knob": "pat smear scrape",
        "splash": "dash drop",
        "drizzle": "glug",
        "sprinkle": "sprinkling dusting",
        "cube": "lump",
        "piece": "pc pcs chunk hunk",
        "slice": "rasher strip wedge round slab",
        "stick": "stalk spear",
    }
)
SIZES = _index_spellings(
    {
        "small": "little mini tiny sm baby bit thin kids",
        "medium": "med regular standard average level",
        "large": "big lg generous heaped heaping thick good decent lots loads plenty",
        "huge": "massive giant jumbo xl enormous",
        **dict.fromkeys(("tall", "grande", "venti", "footlong"), ""),
    }
)
SIZE_FACTORS = {"small": 0.7, "large": 1.35, "huge": 1.7, "grande": 1.3, "venti": 1.7}
# A portion with one of these labels is not what a bare number counts.
UNCOUNTED_LABELS = frozenset(
    {*DEFAULT_GRAMS, *SERVING_UNITS, *ML_PER_SPOON_OR_CUP, *SIZE_FACTORS, "double", "fl", "tall"}
) - {"square", "clove"}
MAX_PAIRED_PORTION_GRAMS = 90
MIN_DRY_FOOD_KCAL = 300
DRY_FOOD_DENSITY = 0.5
SLICES_PER_FRUIT = 6


@dataclass(frozen=True)
class Amount:
    count: float | None = None
    unit_term: str | None = None
    """As said, so that "rasher" finds a food's rasher before its slice."""
    size: str | None = None

    @property
    def unit(self) -> str | None:
        return UNITS.get(self.unit_term or "")

    @property
    def is_measured(self) -> bool:
        return self.unit in GRAMS_PER_UNIT or self.unit in ML_PER_UNIT


@dataclass(frozen=True)
class ResolvedAmount:
    grams: float
    portion: Portion | None = None
    quantity: float | None = None


def resolve_amount(
    food: Food, amount: Amount, terms: Sequence[str], *, is_plural: bool, is_side: bool
) -> ResolvedAmount:
    """`terms` name the food, and `is_side` says that it accompanies another."""
    count = 1 if amount.count is None else amount.count
    if amount.unit in GRAMS_PER_UNIT:
        return ResolvedAmount(round(count * GRAMS_PER_UNIT[amount.unit], 1))
    if amount.unit in ML_PER_UNIT:
        spoon = find_portion(food, "tbsp")
        density = spoon.grams / ML_PER_SPOON_OR_CUP["tbsp"] if spoon else 1
        return ResolvedAmount(round(count * ML_PER_UNIT[amount.unit] * density, 1))

    if amount.unit_term:
        portion = _select_unit_portion(food, amount.unit_term)
    elif amount.count is not None:
        # "An egg omelette" is one omelette.
        portion = _select_counted_portion(food, terms if count > 1 else terms[::-1])
    else:
        portion = (find_portion(food, "side") if is_side else None) or food.portions[0]
        is_small_piece = _is_counted(portion) and portion.grams <= MAX_PAIRED_PORTION_GRAMS
        count = 2 if is_plural and is_small_piece else 1
    portion = _apply_size(food, portion, amount)
    return ResolvedAmount(round(count * portion.grams, 1), portion, round(count, 3))


def find_portion(food: Food, unit_term: str) -> Portion | None:
    """Find a portion by the unit as said, or else by any spelling of the same unit."""
    unit = UNITS.get(unit_term, unit_term)
    matches = [
        portion
        for portion in food.portions
        if UNITS.get(_get_label_term(portion), _get_label_term(portion)) == unit
    ]
    return min(matches, key=lambda portion: _get_label_term(portion) != unit_term, default=None)


def _get_label_term(portion: Portion) -> str:
    return normalize_word(portion.label.lower().replace(",", " ").partition(" ")[0])


def _is_counted(portion: Portion) -> bool:
    term = _get_label_term(portion)
    return UNITS.get(term, term) not in UNCOUNTED_LABELS


def _select_counted_portion(food: Food, terms: Sequence[str]) -> Portion:
    """The earliest term that labels a portion wins: "3 egg omelette" counts eggs."""
    counted = [portion for portion in food.portions if _is_counted(portion)]
    name_terms = extract_terms(food.name) if terms else []
    named = (
        portion
        for term in (*terms, *name_terms)
        for portion in counted
        if singularize_word(portion.label.split()[-1]) == term or _get_label_term(portion) == term
    )
    usual = food.portions[0]
    is_serving = UNITS.get(usual.label) in ("serving", "handful", "bag", "bowl")
    return next(named, counted[0] if counted and is_serving else usual)


def _select_unit_portion(food: Food, unit_term: str) -> Portion:
    unit = UNITS[unit_term]
    if own_portion := find_portion(food, unit_term):
        return own_portion
    if unit in ML_PER_SPOON_OR_CUP:
        return Portion(unit, round(ML_PER_SPOON_OR_CUP[unit] * _estimate_density(food, unit), 1))
    if unit in DEFAULT_GRAMS:
        return Portion(unit, DEFAULT_GRAMS[unit])
    if unit in PIECE_UNITS:
        piece = _select_counted_portion(food, ())
        if unit == "slice" and piece.label == "medium":
            return Portion(unit, round(piece.grams / SLICES_PER_FRUIT, 1))
        return piece
    cup = find_portion(food, "cup")
    if unit in ("bowl", "plate") and cup and food.per_100g.kcal < MIN_DRY_FOOD_KCAL:
        return Portion(unit, max(cup.grams, food.portions[0].grams))
    return food.portions[0]


def _estimate_density(food: Food, unit: str) -> float:
    for other_unit, volume_ml in ML_PER_SPOON_OR_CUP.items():
        if portion := find_portion(food, other_unit):
            return portion.grams / volume_ml
    return DRY_FOOD_DENSITY if unit == "cup" and food.per_100g.kcal >= MIN_DRY_FOOD_KCAL else 1


def _apply_size(food: Food, portion: Portion, amount: Amount) -> Portion:
    if amount.size is None:
        return portion
    sized_portion = find_portion(food, amount.size)
    # The food's own "large" is a large banana or glass, never a large slice or spoonful.
    if sized_portion and amount.unit in (None, "serving", "glass", "cup", "mug"):
        is_volume_of_solid = amount.unit == "cup" and not find_portion(food, "grande")
        if not is_volume_of_solid:
            return sized_portion
    if amount.size not in SIZE_FACTORS:
        return portion
    label = amount.size if portion.label == "medium" else f"{amount.size} {portion.label}"
    return Portion(label, round(portion.grams * SIZE_FACTORS[amount.size], 1))
