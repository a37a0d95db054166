"""Reading of line images with Tesseract."""

import os
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import pytesseract
from cv2.typing import MatLike

from kinspoon.extraction.image.line_images import STRIP_HEIGHT

TIMEOUT_SECONDS = 120
SINGLE_BLOCK_OPTIONS = "--psm 6 --dpi 300 -c tessedit_do_invert=0"
ROW_HEIGHT = 64
MARGIN = 20
# The rows of a strip in which the gaps to the lines above and below can lie.
UPPER_GAP_ROWS = range(STRIP_HEIGHT // 2 - 17, STRIP_HEIGHT // 2 - 29, -1)
LOWER_GAP_ROWS = range(STRIP_HEIGHT // 2 + 15, STRIP_HEIGHT // 2 + 27)


@dataclass(frozen=True)
class Word:
    text: str
    confidence: float
    left: int = 0
    """The first column of the word in its strip."""


def read_words(strips: Sequence[MatLike]) -> list[list[Word]]:
    """Return the words of each ink strip. The strips are stacked into one clean page, so Tesseract starts once."""
    sheet = np.full((ROW_HEIGHT * len(strips), max(strip.shape[1] for strip in strips) + 2 * MARGIN), 255, np.uint8)
    for index, strip in enumerate(strips):
        ink = _remove_neighbors(strip)
        top = index * ROW_HEIGHT + (ROW_HEIGHT - len(ink)) // 2
        sheet[top : top + len(ink), MARGIN : MARGIN + ink.shape[1]] = 255 * (1 - ink)
    # On a busy machine Tesseract's OpenMP threads spin for minutes. pytesseract passes on this process's environment.
    os.environ["OMP_THREAD_LIMIT"] = "1"
    table = pytesseract.image_to_data(
        sheet, config=SINGLE_BLOCK_OPTIONS, output_type=pytesseract.Output.DICT, timeout=TIMEOUT_SECONDS
    )
    words: list[list[Word]] = [[] for _ in strips]
    columns = [table[name] for name in ("text", "conf", "left", "top", "height")]
    for text, confidence, left, top, height in zip(*columns, strict=True):
        if text.strip():
            words[(top + height // 2) // ROW_HEIGHT].append(Word(text.strip(), confidence / 100, left - MARGIN))
    return words


def join_words(words: Sequence[Word]) -> str:
    return " ".join(word.text for word in words)


def compute_mean_confidence(words: Sequence[Word]) -> float:
    return sum(word.confidence * len(word.text) for word in words) / max(1, sum(len(word.text) for word in words))


def _remove_neighbors(strip: MatLike) -> MatLike:
    row_sums = (strip**2).sum(axis=1)
    top, bottom = (min(rows, key=lambda row: row_sums[row]) for rows in (UPPER_GAP_ROWS, LOWER_GAP_ROWS))
    return strip[top : bottom + 1]
