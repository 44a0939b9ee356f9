import pytest


def get_point(client, duration_s):
    points = client.get("/power-curve").json["items"]
    return next(point for point in points if point["durationS"] == duration_s)


def get_suggested_ftp_w(client):
    suggestion = client.get("/power-curve").json["suggestedFtp"]
    return suggestion and suggestion["ftpW"]


def test_recent_curve_covers_90_days(client, create_ride):
    create_ride("2026-03-12", power_w=400)
    create_ride("2026-03-13", power_w=300)

    point = get_point(client, 60)

    assert (point["allTime"]["powerW"], point["recent"]["powerW"]) == (400, 300)


def test_old_effort_has_no_recent_value(client, create_ride):
    create_ride("2025-01-01")

    assert get_point(client, 60)["recent"] is None


@pytest.mark.parametrize(
    ("duration_s", "power_w", "expected_ftp_w"),
    [(1200, 300, 285), (3600, 300, 300), (1200, 265, None), (1200, 700, None), (600, 400, None)],
)
def test_suggested_ftp_from_250(client, create_ride, duration_s, power_w, expected_ftp_w):
    create_ride(duration_s=duration_s, power_w=power_w)

    assert get_suggested_ftp_w(client) == expected_ftp_w


def test_old_effort_suggests_no_ftp(client, create_ride):
    create_ride("2025-01-01", 1200, power_w=300)

    assert get_suggested_ftp_w(client) is None


def test_estimate_suggests_no_ftp_beside_a_measurement(client, create_ride):
    create_ride("2026-06-01", 1200, power_w=200)
    create_ride("2026-06-02", 3600, power_w=300, power_source="estimated")

    assert get_suggested_ftp_w(client) is None


def test_confirmation_ends_the_suggestion(client, create_ride):
    create_ride(duration_s=1200, power_w=300)

    client.patch("/users/me", json={"ftpW": 285})

    assert get_suggested_ftp_w(client) is None
