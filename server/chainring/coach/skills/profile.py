"""Questions about the rider's FTP, weight and other settings."""

import datetime as dt
import re
from collections.abc import Callable
from functools import partial

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import EARLIEST_DAY, Period
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import name_ride
from chainring.training.best_efforts import list_recent_efforts
from chainring.training.power_curve import suggest_ftp
from chainring.users import history
from chainring.users.models import HistoryKind

FTP_CHECK_WORDS = re.compile(
    r"right|correct|accura|should|test|estimat|updat|too |stale|could|need"
)
JUDGEMENT_WORDS = re.compile(r"\b(?:good|decent|bad|ok|strong|compare|rank)\b")
WATTS_PER_KG_LEVELS = (
    (4, "strong racers"),
    (3, "keen club riders"),
    (2, "recreational riders"),
    (0, "riders starting out"),
)
FTP_PERCENT = re.compile(r"\b(\d{2,3}) ?(?:%|percent) of")
NO_PROFILE = Reply("I don’t have your FTP and weight yet. Add them in Settings and ask me again.")
PAST_VALUE = re.compile(r"\b(?:what was|did i weigh)\b|^(?:and|what about|how about) (?!since)")


def report_ftp(rider: Rider, request: Request) -> Reply:
    user = rider.user
    if not user.ftp_w or not user.weight_kg:
        return NO_PROFILE
    if text := _describe_past_value(rider, request, "ftp_w", _format_watts):
        return Reply(f"Your FTP {text}", link=create_link("fitness"))
    change = _describe_history(rider, request, "ftp_w", _format_watts)
    asks_for_check = rider.last_ride and FTP_CHECK_WORDS.search(request.text)
    advice = "Your recent rides give no reason to raise it." if asks_for_check else None
    if suggestion := suggest_ftp(list_recent_efforts(user), user.ftp_w):
        advice = (
            f"Your {suggestion.effort.source} {suggestion.effort.power_w:.0f} W for "
            f"{fmt.format_duration(suggestion.effort.duration_s)} suggests {suggestion.ftp_w} W, "
            "which you can confirm in Fitness."
        )
    if match := FTP_PERCENT.search(request.raw_text):
        return Reply(f"{match[1]}% of your FTP is {rider.convert_ftp_percent(int(match[1]))} W.")
    watts_per_kg = user.ftp_w / user.weight_kg
    level = next(name for minimum, name in WATTS_PER_KG_LEVELS if watts_per_kg >= minimum)
    verdict = f"{watts_per_kg:.1f} W/kg is typical of {level}."
    return Reply(
        fmt.join_sentences(
            f"Your FTP is {user.ftp_w} W, or {watts_per_kg:.1f} W/kg.",
            verdict if JUDGEMENT_WORDS.search(request.text) else None,
            change,
            advice,
        ),
        reason="FTP is the power you can hold for 40 to 60 minutes. Around 2 to 3 W/kg is typical "
        "for recreational riders, and 3 to 4 for keen club riders.",
        verdict=verdict,
        link=create_link("fitness") if suggestion else None,
        quick_replies=("What are my zones?", "How do I raise my FTP?"),
    )


def report_profile(rider: Rider, request: Request) -> Reply:
    user = rider.user
    if not user.weight_kg or not user.height_cm or not user.birth_year:
        return NO_PROFILE
    if re.search(r"weigh|kilos|heav|light", request.text) and "bike" not in request.text:
        format_weight = partial(fmt.format_weight, user)
        if text := _describe_past_value(rider, request, "weight_kg", format_weight):
            return Reply(f"Your weight {text}")
        change = _describe_history(rider, request, "weight_kg", format_weight)
        return Reply(f"Your weight is {fmt.format_weight(user, user.weight_kg)}. {change}")
    if request.slots.metric in ("hr", "max_hr"):
        ride = rider.find_top_ride(Period(EARLIEST_DAY, rider.today), "max_hr")
        return Reply(
            fmt.join_sentences(
                f"Your maximum heart rate is set to {user.max_hr} bpm.",
                f"The highest in a ride was {ride.max_hr:.0f} bpm, on {name_ride(rider, ride)}."
                if ride
                else None,
            )
        )
    feet, inches = divmod(round(user.height_cm / 2.54), 12)
    height = f"{feet} ft {inches} in" if user.units == "imperial" else f"{user.height_cm:.0f} cm"
    return Reply(
        f"Here is what I have for you, {user.display_name}. You can change it in Settings.",
        rows=[
            create_row("Born", str(user.birth_year)),
            create_row("Height", height),
            create_row("Weight", fmt.format_weight(user, user.weight_kg)),
            create_row("FTP", f"{user.ftp_w} W"),
            create_row("Max HR", f"{user.max_hr} bpm"),
            create_row("Bike", fmt.format_weight(user, user.bike_kg)),
        ],
    )


def calculate_change(rider: Rider, kind: HistoryKind, day: dt.date) -> float:
    values = history.get_values(rider.user, kind, (day, rider.today))
    return (values[rider.today] or 0) - (values[day] or 0)


def _format_watts(value: float) -> str:
    return f"{value:.0f} W"


def _describe_past_value(
    rider: Rider, request: Request, kind: HistoryKind, format_value: Callable[[float], str]
) -> str | None:
    """Return None unless the question asks for the value at a past date."""
    period, entries = request.period, history.list_entries(rider.user, kind)
    if not (
        period and entries and period.last_day < rider.today and PAST_VALUE.search(request.text)
    ):
        return None
    now = f"It is {format_value(entries[0].value)} now."
    entry = next((each for each in entries if each.date <= period.last_day), None)
    if entry is None:
        return f"is only on record from {fmt.format_day(entries[-1].date, rider.today)}. {now}"
    return (
        f"was {format_value(entry.value)} {fmt.format_on_day(period.last_day, rider.today)}. {now}"
    )


def _describe_history(
    rider: Rider, request: Request, kind: HistoryKind, format_value: Callable[[float], str]
) -> str:
    """Compare with the start of the period asked about, or else with the entry before."""
    entries = history.list_entries(rider.user, kind)
    index = next((i for i, each in enumerate(entries) if each.value != entries[0].value), None)
    if index is None:
        return "I have no other value on record."
    value = entries[index].value
    when = f"before {fmt.format_day(entries[index - 1].date, rider.today)}"
    first_day = request.period.first_day if request.period else rider.today
    if request.period is None and re.match("how much ha", request.text):
        first_day = EARLIEST_DAY
    if first_day < rider.today:
        day = max(first_day, entries[-1].date)
        value, when = (
            entries[0].value - calculate_change(rider, kind, day),
            fmt.format_on_day(day, rider.today),
        )
    if value == entries[0].value:
        return f"It was the same {when}."
    return (
        f"That is {'up' if entries[0].value > value else 'down'} from {format_value(value)} {when}."
    )
