"""Numbers, quantities and dates as the coach writes them. They match the app's `format.ts`."""

import datetime as dt
from collections.abc import Sequence

from chainring.coach.language.periods import Period
from chainring.coach.language.slots import METERS_PER_MILE
from chainring.users.models import User

METERS_PER_FOOT = 0.3048
KG_PER_POUND = 0.45359237
GRAMS_PER_OUNCE = 28.3495
ML_PER_FLUID_OUNCE = 29.5735
RELATIVE_DAY_NAMES = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_number(value: float, digit_count: int = 0) -> str:
    return f"{value:z,.{digit_count}f}".replace("-", "−")


def format_signed(value: float, digit_count: int = 0) -> str:
    return ("+" if round(value, digit_count) > 0 else "") + format_number(value, digit_count)


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_duration(duration_s: float) -> str:
    if 0 < duration_s < 60:
        return f"{duration_s:.0f} s"
    hours, minutes = divmod(round(duration_s / 60), 60)
    if hours == 0:
        return f"{minutes} min"
    return f"{hours:,}h {minutes}m" if minutes else f"{hours:,}h"


def format_distance(user: User, distance_m: float) -> str:
    unit, unit_m = ("mi", METERS_PER_MILE) if user.units == "imperial" else ("km", 1000)
    value = distance_m / unit_m
    return f"{format_number(value, int(value < 100)).removesuffix('.0')} {unit}"


def format_elevation(user: User, elevation_m: float) -> str:
    if user.units == "imperial":
        return f"{format_number(elevation_m / METERS_PER_FOOT)} ft"
    return f"{format_number(elevation_m)} m"


def format_speed(user: User, speed_ms: float) -> str:
    unit, unit_m = ("mph", METERS_PER_MILE) if user.units == "imperial" else ("km/h", 1000)
    return f"{format_number(speed_ms * 3600 / unit_m, 1)} {unit}"


def format_weight(user: User, weight_kg: float) -> str:
    unit, unit_kg = ("lb", KG_PER_POUND) if user.units == "imperial" else ("kg", 1)
    return f"{format_number(weight_kg / unit_kg, 1).removesuffix('.0')} {unit}"


def format_food_weight(user: User, grams: float) -> str:
    if user.food_unit == "oz":
        return f"{format_number(grams / GRAMS_PER_OUNCE, 1)} oz"
    return f"{format_number(grams)} g"


def format_volume(user: User, volume_ml: float) -> str:
    if user.units == "imperial":
        return f"{format_number(volume_ml / ML_PER_FLUID_OUNCE)} fl oz"
    return f"{format_number(volume_ml)} ml"


def format_temperature_change(user: User, change_c: float) -> str:
    if user.units == "imperial":
        return f"{format_signed(change_c * 1.8, 1)} °F"
    return f"{format_signed(change_c, 1)} °C"


def format_day(day: dt.date, today: dt.date) -> str:
    """Return "today", "Friday", "Friday 22 January" or "22 January 2025"."""
    offset = (day - today).days
    if abs(offset) < 7:
        return RELATIVE_DAY_NAMES.get(offset, f"{day:%A}")
    return f"{day:%A} {day.day} {day:%B}" if abs(offset) < 180 else f"{day.day} {day:%B %Y}"


def format_on_day(day: dt.date, today: dt.date) -> str:
    """Return "today" or "on Friday"."""
    name = format_day(day, today)
    return name if name in RELATIVE_DAY_NAMES.values() else f"on {name}"


def format_short_day(day: dt.date) -> str:
    return f"{day:%a} {day.day}"


def format_period(period: Period, today: dt.date) -> str:
    if period.label:
        return period.label
    if period.day_count == 1:
        return format_on_day(period.first_day, today)
    if period.last_day == today:
        return f"since {format_day(period.first_day, today)}"
    return f"from {format_day(period.first_day, today)} to {format_day(period.last_day, today)}"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_phrases(phrases: Sequence[str]) -> str:
    """Return "a", "a and b" or "a, b and c"."""
    return " and ".join(filter(None, (", ".join(phrases[:-1]), *phrases[-1:])))


def join_sentences(*sentences: str | None) -> str:
    return " ".join(capitalize_first(sentence) for sentence in sentences if sentence)
