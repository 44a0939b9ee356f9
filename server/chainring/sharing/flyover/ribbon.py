"""The route in a frame: a glowing line at its elevation, over a curtain down to the ground."""

from itertools import pairwise

import cv2
import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray
from chainring.sharing.flyover import canvas
from chainring.sharing.flyover.camera import Camera, Shot
from chainring.sharing.flyover.canvas import HEIGHT_PX, WIDTH_PX, Image, draw_disc, draw_lines
from chainring.sharing.flyover.route import Route, split_lines

# Points nearer than this multiple of the target's depth are below the frame or behind the camera.
MIN_DEPTH = 0.2
# The glow is blurred, so it is drawn at a fraction of the frame's size.
GLOW_DIVISOR = 2
GLOW_COLOR = (255, 104, 10)
# Each band reaches from the line to this fraction of the way down, with this intensity.
CURTAIN_BANDS = ((1.0, 40), (0.75, 54), (0.55, 70), (0.38, 88), (0.24, 108), (0.12, 130))
CURTAIN_POINT_STEP = 3
FOOT_INTENSITY = 90
PULSE_PERIOD_S = 1.0

GLOW_PALETTE = (np.arange(256)[:, None, None] / 255 * GLOW_COLOR).astype(np.uint8)


def draw_ribbon(frame: Image, route: Route, shot: Shot) -> None:
    index = route.find_step_index(shot.progress)
    rider = route.interpolate_values(route.points, shot.progress)
    ridden_points = np.vstack((route.points[: index + 1], rider))
    ridden_lines = _project_lines(shot.camera, ridden_points, route.is_joined[: index + 1])
    lines_ahead = _project_lines(shot.camera, route.points[index:], route.is_joined[index:])
    draw_lines(frame, (line[:, :2] for line in lines_ahead), canvas.ROUTE_AHEAD, 2)
    _draw_glow(frame, ridden_lines)
    draw_lines(frame, (line[:, :2] for line in ridden_lines), canvas.ROUTE, 6)
    draw_lines(frame, (line[:, :2] for line in ridden_lines), canvas.ROUTE_CORE, 2)


def draw_markers(frame: Image, route: Route, shot: Shot) -> None:
    points = np.vstack((route.points[0], route.interpolate_values(route.points, shot.progress)))
    (start_px, rider_px), (start_depth, _) = shot.camera.project_points(points)
    if start_depth > MIN_DEPTH:
        draw_disc(frame, start_px, 10, canvas.WHITE)
        draw_disc(frame, start_px, 6.5, canvas.START)
    if route.is_joined[route.find_step_index(shot.progress)]:
        _draw_rider(frame, rider_px, shot.time_s)


def _project_lines(
    camera: Camera, points: FloatArray, is_joined: NDArray[np.bool_]
) -> list[FloatArray]:
    """Return lines whose rows are a point's pixel and the pixel of the ground below it."""
    pixels, depths = camera.project_points(points)
    ground_pixels, _ = camera.project_points(points * (1, 1, 0))
    is_in_front = depths > MIN_DEPTH
    return split_lines(
        np.hstack((pixels, ground_pixels)), is_joined & is_in_front[:-1] & is_in_front[1:]
    )


def _draw_glow(frame: Image, ridden_lines: list[FloatArray]) -> None:
    glow: Image = np.zeros((HEIGHT_PX // GLOW_DIVISOR, WIDTH_PX // GLOW_DIVISOR), np.uint8)
    lines = [
        np.vstack((line[:-1:CURTAIN_POINT_STEP], line[-1])) / GLOW_DIVISOR for line in ridden_lines
    ]
    _draw_curtain(glow, lines)
    halo: Image = np.zeros_like(glow)
    draw_lines(halo, (line[:, 2:] for line in lines), FOOT_INTENSITY, 1)
    draw_lines(halo, (line[:, :2] for line in lines), 255, 5)
    glow = cv2.max(cv2.blur(glow, (3, 5)), cv2.stackBlur(halo, (13, 13)))
    light = cv2.resize(cv2.applyColorMap(glow, GLOW_PALETTE), (WIDTH_PX, HEIGHT_PX))
    cv2.add(frame, light, dst=frame)


def _draw_curtain(glow: Image, lines: list[FloatArray]) -> None:
    """OpenCV fills by the even-odd rule, so the curtain is split wherever it folds over itself."""
    for line in lines:
        fold_indices = np.flatnonzero(np.diff(np.diff(line[:, 0]) > 0)) + 1
        panel_ranges = list(pairwise([0, *fold_indices.tolist(), len(line) - 1]))
        top, ground = line[:, :2], line[:, 2:]
        top_edge = canvas.convert_to_fixed_point(top)
        for depth_fraction, intensity in CURTAIN_BANDS:
            bottom_edge = canvas.convert_to_fixed_point(top + (ground - top) * depth_fraction)
            for start, end in panel_ranges:
                outline = np.concatenate(
                    (top_edge[start : end + 1], bottom_edge[start : end + 1][::-1])
                )
                cv2.fillPoly(glow, [outline], intensity, shift=canvas.FRACTION_BIT_COUNT)


def _draw_rider(frame: Image, center_px: FloatArray, time_s: float) -> None:
    phase = time_s / PULSE_PERIOD_S % 1
    pulse = np.zeros((96, 96), np.uint8)
    corner_px = np.floor(center_px) - 48
    draw_disc(pulse, center_px - corner_px, 16 + 28 * phase, 255)
    canvas.draw_mask(frame, pulse, corner_px[0], corner_px[1], canvas.WHITE, 0.45 * (1 - phase))
    draw_disc(frame, center_px, 14, canvas.WHITE)
    draw_disc(frame, center_px, 9, canvas.ROUTE)
