"""Simplified, encoded route lines."""

from collections.abc import Sequence

import numpy as np
import shapely
from pypolyline.cutil import encode_coordinates

from chainring.rides.metrics import FloatArray

MIN_TOLERANCE_DEG = 2e-5  # About 2 m, twice the encoding's resolution.
PRECISION = 5
MAP_SIZE_PX = 4000
THUMBNAIL_SIZE_PX = 150


def encode_polylines(segments: Sequence[FloatArray], size_px: int) -> list[str]:
    """Encode (n, 2) lat/lon arrays, within a pixel of a drawing that is `size_px` wide."""
    lines = [segment for segment in segments if len(segment) > 1]
    if not lines:
        return []
    extent_deg = np.ptp(np.concatenate(lines), axis=0).max()
    tolerance_deg = max(MIN_TOLERANCE_DEG, extent_deg / size_px)
    simplified_lines = shapely.simplify(
        [shapely.linestrings(line) for line in lines], tolerance_deg, preserve_topology=False
    )
    return encode_lines(simplified_lines)


def encode_lines(geometry: shapely.Geometry) -> list[str]:
    """Encode each line of `geometry`, whose coordinates are (lat, lon)."""
    positions, line_indices = shapely.get_coordinates(
        shapely.get_parts(geometry), return_index=True
    )
    lines = np.split(positions, np.flatnonzero(np.diff(line_indices)) + 1)
    return [encode_line(line) for line in lines if len(line)]


def encode_line(line: FloatArray) -> str:
    """`line` has rows of (lat, lon); encode_coordinates takes (lon, lat)."""
    return encode_coordinates(np.ascontiguousarray(line[:, ::-1], float), PRECISION).decode()
