"""Builds and uploads meals."""

from uuid import uuid4

DAY = "2026-06-01"
OATS = {"name": "Oats", "grams": 100, "kcal": 380, "carbG": 68, "proteinG": 13, "fatG": 6.5}
MILK = {"name": "Milk", "grams": 200, "kcal": 100, "carbG": 10, "proteinG": 7, "fatG": 4}


def put_meal(client, meal_id=None, **fields):
    body = {"ts": f"{DAY}T07:00:00Z", "source": "search", "items": [OATS], **fields}
    return client.put(f"/meals/{meal_id or uuid4()}", json=body)


def get_fuel_day(client, day=DAY):
    return client.get(f"/fuel-days?from={day}&to={day}").json["items"][0]
