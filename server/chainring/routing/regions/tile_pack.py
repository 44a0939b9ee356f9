"""Builds and reads tile packs: PMTiles archives with the schema in docs/maps.md."""

import gzip
import json
import math
import sqlite3
from collections.abc import Iterator
from contextlib import closing
from itertools import product
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, NamedTuple

import mapbox_vector_tile
from pmtiles.convert import mbtiles_to_pmtiles
from pmtiles.reader import MmapSource, Reader

from chainring.routing.geometry import Bounds
from chainring.routing.regions.programs import RegionBuildError, run_program

PROFILE_DIRECTORY = Path(__file__).with_name("tilemaker")
MIN_ZOOM = 7
MAX_ZOOM = 14


class VectorTile(NamedTuple):
    zoom: int
    x: int
    y: int
    layers: dict[str, Any]
    """By name: `extent` and GeoJSON `features`, in tile coordinates whose y axis points down."""


def build_tile_pack(extract_path: Path, output_path: Path, sea_path: Path | None = None) -> None:
    with TemporaryDirectory(dir=output_path.parent) as work_directory:
        config_path = Path(work_directory) / "config.json"
        config_path.write_text(json.dumps(create_tilemaker_config(sea_path)))
        mbtiles_path = Path(work_directory) / "tiles.mbtiles"
        run_program(
            [
                "tilemaker",
                f"--input={extract_path}",
                f"--output={mbtiles_path}",
                f"--config={config_path}",
                f"--process={PROFILE_DIRECTORY / 'process.lua'}",
                # Ways at the edge of an extract can refer to nodes outside it.
                "--skip-integrity",
            ]
        )
        _fill_missing_bounds(mbtiles_path, extract_path.name)
        mbtiles_to_pmtiles(mbtiles_path, output_path, maxzoom=None)


def create_tilemaker_config(sea_path: Path | None) -> dict[str, Any]:
    """An extract has coastlines but no sea polygons, so these come from a WGS 84 shapefile."""
    config: dict[str, Any] = json.loads((PROFILE_DIRECTORY / "config.json").read_text())
    if sea_path is not None:
        layers = config["layers"]
        layers["sea"] = layers["water"] | {"source": str(sea_path), "write_to": "water"}
    return config


def read_bounds(pack_path: Path) -> Bounds:
    with pack_path.open("rb") as file:
        header = Reader(MmapSource(file)).header()
    west, south, east, north = (
        header[f"{name}_e7"] / 1e7 for name in ("min_lon", "min_lat", "max_lon", "max_lat")
    )
    return west, south, east, north


def read_tiles(pack_path: Path, bounds: Bounds, zoom: int) -> Iterator[VectorTile]:
    """Yield the pack's tiles that intersect `bounds`."""
    if not MIN_ZOOM <= zoom <= MAX_ZOOM:
        raise ValueError(f"zoom must be between {MIN_ZOOM} and {MAX_ZOOM}, got {zoom}")
    west, south, east, north = bounds
    min_x, min_y = _get_tile_index(north, west, zoom)
    max_x, max_y = _get_tile_index(south, east, zoom)
    with pack_path.open("rb") as file:
        reader = Reader(MmapSource(file))
        for x, y in product(range(min_x, max_x + 1), range(min_y, max_y + 1)):
            if data := reader.get(zoom, x, y):
                layers = mapbox_vector_tile.decode(
                    gzip.decompress(data), default_options={"y_coord_down": True}
                )
                yield VectorTile(zoom, x, y, layers)


def _fill_missing_bounds(mbtiles_path: Path, extract_name: str) -> None:
    """Use the extent of the tiles if the extract's header has no bounding box."""
    with closing(sqlite3.connect(mbtiles_path)) as connection, connection:
        min_x, min_row, max_x, max_row = connection.execute(
            "SELECT min(tile_column), min(tile_row), max(tile_column), max(tile_row) "
            "FROM tiles WHERE zoom_level = ?",
            (MAX_ZOOM,),
        ).fetchone()
        if min_x is None:
            raise RegionBuildError(f"{extract_name} is not an .osm.pbf file with map data")
        metadata = dict(connection.execute("SELECT name, value FROM metadata"))
        if not any(map(float, metadata.get("bounds", "0").split(","))):
            bounds = (*_get_corner(min_x, min_row), *_get_corner(max_x + 1, max_row + 1))
            connection.execute(
                "INSERT OR REPLACE INTO metadata VALUES ('bounds', ?)",
                (",".join(map(str, bounds)),),
            )


def _get_corner(x: int, row: int) -> tuple[float, float]:
    """Return a tile's south-western longitude and latitude. MBTiles rows count from the south."""
    tile_count = 1 << MAX_ZOOM
    lat = math.atan(math.sinh(math.tau * (row / tile_count - 0.5)))
    return 360 * x / tile_count - 180, math.degrees(lat)


def _get_tile_index(lat: float, lon: float, zoom: int) -> tuple[int, int]:
    x = lon / 360 + 0.5
    y = 0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau
    tile_count = 1 << zoom
    return min(int(x * tile_count), tile_count - 1), min(int(y * tile_count), tile_count - 1)
