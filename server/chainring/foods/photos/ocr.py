"""Finds barcodes and text in an image."""

import threading
from functools import cache

import numpy as np
import zxingcpp
from PIL import Image
from rapidocr import RapidOCR

from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode
from chainring.foods.photos.layout import TextBox

OCR_THREAD_COUNT = 2
BARCODE_FORMATS = zxingcpp.barcode_formats_from_str("EAN13,EAN8,UPCA,UPCE")
# RapidOCR keeps a call's options on the engine, and one call can take 900 MB.
_ocr_lock = threading.Lock()


def read_barcode(image: Image.Image) -> str | None:
    for result in zxingcpp.read_barcodes(image.convert("L"), formats=BARCODE_FORMATS):
        try:
            return parse_barcode(result.text)[0]
        except InvalidBarcodeError:
            continue
    return None


def read_text_boxes(image: Image.Image) -> list[TextBox]:
    with _ocr_lock:
        result = _get_engine()(image)
    texts = getattr(result, "txts", None) or ()
    corners = np.asarray(getattr(result, "boxes", ()), dtype=float) if texts else ()
    return [
        TextBox(text, tuple(complex(x, y) for x, y in points))
        for text, points in zip(texts, corners, strict=True)
    ]


@cache
def _get_engine() -> RapidOCR:
    """The default models come with the wheel; any other choice would be downloaded."""
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": OCR_THREAD_COUNT,
            # Most boxes hold one number. Padding them to a common width doubles the time.
            "Rec.rec_batch_num": 1,
            "Rec.rec_img_shape": [3, 48, 96],
        }
    )
