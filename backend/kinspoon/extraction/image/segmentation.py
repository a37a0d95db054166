"""Segmentation of an upright page into text lines."""

from cv2.typing import MatLike

from kinspoon.extraction.image.detection import detect_fragments
from kinspoon.extraction.image.line_images import crop_ink_strip
from kinspoon.extraction.image.line_joining import join_by_wording, join_fragments
from kinspoon.extraction.image.recognition import QUICK_SEARCH, recognize_line
from kinspoon.extraction.image.text_line import TextLine, compute_typical_x_height, select_longest_lines

MAX_DETECTION_PIXEL_COUNT = 3_000_000
DETECTION_X_HEIGHT = 7.5
MIN_ESTIMATE_RATIO = 0.85
TYPICAL_HEADING_SIZE_RATIO = 2.2
MIN_HEADING_SIZE_RATIO = 1.4
MIN_HEADING_LENGTH = 5
MAX_FRAGMENT_COUNT = 250


def segment_lines(gray: MatLike, estimated_x_height: float) -> list[TextLine]:
    """Detect the body text at the size that suits the network, and headings in a second, smaller image."""
    lines = _detect_lines(gray, estimated_x_height)
    x_height = compute_typical_x_height(lines) if lines else estimated_x_height
    if x_height < MIN_ESTIMATE_RATIO * estimated_x_height:
        lines = _detect_lines(gray, x_height)
    for heading in _detect_lines(gray, TYPICAL_HEADING_SIZE_RATIO * x_height):
        if heading.x_height >= MIN_HEADING_SIZE_RATIO * x_height and heading.length >= MIN_HEADING_LENGTH:
            lines = _add_heading(lines, heading)
    return join_by_wording(lines, lambda line: recognize_line(crop_ink_strip(gray, line), QUICK_SEARCH).text)


def _detect_lines(gray: MatLike, x_height: float) -> list[TextLine]:
    scale = min(DETECTION_X_HEIGHT / x_height, (MAX_DETECTION_PIXEL_COUNT / gray.size) ** 0.5)
    return join_fragments(select_longest_lines(detect_fragments(gray, scale), MAX_FRAGMENT_COUNT))


def _add_heading(lines: list[TextLine], heading: TextLine) -> list[TextLine]:
    """Replace the lines that heading overlaps, unless they already span it."""
    overlapped_lines = [line for line in lines if _is_overlapping(line, heading)]
    if sum(line.width for line in overlapped_lines) > heading.width - heading.x_height:
        return lines
    return [heading, *(line for line in lines if line not in overlapped_lines)]


def _is_overlapping(line: TextLine, heading: TextLine) -> bool:
    row_offset = abs(line.row - heading.interpolate_row((line.left + line.right) / 2))
    return line.left < heading.right and heading.left < line.right and row_offset < heading.x_height
