"""The geometry of recognised text. Points are complex numbers, with y growing downward."""

import cmath
import statistics
from collections.abc import Iterator
from dataclasses import dataclass, replace

MIN_DIRECTED_ASPECT_RATIO = 3
# On a curved or tilted label, a row does not go on in the direction in which it starts.
SLOPE_FACTORS = (1, 0.4)


@dataclass(frozen=True)
class TextBox:
    text: str
    corners: tuple[complex, ...]
    """Four, clockwise from the image's top left."""

    @property
    def center(self) -> complex:
        return sum(self.corners) / 4

    @property
    def sides(self) -> tuple[complex, complex]:
        """The top side and the left side."""
        return self.corners[1] - self.corners[0], self.corners[3] - self.corners[0]


@dataclass(frozen=True)
class Line:
    """A text box, turned so that the text runs along x."""

    text: str
    center: complex
    width: float
    height: float
    slope: float

    def get_x(self, character_index: float) -> float:
        return self.center.real + self.width * (character_index / len(self.text) - 0.5)

    def calculate_row_offset(self, other: "Line") -> float:
        """Return how far `other` lies below this line's extension, in line heights."""
        distance = other.center - self.center
        return (distance.imag - self.slope * distance.real) / ((self.height + other.height) / 2)


def create_layouts(boxes: list[TextBox]) -> Iterator[list[Line]]:
    """Yield the lines from top to bottom, for each way up and each of `SLOPE_FACTORS`."""
    sides = [box.sides for box in boxes if len(box.text) > 3]
    if not sides:
        return
    is_sideways = sum(abs(down) - abs(across) for across, down in sides) > 0
    directions = [down if is_sideways else across for across, down in sides]
    angle = statistics.median(map(cmath.phase, directions))
    for turn in (0, cmath.pi):
        rotation = cmath.rect(1, turn - angle)
        lines = [_create_line(box, rotation, is_sideways) for box in boxes if box.text]
        lines.sort(key=lambda line: line.center.imag)
        for factor in SLOPE_FACTORS:
            yield [replace(line, slope=line.slope * factor) for line in lines]


def _create_line(box: TextBox, rotation: complex, is_sideways: bool) -> Line:
    along, across = box.sides[:: -1 if is_sideways else 1]
    direction = along * rotation
    # The corners of a short box say little about its direction.
    is_directed = abs(along) > MIN_DIRECTED_ASPECT_RATIO * abs(across) and direction.real
    slope = direction.imag / direction.real if is_directed else 0
    return Line(box.text, box.center * rotation, abs(along), max(abs(across), 1), slope)
