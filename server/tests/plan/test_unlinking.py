from datetime import timedelta

import pytest

from tests.support.plan import get_date, get_session, plan_session, put_session
from tests.support.rides import START, create_points, save_ride

RIDE_DATE = START.date().isoformat()


def unlink_ride(client, session_id, ride_id):
    return client.post(f"/planned-sessions/{session_id}/unlink-ride", json={"rideId": ride_id})


@pytest.fixture
def session_id(client):
    return plan_session(client, date=RIDE_DATE)


@pytest.fixture
def ride_id(client, run_tasks, session_id):
    ride_id = save_ride(client, create_points(900))
    run_tasks()
    assert get_session(client, session_id)["rideId"] == ride_id
    return ride_id


def save_evening_ride(client, run_tasks):
    ride_id = save_ride(client, create_points(900, start=START + timedelta(hours=5)))
    run_tasks()
    return ride_id


def test_unlinking_reopens_the_session(client, session_id, ride_id):
    session = unlink_ride(client, session_id, ride_id).json
    assert (session["state"], session["rideId"]) == ("missed", None)


def test_unlinked_ride_does_not_match_after_an_edit(client, session_id, ride_id):
    unlink_ride(client, session_id, ride_id)
    assert put_session(client, session_id, date=RIDE_DATE).json["rideId"] is None


def test_another_ride_completes_the_reopened_session(client, run_tasks, session_id, ride_id):
    unlink_ride(client, session_id, ride_id)
    evening_ride_id = save_evening_ride(client, run_tasks)
    assert get_session(client, session_id)["rideId"] == evening_ride_id


def test_repeated_request_keeps_the_next_match(client, run_tasks, session_id, ride_id):
    evening_ride_id = save_evening_ride(client, run_tasks)
    unlink_ride(client, session_id, ride_id)
    assert unlink_ride(client, session_id, ride_id).json["rideId"] == evening_ride_id


def test_unlinked_ride_completes_another_session_of_its_day(client, session_id, ride_id):
    intervals = [{"durationS": 1800, "targetPctFtp": 60}]
    other_session_id = plan_session(client, date=RIDE_DATE, intervals=intervals)
    unlink_ride(client, session_id, ride_id)
    assert get_session(client, other_session_id)["rideId"] == ride_id


def test_reanalysis_does_not_move_a_session_to_its_unlinked_ride(client, run_tasks, session_id):
    ride_id = save_ride(client, create_points(900), workoutId=session_id)
    run_tasks()
    unlink_ride(client, session_id, ride_id)
    put_session(client, session_id, date=get_date(1))
    client.post(f"/rides/{ride_id}/trim", json={"startS": 60, "endS": 900})
    assert get_session(client, session_id)["date"] == get_date(1)
