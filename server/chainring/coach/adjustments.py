"""Turns "make it shorter" or "something else" into the last request with other slots."""

from dataclasses import replace

from chainring.coach.language.slots import Slots
from chainring.coach.replies import Request
from chainring.coach.skills import changes
from chainring.coach.slot_filling import ADJUSTMENTS
from chainring.coach.state import Context

BLOCK_STEP_DAY_COUNT = 14
BLOCK_STEP_HOURS = 1
RESIZABLE_INTENTS = ("plan_ride", "plan_route", "fuel_ride", "limit_time", "shorter", "longer")


def adjust_last_request(label: str, request: Request, context: Context) -> tuple[str, Request]:
    """Return the arguments unchanged unless they adjust what the coach has just suggested."""
    intent, slots = context.intent, context.slots
    days = list(request.slots.periods or [])
    if intent is None or days not in ([], list(slots.periods or [])[:1]):
        return label, request
    if label == "another":
        intent = "plan_ride" if intent in ("plan", "should_train", "limit_time") else intent
        if intent in ("plan_ride", "plan_route", "plan_strength"):
            return intent, replace(request, slots=slots.merge(_choose_alternative(slots)))
    elif label in ADJUSTMENTS and (new_slots := _step_slots(label, intent, slots, request)):
        # The slots now hold the outcome, so the skill must not read "add" or "halve" again.
        return intent, replace(request, text="make it", slots=slots.merge(new_slots))
    return label, request


def _choose_alternative(slots: Slots) -> Slots:
    purpose = "tempo" if slots.purpose == "endurance" else changes.step_purpose(slots.purpose, -1)
    return Slots(variant=(slots.variant or 0) + 1, purpose=slots.purpose and purpose)


def _step_slots(label: str, intent: str, slots: Slots, request: Request) -> Slots | None:
    direction = -1 if label in ("shorter", "easier") else 1
    is_resize = label in ("shorter", "longer")
    if intent == "build_block" and is_resize and slots.day_count:
        return Slots(day_count=slots.day_count + direction * BLOCK_STEP_DAY_COUNT)
    if intent == "build_block" and slots.weekly_hours:
        return Slots(weekly_hours=slots.weekly_hours + direction * BLOCK_STEP_HOURS)
    if intent == "plan_ride" and not is_resize and slots.purpose:
        return Slots(
            purpose=request.slots.purpose or changes.step_purpose(slots.purpose, direction)
        )
    if intent in RESIZABLE_INTENTS and is_resize and slots.duration_s:
        return Slots(
            duration_s=changes.calculate_new_duration_s(slots.duration_s, direction, request)
        )
    if intent in RESIZABLE_INTENTS and is_resize and slots.distance_m:
        return Slots(distance_m=slots.distance_m * (1 + direction * changes.RESIZE_RATIO))
    return None
