import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from chainring.database import Base, db, run_after_commit


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_every_user_id_cascades():
    delete_rules = {
        table.name: [key.ondelete for key in table.c.user_id.foreign_keys]
        for table in Base.metadata.tables.values()
        if "user_id" in table.c
    }

    assert delete_rules == {name: ["CASCADE"] for name in delete_rules}


def test_callback_waits_for_the_outer_commit():
    calls = []
    with db.session.begin_nested():
        run_after_commit(lambda: calls.append("callback"))
    calls.append("savepoint released")

    db.session.commit()

    assert calls == ["savepoint released", "callback"]


def test_rollback_drops_the_callback():
    calls = []
    run_after_commit(lambda: calls.append("callback"))

    db.session.rollback()
    db.session.commit()

    assert calls == []
