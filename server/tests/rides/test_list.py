from datetime import timedelta

import pytest

from tests.support.rides import START, create_points, save_ride, start_ride


def list_ids(client, **query):
    page = client.get("/rides", query_string=query).json
    return [ride["id"] for ride in page["items"]], page["nextCursor"]


def test_rides_are_newest_first(client):
    newer_id = save_ride(client, create_points(1, start=START + timedelta(days=1)))
    older_id = save_ride(client, create_points(1))

    assert list_ids(client) == ([newer_id, older_id], None)


def test_pages_cover_rides_with_the_same_start(client):
    expected_ids = [save_ride(client, []) for _ in range(3)]

    first_ids, cursor = list_ids(client, limit=2)
    second_ids, last_cursor = list_ids(client, limit=2, cursor=cursor)

    assert (sorted(first_ids + second_ids), last_cursor) == (sorted(expected_ids), None)


def test_list_omits_unsaved_and_other_users_rides(client, other_client):
    start_ride(client)
    save_ride(other_client)

    assert list_ids(client) == ([], None)


@pytest.mark.parametrize("query", [{"cursor": "abc"}, {"limit": 0}, {"limit": 101}])
def test_invalid_page_query_is_refused(client, query):
    assert client.get("/rides", query_string=query).status_code == 422


def test_local_date_follows_the_users_timezone(client):
    client.patch("/users/me", json={"timezone": "Pacific/Honolulu"})
    save_ride(client)

    assert client.get("/rides").json["items"][0]["localDate"] == "2026-05-31"
