"""Turns normalised text into the terms that the classifier counts."""

import datetime as dt
import re
from collections import defaultdict
from functools import cache, lru_cache
from itertools import combinations, pairwise

from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS

from chainring.coach.language.corpus import load_synonyms, load_word_groups
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import Period, Reference
from chainring.coach.language.text import normalize_text

STOP_WORDS = frozenset(("a", "an", "the", "please", "coach", "really", "actually", "just", "so"))
FUNCTION_WORDS = (ENGLISH_STOP_WORDS | {"did", "does", "got", "way", "best", "good", "want"}) - {
    *("move", "before", "after", "during", "enough", "back", "off", "empty", "thin", "only"),
}
# Any date serves, since only the tense of a period is used.
REFERENCE = Reference(dt.date(2026, 7, 15), "future")
SUFFIX = re.compile(r"(?<=[a-z]{3})(ing|ed|es|e|ly|(?<!s)s)$")
NUMBER = re.compile(r"\b\d[\d.:-]*")
QUANTITIES = {
    "<duration>": re.compile(r"\d (?:h|min)"),
    "<distance>": re.compile(r"\d (?:k|mi\b|mile)"),
}
CHARACTER_GRAM_LENGTHS = (3, 4)
MAX_GROUP_PHRASE_WORD_COUNT = 4
# Several analysers read the same text in turn, so the cache holds a whole training set.
CACHED_TEXT_COUNT = 2**15


def list_content_terms(text: str) -> list[str]:
    return _list_terms(" ".join(list_content_words(text)))


def list_terms_and_pairs(text: str) -> list[str]:
    """A date counts only as its tense and length, so that examples generalise to other dates."""
    date_tags, remaining_text = _tag_dates(text)
    terms = _list_terms(remaining_text)
    return [*terms, *date_tags, *map(" ".join, pairwise(["<start>", *terms]))]


def list_character_grams(text: str) -> list[str]:
    return [gram for word in list_content_words(text) for gram in _list_word_grams(word)]


@lru_cache(CACHED_TEXT_COUNT)
def list_groups(text: str) -> list[str]:
    """Return the word groups, date tags and quantity tags in `text`, sorted."""
    index, stems = _index_word_groups(), list_stems(text)
    groups = {
        group
        for length in range(1, MAX_GROUP_PHRASE_WORD_COUNT + 1)
        for start in range(len(stems) - length + 1)
        for group in index.get(stems[start : start + length], ())
    }
    quantity_tags = (tag for tag, pattern in QUANTITIES.items() if pattern.search(text))
    return sorted({*groups, *quantity_tags, *_tag_dates(text)[0]})


def list_group_pairs(text: str) -> list[str]:
    return list(map(" ".join, combinations(list_groups(text), 2)))


def clear_text_caches() -> None:
    list_groups.cache_clear()
    _tag_dates.cache_clear()


def list_content_words(text: str) -> list[str]:
    return [word for word in text.split() if word not in FUNCTION_WORDS]


def _list_terms(text: str) -> list[str]:
    """Return the stems of the canonical words. All numbers are one term, except a zone's."""
    words = NUMBER.sub("0", text.replace("zone 2", "zone2")).split()
    return [_stem_word(word) for word in words if word not in STOP_WORDS]


def list_stems(text: str) -> tuple[str, ...]:
    return tuple(map(_stem_word, text.replace("zone 2", "zone2").split()))


@lru_cache(CACHED_TEXT_COUNT)
def _stem_word(word: str) -> str:
    return SUFFIX.sub("", load_synonyms().get(word, word))


@lru_cache(CACHED_TEXT_COUNT)
def _list_word_grams(word: str) -> list[str]:
    padded_word = f" {word} "
    return [
        padded_word[start : start + length]
        for length in CHARACTER_GRAM_LENGTHS
        for start in range(len(padded_word) - length + 1)
    ]


@cache
def _index_word_groups() -> dict[tuple[str, ...], set[str]]:
    """Map the stems of each phrase to its groups."""
    index = defaultdict(set)
    for group, phrases in load_word_groups().items():
        for phrase in phrases:
            index[list_stems(normalize_text(phrase))].add(group)
    return index


@lru_cache(CACHED_TEXT_COUNT)
def _tag_dates(text: str) -> tuple[list[str], str]:
    """Return the tags of the periods in `text`, and `text` without them."""
    periods, remaining_text = extract_periods(text, REFERENCE)
    tags = [
        tag
        for period in periods
        for tag in ("<date>", "<day>" if period.day_count == 1 else "<range>", _tag_tense(period))
    ]
    return [*tags, "<dates>"] if len(periods) > 1 else tags, remaining_text


def _tag_tense(period: Period) -> str:
    if period.label == "last night" or period.last_day < REFERENCE.today:
        return "<past>"
    return "<future>" if period.first_day > REFERENCE.today else "<present>"
