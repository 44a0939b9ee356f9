"""Replaces "it", "that" or "mine" with the topic of the last answer."""

import re

from chainring.coach.intents import TASK_SKILLS
from chainring.coach.language.classifier import Prediction
from chainring.coach.language.corpus import load_articles
from chainring.coach.language.terms import list_content_words
from chainring.coach.language.text import normalize_text

# The "it" of "is it ok to ride" refers to nothing.
PRONOUN = re.compile(r"\b(?:it(?! (?:is )?(?:\w+ ){1,2}to\b)|that|them|they|those|mine)\b")
MAX_WORD_COUNT = 10
MAX_OWN_CONTENT_WORD_COUNT = 2
MIN_TASK_CONFIDENCE = 0.7
TOPICS_BY_INTENT = {
    "ftp": "ftp",
    "hrv": "hrv",
    "resting_hr": "resting heart rate",
    "readiness": "readiness",
    "sleep": "sleep",
    "fitness": "ctl",
    "fatigue": "tsb",
    "temperature": "skin temperature",
    "blood_oxygen": "blood oxygen",
}
# These labels already act on the last exchange.
REFERRING_LABELS = ("why", "more", "affirm", "deny", "another", "thanks", "complaint")
TOPIC_WORDS = re.compile(r"\b(?:mean|improve|raise|increase|mine)\b")


def resolve_pronoun(text: str, prediction: Prediction, last_label: str | None) -> str | None:
    """Return None unless `text` is a short follow-up that names no topic of its own."""
    topic = _get_topic(last_label)
    is_understood = prediction.label in REFERRING_LABELS or (
        prediction.label in TASK_SKILLS and prediction.confidence >= MIN_TASK_CONFIDENCE
    )
    if (
        topic is None
        or not PRONOUN.search(text)
        or len(text.split()) > MAX_WORD_COUNT
        or len(list_content_words(text)) > MAX_OWN_CONTENT_WORD_COUNT
        or (is_understood and not TOPIC_WORDS.search(text))
    ):
        return None
    return PRONOUN.sub(lambda match: f"my {topic}" if match[0] == "mine" else topic, text, count=1)


def _get_topic(label: str | None) -> str | None:
    if article := load_articles().get(label or ""):
        return " ".join(list_content_words(normalize_text(article.title)))
    return TOPICS_BY_INTENT.get(label or "")
