"""Questions about sleep."""

import re
from dataclasses import replace
from statistics import fmean
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_recent_days
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.bedtime import HABIT_WORDS, suggest_bedtime
from chainring.coach.skills.measurement_reports import list_trend_periods, report_trend
from chainring.coach.skills.measurements import SLEEP, SLEEP_SCORE, calculate_mean
from chainring.coach.skills.nights import (
    format_night,
    get_wake_day,
    list_night_sessions,
    report_missing_night,
)
from chainring.recovery.service import get_recovery
from chainring.recovery.sleep_sessions import (
    get_sleep_settings,
    list_sessions,
)

MAX_STAGE_DAY_COUNT = 92
QUALITY_WORDS = re.compile(r"\b(?:well|good|ok|okay|bad\w*|enough|decent|terribl\w+)\b")
STATED_HOURS = re.compile(
    r"\b(?:(under|less than|below|fewer than) )?(\d{1,2}(?:\.\d)?) (?:h|hrs?|hours?)\b"
)
BEDTIME_WORDS = re.compile(r"(?:time|when) did i (?:go to|get to|fall|nod)")
WAKE_WORDS = re.compile(r"(?:time|when) did i (?:wake|get up)")
# The usual share of time asleep, in percent.
USUAL_STAGE_PERCENTS = {"deep": (15, 20), "rem": (20, 25)}
STAGE_NAMES = {"deep": "Deep", "rem": "REM", "light": "Light", "awake": "Awake"}


def report_sleep(rider: Rider, request: Request) -> Reply:
    measurement = SLEEP_SCORE if re.search(r"score|quality", request.text) else SLEEP
    stated_hours = STATED_HOURS.search(request.text)
    if (("how many nights" in request.text and stated_hours) or "debt" in request.text) and (
        reply := _report_short_nights(rider, request, stated_hours)
    ):
        return reply
    if re.search(r"\bnap(?:s|ped)?\b", request.text):
        return _report_naps(rider, request)
    if HABIT_WORDS.search(request.text) and re.search("what time|when", request.text):
        return suggest_bedtime(rider, request)
    if trend := report_trend(rider, request, measurement):
        return replace(trend, text=fmt.join_sentences(_describe_stage(rider, request), trend.text))
    return _report_night(rider, request, stated_hours)


def _report_night(rider: Rider, request: Request, stated_hours: re.Match[str] | None) -> Reply:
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
    elif "score" in request.text and "why" in request.text:
        lead = SLEEP_SCORE.explanation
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


def _report_naps(rider: Rider, request: Request) -> Reply:
    period = rider.limit_to_past(
        request.period or create_recent_days(rider.today, 7), MAX_STAGE_DAY_COUNT
    )
    nights = list_night_sessions(rider, period)
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    naps_s = [(each.end - each.start).total_seconds() for each in sessions if each not in nights]
    naps = f"{fmt.format_count(len(naps_s), 'nap')}, {fmt.format_duration(sum(naps_s))} in all,"
    return Reply(
        f"I have {naps if naps_s else 'no nap'} recorded {fmt.format_period(period, rider.today)}."
    )


def _describe_stage(rider: Rider, request: Request) -> str | None:
    """Return the nightly mean of the stage that a question about a trend names."""
    stage = request.slots.stage
    periods = list_trend_periods(rider, request)
    if stage is None or not periods:
        return None
    period = rider.limit_to_past(periods[0], MAX_STAGE_DAY_COUNT)
    stage_minutes = [
        sum(segment["minutes"] for segment in night.segments if segment["stage"] == stage)
        for night in list_night_sessions(rider, period)
    ]
    if not stage_minutes:
        return None
    asleep_minutes = calculate_mean(rider.list_nights(period), SLEEP)
    return fmt.join_sentences(
        f"{STAGE_NAMES[stage]}: {fmt.format_duration(fmean(stage_minutes) * 60)} a night.",
        _judge_stage(stage, fmean(stage_minutes) / asleep_minutes)
        if stage in USUAL_STAGE_PERCENTS and asleep_minutes
        else None,
    )
