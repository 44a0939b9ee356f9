"""Previewing, proposing and saving a block for a user."""

import datetime as dt
from dataclasses import dataclass

from chainring.database import db
from chainring.dates import ONE_DAY, ONE_WEEK, get_monday
from chainring.errors import InvalidFieldsError
from chainring.plan import changes
from chainring.plan.blocks.builder import build_block, count_weeks
from chainring.plan.blocks.types import (
    MAX_WEEK_COUNT,
    MIN_WEEK_COUNT,
    Block,
    BlockRequest,
    StartingPoint,
)
from chainring.plan.changes import Change
from chainring.plan.models import Proposal
from chainring.plan.proposals import add_proposal
from chainring.plan.reports import get_progression_levels
from chainring.plan.sessions import apply_changes, list_open_sessions, list_sessions
from chainring.training.load import list_daily_loads
from chainring.training.load_model import Load, project_load
from chainring.users.locking import lock_user
from chainring.users.models import User

# After Wednesday, too little of the week is left to count as a block's first.
LAST_START_WEEKDAY = 2
MIN_NOTABLE_CTL_CHANGE = 2


@dataclass(frozen=True)
class BlockPreview:
    """`changes` removes the sessions still planned in the block's period, and adds its own."""

    block: Block
    summary: str
    changes: list[Change]

    @property
    def replaced_session_count(self) -> int:
        return sum(change.after is None for change in self.changes)


def preview_block(user: User, request: BlockRequest) -> BlockPreview:
    """Build a block without storing anything."""
    start = _find_starting_point(user)
    if request.event_date is not None:
        _ensure_event_in_range(start.date, request.event_date)
    block = build_block(request, start)
    replaced_sessions = list_open_sessions(user, start.date, block.days[-1].date)
    return BlockPreview(
        block,
        _summarize_block(block),
        [
            *(changes.remove_session(session) for session in replaced_sessions),
            *(changes.add_session(session.date, session.workout) for session in block.sessions),
        ],
    )


def propose_block(user: User, preview: BlockPreview) -> Proposal:
    """The caller holds the user's lock, and commits."""
    title = f"{len(preview.block.weeks)}-week training block"
    return add_proposal(user, "block", title, preview.summary, preview.changes)


def save_block(user: User, request: BlockRequest) -> BlockPreview:
    """A repeated call replaces the sessions of the first one, so it adds no duplicates."""
    user = lock_user(user.id)
    preview = preview_block(user, request)
    apply_changes(user, preview.changes)
    db.session.commit()
    return preview


def _find_starting_point(user: User) -> StartingPoint:
    today = user.get_today()
    daily_loads = {day.date: day for day in list_daily_loads(user, today - ONE_DAY, today)}
    today_tss = daily_loads[today].tss if today in daily_loads else 0
    first_day = today + ONE_DAY if today_tss else today
    if first_day.weekday() > LAST_START_WEEKDAY:
        first_day = get_monday(first_day) + ONE_WEEK

    # A new rider's load is seeded today, so yesterday has none.
    load: Load = daily_loads.get(today if today_tss else today - ONE_DAY) or daily_loads.get(
        today, Load(0, 0)
    )
    first_unridden_day = today + ONE_DAY if today_tss else today
    daily_tss = [0.0] * (first_day - first_unridden_day).days
    for session in list_open_sessions(user, first_unridden_day, first_day - ONE_DAY):
        daily_tss[(session.date - first_unridden_day).days] += session.target_tss or 0
    load = [load, *project_load(load, first_unridden_day, daily_tss)][-1]

    follows_hard_day = any(
        session.workout.is_high_intensity and session.state in ("planned", "done")
        for session in list_sessions(user.id, first_day - ONE_DAY, first_day - ONE_DAY)
    )
    return StartingPoint(first_day, load, get_progression_levels(user.id), follows_hard_day)


def _ensure_event_in_range(first_day: dt.date, event_date: dt.date) -> None:
    if not MIN_WEEK_COUNT <= count_weeks(first_day, event_date) <= MAX_WEEK_COUNT:
        earliest = get_monday(first_day) + (MIN_WEEK_COUNT - 1) * ONE_WEEK
        latest = get_monday(first_day) + MAX_WEEK_COUNT * ONE_WEEK - ONE_DAY
        raise InvalidFieldsError(
            {"eventDate": [f"must be between {earliest} and {latest}, got {event_date}"]}
        )


def _summarize_block(block: Block) -> str:
    initial_ctl = round(block.initial_ctl)
    peak_ctl = round(max(week.days[-1].ctl for week in block.weeks))
    final_ctl = round(block.days[-1].ctl)
    if peak_ctl - initial_ctl >= MIN_NOTABLE_CTL_CHANGE:
        summary = f"Your fitness rises from {initial_ctl} to a peak of {peak_ctl}."
        if block.weeks[1].duration_s >= block.request.weekly_hours * 3600:
            summary += " It uses all your hours, so more time would take you further."
    elif initial_ctl - final_ctl >= MIN_NOTABLE_CTL_CHANGE:
        summary = (
            f"These days and hours can’t build on your fitness of {initial_ctl}, which ends at "
            f"{final_ctl}. Add time or a day to gain more."
        )
    else:
        summary = f"These days and hours hold your fitness at about {initial_ctl}."
    if block.request.event_date is not None:
        summary += f" You start your event with a form of {round(block.days[-1].tsb):+d}."
    return summary
