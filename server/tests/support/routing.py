"""Places in the sample region, and requests that route between them."""

from uuid import uuid4

VADUZ = {"lat": 47.1392, "lon": 9.5213}
SCHAAN = {"lat": 47.1660, "lon": 9.5095}
RUGGELL = {"lat": 47.2395, "lon": 9.5270}
BALZERS = {"lat": 47.0680, "lon": 9.5020}


def plan_route(client, *waypoints, **fields):
    return client.post("/routes", json={"waypoints": waypoints, **fields})


def save_route(client, name="To Schaan", waypoints=(VADUZ, SCHAAN)):
    draft = plan_route(client, *waypoints).json
    response = client.put(f"/routes/{uuid4()}", json={"name": name, **draft})
    assert response.status_code == 200, response.json
    return response.json
