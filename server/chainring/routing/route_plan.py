"""A route: its line, turns and elevation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, TypedDict

from chainring.rides.metrics import FloatArray
from chainring.routing.elevation import ElevationProfile
from chainring.routing.geometry import Waypoint, calculate_distances

Preference = Literal["road", "gravel", "quiet"]
Maneuver = Literal[
    "depart",
    "arrive",
    "straight",
    "slightRight",
    "right",
    "sharpRight",
    "uturn",
    "sharpLeft",
    "left",
    "slightLeft",
    "keepRight",
    "keepLeft",
    "roundabout",
    "ferry",
]


class Turn(TypedDict):
    distance_m: float
    """From the start of the route."""
    maneuver: Maneuver
    instruction: str
    street_name: str | None


@dataclass(frozen=True)
class RoutePlan:
    line: FloatArray
    distance_m: float
    turns: list[Turn]
    elevation: ElevationProfile | None
    waypoints: Sequence[Waypoint] = ()
    """The requested waypoints, moved onto the roads; none for an imported route."""

    @property
    def elev_gain_m(self) -> float | None:
        return self.elevation["gain_m"] if self.elevation else None


def create_arrival(distance_m: float) -> Turn:
    return Turn(
        distance_m=round(distance_m, 1),
        maneuver="arrive",
        instruction="Arrive at the finish",
        street_name=None,
    )


def create_unmatched_plan(line: FloatArray) -> RoutePlan:
    """Return a route without turns, for a line that follows no known roads."""
    distance_m = float(calculate_distances(line)[-1])
    departure = Turn(
        distance_m=0, maneuver="depart", instruction="Follow the route", street_name=None
    )
    return RoutePlan(line, distance_m, [departure, create_arrival(distance_m)], None)
