"""Replaces health words with their concepts: "my wrist throbs" becomes "my <joint> <pain>"."""

import re
from functools import cache, lru_cache

from chainring.coach.language.corpus import load_concepts

SUFFIX = re.compile(r"(?<=[a-z]{3})(?:iness|ness|ing|ed|es|e|ly|y|(?<!s)s)$")
DOUBLED_CONSONANT = re.compile(r"([^aeious])\1$")
MAX_PHRASE_LENGTH = 4


def list_stems(normalized_text: str) -> list[str]:
    """All numbers have the stem "0"."""
    return [_stem_word(word) for word in normalized_text.split()]


def tag_concepts(stems: list[str]) -> list[str]:
    """Replace each concept phrase in `stems` with its tag. The longest phrase wins."""
    tags = _index_tags()
    tokens = []
    start = 0
    while start < len(stems):
        phrases = (tuple(stems[start : start + size]) for size in range(MAX_PHRASE_LENGTH, 0, -1))
        phrase = next((each for each in phrases if each in tags), (stems[start],))
        tokens.append(tags.get(phrase, stems[start]))
        start += len(phrase)
    return tokens


def is_tag(token: str) -> bool:
    return token.startswith("<")


def count_health_concepts(normalized_text: str) -> int:
    tags = filter(is_tag, tag_concepts(list_stems(normalized_text)))
    return len({tag.strip("<>") for tag in tags} & load_concepts("health").keys())


@lru_cache(maxsize=20_000)
def _stem_word(word: str) -> str:
    return "0" if word[0].isdigit() else DOUBLED_CONSONANT.sub(r"\1", SUFFIX.sub("", word))


@cache
def _index_tags() -> dict[tuple[str, ...], str]:
    return {
        tuple(list_stems(phrase)): f"<{name}>"
        for name, phrases in (load_concepts("health") | load_concepts("ordinary")).items()
        for phrase in phrases
    }
