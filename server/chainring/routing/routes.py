from typing import Any
from urllib.parse import unquote
from uuid import UUID

from flask import Response, send_file
from werkzeug.utils import secure_filename

from chainring.api.blueprint import Blueprint, allow_body_size
from chainring.api.pagination import Page, PageQuerySchema
from chainring.media.routes import BINARY_SCHEMA
from chainring.routing import planning, region_service, schemas, service
from chainring.routing.models import Route
from chainring.routing.regions.catalog import Region
from chainring.users.current import get_current_user

MAX_GPX_BYTES = 20 * 1024 * 1024
GPX_CONTENT_TYPE = "application/gpx+xml"
TILE_PACK_CONTENT_TYPE = "application/vnd.pmtiles"

blueprint = Blueprint("routing", __name__)


@blueprint.post("/routes")
@blueprint.arguments(schemas.RouteRequestSchema)
@blueprint.response(200, schemas.RouteDraftSchema)
def plan_route(request: dict[str, Any]) -> planning.RouteDraft:
    """Route through waypoints, without saving. 422 `waypoint_off_map` or `no_route`."""
    return planning.plan_route(get_current_user().id, **request)


@blueprint.post("/routes/loops")
@blueprint.arguments(schemas.LoopRequestSchema)
@blueprint.response(200, schemas.RouteDraftSchema)
def plan_loop(request: dict[str, Any]) -> planning.RouteDraft:
    """Generate a round trip, without saving. 422 `waypoint_off_map` or `no_loop`."""
    return planning.plan_loop(get_current_user().id, **request)


@blueprint.get("/routes")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.RoutePageSchema)
def list_routes(query: dict[str, Any]) -> Page[Route]:
    """List the saved routes, newest first."""
    return service.list_routes(get_current_user().id, **query)


@blueprint.get("/routes/<uuid:id>")
@blueprint.response(200, schemas.RouteSchema)
def get_route(id: UUID) -> Route:
    """Get a saved route."""
    return service.get_route(get_current_user().id, id)


@blueprint.put("/routes/<uuid:id>")
@blueprint.arguments(schemas.RouteUploadSchema)
@blueprint.response(200, schemas.RouteSchema)
def save_route(upload: dict[str, Any], id: UUID) -> Route:
    """Create or replace a route."""
    return service.save_route(get_current_user().id, id, upload)


@blueprint.patch("/routes/<uuid:id>")
@blueprint.arguments(schemas.RouteRenameSchema)
@blueprint.response(200, schemas.RouteSchema)
def rename_route(changes: dict[str, Any], id: UUID) -> Route:
    """Rename a route."""
    return service.rename_route(get_current_user().id, id, changes["name"])


@blueprint.delete("/routes/<uuid:id>")
@blueprint.response(204)
def delete_route(id: UUID) -> None:
    """Delete a route."""
    service.delete_route(get_current_user().id, id)


@blueprint.post("/routes/imports")
@allow_body_size(MAX_GPX_BYTES)
@blueprint.arguments(schemas.RouteImportSchema, location="files")
@blueprint.response(201, schemas.RouteSchema)
def import_route(upload: dict[str, Any]) -> Route:
    """Save a GPX file as a route, with turns where it follows known roads. 422 `invalid_gpx`."""
    file = upload["file"]
    # React Native percent-encodes the filename.
    return service.import_gpx(get_current_user().id, unquote(file.filename or ""), file.read())


@blueprint.get("/routes/<uuid:id>/gpx")
@blueprint.response(200, BINARY_SCHEMA, content_type=GPX_CONTENT_TYPE)
def export_route(id: UUID) -> Response:
    """Download a route as GPX."""
    route = service.get_route(get_current_user().id, id)
    filename = f"{secure_filename(route.name) or 'route'}.gpx"
    return Response(
        service.export_gpx(route),
        mimetype=GPX_CONTENT_TYPE,
        headers={"Content-Disposition": f"attachment; filename={filename}"},
    )


@blueprint.get("/regions")
@blueprint.response(200, schemas.RegionPageSchema)
def list_regions() -> Page[Region]:
    """List the regions that have routing and a tile pack."""
    return Page(sorted(region_service.list_regions(), key=lambda region: region.name))


@blueprint.get("/regions/<id>/tiles/<version>")
@blueprint.response(200, BINARY_SCHEMA, content_type=TILE_PACK_CONTENT_TYPE)
@blueprint.alt_response(
    206, schema=BINARY_SCHEMA, content_type=TILE_PACK_CONTENT_TYPE, success=True
)
def download_tile_pack(id: str, version: str) -> Response:
    """Download a tile pack, or a range of it. 404 once `version` has been replaced."""
    return send_file(region_service.get_tile_pack_path(id, version), TILE_PACK_CONTENT_TYPE)
