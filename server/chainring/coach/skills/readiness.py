"""Questions about the readiness score."""

import re
from dataclasses import replace

from chainring.coach import findings
from chainring.coach import formatting as fmt
from chainring.coach.language.slots import Slots
from chainring.coach.replies import Reply, Request, create_link
from chainring.coach.rider import Rider
from chainring.coach.skills.measurement_reports import report_trend
from chainring.coach.skills.measurements import READINESS
from chainring.coach.skills.nights import (
    describe_missing_readiness,
    get_wake_day,
    report_missing_night,
)
from chainring.recovery.service import get_readiness

CONTRIBUTOR_NAMES = {"hrv": "HRV", "rhr": "resting heart rate", "sleep": "sleep"}
BAND_ADVICE = {
    "low": "Keep today easy.",
    "moderate": "You can train, but ease off if the warm-up feels heavy.",
    "high": "You’re ready for hard work.",
}


def report_readiness(rider: Rider, request: Request) -> Reply:
    if re.search(r"\b(?:recovered|back) (?:from|after)\b", request.text):
        request = replace(request, slots=Slots())
    if trend := report_trend(rider, request, READINESS):
        return trend
    night = get_readiness(rider.user.id, get_wake_day(rider, request))
    if night.score is None or night.band is None:
        return report_missing_night(rider, night, describe_missing_readiness(rider, night))
    is_past = night.date < rider.today
    clauses = findings.list_night_clauses(rider, night, is_past=is_past)
    detail = f"{fmt.join_phrases(clauses)}." if clauses else "Nothing is worse than your normal."
    if not clauses and night.band != "high":
        weakest = min(night.contributors, key=lambda contributor: contributor["score"])
        detail = (
            f"Nothing is far from normal, with {CONTRIBUTOR_NAMES[weakest['kind']]} the "
            "weakest part."
        )
    causes = findings.find_causes(rider, night.date, includes_night=False).clauses
    parts = [
        f"{CONTRIBUTOR_NAMES[each['kind']]} scored {each['score']:.0f} "
        f"and counts for {each['weight']:.0%}"
        for each in night.contributors
    ]
    return Reply(
        fmt.join_sentences(
            f"Your readiness {'was' if is_past else 'is'} {night.score} "
            f"{fmt.format_on_day(night.date, rider.today)}, which is {night.band}.",
            detail,
            f"Also, {fmt.join_phrases(causes)}." if causes and night.band != "high" else None,
            None if is_past or rider.must_rest else BAND_ADVICE[night.band],
        ),
        reason=fmt.join_sentences(f"{fmt.join_phrases(parts)}.", READINESS.explanation),
        verdict=f"It’s {night.band}. {READINESS.explanation}",
        link=create_link("recovery"),
        quick_replies=("Should I train today?", "How did I sleep?"),
    )
