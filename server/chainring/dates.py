"""Calendar arithmetic. A week runs from Monday to Sunday."""

import datetime as dt

ONE_DAY = dt.timedelta(days=1)
ONE_WEEK = dt.timedelta(weeks=1)


def get_monday(day: dt.date) -> dt.date:
    return day - day.weekday() * ONE_DAY


def list_days(first_day: dt.date, last_day: dt.date) -> list[dt.date]:
    """Both days are included."""
    return [first_day + index * ONE_DAY for index in range((last_day - first_day).days + 1)]
