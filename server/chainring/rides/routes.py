from io import BytesIO
from typing import Any
from uuid import UUID

from flask import Response, send_file

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.rides import schemas, service, trimming, uploads
from chainring.rides.analysis import load_streams
from chainring.rides.chart_samples import downsample_streams
from chainring.rides.export import export_gpx
from chainring.rides.metrics import Track
from chainring.rides.models import Ride
from chainring.users.current import get_current_user

GPX_CONTENT_TYPE = "application/gpx+xml"

blueprint = Blueprint("rides", __name__)


@blueprint.get("/rides")
@blueprint.arguments(schemas.RideQuerySchema, location="query")
@blueprint.response(200, schemas.RidePageSchema)
def list_rides(query: dict[str, Any]) -> Page[Ride]:
    """List the saved rides that match the filters, newest first."""
    return service.list_rides(get_current_user().id, **query)


@blueprint.get("/rides/<uuid:id>")
@blueprint.response(200, schemas.RideSchema)
def get_ride(id: UUID) -> Ride:
    """Get a ride."""
    return service.get_ride(get_current_user().id, id)


@blueprint.get("/rides/<uuid:id>/streams")
@blueprint.response(200, schemas.RideStreamsSchema)
def get_ride_streams(id: UUID) -> dict[str, list[float | None]]:
    """Get at most 400 samples for charts. 409 `ride_not_analyzed`."""
    user = get_current_user()
    return downsample_streams(load_streams(user, service.get_analyzed_ride(user.id, id)))


@blueprint.get("/rides/<uuid:id>/gpx")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=GPX_CONTENT_TYPE)
def download_ride_gpx(id: UUID) -> Response:
    """Export a ride with its sensor data. 409 `ride_not_analyzed` or `no_positions`."""
    ride = service.get_analyzed_ride(get_current_user().id, id)
    filename = f"ride-{ride.local_date}.gpx"
    return send_file(
        BytesIO(export_gpx(ride)), GPX_CONTENT_TYPE, as_attachment=True, download_name=filename
    )


@blueprint.put("/rides/<uuid:id>")
@blueprint.arguments(schemas.RideUploadSchema)
@blueprint.response(200, schemas.RideSchema)
def upload_ride(upload: dict[str, Any], id: UUID) -> Ride:
    """Create or save a ride. 409 `points_missing`, or 410 `ride_deleted`."""
    return uploads.upload_ride(get_current_user().id, id, upload)


@blueprint.post("/rides/<uuid:id>/points")
@blueprint.arguments(schemas.PointBatchSchema)
@blueprint.response(204)
def upload_points(batch: Track, id: UUID) -> None:
    """Add points in any order. A timestamp that is already stored is ignored."""
    uploads.upload_points(get_current_user().id, id, batch)


@blueprint.patch("/rides/<uuid:id>")
@blueprint.arguments(schemas.RideUpdateSchema)
@blueprint.response(200, schemas.RideSchema)
def update_ride(changes: dict[str, Any], id: UUID) -> Ride:
    """Rename a ride, or rate its effort."""
    return service.update_ride(get_current_user().id, id, changes)


@blueprint.post("/rides/<uuid:id>/trim")
@blueprint.arguments(schemas.RideTrimSchema)
@blueprint.response(200, schemas.RideSchema)
def trim_ride(bounds: dict[str, int], id: UUID) -> Ride:
    """Delete the points outside a range, and the ride's media. Returns the new figures."""
    return trimming.trim_ride(get_current_user().id, id, **bounds)


@blueprint.delete("/rides/<uuid:id>")
@blueprint.response(204)
def delete_ride(id: UUID) -> None:
    """Delete a ride for good, even one that has not been uploaded yet."""
    service.delete_ride(get_current_user().id, id)
