"""Migrations on a database with data.

rows_0009.json holds one account's rows as revision 0009 stored them. It must never be edited:
when a migration has to change those rows, adapt the assertions.
"""

import json
from pathlib import Path

import flask_migrate
import pytest
from sqlalchemy import select, text

from chainring.auth.sessions import create_session_token
from chainring.database import db
from chainring.users.models import User
from tests.support.resources import create_resources
from tests.support.rows import find_missing_rows, read_rows

STORED_REVISION = "0009_nutrition"
STORED_ROWS = json.loads(Path(__file__).with_name("rows_0009.json").read_text())


@pytest.fixture
def upgraded_client(app):
    """Signed in to the stored account, after every later migration has run on its rows."""
    with app.app_context():
        flask_migrate.downgrade(revision=STORED_REVISION)
        try:
            for name, rows in STORED_ROWS.items():
                source = f"SELECT * FROM json_populate_recordset(NULL::{name}, :rows)"
                db.session.execute(text(f"INSERT INTO {name} {source}"), {"rows": json.dumps(rows)})
            db.session.commit()
        finally:
            db.session.rollback()
            flask_migrate.upgrade()
        token = create_session_token(db.session.scalars(select(User)).one())
        db.session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def test_upgrade_keeps_every_row(app, upgraded_client):
    assert find_missing_rows(STORED_ROWS, read_rows(app)) == []


def test_stored_track_opens(upgraded_client):
    [ride] = upgraded_client.get("/rides?q=stored").json["items"]

    streams = upgraded_client.get(f"/rides/{ride['id']}/streams").json

    assert set(streams["powerW"]) == {200}


def test_stored_night_opens(upgraded_client):
    recovery = upgraded_client.get("/recovery/2026-06-01").json

    assert recovery["sleep"]["asleepMinutes"] == 480


def test_stored_meal_opens(upgraded_client):
    [meal] = upgraded_client.get("/meals").json["items"]

    assert [item["kcal"] for item in meal["items"]] == [380]


def test_downgrade_keeps_the_rows_of_older_tables(app, client, run_tasks):
    create_resources(client, run_tasks, "Text")
    rows = read_rows(app)

    with app.app_context():
        flask_migrate.downgrade(revision=STORED_REVISION)
        flask_migrate.upgrade()

    assert find_missing_rows({name: rows[name] for name in STORED_ROWS}, read_rows(app)) == []
