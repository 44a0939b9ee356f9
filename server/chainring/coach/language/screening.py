"""A model that scores how likely a message is to need medical care, and for which topic."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import combinations, pairwise

import numpy as np
from sklearn import config_context
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import FeatureUnion
from sklearn.svm import LinearSVC

from chainring.coach.language.classifier import (
    FUNCTION_WORDS,
    list_content_terms,
    remove_function_words,
)
from chainring.coach.language.corpus import (
    ORDINARY_LABEL,
    load_concepts,
    load_screening_examples,
)
from chainring.coach.language.text import normalize_text

CLAUSE_BOUNDARY = re.compile(r"[,;!?]|\.(?!\d)| - |\b(?:but|so|though|although|because)\b", re.I)
MIN_CLAUSE_WORD_COUNT = 4
# The heart's answer is the most urgent, so it wins when it is this close to the best topic.
HEART_MARGIN = 0.3


@dataclass(frozen=True)
class Screening:
    """`score` is the margin of all safety topics against ordinary talk."""

    score: float
    topic: str


class Screener:
    def __init__(self, examples: Mapping[str, Sequence[str]]) -> None:
        texts = [normalize_text(text) for each in examples.values() for text in each]
        labels = np.array([label for label, each in examples.items() for _ in each])
        is_medical = labels != ORDINARY_LABEL
        self._vectorizer = FeatureUnion(
            [
                ("words", TfidfVectorizer(analyzer=_list_words_and_pairs, sublinear_tf=True)),
                ("concepts", TfidfVectorizer(analyzer=_list_concepts, use_idf=False, norm=None)),
                (
                    "spelling",
                    TfidfVectorizer(
                        preprocessor=remove_function_words,
                        analyzer="char_wb",
                        ngram_range=(3, 5),
                        min_df=2,
                    ),
                ),
            ],
            transformer_weights={"words": 1, "concepts": 0.3, "spelling": 1},
        )
        self._risk_model = LinearSVC(C=0.3, class_weight="balanced", random_state=0)
        self._topic_model = LinearSVC(C=0.5, random_state=0)
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.fit_transform(texts)
            self._risk_model.fit(features, is_medical)
            self._topic_model.fit(features[is_medical], labels[is_medical])

    def screen(self, normalized_texts: Sequence[str]) -> Screening:
        """Return the result for the most medical of `normalized_texts`."""
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.transform(normalized_texts)
            risk_scores = self._risk_model.decision_function(features)
            topic_scores = self._topic_model.decision_function(features)[risk_scores.argmax()]
        topics = self._topic_model.classes_
        topic_scores += HEART_MARGIN * (topics == "heart")
        return Screening(float(risk_scores.max()), str(topics[topic_scores.argmax()]))


@cache
def load_screener() -> Screener:
    return Screener(load_screening_examples())


def list_clauses(raw_text: str) -> list[str]:
    """A request for a workout would outweigh a symptom beside it, so each is scored alone."""
    clauses = CLAUSE_BOUNDARY.split(raw_text)
    return [clause for clause in clauses if len(clause.split()) >= MIN_CLAUSE_WORD_COUNT]


def _list_words_and_pairs(text: str) -> list[str]:
    concepts = load_concepts()
    pairs = pairwise(concepts.get(word, word) for word in text.split())
    content_pairs = [" ".join(pair) for pair in pairs if not FUNCTION_WORDS.issuperset(pair)]
    words = [term for term in list_content_terms(text) if term.isalpha()]
    return [*words, *content_pairs]


def _list_concepts(text: str) -> list[str]:
    """Return the concepts in `text`, and each pair of them."""
    concepts = load_concepts()
    names = sorted({concepts[word] for word in text.split() if word in concepts})
    return [*names, *map(" ".join, combinations(names, 2))]
