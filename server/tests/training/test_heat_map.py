import numpy as np
import polyline
import pytest
from sqlalchemy import func, select

from chainring.database import db
from chainring.training.models import HeatMapTile

# Holds the default ride, which runs 480 m north from 47.1° N, 9.5° E.
VIEW = {"west": 9.49, "south": 47.09, "east": 9.51, "north": 47.11}


def get_levels(client, **view):
    levels = client.get("/heat-map/lines", query_string=VIEW | view).json["levels"]
    return {
        level["minRideCount"]: list(map(polyline.decode, level["polylines"])) for level in levels
    }


def test_new_account_has_an_empty_map(client):
    assert client.get("/heat-map").json == {"rideCount": 0, "bounds": None}
    assert get_levels(client) == {}


def test_line_follows_the_ride(client, create_ride):
    create_ride()

    [line] = get_levels(client)[1]

    assert np.array(sorted(line)) == pytest.approx(
        np.array([(47.1, 9.5), (47.1042, 9.5)]), abs=2e-4
    )


def test_shared_road_is_brighter(client, create_ride):
    create_ride("2026-06-01", 60)
    create_ride("2026-06-02", 120)

    northern_lats = {count: max(line)[0] for count, [line] in get_levels(client).items()}

    assert northern_lats == pytest.approx({2: 47.1042, 1: 47.1086}, abs=3e-4)


def test_delete_ride_restores_the_earlier_map(client, create_ride):
    create_ride("2026-06-01")
    expected_levels = get_levels(client)

    client.delete(f"/rides/{create_ride('2026-06-02', 120, lon=9.50005)}")

    assert get_levels(client) == expected_levels


def test_delete_last_ride_leaves_no_tile(app, client, create_ride):
    client.delete(f"/rides/{create_ride()}")

    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(HeatMapTile)) == 0


def test_trim_removes_the_cut_part(client, create_ride):
    ride_id = create_ride(duration_s=120)

    client.post(f"/rides/{ride_id}/trim", json={"startS": 60, "endS": 120})

    assert get_levels(client, north=47.103) == {}


def test_second_analysis_counts_once(client, create_ride, run_tasks):
    create_ride()

    client.patch("/users/me", json={"ftpW": 300})
    run_tasks()

    assert list(get_levels(client)) == [1]


@pytest.mark.parametrize(
    "values", [{"is_virtual": True}, {"lat": np.nan, "lon": np.nan}, {"lat": 47.1}]
)
def test_indoor_ride_is_left_out(client, create_ride, values):
    create_ride(**values)

    assert client.get("/heat-map").json["rideCount"] == 0


def test_map_is_private(other_client, create_ride):
    create_ride()

    assert get_levels(other_client) == {}


def test_bounds_leave_out_a_distant_ride(client, create_ride):
    create_ride("2026-06-01")
    create_ride("2026-06-02", lon=9.6)
    create_ride("2026-06-03", lon=2.9)

    assert client.get("/heat-map").json["bounds"] == pytest.approx(
        [9.5, 47.1, 9.6, 47.1042], abs=1e-4
    )


def test_view_can_cross_the_antimeridian(client, create_ride):
    create_ride(lat=47.1, lon=(np.linspace(179.997, 180.003, 61) + 180) % 360 - 180)

    lines = get_levels(client, west=179.99, east=-179.99)[1]

    assert sorted(round(line[0][1]) for line in lines) == [-180, 180]


def test_whole_world_can_be_viewed(client):
    assert get_levels(client, west=-360, south=-90, east=360, north=90) == {}


def test_inverted_view_is_refused(client):
    response = client.get("/heat-map/lines", query_string=VIEW | {"south": 48})

    assert list(response.json["fields"]) == ["south"]
