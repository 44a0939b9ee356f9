from typing import Any
from uuid import UUID

from werkzeug.datastructures import FileStorage

from chainring.api.blueprint import Blueprint, allow_body_size
from chainring.api.pagination import Page, PageQuerySchema
from chainring.imports import schemas, service
from chainring.imports.models import RideImport
from chainring.rides.files import MAX_UPLOAD_BYTES
from chainring.users.current import get_current_user

blueprint = Blueprint("imports", __name__)


@blueprint.post("/rides/imports")
@allow_body_size(MAX_UPLOAD_BYTES)
@blueprint.arguments(schemas.ImportUploadSchema, location="files")
@blueprint.response(202, schemas.ImportListItemSchema)
def create_import(upload: dict[str, FileStorage]) -> RideImport:
    """Import a FIT, GPX or TCX file, gzipped or not, or a ZIP of them, in the background."""
    file = upload["file"]
    return service.create_import(get_current_user().id, file.stream, file.filename or "")


@blueprint.get("/rides/imports")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ImportPageSchema)
def list_imports(query: dict[str, Any]) -> Page[RideImport]:
    """List the imports, newest first."""
    return service.list_imports(get_current_user().id, **query)


@blueprint.get("/rides/imports/<uuid:id>")
@blueprint.response(200, schemas.ImportSchema)
def get_import(id: UUID) -> RideImport:
    """Get an import's progress, and its results so far."""
    return service.get_import(get_current_user().id, id)
