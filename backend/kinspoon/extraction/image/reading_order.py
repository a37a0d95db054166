"""Grouping of lines into columns, in reading order."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby, product

from kinspoon.extraction.image.text_line import TextLine

# Perspective tilts the gutter of a page whose lines are level.
GUTTER_SLOPES = (0, -0.04, 0.04, -0.08, 0.08, -0.14, 0.14)
MIN_SHARED_ROW_COUNT = 2

# Lengths in x-heights.
GUTTER_TOLERANCE = 1.0
ROW_TOLERANCE = 1.2


@dataclass(frozen=True)
class _ColumnPair:
    left_lines: list[TextLine]
    right_lines: list[TextLine]

    @property
    def shared_row_count(self) -> int:
        return min(len(self.left_lines), len(self.right_lines))


def split_into_blocks(lines: Sequence[TextLine]) -> list[list[TextLine]]:
    """Split lines recursively at the longest gutter: the lines above it, left of it, right of it and below it."""
    lines = sorted(lines, key=lambda line: line.row)
    pair = max(_find_column_pairs(lines), key=lambda pair: pair.shared_row_count, default=None)
    if pair is None or pair.shared_row_count < MIN_SHARED_ROW_COUNT:
        return [_sort_rows(lines)] if lines else []
    others = [line for line in lines if line not in pair.left_lines and line not in pair.right_lines]
    lines_above = [line for line in others if line.row < pair.left_lines[0].row]
    parts = (lines_above, pair.left_lines, pair.right_lines, others[len(lines_above) :])
    return [block for part in parts for block in split_into_blocks(part)]


def _find_column_pairs(lines: Sequence[TextLine]) -> Iterator[_ColumnPair]:
    """Try a gutter before each line that has a neighbor on its left."""
    anchors = [
        line
        for line in lines
        if any(other.right <= line.left and abs(other.row - line.row) < 2 * line.x_height for other in lines)
    ]
    for slope, anchor in product(GUTTER_SLOPES, anchors):
        sides = {line: _find_side(line, anchor.left + slope * (line.row - anchor.row)) for line in lines}
        for crosses_gutter, group in groupby(sides.items(), key=lambda item: item[1] == 0):
            run = list(group)
            columns = [[line for line, side in run if side == expected_side] for expected_side in (-1, 1)]
            if not crosses_gutter and all(columns):
                # A title or note above the start of the other column belongs to neither.
                top = max(column[0].row for column in columns) - 2 * anchor.x_height
                yield _ColumnPair(*([line for line in column if line.row > top] for column in columns))


def _find_side(line: TextLine, column_start: float) -> int:
    """Return -1 if line is left of the gutter before column_start, 1 if it is right of it, and 0 if it crosses it."""
    tolerance = GUTTER_TOLERANCE * line.x_height
    if line.left > column_start - 2 * tolerance:
        return 1
    return -1 if line.right < column_start + tolerance else 0


def _sort_rows(lines: Sequence[TextLine]) -> list[TextLine]:
    rows: list[list[TextLine]] = []
    for line in lines:
        if rows and line.row - rows[-1][0].row < ROW_TOLERANCE * min(line.x_height, rows[-1][0].x_height):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [line for row in rows for line in sorted(row, key=lambda line: line.left)]
