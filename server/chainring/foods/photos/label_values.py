"""Lists the numbers on a label that each nutrient could have, with a cost for each doubt."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from chainring.foods.energy import KJ_PER_KCAL
from chainring.foods.photos.layout import Line

# English, French, German, Dutch, Spanish, Italian, Portuguese, Nordic and Polish, without accents.
KEYWORDS = {
    "kcal": re.compile(r"ca[l1i]or[il1a]e?\w?s?|ener[gq]\w*|brennwert|kcal(?=\W*$)"),
    "fat_g": re.compile(
        r"(?:ota[l1i]\W?|(?<![a-z]))fa[tl](?![a-z]{2})|grasses|l[il]pid[eoi]?s?|\bfett\b|\bfedt\b"
        r"|\bgras[as]s?i?\b|\bvet(?:ten)?\b|gorduras?|t[lł]uszcz\b|\bmasti\b|grasimi|\btuky\b|\bzsir\b|\brasva"
    ),
    "carb_g": re.compile(
        r"carb[a-z]*\.?|[a-z]*hydra[a-z]*|g[li1]uc[il]d\w*|kolhydr\w*|hidratos|weglowodany|hidrat\w*|sacharidy"
    ),
    "protein_g": re.compile(r"pr[o0]te[a-z]*|[a-z]?rotein\w*|eiwei\w*|eiwit\w*|bia[lł]ko"),
}
# What precedes or follows a keyword on a row that is about something else.
OTHER_ROW_PREFIX = re.compile(
    r"(?:sat\w*|tran\w*|unsat\w*|[a-z]*rated|from|low|non|other|net|acid\w*|gesattigte"
    r"|verzadigde?|per gram.*)\W*$"
)
OTHER_ROW_SUFFIX = re.compile(
    r"\W*(?:from|free|satur|trans|diet|per gram|a day|needs|less than \d\d)"
)
NUMBER = re.compile(
    r"(?P<digits>\d{1,2}[ ,.]\d{3}(?=\s?k)|(?:\d|(?<![a-z])o(?=[.,]\d|\s?g\b|g\d))[\do]*"
    r"(?:[.,]\s?\d+)?)"
    r"\s?(?P<unit>k\s?ca[l1i]?|cal|k[j)]|m[gl]|mcg|[µμu]g|g|%)?"
)
# The footnote of older US labels: "Total Fat, less than 65g".
DAILY_LIMIT = re.compile(r"less\s?than\s?(?:\d\d|$)")
REFERENCE_AMOUNT = re.compile(r"(?:per|pour|pro|por|je|/)\W*100\s?(?:g|ml)")
# The unit after a name, as in "Protein (g)". OCR often reads its g as 9.
BRACKETED_UNIT = re.compile(r"[(\[][g9][)\]]")
OTHER_NUTRIENT = re.compile(
    r"sugar|fib[er]|sodium|salt|cholest|satur|trans|from|sucre|zucker|vitam"
)
MAX_ROW_OFFSET = 1.3
MAX_COLUMN_OFFSET = 2.5
MIN_ROW_OFFSET_GAP = 0.5
MAX_HEADER_OFFSET = 3.5
MAX_KCAL = 1500
MAX_GRAMS = 200
ROW_OFFSET_COST = 3
OTHER_ROW_COST = 1.5
COLUMN_COST = 1.5
VALUE_BELOW_COST = 1
LATER_KEYWORD_COST = 0.3
MISSING_UNIT_COST = 0.5
MISREAD_G_COSTS = {"9": 0.4, "0": 1, "8": 1.2}
KJ_COST = 1.5
UNMARKED_KJ_COST = 3
LOST_DECIMAL_POINT_COST = 2


@dataclass(frozen=True)
class Candidate:
    value: float | None
    cost: float


@dataclass(frozen=True)
class Number:
    digits: str
    unit: str
    cost: float
    x: float | None = None
    """Known when the number is in a table cell of its own."""


def find_candidates(lines: list[Line], nutrient: str, header: Line | None) -> list[Candidate]:
    """Return the cheapest first, from the column under `header`, or else from the first one."""
    rows = [
        _find_row_numbers(lines, line, match.end())
        for line in lines
        for match in KEYWORDS[nutrient].finditer(line.text)
        if not OTHER_ROW_PREFIX.search(line.text[: match.start()])
        and not OTHER_ROW_SUFFIX.match(line.text[match.end() :])
    ]
    if nutrient == "kcal":
        # The kcal figure often has a row of its own, below the one with the keyword.
        rows += [_find_kcal_numbers(lines)]
    costs: dict[float, float] = {}
    for row_index, row in enumerate(row for row in rows if row):
        for number in row:
            base_cost = number.cost + COLUMN_COST * _calculate_column_offset(row, number, header)
            base_cost += LATER_KEYWORD_COST * min(row_index, 3)
            readings = _read_energy(number) if nutrient == "kcal" else _read_grams(number)
            for value, cost in readings:
                if value <= (MAX_KCAL if nutrient == "kcal" else MAX_GRAMS):
                    costs[value] = min(base_cost + cost, costs.get(value, float("inf")))
    return sorted((Candidate(*pair) for pair in costs.items()), key=lambda item: item.cost)


def _calculate_column_offset(row: list[Number], number: Number, header: Line | None) -> float:
    if header and number.x is not None:
        distance = abs(number.x - header.center.real) - header.width / 2
        return min(max(distance / header.height, 0), MAX_COLUMN_OFFSET)
    # Count the numbers to the left that have the same unit and fit the row about as well.
    earlier = row[: next(index for index, other in enumerate(row) if other is number)]
    return sum(
        other.cost <= number.cost + 1 and (other.unit == number.unit or "k" not in other.unit)
        for other in earlier
    )


def _find_row_numbers(lines: list[Line], keyword_line: Line, start: int) -> list[Number]:
    numbers = list(_parse_numbers(keyword_line.text[start:], cost=0))
    keyword_x = keyword_line.get_x(start)
    for line in sorted(lines, key=lambda line: line.center.real):
        offset = abs(keyword_line.calculate_row_offset(line))
        is_on_the_right = line is not keyword_line and line.center.real > keyword_x
        if is_on_the_right and offset < 0.5 and DAILY_LIMIT.match(line.text):
            return []
        if is_on_the_right and offset <= MAX_ROW_OFFSET:
            cost = 0.2 + ROW_OFFSET_COST * offset**2
            cost += OTHER_ROW_COST * _is_in_other_row(lines, line, offset)
            numbers += _parse_cell(line, cost)
    return numbers + _find_numbers_below(lines, keyword_line)


def _is_in_other_row(lines: list[Line], cell: Line, keyword_offset: float) -> bool:
    """Whether `cell` lines up clearly better with the name of a nutrient that is not read."""
    return any(
        line.center.real < cell.center.real
        and abs(line.calculate_row_offset(cell)) < keyword_offset - MIN_ROW_OFFSET_GAP
        and OTHER_NUTRIENT.search(line.text)
        for line in lines
    )


def _find_numbers_below(lines: list[Line], keyword_line: Line) -> list[Number]:
    """A table may have a column for each nutrient, with the names above the values."""
    for line in lines:
        if (
            0 < keyword_line.calculate_row_offset(line) <= MAX_HEADER_OFFSET
            and abs(line.center.real - keyword_line.center.real) < keyword_line.height
            and NUMBER.fullmatch(line.text)
        ):
            return list(_parse_numbers(line.text, VALUE_BELOW_COST))
    return []


def _find_kcal_numbers(lines: list[Line]) -> list[Number]:
    for first in lines:
        row = [line for line in lines if abs(first.calculate_row_offset(line)) < 0.7]
        numbers = [
            number
            for line in sorted(row, key=lambda line: line.center.real)
            for number in _parse_cell(line, cost=0)
            if "ca" in number.unit
        ]
        if numbers and "cal" in first.text:
            return numbers
    return []


def _parse_cell(line: Line, cost: float) -> list[Number]:
    numbers = list(_parse_numbers(line.text, cost))
    return [replace(numbers[0], x=line.center.real)] if len(numbers) == 1 else numbers


def _parse_numbers(text: str, cost: float) -> Iterator[Number]:
    """Stops at the name of another nutrient, since what follows belongs to that."""
    text = BRACKETED_UNIT.sub("", text)
    ends = [
        match.start()
        for pattern in (OTHER_NUTRIENT, *(KEYWORDS[n] for n in ("fat_g", "carb_g", "protein_g")))
        for match in pattern.finditer(text)
        if any(character.isdigit() for character in text[: match.start()]) or cost
    ]
    for match in NUMBER.finditer(REFERENCE_AMOUNT.sub("", text[: min(ends, default=None)])):
        unit = match["unit"] or ""
        if unit in ("", "g") or unit[0] in "kc":
            yield Number(match["digits"].replace("o", "0").replace(" ", ""), unit, cost)


def _read_energy(number: Number) -> Iterator[tuple[float, float]]:
    value = float(re.sub(r"[.,](?=\d{3}$)", "", number.digits).replace(",", "."))
    if "ca" in number.unit or not number.unit:
        yield value, 0 if number.unit else 0.2
    if number.unit.startswith(("kj", "k)")) or not number.unit:
        yield round(value / KJ_PER_KCAL), KJ_COST if number.unit else UNMARKED_KJ_COST


def _read_grams(number: Number) -> Iterator[tuple[float, float]]:
    """OCR reads a g as 9, 0 or 8, and loses decimal points."""
    if number.unit not in ("", "g"):
        return
    digits = number.digits.replace(",", ".")
    readings = [(digits, 0 if number.unit else MISSING_UNIT_COST)]
    if not number.unit and len(digits) > 1 and digits[-1] in MISREAD_G_COSTS:
        readings.insert(0, (digits[:-1], MISREAD_G_COSTS[digits[-1]]))
    for text, cost in readings:
        may_lack_point = len(text) > 1 and "." not in text
        has_leading_zero = may_lack_point and text[0] == "0"
        yield float(text), cost + LOST_DECIMAL_POINT_COST * has_leading_zero
        if may_lack_point:
            yield float(text) / 10, cost + LOST_DECIMAL_POINT_COST * (not has_leading_zero)
