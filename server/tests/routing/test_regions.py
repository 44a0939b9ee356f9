import shutil

import numpy as np
import pytest

from chainring.routing import region_service
from chainring.routing.regions import importer
from chainring.routing.regions.catalog import SAMPLE_DIRECTORY, TILE_PACK_FILENAME
from chainring.routing.regions.hgt import convert_hgt_tile
from chainring.routing.regions.tile_pack import create_tilemaker_config
from tests.support.routing import SCHAAN, VADUZ, plan_route

EXTRACT_PATH = SAMPLE_DIRECTORY / "liechtenstein.osm.pbf"
SAMPLE_PACK_PATH = SAMPLE_DIRECTORY / TILE_PACK_FILENAME


@pytest.fixture
def run_import(app, tmp_path, monkeypatch):
    """Runs the operator's command. The sample's tile pack stands in for tilemaker's output."""
    monkeypatch.setitem(app.config, "DATA_DIRECTORY", tmp_path)
    monkeypatch.setattr(
        importer,
        "build_tile_pack",
        lambda _, path, _sea_path: shutil.copyfile(SAMPLE_PACK_PATH, path),
    )
    return lambda *args: app.test_cli_runner().invoke(args=["regions", "import", *map(str, args)])


def list_regions(client):
    return client.get("/regions").json["items"]


def write_hgt_tile(path):
    """Rises by 1 m with each row to the north, which is 1,200 m a degree."""
    heights_m = np.repeat(np.arange(1200, -1, -1)[:, None], 1201, axis=1).astype(">i2")
    heights_m[600, 600] = -32768
    heights_m.tofile(path)
    return path


def test_sample_region_is_listed_as_bundled(client):
    assert [(item["name"], item["isBundled"]) for item in list_regions(client)] == [
        ("Liechtenstein", True)
    ]


def test_tile_pack_is_served_in_ranges(client):
    [region] = list_regions(client)
    path = f"/regions/{region['id']}/tiles/{region['version']}"

    with client.get(path, headers={"Range": "bytes=0-6"}) as response:
        assert (response.status_code, response.data) == (206, b"PMTiles")


def test_replaced_tile_pack_is_not_found(client):
    assert client.get("/regions/liechtenstein/tiles/0123").status_code == 404


def test_vector_tiles_hold_the_roads_in_bounds(app):
    with app.app_context():
        [tile] = region_service.iterate_vector_tiles((9.521, 47.139, 9.522, 47.140), zoom=14)

    names = {road["properties"].get("name") for road in tile.layers["road"]["features"]}
    assert "Äulestrasse" in names


def test_imported_region_routes_with_elevation_without_a_restart(client, run_import, tmp_path):
    plan_route(client, VADUZ, SCHAAN)

    run_import(EXTRACT_PATH, write_hgt_tile(tmp_path / "N47E009.hgt"), "--id", "rhine-valley")

    altitudes_m = plan_route(client, VADUZ, SCHAAN).json["elevation"]["altitudesM"]
    # 0.1392° and 0.1660° north of the tile's southern edge.
    assert (altitudes_m[0], altitudes_m[-1]) == pytest.approx((167, 199), abs=2)
    assert [region["name"] for region in list_regions(client)] == ["Liechtenstein", "Rhine Valley"]


def test_failed_import_keeps_the_published_region(client, run_import, tmp_path):
    run_import(EXTRACT_PATH, "--name", "Published")
    damaged_path = tmp_path / "liechtenstein.osm.pbf"
    damaged_path.write_bytes(b"not a PBF file")

    result = run_import(damaged_path)

    assert result.exit_code == 1
    assert [region["name"] for region in list_regions(client)] == ["Published"]


def test_id_that_is_a_path_is_refused(run_import):
    assert "id must match" in run_import(EXTRACT_PATH, "--id", "../other").output


def test_elevation_tile_is_resampled_and_its_voids_are_filled(tmp_path):
    (tmp_path / "output").mkdir()

    convert_hgt_tile(write_hgt_tile(tmp_path / "N47E009.hgt"), tmp_path / "output")

    heights_m = np.fromfile(tmp_path / "output/N47E009.hgt", ">i2").reshape(3601, 3601)
    assert heights_m[1800, 1800] == pytest.approx(600, abs=1)


def test_sea_polygons_are_written_to_the_water_layer(tmp_path):
    sea_layer = create_tilemaker_config(tmp_path / "sea.shp")["layers"]["sea"]

    assert (sea_layer["source"], sea_layer["write_to"]) == (f"{tmp_path}/sea.shp", "water")
