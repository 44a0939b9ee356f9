"""Questions about what the rider ate, needs to eat, and what is in a food."""

import re
from dataclasses import replace
from statistics import fmean
from zoneinfo import ZoneInfo

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.clauses import find_request
from chainring.coach.language.foods import extract_food_description
from chainring.coach.language.periods import Period, create_day, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.coach.skills.fitness import NO_PROFILE
from chainring.dates import ONE_DAY
from chainring.foods.analysis import analyze_description
from chainring.foods.types import Macros
from chainring.nutrition.formulas import PROTEIN_G_PER_KG
from chainring.nutrition.targets import FuelDay

# A day's target takes several queries, so a longer period is cut to its end.
MAX_INTAKE_DAY_COUNT = 14
BIG_DAY_KJ = 700
BIG_DAY_WORDS = re.compile(r"\b(?:big|hard|long|training|riding) days\b")
ENOUGH_RATIO = 0.9
SURPLUS_RATIO = 1.15
BIG_MEAL_CARB_G = 150
BIG_MEAL_PROTEIN_G = 40
NUTRIENT_LABELS = {"kcal": "Energy", "carb_g": "Carbs", "protein_g": "Protein", "fat_g": "Fat"}
MEAL_HOURS = {"breakfast": range(4, 10), "lunch": range(11, 15), "dinner": range(17, 24)}
RIDE_WORDS = re.compile(r"\b(?:did|was)\b.*\b(?:ride|session|workout|intervals)\b")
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


def report_intake(rider: Rider, request: Request) -> Reply:
    is_habit = any(
        words in request.text
        for words in ("am i eating", "am i getting", "do i get", "do i eat", "been", "am i under")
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
    if days[0].date == rider.today:
        remainder = target[nutrient] - eaten[nutrient]
        verdict = (
            f"{format_nutrient(nutrient, remainder)} to go" if remainder > 0 else "target reached"
        )
        text = f"So far today you’ve logged {amount}, {comparison}: {verdict}."
    else:
        scope = (
            f"a day {when} ({fmt.format_count(len(days), 'day')} logged)"
            if period.day_count > 1
            else when
        )
        text = fmt.join_sentences(
            f"You logged {amount} {scope}, {comparison}.",
            _judge_intake(days, eaten, target, nutrient),
        )
    return Reply(
        text,
        verdict=_judge_intake(days, eaten, target, nutrient)
        if days[0].date < rider.today
        else text,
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


def list_meals(rider: Rider, request: Request) -> Reply:
    day = _get_period(rider, request, None).last_day
    when = fmt.format_on_day(day, rider.today)
    fuel_days = [each for each in rider.list_fuel_days(create_day(day)) if each.meals]
    if not fuel_days:
        return _report_no_meals(when)
    meals = sorted(fuel_days[0].meals, key=lambda meal: meal.ts)
    zone = ZoneInfo(rider.user.timezone)
    for name, hours in MEAL_HOURS.items():
        if name in request.text:
            foods = [
                item["name"].lower()
                for meal in meals
                if meal.ts.astimezone(zone).hour in hours
                for item in meal.items
            ]
            text = f"For {name} {when} you logged {fmt.join_phrases(foods) or 'nothing'}."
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


def _get_period(rider: Rider, request: Request, default: Period | None) -> Period:
    if request.period and request.period.label == "last night":
        return create_day(rider.today - ONE_DAY)
    ride = RIDE_WORDS.search(request.text) and find_named_ride(rider, request.text)
    period = request.period or default or create_day(ride.local_date if ride else rider.today)
    if period.label == "this week" and period.first_day == rider.today:
        period = create_recent_days(rider.today, 7)
    return rider.limit_to_past(period, MAX_INTAKE_DAY_COUNT)


def _judge_intake(
    days: list[FuelDay], eaten: dict[str, float], target: dict[str, float], nutrient: str
) -> str:
    if not any(map(findings.is_logged, days)):
        return "That is from a single meal, so the log may be incomplete."
    ratio = eaten[nutrient] / target[nutrient]
    if ratio < ENOUGH_RATIO:
        return (
            f"That’s not enough: {format_nutrient(nutrient, target[nutrient] - eaten[nutrient])} "
            "short, if the log is complete."
        )
    verdict = "That covers it comfortably." if ratio > SURPLUS_RATIO else "That is enough."
    if nutrient == "kcal" and eaten["carb_g"] < findings.LOW_CARB_RATIO * target["carb_g"]:
        verdict += f" Carbs were {target['carb_g'] - eaten['carb_g']:.0f} g short, though."
    return verdict


def _report_no_meals(when: str) -> Reply:
    return Reply(
        f"You have no meals logged {when}, so I can’t tell. Log them on the Fuel tab and I’ll "
        "check them against your riding.",
        link=create_link("fuel"),
        quick_replies=("What’s my fuel target today?",),
    )
