"""Joining of wrapped lines into passages."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from kinspoon.extraction.draft import ImageRegion
from kinspoon.extraction.foods import contains_food, ends_with_food, ends_with_word_class
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, ClassifiedLine, LineKind, classify_text
from kinspoon.extraction.vocabulary import build_word_pattern

MIN_WRAPPED_LINE_LENGTH = 30
FULL_LINE_COUNT = 3
MIN_FULL_LINE_RATIO = 0.9
MIN_PROSE_LINE_WORD_COUNT = 7
MAX_PASSAGE_LENGTH = 2000

_OPEN_ENDING = re.compile(rf"(?:{build_word_pattern('connectives')}|[,;]|\w-)$", re.IGNORECASE)
_INGREDIENT_CONTINUATION = re.compile(
    rf"\((?![^)]*\) \w)|(?!an? |the ){build_word_pattern('connectives')}", re.IGNORECASE
)
_PREPARATION_START = re.compile(build_word_pattern("preparations", "preparation_adverbs"), re.IGNORECASE)
_HYPHENATED_PREFIX = re.compile(
    r"(?:\d|\b(?:one|two|three|all|self|semi|extra|half|well|medium|low|non))-$", re.IGNORECASE
)
_SENTENCE_KINDS = (LineKind.INSTRUCTION, LineKind.PROSE)


@dataclass
class Passage:
    """One logical line: a list item or a paragraph, with the source lines that it was joined from."""

    kind: LineKind
    has_marker: bool
    text: str = ""
    line_spans: list[tuple[int, int, SourceLine]] = field(default_factory=list)

    def append_line(self, line: SourceLine) -> None:
        if re.search(r"\w-$", self.text):
            prefix = self.text if _HYPHENATED_PREFIX.search(self.text) else self.text[:-1]
        else:
            prefix = f"{self.text} ".lstrip()
        self.text = prefix + line.text
        self.line_spans.append((len(prefix), len(self.text), line))

    def get_excerpt(self, start_index: int, end_index: int) -> SourceLine:
        """Return a slice of the text with the review flag and image region of the lines that it overlaps."""
        lines = [line for start, end, line in self.line_spans if start < end_index and start_index < end]
        return SourceLine(
            text=self.text[start_index:end_index],
            needs_review=any(line.needs_review for line in lines),
            region=_merge_regions([line.region for line in lines if line.region]),
        )


def join_wrapped_lines(lines: Sequence[ClassifiedLine]) -> list[Passage]:
    passages: list[Passage] = []
    wrap_width = _estimate_wrap_width(lines)
    follows_blank = follows_bare_marker = False
    for line in lines:
        if line.kind is LineKind.BLANK:
            follows_blank, follows_bare_marker = True, follows_bare_marker or line.has_marker
            continue
        has_marker = line.has_marker or follows_bare_marker
        if not passages or has_marker or not _continues_passage(passages[-1], line, follows_blank, wrap_width):
            passages.append(Passage(line.kind, has_marker))
        passage = passages[-1]
        passage.append_line(line.source)
        if passage.kind is LineKind.PHRASE:
            passage.kind = classify_text(passage.text)
        follows_blank = follows_bare_marker = False
    return passages


def _estimate_wrap_width(lines: Sequence[ClassifiedLine]) -> float:
    """Return the length at which lines wrap, or infinity if the longest lines differ too much for wrapped text."""
    lengths = sorted((len(line.source.text) for line in lines), reverse=True)[:FULL_LINE_COUNT]
    if len(lengths) < FULL_LINE_COUNT or lengths[-1] < max(MIN_WRAPPED_LINE_LENGTH, MIN_FULL_LINE_RATIO * lengths[0]):
        return math.inf
    return lengths[-1]


def _continues_passage(passage: Passage, line: ClassifiedLine, follows_blank: bool, wrap_width: float) -> bool:
    is_heading = {passage.kind, line.kind} & PART_HEADING_KINDS or passage.kind is LineKind.SECTION_HEADING
    if is_heading or len(passage.text) > MAX_PASSAGE_LENGTH:
        return False
    if _OPEN_ENDING.search(passage.line_spans[-1][2].text):
        is_caption = passage.kind is LineKind.PHRASE and passage.text.isupper() and not contains_food(passage.text)
        return not is_caption and (not follows_blank or line.source.text[0].islower())
    if follows_blank:
        return False
    if passage.kind in _SENTENCE_KINDS or _is_paragraph(passage.text):
        return _continues_sentence(passage, line)
    if passage.kind is LineKind.PHRASE and passage.text[0].isupper() and line.source.text[0].islower():
        word_counts = [len(text.split()) for text in (passage.text, line.source.text)]
        if min(word_counts) >= MIN_PROSE_LINE_WORD_COUNT:
            return True
    first_word = line.source.text.partition(" ")[0]
    is_overflow = len(passage.line_spans[-1][2].text) + len(first_word) >= wrap_width and first_word[0].islower()
    return (is_overflow and line.kind is not LineKind.MEASURED_INGREDIENT) or _continues_ingredient(passage, line)


def _is_paragraph(text: str) -> bool:
    """Return whether text, which starts with an amount, goes on to another sentence or to two more ingredients."""
    clauses = re.split("[,;] ", text)
    return (
        bool(re.search(r"[a-z]{5}\. [A-Z]", text))
        or sum(bool(split_amount(clause)[0].quantity) for clause in clauses) > 2
    )


def _continues_sentence(passage: Passage, line: ClassifiedLine) -> bool:
    text = line.source.text
    is_full_line = len(passage.line_spans[-1][2].text) >= MIN_WRAPPED_LINE_LENGTH
    if passage.text.endswith(":"):
        return False
    if text[0].islower():
        # In text typed without capitals, a lower-case start is no sign of wrapping.
        return not passage.text[0].islower() or (is_full_line and line.kind is not LineKind.INSTRUCTION)
    if passage.text.endswith((".", "!", "?", ".)")):
        return passage.has_marker and line.kind in _SENTENCE_KINDS
    if line.kind is LineKind.MEASURED_INGREDIENT:
        return is_full_line and text.endswith(".")
    if line.kind in (LineKind.INSTRUCTION, LineKind.SECTION_HEADING):
        return text[0].isdigit() or (passage.has_marker and line.kind is LineKind.INSTRUCTION)
    return is_full_line


def _continues_ingredient(passage: Passage, line: ClassifiedLine) -> bool:
    text = line.source.text
    if passage.text.count("(") > passage.text.count(")") and text.count(")") > text.count("("):
        return True
    last_amount, last_name = split_amount(re.split("[,;] ", passage.text)[-1])
    if last_amount.quantity and not last_name and text[0].isalpha():
        return True
    if line.kind is LineKind.MEASURED_INGREDIENT or text.endswith(":"):
        return False
    if text[0].isupper() and not text.isupper():
        return False
    if line.kind is LineKind.SECTION_HEADING and text.lower().startswith("for the "):
        return False
    if _INGREDIENT_CONTINUATION.match(text) or (_PREPARATION_START.match(text) and not contains_food(text)):
        return True
    ends_with_modifier = any(
        ends_with_word_class(passage.text, name) for name in ("food_adjectives", "preparation_adverbs")
    )
    is_unfinished = ends_with_modifier or not contains_food(passage.text)
    is_wrapped = len(passage.text) >= MIN_WRAPPED_LINE_LENGTH and not contains_food(text)
    return (
        line.kind is not LineKind.INSTRUCTION
        and text[0].islower()
        and (is_wrapped or (is_unfinished and not ends_with_food(passage.text)))
    )


def _merge_regions(regions: list[ImageRegion]) -> ImageRegion | None:
    """Return the bounding box of the regions that are on the same page as the first."""
    if len(regions) <= 1:
        return regions[0] if regions else None
    regions = [region for region in regions if region.page_index == regions[0].page_index]
    left = min(region.left for region in regions)
    top = min(region.top for region in regions)
    return ImageRegion(
        page_index=regions[0].page_index,
        left=left,
        top=top,
        width=max(region.left + region.width for region in regions) - left,
        height=max(region.top + region.height for region in regions) - top,
    )
