"""Cropping of a photograph to its card, and rotation until the text is upright and level."""

from dataclasses import dataclass
from statistics import fmean

import cv2
import numpy as np

from kinspoon.extraction.image.detection import detect_fragments
from kinspoon.extraction.image.line_images import crop_ink_strip
from kinspoon.extraction.image.page import Page
from kinspoon.extraction.image.recognition import QUICK_SEARCH, recognize_line
from kinspoon.extraction.image.rectification import find_card_corners, rectify_card
from kinspoon.extraction.image.text_line import (
    TextLine,
    compute_typical_slope,
    compute_typical_x_height,
    select_longest_lines,
)

MIN_PAGE_SIDE = 64
PREVIEW_PIXEL_COUNT = 400_000
MIN_SKEW_DEGREES = 1
MAX_RELIABLE_SKEW_DEGREES = 7
MIN_CARD_TEXT_FRACTION = 0.85
MIN_CANDIDATE_TEXT_FRACTION = 0.4
MIN_LEGIBLE_CHARACTER_COUNT = 6
SAMPLE_LINE_COUNT = 5
SAMPLE_WIDTH = 500


@dataclass(frozen=True)
class _Preview:
    page: Page
    lines: list[TextLine]

    @property
    def text_length(self) -> float:
        return sum(line.length for line in self.lines)

    @property
    def skew_degrees(self) -> float:
        return float(np.degrees(np.arctan(compute_typical_slope(self.lines))))


@dataclass(frozen=True)
class _Orientation:
    preview: _Preview
    is_inverted: bool
    legible_character_count: float
    """The mean over the sampled lines."""


def straighten_page(page: Page) -> tuple[Page, float | None]:
    """Return the upright page and the x-height of its body text, which is None if it has no text."""
    if min(page.gray.shape) < MIN_PAGE_SIDE:
        return page, None
    orientations = _list_orientations(_preview_card_or_page(page))
    if all(orientation.legible_character_count < MIN_LEGIBLE_CHARACTER_COUNT for orientation in orientations):
        orientations += _list_orientations(_preview_quarter_turns(page.apply_rotation(45)))
    if not orientations:
        return page, None
    best = max(orientations, key=lambda orientation: orientation.legible_character_count)
    degrees = best.preview.skew_degrees + (180 if best.is_inverted else 0)
    upright_page = best.preview.page.apply_rotation(degrees) if abs(degrees) > MIN_SKEW_DEGREES else best.preview.page
    return upright_page, compute_typical_x_height(best.preview.lines)


def _preview_card_or_page(page: Page) -> list[_Preview]:
    """Rectify the card in page, unless that loses text, as it does when the quadrilateral is a box on a larger page."""
    page_previews = _preview_quarter_turns(page)
    corners = find_card_corners(page.gray)
    if corners is None:
        return page_previews
    card_previews = _preview_quarter_turns(rectify_card(page, corners))
    keeps_text = card_previews[0].text_length >= MIN_CARD_TEXT_FRACTION * page_previews[0].text_length
    return card_previews if keeps_text else page_previews


def _preview_quarter_turns(page: Page) -> list[_Preview]:
    """Return page as it is and turned by 90 degrees. The one with more horizontal text is first."""
    previews = [_build_preview(page), _build_preview(page.apply_rotation(90))]
    return sorted(previews, key=lambda preview: preview.text_length, reverse=True)


def _build_preview(page: Page) -> _Preview:
    return _Preview(page, detect_fragments(page.gray, (PREVIEW_PIXEL_COUNT / page.gray.size) ** 0.5))


def _level_steep_text(preview: _Preview) -> _Preview:
    """The detector finds only pieces of steep lines, which underestimate the skew."""
    is_steep = abs(preview.skew_degrees) > MAX_RELIABLE_SKEW_DEGREES
    return _build_preview(preview.page.apply_rotation(preview.skew_degrees)) if is_steep else preview


def _list_orientations(previews: list[_Preview]) -> list[_Orientation]:
    min_length = MIN_CANDIDATE_TEXT_FRACTION * previews[0].text_length
    candidates = [_level_steep_text(preview) for preview in previews if preview.text_length > min_length]
    return [
        _Orientation(preview, is_inverted, _count_legible_characters(preview, is_inverted))
        for preview in candidates
        if preview.lines
        for is_inverted in (False, True)
    ]


def _count_legible_characters(preview: _Preview, is_inverted: bool) -> float:
    lines = select_longest_lines(preview.lines, SAMPLE_LINE_COUNT)
    strips = [crop_ink_strip(preview.page.gray, line)[:, :SAMPLE_WIDTH] for line in lines]
    if is_inverted:
        strips = [cv2.rotate(strip, cv2.ROTATE_180) for strip in strips]
    readings = [recognize_line(strip, QUICK_SEARCH) for strip in strips]
    return fmean(reading.legibility * len(reading.text) for reading in readings)
