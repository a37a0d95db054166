"""Reading of one line with the recognizer network and the language model."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.image.ctc import compute_log_likelihoods, search_beam
from kinspoon.extraction.image.language_model import load_language_model
from kinspoon.extraction.image.line_images import STRIP_HEIGHT, STRIP_X_HEIGHT
from kinspoon.extraction.image.networks import run_network
from kinspoon.extraction.ingredients.amounts import split_amount

INPUT_HEIGHT = 40
INPUT_PADDING = (4, 12)
LANGUAGE_MODEL_WEIGHT = 0.8
INSERTION_BONUS = 1.25
TYPICAL_PERPLEXITY = 4
FRACTION_GLYPHS = "½¼¾⅓⅔⅛⅜"

_WORD_STEM = re.compile(r"\b[a-z]{3}")
_NUMBER_START = re.compile(rf"(?<![^ (])[\d{FRACTION_GLYPHS}]")


@dataclass(frozen=True)
class View:
    """One way to scale a line for the network. Views err differently, so their agreement measures certainty."""

    x_height: float
    aspect_ratio: float
    row_offset: int = -4


@dataclass(frozen=True)
class SearchOptions:
    views: tuple[View, ...]
    beam_width: int


HANDWRITING_SEARCH = SearchOptions(
    (View(9.5, 1, -5), View(10.5, 0.8, -7), View(8.5, 1, -6), View(9, 1.15, -9), View(8.5, 0.85, -2)), beam_width=16
)
PRINT_SEARCH = SearchOptions((View(12, 1),), beam_width=4)
PRINTED_AMOUNT_SEARCH = SearchOptions((View(12, 1), View(13.5, 1.05), View(10.5, 1, -2)), beam_width=4)
QUICK_SEARCH = SearchOptions((View(9.5, 0.95),), beam_width=4)


@dataclass(frozen=True)
class Reading:
    text: str
    confidence: float
    """The geometric mean of the characters' likelihoods."""
    legibility: float
    """The confidence, lowered for text that is not recipe English, such as the reading of a scribble."""
    amount_probability: float
    """The posterior probability that every quantity and unit in text is right."""
    wording_probability: float
    """The posterior probability that every word in text is right, apart from its ending."""


def predict_classes(strip: MatLike, view: View) -> MatLike:
    """Return class probabilities of shape (frame, class) for an ink strip."""
    scale = view.x_height / STRIP_X_HEIGHT
    row_count = round(INPUT_HEIGHT / scale)
    top = (STRIP_HEIGHT - row_count) // 2 + view.row_offset
    size = (max(1, round(strip.shape[1] * scale * view.aspect_ratio)), INPUT_HEIGHT)
    image = cv2.resize(strip[top : top + row_count], size, interpolation=cv2.INTER_AREA)
    return np.exp(run_network("recognizer", np.pad(image, [(0, 0), INPUT_PADDING]))[:, 0])


def recognize_line(strip: MatLike, options: SearchOptions) -> Reading:
    """Collect candidate texts from every view, and rank them by their likelihood in all views."""
    model = load_language_model()

    @cache
    def weigh_next_class(prefix: str) -> MatLike:
        return model.predict_character(prefix) ** LANGUAGE_MODEL_WEIGHT * float(np.exp(INSERTION_BONUS))

    outputs = [predict_classes(strip, view) for view in options.views]
    beams = [search_beam(output, model.alphabet, weigh_next_class, options.beam_width) for output in outputs]
    texts = sorted({text for beam in beams for text in beam})
    return _select_reading(
        texts, np.array([compute_log_likelihoods(output, model.alphabet, texts) for output in outputs])
    )


def _select_reading(texts: list[str], log_likelihoods: MatLike) -> Reading:
    """Return the best of texts, given log_likelihoods of shape (view, text)."""
    log_priors = np.array([load_language_model().score_line(text) for text in texts])
    scores = log_likelihoods + LANGUAGE_MODEL_WEIGHT * log_priors + [INSERTION_BONUS * len(text) for text in texts]
    best_index = int(scores.mean(axis=0).argmax())
    text = texts[best_index]
    weights = np.exp(scores - scores.max(axis=1, keepdims=True))
    posteriors = (weights / weights.sum(axis=1, keepdims=True)).mean(axis=0)

    def compute_agreement(extract_feature: Callable[[str], object]) -> float:
        features = list(map(extract_feature, texts))
        return float(posteriors @ [feature == features[best_index] for feature in features])

    confidence = float(np.exp(log_likelihoods[:, best_index].mean() / max(1, len(text))))
    perplexity = float(np.exp(-log_priors[best_index] / (len(text) + 2)))
    return Reading(
        text=text,
        confidence=confidence,
        legibility=confidence * min(1, TYPICAL_PERPLEXITY / perplexity),
        amount_probability=compute_agreement(list_amounts),
        wording_probability=compute_agreement(_WORD_STEM.findall),
    )


def list_amounts(text: str) -> list[tuple[float | None, float | None, str | None]]:
    """Return the quantity, maximum quantity and unit of each number in text."""
    amounts = (split_amount(text[match.start() :])[0] for match in _NUMBER_START.finditer(text))
    return [(amount.quantity, amount.quantity_max, amount.unit) for amount in amounts]
