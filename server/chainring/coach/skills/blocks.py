"""Build a training block, asking only for what the rider has not said."""

import datetime as dt
from typing import cast

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import WEEKDAYS
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.errors import InvalidFieldsError
from chainring.plan.blocks.service import preview_block, propose_block
from chainring.plan.blocks.types import (
    MAX_WEEK_COUNT,
    MAX_WEEKLY_HOURS,
    MIN_WEEK_COUNT,
    MIN_WEEKLY_HOURS,
    BlockRequest,
    Goal,
)

DEFAULT_WEEKLY_HOURS = 6
MIN_DAY_COUNT = 2


def build_block(rider: Rider, request: Request) -> Reply:
    slots = request.slots
    event_date, day_count = _find_end(rider, request)
    goal = slots.goal or ("endurance" if slots.distance_m else None)

    if goal is None:
        choices = ("General fitness", "A long event", "Climbing", "Racing")
        return Reply("What are you training for?", quick_replies=choices, asked_slot="goal")
    if not event_date and not day_count:
        return Reply(
            "How many weeks should it run? If there’s an event, give me its date.",
            quick_replies=("4 weeks", "8 weeks", "12 weeks"),
            asked_slot="day_count",
        )
    if (
        not MIN_WEEKLY_HOURS <= (slots.weekly_hours or 0) <= MAX_WEEKLY_HOURS
        or not slots.weekly_hours
    ):
        return _ask_for_hours(rider, is_out_of_range=slots.weekly_hours is not None)
    if not slots.weekdays or len(slots.weekdays) < MIN_DAY_COUNT:
        return Reply(
            "Which days can you ride? I need at least two.",
            quick_replies=("Tue, Thu, Sat, Sun", "Mon, Wed, Fri, Sat", "Weekends", "Any day"),
            asked_slot="weekdays",
        )

    requested_week_count = round(
        (day_count or (event_date or rider.today).toordinal() - rider.today.toordinal()) / 7
    )
    week_count = min(max(requested_week_count, MIN_WEEK_COUNT), MAX_WEEK_COUNT)
    values = (cast(Goal, goal), frozenset(slots.weekdays), slots.weekly_hours, week_count)
    is_adjusted = week_count != requested_week_count
    try:
        preview = preview_block(rider.user, BlockRequest(*values, event_date))
    except InvalidFieldsError:
        preview, is_adjusted = preview_block(rider.user, BlockRequest(*values)), True

    weeks = preview.block.weeks
    day_names = fmt.join_phrases([WEEKDAYS[index][:3].capitalize() for index in slots.weekdays])
    if len(slots.weekdays) == len(WEEKDAYS):
        day_names = "any day"
    length = f"a block of {len(weeks)} weeks"
    if event_date and not is_adjusted:
        length = f"a block leading up to {fmt.format_day(event_date, rider.today)},"
    replaced_count = preview.replaced_session_count
    return Reply(
        fmt.join_sentences(
            f"A block runs for {MIN_WEEK_COUNT} to {MAX_WEEK_COUNT} weeks, so this is the "
            "nearest fit."
            if is_adjusted
            else None,
            f"Here’s {length} on {day_names}, up to {slots.weekly_hours:g} hours a week.",
            f"It replaces {fmt.format_count(replaced_count, 'planned session')}."
            if replaced_count
            else None,
        ),
        reason="Load rises gradually from your present fitness, hard days never follow each other, "
        f"and every fourth week is easier. {preview.summary}",
        proposal=propose_block(rider.user, preview),
        quick_replies=("Why?", "Make it shorter", "Make it easier"),
        chosen_slots=Slots(day_count=None if event_date else 7 * len(weeks)),
    )


def _find_end(rider: Rider, request: Request) -> tuple[dt.date | None, int | None]:
    """Return the event's date or the block's length in days, where the request gives one."""
    period = request.period
    if request.slots.day_count or period is None or period.last_day <= rider.today:
        return None, request.slots.day_count
    if period.day_count == 1:
        return period.first_day, None
    if period.first_day == rider.today:
        return None, period.day_count
    lead_day_count = (period.first_day - rider.today).days
    return None, lead_day_count if lead_day_count >= 7 * MIN_WEEK_COUNT else None


def _ask_for_hours(rider: Rider, *, is_out_of_range: bool) -> Reply:
    usual_hours = round(rider.usual_week_s / 3600)
    hours = max(
        usual_hours or round(rider.user.usual_weekly_hours or DEFAULT_WEEKLY_HOURS),
        MIN_WEEKLY_HOURS + 2,
    )
    return Reply(
        fmt.join_sentences(
            f"I can plan for {MIN_WEEKLY_HOURS} to {MAX_WEEKLY_HOURS} hours."
            if is_out_of_range
            else None,
            "How many hours a week can you train?",
            f"Lately you’ve averaged {fmt.format_duration(rider.usual_week_s)}."
            if usual_hours
            else None,
        ),
        quick_replies=[f"{each} hours" for each in (hours - 2, hours, hours + 2)],
        asked_slot="weekly_hours",
    )
