"""Classification of the sport names that files carry."""

import re

# Strava's older GPX exports hold a number in <type>.
STRAVA_SPORT_NAMES = {
    "1": "cycling",
    "4": "hiking",
    "9": "running",
    "10": "walking",
    "16": "swimming",
}

_CYCLING_PATTERN = re.compile(r"(?<!motor)(?<!motor )(bik|cycl)|ride|mtb|gravel|\bspin")
_OTHER_SPORT_PATTERN = re.compile(
    r"run|jog|walk|hik|trek|swim|ski|snow|skat|\brow|paddl|kayak|canoe|sail|surf|boat|climb"
    r"|mountaineer|golf|yoga|workout|training|motor|driv|horse|fly"
)


def is_cycling(sport: str) -> bool:
    return _CYCLING_PATTERN.search(sport.lower()) is not None


def recognize_sport(label: str | None) -> str | None:
    """Return a free-text label if it names a known sport, otherwise None."""
    sport = (label or "").strip().lower().replace("_", " ")
    sport = STRAVA_SPORT_NAMES.get(sport, sport)
    return sport if is_cycling(sport) or _OTHER_SPORT_PATTERN.search(sport) else None


def is_virtual(*labels: object) -> bool:
    """Whether a sport, creator or manufacturer label belongs to a simulated ride."""
    pattern = r"virtual|zwift|rouvy|mywhoosh|bkool|fulgaz|kinomap|tacx"
    return any(re.search(pattern, str(label), re.IGNORECASE) for label in labels)
