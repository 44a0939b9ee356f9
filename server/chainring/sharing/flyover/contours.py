"""Lines of equal distance from the route. Where there is no map, they give the ground depth."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter1d

from chainring.rides.metrics import FloatArray
from chainring.sharing.flyover.canvas import LAND, Color, Image, draw_lines, fill_polygon

COLOR = (44, 74, 142)
# Distances are measured on a coarse grid and traced on a finer one.
DISTANCE_GRID_SIZE_PX = 512
TRACING_GRID_SIZE_PX = 1024
DISTANCES_PX = (5, 11, 18, 26, 35, 45, 56, 68, 81, 95, 110)
SMOOTHING_PX = 3


def draw_contours(image: Image, lines: list[FloatArray]) -> None:
    """`image` is square, and `lines` are in its pixels."""
    mask = np.full((DISTANCE_GRID_SIZE_PX, DISTANCE_GRID_SIZE_PX), 255, np.uint8)
    draw_lines(mask, (line * len(mask) / len(image) for line in lines), 0, 2)
    distances_px = cv2.distanceTransform(mask, cv2.DIST_L2, cv2.DIST_MASK_PRECISE)
    distances_px = cv2.GaussianBlur(distances_px, (0, 0), SMOOTHING_PX)
    distances_px = cv2.resize(distances_px, (TRACING_GRID_SIZE_PX, TRACING_GRID_SIZE_PX))
    for index, distance_px in reversed(list(enumerate(DISTANCES_PX))):
        is_inside = (distances_px < distance_px).astype(np.uint8)
        contours, _ = cv2.findContours(is_inside, cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
        rings = [
            _smooth_ring(
                np.array(contour, float).reshape(-1, 2) * (len(image) / TRACING_GRID_SIZE_PX)
            )
            for contour in contours
        ]
        proximity = 1 - index / len(DISTANCES_PX)
        fill_polygon(image, rings, _tint_land(0.55 * proximity**2))
        draw_lines(image, rings, _tint_land(0.4 + proximity), 2)


def _smooth_ring(ring: FloatArray) -> FloatArray:
    smoothed: FloatArray = gaussian_filter1d(ring, SMOOTHING_PX, axis=0, mode="wrap")
    return np.concatenate((smoothed[::2], smoothed[:1]))


def _tint_land(strength: float) -> Color:
    red, green, blue = (
        np.add(LAND, np.subtract(COLOR, LAND) * strength).round().astype(int).tolist()
    )
    return red, green, blue
