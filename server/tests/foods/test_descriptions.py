"""Expected weights are hand calculations from the portions in data/everyday.txt."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from chainring.foods.analysis import analyze_description


@pytest.fixture
def analyze_text(app, client, bundled_foods):
    with app.app_context():
        yield lambda text: analyze_description(client.user_id, text)


def list_items(analysis):
    return [(item.food.name, item.grams) for item in analysis.items]


def test_sentence_becomes_items(analyze_text):
    analysis = analyze_text(
        "I had 2 eggs, a slice of toast with butter and a large latte for breakfast"
    )

    assert list_items(analysis) == [("Egg", 100), ("Toast", 31), ("Butter", 8), ("Latte", 470)]


@pytest.mark.parametrize(
    "amount",
    ["1,5 cups", "1.5 c.", "1 1/2 cups of", "1½ cups", "one and a half cups", "1-2 cups"],
)
def test_fraction_is_read(analyze_text, amount):
    assert list_items(analyze_text(f"{amount} oats")) == [("Oats", 121.5)]


@pytest.mark.parametrize(
    ("text", "expected_grams"),
    [
        ("half an avocado", 75),
        ("200g chicken", 200),
        ("chicken (200 grams)", 200),
        ("4 oz. chicken", 113.4),
        ("1,000 g potatoes", 1000),
        ("2 x 40g energy bars", 80),
        ("eggs x3", 150),
        ("a banana and a half", 177),
        ("10 strawberries", 130),
        ("3 egg omelette", 183),
        ("half a pizza", 225),
        ("a 330ml can of coke", 330),
    ],
)
def test_amount_becomes_grams(analyze_text, text, expected_grams):
    assert [item.grams for item in analyze_text(text).items] == [expected_grams]


def test_amount_after_each_food_stays_with_it(analyze_text):
    assert list_items(analyze_text("oats 60g banana 100g")) == [("Oats", 60), ("Banana", 100)]


def test_bottle_of_red_is_wine(analyze_text):
    assert list_items(analyze_text("half a bottle of red")) == [("Red wine", 375)]


def test_macros_follow_the_amount(analyze_text):
    # SR28 01123 has 143 kcal per 100 g.
    assert analyze_text("50 g egg").items[0].macros.kcal == 71.5


@pytest.mark.parametrize("text", ["fish and chips", "a chicken and leek pie", "lemon poppy cake"])
def test_dish_stays_one_item(analyze_text, text):
    assert len(analyze_text(text).items) == 1


def test_two_foods_are_not_read_as_one_dish(analyze_text):
    assert [name for name, _ in list_items(analyze_text("fruit and cake"))] == [
        "Fruit salad",
        "Cake",
    ]


def test_filling_is_added_to_its_bread(analyze_text):
    assert list_items(analyze_text("a brie baguette")) == [("Baguette", 130), ("Brie", 35)]


def test_dish_is_not_counted_beside_its_ingredients(analyze_text):
    analysis = analyze_text("smoothie (1 banana, 200 g strawberries)")

    assert list_items(analysis) == [("Banana", 118), ("Strawberries", 200)]


def test_milk_in_coffee_is_a_splash(analyze_text):
    assert analyze_text("coffee with oat milk").items[1].grams == 30


def test_negated_food_is_left_out(analyze_text):
    assert list_items(analyze_text("tea, no sugar")) == [("Tea", 260)]


def test_corrected_word_lowers_the_confidence(analyze_text):
    [item] = analyze_text("a bannana").items

    assert (item.food.name, item.confidence) == ("Banana", "medium")


def test_ambiguous_word_has_the_other_meaning_as_alternative(analyze_text):
    assert analyze_text("chips").items[0].alternatives[0].name == "Crisps (potato chips)"


def test_usda_dish_is_found(analyze_text):
    assert analyze_text("a bowl of gazpacho").items[0].food.name == "Gazpacho soup"


def test_own_food_is_used_with_its_portion(analyze_text, save_food):
    save_food(name="Zorbo slice", portions=[{"label": "piece", "grams": 70}])

    assert list_items(analyze_text("2 zorbo slices")) == [("Zorbo slice", 140)]


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("2 eggs and 3 Blorfs", ["3 Blorfs"]),
        ("unicorn steak", ["unicorn"]),
        ("a chair, a table", ["a chair", "a table"]),
        ("an egg and 9000 g rice", ["9000 g rice"]),
        ("for lunch", ["for lunch"]),
    ],
)
def test_unmatched_words_are_reported(analyze_text, text, expected_words):
    assert analyze_text(text).unmatched == expected_words


WORDS = "2 1/0 ½ a half and with of on no g cup large x , ( ) egg toast sandwich omelette zz ß 0"


@settings(max_examples=60, deadline=None, suppress_health_check=list(HealthCheck))
@given(st.lists(st.sampled_from(WORDS.split()) | st.text(max_size=3), min_size=1).map(" ".join))
def test_any_text_gives_items_within_limits_or_unmatched_words(analyze_text, text):
    analysis = analyze_text(text)

    assert analysis.items or analysis.unmatched
    assert all(0 < item.grams <= 5000 for item in analysis.items)


def test_descriptor_after_the_food_applies_to_it(analyze_text):
    assert list_items(analyze_text("100 g pasta (dry weight)")) == [("Pasta, dry", 100)]


def test_descriptor_does_not_split_a_food_name(analyze_text):
    assert list_items(analyze_text("2 roast chicken legs")) == [("Chicken leg", 340)]


def test_overnight_oats_with_milk_count_the_milk_once(analyze_text):
    analysis = analyze_text("overnight oats with almond milk")

    assert list_items(analysis) == [("Oats", 50), ("Almond milk", 150)]
