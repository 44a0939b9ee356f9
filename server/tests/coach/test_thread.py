from datetime import date, timedelta
from uuid import uuid4

from tests.support.coach import ask, get_proposed_sessions, list_thread, open_coach
from tests.support.plan import get_session, plan_session
from tests.support.recovery import upload_bad_night

TODAY = date(2026, 6, 10)


def test_repeated_send_returns_the_first_reply(client):
    message_id = str(uuid4())

    replies = [ask(client, "hello", id=message_id) for _ in range(2)]

    assert replies[0] == replies[1]
    assert [message["role"] for message in list_thread(client)] == ["coach", "user"]


def test_message_id_of_another_user_is_not_found(client, other_client):
    message_id = str(uuid4())
    ask(client, "hello", id=message_id)

    response = other_client.post("/coach/messages", json={"id": message_id, "text": "hello"})

    assert response.status_code == 404


def test_overlong_message_is_refused(client):
    response = client.post("/coach/messages", json={"text": "a" * 1001})

    assert (response.status_code, list(response.json["fields"])) == (422, ["text"])


def test_thread_is_paged_newest_first(client):
    ask(client, "hello", "thanks")

    cursor = client.get("/coach/messages?limit=3").json["nextCursor"]

    [oldest] = client.get(f"/coach/messages?cursor={cursor}").json["items"]
    assert oldest["text"] == "hello"


def test_briefing_is_given_once_a_day(client, clock):
    open_coach(client)
    open_coach(client)
    clock.shift(timedelta(days=1))

    assert [message["kind"] for message in open_coach(client)] == ["briefing", "briefing"]


def test_week_is_reviewed_once(client, add_ride, clock):
    add_ride(days_ago=5)
    open_coach(client)
    clock.shift(timedelta(days=1))

    [review] = [message for message in open_coach(client) if message["kind"] == "review"]

    assert review["text"].startswith("Last week you rode 4.8 km in 10 min over 1 ride.")


def test_low_readiness_briefing_proposes_recovery(client):
    upload_bad_night(client, TODAY)
    session_id = plan_session(client)

    [session] = get_proposed_sessions(open_coach(client)[0])

    assert session["workout"]["purpose"] == "recovery"
    assert get_session(client, session_id)["purpose"] == "vo2max"


def test_pending_proposal_returns_to_the_end_of_the_thread(client):
    upload_bad_night(client, TODAY)
    plan_session(client)
    open_coach(client)
    ask(client, "what is tss")

    newest, *older = open_coach(client)

    assert newest["proposal"]["state"] == "pending"
    assert not any(message["proposal"] for message in older)


def test_declined_proposal_is_not_repeated(client):
    upload_bad_night(client, TODAY)
    plan_session(client)
    proposal_id = open_coach(client)[0]["proposal"]["id"]
    client.post(f"/coach/proposals/{proposal_id}/decline")
    ask(client, "what is tss")

    assert open_coach(client)[0]["kind"] == "chat"
