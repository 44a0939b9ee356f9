from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.plan import create_power_points, create_workout_points, plan_session, put_session
from tests.support.rides import START, save_ride


def get_time(offset_s):
    return (START + timedelta(seconds=offset_s)).isoformat()


@pytest.fixture
def ride_workout(client, run_tasks):
    def save_workout_ride(points, session_id=None, **fields):
        workout_id = session_id or plan_session(client)
        ride_id = save_ride(client, points, workoutId=workout_id, powerSource="measured", **fields)
        run_tasks()
        return f"/rides/{ride_id}/intervals"

    return save_workout_ride


def list_values(client, report_path, name):
    return [rep[name] for rep in client.get(report_path).json["items"]]


def test_rep_is_hit_within_5_percent(client, ride_workout):
    report_path = ride_workout(create_workout_points([288, 289, 262, 261]))
    assert list_values(client, report_path, "outcome") == ["hit", "over", "hit", "under"]


def test_compliance_loses_2_points_for_each_percent(client, ride_workout):
    report_path = ride_workout(create_workout_points([275, 286, 220, 100]))
    assert list_values(client, report_path, "complianceScore") == [100, 92, 60, 0]


def test_reps_after_the_ride_ends_are_not_ridden(client, ride_workout):
    report_path = ride_workout(create_workout_points([275, 275]))
    assert list_values(client, report_path, "outcome") == ["hit", "hit", *["not_ridden"] * 2]


def test_pause_in_a_rep_does_not_shift_the_reps(client, ride_workout):
    late_points = create_workout_points([275] * 4, START + timedelta(seconds=600))
    points = [*create_workout_points([275] * 4)[:201], *late_points[200:]]
    events = [{"type": "pause", "ts": get_time(200)}, {"type": "resume", "ts": get_time(800)}]
    report_path = ride_workout(points, events=events)
    assert list_values(client, report_path, "actualAvgW") == [275] * 4


def test_skip_cuts_a_rep_short_and_brings_the_next_forward(client, ride_workout):
    points = create_power_points([(120, 125), (100, 275), (60, 125), (300, 280)])
    report_path = ride_workout(
        points, events=[{"type": "step", "ts": get_time(220), "stepIndex": 2}]
    )
    assert list_values(client, report_path, "outcome")[:2] == ["cut_short", "hit"]


def test_later_ftp_change_keeps_the_targets(client, ride_workout, run_tasks):
    report_path = ride_workout(create_workout_points([275] * 4))
    client.put("/users/me/ftp-history/2026-01-01", json={"ftpW": 300})
    run_tasks()
    assert list_values(client, report_path, "targetW") == [275] * 4


def test_report_outlives_its_session(client, ride_workout):
    session_id = plan_session(client)
    report_path = ride_workout(create_workout_points([275] * 4), session_id)
    client.delete(f"/planned-sessions/{session_id}")
    assert list_values(client, report_path, "isHit") == [True] * 4


def test_session_uploaded_after_its_ride_gets_a_report(client, ride_workout, run_tasks):
    session_id = str(uuid4())
    report_path = ride_workout(create_workout_points([275] * 4), session_id)
    put_session(client, session_id, date=START.date().isoformat())
    run_tasks()
    assert list_values(client, report_path, "isHit") == [True] * 4


def test_starting_level_follows_from_fitness(client):
    client.patch("/users/me", json={"usualWeeklyHours": 6})
    assert client.get("/workouts").json["levels"]["threshold"] == 3


def test_other_user_cannot_read_report(other_client, ride_workout):
    assert other_client.get(ride_workout(create_workout_points([275]))).status_code == 404


def test_completed_library_workout_raises_the_level(client, ride_workout):
    workouts = (item["workout"] for item in client.get("/workouts").json["items"])
    intervals = next(item["intervals"] for item in workouts if item["workoutKey"] == "vo2max-2")
    segments = [(step["durationS"], step["targetPctFtp"] * 2.5) for step in intervals]
    session_id = plan_session(client, intervals=intervals, workoutKey="vo2max-2")
    ride_workout(create_power_points(segments), session_id)
    assert client.get("/workouts").json["levels"]["vo2max"] == 3
