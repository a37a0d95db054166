"""The last pass over a painting: pigment granulation and a warm vignette."""

from functools import cache

import cv2
import numpy as np

from kinspoon.covers.painting.canvas import HEIGHT, WIDTH
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, convert_to_bytes
from kinspoon.covers.painting.geometry import Array

GRAIN_STRENGTH = 0.013
LIGHT_CENTER = (WIDTH * 0.42, HEIGHT * 0.38)
VIGNETTE_RADII = (330, 950)
VIGNETTE_RGB_LOSS = (0.03, 0.05, 0.075)
# The gain that the 8-bit value 255 encodes.
MAX_GAIN = 1.1


@cache
def get_paper_gain() -> Array:
    grain = blur_field(np.random.default_rng(0).standard_normal((HEIGHT, WIDTH), np.float32), sigma=1.0)
    gain = 1 + grain / grain.std() * GRAIN_STRENGTH
    y, x = np.indices((HEIGHT, WIDTH), np.float32)
    falloff = apply_smoothstep(np.hypot(x - LIGHT_CENTER[0], y - LIGHT_CENTER[1]), *VIGNETTE_RADII)
    return cv2.merge([convert_to_bytes(gain * (1 - falloff * loss) / MAX_GAIN) for loss in VIGNETTE_RGB_LOSS])


def apply_paper_texture(pixels: Array) -> Array:
    return cv2.multiply(pixels, get_paper_gain(), scale=MAX_GAIN / 255)
