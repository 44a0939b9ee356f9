"""Socket.IO events to a user's phones, from any API process or worker, through Redis."""

from collections.abc import Sequence
from uuid import UUID

from flask import Flask

from chainring.database import run_after_commit
from chainring.extensions import socketio

MAX_CLIENT_MESSAGE_BYTES = 4096


def init_socketio(app: Flask) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        message_queue=app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
        # gunicorn's gevent worker patches threads into greenlets, so this mode suits it too.
        async_mode="threading",
        # Without long polling, no sticky sessions are needed.
        transports=["websocket"],
        # A socket is authorised by its token and never by a cookie, so Origin is irrelevant.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def invalidate_after_commit(
    user_id: UUID, resources: Sequence[str], resource_id: UUID | None = None
) -> None:
    """On commit, emit `invalidate {resources, id?}` so that the user's phones refetch."""
    payload: dict[str, object] = {"resources": list(resources)}
    if resource_id is not None:
        payload["id"] = str(resource_id)
    run_after_commit(lambda: socketio.emit("invalidate", payload, to=get_user_room(user_id)))


def disconnect_after_commit(socket_id: str) -> None:
    """On commit, close the socket in whichever API process holds it."""
    server = socketio.server  # type: ignore[attr-defined]  # The stubs omit `server`.
    run_after_commit(lambda: server.disconnect(socket_id, namespace="/"))
