"""Write the ink of the handwritten cards that the server's tests and benchmark use."""

import argparse
import random
from pathlib import Path

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.directories import BACKEND_DIRECTORY, WORK_DIRECTORY
from ocr_training.glyphs import Font, load_fonts
from ocr_training.handwriting_rendering import render_handwriting
from ocr_training.sampling import WeightedSampler

CARD_SHAPE = (780, 1280)
LINE_PITCH = 76
WRITER_SEED = 18

# Each line is (row index, left column, text).
CARDS = {
    "front": [
        (0, 380, "banana bread"),
        (1, 70, "2 c. flour"),
        (2, 70, "¾ c. sugar"),
        (3, 70, "½ c. butter"),
        (4, 70, "2 eggs"),
        (1, 700, "3 bananas"),
        (2, 700, "1 tsp. soda"),
        (3, 700, "¼ tsp. salt"),
        (6, 70, "mix well and pour into pan."),
        (7, 70, "bake at 350° for 50 minutes."),
    ],
    "back": [
        (0, 70, "frosting:"),
        (1, 70, "1 cup powdered sugar"),
        (2, 70, "2 tbsp. milk"),
        (4, 70, "stir until smooth."),
        (6, 70, "from the kitchen of rose"),
    ],
}


def render_card(lines: list[tuple[int, int, str]], fonts: WeightedSampler[Font]) -> MatLike:
    ink = np.zeros(CARD_SHAPE, np.uint8)
    for row_index, left, text in lines:
        # The same seed gives every line the same writer.
        random.seed(WRITER_SEED)
        np.random.seed(WRITER_SEED)
        translation = np.array([[1.0, 0, left], [0, 1, row_index * LINE_PITCH]])
        ink = np.maximum(ink, cv2.warpAffine(render_handwriting(text, fonts), translation, CARD_SHAPE[::-1]))
    return ink


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--work-directory", type=Path, default=WORK_DIRECTORY)
    fonts = load_fonts(parser.parse_args().work_directory, "hand")
    for name, lines in CARDS.items():
        cv2.imwrite(str(BACKEND_DIRECTORY / "dev/card_ink" / f"{name}.png"), render_card(lines, fonts))


if __name__ == "__main__":
    main()
