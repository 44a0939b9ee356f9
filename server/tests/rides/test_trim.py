from datetime import UTC, datetime, timedelta

import pytest

from tests.support.media import upload_file
from tests.support.rides import START, add_ride, create_points, post_points, save_ride


def trim_ride(client, ride_id, start_s, end_s):
    return client.post(f"/rides/{ride_id}/trim", json={"startS": start_s, "endS": end_s})


def create_event(event_type, second):
    return {"type": event_type, "ts": (START + timedelta(seconds=second)).isoformat()}


def test_trim_recomputes_the_figures(client):
    ride = trim_ride(client, add_ride(client), 10, 40).json

    assert (ride["durationS"], ride["distanceM"], ride["pointCount"]) == (30, 240, 31)


def test_trim_moves_the_start_past_midnight(client):
    ride_id = add_ride(client, datetime(2026, 6, 1, 23, 59, 50, tzinfo=UTC))

    ride = trim_ride(client, ride_id, 20, 60).json

    assert (ride["start"], ride["localDate"]) == ("2026-06-02T00:00:10+00:00", "2026-06-02")


def test_offsets_leave_out_pauses(client, run_tasks):
    points = create_points(30, powerW=100) + create_points(
        30, start=START + timedelta(minutes=10), powerW=300
    )
    ride_id = save_ride(client, points)
    run_tasks()

    ride = trim_ride(client, ride_id, 20, 60).json

    assert (ride["durationS"], ride["avgPowerW"]) == (40, 250)


def test_trim_keeps_only_the_laps_inside(client, run_tasks):
    ride_id = save_ride(client, events=[create_event("lap", 5), create_event("lap", 30)])
    run_tasks()

    laps = trim_ride(client, ride_id, 10, 60).json["laps"]

    assert [lap["durationS"] for lap in laps] == [20, 30]


def test_repeated_trim_does_not_cut_twice(client):
    ride_id = add_ride(client)
    trim_ride(client, ride_id, 10, 40)

    trim_ride(client, ride_id, 10, 40)

    assert client.get(f"/rides/{ride_id}").json["durationS"] == 30


def test_late_batch_does_not_restore_points(client):
    ride_id = add_ride(client)
    trim_ride(client, ride_id, 10, 40)

    post_points(client, ride_id, create_points())

    assert client.get(f"/rides/{ride_id}").json["pointCount"] == 31


def test_trim_removes_the_media(client):
    ride_id = add_ride(client)
    media_id = upload_file(client, rideId=ride_id).json["id"]

    trim_ride(client, ride_id, 10, 40)

    assert client.get(f"/media/{media_id}").status_code == 404


@pytest.mark.parametrize(
    ("start_s", "end_s", "field"), [(0, 61, "endS"), (30, 35, "startS"), (40, 10, "startS")]
)
def test_invalid_range_is_refused(client, start_s, end_s, field):
    assert list(trim_ride(client, add_ride(client), start_s, end_s).json["fields"]) == [field]


def test_other_user_cannot_trim(client, other_client):
    assert trim_ride(other_client, add_ride(client), 10, 40).status_code == 404
