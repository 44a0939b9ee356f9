"""A linear classifier over intents and articles, blended with retrieval over the articles' text.

It is trained from the data files when a process starts, and training is deterministic.
"""

import datetime as dt
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

import numpy as np
from scipy.special import expit
from sklearn import config_context
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS, TfidfVectorizer
from sklearn.pipeline import FeatureUnion
from sklearn.svm import LinearSVC

from chainring.coach.language.corpus import (
    Article,
    load_articles,
    load_keywords,
    load_synonyms,
    load_utterances,
)
from chainring.coach.language.periods import Period, Reference, extract_periods
from chainring.coach.language.text import Speller, normalize_text

RETRIEVAL_WEIGHT = 0.7
KEYWORD_WEIGHT = 0.5
FEATURE_WEIGHTS = {"phrasing": 1.0, "topic": 0.4, "spelling": 0.6}
CANDIDATE_COUNT = 5
# Logistic regression of "the best label is right" on `Prediction.evidence`, over cross-validation
# folds. `python -m benchmarks.coach_calibration` prints fresh values.
CONFIDENCE_WEIGHTS = (0.91, 2.09, -1.45)
CONFIDENCE_INTERCEPT = -0.53
MIN_CONFIDENCE = 0.28
STOP_WORDS = frozenset(("a", "an", "the", "please", "coach", "really", "actually", "just", "so"))
FUNCTION_WORDS = (ENGLISH_STOP_WORDS | {"did", "does", "got", "way", "best", "good", "want"}) - {
    *("move", "before", "after", "during", "enough", "back", "off", "empty", "thin", "only"),
}
# Any date serves, since only the tense of a period is used.
REFERENCE = Reference(dt.date(2026, 7, 15), "future")
SUFFIX = re.compile(r"(?<=[a-z]{3})(ing|ed|es|e|ly|(?<!s)s)$")


@dataclass(frozen=True)
class Prediction:
    """`scores` holds the best labels, best first."""

    scores: dict[str, float]
    unknown_word_share: float

    @property
    def label(self) -> str:
        return next(iter(self.scores))

    @property
    def evidence(self) -> tuple[float, float, float]:
        best_score, second_score, *_ = self.scores.values()
        return best_score, best_score - second_score, self.unknown_word_share

    @property
    def confidence(self) -> float:
        return float(expit(np.dot(CONFIDENCE_WEIGHTS, self.evidence) + CONFIDENCE_INTERCEPT))


class Classifier:
    def __init__(
        self, utterances: Mapping[str, Sequence[str]], articles: Mapping[str, Article]
    ) -> None:
        keywords = load_keywords()
        examples = [
            (normalize_text(text), label, weight)
            for source, weight in ((utterances, 1), (keywords, KEYWORD_WEIGHT))
            for label, texts in source.items()
            for text in texts
        ]
        texts, labels, sample_weights = zip(*examples, strict=True)
        self._vectorizer = FeatureUnion(
            [
                ("phrasing", TfidfVectorizer(analyzer=_list_terms_and_pairs, sublinear_tf=True)),
                ("topic", TfidfVectorizer(analyzer=list_content_terms, sublinear_tf=True)),
                (
                    "spelling",
                    TfidfVectorizer(
                        preprocessor=remove_function_words,
                        analyzer="char_wb",
                        ngram_range=(3, 4),
                        sublinear_tf=True,
                        min_df=2,
                    ),
                ),
            ],
            transformer_weights=FEATURE_WEIGHTS,
        )
        model = LinearSVC(C=1, tol=0.05, random_state=0)
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.fit_transform(texts)
            model.fit(features, labels, np.array(sample_weights))
        self._labels: list[str] = model.classes_.tolist()
        self._weights = np.ascontiguousarray(model.coef_.T, dtype=np.float32)
        self._intercepts = model.intercept_

        documents = [
            _create_document([*utterances[label], *keywords.get(label, ())], articles.get(label))
            for label in self._labels
        ]
        self._retriever = TfidfVectorizer(analyzer=list_content_terms, sublinear_tf=True)
        with config_context(sparse_interface="sparray"):
            self._documents = self._retriever.fit_transform(documents)
        synonyms = load_synonyms()
        self._speller = Speller([*documents, *synonyms, *synonyms.values(), *ENGLISH_STOP_WORDS])

    def correct_text(self, text: str) -> str:
        return self._speller.correct_text(normalize_text(text))

    def predict(self, corrected_text: str) -> Prediction:
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.transform([corrected_text]).astype(np.float32)
            similarities = self._documents @ self._retriever.transform([corrected_text]).T
        scores = (features @ self._weights)[0] + self._intercepts
        scores += RETRIEVAL_WEIGHT * similarities.toarray()[:, 0]
        best_indices = np.argsort(-scores)[:CANDIDATE_COUNT]
        return Prediction(
            {self._labels[index]: float(scores[index]) for index in best_indices},
            self._speller.calculate_unknown_share(corrected_text),
        )


@cache
def load_classifier() -> Classifier:
    return Classifier(load_utterances(), load_articles())


def _create_document(examples: Sequence[str], article: Article | None) -> str:
    article_texts = [article.answer, article.detail] if article else []
    return normalize_text(" ".join([*examples, *article_texts]))


def _list_terms(text: str) -> list[str]:
    """Return the stems of the canonical words. All numbers are one term, except a zone's."""
    synonyms = load_synonyms()
    words = re.sub(r"\b\d[\d.:-]*", "0", text.replace("zone 2", "zone2")).split()
    return [SUFFIX.sub("", synonyms.get(word, word)) for word in words if word not in STOP_WORDS]


def remove_function_words(text: str) -> str:
    return " ".join(word for word in text.split() if word not in FUNCTION_WORDS)


def list_content_terms(text: str) -> list[str]:
    return _list_terms(remove_function_words(text))


def _list_terms_and_pairs(text: str) -> list[str]:
    """A date counts only as its tense and length, so that examples generalise to other dates."""
    periods, remaining_text = extract_periods(text, REFERENCE)
    terms = _list_terms(remaining_text)
    period_terms = [
        f"<{feature}>"
        for period in periods
        for feature in (
            "date",
            "day" if period.day_count == 1 else "range",
            _name_tense(period),
        )
    ]
    count_terms = ["<dates>"] if len(periods) > 1 else []
    return [*terms, *period_terms, *count_terms, *map(" ".join, pairwise(["<start>", *terms]))]


def _name_tense(period: Period) -> str:
    if period.label == "last night" or period.last_day < REFERENCE.today:
        return "past"
    return "future" if period.first_day > REFERENCE.today else "present"
