"""Fuel a long ride: before, hour by hour and after, in real foods."""

import math
import re
from collections import Counter
from typing import NamedTuple

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, Row, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.events import ask_for_length, estimate_duration_s
from chainring.coach.skills.profile import NO_PROFILE
from chainring.nutrition.formulas import calculate_ride_fuel
from chainring.plan.models import PlannedSession

LONG_RIDE_S = 90 * 60
MAX_RIDE_S = 16 * 3600
BOTTLE_ML = 500
MIN_LAST_HOUR_S = 20 * 60
BEFORE_CARB_G_PER_KG = 2
AFTER_CARB_G_PER_KG = 1
AFTER_PROTEIN_G_PER_KG = 0.3


class RideFood(NamedTuple):
    name: str
    plural: str
    carb_g: int


DRINK = RideFood("bottle of sports drink", "bottles of sports drink", 30)
GEL = RideFood("gel", "gels", 25)
SWEETS = RideFood("handful of sweets", "handfuls of sweets", 25)
NO_GELS = re.compile(r"\b(?:no|not like|hate|without) gels?\b")
SOLID_FOODS = (
    RideFood("banana", "bananas", 27),
    RideFood("jam sandwich", "jam sandwiches", 35),
    RideFood("cereal bar", "cereal bars", 28),
    RideFood("rice cake", "rice cakes", 30),
)
PORTION_CARB_G = 30
OWN_FOOD_WORDS = re.compile(r"\b(?:enough|only have|instead|real food|in the house)\b")


def plan_ride_fuel(rider: Rider, request: Request) -> Reply:
    weight_kg = rider.user.weight_kg
    if weight_kg is None:
        return NO_PROFILE
    duration_s = estimate_duration_s(rider, request.slots)
    session = None if duration_s else _find_session(rider, request)
    duration_s = session.duration_s if session else duration_s
    if not duration_s or duration_s > MAX_RIDE_S:
        limit = (
            f"I can plan up to {fmt.format_duration(MAX_RIDE_S)} at a time. " if duration_s else ""
        )
        return ask_for_length(rider, f"{limit}How long is the ride? A time or a distance is fine.")

    fuel = calculate_ride_fuel(duration_s)
    subject = f"{fmt.format_duration(duration_s)} of riding"
    if session:
        subject = (
            f"the ride {fmt.format_on_day(session.date, rider.today)} "
            f"({fmt.format_duration(duration_s)})"
        )
    elif request.slots.distance_m:
        subject = (
            f"{fmt.format_distance(rider.user, request.slots.distance_m)} (about "
            f"{fmt.format_duration(duration_s)})"
        )
    chosen_slots = Slots(
        duration_s=duration_s,
        distance_m=request.slots.distance_m,
        periods=[create_day(session.date)] if session else None,
    )
    if fuel.carb_g_per_hour == 0:
        return Reply(
            f"For {subject}, water is enough. Have a banana or toast first if your last meal was "
            "over three hours ago, and eat a normal meal afterwards.",
            chosen_slots=chosen_slots,
        )

    hours = _choose_hourly_foods(duration_s, fuel.carb_g_per_hour)
    if NO_GELS.search(request.text):
        hours = [[SWEETS if food is GEL else food for food in foods] for foods in hours]
    pack = _describe_foods([food for foods in hours for food in foods])
    rows: list[Row] = [
        create_row(
            "Before",
            f"{BEFORE_CARB_G_PER_KG * weight_kg:.0f} g of carbs, 2–3 hours ahead: "
            "porridge, banana, "
            "toast and jam",
        ),
        *(
            create_row(
                f"Hour {number}",
                f"{_describe_foods(foods)} ({sum(each.carb_g for each in foods)} g)",
            )
            for number, foods in enumerate(hours, 1)
        ),
        create_row(
            "After",
            f"{AFTER_CARB_G_PER_KG * weight_kg:.0f} g of carbs and "
            f"{AFTER_PROTEIN_G_PER_KG * weight_kg:.0f} g of protein: rice with chicken or tofu",
        ),
        create_row("Pack", pack),
    ]
    return Reply(
        fmt.join_sentences(
            f"For {subject}, take up to {fuel.carb_g_per_hour} g of carbs and about "
            f"{fmt.format_volume(rider.user, BOTTLE_ML)} of fluid an hour, starting in the "
            "first half hour.",
            f"In all, take {pack}."
            if "how many" in request.text or NO_GELS.search(request.text)
            else None,
            "Any food with the same carbs will do, so use what you have."
            if OWN_FOOD_WORDS.search(request.text)
            else None,
        ),
        reason="You store only about 90 hard minutes of carbohydrate, so the longer the ride, the "
        "more has to come from your pockets. Above 60 g an hour, use drinks and gels that mix "
        "glucose and fructose, and drop an item an hour until you’re used to it.",
        rows=rows,
        quick_replies=("Why?", "How do I carb load?", "How do I pace it?"),
        chosen_slots=chosen_slots,
    )


def _find_session(rider: Rider, request: Request) -> PlannedSession | None:
    """Return the longest ride of the period asked about, or else the next long one."""
    rides = [session for session in rider.upcoming_sessions if session.type == "ride"]
    if period := request.period:
        rides = [ride for ride in rides if period.first_day <= ride.date <= period.last_day]
    else:
        rides = [
            ride
            for ride in rides
            if ride.duration_s >= LONG_RIDE_S and (ride.date - rider.today).days < 7
        ]
    return max(rides, key=lambda ride: ride.duration_s, default=None)


def _choose_hourly_foods(duration_s: int, carb_g_per_hour: int) -> list[list[RideFood]]:
    """Solid food comes early and gels late, when chewing is harder."""
    hour_count = math.ceil((duration_s - MIN_LAST_HOUR_S + 1) / 3600)
    hours = []
    for index in range(hour_count):
        hour_fraction = min(1, duration_s / 3600 - index)
        portion_count = max(1, round(carb_g_per_hour * hour_fraction / PORTION_CARB_G))
        first_food, second_food = (
            SOLID_FOODS[(2 * index + each) % len(SOLID_FOODS)] for each in (0, 1)
        )
        is_late = index >= hour_count / 2
        is_last = is_late and index == hour_count - 1
        foods = [GEL if is_last else first_food, DRINK, GEL if is_late else second_food]
        hours.append(foods[:portion_count])
    return hours


def _describe_foods(foods: list[RideFood]) -> str:
    return fmt.join_phrases(
        [
            f"{count} {food.name if count == 1 else food.plural}"
            for food, count in Counter(foods).items()
        ]
    )
