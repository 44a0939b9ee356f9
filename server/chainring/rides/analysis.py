"""Derives a ride's figures from its track."""

from dataclasses import asdict

from chainring.rides.metrics import (
    RideEvent,
    RiderProfile,
    RideStreams,
    build_streams,
    calculate_metrics,
)
from chainring.rides.models import Ride
from chainring.rides.polylines import MAP_SIZE_PX, THUMBNAIL_SIZE_PX, encode_polylines
from chainring.rides.signals import ride_analyzed
from chainring.rides.tracks import load_track
from chainring.users import history
from chainring.users.defaults import estimate_ftp_w, estimate_max_hr
from chainring.users.models import User

# For a ride that arrives before onboarding. It is analysed again once the profile is set.
FALLBACK_WEIGHT_KG = 75.0
FALLBACK_AGE_YEARS = 35


def update_figures(user: User, ride: Ride) -> None:
    """The caller holds the user's lock, and commits."""
    day = ride.local_date
    weight_kg = history.get_values(user, "weight_kg", [day])[day]
    ftp_w = history.get_values(user, "ftp_w", [day])[day]
    ride.weight_kg = weight_kg
    ride.ftp_w = None if ftp_w is None else round(ftp_w)
    ride.rider_max_hr = ride.rider_max_hr or user.max_hr

    streams = load_streams(user, ride)
    metrics = calculate_metrics(streams, get_events(ride), get_rider_profile(user, ride))
    for name, value in asdict(metrics).items():
        setattr(ride, name, value)
    segments = streams.get_route_segments()
    ride.polylines = encode_polylines(segments, MAP_SIZE_PX)
    ride.thumbnail_polylines = encode_polylines(segments, THUMBNAIL_SIZE_PX)
    ride.analysis_state = "complete"
    ride_analyzed.send(ride, user=user, streams=streams)


def load_streams(user: User, ride: Ride) -> RideStreams:
    """Return the ride's filtered 1 Hz samples, without its pauses."""
    profile = get_rider_profile(user, ride)
    return build_streams(load_track(ride), get_events(ride), profile, ride.altitude_source)


def get_events(ride: Ride) -> list[RideEvent]:
    return [RideEvent(**event) for event in ride.events]


def get_rider_profile(user: User, ride: Ride) -> RiderProfile:
    weight_kg = ride.weight_kg or FALLBACK_WEIGHT_KG
    return RiderProfile(
        weight_kg=weight_kg,
        bike_kg=user.bike_kg,
        cda=user.cda,
        crr=user.crr,
        ftp_w=ride.ftp_w or estimate_ftp_w(weight_kg),
        max_hr=ride.rider_max_hr or estimate_max_hr(FALLBACK_AGE_YEARS),
    )
