"""Each rider's hidden zone, and the part of a ride that it leaves visible."""

from random import SystemRandom
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from chainring.database import db
from chainring.rides.analysis import load_streams
from chainring.rides.models import Ride
from chainring.sharing.flyover.route import Route, build_route
from chainring.sharing.hidden_zone import HiddenZone, create_hidden_zone
from chainring.sharing.models import HiddenZoneOffset
from chainring.users.models import User


def get_hidden_zone(user_id: UUID) -> HiddenZone:
    zone = _get_or_add_zone(user_id)
    db.session.commit()
    return zone


def load_route(user: User, ride: Ride, *, are_ends_hidden: bool) -> Route:
    """The caller commits. Raises RouteTooShortError."""
    zone = _get_or_add_zone(user.id) if are_ends_hidden else None
    return build_route(load_streams(user, ride), zone)


def _get_or_add_zone(user_id: UUID) -> HiddenZone:
    candidate = create_hidden_zone(SystemRandom())
    db.session.execute(
        insert(HiddenZoneOffset)
        .values(user_id=user_id, east_m=candidate.east_m, north_m=candidate.north_m)
        .on_conflict_do_nothing()
    )
    offset = db.session.get_one(HiddenZoneOffset, user_id)
    return HiddenZone(offset.east_m, offset.north_m)
