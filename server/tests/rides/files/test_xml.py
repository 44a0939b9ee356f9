import re

import numpy as np
import pytest

from chainring.rides.files import RideFileError, read_rides
from tests.support.ride_files import analyze_ride, create_gpx, create_tcx


def test_gpx_title_is_the_track_name():
    assert read_rides(create_gpx())[0].title == "Malbun über Triesen"


def test_time_between_gpx_segments_is_a_pause():
    [ride] = read_rides(create_gpx([range(21), range(30, 51)]))

    assert analyze_ride(ride).duration_s == 40


def test_long_gap_within_a_gpx_segment_is_a_pause():
    [ride] = read_rides(create_gpx([[*range(21), *range(300, 321)]]))

    assert analyze_ride(ride).duration_s == 40


def test_gpx_speed_in_kilometers_per_hour_is_ignored():
    [ride] = read_rides(create_gpx(extensions="<speed>28.8</speed>"))

    assert analyze_ride(ride).distance_m == pytest.approx(480)


def test_power_of_zero_throughout_is_not_a_meter():
    assert read_rides(create_gpx(extensions="<power>0</power>"))[0].power_source == "estimated"


@pytest.mark.parametrize(
    ("creator", "expected"), [("Phone", "gps"), ("StravaGPX with Barometer", "barometric")]
)
def test_gpx_creator_sets_altitude_source(creator, expected):
    assert read_rides(create_gpx(creator=creator))[0].altitude_source == expected


def test_gpx_of_virtual_ride_is_flagged():
    assert read_rides(create_gpx(sport="VirtualRide"))[0].is_virtual


@pytest.mark.parametrize("sport", ["1", "mountain biking", "road_biking", "EBikeRide", "", "Other"])
def test_cycling_or_unnamed_sport_is_accepted(sport):
    assert len(read_rides(create_gpx(sport=sport))) == 1


def test_unnamed_sport_at_cycling_speed_is_accepted():
    assert len(read_rides(create_gpx(sport="", extensions="<hr>140</hr>"))) == 1


def test_unnamed_sport_at_walking_speed_is_refused():
    data = create_gpx(sport="", extensions="<hr>140</hr>")
    lats = iter(47 + np.arange(61) * 1e-5)
    slow_data = re.sub(rb'lat="[^"]*"', lambda _: b'lat="%f"' % next(lats), data)

    with pytest.raises(RideFileError, match="too slow to be a ride"):
        read_rides(slow_data)


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        (create_gpx(sport="9"), "running"),
        (create_gpx(sport="motorcycling"), "motorcycling"),
        (create_tcx(sport="Running"), "running"),
    ],
    ids=["Strava number", "motorcycle", "TCX"],
)
def test_other_sport_is_named(data, expected):
    with pytest.raises(RideFileError, match=f"its sport is {expected}"):
        read_rides(data)


@pytest.mark.parametrize(
    "data",
    [
        re.sub(rb"<time>.*?</time>", b"", create_gpx()),
        create_gpx().replace(b"trkpt", b"rtept"),
        create_tcx().replace(b"Activity ", b"Course ").replace(b"/Activity>", b"/Course>"),
    ],
    ids=["GPX track", "GPX route", "TCX course"],
)
def test_planned_route_is_refused(data):
    with pytest.raises(RideFileError, match="planned route"):
        read_rides(data)


def test_gpx_without_points_is_refused():
    with pytest.raises(RideFileError, match="no recorded points"):
        read_rides(create_gpx([]))


def test_points_minutes_apart_are_refused():
    with pytest.raises(RideFileError, match="more than 30 seconds apart"):
        read_rides(create_gpx([range(0, 600, 60)]))


def test_ride_over_100_hours_is_refused():
    with pytest.raises(RideFileError, match="longer than 100 hours"):
        read_rides(create_gpx([range(0, 101 * 3600, 30)]))


def test_invalid_number_is_named_with_its_line():
    with pytest.raises(RideFileError, match="“450,5” near line 6"):
        read_rides(create_gpx().replace(b">450<", b">450,5<"))


def test_external_entity_is_not_resolved(tmp_path):
    entity_path = tmp_path / "entity.txt"
    entity_path.write_text("entity text")
    doctype = f'<!DOCTYPE gpx [<!ENTITY name SYSTEM "{entity_path.as_uri()}">]><gpx'
    data = create_gpx().replace(b"<gpx", doctype.encode()).replace(b"Triesen", b"&name;")

    assert read_rides(data)[0].title == "Malbun über"


def test_tcx_laps_become_laps():
    [ride] = read_rides(create_tcx([range(20), range(20, 61)]))

    assert [lap.duration_s for lap in analyze_ride(ride).laps] == [20, 40]


def test_indoor_tcx_takes_distance_from_the_odometer():
    [ride] = read_rides(create_tcx(has_positions=False))

    assert analyze_ride(ride).distance_m == 480
