import numpy as np
import pytest

from chainring.rides.files import read_rides
from tests.support.rides import add_ride, save_ride


def get_streams(client, ride_id):
    return client.get(f"/rides/{ride_id}/streams").json


def test_long_ride_has_400_samples_in_each_stream(client):
    streams = get_streams(client, add_ride(client, duration_s=3600))

    assert {len(values) for values in streams.values()} == {400}


def test_streams_span_the_ride(client):
    streams = get_streams(client, add_ride(client, duration_s=3600))

    assert (streams["timeS"][0], streams["timeS"][-1], streams["distanceM"][-1]) == (
        0,
        3600,
        28_800,
    )


def test_samples_are_means(client):
    ride_id = add_ride(client, duration_s=3991, power_w=np.resize([100, 300], 3992))

    assert set(get_streams(client, ride_id)["powerW"][1:-1]) == {200}


def test_missing_sensor_is_null(client):
    assert set(get_streams(client, add_ride(client))["hr"]) == {None}


def test_ride_without_points_has_empty_streams(client, run_tasks):
    ride_id = save_ride(client, [])
    run_tasks()

    assert get_streams(client, ride_id)["timeS"] == []


def test_streams_wait_for_the_analysis(client):
    assert get_streams(client, save_ride(client))["code"] == "ride_not_analyzed"


@pytest.mark.parametrize(
    ("effort", "expected_status"), [(7, 200), (None, 200), (0, 422), (11, 422)]
)
def test_effort_is_from_1_to_10(client, effort, expected_status):
    response = client.patch(f"/rides/{add_ride(client)}", json={"effort": effort})

    assert response.status_code == expected_status


def test_effort_is_stored(client):
    ride_id = add_ride(client)

    client.patch(f"/rides/{ride_id}", json={"effort": 7})

    assert client.get(f"/rides/{ride_id}").json["effort"] == 7


def test_gpx_holds_the_sensor_data(client):
    response = client.get(f"/rides/{add_ride(client, hr=150, cadence=90)}/gpx")

    track = read_rides(response.data)[0].track
    assert (len(track), track.hr[0], track.cadence[0], track.power_w[0]) == (61, 150, 90, 200)


def test_ride_without_positions_has_no_gpx(client):
    ride_id = add_ride(client, lat=np.nan, lon=np.nan)

    assert client.get(f"/rides/{ride_id}/gpx").json["code"] == "no_positions"


@pytest.mark.parametrize("resource", ["streams", "gpx"])
def test_other_user_cannot_read_the_track(client, other_client, resource):
    assert other_client.get(f"/rides/{add_ride(client)}/{resource}").status_code == 404
