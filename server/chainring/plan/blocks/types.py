"""The input and the result of the block builder."""

import datetime as dt
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from chainring.plan.workouts import Purpose, Workout
from chainring.training.load_model import DailyLoad, Load

Goal = Literal["fitness", "endurance", "climbing", "racing"]
Phase = Literal["build", "recovery", "taper"]

MIN_WEEK_COUNT = 4
MAX_WEEK_COUNT = 16
MIN_WEEKLY_HOURS = 2
MAX_WEEKLY_HOURS = 30


@dataclass(frozen=True)
class BlockRequest:
    """`weekdays` counts from Monday, 0. `event_date`, if given, replaces `week_count`."""

    goal: Goal
    weekdays: frozenset[int]
    weekly_hours: float
    week_count: int = 8
    event_date: dt.date | None = None
    includes_strength: bool = True


@dataclass(frozen=True)
class StartingPoint:
    """The rider at the start of `date`, the block's first day."""

    date: dt.date
    load: Load
    levels: Mapping[Purpose, int] = field(default_factory=dict)
    follows_hard_day: bool = False


@dataclass(frozen=True)
class BlockSession:
    date: dt.date
    workout: Workout


@dataclass(frozen=True)
class BlockWeek:
    """A calendar week from Monday, `start_date`. `days` omits those outside the block."""

    start_date: dt.date
    phase: Phase
    sessions: list[BlockSession]
    days: list[DailyLoad]

    @property
    def duration_s(self) -> int:
        return sum(session.workout.duration_s for session in self.sessions)

    @property
    def tss(self) -> float:
        return sum(day.tss for day in self.days)


@dataclass(frozen=True)
class Block:
    request: BlockRequest
    initial_ctl: float
    weeks: list[BlockWeek]

    @property
    def sessions(self) -> list[BlockSession]:
        return [session for week in self.weeks for session in week.sessions]

    @property
    def days(self) -> list[DailyLoad]:
        return [day for week in self.weeks for day in week.days]
