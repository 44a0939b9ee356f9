import json
from datetime import UTC, datetime, timedelta

import numpy as np
import pytest
import time_machine
from sqlalchemy import select

from chainring.auth.models import SignInCode, UserSession
from chainring.database import db
from chainring.exports.tasks import maintain_exports
from chainring.media.models import Media
from chainring.media.stores import get_file_store
from tests.support.exports import download_export, open_export
from tests.support.imports import start_import
from tests.support.media import upload_file
from tests.support.rides import add_ride


def list_exports(client):
    return client.get("/exports").json["items"]


def run_maintenance_after(delay):
    with time_machine.travel(datetime.now(UTC) + delay):
        maintain_exports()


@pytest.mark.parametrize(
    "columns",
    [
        {},
        {"lat": np.nan, "lon": np.nan},
        {"lat": np.where(np.arange(601) < 20, 47.1, np.nan)},
    ],
    ids=["outdoor", "without positions", "indoor with a few fixes"],
)
def test_exported_ride_imports_again(client, other_client, run_tasks, columns):
    add_ride(client, duration_s=600, power_w=200, hr=140, speed_ms=8, **columns)

    start_import(other_client, download_export(client, run_tasks), "chainring.zip")
    run_tasks()

    [ride] = other_client.get("/rides").json["items"]
    expected = {"durationS": 600, "distanceM": 4800, "avgPowerW": 200}
    assert ride["title"] == "Ride"
    assert {name: ride[name] for name in expected} == pytest.approx(expected, rel=0.005)


def test_export_contains_media(client, run_tasks):
    media_id = upload_file(client).json["id"]

    archive = open_export(client, run_tasks)

    assert archive.read(f"media/{media_id}.jpg") == client.get(f"/media/{media_id}").data


def test_export_contains_no_session_id_or_storage_key(app, client, run_tasks):
    upload_file(client)
    with app.app_context():
        secrets = [db.session.scalar(select(key)) for key in (UserSession.id, Media.storage_key)]

    archive = open_export(client, run_tasks)

    content = b"".join(archive.read(name) for name in archive.namelist())
    assert [secret for secret in secrets if str(secret).encode() in content] == []


def test_export_does_not_contain_the_previous_export(client, run_tasks):
    download_export(client, run_tasks)

    assert json.loads(open_export(client, run_tasks).read("data/media.json")) == []


def test_repeated_request_returns_the_pending_export(client):
    assert client.post("/exports").json["id"] == client.post("/exports").json["id"]


def test_another_user_cannot_download_the_export(client, other_client, run_tasks):
    download_export(client, run_tasks)

    assert other_client.get(f"/media/{list_exports(client)[0]['mediaId']}").status_code == 404


def test_export_expires_after_seven_days(client, run_tasks):
    download_export(client, run_tasks)
    [export] = list_exports(client)

    run_maintenance_after(timedelta(days=7, minutes=1))

    assert client.get(f"/media/{export['mediaId']}").status_code == 404


def test_lost_task_is_requeued(client, take_task_message, run_tasks):
    client.post("/exports")
    take_task_message()

    run_maintenance_after(timedelta(minutes=2))
    run_tasks()

    assert list_exports(client)[0]["state"] == "complete"


def test_export_fails_after_three_attempts(app, client, run_tasks):
    upload_file(client)
    with app.app_context():
        get_file_store().delete_file(db.session.scalar(select(Media.storage_key)))
    client.post("/exports")

    for _ in range(3):
        with pytest.raises(FileNotFoundError):
            run_tasks()
        run_maintenance_after(timedelta(minutes=2))
    run_tasks()

    assert list_exports(client)[0]["state"] == "failed"


def test_account_deletion_removes_photos_and_the_export(app, client, run_tasks):
    upload_file(client)
    download_export(client, run_tasks)
    with app.app_context():
        keys = db.session.scalars(select(Media.storage_key)).all()

    client.delete("/users/me")
    run_tasks()

    assert len(keys) == 2
    assert [path for path in app.config["DATA_DIRECTORY"].rglob("*") if path.name in keys] == []


def test_account_deletion_removes_an_unused_sign_in_code(app, client):
    client.post("/auth/code", json={"email": client.get("/users/me").json["email"]})

    client.delete("/users/me")

    with app.app_context():
        assert db.session.scalar(select(SignInCode)) is None
