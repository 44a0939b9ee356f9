"""Which cells a map view needs, and where the map opens."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.training.heat_map import grid
from chainring.training.heat_map.grid import IntArray
from chainring.training.heat_map.projection import project_positions, unproject_points

# Bounds the work of a request. On a phone, a cell is 2 to 5 points wide.
MAX_VIEW_SIZE_CELLS = 320
MAIN_AREA_RADIUS = 0.0015  # 60 km at the equator, 41 km at 47°.
MAIN_AREA_OUTLIER_PERCENT = 5


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class Viewport:
    """Inclusive cell coordinates. max_x passes the grid's width across the antimeridian."""

    level: int
    min_x: int
    min_y: int
    max_x: int
    max_y: int

    def list_tile_ids(self) -> list[int]:
        x = np.arange(self.min_x, self.max_x + 1) % 2**self.level
        y = np.arange(self.min_y, self.max_y + 1)
        tile_x, tile_y = np.meshgrid(*(np.unique(axis // grid.TILE_SIZE_CELLS) for axis in (x, y)))
        return [int(key) for key in grid.pack_keys(self.level, tile_x, tile_y).flat]

    def select_cells(self, cells: IntArray) -> IntArray:
        is_visible = (cells[:, grid.X] - self.min_x) % 2**self.level <= self.max_x - self.min_x
        is_visible &= (cells[:, grid.Y] >= self.min_y) & (cells[:, grid.Y] <= self.max_y)
        visible_cells: IntArray = cells[is_visible]
        return visible_cells


def create_viewport(bounds: Bounds) -> Viewport:
    """Choose the finest level that fits. `east` below `west` crosses the antimeridian."""
    east = bounds.east if bounds.east >= bounds.west else bounds.east + 360
    corners = project_positions(
        np.array([[bounds.north, bounds.west], [bounds.south, min(east, bounds.west + 360)]])
    )
    size = max(np.ptp(corners, axis=0).max(), 2.0**-grid.MAX_LEVEL)
    level = int(np.clip(np.log2(MAX_VIEW_SIZE_CELLS / size), grid.MIN_LEVEL, grid.MAX_LEVEL))
    (min_x, min_y), (max_x, max_y) = np.floor(corners * 2**level).astype(int).tolist()
    # One more cell on each side lets lines run off the screen.
    return Viewport(level, min_x - 1, min_y - 1, max_x + 1, max_y + 1)


def find_main_area(path_bounds: FloatArray) -> Bounds:
    """Fit the largest cluster of (min_x, min_y, max_x, max_y) rows, so a holiday is left out."""
    centers = (path_bounds[:, :2] + path_bounds[:, 2:]) / 2
    is_near = np.linalg.norm(centers[:, np.newaxis] - centers, axis=2) <= MAIN_AREA_RADIUS
    cluster = path_bounds[is_near[is_near.sum(axis=1).argmax()]]
    corners = [
        np.percentile(cluster[:, :2], MAIN_AREA_OUTLIER_PERCENT, axis=0, method="lower"),
        np.percentile(cluster[:, 2:], 100 - MAIN_AREA_OUTLIER_PERCENT, axis=0, method="higher"),
    ]
    (north, west), (south, east) = unproject_points(np.array(corners)).tolist()
    return Bounds(west, south, east, north)
