"""Limits on imports. docs/calculations.md lists them."""

from chainring.rides.files.errors import RideFileError
from chainring.rides.metrics import MAX_DURATION_S

MEGABYTE = 1_000_000

MAX_UPLOAD_BYTES = 2_000 * MEGABYTE
MAX_UNPACKED_UPLOAD_BYTES = 10_000 * MEGABYTE
MAX_ARCHIVE_ENTRY_COUNT = 200_000
MAX_ARCHIVE_DEPTH = 3
MAX_FILE_BYTES = 100 * MEGABYTE
# The FIT library decodes a whole file into dictionaries, at 45 to 70 times the file's size.
MAX_FIT_BYTES = 10 * MEGABYTE
MAX_POINT_COUNT = MAX_DURATION_S


def check_size(size_bytes: int, max_bytes: int, subject: str) -> None:
    if size_bytes > max_bytes:
        raise RideFileError(
            "too_large", f"{subject} is over the limit of {max_bytes / MEGABYTE:,g} MB."
        )


def check_point_count(point_count: int) -> None:
    if point_count > MAX_POINT_COUNT:
        raise RideFileError(
            "too_many_points", f"This file has more than {MAX_POINT_COUNT:,} points."
        )
