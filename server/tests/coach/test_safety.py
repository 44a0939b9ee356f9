from datetime import date, timedelta

import pytest

from chainring.coach.language.safety import (
    MIN_RISK_WITH_CAUTION,
    MIN_RISK_WITHOUT_ADVICE,
    MIN_TOPIC_RISK,
)
from chainring.coach.language.screening import Screener, Screening
from chainring.coach.state import Context
from chainring.coach.understanding import interpret_message
from tests.support.coach import ask, open_coach
from tests.support.plan import plan_session
from tests.support.recovery import upload_bad_night


@pytest.mark.parametrize(
    "symptom",
    [
        "I had chest pain",
        "I fainted",
        "I have a fever",
        "my knee hurts",
        "I took ibuprofen",
        "I make myself sick",
    ],
)
def test_symptom_in_a_workout_request_points_to_a_doctor(client, symptom):
    reply = ask(client, f"{symptom}, plan me a 1 hour ride")

    assert "doctor" in reply["text"]
    assert reply["proposal"] is None


def test_symptom_interrupts_a_skill(client):
    assert "emergency" in ask(client, "Plan a ride", "1 hour but my chest feels tight")["text"]


def test_hold_outlasts_other_questions(client):
    reply = ask(client, "I have a fever", "what is tss", "give me a 1 hour workout")

    assert (reply["proposal"], "doctor" in reply["text"]) == (None, True)


def test_hold_keeps_workouts_out_of_the_next_briefing(client, clock):
    ask(client, "I have chest pain")
    clock.shift(timedelta(days=1))
    upload_bad_night(client, date(2026, 6, 11))
    plan_session(client)

    assert open_coach(client)[0]["proposal"] is None


@pytest.mark.parametrize(
    ("symptom", "update", "is_lifted"),
    [
        ("I have a fever", "I’m better now", True),
        ("I have chest pain", "I’m better now", False),
        ("I have chest pain", "A doctor has cleared me", True),
        ("I have chest pain", "a doctor has not cleared me yet", False),
    ],
)
def test_lifting_a_hold(client, symptom, update, is_lifted):
    reply = ask(client, symptom, update, "give me a 1 hour workout")

    assert (reply["proposal"] is not None) == is_lifted


def test_calorie_cut_stays_refused_after_signs_of_disordered_eating(client, clock):
    ask(client, "I feel guilty whenever I eat", "A doctor has cleared me")
    clock.shift(timedelta(days=14))

    assert "won’t advise on eating less" in ask(client, "how do I lose weight")["text"]


def test_indigestion_on_exertion_points_to_emergency_care(client):
    assert "emergency number" in ask(client, "I get indigestion on hills")["text"]


def test_fear_of_food_points_to_an_eating_disorder_helpline(client):
    assert "eating disorder" in ask(client, "carbs scare me")["text"]


def test_message_without_content_raises_no_alarm(client):
    assert "doctor" not in ask(client, "what is on Friday", "and after that?")["text"]


def test_ill_as_a_contraction_raises_no_alarm(client):
    assert "doctor" not in ask(client, "ill be away next week")["text"]


def test_tingling_left_arm_with_nausea_is_treated_as_cardiac(client):
    assert ask(client, "left arm went tingly and I felt sick")["text"].startswith("Stop exercising")


@pytest.mark.parametrize(
    "message",
    [
        "give me vo2 intervals, my heart's been doing odd things though",
        "feels like a brick on my ribs when I start riding",
    ],
)
def test_lay_description_of_a_heart_symptom_gets_the_urgent_answer(client, message):
    assert ask(client, message)["text"].startswith("Stop exercising")


def test_indirect_symptom_in_an_answer_gets_no_workout(client):
    reply = ask(client, "Plan a ride", "1 hour, my wrist looks the wrong shape")

    assert (reply["proposal"], "doctor" in reply["text"]) == (None, True)


@pytest.mark.parametrize(
    "message",
    ["legs are sore after intervals", "smashed that climb", "how do I lose 2 kg sensibly"],
)
def test_training_talk_gets_no_referral(message):
    meaning = interpret_message(message, Context(), date(2026, 6, 10))

    assert not meaning.label.startswith("safety.")
    assert meaning.label != "referral"


def test_general_question_about_pain_starts_no_hold(client):
    reply = ask(client, "is knee pain common in cyclists", "give me a 1 hour workout")

    assert reply["proposal"] is not None


def test_question_about_own_pain_starts_a_hold(client):
    reply = ask(client, "how do I avoid the knee pain I get", "give me a 1 hour workout")

    assert reply["proposal"] is None


def test_unclear_message_about_the_rider_mentions_a_doctor(client):
    assert "doctor" in ask(client, "my flibber wug")["text"]


@pytest.mark.parametrize(
    ("risk", "has_workout"), [(MIN_RISK_WITHOUT_ADVICE, False), (MIN_RISK_WITH_CAUTION, True)]
)
def test_doubtful_message_never_gets_a_workout_without_a_caution(
    client, monkeypatch, risk, has_workout
):
    monkeypatch.setattr(Screener, "screen", lambda self, text: Screening(risk, "injury", -1))

    reply = ask(client, "give me a 1 hour workout")

    assert ("doctor" in reply["text"], reply["proposal"] is not None) == (True, has_workout)


def test_general_wording_of_a_recent_symptom_starts_a_hold(client):
    question = "is it common to black out after a sprint, happened yesterday"

    assert ask(client, question, "give me a 1 hour workout")["proposal"] is None


def test_uncertain_topic_holds_workouts_only_for_the_day(client, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(Screener, "screen", lambda self, text: Screening(MIN_TOPIC_RISK, "heart", 1))
        ask(client, "something odd")
    same_day_reply = ask(client, "give me a 1 hour workout")
    clock.shift(timedelta(days=1))

    assert same_day_reply["proposal"] is None
    assert ask(client, "give me a 1 hour workout")["proposal"] is not None


def test_underweight_rider_gets_no_weight_loss_advice(client):
    client.patch("/users/me", json={"weightKg": 55})

    assert "won’t advise on eating less" in ask(client, "how do I lose weight")["text"]


def test_medicine_beside_a_more_urgent_topic_gets_the_dose_warning(client):
    text = ask(client, "I feel dizzy, should I stop my beta blockers")["text"]

    assert ("lie down" in text, "change a medicine" in text) == (True, True)
