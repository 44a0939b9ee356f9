from datetime import date

from tests.support.coach import ask
from tests.support.recovery import upload_bad_night, upload_nights

TODAY = date(2026, 6, 10)


def test_false_premise_about_hrv_is_corrected(client):
    upload_nights(client, TODAY, 8)

    assert ask(client, "why is my HRV so low")["text"].startswith("It isn’t low for you.")


def test_short_nights_are_counted(client):
    upload_bad_night(client, TODAY)

    assert "on 1 of 7 nights" in ask(client, "how many nights under 7 hours this month")["text"]


def test_sleep_debt_is_the_summed_shortfall(client):
    upload_bad_night(client, TODAY)

    assert "sleep debt of 3h" in ask(client, "what is my sleep debt")["text"]


def test_stage_verdict_is_about_the_stage(client):
    upload_nights(client, TODAY, 1)

    reply = ask(client, "how much deep sleep did I get", "is that enough?")

    assert reply["text"].startswith("That is 17% of your sleep, within")


def test_night_pattern_needs_three_nights_of_each_kind(client):
    upload_nights(client, TODAY, 7)

    assert "too few nights" in ask(client, "do I sleep longer on weekends")["text"]


def test_last_night_is_compared_with_the_night_before(client):
    upload_bad_night(client, TODAY)

    text = ask(client, "did I sleep less last night than the night before")["text"]

    assert "5h last night, against 8h" in text
