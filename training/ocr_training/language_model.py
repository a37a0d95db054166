"""Counting of the character n-grams that guide the server's beam search."""

import random
from collections import Counter
from itertools import groupby
from pathlib import Path

import numpy as np

from ocr_training.alphabet import ALPHABET
from ocr_training.recipe_text import RecipeTextSampler

ORDER = 8
LINE_START = "^ "
LINE_END = " " + ALPHABET[0]
"""The CTC blank never occurs in text, so its class index stands for the end of a line."""
CARD_LINE_COUNT = 90_000
PUBLISHED_INGREDIENT_COUNT = 15_000
LOWER_ORDER_EXPONENT = 0.75
MAX_UNPRUNED_ORDER = 5


def sample_corpus(text: RecipeTextSampler) -> list[str]:
    words = random.sample(text.phrases["words"], len(text.phrases["words"]))
    return [
        *(text.sample_card_line() for _ in range(CARD_LINE_COUNT)),
        *random.sample(text.phrases["ingredients"], PUBLISHED_INGREDIENT_COUNT),
        *text.phrases["steps"] * 2,
        *text.phrases["titles"] * 2,
        *(" ".join(words[start : start + 8]) for start in range(0, len(words), 8)),
    ]


def count_ngrams(lines: list[str]) -> dict[str, float]:
    """Count n-grams of every order. Lower orders discount repetition, as Kneser-Ney smoothing does."""
    padded_lines = (LINE_START.rjust(ORDER - 1, LINE_START[0]) + line + LINE_END for line in lines)
    ngrams = (line[start : start + ORDER] for line in padded_lines for start in range(len(line) - ORDER + 1))
    counts: dict[str, float] = dict(Counter(ngrams))
    retained_counts: dict[str, float] = {}
    for order in range(ORDER, 0, -1):
        retained_counts |= {ngram: count for ngram, count in counts.items() if count > 1 or order <= MAX_UNPRUNED_ORDER}
        lower_counts: dict[str, float] = {}
        for ngram, count in counts.items():
            weight = count if ngram.startswith(LINE_START[0] * 2) else count**LOWER_ORDER_EXPONENT
            lower_counts[ngram[1:]] = lower_counts.get(ngram[1:], 0) + weight
        counts = lower_counts
    return retained_counts


def build_language_model(work_directory: Path, output_path: Path) -> None:
    """Write the counts as a sparse matrix whose rows are the sorted contexts and whose columns are class indices."""
    counts = count_ngrams(sample_corpus(RecipeTextSampler(work_directory)))
    ngrams = sorted(counts, key=lambda ngram: (ngram[:-1], ngram[-1]))
    row_lengths = {context: len(list(row)) for context, row in groupby(ngrams, key=lambda ngram: ngram[:-1])}
    np.savez_compressed(
        output_path,
        alphabet=ALPHABET,
        start_context=LINE_START.rjust(ORDER - 1, LINE_START[0]),
        contexts=np.array(list(row_lengths)),
        row_lengths=np.array(list(row_lengths.values()), np.uint8),
        class_indices=np.array([ALPHABET.index(ngram[-1]) for ngram in ngrams], np.uint8),
        counts=np.array([round(counts[ngram]) for ngram in ngrams], np.uint32),
    )
