"""Adds turns to a line that was drawn or recorded elsewhere."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
import shapely

from chainring.rides.metrics import FloatArray
from chainring.routing.elevation import create_profile
from chainring.routing.engine import MAX_WAYPOINT_COUNT, RoutingError, calculate_route, match_line
from chainring.routing.geometry import Waypoint, calculate_distances, interpolate_line
from chainring.routing.gpx import GpxRoute
from chainring.routing.regions.catalog import Region
from chainring.routing.route_plan import RoutePlan, create_unmatched_plan

TRACE_INTERVAL_M = 40
MAX_LENGTH_ERROR = 0.1
MAX_END_OFFSET_M = 200
# Points that are this far apart on average are waypoints, not the shape of a road.
MIN_WAYPOINT_SPACING_M = 500
SIMPLIFY_TOLERANCE_DEG = 3e-5


def match_route(regions: Sequence[Region], gpx_route: GpxRoute) -> RoutePlan:
    """A line that does not follow the roads of any of `regions` is kept, without turns."""
    line = shapely.get_coordinates(
        shapely.simplify(
            shapely.linestrings(gpx_route.line), SIMPLIFY_TOLERANCE_DEG, preserve_topology=False
        )
    )
    is_sparse = _is_sparse(gpx_route.line)
    plans = (
        _connect_points(region, gpx_route.line) if is_sparse else _trace_line(region, line)
        for region in regions
    )
    plan = next(filter(None, plans), None) or create_unmatched_plan(line.round(5))
    if plan.elevation is not None:
        return plan
    distances_m = calculate_distances(gpx_route.line)
    return replace(plan, elevation=create_profile(distances_m, gpx_route.altitudes_m))


def _is_sparse(line: FloatArray) -> bool:
    spacing_m = calculate_distances(line)[-1] / (len(line) - 1)
    return len(line) <= MAX_WAYPOINT_COUNT and bool(spacing_m >= MIN_WAYPOINT_SPACING_M)


def _connect_points(region: Region, line: FloatArray) -> RoutePlan | None:
    try:
        return calculate_route(region, [Waypoint(*point) for point in line.tolist()], "road")
    except RoutingError:
        return None


def _trace_line(region: Region, line: FloatArray) -> RoutePlan | None:
    length_m = calculate_distances(line)[-1]
    sample_distances_m = np.linspace(0, length_m, int(length_m / TRACE_INTERVAL_M) + 2)
    plan = match_line(region, interpolate_line(line, sample_distances_m))
    if plan is None or abs(plan.distance_m - length_m) > MAX_LENGTH_ERROR * length_m:
        return None
    # A trace that has a gap near one end passes the length check, but is cut short.
    end_offsets_m = (calculate_distances(np.array([line[i], plan.line[i]]))[1] for i in (0, -1))
    return replace(plan, waypoints=()) if max(end_offsets_m) < MAX_END_OFFSET_M else None
