"""Rendering of a typeset or typewritten line."""

import random
from random import uniform

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.alphabet import FRACTIONS
from ocr_training.glyphs import Font
from ocr_training.line_canvas import BASELINE_ROW, LineCanvas
from ocr_training.sampling import sample_boolean


class PrintCanvas(LineCanvas):
    def __init__(self, character_count: int, font: Font) -> None:
        super().__init__(character_count)
        self.font = font
        self.is_monospaced = font["i"].advance > 0.8 * font["m"].advance
        self.letter_spacing = uniform(-1, 2)

    def draw_character(self, character: str, baseline: float, scale: float) -> None:
        offset = random.gauss(0, 0.6) if self.is_monospaced else 0
        self.draw_glyph(self.font[character], 0, baseline + offset, scale**0.8, scale)
        self.cursor += self.letter_spacing

    def draw_fraction(self, fraction: str, follows_digit: bool) -> None:
        digits = FRACTIONS[fraction]
        if sample_boolean(0.33):
            self.cursor += uniform(9, 22) if follows_digit else 0
            for character in digits:
                self.draw_character(character, BASELINE_ROW, 1)
            return
        self.cursor += random.choice([0, 1, 2, 9]) if follows_digit else 0
        if sample_boolean(0.65 if self.is_monospaced else 0.08):
            self.draw_stacked_fraction(digits, uniform(0.5, 0.65), bar_height=uniform(10, 17))
        elif fraction in self.font and sample_boolean(0.6):
            self.draw_character(fraction, BASELINE_ROW, 1)
        else:
            scale, half_width, margin = uniform(0.52, 0.68), uniform(6, 10), uniform(0, 3)
            self.draw_character(digits[0], BASELINE_ROW - 29 * (1 - scale), scale)
            self.cursor += margin
            self.draw_paths([[(-half_width, 0), (half_width, 28)]], BASELINE_ROW)
            self.cursor += margin
            self.draw_character(digits[2], BASELINE_ROW, scale)


def render_print(label: str, font: Font) -> MatLike:
    canvas = PrintCanvas(len(label), font)
    space_width = font["n"].advance * (1 if canvas.is_monospaced else uniform(0.28, 0.8))
    case_index = random.choices(range(3), [70, 17, 13])[0]
    if sample_boolean(0.2):
        canvas.draw_bullet()
    for word_index, word in enumerate(label.split()):
        cased_word = word if word.rstrip(".") == "t" else (word, word.capitalize(), word.upper())[case_index]
        for index, character in enumerate(cased_word):
            if character in FRACTIONS:
                canvas.draw_fraction(character, follows_digit=index > 0)
            else:
                canvas.draw_character(character, BASELINE_ROW, 1)
        is_quantity = word_index == 0 and word.isnumeric()
        canvas.cursor += uniform(2, 70) if is_quantity and sample_boolean(0.4) else space_width
    image = canvas.crop_ink(shear=-0.2 if sample_boolean(0.05) else 0)
    return cv2.dilate(image, np.ones((2, 2), np.uint8)) if sample_boolean(0.25) else image
