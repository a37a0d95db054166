"""Character-level normalization, so that differently typed or saved copies of a text parse alike."""

import re
import unicodedata

_CHARACTER_REPLACEMENTS = str.maketrans(
    {"⁄": "/", "∕": "/", "’": "'", "‘": "'", "“": '"', "”": '"', "‐": "-", "‑": "-", "−": "-", "ﬁ": "fi", "ﬂ": "fl"}
)
_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\xad\u200b\u200e\u200f\u2060\ufeff\ud800-\udfff]"
)
_SUPERSCRIPT_FRACTION = re.compile("[¹²³⁴⁵⁶⁷⁸⁹]/[₀-₉]{1,2}")
_SPACE_BEFORE_PUNCTUATION = re.compile(r" (?=[,.;:](?: |$)|\))|(?<=\() ")
_SENTENCE_START = re.compile(r"(?:^|[.!?] )[^\W\d]|(?<=\d|°) ?[fc]\b(?!\. [a-z])")


def normalize_line(text: str) -> str:
    """Return text as one NFC line with single spaces, straight quotes and no control characters."""
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text)).translate(_CHARACTER_REPLACEMENTS)
    text = _SUPERSCRIPT_FRACTION.sub(lambda match: " " + unicodedata.normalize("NFKC", match[0]), text)
    return _SPACE_BEFORE_PUNCTUATION.sub("", " ".join(text.split()))


def convert_to_sentence_case(text: str) -> str:
    """Capitalize the first letter of text. An all-capitals text is also lowered inside its sentences."""
    if text.isupper():
        return _SENTENCE_START.sub(lambda match: match[0].upper(), text.lower())
    return text[:1].upper() + text[1:]
