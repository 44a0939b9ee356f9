import pytest

from tests.support.meals import DAY
from tests.support.plan import get_date, plan_session
from tests.support.rides import create_points, save_ride

# 1.3 × (10 × 80 + 6.25 × 180 − 5 × 36 + 5), for the test profile in 2026.
BASE_KCAL = 2275


def get_target(client, day=DAY):
    return client.get(f"/fuel-targets/{day}").json


def test_rest_day_target(client):
    target = get_target(client)

    assert [target[name] for name in ("kcal", "carbG", "proteinG", "fatG")] == [
        BASE_KCAL,
        400,
        144,
        40,
    ]


def test_completed_ride_raises_the_target(client, run_tasks):
    save_ride(client, create_points(3600))
    run_tasks()

    target = get_target(client)

    # One hour at 200 W is 720 kJ and 64 TSS: 80 × (5 + 5 × (64 / 150)²) = 473 g.
    assert (target["kcal"], target["carbG"]) == (BASE_KCAL + 720, 473)


def test_planned_ride_raises_the_target(client):
    day = get_date(1)
    plan_session(client, date=day, intervals=[{"durationS": 3600, "targetPctFtp": 80}])

    target = get_target(client, day)

    assert (target["kcal"] - target["baseKcal"], target["carbG"]) == (720, 473)


def test_planned_ride_sets_the_fuel_to_carry(client):
    day = get_date(1)
    plan_session(client, date=day, intervals=[{"durationS": 7200, "targetPctFtp": 65}])

    assert get_target(client, day)["rideFuel"]["carbG"] == 120


def test_fuel_to_carry_is_that_of_the_longest_planned_ride(client):
    day = get_date(1)
    for duration_s in (3600, 5400):
        plan_session(client, date=day, intervals=[{"durationS": duration_s, "targetPctFtp": 65}])

    assert get_target(client, day)["rideFuel"]["carbG"] == 45


def test_deleted_ride_leaves_the_target(client, run_tasks):
    ride_id = save_ride(client, create_points(600))
    run_tasks()

    client.delete(f"/rides/{ride_id}")

    assert get_target(client)["kcal"] == BASE_KCAL


def test_past_day_uses_the_weight_of_that_day(client):
    client.put("/users/me/weight-history/2026-01-01", json={"weightKg": 70})

    assert get_target(client)["carbG"] == 350


def test_target_needs_a_profile(create_client):
    assert get_target(create_client(profile=None))["code"] == "profile_incomplete"


@pytest.mark.parametrize("last_day", ["2026-05-31", "2026-07-02"])
def test_day_range_is_limited(client, last_day):
    assert "to" in client.get(f"/fuel-days?from={DAY}&to={last_day}").json["fields"]
