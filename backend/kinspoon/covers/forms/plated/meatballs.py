"""Savory balls in a pan of sauce, or on a plate with a dip."""

from math import tau

import numpy as np

from kinspoon.covers.forms.plated.meats import draw_lacquer, draw_spooned_sauce, get_seared_color
from kinspoon.covers.forms.plated.plating import (
    draw_dip_bowl,
    draw_finishing_garnish,
    draw_pan_sauce,
    list_pan_layouts,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_ring_points
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (count, unit radius) of each ring of balls, from the outside.
BALL_RINGS = ((9, 0.7), (3, 0.26))
BALL_RADIUS = 0.24


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_pan_layouts(draw_meatballs) if plan.variant == "in_sauce" else list_plate_layouts(draw_meatballs)


def draw_meatballs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, colors = canvas.rng, plan.colors
    dip = colors.sauce if plan.variant == "dry" else None
    if plan.variant == "in_sauce":
        draw_pan_sauce(canvas, frame, colors.sauce or get_seared_color(colors.base), plan.pieces)
    else:
        if colors.sauce and plan.variant == "boiled_dumplings":
            draw_sauce_pool(canvas, frame.create_child(scale=0.92), colors.sauce)
        scatter_pieces(
            canvas, frame.map_points(create_arc(0.95)), (*plan.pieces, *list_vegetable_sides(plan)), coverage=0.5
        )
    rings = [create_ring_points(count, radius, start=rng.uniform(0, tau)) for count, radius in BALL_RINGS]
    for x, y in sort_back_to_front(frame.map_points(rng.normal(rings[0] if dip else np.vstack(rings), 0.018))):
        draw_meatball(canvas, Frame(x, y - 8, frame.size * BALL_RADIUS * rng.uniform(0.92, 1.02)), plan)
    if dip:
        draw_dip_bowl(canvas, frame.create_child(v=-0.06, scale=0.4), dip)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.25), plan)


def draw_meatball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    layer = create_layer(canvas, frame.map_points(create_blob(canvas.rng, jitter=0.02, harmonic_count=26, falloff=0.6)))
    if plan.variant == "boiled_dumplings":
        draw_layer(layer, colors.base.replace_finish(gloss=0.4, bump_slope=0.1, bump_scale=14), tone=0.1, shadow=16)
        return
    layer.add_browning(strength=0.22, scale=20)
    layer.add_pores(scale=5)
    draw_layer(
        layer,
        get_seared_color(colors.base).replace_finish(gloss=0.5, bump_slope=0.24, bump_scale=11),
        tone=0.1,
        shadow=15,
        ink=0.8,
    )
    if plan.variant == "glazed":
        draw_lacquer(layer, colors.glaze or colors.sauce)
    elif plan.variant == "in_sauce" and colors.sauce:
        draw_spooned_sauce(layer, frame.create_child(canvas.rng.normal(0, 0.2), v=-0.3, scale=0.44), colors.sauce)
