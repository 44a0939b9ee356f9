from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from chainring.database import db
from chainring.users.models import User
from tests.support.rides import add_ride

# 360 s at the FTP of 250 W.
TEN_TSS = {"duration_s": 360, "power_w": 250}


def get_days(client, **query):
    return {
        day["date"]: day for day in client.get("/training-load", query_string=query).json["items"]
    }


@pytest.fixture
def seed_load(app, client):
    """The rider signed up on 8 June, and 7 hours a week are 50 TSS a day."""
    client.patch("/users/me", json={"usualWeeklyHours": 7})
    with app.app_context():
        db.session.execute(update(User).values(created_at=datetime(2026, 6, 8, 9, tzinfo=UTC)))
        db.session.commit()


def test_new_account_has_no_load(client):
    assert client.get("/training-load").json == {"items": [], "status": None}


def test_days_run_from_the_first_ride_to_today(client, create_ride):
    create_ride("2026-06-08", **TEN_TSS)

    daily_tss = {date: day["tss"] for date, day in get_days(client).items()}

    assert daily_tss == pytest.approx({"2026-06-08": 10, "2026-06-09": 0, "2026-06-10": 0})


def test_max_count_spaces_days_back_from_today(client, create_ride):
    create_ride("2026-06-01")

    assert list(get_days(client, maxCount=3)) == ["2026-06-02", "2026-06-06", "2026-06-10"]


def test_load_decays_without_a_write(client, create_ride, fake_clock):
    create_ride("2026-06-10", **TEN_TSS)

    fake_clock.shift(timedelta(days=30))

    today = client.get("/training-load").json["status"]["today"]
    assert (today["date"], today["ctl"]) == ("2026-07-10", pytest.approx(10 / 42 * (41 / 42) ** 30))


def test_period_start_does_not_change_the_values(client, create_ride):
    create_ride("2026-04-01", **TEN_TSS)
    create_ride("2026-06-01", **TEN_TSS)

    day = get_days(client, **{"from": "2026-06-02"})["2026-06-02"]

    expected_day = get_days(client)["2026-06-02"]
    assert day == pytest.approx(expected_day)


def test_ride_counts_on_its_local_date(client):
    client.patch("/users/me", json={"timezone": "Pacific/Auckland"})
    add_ride(client, datetime(2026, 6, 8, 20, tzinfo=UTC))

    assert min(get_days(client)) == "2026-06-09"


def test_delete_ride_removes_its_load(client, create_ride):
    create_ride("2026-06-10", **TEN_TSS)
    ride_id = create_ride("2026-06-01", **TEN_TSS)

    client.delete(f"/rides/{ride_id}")

    assert get_days(client)["2026-06-10"]["atl"] == pytest.approx(10 / 7)


def test_ftp_change_recomputes_load(client, create_ride, run_tasks):
    create_ride("2026-06-10", **TEN_TSS)

    client.patch("/users/me", json={"ftpW": 125})
    run_tasks()

    assert get_days(client)["2026-06-10"]["tss"] == pytest.approx(40)


@pytest.mark.usefixtures("seed_load")
class TestSeed:
    def test_load_starts_from_usual_hours_at_sign_up(self, client):
        assert get_days(client)["2026-06-08"]["ctl"] == pytest.approx(50 * 41 / 42)

    def test_later_period_continues_the_seed(self, client):
        day = get_days(client, **{"from": "2026-06-10"})["2026-06-10"]

        assert day["ctl"] == pytest.approx(50 * (41 / 42) ** 3)

    def test_stale_history_keeps_the_seed(self, client, create_ride):
        create_ride("2024-06-01", **TEN_TSS)

        assert get_days(client)["2026-06-08"]["ctl"] == pytest.approx(50 * 41 / 42)

    def test_max_count_spaces_days_evenly_across_the_seed(self, client, create_ride):
        create_ride("2026-01-01", **TEN_TSS)

        # The 161 days up to 10 June need a step of 5.
        expected_days = list(get_days(client).values())[::5]
        assert list(get_days(client, maxCount=40).values()) == expected_days

    def test_current_history_replaces_the_seed(self, client, create_ride):
        for day in ("2024-06-01", "2026-06-01", "2026-06-02", "2026-06-03", "2026-06-04"):
            create_ride(day, **TEN_TSS)

        assert get_days(client)["2026-06-08"]["ctl"] == pytest.approx(0.83, abs=0.02)


def test_reversed_period_is_refused(client):
    response = client.get("/training-load?from=2026-06-02&to=2026-06-01")

    assert response.json["fields"] == {"from": ["must not be after to"]}
