import json
from dataclasses import asdict, replace

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chainring.rides.metrics import RideEvent, RiderProfile, Track, build_streams, calculate_metrics

PROFILE = RiderProfile(weight_kg=80, bike_kg=10, cda=0.32, crr=0.005, ftp_w=250, max_hr=200)
VALUE_RANGES = {
    "lat": (47, 47.001),
    "lon": (9, 9.001),
    "alt_m": (400, 430),
    "speed_ms": (0, 25),
    "hr": (40, 210),
    "power_w": (0, 1500),
}
deterministic_settings = settings(derandomize=True, max_examples=50, deadline=None, database=None)


@st.composite
def generate_tracks(draw):
    steps_s = draw(st.lists(st.integers(1, 40), min_size=1, max_size=30))
    count = len(steps_s)
    columns = {
        name: draw(st.lists(st.none() | st.floats(*bounds), min_size=count, max_size=count))
        for name, bounds in VALUE_RANGES.items()
    }
    return Track.from_columns(np.cumsum(steps_s), **columns)


event_lists = st.lists(
    st.builds(RideEvent, st.sampled_from(["pause", "resume", "lap"]), st.integers(0, 600)),
    max_size=6,
)


def analyze_track(track, events):
    return calculate_metrics(build_streams(track, events, PROFILE, "barometric"), events, PROFILE)


@deterministic_settings
@given(generate_tracks(), event_lists)
def test_metrics_are_finite(track, events):
    metrics_json = json.dumps(asdict(analyze_track(track, events)))

    assert "NaN" not in metrics_json
    assert "Infinity" not in metrics_json


@deterministic_settings
@given(generate_tracks(), event_lists)
def test_power_zone_seconds_add_up_to_duration(track, events):
    metrics = analyze_track(track, events)

    assert sum(metrics.zone_seconds_power) == metrics.duration_s


@deterministic_settings
@given(generate_tracks(), event_lists)
def test_lap_distances_add_up_to_distance(track, events):
    metrics = analyze_track(track, [*events, RideEvent("lap", 50)])

    assert sum(lap.distance_m for lap in metrics.laps) == pytest.approx(metrics.distance_m)


@deterministic_settings
@given(generate_tracks())
def test_metrics_do_not_depend_on_start_time(track):
    shifted_track = replace(track, time_s=track.time_s + 1_800_000_000)

    assert analyze_track(shifted_track, []) == analyze_track(track, [])
