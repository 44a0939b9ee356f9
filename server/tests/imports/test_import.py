import pytest

from chainring.imports import service
from tests.support.imports import create_zip, start_import
from tests.support.ride_files import create_fit, create_gpx, create_tcx


@pytest.mark.parametrize("create_file", [create_fit, create_gpx, create_tcx])
def test_file_becomes_an_analyzed_ride(client, import_file, create_file):
    [result] = import_file(create_file())

    ride = client.get(f"/rides/{result['rideId']}").json
    assert (ride["analysisState"], ride["powerSource"], ride["npW"]) == (
        "complete",
        "measured",
        200,
    )


def test_import_is_pending_until_a_worker_runs(client):
    ride_import = client.get(start_import(client, create_gpx())).json

    assert (ride_import["state"], ride_import["results"]) == ("pending", [])


def test_refused_file_does_not_stop_the_others(client, run_tasks):
    files = {
        "a/cut.fit": create_fit()[:200],
        "run.gpx": create_gpx(sport="running"),
        "ride.tcx": create_tcx(),
    }
    url = start_import(client, create_zip(files), "export.zip")

    run_tasks()

    outcomes = [
        (item["filename"], item.get("errorCode")) for item in client.get(url).json["results"]
    ]
    assert outcomes == [("cut.fit", "damaged"), ("run.gpx", "other_sport"), ("ride.tcx", None)]


def test_list_shows_counts_and_the_first_result(client, import_file):
    import_file(create_zip({"a.gpx": create_gpx(), "b.fit": create_fit(), "c.gpx": b""}))

    [item] = client.get("/rides/imports").json["items"]

    assert (item["importedCount"], item["duplicateCount"], item["refusedCount"]) == (1, 1, 1)
    assert item["firstResult"]["ride"]["title"] == "Malbun über Triesen"


def test_untitled_ride_is_named_by_its_local_time(client, import_file):
    client.patch("/users/me", json={"timezone": "Asia/Tokyo"})

    [result] = import_file(create_fit())

    assert result["ride"]["title"] == "Evening ride"


def test_percent_encoded_filename_is_decoded(import_file):
    [result] = import_file(create_gpx(), "Col%20d%E2%80%99Izoard%00.GPX")

    assert result["filename"] == "Col d’Izoard.GPX"


def test_date_out_of_range_is_refused(import_file):
    [result] = import_file(create_gpx().replace(b"2026-06-13", b"2126-06-13"))

    assert result["errorCode"] == "invalid_date"


def test_upload_is_deleted_afterwards(app, import_file):
    media_directory = app.config["DATA_DIRECTORY"] / "media"
    earlier_paths = set(media_directory.glob("*/*"))

    import_file(create_gpx())

    assert set(media_directory.glob("*/*")) == earlier_paths


def test_result_of_a_deleted_ride_has_no_link(client, import_file):
    [result] = import_file(create_gpx())

    client.delete(f"/rides/{result['rideId']}")

    assert "rideId" not in client.get("/rides/imports").json["items"][0]["firstResult"]


def test_pending_uploads_are_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_PENDING_BYTES", 100)
    start_import(client, create_gpx())

    with pytest.raises(AssertionError, match="imports_pending"):
        start_import(client, create_gpx())


def test_import_is_private(client, other_client):
    assert other_client.get(start_import(client, create_gpx())).status_code == 404
