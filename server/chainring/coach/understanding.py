"""Decides what a message means in the light of the last exchange."""

import datetime as dt
import re
from dataclasses import dataclass, replace

from chainring.coach.continuation import continue_exchange
from chainring.coach.follow_ups import classify_bare_follow_up, resolve_pronoun
from chainring.coach.intents import SKILLS, TASK_SKILLS
from chainring.coach.language.classifier import MIN_CONFIDENCE, Prediction, load_classifier
from chainring.coach.language.clauses import split_requests
from chainring.coach.language.corpus import SAFETY_PREFIX, Advice, load_articles
from chainring.coach.language.features import Message
from chainring.coach.language.lexicon import remove_denied_symptoms
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import Reference
from chainring.coach.language.safety import Assessment, assess_message
from chainring.coach.language.slots import Slots
from chainring.coach.language.terms import list_groups
from chainring.coach.slot_filling import (
    CONTINUATION,
    MAX_FOLLOW_UP_WORD_COUNT,
    MIN_TOPIC_CHANGE_CONFIDENCE,
    NIGHT_WORDS,
    PRONOUN,
    QUESTION,
    extract_message_slots,
    inherit_slots,
)
from chainring.coach.state import Context

UNCLEAR = "unclear"
# The message may need medical care, but no safety topic is certain.
REFERRAL = "referral"
# Asks about the rider's own history or changes a dated session, so no article answers it.
PERSONAL_REQUEST = re.compile(
    r"^(?:did i|was i|was my|have i (?!to\b))|\bi have (?:ever )?(?:done|ridden|hit)\b"
    r"|^(?:make|turn|change) (?:today|tomorrow|this week|next week)"
)
SESSION_REQUEST = re.compile(
    r"^(?:i )?(?:need|want|fancy|give me) an? (?:\S+ ){0,3}(?:ride|spin|session|workout)\b"
    r"|^an hour (?:of|on|in) (?!.*\b(?:is|enough|equal|worth)\b)"
    r"|\b(?:make|build|write) (?:me )?a plan\b"
    r"|^(?:vo2|sweet spot|threshold|tempo|endurance|zone \d)(?: \w+){0,3}? \d+ ?(?:h|min)\w*$"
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
EXPLANATION = re.compile(r"\b(?:explain\w*|mean\w*|defin\w+|about|what|why|how|understand|does)\b")
NAMED_FOOD = re.compile(r"^(?:and|what about|how about) (?!my\b|last\b|the last\b|this\b)")
# A wrong "recovered" would lift a safety hold.
MIN_RECOVERY_CONFIDENCE = 0.6
NON_QUESTION_LABELS = ("affirm", "deny", "thanks", "goodbye", "celebrate", "recovered")
PAST_QUESTION = re.compile(r"(?:(?:which|what|when|why|how)(?: \w+){0,2}? )?(?:was|were|did) ")
PAST_RIDE_INTENTS = ("ride_totals", "ride_detail", "best_ride")
MAX_GREETING_WORD_COUNT = 7
MIN_PART_CONFIDENCE = 0.5
# Within this margin, the reply has both a metric's explanation and the rider's own value.
MAX_SAME_METRIC_MARGIN = 0.25
METRIC_ARTICLES = [(intent, article) for article, intent in METRIC_INTENTS.items()]
GENERIC_QUESTION = re.compile(
    r"(?:any (?:\w+ )?(?:tips|advice|ideas?|thoughts|suggestions)|what (?:should|can|do) i do"
    r"|what do you (?:think|suggest|recommend)|is (?:that|it|this) \w+|can you (?:help|check))"
    r"(?: about (?:it|that))?"
)
# As a second request, these share the date of the first.
DATED_INTENTS = ("ride_totals", "ride_detail", "zone_time", "intake", "fuel_target", "fuel_ride")


@dataclass(frozen=True)
class Interpretation:
    """`label` is an intent, an article, a safety topic, REFERRAL or UNCLEAR."""

    label: str
    raw_text: str
    text: str
    slots: Slots
    prediction: Prediction
    assessment: Assessment
    # A second request in the message, or the other reading of a question about a metric.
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
    is_same_metric = (label, other_label) in (*METRIC_INTENTS.items(), *METRIC_ARTICLES)
    if label == whole.label and is_same_metric and score - other_score < MAX_SAME_METRIC_MARGIN:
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
    prediction = classifier.predict(message, _list_excluded_labels(message))
    continued_slots = None if forced_label else continue_exchange(text, prediction, context, today)
    if not continued_slots and (resolved_text := resolve_pronoun(text, prediction, context.intent)):
        message = Message(resolved_text, resolved_text)
        prediction = classifier.predict(message, NON_QUESTION_LABELS)
    continued_intent = context.intent if continued_slots else None
    label = (
        forced_label
        or continued_intent
        or classify_bare_follow_up(text, context)
        or _choose_label(message, prediction, context, today)
    )
    slots = Slots()
    if safety_label := _choose_safety_label(assessment, label, prediction.confidence):
        label = safety_label
    elif continued_slots:
        slots = continued_slots
    elif label in SKILLS:
        slots = inherit_slots(text, label, extract_message_slots(message, label, today), context)
    return Interpretation(label, raw_text, text, slots, prediction, assessment)


def _list_excluded_labels(message: Message) -> list[str]:
    """A question accepts no proposal, and one about the past changes no plan."""
    labels = list(NON_QUESTION_LABELS) if QUESTION.match(message.text) else []
    if len(message.text.split()) > MAX_GREETING_WORD_COUNT:
        labels.append("greeting")
    if PAST_QUESTION.match(message.request):
        labels += [
            label
            for label, skill in SKILLS.items()
            if skill.tense == "future" and not skill.is_report
        ]
    return labels


def _choose_safety_label(
    assessment: Assessment, ordinary_label: str, confidence: float
) -> str | None:
    if assessment.topic:
        return SAFETY_PREFIX + assessment.topic
    # The reply to an unclear message has the referral's advice, and offers the nearest questions.
    if ordinary_label == UNCLEAR:
        return None
    gives_advice = get_advice(ordinary_label) is not None
    is_referred = assessment.needs_referral(gives_advice=gives_advice, confidence=confidence)
    return REFERRAL if is_referred else None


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
    is_food_name = NAMED_FOOD.match(text) or "food_item" in list_groups(text)
    if context.intent == "food_facts" and is_food_name and (not is_sure or len(text.split()) <= 2):
        return "food_facts"
    if prediction.confidence < MIN_CONFIDENCE:
        return UNCLEAR
    if prediction.label == "recovered" and prediction.confidence < MIN_RECOVERY_CONFIDENCE:
        return UNCLEAR
    is_personal = SESSION_REQUEST.search(text) or (
        not is_sure and _is_personal_request(text, today)
    )
    if prediction.label not in SKILLS and is_personal:
        return next((each for each in prediction.scores if each in TASK_SKILLS), prediction.label)
    if prediction.label in METRIC_INTENTS and _asks_for_value(message.request, context):
        return METRIC_INTENTS[prediction.label]
    if prediction.label in PAST_RIDE_INTENTS and _is_about_future(message.request, today):
        return "plan"
    if prediction.label != "compare_periods":
        return prediction.label
    named_intents = (intent for intent, words in NIGHT_WORDS.items() if re.search(words, text))
    is_about_nights = context.intent in NIGHT_WORDS and PRONOUN.search(text)
    return next(named_intents, str(context.intent) if is_about_nights else prediction.label)


def _is_about_future(text: str, today: dt.date) -> bool:
    periods, _ = extract_periods(text, Reference(today, "past"))
    return bool(periods) and all(period.first_day > today for period in periods)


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
