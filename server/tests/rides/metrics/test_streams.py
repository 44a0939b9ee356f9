import numpy as np
import pytest

from chainring.rides.metrics import RideEvent, RiderProfile, RideTooLongError, Track, build_streams

PROFILE = RiderProfile(weight_kg=80, bike_kg=10, cda=0.32, crr=0.005, ftp_w=250, max_hr=200)


def test_track_sorts_points_by_time():
    track = Track.from_columns([2, 0, 1], hr=[122, 120, 121])

    assert track.hr.tolist() == [120, 121, 122]


def test_track_merges_points_with_equal_time():
    track = Track.from_columns([5, 5], hr=[120, None], power_w=[None, 200])

    assert (track.hr.tolist(), track.power_w.tolist()) == ([120], [200])


def test_route_is_split_at_a_pause():
    track = Track.from_columns([0, 2, 100, 103], lat=[47, 47, 48, 48], lon=[9] * 4)

    segments = build_streams(track, [], PROFILE, "gps").get_route_segments()

    assert [segment.tolist() for segment in segments] == [[[47, 9]] * 2, [[48, 9]] * 3]


def test_indoor_ride_has_no_route():
    track = Track.from_columns([0, 10], power_w=[200, 200])

    assert build_streams(track, [], PROFILE, "gps").get_route_segments() == []


def test_heart_rate_is_not_interpolated_across_a_long_dropout():
    track = Track.from_columns([0, 20, 40, 60], hr=[120, None, 140, 160])

    hr = build_streams(track, [], PROFILE, "gps").hr

    assert np.isnan(hr[20])
    assert hr[50] == 150


def test_timer_time_over_the_limit_is_refused():
    events = [RideEvent("resume", 0), RideEvent("pause", 1e9)]

    with pytest.raises(RideTooLongError, match="at most 360000"):
        build_streams(Track.from_columns([0, 1]), events, PROFILE, "gps")
