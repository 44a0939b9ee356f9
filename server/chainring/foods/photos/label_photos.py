"""Reads the label in a photo, with a second look at the table when its print is small."""

import re
import statistics

from PIL import Image, ImageOps

from chainring.foods.photos.labels import ParsedLabel, parse_label
from chainring.foods.photos.layout import TextBox
from chainring.foods.photos.ocr import read_text_boxes
from chainring.foods.terms import fold_text
from chainring.foods.types import LabelReading

OCR_SIZE_PX = 1280
ZOOM_SIZE_PX = 1000
MIN_ZOOM_FACTOR = 1.3
MAX_EARLY_STOP_COST = 1.2
MAX_CERTAIN_COST = 3.75
MIN_TABLE_BOX_COUNT = 2
# OCR enlarges the short side to 736 px, which would exhaust the memory for a thin strip.
MAX_ASPECT_RATIO = 6
# In text heights.
VALUE_DISTANCE = 22
MARGIN = 3
TABLE_WORD = re.compile(r"nutrition ?fact|calories|energ|carb|glucid|hydrat|prote|eiwei|grasses")

type Region = tuple[float, float, float, float]


def read_label(image: Image.Image) -> LabelReading | None:
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        return None
    scale = min(OCR_SIZE_PX / max(image.size), 1)
    label, boxes = _read_until_certain(ImageOps.scale(image, scale))
    if label.cost > MAX_CERTAIN_COST and (region := _find_table_region(boxes)):
        left, top, right, bottom = (coordinate / scale for coordinate in region)
        table = image.crop(
            (max(left, 0), max(top, 0), min(right, image.width), min(bottom, image.height))
        )
        if ZOOM_SIZE_PX / max(table.size) >= MIN_ZOOM_FACTOR * scale:
            zoomed_table = ImageOps.pad(table, (ZOOM_SIZE_PX, ZOOM_SIZE_PX), color="white")
            label = min(label, _read_until_certain(zoomed_table)[0], key=lambda x: x.cost)
    return label.reading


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


def _find_table_region(boxes: list[TextBox]) -> Region | None:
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
    return _enclose_boxes(names + values, MARGIN * height)


def _enclose_boxes(boxes: list[TextBox], margin: float) -> Region:
    xs = [corner.real for box in boxes for corner in box.corners]
    ys = [corner.imag for box in boxes for corner in box.corners]
    return min(xs) - margin, min(ys) - margin, max(xs) + margin, max(ys) + margin
