"""Turns names and queries into the terms that search compares.

A term is a lower-case singular word without accents, in its American spelling.
"""

import re
import unicodedata
from functools import lru_cache

CONNECTOR = "and"
CONNECTOR_WORDS = frozenset({"and", "with", "on", "in", "n", "w"})
STOP_TERMS = frozenset({CONNECTOR, "of", "or", "the", "a", "an"})
WORD = re.compile(r"\d+%|[^\W_]+")
IGNORED_CHARACTERS = re.compile("['’\u0300-\u036f]")
SINGULAR_ENDINGS = (
    (re.compile(r"(?<=\w\w)ies?$"), "y"),
    (re.compile(r"(?<=\w\wo)es?$|(?<=ch)es?$|(?<=sh)es$|(?<=ss)es$|(?<=x)es$"), ""),
    (re.compile(r"(?<=\w[^su\d])s$"), ""),
)
SYNONYMS = {
    "aubergine": "eggplant",
    "bbq": "barbecue",
    "barbeque": "barbecue",
    "beetroot": "beet",
    "brekkie": "breakfast",
    "butty": "sandwich",
    "catsup": "ketchup",
    "chile": "chili",
    "chilli": "chili",
    "chillies": "chili",
    "choc": "chocolate",
    "cilantro": "coriander",
    "courgette": "zucchini",
    "daal": "dal",
    "dahl": "dal",
    "dhal": "dal",
    "donut": "doughnut",
    "fibre": "fiber",
    "filet": "fillet",
    "flavour": "flavor",
    "flavoured": "flavored",
    "garbanzo": "chickpea",
    "halves": "half",
    "houmous": "hummus",
    "humous": "hummus",
    "lasagne": "lasagna",
    "leaves": "leaf",
    "liquorice": "licorice",
    "lite": "light",
    "loaves": "loaf",
    "lowfat": "low fat",
    "mayo": "mayonnaise",
    "mince": "ground",
    "minced": "ground",
    "nonfat": "fat free",
    "omelette": "omelet",
    "pitta": "pita",
    "porridge": "oatmeal",
    "prawn": "shrimp",
    "roasted": "roast",
    "rocket": "arugula",
    "sarnie": "sandwich",
    "savoury": "savory",
    "scallion": "spring onion",
    "skimmed": "skim",
    "soya": "soy",
    "swede": "rutabaga",
    "sweetcorn": "corn",
    "tinned": "canned",
    "treacle": "molasses",
    "uncooked": "raw",
    "veg": "vegetable",
    "vegetarian": "vegetable",
    "veggie": "vegetable",
    "whiskey": "whisky",
    "wholegrain": "whole grain",
    "wholemeal": "whole wheat",
    "wholewheat": "whole wheat",
    "yoghurt": "yogurt",
}


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.replace("&", " and ").casefold())
    return IGNORED_CHARACTERS.sub("", decomposed)


def split_words(text: str) -> list[str]:
    return WORD.findall(fold_text(text))


def singularize_word(word: str) -> str:
    """Give the singular and the plural one spelling, which need not be a word: "cooky"."""
    for ending, replacement in SINGULAR_ENDINGS:
        singular, replacement_count = ending.subn(replacement, word)
        if replacement_count:
            return singular
    return word


SINGULAR_SYNONYMS = {singularize_word(word): synonym for word, synonym in SYNONYMS.items()}


@lru_cache(maxsize=50_000)
def normalize_word(word: str) -> str:
    """Return the space-separated terms of a folded word."""
    if word in CONNECTOR_WORDS:
        return CONNECTOR
    singular = singularize_word(word)
    return SINGULAR_SYNONYMS.get(singular, singular)


def create_phrase(text: str) -> str:
    """Keeps stop terms, which tell "coffee and cake" from "coffee cake"."""
    return " ".join(map(normalize_word, split_words(text)))


def split_phrase(phrase: str) -> list[str]:
    return [term for term in phrase.split() if term not in STOP_TERMS]


def extract_terms(text: str) -> list[str]:
    return split_phrase(create_phrase(text))


def create_term_set(words: str) -> frozenset[str]:
    return frozenset(map(normalize_word, words.split()))


# Words that say how a food was made or served, and can be left out when nothing matches them.
DESCRIPTOR_TERMS = create_term_set(
    """
    added air baked barbecue battered black blanched blended boiled boneless braised breaded brown
    canned caramelised caramelized char chargrilled cheesy chewy chilled chopped chunky
    classic cold cooked creamy crisp crispy crumbled crunchy crushed crusty cubed dark decaf deep
    deli diced diet drained dressed dried dry extra fancy fat filled flaked flavored fluffy free
    fresh freshly fried frozen full glazed gluten golden grain grated greasy green grilled ground
    halved healthy hearty high home homemade hot iced instant juicy lactose lean leftover light
    lightly loaded low made marinated mashed mature melted microwave microwaved mild mixed natural
    nice normal ordinary organic original oven pan peeled pickled plain poached pulled range
    raw ready red reduced ripe roast runny salted sauteed savory scrambled seared seasoned seeded
    seedless shredded simple skim skinless skinny sliced slow smashed smoked smooth smoky soaked
    soft spiced spicy steamed stewed sticky stir strong stuffed style sweet sweetened takeaway
    takeout tasty toasted unsalted unsweetened vanilla vegan warm weak wheat whipped white whole
    wild wilted yellow zero
    american asian chinese english french greek indian italian japanese korean mediterranean
    mexican moroccan spanish thai turkish vietnamese cajun
    aldi asda chipotle costa costco dominos dunkin greggs kelloggs lidl mcdonalds nandos pret
    quaker sainsburys starbucks tesco waitrose
    """
)
