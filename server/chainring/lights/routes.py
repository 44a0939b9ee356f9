from typing import Any
from uuid import UUID

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page
from chainring.lights import schemas, service
from chainring.lights.models import Light
from chainring.users.current import get_current_user

blueprint = Blueprint("lights", __name__)


@blueprint.get("/lights")
@blueprint.response(200, schemas.LightListSchema)
def list_lights() -> Page[Light]:
    """List the lights with their presets, oldest first."""
    return Page(service.list_lights(get_current_user().id))


@blueprint.put("/lights/<uuid:id>")
@blueprint.arguments(schemas.LightUpdateSchema)
@blueprint.response(200, schemas.LightSchema)
def store_light(body: dict[str, Any], id: UUID) -> Light:
    """Create or replace a light. Pairing one grants `ride_mode`."""
    return service.store_light(get_current_user().id, id, body)


@blueprint.delete("/lights/<uuid:id>")
@blueprint.response(204)
def delete_light(id: UUID) -> None:
    """Delete a light and its presets."""
    service.delete_light(get_current_user().id, id)
