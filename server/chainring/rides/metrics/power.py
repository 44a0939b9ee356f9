"""Estimated power, normalized power and training stress."""

import numpy as np

from chainring.rides.metrics.series import smooth_series
from chainring.rides.metrics.track import FloatArray, RiderProfile

GRAVITY_MS2 = 9.80665
AIR_DENSITY_KG_M3 = 1.225
DRIVETRAIN_EFFICIENCY = 0.97
SPEED_WINDOW_S = 10
MIN_SPEED_MS = 1
MAX_GRADE = 0.2
MAX_ACCELERATION_MS2 = 1
NORMALIZED_POWER_WINDOW_S = 30


def estimate_power(speed_ms: FloatArray, grade: FloatArray, profile: RiderProfile) -> FloatArray:
    """Return the watts needed for the 1 Hz speed and grade of one segment, in still air."""
    smoothed_speed_ms = smooth_series(speed_ms, SPEED_WINDOW_S)
    acceleration_ms2 = np.gradient(smoothed_speed_ms) if len(speed_ms) > 1 else np.zeros(1)
    angle = np.arctan(np.clip(grade, -MAX_GRADE, MAX_GRADE))
    mass_kg = profile.weight_kg + profile.bike_kg
    force_n = (
        mass_kg * GRAVITY_MS2 * (profile.crr * np.cos(angle) + np.sin(angle))
        + 0.5 * AIR_DENSITY_KG_M3 * profile.cda * smoothed_speed_ms**2
        + mass_kg * np.clip(acceleration_ms2, -MAX_ACCELERATION_MS2, MAX_ACCELERATION_MS2)
    )
    power_w: FloatArray = np.maximum(smoothed_speed_ms * force_n / DRIVETRAIN_EFFICIENCY, 0)
    power_w[smoothed_speed_ms < MIN_SPEED_MS] = 0
    return power_w


def calculate_rolling_power(power_w: FloatArray, window_s: int) -> FloatArray:
    """Return the mean of each full window; empty when power_w is shorter than window_s."""
    sums: FloatArray = np.concatenate(([0.0], np.cumsum(power_w)))
    return (sums[window_s:] - sums[:-window_s]) / window_s


def calculate_normalized_power(power_w: FloatArray) -> float:
    if len(power_w) < NORMALIZED_POWER_WINDOW_S:
        return float(power_w.sum()) / max(len(power_w), 1)
    rolling_power_w = calculate_rolling_power(power_w, NORMALIZED_POWER_WINDOW_S)
    return float(np.mean(rolling_power_w**4) ** 0.25)


def calculate_training_stress(duration_s: float, np_w: float, ftp_w: float) -> float:
    return duration_s / 3600 * (np_w / ftp_w) ** 2 * 100
