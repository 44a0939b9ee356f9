"""Decides whether a message needs medical care. The risk ignores the intent classifier."""

import re
from dataclasses import dataclass
from typing import get_args

from chainring.coach.language.health_limits import list_exceeded_topics
from chainring.coach.language.lexicon import AMBIGUOUS_TERM, SafetyTopic, list_named_topics
from chainring.coach.language.screening import load_screener, prepare_text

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
# From this risk, a message of an uncertain topic still starts a hold.
MIN_CERTAIN_RISK = 1.2

GENERAL_QUESTION = re.compile(
    r"^(?:what|which|how|why|do|does|can|is|are|any|tips)\b.*\b(?:prevent\w*|avoid\w*|common"
    r"|(?:signs|symptoms|risks?) of|cyclists|riders|athletes|pros|people|in general)\b"
)
OWN_SYMPTOM = re.compile(
    r"\b(?:(?:mine|me|again|this)\b|my (?!volume|training|hours|mileage|riding|rides)"
    r"|i (?:am|have|had|get|got|keep|feel|felt|was|take|took)\b)"
)


@dataclass(frozen=True)
class Assessment:
    """`topic` is None when no safety topic is certain. `risk` then grades the doubt."""

    topic: SafetyTopic | None
    risk: float
    is_general_question: bool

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
    screener = load_screener()
    text = prepare_text(raw_text)
    screening = screener.screen(raw_text)
    # An ambiguous or a spelling-corrected term counts only if the model does not disagree.
    is_doubtful = screening.risk < MIN_RISK_WITH_AMBIGUOUS_TERM
    texts = (
        [AMBIGUOUS_TERM.sub("something", text)]
        if is_doubtful
        else [text, screener.correct_text(text)]
    )
    topics = {topic for each in texts for topic in list_named_topics(each)}
    topics.update(list_exceeded_topics(raw_text, height_cm))
    # "Pain spreading to my jaw" names an injury, but needs the heart's answer.
    if screening.risk >= MIN_TOPIC_RISK and screening.topic_score >= (
        0 if topics else MIN_TOPIC_SCORE
    ):
        topics.add(screening.topic)
    elif screening.risk >= MIN_CERTAIN_RISK and not topics:
        topics.add("heart" if screening.topic == "heart" else "condition")
    topic = next((each for each in get_args(SafetyTopic) if each in topics), None)
    return Assessment(topic, screening.risk, _is_general_question(text))


def _is_general_question(text: str) -> bool:
    return bool(GENERAL_QUESTION.search(text)) and not OWN_SYMPTOM.search(text)
