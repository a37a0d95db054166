"""Beds of rice and other grains."""

from dataclasses import dataclass

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, shift_field
from kinspoon.covers.painting.geometry import Array, Frame, create_dabs
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.plan import Piece

CLUMP_SIZE = 110
GRAIN_PASS_TONES = (0.0, 0.08, 0.16, 0.24)


@dataclass(frozen=True)
class GrainStyle:
    """Lengths are in pixels. spacing separates the grains of one pass."""

    radius: float
    aspect: float
    spacing: float


LONG_GRAIN = GrainStyle(radius=5.4, aspect=3.3, spacing=33)
SHORT_GRAIN = GrainStyle(radius=7, aspect=2.1, spacing=36)
ROUND_GRAIN = GrainStyle(radius=7.5, aspect=1.1, spacing=24)


def get_grain_style(piece: Piece) -> GrainStyle:
    return LONG_GRAIN if piece.shape is PieceShape.GRAIN else ROUND_GRAIN


def sample_grain_centers(bed: Layer, spacing: float, min_distance: float) -> Array:
    """Return the points of a jittered grid that lie at least min_distance pixels inside bed."""
    rng, shape = bed.canvas.rng, bed.mask.shape
    grid = np.mgrid[0 : shape[0] : int(spacing), 0 : shape[1] : int(spacing)].reshape(2, -1).T
    cells = (grid + rng.uniform(-0.5, 0.5, 2) * spacing + rng.normal(0, spacing / 5, grid.shape)).astype(int)
    rows, columns = cells.clip(0, np.array(shape) - 1).T
    centers: Array = np.column_stack([columns + bed.left, rows + bed.top])[bed.distance[rows, columns] > min_distance]
    return centers


def draw_grain_bed(canvas: Canvas, region: Array, color_ramp: ColorRamp, style: GrainStyle = LONG_GRAIN) -> Layer:
    """Fill region with a domed bed of grains that darkens towards the lower right."""
    color_ramp = color_ramp.replace_finish(gloss=0)
    bed = draw_shape(canvas, region, color_ramp, depth=0.5, tone=-0.1, shadow=14, ink=0)
    (x, y), (width, height) = region.mean(axis=0), np.ptp(region, axis=0)
    light = Frame(x - width * 0.15, y - height * 0.12, width / 2, y_scale=height / width)
    clumps = bed.sample_texture(CLUMP_SIZE)
    for pass_index, tone in enumerate(GRAIN_PASS_TONES):
        centers = sample_grain_centers(bed, style.spacing, min_distance=pass_index * 3)
        grains = create_dabs(canvas.rng, centers, style.radius, style.aspect, jitter=0.03, size_variation=0.08)
        layer = create_layer(canvas, grains, bevel=4, depth=0.7)
        layer.tone -= 0.26 * apply_smoothstep(layer.compute_polar_coordinates(light)[0], 0.5, 1.35)
        cast_shadow(layer, length=2, strength=0.3)
        draw_layer(layer, color_ramp, tone=tone, ink=0.3)
    draw_occlusion(bed, apply_smoothstep(shift_field(clumps, 14, 18) - clumps, 0.2, 1.2) * 0.3)
    return bed
