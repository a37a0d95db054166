"""Word classes from data/words.toml and helpers that turn them into regular expressions."""

import re
import tomllib
from collections.abc import Iterable
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
WORD_CLASSES: dict[str, list[str]] = tomllib.loads((DATA_DIRECTORY / "words.toml").read_text(encoding="utf-8"))


def build_alternation(phrases: Iterable[str]) -> str:
    """Return a non-capturing group that matches any of phrases, preferring the longest."""
    ordered_phrases = sorted(set(phrases), key=lambda phrase: (-len(phrase), phrase))
    return f"(?:{'|'.join(map(re.escape, ordered_phrases))})"


def build_word_pattern(*class_names: str) -> str:
    """Return a pattern that matches one whole word or phrase of the given word classes."""
    return rf"(?<!\w){build_alternation(word for name in class_names for word in WORD_CLASSES[name])}(?!\w)"
