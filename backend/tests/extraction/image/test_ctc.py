from collections import Counter
from itertools import groupby, product

import numpy as np
import pytest

from kinspoon.extraction.image.ctc import compute_log_likelihoods, search_beam
from kinspoon.extraction.image.networks import MODEL_DIRECTORY

ALPHABET = "_ab"


def test_likelihood_equals_sum_over_alignments():
    probabilities = np.random.default_rng(0).dirichlet([1, 1, 1], size=5)
    expected = Counter()
    for alignment in product(range(3), repeat=5):
        text = "".join(ALPHABET[index] for index, _ in groupby(alignment) if index)
        expected[text] += probabilities[range(5), alignment].prod()
    likelihoods = np.exp(compute_log_likelihoods(probabilities, ALPHABET, list(expected)))
    assert likelihoods == pytest.approx(list(expected.values()))


def test_repeats_character_only_after_blank():
    assert search_beam(np.eye(3)[[1, 1, 0, 1, 2, 2]], ALPHABET, lambda _: np.ones(3), beam_width=4) == ["aab"]


def test_breaks_tie_with_language_model():
    assert search_beam(np.array([[0, 0.5, 0.5]]), ALPHABET, lambda _: np.array([1, 0.1, 0.9]), beam_width=4) == [
        "b",
        "a",
    ]


def test_keeps_weights_within_size_limit():
    assert 0 < sum(path.stat().st_size for path in MODEL_DIRECTORY.glob("*.onnx")) <= 8_000_000
