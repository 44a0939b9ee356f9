"""The training rules, checked on blocks for 500 seeded riders."""

import datetime as dt
import random
from itertools import pairwise
from typing import get_args

import pytest

from chainring.plan.blocks.builder import build_block
from chainring.plan.blocks.types import BlockRequest, Goal, StartingPoint
from chainring.plan.workouts import Purpose
from chainring.training.load_model import Load

MONDAY = dt.date(2027, 1, 4)
ONE_DAY = dt.timedelta(days=1)


def create_block(generator):
    start_date = MONDAY + generator.randint(0, 2) * ONE_DAY
    week_count = generator.randint(4, 16)
    event_date = MONDAY + ((week_count - 1) * 7 + generator.randint(0, 6)) * ONE_DAY
    ctl = generator.choice([0, 120, *(generator.uniform(0, 120) for _ in range(10))])
    request = BlockRequest(
        goal=generator.choice(get_args(Goal)),
        weekdays=frozenset(generator.sample(range(7), generator.randint(1, 7))),
        weekly_hours=generator.randint(4, 40) / 2,
        week_count=week_count,
        event_date=generator.choice([None, event_date]),
        includes_strength=generator.random() < 0.8,
    )
    load = Load(ctl, max(0, ctl + generator.uniform(-20, 28)))
    levels = {purpose: generator.randint(1, 6) for purpose in get_args(Purpose)}
    return build_block(request, StartingPoint(start_date, load, levels))


@pytest.fixture(scope="module")
def seeded_blocks():
    generator = random.Random(7)
    return [create_block(generator) for _ in range(500)]


def list_rides(week):
    workouts = (session.workout for session in week.sessions)
    return [workout for workout in workouts if workout.intervals]


def sum_ride_s(week):
    return sum(ride.duration_s for ride in list_rides(week))


def list_ctl_gains(block):
    ctls = [block.initial_ctl, *(week.days[-1].ctl for week in block.weeks)]
    return [after - before for before, after in pairwise(ctls)]


def find_peak_week(block):
    return [week for week in block.weeks if week.phase == "build"][-1]


def test_block_has_the_requested_length(seeded_blocks):
    for block in seeded_blocks:
        assert len(block.weeks) == block.request.week_count


def test_projection_follows_from_the_sessions(seeded_blocks):
    for block in seeded_blocks:
        tss_by_date = {s.date: s.workout.target_tss for s in block.sessions if s.workout.intervals}
        ctl = block.initial_ctl
        for day in block.days:
            ctl += (tss_by_date.get(day.date, 0) - ctl) / 42
        assert block.days[-1].ctl == pytest.approx(ctl)


def test_sessions_are_on_available_days(seeded_blocks):
    for block in seeded_blocks:
        dates = {session.date for session in block.sessions} - {block.request.event_date}
        assert {date.weekday() for date in dates} <= block.request.weekdays


def test_weeks_fit_the_available_hours(seeded_blocks):
    for block in seeded_blocks:
        assert max(week.duration_s for week in block.weeks) <= block.request.weekly_hours * 3600


def test_ctl_rises_by_at_most_5_a_week(seeded_blocks):
    for block in seeded_blocks:
        assert max(list_ctl_gains(block)) <= 5


def test_full_build_week_raises_ctl_by_3_unless_time_or_fatigue_limits_it(seeded_blocks):
    for block in seeded_blocks:
        for week, gain in zip(block.weeks, list_ctl_gains(block), strict=True):
            if week.phase == "build" and len(week.days) == 7 and gain < 3:
                is_time_used = week.duration_s >= block.request.weekly_hours * 3600 - 600
                are_days_full = min(ride.duration_s for ride in list_rides(week)) == 6 * 3600
                is_near_tsb_limit = min(day.ctl - day.atl for day in week.days) < -27
                assert is_time_used or are_days_full or is_near_tsb_limit


def test_tsb_stays_above_minus_30(seeded_blocks):
    for block in seeded_blocks:
        assert min(day.ctl - day.atl for day in block.days) > -30


def test_hard_days_are_never_consecutive(seeded_blocks):
    for block in seeded_blocks:
        dates = {session.date for session in block.sessions if session.workout.is_high_intensity}
        assert not {date + ONE_DAY for date in dates} & {*dates, block.request.event_date}


def test_every_fourth_week_is_easier(seeded_blocks):
    for block in seeded_blocks:
        for index in range(3, len(block.weeks), 4):
            week = block.weeks[index]
            assert week.phase == "taper" or week.tss < 0.75 * block.weeks[index - 1].tss


def test_taper_lasts_up_to_two_weeks(seeded_blocks):
    for block in seeded_blocks:
        day_count = sum(len(week.days) for week in block.weeks if week.phase == "taper")
        assert 4 < day_count <= 14 if block.request.event_date else day_count == 0


def test_taper_cuts_volume_by_41_to_60_percent(seeded_blocks):
    for block in seeded_blocks:
        peak_sessions = find_peak_week(block).sessions
        peak_s = {
            s.date.weekday(): s.workout.duration_s for s in peak_sessions if s.workout.intervals
        }
        for week in (week for week in block.weeks if week.phase == "taper"):
            dates = {day.date for day in week.days} - {block.request.event_date}
            usual_s = sum(peak_s.get(date.weekday(), 0) for date in dates)
            assert 0.4 * usual_s <= sum_ride_s(week) <= 0.59 * usual_s


def test_taper_keeps_intensity(seeded_blocks):
    def find_max_pct_ftp(week):
        return max(step.target_pct_ftp for ride in list_rides(week) for step in ride.intervals)

    for block in seeded_blocks:
        week = block.weeks[-2]
        if week.phase == "taper" and block.request.event_date.weekday() > 0:
            assert find_max_pct_ftp(week) == find_max_pct_ftp(find_peak_week(block))


def test_build_weeks_have_mobility_and_strength_if_time_allows(seeded_blocks):
    for block in seeded_blocks:
        has_strength = block.request.includes_strength and block.request.weekly_hours >= 4
        expected_types = {"ride", "mobility", *(["strength"] if has_strength else [])}
        assert {session.workout.type for session in block.weeks[1].sessions} == expected_types
