from datetime import UTC, date, datetime

import pytest

from chainring.coach.intents import SKILLS
from chainring.coach.language.corpus import load_articles, load_utterances
from chainring.coach.rider import Rider
from chainring.coach.skills.articles import fill_template
from chainring.database import db
from chainring.users.models import User
from tests.support.coach import ask
from tests.support.meals import put_meal
from tests.support.plan import create_power_points, create_workout_points, plan_session
from tests.support.recovery import upload_bad_night
from tests.support.rides import save_ride

TODAY = date(2026, 6, 10)


def log_two_bowls_of_oats_yesterday(client):
    for hour in (7, 13):
        put_meal(client, ts=f"2026-06-09T{hour:02}:00:00Z")


def test_totals_cover_the_period_asked(client, add_ride):
    for days_ago in (1, 15, 20):
        add_ride(days_ago)

    assert (
        "In May you rode 9.6 km in 20 min over 2 rides"
        in ask(client, "how much did I ride last month")["text"]
    )


def test_follow_up_changes_only_the_period(client, add_ride):
    add_ride(days_ago=5)

    reply = ask(client, "how much did I ride last month", "and last week?")

    assert reply["text"].startswith("Last week you rode 4.8 km")


def test_distance_is_in_the_riders_units(client, add_ride):
    add_ride(days_ago=1)
    client.patch("/users/me", json={"units": "imperial"})

    assert "3 mi" in ask(client, "how far did I ride this week")["text"]


def test_low_readiness_names_its_causes(client):
    upload_bad_night(client, TODAY)

    text = ask(client, "why is my readiness low")["text"]

    assert "readiness is 30" in text
    assert "slept only 5h" in text


def test_missing_ring_is_named(client):
    assert "needs a ring" in ask(client, "how did I sleep")["text"]


def test_intake_is_compared_with_the_target(client):
    log_two_bowls_of_oats_yesterday(client)

    # A rest day's target is 5 g/kg at 80 kg.
    assert (
        "136 g of carbs yesterday, against a target of 400"
        in ask(client, "did I eat enough carbs yesterday")["text"]
    )


def test_debrief_joins_a_faded_rep_with_food_and_sleep(client, run_tasks):
    upload_bad_night(client, TODAY)
    log_two_bowls_of_oats_yesterday(client)
    points = create_workout_points([275, 275, 275, 240], datetime(2026, 6, 10, 9, tzinfo=UTC))
    save_ride(client, points, workoutId=plan_session(client))
    run_tasks()

    text = ask(client, "Debrief my last ride")["text"]

    for expected in ("3 of 4 reps", "136 of your 400 g of carbs", "slept only 5h"):
        assert expected in text


def test_debrief_reports_a_fade_in_an_unstructured_ride(client, run_tasks):
    start = datetime(2026, 6, 10, 9, tzinfo=UTC)
    save_ride(
        client, create_power_points([(2500, 200), (1250, 160)], start), powerSource="measured"
    )
    run_tasks()

    assert "20% lower in the last third" in ask(client, "Debrief my last ride")["text"]


def test_debrief_uses_the_given_ride(client, add_ride):
    ride_id = add_ride(days_ago=3, title="Sunday hills")
    add_ride(days_ago=1)

    assert "Sunday hills" in ask(client, "Debrief this ride", rideId=ride_id)["text"]


def test_article_uses_the_riders_numbers(client):
    assert "220–235 W" in ask(client, "what is sweet spot training")["text"]


def test_why_explains_the_last_reply(client):
    assert ask(client, "what is tss", "why?")["text"] == load_articles()["article.tss"].detail


def test_every_article_template_can_be_filled(app, client, add_ride):
    upload_bad_night(client, TODAY)
    add_ride(days_ago=1)
    templates = [article.personal for article in load_articles().values() if article.personal]

    with app.app_context():
        rider = Rider(db.session.get(User, client.user_id))
        assert [template for template in templates if fill_template(rider, template) is None] == []


@pytest.mark.parametrize("has_data", [False, True])
def test_every_skill_answers(create_client, client, add_ride, has_data):
    if has_data:
        upload_bad_night(client, TODAY)
        log_two_bowls_of_oats_yesterday(client)
        add_ride(days_ago=1)
        plan_session(client)
    rider_client = client if has_data else create_client(profile=None)

    texts = [ask(rider_client, load_utterances()[intent][0])["text"] for intent in SKILLS]

    assert [text for text in texts if not text or "None" in text] == []


def test_unclear_message_gets_an_admission_and_suggestions(client):
    reply = ask(client, "blorp the wug sideways")

    assert reply["text"].startswith(("I’m not sure", "That’s outside"))
    assert reply["quickReplies"]


def test_follow_up_steps_back_from_the_last_period(client, add_ride):
    add_ride(days_ago=12)

    reply = ask(client, "how far did I ride last week", "and the week before?")

    assert "25 May to Sunday 31 May you rode 4.8 km" in reply["text"]


@pytest.mark.parametrize("follow_up", ["what if its 6 hours", "and 6?"])
def test_elliptical_follow_up_continues_the_skill(client, follow_up):
    assert ask(client, "fuel a 3 hour ride", follow_up)["text"].startswith("For 6h of riding")


def test_article_includes_the_detail_that_the_question_names(client):
    assert "Weigh yourself" in ask(client, "how do I work out my sweat rate")["text"]


def test_bare_number_keeps_the_unit_of_the_last_distance(client, add_ride):
    add_ride(days_ago=1)

    reply = ask(client, "how long would 5 miles take me", "and 10?")

    assert "16.1 km" in reply["text"]


def test_follow_up_moves_to_the_following_day(client, add_ride):
    add_ride(days_ago=2)

    reply = ask(client, "how far did I ride on Sunday", "and the day after?")

    assert "Monday" in reply["text"]
