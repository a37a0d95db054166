"""Rendering of a line as one synthetic writer would write it, from fonts and from pen paths."""

import random
import re
import string
from random import uniform

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.alphabet import FRACTIONS
from ocr_training.glyphs import X_HEIGHT, Font
from ocr_training.line_canvas import BASELINE_ROW, DIGIT_HEIGHT, LineCanvas
from ocr_training.sampling import WeightedSampler, sample_boolean
from ocr_training.strokes import StrokeWriter, load_stroke_variants

PIXELS_PER_STROKE_UNIT = X_HEIGHT / 10


class HandwritingCanvas(LineCanvas):
    def __init__(self, character_count: int, fonts: WeightedSampler[Font]) -> None:
        super().__init__(character_count)
        substitute_font = fonts.sample_item()
        substituted = random.sample(string.ascii_lowercase, random.choice([0, 0, 3, 8]))
        substituted += random.choice(["", string.digits])
        self.font = fonts.sample_item() | {character: substitute_font[character] for character in substituted}
        self.writer = StrokeWriter()
        self.uses_stroke_letters = sample_boolean(0.33)
        self.uses_stroke_digits = sample_boolean(0.65)
        self.layer = int(self.uses_stroke_letters or sample_boolean(0.75))
        self.stroke_slant = uniform(0, 0.5) if self.uses_stroke_letters else uniform(0, 0.25)
        self.digit_scale = uniform(0.85, 1.4)
        self.is_joined = sample_boolean(0.3)
        self.letter_spacing = uniform(0, 7) if self.is_joined else uniform(-1.5, random.choice([3, 3, 12]))
        self.has_exit_strokes = sample_boolean(0.25)
        self.small_capitals = "" if sample_boolean(0.9) else random.sample("abdefghklmnpr", 4)

    def draw_strokes(self, text: str, baseline: float, scale: float) -> None:
        paths, advance = self.writer.sample_paths(text)
        transform = np.array([[1, 0], [self.stroke_slant, 1]]) * scale * PIXELS_PER_STROKE_UNIT
        self.draw_paths([path @ transform for path in paths], baseline)
        self.cursor += advance * scale * PIXELS_PER_STROKE_UNIT

    def draw_character(self, character: str, baseline: float, scale: float) -> None:
        uses_strokes = self.uses_stroke_letters if character.isalpha() else self.uses_stroke_digits
        if uses_strokes and character in load_stroke_variants():
            self.draw_strokes(character, baseline, scale)
            return
        if character in self.small_capitals:
            character, scale = character.upper(), scale * 0.75
        if character.isdigit():
            scale *= DIGIT_HEIGHT / self.font["8"].ink_height
        scale_x, scale_y = scale * uniform(0.85, 1.18), scale * uniform(0.85, 1.18)
        self.draw_glyph(self.font[character], self.layer, baseline, scale_x, scale_y)

    def draw_fraction(self, digits: str) -> None:
        scale = uniform(0.62, 1.1)
        if sample_boolean(0.38):
            self.draw_stacked_fraction(digits, 0.85 * scale, bar_height=uniform(9, 29))
            return
        self.draw_character(digits[0], BASELINE_ROW - uniform(4, 20), scale)
        half_width = uniform(4, 19)
        self.cursor += uniform(0, 7)
        self.draw_paths([[(-half_width, uniform(-10, 2)), (half_width, uniform(24, 40))]], BASELINE_ROW)
        self.cursor += uniform(1, 8)
        self.draw_character(digits[2], BASELINE_ROW + uniform(0, 10), scale)

    def draw_letters(self, letters: str, baseline: float) -> None:
        if self.uses_stroke_letters:
            self.draw_strokes(letters, baseline, uniform(0.8, 1))
            self.cursor -= self.writer.letter_spacing
        else:
            for index, letter in enumerate(letters, 1):
                self.draw_character(letter, baseline + random.gauss(0, 0.8), 1)
                if self.is_joined and index < len(letters):
                    heights = (16, 13, 15) if letter in "obvw" else (1, 3, uniform(8, 15))
                    columns = (-4, self.letter_spacing / 2, self.letter_spacing + 4)
                    self.draw_paths([np.column_stack([columns, heights])], baseline)
                self.cursor += self.letter_spacing if index < len(letters) else 0
        if self.has_exit_strokes:
            length, angles = uniform(8, 24), np.linspace(0, uniform(1.1, 1.8), 6)
            path = np.column_stack([(length + 4) * np.sin(angles) - 4, 3 + uniform(3, 26) * (1 - np.cos(angles))])
            self.draw_paths([path], baseline)
            self.cursor += length

    def draw_word(self, word: str) -> None:
        baseline = random.gauss(BASELINE_ROW, 2)
        for index, token in enumerate(re.findall("[a-z]+|.", word)):
            if token in FRACTIONS:
                self.cursor += uniform(1, 18) if index else 0
                self.draw_fraction(FRACTIONS[token])
            elif token.islower():
                self.draw_letters(token, baseline)
            else:
                self.draw_character(token, baseline, self.digit_scale if token.isdigit() else 1)


def render_handwriting(label: str, fonts: WeightedSampler[Font]) -> MatLike:
    canvas = HandwritingCanvas(len(label), fonts)
    space_scale = random.choice([0.8, 1.1, 1.6, 2.4])
    capital_probability = random.choice([0, 0, 0.2, 0.7])
    is_uppercase = not canvas.uses_stroke_letters and sample_boolean(0.05)
    if sample_boolean(0.03):
        canvas.draw_bullet()
    for word in label.split():
        stem = word.rstrip(".")
        if stem != "t" and is_uppercase:
            word = word.upper()
        elif stem != "t" and sample_boolean(0.5 if stem in ("c", "tbsp", "tbs", "tb") else capital_probability):
            capital_count = 2 if stem.startswith("tb") and sample_boolean(0.25) else 1
            word = word[:capital_count].upper() + word[capital_count:]
        canvas.draw_word(word)
        canvas.cursor += space_scale * (uniform(8, 32) if word[-1].isalpha() else uniform(0, 26))
    image = canvas.crop_ink(shear=uniform(-0.5, 0.15))
    if canvas.layer and sample_boolean(0.3):
        return cv2.dilate(image, np.ones((random.randint(1, 3), random.randint(1, 3)), np.uint8))
    return image
