"""Plan a loop. It is saved only if the rider asks for that in the app."""

import re
from typing import cast

from chainring.coach import formatting as fmt
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider
from chainring.coach.skills.workouts import MAX_RIDE_S, choose_day
from chainring.errors import ApiError
from chainring.routing.geometry import Waypoint, decode_line
from chainring.routing.planning import RouteDraft, plan_loop
from chainring.routing.route_plan import Preference

MAX_LOOP_M = 300_000
START_RIDE_COUNT = 10
# Three searches of up to 5 s each stay within the app's 30 s timeout.
LENGTH_RATIOS = (1, 0.7, 0.4)
TERRAIN_WORDS = re.compile(r"\b(?:flat\w*|hill\w*|lumpy|climb\w*)\b")


def plan_route(rider: Rider, request: Request) -> Reply:
    slots = request.slots
    planned = rider.find_planned_ride(choose_day(rider, request))
    duration_s = (
        None if slots.distance_m else slots.duration_s or (planned.duration_s if planned else None)
    )
    if not (0 < (slots.distance_m or 0) <= MAX_LOOP_M or 0 < (duration_s or 0) <= MAX_RIDE_S):
        distances = (
            ("15 miles", "30 miles") if rider.user.units == "imperial" else ("25 km", "50 km")
        )
        return Reply(
            "How long should the loop be? I can go up to "
            f"{fmt.format_distance(rider.user, MAX_LOOP_M)}.",
            quick_replies=("1 hour", "2 hours", *distances),
            asked_slot="duration_s",
        )
    start = request.position or _find_usual_start(rider)
    if start is None:
        return Reply(
            "I don’t know where you ride from yet. Place a start in the route planner and tap "
            "Ask the coach, or record a ride first."
        )
    try:
        route, is_shortened = _plan_longest_loop(rider, start, slots, duration_s)
    except ApiError as error:
        if error.code == "waypoint_off_map":
            return Reply("I have no road map for where you start, so I can’t draw a route there.")
        return Reply(
            "I couldn’t find a good loop of that length from there. Try another length.",
            quick_replies=("Make it shorter", "Make it longer"),
            chosen_slots=Slots(duration_s=duration_s),
        )
    climbing = (
        f" with {fmt.format_elevation(rider.user, route.elevation['gain_m'])} of climbing"
        if route.elevation
        else ""
    )
    origin = "your chosen start" if request.position else "where you last set off"
    return Reply(
        f"Here’s a {fmt.format_distance(rider.user, route.distance_m)} loop from "
        f"{origin}{climbing}, "
        f"about {fmt.format_duration(route.duration_s)} at your pace."
        + (
            " The roads there allow no loop of the full length, so repeat a part."
            if is_shortened
            else ""
        )
        + (" I can’t choose roads by their hills." if TERRAIN_WORDS.search(request.text) else ""),
        route=route,
        quick_replies=("Another route", "Make it shorter", "Make it longer"),
        chosen_slots=Slots(duration_s=round(route.duration_s) if is_shortened else duration_s),
    )


def _plan_longest_loop(
    rider: Rider, start: Waypoint, slots: Slots, duration_s: int | None
) -> tuple[RouteDraft, bool]:
    """Return a loop, and whether it is shorter than asked because the full length has none."""

    def plan_scaled_loop(ratio: float) -> RouteDraft:
        return plan_loop(
            rider.user.id,
            start,
            distance_m=slots.distance_m and slots.distance_m * ratio,
            duration_s=duration_s and duration_s * ratio,
            preference=cast(Preference, slots.surface or "road"),
            seed=slots.variant or 0,
        )

    *ratios, last_ratio = LENGTH_RATIOS
    for ratio in ratios:
        try:
            return plan_scaled_loop(ratio), ratio < 1
        except ApiError as error:
            if error.code != "no_loop":
                raise
    return plan_scaled_loop(last_ratio), True


def _find_usual_start(rider: Rider) -> Waypoint | None:
    for ride in rider.list_rides(limit=START_RIDE_COUNT):
        if ride.thumbnail_polylines and not ride.is_virtual:
            lat, lon = decode_line(ride.thumbnail_polylines[0])[0]
            return Waypoint(float(lat), float(lon))
    return None
