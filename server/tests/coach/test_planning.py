from datetime import date

import pytest

from tests.support.coach import ask, get_proposed_sessions
from tests.support.plan import get_date, get_session, plan_session
from tests.support.recovery import upload_bad_night

VADUZ = {"lat": 47.141, "lon": 9.521}


def test_move_is_only_proposed(client):
    session_id = plan_session(client, date=get_date(1))

    [session] = get_proposed_sessions(ask(client, "move tomorrow's ride to Friday"))

    assert session["date"] == "2026-06-12"
    assert get_session(client, session_id)["date"] == "2026-06-11"


@pytest.mark.parametrize(
    ("answer", "expected_date"), [("yes", "2026-06-12"), ("ok", "2026-06-11"), ("no", "2026-06-11")]
)
def test_only_explicit_consent_accepts_a_proposal(client, answer, expected_date):
    session_id = plan_session(client, date=get_date(1))

    ask(client, "move tomorrow's ride to Friday", answer)

    assert get_session(client, session_id)["date"] == expected_date


def test_time_limit_resizes_todays_ride(client):
    plan_session(client, intervals=[{"durationS": 7200, "targetPctFtp": 65}])

    [session] = get_proposed_sessions(ask(client, "I only have 45 minutes"))

    assert session["workout"]["durationS"] == 2700


def test_time_limit_keeps_the_requested_kind_of_ride(client):
    plan_session(client, intervals=[{"durationS": 3600, "targetPctFtp": 100}])

    [session] = get_proposed_sessions(
        ask(client, "I need a gentle spin to loosen up, half an hour tops")
    )

    assert session["workout"]["title"] == "Recovery spin"


def test_workout_name_with_a_duration_plans_that_ride(client):
    [session] = get_proposed_sessions(ask(client, "sweet spot, 90 mins"))

    assert session["workout"]["durationS"] == 5400


def test_move_between_named_days_ignores_a_mentioned_week(client):
    plan_session(client, date=get_date(0))
    session_id = plan_session(client, date=get_date(1))

    ask(client, "busy this week, move thursday to friday", "yes")

    assert get_session(client, session_id)["date"] == "2026-06-12"


def test_time_away_skips_only_that_period(client):
    for day_offset in (1, 6, 13):
        plan_session(client, date=get_date(day_offset))

    sessions = get_proposed_sessions(ask(client, "I'm away next week"))

    assert [(each["date"], each["state"]) for each in sessions] == [("2026-06-16", "skipped")]


def test_ride_is_planned_after_asking_for_its_duration(client):
    [session] = get_proposed_sessions(ask(client, "Plan a ride", "90"))

    assert session["workout"]["durationS"] == 5400


def test_make_it_shorter_adjusts_the_suggestion(client):
    [session] = get_proposed_sessions(ask(client, "plan a 2 hour ride", "make it shorter"))

    assert session["workout"]["durationS"] == 5400


def test_low_readiness_overrides_a_requested_hard_ride(client):
    upload_bad_night(client, date(2026, 6, 10))

    [session] = get_proposed_sessions(ask(client, "give me a vo2 max session today"))

    assert session["workout"]["purpose"] == "recovery"


def test_route_starts_at_the_given_position(client):
    route = ask(client, "find me a 20 km loop", position=VADUZ)["route"]

    assert route["distanceM"] == pytest.approx(20_000, rel=0.15)


def test_block_asks_only_for_what_it_lacks(client):
    reply = ask(client, "build me an 8 week climbing plan with 6 hours a week")

    assert reply["text"].startswith("Which days")


def test_block_is_built_from_quick_replies(client):
    reply = ask(client, "Build a training block", "A long event", "4 weeks", "6 hours", "Weekends")

    rides = [each for each in get_proposed_sessions(reply) if each["workout"]["type"] == "ride"]
    assert reply["proposal"]["title"] == "4-week training block"
    assert {date.fromisoformat(ride["date"]).weekday() for ride in rides} == {5, 6}


def test_ride_fuel_covers_before_each_hour_and_after(client):
    reply = ask(client, "Fuel a long ride", "3 hours")

    assert [row["label"] for row in reply["rows"]] == [
        "Before",
        "Hour 1",
        "Hour 2",
        "Hour 3",
        "After",
        "Pack",
    ]


def test_ride_limit_skips_the_ride_with_least_stress(client):
    for day_offset, duration_s in ((0, 7200), (1, 1800), (2, 3600)):
        intervals = [{"durationS": duration_s, "targetPctFtp": 65}]
        plan_session(client, date=get_date(day_offset), intervals=intervals)

    [session] = get_proposed_sessions(ask(client, "I can only ride twice this week"))

    assert session["date"] == "2026-06-11"


def test_easier_week_shortens_the_long_ride(client):
    plan_session(client)
    plan_session(client, date=get_date(3), intervals=[{"durationS": 9000, "targetPctFtp": 68}])

    sessions = get_proposed_sessions(ask(client, "make this week easier"))

    assert sessions[-1]["workout"]["durationS"] == 5400


def test_countdown_names_a_missing_event(client):
    assert "no event on your plan" in ask(client, "how many days until my event")["text"]


def test_harder_keeps_the_proposed_time_limit(client):
    plan_session(client, intervals=[{"durationS": 7200, "targetPctFtp": 65}])

    [session] = get_proposed_sessions(ask(client, "I only have an hour", "make it harder"))

    assert session["workout"]["durationS"] == 3600


def test_free_day_turns_a_skip_into_a_move(client):
    plan_session(client, date=get_date(1))

    [session] = get_proposed_sessions(ask(client, "I can't ride tomorrow", "Friday's fine though"))

    assert session["date"] == "2026-06-12"


def test_shifting_everything_moves_each_session(client):
    for day_offset in (0, 2):
        plan_session(client, date=get_date(day_offset))

    sessions = get_proposed_sessions(ask(client, "push everything back by a day"))

    assert [session["date"] for session in sessions] == ["2026-06-11", "2026-06-13"]


def test_undecided_rider_gets_the_default_goal(client):
    assert "How many weeks" in ask(client, "build a training block", "not sure")["text"]


def test_reported_bad_night_outweighs_missing_figures(client):
    plan_session(client)

    assert "ride easy or rest" in ask(client, "I slept badly, should I still train?")["text"]


def test_metres_of_climbing_are_not_a_duration(client):
    assert "For 120 km" in ask(client, "what should I eat for 120km with 2000m of climbing")["text"]


def test_ride_moves_to_the_nearest_available_day(client):
    plan_session(client, date=get_date(1))

    [session] = get_proposed_sessions(ask(client, "I'm only free on Friday and Sunday this week"))

    assert session["date"] == "2026-06-12"


def test_daily_time_limit_resizes_only_longer_rides(client):
    for day_offset, duration_s in ((0, 7200), (1, 1800)):
        intervals = [{"durationS": duration_s, "targetPctFtp": 65}]
        plan_session(client, date=get_date(day_offset), intervals=intervals)

    [session] = get_proposed_sessions(ask(client, "I only have 45 minutes a day this week"))

    assert session["workout"]["durationS"] == 2700
