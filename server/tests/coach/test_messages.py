from datetime import date

import pytest

from chainring.coach.language.classifier import load_classifier
from chainring.coach.language.clauses import find_request, split_requests
from chainring.coach.state import Context
from chainring.coach.understanding import interpret_message
from tests.support.coach import ask

WEDNESDAY = date(2026, 6, 10)


def interpret(text, last_intent=None):
    return interpret_message(text, Context(WEDNESDAY, last_intent), WEDNESDAY)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The dog woke me at four. How did I sleep?", "How did I sleep?"),
        ("i was chatting to a friend what is my ftp", "what is my ftp"),
        (
            "I cramp on long rides. How do I prevent it?",
            "I cramp on long rides. How do I prevent it?",
        ),
    ],
)
def test_finds_request(text, expected):
    assert find_request(text) == expected


def test_splits_nouns_that_share_a_question():
    assert split_requests("what's my hrv and sleep") == ("what's my hrv", "what's my sleep")


def test_date_in_preamble_does_not_date_the_readiness():
    meaning = interpret("I rode a long way on Sunday. How is my readiness?")

    assert (meaning.label, meaning.slots.periods) == ("readiness", None)


def test_dictionary_word_is_not_corrected():
    assert load_classifier().correct_text("a ridge") == "a ridge"


def test_question_does_not_accept_a_proposal():
    assert interpret("should I do it?", "plan_ride").label != "affirm"


def test_pronoun_refers_to_the_last_topic():
    assert interpret("how do I improve it?", "hrv").label == "article.raise_hrv"


def test_two_requests_get_two_answers(client, add_ride):
    add_ride(days_ago=1)

    text = ask(client, "How far did I ride this week, and what's my FTP?")["text"]

    assert "4.8 km" in text
    assert "Your FTP is" in text


def test_bare_follow_up_picks_the_articles_matching_sentence(client):
    text = ask(client, "what is sweet spot", "how often?")["text"]

    assert text == "Twice a week is plenty."


def test_request_for_a_verdict_judges_the_last_value(client):
    assert "W/kg is typical of" in ask(client, "what's my ftp", "is that good?")["text"]


def test_long_word_after_a_noun_pair_does_not_split():
    text = f"what is my ftp and {'x' * 900} looks like a good ride to me"

    assert split_requests(text) is None


def test_splits_two_sentences():
    assert split_requests("Am I fresh? What is CTL?") == ("Am I fresh", "What is CTL?")
