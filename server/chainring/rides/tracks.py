"""Loading, replacing and extending a ride's stored track."""

from datetime import UTC, datetime

import numpy as np

from chainring.database import db
from chainring.errors import InvalidFieldsError
from chainring.rides.metrics import Track
from chainring.rides.models import Ride, RideTrack
from chainring.rides.track_codec import COLUMNS, decode_track, encode_track

MAX_POINT_COUNT = 400_000


def load_track(ride: Ride) -> Track:
    stored_track = db.session.get(RideTrack, ride.id)
    return Track.from_columns([]) if stored_track is None else decode_track(stored_track.data)


def store_track(ride: Ride, track: Track) -> None:
    """Replace the ride's points with `track`, which is not empty."""
    ride.point_count = len(track)
    ride.last_point_at = datetime.fromtimestamp(track.time_s[-1], UTC)
    db.session.merge(RideTrack(ride_id=ride.id, data=encode_track(track)))


def add_points(ride: Ride, batch: Track) -> int:
    """Store the points whose timestamps are new, and return their count."""
    track = load_track(ride)
    new_points = batch[~np.isin(batch.time_s, track.time_s)]
    if not len(new_points):
        return 0

    point_count = len(track) + len(new_points)
    if point_count > MAX_POINT_COUNT:
        raise InvalidFieldsError(
            {"points": [f"a ride has at most {MAX_POINT_COUNT} points, got {point_count}"]}
        )
    merged_track = Track.from_columns(
        **{name: np.append(getattr(track, name), getattr(new_points, name)) for name in COLUMNS}
    )
    store_track(ride, merged_track)
    return len(new_points)
