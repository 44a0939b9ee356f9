from datetime import date

import pytest

from chainring.training.totals import sum_rides


def list_weeks(client, query=""):
    return client.get(f"/training-weeks{query}").json["items"]


def test_weeks_start_on_monday_and_include_empty_ones(client, create_ride):
    create_ride("2026-05-31")
    create_ride("2026-06-08")

    ride_counts = {week["weekStart"]: week["rideCount"] for week in list_weeks(client)}

    assert ride_counts == {"2026-05-25": 1, "2026-06-01": 0, "2026-06-08": 1}


def test_week_sums_its_rides(client, create_ride):
    create_ride("2026-06-08", 360, power_w=250)
    create_ride("2026-06-09", 600, power_w=150)

    assert list_weeks(client) == [
        {
            "weekStart": "2026-06-08",
            "rideCount": 2,
            "durationS": 960,
            "distanceM": 7680,
            "elevGainM": 0,
            "tss": pytest.approx(10 + 6),
            "z2Min": 10,
            "wattsPerKg": 250 / 80,
        }
    ]


def test_period_is_widened_to_whole_weeks(client, create_ride):
    create_ride("2026-06-01")

    [week] = list_weeks(client, "?from=2026-06-03&to=2026-06-04")

    assert week["rideCount"] == 1


def test_delete_ride_removes_it_from_the_totals(client, create_ride):
    client.delete(f"/rides/{create_ride('2026-06-08')}")

    assert list_weeks(client, "?from=2026-06-08")[0]["distanceM"] == 0


def test_period_sum_includes_both_days(app, client, create_ride):
    for day in ("2026-06-01", "2026-06-02", "2026-06-03"):
        create_ride(day)

    with app.app_context():
        totals = sum_rides(client.user_id, date(2026, 6, 1), date(2026, 6, 2))

    assert (totals.ride_count, totals.work_kj) == (2, 24)
