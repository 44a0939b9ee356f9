import logging
import re

import pytest
from sqlalchemy import text

from chainring.database import db
from tests.support.rides import START, create_points, save_ride

LAT = 47.123456
HRV_MS = 61.8125


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)
    # The test's own SMTP server logs the messages that it receives.
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.handler.setLevel(logging.DEBUG)


@pytest.fixture
def failing_readings_table(app):
    """PostgreSQL refuses every new reading, and quotes the row in its error."""

    def alter_table(action):
        with app.app_context():
            db.session.execute(text(f"ALTER TABLE ring_readings {action}"))
            db.session.commit()

    alter_table("ADD CONSTRAINT refuses_all CHECK (false) NOT VALID")
    yield
    alter_table("DROP CONSTRAINT refuses_all")


def test_sign_in_logs_no_code_or_token(anonymous_client, mailbox, caplog):
    email = "alex@chainring.test"
    anonymous_client.post("/auth/code", json={"email": email})
    code = re.search(r"\b\d{6}\b", mailbox[0].get_body(["plain"]).get_content())[0]

    token = anonymous_client.post("/auth/verify", json={"email": email, "code": code}).json["token"]
    anonymous_client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert code not in caplog.text
    assert token not in caplog.text


def test_failed_analysis_logs_no_position(client, run_tasks, caplog):
    [first_point] = create_points(0, lat=LAT)
    # A year of timer time exceeds the limit of the analysis.
    last_point = {**first_point, "ts": START.replace(year=START.year + 1).isoformat()}
    events = [{"type": "resume", "ts": first_point["ts"]}]
    save_ride(client, [first_point, last_point], events=events)

    run_tasks()

    assert "Analysis of ride" in caplog.text
    assert str(LAT) not in caplog.text


def test_database_error_logs_no_health_value(client, failing_readings_table, caplog):
    reading = {"ts": START.isoformat(), "kind": "hrv", "value": HRV_MS}

    client.post("/ring-readings", json={"items": [reading]})

    assert "refuses_all" in caplog.text
    assert str(HRV_MS) not in caplog.text
    assert client.token not in caplog.text
