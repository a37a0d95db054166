"""The pastry and filling that open and covered pies share."""

from collections.abc import Sequence
from math import tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    create_arc,
    create_periodic_noise,
    create_stroke,
    rotate_points,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

CRIMP_COUNT = 26
FILLING_RADIUS = 0.88
# The crust overhangs the opening of its dish by this factor.
CRUST_OVERHANG = 1.06


def get_pastry_color(plan: CoverPlan) -> ColorRamp:
    return plan.colors.crust or apply_browning(plan.colors.base, weight=1)


def draw_crimped_rim(canvas: Canvas, frame: Frame, pastry: ColorRamp, crimp_count: int = CRIMP_COUNT) -> None:
    point_count = 600
    wave = np.cos(
        np.linspace(0, tau * crimp_count, point_count)
        + 0.5 * create_periodic_noise(canvas.rng, point_count, harmonic_count=9)
    )
    outer = frame.map_points(create_arc(1 + 0.024 * wave, count=point_count))
    inner = frame.map_points(create_arc(0.84 + 0.018 * wave, count=point_count))
    thickness = compute_visible_thickness(frame, frame.size * 0.05)
    layer = create_layer(canvas, sweep_outline(outer, dx=0, dy=thickness), depth=0.75, holes=inner)
    dent = create_stroke([(0.9, 0), (1.04, 0)], half_width=0.022)
    dents = [rotate_points(dent, (index + 0.5) * tau / crimp_count) for index in range(crimp_count)]
    layer.add_grooves(frame.map_outlines(dents), sigma=frame.size * 0.017, depth=frame.size * 0.04)
    layer.tone -= apply_smoothstep(layer.height, 14, 24) * 0.15
    layer.add_browning(strength=0.16, scale=50)
    draw_layer(layer, pastry, tone=0.16, shadow=7)


def draw_chunky_filling(
    canvas: Canvas, outline: Array, color_ramp: ColorRamp, pieces: Sequence[Piece], y_scale: float
) -> Layer:
    """Fill the pixel outline with glossy juice or gravy and the pieces that were cooked in it."""
    juice = color_ramp.replace_finish(gloss=0.9, bump_slope=0.2, bump_scale=26)
    layer = draw_shape(canvas, outline, juice, bevel=16, depth=-0.5, tone=-0.04, ink=0.4)
    with canvas.clip_painting(outline):
        scatter_pieces(
            canvas, scale_outline(outline, 0.92), pieces, coverage=0.85, scale=0.9, y_scale=y_scale, sauce=juice
        )
    return layer
