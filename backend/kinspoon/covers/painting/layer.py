"""A layer holds the per-pixel fields of one shape inside its bounding box."""

from dataclasses import dataclass
from math import cos, pi, sin, tau

import cv2
import numpy as np

from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas, blend_pixels
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, rasterize_outlines, shift_field
from kinspoon.covers.painting.geometry import Array, Frame, Outlines
from kinspoon.covers.painting.textures import TEXTURE_FEATURE_SIZE, TEXTURE_SIZE, TextureName, get_texture

CLIP_MARGIN = 60
PADDING = 6


@dataclass
class Layer:
    """Callers modify mask, height, tone and line_tone before they pass the layer to draw_layer."""

    canvas: Canvas
    left: int
    top: int
    # Coverage, from 0 to 1.
    mask: Array
    # Pixels to the nearest edge; zero throughout a flat layer.
    distance: Array
    # Relief in pixels, which the light shades.
    height: Array
    # Offset along the color ramp, whose whole range is 1.
    tone: Array
    # Like tone, but added after brush resampling, so that veins and cracks stay sharp.
    line_tone: Array

    def sample_texture(self, scale: float, name: TextureName = "smooth", angle: float = 0, stretch: float = 1) -> Array:
        return self.canvas.sample_texture(self.mask.shape, scale, name, angle, stretch)

    def sample_concentric_texture(self, frame: Frame, scale: float, name: TextureName, period: float = 300) -> Array:
        """Sample a texture in polar coordinates about frame; period is the texel count of half a turn."""
        radius, angle = self.compute_polar_coordinates(frame)
        # Mirroring the angle avoids a seam where it wraps.
        columns = np.abs(angle - pi) * (period / pi) + self.canvas.texture_rng.uniform(0, TEXTURE_SIZE / 2)
        rows = radius * float(frame.size * TEXTURE_FEATURE_SIZE / scale)
        return cv2.remap(get_texture(name), columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)

    def rasterize_mask(self, outlines: Outlines, sigma: float = 0.7) -> Array:
        return blur_field(rasterize_outlines(outlines, self.left, self.top, self.mask.shape), sigma)

    def compute_pixel_coordinates(self) -> tuple[Array, Array]:
        """Return the canvas x of each column as a row vector and the y of each row as a column vector."""
        row_count, column_count = self.mask.shape
        x = np.arange(self.left, self.left + column_count, dtype=np.float32)
        y = np.arange(self.top, self.top + row_count, dtype=np.float32)
        return x[None], y[:, None]

    def compute_coordinates(self, frame: Frame) -> tuple[Array, Array]:
        """Return the unit coordinates (u, v) of every pixel in frame."""
        x, y = self.compute_pixel_coordinates()
        x = (x - float(frame.x)) / float(frame.size)
        y = (y - float(frame.y)) / float(frame.size * frame.y_scale)
        cosine, sine = cos(frame.angle), sin(frame.angle)
        return x * cosine + y * sine, y * cosine - x * sine

    def compute_polar_coordinates(self, frame: Frame) -> tuple[Array, Array]:
        """Return the unit radius and the angle, from 0 to tau, of every pixel in frame."""
        return cv2.cartToPolar(*self.compute_coordinates(frame))

    def compute_spiral_phase(self, frame: Frame, turn_count: float) -> Array:
        """Return each pixel's position, from 0 to 1, across the coil of a spiral with turn_count turns in frame."""
        radius, angle = self.compute_polar_coordinates(frame)
        phase = radius * turn_count - angle / tau + 0.035 * self.sample_texture(frame.size * 0.3)
        fraction: Array = phase - np.floor(phase)
        return fraction

    def add_browning(self, strength: float, scale: float, threshold: float = 0.3) -> None:
        """Darken patches of about scale pixels by strength; a higher threshold leaves fewer patches."""
        noise = self.sample_texture(scale, "fractal")
        self.tone -= strength * apply_smoothstep(noise, threshold - 0.6, threshold + 1.0)

    def add_grooves(self, outlines: Outlines, sigma: float, depth: float, tone: float = 0.0) -> None:
        """Press outlines into the relief by depth pixels (raise them if negative) and add tone inside them."""
        grooves = self.rasterize_mask(outlines)
        self.height -= blur_field(grooves, sigma) * depth
        self.line_tone += grooves * tone

    def add_pores(self, scale: float = 6.0, strength: float = 0.17) -> None:
        """Add the air pockets of a crumb: dark holes of about scale pixels with a lit lower lip."""
        noise = self.sample_texture(scale, stretch=1.4) + 0.3 * self.sample_texture(scale * 4)
        pores = apply_smoothstep(noise, 1.2, 1.7)
        self.line_tone += (shift_field(pores, dx=2, dy=3) * 0.6 - pores) * strength

    def blend_color(self, color: Array, alpha: Array) -> None:
        """Composite color, one unit RGB triple or an 8-bit image of the layer's shape, weighted by alpha."""
        view, region = self.canvas.clip_region(self.left, self.top, alpha.shape)
        if view.size == 0:
            return
        if color.ndim == 1:
            row = np.tile((color * 255).astype(np.uint8), (1, view.shape[1], 1))
            blend_pixels(view, row.repeat(view.shape[0], axis=0), alpha[region])
        else:
            blend_pixels(view, color[region], alpha[region])

    def multiply_color(self, color: Array, alpha: Array) -> None:
        """Tint the painted pixels with the unit RGB triple color like a transparent wash, weighted by alpha."""
        view, region = self.canvas.clip_region(self.left, self.top, alpha.shape)
        if view.size:
            blend_pixels(view, cv2.transform(view, np.diag(color)), alpha[region])

    def create_sublayer(self, mask: Array, bevel: float | None = None, depth: float = 1.0) -> "Layer":
        """Return a layer in the same bounding box whose shape is the field mask."""
        return inflate_mask(self.canvas, self.left, self.top, np.asarray(mask, np.float32), bevel, depth)


def create_layer(
    canvas: Canvas,
    outlines: Outlines,
    bevel: float | None = None,
    depth: float = 1.0,
    holes: Outlines | None = None,
    merge_radius: float = 0.0,
) -> Layer:
    """Rasterize outlines minus holes, with corners rounded by merge_radius pixels.

    The edge is rounded over bevel pixels: None gives a full dome and 0 a flat shape. depth scales the relief, and a
    negative depth makes it concave.
    """
    points = np.vstack(outlines or [np.zeros(2)]) if isinstance(outlines, list) else outlines
    limits = (WIDTH + CLIP_MARGIN, HEIGHT + CLIP_MARGIN)
    padding = PADDING + int(merge_radius)
    left, top = (int(value) - padding for value in points.min(axis=0).clip(-CLIP_MARGIN, limits))
    right, bottom = (int(value) + padding + 1 for value in points.max(axis=0).clip(-CLIP_MARGIN, limits))
    shape = (bottom - top, right - left)
    mask = rasterize_outlines(outlines, left, top, shape)
    if holes is not None:
        mask *= 1 - rasterize_outlines(holes, left, top, shape)
    if merge_radius:
        mask = apply_smoothstep(blur_field(mask, merge_radius), 0.42, 0.5)
    return inflate_mask(canvas, left, top, roughen_edge(canvas, mask), bevel, depth)


def roughen_edge(canvas: Canvas, mask: Array) -> Array:
    mask = blur_field(mask, sigma=0.85)
    noise = canvas.slice_texture(mask.shape, scale=5, name="smooth")
    return apply_smoothstep(mask + mask * (1 - mask) * 0.3 * noise, 0.22, 0.86)


def inflate_mask(canvas: Canvas, left: int, top: int, mask: Array, bevel: float | None, depth: float) -> Layer:
    """Return a layer whose height rises from the edge of mask along a quarter circle of radius bevel."""
    distance, height, tone, line_tone = np.zeros((4, *mask.shape), np.float32)
    if bevel != 0:
        distance = cv2.distanceTransform((mask > 0.5).view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5)
        radius = float(bevel or np.clip(distance.max(), 1, HEIGHT))
        inset = np.minimum(distance, radius)
        height = blur_field(np.sqrt(inset * (2 * radius - inset)) * float(depth), sigma=max(1.0, radius * 0.15))
    return Layer(canvas, left, top, mask, distance, height, tone, line_tone)
