"""Walks the schema. A new table is tested without a change here, unless it has no owner."""

import json
from datetime import UTC, date, datetime, time
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, insert, select

from chainring.database import Base, db
from tests.support.exports import open_export
from tests.support.media import upload_file
from tests.support.rides import add_ride

TABLES_WITHOUT_OWNER = {"bundled_foods", "products", "file_deletions", "sign_in_codes"}
SAMPLE_VALUES = {
    bool: False,
    bytes: b"\x00",
    date: date(2026, 1, 1),
    datetime: datetime(2026, 1, 1, tzinfo=UTC),
    dict: {},
    float: 1.0,
    int: 1,
    list: [],
    object: "",
    time: time(7),
}


def list_user_tables():
    return [
        table for table in Base.metadata.sorted_tables if table.name not in TABLES_WITHOUT_OWNER
    ]


def count_rows():
    return {
        table.name: db.session.scalar(select(func.count()).select_from(table))
        for table in list_user_tables()
    }


def create_value(column):
    for foreign_key in column.foreign_keys:
        return db.session.scalar(select(foreign_key.column))
    if column.type.python_type is UUID:
        return uuid4()
    return SAMPLE_VALUES.get(column.type.python_type, uuid4().hex)


@pytest.fixture
def row_counts(app, client):
    """Gives the only user a row in each table but `exports`, and returns the counts."""
    add_ride(client)
    upload_file(client)
    with app.app_context():
        for table in list_user_tables():
            if table.name != "exports" and count_rows()[table.name] == 0:
                required_columns = [
                    column
                    for column in table.c
                    if not column.nullable and column.server_default is None
                ]
                values = {column.name: create_value(column) for column in required_columns}
                db.session.execute(insert(table).values(values))
        db.session.commit()
        return count_rows()


def count_exported_rows(archive):
    return {
        table.name: len(json.loads(archive.read(f"data/{table.name}.json")))
        for table in list_user_tables()
    }


def test_export_has_every_row_of_every_table(client, row_counts, run_tasks):
    exported_counts = count_exported_rows(open_export(client, run_tasks))

    assert exported_counts == {**row_counts, "exports": 1}
    assert 0 not in exported_counts.values()


def test_export_has_no_row_of_another_user(row_counts, create_client, run_tasks):
    exported_counts = count_exported_rows(open_export(create_client(profile=None), run_tasks))

    assert {name: count for name, count in exported_counts.items() if count} == {
        "users": 1,
        "sessions": 1,
        "exports": 1,
    }


def test_deletion_empties_every_table(app, client, row_counts, run_tasks):
    open_export(client, run_tasks)

    assert client.delete("/users/me").status_code == 204

    with app.app_context():
        assert count_rows() == dict.fromkeys(row_counts, 0)


def test_deletion_keeps_the_rows_of_another_user(app, row_counts, create_client):
    create_client().delete("/users/me")

    with app.app_context():
        assert count_rows() == row_counts
