from marshmallow import fields

from chainring.api.schema import Schema, create_file_field


class MediaUploadSchema(Schema):
    file = create_file_field()
    media_id = fields.UUID(
        data_key="id", metadata={"description": "Client-generated, so that a retry is harmless."}
    )
    ride_id = fields.UUID(metadata={"description": "The file is deleted with this ride."})


class MediaSchema(Schema):
    id = fields.UUID(required=True)
    ride_id = fields.UUID(required=True, allow_none=True)
    content_type = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
