"""Reads a follow-up that names no topic, such as "how often?", as being about the last answer."""

import re

from chainring.coach.intents import TASK_SKILLS
from chainring.coach.language.classifier import Prediction
from chainring.coach.language.corpus import load_articles
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.terms import REFERENCE, list_content_words
from chainring.coach.language.text import normalize_text
from chainring.coach.state import Context

# The "it" of "is it ok to ride" refers to nothing.
TOPIC_PRONOUN = re.compile(
    r"\b(?:it(?! (?:is )?(?:\w+ ){1,2}to\b)|that(?! (?:day|week|month))|them|they|those|mine)\b"
)
MAX_WORD_COUNT = 10
MAX_OWN_CONTENT_WORD_COUNT = 2
MIN_TASK_CONFIDENCE = 0.7
TOPICS_BY_INTENT = {
    "ftp": "ftp",
    "hrv": "hrv",
    "resting_hr": "resting heart rate",
    "readiness": "readiness",
    "sleep": "sleep",
    "fitness": "fitness",
    "fatigue": "tsb",
    "temperature": "skin temperature",
    "blood_oxygen": "blood oxygen",
}
TOPICLESS_TEXT = re.compile(
    r"(?:(?:a|about|after|all|an|and|any|are|average|bad|be|before|best|but|can|"
    r"could|day|do|does|each|enough|exactly|fast|soon|"
    r"was|lower|higher|better|worse|more|not|little|short|fine|for|good|hard|high|how|i|is|it|"
    r"kind|long|lot|low|many|me|much|need|normal|of|often|ok|okay|1|per|really|"
    r"right|roughly|should|so|sort|take|that|the|them|then|there|these|they|this|"
    r"those|though|time|times|to|too|type|use|week|what|when|which|why|worried|"
    r"worry|would|you)(?: |$))+"
)
JUDGEMENT = re.compile(
    r"\b(?:is|was) (?:that|it|this) (?:any |too |a )?"
    r"(?:good|bad|ok|okay|fine|normal|lot|enough|much|high|low|all right)\b"
    r"|\b(?:be worried|i worry)"
)
SESSION_INTENTS = ("skip_session", "plan", "missed_session", "should_train")
MOVE_REQUEST = re.compile(
    r"(?:(?:ok|then|just|can|could|i|we|you) )*(?:put|do|make|stick) (?:it|that)"
    r"(?! (?:short|long|eas|hard|\d))"
)
MEANING_QUESTION = re.compile(
    r"(?:and |so )?(?:what does (?:that|this|it) mean\b|what is (?:in |the point of )?(?:it|that)$)"
)
FREE_DAY = re.compile(r"(?:but )?\w*(?:day|morrow) (?:is |would be )?(?:fine|ok|good|free|works)\b")
OPEN_QUESTION = re.compile(
    r"\b(?:how (?:much|many|often|long|hard|fast|soon)|when|which|what (?:kind|sort))"
)
# These labels already act on the last exchange.
REFERRING_LABELS = ("why", "more", "judge", "affirm", "deny", "another", "thanks", "complaint")
TOPIC_WORDS = re.compile(r"\b(?:mean|improve|raise|increase|mine|about|fix)\b")


def classify_bare_follow_up(text: str, context: Context) -> str | None:
    """Return the label that the last exchange implies, or None if `text` has its own topic."""
    if (
        context.intent in SESSION_INTENTS
        and MOVE_REQUEST.match(text)
        and extract_periods(text, REFERENCE)[0]
    ):
        return "move_session"
    if context.intent == "skip_session" and FREE_DAY.match(text):
        return "move_session"
    if context.intent in TASK_SKILLS and MEANING_QUESTION.match(text):
        return "more"
    if context.intent is None or not TOPICLESS_TEXT.fullmatch(text):
        return None
    if JUDGEMENT.search(text):
        return "judge"
    if text.removeprefix("but ").removeprefix("and ").startswith("why"):
        return "why"
    is_question = bool(OPEN_QUESTION.search(text)) and not extract_periods(text, REFERENCE)[0]
    has_details = context.intent == "plan" or context.intent in load_articles()
    return context.intent if is_question and has_details else None


def resolve_pronoun(text: str, prediction: Prediction, last_label: str | None) -> str | None:
    """Return None unless `text` is a short follow-up that names no topic of its own."""
    topic = _get_topic(last_label)
    is_understood = prediction.label in REFERRING_LABELS or (
        prediction.label in TASK_SKILLS
        and prediction.confidence >= MIN_TASK_CONFIDENCE
        and list_content_words(extract_periods(text, REFERENCE)[1])
    )
    if (
        topic is None
        or not TOPIC_PRONOUN.search(text)
        or len(text.split()) > MAX_WORD_COUNT
        or len(list_content_words(text)) > MAX_OWN_CONTENT_WORD_COUNT
        or (is_understood and not TOPIC_WORDS.search(text))
    ):
        return None
    return TOPIC_PRONOUN.sub(
        lambda match: f"my {topic}" if match[0] == "mine" else topic, text, count=1
    )


def _get_topic(label: str | None) -> str | None:
    if article := load_articles().get(label or ""):
        return " ".join(list_content_words(normalize_text(article.title)))
    return TOPICS_BY_INTENT.get(label or "")
