"""Decides what a message means in the light of the last exchange."""

import datetime as dt
import re
from dataclasses import dataclass, replace

from chainring.coach.intents import SKILLS
from chainring.coach.language.classifier import MIN_CONFIDENCE, Prediction, load_classifier
from chainring.coach.language.corpus import SAFETY_PREFIX, Advice, load_articles
from chainring.coach.language.lexicon import remove_denied_symptoms
from chainring.coach.language.periods import (
    Reference,
    create_day,
    create_preceding_period,
    extract_periods,
)
from chainring.coach.language.safety import Assessment, assess_message
from chainring.coach.language.slots import MAX_BARE_HOURS, Extraction, Slots, extract_slots
from chainring.coach.state import Context
from chainring.dates import ONE_DAY

UNCLEAR = "unclear"
# The message may need medical care, but no safety topic is certain.
REFERRAL = "referral"
CONTINUATION = re.compile(r"^(?:and|what about|how about|what if|same for)\b")
PRECEDING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day|night|week|month|1) )?before(?: that)?"
)
FOLLOWING_DAY = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day |night )?after(?: that)?|next day)"
)
BARE_NUMBER = re.compile(
    r"(?:(?:and|what|how|about|if|it|is|was|for|only|just|actually|say) )*(\d{1,3}(?:\.\d)?)"
)
# Asks about the rider's own history or changes a dated session, so no article answers it.
PERSONAL_REQUEST = re.compile(
    r"^(?:did i|was i|was my|have i (?!to\b))|\bi have (?:ever )?(?:done|ridden|hit)\b"
    r"|^(?:make|turn|change) (?:today|tomorrow|this week|next week)"
)
# A greeting before a question would outweigh it.
SALUTATION = re.compile(r"^(?:hi|hey|hello|hiya|yo)(?: there| coach)* (?=\S+ \S+ \S+ )")
# The skill that reports the rider's own value of the metric that an article explains.
METRIC_INTENTS = {
    "article.tss": "ride_totals",
    "article.ctl": "fitness",
    "article.tsb": "fatigue",
    "article.hrv": "hrv",
    "article.resting_hr": "resting_hr",
    "article.readiness": "readiness",
    "article.sleep_score": "sleep",
    "article.power_zones": "zones",
}
MAX_FOLLOW_UP_WORD_COUNT = 8
MIN_SKILL_CHANGE_CONFIDENCE = 0.5
PRONOUN = re.compile(
    r"\b(?:it|that|this (?:ride|session|workout|1)|those|them|instead|add a route)\b"
)
QUESTION = re.compile(r"^(?:what|how|why|when|who|am|did|is|should|do|does|can you)\b")
EXPLANATION = re.compile(r"\b(?:explain\w*|mean\w*|defin\w+|about|what|why|how|understand|does)\b")
# These continue the last exchange even without a pronoun, as in "shorter please".
ADJUSTMENTS = ("shorter", "longer", "easier", "harder")
# A comparison of nights is answered by the measurement's own skill.
NIGHT_WORDS = {
    "sleep": "sleep|slept",
    "hrv": "hrv",
    "resting_hr": "resting|rhr",
    "readiness": "readiness",
}
NAMED_FOOD = re.compile(r"^(?:and|what about|how about) (?!my\b|last\b|the last\b|this\b)")
MIN_TOPIC_CHANGE_CONFIDENCE = 0.7
# A wrong "recovered" would lift a safety hold.
MIN_RECOVERY_CONFIDENCE = 0.6


@dataclass(frozen=True)
class Interpretation:
    """`label` is an intent, an article, a safety topic, REFERRAL or UNCLEAR."""

    label: str
    text: str
    slots: Slots
    prediction: Prediction
    assessment: Assessment


def interpret_message(
    raw_text: str, context: Context, today: dt.date, height_cm: float | None = None
) -> Interpretation:
    classifier = load_classifier()
    text = SALUTATION.sub("", remove_denied_symptoms(classifier.correct_text(raw_text)))
    prediction = classifier.predict(text)
    continued_slots = _continue_exchange(text, prediction, context, today)
    continued_intent = context.intent if continued_slots else None
    label = continued_intent or _choose_label(text, prediction, context, today)
    assessment = assess_message(raw_text, height_cm)
    if safety_label := _choose_safety_label(assessment, label):
        return Interpretation(safety_label, text, Slots(), prediction, assessment)
    if continued_slots:
        return Interpretation(label, text, continued_slots, prediction, assessment)
    if label not in SKILLS:
        return Interpretation(label, text, Slots(), prediction, assessment)
    slots = _inherit_slots(text, label, _extract(text, label, today).slots, context)
    return Interpretation(label, text, slots, prediction, assessment)


def _choose_safety_label(assessment: Assessment, ordinary_label: str) -> str | None:
    if assessment.topic:
        return SAFETY_PREFIX + assessment.topic
    gives_advice = get_advice(ordinary_label) is not None
    return REFERRAL if assessment.needs_referral(gives_advice=gives_advice) else None


def get_advice(label: str) -> Advice | None:
    """Return what the answer to `label` advises, if a safety concern must withhold it."""
    if article := load_articles().get(label):
        return article.advises
    return "workout" if label in SKILLS and SKILLS[label].advises_workout else None


def _choose_label(text: str, prediction: Prediction, context: Context, today: dt.date) -> str:
    is_sure = prediction.confidence >= MIN_TOPIC_CHANGE_CONFIDENCE
    if context.intent == "food_facts" and NAMED_FOOD.match(text) and not is_sure:
        return "food_facts"
    if prediction.confidence < MIN_CONFIDENCE:
        return UNCLEAR
    if prediction.label == "recovered" and prediction.confidence < MIN_RECOVERY_CONFIDENCE:
        return UNCLEAR
    if prediction.label not in SKILLS and _is_personal_request(text, today):
        return next((label for label in prediction.scores if label in SKILLS), prediction.label)
    if prediction.label in METRIC_INTENTS and _asks_for_value(text, context):
        return METRIC_INTENTS[prediction.label]
    if prediction.label != "compare_periods":
        return prediction.label
    named_intents = (intent for intent, words in NIGHT_WORDS.items() if re.search(words, text))
    is_about_nights = context.intent in NIGHT_WORDS and PRONOUN.search(text)
    return next(named_intents, str(context.intent) if is_about_nights else prediction.label)


def _is_personal_request(text: str, today: dt.date) -> bool:
    """A short message with a date, such as "an hour of zone 2 tomorrow", asks for no article."""
    periods, _ = extract_periods(text, Reference(today, "future"))
    is_dated = (
        bool(periods)
        and len(text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
        and not EXPLANATION.search(text)
    )
    return is_dated or bool(PERSONAL_REQUEST.search(text))


def _asks_for_value(text: str, context: Context) -> bool:
    """Such as "last weeks tss", or "and resting heart rate" after another of the rider's values."""
    if CONTINUATION.match(text):
        return context.intent in SKILLS
    return not QUESTION.match(text) and not EXPLANATION.search(text)


def _extract(text: str, intent: str, today: dt.date, asked_slot: str | None = None) -> Extraction:
    skill = SKILLS[intent]
    return extract_slots(
        text,
        Reference(today, skill.tense),
        skill.slot_names,
        asked_slot=asked_slot,
        joins_ranges=intent not in ("move_session", "compare_periods", *NIGHT_WORDS),
    )


def _continue_exchange(
    text: str, prediction: Prediction, context: Context, today: dt.date
) -> Slots | None:
    """Return the merged slots if `text` answers the coach's question, or only changes a slot."""
    if context.intent not in SKILLS or context.intent is None:
        return None
    period = context.slots.periods[0] if context.slots.periods else create_day(today)
    if PRECEDING_PERIOD.fullmatch(text):
        return replace(context.slots, periods=[create_preceding_period(period, today)])
    if FOLLOWING_DAY.fullmatch(text):
        return replace(context.slots, periods=[create_day(period.last_day + ONE_DAY)])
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


def _inherit_slots(text: str, intent: str, slots: Slots, context: Context) -> Slots:
    """Fill in what "it", "that" or "and …" refers to."""
    continues_ride = intent == context.intent == "ride_detail" and "last ride" not in text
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
