"""The table, the wall behind it and the cloth."""

from dataclasses import dataclass
from enum import StrEnum, auto
from math import pi

import cv2
import numpy as np

from kinspoon.covers.color_ramps import MID_TONE, ColorRamp, build_lookup_table
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas, blend_pixels
from kinspoon.covers.painting.fields import apply_lookup_table, apply_smoothstep, convert_to_bytes
from kinspoon.covers.painting.geometry import Array, Frame, create_periodic_noise, create_superellipse, jitter_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import PAPER
from kinspoon.covers.painting.shading import map_tone_to_color
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.setting.palette import Background


class ClothPattern(StrEnum):
    GINGHAM = auto()
    PLAID = auto()
    STRIPES = auto()
    DOTS = auto()
    HEMMED = auto()


@dataclass(frozen=True)
class Cloth:
    frame: Frame
    pattern: ClothPattern
    color: ColorRamp


def create_brushed_pixels(canvas: Canvas, color_ramp: ColorRamp, angle: float) -> Array:
    """Return a canvas-sized image of broad strokes along angle, computed at half resolution."""
    shape = (HEIGHT // 2, WIDTH // 2)
    tone = MID_TONE + 0.022 * canvas.sample_texture(shape, 22, "brush", angle, stretch=1.5)
    tone += 0.012 * canvas.sample_texture(shape, 11, "brush", angle, stretch=2)
    tone += 0.014 * canvas.sample_texture(shape, 85, "fractal")
    pixels = apply_lookup_table(build_lookup_table(color_ramp.stops), [convert_to_bytes(tone)] * 3)
    return cv2.resize(pixels, (WIDTH, HEIGHT))


def draw_background(canvas: Canvas, background: Background, horizon_y: int) -> None:
    """Paint the table, and the wall above the row horizon_y unless that is 0."""
    canvas.pixels = create_brushed_pixels(canvas, background.table, angle=0 if horizon_y else -0.45)
    if horizon_y:
        wall = create_brushed_pixels(canvas, background.wall, angle=pi / 2)
        edge = horizon_y + create_periodic_noise(canvas.rng, WIDTH, harmonic_count=12).astype(np.float32)
        blend_pixels(canvas.pixels, wall, (edge - np.arange(HEIGHT, dtype=np.float32)[:, None]).clip(0, 1))


def compute_dye_density(pattern: ClothPattern, x: Array, y: Array, half_width: float) -> Array:
    """Return the dye coverage, from 0 to 1, at the cloth coordinates x and y in pixels from its center."""
    match pattern:
        case ClothPattern.GINGHAM:
            warp, weft = (apply_smoothstep(np.sin(axis / 11.5), -0.05, 0.15) for axis in (x, y))
            return cv2.addWeighted(warp, 0.46, weft, 0.46, 0)
        case ClothPattern.PLAID:
            warp, weft = (apply_smoothstep(np.cos(axis / 21) + 0.55 * np.cos(axis / 3), 0.95, 1.15) for axis in (x, y))
            return cv2.addWeighted(warp, 0.7, weft, 0.7, 0)
        case ClothPattern.STRIPES:
            return apply_smoothstep(np.cos(x / 13) + 0.7 * np.cos(x * 4 / 13), 0.45, 0.7) * 0.8
        case ClothPattern.DOTS:
            return apply_smoothstep(np.cos(x / 13) * np.cos(y / 13), 0.62, 0.7) * 0.85
        case ClothPattern.HEMMED:
            inset = half_width - np.maximum(np.abs(x), np.abs(y))
            offset = np.abs(inset - 80)
            return apply_smoothstep(np.minimum(offset - 12, np.abs(offset - 30)), 5, 3) * 0.7 + 0.12


def draw_cloth(canvas: Canvas, cloth: Cloth) -> None:
    frame = cloth.frame
    outline = jitter_outline(
        canvas.rng, frame.map_points(create_superellipse(exponent=30)), amplitude=5, harmonic_count=12
    )
    layer = create_layer(canvas, outline, bevel=0)
    cast_shadow(layer, length=7)
    folds = layer.sample_texture(75, angle=frame.angle + 0.5, stretch=5)
    tone = 0.6 - 0.13 * apply_smoothstep(folds, 0.5, 1.1) + 0.03 * folds
    layer.blend_color(map_tone_to_color(layer, tone, PAPER), layer.mask)
    x, y = (axis * frame.size + folds * 5 for axis in layer.compute_coordinates(frame))
    weave = 1 + 0.1 * layer.sample_texture(7, "fractal", frame.angle, stretch=6)
    density = compute_dye_density(cloth.pattern, x, y, frame.size) * weave
    layer.multiply_color(cloth.color.get_color(), np.minimum(density, 1) * layer.mask)
