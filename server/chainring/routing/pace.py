"""Riding time from a rider's recent rides."""

from collections.abc import Iterable
from dataclasses import dataclass

# Climbing one meter takes about as long as riding this far on the flat.
FLAT_METERS_PER_ASCENT_METER = 20


@dataclass(frozen=True)
class Pace:
    average_speed_ms: float
    flat_speed_ms: float

    def estimate_duration_s(self, distance_m: float, elev_gain_m: float | None) -> int:
        if elev_gain_m is None:
            return round(distance_m / self.average_speed_ms)
        return round(_calculate_flat_distance_m(distance_m, elev_gain_m) / self.flat_speed_ms)


DEFAULT_PACE = Pace(average_speed_ms=22 / 3.6, flat_speed_ms=25 / 3.6)


def calculate_pace(rides: Iterable[tuple[float, float, float]]) -> Pace:
    """Each ride is its distance in meters, ascent in meters and duration in seconds."""
    totals = [sum(column) for column in zip(*rides, strict=True)]
    if not totals:
        return DEFAULT_PACE
    distance_m, elev_gain_m, duration_s = totals
    return Pace(
        average_speed_ms=distance_m / duration_s,
        flat_speed_ms=_calculate_flat_distance_m(distance_m, elev_gain_m) / duration_s,
    )


def _calculate_flat_distance_m(distance_m: float, elev_gain_m: float) -> float:
    return distance_m + FLAT_METERS_PER_ASCENT_METER * elev_gain_m
