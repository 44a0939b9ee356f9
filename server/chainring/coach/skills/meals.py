"""Questions about the meals that the rider logged."""

import datetime as dt
import re
from collections.abc import Iterable
from typing import Any
from zoneinfo import ZoneInfo

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.coach.skills.food import (
    describe_macros,
    format_nutrient,
)
from chainring.coach.skills.rides import name_ride
from chainring.dates import ONE_DAY, ONE_WEEK
from chainring.nutrition.formulas import calculate_ride_fuel
from chainring.nutrition.models import Meal
from chainring.training.totals import sum_rides_by_day

# A day's target takes several queries, so a longer period is cut to its end.
MAX_INTAKE_DAY_COUNT = 14
MEAL_HOURS = {"breakfast": range(4, 10), "lunch": range(11, 15), "dinner": range(17, 24)}
MEAL_WINDOW = dt.timedelta(hours=3)
RIDE_WORDS = re.compile(r"\b(?:did|was)\b.*\b(?:ride|session|workout|intervals)\b")
ON_RIDE_WORDS = re.compile(r"\b(?:on|during|before|after) (?:\w+ ){0,3}ride\b|on the bike")


def list_meals(rider: Rider, request: Request) -> Reply:
    if ON_RIDE_WORDS.search(request.text) and (reply := report_ride_intake(rider, request)):
        return reply
    day = get_period(rider, request, None).last_day
    when = fmt.format_on_day(day, rider.today)
    fuel_days = [each for each in rider.list_fuel_days(create_day(day)) if each.meals]
    if not fuel_days:
        return report_no_meals(when)
    meals = sorted(fuel_days[0].meals, key=lambda meal: meal.ts)
    zone = ZoneInfo(rider.user.timezone)
    if re.search("last (?:eat|meal)", request.text):
        time = f"{meals[-1].ts.astimezone(zone):%H:%M}"
        return Reply(f"Your last logged meal {when} was at {time}: {_list_foods(meals[-1:])}.")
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


def report_ride_intake(rider: Rider, request: Request) -> Reply | None:
    """Return None if there is no such ride, or no meal on its day."""
    period = get_period(rider, request, None)
    ride = next(iter(rider.list_rides(period, limit=1)), None)
    days = rider.list_fuel_days(create_day(ride.local_date)) if ride else []
    if not (ride and ride.duration_s and days and days[0].meals):
        return None
    end = ride.last_point_at or ride.start + dt.timedelta(seconds=ride.duration_s)
    if side := re.search(r"\b(before|after)\b", request.text):
        first, last = (
            (ride.start - MEAL_WINDOW, ride.start)
            if side[1] == "before"
            else (end, end + MEAL_WINDOW)
        )
        meals = [meal for meal in days[0].meals if first < meal.ts < last]
        logged = f"{_list_foods(meals)}: {_sum_nutrient(meals, 'carb_g'):.0f} g of carbs and "
        logged += f"{_sum_nutrient(meals, 'protein_g'):.0f} g of protein"
        return Reply(
            f"In the three hours {side[1]} {name_ride(rider, ride)} you logged "
            f"{logged if meals else 'nothing'}.",
            link=create_link("fuel"),
        )
    meals = [meal for meal in days[0].meals if ride.start <= meal.ts <= end]
    carb_g = _sum_nutrient(meals, "carb_g")
    rate = calculate_ride_fuel(ride.duration_s).carb_g_per_hour
    logged = f"{_list_foods(meals)}: {carb_g * 3600 / ride.duration_s:.0f} g of carbs an hour"
    return Reply(
        fmt.join_sentences(
            f"During {name_ride(rider, ride)} you logged {logged if meals else 'nothing'}.",
            f"A ride that long can use up to {rate} g an hour."
            if rate
            else "A ride that short needs no food.",
        ),
        link=create_link("fuel"),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def get_period(rider: Rider, request: Request, default: Period | None) -> Period:
    if request.period and request.period.label == "last night":
        return create_day(rider.today - ONE_DAY)
    if request.period is None and re.search(r"(?:rest day|day off)\b", request.text):
        totals_by_day = sum_rides_by_day(
            rider.user.id, rider.today - ONE_WEEK, rider.today - ONE_DAY
        )
        if rest_days := [day for day, totals in totals_by_day.items() if not totals.ride_count]:
            return create_day(rest_days[-1])
    ride = RIDE_WORDS.search(request.text) and find_named_ride(rider, request.text)
    period = request.period or default or create_day(ride.local_date if ride else rider.today)
    if period.label == "this week" and period.first_day == rider.today:
        period = create_recent_days(rider.today, 7)
    return rider.limit_to_past(period, MAX_INTAKE_DAY_COUNT)


def report_no_meals(when: str) -> Reply:
    return Reply(
        f"You have no meals logged {when}, so I can’t tell. Log them on the Fuel tab and I’ll "
        "check them against your riding.",
        link=create_link("fuel"),
        quick_replies=("What’s my fuel target today?",),
    )


def _sum_nutrient(meals: Iterable[Meal], nutrient: str) -> float:
    return sum(dict[str, Any](item)[nutrient] for meal in meals for item in meal.items)


def _list_foods(meals: Iterable[Meal]) -> str:
    return fmt.join_phrases([item["name"].lower() for meal in meals for item in meal.items])
