"""Draws the ground around a route once, into a square texture."""

import math
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from typing import Any, NamedTuple

import cv2
import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.routing.geometry import Bounds
from chainring.routing.regions.tile_pack import MAX_ZOOM, MIN_ZOOM, VectorTile
from chainring.sharing.flyover.canvas import (
    LAND,
    Color,
    Image,
    calculate_easing,
    create_solid_image,
    draw_lines,
    fill_polygon,
)
from chainring.sharing.flyover.contours import draw_contours
from chainring.sharing.flyover.route import MAX_MERCATOR_LAT, Route, split_lines

type TileReader = Callable[[Bounds, int], Iterable[VectorTile]]

SIZE_PX = 3072
SIZE_IN_EXTENTS = 2.2
TILES_PER_SIDE = 4
# A line's width is a multiple of one texel or of this, whichever is more.
MIN_LINE_UNIT_M = 2
# A route with less of the map along it gets contours as well.
MIN_COVERAGE = 0.7
COVERAGE_WINDOW_PX = 64

WATER = (20, 104, 190)
# (layer, class): colour, in drawing order.
AREA_STYLES: dict[tuple[str, str | None], Color] = {
    ("landcover", "grass"): (22, 50, 74),
    ("landcover", "wood"): (19, 60, 74),
    ("landcover", "rock"): (36, 44, 76),
    ("landcover", "urban"): (34, 44, 88),
    ("water", None): WATER,
    ("building", None): (54, 68, 118),
}
# (layer, class): colour and width, in drawing order.
LINE_STYLES: dict[tuple[str, str | None], tuple[Color, int]] = {
    ("waterway", "stream"): ((22, 72, 138), 1),
    ("waterway", "canal"): (WATER, 2),
    ("waterway", "river"): (WATER, 5),
    ("waterway", "coastline"): (WATER, 3),
    ("road", "path"): ((42, 60, 98), 1),
    ("road", "track"): ((46, 64, 106), 1),
    ("road", "service"): ((54, 70, 118), 1),
    ("road", "rail"): ((62, 72, 112), 1),
    ("road", "cycleway"): ((44, 112, 124), 1),
    ("road", "minor"): ((64, 82, 136), 2),
    ("road", "secondary"): ((80, 100, 158), 3),
    ("road", "primary"): ((94, 116, 174), 4),
    ("road", "motorway"): ((94, 116, 174), 4),
}


class Place(NamedTuple):
    name: str
    kind: str
    position_m: FloatArray


@dataclass(frozen=True, eq=False)
class MapTexture:
    image: Image
    meters_per_texel: float
    places: list[Place]
    has_tiles: bool


def draw_map_texture(route: Route, read_tiles: TileReader) -> MapTexture:
    """The centre of the texture is the origin of the route's projection, and north is up."""
    meters_per_texel = route.extent_m * SIZE_IN_EXTENTS / SIZE_PX
    image = create_solid_image(SIZE_PX, SIZE_PX, LAND)
    line_scale = max(1, MIN_LINE_UNIT_M / meters_per_texel)
    places: list[Place] = []
    has_tiles = False
    for tile in read_tiles(*_select_tiles(route)):
        has_tiles = True
        corner_m, size_m = _locate_tile(tile, route)
        corner = _convert_to_texels(corner_m, meters_per_texel)
        _draw_tile(image, tile, corner, size_m / meters_per_texel, line_scale)
        places += _read_places(tile, corner_m, size_m)

    texels = _convert_to_texels(route.points[:, :2], meters_per_texel)
    if _calculate_coverage(image, texels) < MIN_COVERAGE:
        backdrop = create_solid_image(SIZE_PX, SIZE_PX, LAND)
        draw_contours(backdrop, split_lines(texels, route.is_joined))
        cv2.max(image, backdrop, dst=image)
    _fade_edges(image)
    return MapTexture(image, meters_per_texel, places, has_tiles)


def _calculate_coverage(image: Image, texels: FloatArray) -> float:
    """Return the fraction of `texels` that have something drawn near them."""
    corners = texels[::10].astype(int) - COVERAGE_WINDOW_PX // 2
    windows = (image[y:, x:][:COVERAGE_WINDOW_PX, :COVERAGE_WINDOW_PX] for x, y in corners)
    return float(np.mean([(window != LAND).any() for window in windows]))


def _convert_to_texels(positions_m: FloatArray, meters_per_texel: float) -> FloatArray:
    return positions_m * (1, -1) / meters_per_texel + SIZE_PX / 2


def _select_tiles(route: Route) -> tuple[Bounds, int]:
    size_m = route.extent_m * SIZE_IN_EXTENTS
    south, west = route.projection.unproject_point(-size_m / 2, -size_m / 2)
    north, east = route.projection.unproject_point(size_m / 2, size_m / 2)
    zoom = round(math.log2(route.projection.world_size_m / size_m * TILES_PER_SIDE))
    bounds = (
        max(west, -180),
        max(south, -MAX_MERCATOR_LAT),
        min(east, 180),
        min(north, MAX_MERCATOR_LAT),
    )
    return bounds, min(max(zoom, MIN_ZOOM), MAX_ZOOM)


def _locate_tile(tile: VectorTile, route: Route) -> tuple[FloatArray, float]:
    """Return the tile's north-west corner and its side, in metres."""
    projection = route.projection
    tile_count = 1 << tile.zoom
    east = tile.x / tile_count - 0.5 - projection.lon / 360
    north = 0.5 - tile.y / tile_count - projection.mercator_y / math.tau
    return np.array([east, north]) * projection.world_size_m, projection.world_size_m / tile_count


def _iterate_shapes(tile: VectorTile, layer_name: str, kind: str | None) -> Iterator[Any]:
    """Yield the GeoJSON coordinates of each single polygon or line."""
    for feature in tile.layers.get(layer_name, {}).get("features", []):
        if kind is None or feature["properties"].get("class") == kind:
            geometry = feature["geometry"]
            is_multiple = geometry["type"].startswith("Multi")
            yield from geometry["coordinates"] if is_multiple else [geometry["coordinates"]]


def _draw_tile(
    image: Image, tile: VectorTile, corner: FloatArray, size_px: float, line_scale: float
) -> None:
    # Shapes overlap their tile's edge, where an area would cover the next tile's roads.
    start, end = np.clip(np.round([corner, corner + size_px]), 0, SIZE_PX).astype(int)
    region = image[start[1] : end[1], start[0] : end[0]]
    if region.size == 0:
        return

    def convert_coordinates(layer_name: str, coordinates: Any) -> FloatArray:
        scale: float = size_px / tile.layers[layer_name]["extent"]
        texels: FloatArray = np.array(coordinates) * scale + (corner - start)
        return texels

    for (layer_name, kind), color in AREA_STYLES.items():
        for rings in _iterate_shapes(tile, layer_name, kind):
            fill_polygon(region, (convert_coordinates(layer_name, ring) for ring in rings), color)
    for (layer_name, kind), (color, width) in LINE_STYLES.items():
        lines = _iterate_shapes(tile, layer_name, kind)
        draw_lines(
            region,
            (convert_coordinates(layer_name, line) for line in lines),
            color,
            round(width * line_scale),
        )


def _read_places(tile: VectorTile, corner_m: FloatArray, size_m: float) -> Iterator[Place]:
    layer = tile.layers.get("place", {})
    for feature in layer.get("features", []):
        properties = feature["properties"]
        if "name" in properties and feature["geometry"]["type"] == "Point":
            offset = np.array(feature["geometry"]["coordinates"]) / layer["extent"] * (1, -1)
            yield Place(properties["name"], properties["class"], corner_m + offset * size_m)


def _fade_edges(image: Image) -> None:
    margin_px = SIZE_PX // 8
    for index, weight in enumerate(
        calculate_easing(np.arange(margin_px, dtype=float), 0, margin_px)
    ):
        for edge in (image[index], image[-1 - index], image[:, index], image[:, -1 - index]):
            edge[:] = edge * weight + np.multiply(LAND, 1 - weight)
