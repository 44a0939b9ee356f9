"""Questions about what the rider needs to eat, and what is in a food."""

import re

from chainring.coach import formatting as fmt
from chainring.coach.language.clauses import find_request
from chainring.coach.language.foods import extract_food_description
from chainring.coach.language.periods import create_day
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.coach.skills.profile import NO_PROFILE
from chainring.dates import ONE_DAY
from chainring.foods.analysis import analyze_description
from chainring.foods.types import Macros
from chainring.nutrition.formulas import PROTEIN_G_PER_KG

BIG_MEAL_CARB_G = 150
BIG_MEAL_PROTEIN_G = 40
NUTRIENT_LABELS = {"kcal": "Energy", "carb_g": "Carbs", "protein_g": "Protein", "fat_g": "Fat"}
# By meal, then: high in carbohydrate, high in protein, light.
MEAL_IDEAS = {
    "breakfast": (
        "a big bowl of porridge with banana and honey, and a glass of juice",
        "eggs on toast, and Greek yogurt with berries",
        "yogurt with fruit and a slice of toast",
    ),
    "snack": (
        "a bagel with jam, or a bowl of cereal",
        "Greek yogurt with fruit, or a glass of milk",
        "fruit and a handful of nuts",
    ),
    "main": (
        "a big plate of rice or pasta with chicken or tofu, and bread on the side",
        "salmon or lentils with potatoes and greens, then yogurt",
        "an omelette or bean soup with bread and salad",
    ),
}


def format_nutrient(nutrient: str, value: float) -> str:
    unit = "kcal" if nutrient == "kcal" else f"g of {NUTRIENT_LABELS[nutrient].lower()}"
    return f"{fmt.format_number(value)} {unit}"


def describe_macros(macros: Macros) -> str:
    return fmt.join_phrases(
        [format_nutrient(name, getattr(macros, name)) for name in NUTRIENT_LABELS]
    )


def report_fuel_target(rider: Rider, request: Request) -> Reply:
    day = (
        request.period.first_day
        if request.period and request.period.day_count == 1
        else rider.today
    )
    if request.period is None and re.search(r"rest days?|days? off", request.text):
        week = (day + offset * ONE_DAY for offset in range(7))
        day = next((each for each in week if rider.find_planned_ride(each) is None), day)
    fuel_days = rider.list_fuel_days(create_day(day))
    if not fuel_days:
        return NO_PROFILE
    target, nutrient = fuel_days[0].target, request.slots.nutrient
    ride_kj = target.completed_kj + target.planned_kj
    riding = (
        f"That allows for {ride_kj:,} kcal of riding."
        if ride_kj
        else "That is for a day without a ride."
    )
    amounts = describe_macros(target)
    if nutrient not in (None, "kcal"):
        amounts = format_nutrient(str(nutrient), getattr(target, str(nutrient)))
    return Reply(
        fmt.join_sentences(
            f"Aim for {amounts} {fmt.format_on_day(day, rider.today)}.",
            None if nutrient == "protein_g" else riding,
        ),
        reason=f"You need {target.base_kcal:,} kcal before riding. Carbs are "
        f"{target.carb_g_per_kg:.1f} g per kg for this day’s load, and protein is "
        f"{PROTEIN_G_PER_KG} g per kg.",
        link=create_link("fuel"),
        quick_replies=("What should I eat now?",),
    )


def suggest_meal(rider: Rider, request: Request) -> Reply:
    fuel_days = rider.list_fuel_days(create_day(rider.today))
    if not fuel_days:
        return NO_PROFILE
    day = fuel_days[0]
    carb_g = max(0, day.target.carb_g - day.eaten.carb_g)
    protein_g = max(0, day.target.protein_g - day.eaten.protein_g)
    meal = next((name for name in MEAL_IDEAS if name in request.text), "main")
    high_carb_idea, high_protein_idea, light_idea = MEAL_IDEAS[meal]
    idea = high_protein_idea if protein_g >= BIG_MEAL_PROTEIN_G else light_idea
    if carb_g >= BIG_MEAL_CARB_G and request.slots.nutrient != "protein_g":
        idea = high_carb_idea
    state = "You have" if day.meals else "With nothing logged yet, you have"
    return Reply(
        f"Try {idea}. {state} {carb_g:,.0f} g of carbs and {protein_g:,.0f} g of protein "
        "to go today.",
        reason="I picked it to fill what is left of today’s target.",
        link=create_link("fuel"),
    )


def report_food(rider: Rider, request: Request) -> Reply:
    description = extract_food_description(find_request(request.raw_text))
    analysis = analyze_description(rider.user.id, description) if description else None
    if analysis is None or not analysis.items:
        return Reply(
            "I couldn’t find that food. Try a plain name and amount, or search on the Fuel tab.",
            quick_replies=("How many carbs are in a banana?",),
            link=create_link("fuel"),
        )
    return Reply(
        fmt.join_sentences(
            *(
                f"{item.food.name} ({fmt.format_food_weight(rider.user, item.grams)}): "
                f"{describe_macros(item.macros)}."
                for item in analysis.items
            ),
            f"I couldn’t match “{', '.join(analysis.unmatched)}”." if analysis.unmatched else None,
        ),
        reason="The values are from the food table, for a usual portion unless you gave an amount.",
    )


def refer_to_meal_log(rider: Rider, request: Request) -> Reply:
    return Reply(
        "I can’t log meals from the chat. Choose Describe on the Fuel tab and type it there, so "
        "that you can check the amounts before saving.",
        link=create_link("fuel"),
    )
