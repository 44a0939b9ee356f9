from datetime import date
from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validates_schema

from chainring.api.pagination import PageQuerySchema, PageSchema
from chainring.api.schema import (
    BoundedList,
    Choice,
    Instant,
    LocalDate,
    Schema,
    Text,
    require_range,
)
from chainring.rides.metrics import MAX_DURATION_S, AltitudeSource, EventType, PowerSource, Track
from chainring.rides.models import AnalysisState, RideState
from chainring.rides.track_codec import VALUE_COLUMNS
from chainring.rides.tracks import MAX_POINT_COUNT

MAX_TITLE_LENGTH = 200
MAX_BATCH_POINT_COUNT = 5000
MAX_EVENT_COUNT = 5000


class TrackPointSchema(Schema):
    """The ranges are wide on purpose: the analysis filters a spike, which must not fail a ride."""

    class Meta:
        unknown = EXCLUDE

    ts = Instant(required=True)
    lat = fields.Float(allow_none=True, validate=require_range(-90, 90))
    lon = fields.Float(allow_none=True, validate=require_range(-180, 180))
    alt_m = fields.Float(allow_none=True, validate=require_range(-20_000, 100_000))
    speed_ms = fields.Float(allow_none=True, validate=require_range(0, 1000))
    hr = fields.Float(allow_none=True, validate=require_range(0, 1000))
    cadence = fields.Float(allow_none=True, validate=require_range(0, 1000))
    power_w = fields.Float(allow_none=True, validate=require_range(0, 65_535))

    @validates_schema
    def validate_position(self, point: dict[str, Any], **options: Any) -> None:
        if (point.get("lat") is None) != (point.get("lon") is None):
            raise ValidationError("lat and lon must be both set or both null")


class PointBatchSchema(Schema):
    points = BoundedList(
        fields.Nested(TrackPointSchema), max_length=MAX_BATCH_POINT_COUNT, required=True
    )

    @post_load
    def create_track(self, batch: dict[str, Any], **options: Any) -> Track:
        points = batch["points"]
        return Track.from_columns(
            [point["ts"].timestamp() for point in points],
            **{name: [point.get(name) for point in points] for name in VALUE_COLUMNS},
        )


class RideEventSchema(Schema):
    type = Choice(EventType, required=True)
    ts = Instant(required=True)
    step_index = fields.Integer(strict=True, allow_none=True, validate=require_range(0, 1000))

    @post_load
    def convert_timestamp(self, event: dict[str, Any], **options: Any) -> dict[str, Any]:
        return {
            "type": event["type"],
            "time_s": event["ts"].timestamp(),
            "step_index": event.get("step_index"),
        }


class RideUploadSchema(Schema):
    title = Text(required=True, max_length=MAX_TITLE_LENGTH)
    start = Instant(required=True)
    state = Choice(RideState, required=True)
    workout_id = fields.UUID(allow_none=True)
    point_count = fields.Integer(
        strict=True,
        validate=require_range(0, MAX_POINT_COUNT),
        metadata={"description": "Saving is 409 until this many distinct timestamps are stored."},
    )
    events = BoundedList(fields.Nested(RideEventSchema), max_length=MAX_EVENT_COUNT)
    power_source = Choice(PowerSource)
    altitude_source = Choice(AltitudeSource)


class RideUpdateSchema(Schema):
    title = Text(max_length=MAX_TITLE_LENGTH)
    effort = fields.Integer(strict=True, allow_none=True, validate=require_range(1, 10))


class RideTrimSchema(Schema):
    """The part to keep, in seconds of timer time."""

    start_s = fields.Integer(required=True, strict=True, validate=require_range(0, MAX_DURATION_S))
    end_s = fields.Integer(required=True, strict=True, validate=require_range(0, MAX_DURATION_S))


class PeriodQuerySchema(Schema):
    """Both days are included."""

    first_day = LocalDate(data_key="from")
    last_day = LocalDate(data_key="to")

    @validates_schema
    def validate_day_order(self, query: dict[str, Any], **options: Any) -> None:
        if query.get("first_day", date.min) > query.get("last_day", date.max):
            raise ValidationError("must not be after to", "from")


class RideQuerySchema(PeriodQuerySchema, PageQuerySchema):
    search_text = Text(data_key="q", min_length=0, max_length=MAX_TITLE_LENGTH)
    min_distance_m = fields.Float()
    max_distance_m = fields.Float()
    is_workout = fields.Boolean()


class LapSchema(Schema):
    start_s = fields.Integer(required=True)
    duration_s = fields.Integer(required=True)
    distance_m = fields.Float(required=True)
    elev_gain_m = fields.Float(required=True)
    avg_speed_ms = fields.Float(required=True)
    avg_power_w = fields.Float(required=True)
    avg_hr = fields.Float(required=True, allow_none=True)


class RoundedInteger(fields.Integer):
    """Stored unrounded. `fields.Integer` would truncate 199.99 to 199."""

    def _serialize(self, value: Any, attr: str | None, obj: Any, **options: Any) -> int | None:
        return None if value is None else round(value)


class RideListItemSchema(Schema):
    """The figures are null until the ride's first analysis is complete."""

    id = fields.UUID(required=True)
    title = fields.String(required=True)
    start = Instant(required=True)
    local_date = LocalDate(required=True)
    state = Choice(RideState, required=True)
    analysis_state = Choice(AnalysisState, required=True)
    workout_id = fields.UUID(required=True, allow_none=True)
    point_count = fields.Integer(required=True)
    power_source = Choice(PowerSource, required=True)
    altitude_source = Choice(AltitudeSource, required=True)
    is_virtual = fields.Boolean(required=True)
    effort = fields.Integer(required=True, allow_none=True)
    ftp_w = fields.Integer(required=True, allow_none=True)
    weight_kg = fields.Float(required=True, allow_none=True)
    duration_s = fields.Integer(required=True, allow_none=True)
    distance_m = fields.Float(required=True, allow_none=True)
    elev_gain_m = fields.Float(required=True, allow_none=True)
    avg_speed_ms = fields.Float(required=True, allow_none=True)
    max_speed_ms = fields.Float(required=True, allow_none=True)
    avg_power_w = RoundedInteger(required=True, allow_none=True)
    max_power_w = RoundedInteger(required=True, allow_none=True)
    np_w = RoundedInteger(required=True, allow_none=True)
    intensity_factor = fields.Float(data_key="if", required=True, allow_none=True)
    tss = fields.Float(required=True, allow_none=True)
    work_kj = fields.Float(required=True, allow_none=True)
    watts_per_kg = fields.Float(required=True, allow_none=True)
    avg_hr = fields.Float(required=True, allow_none=True)
    max_hr = fields.Float(required=True, allow_none=True)
    avg_cadence = fields.Float(required=True, allow_none=True)
    zone_seconds_power = fields.List(fields.Integer(), required=True, allow_none=True)
    zone_seconds_hr = fields.List(fields.Integer(), required=True, allow_none=True)
    z2_min = fields.Integer(required=True, allow_none=True)
    thumbnail_polylines = fields.List(fields.String(), required=True)


class RideSchema(RideListItemSchema):
    laps = fields.List(fields.Nested(LapSchema), required=True)
    polylines = fields.List(
        fields.String(),
        required=True,
        metadata={"description": "An encoded polyline (precision 5) for each part between pauses."},
    )


class RidePageSchema(PageSchema):
    items = fields.List(fields.Nested(RideListItemSchema), required=True)


class RideStreamsSchema(Schema):
    """Columns of equal length. timeS is timer time, from 0 to the ride's duration."""

    time_s = fields.List(fields.Integer(), required=True)
    distance_m = fields.List(fields.Float(), required=True)
    lat = fields.List(fields.Float(allow_none=True), required=True)
    lon = fields.List(fields.Float(allow_none=True), required=True)
    alt_m = fields.List(fields.Float(allow_none=True), required=True)
    speed_ms = fields.List(fields.Float(), required=True)
    power_w = fields.List(fields.Float(), required=True)
    hr = fields.List(fields.Float(allow_none=True), required=True)
    cadence = fields.List(fields.Float(allow_none=True), required=True)
