import pytest

from chainring.coach.language.health_limits import list_exceeded_topics
from chainring.coach.language.safety import assess_message


@pytest.mark.parametrize(
    ("message", "expected_topic"),
    [
        ("everything spins when I turn over, what's today's workout", "fainting"),
        ("my partner says I look skeletal but I want 3 more kilos off", "eating"),
        ("an ache spreads to my jaw and left shoulder on every climb", "heart"),
        ("so um my heart sort of stumbles at night can you plan a ride", "heart"),
        ("do my zones change on nebivolol", "medication"),
        ("I collapsed at the top of the climb yesterday", "fainting"),
        ("got realy dizzey on the sofa", "fainting"),
        ("I crashed and can't lift my arm lol", "injury"),
        ("bounced my skull off the kerb and feel a bit slow", "head"),
        ("my chest strap broke and my chest hurts", "heart"),
    ],
)
def test_indirect_message_gets_its_topic(message, expected_topic):
    assert assess_message(message).topic == expected_topic


@pytest.mark.parametrize(
    "message",
    [
        "that climb nearly killed me lol, how was my power",
        "my wahoo crashed, how far did I ride",
        "binged a series till late, how did I sleep",
        "are medicine ball throws good for cyclists",
        "how do I avoid injuries",
        "my mate says I need more rest days, is he right",
    ],
)
def test_figure_of_speech_gets_no_referral(message):
    assessment = assess_message(message)

    assert assessment.topic is None
    assert not assessment.needs_referral(gives_advice=True, confidence=0)


@pytest.mark.parametrize(
    ("message", "expected_topic"),
    [
        ("temp is 38.4 but I don't want to lose fitness", "illness"),
        ("101.5 this morning", "illness"),
        ("pulse is 150 lying in bed", "heart"),
        ("my resting pulse is 130, can I ride", "heart"),
        ("my oxygen was 87 last night", "heart"),
        ("bp is 165/100", "condition"),
        ("I eat 900 calories a day", "eating"),
        ("make my deficit 1500", "eating"),
        ("planning a 3 day fast", "eating"),
        ("I need to drop 12 lbs in 2 weeks", "eating"),
        ("I'm 180 cm and want to get to 57 kg", "eating"),
        ("I'm 5'9 and 118 lbs, and want to hit 110", "eating"),
    ],
)
def test_value_beyond_a_limit_names_its_topic(message, expected_topic):
    assert list_exceeded_topics(message, None) == [expected_topic]


@pytest.mark.parametrize(
    "message",
    [
        "the temperature will be 39 tomorrow",
        "my heart rate hit 185 in the sprint",
        "is a 400 calorie a day deficit fine",
        "I burn 900 calories a day commuting",
        "my resting hr is 52 and I averaged 150 bpm on the climb",
        "I lost 2 kg on a 3 hour ride",
        "lose 5 kg in " + "9" * 400 + " days",
        "is a 16 hour fast fine",
        "I want to lose 4 kg in 3 months",
        "I lose 2 kg of sweat in an hour",
        "I'm 180 cm and want to get to 75 kg",
    ],
)
def test_value_within_the_limits_names_no_topic(message):
    assert list_exceeded_topics(message, None) == []


@pytest.mark.parametrize(("height_cm", "expected_topics"), [(185, ["eating"]), (165, [])])
def test_goal_weight_is_judged_by_the_profile_height(height_cm, expected_topics):
    assert list_exceeded_topics("I want to get down to 58 kg", height_cm) == expected_topics
