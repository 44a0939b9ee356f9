"""The regions on disk. A region's directory is immutable; an import adds a new one."""

import json
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from chainring.routing.geometry import Bounds, Waypoint, do_bounds_intersect

SAMPLE_DIRECTORY = Path(__file__).resolve().with_name("sample")
MANIFEST_FILENAME = "region.json"
GRAPH_DIRECTORY_NAME = "graph"
TILE_PACK_FILENAME = "tiles.pmtiles"
# Roads continue a little beyond the bounding box of an extract.
BOUNDS_MARGIN_DEG = 0.02


@dataclass(frozen=True)
class Region:
    directory: Path
    id: str
    name: str
    version: str
    """A digest of the tile pack."""
    bounds: Bounds
    size_bytes: int
    has_elevation: bool

    @property
    def graph_directory(self) -> Path:
        return self.directory / GRAPH_DIRECTORY_NAME

    @property
    def tile_pack_path(self) -> Path:
        return self.directory / TILE_PACK_FILENAME

    @property
    def is_bundled(self) -> bool:
        return self.directory == SAMPLE_DIRECTORY

    @property
    def area_deg2(self) -> float:
        west, south, east, north = self.bounds
        return (east - west) * (north - south)

    def covers(self, waypoint: Waypoint) -> bool:
        lat, lon, margin = waypoint.lat, waypoint.lon, BOUNDS_MARGIN_DEG
        return do_bounds_intersect(
            self.bounds, (lon - margin, lat - margin, lon + margin, lat + margin)
        )


@lru_cache(maxsize=1024)
def load_region(directory: Path) -> Region:
    manifest = json.loads((directory / MANIFEST_FILENAME).read_bytes())
    return Region(directory, **{**manifest, "bounds": tuple(manifest["bounds"])})


def list_regions(regions_directory: Path) -> list[Region]:
    """Return the imported regions, smallest first, then the sample unless one replaces it."""
    regions = sorted(
        (load_region(link.resolve()) for link in regions_directory.glob("*") if link.is_symlink()),
        key=lambda region: region.area_deg2,
    )
    sample = load_region(SAMPLE_DIRECTORY)
    is_sample_replaced = any(region.id == sample.id for region in regions)
    return regions if is_sample_replaced else [*regions, sample]
