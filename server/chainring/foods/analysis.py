"""Turns a description or a photo into items for the user to confirm."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from chainring.database import db
from chainring.errors import InvalidFieldsError
from chainring.foods.description.parser import parse_description
from chainring.foods.models import MealPhoto
from chainring.foods.photos.images import open_photo
from chainring.foods.ranking import Match, select_best_matches
from chainring.foods.search import (
    find_bundled_matches,
    find_product_matches,
    list_user_foods_with_any_term,
)
from chainring.foods.tasks import embed_meal_photos
from chainring.foods.terms import extract_terms
from chainring.foods.types import Analysis, ConfirmedItem
from chainring.jobs import enqueue_after_commit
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
    media = get_media(user_id, media_id)
    if not media.content_type.startswith("image/"):
        raise InvalidFieldsError({"mediaId": [f"must be an image, got {media.content_type}"]})
    # Imported here, because OpenCV and ONNX Runtime would slow down the start of every process.
    from chainring.foods.photos.recognition import recognize_photo

    return recognize_photo(user_id, open_photo(media))


def remember_meal_photo(user_id: UUID, media_id: UUID, items: Sequence[ConfirmedItem]) -> None:
    """Record what the user confirmed for a photo, or replace that. The caller commits."""
    if get_media(user_id, media_id).content_type.startswith("image/"):
        stored_items = [asdict(item) for item in items if item.grams > 0]
        db.session.merge(MealPhoto(media_id=media_id, user_id=user_id, items=stored_items))
        enqueue_after_commit(embed_meal_photos)
