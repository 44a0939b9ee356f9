import pytest

from chainring.plan.advice import Execution, get_advice
from chainring.plan.execution import RepResult


def create_rep(actual_w, duration_s=300, avg_hr=None):
    if actual_w is None:
        return RepResult(1, "not_ridden", duration_s, 0, 200)
    outcome = "under" if actual_w < 190 else "over" if actual_w > 210 else "hit"
    return RepResult(1, outcome, duration_s, duration_s, 200, actual_w, avg_hr)


def get_next_step(rep_watts, avg_hr=None, **options):
    reps = [create_rep(actual_w, avg_hr=avg_hr) for actual_w in rep_watts]
    return get_advice(Execution(reps, "vo2max", **options)).next_step


@pytest.mark.parametrize(
    ("rep_watts", "expected_step"),
    [
        ([200, 205, 198, 195], "progress"),
        ([200, 205, 198, 180], "repeat"),
        ([180, 200, 200, 200], "repeat"),
        ([200, 200, 200, None], "repeat"),
        ([200, 200, None, None], "ease_off"),
        ([175, 175, 170, 165], "ease_off"),
        ([215, 218, 216, 220], "retest_ftp"),
    ],
)
def test_advice_on_measured_power_follows_the_targets(rep_watts, expected_step):
    assert get_next_step(rep_watts, is_power_measured=True) == expected_step


@pytest.mark.parametrize(
    ("rep_watts", "expected_step"),
    [
        ([175, 175, 176, 174], "progress"),
        ([240, 240, 240, 240], "progress"),
        ([220, 220, 210, 202], "repeat"),
        ([220, 220, 200, 185], "ease_off"),
        ([0, 0, 0, 0], "repeat"),
    ],
)
def test_advice_on_estimated_power_follows_the_trend(rep_watts, expected_step):
    assert get_next_step(rep_watts, is_power_measured=False) == expected_step


def test_near_maximal_heart_rate_prevents_progress_on_estimated_power():
    assert get_next_step([200] * 4, avg_hr=186, max_hr=190, is_power_measured=False) == "repeat"


def test_maximal_effort_rating_prevents_progress():
    assert get_next_step([200] * 4, effort_rating=9, is_power_measured=True) == "repeat"


def test_20_minute_test_suggests_95_percent_as_ftp():
    execution = Execution([create_rep(300, duration_s=1200)], "ftp_test", is_power_measured=True)
    assert get_advice(execution).suggested_ftp_w == 285


@pytest.mark.parametrize("actual_w", [0, 700])
def test_ftp_outside_the_profile_limits_is_not_suggested(actual_w):
    reps = [create_rep(actual_w, duration_s=1200)]
    assert get_advice(Execution(reps, "ftp_test", is_power_measured=False)).suggested_ftp_w is None
