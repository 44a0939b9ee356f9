"""Converts the legs of a Valhalla trip into one route."""

import cmath
import math
import re
from collections.abc import Sequence
from typing import Any

import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.rides.metrics.geometry import calculate_steps
from chainring.routing.elevation import ElevationProfile, create_profile
from chainring.routing.geometry import Waypoint, calculate_distances, decode_line
from chainring.routing.route_plan import Maneuver, RoutePlan, Turn, create_arrival

type Leg = dict[str, Any]

VALHALLA_PRECISION = 6
# The values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto.
VALHALLA_TYPES: dict[Maneuver, tuple[int, ...]] = {
    "depart": (1, 2, 3),
    "slightRight": (9, 18, 20),
    "right": (10,),
    "sharpRight": (11,),
    "uturn": (12, 13),
    "sharpLeft": (14,),
    "left": (15,),
    "slightLeft": (16, 19, 21),
    "keepRight": (23, 37),
    "keepLeft": (24, 38),
    "roundabout": (26,),
    "ferry": (28,),
}
MANEUVERS = {value: maneuver for maneuver, values in VALHALLA_TYPES.items() for value in values}
STREET_NAME_CHANGE_TYPE = 7
MIN_TURN_ANGLE_DEG = 45
MIN_UTURN_ANGLE_DEG = 170


def decode_leg(leg: Leg) -> FloatArray:
    # Distances come from the line as the app decodes it, so that turns fall on its corners.
    return decode_line(leg["shape"], VALHALLA_PRECISION).round(5)


def parse_trip(legs: Sequence[Leg]) -> RoutePlan:
    leg_lines = [decode_leg(leg) for leg in legs]
    line = np.concatenate(leg_lines)
    distances_m = calculate_distances(line)
    leg_distances_m = np.split(
        distances_m, np.cumsum([len(part) for part in leg_lines[:-1]], dtype=int)
    )
    line = line[np.diff(distances_m, prepend=-1) > 0]

    turns: list[Turn] = []
    for leg, point_distances_m in zip(legs, leg_distances_m, strict=True):
        if point_distances_m[-1] == point_distances_m[0]:
            continue
        departure, *leg_turns = _parse_turns(leg, point_distances_m)
        first_turn = _create_waypoint_turn(line, departure) if turns else departure
        turns += [first_turn, *leg_turns] if first_turn else leg_turns

    waypoints = [
        Waypoint(*point.tolist()) for point in (line[0], *(part[-1] for part in leg_lines))
    ]
    distance_m = float(distances_m[-1])
    elevation = _parse_elevation(legs, leg_distances_m)
    return RoutePlan(line, distance_m, [*turns, create_arrival(distance_m)], elevation, waypoints)


def _parse_turns(leg: Leg, distances_m: FloatArray) -> list[Turn]:
    return [
        Turn(
            distance_m=round(float(distances_m[maneuver["begin_shape_index"]]), 1),
            maneuver=MANEUVERS.get(maneuver["type"], "straight"),
            instruction=re.sub(r"^Bike\b", "Head", maneuver["instruction"]).removesuffix("."),
            street_name=maneuver.get("street_names", [None])[0],
        )
        for maneuver in leg["maneuvers"][:-1]
        if maneuver["type"] != STREET_NAME_CHANGE_TYPE
    ]


def _create_waypoint_turn(line: FloatArray, departure: Turn) -> Turn | None:
    """Valhalla arrives and departs at a waypoint; the rider turns there, or rides through."""
    index = int(np.abs(calculate_distances(line) - departure["distance_m"]).argmin())
    index = min(max(index, 1), len(line) - 2)
    east_m, north_m = calculate_steps(*line[index - 1 : index + 2].T)
    incoming, outgoing = east_m + 1j * north_m
    left_angle_deg = math.degrees(cmath.phase(outgoing / incoming))
    if abs(left_angle_deg) < MIN_TURN_ANGLE_DEG:
        return None
    if abs(left_angle_deg) >= MIN_UTURN_ANGLE_DEG:
        return {**departure, "maneuver": "uturn", "instruction": "Turn around"}
    side: Maneuver = "left" if left_angle_deg > 0 else "right"
    street = f" onto {departure['street_name']}" if departure["street_name"] else ""
    return {**departure, "maneuver": side, "instruction": f"Turn {side}{street}"}


def _parse_elevation(
    legs: Sequence[Leg], leg_distances_m: Sequence[FloatArray]
) -> ElevationProfile | None:
    leg_altitudes_m = [leg.get("elevation", []) for leg in legs]
    sample_distances_m = [
        np.linspace(distances_m[0], distances_m[-1], len(altitudes_m))
        for distances_m, altitudes_m in zip(leg_distances_m, leg_altitudes_m, strict=True)
    ]
    altitudes_m = np.concatenate(leg_altitudes_m, dtype=float)
    return create_profile(np.concatenate(sample_distances_m), altitudes_m)
