from typing import Any
from uuid import UUID

from flask import Response

from chainring.api.blueprint import Blueprint, allow_body_size
from chainring.media import schemas, service
from chainring.media.models import Media
from chainring.users.current import get_current_user

MAX_UPLOAD_BYTES = 20 * 1024 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@allow_body_size(MAX_UPLOAD_BYTES)
@blueprint.arguments(schemas.MediaUploadSchema, location="files")
@blueprint.response(201, schemas.MediaSchema)
def upload_media(upload: dict[str, Any]) -> Media:
    """Upload a JPEG, PNG or WebP image."""
    return service.upload_image(
        get_current_user().id,
        upload["file"].stream,
        media_id=upload.get("media_id"),
        ride_id=upload.get("ride_id"),
    )


@blueprint.get("/media/<uuid:id>")
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
@blueprint.alt_response(206, schema=BINARY_SCHEMA, content_type="*/*", success=True)
def download_media(id: UUID) -> Response:
    """Download a file, or a range of it."""
    return service.create_media_response(service.get_media(get_current_user().id, id))


@blueprint.delete("/media/<uuid:id>")
@blueprint.response(204)
def delete_media(id: UUID) -> None:
    """Delete a file."""
    service.delete_media(get_current_user().id, id)
