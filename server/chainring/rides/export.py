"""A stored ride as a GPX file."""

from chainring.errors import ConflictError
from chainring.rides.analysis import get_events
from chainring.rides.files import RideFileError, write_gpx
from chainring.rides.models import Ride
from chainring.rides.tracks import load_track


def export_gpx(ride: Ride) -> bytes:
    try:
        return write_gpx(
            load_track(ride),
            get_events(ride),
            title=ride.title,
            power_source=ride.power_source,
            altitude_source=ride.altitude_source,
            is_virtual=ride.is_virtual,
        )
    except RideFileError as error:
        raise ConflictError("no_positions", f"Ride {ride.id} has no positions") from error
