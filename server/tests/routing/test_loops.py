import numpy as np
import pytest

from chainring.routing.geometry import decode_line
from chainring.routing.loops import calculate_backtracking, remove_spurs
from tests.support.routing import SCHAAN, plan_route


def plan_loop(client, **fields):
    return client.post("/routes/loops", json={"start": SCHAAN, **fields}).json


@pytest.mark.parametrize("distance_m", [5000, 15_000, 30_000])
def test_loop_is_within_15_percent_of_the_distance(client, distance_m):
    loop = plan_loop(client, distanceM=distance_m)

    assert loop["distanceM"] == pytest.approx(distance_m, rel=0.15)


def test_loop_is_within_15_percent_of_the_duration(client):
    assert plan_loop(client, durationS=3600)["durationS"] == pytest.approx(3600, rel=0.15)


def test_loop_returns_to_its_start_with_little_backtracking(client):
    line = decode_line(plan_loop(client, distanceM=15_000)["polyline"])

    assert line[0].tolist() == line[-1].tolist()
    assert calculate_backtracking(line) < 0.2


def test_another_seed_gives_another_loop(client):
    loops = [plan_loop(client, distanceM=10_000, seed=seed) for seed in (1, 2)]

    assert loops[0]["polyline"] != loops[1]["polyline"]


def test_waypoints_of_a_loop_reproduce_it(client):
    loop = plan_loop(client, distanceM=15_000)

    route = plan_route(client, *loop["waypoints"]).json

    assert route["distanceM"] == pytest.approx(loop["distanceM"], rel=0.02)


def test_loop_longer_than_the_region_allows_is_refused(client):
    assert plan_loop(client, distanceM=250_000)["code"] == "no_loop"


@pytest.mark.parametrize("target", [{}, {"distanceM": 5000, "durationS": 3600}])
def test_loop_needs_exactly_one_target(client, target):
    assert plan_loop(client, **target)["code"] == "validation_failed"


def test_spur_is_removed():
    line = np.array([[0, 0], [0, 1], [1, 1], [2, 1], [1, 1], [0, 1], [0, 2]])

    assert remove_spurs(line).tolist() == [[0, 0], [0, 1], [0, 2]]


def test_out_and_back_line_is_half_backtracking():
    line = np.array([[47, 9], [47.01, 9], [47, 9]])

    assert calculate_backtracking(line) == pytest.approx(0.5)
