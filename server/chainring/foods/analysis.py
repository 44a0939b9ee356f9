"""Turns a description or a photo into items for the user to confirm."""

from collections.abc import Sequence
from uuid import UUID

from chainring.foods.description.parser import parse_description
from chainring.foods.ranking import Match, select_best_matches
from chainring.foods.search import (
    find_bundled_matches,
    find_product_matches,
    list_user_foods_with_any_term,
)
from chainring.foods.terms import extract_terms
from chainring.foods.types import Analysis, ConfirmedItem
from chainring.media.service import get_media

MATCH_CANDIDATE_COUNT = 25


def analyze_description(user_id: UUID, text: str) -> Analysis:
    user_foods = list_user_foods_with_any_term(user_id, extract_terms(text))
    return parse_description(text, user_foods, _find_matches)


def _find_matches(terms: list[str]) -> list[Match]:
    matches = find_bundled_matches([{term: 1.0} for term in terms], MATCH_CANDIDATE_COUNT)
    # Among so many products, one word alone matches nearly anything.
    if not matches and len(terms) > 1:
        matches = find_product_matches(terms)
    return select_best_matches(matches, MATCH_CANDIDATE_COUNT)


def analyze_photo(user_id: UUID, media_id: UUID) -> Analysis:
    get_media(user_id, media_id)
    return Analysis("unknown", "low")


def remember_meal_photo(user_id: UUID, media_id: UUID, items: Sequence[ConfirmedItem]) -> None:
    """Record what the user confirmed for a photo. The caller commits."""
    get_media(user_id, media_id)
