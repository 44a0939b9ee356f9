from datetime import timedelta
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from chainring.api.schema import (
    BoundedList,
    Choice,
    Instant,
    LocalDate,
    Schema,
    Text,
    require_range,
)
from chainring.recovery.models import ReadingKind
from chainring.recovery.scores.readiness import Band, ContributorKind
from chainring.recovery.scores.sleep import Stage
from chainring.recovery.service import ReadinessState
from chainring.users.schemas import validate_timezone

MAX_READING_COUNT = 5000
MAX_SEGMENT_COUNT = 1440
MAX_SESSION_MINUTES = 24 * 60
# bpm, ms, °C and percent.
READING_RANGES: dict[ReadingKind, tuple[float, float]] = {
    "hr": (20, 255),
    "rhr": (20, 255),
    "hrv": (1, 500),
    "temp": (20, 46),
    "spo2": (50, 100),
}


class SampleSchema(Schema):
    ts = Instant(required=True)
    value = fields.Float(required=True)


class RingReadingSchema(SampleSchema):
    kind = Choice(ReadingKind, required=True)

    @validates_schema
    def validate_value(self, reading: dict[str, Any], **_: Any) -> None:
        minimum, maximum = READING_RANGES[reading["kind"]]
        if not minimum <= reading["value"] <= maximum:
            raise ValidationError(
                f"must be between {minimum} and {maximum} for {reading['kind']}, "
                f"got {reading['value']}",
                "value",
            )


class RingReadingBatchSchema(Schema):
    items = BoundedList(
        fields.Nested(RingReadingSchema), max_length=MAX_READING_COUNT, required=True
    )


class SleepSegmentSchema(Schema):
    stage = Choice(Stage, required=True)
    minutes = fields.Integer(
        required=True, strict=True, validate=require_range(0, MAX_SESSION_MINUTES)
    )


class SleepUploadSchema(Schema):
    start = Instant(required=True)
    end = Instant(required=True)
    segments = BoundedList(
        fields.Nested(SleepSegmentSchema), max_length=MAX_SEGMENT_COUNT, required=True
    )
    timezone = Text(
        max_length=64,
        validate=validate_timezone,
        metadata={"description": "Where the user slept. Defaults to the user's timezone."},
    )

    @validates_schema
    def validate_duration(self, upload: dict[str, Any], **_: Any) -> None:
        duration_minutes = (upload["end"] - upload["start"]) / timedelta(minutes=1)
        if not 0 < duration_minutes <= MAX_SESSION_MINUTES:
            raise ValidationError(
                f"must be up to {MAX_SESSION_MINUTES} minutes after start, "
                f"got {duration_minutes:g}",
                "end",
            )
        segment_minutes = sum(segment["minutes"] for segment in upload["segments"])
        if segment_minutes >= duration_minutes + 1:
            raise ValidationError(
                f"must fit into the {duration_minutes:g} minutes from start to end, "
                f"got {segment_minutes}",
                "segments",
            )


class StageMinutesSchema(Schema):
    awake = fields.Integer(required=True)
    light = fields.Integer(required=True)
    deep = fields.Integer(required=True)
    rem = fields.Integer(required=True)


class SleepSessionSchema(Schema):
    id = fields.UUID(required=True)
    date = LocalDate(required=True)
    start = Instant(required=True)
    end = Instant(required=True)
    timezone = fields.String(required=True)
    segments = fields.List(fields.Nested(SleepSegmentSchema), required=True)
    stages = fields.Nested(StageMinutesSchema, required=True)
    asleep_minutes = fields.Integer(required=True)
    efficiency = fields.Float(required=True)
    score = fields.Integer(required=True, allow_none=True)
    wake_window_start = Instant(required=True, allow_none=True)
    wake_window_end = Instant(required=True, allow_none=True)


class SleepSettingsSchema(Schema):
    need_minutes = fields.Integer(required=True)
    target_wake_minute = fields.Integer(required=True)


class SleepSettingsUpdateSchema(Schema):
    need_minutes = fields.Integer(strict=True, validate=require_range(5 * 60, 11 * 60))
    target_wake_minute = fields.Integer(
        strict=True,
        validate=require_range(0, 24 * 60 - 1),
        metadata={"description": "Minutes after local midnight."},
    )


class ContributorSchema(Schema):
    kind = Choice(ContributorKind, required=True)
    score = fields.Float(required=True)
    weight = fields.Float(required=True)


class NormalRangeSchema(Schema):
    low = fields.Float(required=True)
    mean = fields.Float(required=True)
    high = fields.Float(required=True)


class NormalRangesSchema(Schema):
    hrv_ms = fields.Nested(NormalRangeSchema)
    rhr = fields.Nested(NormalRangeSchema)
    temp_deviation_c = fields.Nested(NormalRangeSchema)
    spo2_pct = fields.Nested(NormalRangeSchema)
    sleep_score = fields.Nested(NormalRangeSchema)


class NightValuesSchema(Schema):
    date = LocalDate(required=True)
    sleep_score = fields.Integer(required=True, allow_none=True)
    asleep_minutes = fields.Integer(required=True, allow_none=True)
    hrv_ms = fields.Float(required=True, allow_none=True)
    rhr = fields.Float(required=True, allow_none=True)
    temp_deviation_c = fields.Float(required=True, allow_none=True)
    spo2_pct = fields.Float(required=True, allow_none=True)


class ReadinessSchema(NightValuesSchema):
    state = Choice(ReadinessState, required=True)
    score = fields.Integer(required=True, allow_none=True)
    band = Choice(Band, required=True, allow_none=True)
    inputs_complete = fields.Boolean(required=True)
    baseline_night_count = fields.Integer(required=True)
    required_night_count = fields.Integer(required=True)
    contributors = fields.List(fields.Nested(ContributorSchema), required=True)
    normal_ranges = fields.Nested(NormalRangesSchema, required=True)


class TrendDaySchema(NightValuesSchema):
    readiness_score = fields.Integer(required=True, allow_none=True)


class RecoverySchema(Schema):
    readiness = fields.Nested(ReadinessSchema, required=True)
    sleep = fields.Nested(SleepSessionSchema, required=True, allow_none=True)
    naps = fields.List(fields.Nested(SleepSessionSchema), required=True)
    heart_rate = fields.List(fields.Nested(SampleSchema), required=True)
    trend = fields.List(fields.Nested(TrendDaySchema), required=True)
    settings = fields.Nested(SleepSettingsSchema, required=True)
