"""One night's values from its readings, and their baselines over many nights."""

from bisect import bisect_left
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import accumulate
from math import sqrt
from statistics import fmean

RESTING_WINDOW = timedelta(minutes=30)
MIN_BASELINE_VALUE_COUNT = 4

type Sample = tuple[datetime, float]


@dataclass(frozen=True)
class Baseline:
    mean: float
    deviation: float

    def calculate_z(self, value: float) -> float:
        return (value - self.mean) / self.deviation


def calculate_mean(samples: Sequence[Sample]) -> float | None:
    return fmean(value for _, value in samples) if samples else None


def calculate_resting_hr(samples: Sequence[Sample], end: datetime) -> float | None:
    """Return the lowest mean of a RESTING_WINDOW that ends by `end`. `samples` are oldest first."""
    times = [ts for ts, _ in samples]
    cumulative_sums = [0.0, *accumulate(value for _, value in samples)]
    windows = [
        range(index, bisect_left(times, ts + RESTING_WINDOW))
        for index, ts in enumerate(times)
        if ts + RESTING_WINDOW <= end
    ]
    # Next to a gap, a window would otherwise consist of one noisy sample.
    min_sample_count = max(map(len, windows), default=0) / 2
    means = (
        (cumulative_sums[window.stop] - cumulative_sums[window.start]) / len(window)
        for window in windows
        if len(window) >= min_sample_count
    )
    return min(means, default=None)


def calculate_baseline(values: Iterable[float | None], min_deviation: float) -> Baseline | None:
    """Return the mean and the sample standard deviation of the values that are not None."""
    known_values = [value for value in values if value is not None]
    if len(known_values) < MIN_BASELINE_VALUE_COUNT:
        return None
    mean = fmean(known_values)
    variance = sum((value - mean) ** 2 for value in known_values) / (len(known_values) - 1)
    return Baseline(mean, max(min_deviation, sqrt(variance)))
