"""The fitness and fatigue model: CTL, ATL, TSB, and what they mean."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

CTL_DAY_COUNT = 42
ATL_DAY_COUNT = 7
TSS_PER_USUAL_HOUR = 50
HOLE_TSB = -30
FRESH_TSB = 5
MIN_TREND_CTL_PER_WEEK = 1
MAX_SUSTAINABLE_CTL_PER_WEEK = 8

Trend = Literal["fatigued", "building", "fresh", "declining", "steady"]

TREND_SUMMARIES: dict[Trend, str] = {
    "fatigued": "Fatigue is piling up faster than you can absorb it. Plan a few easy days.",
    "building": "Your fitness is building, and fatigue is under control.",
    "fresh": "You are fresh: fatigue has cleared, so this is a good time for a big ride.",
    "declining": "Your fitness is slipping. A few steady rides will turn it around.",
    "steady": "You are training enough to keep your fitness.",
}


# Not frozen, which would make each of the thousands of days in a chart four times slower to create.
@dataclass
class Load:
    ctl: float
    atl: float


@dataclass
class DailyLoad(Load):
    """ctl and atl are the values at the end of `date`; tsb is from the end of the day before."""

    date: dt.date
    tss: float
    tsb: float


@dataclass(frozen=True)
class LoadStatus:
    today: DailyLoad
    ctl_change_per_week: float
    is_digging_hole: bool
    trend: Trend
    summary: str


def estimate_load(weekly_hours: float) -> Load:
    daily_tss = weekly_hours * TSS_PER_USUAL_HOUR / 7
    return Load(daily_tss, daily_tss)


def project_load(
    initial_load: Load, first_day: dt.date, daily_tss: Sequence[float], step_days: int = 1
) -> list[DailyLoad]:
    """Continue `initial_load`, the load at the end of the day before `first_day`.

    Return every `step_days`-th day, counted back from the last.
    """
    sampled_indexes = range(len(daily_tss) - 1, -1, -step_days)
    first_ordinal = first_day.toordinal()
    ctl, atl = initial_load.ctl, initial_load.atl
    days = []
    for day_index, tss in enumerate(daily_tss):
        tsb = ctl - atl
        ctl += (tss - ctl) / CTL_DAY_COUNT
        atl += (tss - atl) / ATL_DAY_COUNT
        if day_index in sampled_indexes:
            day = dt.date.fromordinal(first_ordinal + day_index)
            days.append(DailyLoad(ctl, atl, day, tss, tsb))
    return days


def decay_load(load: Load, rest_day_count: int) -> Load:
    return Load(
        load.ctl * (1 - 1 / CTL_DAY_COUNT) ** rest_day_count,
        load.atl * (1 - 1 / ATL_DAY_COUNT) ** rest_day_count,
    )


def assess_load(week: Sequence[DailyLoad]) -> LoadStatus:
    """`week` holds up to seven consecutive days, and ends with today."""
    today = week[-1]
    # Inverts the first day's update, since the day before it may precede the history.
    initial_ctl = (week[0].ctl * CTL_DAY_COUNT - week[0].tss) / (CTL_DAY_COUNT - 1)
    ctl_change = today.ctl - initial_ctl
    trend = _classify_trend(week, ctl_change)
    return LoadStatus(today, ctl_change, today.tsb < HOLE_TSB, trend, TREND_SUMMARIES[trend])


def _classify_trend(week: Sequence[DailyLoad], ctl_change: float) -> Trend:
    tsb = week[-1].tsb
    if tsb < HOLE_TSB or ctl_change > MAX_SUSTAINABLE_CTL_PER_WEEK:
        return "fatigued"
    if ctl_change >= MIN_TREND_CTL_PER_WEEK:
        return "building"
    if tsb > FRESH_TSB and any(day.tss > 0 for day in week):
        return "fresh"
    # A seeded rider's first few days without a ride are not yet a trend.
    if len(week) == 7 and ctl_change <= -MIN_TREND_CTL_PER_WEEK:
        return "declining"
    return "steady"
