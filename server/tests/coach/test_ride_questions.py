from datetime import UTC, datetime, timedelta

import pytest

from tests.support.coach import ask
from tests.support.plan import create_power_points
from tests.support.rides import save_ride


@pytest.fixture
def add_effort(client, run_tasks):
    def add(days_ago, duration_s, power_w):
        start = datetime.now(UTC) - timedelta(days=days_ago, hours=3)
        points = create_power_points([(duration_s, power_w)], start)
        save_ride(client, points, powerSource="measured")
        run_tasks()

    return add


def test_unfinished_month_is_compared_with_as_many_days(client, add_ride):
    for days_ago in (1, 15, 36, 37):
        add_ride(days_ago)

    text = ask(client, "am I riding more than last month")["text"]

    assert "10 min, against 20 min by this point in May" in text


def test_comparison_names_a_period_before_the_first_ride(client, add_ride):
    add_ride(days_ago=1)

    assert "I can’t compare" in ask(client, "do I ride more than last year")["text"]


def test_harder_compares_training_stress(client, add_ride):
    for days_ago in (1, 3):
        add_ride(days_ago)

    assert "training stress" in ask(client, "was yesterday harder than Sunday")["text"]


def test_distance_goal_gets_a_verdict(client, add_ride):
    add_ride(days_ago=5)

    assert ask(client, "did I hit 10k last week")["text"].startswith("No, you’re 5.2 km short.")


def test_season_is_a_period(client, add_ride):
    add_ride(days_ago=30)

    assert "From March to May 2026 you rode" in ask(client, "total distance this spring")["text"]


def test_shortest_ride_is_the_minimum(client, add_effort):
    add_effort(1, 600, 200)
    add_effort(2, 300, 200)

    assert "shortest ride was 2.4 km" in ask(client, "what was my shortest ride")["text"]


def test_named_day_is_checked_against_the_longest_ride(client, add_effort):
    add_effort(1, 300, 200)
    add_effort(2, 600, 200)

    assert ask(client, "was yesterday my longest ride ever")["text"].startswith("No.")


def test_last_ride_over_a_distance_skips_shorter_ones(client, add_effort):
    add_effort(1, 300, 200)
    add_effort(2, 600, 200)

    assert "on Monday" in ask(client, "when did I last ride more than 4 km")["text"]


def test_best_power_covers_the_period_asked(client, add_effort):
    add_effort(1, 400, 200)
    add_effort(20, 400, 300)

    assert "this month was 200 W" in ask(client, "best 5 min power this month")["text"]


def test_past_fitness_is_that_of_the_day_asked(client, add_ride):
    add_ride(days_ago=20)

    assert "on Monday 1 June. It is" in ask(client, "what was my ctl on 1 June")["text"]


def test_totals_are_filtered_by_title(client, add_ride):
    add_ride(days_ago=1, title="Club ride")
    add_ride(days_ago=2, title="Errands")

    assert "over 1 ride" in ask(client, "how many club rides have I done")["text"]


def test_list_has_the_number_of_rides_asked(client, add_ride):
    for days_ago in (1, 2, 3):
        add_ride(days_ago)

    assert len(ask(client, "show me my last 2 rides")["rows"]) == 2


def test_goal_is_projected_to_the_end_of_the_period(client, add_ride):
    add_ride(days_ago=1)

    assert "you reach 14.4 km" in ask(client, "am I on track for 100 km this month")["text"]


def test_heart_rate_zone_time_names_missing_heart_rate(client, add_ride):
    add_ride(days_ago=1)

    assert "no heart rate" in ask(client, "how much time in heart rate zone 2 this month")["text"]


def test_named_month_is_compared_with_this_month(client, add_ride):
    for days_ago in (1, 65):
        add_ride(days_ago)

    text = ask(client, "am I riding more than in April")["text"]

    assert "this month: 10 min, against 10 min by this point in April" in text


def test_unmatched_kind_of_ride_is_not_replaced_by_the_last_ride(client, add_ride):
    add_ride(days_ago=1)

    assert "no recent ride with “gravel”" in ask(client, "how far was my last gravel ride")["text"]


def test_drift_names_missing_heart_rate(client, add_ride):
    add_ride(days_ago=1)

    assert "no heart rate" in ask(client, "did my hr drift on that ride")["text"]


def test_distance_in_a_preamble_is_not_a_goal(client, add_ride):
    add_ride(days_ago=1)

    text = ask(client, "I rode 60k on Saturday, how much have I done this month")["text"]

    assert text.startswith("This month you rode")
