"""The application, on a database and Redis keys that belong to this pytest process alone."""

import os
import socket
from email import message_from_bytes, policy
from uuid import uuid4

import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from redis import Redis
from sqlalchemy import create_engine, delete, make_url, text

from chainring.app import create_app
from chainring.auth.models import SignInCode
from chainring.database import db
from chainring.users.models import User

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def delete_redis_keys(key_prefix):
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=10_000):
            redis.delete(key)


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture(scope="session")
def run_name():
    return f"chainring_test_{uuid4().hex[:12]}"


@pytest.fixture(scope="session")
def database_url(run_name):
    server_url = make_url(DATABASE_URL).set(drivername="postgresql+psycopg", database="postgres")
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {run_name}"))
        connection.execute(text(f"ALTER DATABASE {run_name} SET synchronous_commit = off"))
        yield server_url.set(database=run_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {run_name} WITH (FORCE)"))
    engine.dispose()


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def environ(run_name, database_url, smtp_server, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": run_name,
        "SECRET_KEY": uuid4().hex,
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Chainring <sign-in@chainring.test>",
        "DATA_DIRECTORY": str(tmp_path_factory.mktemp("data")),
    }


@pytest.fixture(scope="session")
def migrated_app(environ, run_name):
    app = create_app(environ)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    delete_redis_keys(run_name)


@pytest.fixture
def app(migrated_app, run_name):
    """Has no users, queued tasks or rate-limit counts. Reference data stays between tests."""
    delete_redis_keys(run_name)
    with migrated_app.app_context():
        db.session.execute(delete(User))
        db.session.execute(delete(SignInCode))
        db.session.commit()
    return migrated_app


@pytest.fixture
def mailbox(smtp_server):
    """The emails received during the test, oldest first."""
    smtp_server.handler.messages.clear()
    return smtp_server.handler.messages
