from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.rides import create_points, save_ride


@pytest.fixture(autouse=True)
def clock():
    """Today is Wednesday 10 June 2026."""
    with time_machine.travel(datetime(2026, 6, 10, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def add_ride(client, run_tasks):
    """Adds 10 minutes at 8 m/s and 200 W: 4.8 km."""

    def add(days_ago, **fields):
        start = datetime.now(UTC) - timedelta(days=days_ago, hours=3)
        ride_id = save_ride(client, create_points(600, start=start), **fields)
        run_tasks()
        return ride_id

    return add
