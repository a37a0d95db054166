"""Perspective correction of a card or sheet that was photographed at an angle."""

import cv2
import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.image.page import Page

PREVIEW_SIDE = 480
MIN_AREA_FRACTION = 0.08
MAX_AREA_FRACTION = 0.85
MIN_QUADRILATERAL_FIT = 0.93
MARGIN_FRACTION = 0.03


def find_card_corners(gray: MatLike) -> MatLike | None:
    """Return the corners of the largest bright quadrilateral, clockwise from its top left, or None."""
    scale = PREVIEW_SIDE / max(gray.shape)
    preview = cv2.resize(gray, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    _, mask = cv2.threshold(cv2.medianBlur(preview, 9), 0, 255, cv2.THRESH_OTSU)
    mask = cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones((9, 9), np.uint8))
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    if not contours:
        return None
    contour = max(contours, key=cv2.contourArea)
    hull = cv2.convexHull(contour)
    corners = cv2.approxPolyDP(hull, 0.02 * cv2.arcLength(hull, closed=True), closed=True)[:, 0]
    smaller_area, larger_area = sorted([cv2.contourArea(contour), cv2.contourArea(corners)])
    is_quadrilateral = len(corners) == 4 and smaller_area >= MIN_QUADRILATERAL_FIT * larger_area
    # A sheet that the frame cuts off has false corners on the border.
    is_inside_frame = corners.min() > 0 and (corners < np.array(mask.shape[::-1]) - 1).all()
    if not (is_quadrilateral and is_inside_frame and MIN_AREA_FRACTION < larger_area / mask.size < MAX_AREA_FRACTION):
        return None
    return np.asarray(np.roll(corners, -corners.sum(axis=1).argmin(), axis=0) / scale, np.float32)


def rectify_card(page: Page, corners: MatLike) -> Page:
    top, right, bottom, left = np.linalg.norm(np.roll(corners, -1, axis=0) - corners, axis=1)
    size = np.array([max(top, bottom), max(left, right)])
    targets = (np.array([[0, 0], [1, 0], [1, 1], [0, 1]]) + MARGIN_FRACTION) * size
    width, height = size * (1 + 2 * MARGIN_FRACTION)
    homography = cv2.getPerspectiveTransform(corners, targets.astype(np.float32))
    return page.apply_homography(homography, int(width), int(height))
