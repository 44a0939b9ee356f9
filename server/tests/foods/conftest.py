import json
from uuid import uuid4

import pytest
from sqlalchemy import delete

from chainring.database import db
from chainring.foods.models import Product


@pytest.fixture
def save_food(client):
    def save(food_id=None, **fields):
        food = {
            "name": "Nan's flapjack",
            "per100g": {"kcal": 400, "carbG": 60, "proteinG": 6, "fatG": 15},
        }
        return client.put(f"/food/mine/{food_id or uuid4()}", json=food | fields)

    return save


@pytest.fixture
def import_file(app):
    yield lambda path: app.test_cli_runner().invoke(args=["foods", "import-products", str(path)])
    with app.app_context():
        db.session.execute(delete(Product))
        db.session.commit()


@pytest.fixture
def import_products(import_file, tmp_path):
    """Each argument overrides fields of one plausible line of Open Food Facts' JSONL export."""

    def run(*overrides):
        product = {
            "code": "036000291452",
            "product_name": "Zorbo oat bar",
            "brands": "Col Foods,Col",
            "serving_quantity": 50,
            "nutriments": {
                "energy-kcal_100g": 390,
                "carbohydrates_100g": 65,
                "proteins_100g": 10,
                "fat_100g": 10,
            },
        }
        path = tmp_path / "products.jsonl"
        path.write_text("\n".join(json.dumps(product | fields) for fields in overrides))
        return import_file(path)

    return run
