"""The daily briefing, the weekly review, and what to work on."""

import re
from collections.abc import Iterator
from statistics import fmean

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, Row, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills import measurements, patterns, rides, zone_time
from chainring.coach.skills.meals import MAX_INTAKE_DAY_COUNT
from chainring.coach.skills.nights import describe_missing_readiness
from chainring.coach.skills.rider_type import describe_strengths
from chainring.coach.skills.sessions import describe_adherence, describe_workout
from chainring.dates import ONE_DAY
from chainring.recovery.sleep_sessions import get_sleep_settings
from chainring.training.load import list_daily_loads
from chainring.training.load_model import HOLE_TSB, MAX_SUSTAINABLE_CTL_PER_WEEK

MAX_REVIEW_DAY_COUNT = 31
MIN_SLEEP_RATIO = 0.92
MIN_WEEKLY_RIDE_COUNT = 3
MAX_HARD_SHARE_OF_EASY_RIDER = 0.05


def give_briefing(rider: Rider, request: Request | None = None) -> Reply:
    night, sessions = rider.readiness, rider.list_open_sessions(rider.today)
    if rider.must_rest:
        return Reply(
            "How are you feeling? After what you told me, I’m holding back workouts until you’re "
            "well or a doctor has cleared you.",
            quick_replies=("I’m better now", "A doctor has cleared me"),
        )
    if night.state == "no_nights" and rider.last_ride is None and not sessions:
        return Reply(
            f"Hi {(rider.user.display_name or 'there').split()[0]}, I’m your coach. I read your "
            "rides, sleep and "
            "food together, and nothing in your plan changes unless you accept it. Where "
            "shall we start?",
            quick_replies=("Plan a ride", "Build a training block", "What can you do?"),
        )
    state = fmt.join_phrases(findings.list_state_clauses(rider))
    causes = findings.find_causes(rider, rider.today).clauses
    plan = (
        "Today’s plan is "
        f"{fmt.join_phrases([describe_workout(each.workout) for each in sessions])}."
    )
    fuel = [
        f"Aim for {day.target.carb_g:,.0f} g of carbs."
        for day in rider.list_fuel_days(create_day(rider.today))
    ]
    is_low = findings.assess_capacity(rider) == "low"
    return Reply(
        fmt.join_sentences(
            f"{state}." if state else None,
            describe_missing_readiness(rider, night)
            if night.score is None and rider.user.ring_id
            else None,
            f"{fmt.join_phrases(causes[:3])}." if causes else None,
            plan if sessions else "Nothing is planned today.",
            "I’d keep it easy." if is_low else None,
            *fuel,
        ),
        reason=measurements.READINESS.explanation,
        quick_replies=("Should I train today?", "What’s on my plan?")
        if sessions
        else ("Plan a ride", "Am I getting fitter?"),
        chosen_slots=Slots(periods=[create_day(rider.today)]),
    )


def review_period(rider: Rider, request: Request) -> Reply:
    period = rider.limit_to_past(
        request.period or create_recent_days(rider.today, 30 if "month" in request.text else 7),
        MAX_REVIEW_DAY_COUNT,
    )
    return create_review(rider, period) or Reply(
        "I have no rides, sleep or meals from you "
        f"{fmt.format_period(period, rider.today)} to review.",
        quick_replies=("And last week?", "Plan a ride")
        if period.label == "this week"
        else ("Plan a ride",),
    )


def create_review(rider: Rider, period: Period) -> Reply | None:
    """Return None for a period without any data."""
    totals, rows = rider.sum_rides(period), list(_list_review_rows(rider, period))
    if totals.ride_count == 0 and not any(row["label"] != "Fitness" for row in rows):
        return None
    when = fmt.format_period(period, rider.today)
    riding = (
        f"you rode {rides.describe_totals(rider.user, totals)}"
        if totals.ride_count
        else "you didn’t ride"
    )
    focus = (
        None
        if rider.must_rest
        else next(_list_limiters(rider, period), "Nothing needs fixing, so keep it going.")
    )
    return Reply(
        fmt.join_sentences(f"{when} {riding}.", focus),
        rows=rows,
        link=create_link("fitness"),
        quick_replies=("What’s on my plan?", "What should I work on?"),
        chosen_slots=Slots(periods=[period]),
    )


def report_insights(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return rides.NO_RIDES
    if re.search(
        r"sleep.* (?:affect|hurt|chang|cost)|(?:after|when) .*(?:sleep|night)", request.text
    ):
        return Reply(patterns.compare_sleep_and_rides(rider), link=create_link("recovery"))
    period = create_recent_days(rider.today, 28)
    points = [*_list_limiters(rider, period)][:2] or [
        "Your load, sleep and intensity mix over the last four weeks are sound, so keep it regular."
    ]
    missing = [
        name
        for name, is_present in (
            ("sleep", bool(rider.list_nights(period))),
            ("food", bool(_list_carb_ratios(rider, period))),
        )
        if not is_present
    ]
    return Reply(
        fmt.join_sentences(
            patterns.compare_sleep_and_rides(rider) if "sleep" in request.text else None,
            describe_strengths(rider)
            if re.search(r"weak|strength|good at", request.text)
            else None,
            *points,
            patterns.find_readiness_pattern(rider),
            f"I have no recent {' or '.join(missing)} data to check." if missing else None,
        ),
        reason="I checked your load, intensity mix, sleep and carbohydrate over the last "
        "four weeks. "
        "These are patterns, not proof of a cause.",
        quick_replies=("Build a training block", "Review my week"),
    )


def _list_review_rows(rider: Rider, period: Period) -> Iterator[Row]:
    if loads := list_daily_loads(rider.user, period.first_day - ONE_DAY, period.last_day):
        tss = rider.sum_rides(period).tss
        yield create_row(
            "Fitness", f"{loads[0].ctl:.0f} to {loads[-1].ctl:.0f}, from {tss:,.0f} TSS"
        )
    if adherence := describe_adherence(rider, period):
        yield create_row("Plan", adherence)
    nights = rider.list_nights(period)
    for measurement in (measurements.SLEEP, measurements.READINESS):
        if (mean := measurements.calculate_mean(nights, measurement)) is not None:
            yield create_row(
                measurement.name.capitalize(), f"{measurement.format(rider.user, mean)} on average"
            )
    if ratios := _list_carb_ratios(rider, period):
        yield create_row(
            "Carbs",
            f"{fmean(ratios):.0%} of target on {fmt.format_count(len(ratios), 'logged day')}",
        )


def _list_carb_ratios(rider: Rider, period: Period) -> list[float]:
    """Return eaten over target for each finished, logged day near the end of the period."""
    days = rider.list_fuel_days(rider.limit_to_past(period, MAX_INTAKE_DAY_COUNT // 2 + 1))
    return [
        day.eaten.carb_g / day.target.carb_g
        for day in days
        if findings.is_logged(day) and day.date < rider.today
    ]


def _list_limiters(rider: Rider, period: Period) -> Iterator[str]:
    """Yield what holds the rider back, most important first."""
    load = rider.load
    if load and (
        load.today.tsb < HOLE_TSB or load.ctl_change_per_week > MAX_SUSTAINABLE_CTL_PER_WEEK
    ):
        yield (
            f"Fatigue is piling up (form {fmt.format_signed(load.today.tsb)}), so take a "
            "few easy days."
        )
    nights = rider.list_nights(period)
    sleep_minutes = measurements.calculate_mean(nights, measurements.SLEEP) or 0
    if (
        len(nights) >= patterns.MIN_SAMPLE_COUNT
        and sleep_minutes < MIN_SLEEP_RATIO * get_sleep_settings(rider.user.id).need_minutes
    ):
        yield (
            "Sleep is the thing to work on: you averaged "
            f"{fmt.format_duration(sleep_minutes * 60)}. Try bed 30 minutes earlier."
        )
    ratios = _list_carb_ratios(rider, period)
    if len(ratios) >= patterns.MIN_SAMPLE_COUNT and fmean(ratios) < findings.LOW_CARB_RATIO:
        yield (
            f"You logged only {fmean(ratios):.0%} of your carb target, so eat more "
            "around your rides."
        )
    if period.day_count < 7:
        return
    seconds = zone_time.sum_intensity_seconds(rider, period)
    easy_share = sum(seconds[:2]) / sum(seconds) if any(seconds) else None
    if easy_share is not None and easy_share < zone_time.MIN_EASY_SHARE:
        yield (
            f"Only {easy_share:.0%} of your riding was easy. Slow the easy days down, towards 75%."
        )
    if rider.sum_rides(period).ride_count * 7 / period.day_count < MIN_WEEKLY_RIDE_COUNT:
        yield "Riding more often would help most: aim for three rides a week, even short ones."
    elif easy_share is not None and 1 - easy_share < MAX_HARD_SHARE_OF_EASY_RIDER:
        yield (
            f"{easy_share:.0%} of your riding was easy, so one interval session a week would "
            "move you on."
        )
