"""Straightened, evenly lit images of single lines."""

import cv2
import numpy as np
from cv2.typing import MatLike

from kinspoon.extraction.image.text_line import TextLine

STRIP_X_HEIGHT = 20
STRIP_HEIGHT = 124
HORIZONTAL_MARGIN = 1.0
"""In x-heights."""
BACKGROUND_KERNEL = np.ones((17, 17), np.uint8)
MIN_CONTRAST = 0.08


def crop_ink_strip(gray: MatLike, line: TextLine) -> MatLike:
    """Return the ink around line in [0, 1], STRIP_HEIGHT rows high and scaled to STRIP_X_HEIGHT."""
    strip = _straighten_line(gray, line)
    if line.is_light_on_dark:
        strip = 255 - strip
    # Dividing by the local paper brightness removes shadows and any stain that is wider than a pen stroke.
    background = cv2.blur(cv2.morphologyEx(strip, cv2.MORPH_CLOSE, BACKGROUND_KERNEL), (5, 5))
    ink = 1 - (strip.astype(np.float32) + 20) / (background.astype(np.float32) + 20)
    body = ink[STRIP_HEIGHT // 2 - STRIP_X_HEIGHT : STRIP_HEIGHT // 2 + STRIP_X_HEIGHT]
    paper_level = float(np.percentile(body, 45))
    contrast = max(float(np.percentile(body, 98.5)) - paper_level, MIN_CONTRAST)
    return np.clip((ink - paper_level) / contrast * 1.05 - 0.05, 0, 1)


def _straighten_line(gray: MatLike, line: TextLine) -> MatLike:
    scale = STRIP_X_HEIGHT / line.x_height
    # Sampling at least once per source pixel and then averaging keeps thin strokes.
    oversampling = int(np.ceil(1 / scale))
    step = 1 / scale / oversampling
    margin = HORIZONTAL_MARGIN * line.x_height
    columns = np.arange(max(0, line.left - margin), min(gray.shape[1], line.right + margin), step)
    offsets = (np.arange(STRIP_HEIGHT * oversampling) - (STRIP_HEIGHT * oversampling - 1) / 2) * step
    map_y = np.interp(columns, line.centerline[:, 0], line.centerline[:, 1]) + offsets[:, None]
    map_x = np.broadcast_to(columns, map_y.shape)
    strip = cv2.remap(
        gray, map_x.astype(np.float32), map_y.astype(np.float32), cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return cv2.resize(strip, (len(columns) // oversampling, STRIP_HEIGHT), interpolation=cv2.INTER_AREA)
