from datetime import timedelta
from unittest.mock import patch

from chainring.rides import tasks
from tests.support.rides import START, add_ride


def test_reanalysis_of_many_rides_invalidates_once(client, run_tasks):
    for day in range(3):
        add_ride(client, START + timedelta(days=day))
    client.patch("/users/me", json={"ftpW": 300})

    with patch.object(tasks, "invalidate_ride") as invalidate_ride:
        run_tasks()

    invalidate_ride.assert_called_once()
