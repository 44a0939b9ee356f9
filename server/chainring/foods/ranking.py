"""Scores a food's names against a query."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from chainring.foods.terms import create_term_set, split_phrase
from chainring.foods.types import Food

type QueryTerm = dict[str, float]
"""The terms that one typed word can stand for, each with a weight of at most 1."""

# A name loses little by having one of these in addition to the query's terms.
GENERIC_TERMS = create_term_set(
    "raw cooked fresh plain regular whole boiled roast beef pork fish cheese bread soup cookie"
)
GENERIC_TERM_WEIGHT = 0.2
PARTIAL_ALIAS_WEIGHT = 0.4
EXACT_BONUS = 0.5
ORDER_BONUS = 0.1
HEAD_BONUS = 0.15


@dataclass(frozen=True)
class Match:
    food: Food
    score: float
    precision: float
    """The share of the food's closest name that the query covers."""


def match_food(
    food: Food, phrases: Sequence[str], prior: float, query: Sequence[QueryTerm]
) -> Match | None:
    """Each query term must occur in one and the same phrase, or else in the first phrase."""
    name_terms = split_phrase(phrases[0])
    matches = []
    for index, terms in enumerate(map(split_phrase, phrases)):
        weight = _multiply_weights(query, [*terms, *name_terms])
        if weight and terms:
            precision = _calculate_precision(query, terms)
            bonus = _calculate_bonus(query, terms)
            if bonus >= EXACT_BONUS:
                weight = _multiply_weights(query, terms)
            elif index:
                weight *= PARTIAL_ALIAS_WEIGHT
            matches.append(Match(food, (precision + bonus) * weight + prior, precision))
    return max(matches, key=lambda match: match.score, default=None)


def select_best_matches(matches: Iterable[Match], limit: int) -> list[Match]:
    """Leaves out a food that repeats a better one's name, or an everyday food's USDA source."""
    selected: dict[tuple[str, str | None], Match] = {}
    everyday_macros = set()
    for match in sorted(matches, key=lambda match: (-match.score, match.food.id)):
        food = match.food
        if food.source == "everyday":
            everyday_macros.add(food.per_100g)
        if food.source != "usda" or food.per_100g not in everyday_macros:
            owner = food.id if food.source == "user" else food.brand
            selected.setdefault((food.name.casefold(), owner), match)
    return list(selected.values())[:limit]


def _multiply_weights(query: Sequence[QueryTerm], terms: list[str]) -> float:
    product = 1.0
    for query_term in query:
        product *= max((query_term.get(term, 0) for term in terms), default=0)
    return product


def _calculate_precision(query: Sequence[QueryTerm], terms: list[str]) -> float:
    unmatched = {term for term in terms if not any(term in query_term for query_term in query)}
    matched_count = min(len(set(terms) - unmatched), len(query))
    generic_count = len(unmatched & GENERIC_TERMS)
    return matched_count / (len(set(terms)) - generic_count * (1 - GENERIC_TERM_WEIGHT))


def _calculate_bonus(query: Sequence[QueryTerm], terms: list[str]) -> float:
    if len(terms) == len(query) and _multiply_weights(query, terms):
        is_in_order = all(term in options for term, options in zip(terms, query, strict=True))
        return HEAD_BONUS + EXACT_BONUS + ORDER_BONUS * is_in_order
    return HEAD_BONUS * any(terms[0] in query_term for query_term in query)
