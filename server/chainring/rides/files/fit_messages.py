"""Decoding of a FIT file's bytes to messages."""

from collections import defaultdict
from struct import Struct
from typing import Any

import fitfast
from fastcrc import crc16

from chainring.rides.files.errors import RideFileError
from chainring.rides.files.limits import MAX_FIT_BYTES, check_size

type Message = dict[Any, Any]

# The header's size, the size of the messages, and the header's checksum if it has 14 bytes.
HEADER = Struct("<B3xI4xH")
CHECKSUM_SIZE = 2


def is_fit(data: bytes) -> bool:
    return data[8:12] == b".FIT"


def decode_messages(data: bytes) -> dict[str, list[Message]]:
    """Return the messages by type. Times are Unix times, and positions are in semicircles."""
    check_size(len(data), MAX_FIT_BYTES, "This FIT file")
    try:
        return defaultdict(list, fitfast.parse(_adapt_checksums(data)))
    except BaseException as error:
        # The decoder panics on some invalid definitions. PyO3 raises that as a BaseException
        # whose class cannot be imported.
        is_panic = type(error).__name__ == "PanicException"
        if not (is_panic or isinstance(error, fitfast.FitDecodeError)):
            raise
        raise RideFileError(
            "damaged", "This FIT file is damaged or cut off. Export it again."
        ) from error


def _adapt_checksums(data: bytes) -> bytearray:
    """Replace each correct file checksum with the one that fitfast 0.1.0 expects.

    It leaves a 14-byte header out of the file's checksum. That changes the result only if the
    header's own checksum is 0, which older devices write. Several files can be chained.
    """
    adapted_data = bytearray(data)
    start = 0
    while start + HEADER.size <= len(data) and is_fit(data[start : start + HEADER.size]):
        header_size, messages_size, header_checksum = HEADER.unpack_from(data, start)
        checksum_start = start + header_size + messages_size
        end = checksum_start + CHECKSUM_SIZE
        # The CRC of bytes that end with their correct CRC is 0.
        if (header_size, header_checksum) == (HEADER.size, 0) and crc16.arc(data[start:end]) == 0:
            checksum = crc16.arc(data[start + header_size : checksum_start])
            adapted_data[checksum_start:end] = checksum.to_bytes(CHECKSUM_SIZE, "little")
        start = end
    return adapted_data
