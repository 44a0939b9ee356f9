"""The values that search and recognition return."""

from dataclasses import dataclass, field
from typing import Literal

from chainring.foods.energy import estimate_kcal, is_energy_consistent

MAX_ITEM_GRAMS = 5000
LABEL_RELATIVE_TOLERANCE = 0.15
LABEL_MIN_TOLERANCE_KCAL = 12

FoodSource = Literal["everyday", "usda", "product", "user", "photo"]
Confidence = Literal["high", "medium", "low"]
AnalysisKind = Literal["description", "barcode", "label", "usualMeal", "plate", "unknown"]
LabelBasis = Literal["serving", "100g"]


@dataclass(frozen=True)
class Macros:
    kcal: float
    carb_g: float
    protein_g: float
    fat_g: float

    @property
    def estimated_kcal(self) -> float:
        return estimate_kcal(self.carb_g, self.protein_g, self.fat_g)

    def scale(self, factor: float) -> "Macros":
        values = (self.kcal, self.carb_g, self.protein_g, self.fat_g)
        return Macros(*(round(value * factor, 2) for value in values))


@dataclass(frozen=True)
class Portion:
    """One household measure. `label` is singular and has no number: "slice", "cup, chopped"."""

    label: str
    grams: float


DEFAULT_PORTION = Portion("serving", 100)


@dataclass(frozen=True)
class Food:
    """`portions` is never empty, and starts with the usual one."""

    id: str
    source: FoodSource
    name: str
    per_100g: Macros
    portions: tuple[Portion, ...]
    brand: str | None = None
    barcode: str | None = None


@dataclass(frozen=True)
class AnalyzedItem:
    """An amount of a food: `quantity` times `portion`, or a weight when `portion` is None."""

    food: Food
    grams: float
    confidence: Confidence
    portion: Portion | None = None
    quantity: float | None = None
    text: str | None = None
    alternatives: tuple[Food, ...] = ()

    @property
    def macros(self) -> Macros:
        return self.food.per_100g.scale(self.grams / 100)


@dataclass(frozen=True)
class LabelReading:
    """The values as printed, per `basis`. None stands for a value that was not read."""

    basis: LabelBasis
    serving_grams: float | None
    kcal: float | None
    carb_g: float | None
    protein_g: float | None
    fat_g: float | None

    @property
    def macros(self) -> Macros | None:
        values = (self.kcal, self.carb_g, self.protein_g, self.fat_g)
        return None if None in values else Macros(*(value or 0 for value in values))

    @property
    def is_consistent(self) -> bool:
        """The energy agrees with the macros, within a label's rounding."""
        return self.macros is not None and is_energy_consistent(
            self.macros.kcal,
            self.macros.estimated_kcal,
            LABEL_RELATIVE_TOLERANCE,
            LABEL_MIN_TOLERANCE_KCAL,
        )


@dataclass(frozen=True)
class Analysis:
    kind: AnalysisKind
    confidence: Confidence
    items: list[AnalyzedItem] = field(default_factory=list)
    unmatched: list[str] = field(default_factory=list)
    suggestions: list[Food] = field(default_factory=list)
    barcode: str | None = None
    label: LabelReading | None = None


@dataclass(frozen=True)
class ConfirmedItem:
    """An item of a saved meal. `macros` are those of all `grams`."""

    name: str
    grams: float
    macros: Macros


def create_usual_item(food: Food, confidence: Confidence) -> AnalyzedItem:
    """Return one usual portion of `food`."""
    portion = food.portions[0]
    return AnalyzedItem(food, portion.grams, confidence, portion, quantity=1)
