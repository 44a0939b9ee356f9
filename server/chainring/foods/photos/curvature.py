"""Straightens the rows of a label on a jar or bottle, which OCR would merge or cut up."""

import numpy as np
from PIL import Image

from chainring.foods.photos.layout import MIN_DIRECTED_ASPECT_RATIO, TextBox

MIN_BOX_COUNT = 4
STRIP_COUNT = 24
# Keeps the curvature near zero when the boxes all stand in one column and cannot show it.
CURVATURE_PENALTY = 0.02

type Region = tuple[float, float, float, float]


def crop_straightened(image: Image.Image, region: Region, boxes: list[TextBox]) -> Image.Image:
    """Crop `region`, shifting vertical strips so that the text in `boxes` runs level."""
    left, top, right, bottom = region
    width, height = round(right - left), round(bottom - top)
    slope, curvature = _fit_row_shape(region, boxes)
    xs = np.linspace(0, width, STRIP_COUNT + 1).round().astype(int)
    positions = xs / width - 0.5
    shifts = width * (slope * positions + curvature * positions**2 / 2)
    shifts -= shifts.mean()
    mesh = [
        (
            (x0, 0, x1, height),
            (
                left + x0,
                top + y0,
                left + x0,
                bottom + y0,
                left + x1,
                bottom + y1,
                left + x1,
                top + y1,
            ),
        )
        for x0, x1, y0, y1 in zip(xs, xs[1:], shifts, shifts[1:], strict=False)
        if x0 < x1
    ]
    return image.transform(
        (width, height), Image.Transform.MESH, mesh, Image.Resampling.BICUBIC, fillcolor="white"
    )


def _fit_row_shape(region: Region, boxes: list[TextBox]) -> tuple[float, float]:
    """Return the rows' slope at the centre of `region`, and its change across the width."""
    left, top, right, bottom = region
    long_boxes = [
        box
        for box in boxes
        if left < box.center.real < right
        and top < box.center.imag < bottom
        and box.sides[0].real > MIN_DIRECTED_ASPECT_RATIO * abs(box.sides[1])
    ]
    if len(long_boxes) < MIN_BOX_COUNT:
        return 0, 0
    terms = [(1, (box.center.real - left) / (right - left) - 0.5) for box in long_boxes]
    slopes = [box.sides[0].imag / box.sides[0].real for box in long_boxes]
    slope, curvature = np.linalg.lstsq([*terms, (0, CURVATURE_PENALTY**0.5)], [*slopes, 0])[0]
    return slope, curvature
