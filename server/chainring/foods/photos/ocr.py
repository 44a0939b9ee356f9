"""Finds barcodes and text in an image."""

import threading
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import cache, partial
from itertools import batched

import numpy as np
import zxingcpp
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR
from rapidocr.utils.process_img import get_rotate_crop_image

from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode
from chainring.foods.photos.layout import TextBox

THREAD_COUNT = 3
BATCH_SIZE = 12
MIN_TEXT_SCORE = 0.5
BARCODE_FORMATS = zxingcpp.barcode_formats_from_str("EAN13,EAN8,UPCA,UPCE")
# One detection takes hundreds of megabytes.
_detection_lock = threading.Lock()


def read_barcode(image: Image.Image) -> str | None:
    for result in zxingcpp.read_barcodes(image.convert("L"), formats=BARCODE_FORMATS):
        try:
            return parse_barcode(result.text)[0]
        except InvalidBarcodeError:
            continue
    return None


def read_text_boxes(image: Image.Image) -> Iterator[list[TextBox]]:
    """Yield the text in batches from top to bottom, so that the caller can stop early."""
    pixels = np.ascontiguousarray(np.asarray(image)[:, :, ::-1])  # RapidOCR takes arrays as BGR.
    with _detection_lock:
        corners = getattr(_get_engine(is_detector=True)(pixels), "boxes", None)
    recognize = partial(_recognize_box, _get_engine(is_detector=False), pixels)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        for batch in batched(() if corners is None else corners, BATCH_SIZE):
            yield [box for box in executor.map(recognize, batch) if box]


def _recognize_box(
    engine: RapidOCR, pixels: NDArray[np.uint8], corners: NDArray[np.float32]
) -> TextBox | None:
    result = engine(get_rotate_crop_image(pixels, corners.astype(np.float32)))
    texts, scores = getattr(result, "txts", None), getattr(result, "scores", [0])
    if not texts or scores[0] < MIN_TEXT_SCORE:
        return None
    return TextBox(texts[0], tuple(complex(x, y) for x, y in corners))


@cache
def _get_engine(*, is_detector: bool) -> RapidOCR:
    """The default models come with the wheel; any other choice would be downloaded."""
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_det": is_detector,
            "Global.use_cls": not is_detector,
            "Global.use_rec": not is_detector,
            "Global.use_preprocess_img": is_detector,
            # ONNX Runtime's own threads spin, which is slow on a busy machine.
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            # Most boxes hold one number. Padding them to the default width doubles the time.
            "Rec.rec_img_shape": [3, 48, 96],
        }
    )
