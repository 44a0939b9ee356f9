"""A ride's upload. Each step can be repeated, reordered or run in parallel with the others."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from chainring.database import db
from chainring.errors import ConflictError
from chainring.rides.metrics import Track
from chainring.rides.models import Ride
from chainring.rides.service import ensure_not_deleted, find_ride, get_ride, invalidate_ride
from chainring.rides.tasks import request_analysis
from chainring.rides.tracks import add_points
from chainring.users.locking import lock_user


def upload_ride(user_id: UUID, ride_id: UUID, upload: Mapping[str, Any]) -> Ride:
    """Create or update a ride. Once it is saved, a repeat only retries a failed analysis."""
    user = lock_user(user_id)
    ensure_not_deleted(user_id, ride_id)
    ride = find_ride(user_id, ride_id) or Ride(id=ride_id, user_id=user_id, point_count=0)

    if ride.state != "saved":
        values = {**upload, "local_date": user.get_local_date(upload["start"])}
        expected_point_count = values.pop("point_count", 0)
        for name, value in values.items():
            setattr(ride, name, value)
        db.session.add(ride)
        if upload["state"] == "saved":
            _ensure_point_count(ride, expected_point_count)
            request_analysis(ride)
            invalidate_ride(ride)
    elif ride.analysis_state == "failed":
        request_analysis(ride)

    db.session.commit()
    return ride


def upload_points(user_id: UUID, ride_id: UUID, batch: Track) -> None:
    lock_user(user_id)
    ensure_not_deleted(user_id, ride_id)
    ride = get_ride(user_id, ride_id)
    # A late retry must not restore the points that a trim removed.
    added_point_count = 0 if ride.is_trimmed else add_points(ride, batch)
    if added_point_count and ride.state == "saved":
        request_analysis(ride)
    db.session.commit()


def _ensure_point_count(ride: Ride, expected_point_count: int) -> None:
    if ride.point_count < expected_point_count:
        raise ConflictError(
            "points_missing",
            f"pointCount is {expected_point_count}, but {ride.point_count} points are stored",
        )
