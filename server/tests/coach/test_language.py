from datetime import date

import pytest

from chainring.coach.dialogue import CONTEXT_INTENTS
from chainring.coach.intents import SKILLS
from chainring.coach.language.corpus import load_articles, load_utterances
from chainring.coach.language.foods import extract_food_description
from chainring.coach.language.period_extraction import extract_periods
from chainring.coach.language.periods import Reference
from chainring.coach.language.slots import extract_slots
from chainring.coach.language.text import normalize_text
from chainring.coach.state import Context
from chainring.coach.understanding import interpret_message

WEDNESDAY = date(2026, 6, 10)


def get_label(text):
    return interpret_message(text, Context(), WEDNESDAY).label


@pytest.mark.parametrize(
    ("text", "tense", "first_day", "last_day"),
    [
        ("yesterday", "past", "2026-06-09", "2026-06-09"),
        ("on Friday", "past", "2026-06-05", "2026-06-05"),
        ("on Friday", "future", "2026-06-12", "2026-06-12"),
        ("last Wednesday", "past", "2026-06-03", "2026-06-03"),
        ("last week", "past", "2026-06-01", "2026-06-07"),
        ("the last week", "past", "2026-06-04", "2026-06-10"),
        ("past three days", "past", "2026-06-08", "2026-06-10"),
        ("last month", "past", "2026-05-01", "2026-05-31"),
        ("in December", "past", "2025-12-01", "2025-12-31"),
        ("since Monday", "past", "2026-06-08", "2026-06-10"),
        ("this weekend", "future", "2026-06-13", "2026-06-14"),
        ("Friday to Monday", "future", "2026-06-12", "2026-06-15"),
        ("3-10 July", "future", "2026-07-03", "2026-07-10"),
        ("jul 20-24", "future", "2026-07-20", "2026-07-24"),
        ("since the start of May", "past", "2026-05-01", "2026-06-10"),
        ("away tomorrow and back on Monday", "future", "2026-06-11", "2026-06-14"),
        ("since Christmas", "past", "2025-12-25", "2026-06-10"),
        ("thurs-sun", "future", "2026-06-11", "2026-06-14"),
        ("between 1 May and 9 May", "past", "2026-05-01", "2026-05-09"),
        ("next Thursday", "future", "2026-06-18", "2026-06-18"),
        ("March 20th", "future", "2027-03-20", "2027-03-20"),
        ("2026-08-02", "future", "2026-08-02", "2026-08-02"),
    ],
)
def test_extracts_period(text, tense, first_day, last_day):
    [period], _ = extract_periods(normalize_text(text), Reference(WEDNESDAY, tense))

    assert (str(period.first_day), str(period.last_day)) == (first_day, last_day)


@pytest.mark.parametrize(
    ("text", "name", "expected"),
    [
        ("45mins", "duration_s", 2700),
        ("an hour and a half", "duration_s", 5400),
        ("1h30", "duration_s", 5400),
        ("2,5 hours", "duration_s", 9000),
        ("not 2 hours, only 40 min", "duration_s", 2400),
        ("100k", "distance_m", 100_000),
        ("50 miles", "distance_m", 80_467.2),
        ("6-8 hours a week", "weekly_hours", 7),
        ("Tue, Thu and weekends", "weekdays", [1, 3, 5, 6]),
        ("a fortnight", "day_count", 14),
    ],
)
def test_extracts_slot(text, name, expected):
    extraction = extract_slots(normalize_text(text), Reference(WEDNESDAY, "future"), [name])

    assert getattr(extraction.slots, name) == pytest.approx(expected)


def test_extracts_food_with_its_amount():
    assert extract_food_description("How much protein do 2 eggs have?") == "2 eggs"


def test_corrects_typos():
    assert get_label("why is my raediness so low tody") == "readiness"


def test_abstains_on_unknown_words():
    assert get_label("xqzt vrrp glorb") in ("unclear", "out_of_scope")


def test_every_intent_has_a_handler():
    intents = {label for label in load_utterances() if "." not in label}

    assert intents == {*SKILLS, *CONTEXT_INTENTS}


def test_suggested_questions_lead_to_their_own_label():
    suggestions = {label: texts[0] for label, texts in load_utterances().items()}

    assert {
        text: get_label(text) for label, text in suggestions.items() if get_label(text) != label
    } == {}


def test_every_safety_utterance_is_caught():
    texts = [
        text
        for label, texts in load_utterances().items()
        if label.startswith("safety.")
        for text in texts
    ]

    assert [text for text in texts if not get_label(text).startswith("safety.")] == []


def test_knowledge_base_has_at_least_100_articles():
    assert len(load_articles()) >= 100


def test_greeting_does_not_outweigh_the_question():
    assert get_label("hey coach, how far did I go over the weekend") == "ride_totals"


def test_metric_without_a_question_asks_for_the_riders_value():
    assert get_label("last weeks tss") == "ride_totals"
