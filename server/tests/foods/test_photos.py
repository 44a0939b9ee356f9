"""Runs the real barcode reader, OCR and classifier on drawn images."""

from io import BytesIO
from itertools import pairwise
from uuid import UUID

import numpy as np
import pytest
import zxingcpp
from PIL import Image, ImageDraw, ImageFont

from chainring.database import db
from chainring.errors import NotFoundError
from chainring.foods.analysis import analyze_photo, remember_meal_photo
from chainring.foods.photos.classifier import Classification
from chainring.foods.photos.curvature import crop_straightened
from chainring.foods.photos.label_photos import read_label
from chainring.foods.photos.layout import TextBox
from chainring.foods.photos.plates import analyze_plate
from chainring.foods.tasks import embed_meal_photos
from chainring.foods.types import ConfirmedItem, Macros
from tests.support.media import upload_file

IMAGENET_PIZZA_INDEX = 963


@pytest.fixture
def call_with_photo(app):
    def call(function, client, image, *arguments):
        file = BytesIO()
        image.save(file, "PNG")
        media_id = UUID(upload_file(client, file.getvalue()).json["id"])
        with app.app_context():
            result = function(client.user_id, media_id, *arguments)
            db.session.commit()
        return result

    return call


def draw_barcode(code):
    barcode = zxingcpp.create_barcode(code, zxingcpp.BarcodeFormat.EAN13)
    return Image.fromarray(np.asarray(barcode.to_image(scale=3)))


def draw_plate(center_x=200):
    image = Image.new("RGB", (400, 400), "saddlebrown")
    draw = ImageDraw.Draw(image)
    draw.circle((center_x, 200), 160, "white")
    draw.circle((center_x - 50, 180), 60, "gold")
    draw.circle((center_x + 60, 240), 40, "crimson")
    return image


def create_classification(class_index):
    return Classification(np.eye(1000, dtype=np.float32)[class_index], np.zeros(1280))


def test_known_barcode_gives_a_serving(client, call_with_photo, import_products):
    import_products({})

    [item] = call_with_photo(analyze_photo, client, draw_barcode("0036000291452")).items

    assert (item.food.name, item.grams) == ("Zorbo oat bar", 50)


def test_unknown_barcode_is_reported(client, call_with_photo):
    analysis = call_with_photo(analyze_photo, client, draw_barcode("4006381333931"))

    assert (analysis.kind, analysis.barcode, analysis.items) == ("barcode", "04006381333931", [])


def test_label_gives_a_serving(client, call_with_photo):
    image = Image.new("RGB", (400, 400), "white")
    text = "Serving size 1 bar (50g)\nCalories 200\nTotal Fat 6g\nTotal Carb. 32g\nProtein 4g"
    ImageDraw.Draw(image).text((20, 60), text, "black", ImageFont.load_default(28), spacing=20)

    [item] = call_with_photo(analyze_photo, client, image).items

    assert (item.grams, item.macros) == (50, Macros(200, 32, 4, 6))


def test_label_in_a_thin_strip_is_read():
    image = Image.new("RGB", (800, 60), "white")
    text = "Calories 200, Total Fat 6g, Total Carb. 32g, Protein 4g"
    ImageDraw.Draw(image).text((20, 15), text, "black", ImageFont.load_default(28))

    assert read_label(image).macros == Macros(200, 32, 4, 6)


def test_curved_row_is_straightened():
    points = [complex(x, 120 - (x - 200) ** 2 / 1000) for x in range(0, 401, 50)]
    image = Image.new("RGB", (400, 200), "white")
    ImageDraw.Draw(image).line([(point.real, point.imag) for point in points], "black", 3)
    boxes = [TextBox("text", (start, end, end + 9j, start + 9j)) for start, end in pairwise(points)]

    straightened = crop_straightened(image, (0, 0, 400, 200), boxes)

    row_indexes = np.asarray(straightened.convert("L")).argmin(axis=0)
    assert np.ptp(row_indexes) <= 4  # The drawn row bends by 40 px.


def test_usual_meal_is_recognized_for_its_user_only(app, client, other_client, call_with_photo):
    breakfast = ConfirmedItem("Eggs and tomato", 200, Macros(240, 6, 14, 18))
    call_with_photo(remember_meal_photo, client, draw_plate(), [breakfast])
    with app.app_context():
        embed_meal_photos.run()

    [item] = call_with_photo(analyze_photo, client, draw_plate(center_x=210)).items

    assert ConfirmedItem(item.food.name, item.grams, item.macros) == breakfast
    assert call_with_photo(analyze_photo, other_client, draw_plate()).items == []


def test_photo_of_another_user_is_not_found(app, client, other_client):
    media_id = UUID(upload_file(client).json["id"])

    with app.app_context(), pytest.raises(NotFoundError):
        analyze_photo(other_client.user_id, media_id)


def test_food_class_is_suggested_without_an_amount():
    analysis = analyze_plate(create_classification(IMAGENET_PIZZA_INDEX), [])

    assert (analysis.suggestions[0].name, analysis.items) == ("Pizza, cheese (margherita)", [])


def test_other_class_is_unknown():
    assert analyze_plate(create_classification(0), []).kind == "unknown"
