import pytest

from tests.support.coach import ask
from tests.support.meals import put_meal


@pytest.fixture(autouse=True)
def meals(client):
    """Two bowls of oats yesterday, each of 380 kcal and 68 g of carbohydrate."""
    for ts in ("2026-06-09T07:00:00Z", "2026-06-09T09:05:00Z"):
        put_meal(client, ts=ts)


def test_question_about_excess_is_not_answered_with_a_shortfall(client):
    assert ask(client, "did I eat too much yesterday")["text"].startswith("That’s not too much.")


def test_untracked_nutrient_is_named(client):
    assert "don’t track fibre" in ask(client, "how much fibre did I eat yesterday")["text"]


def test_intake_of_a_named_meal_covers_only_that_meal(client):
    put_meal(client, ts="2026-06-09T13:00:00Z")

    assert "13 g of protein" in ask(client, "how much protein was in my lunch yesterday")["text"]


def test_intake_on_a_ride_covers_only_meals_during_it(client, add_ride):
    add_ride(days_ago=1)

    assert "you logged oats: 408 g" in ask(client, "how many carbs did I take on the ride")["text"]


def test_intake_of_two_days_is_compared(client):
    put_meal(client, ts="2026-06-08T07:00:00Z")

    text = ask(client, "did I eat more yesterday than Monday")["text"]

    assert "760 kcal yesterday, against 380 kcal on Monday" in text


def test_rest_day_is_the_last_day_without_a_ride(client):
    assert "760 kcal yesterday" in ask(client, "did I eat enough on my rest day")["text"]
