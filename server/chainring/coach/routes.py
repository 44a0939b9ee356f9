from typing import Any

from chainring.api.blueprint import Blueprint
from chainring.api.pagination import Page, PageQuerySchema
from chainring.coach import schemas, service
from chainring.coach.models import ChatMessage
from chainring.routing.geometry import Waypoint
from chainring.users.current import get_current_user

blueprint = Blueprint("coach", __name__)


@blueprint.post("/coach/messages")
@blueprint.arguments(schemas.ChatRequestSchema)
@blueprint.response(200, schemas.ChatMessageSchema)
def send_message(request: dict[str, Any]) -> ChatMessage:
    """Send a message and get the coach's reply. A repeated `id` returns the first reply."""
    position = request.pop("position", None)
    return service.send_message(
        get_current_user().id, **request, position=position and Waypoint(**position)
    )


@blueprint.get("/coach/messages")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ChatMessagePageSchema)
def list_messages(query: dict[str, Any]) -> Page[ChatMessage]:
    """List the thread, newest first."""
    return service.list_messages(get_current_user().id, **query)


@blueprint.post("/coach/briefing")
@blueprint.response(204)
def open_thread() -> None:
    """Add today's briefing and last week's review if they are due, and any pending proposal."""
    service.open_thread(get_current_user().id)
