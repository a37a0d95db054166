"""The geometry of a detected line of text."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from cv2.typing import MatLike

MIN_RELIABLE_LENGTH = 3
"""The centerline of a shorter fragment may follow a numerator or a capital's loop rather than the line."""


@dataclass(frozen=True, eq=False)
class TextLine:
    centerline: MatLike
    """(x, y) rows in page pixels, from left to right."""
    x_height: float
    is_light_on_dark: bool = False
    start_probability: float = 1
    """The probability that a line starts here, rather than continuing from a fragment on its left."""

    @cached_property
    def left(self) -> float:
        return float(self.centerline[0, 0])

    @cached_property
    def right(self) -> float:
        return float(self.centerline[-1, 0])

    @cached_property
    def width(self) -> float:
        return self.right - self.left

    @cached_property
    def length(self) -> float:
        """The width in x-heights, which approximates the number of characters."""
        return self.width / self.x_height

    @cached_property
    def row(self) -> float:
        return float(self.centerline[:, 1].mean())

    @cached_property
    def slope(self) -> float:
        return float(self.centerline[-1, 1] - self.centerline[0, 1]) / max(self.width, 1)

    def interpolate_row(self, column: float) -> float:
        return float(np.interp(column, self.centerline[:, 0], self.centerline[:, 1]))

    def compute_outline(self, margin: float) -> MatLike:
        """Return points whose bounding box extends margin x-heights beyond the centerline."""
        offsets = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * margin * self.x_height
        return np.concatenate([self.centerline + offset for offset in offsets])


def _compute_weighted_median(values: Sequence[float], lines: Sequence[TextLine]) -> float:
    weights = [line.length for line in lines]
    return float(np.quantile(values, 0.5, weights=weights, method="inverted_cdf"))


def compute_typical_x_height(lines: Sequence[TextLine]) -> float:
    return _compute_weighted_median([line.x_height for line in lines], lines)


def compute_typical_slope(lines: Sequence[TextLine]) -> float:
    return _compute_weighted_median([line.slope for line in lines], lines)


def select_longest_lines(lines: Sequence[TextLine], line_count: int) -> list[TextLine]:
    return sorted(lines, key=lambda line: line.length, reverse=True)[:line_count]


def concatenate_lines(first: TextLine, second: TextLine) -> TextLine:
    first_points = first.centerline.copy()
    if first.width < MIN_RELIABLE_LENGTH * second.x_height < second.width:
        first_points[:, 1] = second.interpolate_row(first.right)
    return TextLine(
        centerline=np.concatenate([first_points, second.centerline[second.centerline[:, 0] > first.right]]),
        x_height=(first.x_height * first.width + second.x_height * second.width) / (first.width + second.width),
        is_light_on_dark=max(first, second, key=lambda line: line.width).is_light_on_dark,
        start_probability=first.start_probability,
    )
