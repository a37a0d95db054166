"""A trigram model of cooking speech, mixed with general English so that remarks are not heard as ingredients."""

import heapq
import math
from collections import Counter, defaultdict
from collections.abc import Mapping

from pocketsphinx import Config, LogMath, NGramModel, get_model_path

from kinspoon.extraction.speech.pronunciations import PronunciationDictionary
from kinspoon.extraction.speech.templates import generate_sentences

NGram = tuple[str, ...]

SENTENCE_COUNT = 40_000
GENERAL_WORD_COUNT = 3000
GENERAL_BIGRAM_WORD_COUNT = 400
GENERAL_TOKEN_COUNT = 200_000
"""The weight of general English, as the length of a text. The generated sentences have about 700,000 tokens."""
MIN_TRIGRAM_COUNT = 2
MIN_BACKOFF_WEIGHT = 0.12
"""Real speech leaves the templates far more often than counts of generated sentences suggest."""


class LanguageModel:
    """Interpolated Witten-Bell estimates in backoff form."""

    def __init__(self, dictionary: PronunciationDictionary) -> None:
        unigram_counts, bigram_counts, trigram_counts = _count_ngrams(dictionary)
        token_count = sum(unigram_counts.values())
        self.words = sorted(word for (word,) in unigram_counts)
        self._probabilities = [{ngram: count / token_count for ngram, count in unigram_counts.items()}]
        self._backoff_weights: dict[NGram, float] = {}
        self._add_order(bigram_counts, min_count=0)
        self._add_order(trigram_counts, min_count=MIN_TRIGRAM_COUNT)

    def format_arpa(self) -> str:
        lines = [
            "\\data\\",
            *(f"ngram {order}={len(ngrams)}" for order, ngrams in enumerate(self._probabilities, start=1)),
        ]
        for order, probabilities in enumerate(self._probabilities, start=1):
            lines.append(f"\n\\{order}-grams:")
            for ngram, probability in probabilities.items():
                backoff = (
                    f" {math.log10(self._backoff_weights.get(ngram, 1)):.4f}"
                    if order < len(self._probabilities)
                    else ""
                )
                lines.append(f"{math.log10(probability):.4f} {' '.join(ngram)}{backoff}")
        return "\n".join([*lines, "\n\\end\\\n"])

    def _add_order(self, counts: Mapping[NGram, float], min_count: int) -> None:
        """Add the next n-gram order. The mass of n-grams under min_count goes to the lower order."""
        successors_by_history: dict[NGram, dict[NGram, float]] = defaultdict(dict)
        for ngram, count in counts.items():
            successors_by_history[ngram[:-1]][ngram] = count
        probabilities = {}
        for history, successors in successors_by_history.items():
            total_count = sum(successors.values())
            scale = min(1 / (total_count + len(successors)), (1 - MIN_BACKOFF_WEIGHT) / total_count)
            estimates = {ngram: count * scale for ngram, count in successors.items() if count >= min_count}
            backoff_weight = self._backoff_weights[history] = 1 - sum(estimates.values())
            for ngram, estimate in estimates.items():
                probabilities[ngram] = estimate + backoff_weight * self._probabilities[-1][ngram[1:]]
        self._probabilities.append(probabilities)


def _count_ngrams(dictionary: PronunciationDictionary) -> list[dict[NGram, float]]:
    """Return the unigram, bigram and trigram counts."""
    trigram_counts: Counter[NGram] = Counter()
    for words in generate_sentences(SENTENCE_COUNT, dictionary):
        trigram_counts.update(zip(["", "<s>", *words], ["<s>", *words], [*words, "</s>"], strict=False))
    counts: list[dict[NGram, float]] = [defaultdict(float) for _ in range(3)]
    counts[0][("<s>",)] = 1
    for trigram, count in trigram_counts.items():
        counts[0][trigram[2:]] += count
        counts[1][trigram[1:]] += count
        if trigram[0]:
            counts[2][trigram] = count
    for ngram, probability in _read_general_probabilities(dictionary).items():
        counts[len(ngram) - 1][ngram] += probability * GENERAL_TOKEN_COUNT
    return counts


def _read_general_probabilities(dictionary: PronunciationDictionary) -> dict[NGram, float]:
    """Return the joint probabilities of frequent words and word pairs in PocketSphinx's general English model."""
    log_math = LogMath()
    model = NGramModel(Config(), log_math, get_model_path("en-us/en-us.lm.bin"))
    words = heapq.nlargest(GENERAL_WORD_COUNT, dictionary.entries, key=lambda word: model.prob([word]))
    probabilities: dict[NGram, float] = {(word,): log_math.exp(model.prob([word])) for word in words}
    for first_word in words[:GENERAL_BIGRAM_WORD_COUNT]:
        for second_word in words[:GENERAL_BIGRAM_WORD_COUNT]:
            probability = probabilities[(first_word,)] * log_math.exp(model.prob([second_word, first_word]))
            if probability * GENERAL_TOKEN_COUNT >= 1:
                probabilities[first_word, second_word] = probability
    return probabilities
