"""One resource of every kind that has an id, and a valid body for each operation on it."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from tests.support.imports import start_import
from tests.support.meals import OATS
from tests.support.media import create_image, upload_file
from tests.support.plan import FOUR_BY_FIVE, get_date, plan_session
from tests.support.recovery import create_session, upload_readings
from tests.support.ride_files import create_gpx
from tests.support.rides import START, create_points, save_ride
from tests.support.routing import SCHAAN, VADUZ, save_route

NIGHT_END = datetime(2026, 6, 1, 6, tzinfo=UTC)
CLIENT_ID_COLLECTIONS = (
    "/food/mine",
    "/lights",
    "/meals",
    "/planned-sessions",
    "/saved-meals",
    "/sleep-sessions",
)


def create_bodies(text):
    """`text` goes into every name and title. Operations that take no body are absent."""
    items = [{**OATS, "name": text}]
    return {
        "POST /coach/messages": {"text": "Debrief my ride"},
        "PUT /food/mine/{id}": {
            "name": text,
            "per100g": {"kcal": 380, "carbG": 68, "proteinG": 13, "fatG": 6},
        },
        "PUT /lights/{id}": {
            "model": "modelA",
            "bleId": "AA:BB",
            "name": text,
            "presets": [],
            "rideMode": False,
        },
        "POST /meals/analyze": {},
        "PUT /meals/{id}": {"ts": START.isoformat(), "source": "search", "items": items},
        "POST /media": {"file": (BytesIO(create_image()), "photo.jpg")},
        "PUT /planned-sessions/{id}": {
            "date": get_date(),
            "type": "ride",
            "title": text,
            "intervals": FOUR_BY_FIVE,
        },
        "POST /planned-sessions/{id}/unlink-ride": {"rideId": str(uuid4())},
        "PUT /rides/{id}": {"title": text, "start": START.isoformat(), "state": "saved"},
        "PATCH /rides/{id}": {"title": text},
        "PUT /rides/{id}/flyover": {"areEndsHidden": False},
        "POST /rides/{id}/points": {"points": create_points(130)},
        "POST /rides/{id}/trim": {"startS": 5, "endS": 100},
        "PUT /routes/{id}": {"name": text, "polyline": "_sv~Gomby@wfDfhA", "turns": []},
        "PATCH /routes/{id}": {"name": text},
        "PUT /saved-meals/{id}": {"name": text, "items": items},
        "PUT /sleep-sessions/{id}": create_session(NIGHT_END),
    }


def create_resources(client, run_tasks, text):
    """Returns a resource's id by the path of its collection."""
    bodies = create_bodies(text)
    ids = {path: str(uuid4()) for path in CLIENT_ID_COLLECTIONS}
    for path, resource_id in ids.items():
        response = client.put(f"{path}/{resource_id}", json=bodies[f"PUT {path}/{{id}}"])
        assert response.status_code == 200, response.json
    upload_readings(client, NIGHT_END.replace(hour=3), hrv=45, hr=50)
    ids["/rides"] = save_ride(
        client, create_points(120), title=text, workoutId=ids["/planned-sessions"]
    )
    ids["/rides/imports"] = start_import(client, create_gpx([range(7200, 7261)])).split("/")[-1]
    run_tasks()
    client.put(f"/rides/{ids['/rides']}/flyover", json=bodies["PUT /rides/{id}/flyover"])
    ids["/coach/messages"] = str(uuid4())
    client.post("/coach/messages", json={"id": ids["/coach/messages"], "text": text})
    ids["/routes"] = save_route(client, text, (VADUZ, SCHAAN))["id"]
    ids["/media"] = upload_file(client).json["id"]
    plan_session(client, date=get_date(1), title=text)
    time_off = {"cause": "away", "from": get_date(1), "to": get_date(1)}
    ids["/coach/proposals"] = client.post("/plan/time-off", json=time_off).json["proposal"]["id"]
    return ids
