"""Reads a nutrition label: picks the four values that fit both their rows and each other."""

import math
import re
from dataclasses import dataclass, replace
from itertools import product

from rapidfuzz import fuzz, process

from chainring.foods.energy import estimate_kcal
from chainring.foods.photos.label_values import Candidate, find_candidates
from chainring.foods.photos.layout import Line, TextBox, create_layouts
from chainring.foods.terms import fold_text
from chainring.foods.types import (
    LABEL_MIN_TOLERANCE_KCAL,
    LABEL_RELATIVE_TOLERANCE,
    LabelBasis,
    LabelReading,
)

NUTRIENTS = ("kcal", "carb_g", "protein_g", "fat_g")
CANDIDATE_COUNT = 6
MIN_VALUE_COUNT = 2
MISSING_VALUE = Candidate(None, cost=5)
# A more doubtful value is left empty, since the rider may not notice a wrong one.
MAX_VALUE_COST = 3.5
MAX_UNCHECKED_VALUE_COST = 2.5
MAX_MISMATCH_COST = 4.5
NUTRIENT_NAMES = ("calories", "carbohydrate", "protein", "glucides", "kohlenhydrate")
MAX_HEADER_LENGTH = 14
MAX_SERVING_GRAMS = 2000
# A smaller weight near a table's header is one of its nutrients.
MIN_TABLE_SERVING_GRAMS = 5
GRAMS_PER_UNIT = {"oz": 28.35, "fl": 29.57}

PER_100G = re.compile(r"(?<![\d(.,])1[0o][0o]\s?(?:g|ml)|(?:per|pour|pro|por)\s?1[0o][0o]")
SERVING_SIZE = re.compile(
    r"serv\w*\.?\s?s[il]ze|portion|porcion|porzione|portie|per serv|\bper (?!100)\d"
)
WEIGHT_WORD = re.compile(r"size|net|poids")
LONG_WORD = re.compile(r"[a-z]{6,}")
US_HEADING = re.compile(r"nutrition\s?facts|serving\s?size|daily\s?value")
METRIC_WEIGHT = re.compile(r"(\d+(?:[.,]\d+)?)\s?(?:g|ml|9(?=\)))")
IMPERIAL_WEIGHT = re.compile(r"(?<![/\d])(\d+(?:\.\d+)?)\s?(fl|oz)")


@dataclass(frozen=True)
class ParsedLabel:
    reading: LabelReading | None
    """None when the text is not a nutrition label."""
    cost: float


def parse_label(boxes: list[TextBox]) -> ParsedLabel:
    normalized_boxes = [replace(box, text=_normalize_text(box.text)) for box in boxes]
    labels = map(_read_layout, create_layouts(normalized_boxes))
    return min(labels, key=lambda label: label.cost, default=ParsedLabel(None, math.inf))


def _read_layout(lines: list[Line]) -> ParsedLabel:
    basis, header = _find_basis(lines)
    options = [
        [*find_candidates(lines, nutrient, header)[:CANDIDATE_COUNT], MISSING_VALUE]
        for nutrient in NUTRIENTS
    ]
    best = min(product(*options), key=_calculate_cost)
    is_cross_checked = MISSING_VALUE not in best
    max_cost = MAX_VALUE_COST if is_cross_checked else MAX_UNCHECKED_VALUE_COST
    values = [candidate.value if candidate.cost <= max_cost else None for candidate in best]
    is_label = len(values) - values.count(None) >= MIN_VALUE_COUNT
    reading = LabelReading(basis, _find_serving_grams(lines, basis), *values) if is_label else None
    return ParsedLabel(reading, _calculate_cost(best))


def _calculate_cost(candidates: tuple[Candidate, ...]) -> float:
    cost = sum(candidate.cost for candidate in candidates)
    kcal, *grams = (candidate.value for candidate in candidates)
    if kcal is None:
        return cost
    excess_kcal = estimate_kcal(*(value or 0 for value in grams)) - kcal
    if None in grams:
        excess_kcal = max(excess_kcal, 0)
    tolerances = abs(excess_kcal) / max(kcal * LABEL_RELATIVE_TOLERANCE, LABEL_MIN_TOLERANCE_KCAL)
    return cost + min(tolerances**2, MAX_MISMATCH_COST + tolerances / 20)


def _find_basis(lines: list[Line]) -> tuple[LabelBasis, Line | None]:
    """Also return the header of the 100 g column, which is not always the first."""
    mentions = [
        line
        for line in lines
        if (match := PER_100G.search(line.text))
        and not WEIGHT_WORD.search(line.text[: match.end()])
    ]
    if mentions:
        header = min(mentions, key=lambda line: len(line.text))
        return "100g", header if len(header.text) <= MAX_HEADER_LENGTH else None
    text = " ".join(line.text for line in lines)
    return "100g" if "kj" in text and not US_HEADING.search(text) else "serving", None


def _normalize_text(text: str) -> str:
    """Fold `text`, and repair the long nutrient names, in which OCR often gets a letter wrong."""

    def repair_word(match: re.Match[str]) -> str:
        closest = process.extractOne(match[0], NUTRIENT_NAMES, scorer=fuzz.ratio, score_cutoff=79)
        return closest[0] if closest else match[0]

    return LONG_WORD.sub(repair_word, fold_text(text))


def _find_serving_grams(lines: list[Line], basis: LabelBasis) -> float | None:
    """A millilitre counts as a gram. The weight may be beside or below the words."""
    for line in lines:
        if not (match := SERVING_SIZE.search(line.text)):
            continue
        neighbours = sorted(
            (other for other in lines if _is_beside_or_below(line, other, basis)),
            key=lambda other: abs(line.calculate_row_offset(other)),
        )
        texts = [line.text[match.start() :], *(other.text for other in neighbours)]
        text = " | ".join(text for text in texts if not re.search(r"fat|carb|prot|sugar", text))
        weights = [float(value.replace(",", ".")) for value in METRIC_WEIGHT.findall(text)]
        weights += [
            round(float(value) * GRAMS_PER_UNIT[unit])
            for value, unit in IMPERIAL_WEIGHT.findall(text)
        ]
        for grams in weights:
            if 0 < grams <= MAX_SERVING_GRAMS and (
                basis == "serving" or (grams != 100 and grams >= MIN_TABLE_SERVING_GRAMS)
            ):
                return grams
    return None


def _is_beside_or_below(line: Line, other: Line, basis: LabelBasis) -> bool:
    """In a table per 100 g, what stands beside a column's header belongs to another column."""
    is_in_column = abs(other.center.real - line.center.real) < line.width / 2
    is_near = -0.8 < line.calculate_row_offset(other) < 1.6
    return is_near and (basis == "serving" or (is_in_column and "(" in other.text))
