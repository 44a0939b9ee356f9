import pytest

from chainring.foods.catalog import get_everyday_entries, read_usda_entries
from chainring.foods.usda_names import create_readable_name

pytestmark = pytest.mark.usefixtures("bundled_foods")


def search_names(client, query):
    response = client.get("/food/search", query_string={"q": query})
    assert response.status_code == 200
    return [food["name"] for food in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("egg", "Egg"), ("rice", "Rice, cooked"), ("corn", "Sweetcorn"), ("gel", "Energy gel")],
)
def test_plain_food_is_first(client, query, expected_name):
    assert search_names(client, query)[0] == expected_name


@pytest.mark.parametrize("query", ["brocolli", "brocoli", "brcocoli", "brocc", "BRÓCCOLI"])
def test_inexact_spelling_finds_the_food(client, query):
    assert search_names(client, query)[0] == "Broccoli"


def test_british_and_american_words_give_the_same_foods(client):
    assert search_names(client, "aubergine") == search_names(client, "eggplant")


def test_word_order_tells_foods_apart(client):
    assert search_names(client, "chocolate milk")[0] == "Chocolate milk"
    assert search_names(client, "milk chocolate")[0] == "Milk chocolate"


def test_usda_food_is_found(client):
    assert search_names(client, "gazpacho")[0] == "Gazpacho soup"


def test_unmatched_qualifier_is_left_out(client):
    assert search_names(client, "organic homemade hummus")[0] == "Hummus"


@pytest.mark.parametrize("query", ["xyzzy", "'|&:*!()\\", "the of", "日本"])
def test_query_without_a_food_gives_nothing(client, query):
    assert search_names(client, query) == []


def test_own_food_is_first_for_its_user_only(client, other_client, save_food):
    save_food(name="Nan's flapjack")

    assert search_names(client, "nans flapj")[0] == "Nan's flapjack"
    assert "Nan's flapjack" not in search_names(other_client, "nans flapjack")


@pytest.mark.parametrize("query", ["zorbo", "zorb", "col foods oat bar"])
def test_product_is_found_by_name_or_brand(client, import_products, query):
    import_products({})

    assert search_names(client, query)[0] == "Zorbo oat bar"


def test_product_ranks_below_the_plain_food(client, import_products):
    import_products({"product_name": "Banana"})

    items = client.get("/food/search?q=banana").json["items"]

    assert items[0]["source"] == "everyday"


def test_repeated_load_keeps_the_results(app, client):
    names = search_names(client, "apple")

    result = app.test_cli_runner().invoke(args=["foods", "load"])

    assert (result.exit_code, search_names(client, "apple")) == (0, names)


def test_every_bundled_portion_can_be_saved():
    entries = [*get_everyday_entries(), *read_usda_entries()]
    portions = [portion for entry in entries for portion in entry.food.portions]

    assert [p for p in portions if not (0.1 <= p.grams <= 5000 and 0 < len(p.label) <= 80)] == []


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("Cheese, cheddar", "Cheddar cheese"),
        ("Fish, salmon, NFS", "Salmon"),
        ("Broccoli, cooked, boiled, drained, without salt", "Broccoli, boiled"),
        ("Rice, with milk", "Rice, with milk"),
    ],
)
def test_usda_description_becomes_readable(description, expected_name):
    assert create_readable_name(description) == expected_name
