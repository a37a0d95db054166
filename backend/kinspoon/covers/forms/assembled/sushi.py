"""Cut rolls or nigiri on a board or a plate."""

from dataclasses import replace
from math import tau

import numpy as np

from kinspoon.covers.forms.assembled.accompaniments import draw_dip_bowl, get_dip_color
from kinspoon.covers.forms.assembled.layouts import create_platter_layouts
from kinspoon.covers.forms.bowls.grains import GrainStyle, draw_grain_bed
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_ring_points, create_superellipse
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.plan import CoverPlan

ROLL_CENTERS = ((-0.5, -0.42), (0.04, -0.5), (0.58, -0.36), (-0.72, 0.24), (-0.16, 0.16), (-0.32, 0.84))
NIGIRI_CENTERS = ((-0.36, -0.5), (0.48, -0.36), (-0.52, 0.14), (-0.26, 0.74))
# The spot that holds the dip, or one more piece if the recipe has no dip.
DIP_CENTER = (0.48, 0.46)
ROLL_HEIGHT = 105
SUSHI_RICE = GrainStyle(radius=4.6, aspect=2.1, spacing=22)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return create_platter_layouts(draw_sushi)


def draw_roll(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    top = replace(frame.shift_origin(0, -ROLL_HEIGHT).create_child(scale=0.28), y_scale=0.78)
    wrapper = (plan.colors.crust or plan.colors.base).replace_finish(gloss=0.4, bump_slope=0.2, bump_scale=7)
    draw_side_wall(canvas, top.map_points(create_blob(canvas.rng, jitter=0.012)), ROLL_HEIGHT, wrapper, tone=0.04)
    draw_grain_bed(canvas, top.map_points(create_arc(0.87)), plan.colors.base, SUSHI_RICE)
    fillings = plan.pieces[:3]
    centers = create_ring_points(len(fillings), radius=0.22 * (len(fillings) > 1), start=canvas.rng.uniform(0, tau))
    for piece, (u, v) in zip(fillings[::-1], centers, strict=True):
        core = top.create_child(u, v, scale=0.2 + 0.12 * piece.share, angle=canvas.rng.random())
        draw_shape(canvas, core.map_points(create_superellipse(3.5)), piece.color, bevel=7, shadow=2, gloss=0.6)


def draw_nigiri(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rice = frame.shift_origin(0, -30).create_child(scale=0.36, angle=-0.2).reset_y_scale()
    draw_grain_bed(canvas, rice.map_points(create_superellipse(3) * (1, 0.45)), plan.colors.base, SUSHI_RICE)
    for topping in plan.pieces[:1]:
        outline = create_superellipse(3.5) * (1.18, 0.4)
        outline[:, 1] += 0.2 * outline[:, 0] ** 2 - 0.42
        layer = create_layer(canvas, rice.map_points(outline), bevel=22, depth=0.7)
        u, v = layer.compute_coordinates(rice)
        layer.line_tone += 0.26 * apply_smoothstep(np.sin((u + np.abs(v + 0.4) * 0.8) * 20), 0.7, 1)
        draw_layer(layer, topping.color, shadow=7, gloss=0.8)


def draw_sushi(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    dip = get_dip_color(plan)
    draw_item, centers = (draw_nigiri, NIGIRI_CENTERS) if plan.variant == "nigiri" else (draw_roll, ROLL_CENTERS)
    for u, v in centers if dip else (*centers, DIP_CENTER):
        draw_item(canvas, frame.create_child(u, v), plan)
    if dip:
        draw_dip_bowl(canvas, frame.create_child(*DIP_CENTER, scale=0.34), dip)
