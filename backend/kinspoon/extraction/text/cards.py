"""Shorthand of handwritten recipe cards: ditto marks and abbreviations."""

import re
import tomllib
from collections.abc import Iterable
from dataclasses import replace

from kinspoon.extraction.ingredients.quantities import QUANTITY
from kinspoon.extraction.ingredients.units import UNIT
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.vocabulary import DATA_DIRECTORY

_DITTO_MARKS = {'"', "''", "〃", "„", "do.", "ditto"}
_QUANTIFIED_LINE = re.compile(rf"(?P<quantity>{QUANTITY})(?P<space> ?)(?P<words>.+)", re.IGNORECASE)
_INCH_MEASUREMENT = re.compile(
    rf"\" (?:{UNIT}|thick|fresh ginger|ginger ?root|pie|pan|x|\w+ (?:stick|pan|shell|crust))", re.IGNORECASE
)


def _compile_abbreviations(abbreviations: list[str]) -> re.Pattern[str]:
    alternatives = "|".join(abbreviation.replace(" ", r"(?:\. ?| )") for abbreviation in abbreviations)
    return re.compile(rf"(?<![\w'-])(?:{alternatives})(?![\w'-])\.?", re.IGNORECASE)


_ABBREVIATION_PATTERNS = {
    expansion: _compile_abbreviations(abbreviations)
    for expansion, abbreviations in tomllib.loads(
        (DATA_DIRECTORY / "abbreviations.toml").read_text(encoding="utf-8")
    ).items()
}


def expand_abbreviations(ingredient_text: str) -> str:
    is_upper_case = ingredient_text.isupper()
    for expansion, pattern in _ABBREVIATION_PATTERNS.items():
        ingredient_text = pattern.sub(expansion.upper() if is_upper_case else expansion, ingredient_text)
    return ingredient_text


def expand_ditto_marks(lines: Iterable[SourceLine]) -> list[SourceLine]:
    """Replace each ditto mark with the word above it. A line inherits needs_review from the line that it copies."""
    expanded_lines = []
    previous_words: list[str] = []
    previous_needs_review = False
    for line in lines:
        if match := _QUANTIFIED_LINE.fullmatch(line.text):
            words = match["words"].split()
            if previous_words and _DITTO_MARKS.intersection(words) and not _INCH_MEASUREMENT.match(match["words"]):
                # A mark that touches the number could also mean inches.
                is_doubtful = previous_needs_review or (words[0] in _DITTO_MARKS and not match["space"])
                words = _copy_words(words, previous_words)
                line = replace(
                    line, text=" ".join([match["quantity"], *words]), needs_review=line.needs_review or is_doubtful
                )
            previous_words, previous_needs_review = words, line.needs_review
        expanded_lines.append(line)
    return expanded_lines


def _copy_words(words: list[str], previous_words: list[str]) -> list[str]:
    """Align marks before the first written word with the start of previous_words, and later marks with its end."""
    first_word_index = next((index for index, word in enumerate(words) if word not in _DITTO_MARKS), len(words))
    copied_words = []
    for index, word in enumerate(words):
        source_index = index if index < first_word_index else index - len(words) + len(previous_words)
        if word not in _DITTO_MARKS:
            copied_words.append(word)
        elif 0 <= source_index < len(previous_words):
            copied_words.append(previous_words[source_index])
    return copied_words
