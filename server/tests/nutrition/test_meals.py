from uuid import uuid4

import pytest

from tests.support.background import run_in_parallel
from tests.support.meals import DAY, MILK, OATS, get_fuel_day, put_meal
from tests.support.media import upload_file


def test_day_totals_sum_the_items_of_its_meals(client):
    put_meal(client, items=[OATS, MILK])
    put_meal(client, items=[MILK])
    put_meal(client, ts="2026-06-02T07:00:00Z")

    assert get_fuel_day(client)["eaten"] == {"kcal": 580, "carbG": 88, "proteinG": 27, "fatG": 14.5}


def test_repeated_uploads_store_one_meal(client):
    responses = run_in_parallel(lambda meal_id: put_meal(client, meal_id), [uuid4()] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(client.get("/meals").json["items"]) == 1


def test_upload_replaces_the_items(client):
    meal_id = put_meal(client).json["id"]
    put_meal(client, meal_id, items=[MILK])

    assert [item["name"] for item in client.get(f"/meals/{meal_id}").json["items"]] == ["Milk"]


def test_item_keeps_its_portions(client):
    item = {
        **OATS,
        "per100g": {"kcal": 380, "carbG": 68, "proteinG": 13, "fatG": 6.5},
        "portions": [{"label": "cup", "grams": 80}],
        "portionLabel": "cup",
    }
    put_meal(client, items=[item])

    assert get_fuel_day(client)["meals"][0]["items"] == [item]


def test_meal_belongs_to_the_local_date(client):
    client.patch("/users/me", json={"timezone": "America/Los_Angeles"})

    assert put_meal(client, ts="2026-06-02T03:00:00Z").json["localDate"] == "2026-06-01"


def test_edit_after_a_timezone_change_keeps_the_date(client):
    meal_id = put_meal(client, ts=f"{DAY}T20:00:00Z").json["id"]
    client.patch("/users/me", json={"timezone": "Pacific/Auckland"})

    assert put_meal(client, meal_id, ts=f"{DAY}T20:00:00Z", items=[MILK]).json["localDate"] == DAY


def test_late_upload_does_not_restore_a_deleted_meal(client):
    meal_id = put_meal(client).json["id"]
    client.delete(f"/meals/{meal_id}")

    response = put_meal(client, meal_id)

    assert (response.status_code, response.json["code"]) == (410, "meal_deleted")
    assert get_fuel_day(client)["meals"] == []


@pytest.mark.parametrize(("grams", "status"), [(-1, 422), (0, 200), (5000, 200), (5001, 422)])
def test_amount_is_limited_to_0_to_5000_g(client, grams, status):
    assert put_meal(client, items=[{**OATS, "grams": grams}]).status_code == status


@pytest.mark.parametrize("item_count", [0, 51])
def test_item_count_is_limited(client, item_count):
    assert "items" in put_meal(client, items=[OATS] * item_count).json["fields"]


def test_other_user_cannot_read_a_meal(client, other_client):
    assert other_client.get(f"/meals/{put_meal(client).json['id']}").status_code == 404


def test_other_user_cannot_change_a_meal(client, other_client):
    meal = put_meal(client).json
    put_meal(other_client, meal["id"], items=[MILK])
    other_client.delete(f"/meals/{meal['id']}")

    assert client.get(f"/meals/{meal['id']}").json["items"] == meal["items"]


def test_photo_of_another_user_is_refused(client, other_client):
    assert put_meal(client, photoRef=upload_file(other_client).json["id"]).status_code == 404


def test_deleting_a_meal_deletes_its_photo(client):
    media_id = upload_file(client).json["id"]
    client.delete(f"/meals/{put_meal(client, photoRef=media_id).json['id']}")

    assert client.get(f"/media/{media_id}").status_code == 404


def test_editing_a_meal_keeps_its_photo(client):
    media_id = upload_file(client).json["id"]
    meal_id = put_meal(client, photoRef=media_id).json["id"]
    put_meal(client, meal_id, photoRef=media_id, items=[MILK])

    with client.get(f"/media/{media_id}") as response:
        assert response.status_code == 200


def test_recent_meals_start_with_the_most_frequent(client):
    put_meal(client, ts=f"{DAY}T07:00:00Z", items=[OATS, MILK])
    latest_usual_id = put_meal(client, ts=f"{DAY}T08:00:00Z", items=[MILK, OATS]).json["id"]
    single_id = put_meal(client, ts=f"{DAY}T09:00:00Z", items=[MILK]).json["id"]

    meals = client.get("/meals/recent").json["meals"]

    assert [meal["id"] for meal in meals] == [latest_usual_id, single_id]


def test_recent_foods_have_their_latest_amount(client):
    put_meal(client, ts=f"{DAY}T07:00:00Z", items=[OATS, MILK])
    put_meal(client, ts=f"{DAY}T08:00:00Z", items=[{**MILK, "grams": 50}])

    foods = client.get("/meals/recent").json["foods"]

    assert [(food["name"], food["grams"]) for food in foods] == [("Milk", 50), ("Oats", 100)]


def test_saved_meals_are_listed_by_name(client):
    for name in ("Porridge", "bedtime milk"):
        client.put(f"/saved-meals/{uuid4()}", json={"name": name, "items": [MILK]})

    meals = client.get("/saved-meals").json["items"]

    assert [meal["name"] for meal in meals] == ["bedtime milk", "Porridge"]


def test_deleted_saved_meal_leaves_the_list(client):
    path = f"/saved-meals/{uuid4()}"
    assert client.put(path, json={"name": "Porridge", "items": [OATS]}).status_code == 200

    client.delete(path)

    assert client.get("/saved-meals").json["items"] == []
