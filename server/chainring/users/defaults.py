"""Limits of profile values, and the estimates for those that a rider leaves out."""

from chainring.rounding import round_half_up

MIN_FTP_W = 50
MAX_FTP_W = 600
DEFAULT_FTP_W_PER_KG = 2.5


def estimate_ftp_w(weight_kg: float) -> int:
    return min(MAX_FTP_W, round_half_up(DEFAULT_FTP_W_PER_KG * weight_kg))


def estimate_max_hr(age_years: int) -> int:
    return round_half_up(208 - 0.7 * age_years)
