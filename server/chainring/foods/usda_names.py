"""Rewrites USDA's descriptions as people say them: "Cheese, cheddar" is "Cheddar cheese"."""

import re

GROUP_PREFIX = re.compile(
    r"^(?:Alcoholic beverages?|Beverages|Candies|Cereals(?: ready-to-eat)?|Crustaceans|Desserts"
    r"|Fast foods?|Fish|Frozen novelties|Game meat|Leavening agents|Melons|Mollusks|Nuts"
    r"|Restaurant|Seeds|Snacks|Spices|USDA Commodity), (?!NFS|NS as|raw|canned|cooked|smoked)",
    re.IGNORECASE,
)
NOISE = re.compile(
    r" ?\((?:includes|may contain|include)[^)]*\)|, (?:NFS|NS as to [^,]*|broilers? or fryers"
    r"|all (?:grades|types|classes|varieties|commercial varieties)|mature seeds|mixed species"
    r"|variety meats and by-products|composite of trimmed retail cuts|commercially prepared"
    r"|year round average|(?:dry|moist) heat|imported|domestic|drained|without salt|fluid"
    r"|solids and liquids|trimmed to [^,]*|100%)(?=,|$)"
    r"|(?<=, )cooked, (?=boiled|roasted|braised|broiled|grilled|baked|fried|stewed|pan-)"
    r"|(?<=, )separable |(?<=^Cake) or cupcake",
    re.IGNORECASE,
)
# Heads that follow their first qualifier in speech.
INVERTED_HEADS = frozenset(
    """
    bagel bagels beans biscuit bread burrito cabbage cake candy cereal cheese cheesecake cobbler
    cookie cookies crackers cream croissant croissants doughnut doughnuts empanada enchilada fajita
    flour frosting frostings gravy juice lettuce liver milk muffin muffins mushrooms noodles oil
    olives pancakes pie pudding puddings quesadilla rice roll rolls sauce sausage soup stew syrup
    syrups taco tamale tortilla vinegar waffle waffles wine yogurt
    """.split()  # noqa: SIM905
)
NON_ADJECTIVE = re.compile(r"(?:with|without|from|made|no|not|for|as|in|on)\b|.*[(\d]")
MISSPELLINGS = {"Bluberries": "Blueberries", "Chesnut": "chestnut"}
MAX_INVERTED_WORD_COUNT = 3
UPPERCASE_WORD = re.compile(r"\b(?:Mc)?[A-Z][A-Z'’]{3,}\b")


def create_readable_name(description: str) -> str:
    for misspelling, word in MISSPELLINGS.items():
        description = description.replace(misspelling, word)
    name = NOISE.sub("", GROUP_PREFIX.sub("", " ".join(description.split()))).strip(" ,")
    head, *qualifiers = name.split(", ")
    if qualifiers and head.lower() in INVERTED_HEADS and _is_adjective(qualifiers[0]):
        adjective = qualifiers.pop(0)
        repeats_head = head.lower().removesuffix("s") in adjective.lower().split()
        head = adjective if repeats_head else f"{adjective} {head.lower()}"
    name = UPPERCASE_WORD.sub(lambda match: match[0].capitalize(), ", ".join([head, *qualifiers]))
    return name[0].upper() + name[1:]


def _is_adjective(qualifier: str) -> bool:
    return len(qualifier.split()) <= MAX_INVERTED_WORD_COUNT and not NON_ADJECTIVE.match(qualifier)
