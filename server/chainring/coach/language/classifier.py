"""A linear classifier over intents and articles, blended with retrieval over the articles' text.

It is trained from the data files when a process starts, and training is deterministic.
"""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from scipy.sparse import csr_array, hstack
from scipy.special import expit
from sklearn import config_context
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS, TfidfVectorizer
from sklearn.preprocessing import label_binarize, normalize
from sklearn.svm import LinearSVC

from chainring.coach.language import terms
from chainring.coach.language.clauses import find_request
from chainring.coach.language.corpus import (
    Article,
    load_articles,
    load_dictionary,
    load_keywords,
    load_synonyms,
    load_utterances,
    load_word_groups,
)
from chainring.coach.language.features import Message, TermVectorizer
from chainring.coach.language.text import SENTENCE_END, Speller, normalize_text

RETRIEVAL_WEIGHT = 0.7
NEIGHBOUR_WEIGHT = 0.6
# Common requests have the most utterances, and win near ties.
PRIOR_WEIGHT = 0.04
# Sample weights, relative to an utterance.
KEYWORD_WEIGHT = 0.5
ARTICLE_SENTENCE_WEIGHT = 0.3
CANDIDATE_COUNT = 5
# Logistic regression of "the best label is right" on `Prediction.evidence`, over cross-validation
# folds. `python -m benchmarks.coach_calibration` prints fresh values.
CONFIDENCE_WEIGHTS = (1.09, 2.88)
CONFIDENCE_INTERCEPT = -1.77
KNOWN_SHARE_FACTOR = 1.3
MIN_CONFIDENCE = 0.25


@dataclass(frozen=True)
class Prediction:
    """`scores` holds the best labels, best first."""

    scores: dict[str, float]
    unknown_word_share: float

    @property
    def label(self) -> str:
        return next(iter(self.scores))

    @property
    def evidence(self) -> tuple[float, float]:
        best_score, second_score, *_ = self.scores.values()
        return best_score, best_score - second_score

    @property
    def confidence(self) -> float:
        """The calibration has seen no nonsense, so mostly unknown words discount its result."""
        probability = expit(np.dot(CONFIDENCE_WEIGHTS, self.evidence) + CONFIDENCE_INTERCEPT)
        return float(probability * min(1, KNOWN_SHARE_FACTOR * (1 - self.unknown_word_share)))


class Classifier:
    def __init__(
        self, utterances: Mapping[str, Sequence[str]], articles: Mapping[str, Article]
    ) -> None:
        messages, labels, sample_weights = zip(*_list_examples(utterances, articles), strict=True)
        self._labels = sorted(utterances)
        self._vectorizers = (
            TermVectorizer(terms.list_terms_and_pairs, 1.0, min_text_count=2),
            TermVectorizer(terms.list_content_terms, 0.5),
            TermVectorizer(terms.list_character_grams, 0.7, min_text_count=2),
            TermVectorizer(terms.list_groups, 0.7),
            TermVectorizer(terms.list_group_pairs, 0.5, min_text_count=2),
        )
        texts_by_label: dict[str, list[str]] = {label: [] for label in self._labels}
        for message, label in zip(messages, labels, strict=True):
            texts_by_label[label].append(message.text)
        documents = [" ".join(texts) for texts in texts_by_label.values()]
        self._retriever = TfidfVectorizer(analyzer=terms.list_content_terms, sublinear_tf=True)

        with config_context(sparse_interface="sparray"):
            label_matrix = label_binarize(labels, classes=self._labels, sparse_output=True)
            features = hstack(
                [each.fit_transform(messages, label_matrix) for each in self._vectorizers], "csr"
            )
            # Joint training is about three times as fast as one label against the rest.
            model = LinearSVC(
                C=1.2, tol=0.7, multi_class="crammer_singer", fit_intercept=False, random_state=0
            )
            model.fit(features, labels, np.array(sample_weights))
            self._documents = self._retriever.fit_transform(documents)
        self._examples = normalize(features).T.tocsr()
        self._example_label_indices = np.searchsorted(self._labels, labels)
        self._weights = csr_array(model.coef_.T, dtype=np.float32)
        label_counts = np.array([len(utterances[label]) for label in self._labels])
        self._priors = PRIOR_WEIGHT * np.log(label_counts / np.mean(label_counts))
        self._speller = _create_speller(documents)
        terms.clear_text_caches()

    def correct_text(self, text: str) -> str:
        return self._speller.correct_text(normalize_text(text))

    def predict(self, message: Message, excluded_labels: Sequence[str] = ()) -> Prediction:
        """`message` holds corrected text."""
        with config_context(sparse_interface="sparray"):
            features = hstack([each.transform([message]) for each in self._vectorizers], "csr")
            similarities = self._documents @ self._retriever.transform([message.text]).T
        scores = (features.astype(np.float32) @ self._weights).toarray()[0]
        scores += RETRIEVAL_WEIGHT * similarities.toarray()[:, 0] + self._priors
        scores += NEIGHBOUR_WEIGHT * self._find_nearest_similarities(features) ** 2
        scores[[self._labels.index(label) for label in excluded_labels]] = -np.inf
        best_indices = np.argsort(-scores)[:CANDIDATE_COUNT]
        content_text = " ".join(terms.list_content_words(message.text)) or message.text
        return Prediction(
            {self._labels[index]: float(scores[index]) for index in best_indices},
            self._speller.calculate_unknown_share(content_text),
        )

    def _find_nearest_similarities(self, features: csr_array) -> np.ndarray:
        """Return, for each label, the cosine similarity of its closest training example."""
        similarities = (normalize(features) @ self._examples).toarray()[0]
        nearest_similarities = np.zeros(len(self._labels))
        np.maximum.at(nearest_similarities, self._example_label_indices, similarities)
        return nearest_similarities

    def read_message(self, raw_text: str) -> Message:
        return Message(self.correct_text(raw_text), self.correct_text(find_request(raw_text)))


@cache
def load_classifier() -> Classifier:
    return Classifier(load_utterances(), load_articles())


def _list_examples(
    utterances: Mapping[str, Sequence[str]], articles: Mapping[str, Article]
) -> Iterator[tuple[Message, str, float]]:
    """Yield each training message with its label and its sample weight."""
    sentences = {
        label: SENTENCE_END.split(f"{article.answer} {article.detail}")
        for label, article in articles.items()
    }
    for source, weight in (
        (utterances, 1),
        (load_keywords(), KEYWORD_WEIGHT),
        (sentences, ARTICLE_SENTENCE_WEIGHT),
    ):
        for label, raw_texts in source.items():
            for raw_text in raw_texts:
                text, raw_request = normalize_text(raw_text), find_request(raw_text)
                request = text if raw_request == raw_text else normalize_text(raw_request)
                yield Message(text, request), label, weight


def _create_speller(documents: Sequence[str]) -> Speller:
    synonyms = load_synonyms()
    phrases = map(" ".join, load_word_groups().values())
    return Speller(
        [*documents, *phrases, *synonyms, *synonyms.values(), *ENGLISH_STOP_WORDS],
        load_dictionary(),
    )
