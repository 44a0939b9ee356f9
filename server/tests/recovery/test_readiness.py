from datetime import UTC, date, datetime, timedelta

import pytest

from chainring.recovery.signals import readiness_changed
from tests.support.recovery import upload_bad_night, upload_night, upload_nights, upload_readings

DAY = date(2026, 6, 10)
PREVIOUS_DAY = DAY - timedelta(days=1)


def get_readiness(client, day=DAY):
    return client.get(f"/readiness/{day}").json


def test_new_user_has_no_score(client):
    readiness = get_readiness(client)

    assert (readiness["state"], readiness["score"]) == ("no_nights", None)


def test_sixth_night_is_calibrating(client):
    upload_nights(client, DAY, 6)

    readiness = get_readiness(client)

    assert (readiness["state"], readiness["baselineNightCount"]) == ("calibrating", 6)
    assert readiness["score"] is None


def test_seventh_night_gives_the_first_score(client):
    upload_nights(client, DAY, 7)

    readiness = get_readiness(client)

    assert (readiness["score"], readiness["band"], readiness["inputsComplete"]) == (
        79,
        "high",
        True,
    )


def test_bad_night_lowers_every_contributor(client):
    upload_bad_night(client, DAY)

    readiness = get_readiness(client)

    assert (readiness["score"], readiness["band"]) == (30, "low")
    assert {each["kind"]: each["score"] for each in readiness["contributors"]} == pytest.approx(
        {"hrv": 30.2, "rhr": 27.1, "sleep": 34}, abs=0.1
    )


def test_score_of_yesterday_is_not_carried_over(client):
    upload_nights(client, PREVIOUS_DAY, 7)

    readiness = get_readiness(client)

    assert (readiness["state"], readiness["score"]) == ("night_missing", None)


def test_missing_hrv_reweights_the_rest(client):
    upload_nights(client, PREVIOUS_DAY, 6)
    upload_night(client, DAY, hrv=None)

    readiness = get_readiness(client)

    assert (readiness["score"], readiness["inputsComplete"]) == ((70 + 100) / 2, False)


def test_sleep_alone_gives_no_score(client):
    upload_nights(client, PREVIOUS_DAY, 6)
    upload_night(client, DAY, hrv=None, hr=None)

    readiness = get_readiness(client)

    assert (readiness["state"], readiness["score"]) == ("vitals_missing", None)


def test_rhr_reading_stands_in_for_heart_rate(client):
    upload_night(client, DAY, hr=None, rhr=47)

    assert get_readiness(client)["rhr"] == 47


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 2), (30, 1)])
def test_baseline_spans_30_days(client, age_days, expected_count):
    upload_night(client, DAY - timedelta(days=age_days))
    upload_night(client, DAY)

    assert get_readiness(client)["baselineNightCount"] == expected_count


def test_late_upload_of_an_old_night_scores_later_nights(client):
    upload_nights(client, DAY, 6)

    upload_night(client, DAY - timedelta(days=6))

    assert get_readiness(client)["score"] == 79


def test_readings_that_arrive_after_the_sleep_are_counted(client):
    upload_night(client, DAY, hrv=40)

    upload_readings(client, datetime(2026, 6, 10, 5, tzinfo=UTC), hrv=50)

    assert get_readiness(client)["hrvMs"] == 45


def test_daytime_readings_are_ignored(client):
    upload_night(client, DAY, hrv=40)

    upload_readings(client, datetime(2026, 6, 10, 12, tzinfo=UTC), hrv=90)

    assert get_readiness(client)["hrvMs"] == 40


def test_temperature_is_a_deviation_from_the_baseline(client):
    upload_nights(client, PREVIOUS_DAY, 6)
    upload_night(client, DAY, temp=37.2)

    assert get_readiness(client)["tempDeviationC"] == pytest.approx(37.2 - 36.6)


def test_normal_range_has_the_minimum_deviation(client):
    upload_nights(client, DAY, 7)

    assert get_readiness(client)["normalRanges"]["rhr"] == {"low": 48, "mean": 50, "high": 52}


def test_signal_is_sent_once_per_change(client):
    changes = []

    def record_change(user, *, day, score):
        changes.append((day, score))

    with readiness_changed.connected_to(record_change):
        upload_nights(client, DAY, 7)
        upload_night(client, DAY)

    assert changes == [(DAY, 79)]


def test_trend_has_every_date(client):
    upload_night(client, PREVIOUS_DAY)

    trend = client.get(f"/recovery/{DAY}").json["trend"]

    assert [day["hrvMs"] for day in trend] == [None] * 40 + [45, None]


def test_other_user_has_no_readiness(client, other_client):
    upload_night(client, DAY)

    assert get_readiness(other_client)["state"] == "no_nights"
