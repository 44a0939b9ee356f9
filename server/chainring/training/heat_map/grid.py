"""Rides counted on square grids, one for each level of detail.

At level n the world is 2^n cells wide. A cell holds how many rides crossed it, where in it they
ran, and how many went on to each neighbour. All values are integer sums, so subtracting a ride
undoes adding it exactly.
"""

from collections.abc import Iterable, Sequence

import numpy as np
import shapely
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray
from chainring.training.heat_map.projection import project_positions

type IntArray = NDArray[np.int64]

MIN_LEVEL = 7
MAX_LEVEL = 20  # 38 m at the equator, 26 m at 47°.
TILE_SIZE_CELLS = 64
OFFSET_STEP_COUNT = 256
# (dx, dy) of the neighbours whose links a cell stores. The other four store the opposite links.
LINK_STEPS = ((1, 0), (-1, 1), (0, 1), (1, 1))

# The columns of an array of cells. This is also the stored format, as little-endian int32.
LEVEL, X, Y, RIDE_COUNT, X_OFFSET_SUM, Y_OFFSET_SUM, FIRST_LINK = range(7)
COLUMN_COUNT = FIRST_LINK + len(LINK_STEPS)
STORED_TYPE = np.dtype("<i4")

PATH_TOLERANCE = 2.0**-MAX_LEVEL / 16
# A longer step between 1 Hz positions is a GPS fault, or the wrap at the antimeridian.
MAX_STEP = 2.0**-MAX_LEVEL * 8


def create_path(segments: Sequence[FloatArray]) -> shapely.MultiLineString:
    """Project and simplify a ride's segments of 1 Hz (lat, lon) rows."""
    lines = []
    for segment in segments:
        points = project_positions(segment)
        jump_indices = np.flatnonzero(np.hypot(*np.diff(points, axis=0).T) > MAX_STEP) + 1
        lines += [
            shapely.linestrings(run) for run in np.split(points, jump_indices) if len(run) > 1
        ]
    simplified_lines = shapely.simplify(lines, PATH_TOLERANCE, preserve_topology=False)
    return shapely.MultiLineString([line for line in simplified_lines if line.length > 0])


def rasterize_path(path: shapely.MultiLineString) -> IntArray:
    """Return one ride's cells at every level. A cell counts once, however often it is crossed."""
    return np.concatenate(
        [_rasterize_level(path, level) for level in range(MIN_LEVEL, MAX_LEVEL + 1)]
    )


def negate_cells(cells: IntArray) -> IntArray:
    return np.hstack((cells[:, :RIDE_COUNT], -cells[:, RIDE_COUNT:]))


def sum_cells(cells: IntArray) -> IntArray:
    """Add up the rows of equal cells, and drop the cells that no ride crosses any more."""
    keys = pack_keys(cells[:, LEVEL], cells[:, X], cells[:, Y])
    order = np.argsort(keys)
    start_indices = np.flatnonzero(np.diff(keys[order], prepend=-1))
    sums = cells[order[start_indices]]
    sums[:, RIDE_COUNT:] = np.add.reduceat(cells[order, RIDE_COUNT:], start_indices)
    remaining_cells: IntArray = sums[sums[:, RIDE_COUNT] > 0]
    return remaining_cells


def pack_keys(level: IntArray | int, x: IntArray, y: IntArray) -> IntArray:
    """Combine the coordinates of cells, or of tiles, into one sortable integer each."""
    return (level << 48) + (x << 24) + y


def get_tile_ids(cells: IntArray) -> IntArray:
    return pack_keys(
        cells[:, LEVEL], cells[:, X] // TILE_SIZE_CELLS, cells[:, Y] // TILE_SIZE_CELLS
    )


def encode_tiles(cells: IntArray) -> dict[int, bytes]:
    """Return the stored form of the cells, by tile id."""
    tile_ids = get_tile_ids(cells)
    order = np.argsort(tile_ids, kind="stable")
    unique_ids, start_indices = np.unique(tile_ids[order], return_index=True)
    tiles = np.split(cells[order].astype(STORED_TYPE), start_indices)[1:]
    return {int(tile_id): tile.tobytes() for tile_id, tile in zip(unique_ids, tiles, strict=True)}


def decode_tiles(tiles: Iterable[bytes]) -> IntArray:
    return np.frombuffer(b"".join(tiles), STORED_TYPE).reshape(-1, COLUMN_COUNT).astype(np.int64)


def _rasterize_level(path: shapely.MultiLineString, level: int) -> IntArray:
    # Points at most half a cell apart lie in the same cell or in neighbours.
    lines = shapely.get_parts(shapely.segmentize(path, 2.0**-level / 2))
    points, line_indices = shapely.get_coordinates(lines, return_index=True)
    positions, offsets = np.divmod(
        (points * 2**level * OFFSET_STEP_COUNT).astype(np.int64), OFFSET_STEP_COUNT
    )
    _, first_indices, cell_indices, point_counts = np.unique(
        pack_keys(level, *positions.T), return_index=True, return_inverse=True, return_counts=True
    )

    cells = np.zeros((len(first_indices), COLUMN_COUNT), np.int64)
    cells[:, LEVEL] = level
    cells[:, [X, Y]] = positions[first_indices]
    cells[:, RIDE_COUNT] = 1
    cells[:, X_OFFSET_SUM] = np.bincount(cell_indices, offsets[:, 0]) // point_counts
    cells[:, Y_OFFSET_SUM] = np.bincount(cell_indices, offsets[:, 1]) // point_counts

    step_x, step_y = np.diff(positions, axis=0).T * (np.diff(line_indices) == 0)
    for column, (dx, dy) in enumerate(LINK_STEPS, FIRST_LINK):
        cells[cell_indices[:-1][(step_x == dx) & (step_y == dy)], column] = 1
        cells[cell_indices[1:][(step_x == -dx) & (step_y == -dy)], column] = 1
    return cells
