"""The words and figures of a clip, in the rider's units."""

from dataclasses import dataclass
from datetime import date

from chainring.rides.metrics import FloatArray

METERS_PER_MILE = 1609.344
METERS_PER_FOOT = 0.3048


@dataclass(frozen=True)
class Captions:
    title: str
    date: date
    distance_m: float
    ascent_m: float | None
    """None for a ride without altitude."""
    duration_s: int
    is_imperial: bool

    def format_date(self) -> str:
        return f"{self.date:%A} {self.date.day} {self.date:%B %Y}"

    def format_elevation(self, elevation_m: float) -> tuple[str, str]:
        if self.is_imperial:
            return f"{elevation_m / METERS_PER_FOOT:,.0f}", "ft"
        return f"{elevation_m:,.0f}", "m"

    def format_figures(self, fractions: FloatArray) -> list[tuple[str, str]]:
        """Return each figure's value and label at a row of `Route.figure_fractions`."""
        distance_fraction, ascent_fraction, time_fraction = fractions
        unit_m, unit_name = (METERS_PER_MILE, "miles") if self.is_imperial else (1000, "kilometres")
        figures = [
            (f"{self.distance_m * distance_fraction / unit_m:,.1f}", unit_name),
            (_format_timer(round(self.duration_s * time_fraction)), "time"),
        ]
        if self.ascent_m is not None:
            value, unit = self.format_elevation(self.ascent_m * ascent_fraction)
            figures.append((value, f"{unit} climbed"))
        return figures


def _format_timer(duration_s: int) -> str:
    hours, minutes, seconds = duration_s // 3600, duration_s // 60 % 60, duration_s % 60
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"
