"""Ride calculations. contracts/ride-metrics.json pins them to the app's implementation."""

from chainring.rides.metrics.streams import RideStreams, build_streams
from chainring.rides.metrics.summary import LapMetrics, RideMetrics, calculate_metrics
from chainring.rides.metrics.timer import MAX_DURATION_S, RideTooLongError
from chainring.rides.metrics.track import (
    AltitudeSource,
    EventType,
    FloatArray,
    PowerSource,
    RideEvent,
    RiderProfile,
    Track,
)

__all__ = [
    "MAX_DURATION_S",
    "AltitudeSource",
    "EventType",
    "FloatArray",
    "LapMetrics",
    "PowerSource",
    "RideEvent",
    "RideMetrics",
    "RideStreams",
    "RideTooLongError",
    "RiderProfile",
    "Track",
    "build_streams",
    "calculate_metrics",
]
