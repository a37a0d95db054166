"""Decoding and scoring of connectionist temporal classification (CTC) outputs."""

from collections import defaultdict
from collections.abc import Callable, Sequence

import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.image.language_model import BLANK_INDEX

MIN_CLASS_PROBABILITY = 0.001
MIN_RELATIVE_BEAM_MASS = 1e-5


def search_beam(
    probabilities: MatLike, alphabet: str, weigh_next_class: Callable[[str], MatLike], beam_width: int
) -> list[str]:
    """Return the likeliest texts for probabilities, of shape (frame, class), best first."""
    # Each prefix holds the mass of its alignments that end in a blank and of those that end in its last character.
    beams = {"": [1.0, 0.0]}
    for frame in probabilities:
        classes = [(index, float(frame[index])) for index in np.flatnonzero(frame[1:] > MIN_CLASS_PROBABILITY) + 1]
        if not classes:
            beams = {prefix: [sum(masses), 0.0] for prefix, masses in beams.items()}
            continue
        extended: defaultdict[str, list[float]] = defaultdict(lambda: [0.0, 0.0])
        for prefix, (blank_mass, character_mass) in beams.items():
            extended[prefix][0] += (blank_mass + character_mass) * float(frame[BLANK_INDEX])
            for class_index, probability in classes:
                character, mass = alphabet[class_index], blank_mass + character_mass
                if character == " " and prefix[-1:] in ("", " "):
                    extended[prefix][1] += mass * probability
                    continue
                if character == prefix[-1:]:
                    extended[prefix][1] += character_mass * probability
                    mass = blank_mass
                extended[prefix + character][1] += mass * probability * float(weigh_next_class(prefix)[class_index])
        beams = _prune_beams(extended, beam_width)
    return [prefix.strip() for prefix in beams]


def _prune_beams(beams: dict[str, list[float]], beam_width: int) -> dict[str, list[float]]:
    """Keep the heaviest prefixes, rescaled so that their masses cannot underflow."""
    ranked = sorted(((sum(masses), prefix) for prefix, masses in beams.items()), reverse=True)
    best_mass = ranked[0][0]
    return {
        prefix: [mass / best_mass for mass in beams[prefix]]
        for total_mass, prefix in ranked[:beam_width]
        if total_mass > MIN_RELATIVE_BEAM_MASS * best_mass
    }


def compute_log_likelihoods(probabilities: MatLike, alphabet: str, texts: Sequence[str]) -> MatLike:
    """Return the log likelihood of each text, summed over its alignments by the forward algorithm."""
    lengths = np.array([len(text) for text in texts])
    states = np.full((len(texts), 2 * lengths.max() + 1), BLANK_INDEX)
    for row, text in zip(states, texts, strict=True):
        row[1 : 2 * len(text) : 2] = [alphabet.index(character) for character in text]
    can_skip_blank = states[:, 2:] != states[:, :-2]
    masses = np.zeros(states.shape)
    masses[:, 0] = 1
    for frame in probabilities:
        previous = masses.copy()
        masses[:, 1:] += previous[:, :-1]
        masses[:, 2:] += previous[:, :-2] * can_skip_blank
        masses *= frame[states]
    rows = np.arange(len(texts))
    totals = masses[rows, 2 * lengths] + masses[rows, 2 * lengths - 1] * (lengths > 0)
    return np.asarray(np.log(totals + np.finfo(np.float64).tiny))
