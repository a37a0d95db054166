"""Eggs that show white and yolk: fried, baked in sauce, or halved and filled."""

from dataclasses import replace
from math import cos, pi, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_pan_sauce,
    list_pan_layouts,
    list_plate_layouts,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_dabs,
    create_ring_points,
    create_scalloped_circle,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape, draw_wash
from kinspoon.covers.painting.toppings import draw_dusting, draw_melted_cheese
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

HALF_CENTERS = ((-0.34, -0.68), (0.4, -0.66), (-0.68, -0.06), (0.02, -0.08), (0.7, -0.02), (-0.36, 0.54), (0.36, 0.56))
# Unit radius of each tier of piped yolk, from the bottom.
PIPED_TIER_SCALES = (0.58, 0.44, 0.25)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "halves":
        plate = Layout(draw_egg_halves, Vessel.PLATE, radius=545, y_scale=0.72, center_y=470)
        return [plate, replace(plate, vessel=Vessel.ROUND_BOARD, radius=490, y_scale=0.78)]
    if plan.variant == "baked" and plan.colors.sauce:
        return list_pan_layouts(draw_cracked_eggs)
    return [list_pan_layouts(draw_cracked_eggs)[0], *list_plate_layouts(draw_cracked_eggs)]


def get_yolk_color(plan: CoverPlan) -> ColorRamp:
    return plan.colors.filling or plan.colors.base.mix_with(GOLDEN_BROWNING, weight=0.8)


def draw_cracked_eggs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    sauce = colors.sauce if plan.variant == "baked" else None
    if sauce:
        draw_pan_sauce(canvas, frame, sauce, plan.pieces)
    else:
        scatter_pieces(
            canvas, frame.map_points(create_arc(0.82)), (*plan.pieces, *plan.sides), coverage=1, y_scale=frame.y_scale
        )
    if colors.cheese:
        draw_melted_cheese(canvas, frame.map_points(create_arc(0.85)), colors.cheese, coverage=0.3)
    count, radius, scale = (4, 0.54, 0.35) if sauce else (3, 0.48, 0.46)
    for u, v in create_ring_points(count, radius, start=canvas.rng.uniform(0, tau)):
        draw_cracked_egg(canvas, frame.create_child(u, v, scale), plan, margin_color=sauce or DEEP_BROWNING)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.2), plan)


def draw_cracked_egg(canvas: Canvas, frame: Frame, plan: CoverPlan, margin_color: ColorRamp) -> None:
    rng = canvas.rng
    white = create_layer(
        canvas, frame.map_points(create_blob(rng, jitter=0.06, harmonic_count=10)), bevel=20, depth=0.5
    )
    white.height += white.sample_texture(40) * 2
    draw_layer(white, plan.colors.base, tone=0.1, shadow=4, ink=0.2, brush=0.015)
    draw_wash(
        white,
        margin_color,
        apply_smoothstep(white.distance + 5 * white.sample_texture(14, "fractal"), 14, 0) * 0.85,
        tone=0.66,
    )
    yolk = frame.create_child(rng.normal(0, 0.1), rng.normal(0, 0.1), scale=0.42).map_points(
        create_blob(rng, jitter=0.01)
    )
    draw_shape(
        canvas,
        yolk,
        get_yolk_color(plan).replace_finish(gloss=1.1),
        depth=0.7,
        tone=-0.1,
        shadow=5,
        ink=0.3,
        brush=0.015,
    )
    if plan.colors.dusting:
        draw_dusting(white, plan.colors.dusting, density=0.18)


def draw_egg_halves(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v in HALF_CENTERS:
        egg = frame.create_child(u, v, scale=0.34, angle=canvas.rng.normal(pi / 2, 0.35))
        oval = get_outline("whole_egg")
        underside = [
            egg.shift_origin(0, egg.size * 0.62 * sin(angle)).map_points(oval * cos(angle))
            for angle in np.linspace(0, 1.4, 8)
        ]
        draw_shape(
            canvas, compute_hull(*underside), plan.colors.base, bevel=40, depth=0.5, tone=-0.06, shadow=14, brush=0.015
        )
        draw_shape(canvas, egg.map_points(oval), plan.colors.base, bevel=6, depth=0.6, tone=0.2, ink=0.12, brush=0.015)
        draw_piped_yolk(canvas, egg.create_child(v=0.15), plan)


def draw_piped_yolk(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    flute_count = 9
    for index, scale in enumerate(PIPED_TIER_SCALES):
        tier = frame.shift_origin(0, -frame.size * (0.06 + 0.15 * index)).create_child(scale=scale, angle=index)
        layer = create_layer(canvas, tier.map_points(create_scalloped_circle(flute_count, amplitude=0.045)), depth=0.7)
        radius, angle = layer.compute_polar_coordinates(tier)
        layer.height += np.cos(angle * flute_count + radius * 6) * np.minimum(radius, 1) * tier.size * 0.06
        draw_layer(layer, get_yolk_color(plan), tone=0.04 * (index + 1), shadow=4, ink=0.3, brush=0.02)
    top = frame.shift_origin(0, -frame.size * 0.22).create_child(scale=0.42)
    if plan.colors.dusting:
        draw_marks(
            canvas,
            create_dabs(canvas.rng, top.map_points(canvas.rng.normal(0, 0.42, (120, 2))), radius=1.6),
            plan.colors.dusting,
        )
    draw_garnish(canvas, top, (*plan.garnish, *plan.pieces[:1]), scale=0.7)
