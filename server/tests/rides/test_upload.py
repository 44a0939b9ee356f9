from uuid import uuid4

import pytest

from tests.support.background import run_in_parallel
from tests.support.rides import create_points, post_points, put_ride, save_ride, start_ride


def get_point_count(client, ride_id):
    return client.get(f"/rides/{ride_id}").json["pointCount"]


def test_repeated_and_reordered_batches_give_the_same_ride(client, run_tasks):
    points = create_points(90)
    expected_id = save_ride(client, points)
    ride_id = start_ride(client)

    for batch in (points[60:], points[:40], points[30:70], points[:40]):
        post_points(client, ride_id, batch)
    put_ride(client, ride_id, "saved", pointCount=91)
    run_tasks()

    expected_ride = client.get(f"/rides/{expected_id}").json
    assert client.get(f"/rides/{ride_id}").json == {**expected_ride, "id": ride_id}


def test_parallel_batches_lose_no_point(client):
    points = create_points(79)
    ride_id = start_ride(client)
    batches = [points[index : index + 10] for index in range(0, 80, 10)]

    run_in_parallel(lambda batch: post_points(client, ride_id, batch), batches * 2)

    assert get_point_count(client, ride_id) == 80


def test_parallel_creation_makes_one_ride(client):
    responses = run_in_parallel(lambda id: put_ride(client, id, "saved"), [uuid4()] * 8)

    assert {response.status_code for response in responses} == {200}
    assert len(client.get("/rides").json["items"]) == 1


def test_saving_with_missing_points_is_a_conflict(client):
    ride_id = start_ride(client)
    post_points(client, ride_id, create_points(9))

    response = put_ride(client, ride_id, "saved", pointCount=11)

    assert (response.status_code, response.json["code"]) == (409, "points_missing")
    assert client.get(f"/rides/{ride_id}").json["state"] == "recording"


@pytest.mark.parametrize("state", ["recording", "saved"])
def test_late_retry_leaves_a_saved_ride_unchanged(client, run_tasks, state):
    ride_id = save_ride(client)
    run_tasks()
    expected_ride = client.patch(f"/rides/{ride_id}", json={"title": "Renamed"}).json

    post_points(client, ride_id, create_points(powerW=900))
    response = put_ride(client, ride_id, state)

    assert response.json == expected_ride


def test_points_that_arrive_after_saving_are_analyzed(client, run_tasks):
    points = create_points(90)
    ride_id = save_ride(client, points[:61])
    run_tasks()

    post_points(client, ride_id, points[61:])
    run_tasks()

    assert client.get(f"/rides/{ride_id}").json["durationS"] == 90


def test_deleted_ride_stays_deleted(client):
    ride_id = save_ride(client)
    client.delete(f"/rides/{ride_id}")

    assert put_ride(client, ride_id, "saved").status_code == 410
    assert post_points(client, ride_id, create_points()).status_code == 410
    assert client.get(f"/rides/{ride_id}").status_code == 404


def test_deletion_may_arrive_before_the_upload(client):
    ride_id = uuid4()
    client.delete(f"/rides/{ride_id}")

    assert put_ride(client, ride_id, "recording").status_code == 410


def test_another_users_ride_is_not_found(client, other_client):
    ride_id = save_ride(client)

    responses = [
        other_client.get(f"/rides/{ride_id}"),
        put_ride(other_client, ride_id, "saved"),
        post_points(other_client, ride_id, create_points()),
        other_client.patch(f"/rides/{ride_id}", json={"title": "Mine"}),
        other_client.delete(f"/rides/{ride_id}"),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize(
    ("values", "expected_path"),
    [
        ({"lat": 91}, "points.0.lat"),
        ({"lat": None}, "points.0"),
        ({"ts": "2026-06-01T08:00:00"}, "points.0.ts"),
        ({"ts": "0001-01-01T00:00:00+14:00"}, "points.0.ts"),
    ],
)
def test_invalid_point_is_refused_with_its_path(client, values, expected_path):
    response = post_points(client, start_ride(client), create_points(0, **values))

    assert list(response.json["fields"]) == [expected_path]


def test_batch_over_the_limit_is_refused_before_its_points_are_read(client):
    response = post_points(client, start_ride(client), [{}] * 5001)

    assert response.json["fields"] == {"points": ["Longer than maximum length 5000."]}


def test_ride_over_the_point_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("chainring.rides.tracks.MAX_POINT_COUNT", 10)

    assert post_points(client, start_ride(client), create_points(10)).status_code == 422
