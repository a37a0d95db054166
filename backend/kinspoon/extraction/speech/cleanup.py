"""Rewriting of spoken forms as written ones: hesitations, numbers and self-corrections."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kinspoon.extraction.foods import ends_with_food, split_stems
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.ingredients.quantities import FRACTION, QUANTITY, parse_quantity
from kinspoon.extraction.speech.words import SpokenWord, convert_to_word_slice, join_words, substitute_words
from kinspoon.extraction.text.durations import TIME_UNIT
from kinspoon.extraction.text.mentions import find_mentions

MAX_CORRECTED_WORD_COUNT = 10

_HESITATION = re.compile(r"\b(?:um|uh|er|hmm|you know|let me think|let's see|i think|oh)(?!\S)")
_NUMBER = re.compile(rf"(?<!\S){QUANTITY}(?!\S)")
_ABBREVIATED_HUNDREDS = re.compile(
    r"(?:(?<=\bat )|(?<=\boven to )|\b(?=\w+ \d\d (?:degrees|grams|milliliters)))"
    r"(one|[2-5]) ([1-9]\d)\b(?! minute| ounce)"
)
_CORRECTION_MARKER = re.compile(
    r"(?<= )(?:(?:no|wait|sorry|actually|i mean|i meant|make that|make it|or rather|scratch that) )+"
)


def convert_numbers(words: Sequence[SpokenWord]) -> list[SpokenWord]:
    """Write whole numbers above one in digits, including "three fifty" as a temperature or weight."""
    words = substitute_words(words, _NUMBER, _format_number)
    return substitute_words(words, _ABBREVIATED_HUNDREDS, lambda match: f"{parse_quantity(match[1]):g}{match[2]}")


def _format_number(match: re.Match[str]) -> str:
    stays_in_words = match[0] == "one" or re.search(f"{FRACTION}|couple|dozen", match[0])
    return match[0] if stays_in_words else f"{parse_quantity(match[0]):g}"


def remove_hesitations(words: Sequence[SpokenWord]) -> list[SpokenWord]:
    return substitute_words(words, _HESITATION, lambda _: "")


def apply_corrections(words: Sequence[SpokenWord]) -> list[SpokenWord]:
    """Turn "2 cups of flour, no wait, 3 cups" into "3 cups of flour". A corrected amount gets confidence 0."""
    result = list(words)
    search_index = 0
    while marker := _CORRECTION_MARKER.search(text := join_words(result), search_index):
        marker_slice = convert_to_word_slice(text, marker.span())
        before, after = result[: marker_slice.start], result[marker_slice.stop :]
        corrected_words = _correct_amount(before, after) or _correct_food(before, after, marker[0])
        result, search_index = (corrected_words, 0) if corrected_words else (result, marker.end())
    return result


def _count_amount_words(words: Sequence[SpokenWord]) -> tuple[int, bool]:
    """Return how many leading words form an amount, and whether the last of them is a unit."""
    words = words[:MAX_CORRECTED_WORD_COUNT]
    amount, remainder = split_amount(join_words(words))
    if amount.quantity is None:
        return 0, False
    word_count = len(words) - len(remainder.split())
    if not amount.unit and re.match(f"{TIME_UNIT}|degrees", remainder):
        return word_count + 1, True
    is_bare_article = join_words(words[:word_count]) in ("a", "an") and not find_mentions(join_words(words[:3]))
    return (0 if is_bare_article else word_count), amount.unit is not None


def _correct_amount(before: list[SpokenWord], after: list[SpokenWord]) -> list[SpokenWord] | None:
    new_word_count, has_new_unit = _count_amount_words(after)
    old_amount = _find_last_amount(before)
    if not new_word_count or not old_amount:
        return None
    start_index, end_index, has_old_unit = old_amount
    new_amount = [replace(word, confidence=0, pause_seconds=0) for word in after[:new_word_count]]
    old_name, following_words = before[end_index:], after[new_word_count:]
    mentions = find_mentions(join_words(after[:MAX_CORRECTED_WORD_COUNT]))
    if mentions and mentions[0][0] == 0:
        new_stems = split_stems(join_words(after)[: mentions[0][1]])
        # "2 eggs, wait, a cup of milk" adds an ingredient. It corrects one only if the food is the same.
        if old_name and split_stems(old_name[-1].text)[-1:] != new_stems[-1:]:
            return [*before[:start_index], *(replace(word, confidence=0) for word in before[start_index:]), *after]
        return [*before[:start_index], *new_amount, *following_words]
    kept_unit = before[end_index - 1 : end_index] if has_old_unit and not has_new_unit else []
    return [*before[:start_index], *new_amount, *kept_unit, *old_name, *following_words]


def _find_last_amount(words: list[SpokenWord]) -> tuple[int, int, bool] | None:
    """Return the start index, end index and unit presence of the last amount near the end of words."""
    last_amount = None
    index = max(0, len(words) - MAX_CORRECTED_WORD_COUNT)
    while index < len(words):
        word_count, has_unit = _count_amount_words(words[index:])
        if word_count:
            last_amount = (index, index + word_count, has_unit)
        index += word_count or 1
    return last_amount


def _correct_food(before: list[SpokenWord], after: list[SpokenWord], marker_text: str) -> list[SpokenWord] | None:
    """Turn "a cup of milk, I mean cream" into "a cup of cream". "Milk, no sugar" is not a correction."""
    old_amount = _find_last_amount(before)
    names_food = any(ends_with_food(join_words(after[:word_count])) for word_count in (1, 2))
    if (
        marker_text == "no "
        or not old_amount
        or not names_food
        or not ends_with_food(join_words(before[old_amount[1] :]))
    ):
        return None
    name_index = old_amount[1] + (before[old_amount[1]].text == "of")
    return [*before[:name_index], replace(after[0], confidence=0, pause_seconds=0), *after[1:]]
