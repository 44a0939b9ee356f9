"""Days and ranges of days."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal, NamedTuple

from dateutil.relativedelta import relativedelta

from chainring.dates import ONE_DAY, ONE_WEEK, get_monday

# Decides whether a bare "friday" or "march" is the last one or the next one.
Tense = Literal["past", "future"]

EARLIEST_DAY = dt.date(1970, 1, 1)
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
UNIT_STEPS = {
    "day": relativedelta(days=1),
    "night": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "fortnight": relativedelta(weeks=2),
    "month": relativedelta(months=1),
    "year": relativedelta(years=1),
}
COUNT_WORDS = {"a": 1, "a couple of": 2, "couple of": 2, "a few": 3, "few": 3}

WEEKDAY = f"({'|'.join(WEEKDAYS)})"
COUNT = rf"(\d{{1,3}}|{'|'.join(sorted(COUNT_WORDS, key=len, reverse=True))})"


@dataclass(frozen=True)
class Period:
    """Both days are included. `label` completes a sentence, as in "you rode 90 km last week"."""

    first_day: dt.date
    last_day: dt.date
    label: str | None = None

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1


class Reference(NamedTuple):
    today: dt.date
    tense: Tense


def create_day(day: dt.date) -> Period:
    return Period(day, day)


def create_week(today: dt.date, week_offset: int) -> Period:
    monday = get_monday(today) + week_offset * ONE_WEEK
    label = {-1: "last week", 0: "this week", 1: "next week"}.get(week_offset)
    return Period(monday, monday + 6 * ONE_DAY, label)


def create_recent_days(today: dt.date, day_count: int) -> Period:
    return Period(today - (day_count - 1) * ONE_DAY, today, f"in the last {day_count} days")


def create_preceding_period(period: Period, today: dt.date) -> Period:
    """Return the calendar month before a month, and otherwise as many days just before."""
    if period.first_day.day == 1 and (period.label == "this month" or 28 <= period.day_count <= 31):
        return create_month(period.first_day - UNIT_STEPS["month"], today)
    day_count = 7 if period.label == "this week" else period.day_count
    return Period(
        max(period.first_day - day_count * ONE_DAY, EARLIEST_DAY), period.first_day - ONE_DAY
    )


def create_month(first_day: dt.date, today: dt.date) -> Period:
    name = f"{first_day:%B}" if abs((today - first_day).days) < 330 else f"{first_day:%B %Y}"
    label = "this month" if first_day == today.replace(day=1) else f"in {name}"
    return Period(first_day, first_day + relativedelta(day=31), label)
