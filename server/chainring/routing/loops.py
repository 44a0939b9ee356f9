"""Round trips of a given length.

A candidate is a route through points on an ellipse that touches the start. Its dead-end spurs are
cut, and it is routed again through waypoints on what remains, so that it has turns and can be
edited like any other route. The ellipse is then rescaled towards the target.
"""

import cmath
import math
import time
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from random import Random

import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.routing.engine import RoutingError, calculate_line, calculate_route
from chainring.routing.geometry import Waypoint, calculate_distances, offset_waypoint
from chainring.routing.regions.catalog import Region
from chainring.routing.route_plan import Preference, RoutePlan, create_unmatched_plan

MAX_LENGTH_ERROR = 0.15
# Routing a draft again changes its length and adds its elevation.
MAX_DRAFT_LENGTH_ERROR = 2 * MAX_LENGTH_ERROR
# The cost of a loop is its length error plus its fraction of backtracking.
GOOD_COST = 0.16
# CPU time after which the best loop so far is returned, and after which the search fails.
IMPROVEMENT_TIME_S = 0.5
MAX_TIME_S = 5
DIRECTION_COUNT = 16
RESCALE_COUNT = 3
MIN_RESCALE_EFFECT = 0.03
LOOP_WAYPOINT_COUNT = 12
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
# The ratio of a loop's length on roads to the long axis of its ellipse.
INITIAL_LENGTH_RATIO = 3.2
# Points along and across the long axis, as fractions of its length. The start is at the tip of
# the first ellipse, and on the side of the second, which suits a valley.
ELLIPSES = (
    (0.4 + 0.28j, 1 + 0j, 0.4 - 0.28j),
    (0.6 + 0.08j, 0.3j, -0.6 + 0.08j),
)


type DraftFilter = Callable[[RoutePlan], bool]


@dataclass(frozen=True)
class LoopRequest:
    start: Waypoint
    preference: Preference
    distance_m: float
    """The target, or a first estimate when the target is a duration."""
    calculate_length_ratio: Callable[[RoutePlan], float]
    """A route's distance or duration, as a multiple of the target."""
    seed: int
    """Selects the direction in which the search begins."""


def generate_loop(region: Region, request: LoopRequest) -> RoutePlan:
    # Raises waypoint_off_map for a start that is far from every road.
    calculate_route(region, [request.start] * 2, request.preference)
    best_plan, best_cost = None, math.inf

    def can_improve(draft: RoutePlan) -> bool:
        return (
            abs(request.calculate_length_ratio(draft) - 1) <= MAX_DRAFT_LENGTH_ERROR
            and calculate_backtracking(draft.line) < best_cost
        )

    start_time_s = time.thread_time()
    for plan in _iterate_candidates(region, request, can_improve):
        length_error = abs(request.calculate_length_ratio(plan) - 1)
        cost = length_error + calculate_backtracking(plan.line)
        if length_error <= MAX_LENGTH_ERROR and cost < best_cost:
            best_plan, best_cost = plan, cost
        time_limit_s = IMPROVEMENT_TIME_S if best_plan else MAX_TIME_S
        if best_cost < GOOD_COST or time.thread_time() - start_time_s > time_limit_s:
            break
    if best_plan is None:
        message = f"No loop from start is within {MAX_LENGTH_ERROR:.0%} of the requested length"
        raise RoutingError("no_loop", message)
    return best_plan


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
    region: Region, request: LoopRequest, can_improve: DraftFilter
) -> Iterator[RoutePlan]:
    first_angle = Random(request.seed).uniform(0, math.tau)
    for index in range(DIRECTION_COUNT):
        ellipse = ELLIPSES[index % len(ELLIPSES)]
        axis = cmath.rect(
            request.distance_m / INITIAL_LENGTH_RATIO, first_angle + index * GOLDEN_ANGLE
        )
        previous_ratio = 0.0
        for _ in range(RESCALE_COUNT):
            plan = _route_around(region, request, [axis * point for point in ellipse], can_improve)
            if plan is None:
                break
            yield plan
            ratio = request.calculate_length_ratio(plan)
            if (
                abs(ratio - 1) < MAX_LENGTH_ERROR / 2
                or abs(ratio - previous_ratio) < MIN_RESCALE_EFFECT
            ):
                break
            previous_ratio = ratio
            axis /= min(max(ratio, 0.6), 2)


def _route_around(
    region: Region, request: LoopRequest, offsets_m: list[complex], can_improve: DraftFilter
) -> RoutePlan | None:
    start, preference = request.start, request.preference
    points = [offset_waypoint(start, offset.real, offset.imag) for offset in offsets_m]
    try:
        line = calculate_line(region, [start, *points, start], preference, request.distance_m / 2)
        draft = create_unmatched_plan(remove_spurs(line))
        if draft.distance_m == 0:
            return None
        if not can_improve(draft):
            # It cannot become the result, and its length is all that the rescaling needs.
            return draft
        return calculate_route(region, _select_waypoints(draft.line), preference)
    except RoutingError:
        return None


def _select_waypoints(line: FloatArray) -> list[Waypoint]:
    distances_m = calculate_distances(line)
    targets_m = np.linspace(0, distances_m[-1], LOOP_WAYPOINT_COUNT + 1)[1:-1]
    indices = np.searchsorted(distances_m, targets_m)
    # The middle of a segment cannot snap to a crossing road.
    midpoints = (line[indices - 1] + line[indices]) / 2
    start = Waypoint(*line[0].tolist())
    return [start, *(Waypoint(lat, lon) for lat, lon in midpoints.tolist()), start]
