"""Reads a nutrition label: picks the four values that fit both their rows and each other."""

import re
from dataclasses import replace
from itertools import product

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
MAX_MISMATCH_COST = 4.5
MAX_SERVING_GRAMS = 2000
GRAMS_PER_UNIT = {"oz": 28.35, "fl": 29.57}

PER_100G = re.compile(r"(?<![\d(.,])1[0o][0o]\s?(?:g|ml)|(?:per|pour|pro|por)\s?1[0o][0o]")
SERVING_SIZE = re.compile(r"serv\w*\.?\s?s[il]ze|portion|porcion|porzione|portie|per serv|\bper \d")
SERVING_HEADER = re.compile(r"serv[ei]|portion|porcion|porzione|portie")
US_HEADING = re.compile(r"nutrition\s?facts|serving\s?size|daily\s?value")
METRIC_WEIGHT = re.compile(r"(\d+(?:[.,]\d+)?)\s?(?:g|ml|9(?=\)))")
IMPERIAL_WEIGHT = re.compile(r"(?<![/\d])(\d+(?:\.\d+)?)\s?(fl|oz)")


def parse_label(boxes: list[TextBox]) -> LabelReading | None:
    """Return None when the text is not a nutrition label."""
    folded_boxes = [replace(box, text=fold_text(box.text)) for box in boxes]
    readings = [_read_layout(lines) for lines in create_layouts(folded_boxes)]
    _, reading = min(readings, key=lambda pair: pair[0], default=(0, None))
    return reading


def _read_layout(lines: list[Line]) -> tuple[float, LabelReading | None]:
    basis, column_index = _find_basis(lines)
    options = [
        [*find_candidates(lines, nutrient, column_index)[:CANDIDATE_COUNT], MISSING_VALUE]
        for nutrient in NUTRIENTS
    ]
    best = min(product(*options), key=_calculate_cost)
    values = [candidate.value for candidate in best]
    if len(values) - values.count(None) < MIN_VALUE_COUNT:
        return _calculate_cost(best), None
    serving_grams = _find_serving_grams(lines, basis)
    return _calculate_cost(best), LabelReading(basis, serving_grams, *values)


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


def _find_basis(lines: list[Line]) -> tuple[LabelBasis, int]:
    """Also return the column to read. Australian labels have 100 g in the second one."""
    for line in lines:
        match = PER_100G.search(line.text)
        if match and not re.search(r"size|net", line.text[: match.start()]):
            return "100g", int(_has_serving_column_before(lines, line, match.start()))
    text = " ".join(line.text for line in lines)
    return "100g" if "kj" in text and not US_HEADING.search(text) else "serving", 0


def _has_serving_column_before(lines: list[Line], header: Line, start: int) -> bool:
    return any(
        line.get_x(match.start()) < header.get_x(start)
        and abs(header.calculate_row_offset(line)) < 1
        and not re.search(r"size|pack|contain", line.text)
        for line in lines
        for match in SERVING_HEADER.finditer(line.text)
    )


def _find_serving_grams(lines: list[Line], basis: LabelBasis) -> float | None:
    """A millilitre counts as a gram. The weight may be beside or below the words."""
    for line in lines:
        if not (match := SERVING_SIZE.search(line.text)):
            continue
        neighbours = sorted(
            (other for other in lines if -0.8 < line.calculate_row_offset(other) < 1.6),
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
            if 0 < grams <= MAX_SERVING_GRAMS and not (basis == "100g" and grams == 100):
                return grams
    return None
