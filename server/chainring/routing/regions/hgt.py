"""Converts SRTM elevation tiles to the only size that Valhalla reads."""

import math
import re
import zipfile
from pathlib import Path

import numpy as np

from chainring.routing.regions.programs import RegionBuildError

VALHALLA_SIDE_LENGTH = 3601
SIDE_LENGTHS = (1201, VALHALLA_SIDE_LENGTH)
VOID_VALUE = -32768
SAMPLE_TYPE = ">i2"
TILE_NAME = re.compile(r"[NS]\d{2}[EW]\d{3}")


def convert_hgt_tile(source_path: Path, output_directory: Path) -> None:
    """Fill the voids of an .hgt or .hgt.zip tile and resample it to one arc second."""
    # At module level, SciPy would take memory in every worker, which never converts a tile.
    from scipy import ndimage

    name_match = TILE_NAME.match(source_path.name.upper())
    if name_match is None:
        raise RegionBuildError(f"{source_path.name} must be named like N42E001.hgt")
    data = _read_tile(source_path)
    side_length = math.isqrt(len(data) // 2)
    if side_length not in SIDE_LENGTHS or len(data) != 2 * side_length**2:
        raise RegionBuildError(
            f"{source_path.name} must have 1201² or 3601² samples, got {len(data)} bytes"
        )
    heights_m = np.frombuffer(data, SAMPLE_TYPE).reshape(side_length, side_length)
    nearest_indices = ndimage.distance_transform_edt(
        heights_m == VOID_VALUE, return_distances=False, return_indices=True
    )
    filled_m = heights_m[tuple(nearest_indices)].astype(np.float32)
    resampled_m = ndimage.zoom(filled_m, VALHALLA_SIDE_LENGTH / side_length, order=1)
    resampled_m.round().astype(SAMPLE_TYPE).tofile(output_directory / f"{name_match[0]}.hgt")


def _read_tile(path: Path) -> bytes:
    if path.suffix.lower() != ".zip":
        return path.read_bytes()
    try:
        with zipfile.ZipFile(path) as archive:
            return archive.read(archive.namelist()[0])
    except (zipfile.BadZipFile, IndexError) as error:
        raise RegionBuildError(f"{path.name} is not a ZIP archive with a tile") from error
