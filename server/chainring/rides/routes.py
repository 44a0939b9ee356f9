from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page, PageQuerySchema
from chainring.rides import schemas, service, uploads
from chainring.rides.metrics import Track
from chainring.rides.models import Ride
from chainring.users.current import get_current_user

blueprint = Blueprint("rides", __name__)


@blueprint.get("/rides")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.RidePageSchema)
def list_rides(query: dict[str, Any]) -> Page[Ride]:
    """List the saved rides, newest first."""
    return service.list_rides(get_current_user().id, **query)


@blueprint.get("/rides/<uuid:id>")
@blueprint.response(200, schemas.RideSchema)
def get_ride(id: UUID) -> Ride:
    """Get a ride."""
    return service.get_ride(get_current_user().id, id)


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
    """Rename a ride."""
    return service.update_ride(get_current_user().id, id, changes)


@blueprint.delete("/rides/<uuid:id>")
@blueprint.response(204)
def delete_ride(id: UUID) -> None:
    """Delete a ride for good, even one that has not been uploaded yet."""
    service.delete_ride(get_current_user().id, id)
