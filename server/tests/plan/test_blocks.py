from tests.support.plan import get_date, get_session, plan_session

REQUEST = {"goal": "fitness", "weekdays": [1, 3, 5], "weeklyHours": 6, "weekCount": 4}


def list_sessions(client):
    return client.get(f"/planned-sessions?from={get_date()}&to={get_date(120)}").json["items"]


def test_preview_saves_nothing(client):
    preview = client.post("/plan/blocks/preview", json=REQUEST).json
    assert (len(preview["weeks"]), list_sessions(client)) == (4, [])


def test_preview_starts_from_the_riders_fitness(client):
    client.patch("/users/me", json={"usualWeeklyHours": 7})
    assert 44 < client.post("/plan/blocks/preview", json=REQUEST).json["initialCtl"] <= 50


def test_saving_twice_stores_the_previewed_sessions_once(client):
    weeks = client.post("/plan/blocks/preview", json=REQUEST).json["weeks"]
    client.post("/plan/blocks", json=REQUEST)
    client.post("/plan/blocks", json=REQUEST)
    assert len(list_sessions(client)) == sum(len(week["sessions"]) for week in weeks)


def test_block_replaces_planned_sessions_in_its_period(client):
    session_id = plan_session(client, date=get_date(10))
    client.post("/plan/blocks", json=REQUEST)
    assert get_session(client, session_id)["code"] == "not_found"


def test_event_that_is_too_soon_is_refused(client):
    response = client.post("/plan/blocks/preview", json={**REQUEST, "eventDate": get_date(10)})
    assert list(response.json["fields"]) == ["eventDate"]
