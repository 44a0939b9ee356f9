from typing import Any

from marshmallow import fields

from chainring.api.schema import Choice, Instant, LocalDate, Schema
from chainring.plan.adaptation import TimeOffCause
from chainring.plan.models import ProposalKind, ProposalState, SessionState
from chainring.plan.proposals import get_changes
from chainring.plan.schemas.sessions import PlanPeriodSchema, WorkoutSchema


class SessionSnapshotSchema(Schema):
    date = LocalDate(required=True)
    state = Choice(SessionState, required=True)
    workout = fields.Nested(WorkoutSchema, required=True)


class PlanChangeSchema(Schema):
    session_id = fields.UUID(required=True)
    before = fields.Nested(SessionSnapshotSchema, required=True, allow_none=True)
    after = fields.Nested(SessionSnapshotSchema, required=True, allow_none=True)


class ProposalSchema(Schema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    kind = Choice(ProposalKind, required=True)
    state = Choice(ProposalState, required=True)
    title = fields.String(required=True)
    reason = fields.String(required=True)
    changes = fields.List(fields.Nested(PlanChangeSchema), required=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        return get_changes(obj) if attr == "changes" else super().get_attribute(obj, attr, default)


class PlanReviewSchema(Schema):
    proposals = fields.List(fields.Nested(ProposalSchema), required=True)
    readiness = fields.Integer(required=True, allow_none=True)
    tsb = fields.Float(required=True, allow_none=True)


class TimeOffSchema(PlanPeriodSchema):
    cause = Choice(TimeOffCause, required=True)


class TimeOffResultSchema(Schema):
    proposal = fields.Nested(ProposalSchema, required=True, allow_none=True)
