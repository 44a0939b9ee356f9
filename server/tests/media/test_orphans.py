from io import BytesIO

from chainring.database import db
from chainring.media.service import add_media, store_file
from chainring.media.tasks import delete_files


def test_file_of_an_uncommitted_transaction_is_deleted(app, client, count_stored_files):
    with app.app_context():
        add_media(store_file(client.user_id, BytesIO(b"clip"), "video/mp4"))

    delete_files()

    assert count_stored_files() == 0


def test_file_of_a_running_transaction_is_kept(app, client, count_stored_files):
    with app.app_context():
        add_media(store_file(client.user_id, BytesIO(b"clip"), "video/mp4"))
        delete_files()
        db.session.commit()

    delete_files()

    assert count_stored_files() == 1
