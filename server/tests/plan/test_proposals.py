from datetime import UTC, datetime, timedelta

import pytest

from tests.support.background import run_in_parallel
from tests.support.plan import get_date, get_session, plan_session, put_session
from tests.support.recovery import upload_bad_night, upload_night
from tests.support.rides import create_points, save_ride

EASY_RIDE = [{"durationS": 1800, "targetPctFtp": 65}]


def review_plan(client):
    return client.post("/plan/review").json["proposals"]


def answer_proposal(client, proposal, action):
    return client.post(f"/coach/proposals/{proposal['id']}/{action}")


def propose_time_off(client, cause, first_offset, last_offset):
    body = {"cause": cause, "from": get_date(first_offset), "to": get_date(last_offset)}
    return client.post("/plan/time-off", json=body).json["proposal"]


def save_past_ride(client, day_count, duration_s=600, **values):
    start = datetime.now(UTC).replace(hour=8) - timedelta(days=day_count)
    return save_ride(client, create_points(duration_s, start=start, **values))


@pytest.fixture
def low_readiness(client):
    upload_bad_night(client, datetime.now(UTC).date())


def test_sound_plan_gets_no_proposal(client):
    plan_session(client)
    assert review_plan(client) == []


@pytest.mark.usefixtures("low_readiness")
class TestLowReadiness:
    def test_proposal_alone_changes_nothing(self, client):
        session_id = plan_session(client)
        [proposal] = review_plan(client)
        assert "readiness is 30" in proposal["reason"]
        assert get_session(client, session_id)["purpose"] == "vo2max"

    def test_accept_turns_the_session_into_recovery(self, client):
        session_id = plan_session(client)
        answer_proposal(client, review_plan(client)[0], "accept")
        assert get_session(client, session_id)["purpose"] == "recovery"

    def test_easy_session_gets_no_proposal(self, client):
        plan_session(client, intervals=EASY_RIDE)
        assert review_plan(client) == []

    def test_repeated_review_returns_the_same_proposal(self, client):
        plan_session(client)
        assert review_plan(client) == review_plan(client)

    def test_declined_proposal_is_not_made_again(self, client):
        plan_session(client)
        answer_proposal(client, review_plan(client)[0], "decline")
        assert review_plan(client) == []


def test_tsb_under_minus_30_eases_the_next_days(client, run_tasks):
    save_past_ride(client, 1, duration_s=3600, powerW=450)
    run_tasks()
    plan_session(client, date=get_date(1))
    assert [proposal["kind"] for proposal in review_plan(client)] == ["fatigue"]


def test_easy_ride_rated_hard_eases_the_next_hard_session(client, run_tasks):
    ride_id = save_past_ride(client, 1, powerW=150)
    run_tasks()
    client.patch(f"/rides/{ride_id}", json={"effort": 8})
    plan_session(client)
    [change] = review_plan(client)[0]["changes"]
    assert change["after"]["workout"]["purpose"] == "endurance"


def test_missed_key_ride_moves_to_a_day_without_a_hard_neighbour(client):
    plan_session(client, date=get_date(-1))
    plan_session(client, date=get_date(1))
    [change] = review_plan(client)[0]["changes"]
    assert change["after"]["date"] == get_date(3)


def test_three_missed_rides_shorten_the_next(client):
    for day_offset in (-5, -3, -1, 1):
        plan_session(client, date=get_date(day_offset))
    [change] = review_plan(client)[0]["changes"]
    assert change["after"]["workout"]["durationS"] == 1200


def test_illness_skips_its_days_and_eases_the_return(client):
    session_ids = [plan_session(client, date=get_date(offset)) for offset in (1, 3, 8)]
    answer_proposal(client, propose_time_off(client, "illness", 0, 2), "accept")
    sessions = [get_session(client, session_id) for session_id in session_ids]
    assert [(session["state"], session["purpose"]) for session in sessions] == [
        ("skipped", "vo2max"),
        ("planned", "recovery"),
        ("planned", "vo2max"),
    ]


def test_time_off_without_sessions_proposes_nothing(client):
    assert propose_time_off(client, "away", 0, 6) is None


def test_one_changed_session_refuses_the_whole_proposal(client):
    session_ids = [plan_session(client, date=get_date(offset)) for offset in (1, 2)]
    proposal = propose_time_off(client, "away", 0, 6)
    put_session(client, session_ids[1], date=get_date(4))
    assert answer_proposal(client, proposal, "accept").json["code"] == "proposal_outdated"
    assert get_session(client, session_ids[0])["state"] == "planned"


def test_second_accept_does_not_apply_again(client):
    session_id = plan_session(client)
    proposal = propose_time_off(client, "away", 0, 6)
    answer_proposal(client, proposal, "accept")
    put_session(client, session_id, state="planned")
    answer_proposal(client, proposal, "accept")
    assert get_session(client, session_id)["state"] == "planned"


def test_parallel_accepts_all_succeed(client):
    plan_session(client)
    proposal = propose_time_off(client, "away", 0, 6)
    responses = run_in_parallel(lambda _: answer_proposal(client, proposal, "accept"), range(4))
    assert [response.status_code for response in responses] == [200] * 4


def test_declined_proposal_cannot_be_accepted(client):
    plan_session(client)
    proposal = propose_time_off(client, "away", 0, 6)
    answer_proposal(client, proposal, "decline")
    assert answer_proposal(client, proposal, "accept").json["code"] == "proposal_answered"


def test_other_user_cannot_accept(client, other_client):
    plan_session(client)
    assert (
        answer_proposal(other_client, propose_time_off(client, "away", 0, 6), "accept").status_code
        == 404
    )


def test_proposal_is_withdrawn_when_a_later_sync_raises_readiness(client, low_readiness):
    plan_session(client)
    review_plan(client)
    upload_night(client, datetime.now(UTC).date())
    assert review_plan(client) == []


def test_review_keeps_a_pending_time_off_proposal(client):
    plan_session(client, date=get_date(1))
    proposal = propose_time_off(client, "away", 0, 6)
    assert review_plan(client) == [proposal]


def test_missed_key_ride_is_not_rescheduled_during_an_illness(client):
    plan_session(client, date=get_date(-1))
    plan_session(client, date=get_date(1))
    answer_proposal(client, propose_time_off(client, "illness", 0, 4), "accept")
    assert review_plan(client) == []


def test_missed_key_ride_is_not_rescheduled_with_tsb_under_minus_30(client, run_tasks):
    save_past_ride(client, 1, duration_s=3600, powerW=450)
    run_tasks()
    plan_session(client, date=get_date(-2))
    assert review_plan(client) == []


def test_missed_key_ride_is_not_rescheduled_after_three_missed_rides(client):
    for day_offset in (-5, -3, -1):
        plan_session(client, date=get_date(day_offset))
    assert review_plan(client) == []


def test_missed_key_ride_is_not_moved_to_the_day_before_an_event(client):
    plan_session(client, date=get_date(-1))
    plan_session(client, date=get_date(1), title="Event day", intervals=[])
    [change] = review_plan(client)[0]["changes"]
    assert change["after"]["date"] == get_date(3)
