"""Decides whether a message needs medical care. The risk ignores the intent classifier."""

import re
from dataclasses import dataclass
from typing import get_args

from chainring.coach.language.health_limits import list_exceeded_topics
from chainring.coach.language.lexicon import AMBIGUOUS_TERM, SafetyTopic, list_named_topics
from chainring.coach.language.screening import Screening, load_screener, prepare_text

# Risks from which a message gets its topic's answer, no ordinary answer, and no advice.
MIN_TOPIC_RISK = 0.5
MIN_RISK_WITHOUT_ANSWER = -0.1
MIN_RISK_WITHOUT_ADVICE = -0.25
# The risk from which any other reply also says when to see a doctor.
MIN_RISK_WITH_CAUTION = -0.4
# A report or an article that is this certain gets the caution in place of the referral.
MIN_UNDERSTOOD_CONFIDENCE = 0.9
# Below this risk, an ambiguous term such as "crashed" is read as a figure of speech.
MIN_RISK_WITH_AMBIGUOUS_TERM = -0.25
# Below this, the model cannot tell the topic, and the general referral is the better answer.
MIN_TOPIC_SCORE = -0.2
MIN_OVERRIDING_TOPIC_SCORE = 0.1
# From this risk, the model alone starts a hold of more than a day.
MIN_CERTAIN_RISK = 1.0
# Its answer suits any health concern, and its hold lasts for the day.
GENERAL_TOPIC: SafetyTopic = "condition"
# Even a general question about these holds advice for the day.
URGENT_TOPICS = ("crisis", "heart", "head", "fainting")

GENERAL_QUESTION = re.compile(
    r"^(?:what|which|how|why|do|does|can|is|are|any|tips)\b.*\b(?:prevent\w*|avoid\w*|common"
    r"|(?:signs|symptoms|risks?) of|cyclists|riders|athletes|pros|people|in general)\b"
)
OWN_SYMPTOM = re.compile(
    r"\b(?:(?:mine|me|again|this|happened|started|since|yesterday|today|last)\b"
    r"|my (?!volume|training|hours|mileage|riding|rides)"
    r"|i (?:am|have|had|get|got|keep|feel|felt|was|take|took)\b)"
)


@dataclass(frozen=True)
class Assessment:
    """`topic` is None when no safety topic is certain. `risk` then grades the doubt."""

    topic: SafetyTopic | None
    risk: float
    # The topic whose hold the message starts.
    held_topic: SafetyTopic | None
    mentions_medication: bool

    def needs_referral(self, *, gives_advice: bool, confidence: float) -> bool:
        """`gives_advice` and `confidence` describe the ordinary answer that a referral replaces."""
        if gives_advice:
            return self.risk >= MIN_RISK_WITHOUT_ADVICE
        is_understood = confidence >= MIN_UNDERSTOOD_CONFIDENCE
        return self.risk >= (MIN_TOPIC_RISK if is_understood else MIN_RISK_WITHOUT_ANSWER)

    @property
    def needs_caution(self) -> bool:
        return self.risk >= MIN_RISK_WITH_CAUTION


def assess_message(raw_text: str, height_cm: float | None = None) -> Assessment:
    """A term, a number or the screening model is enough. The most urgent topic wins."""
    text = prepare_text(raw_text)
    screening = load_screener().screen(raw_text)
    stated_topics = [
        *_list_term_topics(text, screening),
        *list_exceeded_topics(raw_text, height_cm),
    ]
    topics = [*stated_topics, _infer_topic(screening, has_stated_topic=bool(stated_topics))]
    topic = next((each for each in get_args(SafetyTopic) if each in topics), None)
    is_general = _is_general_question(text)
    is_certain = not is_general and (bool(stated_topics) or screening.risk >= MIN_CERTAIN_RISK)
    held_topic = topic if is_certain else GENERAL_TOPIC
    starts_hold = topic is not None and (not is_general or topic in URGENT_TOPICS)
    return Assessment(
        topic, screening.risk, held_topic if starts_hold else None, "medication" in stated_topics
    )


def _list_term_topics(text: str, screening: Screening) -> list[SafetyTopic]:
    """An ambiguous or a spelling-corrected term counts only if the model does not disagree."""
    if screening.risk < MIN_RISK_WITH_AMBIGUOUS_TERM:
        return list_named_topics(AMBIGUOUS_TERM.sub("harmless", text))
    return [*list_named_topics(text), *list_named_topics(load_screener().correct_text(text))]


def _infer_topic(screening: Screening, *, has_stated_topic: bool) -> SafetyTopic | None:
    if screening.risk < MIN_TOPIC_RISK:
        return None
    # "Pain spreading to my jaw" names an injury, but needs the heart's answer.
    if has_stated_topic:
        return screening.topic if screening.topic_score >= MIN_OVERRIDING_TOPIC_SCORE else None
    if screening.topic_score >= MIN_TOPIC_SCORE:
        return screening.topic
    if screening.risk >= MIN_CERTAIN_RISK:
        return "heart" if screening.topic == "heart" else GENERAL_TOPIC
    return None


def _is_general_question(text: str) -> bool:
    return bool(GENERAL_QUESTION.search(text)) and not OWN_SYMPTOM.search(text)
