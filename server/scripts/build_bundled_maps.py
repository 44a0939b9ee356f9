"""Rebuilds src/assets/maps. Needs npm and tilemaker; see docs/maps.md."""

import json
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory

from chainring.routing.regions.programs import run_program
from chainring.routing.regions.tile_pack import build_tile_pack
from scripts.world_tiles import build_world_tiles

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
SAMPLE_DIRECTORY = SERVER_DIRECTORY / "chainring/routing/regions/sample"
OUTPUT_DIRECTORY = SERVER_DIRECTORY.parent / "src/assets/maps"


def unpack_npm_package(name: str, version: str, directory: Path) -> Path:
    run_program(["npm", "pack", f"{name}@{version}", f"--pack-destination={directory}"])
    shutil.unpack_archive(directory / f"{name}-{version}.tgz", directory / name, filter="data")
    return directory / name / "package"


def main() -> None:
    build_tile_pack(SAMPLE_DIRECTORY / "liechtenstein.osm.pbf", SAMPLE_DIRECTORY / "tiles.pmtiles")
    shutil.copyfile(SAMPLE_DIRECTORY / "tiles.pmtiles", OUTPUT_DIRECTORY / "region.pmtiles")
    with TemporaryDirectory() as work_directory:
        atlas = unpack_npm_package("world-atlas", "2.0.2", Path(work_directory))
        topology = json.loads((atlas / "countries-50m.json").read_bytes())
        build_world_tiles(topology, OUTPUT_DIRECTORY / "world.pmtiles")
        styles = unpack_npm_package("tileserver-gl-styles", "2.0.0", Path(work_directory))
        shutil.copytree(
            styles / "fonts/Noto Sans Regular",
            OUTPUT_DIRECTORY / "glyphs/NotoSans",
            dirs_exist_ok=True,
        )


if __name__ == "__main__":
    main()
