"""Conversion of transcribed blocks to parser input, using the cues that only the page's geometry holds."""

import re
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from kinspoon.extraction.image.page import Page
from kinspoon.extraction.image.transcription import TranscribedLine
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.classification import LineKind, classify_line
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import build_word_pattern

Block = Sequence[TranscribedLine]

PARAGRAPH_PITCH_RATIO = 1.6

# Lengths in x-heights.
MIN_HANGING_INDENT = 1.0
WRAPPING_TOLERANCE = 4
REGION_MARGIN = 1.8

_OPEN_ENDING = re.compile(rf"(?:{build_word_pattern('connectives')}|[,&])$")


def classify_transcription(line: TranscribedLine) -> LineKind:
    return classify_line(SourceLine(line.text))[0].kind


def build_source_lines(page: Page, block: Block) -> list[SourceLine]:
    """Return the lines of one column, with wrapped ingredients joined and a blank line at each vertical gap."""
    pitches = [line.geometry.row - previous.geometry.row for previous, line in pairwise(block)]
    paragraph_pitch = PARAGRAPH_PITCH_RATIO * float(np.median(pitches or [0]))
    right_margin = max(line.geometry.right for line in block)
    source_lines: list[SourceLine] = []
    previous: TranscribedLine | None = None
    for group in _group_wrapped_ingredients(block, right_margin):
        if previous and group[0].geometry.row - previous.geometry.row > paragraph_pitch:
            source_lines.append(SourceLine(""))
            previous = None
        text = re.sub(r"(?<=[a-z])-\n(?=[a-z])", "", "\n".join(line.text for line in group)).replace("\n", " ")
        if not group[0].is_printed:
            text = _capitalize_instructions(text, not previous or not _OPEN_ENDING.search(previous.text))
        outline = np.concatenate([line.geometry.compute_outline(REGION_MARGIN) for line in group])
        source_lines.append(SourceLine(text, any(line.needs_review for line in group), page.compute_region(outline)))
        previous = group[-1]
    return source_lines


def _group_wrapped_ingredients(block: Block, right_margin: float) -> list[list[TranscribedLine]]:
    groups: list[list[TranscribedLine]] = []
    for line in block:
        if groups and _is_hanging_line(line, groups[-1][0]) and _is_full(groups[-1][-1], line, right_margin):
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def _is_hanging_line(line: TranscribedLine, first_line: TranscribedLine) -> bool:
    indent = line.geometry.left - first_line.geometry.left
    return (
        MIN_HANGING_INDENT * line.geometry.x_height < indent < first_line.geometry.width
        and classify_transcription(first_line) is LineKind.MEASURED_INGREDIENT
        and (classify_transcription(line) is LineKind.PHRASE or bool(re.fullmatch("[a-z]+", line.text)))
    )


def _is_full(line: TranscribedLine, next_line: TranscribedLine, right_margin: float) -> bool:
    """Return whether the first word of next_line would not have fitted at the end of line."""
    word_width = next_line.geometry.width * len(next_line.text.split()[0]) / len(next_line.text)
    return line.geometry.right + word_width + WRAPPING_TOLERANCE * line.geometry.x_height > right_margin


def _capitalize_instructions(text: str, starts_sentence: bool) -> str:
    """The recognizer folds case, but the parser tells a new step from a wrapped line by its capital."""
    clauses = re.split(r"(?<=[a-z]{3}\. )|(?<=^\d[.)] )", text)
    return "".join(
        clause[0].upper() + clause[1:] if (index or starts_sentence) and is_instruction(clause) else clause
        for index, clause in enumerate(clauses)
    )
