"""The 8-bit RGB canvas and its random sources."""

from collections.abc import Iterator
from contextlib import contextmanager

import cv2
import numpy as np

from kinspoon.covers.color_ramps import ColorRamp, derive_color_ramp, format_color
from kinspoon.covers.painting.fields import blur_field, rasterize_outlines
from kinspoon.covers.painting.geometry import Array, Outlines, rotate_points
from kinspoon.covers.painting.textures import (
    DAB_ATLAS_SIZE,
    TEXTURE_FEATURE_SIZE,
    TEXTURE_SIZE,
    TextureName,
    get_dab_offsets,
    get_prescaled_texture,
    warp_texture,
)

WIDTH, HEIGHT = 1200, 900


class Canvas:
    def __init__(self, seed: int) -> None:
        # Textures draw from their own generator, so a change to shading does not move any shape.
        self.rng, self.texture_rng = np.random.default_rng(seed).spawn(2)
        self.pixels: Array = np.zeros((HEIGHT, WIDTH, 3), np.uint8)

    def sample_texture(
        self, shape: tuple[int, ...], scale: float, name: TextureName = "smooth", angle: float = 0, stretch: float = 1
    ) -> Array:
        """Return unit-variance noise with features of about scale pixels, elongated by stretch along angle."""
        linear = rotate_points(np.eye(2), angle) * TEXTURE_FEATURE_SIZE / scale / [[stretch], [1]]
        return warp_texture(name, self.create_sampling_matrix(linear, shape, TEXTURE_SIZE), (shape[1], shape[0]))

    def slice_texture(self, shape: tuple[int, ...], scale: int, name: TextureName) -> Array:
        """Return a read-only view of a cached texture. Each distinct scale and name keeps 9 MB in memory."""
        texture = get_prescaled_texture(name, scale)
        top = int(self.texture_rng.random() * (texture.shape[0] - shape[0]))
        left = int(self.texture_rng.random() * (texture.shape[1] - shape[1]))
        return texture[top : top + shape[0], left : left + shape[1]]

    def create_sampling_matrix(self, linear: Array, shape: tuple[int, ...], texture_size: int) -> Array:
        """Extend the 2 x 2 matrix linear to map the center of shape to a random texel near the texture's center."""
        center = self.texture_rng.uniform(0.3, 0.7, 2) * texture_size
        return np.column_stack([linear, center - linear @ (shape[1] / 2, shape[0] / 2)])

    def resample_as_dabs(self, field: Array, scale: float, angle: float) -> Array:
        """Replace field by flat brush dabs of about scale pixels, each with the value at its center."""
        linear = rotate_points(np.eye(2), angle) * TEXTURE_FEATURE_SIZE / scale
        offsets = cv2.warpAffine(
            get_dab_offsets(),
            self.create_sampling_matrix(linear, field.shape, DAB_ATLAS_SIZE),
            field.shape[::-1],
            flags=cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_WRAP,
        )
        dx, dy = cv2.split(cv2.transform(offsets, np.linalg.inv(linear)))
        x = dx + np.arange(field.shape[1], dtype=np.float32)
        y = dy + np.arange(field.shape[0], dtype=np.float32)[:, None]
        return blur_field(cv2.remap(field, x, y, cv2.INTER_NEAREST, borderMode=cv2.BORDER_REPLICATE), sigma=0.6)

    def sample_color_ramp(self, x: float, y: float) -> ColorRamp:
        """Return a ramp of the color painted at (x, y), so that a container can contrast with what is behind it."""
        return derive_color_ramp(format_color(self.pixels[int(y), int(x)] / 255))

    def clip_region(self, left: int, top: int, shape: tuple[int, ...]) -> tuple[Array, tuple[slice, slice]]:
        """Return the visible pixel view of a region and the matching slices in the region's coordinates."""
        x0, y0 = max(left, 0), max(top, 0)
        x1, y1 = max(x0, min(left + shape[1], WIDTH)), max(y0, min(top + shape[0], HEIGHT))
        return self.pixels[y0:y1, x0:x1], (slice(y0 - top, y1 - top), slice(x0 - left, x1 - left))

    @contextmanager
    def clip_painting(self, outlines: Outlines) -> Iterator[None]:
        """Restore every pixel outside outlines when the context exits."""
        snapshot = self.pixels.copy()
        yield
        blend_pixels(self.pixels, snapshot, 1 - rasterize_outlines(outlines, left=0, top=0, shape=(HEIGHT, WIDTH)))


def blend_pixels(destination: Array, source: Array, alpha: Array) -> None:
    """Composite the 8-bit image source over destination in place, weighted by the field alpha."""
    weight = np.asarray(alpha, np.float32)
    destination[:] = cv2.blendLinear(source, destination, weight, 1 - weight)
