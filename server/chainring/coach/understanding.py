"""Decides what a message means in the light of the last exchange."""

import datetime as dt
import re
from dataclasses import dataclass, replace

from chainring.coach.intents import SKILLS, TASK_SKILLS
from chainring.coach.language.classifier import MIN_CONFIDENCE, Prediction, load_classifier
from chainring.coach.language.clauses import split_requests
from chainring.coach.language.corpus import SAFETY_PREFIX, Advice, load_articles
from chainring.coach.language.features import Message
from chainring.coach.language.lexicon import remove_denied_symptoms
from chainring.coach.language.periods import (
    Period,
    Reference,
    create_day,
    create_preceding_period,
    extract_periods,
)
from chainring.coach.language.safety import Assessment, assess_message
from chainring.coach.language.slots import MAX_BARE_HOURS, Extraction, Slots, extract_slots
from chainring.coach.language.text import normalize_text
from chainring.coach.pronouns import resolve_pronoun
from chainring.coach.state import Context
from chainring.dates import ONE_DAY

UNCLEAR = "unclear"
# The message may need medical care, but no safety topic is certain.
REFERRAL = "referral"
CONTINUATION = re.compile(r"^(?:and|what about|how about|what if|same for)\b")
PRECEDING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day|night|week|month|1) )?before(?: that)?"
)
FOLLOWING_PERIOD = re.compile(
    r"(?:and )?(?:(?:what|how) about )?(?:the )?(?:(?:day |night |week )?after(?: that)?|next day)"
)
DAY_BEFORE = re.compile(r"\bthe day before(?: that)?$")
COMPARED_PERIOD = re.compile(r"(?:and )?(?:compared (?:to|with)|vs|versus|against) ")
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
    "article.weekly_load": "ride_totals",
    "article.normalized_power": "ride_detail",
    "article.intensity_factor": "ride_detail",
    "article.watts_per_kg": "ftp",
    "article.atl": "fatigue",
    "article.heart_rate_zones": "zones",
    "article.ctl": "fitness",
    "article.ftp": "ftp",
    "article.spo2": "blood_oxygen",
    "article.skin_temperature": "temperature",
    "article.sleep_stages": "sleep",
    "article.fuel_target": "fuel_target",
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
    r"\b(?:it|that|this (?:ride|session|workout|1)|those|them|instead|add a route"
    r"|which (?:was|1))\b"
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
NON_QUESTION_LABELS = ("affirm", "deny", "thanks", "goodbye", "celebrate", "recovered")
MIN_PART_CONFIDENCE = 0.5
# Within this margin, the best label is right only about half of the time.
MAX_TIE_MARGIN = 0.2
# A metric's explanation and the rider's own value go well together.
MAX_SAME_METRIC_MARGIN = 0.45
GENERIC_QUESTION = re.compile(
    r"(?:any (?:\w+ )?(?:tips|advice|ideas?|thoughts|suggestions)|what (?:should|can|do) i do"
    r"|what do you (?:think|suggest|recommend)|is (?:that|it|this) \w+|can you (?:help|check))"
    r"(?: about (?:it|that))?"
)
# In "I rode far on Sunday. How is my HRV?", the date is not that of the answer.
CURRENT_STATE_INTENTS = (*NIGHT_WORDS, "temperature", "blood_oxygen", "fitness", "best_ride")
# As a second request, these share the date of the first.
DATED_INTENTS = ("ride_totals", "ride_detail", "zone_time", "intake", "fuel_target", "fuel_ride")
NAMED_NIGHT = re.compile(r"day night\b")


@dataclass(frozen=True)
class Interpretation:
    """`label` is an intent, an article, a safety topic, REFERRAL or UNCLEAR."""

    label: str
    raw_text: str
    text: str
    slots: Slots
    prediction: Prediction
    assessment: Assessment
    # A second request in the message, or an equally likely reading of it.
    second: "Interpretation | None" = None


def interpret_message(
    raw_text: str, context: Context, today: dt.date, height_cm: float | None = None
) -> Interpretation:
    assessment = assess_message(raw_text, height_cm)
    whole = _interpret_request(raw_text, context, today, assessment)
    if whole.label == REFERRAL or assessment.topic:
        return whole
    if parts := split_requests(raw_text):
        first = _interpret_request(parts[0], context, today, assessment)
        second = _interpret_request(
            parts[1], Context(today, first.label, first.slots), today, assessment
        )
        is_about_first = second.label == "ride_detail" and PRONOUN.search(second.text)
        is_distinct = first.label != second.label and not is_about_first
        if is_distinct and all(map(_is_separate_request, (first, second))):
            if second.label in DATED_INTENTS and not second.slots.periods:
                second = replace(second, slots=replace(second.slots, periods=first.slots.periods))
            return replace(first, second=second)
    (label, score), (other_label, other_score), *_ = whole.prediction.scores.items()
    is_same_metric = other_label == METRIC_INTENTS.get(label) or label == METRIC_INTENTS.get(other_label)
    max_margin = MAX_SAME_METRIC_MARGIN if is_same_metric else MAX_TIE_MARGIN
    is_tie = label == whole.label and score - other_score < max_margin
    is_follow_up = context.intent and PRONOUN.search(whole.text)
    if is_tie and not is_follow_up and is_informational(label) and is_informational(other_label):
        other = _interpret_request(raw_text, context, today, assessment, other_label)
        return replace(whole, second=other) if other.label == other_label else whole
    return whole


def is_informational(label: str) -> bool:
    """Return True if the answer to `label` neither proposes a change nor asks for a slot."""
    return label in load_articles() or (label in SKILLS and SKILLS[label].is_report)


def _is_separate_request(meaning: Interpretation) -> bool:
    """Such as "Any tips?" or "Is that ok?", a part that only repeats the question is not one."""
    is_answerable = meaning.label in load_articles() or meaning.label in TASK_SKILLS
    return (
        is_answerable
        and meaning.prediction.confidence >= MIN_PART_CONFIDENCE
        and not GENERIC_QUESTION.fullmatch(meaning.text)
    )


def _interpret_request(
    raw_text: str,
    context: Context,
    today: dt.date,
    assessment: Assessment,
    forced_label: str | None = None,
) -> Interpretation:
    classifier = load_classifier()
    message = Message._make(
        SALUTATION.sub("", remove_denied_symptoms(each))
        for each in classifier.read_message(raw_text)
    )
    text = message.text
    # "Should I do it?" must never accept a proposal.
    prediction = classifier.predict(message, NON_QUESTION_LABELS if QUESTION.match(text) else ())
    continued_slots = None if forced_label else _continue_exchange(text, prediction, context, today)
    if not continued_slots and (resolved_text := resolve_pronoun(text, prediction, context.intent)):
        prediction = classifier.predict(Message(resolved_text, resolved_text), NON_QUESTION_LABELS)
    continued_intent = context.intent if continued_slots else None
    label = forced_label or continued_intent or _choose_label(message, prediction, context, today)
    slots = Slots()
    if safety_label := _choose_safety_label(assessment, label):
        label = safety_label
    elif continued_slots:
        slots = continued_slots
    elif label in SKILLS:
        slots = _inherit_slots(text, label, _extract_from_message(message, label, today), context)
    return Interpretation(label, raw_text, text, slots, prediction, assessment)


def _extract_from_message(message: Message, intent: str, today: dt.date) -> Slots:
    """A report takes its slots from the request, and from the preamble only what that lacks."""
    slots = _extract(message.text, intent, today).slots
    if message.request == message.text or not SKILLS[intent].is_report:
        return slots
    if intent in CURRENT_STATE_INTENTS and not NAMED_NIGHT.search(message.text):
        slots = replace(slots, periods=None)
    return slots.merge(_extract(message.request, intent, today).slots)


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


def _choose_label(
    message: Message, prediction: Prediction, context: Context, today: dt.date
) -> str:
    text = message.text
    is_sure = prediction.confidence >= MIN_TOPIC_CHANGE_CONFIDENCE
    if context.intent == "food_facts" and NAMED_FOOD.match(text) and not is_sure:
        return "food_facts"
    if prediction.confidence < MIN_CONFIDENCE:
        return UNCLEAR
    if prediction.label == "recovered" and prediction.confidence < MIN_RECOVERY_CONFIDENCE:
        return UNCLEAR
    if prediction.label not in SKILLS and not is_sure and _is_personal_request(text, today):
        return next((label for label in prediction.scores if label in SKILLS), prediction.label)
    if prediction.label in METRIC_INTENTS and _asks_for_value(message.request, context):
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
    is_short = len(text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
    return is_short and not QUESTION.match(text) and not EXPLANATION.search(text)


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


def _inherit_slots(text: str, intent: str, slots: Slots, context: Context) -> Slots:
    """Fill in what "it", "that" or "and …" refers to."""
    article = load_articles().get(context.intent or "")
    if article and context.date and intent == "plan_ride" and not slots.purpose:
        title_slots = _extract(normalize_text(article.title), intent, context.date).slots
        return replace(slots, purpose=title_slots.purpose)
    if not slots.periods and context.slots.periods and DAY_BEFORE.search(text):
        return replace(slots, periods=[create_day(context.slots.periods[0].first_day - ONE_DAY)])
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
