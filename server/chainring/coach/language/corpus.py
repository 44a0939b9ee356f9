"""The labelled utterances, the articles and the synonyms in `coach/data`."""

import gzip
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any, Literal

DATA_DIRECTORY = Path(__file__).parent.parent / "data"
ARTICLE_PREFIX = "article."
SAFETY_PREFIX = "safety."

# What a safety hold withholds.
Advice = Literal["workout", "calorie_cut"]


@dataclass(frozen=True)
class Subtopic:
    """`answer` replaces the article's answer if the question has one of `keywords`."""

    keywords: list[str]
    answer: str
    questions: list[str]
    includes_personal: bool


@dataclass(frozen=True)
class Article:
    """`detail` answers "why?". `personal` is a template for `articles.fill_template`.

    `questions` includes the questions of `subtopics`.
    """

    category: str
    title: str
    answer: str
    detail: str
    questions: list[str]
    subtopics: list[Subtopic]
    personal: str | None = None
    advises: Advice | None = None


@cache
def load_articles() -> dict[str, Article]:
    """Return the articles by label."""
    return {
        ARTICLE_PREFIX + name: _parse_article(path.stem, values)
        for path in sorted((DATA_DIRECTORY / "articles").glob("*.toml"))
        for name, values in _read_toml(path).items()
    }


@cache
def load_utterances() -> dict[str, list[str]]:
    """Return the examples of each intent and article. The first is fit to show to a rider."""
    intents = {
        label: lines.splitlines()
        for path in sorted((DATA_DIRECTORY / "utterances").glob("*.toml"))
        for label, lines in _read_toml(path).items()
    }
    articles = {label: [each.title, *each.questions] for label, each in load_articles().items()}
    return intents | articles


@cache
def load_keywords() -> dict[str, list[str]]:
    return _read_phrases(DATA_DIRECTORY / "keywords.toml")


@cache
def load_word_groups() -> dict[str, list[str]]:
    return _read_phrases(DATA_DIRECTORY / "word_groups.toml")


def load_dictionary() -> frozenset[str]:
    """Return common English words of four letters or more."""
    content = gzip.decompress((DATA_DIRECTORY / "dictionary" / "words.txt.gz").read_bytes())
    return frozenset(content.decode().split())


@cache
def load_synonyms() -> dict[str, str]:
    """Map each variant to its canonical word."""
    groups = _read_toml(DATA_DIRECTORY / "synonyms.toml")
    return {variant: word for word, variants in groups.items() for variant in variants.split()}


def load_screening_examples() -> dict[str, list[str]]:
    """Return the lines of each example file by its stem, without "#" headings."""
    return {
        path.stem: [line for line in path.read_text("utf-8").splitlines() if line[0] != "#"]
        for path in sorted((DATA_DIRECTORY / "screening" / "examples").glob("*.txt"))
    }


@cache
def load_concepts(kind: Literal["health", "ordinary"]) -> dict[str, list[str]]:
    """Return the words and phrases of each concept."""
    groups = _read_toml(DATA_DIRECTORY / "screening" / f"{kind}_concepts.toml")
    return {
        name: [phrase.replace("_", " ") for phrase in phrases.split()]
        for name, phrases in groups.items()
    }


def _parse_article(category: str, values: dict[str, Any]) -> Article:
    subtopics = [
        Subtopic(
            each["keywords"].split(", "),
            each["answer"],
            each["questions"].splitlines(),
            each.get("includes_personal", False),
        )
        for each in values.get("subtopics", ())
    ]
    questions = values["questions"].splitlines()
    questions += [question for each in subtopics for question in each.questions]
    return Article(category, **{**values, "questions": questions, "subtopics": subtopics})


def _read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


def _read_phrases(path: Path) -> dict[str, list[str]]:
    return {name: text.split(", ") for name, text in _read_toml(path).items()}
