import numpy as np
import polyline
from hypothesis import given
from hypothesis import strategies as st

from chainring.rides.polylines import encode_line
from chainring.routing.geometry import decode_line

LINES = st.lists(
    st.tuples(st.integers(-9_000_000, 9_000_000), st.integers(-18_000_000, 18_000_000)), min_size=1
).map(lambda points: np.array(points) / 1e5)


@given(LINES)
def test_encoding_equals_the_reference_library(line):
    assert encode_line(line) == polyline.encode(line.tolist())


@given(LINES)
def test_decoding_restores_the_line(line):
    np.testing.assert_allclose(decode_line(encode_line(line)), line, atol=1e-9)
