from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from chainring.api.pagination import PageSchema
from chainring.api.schema import BoundedList, Choice, Schema, Text, require_range
from chainring.lights.models import LightMode, LightModel

MAX_NAME_LENGTH = 40
MAX_PRESET_COUNT = 20
DIMMABLE_MODES = ("steady", "flash")


class LightPresetSchema(Schema):
    name = Text(max_length=MAX_NAME_LENGTH, required=True)
    mode = Choice(LightMode, required=True)
    brightness_pct = fields.Integer(
        required=True,
        strict=True,
        allow_none=True,
        validate=require_range(1, 100),
        metadata={"description": "Set for `steady` and `flash`; null for modelA's fixed modes."},
    )

    @validates_schema
    def validate_brightness(self, preset: dict[str, Any], **_: Any) -> None:
        if preset["mode"] in DIMMABLE_MODES and preset["brightness_pct"] is None:
            raise ValidationError(f"must not be null for mode {preset['mode']}", "brightnessPct")


class LightUpdateSchema(Schema):
    model = Choice(LightModel, required=True)
    ble_id = Text(max_length=100, required=True)
    name = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    presets = BoundedList(
        fields.Nested(LightPresetSchema), max_length=MAX_PRESET_COUNT, required=True
    )
    ride_mode = fields.Boolean(required=True)
    day_preset = Text(max_length=MAX_NAME_LENGTH, load_default=None)
    night_preset = Text(max_length=MAX_NAME_LENGTH, load_default=None)

    @validates_schema
    def validate_presets(self, light: dict[str, Any], **_: Any) -> None:
        names = [preset["name"] for preset in light["presets"]]
        if len(set(names)) < len(names):
            raise ValidationError("must have unique names", "presets")
        for preset in light["presets"]:
            if light["model"] == "modelB" and preset["mode"] not in DIMMABLE_MODES:
                raise ValidationError(f"modelB has no mode {preset['mode']}", "presets")
        for attribute, key in (("day_preset", "dayPreset"), ("night_preset", "nightPreset")):
            if light[attribute] not in (None, *names):
                raise ValidationError(f"must name a preset, got {light[attribute]!r}", key)


class LightSchema(Schema):
    id = fields.UUID(required=True)
    model = Choice(LightModel, required=True)
    ble_id = fields.String(required=True)
    name = fields.String(required=True, allow_none=True)
    presets = fields.List(fields.Nested(LightPresetSchema), required=True)
    ride_mode = fields.Boolean(required=True)
    day_preset = fields.String(required=True, allow_none=True)
    night_preset = fields.String(required=True, allow_none=True)


class LightListSchema(PageSchema):
    items = fields.List(fields.Nested(LightSchema), required=True)
