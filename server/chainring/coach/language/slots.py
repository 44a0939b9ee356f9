"""Extracts the values that skills calculate with from normalised text."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any, Self

from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import COUNT, COUNT_WORDS, WEEKDAYS, Period, Reference

METERS_PER_MILE = 1609.344
NUMBER = r"(\d{1,4}(?:\.\d+)?)"
HOURS = r"(?:hours?|hrs?|h)"
MINUTES = r"(?:minutes?|mins?|m)"
DAYS_PER_UNIT = {"day": 1, "night": 1, "week": 7, "fortnight": 14, "month": 30}
# A bare number up to this is hours, and above it minutes.
MAX_BARE_HOURS = 12
# What may remain of a follow-up such as "and what about last week?" once its slots are removed.
FILLER = re.compile(
    r"\b(?:and|what|how|about|in|on|for|the|a|an|of|to|my|it|that|make|instead|then|ok|okay|please"
    r"|actually|no|rather|maybe|say|try|just|around|roughly|over|since|from|until|same|but|or|at"
    r"|1|with|per|each|let|lets|do|go|ride|session|now|roads?|more|like|much|many|was)\b"
)

# Each slot's values and their patterns. The first value that matches wins.
KEYWORDS: dict[str, dict[str, str]] = {
    "metric": {
        "max_speed": r"(?:top|max\w*) speed",
        "max_power": r"(?:max\w*|peak) (?:power|watts)",
        "max_hr": r"(?:max\w*|peak|highest) (?:heart rate|hr)",
        "np": r"normali[sz]ed(?: power)?|np",
        "intensity": r"intensity(?: factor)?",
        "tss": r"tss|stress|load|hardest|toughest|how hard",
        "climbing": r"climb\w*|elevation|ascent|(?:height|altitude) met\w+|vert\w*|hill\w+",
        "work": r"calories|kcal|kj|kilojoules|burn\w*|energy",
        "speed": r"speed|fast\w*|quickest|pace|mph|kph",
        "power": r"power|watts|wattage",
        "hr": r"heart rate|hr|bpm|pulse",
        "cadence": r"cadence|rpm",
        "count": r"how many +(?:rides|times|sessions)|number of rides|how often|rides(?= did)",
        "distance": r"distance|far|f[au]rthest|kms?|kilomet\w+|miles|mileage",
        "duration": r"hours|time|how long|duration",
    },
    "nutrient": {
        "carb_g": r"carb\w*|sugar",
        "protein_g": r"protein",
        "fat_g": r"fat",
        "kcal": r"calori\w+|k?cals?|energy",
    },
    "stage": {"deep": r"deep", "rem": r"rem", "light": r"light", "awake": r"awake"},
    "purpose": {
        "ftp_test": r"(?:ftp|ramp|threshold) test|test my ftp",
        "sweet_spot": r"sweet spot|sst",
        "vo2max": r"vo2 max|zone 5|hiit|hill rep\w+",
        "threshold": r"threshold|zone 4|over unders?|climbing|hills?(?= session| workout)",
        "tempo": r"tempo|zone 3",
        "sprint": r"sprints?|anaerobic|zone [67]",
        "endurance": r"endurance|zone 2|base|steady|long(?= (?:ride|1))",
        "recovery": r"recovery|zone 1|(?:easy|gentle) spin|just spin",
    },
    "effort": {
        "hard": r"(?<!not )(?<!too )(?<!nothing )hard|intervals?|intense|tough|brutal"
        r"|spicy|hurts?|nasty|suffer\w*|smash",
        "easy": r"easy|gentle|chill\w*|relaxed|hard|coffee|cafe|social|cruise|pootle",
    },
    "goal": {
        "climbing": r"climb\w*|hill\w*|mountain\w*|alps|etape",
        "endurance": r"endurance|century|sportive|fondo|audax|distance|base|long\w*|further|gravel",
        "racing": r"rac\w+|crit\w*|time trial|tt",
        "fitness": r"fit\w*|ftp|general|faster|stronger|power",
    },
    "surface": {"gravel": r"gravel|off road|dirt|trails?", "quiet": r"quiet\w*|lanes|traffic"},
}
NAMED_DISTANCES_M = {
    "metric century": 100_000,
    "double century": 200 * METERS_PER_MILE,
    "half century": 50 * METERS_PER_MILE,
    "century": 100 * METERS_PER_MILE,
}
DURATION_REWRITES = (
    (rf"(?:an|1) {HOURS} and a half", "90 min"),
    (rf"(\d+) (?:and a half {HOURS}|{HOURS} and a half)", r"\1.5 h"),
    (rf"(?:an|1) {HOURS} and a quarter", "75 min"),
    (r"half (?:an )?hour", "30 min"),
    (r"(easy|quick|steady) ([2-9][05])(?! (?:min|m|k|mi))", r"\1 \2 min"),
    (
        r"(?:instead of|rather than) (?:the |my )?(?:sweet spot|threshold|tempo|vo2 max|endurance)",
        "",
    ),
    # This many are metres of climbing, not minutes.
    (r"(?:[2-9]\d\d|\d{4}) m", ""),
    (rf"(?:after|past|beyond) (?:about )?\d\S* {HOURS}(?=.*\d)", ""),
    (r"(out|riding|going) for ([1-8])(?= (?:on|this|\w+day|tomorrow)|$)", r"\1 for \2 h"),
    (r"3 quarters of an hour", "45 min"),
    (r"(?:a )?couple (?:of )?hours", "2 h"),
    (r"an hour|the hour|another hour|hour long", "1 h"),
    (r"(?<!at )(?<!by )(\d):([0-5]\d)(?! [ap]m)", r"\1 h \2"),
    (
        rf"(?:instead of|rather than|not) (?:the )?(?:full |planned )?\d\S* (?:{HOURS}|{MINUTES})",
        "",
    ),
    (r"(got|have|only|done in) ([2-9][05])(?= (?:today|tonight|tops|max)|$)", r"\1 \2 min"),
)


@dataclass(frozen=True)
class Slots:
    periods: Sequence[Period] | None = None
    duration_s: int | None = None
    distance_m: float | None = None
    day_count: int | None = None
    weekly_hours: float | None = None
    weekdays: Sequence[int] | None = None
    metric: str | None = None
    nutrient: str | None = None
    stage: str | None = None
    purpose: str | None = None
    effort: str | None = None
    goal: str | None = None
    surface: str | None = None
    # Counts the requests for something else. It is never extracted.
    variant: int | None = None

    @property
    def values(self) -> dict[str, Any]:
        return {name: value for name, value in vars(self).items() if value is not None}

    def merge(self, newer: Self) -> Self:
        """A new length replaces the old one, whether each is a duration or a distance."""
        if newer.duration_s or newer.distance_m:
            return replace(self, **{"duration_s": None, "distance_m": None, **newer.values})
        return replace(self, **newer.values)


@dataclass(frozen=True)
class Extraction:
    slots: Slots
    # The text without its slots and filler words.
    remainder: str


def extract_slots(
    text: str,
    reference: Reference,
    slot_names: Sequence[str],
    *,
    asked_slot: str | None = None,
    joins_ranges: bool = True,
) -> Extraction:
    """Extract only `slot_names`. A bare number answers `asked_slot`."""
    values: dict[str, Any] = {}
    for pattern, replacement in DURATION_REWRITES:
        text = re.sub(rf"\b(?:{pattern})\b", replacement, text)
    if number := re.fullmatch(
        rf"(?:about |around |maybe )?(\d+ (?:or|to) )?{NUMBER}(?: ish)?", text
    ):
        text = (number[1] or "") + _add_unit(number[2], asked_slot)

    if "weekly_hours" in slot_names:
        values["weekly_hours"], text = _extract_weekly_hours(text, asked_slot == "weekly_hours")
    if "weekdays" in slot_names:
        values["weekdays"], text = _extract_weekdays(text, asked_slot == "weekdays")
    if "periods" in slot_names:
        periods, text = extract_periods(text, reference, joins_ranges=joins_ranges)
        values["periods"] = periods or None
    for name, extract in QUANTITY_EXTRACTORS.items():
        if name in slot_names:
            values[name], text = extract(text)
    for name, patterns in KEYWORDS.items():
        if name in slot_names:
            values[name], text = _extract_keyword(text, patterns)

    slots = Slots(**values)
    return Extraction(slots, FILLER.sub("", text).strip())


def _add_unit(number: str, asked_slot: str | None) -> str:
    duration_unit = "h" if float(number) <= MAX_BARE_HOURS else "min"
    units = {"duration_s": duration_unit, "weekly_hours": "h", "weekdays": "days"}
    return f"{number} {units.get(asked_slot or '', 'weeks' if asked_slot == 'day_count' else '')}"


def _remove_match(text: str, pattern: str) -> tuple[re.Match[str] | None, str]:
    match = re.search(rf"\b(?:{pattern})\b", text)
    return match, text[: match.start()] + text[match.end() :] if match else text


def _extract_keyword(text: str, patterns: Mapping[str, str]) -> tuple[str | None, str]:
    for value, pattern in patterns.items():
        match, remaining_text = _remove_match(text, pattern)
        if match:
            return value, remaining_text
    return None, text


def _extract_duration_s(text: str) -> tuple[int | None, str]:
    """The last duration wins, as in "I can't do 2 hours, only 45 minutes"."""
    pattern = (
        rf"\b{NUMBER} (?:{HOURS}(?: (?:and )?([0-5]\d)(?: {MINUTES}|(?! (?:k|mi))))?"
        rf"|({MINUTES})|(seconds?|secs?|s))\b"
    )
    matches = list(re.finditer(pattern, text))
    if not matches:
        return None, text
    amount, extra_minutes, minute_unit, second_unit = matches[-1].groups()
    unit_s = 1 if second_unit else 60 if minute_unit else 3600
    return round(float(amount) * unit_s) + int(extra_minutes or 0) * 60, re.sub(pattern, "", text)


def _extract_distance_m(text: str) -> tuple[float | None, str]:
    match, text = _remove_match(text, rf"{NUMBER} (?:(kms?|k|kilomet\w+)|miles?|miler|mi)")
    if match:
        return float(match[1]) * (1000 if match[2] else METERS_PER_MILE), text
    match, text = _remove_match(text, "|".join(NAMED_DISTANCES_M))
    return NAMED_DISTANCES_M[match[0]] if match else None, text


def _extract_day_count(text: str) -> tuple[int | None, str]:
    match, text = _remove_match(text, rf"{COUNT} ({'|'.join(DAYS_PER_UNIT)})s?")
    if match is None:
        return None, text
    return (COUNT_WORDS.get(match[1]) or int(match[1])) * DAYS_PER_UNIT[match[2]], text


def _extract_weekly_hours(text: str, is_asked: bool) -> tuple[float | None, str]:
    per_week = rf"(?: (?:(?:a|per|each|every) )?week(?:ly)?){'?' if is_asked else ''}"
    match, text = _remove_match(text, rf"(?:{NUMBER} (?:to|or) )?{NUMBER} {HOURS}{per_week}")
    return (float(match[1] or match[2]) + float(match[2])) / 2 if match else None, text


# The days of a rider who gives only their number.
WEEKDAYS_BY_COUNT = (1, 5, 3, 6, 2, 4, 0)


def _extract_weekdays(text: str, is_asked: bool) -> tuple[list[int] | None, str]:
    per_week = rf"(?: (?:a|per|each) week){'?' if is_asked else ''}"
    count, text = _remove_match(text, rf"([1-7]) (?:days?|times|rides|x){per_week}")
    text = re.sub(r"\b(?:any|every) ?day\b|\ball days\b", "weekdays weekends", text)
    text = re.sub(r"\bweekdays\b", "monday to friday", text)
    text = re.sub(r"\bweekends\b" + r"|\bweekend\b" * is_asked, "saturday sunday", text)
    short_names = "|".join(rf"{name[:3]}(?:{name[3:]}s?)?" for name in WEEKDAYS)
    pattern = rf"\b(?:(except|not|but) )?({short_names})(?: to ({short_names}))?\b"
    included: set[int] = set()
    excluded: set[int] = set()
    for negation, first_name, last_name in re.findall(pattern, text):
        first, last = _find_weekday(first_name), _find_weekday(last_name or first_name)
        days = {(first + offset) % 7 for offset in range((last - first) % 7 + 1)}
        (excluded if negation or excluded else included).update(days)
    # Unasked, one weekday is more likely the day of an event.
    if len(included) > 1 or (is_asked and (included or excluded)):
        return sorted((included or set(range(7))) - excluded) or None, re.sub(pattern, "", text)
    return sorted(WEEKDAYS_BY_COUNT[: int(count[1])]) if count else None, text


def _find_weekday(name: str) -> int:
    return [weekday[:3] for weekday in WEEKDAYS].index(name[:3])


QUANTITY_EXTRACTORS = {
    "distance_m": _extract_distance_m,
    "duration_s": _extract_duration_s,
    "day_count": _extract_day_count,
}
