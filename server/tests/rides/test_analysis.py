from datetime import UTC, datetime, timedelta
from uuid import UUID

import polyline
import pytest

from chainring.rides.signals import ride_analyzed, ride_deleted
from chainring.rides.tasks import analyze_ride, requeue_pending_rides
from tests.support.accounts import PROFILE
from tests.support.rides import START, create_points, put_ride, save_ride


@pytest.fixture
def get_analyzed_ride(run_tasks):
    def analyze_and_get_ride(client, ride_id):
        run_tasks()
        return client.get(f"/rides/{ride_id}").json

    return analyze_and_get_ride


def create_event(event_type, elapsed_s):
    return {"type": event_type, "ts": (START + timedelta(seconds=elapsed_s)).isoformat()}


def raise_error(ride, **details):
    raise RuntimeError("The receiver failed")


def test_acceptance_2_steady_hour_at_200_w_with_ftp_250(client, get_analyzed_ride):
    ride = get_analyzed_ride(client, save_ride(client, create_points(3600, powerW=200)))

    assert (ride["npW"], ride["if"], ride["tss"]) == pytest.approx((200, 0.80, 64))


def test_work_and_power_to_weight(client, get_analyzed_ride):
    ride = get_analyzed_ride(client, save_ride(client, create_points(60, powerW=200)))

    assert (ride["workKj"], ride["wattsPerKg"]) == pytest.approx((12, 2.5))


def test_figures_are_null_while_pending(client):
    ride = client.get(f"/rides/{save_ride(client)}").json

    assert (ride["analysisState"], ride["tss"]) == ("pending", None)


def test_route_has_a_simplified_line_for_each_part_between_pauses(client, get_analyzed_ride):
    events = [create_event("pause", 20), create_event("resume", 40)]

    ride = get_analyzed_ride(client, save_ride(client, events=events))

    assert [len(polyline.decode(line)) for line in ride["polylines"]] == [2, 2]


def test_lap_event_splits_the_ride(client, get_analyzed_ride):
    ride = get_analyzed_ride(client, save_ride(client, events=[create_event("lap", 20)]))

    assert [lap["durationS"] for lap in ride["laps"]] == [20, 40]


@pytest.mark.parametrize("points", [[], create_points(lat=None, lon=None)])
def test_ride_without_positions_has_no_route(client, get_analyzed_ride, points):
    ride = get_analyzed_ride(client, save_ride(client, points))

    assert (ride["analysisState"], ride["polylines"]) == ("complete", [])


def test_ride_keeps_the_ftp_of_its_day(client, get_analyzed_ride):
    client.put("/users/me/ftp-history/2026-01-01", json={"ftpW": 200})
    ride_id = save_ride(client)
    get_analyzed_ride(client, ride_id)

    client.patch("/users/me", json={"ftpW": 300})

    assert get_analyzed_ride(client, ride_id)["ftpW"] == 200


def test_backdated_ftp_updates_the_rides_that_it_covers(client, get_analyzed_ride):
    ride_id = save_ride(client)
    get_analyzed_ride(client, ride_id)

    client.put("/users/me/ftp-history/2026-01-01", json={"ftpW": 200})

    assert get_analyzed_ride(client, ride_id)["if"] == pytest.approx(1)


def test_onboarding_updates_an_earlier_ride(create_client, get_analyzed_ride):
    client = create_client(profile=None)
    ride_id = save_ride(client)
    get_analyzed_ride(client, ride_id)

    client.patch("/users/me", json=PROFILE)

    assert get_analyzed_ride(client, ride_id)["if"] == pytest.approx(0.8)


def test_repeated_task_analyzes_once(client, run_tasks):
    ride_id = save_ride(client)
    analyzed_ids = []

    with ride_analyzed.connected_to(lambda ride, **_: analyzed_ids.append(str(ride.id))):
        run_tasks()
        analyze_ride(client.user_id, UUID(ride_id))

    assert analyzed_ids == [ride_id]


def test_task_ignores_a_deleted_ride(client, run_tasks):
    client.delete(f"/rides/{save_ride(client)}")

    run_tasks()

    assert client.get("/rides").json["items"] == []


def test_deletion_sends_a_signal(client):
    ride_id = save_ride(client)
    deleted_ids = []

    with ride_deleted.connected_to(lambda ride, **_: deleted_ids.append(str(ride.id))):
        client.delete(f"/rides/{ride_id}")

    assert deleted_ids == [ride_id]


def test_failed_analysis_stores_no_partial_figures(client, get_analyzed_ride):
    with ride_analyzed.connected_to(raise_error):
        ride = get_analyzed_ride(client, save_ride(client))

    assert (ride["analysisState"], ride["tss"]) == ("failed", None)


def test_saving_again_retries_a_failed_analysis(client, run_tasks, get_analyzed_ride):
    ride_id = save_ride(client)
    with ride_analyzed.connected_to(raise_error):
        run_tasks()

    put_ride(client, ride_id, "saved")

    assert get_analyzed_ride(client, ride_id)["analysisState"] == "complete"


def test_lost_task_is_requeued(client, take_task_message, get_analyzed_ride, time_machine):
    ride_id = save_ride(client)
    while take_task_message():
        pass
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=3))

    requeue_pending_rides()

    assert get_analyzed_ride(client, ride_id)["analysisState"] == "complete"


def test_broker_failure_does_not_fail_the_save(client, monkeypatch):
    def refuse_connection(*args):
        raise ConnectionRefusedError

    monkeypatch.setattr(analyze_ride, "delay", refuse_connection)

    assert client.get(f"/rides/{save_ride(client)}").json["state"] == "saved"
