from sqlalchemy import inspect, text

from chainring.database import db

# These belong to no user.
SHARED_TABLE_NAMES = ("alembic_version", "bundled_foods", "products")


def read_rows(app):
    """Returns each table's rows as JSON values, parents before their children."""
    with app.app_context():
        sorted_tables = inspect(db.engine).get_sorted_table_and_fkc_names()
        return {
            name: db.session.scalars(text(f'SELECT to_jsonb(each) FROM "{name}" each')).all()
            for name, _ in sorted_tables
            if name not in (None, *SHARED_TABLE_NAMES)
        }


def find_missing_rows(expected_rows, actual_rows):
    """Returns the tables in which an expected row is gone or changed. New columns are ignored."""
    return [
        name
        for name, rows in expected_rows.items()
        if not all(any(row.items() <= each.items() for each in actual_rows[name]) for row in rows)
    ]
