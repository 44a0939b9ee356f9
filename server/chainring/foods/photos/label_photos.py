"""Reads the label in a photo, with a second look at the table when it is small or curved."""

import re
import statistics
from dataclasses import replace

from PIL import Image, ImageOps

from chainring.foods.photos.curvature import Region, crop_straightened
from chainring.foods.photos.labels import ParsedLabel, parse_label
from chainring.foods.photos.layout import TextBox
from chainring.foods.photos.ocr import read_text_boxes
from chainring.foods.terms import fold_text
from chainring.foods.types import LabelReading

OCR_SIZE_PX = 1280
MIN_SIDE_PX = 32
ZOOM_SIZE_PX = 1000
MAX_EARLY_STOP_COST = 1.2
MAX_CERTAIN_COST = 3.75
MIN_TABLE_BOX_COUNT = 2
# OCR enlarges the short side to 736 px, which would exhaust the memory for a thin strip.
MAX_ASPECT_RATIO = 2.5
# In text heights.
VALUE_DISTANCE = 22
MARGIN = 3
TABLE_WORD = re.compile(r"nutrition ?fact|calories|energ|carb|glucid|hydrat|prote|eiwei|grasses")


def read_label(image: Image.Image) -> LabelReading | None:
    scale = min(OCR_SIZE_PX / max(image.size), 1)
    if min(image.size) * scale < MIN_SIDE_PX:
        return None
    label, boxes = _read_until_certain(_pad_thin_image(ImageOps.scale(image, scale)))
    if label.cost > MAX_CERTAIN_COST:
        boxes = [_scale_box(box, 1 / scale) for box in boxes]
        if region := _find_table_region(boxes, image.size):
            table = crop_straightened(image, region, boxes)
            zoomed_table = ImageOps.pad(table, (ZOOM_SIZE_PX, ZOOM_SIZE_PX), color="white")
            label = min(label, _read_until_certain(zoomed_table)[0], key=lambda x: x.cost)
    return label.reading


def _pad_thin_image(image: Image.Image) -> Image.Image:
    min_side_px = round(max(image.size) / MAX_ASPECT_RATIO)
    border = (0, 0, max(min_side_px - image.width, 0), max(min_side_px - image.height, 0))
    return ImageOps.expand(image, border, "white")


def _scale_box(box: TextBox, factor: float) -> TextBox:
    return replace(box, corners=tuple(corner * factor for corner in box.corners))


def _read_until_certain(image: Image.Image) -> tuple[ParsedLabel, list[TextBox]]:
    """Most of the time would go on the vitamins and ingredients below the four values."""
    boxes: list[TextBox] = []
    label = parse_label(boxes)
    for batch in read_text_boxes(image):
        boxes += batch
        label = parse_label(boxes)
        if label.cost <= MAX_EARLY_STOP_COST:
            break
    return label, boxes


def _find_table_region(boxes: list[TextBox], image_size: tuple[int, int]) -> Region | None:
    """Enclose the nutrient names and the numbers beside them."""
    names = [box for box in boxes if TABLE_WORD.search(fold_text(box.text))]
    if len(names) < MIN_TABLE_BOX_COUNT:
        return None
    height = statistics.median(min(map(abs, box.sides)) for box in names)
    left, top, right, bottom = _enclose_boxes(names, height)
    values = [
        box
        for box in boxes
        if re.search(r"\d", box.text)
        and top < box.center.imag < bottom
        and left < box.center.real < max(right, left + VALUE_DISTANCE * height)
    ]
    left, top, right, bottom = _enclose_boxes(names + values, MARGIN * height)
    return max(left, 0), max(top, 0), min(right, image_size[0]), min(bottom, image_size[1])


def _enclose_boxes(boxes: list[TextBox], margin: float) -> Region:
    xs = [corner.real for box in boxes for corner in box.corners]
    ys = [corner.imag for box in boxes for corner in box.corners]
    return min(xs) - margin, min(ys) - margin, max(xs) + margin, max(ys) + margin
