"""Which of the rider's data the coach has, and which it lacks."""

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_recent_days
from chainring.coach.replies import Reply, Request
from chainring.coach.rider import Rider

DAY_COUNT = 7


def report_coverage(rider: Rider, request: Request) -> Reply:
    period = create_recent_days(rider.today, DAY_COUNT)
    ride_count, night_count = rider.sum_rides(period).ride_count, len(rider.list_nights(period))
    logged_day_count = sum(map(findings.is_logged, rider.list_fuel_days(period)))
    ride = rider.last_ride
    gaps = [
        name
        for name, is_missing in (
            ("rides", ride is None),
            ("measured power", ride is not None and ride.power_source != "measured"),
            ("some nights", night_count < DAY_COUNT),
            # Today is unfinished.
            ("some days’ meals", logged_day_count < DAY_COUNT - 1),
        )
        if is_missing
    ]
    return Reply(
        fmt.join_sentences(
            f"From the last {DAY_COUNT} days I have {fmt.format_count(ride_count, 'ride')}, "
            f"{fmt.format_count(night_count, 'night')} and "
            f"{fmt.format_count(logged_day_count, 'day')} of meals.",
            f"I’m missing {fmt.join_phrases(gaps)}." if gaps else "That is all I need.",
            "I never see other sports, what you drink, or life stress.",
        )
    )
