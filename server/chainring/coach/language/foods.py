"""Extracts the food from a question, for the foods domain's description parser."""

import re

QUESTION_WORDS = re.compile(
    r"^(?:\W*\b(?:how|many|much|what|what[’']?s|whats|is|are|there|the|in|of|for|does|do|tell|me"
    r"|about|and|grams|g|carbs?|carbohydrates?|calories?|kcals?|cals|protein|fat|sugar|energy"
    r"|macros?|nutrition(?:al)?|info|content|value|would|i|get|from|which|has|more)\b)+",
    re.IGNORECASE,
)
TRAILING_WORDS = re.compile(
    r"\b(?:have|has|contains?|got|give|provide|high in|low in|a good source|good for|please)\b.*",
    re.IGNORECASE,
)


def extract_food_description(text: str) -> str:
    """Return "2 eggs" for "How much protein do 2 eggs have?"."""
    description = TRAILING_WORDS.sub("", QUESTION_WORDS.sub("", text))
    return description.replace(" or ", " and ").strip(" ?.!,")
