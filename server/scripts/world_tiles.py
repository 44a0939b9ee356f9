"""Builds the world overview from the TopoJSON in the npm package world-atlas."""

import gzip
from collections.abc import Iterator
from itertools import product
from pathlib import Path
from typing import Any

import mapbox_vector_tile
import numpy as np
import shapely
from numpy.typing import NDArray
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write

MAX_ZOOM = 5
MAX_LAT = 85.05
TILE_EXTENT = 4096
TILE_BUFFER = 32
SIMPLIFY_TOLERANCE = 4
# A country is labelled from the zoom at which it covers this fraction of a tile.
MIN_LABEL_AREA = 0.004

type Feature = tuple[shapely.Geometry, dict[str, str]]


def build_world_tiles(topology: dict[str, Any], output_path: Path) -> None:
    countries = list(decode_countries(topology))
    land = shapely.union_all([shape for shape, _ in countries])
    borders = shapely.line_merge(
        shapely.union_all([shape.boundary for shape, _ in countries]) - land.boundary.buffer(1e-7)
    )
    tiles = {}
    for zoom in range(MAX_ZOOM + 1):
        labels = [
            (max(shapely.get_parts(shape), key=shapely.area).representative_point(), properties)
            for shape, properties in countries
            if zoom == MAX_ZOOM or shape.area * 4**zoom >= MIN_LABEL_AREA
        ]
        layers = {"land": [(land, {})], "border": [(borders, {})], "country": labels}
        for x, y in product(range(2**zoom), repeat=2):
            tiles[zxy_to_tileid(zoom, x, y)] = encode_tile(layers, zoom, x, y)
    with write(output_path) as writer:
        for tile_id in sorted(tiles):
            writer.write_tile(tile_id, tiles[tile_id])
        writer.finalize(
            {
                "tile_type": TileType.MVT,
                "tile_compression": Compression.GZIP,
                "min_lon_e7": -180 * 10**7,
                "min_lat_e7": -85 * 10**7,
                "max_lon_e7": 180 * 10**7,
                "max_lat_e7": 85 * 10**7,
                "center_zoom": 0,
                "center_lon_e7": 0,
                "center_lat_e7": 0,
            },
            {"name": "Chainring world overview", "attribution": "Natural Earth"},
        )


def decode_countries(topology: dict[str, Any]) -> Iterator[Feature]:
    """Yield each country in Web Mercator coordinates scaled to the unit square."""
    transform = topology["transform"]
    arcs = [
        np.cumsum(arc, axis=0) * transform["scale"] + transform["translate"]
        for arc in topology["arcs"]
    ]
    for country in topology["objects"]["countries"]["geometries"]:
        polygons = country["arcs"] if country["type"] == "MultiPolygon" else [country["arcs"]]
        rings = [decode_ring(arcs, ring) for polygon in polygons for ring in polygon]
        yield combine_rings(rings), country["properties"]


def combine_rings(rings: list[shapely.Geometry]) -> shapely.Geometry:
    """Apply the even-odd rule, which makes holes of nested rings."""
    shape = rings[0]
    for ring in rings[1:]:
        shape ^= ring
    return shapely.union_all([part for part in shapely.get_parts(shape) if part.area > 0])


def decode_ring(arcs: list[NDArray[np.float64]], arc_indexes: list[int]) -> shapely.Geometry:
    lon, lat = np.concatenate(
        [arcs[index] if index >= 0 else arcs[~index][::-1] for index in arc_indexes]
    ).T
    x = np.unwrap(lon, period=360) / 360 + 0.5
    y = 0.5 - np.arcsinh(np.tan(np.radians(lat.clip(-MAX_LAT, MAX_LAT)))) / (2 * np.pi)
    points = np.column_stack([x, y])
    if abs(x[-1] - x[0]) > 0.5:
        # The ring encircles the south pole.
        points = np.vstack([points, [[x[-1], 1], [x[0], 1]]])
    # A ring that crosses the antimeridian is drawn on both sides of it.
    copies = [shapely.Polygon(points + np.array([shift, 0])).buffer(0) for shift in (-1, 0, 1)]
    return shapely.union_all(copies) & shapely.box(0, 0, 1, 1)


def encode_tile(layers: dict[str, list[Feature]], zoom: int, x: int, y: int) -> bytes:
    scale = 2**zoom * TILE_EXTENT
    origin = np.array([x, y]) * TILE_EXTENT
    clip_bounds = [*(origin - TILE_BUFFER) / scale, *(origin + TILE_EXTENT + TILE_BUFFER) / scale]

    def to_tile_geometry(shape: shapely.Geometry) -> shapely.Geometry:
        clipped = shapely.clip_by_rect(shape, *clip_bounds)
        scaled = shapely.transform(clipped, lambda points: points * scale - origin)
        return scaled.simplify(SIMPLIFY_TOLERANCE)

    tile_layers = [
        {
            "name": name,
            "features": [
                {"geometry": geometry, "properties": properties}
                for shape, properties in features
                if not (geometry := to_tile_geometry(shape)).is_empty
            ],
        }
        for name, features in layers.items()
    ]
    tile = mapbox_vector_tile.encode(tile_layers, default_options={"y_coord_down": True})
    return gzip.compress(tile, mtime=0)
