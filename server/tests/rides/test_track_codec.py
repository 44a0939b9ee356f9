import zlib

import numpy as np
import pytest

from chainring.rides.metrics import Track
from chainring.rides.track_codec import COLUMNS, decode_track, encode_track


@pytest.mark.parametrize("point_count", [0, 1, 100])
def test_round_trip_is_lossless(point_count):
    values = np.random.default_rng(1).uniform(-90, 90, point_count)
    track = Track.from_columns(np.arange(point_count) + 0.123, lat=values, lon=-values)

    decoded_track = decode_track(encode_track(track))

    for name in COLUMNS:
        np.testing.assert_array_equal(getattr(decoded_track, name), getattr(track, name))


def test_version_1_stays_readable():
    # One point: 2.0 (0x4000000000000000) in time_s, and 0.0 in the other seven columns.
    data = b"\x01" + zlib.compress(bytes(56) + b"\x40" + bytes(7))

    track = decode_track(data)

    assert (track.time_s.tolist(), track.power_w.tolist()) == ([2.0], [0.0])


def test_unknown_version_is_refused():
    with pytest.raises(ValueError, match="got 2"):
        decode_track(b"\x02")
