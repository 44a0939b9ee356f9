"""What lies flat on the frame: the brand, the title, the profile and the running figures."""

import numpy as np
import PIL.Image

from chainring.sharing.flyover import canvas
from chainring.sharing.flyover.camera import Shot
from chainring.sharing.flyover.canvas import WIDTH_PX, Image, draw_mask
from chainring.sharing.flyover.captions import Captions
from chainring.sharing.flyover.route import Route, calculate_relief
from chainring.sharing.flyover.text import (
    ASSET_DIRECTORY,
    TextStyle,
    remove_missing_glyphs,
    render_text,
    wrap_text,
)

MARGIN_PX = 56
CONTENT_WIDTH_PX = WIDTH_PX - 2 * MARGIN_PX
# Story viewers cover about the top and bottom 100 pixels with their own controls.
BRAND_TOP_PX = 100
TITLE_TOP_PX = 168
PROFILE_TOP_PX = 984
PROFILE_HEIGHT_PX = 72
FIGURE_TOP_PX = 1070
LABEL_TOP_PX = 1140
CREDIT_TOP_PX = 1216
TITLE_LINE_HEIGHT_PX = 56

BRAND_STYLE = TextStyle("SemiBold", 28)
TITLE_STYLE = TextStyle("SemiBold", 48)
DATE_STYLE = TextStyle("Medium", 26)
FIGURE_STYLE = TextStyle("SemiBold", 56)
LABEL_STYLE = TextStyle("Medium", 22)
CREDIT_STYLE = TextStyle("Medium", 16)
DEFAULT_TITLE = "Ride"
MAP_CREDIT = "© OpenStreetMap contributors"


class Overlay:
    def __init__(self, route: Route, captions: Captions, *, has_map_credit: bool) -> None:
        self.route = route
        self.captions = captions
        self.has_map_credit = has_map_credit
        title = remove_missing_glyphs(captions.title, TITLE_STYLE)
        is_legible = any(map(str.isalnum, title))
        self.title_lines = wrap_text(
            title if is_legible else DEFAULT_TITLE, TITLE_STYLE, CONTENT_WIDTH_PX, max_line_count=2
        )
        self.mark = np.asarray(PIL.Image.open(ASSET_DIRECTORY / "mark.png"))
        self.profile = _render_profile(route)
        self.figure_lefts_px = _space_figures(captions)

    def draw_layer(self, frame: Image, shot: Shot) -> None:
        draw_mask(frame, self.mark, MARGIN_PX, BRAND_TOP_PX, canvas.WHITE)
        brand = render_text("Chainring", BRAND_STYLE)
        draw_mask(frame, brand, MARGIN_PX + self.mark.shape[1] + 12, BRAND_TOP_PX + 4, canvas.WHITE)
        self._draw_title(frame)
        self._draw_profile(frame, shot.progress)
        self._draw_figures(frame, shot.progress)
        if self.has_map_credit:
            credit = render_text(MAP_CREDIT, CREDIT_STYLE)
            draw_mask(frame, credit, MARGIN_PX, CREDIT_TOP_PX, canvas.MUTED_TEXT, 0.7)

    def _draw_title(self, frame: Image) -> None:
        top_px = TITLE_TOP_PX
        for line in self.title_lines:
            draw_mask(frame, render_text(line, TITLE_STYLE), MARGIN_PX, top_px, canvas.WHITE)
            top_px += TITLE_LINE_HEIGHT_PX
        date = render_text(self.captions.format_date(), DATE_STYLE)
        draw_mask(frame, date, MARGIN_PX, top_px + 10, canvas.WHITE, 0.85)

    def _draw_profile(self, frame: Image, progress: float) -> None:
        ridden_width_px = round(progress * CONTENT_WIDTH_PX)
        ridden, ahead = np.hsplit(self.profile, [ridden_width_px])
        draw_mask(frame, ridden, MARGIN_PX, PROFILE_TOP_PX, canvas.ROUTE)
        draw_mask(
            frame, ahead, MARGIN_PX + ridden_width_px, PROFILE_TOP_PX, canvas.ROUTE_AHEAD, 0.4
        )

    def _draw_figures(self, frame: Image, progress: float) -> None:
        fractions = self.route.interpolate_values(self.route.figure_fractions, progress)
        figures = self.captions.format_figures(fractions)
        for (value, label), left_px in zip(figures, self.figure_lefts_px, strict=True):
            draw_mask(frame, render_text(value, FIGURE_STYLE), left_px, FIGURE_TOP_PX, canvas.WHITE)
            draw_mask(
                frame, render_text(label, LABEL_STYLE), left_px, LABEL_TOP_PX, canvas.MUTED_TEXT
            )


def _space_figures(captions: Captions) -> list[float]:
    """Return each figure's left edge, which leaves equal gaps between the final values."""
    widths_px = [
        max(render_text(value, FIGURE_STYLE).shape[1], render_text(label, LABEL_STYLE).shape[1])
        for value, label in captions.format_figures(np.ones(3))
    ]
    gap_px = (CONTENT_WIDTH_PX - sum(widths_px)) / 2
    return [MARGIN_PX + sum(widths_px[:index]) + index * gap_px for index in range(len(widths_px))]


def _render_profile(route: Route) -> Image:
    """Return the mask of the elevation profile. Without altitude it is a progress bar."""
    mask = np.zeros((PROFILE_HEIGHT_PX, CONTENT_WIDTH_PX), np.uint8)
    x = route.progress * CONTENT_WIDTH_PX
    bottom = PROFILE_HEIGHT_PX - 4
    if route.alt_m is None:
        canvas.draw_lines(mask, [np.array([(3, bottom), (x[-1] - 4, bottom)])], 255, 5)
        return mask
    line = np.column_stack((x, bottom - 8 - calculate_relief(route.alt_m) * (bottom - 12)))
    canvas.fill_polygon(mask, [np.vstack((line, (x[-1], bottom + 4), (0, bottom + 4)))], 255)
    mask = (mask * np.linspace(0.6, 0.12, PROFILE_HEIGHT_PX)[:, None]).astype(np.uint8)
    canvas.draw_lines(mask, [line], 255, 2)
    return mask
