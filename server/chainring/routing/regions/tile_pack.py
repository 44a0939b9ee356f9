"""Builds and reads tile packs: PMTiles archives with the schema in docs/maps.md."""

from pathlib import Path
from tempfile import TemporaryDirectory

from pmtiles.convert import mbtiles_to_pmtiles

from chainring.routing.regions.programs import run_program

PROFILE_DIRECTORY = Path(__file__).with_name("tilemaker")

type Bounds = tuple[float, float, float, float]
"""West, south, east and north, in degrees."""


def build_tile_pack(extract_path: Path, output_path: Path, bounds: Bounds | None = None) -> None:
    """`bounds` defaults to the bounding box in the header of the extract."""
    with TemporaryDirectory(dir=output_path.parent) as work_directory:
        mbtiles_path = Path(work_directory) / "tiles.mbtiles"
        run_program(
            [
                "tilemaker",
                f"--input={extract_path}",
                f"--output={mbtiles_path}",
                f"--config={PROFILE_DIRECTORY / 'config.json'}",
                f"--process={PROFILE_DIRECTORY / 'process.lua'}",
                # Ways at the edge of an extract can refer to nodes outside it.
                "--skip-integrity",
                *([f"--bbox={','.join(map(str, bounds))}"] if bounds else []),
            ]
        )
        mbtiles_to_pmtiles(mbtiles_path, output_path, maxzoom=None)
