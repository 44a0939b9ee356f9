"""Corrects and completes terms from the words of the bundled foods."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from chainring.foods.catalog import get_everyday_entries, read_usda_entries
from chainring.foods.terms import (
    DESCRIPTOR_TERMS,
    SYNONYMS,
    normalize_word,
    singularize_word,
    split_words,
)

EVERYDAY_WEIGHT = 1000
MAX_COMPLETION_COUNT = 12
MIN_LENGTH_FOR_ONE_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 8
REPEATED_LETTER = re.compile(r"(\w)\1+")


@dataclass(frozen=True)
class Vocabulary:
    weights: Counter[str]
    """How often each word occurs. One use in an everyday food outweighs any in USDA's names."""
    words_by_initial: dict[str, list[str]]
    terms: frozenset[str]


@cache
def get_vocabulary() -> Vocabulary:
    weights = Counter(word for entry in read_usda_entries() for word in split_words(entry.names[0]))
    everyday_names = " ".join(name for entry in get_everyday_entries() for name in entry.names)
    for word in (*split_words(everyday_names), *SYNONYMS, *DESCRIPTOR_TERMS):
        weights[word] += EVERYDAY_WEIGHT
    words_by_initial = defaultdict(list)
    for word, _ in weights.most_common():
        words_by_initial[word[0]].append(word)
    terms = frozenset(" ".join(map(normalize_word, weights)).split())
    return Vocabulary(weights, dict(words_by_initial), terms)


def is_known_word(word: str) -> bool:
    return get_vocabulary().terms.issuperset(normalize_word(word).split())


def complete_word(prefix: str) -> list[str]:
    """Return the most common words that start with `prefix`."""
    words = get_vocabulary().words_by_initial.get(prefix[0], [])
    return [word for word in words if word.startswith(prefix)][:MAX_COMPLETION_COUNT]


def correct_word(word: str) -> list[str]:
    """Return the known word or two that `word` was meant to be, or else `word` itself."""
    if is_known_word(word) or not word.isalpha():
        return [word]
    correction = _find_closest_word(word)
    return [correction] if correction else _split_compound(word) or [word]


def _find_closest_word(word: str) -> str | None:
    """Doubled letters are free. The initial is trusted, since "beach" is not "peach"."""
    vocabulary = get_vocabulary()
    candidates = vocabulary.words_by_initial.get(word[0], [])
    matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=3, limit=None)
    ranked = [
        (distance, -vocabulary.weights[candidate], candidate)
        for candidate, _, _ in matches
        if (distance := _count_edits(word, candidate)) <= _get_edit_limit(word, candidate)
    ]
    return min(ranked)[2] if ranked else None


def _count_edits(word: str, candidate: str) -> float:
    without_repeats = OSA.distance(*(REPEATED_LETTER.sub(r"\1", w) for w in (word, candidate)))
    return min(OSA.distance(word, candidate), without_repeats + 0.5)


def _get_edit_limit(word: str, candidate: str) -> float:
    """Short words have many neighbours, so they allow only swapped or doubled letters."""
    is_everyday = get_vocabulary().weights[candidate] >= EVERYDAY_WEIGHT
    if is_everyday and min(len(word), len(candidate)) >= MIN_LENGTH_FOR_TWO_EDITS:
        return 2.5
    if len(candidate) >= MIN_LENGTH_FOR_ONE_EDIT + (0 if is_everyday else 2):
        return 1.5
    if not is_everyday:
        return 0
    return 1 if sorted(word) == sorted(candidate) else 0.5


def _split_compound(word: str) -> list[str] | None:
    weights = get_vocabulary().weights
    for index in range(3, len(word) - 2):
        parts = [word[:index], word[index:]]
        if all(max(weights[p], weights[singularize_word(p)]) >= EVERYDAY_WEIGHT for p in parts):
            return parts
    return None
