import gpxpy
import pytest

from chainring.rides.files import RideFileError, read_rides, write_gpx
from tests.support.ride_files import analyze_ride, create_fit, create_gpx, create_tcx


def export_ride(data, **overrides):
    [ride] = read_rides(data)
    options = {
        "title": "Ride",
        "power_source": "measured",
        "altitude_source": "gps",
        "is_virtual": False,
    }
    return write_gpx(ride.track, ride.events, **options | overrides)


def test_export_keeps_sensor_data():
    [ride] = read_rides(export_ride(create_fit()))

    metrics = analyze_ride(ride)
    assert (metrics.distance_m, metrics.np_w) == (480, 200)
    assert (metrics.avg_hr, metrics.avg_cadence) == (140, 90)


def test_export_has_a_segment_per_timer_interval():
    gpx = gpxpy.parse(export_ride(create_gpx([range(21), range(30, 41)])).decode())

    assert [len(segment.points) for segment in gpx.tracks[0].segments] == [21, 11]


def test_export_keeps_sources_and_virtual_flag():
    [ride] = read_rides(export_ride(create_fit(), altitude_source="barometric", is_virtual=True))

    assert (ride.altitude_source, ride.is_virtual) == ("barometric", True)


def test_estimated_power_is_left_out():
    assert b"<power>" not in export_ride(create_fit(), power_source="estimated")


def test_title_stays_text():
    data = export_ride(create_fit(), title="</name> & 🚲\x00")

    assert gpxpy.parse(data.decode()).tracks[0].name == "</name> & 🚲"


def test_ride_without_positions_is_refused():
    with pytest.raises(RideFileError, match="no GPS track"):
        export_ride(create_tcx(has_positions=False))
