"""Streams products out of the Open Food Facts and USDA Branded dumps."""

import csv
import gzip
import html
import io
import math
import re
import zipfile
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping
from itertools import chain
from pathlib import Path
from typing import Any

import orjson

from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode
from chainring.foods.energy import KJ_PER_KCAL, estimate_kcal, is_energy_consistent
from chainring.foods.types import DEFAULT_PORTION, MAX_ITEM_GRAMS, Food, Macros, Portion

MAX_NAME_LENGTH = 200
MAX_KCAL_PER_100G = 950
MAX_MACRO_SUM_G = 105
RELATIVE_TOLERANCE = 0.25
MIN_TOLERANCE_KCAL = 25
MAX_CSV_FIELD_LENGTH = 10_000_000
CONTROL_CHARACTER = re.compile("[\x00-\x1f]")
USDA_UNITS = frozenset({"g", "grm", "gm", "ml", "mlt"})
USDA_NUTRIENTS = {
    "1008": "energy-kcal_100g",
    "1005": "carbohydrates_100g",
    "1003": "proteins_100g",
    "1004": "fat_100g",
}

type Record = Mapping[str, Any]
"""A product with the keys of Open Food Facts' CSV export."""


class ProductFileError(ValueError):
    pass


class SkippedRowError(ValueError):
    """The message is the reason under which the row is counted."""


def read_products(path: Path, counts: Counter[str]) -> Iterator[Food]:
    """Yield the plausible products, counting them as "imported" and the others by reason."""
    try:
        for record in _read_usda_records(path) if path.suffix == ".zip" else _read_records(path):
            try:
                yield _create_product(record)
                counts["imported"] += 1
            except SkippedRowError as error:
                counts[str(error)] += 1
    except (OSError, EOFError, UnicodeDecodeError, csv.Error, zipfile.BadZipFile) as error:
        raise ProductFileError(f"cannot be read after {counts.total()} rows: {error}") from error


def _read_records(path: Path) -> Iterator[Record | None]:
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding="utf-8-sig") as file:
        lines = (line for line in file if line.strip())
        first_line = next(lines, "")
        columns = [column.strip().lower() for column in first_line.split("\t")]
        if first_line.lstrip().startswith("{"):
            yield from map(_parse_json_line, chain([first_line], lines))
        elif "code" in columns:
            csv.field_size_limit(MAX_CSV_FIELD_LENGTH)
            # The export is tab-separated and has no quoting.
            yield from csv.DictReader(lines, columns, delimiter="\t", quoting=csv.QUOTE_NONE)
        else:
            raise ProductFileError(
                "must be Open Food Facts' JSONL or tab-separated export, or USDA's CSV archive"
            )


def _parse_json_line(line: str) -> Record | None:
    try:
        product = orjson.loads(line)
        return {**product, **product.get("nutriments", {})}
    except (orjson.JSONDecodeError, TypeError):
        return None


def _read_usda_records(path: Path) -> Iterator[Record]:
    """Names and four nutrients per product are held in memory, to join the three tables."""
    with zipfile.ZipFile(path) as archive:
        values: dict[str, dict[str, str]] = defaultdict(dict)
        for food_id, name in _read_table(archive, "food.csv", "fdc_id description"):
            values[food_id]["product_name"] = name
        nutrients = _read_table(archive, "food_nutrient.csv", "fdc_id nutrient_id amount")
        for food_id, nutrient_id, amount in nutrients:
            if nutrient_id in USDA_NUTRIENTS:
                values[food_id][USDA_NUTRIENTS[nutrient_id]] = amount
        columns = "fdc_id gtin_upc brand_name brand_owner serving_size serving_size_unit"
        for food_id, code, brand, owner, size, unit in _read_table(
            archive, "branded_food.csv", columns
        ):
            yield values.pop(food_id, {}) | {
                "code": code,
                "brands": brand or owner,
                "serving_quantity": size if unit.lower() in USDA_UNITS else "",
            }


def _read_table(archive: zipfile.ZipFile, file_name: str, columns: str) -> Iterable[list[str]]:
    member = next((name for name in archive.namelist() if Path(name).name == file_name), None)
    if member is None:
        raise ProductFileError(f"has no {file_name}")
    with archive.open(member) as file:
        rows = csv.reader(io.TextIOWrapper(file, encoding="utf-8-sig", newline=""))
        header = next(rows, [])
        if missing_columns := [column for column in columns.split() if column not in header]:
            raise ProductFileError(f"has no column {missing_columns[0]} in {file_name}")
        indexes = [header.index(column) for column in columns.split()]
        yield from ([row[index] for index in indexes] for row in rows if len(row) == len(header))


def _create_product(record: Record | None) -> Food:
    if record is None:
        raise SkippedRowError("not a JSON product")
    try:
        barcode = parse_barcode(str(record.get("code")))[0]
    except InvalidBarcodeError as error:
        raise SkippedRowError("invalid barcode") from error
    name = _clean_text(record.get("product_name_en")) or _clean_text(record.get("product_name"))
    if not name:
        raise SkippedRowError("no name")
    brand = _clean_text(record.get("brands")).partition(",")[0].strip()
    portions = tuple(
        Portion(label, grams)
        for label, key in (("serving", "serving_quantity"), ("pack", "product_quantity"))
        if (grams := _parse_number(record.get(key))) and 0.1 <= grams <= MAX_ITEM_GRAMS
    )
    if not portions or portions[0].label != "serving":
        portions = (DEFAULT_PORTION, *portions)
    macros = _parse_macros(record)
    return Food(f"product:{barcode}", "product", name, macros, portions, brand or None, barcode)


def _parse_macros(record: Record) -> Macros:
    carb_g, protein_g, fat_g, kcal, kj, alcohol_percent, fiber_g, polyols_g = (
        _parse_number(record.get(f"{key}_100g"))
        for key in (
            *("carbohydrates", "proteins", "fat", "energy-kcal", "energy"),
            *("alcohol", "fiber", "polyols"),
        )
    )
    if carb_g is None or protein_g is None or fat_g is None:
        raise SkippedRowError("nutrients missing")
    if kcal is None:
        kcal = estimate_kcal(carb_g, protein_g, fat_g) if kj is None else kj / KJ_PER_KCAL
    grams = (carb_g, protein_g, fat_g)
    is_in_range = all(0 <= value <= 100 for value in grams) and sum(grams) <= MAX_MACRO_SUM_G
    if not (is_in_range and 0 <= kcal <= MAX_KCAL_PER_100G):
        raise SkippedRowError("nutrients out of range")
    macros = Macros(kcal, *grams).scale(1)
    indigestible_g = (fiber_g or 0) + (polyols_g or 0)
    if not is_energy_consistent(
        kcal,
        macros.estimated_kcal,
        RELATIVE_TOLERANCE,
        MIN_TOLERANCE_KCAL,
        indigestible_g,
        alcohol_percent or 0,
    ):
        raise SkippedRowError("energy contradicts the macros")
    return macros


def _parse_number(value: Any) -> float | None:
    try:
        number = float(value.replace(",", ".") if isinstance(value, str) else value)
    except (TypeError, ValueError):
        return None
    return number if math.isfinite(number) else None


def _clean_text(value: object) -> str:
    if not isinstance(value, str):
        return ""
    text = " ".join(CONTROL_CHARACTER.sub(" ", html.unescape(value)).split())[:MAX_NAME_LENGTH]
    return text.capitalize() if text.isupper() and " " in text else text
