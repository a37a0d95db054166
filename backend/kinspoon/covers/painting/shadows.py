"""Cast shadows, which gain saturation instead of turning gray."""

import cv2
import numpy as np

from kinspoon.covers.color_ramps import parse_color
from kinspoon.covers.painting.canvas import blend_pixels
from kinspoon.covers.painting.fields import apply_lookup_table, apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import Array
from kinspoon.covers.painting.layer import Layer

COOL_SHADOW_TINT = parse_color("#8E8798")
WARM_SHADOW_TINT = parse_color("#9C6444")
# The shadow tint for each 8-bit excess of red over blue.
TINT_TABLE = COOL_SHADOW_TINT + np.outer(
    apply_smoothstep(np.linspace(0, 1, 256), 0.08, 0.35), WARM_SHADOW_TINT - COOL_SHADOW_TINT
)
CHROMA_WEIGHT = 0.55
# A shadow of at least this many pixels is soft enough to compute at half resolution.
HALF_RESOLUTION_MIN_LENGTH = 6


def cast_shadow(layer: Layer, length: float, strength: float = 1.0) -> None:
    """Darken the canvas under layer and for length pixels towards the lower right."""
    padding = int(length * 1.9) + 2
    mask = cv2.copyMakeBorder(layer.mask, padding, padding, padding, padding, cv2.BORDER_CONSTANT)
    view, region = layer.canvas.clip_region(layer.left - padding, layer.top - padding, mask.shape)
    if view.size == 0:
        return
    step = 2 if length >= HALF_RESOLUTION_MIN_LENGTH else 1
    alpha = compute_shadow_alpha(layer, np.ascontiguousarray(mask[::step, ::step]), length / step)
    alpha = cv2.resize(np.minimum(alpha * strength, 1), mask.shape[::-1])
    blend_pixels(view, darken_pixels(view), alpha[region])


def draw_occlusion(layer: Layer, alpha: Array) -> None:
    """Darken the painted pixels inside layer to their shadow color, weighted by the field alpha."""
    view, region = layer.canvas.clip_region(layer.left, layer.top, layer.mask.shape)
    if view.size:
        blend_pixels(view, darken_pixels(view), (alpha * layer.mask)[region])


def compute_shadow_alpha(layer: Layer, mask: Array, length: float) -> Array:
    """Return the sum of a hard-edged offset wash and a soft contact shadow."""
    offset = blur_field(shift_field(mask, length * 0.75, length), sigma=0.8 + length * 0.35)
    noise = layer.canvas.slice_texture(mask.shape, scale=14, name="fractal")
    wash = apply_smoothstep(offset * (1 + 0.2 * noise), 0.36, 0.5) * (0.66 - 0.2 * offset)
    contact = blur_field(mask, sigma=1.2 + length * 0.4) * 0.75
    return wash + contact


def darken_pixels(pixels: Array) -> Array:
    """Multiply pixels by their own chroma and by a tint that is warm on warm colors and cool on the others."""
    red, green, blue = cv2.split(pixels)
    peak = cv2.max(cv2.max(red, green), blue)
    warmth = cv2.divide(cv2.subtract(red, blue), peak, scale=255)
    chroma = cv2.divide(pixels, cv2.merge([peak] * 3), scale=255)
    gain = cv2.convertScaleAbs(chroma, alpha=CHROMA_WEIGHT, beta=255 * (1 - CHROMA_WEIGHT))
    tint = cv2.multiply(apply_lookup_table(TINT_TABLE, [warmth] * 3), gain, scale=1 / 255)
    return cv2.multiply(pixels, tint, scale=1 / 255)
