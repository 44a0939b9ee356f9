from datetime import timedelta

from tests.support.imports import start_import
from tests.support.ride_files import START, create_fit, create_gpx
from tests.support.rides import add_ride, create_points, save_ride


def test_other_format_is_the_same_ride(import_file):
    [first_result] = import_file(create_gpx())

    [result] = import_file(create_fit())

    assert (result["status"], result["rideId"]) == ("duplicate", first_result["rideId"])


def test_recorded_ride_is_recognized(client, import_file):
    ride_id = save_ride(client, create_points(start=START + timedelta(seconds=20)))

    [result] = import_file(create_fit())

    assert (result["status"], result["rideId"]) == ("duplicate", ride_id)


def test_trimmed_ride_is_recognized(client, import_file):
    [first_result] = import_file(create_gpx())
    client.post(f"/rides/{first_result['rideId']}/trim", json={"startS": 45, "endS": 60})

    assert import_file(create_gpx())[0]["status"] == "duplicate"


def test_brief_overlap_is_another_ride(client, import_file):
    add_ride(client, START + timedelta(seconds=50))

    assert import_file(create_gpx())[0]["status"] == "imported"


def test_ride_during_a_pause_is_another_ride(import_file):
    import_file(create_gpx([range(61), range(1000, 1061)]))

    assert import_file(create_gpx([range(500, 561)]))[0]["status"] == "imported"


def test_other_users_ride_is_no_duplicate(other_client, import_file):
    add_ride(other_client, START)

    assert import_file(create_gpx())[0]["status"] == "imported"


def test_deleted_ride_can_be_imported_again(client, import_file):
    client.delete(f"/rides/{import_file(create_gpx())[0]['rideId']}")

    assert import_file(create_gpx())[0]["status"] == "imported"


def list_ride_ids(client):
    return [ride["id"] for ride in client.get("/rides").json["items"]]


def test_recording_replaces_its_imported_copy(client, import_file, run_tasks):
    import_file(create_gpx())

    ride_id = save_ride(client, create_points(start=START))
    run_tasks()

    assert list_ride_ids(client) == [ride_id]
    assert client.get("/heat-map").json["rideCount"] == 1


def test_replaced_copy_is_reported_as_a_duplicate(client, run_tasks):
    import_url = start_import(client, create_gpx())
    run_tasks()

    ride_id = save_ride(client, create_points(start=START))
    run_tasks()

    [result] = client.get(import_url).json["results"]
    assert (result["status"], result["rideId"]) == ("duplicate", ride_id)


def test_partial_recording_keeps_the_imported_ride(client, import_file, run_tasks):
    [result] = import_file(create_gpx())

    save_ride(client, create_points(40, start=START))
    run_tasks()

    assert result["rideId"] in list_ride_ids(client)
