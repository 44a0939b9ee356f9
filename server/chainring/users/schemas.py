from datetime import UTC, datetime
from functools import cache
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, LocalDate, Schema, Text, require_range
from chainring.users.defaults import MAX_FTP_W, MIN_FTP_W
from chainring.users.models import FoodUnit, Sex, Theme, Units

MIN_BIRTH_YEAR = 1900
FTP_RANGE_W = require_range(MIN_FTP_W, MAX_FTP_W)
WEIGHT_RANGE_KG = require_range(30, 250)

_list_timezones = cache(available_timezones)


def validate_timezone(name: str) -> None:
    if name not in _list_timezones():
        raise ValidationError(f"must be an IANA timezone such as Europe/Zurich, got {name!r}")


def _validate_birth_year(year: int) -> None:
    require_range(MIN_BIRTH_YEAR, datetime.now(UTC).year)(year)


class UserSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    is_onboarded = fields.Boolean(required=True)
    display_name = fields.String(required=True, allow_none=True)
    weight_kg = fields.Float(required=True, allow_none=True)
    height_cm = fields.Float(required=True, allow_none=True)
    birth_year = fields.Integer(required=True, allow_none=True)
    sex = Choice(Sex, required=True, allow_none=True)
    ftp_w = fields.Integer(required=True, allow_none=True)
    max_hr = fields.Integer(required=True, allow_none=True)
    usual_weekly_hours = fields.Float(required=True, allow_none=True)
    bike_kg = fields.Float(required=True)
    cda = fields.Float(required=True)
    crr = fields.Float(required=True)
    units = Choice(Units, required=True)
    food_unit = Choice(FoodUnit, required=True)
    theme = Choice(Theme, required=True)
    timezone = fields.String(required=True)
    ring_id = fields.String(required=True, allow_none=True)
    entitlements = fields.List(fields.String(), required=True)


class UserUpdateSchema(Schema):
    display_name = Text(max_length=80)
    weight_kg = fields.Float(validate=WEIGHT_RANGE_KG)
    height_cm = fields.Float(validate=require_range(100, 250))
    birth_year = fields.Integer(strict=True, validate=_validate_birth_year)
    sex = Choice(Sex)
    ftp_w = fields.Integer(
        strict=True,
        allow_none=True,
        validate=FTP_RANGE_W,
        metadata={"description": "null selects 2.5 W/kg × weightKg."},
    )
    max_hr = fields.Integer(
        strict=True,
        allow_none=True,
        validate=require_range(100, 230),
        metadata={"description": "null selects 208 − 0.7 × age."},
    )
    usual_weekly_hours = fields.Float(allow_none=True, validate=require_range(0, 40))
    bike_kg = fields.Float(validate=require_range(3, 50))
    cda = fields.Float(validate=require_range(0.1, 1))
    crr = fields.Float(validate=require_range(0.001, 0.05))
    units = Choice(Units)
    food_unit = Choice(FoodUnit)
    theme = Choice(Theme)
    timezone = Text(max_length=64, validate=validate_timezone)
    ring_id = Text(max_length=100, allow_none=True)


class FtpUpdateSchema(Schema):
    value = fields.Integer(data_key="ftpW", required=True, strict=True, validate=FTP_RANGE_W)


class FtpEntrySchema(FtpUpdateSchema):
    date = LocalDate(required=True)


class FtpHistorySchema(PageSchema):
    items = fields.List(fields.Nested(FtpEntrySchema), required=True)


class WeightUpdateSchema(Schema):
    value = fields.Float(data_key="weightKg", required=True, validate=WEIGHT_RANGE_KG)


class WeightEntrySchema(WeightUpdateSchema):
    date = LocalDate(required=True)


class WeightHistorySchema(PageSchema):
    items = fields.List(fields.Nested(WeightEntrySchema), required=True)
