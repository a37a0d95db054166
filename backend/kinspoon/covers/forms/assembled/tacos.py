"""Folded shells with their filling showing, lettuce cups, or quesadilla wedges."""

from math import tau

import numpy as np

from kinspoon.covers.forms.assembled.accompaniments import draw_citrus_side
from kinspoon.covers.forms.assembled.doughs import draw_blistered_dough
from kinspoon.covers.forms.assembled.filled_wedges import draw_filled_wedges
from kinspoon.covers.forms.assembled.fillings import draw_filling, find_body_piece, limit_piece_sizes, roast_piece
from kinspoon.covers.forms.assembled.layouts import create_platter_layouts
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_blob,
    create_ribbon,
    jitter_outline,
    resample_path,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, FOLIAGE, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan

# Unit position, scale and tilt of each taco, from back to front.
TACO_POSES = ((-0.36, -0.1, 0.58, -0.2), (0.44, 0.08, 0.58, -0.07), (-0.1, 0.7, 0.7, -0.1))
# Height of the front of the shell relative to that of a hard taco; a soft one slumps and shows more filling.
FRONT_HEIGHTS = {"hard": 0.92, "soft": 0.74, "pita": 0.88}
LETTUCE_CUP_CENTERS = ((0, -0.52), (-0.52, 0.32), (0.52, 0.36))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "lettuce_cup":
        return [Layout(draw_lettuce_cups, Vessel.PLATE, radius=465), Layout(draw_lettuce_cups, Vessel.ROUND_BOARD)]
    return create_platter_layouts(draw_quesadillas if plan.variant == "quesadilla" else draw_tacos)


def draw_shell(canvas: Canvas, frame: Frame, outline: Array, plan: CoverPlan, shadow: float) -> None:
    shell = plan.colors.crust or IVORY
    outline = jitter_outline(canvas.rng, frame.map_points(outline), amplitude=1.4, harmonic_count=30)
    thickness = 13 if plan.variant == "pita" else 6
    draw_shape(canvas, outline - thickness, shell, bevel=4, tone=0.22, shadow=shadow)
    layer = create_layer(canvas, outline, bevel=40, depth=0.3)
    layer.tone -= 0.22 * apply_smoothstep(layer.compute_coordinates(frame)[1], -0.3, 0.1)
    if plan.variant == "hard":
        layer.add_pores(scale=4, strength=0.3)
    draw_blistered_dough(layer, shell, char=0.3 if plan.variant == "hard" else 0.8, shadow=0)


def draw_taco_filling(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    spine = resample_path(get_outline("taco_spine"), count=60)
    pieces = plan.pieces or (plan.create_body_piece(PieceShape.CRUMBLE),)
    main = find_body_piece(plan) or pieces[0]
    draw_shape(canvas, frame.map_points(np.vstack([spine * 1.1, [(0.6, -0.1)]])), main.color, bevel=10, tone=-0.25)
    cooked = main if main.shape is PieceShape.SHRIMP else roast_piece(main)
    band = frame.map_points(create_ribbon(spine * 0.92, half_width=0.17, profile=UNIFORM_PROFILE))
    scatter_pieces(canvas, band, limit_piece_sizes([cooked], max_radius=62), coverage=1.9, scale=1.15)
    crest = frame.map_points(create_ribbon(spine[12:] * 1.1, half_width=0.1, profile=UNIFORM_PROFILE))
    toppings = limit_piece_sizes([piece for piece in pieces if piece is not main], max_radius=42)
    scatter_pieces(canvas, crest, toppings, coverage=min(1.2, 0.4 * len(toppings)))
    if sauce := plan.colors.cream or plan.colors.sauce:
        zigzag = spine[10:] * (1 + 0.07 * np.sin(np.linspace(0, tau * 5, 50)))[:, None]
        draw_shape(canvas, create_ribbon(frame.map_points(zigzag), half_width=7), sauce, shadow=2, ink=0.2)
    scatter_pieces(canvas, crest, limit_piece_sizes(plan.garnish, max_radius=32), coverage=0.22)


def draw_tacos(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, scale, angle in TACO_POSES:
        taco = frame.create_child(u, v, scale, angle).reset_y_scale()
        draw_shell(canvas, taco, get_outline("taco_back"), plan, shadow=20)
        draw_taco_filling(canvas, taco, plan)
        draw_shell(canvas, taco, get_outline("taco_front") * (1, FRONT_HEIGHTS[plan.variant]), plan, shadow=4)
    draw_citrus_side(canvas, frame.create_child(0.8, 0.52), plan)


def draw_lettuce_cups(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    leaf = plan.create_body_piece(PieceShape.RUFFLED_LEAF).model_copy(update={"color": plan.colors.crust or FOLIAGE})
    pieces = [piece for piece in plan.pieces if piece.color != leaf.color]
    binder = plan.colors.base.mix_with(plan.colors.sauce or DEEP_BROWNING, 0.4)
    for u, v in LETTUCE_CUP_CENTERS:
        cup = frame.create_child(u, v, scale=0.64, angle=canvas.rng.uniform(0, tau))
        draw_piece(canvas, cup, leaf)
        draw_filling(canvas, cup.map_points(create_blob(canvas.rng) * 0.5), binder, pieces, max_radius=38)
        draw_garnish(canvas, cup.create_child(scale=0.45), plan.garnish)


def draw_quesadillas(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_filled_wedges(canvas, frame, plan, plan.colors.crust or IVORY)
    draw_citrus_side(canvas, frame.create_child(0.76, 0.55), plan)
