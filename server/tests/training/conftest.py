from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.rides import add_ride

NOW = datetime(2026, 6, 10, 12, tzinfo=UTC)  # A Wednesday.


@pytest.fixture(autouse=True)
def fake_clock():
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def create_ride(client):
    """Stores an analysed ride that started at 08:00 UTC on `day`, and returns its id."""

    def add_ride_on_day(day="2026-06-01", duration_s=60, **values):
        return add_ride(client, datetime.fromisoformat(f"{day}T08:00Z"), duration_s, **values)

    return add_ride_on_day
