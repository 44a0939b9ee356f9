from concurrent.futures import ThreadPoolExecutor

import pytest

from chainring.routing.engine import calculate_route
from chainring.routing.geometry import Waypoint, calculate_distances, decode_line
from chainring.routing.pace import calculate_pace
from chainring.routing.regions.catalog import SAMPLE_DIRECTORY, load_region
from tests.support.rides import create_points, save_ride
from tests.support.routing import BALZERS, RUGGELL, SCHAAN, VADUZ, plan_route

ZURICH = {"lat": 47.37, "lon": 8.54}
# Inside the sample's bounding box, but in Austria and over 2 km from its roads.
OFF_ROAD = {"lat": 47.268, "lon": 9.634}


def test_route_is_a_little_longer_than_the_straight_line(client):
    # Vaduz to Schaan is 3,110 m in a straight line.
    assert 3110 < plan_route(client, VADUZ, SCHAAN).json["distanceM"] < 4000


def test_distance_is_the_length_of_the_polyline(client):
    route = plan_route(client, VADUZ, SCHAAN, RUGGELL).json

    expected_m = calculate_distances(decode_line(route["polyline"]))[-1]
    assert route["distanceM"] == pytest.approx(expected_m)


def test_turns_name_their_streets(client):
    turns = plan_route(client, VADUZ, SCHAAN).json["turns"]

    assert any("onto Landstrasse" in turn["instruction"] for turn in turns)


def test_turns_are_ordered_with_one_departure_and_one_arrival(client):
    turns = plan_route(client, BALZERS, VADUZ, SCHAAN).json["turns"]

    maneuvers = [turn["maneuver"] for turn in turns]
    assert (maneuvers[0], maneuvers[-1]) == ("depart", "arrive")
    assert not {"depart", "arrive"} & set(maneuvers[1:-1])
    assert turns == sorted(turns, key=lambda turn: turn["distanceM"])


def test_out_and_back_route_turns_around_at_its_waypoint(client):
    on_main_road = {"lat": 47.1530, "lon": 9.5103}
    outbound_m = plan_route(client, VADUZ, on_main_road).json["distanceM"]

    turns = plan_route(client, VADUZ, on_main_road, VADUZ).json["turns"]

    distances_m = [turn["distanceM"] for turn in turns if turn["maneuver"] == "uturn"]
    assert distances_m == [pytest.approx(outbound_m, abs=1)]


def test_repeated_waypoint_changes_nothing(client):
    expected_turns = plan_route(client, VADUZ, SCHAAN).json["turns"]

    assert plan_route(client, VADUZ, VADUZ, SCHAAN, SCHAAN).json["turns"] == expected_turns


def test_quiet_route_avoids_the_main_road(client):
    def count_main_road_turns(preference):
        turns = plan_route(client, BALZERS, SCHAAN, preference=preference).json["turns"]
        return sum(turn["streetName"] == "Landstrasse" for turn in turns)

    assert count_main_road_turns("quiet") < count_main_road_turns("road")


def test_region_without_elevation_gives_no_profile(client):
    assert plan_route(client, VADUZ, SCHAAN).json["elevation"] is None


@pytest.mark.parametrize("waypoint", [ZURICH, OFF_ROAD])
def test_waypoint_off_the_map_is_named(client, waypoint):
    error = plan_route(client, VADUZ, waypoint).json

    assert (error["code"], list(error["fields"])) == ("waypoint_off_map", ["waypoints.1"])


def test_route_without_length_is_refused(client):
    assert plan_route(client, VADUZ, VADUZ).json["code"] == "route_too_short"


def test_route_over_500_km_is_refused(client):
    assert plan_route(client, *[BALZERS, RUGGELL] * 20).json["code"] == "route_too_long"


@pytest.mark.parametrize("waypoints", [[VADUZ], [VADUZ] * 51, [VADUZ, {"lat": 91, "lon": 9}]])
def test_invalid_waypoints_are_refused(client, waypoints):
    assert plan_route(client, *waypoints).json["code"] == "validation_failed"


def test_duration_uses_the_speed_of_recent_rides(client, run_tasks):
    save_ride(client, create_points(600, speed_ms=10))
    run_tasks()

    route = plan_route(client, VADUZ, SCHAAN).json

    assert route["durationS"] == pytest.approx(route["distanceM"] / 10, abs=2)


def test_ascent_adds_to_the_duration():
    pace = calculate_pace([(36_000, 0, 3600)])

    assert pace.estimate_duration_s(10_000, elev_gain_m=500) == 2000


def test_parallel_requests_give_the_same_route():
    region = load_region(SAMPLE_DIRECTORY)
    waypoints = [Waypoint(**BALZERS), Waypoint(**RUGGELL)]

    with ThreadPoolExecutor(4) as executor:
        plans = executor.map(lambda _: calculate_route(region, waypoints, "road"), range(12))

    assert len({plan.distance_m for plan in plans}) == 1
