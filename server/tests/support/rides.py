"""Builds and uploads rides."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import numpy as np

from chainring.database import db
from chainring.rides.files import ParsedRide
from chainring.rides.imported import add_imported_ride
from chainring.rides.metrics import Track
from chainring.users.locking import lock_user

START = datetime(2026, 6, 1, 8, tzinfo=UTC)
METERS_PER_LATITUDE_DEGREE = 111_195


def create_points(duration_s=60, *, start=START, speed_ms=8.0, **values):
    """One point a second, due north on flat ground. `values` are TrackPoint fields."""
    return [
        {
            "ts": (start + timedelta(seconds=second)).isoformat(),
            "lat": 47.1 + second * speed_ms / METERS_PER_LATITUDE_DEGREE,
            "lon": 9.5,
            "altM": 450,
            "speedMs": speed_ms,
            "powerW": 200,
            **values,
        }
        for second in range(duration_s + 1)
    ]


def put_ride(client, ride_id, state, **fields):
    body = {"title": "Morning ride", "start": START.isoformat(), "state": state, **fields}
    return client.put(f"/rides/{ride_id}", json=body)


def post_points(client, ride_id, points):
    return client.post(f"/rides/{ride_id}/points", json={"points": points})


def start_ride(client):
    ride_id = str(uuid4())
    assert put_ride(client, ride_id, "recording").status_code == 200
    return ride_id


def save_ride(client, points=None, **fields):
    """Uploads and saves a ride, and returns its id. `run_tasks` then analyses it."""
    points = create_points() if points is None else points
    ride_id = start_ride(client)
    for index in range(0, len(points), 5000):
        assert post_points(client, ride_id, points[index : index + 5000]).status_code == 204
    start = points[0]["ts"] if points else START.isoformat()
    response = put_ride(client, ride_id, "saved", start=start, pointCount=len(points), **fields)
    assert response.status_code == 200, response.json
    return ride_id


def add_ride(
    client, start=START, duration_s=60, *, power_source="measured", is_virtual=False, **columns
):
    """Stores and analyses a ride like that of `create_points`, far faster than an upload.

    `columns` are Track columns, each a constant or an array of `duration_s + 1` values.
    """
    seconds = np.arange(duration_s + 1)
    lat = 47.1 + seconds * 8 / METERS_PER_LATITUDE_DEGREE
    columns = {"lat": lat, "lon": 9.5, "alt_m": 450, "speed_ms": 8, "power_w": 200} | columns
    track = Track.from_columns(
        start.timestamp() + seconds,
        **{name: np.broadcast_to(values, len(seconds)) for name, values in columns.items()},
    )
    parsed_ride = ParsedRide(
        track, [], start.timestamp(), "Ride", None, is_virtual, "barometric", power_source
    )
    with client.application.app_context():
        ride_id = add_imported_ride(lock_user(client.user_id), parsed_ride).id
        db.session.commit()
    return str(ride_id)
