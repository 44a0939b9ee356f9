"""Answers from the knowledge base, with the rider's own numbers."""

import re
from collections.abc import Callable

from chainring.coach import formatting as fmt
from chainring.coach.language.corpus import Article, Subtopic
from chainring.coach.language.periods import create_recent_days
from chainring.coach.language.terms import list_content_terms, list_stems
from chainring.coach.language.text import SENTENCE_END, normalize_text
from chainring.coach.replies import Reply
from chainring.coach.rider import USUAL_WEEK_COUNT, Rider
from chainring.coach.skills import measurements
from chainring.coach.skills.zone_time import sum_intensity_seconds
from chainring.coach.skills.zones import list_power_ranges
from chainring.training.load_model import CTL_DAY_COUNT

PLACEHOLDER = re.compile(r"\{(\w+)(?::([\d.-]+))?\}")
METHOD_WORDS = re.compile(r"calculat|worked out|formula")
TIME_UNIT = r"(?:second|minute|hour|day|week|month)s?\b"
# What a sentence contains if it answers each kind of question.
ANSWER_PATTERNS = {
    "how often": re.compile(r"\b(?:[Oo]nce|[Tt]wice|a week|a day|[Ee]very|weekly|daily)\b"),
    "how long": re.compile(TIME_UNIT),
    "how much": re.compile(r"\d|quarters?|half|third"),
    "how many": re.compile(r"\d|\b(?:[Oo]ne|[Tt]wo|[Tt]hree|four|five)\b"),
    "how fast": re.compile(r"\d|" + TIME_UNIT),
    "how hard": re.compile(r"%|\d W\b|bpm|feel"),
    "when": re.compile(r"\b(?:before|after|within|early|late|morning|evening)"),
}
ADVICE_WORDS = re.compile(r"\b(?:should|a week holds|Take|Aim|Try|Eat|Do|enough|plenty|For you)\b")
MAX_FOLLOW_UP_SENTENCE_COUNT = 2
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
    """`is_repeated` is true if the last reply came from the same article."""
    personal = fill_template(rider, article.personal) if article.personal else None
    is_withheld = rider.must_rest and article.category == "training"
    if is_withheld:
        personal = "Keep that for when you’re well again."
    is_title = normalize_text(question) == normalize_text(article.title)
    if not is_title and (subtopic := find_subtopic(article, question)):
        includes_personal = subtopic.includes_personal or is_withheld
        return Reply(
            fmt.join_sentences(subtopic.answer, personal if includes_personal else None),
            reason=article.answer,
            quick_replies=("Tell me more",),
        )
    if is_repeated and not rider.must_rest and not is_title:
        return Reply(_answer_follow_up(article, personal, question), reason=article.detail)
    includes_detail = bool(METHOD_WORDS.search(question)) or _asks_for_detail(question, article)
    return Reply(
        fmt.join_sentences(article.answer, personal, article.detail if includes_detail else None),
        reason=article.detail,
        quick_replies=() if includes_detail else ("Tell me more",),
    )


def find_subtopic(article: Article, question: str) -> Subtopic | None:
    """Of the subtopics with a keyword in `question`, return the one with the closest example."""
    text, terms = _join_stems(question), _collect_terms(question)
    candidates = [
        each
        for each in article.subtopics
        if any(_join_stems(keyword) in text for keyword in each.keywords)
    ]
    return max(
        candidates,
        key=lambda each: max(_calculate_overlap(terms, example) for example in each.questions),
        default=None,
    )


def _join_stems(text: str) -> str:
    """The outer spaces make a substring test match whole words only."""
    return f" {' '.join(list_stems(normalize_text(text)))} "


def _calculate_overlap(terms: set[str], text: str) -> float:
    """Return the Jaccard index of `terms` and the terms of `text`."""
    other_terms = _collect_terms(text)
    return len(terms & other_terms) / max(len(terms | other_terms), 1)


def _answer_follow_up(article: Article, personal: str | None, question: str) -> str:
    """Return the sentences that fit the kind of question, or else share a new term with it."""
    if personal and re.search(r"\bmine\b|what i do|for me", question):
        return personal
    sentences = SENTENCE_END.split(fmt.join_sentences(article.answer, personal, article.detail))
    pattern = next((each for kind, each in ANSWER_PATTERNS.items() if kind in question), None)
    terms = _collect_terms(question) - _collect_terms(article.title)
    matches = [each for each in sentences if pattern and pattern.search(each)] or [
        each for each in sentences if terms & _collect_terms(each)
    ]
    advice = [each for each in matches if ADVICE_WORDS.search(each)]
    fallback = article.answer if _collect_terms(question) - terms else article.detail
    return " ".join((advice or matches)[:MAX_FOLLOW_UP_SENTENCE_COUNT]) or fallback


def _asks_for_detail(question: str, article: Article) -> bool:
    """Return True if `question` has a term that only the article's detail contains."""
    summary_terms = _collect_terms(f"{article.title} {article.answer}")
    return bool((_collect_terms(article.detail) - summary_terms) & _collect_terms(question))


def _collect_terms(text: str) -> set[str]:
    return set(list_content_terms(normalize_text(text)))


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
    if name == "power_zone":
        return (
            list_power_ranges(rider.user.ftp_w)[int(str(argument)) - 1]
            if rider.user.ftp_w
            else None
        )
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
            facts[f"{name}_range"] = measurements.format_normal_range(rider, measurement, normal)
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
    recent_days = create_recent_days(rider.today, 7 * USUAL_WEEK_COUNT)
    if any(seconds := sum_intensity_seconds(rider, recent_days)):
        facts["easy_share"] = f"{sum(seconds[:2]) / sum(seconds):.0%}"
    totals = rider.sum_rides(recent_days)
    if totals.distance_m and totals.duration_s:
        facts["average_speed"] = fmt.format_speed(rider.user, totals.distance_m / totals.duration_s)
    if longest := rider.find_top_ride(create_recent_days(rider.today, CTL_DAY_COUNT), "duration_s"):
        facts["longest_ride"] = fmt.format_duration(longest.duration_s or 0)
    return facts
