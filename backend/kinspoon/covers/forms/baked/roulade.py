"""A rolled log with slices that show its cross-section."""

from dataclasses import replace
from math import atan2, pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_ribbon,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_dusting
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

SPIRAL_TURN_COUNT = 2.1
# Nuts alone are spread thinly and rolled up, whereas fruit fills the middle of a strudel.
NUT_SHAPES = (PieceShape.WALNUT, PieceShape.ALMOND)
# From the log's cut end to its far end, in units of its radius.
LOG_AXIS = np.array([-2.45, -1.05])
# (u, v) of each slice in units of the log's radius, from its cut end.
SLICE_CENTERS = ((0.72, 1.08), (-1.1, 1.42))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    board = Layout(
        draw_roulade,
        Vessel.BOARD,
        radius=385,
        aspect=1.3,
        y_scale=0.66,
        center_y=505,
        food_height=410,
        food_top_width=0.5,
        food_top_offset=-220,
        angle_range=(0.15, 0.25),
    )
    return [board, replace(board, vessel=Vessel.PLATE, radius=450, aspect=1.25, y_scale=0.7)]


def get_outer_color(plan: CoverPlan) -> ColorRamp:
    colors = plan.colors
    if plan.variant == "strudel":
        return colors.base
    return colors.frosting or colors.glaze or apply_browning(colors.base, weight=0.6)


def draw_roulade(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    side = 1 if frame.angle > 0 else -1
    end = Frame(frame.x + side * 160, frame.y - 45, size=172, y_scale=0.8 if plan.variant == "strudel" else 0.98)
    draw_log(canvas, end, LOG_AXIS * (side, 1) * end.size, plan)
    draw_cross_section(canvas, end, plan)
    for u, v in SLICE_CENTERS:
        face = replace(
            end.reset_y_scale().create_child(u * side, v, angle=canvas.rng.uniform(0, tau)), y_scale=0.66
        ).shift_origin(0, -40)
        draw_side_wall(canvas, face.map_points(create_arc()), height=46, color_ramp=get_outer_color(plan), tone=-0.04)
        draw_cross_section(canvas, face, plan)


def draw_log(canvas: Canvas, end: Frame, axis: Array, plan: CoverPlan) -> None:
    """Draw the cylinder that extends from the unit circle of end by the pixel vector axis."""
    circle, angle = end.map_points(create_arc()), atan2(axis[1], axis[0])
    outline = jitter_outline(canvas.rng, compute_hull(circle, scale_outline(circle, 0.94) + axis), amplitude=2)
    layer = create_layer(canvas, outline, depth=0.75)
    if plan.variant == "bark":
        furrows = layer.sample_texture(13, angle=angle, stretch=12)
        layer.height += furrows * 3
        layer.line_tone += furrows * 0.05
    elif plan.variant == "strudel":
        middle = -pi / 2 + np.sign(axis[0]) * 0.75
        vent = create_ribbon(end.map_points(create_arc(0.8, middle - 0.75, middle + 0.75, count=20)), half_width=11)
        layer.add_grooves(
            [vent + axis * fraction + (0, 20) for fraction in np.linspace(0.2, 0.85, 5)], sigma=4, depth=14, tone=-0.25
        )
        layer.add_browning(strength=0.14, scale=50)
    draw_layer(layer, get_outer_color(plan), tone=0.08, shadow=20, angle=angle, gloss=0.1)
    if plan.variant == "nut_coated":
        scatter_pieces(canvas, scale_outline(outline, 0.94), plan.garnish or plan.pieces, coverage=0.75, scale=0.65)
    if plan.colors.dusting:
        crest = layer.rasterize_mask(scale_outline(outline, 0.9) - (0, end.size * 0.6), sigma=30)
        draw_dusting(layer, plan.colors.dusting, density=crest * 0.6)
    garnish = [piece for piece in plan.garnish if plan.variant != "strudel" or is_particle(piece)]
    for fraction in (0.4, 0.8):
        dx, dy = axis * fraction
        draw_garnish(canvas, end.shift_origin(dx, dy).create_child(v=-0.6, scale=0.4), garnish)


def draw_cross_section(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    face = create_layer(canvas, frame.map_points(create_blob(canvas.rng, jitter=0.012)), bevel=6, depth=0.6)
    face.add_pores()
    draw_layer(face, colors.base, tone=0.12, gloss=0)
    draw_wash(face, get_outer_color(plan), apply_smoothstep(face.distance, 13, 9), tone=0.5)
    has_fruit_core = plan.variant == "strudel" and any(piece.shape not in NUT_SHAPES for piece in plan.pieces)
    spiral = apply_smoothstep(np.abs(face.compute_spiral_phase(frame, SPIRAL_TURN_COUNT) - 0.5), 0.21, 0.18)
    mask = (
        apply_smoothstep(face.distance, 26, 28) if has_fruit_core else spiral * apply_smoothstep(face.distance, 17, 20)
    )
    filling = face.create_sublayer(mask, bevel=7, depth=0.6)
    draw_layer(
        filling,
        colors.filling or colors.frosting or apply_browning(colors.base, weight=1, browning=DEEP_BROWNING),
        tone=0.06,
        ink=0.25,
    )
    embed_pieces(filling, plan.pieces, coverage=0.6 if has_fruit_core else 0.2, scale=1 if has_fruit_core else 0.6)
