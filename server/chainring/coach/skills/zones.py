"""Questions about the rider's power and heart-rate zones."""

import re
from bisect import bisect_right
from itertools import pairwise

from chainring.coach.replies import Reply, Request, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.profile import NO_PROFILE
from chainring.coach.skills.zone_time import ZONE_INDEX_BY_PURPOSE
from chainring.rides.metrics.zones import HR_ZONE_MIN_PERCENTS, POWER_ZONE_MIN_PERCENTS

POWER_ZONE_NAMES = ("Recovery", "Endurance", "Tempo", "Threshold", "VO₂ max", "Anaerobic", "Sprint")
HR_UNITS = ("bpm", "beats")
STATED_VALUE = re.compile(
    rf"\b(\d{{2,4}})(?: (w|watts|{'|'.join(HR_UNITS)}))?\b(?! (?:min|h|k|mi))"
)
SWEET_SPOT_PERCENTS = (88, 94)


def report_zones(rider: Rider, request: Request) -> Reply:
    ftp_w, max_hr = rider.user.ftp_w, rider.user.max_hr
    if not ftp_w or not max_hr:
        return NO_PROFILE
    power_starts, power_ranges = _list_power_starts(ftp_w), list_power_ranges(ftp_w)
    hr_starts = [round(max_hr * percent / 100) for percent in (*HR_ZONE_MIN_PERCENTS, 100)]
    hr_ranges = [f"{low}–{high} bpm" for low, high in pairwise(hr_starts)]
    reason = f"They come from your FTP of {ftp_w} W and maximum heart rate of {max_hr} bpm."

    match = STATED_VALUE.search(request.text)
    if match and (match[2] or "what zone" in request.text or "which zone" in request.text):
        is_hr = match[2] in HR_UNITS if match[2] else request.slots.metric in ("hr", "max_hr")
        starts, unit = (hr_starts[:-1], "bpm") if is_hr else (power_starts, "W")
        index = max(bisect_right(starts, int(match[1])) - 1, 0)
        zone_range = (hr_ranges if unit == "bpm" else power_ranges)[index]
        return Reply(f"{match[1]} {unit} is in your zone {index + 1}: {zone_range}.", reason=reason)
    purpose = request.slots.purpose or ("endurance" if request.slots.effort == "easy" else "")
    if purpose == "sweet_spot":
        low_w, high_w = map(rider.convert_ftp_percent, SWEET_SPOT_PERCENTS)
        return Reply(f"Your sweet spot is {low_w}–{high_w} W.", reason=reason)
    if purpose in ZONE_INDEX_BY_PURPOSE:
        index = ZONE_INDEX_BY_PURPOSE[purpose]
        power = f"Your zone {index + 1} ({POWER_ZONE_NAMES[index]}) is {power_ranges[index]}."
        hr = f"Heart-rate zone {index + 1} is {hr_ranges[index]}."
        return Reply(
            f"{hr} {power}" if request.slots.metric == "hr" else f"{power} {hr}",
            reason=reason,
            quick_replies=("What are my zones?",),
        )
    if request.slots.metric in ("hr", "max_hr"):
        text, ranges = f"Your heart-rate zones, from a maximum of {max_hr} bpm:", hr_ranges
    else:
        text = f"Your power zones, from an FTP of {ftp_w} W:"
        ranges = [
            f"{name}, {each}" for name, each in zip(POWER_ZONE_NAMES, power_ranges, strict=True)
        ]
    rows = [create_row(f"Zone {number}", each) for number, each in enumerate(ranges, 1)]
    return Reply(text, reason=reason, rows=rows)


def list_power_ranges(ftp_w: int) -> list[str]:
    starts = _list_power_starts(ftp_w)
    return [*(f"{low}–{high - 1} W" for low, high in pairwise(starts)), f"{starts[-1]} W and up"]


def _list_power_starts(ftp_w: int) -> list[int]:
    return [round(ftp_w * percent / 100) for percent in POWER_ZONE_MIN_PERCENTS]
