import json
import math
from dataclasses import replace
from pathlib import Path
from random import Random

import numpy as np
import pytest

from chainring.rides.metrics import RiderProfile, Track, build_streams
from chainring.sharing.flyover.camera import plan_shots
from chainring.sharing.flyover.route import RouteTooShortError, build_route, split_lines
from chainring.sharing.hidden_zone import HiddenZone, create_hidden_zone, find_hidden_positions

CONTRACT = json.loads((Path(__file__).parents[3] / "contracts/hidden-zone.json").read_text("utf-8"))
ZONE = HiddenZone(east_m=120, north_m=-160)
METERS_PER_DEGREE = 111_195
PROFILE = RiderProfile(weight_kg=75, bike_kg=9, cda=0.32, crr=0.005, ftp_w=250, max_hr=190)
# Metres east and north of a home at 0°, 0°. The ride passes the home again halfway.
FIGURE_OF_EIGHT_M = [(0, 0), (2000, 0), (2000, 2000), (-2000, -2000), (-2000, 0), (0, 0)]


def create_streams(corners_m):
    """A ride at 8 m/s that climbs steadily."""
    corners_m = np.array(corners_m)
    corner_distances_m = np.append(0, np.cumsum(np.hypot(*np.diff(corners_m, axis=0).T)))
    distances_m = np.arange(0, corner_distances_m[-1], 8)
    lon, lat = (
        np.interp(distances_m, corner_distances_m, axis) / METERS_PER_DEGREE for axis in corners_m.T
    )
    track = Track.from_columns(distances_m / 8, lat=lat, lon=lon, alt_m=distances_m / 50)
    return build_streams(track, [], PROFILE, "barometric")


def calculate_center_distances_m(route, points):
    center = route.projection.project_positions(
        np.array([ZONE.north_m / METERS_PER_DEGREE]), np.array([ZONE.east_m / METERS_PER_DEGREE])
    )
    return np.linalg.norm(points[:, :2] - center, axis=1)


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
def test_contract(case):
    zone = HiddenZone(case["zone"]["eastM"], case["zone"]["northM"], case["zone"]["radiusM"])

    is_hidden = find_hidden_positions(*np.array(case["positions"], float).T, zone)

    assert is_hidden.tolist() == case["isHidden"]


def test_center_is_100_to_250_m_from_the_true_position():
    zones = [create_hidden_zone(Random(seed)) for seed in range(200)]

    assert all(100 <= math.hypot(zone.east_m, zone.north_m) <= 250 for zone in zones)


def test_no_drawn_point_lies_in_the_hidden_zone():
    route = build_route(create_streams(FIGURE_OF_EIGHT_M), ZONE)

    lines = split_lines(route.points, route.is_joined)
    drawn_points = np.concatenate(
        [np.linspace(line[:-1], line[1:], 10).reshape(-1, 3) for line in lines]
    )

    assert calculate_center_distances_m(route, drawn_points).min() == pytest.approx(504, abs=4.1)


def test_rider_marker_is_never_drawn_in_the_hidden_zone():
    route = build_route(create_streams(FIGURE_OF_EIGHT_M), ZONE)

    progress = [shot.progress for shot in plan_shots(route)]
    drawn_progress = [value for value in progress if route.is_joined[route.find_step_index(value)]]
    riders = route.interpolate_values(route.points, np.array(drawn_progress))

    assert calculate_center_distances_m(route, riders).min() >= 499.9


def test_hidden_samples_affect_neither_camera_nor_profile_nor_figures():
    streams = create_streams(FIGURE_OF_EIGHT_M)
    is_changed = find_hidden_positions(streams.lat, streams.lon, ZONE)
    is_changed[[0, -1]] = False
    changed_streams = replace(
        streams,
        lat=np.where(is_changed, -0.002, streams.lat),
        lon=np.where(is_changed, 0.002, streams.lon),
        alt_m=np.where(is_changed, 3000, streams.alt_m),
        ascent_m=np.where(is_changed, 50, streams.ascent_m),
    )

    def get_rendering_inputs(streams):
        route = build_route(streams, ZONE)
        cameras = [shot.camera.matrix for shot in plan_shots(route)]
        return route.points, route.alt_m, route.figure_fractions, cameras

    np.testing.assert_equal(get_rendering_inputs(changed_streams), get_rendering_inputs(streams))


def test_running_figures_start_at_zero_at_the_edge_of_the_zone():
    route = build_route(create_streams(FIGURE_OF_EIGHT_M), ZONE)

    assert route.figure_fractions[0].tolist() == [0, 0, 0]


def test_route_without_a_zone_is_one_line():
    route = build_route(create_streams(FIGURE_OF_EIGHT_M), None)

    assert route.is_joined.all()


def test_ride_inside_the_zone_has_no_route():
    with pytest.raises(RouteTooShortError):
        build_route(create_streams([(0, 0), (300, 0), (0, 0)]), ZONE)


def test_rider_keeps_the_same_zone(client):
    assert client.get("/users/me/hidden-zone").json == client.get("/users/me/hidden-zone").json


def test_riders_have_different_zones(client, other_client):
    zone = client.get("/users/me/hidden-zone").json

    assert other_client.get("/users/me/hidden-zone").json != zone
