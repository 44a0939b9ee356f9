"""Limits of profile values, and the estimates for those that a rider leaves out."""

import math

MIN_FTP_W = 50
MAX_FTP_W = 600
DEFAULT_FTP_W_PER_KG = 2.5


def estimate_ftp_w(weight_kg: float) -> int:
    return min(MAX_FTP_W, _round_half_up(DEFAULT_FTP_W_PER_KG * weight_kg))


def estimate_max_hr(age_years: int) -> int:
    return _round_half_up(208 - 0.7 * age_years)


def _round_half_up(value: float) -> int:
    """Match JavaScript's Math.round, with which the app previews these estimates."""
    return math.floor(value + 0.5)
