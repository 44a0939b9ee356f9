from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import UUID

import pytest
import time_machine

from chainring.imports import tasks
from chainring.imports.results import add_result
from chainring.users.background_jobs import MAX_ATTEMPT_COUNT
from tests.support.imports import create_zip, start_import
from tests.support.ride_files import create_gpx


@pytest.fixture
def import_url(client):
    files = {f"{hour}.gpx": create_gpx([range(hour * 3600, hour * 3600 + 61)]) for hour in range(3)}
    return start_import(client, create_zip(files))


def intercept_second_file(callback):
    """Calls `callback` when the second ride is written but not committed."""

    def add_and_intercept(user, ride_import, file_result):
        add_result(user, ride_import, file_result)
        if file_result.filename == "1.gpx":
            callback()

    return patch.object(tasks, "add_result", add_and_intercept)


def exit_worker():
    raise SystemExit


def requeue_imports():
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=2)):
        tasks.requeue_pending_imports()


def crash_worker(run_tasks):
    with intercept_second_file(exit_worker), pytest.raises(SystemExit):
        run_tasks()


def list_statuses(client, import_url):
    return [result["status"] for result in client.get(import_url).json["results"]]


def test_progress_is_visible_before_the_end(client, import_url, run_tasks):
    crash_worker(run_tasks)

    assert client.get(import_url).json["progress"] == pytest.approx(1 / 3)


def test_crashed_import_resumes(client, import_url, run_tasks):
    crash_worker(run_tasks)

    requeue_imports()
    run_tasks()

    assert list_statuses(client, import_url) == ["imported"] * 3


def test_repeated_crashes_fail_the_import(client, import_url, run_tasks):
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        crash_worker(run_tasks)
        requeue_imports()

    run_tasks()

    assert client.get(import_url).json["state"] == "failed"


def test_second_worker_leaves_a_running_import_alone(client, import_url, run_tasks):
    import_id = UUID(client.get(import_url).json["id"])

    with intercept_second_file(lambda: tasks.run_import(import_id)):
        run_tasks()

    assert list_statuses(client, import_url) == ["imported"] * 3


def test_failed_analysis_refuses_only_its_file(client, import_url, run_tasks):
    with patch("chainring.rides.imported.update_figures", side_effect=[None, ValueError, None]):
        run_tasks()

    assert list_statuses(client, import_url) == ["imported", "refused", "imported"]
    assert len(client.get("/rides").json["items"]) == 2


def test_deleted_account_ends_its_import(app, client, import_url, run_tasks):
    client.delete("/users/me")

    with patch.object(tasks, "read_upload") as read_upload:
        run_tasks()

    read_upload.assert_not_called()
