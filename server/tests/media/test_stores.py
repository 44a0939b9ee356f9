from contextlib import closing
from io import BytesIO
from uuid import uuid4

import pytest

from chainring.database import db
from chainring.media.service import add_media, open_media, store_file
from tests.support.media import upload_file
from tests.support.rides import save_ride


@pytest.fixture
def stored_clip(app, client, count_stored_files):
    with app.app_context():
        media = store_file(client.user_id, BytesIO(b"0123456789"), "video/mp4")
        add_media(media)
        db.session.commit()
        return media


def test_download_has_the_stored_type_and_bytes(client, stored_clip):
    with client.get(f"/media/{stored_clip.id}") as response:
        assert (response.mimetype, response.data) == ("video/mp4", b"0123456789")


def test_range_request_returns_that_part(client, stored_clip):
    with client.get(f"/media/{stored_clip.id}", headers={"Range": "bytes=2-4"}) as response:
        assert (response.status_code, response.data) == (206, b"234")
        assert response.headers["Content-Range"] == "bytes 2-4/10"


def test_range_past_the_end_is_refused(client, stored_clip):
    assert client.get(f"/media/{stored_clip.id}", headers={"Range": "bytes=50-"}).status_code == 416


def test_server_can_read_a_stored_file(app, stored_clip):
    with app.app_context(), closing(open_media(stored_clip)) as file:
        assert file.read() == b"0123456789"


def test_retry_with_the_same_id_stores_one_file(client, count_stored_files):
    media_id = str(uuid4())

    ids = [upload_file(client, id=media_id).json["id"] for _ in range(2)]

    assert (ids, count_stored_files()) == ([media_id, media_id], 1)


def test_deleting_a_ride_deletes_only_its_files(client, count_stored_files, run_tasks):
    ride_id = save_ride(client)
    upload_file(client, rideId=ride_id)
    upload_file(client)

    client.delete(f"/rides/{ride_id}")
    run_tasks()

    assert count_stored_files() == 1


def test_deleting_media_deletes_its_file(client, stored_clip, count_stored_files, run_tasks):
    client.delete(f"/media/{stored_clip.id}")
    run_tasks()

    assert count_stored_files() == 0


def test_deleting_the_account_deletes_its_files(client, stored_clip, count_stored_files, run_tasks):
    client.delete("/users/me")
    run_tasks()

    assert count_stored_files() == 0
