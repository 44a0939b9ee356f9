"""Questions about the rider's best rides and best powers."""

import re

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import EARLIEST_DAY, Period
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import (
    METRICS,
    NO_RIDES,
    compare_with_usual_ride,
    list_detail_rows,
    report_no_rides,
)
from chainring.training.best_efforts import list_top_efforts
from chainring.training.efforts import CURVE_DURATIONS_S
from chainring.training.records import POWER_RECORD_DURATIONS_S, Record, list_records

RIDE_NAMES = {
    "distance": "longest ride",
    "duration": "longest ride",
    "climbing": "hilliest ride",
    "tss": "hardest ride",
}


def report_best_ride(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    period = request.period or Period(EARLIEST_DAY, rider.today)
    metric = METRICS.get(request.slots.metric or "", METRICS["distance"])
    ride = rider.find_top_ride(period, metric.attribute)
    if ride is None:
        return report_no_rides(rider, period)
    when = "" if period.first_day == EARLIEST_DAY else f" {fmt.format_period(period, rider.today)}"
    subject = RIDE_NAMES.get(request.slots.metric or "distance", f"best {metric.name}")
    return Reply(
        f"Your {subject}{when} is {metric.format(rider.user, getattr(ride, metric.attribute))}: "
        f"“{ride.title}” {fmt.format_on_day(ride.local_date, rider.today)}.",
        reason=compare_with_usual_ride(rider, ride),
        rows=list_detail_rows(rider.user, ride, ("distance", "duration", "climbing"), metric),
        chosen_slots=Slots(periods=[Period(ride.local_date, ride.local_date)]),
        link=create_link("ride", ride.id),
        quick_replies=("What are my records?",),
    )


def report_records(rider: Rider, request: Request) -> Reply:
    records = list_records(rider.user.id)
    if not records:
        return NO_RIDES
    requested_s = request.slots.duration_s or (
        5 if re.search("sprint|peak", request.text) else None
    )
    if requested_s:
        duration_s = min(CURVE_DURATIONS_S, key=lambda each: abs(each - requested_s))
        efforts = list_top_efforts(rider.user.id, [duration_s], 1)
        if not efforts:
            return Reply(f"You have no effort of {fmt.format_duration(duration_s)} on record yet.")
        return Reply(
            f"Your all-time best for {fmt.format_duration(duration_s)} is "
            f"{efforts[0].power_w:,.0f} W ({efforts[0].source}), set "
            f"{fmt.format_on_day(efforts[0].date, rider.today)}.",
            reason=f"That is {efforts[0].power_w / rider.user.ftp_w:.0%} of your FTP. Most riders "
            "reach about 105% for 20 minutes, 120% for 5, 200% for one and 400% in a sprint."
            if rider.user.ftp_w
            else None,
            link=create_link("ride", efforts[0].ride_id),
            chosen_slots=Slots(periods=[Period(efforts[0].date, efforts[0].date)]),
            quick_replies=("What are my records?", "What’s my FTP?"),
        )
    newest = max(record.date for record in records)
    return Reply(
        f"Here are your bests. The newest was set {fmt.format_on_day(newest, rider.today)}.",
        rows=[create_row(*_describe_record(rider, record)) for record in records],
        quick_replies=("What’s my FTP?", "Am I getting fitter?"),
    )


def _describe_record(rider: Rider, record: Record) -> tuple[str, str]:
    if record.kind == "longestDistance":
        return "Longest", fmt.format_distance(rider.user, record.value)
    if record.kind == "mostElevation":
        return "Climbing", fmt.format_elevation(rider.user, record.value)
    label = fmt.format_duration(POWER_RECORD_DURATIONS_S[record.kind])
    return label, f"{record.value:,.0f} W, {record.source}"
