"""Questions about sleep and bedtime."""

import datetime as dt
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.measurements import SLEEP, report_trend
from chainring.coach.skills.nights import (
    format_night,
    get_wake_day,
    report_missing_night,
)
from chainring.recovery.service import get_recovery

FALLING_ASLEEP_MINUTES = 30
STAGE_NAMES = {"deep": "Deep", "rem": "REM", "light": "Light", "awake": "Awake"}


def report_sleep(rider: Rider, request: Request) -> Reply:
    if request.slots.stage is None and (trend := report_trend(rider, request, SLEEP)):
        return trend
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
    return Reply(
        fmt.join_sentences(
            f"{STAGE_NAMES[stage]}: {stage_texts[stage]}." if stage else None,
            f"You slept {fmt.format_duration(sleep.asleep_minutes * 60)} "
            f"{format_night(rider, sleep.date, 'on ')}, from {start:%H:%M} to {end:%H:%M}, for a "
            f"sleep score of {sleep.score}.",
            f"That is {fmt.format_duration(shortfall_minutes * 60)} short of your need."
            if is_short
            else None,
        ),
        reason=f"You were asleep for {sleep.efficiency:.0%} of your time in bed. Half of "
        "the score is "
        "time asleep, and the rest is efficiency, deep sleep and REM.",
        rows=[create_row(STAGE_NAMES[name], text) for name, text in stage_texts.items()],
        link=create_link("recovery"),
        quick_replies=("When should I go to bed?", "How can I sleep better?"),
    )


def suggest_bedtime(rider: Rider, request: Request) -> Reply:
    recovery = get_recovery(rider.user.id, rider.today)
    settings, sleep = recovery.settings, recovery.sleep
    wake = dt.datetime.combine(rider.today, dt.time()) + dt.timedelta(
        minutes=settings.target_wake_minute
    )
    bedtime = wake - dt.timedelta(minutes=settings.need_minutes + FALLING_ASLEEP_MINUTES)
    window = None
    if sleep and sleep.wake_window_start and sleep.wake_window_end:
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
