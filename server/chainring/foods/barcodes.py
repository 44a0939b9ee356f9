"""GTIN barcodes: EAN-8, UPC-E, UPC-A, EAN-13 and GTIN-14."""

import re

GTIN_LENGTH = 14
MIN_LENGTH = 8
SEPARATORS = re.compile(r"[\s-]")


class InvalidBarcodeError(ValueError):
    pass


def parse_barcode(code: str) -> list[str]:
    """Return the 14-digit GTINs that `code` can stand for, the most likely first.

    There are two only when eight digits are valid both as UPC-E and as EAN-8.
    """
    digits = SEPARATORS.sub("", code)
    if not (digits.isascii() and digits.isdigit() and MIN_LENGTH <= len(digits) <= GTIN_LENGTH):
        raise InvalidBarcodeError(f"must be {MIN_LENGTH} to {GTIN_LENGTH} digits")
    readings = [digits]
    if len(digits) == MIN_LENGTH and digits[0] in "01":
        readings.insert(0, _expand_upc_e(digits))
    gtins = [
        reading.zfill(GTIN_LENGTH)
        for reading in readings
        if calculate_check_digit(reading[:-1]) == reading[-1]
    ]
    if not gtins:
        raise InvalidBarcodeError(f"has a wrong check digit: {digits[-1]}")
    return gtins


def calculate_check_digit(digits: str) -> str:
    total = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return str(-total % 10)


def _expand_upc_e(code: str) -> str:
    """The seventh digit says where the UPC-A code's zeros were left out."""
    number_system, body, mode, check_digit = code[0], code[1:6], code[6], code[7]
    if mode in "012":
        expanded = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode == "3":
        expanded = f"{body[:3]}00000{body[3:]}"
    elif mode == "4":
        expanded = f"{body[:4]}00000{body[4]}"
    else:
        expanded = f"{body}0000{mode}"
    return f"{number_system}{expanded}{check_digit}"
