"""Questions about fitness, fatigue, FTP, zones and the rider's profile."""

import datetime as dt
import re
from bisect import bisect_right
from collections.abc import Callable
from functools import partial
from itertools import pairwise

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_recent_days
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import NO_RIDES
from chainring.coach.skills.zone_time import ZONE_INDEX_BY_PURPOSE
from chainring.dates import ONE_DAY
from chainring.plan.sessions import list_open_sessions
from chainring.rides.metrics.zones import HR_ZONE_MIN_PERCENTS, POWER_ZONE_MIN_PERCENTS
from chainring.training.best_efforts import list_recent_efforts
from chainring.training.load import list_daily_loads
from chainring.training.load_model import (
    CTL_DAY_COUNT,
    FRESH_TSB,
    HOLE_TSB,
    DailyLoad,
    Load,
    decay_load,
    project_load,
)
from chainring.training.power_curve import suggest_ftp
from chainring.users import history
from chainring.users.models import HistoryKind

MIN_CTL_CHANGE = 3
PRODUCTIVE_TSB = -10
MAX_FITNESS_DAY_COUNT = 740
POWER_ZONE_NAMES = ("Recovery", "Endurance", "Tempo", "Threshold", "VO₂ max", "Anaerobic", "Sprint")
HR_UNITS = ("bpm", "beats")
STATED_VALUE = re.compile(
    rf"\b(\d{{2,4}})(?: (w|watts|{'|'.join(HR_UNITS)}))?\b(?! (?:min|h|k|mi))"
)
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
EXCESS_WORDS = re.compile(r"over ?(?:do|train|reach|cook)|too (?:much|hard)|burn|hole")
PAST_WORDS = re.compile(r"\b(?:was|did|after|since|had|last)\b")
FTP_PERCENT = re.compile(r"\b(\d{2,3}) ?(?:%|percent) of")
SWEET_SPOT_PERCENTS = (88, 94)
NO_PROFILE = Reply("I don’t have your FTP and weight yet. Add them in Settings and ask me again.")


def report_fitness(rider: Rider, request: Request) -> Reply:
    if rider.load is None or rider.last_ride is None:
        return NO_RIDES
    period = request.period or create_recent_days(rider.today, CTL_DAY_COUNT)
    first_day = min(period.first_day, rider.today - 7 * ONE_DAY)
    if re.search(r"ago|than|compar|vs", request.text) and period.last_day < rider.today:
        first_day = period.first_day + period.day_count // 2 * ONE_DAY
    start = list_daily_loads(
        rider.user, max(first_day, rider.today - MAX_FITNESS_DAY_COUNT * ONE_DAY)
    )[0]
    ctl, change = round(rider.load.today.ctl), round(rider.load.today.ctl) - round(start.ctl)
    since = f"since {fmt.format_day(start.date, rider.today)}"
    course = f"has gone from {ctl - change} to {ctl}" if change else f"is {ctl}, level"
    ftp_gain_w = _calculate_change(rider, "ftp_w", start.date)
    is_about_ctl = bool(re.search(r"\bctl\b|ramp rate", request.text))
    ftp_change = f"{'up' if ftp_gain_w > 0 else 'down'} {abs(ftp_gain_w):.0f} W"
    if change >= MIN_CTL_CHANGE:
        verdict = "You’re getting fitter."
    elif ftp_gain_w > 0:
        load = "a steady" if change > -MIN_CTL_CHANGE else "a lighter"
        verdict = f"You’re getting stronger on {load} load."
    elif change <= -MIN_CTL_CHANGE:
        verdict = "Your fitness has slipped."
    else:
        verdict = "You’re holding steady, and it takes a little more riding each week to build."
    return Reply(
        fmt.join_sentences(
            None if is_about_ctl else verdict,
            f"Your FTP is {ftp_change} {since}, to {rider.user.ftp_w} W."
            if ftp_gain_w and not is_about_ctl
            else None,
            f"Your fitness (CTL) {course} {since}.",
            f"It moved {fmt.format_signed(rider.load.ctl_change_per_week, 1)} in the last week.",
        ),
        verdict="Many recreational riders have a fitness of 30 to 50, and keen amateurs 60 to 90. "
        f"Yours is {ctl}.",
        reason=f"Fitness is your average daily training stress over about six weeks. Around "
        f"{ctl * 7} TSS a week holds it, and a rise of 3 to 5 points a week is a "
        "sustainable build.",
        link=create_link("fitness"),
        quick_replies=("What should I work on?", "Build a training block"),
    )


def report_fatigue(rider: Rider, request: Request) -> Reply:
    if rider.load is None or rider.last_ride is None:
        return NO_RIDES
    load = rider.load.today
    if (
        request.period
        and request.period.first_day > rider.today
        and not PAST_WORDS.search(request.text)
    ):
        return _project_form(
            rider, load, min(request.period.first_day, rider.today + CTL_DAY_COUNT * ONE_DAY)
        )
    is_sustainable = load.tsb >= HOLE_TSB and rider.load.trend != "fatigued"
    if not is_sustainable:
        verdict = "Fatigue is piling up faster than you can absorb it."
    elif load.tsb < PRODUCTIVE_TSB:
        verdict = "You’re carrying the normal fatigue of productive training."
    else:
        verdict = "You’re fresh." if load.tsb > FRESH_TSB else "Your load is well balanced."
    rest_loads = ((count, decay_load(load, count)) for count in range(1, CTL_DAY_COUNT))
    rest_day_count = next((count for count, each in rest_loads if each.ctl >= each.atl), None)
    return Reply(
        fmt.join_sentences(
            "You’re not overdoing it."
            if is_sustainable and EXCESS_WORDS.search(request.text)
            else None,
            verdict,
            f"Your form (TSB) is {fmt.format_signed(load.tsb)}, with fitness (CTL) at "
            f"{load.ctl:.0f} and fatigue (ATL) at {load.atl:.0f}.",
            "It is negative because your last week was heavier than your six-week average."
            if load.tsb < 0 and "why" in request.text
            else None,
            f"About {fmt.format_count(rest_day_count, 'day')} of rest would clear it."
            if load.tsb < PRODUCTIVE_TSB and rest_day_count
            else None,
            f"Your readiness is low today, though, at {rider.readiness.score}."
            if rider.readiness.band == "low" and load.tsb >= HOLE_TSB
            else None,
        ),
        verdict=verdict,
        reason="Form is yesterday’s fitness minus yesterday’s fatigue. From −10 to −30 builds "
        "fitness, and below −30 the risk of illness and burnout climbs.",
        link=create_link("fitness"),
        quick_replies=("Should I train today?", "Adapt my plan"),
    )


def report_ftp(rider: Rider, request: Request) -> Reply:
    user = rider.user
    if not user.ftp_w or not user.weight_kg:
        return NO_PROFILE
    change = _describe_history(rider, request, "ftp_w", lambda value: f"{value:.0f} W")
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
        return Reply(
            f"Your zone {index + 1} ({POWER_ZONE_NAMES[index]}) is {power_ranges[index]}. "
            f"Heart-rate zone {index + 1} is {hr_ranges[index]}.",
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


def report_profile(rider: Rider, request: Request) -> Reply:
    user = rider.user
    if not user.weight_kg or not user.height_cm or not user.birth_year:
        return NO_PROFILE
    if re.search(r"weigh|kilos|heav|light", request.text) and "bike" not in request.text:
        change = _describe_history(rider, request, "weight_kg", partial(fmt.format_weight, user))
        return Reply(f"Your weight is {fmt.format_weight(user, user.weight_kg)}. {change}")
    if request.slots.metric in ("hr", "max_hr"):
        return Reply(f"Your maximum heart rate is set to {user.max_hr} bpm.")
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


def _project_form(rider: Rider, load: DailyLoad, day: dt.date) -> Reply:
    """`load` is today's, and holds the rides that are already done."""
    daily_tss = [0.0] * ((day - rider.today).days + 1)
    for session in list_open_sessions(rider.user, rider.today, day):
        daily_tss[(session.date - rider.today).days] += session.target_tss or 0
    daily_tss[0] += load.tss
    yesterday = rider.today - ONE_DAY
    initial_load = next(iter(list_daily_loads(rider.user, yesterday, yesterday)), load)
    tsb = project_load(Load(initial_load.ctl, initial_load.atl), rider.today, daily_tss)[-1].tsb
    return Reply(
        f"If you follow your plan, your form will be about {fmt.format_signed(tsb)} "
        f"{fmt.format_on_day(day, rider.today)}, from {fmt.format_signed(load.tsb)} today. "
        "For an event, aim for +5 to +20.",
        link=create_link("fitness"),
        quick_replies=("Make this week easier",),
    )


def list_power_ranges(ftp_w: int) -> list[str]:
    starts = _list_power_starts(ftp_w)
    return [*(f"{low}–{high - 1} W" for low, high in pairwise(starts)), f"{starts[-1]} W and up"]


def _list_power_starts(ftp_w: int) -> list[int]:
    return [round(ftp_w * percent / 100) for percent in POWER_ZONE_MIN_PERCENTS]


def _calculate_change(rider: Rider, kind: HistoryKind, day: dt.date) -> float:
    values = history.get_values(rider.user, kind, (day, rider.today))
    return (values[rider.today] or 0) - (values[day] or 0)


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
    if request.period and request.period.first_day < rider.today:
        day = max(request.period.first_day, entries[-1].date)
        value, when = (
            entries[0].value - _calculate_change(rider, kind, day),
            fmt.format_on_day(day, rider.today),
        )
    if value == entries[0].value:
        return f"It was the same {when}."
    return (
        f"That is {'up' if entries[0].value > value else 'down'} from {format_value(value)} {when}."
    )
