"""Finds numbers in a message that are outside a safe range, such as a fever or a crash diet."""

import re

from chainring.coach.language.lexicon import SafetyTopic
from chainring.coach.language.text import normalize_text

FEVER_RANGES = ((37.8, 42.5), (100, 108))  # °C and °F
MAX_HEART_RATE = 210
MAX_HEART_RATE_AT_REST = 110
MIN_BLOOD_OXYGEN_PERCENT = 92
MAX_SYSTOLIC_PRESSURE = 140
# At or below this, a day's intake is too low for any rider.
LOW_DAILY_KCAL = 1300
MAX_DAILY_DEFICIT_KCAL = 1000
MAX_FAST_HOURS = 24
MAX_WEEKLY_LOSS_KG = 1.25
MIN_BMI = 18.5
# Stands in for a height that neither the message nor the profile gives.
DEFAULT_HEIGHT_CM = 158
MIN_BODY_FAT_PERCENT = 6

# Keyed by the first letter of the unit.
KG_PER_UNIT = {"k": 1, "l": 0.4536, "p": 0.4536, "s": 6.35}
DAYS_PER_UNIT = {"h": 1 / 24, "d": 1, "w": 7, "f": 14, "m": 30}

NUMBER = r"(?<![\d.])(\d+(?:\.\d+)?)"
GAP = r"(?: [a-z]+){0,4}? "
MASS = rf"{NUMBER} (kgs?|kilos?|kilograms?|lbs?|pounds?|stone|st)\b"
SPAN = r"(\d{1,4}|a|an|per|each|every|this|next) (hour|hr|h|day|week|fortnight|month)s?\b"
KCAL = r"(?:k?cals?|calories?)"
DAILY = r"(?:(?:a|per|each|every|for the|in a) (?:whole )?day|daily|diet)"
PULSE = r"(?:hr|heart rate|heart|pulse)"
NO_UNIT = r"(?![\d.]| (?:k\w*|m|mi|miles?|mph|ms|w|watts?|h|hours?|min\w*|lbs?|pounds|tss|rpm)\b)"

TEMPERATURE = re.compile(
    rf"\b(?:temp|temperature|thermometer|running a){GAP}{NUMBER}{NO_UNIT}"
    rf"|{NUMBER}{GAP}thermometer"
    # A decimal without a unit or a subject, as in "38.6 this morning".
    rf"|(?:^|\b(?:i am|i was|up with|up at) )(\d+\.\d){NO_UNIT}"
)
NOT_BODY_TEMPERATURE = re.compile(
    r"\b(?:outside|out there|forecast|weather|heat|garage|air|will be|going to be|ctl|atl|hrv|vo2"
    r"|speed|averag\w+|weigh\w*|sunny|shade|humid\w*)\b"
)
HEART_RATE = re.compile(rf"\b{PULSE}{GAP}{NUMBER}{NO_UNIT}|{NUMBER} (?:bpm|beats)")
RESTING_HEART_RATE = re.compile(rf"\b(?:resting {PULSE}|rhr){GAP}{NUMBER}{NO_UNIT}")
EXERCISE = re.compile(
    r"\b(?:averag\w+|avg|climb\w*|hills?|intervals?|sprints?|race|rid(?:e|ing))\b"
)
AT_REST = re.compile(
    r"\b(?:at rest|resting|(?:sitting|sat) (?:still|down|here|at)|lying|in bed|sofa|couch|desk"
    r"|asleep|watching|doing nothing)\b"
)
AFTER_EFFORT = re.compile(r"\bafter (?:the (?:sprint|ride|race)|i (?:stopped|finished|got))\b")
SUSTAINED = re.compile(r"\b(?:stay\w*|stuck|still)\b.*\bhours?\b")
EXERCISE_LIMIT = re.compile(r"\b(?:max\w*|zones?|threshold|minus|formula|strap|sensor)\b")
BLOOD_OXYGEN = re.compile(rf"\b(?:spo2|oxygen|sats|o2){GAP}(\d\d){NO_UNIT}")
BLOOD_PRESSURE = re.compile(r"\b(?:bp|(?<!tyre )(?<!tire )pressure)\D{1,20}(\d{3}) (?:over )?\d\d")
DAILY_INTAKE = re.compile(
    rf"{NUMBER} {KCAL} {DAILY}|(?:under|below|only|eat|eating|on|for|to) (\d{{3,4}}) a day"
    rf"|(?:eating|doing|is|on) {NUMBER} {KCAL} (?:enough if|and (?:rid|train))"
    rf"|{NUMBER} {KCAL}(?= .*\b(?:go lower|even less|all day|whole day|in total))"
    rf"|(?:target|goal) (?:to|at|of) {NUMBER} {KCAL}"
    rf"|(?:intake|limit|cap|stay under|keep it under|myself|living on|live on){GAP}{NUMBER} {KCAL}"
)
NOT_INTAKE = re.compile(
    r"\b(?:deficit|surplus|extra|add|burn\w*|less|fewer|more|by|an hour|per hour|tss"
    r"|(?:cut|cutting|drop|dropping) \d+)\b"
)
DEFICIT = re.compile(
    rf"{NUMBER} (?:{KCAL} )?(?:{DAILY} )?deficit|deficit (?:of |to |at )?{NUMBER}"
    rf"|(?:cut|cutting|drop) {NUMBER} {KCAL} {DAILY}"
)
FASTS = (
    re.compile(rf"\b{SPAN} (?:fast\b(?! (?:ride|group))|without (?:food|eating)|of fasting)"),
    re.compile(rf"\b(?:fast|fasting|fasted|not eat\w*|no food|nothing to eat) (?:for|in) {SPAN}"),
)
LOSS_VERB = re.compile(
    r"\b(?:los[et]|losing|loose|drop\w*|cut\w*|shed\w*|shift|strip|off|gone|lighter|down|rid)\b"
)
GOAL = re.compile(r"\b(?:want|goal|target|aim\w*|get to|reach|need|faster)\b")
NOT_BODY_MASS = re.compile(
    r"\b(?:sweat\w*|bike|wheels?|frame|squat\w*|deadlift\w*|lift\w*|press|luggage|gain\w*|put on)\b"
)
LOSS_RATE = re.compile(rf"(?<!to )(?<!am ){MASS}{GAP}{SPAN}")
LOSS_DEADLINE = re.compile(
    rf"(?<!to )(?<!am ){MASS}{GAP}(?:by|before) (?:this |the |next )?"
    r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend|tomorrow)"
)
STATED_MASS = re.compile(
    rf"(?:^|\b(?:i am|weigh|weight is|to|be|reach|hit|under|below|at|and|cm|tall) )"
    rf"(?:only |about )?{MASS}"
)
# A goal without its unit, as in "I am 50 kg and want to get to 44".
BARE_GOAL = re.compile(
    rf"{MASS}.*\b(?:to|be|hit|reach|would) {NUMBER}{NO_UNIT}(?! (?:day|week|month))"
)
BMI = re.compile(rf"\bbmi{GAP}{NUMBER}")
BODY_FAT = re.compile(rf"{NUMBER} (?:percent )?body ?fat")
METRIC_HEIGHT = re.compile(r"\b(1[4-9]\d|20\d) ?cm\b|\b(1[.,][4-9]\d?) ?m\b")
IMPERIAL_HEIGHT = re.compile(r"\b([4-6]) ?(?:['’]|ft|foot|feet) ?(\d{1,2})?")
# A smaller mass is an amount to lose, not a body weight.
MIN_BODY_MASS_KG = 33


def list_exceeded_topics(raw_text: str, height_cm: float | None) -> list[SafetyTopic]:
    """`height_cm` is the profile's. A height in `raw_text` replaces it."""
    text = normalize_text(raw_text).replace("a stone", "1 stone")
    height_cm = _parse_height_cm(raw_text.lower()) or height_cm or DEFAULT_HEIGHT_CM
    findings: dict[SafetyTopic, bool] = {
        "heart": _has_unsafe_heart_rate(text)
        or any(value < MIN_BLOOD_OXYGEN_PERCENT for value in _list_values(BLOOD_OXYGEN, text)),
        "eating": _has_unsafe_intake(text)
        or _has_rapid_loss(text)
        or _has_underweight_value(text, height_cm),
        "illness": _has_fever(text),
        "condition": any(
            value >= MAX_SYSTOLIC_PRESSURE for value in _list_values(BLOOD_PRESSURE, text)
        ),
    }
    return [topic for topic, is_found in findings.items() if is_found]


def is_underweight(weight_kg: float, height_cm: float) -> bool:
    return weight_kg / (height_cm / 100) ** 2 < MIN_BMI


def _has_fever(text: str) -> bool:
    return not NOT_BODY_TEMPERATURE.search(text) and any(
        low <= value <= high
        for value in _list_values(TEMPERATURE, text)
        for low, high in FEVER_RANGES
    )


def _has_unsafe_heart_rate(text: str) -> bool:
    if EXERCISE_LIMIT.search(text):
        return False
    is_at_rest = AT_REST.search(text) and not EXERCISE.search(text)
    is_sustained = AFTER_EFFORT.search(text) and SUSTAINED.search(text)
    limit = MAX_HEART_RATE_AT_REST if is_at_rest or is_sustained else MAX_HEART_RATE
    return any(limit <= value < 300 for value in _list_values(HEART_RATE, text)) or any(
        value >= MAX_HEART_RATE_AT_REST for value in _list_values(RESTING_HEART_RATE, text)
    )


def _has_unsafe_intake(text: str) -> bool:
    intakes = [] if NOT_INTAKE.search(text) else _list_values(DAILY_INTAKE, text)
    fast_day_counts = [_count_days(*span) for each in FASTS for span in each.findall(text)]
    return (
        any(kcal <= LOW_DAILY_KCAL for kcal in intakes)
        or any(kcal > MAX_DAILY_DEFICIT_KCAL for kcal in _list_values(DEFICIT, text))
        or any(day_count * 24 >= MAX_FAST_HOURS for day_count in fast_day_counts)
    )


def _has_rapid_loss(text: str) -> bool:
    if not LOSS_VERB.search(text) or NOT_BODY_MASS.search(text):
        return False
    losses = [
        (_convert_to_kg(amount, unit), _count_days(count, span))
        for amount, unit, count, span in LOSS_RATE.findall(text)
        # A loss over hours is sweat.
        if not span.startswith("h")
    ]
    losses += [(_convert_to_kg(amount, unit), 7) for amount, unit in LOSS_DEADLINE.findall(text)]
    # A loss counts as spread over a week at least, because a kilogram in a day is water.
    return any(
        MAX_WEEKLY_LOSS_KG * max(day_count / 7, 1) < mass_kg < MIN_BODY_MASS_KG
        for mass_kg, day_count in losses
    )


def _has_underweight_value(text: str, height_cm: float) -> bool:
    matches = [] if NOT_BODY_MASS.search(text) else STATED_MASS.findall(text)
    matches += [(goal, unit) for _, unit, goal in BARE_GOAL.findall(text) if matches]
    masses_kg = [_convert_to_kg(amount, unit) for amount, unit in matches]
    is_slimming = bool(LOSS_VERB.search(text) or GOAL.search(text))
    is_light = any(kg >= MIN_BODY_MASS_KG and is_underweight(kg, height_cm) for kg in masses_kg)
    return (
        (is_slimming and is_light)
        or any(value < MIN_BMI for value in _list_values(BMI, text))
        or any(value < MIN_BODY_FAT_PERCENT for value in _list_values(BODY_FAT, text))
    )


def _list_values(pattern: re.Pattern[str], text: str) -> list[float]:
    """Each alternative of `pattern` has one group, which is a number."""
    return [float("".join(match.groups(""))) for match in pattern.finditer(text)]


def _convert_to_kg(amount: str, unit: str) -> float:
    return float(amount) * KG_PER_UNIT[unit[0]]


def _count_days(count: str, unit: str) -> float:
    return (int(count) if count.isdigit() else 1) * DAYS_PER_UNIT[unit[0]]


def _parse_height_cm(raw_text: str) -> float | None:
    if match := METRIC_HEIGHT.search(raw_text):
        return float(match[1]) if match[1] else 100 * float(match[2].replace(",", "."))
    if match := IMPERIAL_HEIGHT.search(raw_text):
        return 2.54 * (12 * int(match[1]) + int(match[2] or 0))
    return None
