"""The choice between Tesseract and the recognizer, line by line."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from cv2.typing import MatLike

from kinspoon.extraction.image.corrections import remove_margin_mark, repair_punctuation
from kinspoon.extraction.image.flagging import is_amount_doubtful
from kinspoon.extraction.image.line_images import STRIP_X_HEIGHT, crop_ink_strip
from kinspoon.extraction.image.merging import MIN_CERTAIN_CONFIDENCE, merge_readings
from kinspoon.extraction.image.recognition import (
    HANDWRITING_SEARCH,
    PRINT_SEARCH,
    PRINTED_AMOUNT_SEARCH,
    QUICK_SEARCH,
    list_amounts,
    recognize_line,
)
from kinspoon.extraction.image.tesseract import Word, compute_mean_confidence, join_words, read_words
from kinspoon.extraction.image.text_line import TextLine

MIN_PRINTED_PAGE_CONFIDENCE = 0.68
MIN_PRINTED_LINE_CONFIDENCE = 0.62
MAX_FIRST_WORD_OFFSET = 2 * STRIP_X_HEIGHT
MIN_REREADING_LEGIBILITY = 0.3
MIN_WORDING_PROBABILITY = 0.85
MAX_SHORT_PAGE_LENGTH = 750

# Tesseract's readings of list markers. A bullet stays in the strip, because it could be a misread fraction.
_CHECKBOX = re.compile(r"[\[({|LC][_-]?[\]|J)]{1,2}")
_BULLET = re.compile(r"[¢*+«•]")


@dataclass(frozen=True)
class TranscribedLine:
    geometry: TextLine
    text: str
    legibility: float
    needs_review: bool
    is_printed: bool


def transcribe_lines(gray: MatLike, lines: Sequence[TextLine]) -> list[TranscribedLine]:
    strips = [crop_ink_strip(gray, line) for line in lines]
    words_by_line = read_words(strips)
    page_confidence = compute_mean_confidence([word for words in words_by_line for word in words])
    is_long_page = sum(line.length for line in lines) > MAX_SHORT_PAGE_LENGTH
    transcriptions = [
        _transcribe_print(line, strip, words)
        if _is_printed(compute_mean_confidence(words), page_confidence)
        else _transcribe_handwriting(line, strip, is_long_page)
        for line, strip, words in zip(lines, strips, words_by_line, strict=True)
    ]
    return [_correct_marks(line) for line in transcriptions]


def _is_printed(line_confidence: float, page_confidence: float) -> bool:
    """Decide by Tesseract's confidence. The less it reads of the page, the surer it must be of the line."""
    blended_confidence = (line_confidence + page_confidence) / 2
    return page_confidence >= MIN_PRINTED_PAGE_CONFIDENCE or blended_confidence >= MIN_PRINTED_LINE_CONFIDENCE


def _correct_marks(line: TranscribedLine) -> TranscribedLine:
    text = remove_margin_mark(line.text)
    return replace(line, text=repair_punctuation(text), needs_review=line.needs_review or text != line.text)


def _transcribe_handwriting(line: TextLine, strip: MatLike, is_long_page: bool) -> TranscribedLine:
    """To bound the time for a long page, only its lines with amounts get the thorough search."""
    reading = recognize_line(strip, QUICK_SEARCH if is_long_page else HANDWRITING_SEARCH)
    if is_long_page and list_amounts(reading.text) and reading.legibility >= MIN_REREADING_LEGIBILITY:
        reading = recognize_line(strip, HANDWRITING_SEARCH)
    needs_review = is_amount_doubtful(reading.text, reading) or reading.wording_probability < MIN_WORDING_PROBABILITY
    return TranscribedLine(line, reading.text, reading.legibility, needs_review, is_printed=False)


def _transcribe_print(line: TextLine, strip: MatLike, words: Sequence[Word]) -> TranscribedLine:
    if len(words) > 1 and _CHECKBOX.fullmatch(words[0].text):
        strip, words = strip[:, max(0, words[1].left - STRIP_X_HEIGHT // 2) :], words[1:]
    elif words and _BULLET.fullmatch(words[0].text):
        words = words[1:]
    confidence = compute_mean_confidence(words)
    if _is_certain_prose(words):
        return TranscribedLine(line, join_words(words), confidence, needs_review=False, is_printed=True)
    reading = recognize_line(strip, PRINT_SEARCH)
    has_disputed_amount = list_amounts(reading.text) != list_amounts(join_words(words))
    if has_disputed_amount and reading.legibility >= MIN_REREADING_LEGIBILITY:
        reading = recognize_line(strip, PRINTED_AMOUNT_SEARCH)
    text = merge_readings(words, reading.text)
    needs_review = is_amount_doubtful(text, reading, words)
    return TranscribedLine(line, text, max(confidence, reading.legibility), needs_review, is_printed=True)


def _is_certain_prose(words: Sequence[Word]) -> bool:
    """Return whether words leave no room for a misread or skipped quantity, so that the recognizer need not run."""
    return (
        bool(words)
        and words[0].left < MAX_FIRST_WORD_OFFSET
        and all(word.confidence >= MIN_CERTAIN_CONFIDENCE and word.text[0].isalpha() for word in words)
    )
