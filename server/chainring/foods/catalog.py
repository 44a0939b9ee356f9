"""Reads the bundled foods from the files in `data/`."""

import csv
import gzip
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import astuple, dataclass
from functools import cache
from pathlib import Path

from chainring.foods.terms import create_phrase, split_words
from chainring.foods.types import DEFAULT_PORTION, Food, Macros, Portion
from chainring.foods.usda_names import create_readable_name

DATA_DIRECTORY = Path(__file__).parent / "data"
VOLUME_LABELS = ("cup", "tbsp", "tsp")
MAX_PORTION_COUNT = 8
MAX_USUAL_PORTION_GRAMS = 450
MAX_USUAL_PORTION_KCAL = 800
# Plain weights, and the yield of an amount as bought, are not household measures.
UNUSABLE_PORTION = re.compile(r"^(?:oz|lb|cubic inch|quart|gram)|yield|refuse|recipe")
PORTION_NOISE = re.compile(
    r" ?\(.*|NLEA |(?<=^serving).*|(?<=^cracker)s|(?<=^cookie)s|(?<=^piece)s"
)
RARELY_MEANT = re.compile(
    r"baby|toddler|formula|alaska|ingredient|for use|school|usda commodity|imitation|unprepared"
    r"|dry mix|not reconstituted|by-products|separable fat|industrial|dehydrated|condensed"
    r"|concentrate|with salt$|leaves|sprouted|low sodium|puerto rican|imported",
    re.IGNORECASE,
)
BRANDED = re.compile(r"[A-Z]{4}")
RAW_STAPLE = re.compile(
    r"^(?:Beef|Pork|Lamb|Poultry|Finfish|Legumes|Cereal Grains).*\b(?:raw|dry)\b"
)

type UsdaRow = dict[str, str]


@dataclass(frozen=True)
class CatalogEntry:
    """`names` starts with the food's name. `prior` is that of `models.BundledFood`."""

    food: Food
    names: tuple[str, ...]
    prior: float

    @property
    def phrases(self) -> list[str]:
        return list(dict.fromkeys(map(create_phrase, self.names)))


@cache
def get_everyday_entries() -> list[CatalogEntry]:
    usda_rows = {row["id"]: row for row in _read_usda_rows()}
    lines = list(read_data_lines("everyday.txt"))
    return [
        _create_everyday_entry(fields, usda_rows, prior=1 - index / len(lines) / 100)
        for index, fields in enumerate(lines)
    ]


@cache
def get_everyday_lexicon() -> dict[str, list[Food]]:
    entries = get_everyday_entries()
    return index_foods((phrase, entry.food) for entry in entries for phrase in entry.phrases)


def index_foods(phrases_and_foods: Iterable[tuple[str, Food]]) -> dict[str, list[Food]]:
    lexicon = defaultdict(list)
    for phrase, food in phrases_and_foods:
        lexicon[phrase].append(food)
    return dict(lexicon)


def read_usda_entries() -> Iterator[CatalogEntry]:
    category_portions = {
        category: _parse_portions(portions, ",")
        for portions, *categories in read_data_lines("categories.txt")
        for category in categories
    }
    for row in _read_usda_rows():
        name = create_readable_name(row["description"])
        portions = category_portions.get(row["category"]) or _select_usda_portions(row)
        food = Food(row["id"], "usda", name, _parse_macros(row), portions)
        yield CatalogEntry(food, (name,), _calculate_prior(row))


def read_data_lines(file_name: str) -> Iterator[list[str]]:
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return (line.split("|") for line in lines if line and not line.startswith("#"))


def _read_usda_rows() -> Iterator[UsdaRow]:
    with gzip.open(DATA_DIRECTORY / "usda.csv.gz", "rt", encoding="utf-8") as file:
        yield from csv.DictReader(file)


def _create_everyday_entry(
    fields: list[str], usda_rows: dict[str, UsdaRow], prior: float
) -> CatalogEntry:
    name, aliases, nutrients, portion_list = fields
    portions = {portion.label: portion for portion in _parse_portions(portion_list, ",")}
    if nutrients in usda_rows:
        for portion in _parse_usda_portions(usda_rows[nutrients]):
            if portion.label in VOLUME_LABELS:
                portions.setdefault(portion.label, portion)
    food_id = "-".join(["everyday", *split_words(name)])
    macros = _parse_nutrients(nutrients, usda_rows)
    # "Pizza, cheese (margherita)" is also "Pizza" and "margherita", "Rice, dry" also "dry Rice".
    main_name, _, other_name = name.removesuffix(")").partition(" (")
    head, _, qualifier = main_name.partition(", ")
    names = (name, head, f"{qualifier} {head}", main_name, other_name, *aliases.split(","))
    food = Food(food_id, "everyday", name, macros, tuple(portions.values()))
    return CatalogEntry(food, tuple(filter(None, names)), prior)


def _parse_nutrients(nutrients: str, usda_rows: dict[str, UsdaRow]) -> Macros:
    if nutrients[0].isdigit():
        return Macros(*map(float, nutrients.split()))
    parts = [part.partition("*") for part in nutrients.split("+")]
    weights = [float(grams or 1) for _, _, grams in parts]
    amounts = [
        astuple(_parse_macros(usda_rows[usda_id]).scale(grams))
        for (usda_id, _, _), grams in zip(parts, weights, strict=True)
    ]
    return Macros(*map(sum, zip(*amounts, strict=True))).scale(1 / sum(weights))


def _parse_macros(row: UsdaRow) -> Macros:
    return Macros(*(float(row[column]) for column in ("kcal", "carb_g", "protein_g", "fat_g")))


def _parse_portions(text: str, separator: str) -> tuple[Portion, ...]:
    pairs = (pair.rpartition("=") for pair in text.split(separator) if pair)
    return tuple(Portion(label, float(grams)) for label, _, grams in pairs)


def _parse_usda_portions(row: UsdaRow) -> list[Portion]:
    portions: dict[str, Portion] = {}
    for portion in _parse_portions(row["portions"], "|"):
        label = PORTION_NOISE.sub("", portion.label)[:60].strip(" ,")
        label = label.replace("tablespoon", "tbsp").replace("teaspoon", "tsp")
        if label and 0.1 <= portion.grams <= 2000 and not UNUSABLE_PORTION.search(portion.label):
            portions.setdefault(label, Portion(label, portion.grams))
    return list(portions.values())[:MAX_PORTION_COUNT]


def _select_usda_portions(row: UsdaRow) -> tuple[Portion, ...]:
    """USDA lists a cup of oil or a whole roast first, so the usual portion has to be chosen."""
    portions = _parse_usda_portions(row)
    kcal_per_gram = float(row["kcal"]) / 100

    def is_usual(portion: Portion) -> bool:
        max_kcal = 350 if portion.label.startswith("cup") else MAX_USUAL_PORTION_KCAL
        is_small = portion.grams <= MAX_USUAL_PORTION_GRAMS
        return portion.label != "fl oz" and is_small and portion.grams * kcal_per_gram <= max_kcal

    candidates = sorted(
        filter(is_usual, portions), key=lambda portion: portion.label not in ("serving", "medium")
    )
    usual = candidates[0] if candidates else DEFAULT_PORTION
    return (usual, *(portion for portion in portions if portion.label != usual.label))


def _calculate_prior(row: UsdaRow) -> float:
    """FNDDS describes foods as eaten, so it ranks above SR28."""
    description = row["description"]
    text = f"{row['category']} {description}"
    prior = 0.55 if row["id"].startswith("fn") else 0.5
    prior += 0.05 if description.endswith("NFS") else 0
    prior -= 0.25 if RARELY_MEANT.search(text) else 0
    prior -= 0.1 if BRANDED.search(description) or RAW_STAPLE.search(text) else 0
    return prior - min(len(description), 100) / 1000
