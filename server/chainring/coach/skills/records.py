"""Questions about the rider's best rides and best powers."""

import re

from chainring.coach import formatting as fmt
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import (
    EARLIEST_DAY,
    Period,
    Reference,
    create_day,
    create_recent_days,
)
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.ride_details import report_ride
from chainring.coach.skills.rides import (
    METRICS,
    NO_RIDES,
    SMALLEST_WORDS,
    YES_NO_QUESTION,
    choose_metric,
    compare_with_usual_ride,
    get_stated_length,
    list_detail_rows,
    name_ride,
    report_no_rides,
)
from chainring.dates import ONE_DAY
from chainring.training.best_efforts import list_top_efforts
from chainring.training.efforts import CURVE_DURATIONS_S
from chainring.training.records import POWER_RECORD_DURATIONS_S, Record, list_records

# By metric: the ride with the most, and the ride with the least.
RIDE_NAMES = {
    "distance": ("longest ride", "shortest ride"),
    "duration": ("longest ride", "shortest ride"),
    "climbing": ("hilliest ride", "flattest ride"),
    "tss": ("hardest ride", "easiest ride"),
    "speed": ("fastest ride", "slowest ride"),
}
METRIC_NAMES_BY_WORD = {"slowest": "speed", "easiest": "tss", "flattest": "climbing"}
PROGRESS_WORDS = re.compile(r"improv|getting|better|gone up|going up|progress|worse")
PROGRESS_DAY_COUNT = 42
DURATIONS_S_BY_WORDS = {"hour": 3600, "minute": 60, "sprint|peak|max": 5}


def report_best_ride(rider: Rider, request: Request) -> Reply:
    if rider.last_ride is None:
        return NO_RIDES
    is_question = bool(YES_NO_QUESTION.match(request.text))
    # In "was Saturday my longest ride?", the day is a candidate, and not the period to search.
    periods = request.slots.periods or []
    candidate = next((each.first_day for each in periods if each.day_count == 1), None)
    period = next(
        (each for each in periods if each.day_count > 1), Period(EARLIEST_DAY, rider.today)
    )
    if candidate and not is_question:
        return report_ride(rider, request)
    smallest = SMALLEST_WORDS.search(request.text)
    length = get_stated_length(request.slots)
    name = request.slots.metric if request.slots.metric in METRICS else None
    name = name or METRIC_NAMES_BY_WORD.get(smallest[0] if smallest else "")
    name = name or ("duration" if request.slots.duration_s else "distance")
    metric = choose_metric(request) or METRICS[name]
    ride = rider.find_top_ride(period, metric.attribute, is_ascending=bool(smallest))
    if ride is None and rider.sum_rides(period).ride_count:
        return Reply(
            f"I have no {metric.name} from your rides. That needs a sensor paired in Devices."
        )
    if ride is None:
        return report_no_rides(rider, period)
    value, verdict = getattr(ride, metric.attribute), None
    if is_question and length and length[0] is metric:
        verdict = "Yes." if value >= length[1] else "Not yet."
    elif is_question and candidate:
        verdict = "Yes." if ride.local_date == candidate else "No."
    when = "" if period.first_day == EARLIEST_DAY else f" {fmt.format_period(period, rider.today)}"
    bare_name = metric.name.removeprefix("highest ").removeprefix("top ")
    names = (f"highest {bare_name}", f"lowest {bare_name}")
    names = RIDE_NAMES.get(name, names) if metric is METRICS[name] else names
    subject = names[bool(smallest)]
    return Reply(
        fmt.join_sentences(
            verdict,
            f"Your {subject}{when} was {metric.format(rider.user, value)}: "
            f"{name_ride(rider, ride)}.",
        ),
        reason=compare_with_usual_ride(rider, ride),
        rows=list_detail_rows(rider.user, ride, ("distance", "duration", "climbing"), metric),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
        link=create_link("ride", ride.id),
        quick_replies=("What are my records?",),
    )


def report_records(rider: Rider, request: Request) -> Reply:
    records = list_records(rider.user.id)
    if not records:
        return NO_RIDES
    named_s = (
        each for words, each in DURATIONS_S_BY_WORDS.items() if re.search(words, request.text)
    )
    if requested_s := request.slots.duration_s or next(named_s, None):
        duration_s = min(CURVE_DURATIONS_S, key=lambda each: abs(each - requested_s))
        if PROGRESS_WORDS.search(request.text):
            return _report_progress(rider, duration_s)
        return _report_best_power(rider, request, duration_s)
    newest = (
        f"The newest was set {fmt.format_on_day(max(each.date for each in records), rider.today)}."
    )
    text = f"Here are your bests. {newest}"
    if (period := request.period) and period.first_day > EARLIEST_DAY:
        when = fmt.format_period(period, rider.today)
        new_records = [each for each in records if period.first_day <= each.date <= period.last_day]
        text = f"None of your records was set {when}. {newest}"
        if new_records:
            records, text = new_records, f"You set {len(new_records)} of your records {when}."
    return Reply(
        text,
        rows=[create_row(*_describe_record(rider, record)) for record in records],
        quick_replies=("What’s my FTP?", "Am I getting fitter?"),
    )


def _report_best_power(rider: Rider, request: Request, duration_s: int) -> Reply:
    user, length = rider.user, fmt.format_duration(duration_s)
    best = next(iter(list_top_efforts(user.id, [duration_s], 1)), None)
    if best is None:
        return Reply(f"You have no effort of {length} on record yet.")
    effort, subject, comparison = best, f"all-time best for {length} is", None
    period = request.period
    # A day that the text does not name is that of the effort in the last reply.
    if (
        period
        and period.day_count == 1
        and not extract_periods(request.text, Reference(rider.today, "past"))[0]
    ):
        period = None
    if period and period.first_day > EARLIEST_DAY:
        when = fmt.format_period(period, rider.today)
        period_best = rider.find_best_effort(period, duration_s)
        if period_best is None:
            return Reply(
                f"You have no effort of {length} {when}. Your best is {best.power_w:,.0f} W."
            )
        effort, subject = period_best, f"best for {length} {when} was"
        comparison = f"Your all-time best is {best.power_w:,.0f} W."
        if effort.ride_id == best.ride_id:
            comparison = "That is your all-time best."
    power = f"{effort.power_w:,.0f} W ({effort.source})"
    if user.weight_kg and re.search(r"wkg|per k", request.text):
        power = f"{effort.power_w / user.weight_kg:.1f} W/kg, or {power}"
    is_dated = period is not None and period.day_count == 1
    day = "" if is_dated else f", set {fmt.format_on_day(effort.date, rider.today)}"
    return Reply(
        fmt.join_sentences(f"Your {subject} {power}{day}.", comparison),
        reason=f"That is {effort.power_w / user.ftp_w:.0%} of your FTP. Most riders "
        "reach about 105% for 20 minutes, 120% for 5, 200% for one and 400% in a sprint."
        if user.ftp_w
        else None,
        link=create_link("ride", effort.ride_id),
        chosen_slots=Slots(periods=[period or create_day(effort.date)]),
        quick_replies=("What are my records?", "What’s my FTP?"),
    )


def _report_progress(rider: Rider, duration_s: int) -> Reply:
    length = fmt.format_duration(duration_s)
    recent, earlier = (
        rider.find_best_effort(create_recent_days(last_day, PROGRESS_DAY_COUNT), duration_s)
        for last_day in (rider.today, rider.today - PROGRESS_DAY_COUNT * ONE_DAY)
    )
    if recent is None or earlier is None or recent.source != earlier.source:
        return Reply(f"I can’t tell yet. I need comparable efforts of {length} over twelve weeks.")
    change_w = round(recent.power_w) - round(earlier.power_w)
    course = f"{'up' if change_w > 0 else 'down'} {abs(change_w)} W" if change_w else "level"
    return Reply(
        f"Your best for {length} is {course}: {recent.power_w:,.0f} W in the last six weeks, "
        f"against {earlier.power_w:,.0f} W in the six before.",
        reason="A best only shows what you can do if you went all out in that time.",
        link=create_link("fitness"),
    )


def _describe_record(rider: Rider, record: Record) -> tuple[str, str]:
    if record.kind == "longestDistance":
        return "Longest", fmt.format_distance(rider.user, record.value)
    if record.kind == "mostElevation":
        return "Climbing", fmt.format_elevation(rider.user, record.value)
    label = fmt.format_duration(POWER_RECORD_DURATIONS_S[record.kind])
    return label, f"{record.value:,.0f} W, {record.source}"
