from datetime import UTC, date, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, select

from chainring.database import db
from chainring.recovery.models import RingReading
from tests.support.recovery import FULL_NIGHT, create_session, upload_night, upload_session

DAY = date(2026, 6, 10)
END = datetime(2026, 6, 10, 7, tzinfo=UTC)
READING = {"ts": END.isoformat(), "kind": "hr", "value": 50}


def get_recovery(client, day=DAY):
    return client.get(f"/recovery/{day}").json


def count_readings(app):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(RingReading))


def test_repeated_sync_adds_nothing(app, client):
    upload_night(client, DAY)

    upload_night(client, DAY)

    assert (count_readings(app), get_recovery(client)["naps"]) == (4, [])


def test_reading_repeated_within_a_batch_is_stored_once(app, client):
    client.post("/ring-readings", json={"items": [READING, READING]})

    assert count_readings(app) == 1


@pytest.mark.parametrize("session_id", [None, uuid4()], ids=["new_id", "same_id"])
def test_completed_night_replaces_the_partial_one(client, session_id):
    upload_session(client, END - timedelta(minutes=180), FULL_NIGHT[:1], session_id)

    upload_session(client, END, FULL_NIGHT, session_id)

    recovery = get_recovery(client)
    assert (recovery["readiness"]["asleepMinutes"], recovery["naps"]) == (480, [])


def test_late_partial_night_keeps_the_completed_one(client):
    upload_session(client, END)

    upload_session(client, END - timedelta(minutes=180), FULL_NIGHT[:1])

    assert get_recovery(client)["sleep"]["asleepMinutes"] == 480


def test_night_completed_after_midnight_leaves_the_previous_date(client):
    upload_session(client, END - timedelta(hours=8), [("light", 270)])

    upload_session(client, END, [("light", 750)])

    assert get_recovery(client, DAY - timedelta(days=1))["readiness"]["sleepScore"] is None


def test_nap_is_not_merged_with_the_night(client):
    upload_session(client, END)

    upload_session(client, END + timedelta(hours=8), [("light", 60)])

    recovery = get_recovery(client)
    assert recovery["readiness"]["asleepMinutes"] == 480
    assert [nap["asleepMinutes"] for nap in recovery["naps"]] == [60]


def test_nap_alone_is_not_a_night(client):
    upload_session(client, END + timedelta(hours=9), [("light", 180)])

    assert get_recovery(client)["readiness"]["state"] == "no_nights"


def test_night_belongs_to_the_local_wake_date(client):
    client.patch("/users/me", json={"timezone": "Pacific/Auckland"})

    # 19:00 UTC is 07:00 on the next date in Auckland.
    session = upload_session(client, datetime(2026, 6, 9, 19, tzinfo=UTC))

    assert session["date"] == "2026-06-10"


def test_night_before_a_flight_keeps_its_date(client):
    client.patch("/users/me", json={"timezone": "America/Los_Angeles"})

    session = upload_session(client, datetime(2026, 6, 10, 5, tzinfo=UTC), timezone="Europe/Zurich")

    assert session["date"] == "2026-06-10"


def test_daylight_saving_night_keeps_its_minutes_and_wake_time(client):
    client.patch("/users/me", json={"timezone": "Europe/Zurich"})
    end = datetime(2026, 3, 29, 7, 10, tzinfo=ZoneInfo("Europe/Zurich"))

    session = upload_session(client, end, [("deep", 180), ("light", 300)])

    assert session["asleepMinutes"] == 480
    assert session["wakeWindowEnd"] == "2026-03-29T05:10:00+00:00"


def test_target_wake_time_moves_the_wake_window(client):
    upload_session(client, END)

    client.patch("/sleep-settings", json={"targetWakeMinute": 6 * 60 + 15})

    assert get_recovery(client)["sleep"]["wakeWindowEnd"] == "2026-06-10T06:15:00+00:00"


def test_sleep_need_scores_stored_nights_again(client):
    upload_session(client, END)

    client.patch("/sleep-settings", json={"needMinutes": 600})

    # 50 × (480 − 300) / 300 + 50.
    assert get_recovery(client)["readiness"]["sleepScore"] == 80


def test_delete_removes_readings_and_nights(app, client):
    upload_night(client, DAY)

    client.delete("/ring-data")

    recovery = get_recovery(client)
    assert (count_readings(app), recovery["sleep"]) == (0, None)
    assert recovery["readiness"]["state"] == "no_nights"


def test_delete_keeps_the_data_of_other_users(client, other_client):
    upload_night(client, DAY)

    other_client.delete("/ring-data")

    assert get_recovery(client)["readiness"]["hrvMs"] == 45


def test_session_of_another_user_is_not_found(client, other_client):
    session_id = upload_session(client, END)["id"]

    response = other_client.put(f"/sleep-sessions/{session_id}", json=create_session(END))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"start": END.isoformat()}, "end"),
        ({"segments": [{"stage": "light", "minutes": 481}]}, "segments"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
    ],
)
def test_invalid_session_is_refused(client, changes, expected_field):
    response = client.put(f"/sleep-sessions/{uuid4()}", json=create_session(END) | changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_reading_out_of_range_is_refused(client):
    response = client.post("/ring-readings", json={"items": [READING | {"value": 0}]})

    assert "must be between 20 and 255 for hr, got 0" in response.json["message"]


def test_batch_over_the_limit_is_refused(client):
    assert client.post("/ring-readings", json={"items": [READING] * 5001}).status_code == 422
