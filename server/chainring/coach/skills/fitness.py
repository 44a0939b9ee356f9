"""Questions about fitness (CTL), fatigue (ATL) and form (TSB)."""

import datetime as dt
import re

from chainring.coach import formatting as fmt
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import Period, Reference, create_recent_days
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.coach.skills.profile import calculate_change
from chainring.coach.skills.rides import NO_RIDES
from chainring.dates import ONE_DAY
from chainring.plan.sessions import list_open_sessions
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

MIN_CTL_CHANGE = 3
PRODUCTIVE_TSB = -10
MAX_FITNESS_DAY_COUNT = 740
EXCESS_WORDS = re.compile(r"over ?(?:do|train|reach|cook)|too (?:much|hard|high)|burn|hole")
PAST_VALUE = re.compile(r"^(?:what|how \w+) was\b|^(?:and |what about |how about )(?!since)")
EXTREME_WORDS = re.compile(
    r"\b(?:(highest|peak\w*|best(?= (?:ctl|fit|form|shape))|fittest|freshest)|lowest)\b"
)
FIGURE_WORDS = re.compile(r"\b(?:atl|tsb|form)\b")
LOAD_NAMES = {"ctl": "fitness (CTL)", "atl": "fatigue (ATL)", "tsb": "form (TSB)"}
PAST_WORDS = re.compile(r"\b(?:was|did|after|since|had|last)\b")


def report_fitness(rider: Rider, request: Request) -> Reply:
    if rider.load is None or rider.last_ride is None:
        return NO_RIDES
    if reply := _report_past_load(rider, request, request.period, "ctl"):
        return reply
    if "ramp rate" in request.text:
        return Reply(
            f"Your ramp rate is {fmt.format_signed(rider.load.ctl_change_per_week, 1)} a week, at "
            f"a fitness (CTL) of {rider.load.today.ctl:.0f}. From 3 to 5 is a sustainable build.",
            link=create_link("fitness"),
        )
    period = request.period or create_recent_days(rider.today, CTL_DAY_COUNT)
    first_day = min(period.first_day, rider.today - 7 * ONE_DAY)
    if re.search(r"ago|than|compar|vs", request.text) and period.last_day < rider.today:
        first_day = period.first_day + period.day_count // 2 * ONE_DAY
    start = list_daily_loads(
        rider.user, max(first_day, rider.today - MAX_FITNESS_DAY_COUNT * ONE_DAY)
    )[0]
    ctl, change = round(rider.load.today.ctl), round(rider.load.today.ctl) - round(start.ctl)
    since = f"since {fmt.format_day(start.date, rider.today)}"
    course = f"has gone from {ctl - change} to {ctl}" if change else f"has held at {ctl}"
    ftp_gain_w = calculate_change(rider, "ftp_w", start.date)
    is_about_ctl = bool(re.search("ctl|score|number", request.text))
    states_ftp = bool(ftp_gain_w) and not is_about_ctl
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
            f"Your FTP is {ftp_change} {since}, to {rider.user.ftp_w} W." if states_ftp else None,
            f"Your fitness (CTL) {course} {'in that time' if states_ftp else since}.",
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
    # The intent looks ahead, so "what was my form on Saturday" needs a second reading.
    past_periods, _ = extract_periods(request.text, Reference(rider.today, "past"))
    attribute = "atl" if re.search("atl|was my fatigue", request.text) else "tsb"
    if "was" in request.text or EXTREME_WORDS.search(request.text):
        reply = _report_past_load(rider, request, next(iter(past_periods), None), attribute)
        if reply:
            return reply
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
    figures = (
        f"Your fatigue (ATL) is {load.atl:.0f}, against a fitness (CTL) of {load.ctl:.0f}."
        if attribute == "atl"
        else f"Your form (TSB) is {fmt.format_signed(load.tsb)}, with fitness (CTL) at "
        f"{load.ctl:.0f} and fatigue (ATL) at {load.atl:.0f}."
    )
    rest_loads = ((count, decay_load(load, count)) for count in range(1, CTL_DAY_COUNT))
    rest_day_count = next((count for count, each in rest_loads if each.ctl >= each.atl), None)
    return Reply(
        fmt.join_sentences(
            "You’re not overdoing it."
            if is_sustainable and EXCESS_WORDS.search(request.text)
            else None,
            *((figures, verdict) if FIGURE_WORDS.search(request.text) else (verdict, figures)),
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


def _report_past_load(
    rider: Rider, request: Request, period: Period | None, attribute: str
) -> Reply | None:
    """Return None unless the question asks for an extreme, or for the value at a past date."""
    name, extreme = LOAD_NAMES[attribute], EXTREME_WORDS.search(request.text)
    if not extreme and not (
        period and period.last_day < rider.today and PAST_VALUE.search(request.text)
    ):
        return None
    searched = rider.limit_to_past(
        period or create_recent_days(rider.today, MAX_FITNESS_DAY_COUNT), MAX_FITNESS_DAY_COUNT
    )
    loads = list_daily_loads(rider.user, searched.first_day, searched.last_day)
    if not loads or rider.load is None:
        return Reply(f"I have no {name} for you {fmt.format_period(searched, rider.today)}.")
    load = loads[-1]
    if extreme:
        load = (max if extreme[1] else min)(loads, key=lambda each: getattr(each, attribute))
        name = f"{'highest' if extreme[1] else 'lowest'} {name}"
        name += (
            f" {fmt.format_period(period, rider.today)}"
            if period and period.label != "in all"
            else ""
        )
    format_value = fmt.format_signed if attribute == "tsb" else fmt.format_number
    return Reply(
        f"Your {name} was {format_value(getattr(load, attribute))} "
        f"{fmt.format_on_day(load.date, rider.today)}. "
        f"It is {format_value(getattr(rider.load.today, attribute))} now.",
        link=create_link("fitness"),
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
