from marshmallow import fields

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, Schema
from chainring.plan.advice import NextStep
from chainring.plan.execution import RepOutcome
from chainring.plan.schemas.sessions import PlannedSessionSchema


class IntervalResultSchema(Schema):
    rep = fields.Integer(required=True)
    outcome = Choice(RepOutcome, required=True)
    is_hit = fields.Boolean(required=True)
    duration_s = fields.Integer(required=True)
    ridden_s = fields.Integer(required=True)
    target_w = fields.Integer(required=True)
    actual_avg_w = fields.Integer(required=True, allow_none=True)
    avg_hr = fields.Integer(required=True, allow_none=True)
    compliance_score = fields.Integer(required=True, allow_none=True)


class IntervalSampleSchema(Schema):
    time_s = fields.Integer(required=True)
    power_w = fields.Integer(required=True)
    target_w = fields.Integer(required=True)


class AdviceSchema(Schema):
    next_step = Choice(NextStep, required=True)
    text = fields.String(required=True)
    suggested_ftp_w = fields.Integer(required=True, allow_none=True)


class IntervalReportSchema(PageSchema):
    items = fields.List(fields.Nested(IntervalResultSchema), required=True)
    samples = fields.List(fields.Nested(IntervalSampleSchema), required=True)
    advice = fields.Nested(AdviceSchema, required=True, allow_none=True)
    session = fields.Nested(PlannedSessionSchema, required=True, allow_none=True)
