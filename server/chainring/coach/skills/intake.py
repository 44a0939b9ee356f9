"""Questions about what the rider ate."""

import datetime as dt
import re
from collections.abc import Iterable
from dataclasses import replace
from statistics import fmean
from typing import Any
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.coach.skills.food import (
    NUTRIENT_LABELS,
    describe_macros,
    format_nutrient,
    report_fuel_target,
)
from chainring.coach.skills.rides import name_ride
from chainring.dates import ONE_DAY
from chainring.nutrition.models import Meal
from chainring.nutrition.targets import FuelDay

# A day's target takes several queries, so a longer period is cut to its end.
MAX_INTAKE_DAY_COUNT = 14
BIG_DAY_KJ = 700
BIG_DAY_WORDS = re.compile(r"\b(?:big|hard|long|training|riding) days\b")
ENOUGH_RATIO = 0.9
SURPLUS_RATIO = 1.15
MEAL_HOURS = {"breakfast": range(4, 10), "lunch": range(11, 15), "dinner": range(17, 24)}
RIDE_WORDS = re.compile(r"\b(?:did|was)\b.*\b(?:ride|session|workout|intervals)\b")
UNTRACKED_NUTRIENT = re.compile(
    r"\b(?:fib(?:re|er)|salt|sodium|iron|calcium|vitamins?|magnesium|sugar|saturated fat|caffeine)\b"
)
EXCESS_WORDS = re.compile(
    r"too (?:much|many)|over ?(?:eat|ate|do)|surplus|\bover (?:my|on)\b|go over"
)
ON_RIDE_WORDS = re.compile(r"\b(?:on|during) (?:\w+ ){0,3}ride\b|on the bike")
EXTREME_DAY = re.compile(r"\b(?:which|what) day\b.*\b(?:(most)|least|fewest)")
MAX_UNFUELLED_S = 75 * 60


def report_intake(rider: Rider, request: Request) -> Reply:
    if untracked := UNTRACKED_NUTRIENT.search(request.text):
        return Reply(
            f"I don’t track {untracked[0]}. Your log has energy, carbs, protein and fat.",
            link=create_link("fuel"),
        )
    if ON_RIDE_WORDS.search(request.text) and (reply := _report_ride_intake(rider, request)):
        return reply
    if EXTREME_DAY.search(request.text):
        return _report_extreme_day(rider, request)
    if re.search(rf"\b(?:at|for|in|my) (?:{'|'.join(MEAL_HOURS)})", request.text):
        return list_meals(rider, request)
    is_habit = any(
        words in request.text
        for words in (
            "am i eating",
            "am i getting",
            "do i get",
            "do i eat",
            "been",
            "am i under",
            "average",
            "usually",
        )
    )
    period = _get_period(rider, request, create_recent_days(rider.today, 7) if is_habit else None)
    when = fmt.format_period(period, rider.today)
    days = [day for day in rider.list_fuel_days(period) if day.meals]
    # Today is unfinished, so it would lower an average.
    days = [day for day in days if day.date < rider.today] or days
    if BIG_DAY_WORDS.search(request.text) and (
        big_days := [day for day in days if day.target.completed_kj >= BIG_DAY_KJ]
    ):
        days, when = big_days, f"on your big days {when}"
    if not days and period.first_day == rider.today:
        target_reply = report_fuel_target(
            rider, replace(request, slots=replace(request.slots, periods=None))
        )
        return replace(target_reply, text=f"You have no meals logged today. {target_reply.text}")
    if not days:
        return _report_no_meals(when)
    eaten, target = (
        {name: fmean(getattr(getattr(day, part), name) for day in days) for name in NUTRIENT_LABELS}
        for part in ("eaten", "target")
    )
    nutrient = request.slots.nutrient or "kcal"
    amount = format_nutrient(nutrient, eaten[nutrient])
    comparison = f"against a target of {fmt.format_number(target[nutrient])}"
    verdict = _judge_intake(request, days, eaten, target)
    if days[0].date == rider.today:
        remainder = target[nutrient] - eaten[nutrient]
        verdict = (
            f"You have {format_nutrient(nutrient, remainder)} to go."
            if remainder > 0
            else "You’ve reached your target."
        )
        text = f"So far today you’ve logged {amount}, {comparison}."
    else:
        scope = (
            f"a day {when} ({fmt.format_count(len(days), 'day')} logged)"
            if period.day_count > 1
            else when
        )
        text = f"You logged {amount} {scope}, {comparison}."
    asks_for_verdict = re.search(r"^(?:did|am|do|was|have) |left|remaining", request.text)
    return Reply(
        f"{verdict} {text}" if asks_for_verdict else f"{text} {verdict}",
        verdict=verdict,
        reason="Your target is your resting needs plus the day’s riding. I can only count what "
        "you log, so add any food from the bike.",
        rows=[
            create_row(
                label,
                f"{fmt.format_number(eaten[name])} of {fmt.format_number(target[name])} "
                f"{'kcal' if name == 'kcal' else 'g'}",
            )
            for name, label in NUTRIENT_LABELS.items()
        ],
        link=create_link("fuel"),
        quick_replies=("What should I eat now?",),
        chosen_slots=Slots(periods=[period]),
    )


def list_meals(rider: Rider, request: Request) -> Reply:
    if ON_RIDE_WORDS.search(request.text) and (reply := _report_ride_intake(rider, request)):
        return reply
    day = _get_period(rider, request, None).last_day
    when = fmt.format_on_day(day, rider.today)
    fuel_days = [each for each in rider.list_fuel_days(create_day(day)) if each.meals]
    if not fuel_days:
        return _report_no_meals(when)
    meals = sorted(fuel_days[0].meals, key=lambda meal: meal.ts)
    zone = ZoneInfo(rider.user.timezone)
    for name, hours in MEAL_HOURS.items():
        if name in request.text:
            named_meals = [meal for meal in meals if meal.ts.astimezone(zone).hour in hours]
            nutrient = request.slots.nutrient or "kcal"
            amount = format_nutrient(nutrient, _sum_nutrient(named_meals, nutrient))
            logged = f"{_list_foods(named_meals)}: {amount}" if named_meals else "nothing"
            text = f"For {name} {when} you logged {logged}."
            return Reply(
                text, link=create_link("fuel"), chosen_slots=Slots(periods=[create_day(day)])
            )
    return Reply(
        f"You logged {fmt.format_count(len(meals), 'meal')} {when}: "
        f"{describe_macros(fuel_days[0].eaten)}.",
        rows=[
            create_row(
                f"{meal.ts.astimezone(zone):%H:%M}",
                "; ".join(item["name"] for item in meal.items),
            )
            for meal in meals
        ],
        link=create_link("fuel"),
    )


def _get_period(rider: Rider, request: Request, default: Period | None) -> Period:
    if request.period and request.period.label == "last night":
        return create_day(rider.today - ONE_DAY)
    ride = RIDE_WORDS.search(request.text) and find_named_ride(rider, request.text)
    period = request.period or default or create_day(ride.local_date if ride else rider.today)
    if period.label == "this week" and period.first_day == rider.today:
        period = create_recent_days(rider.today, 7)
    return rider.limit_to_past(period, MAX_INTAKE_DAY_COUNT)


def _judge_intake(
    request: Request, days: list[FuelDay], eaten: dict[str, float], target: dict[str, float]
) -> str:
    if not any(map(findings.is_logged, days)):
        return "There is only a single meal, so the log may be incomplete."
    nutrient = request.slots.nutrient or "kcal"
    ratio = eaten[nutrient] / target[nutrient]
    difference = format_nutrient(nutrient, abs(round(target[nutrient]) - round(eaten[nutrient])))
    difference += " a day" if len(days) > 1 else ""
    if EXCESS_WORDS.search(request.text):
        return f"You were {difference} over." if ratio > SURPLUS_RATIO else "That’s not too much."
    if ratio < ENOUGH_RATIO:
        return f"Not enough: {difference} short, if the log is complete."
    verdict = "That covers it comfortably." if ratio > SURPLUS_RATIO else "That is enough."
    if ratio < 1:
        verdict = f"Close enough, at {difference} under."
    if nutrient == "kcal" and eaten["carb_g"] < findings.LOW_CARB_RATIO * target["carb_g"]:
        verdict += f" Carbs were {target['carb_g'] - eaten['carb_g']:.0f} g short, though."
    return verdict


def _sum_nutrient(meals: Iterable[Meal], nutrient: str) -> float:
    return sum(dict[str, Any](item)[nutrient] for meal in meals for item in meal.items)


def _list_foods(meals: Iterable[Meal]) -> str:
    return fmt.join_phrases([item["name"].lower() for meal in meals for item in meal.items])


def _report_ride_intake(rider: Rider, request: Request) -> Reply | None:
    """Return None if there is no such ride, or no meal on its day."""
    period = _get_period(rider, request, None)
    ride = next(iter(rider.list_rides(period, limit=1)), None)
    days = rider.list_fuel_days(create_day(ride.local_date)) if ride else []
    if not (ride and ride.duration_s and days and days[0].meals):
        return None
    end = ride.last_point_at or ride.start + dt.timedelta(seconds=ride.duration_s)
    meals = [meal for meal in days[0].meals if ride.start <= meal.ts <= end]
    carb_g = _sum_nutrient(meals, "carb_g")
    logged = f"{_list_foods(meals)}: {carb_g * 3600 / ride.duration_s:.0f} g of carbs an hour"
    return Reply(
        fmt.join_sentences(
            f"During {name_ride(rider, ride)} you logged {logged if meals else 'nothing'}.",
            "A ride that short needs no food."
            if ride.duration_s <= MAX_UNFUELLED_S
            else f"A ride of {fmt.format_duration(ride.duration_s)} calls for at least 30 g an hour.",
        ),
        link=create_link("fuel"),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def _report_extreme_day(rider: Rider, request: Request) -> Reply:
    period = _get_period(rider, request, create_recent_days(rider.today, 7))
    when, nutrient = fmt.format_period(period, rider.today), request.slots.nutrient or "kcal"
    days = [
        day
        for day in rider.list_fuel_days(period)
        if findings.is_logged(day) and day.date < rider.today
    ]
    if not days:
        return _report_no_meals(when)
    is_most = "most" in request.text
    day = (max if is_most else min)(days, key=lambda each: getattr(each.eaten, nutrient))
    return Reply(
        fmt.capitalize_first(
            f"{when} you logged the {'most' if is_most else 'least'} "
            f"{fmt.format_on_day(day.date, rider.today)}: "
            f"{format_nutrient(nutrient, getattr(day.eaten, nutrient))}."
        ),
        link=create_link("fuel"),
    )


def _report_no_meals(when: str) -> Reply:
    return Reply(
        f"You have no meals logged {when}, so I can’t tell. Log them on the Fuel tab and I’ll "
        "check them against your riding.",
        link=create_link("fuel"),
        quick_replies=("What’s my fuel target today?",),
    )
