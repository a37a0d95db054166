"""Recognition of food and dish names in text, from the catalog that covers use."""

from collections.abc import Iterable

from kinspoon.covers.phrases import normalize_text
from kinspoon.covers.vocabulary import list_dish_names, list_ingredient_names
from kinspoon.extraction.vocabulary import WORD_CLASSES

Stems = tuple[str, ...]

MAX_PHRASE_WORD_COUNT = 4
FOOD_NAMES = sorted({*list_ingredient_names(), *WORD_CLASSES["food_head_nouns"]})
DISH_NAMES = list_dish_names()


def split_stems(text: str) -> Stems:
    """Return the words of text without case, accents or plural endings, so that "Jalapeños" equals "jalapeno"."""
    return tuple(normalize_text(text).split())


def _index_phrases(phrases: Iterable[str]) -> frozenset[Stems]:
    return frozenset(map(split_stems, phrases))


_FOOD_STEMS = _index_phrases(FOOD_NAMES)
_DISH_STEMS = _index_phrases(DISH_NAMES)
_STEMS_BY_CLASS = {name: _index_phrases(phrases) for name, phrases in WORD_CLASSES.items()}


def contains_food(text: str) -> bool:
    stems = split_stems(text)
    return any(
        _starts_with_phrase(stems[index : index + MAX_PHRASE_WORD_COUNT], _FOOD_STEMS) for index in range(len(stems))
    )


def starts_with_food(text: str) -> bool:
    return _starts_with_phrase(split_stems(text), _FOOD_STEMS)


def ends_with_food(text: str) -> bool:
    return _ends_with_phrase(split_stems(text), _FOOD_STEMS)


def ends_with_dish(text: str) -> bool:
    return _ends_with_phrase(split_stems(text), _DISH_STEMS)


def ends_with_word_class(text: str, class_name: str) -> bool:
    return _ends_with_phrase(split_stems(text), _STEMS_BY_CLASS[class_name])


def _starts_with_phrase(stems: Stems, phrases: frozenset[Stems]) -> bool:
    return any(stems[:length] in phrases for length in range(1, MAX_PHRASE_WORD_COUNT + 1))


def _ends_with_phrase(stems: Stems, phrases: frozenset[Stems]) -> bool:
    return any(stems[-length:] in phrases for length in range(1, MAX_PHRASE_WORD_COUNT + 1))
