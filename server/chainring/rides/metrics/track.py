"""The inputs of the ride calculations."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from typing import Literal, Self

import numpy as np
from numpy.typing import NDArray

type FloatArray = NDArray[np.float64]
type Column = Sequence[float | None] | FloatArray

AltitudeSource = Literal["gps", "barometric"]
EventType = Literal["pause", "resume", "lap", "step"]
PowerSource = Literal["measured", "estimated"]


@dataclass(frozen=True)
class RiderProfile:
    weight_kg: float
    bike_kg: float
    cda: float
    crr: float
    ftp_w: float
    max_hr: float


@dataclass(frozen=True)
class RideEvent:
    type: EventType
    time_s: float
    step_index: int | None = None


@dataclass(frozen=True, eq=False)
class Track:
    """Recorded points as columns. time_s is increasing Unix time; NaN marks a missing value."""

    time_s: FloatArray
    lat: FloatArray
    lon: FloatArray
    alt_m: FloatArray
    speed_ms: FloatArray
    hr: FloatArray
    cadence: FloatArray
    power_w: FloatArray

    @classmethod
    def from_columns(cls, time_s: Column, **columns: Column) -> Self:
        """Sort points by time and merge those with equal times, keeping the last known value.

        None and omitted columns become NaN.
        """
        unique_time_s, row_indices = np.unique(np.asarray(time_s, float), return_inverse=True)
        merged = {field.name: np.full(len(unique_time_s), np.nan) for field in fields(cls)}
        for name, column in columns.items():
            values = np.asarray(column, float)
            is_known = np.isfinite(values)
            merged[name][row_indices[is_known]] = values[is_known]
        return cls(**merged | {"time_s": unique_time_s})

    def __len__(self) -> int:
        return len(self.time_s)

    def __getitem__(self, rows: slice | NDArray[np.bool_]) -> Self:
        return type(self)(*(getattr(self, field.name)[rows] for field in fields(self)))

    def select_range(self, start_s: float, end_s: float) -> Self:
        """Return the points with start_s <= time_s <= end_s."""
        start_index = np.searchsorted(self.time_s, start_s, side="left")
        return self[start_index : np.searchsorted(self.time_s, end_s, side="right")]
