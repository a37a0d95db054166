"""Quantities written as digits, fractions or English words."""

import re
import unicodedata

from kinspoon.extraction.vocabulary import build_alternation

_DIGIT_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
_TEEN_WORDS = [
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
]
_TENS_WORDS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
_WORD_VALUES = {
    **{word: value for value, word in enumerate([*_DIGIT_WORDS, *_TEEN_WORDS], start=1)},
    **{word: 10 * tens for tens, word in enumerate(_TENS_WORDS, start=2)},
    "couple": 2,
}
_MULTIPLIERS = {"dozen": 12, "doz": 12, "hundred": 100, "thousand": 1000}
_DENOMINATORS = {"half": 2, "third": 3, "quarter": 4, "fourth": 4, "eighth": 8}

_DIGIT_WORD = build_alternation(_DIGIT_WORDS)
_BELOW_HUNDRED = (
    rf"(?:{build_alternation(_TENS_WORDS)}(?:[ -]{_DIGIT_WORD})?|{build_alternation(_TEEN_WORDS)}|{_DIGIT_WORD})\b"
)
_INTEGER_WORDS = (
    rf"(?:(?:(?:a|{_DIGIT_WORD})[ -])?(?:hundred|thousand)\b(?:(?: and)? {_BELOW_HUNDRED})?|{_BELOW_HUNDRED})"
)
_FRACTION_WORDS = (
    rf"(?:(?:an?|{_DIGIT_WORD})(?: |- ?))?{build_alternation(_DENOMINATORS)}s?\b(?![ -](?:and|&|n)[ -]half)"
)
_VULGAR_FRACTION = "[¼-¾⅐-⅞]"
_DIGIT_FRACTION = r"\d{1,2} ?/ ?(?:1[026]|[2-9])(?!\d)"
_GROUPED_INTEGER = r"[1-9]\d?,\d{3}(?!\d)"
_DECIMAL = r"(?:\d{1,6}[.,]\d{1,16}|\.\d{1,16}|\d{1,6})(?!\d)"

FRACTION = rf"(?:{_DIGIT_FRACTION}|{_VULGAR_FRACTION}|{_FRACTION_WORDS})"
_MIXED_NUMBER = (
    rf"(?:(?:\d{{1,3}}|{_BELOW_HUNDRED})[ -](?:and|&|\+)[ -]{FRACTION}"
    rf"|\d{{1,3}}(?:[ -](?!\d\d){_DIGIT_FRACTION}|[ -]?{_VULGAR_FRACTION}))"
)
QUANTITY = (
    rf"(?>(?:{_MIXED_NUMBER}|{FRACTION}|{_GROUPED_INTEGER}|{_DECIMAL}|{_INTEGER_WORDS}|a(?= dozen\b))"
    r"(?: (?:a )?doz(?:en\b|\b\.?))?|a couple\b)"
)
RANGE_SEPARATOR = r"(?: ?[-–—~] ?|-? to | or )"
QUANTITY_RANGE = rf"{QUANTITY}(?:{RANGE_SEPARATOR}{QUANTITY})?"

_TOKEN = re.compile(rf"{FRACTION}|{_GROUPED_INTEGER}|{_DECIMAL}|[a-z]+")
_UNSPACED_MIXED_NUMBER = re.compile(r"(?<!\d)([1-9])([1-7]/[2-8])(?!\d)")
_AMBIGUOUS_QUANTITY = re.compile(r"[1-9]\d?\.\d[05]0|\d\d/\d|(?:[2-9]/2|[3-9]/3|[4-9]/4|\d/[5679])")


def parse_quantity(text: str) -> float:
    """Return the value of a text that matches QUANTITY. An article alone is 1."""
    total: float | None = None
    for token in _TOKEN.findall(_UNSPACED_MIXED_NUMBER.sub(r"\1 \2", text.casefold())):
        if token in _MULTIPLIERS:
            total = (total or 1) * _MULTIPLIERS[token]
        elif token not in ("a", "an", "and"):
            total = (total or 0) + _parse_token(token)
    return 1.0 if total is None else float(total)


def is_ambiguous_quantity(text: str) -> bool:
    """Return whether text has two readings ("1.500", "11/2") or is a fraction that recipes do not use ("1/9")."""
    return bool(_AMBIGUOUS_QUANTITY.fullmatch(text.rpartition(" ")[2]))


def _parse_token(token: str) -> float:
    if "/" in token:
        numerator, denominator = token.split("/")
        return int(numerator) / int(denominator)
    if re.fullmatch(_VULGAR_FRACTION, token):
        return unicodedata.numeric(token)
    if re.fullmatch(_GROUPED_INTEGER, token):
        return int(token.replace(",", ""))
    if token[-1].isdigit():
        return float(token.replace(",", "."))
    words = re.split("[ -]+", token)
    if divisor := _DENOMINATORS.get(words[-1].removesuffix("s")):
        return _WORD_VALUES.get(words[0], 1) / divisor
    return _WORD_VALUES.get(token, 0)
