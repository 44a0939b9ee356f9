"""Answers from the knowledge base, with the rider's own numbers."""

import re
from collections.abc import Callable

from chainring.coach import formatting as fmt
from chainring.coach.language.corpus import Article
from chainring.coach.language.periods import create_recent_days
from chainring.coach.language.terms import list_content_terms
from chainring.coach.language.text import normalize_text
from chainring.coach.replies import Reply
from chainring.coach.rider import USUAL_WEEK_COUNT, Rider
from chainring.coach.skills import measurements
from chainring.training.load_model import CTL_DAY_COUNT

PLACEHOLDER = re.compile(r"\{(\w+)(?::([\d.-]+))?\}")
ENDURANCE_PERCENT = 65
CAFFEINE_MG_PER_KG = 3
MAX_CAFFEINE_MG = 400

# The value that a placeholder's argument multiplies, and the unit of the result.
SCALED_FACTS: dict[str, tuple[Callable[[Rider], float], str]] = {
    "ftp_percent": (lambda rider: (rider.user.ftp_w or 0) / 100, "W"),
    "max_hr_percent": (lambda rider: (rider.user.max_hr or 0) / 100, "bpm"),
    "grams_per_kg": (lambda rider: rider.user.weight_kg or 0, "g"),
}


def answer_from_article(
    rider: Rider, article: Article, question: str, *, is_repeated: bool
) -> Reply:
    includes_detail = is_repeated or _asks_for_detail(question, article)
    is_on_hold = rider.must_rest and article.category == "training"
    personal = fill_template(rider, article.personal) if article.personal else None
    return Reply(
        # An answer is worded for its title, which can differ from the rider's question.
        f"{article.title}\n"
        + fmt.join_sentences(
            article.answer,
            "Keep that for when you’re well again." if is_on_hold else personal,
            article.detail if includes_detail else None,
        ),
        reason=article.detail,
        quick_replies=() if includes_detail else ("Tell me more",),
    )


def _asks_for_detail(question: str, article: Article) -> bool:
    """Return True if `question` has a term that only the article's detail contains."""
    summary_terms = list_content_terms(normalize_text(f"{article.title} {article.answer}"))
    detail_terms = set(list_content_terms(normalize_text(article.detail))) - set(summary_terms)
    return not detail_terms.isdisjoint(list_content_terms(question))


def fill_template(rider: Rider, template: str) -> str | None:
    """Return None if the rider lacks any value that `template` names."""
    values = {
        match[0]: _format_fact(rider, match[1], match[2])
        for match in PLACEHOLDER.finditer(template)
    }
    if None in values.values():
        return None
    return PLACEHOLDER.sub(lambda match: str(values[match[0]]), template)


def _format_fact(rider: Rider, name: str, argument: str | None) -> str | None:
    if argument:
        get_base, unit = SCALED_FACTS[name]
        base = get_base(rider)
        amounts = [fmt.format_number(base * float(factor)) for factor in argument.split("-")]
        return f"{'–'.join(amounts)} {unit}" if base else None
    sources = (_get_profile_facts, _get_load_facts, _get_night_facts, _get_ride_facts)
    return next((facts[name] for source in sources if name in (facts := source(rider))), None)


def _get_profile_facts(rider: Rider) -> dict[str, str]:
    ftp_w, weight_kg = rider.user.ftp_w, rider.user.weight_kg
    if not ftp_w or not weight_kg:
        return {}
    return {
        "ftp": f"{ftp_w} W",
        "watts_per_kg": f"{ftp_w / weight_kg:.1f} W/kg",
        "endurance_kcal": f"{round(ftp_w * ENDURANCE_PERCENT / 100 * 3.6, -1):,.0f} kcal",
        "caffeine_dose": f"{min(CAFFEINE_MG_PER_KG * weight_kg, MAX_CAFFEINE_MG):.0f} mg",
    }


def _get_load_facts(rider: Rider) -> dict[str, str]:
    if rider.load is None:
        return {}
    load = rider.load.today
    return {
        "ctl": fmt.format_number(load.ctl),
        "atl": fmt.format_number(load.atl),
        "tsb": fmt.format_signed(load.tsb),
        "ctl_change": fmt.format_signed(rider.load.ctl_change_per_week, 1),
        "maintenance_tss": f"{round(load.ctl) * 7} TSS",
    }


def _get_night_facts(rider: Rider) -> dict[str, str]:
    facts = {}
    if rider.readiness.score is not None:
        facts["readiness"] = str(rider.readiness.score)
    for name, measurement in (
        ("hrv", measurements.HRV),
        ("rhr", measurements.RESTING_HR),
        ("temperature", measurements.TEMPERATURE),
        ("spo2", measurements.BLOOD_OXYGEN),
    ):
        if (value := getattr(rider.readiness, measurement.attribute)) is not None:
            facts[name] = measurement.format(rider.user, value)
        if normal := rider.readiness.normal_ranges.get(measurement.attribute):
            facts[f"{name}_range"] = (
                f"{normal['low']:.0f}–{measurement.format(rider.user, normal['high'])}"
            )
    nights = rider.list_nights(create_recent_days(rider.today, 7))
    if sleep_minutes := measurements.calculate_mean(nights, measurements.SLEEP):
        facts["average_sleep"] = fmt.format_duration(sleep_minutes * 60)
    return facts


def _get_ride_facts(rider: Rider) -> dict[str, str]:
    ride = rider.last_ride
    if ride is None:
        return {}
    facts = {
        "last_np": f"{ride.np_w or 0:.0f} W",
        "last_intensity": f"{ride.intensity_factor or 0:.2f}",
        "weekly_hours": fmt.format_duration(rider.usual_week_s),
    }
    totals = rider.sum_rides(create_recent_days(rider.today, 7 * USUAL_WEEK_COUNT))
    if totals.distance_m and totals.duration_s:
        facts["average_speed"] = fmt.format_speed(rider.user, totals.distance_m / totals.duration_s)
    if longest := rider.find_top_ride(create_recent_days(rider.today, CTL_DAY_COUNT), "duration_s"):
        facts["longest_ride"] = fmt.format_duration(longest.duration_s or 0)
    return facts
