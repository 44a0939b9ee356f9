from uuid import uuid4

import pytest

COMMUTE = {"name": "Commute", "mode": "steady", "brightnessPct": 40}


def put_light(client, light_id=None, **fields):
    body = {"model": "modelA", "bleId": "AA:01", "presets": [COMMUTE], "rideMode": True, **fields}
    return client.put(f"/lights/{light_id or uuid4()}", json=body)


def get_entitlements(client):
    return client.get("/users/me").json["entitlements"]


def run_command(client, action):
    email = client.get("/users/me").json["email"]
    runner = client.application.test_cli_runner()
    return runner.invoke(args=["entitlements", action, email, "ride_mode"])


def test_new_ble_id_updates_the_same_light(client):
    light_id = put_light(client).json["id"]

    put_light(client, light_id, bleId="BB:02")

    [light] = client.get("/lights").json["items"]
    assert (light["bleId"], light["presets"]) == ("BB:02", [COMMUTE])


def test_another_user_cannot_change_or_delete_a_light(client, other_client):
    light = put_light(client).json

    put_light(other_client, light["id"], name="Other")
    other_client.delete(f"/lights/{light['id']}")

    assert client.get("/lights").json["items"] == [light]


def test_delete_removes_the_light(client):
    client.delete(f"/lights/{put_light(client).json['id']}")

    assert client.get("/lights").json["items"] == []


@pytest.mark.parametrize(
    "fields",
    [
        {"presets": [{**COMMUTE, "mode": "off"}]},
        {"presets": [{**COMMUTE, "brightnessPct": 101}]},
        {"presets": [{**COMMUTE, "brightnessPct": None}]},
        {"presets": [COMMUTE, COMMUTE]},
        {"model": "modelB", "presets": [{**COMMUTE, "mode": "high"}]},
        {"nightPreset": "Missing"},
    ],
)
def test_invalid_presets_are_refused(client, fields):
    assert put_light(client, **fields).status_code == 422


def test_eleventh_light_is_refused(client):
    statuses = [put_light(client).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [409]


def test_pairing_grants_ride_mode(client):
    put_light(client)

    assert get_entitlements(client) == ["ride_mode"]


def test_client_cannot_write_entitlements(client):
    client.patch("/users/me", json={"entitlements": ["ride_mode"]})

    assert get_entitlements(client) == []


def test_operator_grants_ride_mode(client):
    run_command(client, "grant")

    assert get_entitlements(client) == ["ride_mode"]


def test_revocation_survives_an_edit_of_the_light(client):
    light_id = put_light(client).json["id"]

    run_command(client, "revoke")
    put_light(client, light_id, name="Front")

    assert get_entitlements(client) == []


def test_command_names_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["entitlements", "grant", "x@y.test", "ride_mode"])

    assert (result.exit_code, result.output) == (1, "Error: No user has the email x@y.test\n")
