"""Puffed rings or filled rounds: doughnuts and bagels."""

from dataclasses import replace

import numpy as np

from kinspoon.covers.forms.baked.arrangements import list_overhead_batch_layouts
from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge, sweep_outline
from kinspoon.covers.painting.toppings import draw_dusting
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

HOLE_RADIUS = 0.27
# (u, v, number of doughnuts below it) of each doughnut, from back to front.
PILE_POSITIONS = ((0.5, -0.3, 0), (-0.48, -0.2, 0), (0.02, -0.25, 1), (0.04, 0.56, 0))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    pile = Layout(
        draw_doughnut_pile, Vessel.PLATE, radius=530, y_scale=0.56, center_y=560, food_height=430, food_top_width=0.6
    )
    return [pile, *list_overhead_batch_layouts(draw_doughnut)[::2]]


def draw_doughnut_pile(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, level in PILE_POSITIONS:
        doughnut = frame.create_child(u, v, scale=0.52).shift_origin(0, -frame.size * (0.16 + 0.3 * level))
        draw_doughnut(canvas, replace(doughnut, y_scale=0.68), plan)


def draw_doughnut(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, colors = canvas.rng, plan.colors
    outline = frame.map_points(create_blob(rng, jitter=0.012))
    thickness = compute_visible_thickness(frame, frame.size * 0.42)
    hole = [] if plan.variant == "filled" else [frame.map_points(create_blob(rng) * HOLE_RADIUS * (1, frame.y_scale))]
    layer = create_layer(canvas, sweep_outline(outline, dx=0, dy=thickness), depth=0.8, holes=hole)
    if thickness and hole:
        draw_marks(canvas, scale_outline(hole[0], 1.2), apply_browning(colors.base, weight=1), tone=0.16, opacity=1.1)
    equator = compute_drop(layer, compute_front_edge(outline)) - thickness * 0.2
    layer.tone += 0.26 * apply_smoothstep(np.abs(equator), 20, 4)
    fried = apply_browning(apply_browning(colors.base, weight=1), weight=0.25, browning=DEEP_BROWNING).replace_finish(
        gloss=0.5 if plan.variant == "bagel" else 0
    )
    draw_layer(layer, fried, tone=0.08, shadow=14)
    embed_pieces(layer, plan.pieces, coverage=0.05, scale=0.7)
    icing = colors.frosting or colors.glaze
    if icing and plan.variant != "bagel":
        coat = frame.map_points(create_blob(rng, jitter=0.03, harmonic_count=11, falloff=0.1) * 0.88)
        glaze = create_layer(canvas, coat, depth=0.6, holes=[scale_outline(edge, 1.3) for edge in hole])
        draw_layer(glaze, icing.replace_finish(gloss=0.9), tone=0.07, shadow=3, ink=0.3, brush=0.02)
    elif colors.dusting or plan.variant == "sugared":
        draw_dusting(
            layer,
            colors.dusting or colors.base.mix_with(IVORY, 0.8),
            density=0.5 * apply_smoothstep(layer.distance, -10, 40),
        )
    if plan.variant == "filled" and colors.filling:
        draw_shape(
            canvas,
            frame.reset_angle().create_child(u=0.3, v=0.72, scale=0.2).map_points(create_blob(rng, jitter=0.08)),
            colors.filling,
            shadow=4,
            gloss=1.2,
        )
    for piece in plan.garnish[:2]:
        count = 70 if is_particle(piece) and get_piece_radius(piece) < 15 else 9
        centers = frame.map_points(create_arc(rng.uniform(0.44, 0.78, count), count=count))
        draw_pieces_at(canvas, centers, piece, scale=min(1, 22 / get_piece_radius(piece)))
