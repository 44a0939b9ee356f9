import datetime as dt

ONE_DAY = dt.timedelta(days=1)
ONE_WEEK = dt.timedelta(weeks=1)


def get_monday(day: dt.date) -> dt.date:
    return day - day.weekday() * ONE_DAY
