from io import BytesIO

import gpxpy
import numpy as np
import pytest

from chainring.routing.geometry import decode_line
from tests.support.routing import BALZERS, SCHAAN, VADUZ, plan_route, save_route


def import_file(client, data, filename="Sunday.gpx"):
    return client.post("/routes/imports", data={"file": (BytesIO(data), filename)}).json


def create_gpx(points, tag="trkpt"):
    elements = "".join(
        f'<{tag} lat="{lat}" lon="{lon}">{"".join(f"<ele>{ele}</ele>" for ele in altitude)}</{tag}>'
        for lat, lon, *altitude in points
    )
    body = f"<trk><trkseg>{elements}</trkseg></trk>" if tag == "trkpt" else f"<rte>{elements}</rte>"
    return f'<gpx xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'.encode()


def test_export_is_read_by_another_library(client):
    route = save_route(client, "Coffee & <cake>")

    [track] = gpxpy.parse(client.get(f"/routes/{route['id']}/gpx").text).tracks

    assert track.name == "Coffee & <cake>"
    assert track.length_2d() == pytest.approx(route["distanceM"], rel=0.01)


def test_noisy_track_is_matched_to_the_roads(client):
    route = plan_route(client, BALZERS, SCHAAN).json
    line = decode_line(route["polyline"])
    noise_deg = np.random.default_rng(1).normal(0, 3e-5, line.shape)

    imported = import_file(client, create_gpx(line + noise_deg))

    assert imported["distanceM"] == pytest.approx(route["distanceM"], rel=0.02)
    assert any("onto Landstrasse" in turn["instruction"] for turn in imported["turns"])


def test_sparse_route_points_are_connected_by_roads(client):
    points = [VADUZ.values(), SCHAAN.values()]

    imported = import_file(client, create_gpx(points, "rtept"))

    assert imported["polyline"] == plan_route(client, VADUZ, SCHAAN).json["polyline"]


def test_track_outside_every_region_is_kept_without_turns(client):
    imported = import_file(client, create_gpx([(52, 4), (52.01, 4)]))

    assert [turn["maneuver"] for turn in imported["turns"]] == ["depart", "arrive"]
    assert imported["distanceM"] == pytest.approx(1112, abs=1)


def test_altitudes_of_the_file_become_the_profile(client):
    points = [(52, 4, 0), (52.01, 4, 0), (52.02, 4, 100), (52.03, 4, 100)]

    assert import_file(client, create_gpx(points))["elevGainM"] == pytest.approx(100)


def test_unnamed_track_takes_the_filename(client):
    data = b"\xef\xbb\xbf\n " + create_gpx([(52, 4), (52.01, 4)])

    assert import_file(client, data)["name"] == "Sunday"


def test_percent_encoded_filename_is_decoded(client):
    data = create_gpx([(52, 4), (52.01, 4)])

    assert import_file(client, data, "Caf%C3%A9%20ride.gpx")["name"] == "Café ride"


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"<html/>",
        b"<gpx><trk>",
        b"<gpx><trkpt/><trkpt/></gpx>",
        create_gpx([(52, 4)]),
        create_gpx([(52, 4), (95, 4)]),
        create_gpx([(52, 4), ("north", 4)]),
    ],
)
def test_invalid_file_is_refused(client, data):
    assert import_file(client, data)["code"] == "invalid_gpx"


def test_track_over_500_km_is_refused(client):
    assert import_file(client, create_gpx([(40, 4), (50, 4)]))["code"] == "route_too_long"
