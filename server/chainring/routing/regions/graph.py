"""Valhalla's configuration, and the build of its routing graph."""

import json
from collections.abc import Sequence
from copy import deepcopy
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import valhalla

from chainring.routing.regions.hgt import convert_hgt_tile
from chainring.routing.regions.programs import RegionBuildError, run_program

PROGRAM_DIRECTORY = valhalla.PYVALHALLA_DIR / "bin"
# A waypoint snaps only to a road from which this many nodes can be reached, never to an island.
MIN_REACHABILITY = 500
MAX_ROUTE_DISTANCE_M = 500_000
MAX_TRACE_POINT_COUNT = 50_000
TILE_CACHE_BYTES = 256 * 1024 * 1024

# get_config modifies and returns state that all its callers share.
_DEFAULT_CONFIG = deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))


def create_config(graph_directory: Path) -> dict[str, Any]:
    config: dict[str, Any] = deepcopy(_DEFAULT_CONFIG)
    config["mjolnir"].update(tile_dir=str(graph_directory), max_cache_size=TILE_CACHE_BYTES)
    limits = config["service_limits"]
    limits["max_reachability"] = MIN_REACHABILITY
    limits["bicycle"]["max_distance"] = MAX_ROUTE_DISTANCE_M
    limits["trace"].update(max_distance=MAX_ROUTE_DISTANCE_M, max_shape=MAX_TRACE_POINT_COUNT)
    return config


def build_graph(extract_path: Path, graph_directory: Path, hgt_paths: Sequence[Path] = ()) -> None:
    """The graph stores the elevation of its roads, so `hgt_paths` are not needed afterwards."""
    graph_directory.mkdir()
    with TemporaryDirectory(dir=graph_directory.parent) as directory_name:
        work_directory = Path(directory_name)
        config = create_config(graph_directory)
        config["logging"].update(type="std_err", color=False)
        # Country borders give the side of the road and the default access rules.
        config["mjolnir"]["admin"] = str(work_directory / "admin.sqlite")
        elevation_directory = work_directory / "elevation"
        config["additional_data"]["elevation"] = str(elevation_directory)
        for hgt_path in hgt_paths:
            elevation_directory.mkdir(exist_ok=True)
            convert_hgt_tile(hgt_path, elevation_directory)
        config_path = work_directory / "valhalla.json"
        config_path.write_text(json.dumps(config))
        for program_name in ("valhalla_build_admins", "valhalla_build_tiles"):
            run_program([PROGRAM_DIRECTORY / program_name, "--config", config_path, extract_path])
    if not any(graph_directory.rglob("*.gph")):
        raise RegionBuildError(f"{extract_path.name} contains no roads")
