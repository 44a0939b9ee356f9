import pytest

from chainring.foods.barcodes import InvalidBarcodeError, parse_barcode


@pytest.mark.parametrize("code", ["036000291452", "0036000291452", "0 36000-29145 2"])
def test_upc_a_and_ean_13_give_the_same_gtin(code):
    assert parse_barcode(code) == ["00036000291452"]


def test_ean_8_is_padded():
    assert parse_barcode("96385074") == ["00000096385074"]


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("04252614", "042100005264"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_upc_e_is_expanded(upc_e, upc_a):
    assert parse_barcode(upc_e)[0] == f"00{upc_a}"


@pytest.mark.parametrize("code", ["1234567", "1" * 15, "03600029145x", "٠٣٦٠٠٠٢٩١٤٥٢"])
def test_other_text_is_refused(code):
    with pytest.raises(InvalidBarcodeError, match="8 to 14 digits"):
        parse_barcode(code)


def test_wrong_check_digit_gives_422(client):
    response = client.get("/food/barcode/036000291453")

    assert (response.status_code, response.json["message"]) == (
        422,
        "code: has a wrong check digit: 3",
    )


def test_unknown_barcode_gives_404(client):
    assert client.get("/food/barcode/036000291452").status_code == 404
