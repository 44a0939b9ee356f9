"""Labels that stand in the scene: the places along the route, and its highest point."""

from typing import NamedTuple

import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.sharing.flyover import canvas
from chainring.sharing.flyover.camera import Shot
from chainring.sharing.flyover.canvas import Color, Image, calculate_easing
from chainring.sharing.flyover.captions import Captions
from chainring.sharing.flyover.map_texture import Place
from chainring.sharing.flyover.route import Route
from chainring.sharing.flyover.text import TextStyle, remove_missing_glyphs, render_text

STYLE = TextStyle("Medium", 23)
PLACE_KINDS = ("city", "town", "village", "hamlet")
MAX_PLACE_COUNT = 9
# Fractions of the route's extent.
MAX_PLACE_DISTANCE = 0.25
MIN_LANDMARK_SPACING = 0.2
MIN_SUMMIT_RELIEF_M = 60
STEM_HEIGHT_PX = 30
# Labels fade out towards the title and the figures.
TOP_FADE_ROWS = (350, 410)
BOTTOM_FADE_ROWS = (950, 1010)


class Landmark(NamedTuple):
    text: str
    point: FloatArray
    color: Color
    progress: float
    """The label appears once the rider has come this far."""


def select_landmarks(route: Route, places: list[Place], captions: Captions) -> list[Landmark]:
    landmarks = []
    if route.alt_m is not None and np.ptp(route.alt_m) >= MIN_SUMMIT_RELIEF_M:
        index = int(route.alt_m.argmax())
        text = " ".join(captions.format_elevation(route.alt_m[index]))
        landmarks.append(
            Landmark(text, route.points[index], canvas.ROUTE_CORE, route.progress[index])
        )

    def calculate_distance(place: Place, points: FloatArray) -> float:
        distances_m = np.linalg.norm(points[:, :2] - place.position_m, axis=1)
        return float(distances_m.min(initial=np.inf)) / route.extent_m

    ranked_places = sorted(
        (PLACE_KINDS.index(place.kind), distance, index)
        for index, place in enumerate(places)
        if (distance := calculate_distance(place, route.points)) < MAX_PLACE_DISTANCE
    )
    for *_, index in ranked_places:
        place = places[index]
        labelled_points = np.reshape([landmark.point for landmark in landmarks], (-1, 3))
        if (
            len(landmarks) < MAX_PLACE_COUNT
            and calculate_distance(place, labelled_points) > MIN_LANDMARK_SPACING
            and remove_missing_glyphs(place.name, STYLE) == place.name
        ):
            landmarks.append(Landmark(place.name, np.append(place.position_m, 0), canvas.WHITE, -1))
    return landmarks


def draw_landmarks(frame: Image, landmarks: list[Landmark], shot: Shot) -> None:
    for landmark in landmarks:
        [(x, y)], [depth] = shot.camera.project_points(landmark.point[None])
        opacity = float(
            (calculate_easing(y, *TOP_FADE_ROWS) - calculate_easing(y, *BOTTOM_FADE_ROWS))
            * calculate_easing(shot.progress, landmark.progress - 0.02, landmark.progress)
        )
        if depth <= 0 or opacity <= 0:
            continue
        mask = render_text(landmark.text, STYLE)
        height_px, width_px = mask.shape
        left, top = x - width_px / 2, y - STEM_HEIGHT_PX - height_px - 4
        canvas.draw_mask(
            frame,
            _create_plate(width_px, height_px),
            left - 14,
            top - 3,
            canvas.NIGHT,
            0.7 * opacity,
        )
        canvas.draw_mask(frame, mask, left, top + 1, landmark.color, opacity)
        stem = np.full((STEM_HEIGHT_PX, 2), 170, np.uint8)
        canvas.draw_mask(frame, stem, x - 1, y - STEM_HEIGHT_PX, landmark.color, opacity)


def _create_plate(text_width_px: int, text_height_px: int) -> Image:
    plate = np.zeros((text_height_px + 8, text_width_px + 28), np.uint8)
    radius_px = plate.shape[0] / 2
    axis = np.array([(radius_px, radius_px), (plate.shape[1] - radius_px, radius_px)]) - 0.5
    canvas.draw_lines(plate, [axis], 255, plate.shape[0] - 3)
    return plate
