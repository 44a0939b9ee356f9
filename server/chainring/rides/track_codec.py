"""The stored form of a track: a version byte, then zlib-compressed columns of float64.

Bytes of equal significance are stored together (the shuffle filter of HDF5 and Blosc). The high
bytes of neighbouring samples are alike, so this compresses well and loses nothing.
"""

import zlib

import numpy as np

from chainring.rides.metrics import Track

FORMAT_VERSION = 1
VALUE_COLUMNS = ("lat", "lon", "alt_m", "speed_ms", "hr", "cadence", "power_w")
COLUMNS = ("time_s", *VALUE_COLUMNS)
VALUE_TYPE = np.dtype("<f8")
# A track is compressed again after each batch, so speed matters more than the last percent.
COMPRESSION_LEVEL = 1


def encode_track(track: Track) -> bytes:
    columns = np.array([getattr(track, name) for name in COLUMNS], VALUE_TYPE)
    shuffled = columns.reshape(-1).view(np.uint8).reshape(-1, VALUE_TYPE.itemsize).T
    return bytes([FORMAT_VERSION]) + zlib.compress(shuffled.tobytes(), COMPRESSION_LEVEL)


def decode_track(data: bytes) -> Track:
    if data[0] != FORMAT_VERSION:
        raise ValueError(f"Track format version must be {FORMAT_VERSION}, got {data[0]}")
    shuffled = np.frombuffer(zlib.decompress(data[1:]), np.uint8).reshape(VALUE_TYPE.itemsize, -1)
    columns = shuffled.T.flatten().view(VALUE_TYPE).reshape(len(COLUMNS), -1)
    return Track(**dict(zip(COLUMNS, columns, strict=True)))
