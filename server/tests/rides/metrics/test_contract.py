"""Runs contracts/ride-metrics.json, as the app's tests do."""

import json
import re
from dataclasses import asdict
from pathlib import Path

import pytest

from chainring.rides.metrics import RideEvent, RiderProfile, Track, build_streams, calculate_metrics

CONTRACT_PATH = Path(__file__).parents[4] / "contracts" / "ride-metrics.json"
FIELD_NAMES = ("time_s", "lat", "lon", "alt_m", "speed_ms", "hr", "cadence", "power_w")


def convert_keys(json_object):
    return {
        "intensity_factor" if key == "if" else re.sub("([A-Z])", r"_\1", key).lower(): value
        for key, value in json_object.items()
    }


CONTRACT = json.loads(CONTRACT_PATH.read_bytes(), object_hook=convert_keys)
PROFILE = RiderProfile(**CONTRACT["profile"])


def expand_field(field, count):
    if isinstance(field, dict):
        return [field["start"] + index * field["step"] for index in range(count)]
    return field if isinstance(field, list) else [field] * count


def calculate_case_metrics(runs, event_objects, altitude_source):
    columns = {
        name: [value for run in runs for value in expand_field(run.get(name), run["count"])]
        for name in FIELD_NAMES
    }
    events = [RideEvent(**event) for event in event_objects]
    streams = build_streams(Track.from_columns(**columns), events, PROFILE, altitude_source)
    return asdict(calculate_metrics(streams, events, PROFILE))


def add_tolerance(expected, tolerance):
    if isinstance(expected, dict):
        return {name: add_tolerance(value, tolerance) for name, value in expected.items()}
    if isinstance(expected, list):
        return [add_tolerance(value, tolerance) for value in expected]
    return None if expected is None else pytest.approx(expected, rel=tolerance, abs=1e-6)


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
def test_metrics_match_the_contract(case):
    metrics = calculate_case_metrics(case["runs"], case["events"], case["altitude_source"])

    actual = {name: metrics[name] for name in case["expected"]}
    assert actual == add_tolerance(case["expected"], case["relative_tolerance"])


@pytest.mark.parametrize(
    "upload", CONTRACT["cross_check"]["uploads"], ids=lambda upload: upload["altitude_source"]
)
def test_metrics_of_uploaded_ride_match_the_app(upload):
    ride = CONTRACT["cross_check"]
    runs = [ride["runs"][0] | {"power_w": upload["power_w"]}]

    metrics = calculate_case_metrics(runs, ride["events"], upload["altitude_source"])

    assert metrics == add_tolerance(upload["expected"], 1e-6)
