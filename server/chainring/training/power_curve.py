"""The power curve and the suggested FTP."""

from collections.abc import Sequence
from dataclasses import dataclass

from chainring.training.best_efforts import Effort, list_recent_efforts, list_top_efforts
from chainring.training.efforts import (
    CURVE_DURATIONS_S,
    FTP_FRACTION_BY_DURATION_S,
    calculate_implied_ftp_w,
)
from chainring.users.defaults import MAX_FTP_W
from chainring.users.models import User

MIN_FTP_INCREASE_RATIO = 1.02


@dataclass(frozen=True)
class CurvePoint:
    duration_s: int
    all_time: Effort
    recent: Effort | None


@dataclass(frozen=True)
class FtpSuggestion:
    ftp_w: int
    current_ftp_w: int
    effort: Effort


@dataclass(frozen=True)
class PowerCurve:
    items: list[CurvePoint]
    suggested_ftp: FtpSuggestion | None


def get_power_curve(user: User) -> PowerCurve:
    recent_efforts = list_recent_efforts(user)
    recent_by_duration = {effort.duration_s: effort for effort in recent_efforts}
    points = [
        CurvePoint(effort.duration_s, effort, recent_by_duration.get(effort.duration_s))
        for effort in list_top_efforts(user.id, CURVE_DURATIONS_S, rank_count=1)
    ]
    return PowerCurve(points, suggest_ftp(recent_efforts, user.ftp_w))


def suggest_ftp(
    recent_efforts: Sequence[Effort], current_ftp_w: int | None
) -> FtpSuggestion | None:
    """Suggest only an increase: easy riding is no evidence of a lower FTP."""
    if current_ftp_w is None:
        return None
    candidates = [
        FtpSuggestion(
            calculate_implied_ftp_w(effort.duration_s, effort.power_w), current_ftp_w, effort
        )
        for effort in recent_efforts
        if effort.duration_s in FTP_FRACTION_BY_DURATION_S
    ]
    best = max(
        candidates, key=lambda item: (item.effort.source == "measured", item.ftp_w), default=None
    )
    if best is None or not current_ftp_w * MIN_FTP_INCREASE_RATIO <= best.ftp_w <= MAX_FTP_W:
        return None
    return best
