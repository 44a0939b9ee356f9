"""Reading, renaming and deleting rides."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from chainring.api.pagination import Cursor, Page, fetch_page
from chainring.database import db
from chainring.errors import ApiError, NotFoundError
from chainring.realtime import invalidate_after_commit
from chainring.rides.models import DETAIL_GROUP, DeletedRide, Ride
from chainring.rides.signals import ride_deleted, ride_deleting
from chainring.users.locking import lock_user


def list_rides(user_id: UUID, *, limit: int, cursor: Cursor | None = None) -> Page[Ride]:
    statement = select(Ride).filter_by(user_id=user_id, state="saved")
    return fetch_page(statement, Ride.start, Ride.id, limit=limit, cursor=cursor)


def find_ride(user_id: UUID, ride_id: UUID) -> Ride | None:
    """Return None for an unused id, and raise NotFoundError for another user's."""
    ride = db.session.get(Ride, ride_id, options=[undefer_group(DETAIL_GROUP)])
    if ride is not None and ride.user_id != user_id:
        raise NotFoundError("Ride", ride_id)
    return ride


def get_ride(user_id: UUID, ride_id: UUID) -> Ride:
    ride = find_ride(user_id, ride_id)
    if ride is None:
        raise NotFoundError("Ride", ride_id)
    return ride


def ensure_not_deleted(user_id: UUID, ride_id: UUID) -> None:
    if db.session.get(DeletedRide, (user_id, ride_id)):
        raise ApiError(HTTPStatus.GONE, "ride_deleted", f"Ride {ride_id} was deleted")


def update_ride(user_id: UUID, ride_id: UUID, changes: Mapping[str, Any]) -> Ride:
    lock_user(user_id)
    ride = get_ride(user_id, ride_id)
    for name, value in changes.items():
        setattr(ride, name, value)
    invalidate_ride(ride)
    db.session.commit()
    return ride


def delete_ride(user_id: UUID, ride_id: UUID) -> None:
    user = lock_user(user_id)
    ride = find_ride(user_id, ride_id)
    db.session.merge(DeletedRide(user_id=user_id, ride_id=ride_id))
    if ride is not None:
        ride_deleting.send(ride, user=user)
        db.session.delete(ride)
        db.session.flush()
        ride_deleted.send(ride, user=user)
        invalidate_ride(ride)
    db.session.commit()


def invalidate_ride(ride: Ride) -> None:
    invalidate_after_commit(ride.user_id, ["rides"], ride.id)
