"""Detects a message that answers the coach's question or changes a slot of the last request."""

import datetime as dt
import re
from dataclasses import replace

from chainring.coach.intents import SKILLS
from chainring.coach.language.classifier import Prediction
from chainring.coach.language.periods import Period, create_day, create_preceding_period
from chainring.coach.language.slots import MAX_BARE_HOURS, Slots
from chainring.coach.slot_filling import (
    CONTINUATION,
    CURRENT_STATE_INTENTS,
    MAX_FOLLOW_UP_WORD_COUNT,
    MIN_TOPIC_CHANGE_CONFIDENCE,
    QUESTION,
    extract_intent_slots,
)
from chainring.coach.state import Context
from chainring.dates import ONE_DAY, ONE_WEEK

PRECEDING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day|night|week|month|1) )?before(?: that)?"
)
FOLLOWING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day |night |week )?after(?: that)?|next day)"
)
COMPARED_PERIOD = re.compile(r"(?:and )?(?:compared (?:to|with)|vs|versus|against) ")
BARE_NUMBER = re.compile(
    r"(?:(?:and|what|how|about|if|it|is|was|for|only|just|actually|say|make) )*(\d{1,3}(?:\.\d)?)"
)
MIN_SKILL_CHANGE_CONFIDENCE = 0.5
MAX_ANSWER_WORD_COUNT = 6
# After these, "can it be tempo" or "I only have an hour" revises the suggestion.
REVISABLE_INTENTS = (
    "plan_ride",
    "plan_route",
    "plan_strength",
    "fuel_ride",
    "build_block",
    "away",
    "ride_time",
    "event_readiness",
)
REVISION_WORDS = re.compile(
    r"(?:\s*\b(?:can|could|would|will|be|is|i|we|you|am|have|got|want|prefer|need|only|even|if|yes"
    r"|something|till|sorry|meant|so|also|add|drop|ish|nearer|closer|change|switch|week)\b)*"
)
REPORT_WORDS = re.compile(r"(?:\s*\b(?:better|worse|higher|lower|overall|any|different|far)\b)*")
OPEN_QUESTION = re.compile(r"(?:what|how|why|when|which)\b(?! about| if)")
SESSION_NAME = re.compile(r"\b(?:long (?:ride|1)|intervals|gym|strength|threshold|endurance)\b")
# "No gels" or "how many bottles" is about the fuel plan just given.
FUEL_PLAN_WORDS = re.compile(r"\b(?:no|not like|hate|without|how many) (?:gels?|bottles|bars)\b")


def continue_exchange(
    text: str, prediction: Prediction, context: Context, today: dt.date
) -> Slots | None:
    """Return the last request's slots with the changes in `text`, or None for a new request."""
    if context.intent is None or context.intent not in SKILLS:
        return None
    if period := _step_period(text, context, today):
        return replace(context.slots, periods=[period])
    if context.intent == "move_session" and SESSION_NAME.search(text) and CONTINUATION.match(text):
        return None
    if context.intent in CURRENT_STATE_INTENTS:
        text = COMPARED_PERIOD.sub("", text)
    text = _add_unit(text, context)
    extraction = extract_intent_slots(text, context.intent, today, _get_open_slot(text, context))
    slots = extraction.slots
    if context.intent == "fuel_ride" and FUEL_PLAN_WORDS.search(text):
        return context.slots.merge(slots)
    is_revision = (
        context.intent in REVISABLE_INTENTS
        and REVISION_WORDS.fullmatch(extraction.remainder)
        and not OPEN_QUESTION.match(text)
    )
    is_continued = (
        not extraction.remainder
        or (SKILLS[context.intent].is_report and REPORT_WORDS.fullmatch(extraction.remainder))
        or is_revision
        or _is_elliptical(text, prediction)
        or _is_answer(text, slots, prediction, context)
    )
    return _merge_slots(text, slots, context) if slots.values and is_continued else None


def _step_period(text: str, context: Context, today: dt.date) -> Period | None:
    """Return the period that "the week before" or "the day after" names."""
    period = context.slots.periods[0] if context.slots.periods else create_day(today)
    if PRECEDING_PERIOD.fullmatch(text):
        return create_preceding_period(period, today)
    if FOLLOWING_PERIOD.fullmatch(text):
        first_day = period.last_day + ONE_DAY
        return Period(first_day, first_day + 6 * ONE_DAY if "week" in text else first_day)
    return None


def _add_unit(text: str, context: Context) -> str:
    """Give a bare number the unit of the last length."""
    number = None if context.asked_slot else BARE_NUMBER.fullmatch(text)
    if number and context.slots.distance_m:
        # The stored distance has no unit, but one stated in kilometres is a multiple of 100 m.
        return f"{number[1]} {'miles' if context.slots.distance_m % 100 else 'km'}"
    if number and context.slots.duration_s:
        is_hours = context.slots.duration_s >= 3600 and float(number[1]) <= MAX_BARE_HOURS
        return f"{number[1]} {'h' if is_hours else 'min'}"
    return text


def _get_open_slot(text: str, context: Context) -> str | None:
    """In a block, hours are weekly and a weekday is a training day, whatever was asked."""
    if context.intent == "build_block" and re.search(r"\d (?:h|hours?|hrs?)\b", text):
        return "weekly_hours"
    if context.intent == "build_block" and context.asked_slot is None:
        return "weekdays"
    return context.asked_slot


def _is_elliptical(text: str, prediction: Prediction) -> bool:
    """Whereas "and my HRV last week" names another skill, "what if it is 6 hours" continues."""
    return (
        bool(CONTINUATION.match(text))
        and len(text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
        and (prediction.label not in SKILLS or prediction.confidence < MIN_SKILL_CHANGE_CONFIDENCE)
    )


def _is_answer(text: str, slots: Slots, prediction: Prediction, context: Context) -> bool:
    if not context.asked_slot or QUESTION.match(text):
        return False
    is_new_request = (
        prediction.label != context.intent and prediction.confidence >= MIN_TOPIC_CHANGE_CONFIDENCE
    )
    is_short = len(text.split()) <= MAX_ANSWER_WORD_COUNT
    return (context.asked_slot in slots.values and is_short) or not is_new_request


def _merge_slots(text: str, slots: Slots, context: Context) -> Slots:
    earlier = context.slots
    if context.intent == "move_session" and slots.periods and earlier.periods:
        slots = replace(slots, periods=[earlier.periods[0], slots.periods[-1]])
    if context.intent == "away" and slots.periods and earlier.periods:
        first_day, last_day = earlier.periods[0].first_day, slots.periods[-1].last_day
        if re.search(r"\b(?:till|until)\b", text) and len(slots.periods) == 1:
            last_day += ONE_WEEK * (last_day < first_day)
            slots = replace(slots, periods=[Period(first_day, max(first_day, last_day))])
    if context.intent in ("build_block", "away") and slots.periods:
        return replace(earlier.merge(slots), day_count=slots.day_count)
    if slots.weekdays and earlier.weekdays and re.search(r"\b(?:add|also|too)\b", text):
        slots = replace(slots, weekdays=sorted({*earlier.weekdays, *slots.weekdays}))
    elif slots.weekdays and earlier.weekdays and re.search(r"\b(?:drop|no)\b", text):
        slots = replace(slots, weekdays=sorted(set(earlier.weekdays) - set(slots.weekdays)))
    return earlier.merge(slots)
