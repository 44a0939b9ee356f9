"""Bicycle routing and map matching in one region, with Valhalla."""

import json
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import lru_cache
from pathlib import Path
from queue import Empty, SimpleQueue
from tempfile import TemporaryDirectory
from typing import Any, Literal

import numpy as np
from valhalla import Actor, ValhallaError

from chainring.rides.metrics import FloatArray
from chainring.routing.elevation import SAMPLE_INTERVAL_M
from chainring.routing.geometry import Waypoint
from chainring.routing.regions.catalog import Region
from chainring.routing.regions.graph import MAX_ROUTE_DISTANCE_M, MIN_REACHABILITY, create_config
from chainring.routing.route_plan import Preference, RoutePlan
from chainring.routing.valhalla_trip import Leg, decode_leg, parse_trip

MAX_WAYPOINT_COUNT = 50
MAX_SNAP_DISTANCE_M = 2000
MAX_DISTANCE_ERROR_CODE = 154
NO_ROAD_NEARBY_ERROR_CODE = 171
COSTING_OPTIONS: dict[Preference, dict[str, Any]] = {
    "road": {"bicycle_type": "road", "use_roads": 0.75, "avoid_bad_surfaces": 0.9},
    "gravel": {"bicycle_type": "cross", "use_roads": 0.1, "avoid_bad_surfaces": 0},
    "quiet": {"bicycle_type": "hybrid", "use_roads": 0, "avoid_bad_surfaces": 0.7},
}

type FailureCode = Literal[
    "waypoint_off_map", "no_route", "route_too_short", "route_too_long", "no_loop"
]


class RoutingError(Exception):
    def __init__(self, code: FailureCode, message: str, waypoint_index: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.waypoint_index = waypoint_index


def calculate_route(
    region: Region, waypoints: Sequence[Waypoint], preference: Preference
) -> RoutePlan:
    request = create_route_request(waypoints, preference) | _get_output_options(region)
    plan = parse_trip(_request_legs(region, request))
    if plan.distance_m > MAX_ROUTE_DISTANCE_M:
        raise _create_length_error()
    return plan


def calculate_line(
    region: Region, waypoints: Sequence[Waypoint], preference: Preference, snap_distance_m: float
) -> FloatArray:
    """Return only the line of a route, which is faster."""
    request = create_route_request(waypoints, preference, snap_distance_m)
    legs = _request_legs(region, request | {"directions_type": "none"})
    return np.concatenate([decode_leg(leg) for leg in legs])


def match_line(region: Region, line: FloatArray) -> RoutePlan | None:
    """Return the roads that `line` follows, up to its first gap, or None if there are none."""
    request = {
        "shape": [{"lat": lat, "lon": lon} for lat, lon in line.tolist()],
        "shape_match": "map_snap",
        "costing": "bicycle",
        # The rider has chosen the roads already, so no surface is ruled out.
        "costing_options": {"bicycle": {"bicycle_type": "mountain", "ignore_oneways": True}},
        **_get_output_options(region),
    }
    with acquire_actor(region) as actor:
        try:
            return parse_trip(json.loads(actor.trace_route(json.dumps(request)))["trip"]["legs"])
        except ValhallaError:
            return None


def create_route_request(
    waypoints: Sequence[Waypoint],
    preference: Preference,
    snap_distance_m: float = MAX_SNAP_DISTANCE_M,
) -> dict[str, Any]:
    return {
        "locations": [
            {
                "lat": waypoint.lat,
                "lon": waypoint.lon,
                # "via" would keep the turn at a waypoint, but fails when two snap to one point.
                "type": "break",
                "minimum_reachability": MIN_REACHABILITY,
                "search_cutoff": snap_distance_m,
                **({} if waypoint.heading_deg is None else {"heading": int(waypoint.heading_deg)}),
            }
            for waypoint in waypoints
        ],
        "costing": "bicycle",
        "costing_options": {"bicycle": COSTING_OPTIONS[preference]},
    }


@contextmanager
def acquire_actor(region: Region) -> Iterator[Actor]:
    """Lend an actor to one thread at a time: an actor that threads share never returns."""
    pool = _get_actor_pool(region.graph_directory)
    try:
        actor = pool.get_nowait()
    except Empty:
        actor = _create_actor(region.graph_directory)
    try:
        yield actor
    finally:
        pool.put(actor)


@lru_cache(maxsize=32)
def _get_actor_pool(graph_directory: Path) -> SimpleQueue[Actor]:
    return SimpleQueue()


def _create_actor(graph_directory: Path) -> Actor:
    # Given a dict, Actor writes a temporary file that it never removes.
    with TemporaryDirectory() as directory:
        config_path = Path(directory) / "valhalla.json"
        config_path.write_text(json.dumps(create_config(graph_directory)))
        return Actor(config_path)


def _get_output_options(region: Region) -> dict[str, Any]:
    return {
        "roundabout_exits": False,
        "elevation_interval": SAMPLE_INTERVAL_M if region.has_elevation else 0,
    }


def _request_legs(region: Region, request: dict[str, Any]) -> list[Leg]:
    with acquire_actor(region) as actor:
        try:
            legs: list[Leg] = json.loads(actor.route(json.dumps(request)))["trip"]["legs"]
        except ValhallaError as error:
            raise _convert_error(error, actor, request) from None
    return legs


def _create_length_error() -> RoutingError:
    return RoutingError("route_too_long", f"A route must be under {MAX_ROUTE_DISTANCE_M} m")


def _convert_error(error: ValhallaError, actor: Actor, request: dict[str, Any]) -> RoutingError:
    if error.code == MAX_DISTANCE_ERROR_CODE:
        return _create_length_error()
    if error.code == NO_ROAD_NEARBY_ERROR_CODE:
        for index, location in enumerate(json.loads(actor.locate(json.dumps(request)))):
            if not location["edges"]:
                message = f"waypoints.{index} has no road within {MAX_SNAP_DISTANCE_M} m"
                return RoutingError("waypoint_off_map", message, index)
    return RoutingError("no_route", "No bicycle route connects the waypoints")
