"""The drawing surface that the handwriting and print renderers share."""

import random
from abc import ABC, abstractmethod
from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import ArrayLike

from ocr_training.glyphs import Glyph

CANVAS_HEIGHT = 160
BASELINE_ROW = 90
DIGIT_HEIGHT = 31
SUBPIXEL_BITS = 3
CHECKBOX_POINTS = ((-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1))
CHECK_MARK_POINTS = ((-0.9, 0.2), (-0.5, -0.6), (1, 1))


class LineCanvas(ABC):
    """White ink on black at an x-height of glyphs.X_HEIGHT, with a cursor that moves to the right."""

    def __init__(self, character_count: int) -> None:
        self.pixels = np.zeros((CANVAS_HEIGHT, 70 * character_count + 300), np.uint8)
        self.cursor = 60.0

    @abstractmethod
    def draw_character(self, character: str, baseline: float, scale: float) -> None:
        """Draw character at the cursor and advance the cursor."""

    def draw_glyph(self, glyph: Glyph, layer: int, baseline: float, scale_x: float, scale_y: float) -> None:
        image = cv2.resize(glyph.layers[layer], None, fx=scale_x, fy=scale_y)
        top, left = max(0, round(baseline + glyph.top * scale_y)), max(0, round(self.cursor + glyph.left * scale_x))
        region = self.pixels[top : top + image.shape[0], left : left + image.shape[1]]
        np.maximum(region, image[: region.shape[0], : region.shape[1]], out=region)
        self.cursor += glyph.advance * scale_x

    def draw_paths(self, paths: Sequence[ArrayLike], baseline: float) -> None:
        """Draw polylines whose points are relative to the cursor and baseline, with y pointing up."""
        points = [(np.asarray(path) * (1, -1) + (self.cursor, baseline)) * 2**SUBPIXEL_BITS for path in paths]
        polylines = [path.astype(np.int32) for path in points]
        cv2.polylines(self.pixels, polylines, False, (255,), 2, cv2.LINE_8, SUBPIXEL_BITS)

    def draw_bullet(self) -> None:
        """Draw a dot, a ring, a checkbox or a check mark. None is in the label, so none is read as a digit."""
        shape, size = random.choice(["dot", "dot", "ring", "box", "box", "check"]), random.randint(22, 40)
        center = (int(self.cursor), BASELINE_ROW - 12)
        if shape == "dot":
            cv2.circle(self.pixels, center, random.randint(3, 10), (255,), cv2.FILLED)
        elif shape == "ring":
            cv2.circle(self.pixels, center, size // 2, (255,), 2)
        else:
            points = CHECKBOX_POINTS if shape == "box" else CHECK_MARK_POINTS
            self.draw_paths([np.multiply(points, size / 2)], center[1] - random.uniform(-2, 10))
        self.cursor += size / 2 + random.uniform(8, 45)

    def draw_stacked_fraction(self, digits: str, scale: float, bar_height: float) -> None:
        bar_row = BASELINE_ROW - bar_height
        start = self.cursor
        self.cursor = start + random.uniform(2, 6)
        self.draw_character(digits[0], bar_row - random.uniform(0, 6), scale)
        self.cursor = start + 2
        self.draw_character(digits[2], bar_row + random.uniform(-3, 5) + DIGIT_HEIGHT * scale, scale)
        self.draw_paths([[(start - self.cursor - 1, random.uniform(-3, 1)), (2, random.uniform(-1, 3))]], bar_row)
        self.cursor += 4

    def crop_ink(self, shear: float) -> MatLike:
        """Return the full-height image between the first and last inked columns. A negative shear leans right."""
        pixels = self.pixels[:, : int(self.cursor + 60)]
        transform = np.array([[1, shear, -shear * CANVAS_HEIGHT / 2], [0, 1, 0]])
        sheared = cv2.warpAffine(pixels, transform, pixels.shape[::-1]) if shear else pixels
        left, _, width, _ = cv2.boundingRect(sheared)
        return sheared[:, max(0, left - 4) : left + width + 4]
