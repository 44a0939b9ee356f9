"""A model that scores how likely a clause is to need medical care, and for which topic."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import chain, combinations, pairwise
from typing import cast, get_args

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, safely_cast_index_arrays
from sklearn import config_context
from sklearn.feature_extraction import DictVectorizer
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS, TfidfTransformer
from sklearn.svm import LinearSVC

from chainring.coach.language.concepts import (
    count_health_concepts,
    is_tag,
    tag_concepts,
)
from chainring.coach.language.corpus import load_concepts, load_screening_examples, load_utterances
from chainring.coach.language.lexicon import SafetyTopic, mask_harmless_phrases
from chainring.coach.language.text import Speller, normalize_text

CLAUSE_BOUNDARY = re.compile(
    r"[,;:!?()\n—–]|\.(?!\d)| - |\b(?:but|so|though|although|because|anyway)\b"
    # Dictated text has no punctuation, so the start of a request is a boundary too.
    r"| (?=(?:can (?:you|i)|should i|(?:give|plan|build) me|what'?s|how was|is (?:it|that) ok)\b)",
    re.IGNORECASE,
)
MIN_CLAUSE_WORD_COUNT = 3
# Riders laugh off real symptoms too, so laughter is no evidence either way.
LAUGHTER = re.compile(r"\b(?:lol|lmao|(?:ha){2,}h?)\b", re.IGNORECASE)
SUFFIX = re.compile(r"(?<=[a-z]{3})(?:iness|ness|ing|ed|es|e|ly|y|(?<!s)s)$")
DOUBLED_CONSONANT = re.compile(r"([^aeious])\1$")
UNKNOWN_TAG = "<unknown>"
CONCEPT_PAIR_WEIGHT = 0.5
SPELLING_WEIGHT = 0.4
SPELLING_GRAM_LENGTH = 4
# Features are scaled by 1 / sqrt(word count), with this floor on the count.
MIN_SCALED_WORD_COUNT = 4
MEDICAL_SAMPLE_WEIGHT = 1.5
# The intents' utterances share this weight, so their number does not move the risk scale.
TOTAL_UTTERANCE_WEIGHT = 3000
NEIGHBOR_WEIGHT = 3
RISK_PER_HEALTH_CONCEPT = 0.25
MAX_HEALTH_CONCEPT_COUNT = 2
# The heart's answer is the most urgent, so it wins when it is this close to the best topic.
HEART_MARGIN = 0.15


@dataclass(frozen=True)
class Screening:
    """`risk` is about 0 between ordinary and medical. `topic_score` is a one-vs-rest margin."""

    risk: float
    topic: SafetyTopic
    topic_score: float


class Screener:
    def __init__(self, examples: Mapping[str, Sequence[str]], utterances: Sequence[str]) -> None:
        """A key of `examples` that is not a safety topic holds ordinary talk."""
        topics = get_args(SafetyTopic)
        medical_texts = [prepare_text(text) for topic in topics for text in examples[topic]]
        topic_labels = [topic for topic in topics for _ in examples[topic]]
        # Every clause of an ordinary message is ordinary. The same is not true of a medical one.
        ordinary_texts = _list_distinct_segments(
            [text for name, texts in examples.items() if name not in topics for text in texts]
        )
        utterance_texts = _list_distinct_segments(utterances)
        texts = [*medical_texts, *ordinary_texts, *utterance_texts]
        sample_weights = np.repeat(
            [MEDICAL_SAMPLE_WEIGHT, 1, TOTAL_UTTERANCE_WEIGHT / len(utterance_texts)],
            [len(medical_texts), len(ordinary_texts), len(utterance_texts)],
        )
        is_medical = np.arange(len(texts)) < len(medical_texts)

        # A stem that occurs once trains UNKNOWN_TAG, which stands for a word that was never seen.
        stem_counts = Counter(stem for text in texts for stem in set(_list_stems(text)))
        self._known_stems = {stem for stem, count in stem_counts.items() if count > 1}
        self._speller = Speller(
            [*texts, *chain(*load_concepts("health").values()), *ENGLISH_STOP_WORDS]
        )
        self._vectorizer = DictVectorizer(sort=False)
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.fit_transform(map(self._extract_features, texts))
            # LinearSVC accepts only 32-bit indices.
            features.indices, features.indptr = safely_cast_index_arrays(features)
            self._risk_model = LinearSVC(C=0.6, random_state=0)
            self._risk_model.fit(features, is_medical, sample_weights)
            self._topic_model = LinearSVC(C=0.5, random_state=0)
            self._topic_model.fit(features[is_medical], topic_labels)
            self._tfidf = TfidfTransformer()
            vectors = self._tfidf.fit_transform(features)
        self._medical_vectors = vectors[is_medical].T.tocsr()
        self._ordinary_vectors = vectors[~is_medical].T.tocsr()

    def correct_text(self, prepared_text: str) -> str:
        return mask_harmless_phrases(self._speller.correct_text(prepared_text))

    def screen(self, raw_text: str) -> Screening:
        """Return the result for the most medical segment, with or without spelling correction."""
        segments = list_segments(raw_text)
        texts = dict.fromkeys([*segments, *map(self.correct_text, segments)])
        with config_context(sparse_interface="sparray"):
            features = self._vectorizer.transform(map(self._extract_features, texts))
            risks = self._risk_model.decision_function(features)
            vectors = self._tfidf.transform(features)
            topic_scores = self._topic_model.decision_function(features)
        risks += NEIGHBOR_WEIGHT * (
            _calculate_similarities(vectors, self._medical_vectors)
            - _calculate_similarities(vectors, self._ordinary_vectors)
        )
        concept_counts = [count_health_concepts(tag_concepts(text.split())) for text in texts]
        risks += RISK_PER_HEALTH_CONCEPT * np.minimum(concept_counts, MAX_HEALTH_CONCEPT_COUNT)
        # The whole message (row 0) gives the context that its riskiest clause lacks.
        scores = (topic_scores[0] + topic_scores[risks.argmax()]) / 2
        topics = self._topic_model.classes_
        scores += HEART_MARGIN * (topics == "heart")
        topic = cast(SafetyTopic, str(topics[scores.argmax()]))
        return Screening(float(risks.max()), topic, float(scores.max()))

    def _get_known_stem(self, word: str) -> str:
        stem = _stem_word(word)
        return stem if stem in self._known_stems else UNKNOWN_TAG

    def _extract_features(self, text: str) -> dict[str, float]:
        stems = _list_stems(text)
        tokens = [
            token if is_tag(token) else self._get_known_stem(token)
            for token in tag_concepts(text.split())
        ]
        tags = sorted(set(filter(is_tag, tokens)))
        scale = max(len(stems), MIN_SCALED_WORD_COUNT) ** -0.5
        return {
            **dict.fromkeys([*stems, *tags, *map(" ".join, pairwise(["^", *tokens]))], scale),
            **dict.fromkeys(map("+".join, combinations(tags, 2)), scale * CONCEPT_PAIR_WEIGHT),
            **dict.fromkeys(_list_character_grams(text), scale * SPELLING_WEIGHT),
        }


@cache
def load_screener() -> Screener:
    return Screener(load_screening_examples(), list(chain(*load_utterances().values())))


def prepare_text(raw_text: str) -> str:
    return mask_harmless_phrases(normalize_text(LAUGHTER.sub("", raw_text)))


def list_segments(raw_text: str) -> list[str]:
    """Return the message, then its clauses, as a request would outweigh a symptom beside it."""
    clauses = [
        clause
        for clause in CLAUSE_BOUNDARY.split(raw_text)
        if len(clause.split()) >= MIN_CLAUSE_WORD_COUNT
    ]
    return [prepare_text(text) for text in dict.fromkeys([raw_text, *clauses])]


def _list_distinct_segments(raw_texts: Sequence[str]) -> list[str]:
    return list(dict.fromkeys(chain.from_iterable(map(list_segments, raw_texts))))


def _calculate_similarities(vectors: csr_array, examples: csr_array) -> NDArray[np.float64]:
    """Return each row's cosine similarity to its nearest column of `examples`."""
    return np.asarray((vectors @ examples).toarray().max(axis=1))


def _list_stems(text: str) -> list[str]:
    return [_stem_word(word) for word in text.split()]


@lru_cache(maxsize=20_000)
def _stem_word(word: str) -> str:
    """All numbers have the stem "0"."""
    return "0" if word[0].isdigit() else DOUBLED_CONSONANT.sub(r"\1", SUFFIX.sub("", word))


def _list_character_grams(text: str) -> list[str]:
    words = [f"_{word}_" for word in text.split() if word not in ENGLISH_STOP_WORDS]
    return [
        "#" + word[start : start + SPELLING_GRAM_LENGTH]
        for word in words
        for start in range(len(word) - SPELLING_GRAM_LENGTH + 1)
    ]
