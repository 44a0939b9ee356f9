import numpy as np
import pytest

from tests.support.rides import create_points, save_ride


def get_records(client):
    return {record["kind"]: record for record in client.get("/records").json["items"]}


def test_ride_sets_all_six_records(client, create_ride):
    create_ride(duration_s=1200, alt_m=np.linspace(400, 500, 1201))

    values = {kind: record["value"] for kind, record in get_records(client).items()}

    assert values == {
        "power5s": 200,
        "power1m": 200,
        "power5m": 200,
        "power20m": 200,
        "longestDistance": 9600,
        "mostElevation": pytest.approx(100, abs=1),
    }


def test_uploaded_ride_sets_a_record(client, run_tasks):
    ride_id = save_ride(client, create_points(powerW=321))
    run_tasks()

    record = get_records(client)["power1m"]

    assert (record["rideId"], record["value"], record["source"]) == (ride_id, 321, "estimated")


def test_short_ride_sets_no_longer_record(client, create_ride):
    create_ride(duration_s=299)

    assert "power5m" not in get_records(client)


def test_delete_ride_recomputes_the_20_minute_record(client, create_ride):
    remaining_id = create_ride("2026-06-01", 1200, power_w=220)
    best_id = create_ride("2026-06-02", 1200, power_w=280)

    client.delete(f"/rides/{best_id}")

    record = get_records(client)["power20m"]
    assert (record["rideId"], record["value"], record["date"]) == (remaining_id, 220, "2026-06-01")


def test_trim_recomputes_records(client, create_ride):
    ride_id = create_ride(duration_s=120, power_w=[900] * 10 + [200] * 111)

    client.post(f"/rides/{ride_id}/trim", json={"startS": 20, "endS": 120})

    assert get_records(client)["power5s"]["value"] == 200


def test_estimate_cannot_take_a_measured_record(client, create_ride):
    create_ride("2026-06-01", power_w=200)
    create_ride("2026-06-02", power_w=500, power_source="estimated")

    record = get_records(client)["power1m"]

    assert (record["value"], record["source"], record["runnersUp"]) == (200, "measured", [])


def test_estimate_holds_a_duration_without_a_measurement(client, create_ride):
    create_ride("2026-06-01", 60)
    create_ride("2026-06-02", 300, power_source="estimated")

    assert get_records(client)["power5m"]["source"] == "estimated"


def test_meter_dropout_sets_no_measured_record(client, create_ride):
    # The estimate for 14 m/s is above 600 W.
    create_ride(duration_s=120, speed_ms=14, power_w=[100] * 61 + [np.nan] * 60)

    assert get_records(client)["power5s"]["value"] == 100


def test_earlier_ride_wins_a_tie(client, create_ride):
    create_ride("2026-06-02")
    earlier_id = create_ride("2026-06-01")

    assert {record["rideId"] for record in get_records(client).values()} == {earlier_id}


def test_runners_up_are_the_second_and_third_best(client, create_ride):
    for day, power_w in enumerate((210, 240, 220, 230), 1):
        create_ride(f"2026-06-0{day}", power_w=power_w)

    runners_up = get_records(client)["power1m"]["runnersUp"]

    assert [result["value"] for result in runners_up] == [230, 220]


def test_records_are_private(other_client, create_ride):
    create_ride()

    assert get_records(other_client) == {}
