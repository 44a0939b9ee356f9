"""Draws the frames, and encodes them as H.264 in an MP4 file."""

from collections.abc import Callable, Iterator
from pathlib import Path

import av
import cv2
import numpy as np

from chainring.sharing.flyover.camera import DURATION_S, FRAME_RATE, plan_shots
from chainring.sharing.flyover.canvas import HEIGHT_PX, WIDTH_PX, Image
from chainring.sharing.flyover.captions import Captions
from chainring.sharing.flyover.ground import Ground, draw_figure_scrim
from chainring.sharing.flyover.landmarks import draw_landmarks, select_landmarks
from chainring.sharing.flyover.map_texture import TileReader, draw_map_texture
from chainring.sharing.flyover.overlay import Overlay
from chainring.sharing.flyover.ribbon import draw_markers, draw_ribbon
from chainring.sharing.flyover.route import Route

ENCODER_OPTIONS = {
    "preset": "veryfast",
    "crf": "21",
    # B-frames would keep more frames in memory, and take longer.
    "bf": "0",
    "rc-lookahead": "4",
    # At most 15 s × 3.7 Mbit/s plus one buffer, which is 7.4 MB.
    "maxrate": "3700k",
    "bufsize": "3700k",
    # OpenCV converts with the BT.601 matrix, and players assume BT.709 for an untagged HD clip.
    "x264-params": "colormatrix=smpte170m:colorprim=bt709:transfer=bt709",
}
ENCODER_THREAD_COUNT = 2


def render_clip(
    output_path: Path,
    route: Route,
    captions: Captions,
    read_tiles: TileReader,
    report_progress: Callable[[float], None],
) -> None:
    """`report_progress` gets a fraction after each second of video."""
    # The encoder occupies the second core, on which OpenCV's idle threads would spin.
    cv2.setNumThreads(1)
    # faststart puts the index first, so that the clip plays while it downloads.
    with av.open(str(output_path), "w", "mp4", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options=ENCODER_OPTIONS)
        codec = stream.codec_context
        codec.width, codec.height, codec.pix_fmt = WIDTH_PX, HEIGHT_PX, "yuv420p"
        codec.thread_type = "FRAME"
        codec.thread_count = ENCODER_THREAD_COUNT
        for index, frame in enumerate(draw_frames(route, captions, read_tiles)):
            planes = np.asarray(cv2.cvtColor(frame, cv2.COLOR_RGB2YUV_I420), np.uint8)
            container.mux(stream.encode(av.VideoFrame.from_ndarray(planes, format="yuv420p")))
            if index % FRAME_RATE == 0:
                report_progress((index + 1) / FRAME_RATE / DURATION_S)
        container.mux(stream.encode())


def draw_frames(route: Route, captions: Captions, read_tiles: TileReader) -> Iterator[Image]:
    """Yield RGB frames. Each one overwrites the last."""
    texture = draw_map_texture(route, read_tiles)
    ground = Ground(texture)
    landmarks = select_landmarks(route, texture.places, captions)
    overlay = Overlay(route, captions, has_map_credit=texture.has_tiles)
    frame = np.empty((HEIGHT_PX, WIDTH_PX, 3), np.uint8)
    for shot in plan_shots(route):
        ground.draw_layer(frame, shot.camera)
        draw_ribbon(frame, route, shot)
        draw_markers(frame, route, shot)
        draw_landmarks(frame, landmarks, shot)
        draw_figure_scrim(frame)
        overlay.draw_layer(frame, shot)
        yield frame
