"""Builds and uploads rides."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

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
