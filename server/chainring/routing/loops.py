"""Round trips of a given length.

A candidate is a route through points on an ellipse that touches the start. Its dead-end spurs are
cut, and the ellipse is rescaled towards the target. Waypoints are then taken from the line,
so that the loop can be edited like any other route.
"""

import math
from collections.abc import Iterator
from contextlib import suppress
from random import Random

import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.routing.engine import RoutingError, calculate_line, calculate_route
from chainring.routing.geometry import Waypoint, calculate_distances, offset_waypoint
from chainring.routing.regions.catalog import Region
from chainring.routing.route_plan import Preference, RoutePlan

MAX_DISTANCE_ERROR = 0.15
GOOD_COST = 0.18
DIRECTION_COUNT = 10
RESCALE_COUNT = 3
LOOP_WAYPOINT_COUNT = 12
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
# The ratio of a loop's length on roads to the length of its ellipse's long axis.
INITIAL_LENGTH_RATIO = 3.2
# Each is (along, across) the long axis, as fractions of its length.
ELLIPSE_POINTS = ((0.4, 0.28), (1, 0), (0.4, -0.28))


def generate_loop(
    region: Region, start: Waypoint, distance_m: float, preference: Preference, seed: int
) -> RoutePlan:
    """The same arguments give the same loop; another `seed` starts in another direction."""
    # Raises waypoint_off_map for a start that is far from every road.
    calculate_route(region, [start, start], preference)
    plans = []
    for line in _iterate_candidates(region, start, distance_m, preference, seed):
        with suppress(RoutingError):
            plan = calculate_route(region, _select_waypoints(line), preference)
            if _calculate_distance_error(plan.line, distance_m) <= MAX_DISTANCE_ERROR:
                plans.append(plan)
                if _calculate_cost(plan.line, distance_m) < GOOD_COST:
                    break
    if plans:
        return min(plans, key=lambda plan: _calculate_cost(plan.line, distance_m))
    raise RoutingError(
        "no_loop", f"No loop from start is within {MAX_DISTANCE_ERROR:.0%} of {distance_m:.0f} m"
    )


def calculate_backtracking(line: FloatArray) -> float:
    """Return the fraction of `line` that repeats an earlier segment in either direction."""
    points = line[:, 0] + 1j * line[:, 1]
    _, first_indices = np.unique(points[:-1] + points[1:], return_index=True)
    steps_m = np.diff(calculate_distances(line))
    return float(1 - steps_m[first_indices].sum() / max(steps_m.sum(), 1))


def remove_spurs(line: FloatArray) -> FloatArray:
    """Cut every stretch that leads somewhere and returns the same way."""
    points: list[list[float]] = []
    for point in line.tolist():
        if points[-2:-1] == [point]:
            points.pop()
        elif points[-1:] != [point]:
            points.append(point)
    return np.array(points)


def _iterate_candidates(
    region: Region, start: Waypoint, distance_m: float, preference: Preference, seed: int
) -> Iterator[FloatArray]:
    first_angle = Random(seed).uniform(0, math.tau)
    for direction_index in range(DIRECTION_COUNT):
        angle = first_angle + direction_index * GOLDEN_ANGLE
        axis_m = distance_m / INITIAL_LENGTH_RATIO
        for _ in range(RESCALE_COUNT):
            waypoints = [start, *_create_ellipse(start, angle, axis_m), start]
            try:
                line = remove_spurs(calculate_line(region, waypoints, preference, distance_m / 2))
            except RoutingError:
                break
            length_ratio = calculate_distances(line)[-1] / distance_m
            if abs(length_ratio - 1) <= MAX_DISTANCE_ERROR:
                yield line
                break
            axis_m /= np.clip(length_ratio, 0.6, 2)


def _create_ellipse(start: Waypoint, angle: float, axis_m: float) -> list[Waypoint]:
    axis = axis_m * complex(math.cos(angle), math.sin(angle))
    offsets = [axis * complex(along, across) for along, across in ELLIPSE_POINTS]
    return [offset_waypoint(start, offset.real, offset.imag) for offset in offsets]


def _calculate_distance_error(line: FloatArray, distance_m: float) -> float:
    return float(abs(calculate_distances(line)[-1] / distance_m - 1))


def _calculate_cost(line: FloatArray, distance_m: float) -> float:
    return _calculate_distance_error(line, distance_m) + calculate_backtracking(line)


def _select_waypoints(line: FloatArray) -> list[Waypoint]:
    distances_m = calculate_distances(line)
    targets_m = np.linspace(0, distances_m[-1], LOOP_WAYPOINT_COUNT + 1)[1:-1]
    indices = np.searchsorted(distances_m, targets_m)
    # The middle of a segment cannot snap to a crossing road.
    midpoints = (line[indices - 1] + line[indices]) / 2
    start = Waypoint(*line[0].tolist())
    return [start, *(Waypoint(lat, lon) for lat, lon in midpoints.tolist()), start]
