"""Fills a message's slots from its own words and from the last exchange."""

import datetime as dt
import re
from dataclasses import replace

from chainring.coach.intents import SKILLS
from chainring.coach.language.corpus import load_articles
from chainring.coach.language.features import Message
from chainring.coach.language.periods import (
    Reference,
    create_day,
)
from chainring.coach.language.slots import Extraction, Slots, extract_slots
from chainring.coach.language.text import normalize_text
from chainring.coach.state import Context
from chainring.dates import ONE_DAY

CONTINUATION = re.compile(
    r"^(?:and|what about|how about|what if|same for|vs|versus|compared|(?:more|less) than)\b"
)
DAY_BEFORE = re.compile(r"\bthe day before(?: that)?$")
MAX_FOLLOW_UP_WORD_COUNT = 8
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
    slots = extract_intent_slots(message.text, intent, today).slots
    if message.request == message.text or not SKILLS[intent].is_report:
        return slots
    if intent in CURRENT_STATE_INTENTS and not NAMED_NIGHT.search(message.text):
        slots = replace(slots, periods=None)
    return slots.merge(extract_intent_slots(message.request, intent, today).slots)


def extract_intent_slots(
    text: str, intent: str, today: dt.date, asked_slot: str | None = None
) -> Extraction:
    skill = SKILLS[intent]
    return extract_slots(
        text,
        Reference(today, skill.tense),
        skill.slot_names,
        asked_slot=asked_slot,
        joins_ranges=intent not in ("move_session", "compare_periods", *NIGHT_WORDS),
    )


def inherit_slots(text: str, intent: str, slots: Slots, context: Context) -> Slots:
    """Fill in what "it", "that" or "and …" refers to."""
    if (implied_slots := _imply_slots(text, intent, slots, context)) is not None:
        return implied_slots
    continues_ride = (
        intent in SINGLE_RIDE_INTENTS
        and context.intent in SINGLE_RIDE_INTENTS
        and "last" not in text
    )
    if not (
        PRONOUN.search(text)
        or CONTINUATION.match(text)
        or intent in ADJUSTMENTS
        or continues_ride
        or (context.intent, intent) == ("skip_session", "move_session")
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
        and (re.search(r"\b(?:it|that)\b", text) or context.intent == "skip_session")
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


def _imply_slots(text: str, intent: str, slots: Slots, context: Context) -> Slots | None:
    """Return the slots for the pairs of intents that share something other than a date."""
    article = load_articles().get(context.intent or "")
    if article and context.date and intent == "plan_ride" and not slots.purpose:
        title_slots = extract_intent_slots(
            normalize_text(article.title), intent, context.date
        ).slots
        return replace(slots, purpose=title_slots.purpose)
    if (
        intent in SIZED_INTENTS
        and context.proposal_id
        and not (slots.periods or slots.duration_s or slots.distance_m)
    ):
        return Slots(context.slots.periods, context.slots.duration_s).merge(slots)
    if intent == "best_ride" and context.intent in ("best_ride", "records"):
        return slots
    if intent == "build_block" and context.intent == "event_readiness":
        return Slots(distance_m=context.slots.distance_m).merge(slots)
    if intent == "zones" and context.intent == "plan_ride" and "zones" not in text:
        return Slots(purpose=context.slots.purpose).merge(slots)
    if not slots.periods and context.slots.periods and DAY_BEFORE.search(text):
        return replace(slots, periods=[create_day(context.slots.periods[0].first_day - ONE_DAY)])
    return None
