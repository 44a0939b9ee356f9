"""Totals of a ride and of its laps."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from chainring.rides.metrics.power import calculate_normalized_power, calculate_training_stress
from chainring.rides.metrics.streams import RideStreams
from chainring.rides.metrics.track import FloatArray, RideEvent, RiderProfile
from chainring.rides.metrics.zones import count_hr_zone_seconds, count_power_zone_seconds
from chainring.rounding import round_half_up


@dataclass(frozen=True)
class LapMetrics:
    start_s: int
    duration_s: int
    distance_m: float
    elev_gain_m: float
    avg_speed_ms: float
    avg_power_w: float
    avg_hr: float | None


@dataclass(frozen=True)
class RideMetrics:
    duration_s: int
    distance_m: float
    elev_gain_m: float
    avg_speed_ms: float
    max_speed_ms: float
    avg_power_w: float
    max_power_w: float
    np_w: float
    intensity_factor: float
    tss: float
    work_kj: float
    watts_per_kg: float
    avg_hr: float | None
    max_hr: float | None
    avg_cadence: float | None
    zone_seconds_power: list[int]
    zone_seconds_hr: list[int]
    z2_min: int
    laps: list[LapMetrics]


def calculate_metrics(
    streams: RideStreams, events: Sequence[RideEvent], profile: RiderProfile
) -> RideMetrics:
    totals = summarize_range(streams, 0, len(streams))
    np_w = calculate_normalized_power(streams.power_w)
    zone_seconds_power = count_power_zone_seconds(streams.power_w, profile.ftp_w)
    return RideMetrics(
        duration_s=totals.duration_s,
        distance_m=totals.distance_m,
        elev_gain_m=totals.elev_gain_m,
        avg_speed_ms=totals.avg_speed_ms,
        max_speed_ms=float(streams.speed_ms.max(initial=0)),
        avg_power_w=totals.avg_power_w,
        max_power_w=float(streams.power_w.max(initial=0)),
        np_w=np_w,
        intensity_factor=np_w / profile.ftp_w,
        tss=calculate_training_stress(totals.duration_s, np_w, profile.ftp_w),
        work_kj=float(streams.power_w.sum()) / 1000,
        watts_per_kg=totals.avg_power_w / profile.weight_kg,
        avg_hr=totals.avg_hr,
        max_hr=None if totals.avg_hr is None else float(np.nanmax(streams.hr)),
        avg_cadence=_average_positive(streams.cadence),
        zone_seconds_power=zone_seconds_power,
        zone_seconds_hr=count_hr_zone_seconds(streams.hr, profile.max_hr),
        z2_min=round_half_up(zone_seconds_power[1] / 60),
        laps=_summarize_laps(streams, events),
    )


def summarize_range(streams: RideStreams, start_s: int, end_s: int) -> LapMetrics:
    """Return the totals between two timer offsets, end_s excluded."""
    samples = slice(start_s, end_s)
    duration_s = end_s - start_s
    distance_m = float(streams.speed_ms[samples].sum())
    return LapMetrics(
        start_s=start_s,
        duration_s=duration_s,
        distance_m=distance_m,
        elev_gain_m=float(streams.ascent_m[samples].sum()),
        avg_speed_ms=distance_m / max(duration_s, 1),
        avg_power_w=float(streams.power_w[samples].sum()) / max(duration_s, 1),
        avg_hr=_average_positive(streams.hr[samples]),
    )


def _summarize_laps(streams: RideStreams, events: Sequence[RideEvent]) -> list[LapMetrics]:
    lap_starts = {streams.find_index(event.time_s) for event in events if event.type == "lap"}
    if not lap_starts:
        return []
    bounds = sorted({0, *lap_starts, len(streams)})
    return [summarize_range(streams, start_s, end_s) for start_s, end_s in pairwise(bounds)]


def _average_positive(values: FloatArray) -> float | None:
    positive_values = values[values > 0]
    return float(positive_values.mean()) if len(positive_values) else None
