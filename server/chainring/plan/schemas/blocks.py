from typing import Any

from marshmallow import fields, post_load, validate

from chainring.api.schema import Choice, LocalDate, Schema, require_range
from chainring.plan.blocks.types import (
    MAX_WEEK_COUNT,
    MAX_WEEKLY_HOURS,
    MIN_WEEK_COUNT,
    MIN_WEEKLY_HOURS,
    BlockRequest,
    Goal,
    Phase,
)
from chainring.plan.schemas.sessions import WorkoutSchema


class BlockRequestSchema(Schema):
    goal = Choice(Goal, required=True)
    weekdays = fields.List(
        fields.Integer(strict=True, validate=require_range(0, 6)),
        required=True,
        validate=validate.Length(1, 7),
        metadata={"description": "The days available for training; Monday is 0."},
    )
    weekly_hours = fields.Float(
        required=True, validate=require_range(MIN_WEEKLY_HOURS, MAX_WEEKLY_HOURS)
    )
    week_count = fields.Integer(strict=True, validate=require_range(MIN_WEEK_COUNT, MAX_WEEK_COUNT))
    event_date = LocalDate(allow_none=True, metadata={"description": "Replaces weekCount."})
    includes_strength = fields.Boolean()

    @post_load
    def create_request(self, values: dict[str, Any], **options: Any) -> BlockRequest:
        values["weekdays"] = frozenset(values["weekdays"])
        return BlockRequest(**values)


class BlockSessionSchema(Schema):
    date = LocalDate(required=True)
    workout = fields.Nested(WorkoutSchema, required=True)


class BlockWeekSchema(Schema):
    start_date = LocalDate(required=True)
    phase = Choice(Phase, required=True)
    duration_s = fields.Integer(required=True)
    tss = fields.Float(required=True)
    sessions = fields.List(fields.Nested(BlockSessionSchema), required=True)


class ProjectedLoadSchema(Schema):
    date = LocalDate(required=True)
    ctl = fields.Float(required=True)
    tsb = fields.Float(required=True)


class BlockPreviewSchema(Schema):
    summary = fields.String(required=True)
    replaced_session_count = fields.Integer(required=True)
    initial_ctl = fields.Float(required=True, attribute="block.initial_ctl")
    weeks = fields.List(fields.Nested(BlockWeekSchema), required=True, attribute="block.weeks")
    days = fields.List(fields.Nested(ProjectedLoadSchema), required=True, attribute="block.days")
