"""Ring data through the API. Other domains' tests use `upload_nights` and `upload_bad_night`."""

from datetime import UTC, datetime, time, timedelta
from uuid import uuid4

# 480 minutes asleep at 100% efficiency, with full deep and REM parts: sleep score 100.
FULL_NIGHT = (("light", 300), ("deep", 80), ("rem", 100))
# 300 asleep of 400: 50 × 0.25 + 20 × 0.4 + 15 × 0.5 + 15 × 0.4 = sleep score 34.
SHORT_NIGHT = (("light", 220), ("awake", 100), ("deep", 40), ("rem", 40))


def create_session(end, segments=FULL_NIGHT, **fields):
    start = end.astimezone(UTC) - timedelta(minutes=sum(minutes for _, minutes in segments))
    return {
        "start": start.isoformat(),
        "end": end.isoformat(),
        "segments": [{"stage": stage, "minutes": minutes} for stage, minutes in segments],
        **fields,
    }


def upload_session(client, end, segments=FULL_NIGHT, session_id=None, **fields):
    response = client.put(
        f"/sleep-sessions/{session_id or uuid4()}", json=create_session(end, segments, **fields)
    )
    assert response.status_code == 200, response.json
    return response.json


def upload_readings(client, ts, **values):
    items = [
        {"ts": ts.isoformat(), "kind": kind, "value": value}
        for kind, value in values.items()
        if value is not None
    ]
    response = client.post("/ring-readings", json={"items": items})
    assert response.status_code == 204, response.json


def upload_night(client, day, segments=FULL_NIGHT, **values):
    """The night ends on `day` at 07:00 UTC. A value of None omits that kind of reading."""
    end = datetime.combine(day, time(7), UTC)
    values = {"hrv": 45, "hr": 50, "temp": 36.5, "spo2": 97, **values}
    upload_readings(client, end - timedelta(hours=3), **values)
    upload_session(client, end, segments)


def upload_nights(client, last_day, night_count):
    """Equal nights. From the seventh, readiness is 0.7 × 70 + 0.3 × 100 = 79."""
    for offset in reversed(range(night_count)):
        upload_night(client, last_day - timedelta(days=offset))


def upload_bad_night(client, day):
    """Uploads a baseline of six nights, then a night that gives `day` a readiness of 30."""
    upload_nights(client, day - timedelta(days=1), 6)
    # HRV: z = (6/7) ln(36/45) / 0.12, score 30.2. Resting HR: z = −(6/7) 4 / 2, score 27.1.
    upload_night(client, day, SHORT_NIGHT, hrv=36, hr=54)
