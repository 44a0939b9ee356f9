"""Routes and loops for a rider. Both raise a 422 `ApiError` with an `engine.FailureCode`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from chainring.database import db
from chainring.errors import ApiError
from chainring.rides.models import Ride
from chainring.rides.polylines import encode_line
from chainring.routing import region_service
from chainring.routing.elevation import ElevationProfile
from chainring.routing.engine import RoutingError, calculate_route
from chainring.routing.geometry import Waypoint
from chainring.routing.loops import LoopRequest, generate_loop
from chainring.routing.pace import Pace, calculate_pace
from chainring.routing.regions.catalog import Region
from chainring.routing.route_plan import Preference, RoutePlan, Turn

PACE_RIDE_COUNT = 10
MIN_PACE_RIDE_DISTANCE_M = 5000
MIN_ROUTE_DISTANCE_M = 10


@dataclass(frozen=True)
class RouteDraft:
    """A route that has not been saved."""

    polyline: str
    turns: list[Turn]
    distance_m: float
    duration_s: int
    preference: Preference
    waypoints: list[dict[str, float]]
    elevation: ElevationProfile | None


def plan_route(
    user_id: UUID, waypoints: Sequence[Waypoint], preference: Preference = "road"
) -> RouteDraft:
    plan = _plan_in_regions(
        waypoints, lambda region: calculate_route(region, waypoints, preference)
    )
    if plan.distance_m < MIN_ROUTE_DISTANCE_M:
        raise _convert_error(RoutingError("route_too_short", "The waypoints are at the same place"))
    return create_draft(plan, preference, get_pace(user_id))


def plan_loop(
    user_id: UUID,
    start: Waypoint,
    *,
    distance_m: float | None = None,
    duration_s: float | None = None,
    preference: Preference = "road",
    seed: int = 0,
) -> RouteDraft:
    """Return a round trip within 15% of `distance_m` or `duration_s`; pass one of them."""
    pace = get_pace(user_id)
    target_m = distance_m or (duration_s or 0) * pace.average_speed_ms

    def calculate_length_ratio(plan: RoutePlan) -> float:
        if duration_s is None:
            return plan.distance_m / target_m
        return pace.estimate_duration_s(plan.distance_m, plan.elev_gain_m) / duration_s

    request = LoopRequest(start, preference, target_m, calculate_length_ratio, seed)
    plan = _plan_in_regions([start], lambda region: generate_loop(region, request))
    return create_draft(plan, preference, pace)


def get_pace(user_id: UUID) -> Pace:
    recent_rides = db.session.execute(
        select(Ride.distance_m, Ride.elev_gain_m, Ride.duration_s)
        .filter_by(user_id=user_id, state="saved")
        .where(Ride.distance_m >= MIN_PACE_RIDE_DISTANCE_M, Ride.duration_s > 0)
        .order_by(Ride.start.desc())
        .limit(PACE_RIDE_COUNT)
    )
    return calculate_pace(
        (ride.distance_m, ride.elev_gain_m or 0, ride.duration_s) for ride in recent_rides
    )


def create_draft(plan: RoutePlan, preference: Preference, pace: Pace) -> RouteDraft:
    return RouteDraft(
        polyline=encode_line(plan.line),
        turns=plan.turns,
        distance_m=plan.distance_m,
        duration_s=pace.estimate_duration_s(plan.distance_m, plan.elev_gain_m),
        preference=preference,
        waypoints=[{"lat": waypoint.lat, "lon": waypoint.lon} for waypoint in plan.waypoints],
        elevation=plan.elevation,
    )


def _plan_in_regions(
    waypoints: Sequence[Waypoint], plan_in_region: Callable[[Region], RoutePlan]
) -> RoutePlan:
    """The bounding boxes of regions overlap, so each covering region is tried in turn."""
    errors = []
    for region in region_service.find_regions(waypoints):
        try:
            return plan_in_region(region)
        except RoutingError as error:
            errors.append(error)
    # A region that has roads at every waypoint knows the real cause.
    errors.sort(key=lambda error: error.code == "waypoint_off_map")
    raise _convert_error(errors[0] if errors else _create_coverage_error(waypoints))


def _create_coverage_error(waypoints: Sequence[Waypoint]) -> RoutingError:
    for index, waypoint in enumerate(waypoints):
        if not region_service.find_regions([waypoint]):
            message = f"waypoints.{index} is outside every region of this server"
            return RoutingError("waypoint_off_map", message, index)
    return RoutingError("no_route", "The waypoints are in different regions")


def _convert_error(error: RoutingError) -> ApiError:
    index = error.waypoint_index
    fields = None if index is None else {f"waypoints.{index}": [str(error)]}
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, error.code, str(error), fields=fields)
