"""The recognizer's output classes and the mapping of text to them."""

import re
import unicodedata

FRACTIONS = {"½": "1/2", "¼": "1/4", "¾": "3/4", "⅓": "1/3", "⅔": "2/3", "⅛": "1/8", "⅜": "3/8"}
# Index 0 is the CTC blank. Letters are case-folded, except T as the abbreviation of tablespoon.
# A fraction is one class, whether it is a glyph, slashed or stacked.
ALPHABET = "_ abcdefghijklmnopqrstuvwxyzT0123456789/.,-()&'#\":°" + "".join(FRACTIONS)
REPLACEMENTS = str.maketrans({"’": "'", "œ": "oe", "+": "&", "¬": "-", "–": "-", "⁄": "/", ";": ",", "_": " "})


def normalize_label(text: str) -> str:
    """Return text in the characters of ALPHABET, with mixed numbers in the form 1½."""
    text = re.sub(f"(?=[{''.join(FRACTIONS)}])(?<=\\d)", " ", text)
    text = unicodedata.normalize("NFKD", text).translate(REPLACEMENTS)
    text = re.sub("[A-Za-z]+", lambda word: word[0] if word[0] == "T" else word[0].lower(), text)
    if "/" in text:
        for glyph, digits in FRACTIONS.items():
            text = re.sub(rf"(?:(?<=\d) )?(?<![\d/]){digits}(?![\d/])", glyph, text)
    return " ".join("".join(character for character in " ".join(text.split()) if character in ALPHABET).split())
