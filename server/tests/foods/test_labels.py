import cmath
from dataclasses import astuple, replace

import pytest

from chainring.foods.photos.labels import parse_label
from chainring.foods.photos.layout import TextBox

US_LABEL = """
Nutrition Facts
Serving size|2/3 cup (55g)
Calories 230|Calories from Fat 72
Total Fat 8g|10%
Saturated Fat 1g|5%
Total Carbohydrate 37g|13%
Total Sugars 12g
Protein 3g
Total Fat|Less than 65g|80g
"""
EUROPEAN_LABEL = """
Nährwerte|pro 100 g|pro Portion (30 g)
Energie|1632 kJ|490 kJ
|390 kcal|117 kcal
Fett|9,5 g|2,9 g
davon gesättigte Fettsäuren|1,2 g|0,4 g
Kohlenhydrate|65 g|20 g
davon Zucker|21 g|6,3 g
Eiweiß|10 g|3,0 g
"""


def create_boxes(text, angle_rad=0):
    """Lay `text` out as OCR boxes, with a column for each "|"."""
    rotation = cmath.rect(1, angle_rad)
    boxes = []
    for row_index, row in enumerate(text.strip().splitlines()):
        for column_index, cell in enumerate(row.split("|")):
            origin, width = complex(300 * column_index, 30 * row_index), 10 * len(cell)
            corners = [(origin + offset) * rotation for offset in (0, width, width + 24j, 24j)]
            # OCR lists the corners from the image's top left, whichever way the text runs.
            first = -round(angle_rad / (cmath.pi / 2)) % 4
            boxes.append(TextBox(cell, tuple(corners[first:] + corners[:first])))
    return boxes


def read_label(text, angle_rad=0):
    return parse_label(create_boxes(text, angle_rad)).reading


def test_us_label_is_read_per_serving():
    assert astuple(read_label(US_LABEL)) == ("serving", 55, 230, 37, 3, 8)


@pytest.mark.parametrize("angle_rad", [0, 0.2, cmath.pi / 2, cmath.pi, -cmath.pi / 2])
def test_european_label_is_read_per_100_g_at_any_angle(angle_rad):
    assert astuple(read_label(EUROPEAN_LABEL, angle_rad)) == ("100g", 30, 390, 65, 10, 9.5)


def test_second_column_is_read_when_it_is_per_100_g():
    label = read_label("|Per serving|Per 100g\nEnergy|209kJ|418kJ\nProtein|5g|10g\nFat|1g|2g")

    assert (label.kcal, label.protein_g, label.fat_g) == (100, 10, 2)


@pytest.mark.parametrize(("printed", "misread"), [("37g", "379"), ("Fat 8g", "Fat 89")])
def test_g_read_as_9_is_repaired(printed, misread):
    assert read_label(US_LABEL.replace(printed, misread)) == read_label(US_LABEL)


def test_bracketed_unit_read_as_9_is_not_a_value():
    assert read_label(EUROPEAN_LABEL.replace("Eiweiß|", "Eiweiß (9)|")).protein_g == 10


def test_lost_decimal_comma_is_repaired_from_the_energy():
    assert read_label(EUROPEAN_LABEL.replace("9,5 g", "95 g")).fat_g == 9.5


def test_value_that_was_not_read_stays_empty():
    assert read_label(US_LABEL.replace("Protein 3g", "")).protein_g is None


def test_value_of_the_next_row_does_not_replace_a_missing_one():
    text = EUROPEAN_LABEL.replace("|65 g|20 g", "").replace("21 g", "64 g")

    assert read_label(text).carb_g is None


def test_doubtful_value_stays_empty_without_the_energy_check():
    assert read_label("Calories 230\nProtein 3g\nTotal Fat\n|8g").fat_g is None


def test_values_below_their_names_are_read():
    label = read_label("Energy|Protein|Glucides|Lipides\n344 kcal|6,0 g|74,4 g|2,4 g")

    assert astuple(label)[2:] == (344, 74.4, 6, 2.4)


def test_row_that_starts_at_a_slope_keeps_its_value():
    boxes = create_boxes(EUROPEAN_LABEL.replace("Fett|", "Matières grasses|"))
    boxes = [
        replace(box, corners=tuple(corner + 0.14j * (corner.real - 80) for corner in box.corners))
        if "grasses" in box.text
        else box
        for box in boxes
    ]

    assert parse_label(boxes).reading.fat_g == 9.5


def test_energy_that_contradicts_the_macros_is_flagged():
    assert not read_label(US_LABEL.replace("230", "530")).is_consistent


def test_other_text_is_not_a_label():
    assert read_label("Low fat yogurt\nHigh in protein\n500 g") is None
