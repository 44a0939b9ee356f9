"""Time in power and heart-rate zones."""

import numpy as np

from chainring.rides.metrics.track import FloatArray

POWER_ZONE_MIN_PERCENTS = (0, 55, 76, 91, 106, 121, 151)
HR_ZONE_MIN_PERCENTS = (50, 60, 70, 80, 90)


def count_power_zone_seconds(power_w: FloatArray, ftp_w: float) -> list[int]:
    return _count_zone_seconds(np.floor(power_w * 100 / ftp_w + 0.5), POWER_ZONE_MIN_PERCENTS)


def count_hr_zone_seconds(hr: FloatArray, max_hr: float) -> list[int]:
    """Seconds without a heart rate, or below 50% of max_hr, are in no zone."""
    return _count_zone_seconds(hr[~np.isnan(hr)] * 100 / max_hr, HR_ZONE_MIN_PERCENTS)


def _count_zone_seconds(percents: FloatArray, min_percents: tuple[int, ...]) -> list[int]:
    counts, _ = np.histogram(percents, bins=[*min_percents, np.inf])
    return [int(count) for count in counts]
