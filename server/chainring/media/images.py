"""Checks an uploaded image by its content, and re-encodes it without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 52_000_000  # Above the 50 megapixels of phone cameras.
MAX_STORED_SIZE_PX = 4096
JPEG_QUALITY = 90


class InvalidImageError(ValueError):
    """The file is not an intact image in an accepted format."""


class ImageTooLargeError(ValueError):
    def __init__(self) -> None:
        super().__init__(f"must have at most {MAX_PIXEL_COUNT} pixels")


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    content_type: str


def sanitize_image(file: IO[bytes]) -> EncodedImage:
    """Return the image upright, at most MAX_STORED_SIZE_PX a side, and without EXIF or XMP."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            image.thumbnail((MAX_STORED_SIZE_PX, MAX_STORED_SIZE_PX))
            ImageOps.exif_transpose(image, in_place=True)
            return _encode_pixels(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except ImageTooLargeError:
        raise
    except UnidentifiedImageError as error:
        raise InvalidImageError("must be a JPEG, PNG or WebP image") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("is a damaged or incomplete image") from error


def _encode_pixels(image: Image.Image) -> EncodedImage:
    output_format = "PNG" if image.format == "PNG" or image.has_transparency_data else "JPEG"
    pixels = image.convert("RGBA" if image.has_transparency_data else "RGB")
    # The colour profile is kept, or photos in Display P3 would look faded.
    icc_profile = image.info.get("icc_profile") if pixels.mode == image.mode else None
    pixels.info = {}
    output = BytesIO()
    pixels.save(output, output_format, quality=JPEG_QUALITY, icc_profile=icc_profile)
    return EncodedImage(output.getvalue(), Image.MIME[output_format])
