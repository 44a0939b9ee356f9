"""Other requests of a user while one of their files is written to the store."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest

from chainring.media.stores import DiskStore
from chainring.media.tasks import delete_files
from tests.support.media import upload_file
from tests.support.rides import save_ride

REQUEST_TIMEOUT_S = 10
START_FUNCTIONS = {
    "import": lambda client: client.post("/rides/imports", data={"file": (BytesIO(b"x"), "a.fit")}),
    "export": lambda client: client.post("/exports"),
    "image": upload_file,
}


@pytest.fixture(params=START_FUNCTIONS)
def run_during_write(request, app, client, run_tasks, tmp_path, monkeypatch):
    """Stores a file, and returns the result of a callback that ends before the write does."""
    monkeypatch.setitem(app.config, "DATA_DIRECTORY", tmp_path)
    write_file = DiskStore.write_file

    def run_callback(callback):
        results = []

        def write_after_callback(*arguments):
            results.append(executor.submit(callback).result(REQUEST_TIMEOUT_S))
            write_file(*arguments)

        monkeypatch.setattr(DiskStore, "write_file", write_after_callback)
        with ThreadPoolExecutor() as executor:
            START_FUNCTIONS[request.param](client)
            run_tasks()
        [result] = results
        return result

    return run_callback


def test_ride_syncs_during_the_write(client, run_during_write):
    ride_id = run_during_write(lambda: save_ride(client))

    assert client.get(f"/rides/{ride_id}").json["state"] == "saved"


def test_account_deleted_during_the_write_leaves_no_file(client, run_during_write, tmp_path):
    run_during_write(lambda: client.delete("/users/me"))

    delete_files()

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []
