"""When the rider goes to bed, and when they should."""

import datetime as dt
import re
from zoneinfo import ZoneInfo

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_recent_days
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.nights import (
    list_night_sessions,
)
from chainring.recovery.service import get_recovery

FALLING_ASLEEP_MINUTES = 30
HABIT_WORDS = re.compile(r"\b(?:usually|normally|average|typical\w*|consistent|regular)\b")
WAKE_TIME = re.compile(
    r"\b(?:up|wak\w+|alarm)\b\D{0,20}\b(?:at|for|by) (0?[3-9]|1[01])(?:[:.]([0-5]\d))?\b(?! pm)"
)


def suggest_bedtime(rider: Rider, request: Request) -> Reply:
    is_habit = HABIT_WORDS.search(request.text) and "should" not in request.text
    if is_habit and (text := _describe_usual_times(rider)):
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


def _describe_usual_times(rider: Rider) -> str | None:
    nights = list_night_sessions(rider, create_recent_days(rider.today, 14))
    if not nights:
        return None
    starts, ends = (
        # Ordered from noon, so that 23:30 comes before 00:30.
        sorted(
            (getattr(night, name).astimezone(ZoneInfo(night.timezone)) for night in nights),
            key=lambda time: ((time.hour + 12) % 24, time.minute),
        )
        for name in ("start", "end")
    )
    middle = len(nights) // 2
    return (
        f"In the last two weeks you typically slept from {starts[middle]:%H:%M} to "
        f"{ends[middle]:%H:%M}, with bedtimes between {starts[0]:%H:%M} and {starts[-1]:%H:%M}."
    )
