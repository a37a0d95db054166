"""Operations on fields: 2D float32 arrays with one value a pixel."""

import cv2
import numpy as np

from kinspoon.covers.painting.geometry import Array, Outlines

BOX_BLUR_MIN_SIGMA = 6
SUBPIXEL_BITS = 4


def blur_field(field: Array, sigma: float) -> Array:
    """Apply a Gaussian blur, approximated by three box filters from BOX_BLUR_MIN_SIGMA up."""
    if sigma < BOX_BLUR_MIN_SIGMA:
        kernel_size = int(sigma * 2.4 + 0.5) * 2 + 1
        return cv2.GaussianBlur(field, (kernel_size, kernel_size), sigma)
    kernel_size = int(sigma) * 2 + 1
    for _ in range(3):
        field = cv2.blur(field, (kernel_size, kernel_size))
    return field


def apply_smoothstep(field: Array, low: float, high: float) -> Array:
    """Map low to 0 and high to 1 with a cubic transition; low may exceed high."""
    fraction = field - float(low)
    fraction *= 1 / float(high - low)
    fraction.clip(0, 1, out=fraction)
    result = fraction * -2
    result += 3
    result *= fraction
    result *= fraction
    return result


def shift_field(field: Array, dx: float, dy: float) -> Array:
    """Translate field by dx and dy whole pixels, filling the uncovered border with zeros."""
    top, bottom, left, right = (max(int(offset), 0) for offset in (dy, -dy, dx, -dx))
    padded = cv2.copyMakeBorder(field, top, bottom, left, right, cv2.BORDER_CONSTANT)
    return padded[bottom : bottom + field.shape[0], right : right + field.shape[1]]


def rasterize_outlines(outlines: Outlines, left: int, top: int, shape: tuple[int, ...]) -> Array:
    """Return the antialiased union of outlines in the region of the given shape at (left, top)."""
    image = np.zeros(shape, np.uint8)
    for outline in outlines if isinstance(outlines, list) else [outlines]:
        points = ((outline - (left, top)) * 2**SUBPIXEL_BITS).astype(np.int32)
        cv2.fillPoly(image, [points], (255,), cv2.LINE_AA, SUBPIXEL_BITS)
    return image * np.float32(1 / 255)


def convert_to_bytes(field: Array) -> Array:
    """Map the range 0 to 1 to 8-bit values, saturating outside it."""
    return cv2.convertScaleAbs(np.maximum(field, 0), alpha=255)


def apply_lookup_table(table: Array, channel_indices: list[Array]) -> Array:
    """Return 8-bit RGB from a (256, 3) table of unit colors and one 8-bit index field a channel."""
    return cv2.LUT(cv2.merge(channel_indices), convert_to_bytes(table).reshape(256, 1, 3))
