"""Recognized words, and regular-expression operations on sequences of them."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class SpokenWord:
    text: str
    confidence: float = 1.0
    """The recognizer's posterior probability."""
    pause_seconds: float = 0.0
    """The silence before the word."""


UNCLEAR_WORD = SpokenWord("[unclear]", confidence=0)


def join_words(words: Sequence[SpokenWord]) -> str:
    return " ".join(word.text for word in words)


def convert_to_word_slice(text: str, span: tuple[int, int]) -> slice:
    """Convert a span of whole words in the result of join_words to a slice of the words."""
    start_index = len(text[: span[0]].split())
    return slice(start_index, start_index + len(text[span[0] : span[1]].split()))


def substitute_words(
    words: Sequence[SpokenWord], pattern: re.Pattern[str], replace_match: Callable[[re.Match[str]], str]
) -> list[SpokenWord]:
    """Like re.sub. The new words take the lowest confidence of the words that they replace."""
    text = join_words(words)
    result = list(words)
    for match in reversed(list(pattern.finditer(text))):
        replacement = replace_match(match)
        if replacement != match[0]:
            word_slice = convert_to_word_slice(text, match.span())
            confidence = min(word.confidence for word in words[word_slice])
            pause_seconds = words[word_slice.start].pause_seconds
            result[word_slice] = [
                SpokenWord(part, confidence, 0 if index else pause_seconds)
                for index, part in enumerate(replacement.split())
            ]
    return result
