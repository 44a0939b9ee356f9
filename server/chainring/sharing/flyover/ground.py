"""Projects the map texture into a frame, under haze and a sky."""

import math
from functools import lru_cache

import cv2
import numpy as np

from chainring.rides.metrics import FloatArray
from chainring.sharing.flyover.camera import CENTER_PX, FOCAL_LENGTH_PX, Camera
from chainring.sharing.flyover.canvas import (
    HEIGHT_PX,
    LAND,
    NIGHT,
    WIDTH_PX,
    Image,
    calculate_easing,
    create_solid_image,
)
from chainring.sharing.flyover.map_texture import SIZE_PX, MapTexture

MIPMAP_COUNT = 4
# Ground depths, as multiples of the depth at the centre of the frame.
HAZE_DEPTHS = (1.1, 5.5)
HORIZON_COLOR = (22, 98, 188)
ZENITH_COLOR = (30, 34, 112)
SKY_HEIGHT_PX = 230
FIGURE_SCRIM_ROWS = (880, 1090)
FIGURE_SCRIM_OPACITY = 0.86

ROWS = np.arange(HEIGHT_PX, dtype=float)


class Ground:
    def __init__(self, texture: MapTexture) -> None:
        self.meters_per_texel = texture.meters_per_texel
        self.mipmaps = [texture.image]
        while len(self.mipmaps) < MIPMAP_COUNT:
            self.mipmaps.append(cv2.pyrDown(self.mipmaps[-1]))

    def draw_layer(self, frame: Image, camera: Camera) -> None:
        """Overwrite the whole of `frame`."""
        # Each row has one depth, so each mipmap fills a band of rows.
        frame_to_ground = np.linalg.inv(camera.matrix[:, [0, 1, 3]])
        inverse_depths = np.maximum(frame_to_ground[2, 1] * ROWS + frame_to_ground[2, 2], 1e-9)
        texels_per_pixel = 1 / (inverse_depths * FOCAL_LENGTH_PX * self.meters_per_texel)
        levels = np.clip(np.floor(np.log2(texels_per_pixel) + 0.3), 0, MIPMAP_COUNT)
        sky_height_px = int(np.count_nonzero(levels == MIPMAP_COUNT))
        frame[:sky_height_px] = create_solid_image(sky_height_px, WIDTH_PX, LAND)
        for level, mipmap in enumerate(self.mipmaps):
            rows = np.flatnonzero(levels == level)
            if len(rows) == 0:
                continue
            scale, center = 1 / self.meters_per_texel / 2**level, SIZE_PX / 2 / 2**level
            ground_to_mipmap = np.array([(scale, 0, center), (0, -scale, center), (0, 0, 1)])
            band_to_frame = np.array([(1, 0, 0), (0, 1, rows[0]), (0, 0, 1)])
            cv2.warpPerspective(
                mipmap,
                ground_to_mipmap @ frame_to_ground @ band_to_frame * camera.distance_m,
                (WIDTH_PX, len(rows)),
                dst=frame[rows[0] : rows[-1] + 1],
                flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
                borderValue=LAND,
            )
        _apply_veil(frame, _create_haze(camera.pitch_rad))


def draw_figure_scrim(frame: Image) -> None:
    """Darken the bottom of the frame, so that the figures are legible over the route."""
    _apply_veil(frame[FIGURE_SCRIM_ROWS[0] :], _create_figure_scrim())


def _apply_veil(image: Image, veil: tuple[Image, Image]) -> None:
    transmission, light = veil
    cv2.multiply(image, transmission, dst=image, scale=1 / 255)
    cv2.add(image, light, dst=image)


def _create_veil(colors: FloatArray, opacities: FloatArray) -> tuple[Image, Image]:
    """Return the transmission and the premultiplied light of one colour and opacity a row."""
    return _stretch_rows(np.outer(255 * (1 - opacities), (1, 1, 1))), _stretch_rows(
        colors * opacities[:, None]
    )


def _stretch_rows(colors: FloatArray) -> Image:
    channels = colors.round().astype(np.uint8).T
    image: Image = cv2.merge(
        [np.repeat(channel[:, None], WIDTH_PX, axis=1) for channel in channels]
    )
    return image


@lru_cache(maxsize=1)
def _create_haze(pitch_rad: float) -> tuple[Image, Image]:
    horizon_offset_px = FOCAL_LENGTH_PX * math.tan(pitch_rad)
    rows_below_horizon = ROWS - (CENTER_PX[1] - horizon_offset_px)
    depths = horizon_offset_px / np.maximum(rows_below_horizon, 1)
    haze_top_row = horizon_offset_px / HAZE_DEPTHS[1]
    sky_weights = calculate_easing(
        -rows_below_horizon, -haze_top_row, SKY_HEIGHT_PX - haze_top_row
    )[:, None]
    colors = np.multiply(HORIZON_COLOR, 1 - sky_weights) + np.multiply(ZENITH_COLOR, sky_weights)
    return _create_veil(colors, calculate_easing(np.log(depths), *np.log(HAZE_DEPTHS)))


@lru_cache(maxsize=1)
def _create_figure_scrim() -> tuple[Image, Image]:
    opacities = FIGURE_SCRIM_OPACITY * calculate_easing(
        ROWS[FIGURE_SCRIM_ROWS[0] :], *FIGURE_SCRIM_ROWS
    )
    return _create_veil(np.array(NIGHT, float), opacities)
