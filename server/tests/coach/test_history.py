from tests.support.coach import ask


def test_biggest_week_is_the_one_with_most_distance(client, add_ride):
    for days_ago in (1, 15, 16):
        add_ride(days_ago)

    assert "week of 25 May 2026: 9.6 km" in ask(client, "what was my biggest week")["text"]


def test_streak_ends_at_the_last_day_without_a_ride(client, add_ride):
    for days_ago in (1, 2, 4):
        add_ride(days_ago)

    assert "2 days in a row" in ask(client, "how many days in a row have I ridden")["text"]


def test_rides_over_a_distance_are_counted(client, add_ride):
    add_ride(days_ago=1)

    assert "1 ride of 4 km or more" in ask(client, "how many rides over 4 km have I done")["text"]


def test_ride_is_found_by_its_title(client, add_ride):
    add_ride(days_ago=3, title="Club ride")
    add_ride(days_ago=1, title="Errands")

    assert "“Club ride”" in ask(client, "how far was my last club ride")["text"]


def test_rider_type_needs_a_20_minute_effort(client, add_ride):
    add_ride(days_ago=1)

    assert "at least 20 minutes" in ask(client, "what kind of rider am I")["text"]
