from uuid import uuid4

import pytest

from tests.support.routing import RUGGELL, SCHAAN, VADUZ, plan_route, save_route


def test_saved_route_equals_its_draft(client):
    draft = plan_route(client, VADUZ, SCHAAN).json

    route = client.get(f"/routes/{save_route(client)['id']}").json

    assert {name: route[name] for name in draft} == draft


def test_routes_are_listed_newest_first(client):
    save_route(client, "First")
    save_route(client, "Second")

    assert [route["name"] for route in client.get("/routes").json["items"]] == ["Second", "First"]


def test_saving_again_replaces_the_route(client):
    route_id = save_route(client)["id"]
    draft = plan_route(client, VADUZ, RUGGELL).json

    client.put(f"/routes/{route_id}", json={"name": "To Ruggell", **draft})

    [route] = client.get("/routes").json["items"]
    assert route["distanceM"] == pytest.approx(draft["distanceM"])


def test_route_is_renamed(client):
    path = f"/routes/{save_route(client)['id']}"

    client.patch(path, json={"name": " Commute "})

    assert client.get(path).json["name"] == "Commute"


def test_route_is_deleted(client):
    path = f"/routes/{save_route(client)['id']}"

    client.delete(path)

    assert client.get(path).status_code == 404


def test_another_users_route_is_not_found(client, other_client):
    route = save_route(client)
    path = f"/routes/{route['id']}"

    responses = [
        other_client.get(path),
        other_client.get(f"{path}/gpx"),
        other_client.put(path, json=route),
        other_client.patch(path, json={"name": "Mine"}),
        other_client.delete(path),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("polyline", ["", "_p~iF~ps|U", "_p~iF~ps|U_", "é", "~~~~~?" * 4])
def test_invalid_polyline_is_refused(client, polyline):
    body = {"name": "Route", "polyline": polyline, "turns": []}

    assert list(client.put(f"/routes/{uuid4()}", json=body).json["fields"]) == ["polyline"]
