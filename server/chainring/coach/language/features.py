"""Weighted term vectors for the classifier."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.special import entr
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.preprocessing import normalize

# The weight of a term that is only in the preamble, relative to one in the request.
PREAMBLE_WEIGHT = 0.6


class Message(NamedTuple):
    """Normalised text. `request` is the part of `text` that asks, without its preamble."""

    text: str
    request: str


class TermVectorizer:
    """Weights each term by how few labels use it, so that chatter counts for little.

    Inverse document frequency would give the most weight to a rare word of a preamble.
    """

    def __init__(
        self, list_terms: Callable[[str], list[str]], weight: float, min_text_count: int = 1
    ) -> None:
        self._counter = CountVectorizer(
            analyzer=list_terms, binary=True, min_df=min_text_count, dtype=np.float64
        )
        self._weight = weight

    def fit_transform(self, messages: Sequence[Message], label_matrix: csr_array) -> csr_array:
        """`label_matrix` is one-hot, with a row for each message."""
        counts = csr_array(self._counter.fit_transform(message.text for message in messages))
        self._term_weights = _calculate_specificity(csr_array(counts.T @ label_matrix))
        return self._weigh_counts(counts, messages)

    def transform(self, messages: Sequence[Message]) -> csr_array:
        counts = csr_array(self._counter.transform(message.text for message in messages))
        return self._weigh_counts(counts, messages)

    def _weigh_counts(self, counts: csr_array, messages: Sequence[Message]) -> csr_array:
        """A message without a preamble has an empty request row, which normalising cancels."""
        requests = (each.request if each.request != each.text else "" for each in messages)
        request_counts = csr_array(self._counter.transform(requests)).minimum(counts)
        vectors = PREAMBLE_WEIGHT * counts + (1 - PREAMBLE_WEIGHT) * request_counts
        return self._weight * normalize(csr_array(vectors * self._term_weights))


def _calculate_specificity(counts_by_label: csr_array) -> np.ndarray:
    """Return 1 minus the normalised entropy of each row, after adding one uniform observation."""
    label_count = counts_by_label.shape[1]
    totals = counts_by_label.sum(axis=1) + 1
    used_label_counts = np.diff(counts_by_label.indptr)
    entropies = counts_by_label.copy()
    entropies.data = entr((entropies.data + 1 / label_count) / np.repeat(totals, used_label_counts))
    unused_entropy = (label_count - used_label_counts) * entr(1 / label_count / totals)
    return np.asarray(1 - (entropies.sum(axis=1) + unused_entropy) / np.log(label_count))
