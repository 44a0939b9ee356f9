"""Questions about how much the rider ate, against their targets."""

import re
from dataclasses import replace
from statistics import fmean

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.food import (
    NUTRIENT_LABELS,
    format_nutrient,
    report_fuel_target,
)
from chainring.coach.skills.meals import (
    MAX_INTAKE_DAY_COUNT,
    MEAL_HOURS,
    ON_RIDE_WORDS,
    get_period,
    list_meals,
    report_no_meals,
    report_ride_intake,
)
from chainring.nutrition.targets import FuelDay

BIG_DAY_KJ = 700
BIG_DAY_WORDS = re.compile(r"\b(?:big|hard|long|training|riding) days\b")
ENOUGH_RATIO = 0.9
SURPLUS_RATIO = 1.15
UNTRACKED_NUTRIENT = re.compile(
    r"\b(?:much|enough|my|on|of) "
    r"(fib(?:re|er)|salt|sodium|iron|calcium|vitamins?|sugar|saturated fat|caffeine)\b"
)
EXCESS_WORDS = re.compile(
    r"too (?:much|many)|over ?(?:eat|ate|do)|surplus|\bover (?:my|on)\b|go over"
)
EXTREME_DAY = re.compile(r"\b(?:which|what) day\b.*\b(?:most|least|fewest)|biggest .*day\b")


def report_intake(rider: Rider, request: Request) -> Reply:
    if untracked := UNTRACKED_NUTRIENT.search(request.text):
        return Reply(
            f"I don’t track {untracked[1]}. Your log has energy, carbs, protein and fat.",
            link=create_link("fuel"),
        )
    if ON_RIDE_WORDS.search(request.text) and (reply := report_ride_intake(rider, request)):
        return reply
    if EXTREME_DAY.search(request.text):
        return _report_extreme_day(rider, request)
    if re.search(rf"\b(?:at|for|in|my) (?:{'|'.join(MEAL_HOURS)})", request.text):
        return list_meals(rider, request)
    if re.match("how (?:many days|often)", request.text):
        return _count_days_on_target(rider, request)
    if len(request.slots.periods or []) > 1:
        return _compare_intake(rider, request)
    return _compare_with_target(rider, request)


def _compare_with_target(rider: Rider, request: Request) -> Reply:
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
    period = get_period(rider, request, create_recent_days(rider.today, 7) if is_habit else None)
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
        return report_no_meals(when)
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


def _list_logged_days(rider: Rider, period: Period) -> list[FuelDay]:
    days = rider.list_fuel_days(rider.limit_to_past(period, MAX_INTAKE_DAY_COUNT))
    return [day for day in days if findings.is_logged(day) and day.date < rider.today]


def _count_days_on_target(rider: Rider, request: Request) -> Reply:
    period = get_period(rider, request, create_recent_days(rider.today, 7))
    when, nutrient = fmt.format_period(period, rider.today), request.slots.nutrient or "kcal"
    days = _list_logged_days(rider, period)
    if not days:
        return report_no_meals(when)
    count = sum(
        getattr(day.eaten, nutrient) >= ENOUGH_RATIO * getattr(day.target, nutrient) for day in days
    )
    return Reply(
        f"You reached at least {ENOUGH_RATIO:.0%} of your target for "
        f"{NUTRIENT_LABELS[nutrient].lower()} on {count} of "
        f"{fmt.format_count(len(days), 'logged day')} {when}.",
        link=create_link("fuel"),
    )


def _compare_intake(rider: Rider, request: Request) -> Reply:
    nutrient, phrases = request.slots.nutrient or "kcal", []
    for asked_period in (request.slots.periods or [])[:2]:
        period = rider.limit_to_past(asked_period, MAX_INTAKE_DAY_COUNT)
        when = fmt.format_period(period, rider.today)
        days = [day for day in rider.list_fuel_days(period) if day.meals]
        if not days:
            return report_no_meals(when)
        amount = format_nutrient(nutrient, fmean(getattr(day.eaten, nutrient) for day in days))
        phrases.append(f"{amount}{' a day' if len(days) > 1 else ''} {when}")
    return Reply(f"You logged {', against '.join(phrases)}.", link=create_link("fuel"))


def _report_extreme_day(rider: Rider, request: Request) -> Reply:
    period = get_period(rider, request, create_recent_days(rider.today, 7))
    when, nutrient = fmt.format_period(period, rider.today), request.slots.nutrient or "kcal"
    days = _list_logged_days(rider, period)
    if not days:
        return report_no_meals(when)
    is_most = not re.search("least|fewest", request.text)
    day = (max if is_most else min)(days, key=lambda each: getattr(each.eaten, nutrient))
    return Reply(
        fmt.capitalize_first(
            f"{when} you logged the {'most' if is_most else 'least'} "
            f"{fmt.format_on_day(day.date, rider.today)}: "
            f"{format_nutrient(nutrient, getattr(day.eaten, nutrient))}."
        ),
        link=create_link("fuel"),
    )
