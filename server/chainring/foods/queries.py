"""Interprets what was typed into the search field."""

from collections.abc import Iterator

from chainring.foods.catalog import get_everyday_lexicon
from chainring.foods.description.amounts import UNITS
from chainring.foods.ranking import QueryTerm
from chainring.foods.spelling import complete_word, correct_word, is_known_word
from chainring.foods.terms import DESCRIPTOR_TERMS, create_phrase, extract_terms, split_words

MAX_QUERY_TERM_COUNT = 8
COMPLETION_WEIGHT = 0.8
KNOWN_WORD_COMPLETION_WEIGHT = 0.62
EVERYDAY_WORD_COMPLETION_WEIGHT = 0.25
OPTIONAL_TERMS = DESCRIPTOR_TERMS | set(UNITS)


def split_query(text: str) -> list[str]:
    """Return the words that name the food, without a leading amount such as "2 slices of"."""
    words = split_words(text)
    if "of" in words[1:-1] and create_phrase(words[words.index("of", 1) - 1]) in UNITS:
        words = words[words.index("of", 1) + 1 :]
    return [word for word in words if extract_terms(word)][:MAX_QUERY_TERM_COUNT]


def interpret_words(words: list[str]) -> list[QueryTerm]:
    """The first entry of each query term is the word itself, its completion or its correction."""
    *complete_words, last_word = words
    completions = [terms[0] for word in complete_word(last_word) if (terms := extract_terms(word))]
    is_incomplete = bool(completions) and not is_known_word(last_word)
    corrected = " ".join(
        part for word in (complete_words if is_incomplete else words) for part in correct_word(word)
    )
    query = [{term: 1.0} for term in extract_terms(corrected)]
    if is_incomplete or not query:
        query.append({} if completions else {last_word: 1.0})
    weight = COMPLETION_WEIGHT if is_incomplete else _get_longer_word_weight(last_word)
    for index, term in enumerate(completions):
        query[-1].setdefault(term, weight - index / 100)
    return query


def _get_longer_word_weight(word: str) -> float:
    """ "Chick" probably starts "chicken", but "egg" seldom starts "eggplant"."""
    return (
        EVERYDAY_WORD_COMPLETION_WEIGHT
        if create_phrase(word) in get_everyday_lexicon()
        else KNOWN_WORD_COMPLETION_WEIGHT
    )


def relax_query(query: list[QueryTerm]) -> Iterator[list[QueryTerm]]:
    """Leave out descriptors and units, then words from the left, since the last names the food."""
    optional = [term for term in query if next(iter(term)) in OPTIONAL_TERMS]
    essential = [term for term in query if term not in optional]
    if len(optional) > 1:
        yield [term for term in query if term is not optional[0]]
    if optional:
        yield essential
    known = [term for term in essential if is_known_word(next(iter(term)))]
    for start in range(len(known) == len(essential), len(known)):
        yield known[start:]
