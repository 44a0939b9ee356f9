"""EfficientNet-Lite0, trained on ImageNet: class probabilities and an embedding of a photo."""

from dataclasses import dataclass
from functools import cache

import numpy as np
import onnxruntime  # type: ignore[import-untyped]
from numpy.typing import NDArray
from PIL import Image, ImageOps

from chainring.foods.catalog import DATA_DIRECTORY

INPUT_SIZE_PX = 224
CROP_SHARES = (1, 0.8)


@dataclass(frozen=True)
class Classification:
    probabilities: NDArray[np.float32]
    embedding: NDArray[np.float32]
    """Of unit length, so that a dot product is the cosine similarity."""


def classify_image(image: Image.Image) -> Classification:
    """Averages two central crops at four rotations, since a plate has no upright."""
    size = (INPUT_SIZE_PX, INPUT_SIZE_PX)
    crops = [np.asarray(ImageOps.fit(image, size, bleed=(1 - share) / 2)) for share in CROP_SHARES]
    views = np.array([np.rot90(crop, turn_count) for turn_count in range(4) for crop in crops])
    inputs = ((views.astype(np.float32) - 127) / 128).transpose(0, 3, 1, 2)
    probabilities, embeddings = _get_session().run(None, {"images": inputs})
    embedding = embeddings.mean(axis=0)
    upright_probabilities = probabilities[: len(crops)].mean(axis=0)
    return Classification(upright_probabilities, embedding / np.linalg.norm(embedding))


@cache
def _get_session() -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(DATA_DIRECTORY / "efficientnet_lite0.onnx", options)
