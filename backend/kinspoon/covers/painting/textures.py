"""Procedural textures, each built once a process."""

from functools import cache
from typing import Literal

import cv2
import numpy as np

from kinspoon.covers.painting.fields import blur_field
from kinspoon.covers.painting.geometry import Array, rotate_points
from kinspoon.covers.painting.outlines import get_knots

TextureName = Literal["smooth", "fractal", "brush"]

TEXTURE_SIZE = 1024
TEXTURE_FEATURE_SIZE = 16
# Exceeds the largest layer: the canvas, its clip margin and a shadow's padding.
PRESCALED_SIZE = (1664, 1344)
BRUSH_STROKE_COUNT = 1900
DAB_ATLAS_SIZE = 512
DAB_COUNT = 3400


def create_brush_texture() -> Array:
    """Return overlapping flat-brush strokes, each a group of bristle lines of unequal length."""
    rng = np.random.default_rng(0)
    image = np.full((TEXTURE_SIZE, TEXTURE_SIZE), 128, np.uint8)
    steps = np.linspace(0, 1, 6)
    for _ in range(BRUSH_STROKE_COUNT):
        length, bristle_count, value = rng.uniform(22, 62), int(rng.integers(4, 13)), rng.uniform(35, 220)
        across = np.linspace(-1, 1, bristle_count)[:, None]
        start = -1 + 0.25 * across**2
        end = 1 - 0.4 * across**2 - rng.random((bristle_count, 1)) * 0.45
        along = start + (end - start) * steps
        bristles = np.stack([along * length, across * bristle_count + along**2 * rng.normal(0, 6)], axis=2)
        angle = rng.normal(0, 0.28) + np.pi * int(rng.integers(2))
        for bristle in (rotate_points(bristles, angle) + rng.uniform(0, TEXTURE_SIZE, 2)).astype(np.int32):
            cv2.polylines(image, [bristle], isClosed=False, color=(value + rng.normal(0, 11),), thickness=2)
    return blur_field(image.astype(np.float32), sigma=0.7)


def create_noise_texture(is_smooth: bool) -> Array:
    """Return tileable noise with a Gaussian (is_smooth) or power-law spectrum."""
    white_noise = np.random.default_rng(int(is_smooth)).standard_normal((TEXTURE_SIZE, TEXTURE_SIZE), np.float32)
    frequency = np.hypot(np.fft.fftfreq(TEXTURE_SIZE)[:, None], np.fft.rfftfreq(TEXTURE_SIZE)).astype(np.float32)
    gain = np.exp(-((frequency * 24) ** 2)) if is_smooth else (frequency**2 + 0.016**2) ** -0.9
    return np.fft.irfft2(np.fft.rfft2(white_noise) * gain)


@cache
def get_texture(name: TextureName) -> Array:
    """Return the texture called name, with zero mean and unit variance."""
    field = create_brush_texture() if name == "brush" else create_noise_texture(is_smooth=name == "smooth")
    return np.asarray((field - field.mean()) / field.std(), np.float32)


def warp_texture(name: TextureName, matrix: Array, size: tuple[int, int]) -> Array:
    """Sample the texture through the 2 x 3 pixel-to-texel matrix; size is (width, height)."""
    border_mode = cv2.BORDER_REFLECT if name == "brush" else cv2.BORDER_WRAP
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpAffine(get_texture(name), matrix, size, flags=flags, borderMode=border_mode)


@cache
def get_prescaled_texture(name: TextureName, scale: int) -> Array:
    """Return a read-only texture of PRESCALED_SIZE with features of about scale pixels."""
    texture = warp_texture(name, np.eye(2, 3) * TEXTURE_FEATURE_SIZE / scale, PRESCALED_SIZE)
    texture.flags.writeable = False
    return texture


@cache
def get_dab_offsets() -> Array:
    """Return an atlas of overlapping brush dabs in which each texel stores the vector to the center of its dab."""
    rng, outline = np.random.default_rng(0), get_knots("brush_dab")
    centers = rng.uniform(0, DAB_ATLAS_SIZE, (DAB_COUNT, 2))
    indices = np.full((DAB_ATLAS_SIZE, DAB_ATLAS_SIZE), -1, np.int32)
    for index, radius in enumerate(np.linspace(22, 8, DAB_COUNT)):
        dab = rotate_points(outline + rng.normal(0, 0.06, outline.shape), rng.normal(0, 0.4)) * radius
        cv2.fillPoly(indices, [(dab + centers[index]).astype(np.int32)], (index,))
    texels = np.dstack(np.meshgrid(np.arange(DAB_ATLAS_SIZE), np.arange(DAB_ATLAS_SIZE)))
    return np.asarray((centers[indices] - texels) * (indices >= 0)[..., None], np.float32)
