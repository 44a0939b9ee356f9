"""Turns grid cells into lines.

A line runs through the mean position of the rides in each cell, not through its centre, so it
follows the road instead of the grid.
"""

from dataclasses import dataclass

import numpy as np
import shapely

from chainring.rides.polylines import encode_lines
from chainring.training.heat_map import grid
from chainring.training.heat_map.grid import IntArray
from chainring.training.heat_map.projection import unproject_points

BAND_MIN_RIDE_COUNTS = (1, 2, 4, 10, 25, 60)
# A link that few of its cells' rides take is GPS noise beside the main line.
MIN_LINK_SHARE = 0.2
TOLERANCE_CELLS = 0.08


@dataclass(frozen=True)
class HeatBand:
    min_ride_count: int
    polylines: list[str]


def trace_bands(cells: IntArray, level: int) -> list[HeatBand]:
    """Return the lines through cells of one level, grouped by ride count, faintest first."""
    cells = cells[np.argsort(grid.pack_keys(level, cells[:, grid.X], cells[:, grid.Y]))]
    ride_counts = cells[:, grid.RIDE_COUNT]
    mean_offsets = cells[:, [grid.X_OFFSET_SUM, grid.Y_OFFSET_SUM]] / ride_counts[:, np.newaxis]
    points = (cells[:, [grid.X, grid.Y]] + mean_offsets / grid.OFFSET_STEP_COUNT) / 2**level

    links = _find_links(cells, level)
    band_numbers = np.digitize(ride_counts[links].min(axis=1), BAND_MIN_RIDE_COUNTS)
    bands = []
    for band_number in np.unique(band_numbers):
        segments = shapely.linestrings(points[links[band_numbers == band_number]])
        lines = shapely.simplify(
            shapely.line_merge(shapely.multilinestrings(segments)),
            TOLERANCE_CELLS / 2**level,
            preserve_topology=False,
        )
        polylines = encode_lines(shapely.transform(lines, unproject_points))
        bands.append(HeatBand(BAND_MIN_RIDE_COUNTS[band_number - 1], polylines))
    return bands


def _find_links(sorted_cells: IntArray, level: int) -> IntArray:
    """Return rows of two cell indices."""
    x, y, ride_counts = sorted_cells[:, [grid.X, grid.Y, grid.RIDE_COUNT]].T
    keys = grid.pack_keys(level, x, y)
    links = []
    for column, (dx, dy) in enumerate(grid.LINK_STEPS, grid.FIRST_LINK):
        neighbor_keys = grid.pack_keys(level, x + dx, y + dy)
        neighbor_indices = np.searchsorted(keys, neighbor_keys).clip(max=len(keys) - 1)
        min_link_counts = MIN_LINK_SHARE * np.minimum(ride_counts, ride_counts[neighbor_indices])
        is_linked = keys[neighbor_indices] == neighbor_keys
        is_linked &= sorted_cells[:, column] >= min_link_counts
        links.append(np.column_stack((np.flatnonzero(is_linked), neighbor_indices[is_linked])))
    return np.concatenate(links)
