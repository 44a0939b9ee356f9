"""Turns names and queries into the terms that search compares."""

import re


def extract_terms(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", text.casefold())
