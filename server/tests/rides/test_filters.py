from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.rides import START, create_points, save_ride


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"q": "LOOP malbun"}, ["Malbun loop"]),
        ({"q": "%"}, ["100% effort"]),
        ({"q": " "}, ["100% effort", "Malbun loop"]),
        ({"from": "2026-06-02"}, ["100% effort"]),
        ({"to": "2026-06-01"}, ["Malbun loop"]),
        ({"minDistanceM": 160}, ["100% effort"]),
        ({"maxDistanceM": 80}, ["Malbun loop"]),
        ({"isWorkout": "true"}, ["100% effort"]),
        ({"isWorkout": "false"}, ["Malbun loop"]),
        ({"q": "loop", "isWorkout": "true"}, []),
    ],
)
def test_filter_selects_rides(client, run_tasks, query, expected_titles):
    save_ride(client, create_points(10), title="Malbun loop")
    points = create_points(20, start=START + timedelta(days=1))
    save_ride(client, points, title="100% effort", workoutId=str(uuid4()))
    run_tasks()

    rides = client.get("/rides", query_string=query).json["items"]

    assert [ride["title"] for ride in rides] == expected_titles
