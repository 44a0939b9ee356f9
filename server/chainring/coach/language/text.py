"""Normalisation and spelling correction."""

import re
import unicodedata
from collections import Counter
from collections.abc import Callable, Container, Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

WORD = re.compile(r"[a-z]+")
SENTENCE_END = re.compile(r"(?<=\.) ")
MIN_CORRECTED_LENGTH = 4
MIN_TWO_EDIT_LENGTH = 8

WEEKDAY_NAME = r"(?:mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?"
NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve"
ABBREVIATIONS = {
    **{word: str(number) for number, word in enumerate(NUMBER_WORDS.split(), 1)},
    **{"fourteen": "14", "fifteen": "15", "sixteen": "16", "twenty": "20", "thirty": "30"},
    **{"forty": "40", "fifty": "50", "sixty": "60", "eighty": "80", "ninety": "90"},
    **{"im": "i am", "ive": "i have", "whats": "what is", "hows": "how is", "whens": "when is"},
    **{"cant": "can not", "cannot": "can not", "dont": "do not", "didnt": "did not"},
    **{"wont": "will not", "havent": "have not", "isnt": "is not", "thats": "that is"},
    **{"u": "you", "ur": "your", "r": "are", "y": "why", "pls": "please", "plz": "please"},
    **{"wat": "what", "wot": "what", "hw": "how", "teh": "the", "shud": "should", "b4": "before"},
    **{"hav": "have", "mny": "many", "wht": "what", "wen": "when", "mch": "much", "shd": "should"},
    **{
        "rn": "right now",
        "atm": "at the moment",
        "cba": "can not be bothered",
        "idk": "i do not know",
    },
    **{"doesnt": "does not", "wasnt": "was not", "couldnt": "could not", "arent": "are not"},
    **{"wanna": "want to", "gonna": "going to", "gimme": "give me", "abt": "about"},
    **{"wk": "week", "wks": "weeks", "wknd": "weekend", "yr": "year", "mth": "month"},
    **dict.fromkeys(("tmrw", "tmr", "tmw", "tomoz", "2moro", "tomo", "tomorrows"), "tomorrow"),
    **{"2day": "today", "todays": "today", "tonite": "tonight", "nite": "night", "lst": "last"},
    **{"yday": "yesterday", "yesterdays": "yesterday", "tonights": "tonight", "nxt": "next"},
    **{"mon": "monday", "tue": "tuesday", "tues": "tuesday", "wed": "wednesday"},
    **{"weds": "wednesday", "thu": "thursday", "thur": "thursday", "thurs": "thursday"},
    **{"fri": "friday", "jan": "january", "feb": "february", "mar": "march", "apr": "april"},
    **{"jun": "june", "jul": "july", "aug": "august", "sep": "september", "sept": "september"},
    **{"oct": "october", "nov": "november", "dec": "december"},
}
# The middle of each northern season. Replies name the date that they used.
SEASON_MONTHS = {
    "spring": "april",
    "summer": "july",
    "autumn": "october",
    "fall": "october",
    "winter": "january",
}
# Applied in order, before ABBREVIATIONS.
REWRITES: tuple[tuple[str, str | Callable[[re.Match[str]], str]], ...] = (
    (r"[’‘`]", "'"),
    (r"\bill (?=(?:be|have|do|need|go|take|try)\b)", "i will "),
    (r"\bcan't", "can not"),
    (r"\bwon't", "will not"),
    (r"n't\b", " not"),
    (r"'m\b", " am"),
    (r"'ve\b", " have"),
    (r"'re\b", " are"),
    (r"'ll\b", " will"),
    (r"\b(how|what|where|why)'?d\b", r"\1 did"),
    (r"'d\b", " would"),
    (r"\b(what|how|when|where|that|it|there|who)'s\b", r"\1 is"),
    (r"'s\b|'", ""),
    (r"(?<=\d),(?=\d{3}\b)", ""),
    (r"(?<=\d),(?=\d)", "."),
    (r"\bw/kg\b", "wkg"),
    (r"\b(?:over|during) (?:christmas|xmas|the holidays)\b", "24 december to 1 january"),
    (r"\b(?:christmas|xmas)(?: day)?\b", "25 december"),
    (r"\bnew years?(?: day)?\b", "1 january"),
    (rf"\b({WEEKDAY_NAME})\s?[-–]\s?({WEEKDAY_NAME})\b", r"\1 to \2"),
    (r"(?<=\d)\s?[-–]\s?(?=\d)(?!\d\d-\d\d\b)(?<!\d{4}-\d\d-)", " to "),
    (r"(?<!\d)[.:-]|[.:-](?!\d)|[^a-z0-9.:-]", " "),
    (r"\bz([1-7])\b", r"zone \1"),
    (r"\bv[o0] ?2 ?(max)?\b", "vo2 max "),
    (r"\b(\d{1,2}) ?x ?(\d{1,2})s?\b", r"\1 x \2"),
    (
        r"\bsince (?:the |last )?(spring|summer|autumn|fall|winter)\b",
        lambda match: f"since {SEASON_MONTHS[match[1]]}",
    ),
    (r"\bsweetspot\b", "sweet spot"),
    (r"\bforty five\b", "45"),
    (r"\b(this (week|month|year)\b.*) the last \2\b", r"\1 last \2"),
    (r"\b(on|to|this|next|last|until|and|swap|move|skip|with|for|or) sat\b", r"\1 saturday"),
    (r"\b(on|to|this|next|last|until|and|swap|move|skip|with|or) sun\b", r"\1 sunday"),
    (r"\bsat (to|and sunday)\b", r"saturday \1"),
)
COMPILED_REWRITES = [(re.compile(pattern), replacement) for pattern, replacement in REWRITES]
COMBINING_MARK = re.compile(r"[\u0300-\u036f]")


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words and numbers, with contractions and abbreviations expanded."""
    text = COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text.lower()))
    for pattern, replacement in COMPILED_REWRITES:
        text = pattern.sub(replacement, text)
    text = " ".join(ABBREVIATIONS.get(word, word) for word in text.split())
    return re.sub(r"(?<=\d)(?=[a-z])|(?<=\dh)(?=\d)", " ", text)


class Speller:
    """Replaces an unknown word with the most frequent known word that is an edit or two away.

    A word in `dictionary` is left alone, so that "tape" does not become "taper".
    """

    def __init__(self, normalized_texts: Iterable[str], dictionary: Container[str] = ()) -> None:
        self._dictionary = dictionary
        self._word_counts = Counter(WORD.findall(" ".join(normalized_texts)))
        self._words = [word for word, _ in self._word_counts.most_common()]

    def correct_text(self, text: str) -> str:
        return WORD.sub(lambda match: self._correct_word(match[0]), text)

    def calculate_unknown_share(self, text: str) -> float:
        words = WORD.findall(text)
        return sum(word not in self._word_counts for word in words) / len(words) if words else 0

    def _correct_word(self, word: str) -> str:
        if (
            word in self._word_counts
            or word in self._dictionary
            or len(word) < MIN_CORRECTED_LENGTH
        ):
            return word
        max_distance = 2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1
        matches = process.extract(
            word, self._words, scorer=OSA.distance, score_cutoff=max_distance, limit=None
        )
        return next((match for match, _, _ in matches if _is_likely_typo(word, match)), word)


def _is_likely_typo(word: str, candidate: str) -> bool:
    """One different letter in a short word usually makes another real word: "mile", "milk"."""
    is_substitution = len(word) == len(candidate) and sorted(word) != sorted(candidate)
    return word[0] == candidate[0] and not (is_substitution and len(word) == MIN_CORRECTED_LENGTH)
