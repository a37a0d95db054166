"""Filled cylinders: a fat wrap cut open, thin crisp rolls, or a row baked under sauce."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.forms.assembled.accompaniments import draw_citrus_side, draw_dip_bowl, get_dip_color
from kinspoon.covers.forms.assembled.doughs import draw_blistered_dough
from kinspoon.covers.forms.assembled.fillings import draw_filling, limit_piece_sizes
from kinspoon.covers.forms.assembled.layouts import create_overhead_layouts, create_platter_layouts
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_ribbon,
    create_stroke,
    create_superellipse,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_coating, draw_melted_cheese
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

# Unit position of the cut face and the direction of the body of each half, from back to front.
HALF_POSES = ((-0.56, -0.05, -0.62), (0.06, 0.38, -0.55))
ROLL_CENTERS = ((-0.42, -0.56), (-0.3, -0.2), (-0.18, 0.16), (-0.06, 0.52), (-0.28, -0.4), (-0.1, 0.0))
BAKED_ROLL_SPACING = 0.47
BAKING_DISH_ASPECT = 1.25


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "baked_in_sauce":
        dish = Layout(draw_baked_rolls, Vessel.BAKING_DISH, radius=375, aspect=BAKING_DISH_ASPECT)
        return [dish, replace(dish, y_scale=0.75, center_y=420)]
    if plan.variant == "crisp_rolls":
        return create_overhead_layouts(draw_crisp_rolls)
    return create_platter_layouts(draw_cut_wrap)


def draw_wrap_half(canvas: Canvas, face: Frame, plan: CoverPlan) -> None:
    """Draw a half whose cut is the unit disc of face and whose body extends along u."""
    wrapper, opening = plan.colors.crust or IVORY, create_blob(canvas.rng, jitter=0.015) * (0.92, 1)
    body = create_layer(canvas, face.map_points(compute_hull(opening, opening * 0.88 + (1.65, 0))), depth=0.7)
    seam = create_stroke([(0.6, -0.85), (1.3, -0.1), (2.1, 0.6)], half_width=0.025)
    body.add_grooves(face.map_points(seam), sigma=4, depth=14, tone=-0.15)
    draw_blistered_dough(body, wrapper, char=0.75, shadow=18)
    draw_shape(canvas, face.map_points(opening), wrapper, bevel=8, tone=0.2)
    interior = face.map_points(opening * 0.89)
    with canvas.clip_painting(interior):
        draw_filling(canvas, scale_outline(interior, 1.05), plan.colors.base, plan.pieces, max_radius=44)
        scatter_pieces(canvas, interior, limit_piece_sizes(plan.garnish, max_radius=30), coverage=0.08)
    fold = create_ribbon(create_arc(np.linspace(0.92, 0.62, 40), 0.5, 3.6, count=40) * (0.92, 1), half_width=0.04)
    draw_shape(canvas, face.map_points(fold), wrapper, tone=0.16, shadow=3, ink=0.3)


def draw_cut_wrap(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, angle in HALF_POSES:
        draw_wrap_half(canvas, frame.create_child(u, v, 0.43, angle).shift_origin(0, -50).reset_y_scale(), plan)
    draw_citrus_side(canvas, frame.create_child(-0.55, 0.72), plan)


def draw_crisp_rolls(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    dip, wrapper = get_dip_color(plan), plan.colors.crust or GOLDEN_BROWNING
    pile = frame.create_child(u=0 if dip else 0.22)
    for u, v in ROLL_CENTERS:
        roll = pile.create_child(u, v, scale=0.18, angle=canvas.rng.normal(-0.35, 0.1))
        layer = create_layer(canvas, jitter_outline(canvas.rng, roll.map_points(create_superellipse(5, 3.4)), 1.5))
        layer.add_pores(scale=6)
        draw_blistered_dough(layer, wrapper, char=0.45)
        end = roll.map_points(create_arc() * (0.5, 0.82) - (2.9, 0))
        draw_filling(canvas, end, plan.colors.base, plan.pieces, max_radius=15)
    draw_garnish(canvas, pile.create_child(u=-0.2, scale=0.55), plan.garnish)
    if dip:
        draw_dip_bowl(canvas, frame.create_child(0.68, 0.42, scale=0.38), dip)


def draw_baked_rolls(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    sauce = (colors.sauce or colors.base).replace_finish(gloss=0.7, bump_slope=0.15, bump_scale=15)
    draw_shape(canvas, frame.map_points(create_superellipse(9, BAKING_DISH_ASPECT)), sauce, bevel=12, depth=-0.5)
    for u in np.arange(-2, 3) * BAKED_ROLL_SPACING:
        outline = frame.map_points(create_superellipse(4) * (0.23, 0.88) + (u, canvas.rng.normal(0, 0.02)))
        roll = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=2), depth=0.8)
        draw_coating(draw_blistered_dough(roll, colors.crust or IVORY, char=0.5), sauce, amount=0.2)
    stripe = jitter_outline(canvas.rng, frame.map_points(create_superellipse(4) * (1.16, 0.36)), amplitude=11)
    ladled = create_layer(canvas, stripe, bevel=14, depth=0.6)
    ladled.height += np.abs(np.cos(ladled.compute_coordinates(frame)[0] * pi / BAKED_ROLL_SPACING)) * 26
    draw_layer(ladled, sauce, tone=0.06, shadow=4, ink=0.3)
    if colors.cheese:
        draw_melted_cheese(canvas, scale_outline(stripe, 0.92), colors.cheese, coverage=0.66)
    for u in (-0.55, 0.55):
        draw_garnish(canvas, frame.create_child(u, scale=0.48), plan.garnish)
