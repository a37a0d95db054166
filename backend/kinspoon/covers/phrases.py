"""Phrase matching that ignores case, accents, punctuation and plural endings."""

import re
import tomllib
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, TypeAdapter

from kinspoon.covers.dish_forms import DATA_DIRECTORY

Value = TypeVar("Value")

PHRASE_SET_PREFIX = "@"
SYMBOL_REPLACEMENTS = str.maketrans({"&": " and ", "×": " x ", "'": "", "’": "", "ø": "o", "æ": "ae", "ı": "i"})
TOKEN_PATTERN = re.compile(r"[^\W\d_]+|\d+")
# Unifies "9-inch by 13" and "9x13".
PAN_SIZE_SEPARATOR_PATTERN = re.compile(r"(?<=\d) (?:inch |in |cm )?(?:x|by) (?=\d)")
# Each substitution maps a singular and its plural to one stem, which need not be a word: cookie, cookies -> cooky.
STEM_SUBSTITUTIONS = (
    (re.compile(r"(?<=[a-z]{2})(?<!\bfr)ies?\b"), "y"),  # "fries" must stay distinct from "fry".
    (re.compile(r"\bchill?[iye]s?\b"), "chili"),
    (re.compile(r"(lea|loa|hal)ves\b"), r"\1f"),
    (re.compile(r"(ch|sh|ss|x|[a-z]{2}o)es?\b"), r"\1"),
    (re.compile(r"(?<=[a-z]{2}[^su\s])(?<!green)s\b"), ""),  # "greens" must stay distinct from "green".
)


def normalize_text(text: str) -> str:
    """Return the lowercase, unaccented word stems of text, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(SYMBOL_REPLACEMENTS))
    unaccented = "".join(character for character in decomposed if not unicodedata.combining(character))
    normalized = " ".join(TOKEN_PATTERN.findall(unaccented))
    normalized = PAN_SIZE_SEPARATOR_PATTERN.sub(" x ", normalized)
    for pattern, replacement in STEM_SUBSTITUTIONS:
        normalized = pattern.sub(replacement, normalized)
    return normalized


@cache
def load_phrase_sets() -> dict[str, list[str]]:
    content = (DATA_DIRECTORY / "phrase_sets.toml").read_text(encoding="utf-8")
    return TypeAdapter(dict[str, list[str]]).validate_python(tomllib.loads(content))


def expand_phrase(phrase: str) -> list[str]:
    """Return the members of the set that phrase refers to, as in "@loaf_pan", or else phrase alone."""
    if not phrase.startswith(PHRASE_SET_PREFIX):
        return [phrase]
    if members := load_phrase_sets().get(phrase.removeprefix(PHRASE_SET_PREFIX)):
        return members
    raise ValueError(f"unknown phrase set {phrase!r}")


def normalize_phrases(phrases: Iterable[str]) -> tuple[str, ...]:
    return tuple(normalize_text(member) for phrase in phrases for member in expand_phrase(phrase))


Phrases = Annotated[tuple[str, ...], AfterValidator(normalize_phrases)]


def contains_phrase(normalized_text: str, phrases: Iterable[str]) -> bool:
    """Return whether normalized_text contains one of the normalized phrases as whole words."""
    padded_text = f" {normalized_text} "
    return any(f" {phrase} " in padded_text for phrase in phrases)


@dataclass(frozen=True)
class PhraseMatch(Generic[Value]):
    value: Value
    phrase: str
    word_index: int

    @property
    def end_index(self) -> int:
        return self.word_index + len(self.phrase.split())


class PhraseIndex(Generic[Value]):
    """A mapping from normalized phrases to values, searched by leftmost longest match."""

    def __init__(self, entries: Iterable[tuple[str, Value]]) -> None:
        self._values: dict[str, Value] = {}
        for phrase, value in entries:
            if self._values.setdefault(phrase, value) != value:
                raise ValueError(f"phrase {phrase!r} has two values")
        self._max_word_count = max(len(phrase.split()) for phrase in self._values)

    def find_matches(self, normalized_text: str) -> list[PhraseMatch[Value]]:
        """Return the non-overlapping matches in normalized_text, in order."""
        words = normalized_text.split()
        matches: list[PhraseMatch[Value]] = []
        word_index = 0
        while word_index < len(words):
            match = self._find_longest_match(words, word_index)
            if match:
                matches.append(match)
            word_index = match.end_index if match else word_index + 1
        return matches

    def _find_longest_match(self, words: list[str], word_index: int) -> PhraseMatch[Value] | None:
        for end_index in range(min(len(words), word_index + self._max_word_count), word_index, -1):
            phrase = " ".join(words[word_index:end_index])
            if phrase in self._values:
                return PhraseMatch(self._values[phrase], phrase, word_index)
        return None
