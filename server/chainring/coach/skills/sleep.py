"""Questions about sleep and bedtime."""

import datetime as dt
import re
from dataclasses import replace
from itertools import groupby
from statistics import fmean
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_recent_days
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.measurement_reports import list_trend_periods, report_trend
from chainring.coach.skills.measurements import SLEEP, SLEEP_SCORE
from chainring.coach.skills.nights import (
    format_night,
    get_wake_day,
    report_missing_night,
)
from chainring.recovery.models import SleepSession
from chainring.recovery.service import get_recovery
from chainring.recovery.sleep_sessions import (
    get_sleep_settings,
    list_sessions,
    select_night_session,
)

FALLING_ASLEEP_MINUTES = 30
MAX_STAGE_DAY_COUNT = 92
QUALITY_WORDS = re.compile(r"\b(?:well|good|ok|okay|bad\w*|enough|decent|terribl\w+)\b")
HABIT_WORDS = re.compile(r"\b(?:usually|normally|average|typical\w*)\b")
WAKE_TIME = re.compile(
    r"\b(?:up|wak\w+|alarm)\b\D{0,20}\b(?:at|for|by) (0?[3-9]|1[01])(?:[:.]([0-5]\d))?\b(?! pm)"
)
STATED_HOURS = re.compile(
    r"\b(?:(under|less than|below|fewer than) )?(\d{1,2}(?:\.\d)?) (?:h|hrs?|hours?)\b"
)
BEDTIME_WORDS = re.compile(r"(?:time|when) did i (?:go to|get to|fall|nod)")
WAKE_WORDS = re.compile(r"(?:time|when) did i (?:wake|get up)")
# The usual share of time asleep, in percent.
USUAL_STAGE_PERCENTS = {"deep": (13, 23), "rem": (20, 25)}
STAGE_NAMES = {"deep": "Deep", "rem": "REM", "light": "Light", "awake": "Awake"}


def report_sleep(rider: Rider, request: Request) -> Reply:
    measurement = SLEEP_SCORE if re.search(r"score|quality", request.text) else SLEEP
    stated_hours = STATED_HOURS.search(request.text)
    if (("how many nights" in request.text and stated_hours) or "debt" in request.text) and (
        reply := _report_short_nights(rider, request, stated_hours)
    ):
        return reply
    if HABIT_WORDS.search(request.text) and re.search("what time|when", request.text):
        return suggest_bedtime(rider, request)
    if trend := report_trend(rider, request, measurement):
        return replace(trend, text=fmt.join_sentences(_describe_stage(rider, request), trend.text))
    recovery = get_recovery(rider.user.id, get_wake_day(rider, request))
    sleep = recovery.sleep
    if sleep is None:
        return report_missing_night(rider, recovery.readiness)
    shortfall_minutes = recovery.settings.need_minutes - sleep.asleep_minutes
    is_short = sleep.asleep_minutes < findings.SHORT_SLEEP_RATIO * recovery.settings.need_minutes
    stage_texts = {
        stage: fmt.format_duration(minutes * 60)
        for stage, minutes in sleep.stages.items()
        if stage in STAGE_NAMES
    }
    stage = next((each for each in stage_texts if each == request.slots.stage), None)
    start, end = (each.astimezone(ZoneInfo(sleep.timezone)) for each in (sleep.start, sleep.end))
    night = format_night(rider, sleep.date, "on ")
    verdict = (
        f"{'It’s on the short side' if is_short else 'It’s a decent night'}, against your "
        f"need of {fmt.format_duration(recovery.settings.need_minutes * 60)}."
    )
    lead = None
    if stage:
        lead = f"{STAGE_NAMES[stage]}: {stage_texts[stage]}."
        if stage in USUAL_STAGE_PERCENTS and sleep.asleep_minutes:
            verdict = _judge_stage(stage, dict(sleep.stages.items())[stage] / sleep.asleep_minutes)
    elif BEDTIME_WORDS.search(request.text):
        lead = f"Your night began at {start:%H:%M}."
    elif WAKE_WORDS.search(request.text):
        lead = f"You woke at {end:%H:%M}."
    elif stated_hours and re.match("did i (?:get|sleep|manage|hit)", request.text):
        is_reached = sleep.asleep_minutes >= 60 * float(stated_hours[2])
        lead = "Yes." if is_reached != bool(stated_hours[1]) else "No."
    return Reply(
        fmt.join_sentences(
            lead,
            f"Your efficiency was {sleep.efficiency:.0%}, and 85% or more is good."
            if "efficien" in request.text
            else None,
            (verdict if stage else f"It was a {'short' if is_short else 'decent'} night.")
            if QUALITY_WORDS.search(request.text)
            else None,
            f"You slept {fmt.format_duration(sleep.asleep_minutes * 60)} "
            f"{night}, from {start:%H:%M} to {end:%H:%M}, for a "
            f"sleep score of {sleep.score}.",
            f"That is {fmt.format_duration(shortfall_minutes * 60)} short of your need."
            if is_short
            else None,
        ),
        reason=f"You were asleep for {sleep.efficiency:.0%} of your time in bed. Half of "
        "the score is "
        "time asleep, and the rest is efficiency, deep sleep and REM.",
        verdict=verdict,
        rows=[create_row(STAGE_NAMES[name], text) for name, text in stage_texts.items()],
        link=create_link("recovery"),
        quick_replies=("When should I go to bed?", "How can I sleep better?"),
    )


def suggest_bedtime(rider: Rider, request: Request) -> Reply:
    if HABIT_WORDS.search(request.text) and (text := _describe_usual_times(rider)):
        return Reply(text, quick_replies=("When should I go to bed?",))
    recovery = get_recovery(rider.user.id, rider.today)
    settings, sleep = recovery.settings, recovery.sleep
    stated_time = WAKE_TIME.search(request.text)
    wake_minute = settings.target_wake_minute
    if stated_time:
        wake_minute = 60 * int(stated_time[1]) + int(stated_time[2] or 0)
    wake = dt.datetime.combine(rider.today, dt.time()) + dt.timedelta(minutes=wake_minute)
    bedtime = wake - dt.timedelta(minutes=settings.need_minutes + FALLING_ASLEEP_MINUTES)
    window = None
    if not stated_time and sleep and sleep.wake_window_start and sleep.wake_window_end:
        zone = ZoneInfo(sleep.timezone)
        window = (
            f"This morning’s wake window was {sleep.wake_window_start.astimezone(zone):%H:%M} to "
            f"{sleep.wake_window_end.astimezone(zone):%H:%M}."
        )
    return Reply(
        fmt.join_sentences(
            f"Be in bed by {bedtime:%H:%M} to get "
            f"{fmt.format_duration(settings.need_minutes * 60)} "
            f"before your {wake:%H:%M} wake time.",
            window,
        ),
        reason=f"That allows {FALLING_ASLEEP_MINUTES} minutes for falling asleep and waking in the "
        "night. You can change your wake time in Recovery.",
    )


def _judge_stage(stage: str, share: float) -> str:
    low, high = USUAL_STAGE_PERCENTS[stage]
    percent = round(100 * share)
    position = "below" if percent < low else "above" if percent > high else "within"
    return f"That is {percent}% of your sleep, {position} the usual {low} to {high}%."


def _report_short_nights(
    rider: Rider, request: Request, stated_hours: re.Match[str] | None
) -> Reply | None:
    """Count the nights past `stated_hours`, or else sum the debt. Return None without nights."""
    period = next(iter(list_trend_periods(rider, request)), create_recent_days(rider.today, 30))
    period = rider.limit_to_past(period, MAX_STAGE_DAY_COUNT)
    when = fmt.format_period(period, rider.today)
    minutes = [night.asleep_minutes or 0 for night in rider.list_nights(period)]
    if not minutes:
        return None
    if stated_hours:
        limit, is_maximum = 60 * float(stated_hours[2]), bool(stated_hours[1])
        count = sum((each < limit) == is_maximum for each in minutes)
        return Reply(
            f"You slept {'under' if is_maximum else 'at least'} {fmt.format_duration(60 * limit)} "
            f"on {count} of {fmt.format_count(len(minutes), 'night')} {when}."
        )
    need_minutes = get_sleep_settings(rider.user.id).need_minutes
    debt_minutes = need_minutes * len(minutes) - sum(minutes)
    debt = (
        f"a sleep debt of {fmt.format_duration(60 * debt_minutes)}"
        if debt_minutes > 0
        else "no sleep debt"
    )
    return Reply(
        f"You have {debt} {when}. You averaged {fmt.format_duration(60 * fmean(minutes))} a night, "
        f"against your need of {fmt.format_duration(60 * need_minutes)}.",
        link=create_link("recovery"),
    )


def _list_night_sessions(rider: Rider, period: Period) -> list[SleepSession]:
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    nights = (select_night_session(each) for _, each in groupby(sessions, lambda each: each.date))
    return [night for night in nights if night]


def _describe_usual_times(rider: Rider) -> str | None:
    nights = _list_night_sessions(rider, create_recent_days(rider.today, 14))
    if not nights:
        return None
    start, end = (
        # Ordered from noon, so that 23:30 comes before 00:30.
        sorted(
            (getattr(night, name).astimezone(ZoneInfo(night.timezone)) for night in nights),
            key=lambda time: ((time.hour + 12) % 24, time.minute),
        )[len(nights) // 2]
        for name in ("start", "end")
    )
    return f"In the last two weeks you typically slept from {start:%H:%M} to {end:%H:%M}."


def _describe_stage(rider: Rider, request: Request) -> str | None:
    """Return the nightly mean of the stage that a question about a trend names."""
    stage = request.slots.stage
    periods = list_trend_periods(rider, request)
    if stage is None or not periods:
        return None
    period = rider.limit_to_past(periods[0], MAX_STAGE_DAY_COUNT)
    stage_minutes = [
        sum(segment["minutes"] for segment in night.segments if segment["stage"] == stage)
        for night in _list_night_sessions(rider, period)
    ]
    if not stage_minutes:
        return None
    return f"{STAGE_NAMES[stage]}: {fmt.format_duration(fmean(stage_minutes) * 60)} a night."
