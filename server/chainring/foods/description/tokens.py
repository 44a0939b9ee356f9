"""Splits a description into numbers, words and separators."""

import re
import unicodedata
from dataclasses import dataclass

from chainring.foods.spelling import correct_word
from chainring.foods.terms import create_term_set, fold_text, normalize_word

TOKEN = re.compile(
    r"""
    (?P<word>\d+%|7up\b|w/o\b|[^\W\d_¼-¾⅐-⅞]+(?:['’][^\W\d_]+)?|&)
    |(?P<number>
        (?:\d+[ -])?\d+[/⁄]\d+ | (?:\d+[ ]?)?[¼-¾⅐-⅞] | \d+[ ]?(?:-|–|to|or)[ ]?\d+(?![/.,\d])
        | [1-9]\d?(?:,\d{3})+(?!\d) | \d+[.,]\d+ | (?<!\w)\.\d+ | \d+
    )
    |(?P<separator>[,;.:+\n()\[\]!?•/]|(?<=\s)[-–—](?=\s))
    |(?P<symbol>[×*]|[\u2600-\u27bf\U0001f300-\U0001faff])
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Neither a list marker nor a time of day is an amount.
LIST_MARKER_OR_TIME = re.compile(
    r"^\s*\d+[.)]\s|\b\d{1,2}:\d\d(?: ?[ap]m)?\b|\b\d{1,2} ?[ap]m\b", re.MULTILINE | re.IGNORECASE
)
# A diameter counts one pizza or sub, not ten.
DIAMETER = re.compile(r"\b\d+[ -]?(?:inch\b|[\"”])", re.IGNORECASE)
# The full stop of "3 oz. chicken" ends no sentence.
ABBREVIATED_UNIT = re.compile(
    r"(?<![a-z])(oz|lbs?|fl|tbsps?|tbs|tsps?|c|gr|lg|med|sm|pcs?|pkt|approx)\.", re.IGNORECASE
)
THOUSANDS_SEPARATOR = re.compile(r"(?<=[1-9]),(?=\d{3}(?!\d))|(?<=\d0),(?=\d{3}(?!\d))")
NUMBER_WORDS = {
    **{
        word: index
        for index, word in enumerate(
            "one two three four five six seven eight nine ten eleven twelve".split(),  # noqa: SIM905
            start=1,
        )
    },
    **{"fifteen": 15, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "hundred": 100},
    **{"half": 1 / 2, "third": 1 / 3, "quarter": 1 / 4, "dozen": 12},
    **{"single": 1, "couple": 2, "pair": 2, "double": 2, "triple": 3, "few": 3, "several": 3},
}
# Words around the foods, which name none themselves.
FILLER_TERMS = create_term_set(
    """
    about after afternoon afterwards again along also approx approximately are around as at ate
    been before bike both bought breakfast brunch but by cafe day dessert did dinner drank drink
    drinking during each eat eaten eating end evening finished followed for from got grabbed had
    has have having i im is it its ive just last late later like log lunch made main maybe me meal
    mid more morning my night now of off only our out over per please post pre probably race
    restaurant ride roughly run served shared size sized snack snacked so some starter stop supper
    that the them then there these this those to today together tonight too took top topped topping
    total training up usual very was we went were what when which while work workout yesterday
    weight weighed another
    any cut inside into other spread stirred sprinkled drizzled dipped covered smothered
    """
)


@dataclass(frozen=True)
class Token:
    start: int
    end: int
    word: str
    """Folded, and corrected if `is_corrected`. A separator is its own character."""
    phrase: str
    value: float | None = None
    is_separator: bool = False
    is_corrected: bool = False

    @property
    def is_plural(self) -> bool:
        return self.word.endswith("s") and not self.word.endswith(("ss", "us"))


def split_tokens(text: str, reserved_terms: frozenset[str]) -> list[Token]:
    """`reserved_terms` are never taken for a misspelt food."""
    blanked = LIST_MARKER_OR_TIME.sub(lambda match: " " * len(match[0]), text)
    blanked = ABBREVIATED_UNIT.sub(r"\1 ", blanked)
    blanked = DIAMETER.sub(lambda match: "a".ljust(len(match[0])), blanked)
    tokens = []
    for match in TOKEN.finditer(blanked):
        start, end = match.span()
        if match["number"]:
            tokens.append(Token(start, end, match[0], match[0], _parse_number(match[0])))
        elif match["separator"]:
            tokens.append(Token(start, end, match[0], match[0], is_separator=True))
        elif match["symbol"]:
            word = "x" if match[0] in "×*" else match[0]
            tokens.append(Token(start, end, word, word))
        else:
            tokens += _create_word_tokens(fold_text(match[0]).strip(), start, end, reserved_terms)
    return tokens


def _create_word_tokens(
    word: str, start: int, end: int, reserved_terms: frozenset[str]
) -> list[Token]:
    phrase = normalize_word(word)
    if phrase in NUMBER_WORDS or phrase in FILLER_TERMS or phrase in reserved_terms or not word:
        return [Token(start, end, word, phrase, NUMBER_WORDS.get(phrase))]
    return [
        Token(start, end, part, normalize_word(part), is_corrected=part != word)
        for part in correct_word(word)
    ]


def _parse_number(text: str) -> float:
    """A comma is a decimal point unless three digits follow it. A range gives its middle."""
    parts = [float(part) for part in re.findall(r"\d+", text)]
    if not text[-1].isdecimal():
        return sum(parts) + unicodedata.numeric(text[-1])
    if re.search("[/⁄]", text):
        *whole, numerator, denominator = parts
        return sum(whole) + numerator / denominator if denominator else 0
    if re.search("[.,]", text):
        return float(THOUSANDS_SEPARATOR.sub("", text).replace(",", "."))
    return sum(parts) / len(parts)
