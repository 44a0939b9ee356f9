from datetime import UTC, datetime

import pytest

from chainring.users.signals import profile_changed


def test_new_user_has_the_default_bike_values(create_client):
    user = create_client(profile=None).get("/users/me").json

    assert (user["cda"], user["crr"], user["isOnboarded"]) == (0.32, 0.005, False)


@pytest.mark.parametrize(("weight_kg", "expected_ftp_w"), [(80, 200), (73, 183), (250, 600)])
def test_ftp_defaults_from_weight(create_client, weight_kg, expected_ftp_w):
    client = create_client({"weightKg": weight_kg})

    assert client.get("/users/me").json["ftpW"] == expected_ftp_w


def test_max_hr_defaults_from_age(create_client):
    client = create_client({"birthYear": datetime.now(UTC).year - 40})

    assert client.get("/users/me").json["maxHr"] == 180


def test_new_weight_keeps_the_ftp(client):
    assert client.patch("/users/me", json={"weightKg": 60}).json["ftpW"] == 250


def test_null_ftp_selects_the_default(client):
    assert client.patch("/users/me", json={"ftpW": None}).json["ftpW"] == 200


def test_weight_is_stored_unrounded(client):
    client.patch("/users/me", json={"weightKg": 233 * 0.45359237})

    assert client.get("/users/me").json["weightKg"] == 233 * 0.45359237


def test_range_error_names_the_field_and_value(client):
    response = client.patch("/users/me", json={"ftpW": 700})

    assert response.json == {
        "code": "validation_failed",
        "message": "ftpW: must be between 50 and 600, got 700",
        "fields": {"ftpW": ["must be between 50 and 600, got 700"]},
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("weightKg", 29.9),
        ("weightKg", 250.1),
        ("weightKg", "NaN"),
        ("ftpW", 49),
        ("birthYear", 2999),
        ("displayName", "  "),
        ("displayName", "a\0b"),
        ("timezone", "Europe/Atlantis"),
        ("entitlements", ["ride_mode"]),
    ],
)
def test_invalid_value_is_refused(client, name, value):
    response = client.patch("/users/me", json={name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


def test_signal_names_only_the_changed_fields(client):
    received_fields = []

    def record_fields(user, *, changed_fields):
        received_fields.append(changed_fields)

    with profile_changed.connected_to(record_fields):
        client.patch("/users/me", json={"ftpW": 260, "weightKg": 80})

    assert received_fields == [{"ftp_w"}]


def test_deleting_the_account_revokes_its_token(client):
    assert client.delete("/users/me").status_code == 204

    assert client.get("/users/me").status_code == 401
