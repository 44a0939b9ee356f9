from typing import Any

from marshmallow import fields, post_dump

from chainring.api.pagination import PageSchema
from chainring.api.schema import Choice, Instant, LocalDate, Schema, create_file_field
from chainring.imports.models import ResultStatus
from chainring.users.background_jobs import JobState


class ImportUploadSchema(Schema):
    file = create_file_field()


class ImportedRideSchema(Schema):
    title = fields.String(required=True)
    local_date = LocalDate(required=True)
    distance_m = fields.Float(required=True, allow_none=True)


class ImportResultSchema(Schema):
    filename = fields.String(required=True)
    status = Choice(ResultStatus, required=True)
    ride_id = fields.UUID(metadata={"description": "Absent if refused, or deleted since."})
    ride = fields.Nested(ImportedRideSchema)
    error_code = fields.String()
    error = fields.String(metadata={"description": "The cause of a refusal, for the rider."})

    @post_dump
    def remove_nulls(self, result: dict[str, Any], **options: Any) -> dict[str, Any]:
        return {name: value for name, value in result.items() if value is not None}


class ImportProgressSchema(Schema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    filename = fields.String(required=True)
    state = Choice(JobState, required=True)
    progress = fields.Float(required=True, metadata={"description": "From 0 to 1."})
    imported_count = fields.Integer(required=True)
    duplicate_count = fields.Integer(required=True)
    refused_count = fields.Integer(required=True)


class ImportListItemSchema(ImportProgressSchema):
    first_result = fields.Nested(ImportResultSchema, required=True, allow_none=True)


class ImportSchema(ImportProgressSchema):
    results = fields.List(fields.Nested(ImportResultSchema), required=True)


class ImportPageSchema(PageSchema):
    items = fields.List(fields.Nested(ImportListItemSchema), required=True)
