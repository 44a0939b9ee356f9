from uuid import uuid4


def list_names(client):
    return [food["name"] for food in client.get("/food/mine").json["items"]]


def test_repeated_save_replaces_the_food(client, save_food):
    food_id = uuid4()
    save_food(food_id, name="First")

    save_food(food_id, name="Second")

    assert list_names(client) == ["Second"]


def test_deleted_food_is_gone(client, save_food):
    food_id = save_food().json["id"]

    client.delete(f"/food/mine/{food_id}")

    assert list_names(client) == []


def test_other_user_cannot_delete_the_food(client, other_client, save_food):
    food_id = save_food(name="Mine").json["id"]

    other_client.delete(f"/food/mine/{food_id}")

    assert list_names(client) == ["Mine"]


def test_barcode_is_known_only_to_its_user(client, other_client, save_food):
    save_food(barcode="036000291452")

    assert client.get("/food/barcode/0036000291452").status_code == 200
    assert other_client.get("/food/barcode/0036000291452").status_code == 404


def test_newer_food_takes_the_barcode_over(client, save_food):
    save_food(name="Old recipe", barcode="036000291452")

    save_food(name="New recipe", barcode="036000291452")

    assert client.get("/food/barcode/036000291452").json["name"] == "New recipe"


def test_own_food_overrides_a_product(client, save_food, import_products):
    import_products({})
    save_food(name="Corrected", barcode="036000291452")

    assert client.get("/food/barcode/036000291452").json["name"] == "Corrected"


def test_more_than_100_g_of_a_macro_is_refused(save_food):
    response = save_food(per100g={"kcal": 400, "carbG": 101, "proteinG": 0, "fatG": 0})

    assert response.status_code == 422
