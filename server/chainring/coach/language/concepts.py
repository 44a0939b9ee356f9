"""Replaces words with their concepts: "my wrist throbs" becomes "my <joint> <pain>"."""

from collections.abc import Iterable, Sequence
from functools import cache

from chainring.coach.language.corpus import load_concepts

MAX_PHRASE_LENGTH = 4


def tag_concepts(words: Sequence[str]) -> list[str]:
    """Replace each concept phrase in `words` with its tag. The longest phrase wins."""
    tags = _index_tags()
    tokens = []
    start = 0
    while start < len(words):
        phrases = (tuple(words[start : start + size]) for size in range(MAX_PHRASE_LENGTH, 0, -1))
        phrase = next((each for each in phrases if each in tags), (words[start],))
        tokens.append(tags.get(phrase, words[start]))
        start += len(phrase)
    return tokens


def is_tag(token: str) -> bool:
    return token.startswith("<")


def count_health_concepts(tokens: Iterable[str]) -> int:
    names = {token.strip("<>") for token in tokens if is_tag(token)}
    return len(names & load_concepts("health").keys())


@cache
def _index_tags() -> dict[tuple[str, ...], str]:
    """A listed phrase takes precedence over an inflected form of another."""
    listed_tags = {
        tuple(phrase.split()): f"<{name}>"
        for name, phrases in (load_concepts("ordinary") | load_concepts("health")).items()
        for phrase in phrases
    }
    inflected_tags = {
        (form, *words[1:]): tag
        for words, tag in listed_tags.items()
        for form in _list_inflections(words[0])
    }
    return inflected_tags | listed_tags


def _list_inflections(word: str) -> list[str]:
    """Return the regular forms of `word`, along with some that are not English words."""
    stems = (word.removesuffix("e"), word + word[-1])
    return [f"{word}s", *(stem + suffix for stem in stems for suffix in ("es", "ed", "ing"))]
