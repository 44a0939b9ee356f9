"""Creates a ride from a parsed file."""

from dataclasses import asdict
from datetime import UTC, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from chainring.database import db
from chainring.rides.analysis import update_figures
from chainring.rides.files import ParsedRide
from chainring.rides.models import Ride
from chainring.rides.tracks import store_track
from chainring.users.models import User

DEFAULT_TITLES_BY_END_HOUR = {
    4: "Night ride",
    12: "Morning ride",
    17: "Afternoon ride",
    21: "Evening ride",
    24: "Night ride",
}


def add_imported_ride(user: User, parsed_ride: ParsedRide) -> Ride:
    """Store and analyse the ride. The caller holds the user's lock, and commits."""
    start = datetime.fromtimestamp(parsed_ride.start_s, UTC)
    ride = Ride(
        id=uuid4(),
        user_id=user.id,
        title=parsed_ride.title or _create_default_title(start.astimezone(ZoneInfo(user.timezone))),
        start=start,
        local_date=user.get_local_date(start),
        state="saved",
        power_source=parsed_ride.power_source,
        altitude_source=parsed_ride.altitude_source,
        is_virtual=parsed_ride.is_virtual,
        events=[asdict(event) for event in parsed_ride.events],
    )
    db.session.add(ride)
    store_track(ride, parsed_ride.track)
    update_figures(user, ride)
    return ride


def _create_default_title(local_start: datetime) -> str:
    return next(
        title
        for end_hour, title in DEFAULT_TITLES_BY_END_HOUR.items()
        if local_start.hour < end_hour
    )
