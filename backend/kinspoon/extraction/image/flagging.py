"""The decision whether a line's amounts need the cook's review."""

import re
from collections.abc import Sequence

from kinspoon.extraction.image.recognition import FRACTION_GLYPHS, Reading, list_amounts
from kinspoon.extraction.image.tesseract import Word, join_words
from kinspoon.extraction.ingredients.amounts import split_amount

MIN_AMOUNT_PROBABILITY = 0.93
MIN_READING_CONFIDENCE = 0.45
MIN_CONTRADICTION_CONFIDENCE = 0.55

_ONE_WITH_PLURAL_UNIT = re.compile(r"1 (?:cups|teaspoons|tablespoons|pounds)\b", re.IGNORECASE)


def is_amount_doubtful(text: str, reading: Reading, words: Sequence[Word] = ()) -> bool:
    """The amounts in text are certain when both engines read them, or when the recognizer is sure and unopposed."""
    amounts = list_amounts(text)
    has_lost_fraction = _ONE_WITH_PLURAL_UNIT.match(text)
    if has_lost_fraction or amounts != list_amounts(reading.text):
        return True
    if words and amounts == list_amounts(join_words(words)):
        return False
    if words and _is_contradicted(text, words[0]):
        return True
    return reading.amount_probability < MIN_AMOUNT_PROBABILITY or reading.confidence < MIN_READING_CONFIDENCE


def _is_contradicted(text: str, first_word: Word) -> bool:
    """Return whether Tesseract read another quantity. Digits in place of a fraction glyph do not count."""
    has_glyph = re.match(rf"\d*[{FRACTION_GLYPHS}]", text)
    is_quantity = re.fullmatch(r"\d/\d" if has_glyph else r"\d/\d|\d+(?:\.\d+)?", first_word.text)
    if not is_quantity or first_word.confidence < MIN_CONTRADICTION_CONFIDENCE:
        return False
    return split_amount(first_word.text)[0].quantity != split_amount(text)[0].quantity
