"""Requests for a ride's flyover."""

from uuid import UUID

from sqlalchemy import delete, select

from chainring.database import db
from chainring.errors import ConflictError, NotFoundError
from chainring.media.models import Media
from chainring.media.service import remove_media
from chainring.rate_limits import enforce_rate_limit
from chainring.realtime import invalidate_after_commit
from chainring.rides.models import Ride
from chainring.rides.service import get_analyzed_ride
from chainring.sharing.flyover.route import RouteTooShortError
from chainring.sharing.models import Flyover
from chainring.sharing.tasks import FLYOVER_RESOURCES, render_flyover
from chainring.sharing.zones import load_route
from chainring.users.background_jobs import add_job
from chainring.users.locking import lock_user
from chainring.users.models import Units, User


def get_flyover(user_id: UUID, ride_id: UUID) -> Flyover:
    flyover = _find_flyover(user_id, ride_id)
    if flyover is None:
        raise NotFoundError("Flyover of ride", ride_id)
    return flyover


def request_flyover(
    user_id: UUID, ride_id: UUID, *, are_ends_hidden: bool, units: Units | None = None
) -> Flyover:
    user = lock_user(user_id)
    ride = get_analyzed_ride(user_id, ride_id)
    options = {
        "title": ride.title,
        "units": units or user.units,
        "are_ends_hidden": are_ends_hidden,
    }
    flyover = _find_flyover(user_id, ride_id)
    if (
        flyover is None
        or flyover.state == "failed"
        or any(getattr(flyover, name) != value for name, value in options.items())
    ):
        _ensure_visible_route(user, ride, are_ends_hidden=are_ends_hidden)
        enforce_rate_limit("RATE_LIMIT_FLYOVER", str(user_id))
        remove_flyover(ride)
        flyover = Flyover(user_id=user_id, ride_id=ride_id, **options)
        add_job(flyover, render_flyover)
    db.session.commit()
    return flyover


def remove_flyover(ride: Ride) -> None:
    """Delete the ride's flyover and its clip. The caller holds the user's lock, and commits."""
    media_id = db.session.scalar(
        delete(Flyover).filter_by(ride_id=ride.id).returning(Flyover.media_id)
    )
    if media_id is not None:
        remove_media(Media.id == media_id)
    invalidate_after_commit(ride.user_id, FLYOVER_RESOURCES, ride.id)


def _find_flyover(user_id: UUID, ride_id: UUID) -> Flyover | None:
    return db.session.scalar(select(Flyover).filter_by(user_id=user_id, ride_id=ride_id))


def _ensure_visible_route(user: User, ride: Ride, *, are_ends_hidden: bool) -> None:
    if ride.is_virtual or not ride.polylines:
        raise ConflictError("ride_has_no_route", f"Ride {ride.id} has no outdoor positions")
    try:
        load_route(user, ride, are_ends_hidden=are_ends_hidden)
    except RouteTooShortError as error:
        raise ConflictError("route_too_short", str(error)) from error
