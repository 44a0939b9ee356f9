from typing import Any

from marshmallow import ValidationError, fields, post_load

from chainring.api.schema import BoundedList, Choice, Schema, Text, require_range
from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode
from chainring.foods.types import (
    MAX_ITEM_GRAMS,
    AnalysisKind,
    Confidence,
    FoodSource,
    LabelBasis,
    Macros,
    Portion,
)

MAX_NAME_LENGTH = 200
MAX_QUERY_LENGTH = 100
MAX_DESCRIPTION_LENGTH = 1000
MAX_PORTION_COUNT = 10
# Pure fat has 900 kcal per 100 g, and a label's rounding can add to that.
MAX_KCAL_PER_100G = 1000


class Barcode(fields.String):
    """Loads as the 14-digit GTIN."""

    def _deserialize(self, value: Any, *args: Any, **options: Any) -> str:
        try:
            return parse_barcode(super()._deserialize(value, *args, **options))[0]
        except InvalidBarcodeError as error:
            raise ValidationError(str(error)) from error


class MacrosSchema(Schema):
    kcal = fields.Float(required=True)
    carb_g = fields.Float(required=True)
    protein_g = fields.Float(required=True)
    fat_g = fields.Float(required=True)


class MacrosPer100gSchema(Schema):
    kcal = fields.Float(required=True, validate=require_range(0, MAX_KCAL_PER_100G))
    carb_g = fields.Float(required=True, validate=require_range(0, 100))
    protein_g = fields.Float(required=True, validate=require_range(0, 100))
    fat_g = fields.Float(required=True, validate=require_range(0, 100))

    @post_load
    def create_macros(self, data: dict[str, float], **options: Any) -> Macros:
        return Macros(**data)


class PortionSchema(Schema):
    label = Text(required=True, max_length=80, metadata={"description": "Singular, no number."})
    grams = fields.Float(required=True, validate=require_range(0.1, MAX_ITEM_GRAMS))

    @post_load
    def create_portion(self, data: dict[str, Any], **options: Any) -> Portion:
        return Portion(**data)


class FoodSchema(Schema):
    id = fields.String(required=True)
    source = Choice(FoodSource, required=True)
    name = fields.String(required=True)
    brand = fields.String(required=True, allow_none=True)
    barcode = fields.String(required=True, allow_none=True)
    per_100g = fields.Nested(MacrosPer100gSchema, required=True)
    portions = fields.List(
        fields.Nested(PortionSchema),
        required=True,
        metadata={"description": "Never empty. The usual portion is first."},
    )


class FoodListSchema(Schema):
    items = fields.List(fields.Nested(FoodSchema), required=True)


class FoodSearchSchema(Schema):
    query = Text(required=True, data_key="q", max_length=MAX_QUERY_LENGTH)
    limit = fields.Integer(load_default=25, validate=require_range(1, 50))


class UserFoodSchema(Schema):
    name = Text(required=True, max_length=MAX_NAME_LENGTH)
    brand = Text(load_default=None, min_length=0, max_length=MAX_NAME_LENGTH)
    barcode = Barcode(load_default=None, metadata={"maxLength": 14})
    per_100g = fields.Nested(MacrosPer100gSchema, required=True)
    portions = BoundedList(
        fields.Nested(PortionSchema), max_length=MAX_PORTION_COUNT, load_default=list
    )


class AnalyzedItemSchema(Schema):
    food = fields.Nested(FoodSchema, required=True)
    name = fields.String(required=True, attribute="food.name")
    grams = fields.Float(required=True)
    kcal = fields.Float(required=True, attribute="macros.kcal")
    carb_g = fields.Float(required=True, attribute="macros.carb_g")
    protein_g = fields.Float(required=True, attribute="macros.protein_g")
    fat_g = fields.Float(required=True, attribute="macros.fat_g")
    portion = fields.Nested(
        PortionSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Null when the amount is a weight."},
    )
    quantity = fields.Float(required=True, allow_none=True, metadata={"description": "Portions."})
    text = fields.String(
        required=True, allow_none=True, metadata={"description": "The words that named the item."}
    )
    confidence = Choice(Confidence, required=True)
    alternatives = fields.List(fields.Nested(FoodSchema), required=True)


class LabelReadingSchema(Schema):
    basis = Choice(LabelBasis, required=True)
    serving_grams = fields.Float(required=True, allow_none=True)
    kcal = fields.Float(required=True, allow_none=True)
    carb_g = fields.Float(required=True, allow_none=True)
    protein_g = fields.Float(required=True, allow_none=True)
    fat_g = fields.Float(required=True, allow_none=True)
    is_consistent = fields.Boolean(
        required=True, metadata={"description": "The energy agrees with the three macros."}
    )


class AnalysisSchema(Schema):
    kind = Choice(AnalysisKind, required=True)
    confidence = Choice(Confidence, required=True)
    items = fields.List(fields.Nested(AnalyzedItemSchema), required=True)
    unmatched = fields.List(
        fields.String(), required=True, metadata={"description": "Words that matched no food."}
    )
    suggestions = fields.List(
        fields.Nested(FoodSchema),
        required=True,
        metadata={"description": "Foods that a plate may show, the most likely first."},
    )
    barcode = fields.String(
        required=True, allow_none=True, metadata={"description": "Read from the photo."}
    )
    label = fields.Nested(LabelReadingSchema, required=True, allow_none=True)
