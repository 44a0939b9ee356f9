from io import BytesIO
from itertools import pairwise

import av
import numpy as np
import pytest

from chainring.sharing.flyover.captions import Captions
from chainring.sharing.flyover.text import TextStyle, remove_missing_glyphs, render_text, wrap_text
from tests.support.rides import START, add_ride

STYLE = TextStyle("SemiBold", 48)


def test_clip_is_15_s_of_changing_720_by_1280_h264(client, run_tasks):
    ride_id = add_ride(client, duration_s=600, alt_m=np.linspace(450, 700, 601))
    client.put(f"/rides/{ride_id}/flyover", json={})
    run_tasks()

    data = client.get(f"/media/{client.get(f'/rides/{ride_id}/flyover').json['mediaId']}").data
    with av.open(BytesIO(data)) as container:
        [stream] = container.streams
        lumas = [
            frame.to_ndarray()[:1280:16, ::16].astype(int) for frame in container.decode(stream)
        ]

        codec = stream.codec_context
        assert (codec.name, codec.width, codec.height) == ("h264", 720, 1280)
        assert (len(lumas), stream.average_rate, container.duration) == (450, 30, 15 * av.time_base)
    assert all(np.abs(second - first).mean() > 0.1 for first, second in pairwise(lumas[::15]))
    assert len(data) < 8_000_000


@pytest.mark.parametrize(
    ("is_imperial", "ascent_m", "expected_figures"),
    [
        (False, 2400, [("50.0", "kilometres"), ("2:01:05", "time"), ("1,200", "m climbed")]),
        (True, 2400, [("31.1", "miles"), ("2:01:05", "time"), ("3,937", "ft climbed")]),
        (False, None, [("50.0", "kilometres"), ("2:01:05", "time")]),
    ],
)
def test_figures_at_half_way(is_imperial, ascent_m, expected_figures):
    captions = Captions("Ride", START.date(), 100_000, ascent_m, 14_530, is_imperial)

    assert captions.format_figures(np.full(3, 0.5)) == expected_figures


def test_title_loses_only_the_characters_without_a_glyph():
    assert remove_missing_glyphs("Zürich 🚴 café\nride", STYLE) == "Zürich café ride"


@pytest.mark.parametrize("title", ["Very long ride " * 13, "W" * 200])
def test_long_title_is_cut_to_two_lines(title):
    lines = wrap_text(title, STYLE, 600, max_line_count=2)

    assert [render_text(line, STYLE).shape[1] <= 602 for line in lines] == [True, True]
    assert lines[1].endswith("…")
