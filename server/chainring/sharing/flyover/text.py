"""Text as masks, in the app's typeface."""

import unicodedata
from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
import PIL.Image
from PIL import ImageDraw, ImageFont

from chainring.sharing.flyover.canvas import Image

ASSET_DIRECTORY = Path(__file__).with_name("assets")
# No font maps this code point, so it selects the glyph of missing characters.
NONCHARACTER = "\uffff"


class TextStyle(NamedTuple):
    weight: str
    size_px: int


@cache
def _load_font(style: TextStyle) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(ASSET_DIRECTORY / f"Poppins-{style.weight}.ttf", style.size_px)


@lru_cache(maxsize=128)
def render_text(text: str, style: TextStyle) -> Image:
    """Return a mask of one line, whose baseline is `style.size_px` from the top."""
    font = _load_font(style)
    mask = PIL.Image.new("L", (round(font.getlength(text)) + 2, round(style.size_px * 1.4)))
    ImageDraw.Draw(mask).text((0, style.size_px), text, 255, font, anchor="ls")
    return np.asarray(mask)


def remove_missing_glyphs(text: str, style: TextStyle) -> str:
    """Drop the characters that the font would draw as boxes, such as emoji."""
    missing_glyph = render_text(NONCHARACTER, style)
    words = (
        "".join(
            character
            for character in word
            if not np.array_equal(render_text(character, style), missing_glyph)
        )
        for word in unicodedata.normalize("NFC", text).split()
    )
    return " ".join(filter(None, words))


def wrap_text(text: str, style: TextStyle, width_px: int, max_line_count: int) -> list[str]:
    """Break `text` at spaces where possible, and end it with an ellipsis if it does not fit."""
    font = _load_font(style)
    lines: list[str] = []
    while font.getlength(text) > width_px:
        length = max(
            end for end in range(len(text)) if font.getlength(f"{text[:end]}…") <= width_px
        )
        if len(lines) == max_line_count - 1:
            return [*lines, f"{text[:length].rstrip()}…"]
        line = text[: length + 1].rpartition(" ")[0] or text[:length]
        lines.append(line)
        text = text[len(line) :].lstrip()
    return [*lines, text]
