"""Questions about the time that the rider spent in each zone."""

import re

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_recent_days
from chainring.coach.replies import Reply, Request, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import MAX_READ_RIDE_COUNT, NO_RIDES, report_no_rides

MAX_ZONE_DAY_COUNT = 366
MIN_EASY_SHARE = 0.7
ZONE_LABELS = ("Zone 1", "Zone 2", "Zone 3", "Zone 4", "Zones 5–7")
ZONE_INDEX_BY_PURPOSE = {"recovery": 0, "endurance": 1, "tempo": 2, "threshold": 3, "vo2max": 4}

ABOVE_THRESHOLD_WORDS = re.compile(r"(?:above|over) (?:my )?(?:threshold|ftp)|zone [67]")


def sum_intensity_seconds(rider: Rider, period: Period) -> list[int]:
    """Return the seconds in each of power zones 1 to 4, and then in zones 5 to 7 together."""
    rides = rider.list_rides(period, limit=MAX_READ_RIDE_COUNT)
    zones = [
        sum((ride.zone_seconds_power or [0] * 7)[index] for ride in rides) for index in range(7)
    ]
    return [*zones[:4], sum(zones[4:])]


def report_zone_time(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    period = request.period or create_recent_days(rider.today, 28)
    if "last ride" in request.text:
        period = Period(rider.last_ride.local_date, rider.last_ride.local_date)
    period = rider.limit_to_past(period, MAX_ZONE_DAY_COUNT)
    if re.search(r"heart rate|\bhr\b", request.text):
        return _report_hr_zone_time(rider, request, period)
    seconds = sum_intensity_seconds(rider, period)
    if not any(seconds):
        return report_no_rides(rider, period)
    easy_share = sum(seconds[:2]) / sum(seconds)
    verdict = "a good balance" if easy_share >= MIN_EASY_SHARE else "less than the usual 75 to 80%"
    when = fmt.format_period(period, rider.today)
    index = ZONE_INDEX_BY_PURPOSE.get(request.slots.purpose or "")
    if ABOVE_THRESHOLD_WORDS.search(request.text):
        index = len(ZONE_LABELS) - 1
    elif index is None and re.search("wh(?:at|ich) zone", request.text):
        index = seconds.index(max(seconds))
    balance = f"Zones 1 and 2 were {easy_share:.0%} of your riding"
    judgement = f", {verdict}" if period.day_count >= 7 else ""
    text = f"{balance} {when}{judgement}."
    if index is not None:
        text = (
            f"You spent {fmt.format_duration(seconds[index])} in {ZONE_LABELS[index].lower()} "
            f"{when}, {seconds[index] / sum(seconds):.0%} of the time. {balance}{judgement}."
        )
    return Reply(
        text,
        verdict=f"An easy share of {easy_share:.0%} is {verdict}.",
        reason="Keeping about three quarters of your time easy leaves you fresh for the hard days.",
        rows=[
            create_row(label, f"{fmt.format_duration(value)} ({value / sum(seconds):.0%})")
            for label, value in zip(ZONE_LABELS, seconds, strict=True)
        ],
        quick_replies=("What are my zones?", "What is zone 2 training?"),
    )


def _report_hr_zone_time(rider: Rider, request: Request, period: Period) -> Reply:
    rides = rider.list_rides(period, limit=MAX_READ_RIDE_COUNT)
    zones = zip(*(ride.zone_seconds_hr for ride in rides if ride.zone_seconds_hr), strict=True)
    seconds: list[int] = [sum(each) for each in zones]
    when = fmt.format_period(period, rider.today)
    if not any(seconds):
        return Reply(f"I have no heart rate from your rides {when}.")
    index = ZONE_INDEX_BY_PURPOSE.get(request.slots.purpose or "", seconds.index(max(seconds)))
    return Reply(
        f"You spent {fmt.format_duration(seconds[index])} in heart-rate zone {index + 1} {when}, "
        f"{seconds[index] / sum(seconds):.0%} of the time.",
        rows=[
            create_row(f"Zone {number}", fmt.format_duration(value))
            for number, value in enumerate(seconds, 1)
        ],
    )
