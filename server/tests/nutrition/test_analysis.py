from uuid import uuid4

import pytest

from tests.support.meals import OATS, put_meal
from tests.support.media import upload_file

ITEM_FIELDS = ("name", "grams", "kcal", "carbG", "proteinG", "fatG")


def analyze_meal(client, **body):
    return client.post("/meals/analyze", json=body)


def test_described_items_can_be_logged(client, bundled_foods):
    items = analyze_meal(client, text="200 g chicken").json["items"]

    meal = put_meal(client, items=[{name: item[name] for name in ITEM_FIELDS} for item in items])

    assert [item["grams"] for item in meal.json["items"]] == [200]


@pytest.mark.parametrize(
    "body", [{}, {"text": " "}, {"text": "a" * 1001}, {"text": "egg", "mediaId": str(uuid4())}]
)
def test_analysis_needs_one_valid_input(client, body):
    assert "text" in analyze_meal(client, **body).json["fields"]


def test_photo_of_another_user_is_not_analyzed(client, other_client):
    assert analyze_meal(client, mediaId=upload_file(other_client).json["id"]).status_code == 404


def test_photo_analysis_is_rate_limited(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "RATE_LIMIT_MEAL_PHOTO", "1 per minute")

    statuses = [analyze_meal(client, mediaId=str(uuid4())).status_code for _ in range(2)]

    assert statuses == [404, 429]


def test_confirmed_photo_teaches_the_recognizer(client, run_tasks):
    put_meal(client, photoRef=upload_file(client).json["id"], items=[OATS])
    run_tasks()

    analysis = analyze_meal(client, mediaId=upload_file(client).json["id"]).json

    assert (analysis["kind"], analysis["items"][0]["name"]) == ("usualMeal", "Oats")
