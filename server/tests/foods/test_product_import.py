import gzip
from zipfile import ZipFile

import pytest

OAT_BAR_MACROS = {"kcal": 390, "carbG": 65, "proteinG": 10, "fatG": 10}
MACRO_FIELDS = {"carbohydrates_100g": 65, "proteins_100g": 10, "fat_100g": 10}
TAB_SEPARATED_EXPORT = (
    "code\tproduct_name\tenergy-kcal_100g\tcarbohydrates_100g\tproteins_100g\tfat_100g\r\n"
    '036000291452\t"Zorbo oat bar\t390\t65\t10\t10\r\n'
)


def get_product(client):
    return client.get("/food/barcode/036000291452").json


def test_product_is_found_by_its_barcode(client, import_products):
    import_products({})

    assert get_product(client) == {
        "id": "product:00036000291452",
        "source": "product",
        "name": "Zorbo oat bar",
        "brand": "Col Foods",
        "barcode": "00036000291452",
        "per100g": OAT_BAR_MACROS,
        "portions": [{"label": "serving", "grams": 50}],
    }


def test_later_import_updates_the_product(client, import_products):
    import_products({})

    import_products({"product_name": "Second"}, {"product_name": "Third"})

    assert get_product(client)["name"] == "Third"


def test_kilojoules_are_converted(client, import_products):
    import_products({"nutriments": MACRO_FIELDS | {"energy_100g": 1673.6}})

    assert get_product(client)["per100g"]["kcal"] == 400


def test_alcohol_explains_energy_without_macros(import_products):
    gin = dict.fromkeys(MACRO_FIELDS, 0) | {"energy-kcal_100g": 222, "alcohol_100g": 40}

    assert "skipped 0" in import_products({"nutriments": gin}).output


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"code": "036000291453"}, "invalid barcode"),
        ({"product_name": " \x00"}, "no name"),
        ({"nutriments": {}}, "nutrients missing"),
        ({"nutriments": None}, "not a JSON product"),
        ({"nutriments": MACRO_FIELDS | {"fat_100g": 60}}, "nutrients out of range"),
        ({"nutriments": MACRO_FIELDS | {"energy-kcal_100g": 39}}, "energy contradicts the macros"),
    ],
)
def test_implausible_row_is_skipped_and_counted(import_products, fields, expected_reason):
    result = import_products(fields, {})

    assert result.output == f"Imported 1 rows, skipped 1\n  1 {expected_reason}\n"


def test_compressed_tab_separated_export_is_read(client, import_file, tmp_path):
    path = tmp_path / "products.csv.gz"
    path.write_bytes(gzip.compress(TAB_SEPARATED_EXPORT.encode("utf-8-sig")))

    import_file(path)

    assert get_product(client)["per100g"] == OAT_BAR_MACROS


def test_usda_archive_is_read(client, import_file, tmp_path):
    path = tmp_path / "branded.zip"
    with ZipFile(path, "w") as archive:
        archive.writestr("data/food.csv", 'fdc_id,description\n7,"OAT BAR, HONEY"\n')
        archive.writestr(
            "data/food_nutrient.csv",
            "fdc_id,nutrient_id,amount\n7,1008,390\n7,1005,65\n7,1003,10\n7,1004,10\n7,1093,99\n",
        )
        archive.writestr(
            "data/branded_food.csv",
            "fdc_id,brand_owner,brand_name,gtin_upc,serving_size,serving_size_unit\n"
            "7,Col Foods,,36000291452,50,GRM\n",
        )

    import_file(path)

    product = get_product(client)
    assert (product["name"], product["per100g"]) == ("Oat bar, honey", OAT_BAR_MACROS)


def test_truncated_download_imports_nothing(client, import_file, tmp_path):
    path = tmp_path / "products.csv.gz"
    path.write_bytes(gzip.compress(TAB_SEPARATED_EXPORT.encode())[:-4])

    result = import_file(path)

    assert (result.exit_code, get_product(client)["code"]) == (1, "not_found")


def test_other_format_is_refused_with_the_accepted_ones(import_file, tmp_path):
    path = tmp_path / "products.csv"
    path.write_text("code,product_name\n036000291452,Bar\n")

    assert "must be Open Food Facts' JSONL" in import_file(path).output


def test_export_saved_by_a_spreadsheet_is_read(client, import_file, tmp_path):
    path = tmp_path / "products.tsv"
    path.write_text(
        "Fat_100g\tProteins_100g\tCarbohydrates_100g\tProduct_name \tCode\n"
        "10,0\t10\t65\tOat bar\t36000291452\n"
    )

    import_file(path)

    assert get_product(client)["per100g"] == OAT_BAR_MACROS
