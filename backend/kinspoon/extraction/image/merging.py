"""Word-by-word merging of Tesseract's reading of a line with the recognizer's."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from difflib import SequenceMatcher

from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.image.language_model import load_language_model
from kinspoon.extraction.image.recognition import FRACTION_GLYPHS
from kinspoon.extraction.image.tesseract import Word, compute_mean_confidence, join_words
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.text.durations import TIME_UNIT
from kinspoon.extraction.text.steps import is_instruction

MIN_PUNCTUATION_CONFIDENCE = 0.5
MIN_UNMATCHED_WORD_CONFIDENCE = 0.8
MIN_CERTAIN_CONFIDENCE = 0.88
MAX_WORDS_BEFORE_FOOD = 5

_FRACTION = re.compile(rf"[{FRACTION_GLYPHS}]|\b(?:1/[2348]|2/3|3/[48]|[57]/8)\b")
_QUANTITY_UNIT_BOUNDARY = re.compile(r"(?<=\d)\.?(?=[CcTt](?!h\b))")
_DIMENSION = re.compile(rf"[\d{FRACTION_GLYPHS}][ -]?(?:{TIME_UNIT}|inch|°|to \d)|^\d[.)] ")


def merge_readings(words: Sequence[Word], recognized_text: str) -> str:
    """Where the readings agree, Tesseract supplies the capitals, accents and punctuation that the recognizer lacks."""
    tokens = recognized_text.split()
    words = [replace(word, text=part) for word in words for part in _QUANTITY_UNIT_BOUNDARY.split(word.text)]
    matcher = SequenceMatcher(None, [_fold_token(word.text) for word in words], list(map(_fold_token, tokens)))
    parts: list[str] = []
    for operation, word_start, word_end, start, end in matcher.get_opcodes():
        aligned_words = words[word_start:word_end]
        if operation == "equal":
            parts += map(_choose_spelling, aligned_words, tokens[start:end])
        elif _prefers_tesseract(aligned_words, tokens, start, end):
            parts.append(join_words(aligned_words))
        else:
            parts.append(_copy_case(join_words(aligned_words), " ".join(tokens[start:end])))
    merged_text = " ".join(filter(None, parts))
    recognized_amount, merged_amount = (split_amount(text)[0] for text in (recognized_text, merged_text))
    has_same_quantity = merged_amount.quantity in (None, recognized_amount.quantity)
    has_lost_unit = has_same_quantity and recognized_amount.unit and not merged_amount.unit
    return recognized_text if has_lost_unit else merged_text


def _choose_spelling(word: Word, token: str) -> str:
    is_error_prone = token.isnumeric() or re.search("[A-Z]{2}[a-z]|[a-z][A-Z]", word.text)
    min_confidence = MIN_CERTAIN_CONFIDENCE if is_error_prone else MIN_PUNCTUATION_CONFIDENCE
    return word.text if word.confidence >= min_confidence else _copy_case(word.text, token)


def _prefers_tesseract(words: Sequence[Word], tokens: list[str], start: int, end: int) -> bool:
    """Decide between words and tokens[start:end], either of which may be empty."""
    text, confidence = join_words(words), compute_mean_confidence(words)
    recognized_text = " ".join(tokens[start:end])
    if any(map(str.isnumeric, recognized_text)):
        if not any(_starts_with_amount(tokens[index:]) for index in range(start, end)):
            return True
        # Tesseract's alphabet has no fraction glyphs, for which it confidently returns "%", "4" or "Y".
        has_fraction = bool(_FRACTION.search(text))
        if has_fraction != bool(_FRACTION.search(recognized_text)):
            return has_fraction
        return confidence >= MIN_CERTAIN_CONFIDENCE and not re.search(rf"\d[{FRACTION_GLYPHS}]", recognized_text)
    if not words or not recognized_text:
        return confidence >= MIN_UNMATCHED_WORD_CONFIDENCE
    model = load_language_model()
    folded_text = "".join(character for character in text.lower() if character in model.alphabet)
    alternative = " ".join([*tokens[:start], folded_text, *tokens[end:]])
    # The surer Tesseract is, the less likely its words may be as recipe English.
    tolerance = 1 / (1.02 - confidence)
    return model.score_line(alternative) + tolerance > model.score_line(" ".join(tokens))


def _starts_with_amount(tokens: list[str]) -> bool:
    """Return whether the first token measures something. The recognizer also reads a speck or a bar as a digit."""
    text = " ".join(tokens[: MAX_WORDS_BEFORE_FOOD + 1]).lstrip("(")
    amount, remainder = split_amount(text)
    is_count = amount.quantity and contains_food(remainder) and not is_instruction(remainder)
    return bool(amount.unit or is_count or _DIMENSION.search(" ".join(tokens[:3])))


def _copy_case(reference_text: str, text: str) -> str:
    if reference_text.isupper() and sum(map(str.isalpha, reference_text)) > 2:
        return text.upper()
    capitalized_text = text[:1].upper() + text[1:]
    return capitalized_text if reference_text[:1] == capitalized_text[:1] and text[1:2].isalpha() else text


def _fold_token(token: str) -> str:
    """Remove case, accents and punctuation, except where they change an amount: "T" and "t", "1.5" and "15"."""
    decomposed = unicodedata.normalize("NFKD", re.sub(rf"(?<=\d)(?=[{FRACTION_GLYPHS}])", " ", token)).replace("⁄", "/")
    if any(map(str.isdigit, decomposed)):
        return decomposed.rstrip(".,;:)").lower()
    letters = re.sub("[^A-Za-z]", "", decomposed)
    return letters if letters == "T" else letters.lower()
