"""Synthetic writers: randomized pen paths through the control points of data/strokes.toml."""

import random
from functools import cache

import numpy as np
from cv2.typing import MatLike

from ocr_training.data_files import load_data_file
from ocr_training.sampling import sample_boolean

CATMULL_ROM_MATRIX = np.array([[0, 2, 0, 0], [-1, 0, 1, 0], [2, -5, 4, -1], [-1, 3, -3, 1]]) / 2
SPLINE_WEIGHTS = np.vander(np.linspace(0, 1, 5), 4, increasing=True) @ CATMULL_ROM_MATRIX


def parse_stroke(text: str) -> MatLike:
    """Return the control points of one stroke. A cusp is a repeated point."""
    tokens = [token.rstrip("!") for token in text.split() for _ in range(2 if token.endswith("!") else 1)]
    return np.array([token.split(",") for token in tokens], dtype=np.float64)


@cache
def load_stroke_variants() -> dict[str, list[list[MatLike]]]:
    return {
        character: [[parse_stroke(stroke) for stroke in variant.split("|")] for variant in variants]
        for character, variants in load_data_file("strokes").items()
    }


def interpolate_spline(points: MatLike) -> MatLike:
    indices = np.clip(np.arange(len(points) - 1)[:, None] + np.arange(-1, 3), 0, len(points) - 1)
    return np.reshape(SPLINE_WEIGHTS @ points[indices], (-1, 2))


class StrokeWriter:
    """One writer's proportions and preferred letter forms."""

    def __init__(self) -> None:
        self.preferred_variants: dict[str, list[MatLike]] = {}
        self.ascender_scale = random.uniform(0.7, 1.6)
        self.descender_scale = random.uniform(0.7, 1.5)
        self.width_scale = random.uniform(0.85, 1.4)
        self.letter_spacing = random.uniform(0.5, 4)
        self.irregularity = random.uniform(0.15, 0.6)
        self.pen_lift_probability = random.choice([0, 0, 0.1, 0.35])

    def sample_character(self, character: str) -> list[MatLike]:
        if character not in self.preferred_variants or sample_boolean(0.2):
            self.preferred_variants[character] = random.choice(load_stroke_variants()[character])
        transform = np.array(
            [
                [self.width_scale * random.uniform(0.8, 1.2), random.gauss(0, 0.06)],
                [random.gauss(0, 0.07), random.uniform(0.82, 1.15)],
            ]
        )
        strokes = []
        for template in self.preferred_variants[character]:
            points = template + np.random.normal(0, self.irregularity, template.shape)
            if character.isalpha():
                points[:, 1] += np.maximum(points[:, 1] - 10, 0) * (self.ascender_scale - 1)
                points[:, 1] += np.minimum(points[:, 1], 0) * (self.descender_scale - 1)
            strokes.append(points @ transform)
        return strokes

    def sample_paths(self, text: str) -> tuple[list[MatLike], float]:
        """Return the pen paths and the advance of one character, or of a run of joined lowercase letters."""
        joined_runs: list[list[MatLike]] = []
        detached_strokes: list[MatLike] = []
        advance = 0.0
        for character in text:
            offset = np.array([advance, random.gauss(0, self.irregularity)])
            body, *marks = (stroke + offset for stroke in self.sample_character(character))
            if joined_runs and not sample_boolean(self.pen_lift_probability):
                joined_runs[-1].append(body)
            else:
                omits_lead_in = character in "acdgoq" or (character in "bhijkmnptuvwy" and sample_boolean(0.4))
                joined_runs.append([body[1:] if omits_lead_in else body])
            detached_strokes += marks
            right = body[-1, 0] if character.islower() else max(stroke[:, 0].max() for stroke in (body, *marks)) + 1
            advance = float(right) + self.letter_spacing
        strokes = [np.concatenate(run) for run in joined_runs] + detached_strokes
        return [interpolate_spline(stroke) for stroke in strokes], advance
