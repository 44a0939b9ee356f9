import pytest

FTP_HISTORY = "/users/me/ftp-history"


@pytest.fixture(autouse=True)
def fake_clock(time_machine):
    time_machine.move_to("2026-06-01T20:00:00+00:00")
    return time_machine


def test_new_ftp_applies_from_the_local_date(client):
    client.patch("/users/me", json={"ftpW": 260, "timezone": "Pacific/Auckland"})

    assert client.get(FTP_HISTORY).json["items"] == [
        {"date": "2026-06-02", "ftpW": 260},
        {"date": "2026-06-01", "ftpW": 250},
    ]


def test_second_weight_of_a_day_replaces_the_first(client):
    client.patch("/users/me", json={"weightKg": 78.5})

    items = client.get("/users/me/weight-history").json["items"]
    assert items == [{"date": "2026-06-01", "weightKg": 78.5}]


def test_new_ftp_takes_effect_after_moving_west(client):
    client.patch("/users/me", json={"ftpW": 260, "timezone": "Pacific/Auckland"})

    assert client.patch("/users/me", json={"ftpW": 270, "timezone": "UTC"}).json["ftpW"] == 270


def test_older_entry_keeps_the_current_ftp(client):
    client.put(f"{FTP_HISTORY}/2026-01-01", json={"ftpW": 220})

    assert client.get("/users/me").json["ftpW"] == 250


def test_deleting_the_latest_entry_restores_the_previous_ftp(client):
    client.put(f"{FTP_HISTORY}/2026-01-01", json={"ftpW": 220})

    client.delete(f"{FTP_HISTORY}/2026-06-01")

    assert client.get("/users/me").json["ftpW"] == 220


def test_only_entry_cannot_be_deleted(client):
    assert client.delete(f"{FTP_HISTORY}/2026-06-01").json["code"] == "last_history_entry"


@pytest.mark.parametrize(("day", "expected_status"), [("2026-06-02", 422), ("2026-02-30", 404)])
def test_future_or_impossible_date_is_refused(client, day, expected_status):
    assert client.put(f"{FTP_HISTORY}/{day}", json={"ftpW": 220}).status_code == expected_status
