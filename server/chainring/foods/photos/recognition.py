"""Tries a photo as a known barcode, a nutrition label, an unknown barcode, and then a plate."""

from typing import Any
from uuid import UUID

import numpy as np
from PIL import Image
from sqlalchemy import select

from chainring.database import db
from chainring.foods.models import MealPhoto
from chainring.foods.photos.classifier import classify_image
from chainring.foods.photos.label_photos import read_label
from chainring.foods.photos.ocr import read_barcode
from chainring.foods.photos.plates import PastMeal, analyze_plate
from chainring.foods.service import find_food_by_barcode
from chainring.foods.types import (
    DEFAULT_PORTION,
    Analysis,
    AnalyzedItem,
    Confidence,
    Food,
    LabelReading,
    Macros,
    Portion,
    create_usual_item,
)

PAST_MEAL_COUNT = 500
LABEL_FOOD_NAME = "Packaged food"


def recognize_photo(user_id: UUID, image: Image.Image) -> Analysis:
    barcode = read_barcode(image)
    if barcode and (food := find_food_by_barcode(user_id, barcode)):
        return Analysis("barcode", "high", [create_usual_item(food, "high")], barcode=barcode)
    if label := read_label(image):
        return _analyze_label(label, barcode)
    if barcode:
        return Analysis("barcode", "low", barcode=barcode)
    return analyze_plate(classify_image(image), _list_past_meals(user_id))


def _analyze_label(label: LabelReading, barcode: str | None) -> Analysis:
    """A serving of unknown weight counts as 100 g, which keeps its printed values intact."""
    has_weight = label.basis == "100g" or label.serving_grams is not None
    confidence: Confidence = (
        "low" if not label.is_consistent else "high" if has_weight else "medium"
    )
    items = []
    if label.macros:
        portion = Portion("serving", label.serving_grams or DEFAULT_PORTION.grams)
        per_100g = label.macros.scale(1 if label.basis == "100g" else 100 / portion.grams)
        food = Food("photo:label", "photo", LABEL_FOOD_NAME, per_100g, (portion,), barcode=barcode)
        items.append(create_usual_item(food, confidence))
    return Analysis("label", confidence, items, barcode=barcode, label=label)


def _list_past_meals(user_id: UUID) -> list[PastMeal]:
    rows = db.session.scalars(
        select(MealPhoto)
        .filter_by(user_id=user_id)
        .order_by(MealPhoto.confirmed_at.desc())
        .limit(PAST_MEAL_COUNT)
    )
    return [
        PastMeal(np.frombuffer(row.embedding, np.float16), list(map(_create_past_item, row.items)))
        for row in rows
        if row.embedding and row.items
    ]


def _create_past_item(item: dict[str, Any]) -> AnalyzedItem:
    per_100g = Macros(**item["macros"]).scale(100 / item["grams"])
    portions = (Portion("serving", item["grams"]),)
    food = Food(f"photo:{item['name']}", "photo", item["name"], per_100g, portions)
    return AnalyzedItem(food, item["grams"], "medium")
