"""The frame's size and colours, and the drawing operations that the layers share."""

from collections.abc import Iterable

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray

type Image = MatLike
type Color = tuple[int, int, int]

WIDTH_PX = 720
HEIGHT_PX = 1280
# OpenCV takes subpixel coordinates as fixed-point integers; whole pixels would make lines jitter.
FRACTION_BIT_COUNT = 4

WHITE = (255, 255, 255)
MUTED_TEXT = (201, 209, 222)
NIGHT = (7, 10, 26)
LAND = (19, 29, 62)
ROUTE = (255, 150, 46)
ROUTE_CORE = (255, 226, 150)
ROUTE_AHEAD = (205, 220, 250)
START = (61, 214, 154)


def convert_to_fixed_point(pixels: FloatArray) -> NDArray[np.int32]:
    return np.round(pixels * (1 << FRACTION_BIT_COUNT)).astype(np.int32)


def create_solid_image(height_px: int, width_px: int, color: Color) -> Image:
    # Copying whole rows is many times faster than broadcasting one pixel.
    return np.repeat(np.full((1, width_px, 3), color, np.uint8), height_px, axis=0)


def draw_lines(
    image: Image, lines: Iterable[FloatArray], color: Color | int, width_px: int
) -> None:
    polylines = [convert_to_fixed_point(line) for line in lines]
    cv2.polylines(image, polylines, False, color, width_px, cv2.LINE_AA, FRACTION_BIT_COUNT)


def fill_polygon(image: Image, rings: Iterable[FloatArray], color: Color | int) -> None:
    polygons = [convert_to_fixed_point(ring) for ring in rings]
    cv2.fillPoly(image, polygons, color, cv2.LINE_AA, FRACTION_BIT_COUNT)


def draw_disc(image: Image, center: FloatArray, radius_px: float, color: Color | int) -> None:
    x, y, radius = convert_to_fixed_point(np.append(center, radius_px)).tolist()
    cv2.circle(image, (x, y), radius, color, cv2.FILLED, cv2.LINE_AA, FRACTION_BIT_COUNT)


def draw_mask(
    image: Image, mask: Image, left: float, top: float, color: Color, opacity: float = 1
) -> None:
    """Paint `color` through the 8-bit `mask`, which may lie partly outside `image`."""
    x, y = round(left), round(top)
    region = image[max(y, 0) : max(y + mask.shape[0], 0), max(x, 0) : max(x + mask.shape[1], 0)]
    if region.size == 0 or opacity <= 0:
        return
    visible_mask = mask[max(-y, 0) :, max(-x, 0) :][: region.shape[0], : region.shape[1]]
    alpha = visible_mask.astype(np.float32) * np.float32(opacity / 255)
    paint = create_solid_image(len(alpha), alpha.shape[1], color)
    region[:] = cv2.blendLinear(paint, region, alpha, 1 - alpha)


def calculate_easing(value: FloatArray | float, start: float, end: float) -> FloatArray:
    """Smoothstep: 0 until `value` reaches `start`, and 1 from `end`."""
    fraction = np.clip((value - start) / (end - start), 0, 1)
    return np.asarray(fraction * fraction * (3 - 2 * fraction))
