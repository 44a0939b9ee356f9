"""Best average power by duration, and the FTP that it implies."""

import numpy as np

from chainring.rides.metrics import FloatArray

CURVE_DURATIONS_S = (
    *(1, 5, 10, 15, 30),
    *(minutes * 60 for minutes in (1, 2, 3, 5, 8, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240)),
)
FTP_FRACTION_BY_DURATION_S = {20 * 60: 0.95, 60 * 60: 1.0}


def calculate_best_powers(time_s: FloatArray, power_w: FloatArray) -> dict[int, float]:
    """Return the best power of 1 Hz samples for each curve duration that they cover.

    Windows are in elapsed time. A pause counts as 0 W, so a rest cannot join two efforts.
    """
    cumulative_work_j = np.concatenate(([0.0], np.cumsum(power_w)))
    best_powers = {}
    for duration_s in CURVE_DURATIONS_S:
        if duration_s > len(time_s):
            break
        # Sample times can be fractional; half a second keeps rounding away from the boundary.
        end_indices = np.searchsorted(time_s, time_s + duration_s - 0.5)
        end_indices = np.minimum(end_indices, np.arange(len(time_s)) + duration_s)
        work_j = float((cumulative_work_j[end_indices] - cumulative_work_j[:-1]).max())
        if work_j > 0:
            best_powers[duration_s] = work_j / duration_s
    return best_powers


def calculate_implied_ftp_w(duration_s: int, power_w: float) -> int:
    return round(power_w * FTP_FRACTION_BY_DURATION_S[duration_s])
