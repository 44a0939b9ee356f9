from marshmallow import fields

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, Instant, Schema
from chainring.users.background_jobs import JobState


class ExportSchema(Schema):
    id = fields.UUID(required=True)
    state = Choice(JobState, required=True)
    progress = fields.Float(required=True, metadata={"description": "From 0 to 1."})
    created_at = Instant(required=True)
    expires_at = Instant(required=True)
    media_id = fields.UUID(
        required=True, allow_none=True, metadata={"description": "The ZIP, at /media/{id}."}
    )
    size_bytes = fields.Integer(required=True, allow_none=True)


class ExportListSchema(PageSchema):
    items = fields.List(fields.Nested(ExportSchema), required=True)
