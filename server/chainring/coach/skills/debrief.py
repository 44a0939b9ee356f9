"""Debrief a ride, and explain how the rider feels, from sleep, food and load together."""

import re
from dataclasses import replace

import numpy as np

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.periods import create_day
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.ride_lookup import find_named_ride
from chainring.coach.rider import Rider
from chainring.coach.skills.rides import NO_RIDES, describe_ride, name_ride
from chainring.coach.skills.training_advice import advise_on_training
from chainring.plan.adaptation_rules import HARD_EFFORT_RATING, is_demanding
from chainring.plan.execution import RepResult
from chainring.plan.reports import RideReport, get_ride_report
from chainring.rides.analysis import load_streams
from chainring.rides.models import Ride
from chainring.rides.service import get_ride
from chainring.training.records import list_records

MAX_LISTED_REP_COUNT = 8
# (minimum intensity factor, description), hardest first.
RIDE_CHARACTERS = (
    (0.85, "a hard ride"),
    (0.75, "a solid tempo ride"),
    (0.55, "an endurance ride"),
    (0, "an easy spin"),
)
LONG_RECOVERY_TSS = 150
MIN_FADE_DURATION_S = 3600
MIN_FADE_RATIO = 0.1
TARGET_WORDS = re.compile(
    r"target|too (?:hard|easy)|over ?(?:do|did|cook)|as planned|to (?:the )?plan|nail"
)
DRIFT_WORDS = re.compile(r"drift|decoupl|creep")
PACING_WORDS = re.compile(
    r"fade|pac(?:e|ed|ing)\b|(?:last|final) (?:rep|interval|effort)\b(?! session)"
)
NEXT_TIME_WORDS = re.compile(r"next time|differently|done better|repeat")
TSS_TOLERANCE = 0.15
STRUGGLE_WORDS = re.compile(
    r"why|struggl|fade|wrong|bonk|blow|die|slow|could not"
    r"|harder|so hard|heavy|awful|terrible|suffer"
)


def debrief_ride(rider: Rider, request: Request) -> Reply:
    ride = _find_ride(rider, request)
    if ride is None:
        if request.period and rider.last_ride:
            when = fmt.format_period(request.period, rider.today)
            return Reply(
                f"I have no ride from you {when}.", quick_replies=("Debrief my last ride",)
            )
        return NO_RIDES
    if ride.tss is None:
        return Reply("That ride hasn’t been analysed yet. Ask me again in a moment.")

    report = get_ride_report(rider.user.id, ride.id)
    causes = findings.find_causes(rider, ride.local_date)
    fade_ratio = None if report.items else _calculate_fade_ratio(rider, ride)
    has_struggled = (
        (fade_ratio or 0) >= MIN_FADE_RATIO
        or any(rep.outcome not in ("hit", "over") for rep in report.items)
        or (
            not report.items
            and (ride.effort or 0) >= HARD_EFFORT_RATING
            and (ride.intensity_factor or 0) < RIDE_CHARACTERS[1][0]
        )
        or bool(STRUGGLE_WORDS.search(request.text))
    )
    if NEXT_TIME_WORDS.search(request.text) and not rider.must_rest:
        return _advise_for_next_time(ride, report, causes)
    record_count = sum(record.ride_id == ride.id for record in list_records(rider.user.id))
    summary = f"{name_ride(rider, ride)}: {describe_ride(rider.user, ride)}."
    execution, fade = _describe_execution(ride, report), _describe_fade(fade_ratio)
    target_tss = report.session.target_tss if report.session and not report.items else None
    plan = _compare_with_plan(ride, target_tss) if target_tss else None
    lead = None
    if DRIFT_WORDS.search(request.text):
        lead = _describe_drift(rider, ride)
    elif PACING_WORDS.search(request.text):
        lead = _check_last_rep(report) or fade
    elif TARGET_WORDS.search(request.text):
        lead = plan or execution
    # A specific question gets its answer and the totals, without the rest of the debrief.
    sentences = (lead, summary) if lead else (summary, execution, plan, fade)
    return Reply(
        fmt.join_sentences(
            *sentences,
            f"You set {fmt.format_count(record_count, 'personal record')}."
            if record_count and not lead
            else None,
            _explain_causes(causes) if has_struggled else None,
            None if rider.must_rest else _advise_next_step(ride, report),
        ),
        verdict=plan or execution,
        reason=_explain_causes(causes) if has_struggled else _describe_lead_up(causes),
        rows=[
            create_row(f"Rep {rep.rep}", _describe_rep(rep))
            for rep in report.items
            if len(report.items) <= MAX_LISTED_REP_COUNT
        ],
        link=create_link("ride", ride.id),
        quick_replies=("What should I eat after a ride?", "What’s my next session?"),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def explain_tiredness(rider: Rider, request: Request) -> Reply:
    causes = findings.find_causes(rider, rider.today)
    planned = None if rider.must_rest else rider.find_planned_ride(rider.today)
    has_hard_session = planned is not None and is_demanding(planned)
    advice = "Rest today" if rider.must_rest else "Keep today easy"
    return Reply(
        fmt.join_sentences(
            _explain_causes(causes),
            f"{advice}, eat well and get an early night.",
            f"Shall I ease today’s {planned.title}?" if planned and has_hard_session else None,
        ),
        reason="How you feel counts as much as any score. If tiredness lasts two weeks despite "
        "rest, see a doctor.",
        quick_replies=("Make today’s workout easier", "Skip today’s session")
        if has_hard_session
        else ("How do I recover faster?",),
        chosen_slots=Slots(periods=[create_day(rider.today)]),
    )


def respond_to_good_legs(rider: Rider, request: Request) -> Reply:
    reply = advise_on_training(rider, request)
    if findings.assess_capacity(rider) == "low":
        return replace(reply, text=f"Good to hear, but your numbers disagree. {reply.text}")
    planned = rider.find_planned_ride(rider.today)
    if planned and planned.workout.is_high_intensity:
        text = f"Glad to hear it. Put it into today’s {planned.title}, which is hard "
        text += "enough, and add some easy time after if you want more."
        return replace(reply, text=text, quick_replies=("Make it longer", "Make it harder"))
    quick_replies = (
        ("Make it harder",) if rider.find_planned_ride(rider.today) else ("Plan a ride",)
    )
    return replace(reply, text=f"Glad to hear it. {reply.text}", quick_replies=quick_replies)


def _find_ride(rider: Rider, request: Request) -> Ride | None:
    if request.ride_id:
        return get_ride(rider.user.id, request.ride_id)
    if request.period is None:
        return find_named_ride(rider, request.text)
    return next(iter(rider.list_rides(request.period, limit=3)), None)


def _explain_causes(causes: findings.Causes) -> str:
    finding = None
    if causes.clauses:
        finding = f"{findings.describe_causes(causes)} That can make riding feel harder."
    elif causes.checked_sources:
        finding = f"Nothing stands out in your {fmt.join_phrases(causes.checked_sources)}."
    return fmt.join_sentences(finding, findings.describe_missing_sources(causes))


def _describe_lead_up(causes: findings.Causes) -> str:
    return fmt.join_sentences(
        "I judge a ride against your FTP and any planned targets.",
        findings.describe_causes(causes),
    )


def _describe_execution(ride: Ride, report: RideReport) -> str:
    if report.items:
        hit_count = sum(rep.is_hit for rep in report.items)
        return f"You hit {hit_count} of {fmt.format_count(len(report.items), 'rep')}."
    intensity = ride.intensity_factor or 0
    character = next(name for minimum, name in RIDE_CHARACTERS if intensity >= minimum)
    source = " (estimated)" if ride.power_source == "estimated" else ""
    return (
        f"That was {character}, at {ride.np_w or 0:.0f} W normalized{source}, {intensity:.0%} "
        "of your FTP."
    )


def _check_last_rep(report: RideReport) -> str | None:
    """Say so if a rider who asks about a fade had none."""
    watts = [rep.actual_avg_w or 0 for rep in report.items]
    if len(watts) > 1 and watts[-1] == max(watts) > 0:
        return f"You didn’t fade: the last was your strongest, at {watts[-1]} W."
    return None


def _compare_with_plan(ride: Ride, target_tss: float) -> str:
    ratio = (ride.tss or 0) / target_tss
    if abs(ratio - 1) <= TSS_TOLERANCE:
        return f"You were on target for the planned {target_tss:.0f} TSS."
    direction = "over" if ratio > 1 else "under"
    return f"You went {direction} the planned {target_tss:.0f} TSS by {abs(ratio - 1):.0%}."


def _advise_for_next_time(ride: Ride, report: RideReport, causes: findings.Causes) -> Reply:
    target_tss = report.session.target_tss if report.session else None
    is_over = target_tss and (ride.tss or 0) > (1 + TSS_TOLERANCE) * target_tss
    text = fmt.join_sentences(
        report.advice.text if report.advice else None,
        f"Stay closer to the plan: you rode {ride.tss:.0f} TSS against {target_tss:.0f}."
        if is_over
        else None,
        f"Arrive rested and well fed. {findings.describe_causes(causes)}"
        if causes.clauses
        else None,
    )
    return Reply(
        text or f"Nothing: “{ride.title}” shows no fault to fix.",
        link=create_link("ride", ride.id),
        chosen_slots=Slots(periods=[create_day(ride.local_date)]),
    )


def _calculate_fade_ratio(rider: Rider, ride: Ride) -> float | None:
    """Return the fall in median pedalling power from the first third of `ride` to the last.

    The median without coasting discounts descents and a cool-down. Estimated power gives None.
    """
    if ride.power_source != "measured" or (ride.duration_s or 0) < MIN_FADE_DURATION_S:
        return None
    power_w = load_streams(rider.user, ride).power_w
    first_w, _, last_w = (third[third > 0] for third in np.array_split(power_w, 3))
    if not (first_w.size and last_w.size):
        return None
    return float(1 - np.median(last_w) / np.median(first_w))


def _describe_drift(rider: Rider, ride: Ride) -> str:
    """State the mean heart rate and power of each half of `ride`."""
    streams = load_streams(rider.user, ride)
    has_hr = ~np.isnan(streams.hr)
    if has_hr.sum() < 2:
        return "That ride has no heart rate, so I can’t check for drift."
    halves = (np.array_split(values[has_hr], 2) for values in (streams.hr, streams.power_w))
    first, second = (
        f"{hr.mean():.0f} bpm at {power_w.mean():.0f} W"
        for hr, power_w in zip(*halves, strict=True)
    )
    return f"You averaged {first} in the first half, and {second} in the second."


def _describe_fade(fade_ratio: float | None) -> str | None:
    if fade_ratio is None:
        return None
    if fade_ratio < MIN_FADE_RATIO:
        return "Your power held up to the end."
    return f"Your power was {fade_ratio:.0%} lower in the last third than in the first."


def _advise_next_step(ride: Ride, report: RideReport) -> str | None:
    if report.advice:
        return report.advice.text
    if (ride.tss or 0) >= LONG_RECOVERY_TSS:
        return "A ride that big needs two easy days after it."
    if (ride.intensity_factor or 0) >= RIDE_CHARACTERS[0][0]:
        return "Follow it with an easy day."
    return None


def _describe_rep(rep: RepResult) -> str:
    if rep.actual_avg_w is None:
        return "Not ridden"
    return f"{rep.actual_avg_w} of {rep.target_w} W, {rep.outcome.replace('_', ' ')}"
