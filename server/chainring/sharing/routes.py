from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.sharing import flyovers, schemas, zones
from chainring.sharing.hidden_zone import HiddenZone
from chainring.sharing.models import Flyover
from chainring.users.current import get_current_user

blueprint = Blueprint("sharing", __name__)


@blueprint.get("/users/me/hidden-zone")
@blueprint.response(200, schemas.HiddenZoneSchema)
def get_hidden_zone() -> HiddenZone:
    """Get the circle that shares hide around a ride's start and finish. It never changes."""
    return zones.get_hidden_zone(get_current_user().id)


@blueprint.put("/rides/<uuid:id>/flyover")
@blueprint.arguments(schemas.FlyoverRequestSchema)
@blueprint.response(200, schemas.FlyoverSchema)
def request_flyover(options: dict[str, Any], id: UUID) -> Flyover:
    """Render the ride's flyover in the background, unless it exists with these options."""
    return flyovers.request_flyover(get_current_user().id, id, **options)


@blueprint.get("/rides/<uuid:id>/flyover")
@blueprint.response(200, schemas.FlyoverSchema)
def get_flyover(id: UUID) -> Flyover:
    """Get the state and progress of the ride's flyover."""
    return flyovers.get_flyover(get_current_user().id, id)
