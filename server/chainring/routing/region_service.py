"""The regions that this server has."""

from collections.abc import Iterator, Sequence
from pathlib import Path

from flask import current_app

from chainring.errors import NotFoundError
from chainring.routing.geometry import Bounds, Waypoint, do_bounds_intersect
from chainring.routing.regions import catalog
from chainring.routing.regions.tile_pack import VectorTile, read_tiles


def get_regions_directory() -> Path:
    return Path(current_app.config["DATA_DIRECTORY"]) / "regions"


def list_regions() -> list[catalog.Region]:
    return catalog.list_regions(get_regions_directory())


def find_regions(waypoints: Sequence[Waypoint]) -> list[catalog.Region]:
    """Return the regions that cover all of `waypoints`, in order of preference."""
    return [region for region in list_regions() if all(map(region.covers, waypoints))]


def get_tile_pack_path(region_id: str, version: str) -> Path:
    for region in list_regions():
        if (region.id, region.version) == (region_id, version):
            return region.tile_pack_path
    raise NotFoundError("Tile pack", f"{region_id}/{version}")


def iterate_vector_tiles(bounds: Bounds, zoom: int) -> Iterator[VectorTile]:
    """Yield the decoded tiles in `bounds`. Regions that overlap each yield their part of a tile."""
    for region in list_regions():
        if do_bounds_intersect(region.bounds, bounds):
            yield from read_tiles(region.tile_pack_path, bounds, zoom)
