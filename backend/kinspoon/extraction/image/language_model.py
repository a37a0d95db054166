"""A character n-gram model of recipe text, with Witten-Bell interpolation."""

from functools import cache, lru_cache

import numpy as np
from numpy.typing import NDArray

from kinspoon.extraction.image.networks import MODEL_DIRECTORY

BLANK_INDEX = 0
"""The class of the CTC blank in the recognizer's output, and of the end of a line in this model."""
BACKOFF_WEIGHT = 3
BIGRAM_FLOOR = 0.01
CACHED_CONTEXT_COUNT = 30_000


class LanguageModel:
    def __init__(self) -> None:
        with np.load(MODEL_DIRECTORY / "language_model.npz") as archive:
            self.alphabet = str(archive["alphabet"])
            self._start_context = str(archive["start_context"])
            self._contexts = archive["contexts"]
            self._row_offsets = np.concatenate([[0], archive["row_lengths"].cumsum(dtype=np.int64)])
            self._class_indices = archive["class_indices"]
            self._counts = archive["counts"].astype(np.float32)
        self._get_probabilities = lru_cache(CACHED_CONTEXT_COUNT)(self._compute_probabilities)

    def predict_character(self, prefix: str) -> NDArray[np.float64]:
        """Return the probability of each class after prefix. A floor lets an unknown name be read as written."""
        context = (self._start_context + prefix)[-len(self._start_context) :]
        return self._get_probabilities(context) + BIGRAM_FLOOR * self._get_probabilities(context[-1])

    def score_line(self, text: str) -> float:
        """Return the log probability of text as a whole line."""
        text += " " + self.alphabet[BLANK_INDEX]
        probabilities = [
            self.predict_character(text[:index])[self.alphabet.index(character)] for index, character in enumerate(text)
        ]
        return float(np.log(probabilities).sum())

    def _compute_probabilities(self, context: str) -> NDArray[np.float64]:
        class_count = len(self.alphabet)
        backoff = self._get_probabilities(context[1:]) if context else np.full(class_count, 1 / class_count)
        row_index = min(self._contexts.searchsorted(context), len(self._contexts) - 1)
        if self._contexts[row_index] != context:
            return backoff
        start, end = self._row_offsets[row_index : row_index + 2]
        weights = backoff * float(BACKOFF_WEIGHT * (end - start))
        weights[self._class_indices[start:end]] += self._counts[start:end]
        return weights / float(weights.sum())


@cache
def load_language_model() -> LanguageModel:
    return LanguageModel()
