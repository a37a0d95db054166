"""Recognition of food names in text."""

import re
import unicodedata

from kinspoon.extraction.vocabulary import WORD_CLASSES

MAX_FOOD_WORD_COUNT = 4

_WORD = re.compile(r"[a-z]+")
_PLURAL_SUFFIXES = (
    ("leaves", "leaf"),
    ("ies", "i"),
    ("oes", "o"),
    ("ches", "ch"),
    ("shes", "sh"),
    ("ss", "ss"),
    ("s", ""),
    ("ie", "i"),
    ("y", "i"),
)


def split_stems(text: str) -> tuple[str, ...]:
    """Return the words of text without case, accents or number, so that "Jalapeños" equals "jalapeno"."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return tuple(map(_stem_word, _WORD.findall(ascii_text.lower())))


def _stem_word(word: str) -> str:
    for suffix, replacement in _PLURAL_SUFFIXES:
        if word.endswith(suffix):
            return word.removesuffix(suffix) + replacement
    return word


_STEMS_BY_CLASS = {name: {split_stems(phrase) for phrase in phrases} for name, phrases in WORD_CLASSES.items()}
_FOOD_STEMS = _STEMS_BY_CLASS["countable_nouns"] | _STEMS_BY_CLASS["mass_nouns"] | _STEMS_BY_CLASS["seasonings"]


def _ends_with_any(stems: tuple[str, ...], phrases: set[tuple[str, ...]]) -> bool:
    return any(stems[-length:] in phrases for length in range(1, min(len(stems), MAX_FOOD_WORD_COUNT) + 1))


def ends_with_food(text: str) -> bool:
    return _ends_with_any(split_stems(text), _FOOD_STEMS)


def ends_with_word_class(text: str, class_name: str) -> bool:
    return _ends_with_any(split_stems(text), _STEMS_BY_CLASS[class_name])


def contains_food(text: str) -> bool:
    stems = split_stems(text)
    return any(
        _ends_with_any(stems[max(0, end - MAX_FOOD_WORD_COUNT) : end], _FOOD_STEMS) for end in range(1, len(stems) + 1)
    )
