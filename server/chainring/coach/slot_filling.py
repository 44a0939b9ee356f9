"""Fills a message's slots from its own words and from the last exchange."""

import datetime as dt
import re
from dataclasses import replace

from chainring.coach.intents import SKILLS
from chainring.coach.language.classifier import Prediction
from chainring.coach.language.corpus import load_articles
from chainring.coach.language.features import Message
from chainring.coach.language.periods import (
    Period,
    Reference,
    create_day,
    create_preceding_period,
)
from chainring.coach.language.slots import MAX_BARE_HOURS, Extraction, Slots, extract_slots
from chainring.coach.language.text import normalize_text
from chainring.coach.state import Context
from chainring.dates import ONE_DAY

CONTINUATION = re.compile(r"^(?:and|what about|how about|what if|same for|vs|versus|compared)\b")
PRECEDING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day|night|week|month|1) )?before(?: that)?"
)
FOLLOWING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day |night |week )?after(?: that)?|next day)"
)
DAY_BEFORE = re.compile(r"\bthe day before(?: that)?$")
COMPARED_PERIOD = re.compile(r"(?:and )?(?:compared (?:to|with)|vs|versus|against) ")
BARE_NUMBER = re.compile(
    r"(?:(?:and|what|how|about|if|it|is|was|for|only|just|actually|say|make) )*(\d{1,3}(?:\.\d)?)"
)
MAX_FOLLOW_UP_WORD_COUNT = 8
MIN_SKILL_CHANGE_CONFIDENCE = 0.5
PRONOUN = re.compile(
    r"\b(?:it|that|this (?:ride|session|workout|1)|those|them|instead|add a route"
    r"|which (?:was|1))\b"
)
QUESTION = re.compile(r"^(?:what|how|why|when|who|am|did|is|should|do|does|can you)\b")
# These continue the last exchange even without a pronoun, as in "shorter please".
ADJUSTMENTS = ("shorter", "longer", "easier", "harder")
# A comparison of nights is answered by the measurement's own skill.
NIGHT_WORDS = {
    "sleep": "sleep|slept",
    "hrv": "hrv",
    "resting_hr": "resting|rhr",
    "readiness": "readiness",
}
MIN_TOPIC_CHANGE_CONFIDENCE = 0.7
# In "I rode far on Sunday. How is my HRV?", the date is not that of the answer.
CURRENT_STATE_INTENTS = (*NIGHT_WORDS, "temperature", "blood_oxygen", "fitness", "best_ride")
SINGLE_RIDE_INTENTS = ("ride_detail", "debrief")
# These keep the day and the length of a session that has just been proposed.
SIZED_INTENTS = ("plan_route", "harder", "easier", "fuel_ride")
NAMED_NIGHT = re.compile(r"day night\b")


def extract_message_slots(message: Message, intent: str, today: dt.date) -> Slots:
    """A report takes its slots from the request, and from the preamble only what that lacks."""
    slots = _extract(message.text, intent, today).slots
    if message.request == message.text or not SKILLS[intent].is_report:
        return slots
    if intent in CURRENT_STATE_INTENTS and not NAMED_NIGHT.search(message.text):
        slots = replace(slots, periods=None)
    return slots.merge(_extract(message.request, intent, today).slots)


def _extract(text: str, intent: str, today: dt.date, asked_slot: str | None = None) -> Extraction:
    skill = SKILLS[intent]
    return extract_slots(
        text,
        Reference(today, skill.tense),
        skill.slot_names,
        asked_slot=asked_slot,
        joins_ranges=intent not in ("move_session", "compare_periods", *NIGHT_WORDS),
    )


def continue_exchange(
    text: str, prediction: Prediction, context: Context, today: dt.date
) -> Slots | None:
    """Return the merged slots if `text` answers the coach's question, or only changes a slot."""
    if context.intent not in SKILLS or context.intent is None:
        return None
    period = context.slots.periods[0] if context.slots.periods else create_day(today)
    if PRECEDING_PERIOD.fullmatch(text):
        return replace(context.slots, periods=[create_preceding_period(period, today)])
    if FOLLOWING_PERIOD.fullmatch(text):
        first_day = period.last_day + ONE_DAY
        last_day = first_day + 6 * ONE_DAY if "week" in text else first_day
        return replace(context.slots, periods=[Period(first_day, last_day)])
    if context.intent in CURRENT_STATE_INTENTS:
        text = COMPARED_PERIOD.sub("", text)
    number = None if context.asked_slot else BARE_NUMBER.fullmatch(text)
    if number and context.slots.distance_m:
        # The stored distance has no unit, but one stated in kilometres is a multiple of 100 m.
        text = f"{number[1]} {'miles' if context.slots.distance_m % 100 else 'km'}"
    elif number and context.slots.duration_s:
        is_hours = context.slots.duration_s >= 3600 and float(number[1]) <= MAX_BARE_HOURS
        text = f"{number[1]} {'h' if is_hours else 'min'}"
    extraction = _extract(text, context.intent, today, context.asked_slot)
    slots = extraction.slots
    is_new_request = (
        prediction.label != context.intent and prediction.confidence >= MIN_TOPIC_CHANGE_CONFIDENCE
    )
    is_answer = bool(context.asked_slot and slots.values) and not QUESTION.match(text)
    has_asked_slot = context.asked_slot in slots.values and len(text.split()) <= 6
    # "What if it is 6 hours" continues, but "and my HRV last week" names another skill.
    is_elliptical = (
        bool(slots.values and CONTINUATION.match(text))
        and len(text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
        and (prediction.label not in SKILLS or prediction.confidence < MIN_SKILL_CHANGE_CONFIDENCE)
    )
    if not (extraction.is_fragment or is_elliptical) and not (
        is_answer and (has_asked_slot or not is_new_request)
    ):
        return None
    if context.intent == "move_session" and slots.periods and context.slots.periods:
        slots = replace(slots, periods=[context.slots.periods[0], slots.periods[-1]])
    if context.intent == "build_block" and slots.periods:
        return replace(context.slots.merge(slots), day_count=slots.day_count)
    return context.slots.merge(slots)


def inherit_slots(text: str, intent: str, slots: Slots, context: Context) -> Slots:
    """Fill in what "it", "that" or "and …" refers to."""
    article = load_articles().get(context.intent or "")
    if article and context.date and intent == "plan_ride" and not slots.purpose:
        title_slots = _extract(normalize_text(article.title), intent, context.date).slots
        return replace(slots, purpose=title_slots.purpose)
    if (
        intent in SIZED_INTENTS
        and context.proposal_id
        and not (slots.periods or slots.duration_s or slots.distance_m)
    ):
        return Slots(context.slots.periods, context.slots.duration_s).merge(slots)
    if intent == "zones" and context.intent == "plan_ride" and "zones" not in text:
        return Slots(purpose=context.slots.purpose).merge(slots)
    if not slots.periods and context.slots.periods and DAY_BEFORE.search(text):
        return replace(slots, periods=[create_day(context.slots.periods[0].first_day - ONE_DAY)])
    continues_ride = (
        intent in SINGLE_RIDE_INTENTS
        and context.intent in SINGLE_RIDE_INTENTS
        and "last" not in text
    )
    if not (
        PRONOUN.search(text) or CONTINUATION.match(text) or intent in ADJUSTMENTS or continues_ride
    ):
        return slots
    earlier = context.slots
    is_same_tense = (
        context.intent not in SKILLS or SKILLS[context.intent].tense == SKILLS[intent].tense
    )
    periods = (
        earlier.periods if is_same_tense or context.intent in ("briefing", "feel_tired") else None
    )
    if (
        intent == "move_session"
        and periods
        and len(slots.periods or []) == 1
        and re.search(r"\b(?:it|that)\b", text)
    ):
        return replace(slots, periods=[periods[0], *(slots.periods or [])])
    inherited = Slots(periods=periods and periods[:1])
    if intent in ("plan_route", "fuel_ride", "ride_time", "event_readiness"):
        inherited = replace(inherited, duration_s=earlier.duration_s, distance_m=earlier.distance_m)
    if intent == "compare_periods":
        periods = (
            [*(periods or [])[:1], *(slots.periods or [])]
            if len(slots.periods or []) < 2
            else slots.periods
        )
        return replace(slots, periods=periods or None, metric=slots.metric or earlier.metric)
    return inherited.merge(slots)
