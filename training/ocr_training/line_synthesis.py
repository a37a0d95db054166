"""Labeled line images for training: synthetic handwriting, synthetic print and real manuscripts."""

import random
import re
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.glyphs import X_HEIGHT, Font, load_fonts
from ocr_training.handwriting_rendering import render_handwriting
from ocr_training.image_store import load_images
from ocr_training.print_rendering import render_print
from ocr_training.real_lines import STORED_LINE_HEIGHT, get_lines_path
from ocr_training.recipe_text import RecipeTextSampler
from ocr_training.sampling import WeightedSampler
from ocr_training.sources import ENGLISH_LETTERS, MANUSCRIPTS, MODERN_FRENCH_PAGES

FORM_BOILERPLATE = re.compile("wikitext|consens|participation|licence")
MAX_LABEL_REPETITIONS = 3
REAL_LINE_X_HEIGHT = 10


@dataclass(frozen=True)
class LineSample:
    image: MatLike
    """White ink on black, STORED_LINE_HEIGHT rows, centered on the median ink row."""
    label: str
    x_height: float


def load_real_lines(work_directory: Path, is_masked: bool) -> WeightedSampler[LineSample]:
    """Sample manuscript lines, favoring modern and English hands and discounting repeated text."""
    weighted_lines = [
        (
            LineSample(layers[int(is_masked)], metadata["label"], REAL_LINE_X_HEIGHT),
            2 if source in (MODERN_FRENCH_PAGES, ENGLISH_LETTERS) else 1,
        )
        for source in MANUSCRIPTS
        for layers, metadata in load_images(get_lines_path(work_directory, source))
        if not FORM_BOILERPLATE.search(metadata["label"])
    ]
    label_counts = Counter(line.label for line, _ in weighted_lines)
    return WeightedSampler(
        (line, weight * min(1, MAX_LABEL_REPETITIONS / label_counts[line.label])) for line, weight in weighted_lines
    )


def resize_line(image: MatLike, label: str, scale: float, width: float) -> LineSample:
    resized = cv2.resize(image, (int(width), int(image.shape[0] * scale)), interpolation=cv2.INTER_AREA)
    cumulative = resized.sum(axis=1).cumsum()
    center = ((int(width) - 1) / 2, float(np.searchsorted(cumulative, cumulative[-1] / 2)) + 0.5)
    return LineSample(cv2.getRectSubPix(resized, (int(width), STORED_LINE_HEIGHT), center), label, X_HEIGHT * scale)


class LineSynthesizer:
    def __init__(self, work_directory: Path) -> None:
        self.text = RecipeTextSampler(work_directory)
        self.handwriting_fonts = load_fonts(work_directory, "hand")
        self.print_fonts = load_fonts(work_directory, "print")

    def synthesize_handwriting(self, label: str) -> LineSample:
        image, scale = render_handwriting(label, self.handwriting_fonts), random.uniform(0.36, 0.6)
        width = np.clip(image.shape[1] * scale * random.uniform(0.8, 1.3), 7.5 * len(label) + 4, 16 * len(label) + 30)
        return resize_line(image, label, scale, width)

    def synthesize_print(self, label: str, font: Font | None = None) -> LineSample:
        image, scale = render_print(label, font or self.print_fonts.sample_item()), random.uniform(0.45, 0.72)
        width = np.clip(image.shape[1] * scale * random.uniform(0.7, 1.1), 7.5 * len(label) + 4, 13 * len(label) + 40)
        return resize_line(image, label, scale, width)
