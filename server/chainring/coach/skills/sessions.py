"""Questions about the plan, and helpers for describing and proposing sessions."""

import re
from collections import Counter
from collections.abc import Sequence

from chainring.coach import formatting as fmt
from chainring.coach.language.periods import Period, create_day, create_recent_days
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import UPCOMING_DAY_COUNT, Rider
from chainring.dates import ONE_DAY, get_monday
from chainring.plan.changes import Change
from chainring.plan.models import PlannedSession, Proposal
from chainring.plan.proposals import add_proposal
from chainring.plan.sessions import list_open_sessions, list_sessions
from chainring.plan.workouts import Workout, get_reps

MAX_LISTED_SESSION_COUNT = 10
MAX_PLAN_DAY_COUNT = 120
NEXT_WORDS = re.compile(r"\b(?:next|when|which day|the long (?:ride|1)|the intervals)\b")
EASY_WEEK_WORDS = re.compile(r"(?:recovery|rest|easy) week|deload")
EXECUTION_WORDS = re.compile(
    r"\b(?:how (?:hard|do i|should)|feel|rests|recoveries|cadence|involve"
    r"|exercises|describe|details?)\b"
)
PURPOSE_WORDS = re.compile(r"\b(?:why|point|purpose|goal|aim|benefit|explain|do for me)\b")
PURPOSE_BENEFITS = {
    "recovery": "It keeps your legs moving while fatigue clears.",
    "endurance": "It builds your aerobic base for little fatigue.",
    "tempo": "It builds the stamina to hold a firm pace for a long time.",
    "sweet_spot": "It raises your FTP for less fatigue than threshold work.",
    "threshold": "It raises the power that you can sustain, which is your FTP.",
    "vo2max": "It lifts your aerobic ceiling, which leaves your FTP room to grow.",
    "sprint": "It builds your peak power and your jump.",
    "ftp_test": "It measures your FTP, so that your zones and targets stay right.",
    "strength": "It builds the strength and bone that riding alone does not.",
    "mobility": "It keeps you comfortable in your riding position.",
}
PLANNING_REPLIES = ("Plan a ride", "Build a training block")


def describe_workout(workout: Workout) -> str:
    details = [fmt.format_duration(workout.duration_s)] if workout.duration_s else []
    if workout.target_tss:
        details.append(f"{workout.target_tss:.0f} TSS")
    return f"{workout.title} ({', '.join(details)})" if details else workout.title


def describe_targets(rider: Rider, workout: Workout) -> str | None:
    if not workout.intervals or not rider.user.ftp_w:
        return None
    if reps := get_reps(workout.intervals):
        watts = sorted({rider.convert_ftp_percent(rep.target_pct_ftp) or 0 for rep in reps})
        return f"Ride the efforts at {watts[0]}{f'–{watts[-1]}' if len(watts) > 1 else ''} W."
    main_interval = max(workout.intervals, key=lambda interval: interval.duration_s)
    return f"Hold about {rider.convert_ftp_percent(main_interval.target_pct_ftp)} W."


def propose_changes(rider: Rider, title: str, reason: str, changes: Sequence[Change]) -> Proposal:
    return add_proposal(rider.user, "request", title, reason, changes)


def filter_sessions(sessions: Sequence[PlannedSession], request: Request) -> list[PlannedSession]:
    """Keep the sessions of the kind that the text names; all of them if it names none."""
    if re.search(r"gym|strength|weights|lifting", request.text):
        return [session for session in sessions if session.type == "strength"]
    if re.search(r"mobility|yoga|stretching", request.text):
        return [session for session in sessions if session.type == "mobility"]
    rides = [session for session in sessions if session.type == "ride"]
    if re.search(r"long (?:ride|1)", request.text):
        week = [ride for ride in rides if (ride.date - rides[0].date).days < 7]
        return sorted(week, key=lambda ride: -ride.duration_s)[:1]
    if request.slots.purpose:
        return [ride for ride in rides if ride.purpose == request.slots.purpose]
    if request.slots.effort == "hard":
        return [ride for ride in rides if get_reps(ride.workout.intervals)]
    return list(sessions)


def report_plan(rider: Rider, request: Request) -> Reply:
    period = request.period
    if EASY_WEEK_WORDS.search(request.text):
        return _report_easy_week(rider)
    if re.search(r"rest days?|days? off", request.text) and (
        period is None or period.day_count > 1
    ):
        return _report_rest_days(rider, period)
    asks_for_purpose = bool(PURPOSE_WORDS.search(request.text))
    if period is None and (asks_for_purpose or NEXT_WORDS.search(request.text)):
        matches = filter_sessions(_list_remaining_sessions(rider), request)
        if not matches:
            return Reply("I see nothing like that on your plan.", quick_replies=PLANNING_REPLIES)
        period = create_day(matches[0].date)
    period = period or Period(rider.today, rider.today + 6 * ONE_DAY, "in the next 7 days")
    when = fmt.format_period(period, rider.today)
    last_day = min(period.last_day, period.first_day + MAX_PLAN_DAY_COUNT * ONE_DAY)
    sessions = [
        each
        for each in list_sessions(rider.user.id, period.first_day, last_day)
        if each.state != "skipped"
    ]
    if not sessions:
        upcoming = next(
            (each for each in rider.upcoming_sessions if each.date > period.last_day), None
        )
        return Reply(
            fmt.join_sentences(
                f"Nothing is planned {when}.",
                "Rest is when the training sinks in." if asks_for_purpose else None,
                f"Next up is {upcoming.title} {fmt.format_on_day(upcoming.date, rider.today)}."
                if upcoming
                else None,
            ),
            quick_replies=PLANNING_REPLIES,
            chosen_slots=Slots(periods=[period]),
        )
    if period.day_count == 1:
        is_open = sessions[0].state == "planned" and not rider.must_rest
        benefit = PURPOSE_BENEFITS.get(sessions[0].purpose or sessions[0].type)
        names = [describe_workout(each.workout) + _format_state(each) for each in sessions]
        return Reply(
            fmt.join_sentences(
                f"{when} you have {fmt.join_phrases(names)}.",
                describe_targets(rider, sessions[0].workout) if is_open else None,
                benefit if asks_for_purpose else None,
                _describe_execution(sessions) if EXECUTION_WORDS.search(request.text) else None,
            ),
            reason=fmt.join_sentences(benefit, sessions[0].description) or None,
            link=create_link("plan"),
            quick_replies=("Make it shorter", "Make it easier", "Move it") if is_open else (),
            chosen_slots=Slots(periods=[period]),
        )
    duration = fmt.format_duration(sum(session.duration_s for session in sessions))
    return Reply(
        f"You have {fmt.format_count(len(sessions), 'session')} {when}: {duration} and "
        f"{sum(session.target_tss or 0 for session in sessions):,.0f} TSS.",
        rows=[
            create_row(
                fmt.format_short_day(each.date),
                describe_workout(each.workout) + _format_state(each),
            )
            for each in sessions[:MAX_LISTED_SESSION_COUNT]
        ],
        link=create_link("plan"),
        quick_replies=("Adapt my plan",),
    )


def describe_adherence(rider: Rider, period: Period) -> str | None:
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    counts = Counter(session.state for session in sessions if session.state != "planned")
    if not counts:
        return None
    others = [f"{counts[state]} {state}" for state in ("missed", "skipped") if counts[state]]
    suffix = f" ({', '.join(others)})" if others else ""
    return f"{counts['done']} of {fmt.format_count(counts.total(), 'session')} done{suffix}"


def report_adherence(rider: Rider, request: Request) -> Reply:
    period = rider.limit_to_past(
        request.period or create_recent_days(rider.today, 28), MAX_PLAN_DAY_COUNT
    )
    when = fmt.format_period(period, rider.today)
    adherence = describe_adherence(rider, period)
    ride_days = {ride.local_date for ride in rider.list_rides(period, limit=2 * period.day_count)}
    sessions = list_sessions(rider.user.id, period.first_day, period.last_day)
    return Reply(
        fmt.join_sentences(
            f"{when}: {adherence}." if adherence else f"You had no sessions due {when}.",
            f"You rode on {len(ride_days)} of {fmt.format_count(period.day_count, 'day')}.",
        ),
        reason="Completing four sessions in five is enough to progress. Missed ones are "
        "best let go.",
        rows=[
            create_row(fmt.format_short_day(each.date), each.title + _format_state(each))
            for each in sessions
            if each.state == "missed"
        ][-MAX_LISTED_SESSION_COUNT:],
        link=create_link("plan"),
    )


def _describe_execution(sessions: Sequence[PlannedSession]) -> str:
    workout = sessions[0].workout
    rests_s = [each.duration_s for each in workout.intervals if each.kind == "recovery"]
    exercises = [each.name.lower() for session in sessions for each in session.workout.exercises]
    return fmt.join_sentences(
        f"Spin easy for {fmt.format_duration(rests_s[0])} between them." if rests_s else None,
        workout.description,
        f"Off the bike: {fmt.join_phrases(exercises)}." if exercises else None,
    )


def _list_remaining_sessions(rider: Rider) -> list[PlannedSession]:
    return list_open_sessions(rider.user, rider.today, rider.today + MAX_PLAN_DAY_COUNT * ONE_DAY)


def _report_rest_days(rider: Rider, period: Period | None) -> Reply:
    """Without a period, name only the next one."""
    busy_days = {session.date for session in rider.upcoming_sessions}
    days = (rider.today + offset * ONE_DAY for offset in range(UPCOMING_DAY_COUNT))
    names = [
        fmt.format_day(day, rider.today)
        for day in days
        if day not in busy_days and (period is None or period.first_day <= day <= period.last_day)
    ]
    when = fmt.format_period(period, rider.today) if period else "in the next two weeks"
    if not names:
        return Reply(f"I see no day off ahead {when}. I’d take at least one a week.")
    if period is None:
        return Reply(f"Your next day with nothing planned is {names[0]}.")
    return Reply(
        f"You have {fmt.format_count(len(names), 'day')} off ahead {when}: "
        f"{fmt.join_phrases(names)}."
    )


def _report_easy_week(rider: Rider) -> Reply:
    """An easy week has sessions, but no intervals other than an FTP test."""
    sessions = _list_remaining_sessions(rider)
    hard_mondays = {
        get_monday(each.date)
        for each in sessions
        if get_reps(each.workout.intervals) and each.purpose != "ftp_test"
    }
    mondays = sorted({get_monday(each.date) for each in sessions} - hard_mondays)
    monday = next((each for each in mondays if each >= rider.today), None)
    if monday is None:
        return Reply("Your plan has no easy week ahead.", quick_replies=("Make this week easier",))
    return Reply(
        f"Your next easy week starts {fmt.format_on_day(monday, rider.today)}.",
        link=create_link("plan"),
    )


def _format_state(session: PlannedSession) -> str:
    return "" if session.state == "planned" else f", {session.state}"
