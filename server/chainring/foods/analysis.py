"""Turns a description or a photo into items for the user to confirm."""

from collections.abc import Sequence
from uuid import UUID

from chainring.foods.search import search_foods
from chainring.foods.types import Analysis, ConfirmedItem, create_usual_item
from chainring.media.service import get_media


def analyze_description(user_id: UUID, text: str) -> Analysis:
    items = [create_usual_item(food, "low") for food in search_foods(user_id, text, 1)]
    return Analysis("description", "low", items, unmatched=[] if items else [text])


def analyze_photo(user_id: UUID, media_id: UUID) -> Analysis:
    get_media(user_id, media_id)
    return Analysis("unknown", "low")


def remember_meal_photo(user_id: UUID, media_id: UUID, items: Sequence[ConfirmedItem]) -> None:
    """Record what the user confirmed for a photo. The caller commits."""
    get_media(user_id, media_id)
