from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, LocalDate, Schema, require_range
from chainring.rides.metrics import PowerSource
from chainring.rides.schemas import PeriodQuerySchema
from chainring.training.heat_map.viewport import Bounds
from chainring.training.load_model import Trend
from chainring.training.records import RecordKind
from chainring.training.totals import Week

# Map libraries report longitudes beyond ±180° when the view wraps around the world.
LONGITUDE_RANGE = require_range(-720, 720)
LATITUDE_RANGE = require_range(-90, 90)


class RideResultSchema(Schema):
    source = Choice(PowerSource, required=True)
    ride_id = fields.UUID(required=True)
    ride_title = fields.String(required=True)
    date = LocalDate(required=True)


class RankedResultSchema(RideResultSchema):
    value = fields.Float(required=True, metadata={"description": "Watts or metres."})


class RecordSchema(RankedResultSchema):
    kind = Choice(RecordKind, required=True)
    runners_up = fields.List(fields.Nested(RankedResultSchema), required=True)


class RecordPageSchema(PageSchema):
    items = fields.List(fields.Nested(RecordSchema), required=True)


class EffortSchema(RideResultSchema):
    duration_s = fields.Integer(required=True)
    power_w = fields.Float(required=True)


class CurvePointSchema(Schema):
    duration_s = fields.Integer(required=True)
    all_time = fields.Nested(EffortSchema, required=True)
    recent = fields.Nested(EffortSchema, required=True, allow_none=True)


class FtpSuggestionSchema(Schema):
    ftp_w = fields.Integer(required=True)
    current_ftp_w = fields.Integer(required=True)
    effort = fields.Nested(EffortSchema, required=True)


class PowerCurveSchema(Schema):
    items = fields.List(fields.Nested(CurvePointSchema), required=True)
    suggested_ftp = fields.Nested(FtpSuggestionSchema, required=True, allow_none=True)


class TrainingLoadQuerySchema(PeriodQuerySchema):
    max_count = fields.Integer(
        validate=require_range(1, 1000),
        metadata={"description": "Return only every nth day, to stay within this count."},
    )


class DailyLoadSchema(Schema):
    date = LocalDate(required=True)
    tss = fields.Float(required=True)
    ctl = fields.Float(required=True)
    atl = fields.Float(required=True)
    tsb = fields.Float(required=True)


class LoadStatusSchema(Schema):
    today = fields.Nested(DailyLoadSchema, required=True)
    ctl_change_per_week = fields.Float(required=True)
    is_digging_hole = fields.Boolean(required=True)
    trend = Choice(Trend, required=True)
    summary = fields.String(required=True, metadata={"description": "A sentence for the rider."})


class TrainingLoadSchema(Schema):
    items = fields.List(fields.Nested(DailyLoadSchema), required=True)
    status = fields.Nested(
        LoadStatusSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Today's, whatever the period."},
    )


class TrainingWeekSchema(Schema):
    week_start = LocalDate(required=True)
    ride_count = fields.Integer(required=True)
    duration_s = fields.Integer(required=True)
    distance_m = fields.Float(required=True)
    elev_gain_m = fields.Float(required=True)
    tss = fields.Float(required=True)
    z2_min = fields.Integer(required=True)
    watts_per_kg = fields.Float(required=True, allow_none=True)


def dump_week(week: Week) -> dict[str, Any]:
    """Return a TrainingWeek. marshmallow would take longer than the query for hundreds of them."""
    return {
        "weekStart": week.week_start,
        "rideCount": week.totals.ride_count,
        "durationS": week.totals.duration_s,
        "distanceM": week.totals.distance_m,
        "elevGainM": week.totals.elev_gain_m,
        "tss": week.totals.tss,
        "z2Min": week.totals.z2_min,
        "wattsPerKg": week.watts_per_kg,
    }


class TrainingWeekPageSchema(PageSchema):
    items = fields.List(fields.Nested(TrainingWeekSchema), required=True)


class HeatMapSchema(Schema):
    ride_count = fields.Integer(required=True)
    bounds = fields.List(
        fields.Float(),
        required=True,
        allow_none=True,
        metadata={"description": "West, south, east and north of the rider's main area."},
    )


class ViewportQuerySchema(Schema):
    west = fields.Float(required=True, validate=LONGITUDE_RANGE)
    south = fields.Float(required=True, validate=LATITUDE_RANGE)
    east = fields.Float(required=True, validate=LONGITUDE_RANGE)
    north = fields.Float(required=True, validate=LATITUDE_RANGE)

    @validates_schema
    def validate_latitude_order(self, query: dict[str, float], **options: Any) -> None:
        if query["south"] > query["north"]:
            raise ValidationError("must not be greater than north", "south")

    @post_load
    def create_bounds(self, query: dict[str, float], **options: Any) -> Bounds:
        return Bounds(**query)


class HeatBandSchema(Schema):
    min_ride_count = fields.Integer(required=True)
    polylines = fields.List(fields.String(), required=True)


class HeatMapLinesSchema(Schema):
    levels = fields.List(fields.Nested(HeatBandSchema), required=True)
