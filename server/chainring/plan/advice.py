"""The next step that follows from how a workout's reps went."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean
from typing import Literal

from chainring.plan.execution import HIT_TOLERANCE, RepResult
from chainring.plan.workouts import Purpose
from chainring.users.defaults import MAX_FTP_W, MIN_FTP_W

NextStep = Literal["progress", "repeat", "ease_off", "retest_ftp", "update_ftp"]

MAXIMAL_EFFORT_RATING = 9
MIN_MEASURED_RATIO = 0.9
MIN_ESTIMATED_RATIO = 0.8
MAX_ESTIMATED_FADE = 0.12
MAXIMAL_HR_RATIO = 0.97
LONG_TEST_S = 1200
LONG_TEST_FTP_RATIO = 0.95
SHORT_TEST_FTP_RATIO = 0.9


@dataclass(frozen=True)
class Advice:
    next_step: NextStep
    text: str
    suggested_ftp_w: int | None = None


@dataclass(frozen=True)
class Execution:
    reps: Sequence[RepResult]
    purpose: Purpose | None
    is_power_measured: bool
    max_hr: int | None = None
    effort_rating: int | None = None


def get_advice(execution: Execution) -> Advice | None:
    """Return None for a workout without reps."""
    reps = execution.reps
    if not reps:
        return None
    completed_count = sum(rep.outcome not in ("cut_short", "not_ridden") for rep in reps)
    if completed_count < len(reps):
        return _advise_on_unfinished(execution, completed_count)
    if execution.purpose == "ftp_test":
        return _advise_on_test(execution)

    ratios = [(rep.actual_avg_w or 0) / rep.target_w for rep in reps]
    advise = _advise_on_measured if execution.is_power_measured else _advise_on_estimated
    advice = advise(execution, ratios)
    if advice.next_step == "progress" and (execution.effort_rating or 0) >= MAXIMAL_EFFORT_RATING:
        return Advice(
            "repeat",
            f"You got through it, but rated it {execution.effort_rating} out of 10. "
            "Repeat this session until it leaves something in reserve.",
        )
    return advice


def _advise_on_unfinished(execution: Execution, completed_count: int) -> Advice:
    rep_count = len(execution.reps)
    if execution.purpose == "ftp_test":
        return Advice("repeat", "The test was not finished. Try it again on fresh legs.")
    if all(rep.outcome == "not_ridden" for rep in execution.reps):
        return Advice("repeat", "None of the reps was ridden. Try this session another day.")
    summary = f"You finished {completed_count} of {rep_count} reps."
    if completed_count <= rep_count / 2:
        return Advice("ease_off", f"{summary} Step down a level and build back up.")
    return Advice("repeat", f"{summary} Repeat this session before moving up.")


def _advise_on_test(execution: Execution) -> Advice:
    is_long_test = execution.reps[0].duration_s >= LONG_TEST_S
    power_w = fmean(rep.actual_avg_w or 0 for rep in execution.reps)
    ftp_w = round(power_w * (LONG_TEST_FTP_RATIO if is_long_test else SHORT_TEST_FTP_RATIO))
    if not MIN_FTP_W <= ftp_w <= MAX_FTP_W:
        return Advice(
            "repeat",
            f"An average of {power_w:.0f} W gives no usable FTP. Repeat the test with a power "
            "meter, or on a steady climb.",
        )
    text = f"You averaged {power_w:.0f} W, which puts your FTP at about {ftp_w} W."
    if not execution.is_power_measured:
        text += " Power was estimated, so trust this only from a steady climb in still air."
    return Advice("update_ftp", text, ftp_w)


def _advise_on_measured(execution: Execution, ratios: Sequence[float]) -> Advice:
    outcomes = [rep.outcome for rep in execution.reps]
    difference_pct = abs(round((fmean(ratios) - 1) * 100))
    if fmean(ratios) < MIN_MEASURED_RATIO:
        return Advice(
            "ease_off",
            f"You averaged {difference_pct}% under target. Step down a level, and retest your "
            "FTP if it happens again on fresh legs.",
        )
    if outcomes[-1] == "under" and "under" not in outcomes[: len(outcomes) // 2 or 1]:
        return Advice(
            "repeat",
            f"You faded {'on the last rep' if outcomes.count('under') == 1 else 'near the end'}. "
            f"Repeat this session at {execution.reps[-1].target_w} W before moving up.",
        )
    if "under" in outcomes:
        return Advice(
            "repeat",
            f"You were under target on {outcomes.count('under')} of {len(outcomes)} reps. "
            "Repeat this session and aim for even pacing.",
        )
    if set(outcomes) == {"over"} and execution.purpose in ("threshold", "vo2max"):
        return Advice(
            "retest_ftp",
            f"You held {difference_pct}% over target to the end. Your FTP may be set too low, "
            "so plan a test.",
        )
    return Advice("progress", "You held the target on every rep. Move up a level next time.")


def _advise_on_estimated(execution: Execution, ratios: Sequence[float]) -> Advice:
    """Wind and drafting shift every rep of an estimate alike, so the trend counts most."""
    earlier_ratio = fmean(ratios[: len(ratios) // 2 or 1])
    if fmean(ratios) < MIN_ESTIMATED_RATIO and ratios[-1] >= earlier_ratio * (1 - HIT_TOLERANCE):
        return Advice(
            "repeat",
            "Estimated power was well under target, which a headwind can cause. "
            "Repeat this session, on a climb if you can.",
        )
    fade = 1 - ratios[-1] / earlier_ratio if earlier_ratio else 0
    if fade > HIT_TOLERANCE:
        summary = f"By estimated power, your last rep was {fade:.0%} down on the early ones."
        if fade > MAX_ESTIMATED_FADE:
            return Advice("ease_off", f"{summary} Step down a level and start more gently.")
        return Advice("repeat", f"{summary} Repeat this session before moving up.")
    last_hr = execution.reps[-1].avg_hr
    if last_hr and execution.max_hr and last_hr >= execution.max_hr * MAXIMAL_HR_RATIO:
        return Advice(
            "repeat",
            f"You did not fade, but averaged {last_hr} bpm on the last rep, close to your "
            "maximum. Repeat this session before moving up.",
        )
    return Advice(
        "progress",
        "You finished as strongly as you started, which says more than any one estimated "
        "figure. Move up a level next time.",
    )
