"""Joining of detected fragments into whole lines."""

from collections.abc import Callable, Sequence

from kinspoon.extraction.image.text_line import TextLine, concatenate_lines
from kinspoon.extraction.ingredients.amounts import split_amount

MIN_START_PROBABILITY = 0.35
MIN_COLUMN_LINE_COUNT = 3
MIN_PROSE_COLUMN_LINE_COUNT = 4

# Lengths in x-heights.
MAX_ROW_OFFSET = 1.1
MAX_WORD_GAP = 4
MAX_AMOUNT_WIDTH = 14
MAX_AMOUNT_GAP = 14
MAX_COLUMN_MISALIGNMENT = 2
MAX_HANGING_INDENT = 5
COLUMN_SEARCH_HEIGHT = 9
MAX_STRAY_MARK_WIDTH = 2.5
MAX_STRAY_MARK_DISTANCE = 1.8


def join_fragments(fragments: Sequence[TextLine]) -> list[TextLine]:
    """Join the fragments of each row across word gaps, but not across the start of a column."""
    lines = _join_neighbors(fragments, MAX_WORD_GAP, lambda _, fragment: not _starts_column(fragment, fragments))
    return [line for line in lines if not any(_is_stray_mark(line, other) for other in lines)]


def join_by_wording(lines: Sequence[TextLine], read_text: Callable[[TextLine], str]) -> list[TextLine]:
    """Join an amount in a column of its own to its food, and a title or sentence that a chance alignment split."""

    def is_one_line(line: TextLine, neighbor: TextLine) -> bool:
        is_word_gap = neighbor.left - line.right < MAX_WORD_GAP * neighbor.x_height
        could_be_prose = is_word_gap and _count_shared_rows(line, neighbor, lines) < MIN_PROSE_COLUMN_LINE_COUNT
        if not could_be_prose and line.width > MAX_AMOUNT_WIDTH * neighbor.x_height:
            return False
        amount, remainder = split_amount(read_text(line))
        is_unfinished = could_be_prose if amount.quantity is None else not remainder.strip(' .,-"')
        return is_unfinished and not read_text(neighbor)[:1].isnumeric()

    return _join_neighbors(lines, MAX_AMOUNT_GAP, is_one_line)


def _count_shared_rows(line: TextLine, neighbor: TextLine, lines: Sequence[TextLine]) -> int:
    """Count the nearby rows that are split at the gap between line and neighbor. A centered title has none."""
    tolerance = MAX_HANGING_INDENT * neighbor.x_height
    left_column = [other for other in lines if abs(other.left - line.left) < tolerance]
    return sum(
        any(abs(other.row - start.row) < 2 * start.x_height for other in left_column)
        for start in _list_aligned_lines(neighbor, lines, 2 * COLUMN_SEARCH_HEIGHT)
    )


def _list_aligned_lines(line: TextLine, lines: Sequence[TextLine], search_height: float) -> list[TextLine]:
    return [
        other
        for other in lines
        if abs(other.left - line.left) < MAX_COLUMN_MISALIGNMENT * line.x_height
        and abs(other.row - line.row) < search_height * line.x_height
    ]


def _join_neighbors(
    fragments: Sequence[TextLine], max_gap: float, should_join: Callable[[TextLine, TextLine], bool]
) -> list[TextLine]:
    lines: list[TextLine] = []
    for fragment in sorted(fragments, key=lambda fragment: fragment.left):
        neighbors = [line for line in lines if _is_left_neighbor(line, fragment, max_gap)]
        nearest = max(neighbors, key=lambda line: line.right, default=None)
        if nearest and should_join(nearest, fragment):
            lines[lines.index(nearest)] = concatenate_lines(nearest, fragment)
        else:
            lines.append(fragment)
    return lines


def _is_left_neighbor(line: TextLine, fragment: TextLine, max_gap: float) -> bool:
    x_height = line.x_height if line.width > fragment.width else fragment.x_height
    row_offset = abs(line.interpolate_row(fragment.left) - fragment.interpolate_row(fragment.left)) / x_height
    return row_offset < MAX_ROW_OFFSET and (fragment.left - line.right) / x_height < max_gap


def _starts_column(fragment: TextLine, fragments: Sequence[TextLine]) -> bool:
    aligned_lines = _list_aligned_lines(fragment, fragments, COLUMN_SEARCH_HEIGHT)
    starts = [line for line in aligned_lines if line.start_probability > MIN_START_PROBABILITY]
    return fragment in starts and len(starts) >= MIN_COLUMN_LINE_COUNT


def _is_stray_mark(line: TextLine, other: TextLine) -> bool:
    """Return whether line is a loop, a numerator or a denominator that belongs to other."""
    return (
        line.width < MAX_STRAY_MARK_WIDTH * other.x_height < other.width
        and other.left - other.x_height < line.left < other.right
        and abs(line.row - other.interpolate_row(line.left)) < MAX_STRAY_MARK_DISTANCE * other.x_height
    )
