"""Extracts days and ranges of days from normalised text."""

import calendar
import datetime as dt
import re
from collections.abc import Callable

from dateutil.relativedelta import relativedelta

from chainring.coach.language.periods import (
    COUNT,
    COUNT_WORDS,
    EARLIEST_DAY,
    UNIT_STEPS,
    WEEKDAY,
    WEEKDAYS,
    Period,
    Reference,
    create_day,
    create_month,
    create_recent_days,
    create_week,
)
from chainring.dates import ONE_DAY, ONE_WEEK, get_monday

WEEK_INDICES = {"first": 0, "second": 1, "third": 2, "last": -1}
MONTHS = [name.lower() for name in calendar.month_name[1:]]
MONTH = f"({'|'.join(MONTHS)})"
# The first month of each northern season. Its label names the months.
SEASON_MONTHS = {"spring": 3, "summer": 6, "autumn": 9, "fall": 9, "winter": 12}
UNIT = f"({'|'.join(UNIT_STEPS)})s?"
ORDINAL = r"(\d{1,2})(?: (?:st|nd|rd|th))?"
YEAR = r"(?: (20\d\d))?"
SINCE = re.compile(r"\bsince (?:the )?(?:(?:start|beginning) (?:of )?)?$")
UNTIL = re.compile(r"\b(?:until|till) (?:the )?$")
RETURN = re.compile(r"(?:and|be|am|i|away|travel\w*) (?:back|return\w*) (?:on )?(?:the )?$")
RANGE_CONNECTOR = re.compile(r" (?:to|until|till|through|thru) (?:the )?")


def extract_periods(
    text: str, reference: Reference, *, joins_ranges: bool = True
) -> tuple[list[Period], str]:
    """Return the periods in the order of the text, and the text with each one blanked out.

    With `joins_ranges`, "monday to friday" is one period. A move needs it as two.
    """
    mentions: list[tuple[int, int, Period]] = []
    for pattern, parse in COMPILED_PARSERS if PERIOD_HINT.search(text) else ():
        for match in pattern.finditer(text):
            try:
                period = parse(match, reference)
            except (ValueError, OverflowError):  # Such as 31 February.
                continue
            mentions.append((match.start(), match.end(), period))
            text = text[: match.start()] + " " * len(match[0]) + text[match.end() :]
    mentions.sort(key=lambda mention: mention[0])

    periods: list[Period] = []
    previous_end = 0
    for start, end, period in mentions:
        gap = text[previous_end:start]
        if RETURN.search(gap) and period.first_day > reference.today:
            first = periods.pop() if periods else create_day(reference.today)
            periods.append(_join_periods(first, create_day(period.first_day - ONE_DAY)))
        elif joins_ranges and periods and _is_range(text[:previous_end], gap):
            periods[-1] = _join_periods(periods[-1], period)
        elif SINCE.search(gap) and period.first_day <= reference.today:
            periods.append(Period(period.first_day, reference.today))
        elif joins_ranges and UNTIL.search(gap):
            periods.append(_join_periods(create_day(reference.today), period))
        else:
            periods.append(period)
        previous_end = end
    return periods, text


def _is_range(before: str, gap: str) -> bool:
    """`before` is the text up to the end of the first period, which is blanked out."""
    is_between = gap.strip() in ("and", "and the") and re.search(r"\bbetween(?: the)? +$", before)
    return bool(is_between or RANGE_CONNECTOR.fullmatch(gap))


def _join_periods(first: Period, last: Period) -> Period:
    """In "friday to monday", the Monday is the one after that Friday."""
    last_day = last.last_day
    if last_day < first.first_day:
        last_day = first.first_day + relativedelta(weekday=last_day.weekday())
    return Period(first.first_day, last_day)


def _parse_count(text: str | None) -> int:
    return COUNT_WORDS.get(text or "a") or max(1, int(text or 1))


def _find_date(month: str, day: str, year: str | None, reference: Reference) -> dt.date:
    date = dt.date(int(year or reference.today.year), MONTHS.index(month) + 1, int(day))
    return date if year else _shift_into_tense(date, UNIT_STEPS["year"], reference)


def _shift_into_tense(day: dt.date, step: relativedelta, reference: Reference) -> dt.date:
    if reference.tense == "past":
        return day - step if day > reference.today else day
    return day + step if day < reference.today else day


def _create_day_range(month: str, first: str, last: str, reference: Reference) -> Period:
    last_day = _find_date(month, last, None, reference)
    first_day = last_day + relativedelta(months=-(int(first) > int(last)), day=int(first))
    return Period(first_day, last_day)


def _parse_day_of_month(match: re.Match[str], reference: Reference) -> Period:
    day = reference.today.replace(day=int(match[1]))
    return create_day(_shift_into_tense(day, UNIT_STEPS["month"], reference))


def _parse_weekday(match: re.Match[str], reference: Reference) -> Period:
    today = reference.today
    day = get_monday(today) + WEEKDAYS.index(match[2]) * ONE_DAY
    if match[3]:
        return create_day(day + (7 if match[3] == "next" else -7) * ONE_DAY)
    if match[1] == "last":
        reference = Reference(today - ONE_DAY, "past")
    elif match[1] == "next":
        # Nobody calls tomorrow "next tuesday".
        return create_day(day + 7 * ONE_DAY if day <= today + ONE_DAY else day)
    return create_day(_shift_into_tense(day, UNIT_STEPS["week"], reference))


def _parse_weekend(match: re.Match[str], reference: Reference) -> Period:
    is_ahead = reference.today.weekday() < calendar.SATURDAY
    is_last = match[1] == "last" or (reference.tense == "past" and is_ahead and match[1] != "next")
    week_offset = -1 if is_last else int(match[1] == "next")
    sunday = create_week(reference.today, week_offset).last_day
    label = {-1: "last weekend", 0: "this weekend", 1: "next weekend"}[week_offset]
    return Period(sunday - ONE_DAY, sunday, label)


def _parse_month(match: re.Match[str], reference: Reference) -> Period:
    this_month = Reference(reference.today.replace(day=1), reference.tense)
    return create_month(_find_date(match[1], "1", match[2], this_month), reference.today)


def _parse_week_of_month(match: re.Match[str], reference: Reference) -> Period:
    """The weeks count from the 1st, and the last one is the month's final seven days."""
    this_month = Reference(reference.today.replace(day=1), reference.tense)
    month_start = _find_date(match[2], "1", None, this_month)
    origin = month_start + UNIT_STEPS["month"] if match[1] == "last" else month_start
    first_day = origin + WEEK_INDICES[match[1]] * ONE_WEEK
    return Period(first_day, first_day + 6 * ONE_DAY)


def _parse_season(match: re.Match[str], reference: Reference) -> Period:
    """A coming season is too vague to plan by, so only a past one is a period."""
    if reference.tense != "past":
        raise ValueError(f"tense must be past for a season, got {reference.tense}")
    first_day = reference.today.replace(month=SEASON_MONTHS[match[2]], day=1)
    first_day = _shift_into_tense(first_day, UNIT_STEPS["year"], reference)
    length = relativedelta(months=3, days=-1)
    if match[1] == "last" and first_day + length >= reference.today:
        first_day -= UNIT_STEPS["year"]
    last_day = first_day + length
    return Period(
        first_day,
        last_day,
        f"from {first_day:%B} to {last_day:%B %Y}"
        if last_day < reference.today
        else f"since {first_day:%-d %B}",
    )


def _create_year(year: int, today: dt.date) -> Period:
    label = "this year" if year == today.year else f"in {year}"
    return Period(dt.date(year, 1, 1), dt.date(year, 12, 31), label)


def _create_calendar_period(unit: str, offset: int, today: dt.date) -> Period:
    if unit == "week":
        return create_week(today, offset)
    if unit == "month":
        return create_month(today + relativedelta(months=offset, day=1), today)
    if unit in ("year", "season"):
        return _create_year(today.year + offset, today)
    return create_day(today + UNIT_STEPS[unit] * offset)


def _parse_calendar_period(match: re.Match[str], reference: Reference) -> Period:
    offset = {"last": -1, "previous": -1, "next": 1}.get(match[1], 0)
    return _create_calendar_period(match[2], offset, reference.today)


def _parse_rolling_period(match: re.Match[str], reference: Reference) -> Period:
    count, today = _parse_count(match[2]), reference.today
    length = UNIT_STEPS[match[3]] * count
    name = match[3] if count == 1 else f"{count} {match[3]}s"
    if match[1] in ("next", "coming"):
        return Period(today, today + length - ONE_DAY, f"in the next {name}")
    return Period(max(today - length + ONE_DAY, EARLIEST_DAY), today, f"in the last {name}")


def _parse_time_ago(match: re.Match[str], reference: Reference) -> Period:
    return _create_calendar_period(match[2], -_parse_count(match[1]), reference.today)


def _parse_time_ahead(match: re.Match[str], reference: Reference) -> Period:
    count, today = _parse_count(match[1]), reference.today
    length = UNIT_STEPS[match[2]] * count
    return (
        create_day(today + length) if reference.tense == "future" else Period(today - length, today)
    )


def _parse_last_night(match: re.Match[str], reference: Reference) -> Period:
    """A night belongs to its wake date. The label lets a question about meals step back a day."""
    return Period(reference.today, reference.today, "last night")


type Parser = Callable[[re.Match[str], Reference], Period]


def _create_offset_parser(day_offset: int) -> Parser:
    return lambda _, reference: create_day(reference.today + day_offset * ONE_DAY)


# Longer expressions come first, because a match hides its text from later parsers.
PARSERS: tuple[tuple[str, Parser], ...] = (
    (rf"({'|'.join(WEEK_INDICES)}) week (?:of|in) {MONTH}", _parse_week_of_month),
    (r"20\d\d-\d\d-\d\d", lambda match, _: create_day(dt.date.fromisoformat(match[0]))),
    (
        rf"{ORDINAL} to (?:the )?{ORDINAL} (?:of )?{MONTH}",
        lambda match, ref: _create_day_range(match[3], match[1], match[2], ref),
    ),
    (
        rf"between (?:the )?{ORDINAL} and (?:the )?{ORDINAL} (?:of )?{MONTH}",
        lambda match, ref: _create_day_range(match[3], match[1], match[2], ref),
    ),
    (
        rf"{MONTH} {ORDINAL} to (?:the )?{ORDINAL}(?! (?:of )?{MONTH})",
        lambda match, ref: _create_day_range(match[1], match[2], match[3], ref),
    ),
    (
        rf"{ORDINAL} (?:of )?{MONTH}{YEAR}",
        lambda match, reference: create_day(_find_date(match[2], match[1], match[3], reference)),
    ),
    (
        rf"{MONTH} (?:the )?{ORDINAL}{YEAR}",
        lambda match, reference: create_day(_find_date(match[1], match[2], match[3], reference)),
    ),
    (r"(\d{1,2}) (?:st|nd|rd|th)(?! (?:rep|interval))", _parse_day_of_month),
    (r"day before yesterday", _create_offset_parser(-2)),
    (r"day after tomorrow", _create_offset_parser(2)),
    (r"night before last", _create_offset_parser(-1)),
    (r"week before last", lambda _, reference: create_week(reference.today, -2)),
    (r"week after next", lambda _, reference: create_week(reference.today, 2)),
    (r"last night|overnight", _parse_last_night),
    (r"yesterday", _create_offset_parser(-1)),
    (r"tomorrow", _create_offset_parser(1)),
    (r"today|tonight|this (?:morning|afternoon|evening)", _create_offset_parser(0)),
    (rf"(?:(last|next|this) )?{WEEKDAY}s?(?: (next|last) week)?", _parse_weekday),
    (r"(?:(last|next|this) )?weekend", _parse_weekend),
    (rf"{COUNT} {UNIT} ago", _parse_time_ago),
    (rf"(last|past|previous|next|coming) {COUNT} {UNIT}", _parse_rolling_period),
    (rf"(past|coming|(?<=the )last|last(?= fortnight))() {UNIT}", _parse_rolling_period),
    (r"(this|last|previous|next|of the|for the) (week|month|year|season)", _parse_calendar_period),
    (rf"in {COUNT} {UNIT}(?: time)?", _parse_time_ahead),
    # "May" is a month only after a preposition.
    (rf"(?!(?<!in )(?<!of )(?<!since )(?<!and )(?<!for )may){MONTH}{YEAR}", _parse_month),
    (r"20[0-4]\d(?! (?:k|m|f|cal))", lambda match, ref: _create_year(int(match[0]), ref.today)),
    (rf"(this|last|over the|during the|in the) ({'|'.join(SEASON_MONTHS)})", _parse_season),
    (r"ytd|year to date", lambda _, ref: _create_year(ref.today.year, ref.today)),
    (r"lately|recently|these days", lambda _, ref: create_recent_days(ref.today, 14)),
    (
        r"all time|ever|on record|lifetime|altogether",
        lambda _, reference: Period(EARLIEST_DAY, reference.today, "in all"),
    ),
)
COMPILED_PARSERS = [(re.compile(rf"\b(?:{pattern})\b"), parse) for pattern, parse in PARSERS]
# Every match of PARSERS contains one of these. Most texts have none, and skip the parsers.
PERIOD_HINT = re.compile(
    rf"\d|day|night|week|month|year|season|morrow|this|time|ever|lately|recently|ytd|altog|record|{MONTH}"
    rf"|{'|'.join(SEASON_MONTHS)}"
)
