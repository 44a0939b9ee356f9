from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from chainring.database import db
from chainring.errors import ConflictError
from chainring.lights.models import Light
from chainring.realtime import invalidate_after_commit
from chainring.users.entitlements import grant_entitlement
from chainring.users.locking import lock_user

MAX_LIGHT_COUNT = 10


def list_lights(user_id: UUID) -> Sequence[Light]:
    statement = select(Light).filter_by(user_id=user_id).order_by(Light.created_at)
    return db.session.scalars(statement).all()


def store_light(user_id: UUID, light_id: UUID, values: Mapping[str, Any]) -> Light:
    """A new light or a new `ble_id` is a pairing, which grants `ride_mode`."""
    user = lock_user(user_id)
    stored_light = db.session.get(Light, (user_id, light_id))
    if stored_light is None and len(list_lights(user_id)) >= MAX_LIGHT_COUNT:
        raise ConflictError("too_many_lights", f"A user has at most {MAX_LIGHT_COUNT} lights")
    if stored_light is None or stored_light.ble_id != values["ble_id"]:
        grant_entitlement(user, "ride_mode")
    light = db.session.merge(Light(user_id=user_id, id=light_id, **values))
    invalidate_after_commit(user_id, ["lights"])
    db.session.commit()
    return light


def delete_light(user_id: UUID, light_id: UUID) -> None:
    lock_user(user_id)
    db.session.execute(delete(Light).filter_by(user_id=user_id, id=light_id))
    invalidate_after_commit(user_id, ["lights"])
    db.session.commit()
