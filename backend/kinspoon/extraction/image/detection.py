"""Detection of text lines with the detector network."""

from collections.abc import Iterator
from itertools import pairwise

import cv2
import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.image.networks import run_network
from kinspoon.extraction.image.text_line import TextLine

INPUT_SIZE_MULTIPLE = 32
OUTPUT_STRIDE = 2
CENTERLINE_THRESHOLD = 0.25
LINE_END_THRESHOLD = 0.5
START_THRESHOLD = 0.35
MIN_X_HEIGHT_PIXELS = 3

# Lengths in x-heights.
MIN_FRAGMENT_WIDTH = 0.5
MIN_WIDTH_BEFORE_START = 7
SMOOTHING_RADIUS = 3.5


def detect_fragments(gray: MatLike, scale: float) -> list[TextLine]:
    """Return the pieces of text lines in gray, which the network sees resized by scale."""
    scale = max(scale, INPUT_SIZE_MULTIPLE / min(gray.shape))
    resized = cv2.resize(gray, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)
    padded = np.pad(resized, [(0, -side % INPUT_SIZE_MULTIPLE) for side in resized.shape], mode="edge")
    maps = run_network("detector", padded / 255)[0]
    maps = maps[:, : resized.shape[0] // OUTPUT_STRIDE, : resized.shape[1] // OUTPUT_STRIDE]
    _, labels, boxes, _ = cv2.connectedComponentsWithStats(_find_ridges(maps[0]))
    fragments: list[TextLine] = []
    for label, (left, top, width, height, _) in enumerate(boxes[1:], 1):
        window = np.s_[top : top + height, left : left + width]
        rows = top + np.where(labels[window] == label, maps[0][window], 0).argmax(axis=0)
        columns = np.arange(left, left + width)
        fragments += _split_ridge(np.column_stack([columns, rows]), maps[:, rows, columns], scale)
    return [fragment for fragment in fragments if fragment.x_height >= MIN_X_HEIGHT_PIXELS]


def _find_ridges(probabilities: MatLike) -> MatLike:
    """Mask the crest of each centerline. Crests stay apart where the bands of two crowded lines touch."""
    smoothed = cv2.GaussianBlur(probabilities, (3, 3), 0)
    is_crest = smoothed >= 0.9 * cv2.dilate(smoothed, np.ones((5, 1), np.uint8))
    return np.asarray(is_crest & (probabilities > CENTERLINE_THRESHOLD), np.uint8)


def _split_ridge(points: MatLike, outputs: MatLike, scale: float) -> Iterator[TextLine]:
    """Cut a ridge wherever another line starts, which separates columns that almost touch."""
    probabilities, starts, x_heights, polarities = outputs
    x_height = float(np.median(x_heights)) / OUTPUT_STRIDE
    cut_indices = [0]
    for index in np.flatnonzero(np.diff((starts > START_THRESHOLD).astype(int)) > 0):
        if index - cut_indices[-1] > MIN_WIDTH_BEFORE_START * x_height:
            cut_indices.append(int(index))
    for cut_start, cut_end in pairwise([*cut_indices, len(points)]):
        # A faint stretch bridges a word gap, but at either end it is a ruled line or a stain.
        strong_indices = cut_start + np.flatnonzero(probabilities[cut_start:cut_end] > LINE_END_THRESHOLD)
        if len(strong_indices) <= max(1, MIN_FRAGMENT_WIDTH * x_height):
            continue
        start, end = strong_indices[0], strong_indices[-1] + 1
        centerline = _smooth_centerline(points[start:end] + 0.5, SMOOTHING_RADIUS * x_height)
        yield TextLine(
            centerline=np.asarray(centerline * OUTPUT_STRIDE / scale - 0.5, np.float64),
            x_height=float(np.median(x_heights[start:end])) / scale,
            is_light_on_dark=bool(polarities[start:end].mean() > 0.5),
            start_probability=float(starts[start : start + round(x_height) + 2].max()),
        )


def _smooth_centerline(points: MatLike, radius: float) -> MatLike:
    """Smooth the deviation from a straight line, so that the ends of a slanted line keep their slope."""
    columns, rows = points.T
    trend = np.polynomial.Polynomial.fit(columns, rows, deg=1)(columns)
    return np.column_stack([columns, trend + cv2.GaussianBlur((rows - trend)[None], (0, 1), radius)[0]])
