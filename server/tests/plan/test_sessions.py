from datetime import timedelta
from uuid import uuid4

import pytest

from chainring.database import db
from chainring.plan.sessions import sum_planned_work_by_day
from chainring.users.models import User
from tests.support.plan import REP, get_date, get_session, plan_session, put_session
from tests.support.rides import START, create_points, save_ride

RIDE_DATE = START.date().isoformat()
STEADY_HOUR = [{"durationS": 3600, "targetPctFtp": 80}]


def test_tss_is_calculated_from_intervals(client):
    session = get_session(client, plan_session(client, intervals=STEADY_HOUR, targetTss=5))
    assert session["targetTss"] == pytest.approx(64)


def test_interval_kind_defaults_to_work_above_75_percent(client):
    intervals = [{"durationS": 60, "targetPctFtp": pct_ftp} for pct_ftp in (75, 76)]
    session = get_session(client, plan_session(client, intervals=intervals))
    assert [interval["kind"] for interval in session["intervals"]] == ["recovery", "work"]


def test_past_session_without_ride_is_missed(client):
    assert get_session(client, plan_session(client, date=get_date(-1)))["state"] == "missed"


def test_missed_session_moved_to_today_is_planned(client):
    session_id = plan_session(client, date=get_date(-1))
    assert put_session(client, session_id, state="missed").json["state"] == "planned"


def test_deleted_session_is_not_found(client):
    session_id = plan_session(client)
    client.delete(f"/planned-sessions/{session_id}")
    assert get_session(client, session_id)["code"] == "not_found"


def test_other_user_cannot_replace_session(client, other_client):
    assert put_session(other_client, plan_session(client)).status_code == 404


@pytest.mark.parametrize(
    ("fields", "field_path"),
    [
        ({"intervals": [{**REP, "durationS": 0}]}, "intervals.0.durationS"),
        ({"intervals": [REP] * 201}, "intervals"),
        ({"intervals": [{**REP, "durationS": 50_000}] * 2}, "intervals"),
        ({"type": "strength", "intervals": [REP]}, "intervals"),
        ({"title": " "}, "title"),
    ],
)
def test_invalid_session_names_the_field(client, fields, field_path):
    assert list(put_session(client, uuid4(), **fields).json["fields"]) == [field_path]


def test_edited_reps_unlink_the_library_workout(client):
    assert get_session(client, plan_session(client, workoutKey="vo2max-1"))["workoutKey"] is None


def test_planned_work_omits_skipped_sessions(app, client):
    plan_session(client, intervals=STEADY_HOUR)
    plan_session(client, state="skipped")
    with app.app_context():
        user = db.session.get(User, client.user_id)
        today = user.get_today()
        work = sum_planned_work_by_day(user, today, today)[today]
    assert (work.tss, work.work_kj) == pytest.approx((64, 720))


def test_calendar_totals_planned_and_actual_tss(client, run_tasks):
    plan_session(client, date="2026-06-03", intervals=STEADY_HOUR)
    save_ride(client, create_points(900))
    run_tasks()
    [week] = client.get("/plan/calendar?from=2026-06-02&to=2026-06-02").json["weeks"]
    assert (week["plannedTss"], week["actualTss"]) == pytest.approx((64, 16))


def test_unstructured_ride_completes_that_days_session(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    ride_id = save_ride(client, create_points(900))
    run_tasks()
    session = get_session(client, session_id)
    assert (session["state"], session["rideId"]) == ("done", ride_id)


def test_20_minute_commute_does_not_complete_an_hour_session(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE, intervals=STEADY_HOUR)
    save_ride(client, create_points(1200))
    run_tasks()
    assert get_session(client, session_id)["rideId"] is None


def test_structured_ride_replaces_a_matched_ride(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    save_ride(client, create_points(1500))
    run_tasks()
    points = create_points(600, start=START + timedelta(hours=5))
    ride_id = save_ride(client, points, workoutId=session_id)
    run_tasks()
    assert get_session(client, session_id)["rideId"] == ride_id


def test_session_ridden_early_moves_to_the_day_of_its_ride(client, run_tasks):
    session_id = plan_session(client, date="2026-06-03")
    save_ride(client, workoutId=session_id)
    run_tasks()
    session = get_session(client, session_id)
    assert (session["date"], session["state"]) == (RIDE_DATE, "done")


def test_ride_cannot_complete_another_users_session(client, other_client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    save_ride(other_client, workoutId=session_id)
    run_tasks()
    assert get_session(client, session_id)["rideId"] is None


def test_deleting_the_ride_reopens_the_session(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    ride_id = save_ride(client, workoutId=session_id)
    run_tasks()
    client.delete(f"/rides/{ride_id}")
    session = get_session(client, session_id)
    assert (session["state"], session["rideId"]) == ("missed", None)


def test_ridden_session_cannot_be_moved(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    save_ride(client, workoutId=session_id)
    run_tasks()
    assert put_session(client, session_id, date=get_date(1)).json["code"] == "session_completed"


def test_ride_trimmed_past_midnight_reopens_the_session_of_its_previous_date(client, run_tasks):
    session_id = plan_session(client, date=RIDE_DATE)
    ride_id = save_ride(client, create_points(900, start=START.replace(hour=23, minute=59)))
    run_tasks()
    client.post(f"/rides/{ride_id}/trim", json={"startS": 120, "endS": 900})
    assert get_session(client, session_id)["rideId"] is None


def test_duration_derived_from_tss_is_at_most_24_hours(client):
    session = get_session(client, plan_session(client, intervals=[], targetTss=2000))
    assert session["durationS"] == 24 * 3600
