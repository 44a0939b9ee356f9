from dataclasses import asdict
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from chainring.api.pagination import PageSchema
from chainring.api.schema import (
    BoundedList,
    Choice,
    Instant,
    LocalDate,
    Schema,
    Text,
    require_range,
)
from chainring.foods.schemas import (
    MAX_DESCRIPTION_LENGTH,
    MAX_KCAL_PER_100G,
    MacrosSchema,
    PortionSchema,
)
from chainring.foods.types import MAX_ITEM_GRAMS
from chainring.nutrition.models import MealSource

MAX_ITEM_COUNT = 50
MAX_ITEM_KCAL = MAX_KCAL_PER_100G * MAX_ITEM_GRAMS // 100
MAX_ITEM_NAME_LENGTH = 200
MAX_ITEM_PORTION_COUNT = 10
MAX_DAY_COUNT = 31
GRAMS_RANGE = require_range(0, MAX_ITEM_GRAMS)


class ItemMacrosSchema(Schema):
    kcal = fields.Float(required=True, validate=require_range(0, MAX_ITEM_KCAL))
    carb_g = fields.Float(required=True, validate=GRAMS_RANGE)
    protein_g = fields.Float(required=True, validate=GRAMS_RANGE)
    fat_g = fields.Float(required=True, validate=GRAMS_RANGE)


class MealItemSchema(ItemMacrosSchema):
    name = Text(required=True, max_length=MAX_ITEM_NAME_LENGTH)
    grams = fields.Float(required=True, validate=GRAMS_RANGE)
    per_100g = fields.Nested(
        ItemMacrosSchema,
        allow_none=True,
        metadata={"description": "Lets a client change the amount, even from 0 g."},
    )
    portions = BoundedList(fields.Nested(PortionSchema), max_length=MAX_ITEM_PORTION_COUNT)
    portion_label = Text(
        allow_none=True,
        max_length=80,
        metadata={"description": "The portion that the amount is shown in; null for a weight."},
    )

    @post_load
    def create_item(self, data: dict[str, Any], **options: Any) -> dict[str, Any]:
        portions = [asdict(portion) for portion in data.get("portions", [])]
        return {"per_100g": None, "portion_label": None, **data, "portions": portions}


def _create_items_field() -> BoundedList:
    field = BoundedList(fields.Nested(MealItemSchema), max_length=MAX_ITEM_COUNT, required=True)
    field.validators.append(validate.Length(min=1, error="must have at least one item"))
    return field


class MealUploadSchema(Schema):
    ts = Instant(required=True)
    source = Choice(MealSource, required=True)
    photo_ref = fields.UUID(allow_none=True, metadata={"description": "The id of a media file."})
    items = _create_items_field()


class MealSchema(MealUploadSchema):
    id = fields.UUID(required=True)
    local_date = LocalDate(required=True)


class MealPageSchema(PageSchema):
    items = fields.List(fields.Nested(MealSchema), required=True)


class RecentsSchema(Schema):
    meals = fields.List(fields.Nested(MealSchema), required=True)
    foods = fields.List(fields.Nested(MealItemSchema), required=True)


class SavedMealUploadSchema(Schema):
    name = Text(required=True, max_length=80)
    items = _create_items_field()


class SavedMealSchema(SavedMealUploadSchema):
    id = fields.UUID(required=True)


class SavedMealPageSchema(PageSchema):
    items = fields.List(fields.Nested(SavedMealSchema), required=True)


class AnalysisRequestSchema(Schema):
    text = Text(max_length=MAX_DESCRIPTION_LENGTH)
    media_id = fields.UUID()

    @validates_schema
    def validate_single_input(self, data: dict[str, Any], **options: Any) -> None:
        if len(data) != 1:
            raise ValidationError("exactly one of text and mediaId is required", "text")


class RideFuelSchema(Schema):
    duration_s = fields.Integer(required=True)
    carb_g_per_hour = fields.Integer(required=True)
    carb_g = fields.Integer(required=True)
    needs_fructose = fields.Boolean(required=True)


class FuelTargetSchema(MacrosSchema):
    date = LocalDate(required=True)
    weight_kg = fields.Float(required=True)
    base_kcal = fields.Integer(required=True)
    carb_g_per_kg = fields.Float(required=True)
    completed_kj = fields.Integer(required=True)
    completed_tss = fields.Integer(required=True)
    planned_kj = fields.Integer(required=True)
    planned_tss = fields.Integer(required=True)
    ride_fuel = fields.Nested(RideFuelSchema, required=True, allow_none=True)


class FuelDaySchema(Schema):
    date = LocalDate(required=True)
    target = fields.Nested(FuelTargetSchema, required=True)
    eaten = fields.Nested(MacrosSchema, required=True)
    meals = fields.List(fields.Nested(MealSchema), required=True)


class FuelDayPageSchema(PageSchema):
    items = fields.List(fields.Nested(FuelDaySchema), required=True)


class FuelDayQuerySchema(Schema):
    first_day = LocalDate(required=True, data_key="from")
    last_day = LocalDate(required=True, data_key="to")

    @validates_schema
    def validate_day_count(self, data: dict[str, Any], **options: Any) -> None:
        day_count = (data["last_day"] - data["first_day"]).days + 1
        if not 1 <= day_count <= MAX_DAY_COUNT:
            raise ValidationError(f"must span 1 to {MAX_DAY_COUNT} days, got {day_count}", "to")
