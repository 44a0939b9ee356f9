"""Reading, editing and deleting rides."""

from collections.abc import Mapping
from datetime import date
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from chainring.api.pagination import Cursor, Page, fetch_page
from chainring.database import db
from chainring.errors import ApiError, ConflictError, NotFoundError
from chainring.realtime import invalidate_after_commit
from chainring.rides.models import DETAIL_GROUP, DeletedRide, Ride
from chainring.rides.signals import ride_deleted, ride_deleting
from chainring.users.locking import lock_user
from chainring.users.models import User

# The app's queries whose results depend on a ride.
RIDE_RESOURCES = ("rides", "training")


def list_rides(
    user_id: UUID,
    *,
    limit: int,
    cursor: Cursor | None = None,
    search_text: str = "",
    first_day: date | None = None,
    last_day: date | None = None,
    min_distance_m: float | None = None,
    max_distance_m: float | None = None,
    is_workout: bool | None = None,
) -> Page[Ride]:
    """All bounds are inclusive. Each word of `search_text` must occur in the title."""
    statement = select(Ride).filter_by(user_id=user_id, state="saved")
    for word in search_text.split():
        statement = statement.where(Ride.title.icontains(word, autoescape=True))
    if first_day is not None:
        statement = statement.where(Ride.local_date >= first_day)
    if last_day is not None:
        statement = statement.where(Ride.local_date <= last_day)
    if min_distance_m is not None:
        statement = statement.where(Ride.distance_m >= min_distance_m)
    if max_distance_m is not None:
        statement = statement.where(Ride.distance_m <= max_distance_m)
    if is_workout is not None:
        statement = statement.where(Ride.workout_id.is_not(None) == is_workout)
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


def get_analyzed_ride(user_id: UUID, ride_id: UUID) -> Ride:
    ride = get_ride(user_id, ride_id)
    if ride.duration_s is None or ride.analysis_state == "failed":
        raise ConflictError("ride_not_analyzed", f"Ride {ride_id} has not been analysed")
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
        remove_ride(user, ride)
    db.session.commit()


def remove_ride(user: User, ride: Ride) -> None:
    """The caller holds the user's lock, and commits."""
    ride_deleting.send(ride, user=user)
    db.session.delete(ride)
    db.session.flush()
    ride_deleted.send(ride, user=user)
    invalidate_ride(ride)


def invalidate_ride(ride: Ride) -> None:
    invalidate_after_commit(ride.user_id, RIDE_RESOURCES, ride.id)
