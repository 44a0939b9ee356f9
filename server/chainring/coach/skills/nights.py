"""Finds and names the night that a question is about, and explains a missing one."""

import datetime as dt
import re
from itertools import groupby

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import (
    WEEKDAY,
    Period,
    create_day,
)
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.dates import ONE_DAY
from chainring.recovery.models import SleepSession
from chainring.recovery.service import Readiness
from chainring.recovery.sleep_sessions import list_sessions, select_night_session


def describe_missing_readiness(rider: Rider, night: Readiness) -> str:
    if night.state == "calibrating":
        return (
            f"Readiness is still calibrating: I have {night.baseline_night_count} of the "
            f"{night.required_night_count} nights it needs."
        )
    if night.state == "vitals_missing":
        return "The ring recorded sleep but no HRV or resting heart rate, so there is no readiness."
    if night.state == "no_nights" and rider.user.ring_id is None:
        return "I have no sleep or readiness data, as that needs a ring."
    return f"I have no ring data for {format_night(rider, night.date)}. Try syncing your ring."


def get_wake_day(rider: Rider, request: Request) -> dt.date:
    """A night belongs to its wake date, so "saturday night" is Sunday's."""
    day = rider.limit_to_past(request.period or create_day(rider.today)).first_day
    is_evening = re.search(rf"\b(?:{WEEKDAY}|yesterday)s? night\b", request.text)
    return min(day + ONE_DAY, rider.today) if is_evening else day


def format_night(rider: Rider, wake_day: dt.date, preposition: str = "") -> str:
    if wake_day == rider.today:
        return "last night"
    if (rider.today - wake_day).days == 1:
        return "the night before last"
    return f"{preposition}the night before {fmt.format_day(wake_day, rider.today)}"


def report_missing_night(rider: Rider, night: Readiness, text: str | None = None) -> Reply:
    if night.state == "no_nights" and rider.user.ring_id is None:
        form = (
            f"Going by your rides, your form is {fmt.format_signed(rider.load.today.tsb)}."
            if rider.load and rider.last_ride
            else None
        )
        return Reply(
            fmt.join_sentences(describe_missing_readiness(rider, night), form),
            link=create_link("devices"),
            quick_replies=("How’s my form?", "Do I need the ring?"),
        )
    return Reply(
        text
        or f"I have no ring data for {format_night(rider, night.date)}. Try syncing your ring.",
        link=create_link("recovery"),
        quick_replies=("How’s my form?",),
    )


def list_night_sessions(rider: Rider, period: Period) -> list[SleepSession]:
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    nights = (select_night_session(each) for _, each in groupby(sessions, lambda each: each.date))
    return [night for night in nights if night]
