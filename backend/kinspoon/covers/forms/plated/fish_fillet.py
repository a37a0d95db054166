"""A portion of fish on a plate."""

import numpy as np
from numpy.random import Generator

from kinspoon.covers.forms.plated.meats import draw_fried_coating, draw_grill_marks, draw_lacquer, draw_seared_slab
from kinspoon.covers.forms.plated.plating import (
    draw_dip_bowl,
    draw_finishing_garnish,
    draw_sides,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_stroke, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_marks
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_sauce_pool, draw_sear
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

MUSCLE_LINE_COUNT = 13
# (u, v, scale, angle) of each portion when no side shares the plate.
PAIR_POSES = ((0.05, -0.38, 0.8, 0.04), (-0.05, 0.26, 0.84, -0.04))
SINGLE_POSE = (0, -0.06, 1.1, 0)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_plate_layouts(draw_fish_plate)


def draw_fish_plate(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce
    if sauce and plan.variant != "battered":
        draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.9), sauce)
    main = draw_sides(canvas, frame, plan)
    for pose in [SINGLE_POSE] if list_vegetable_sides(plan) else PAIR_POSES:
        draw_portion(canvas, main.create_child(*pose), plan)
    scatter_pieces(canvas, main.map_points(create_arc() * (0.5, 0.42)), plan.pieces, coverage=0.28, scale=0.8)
    if sauce and plan.variant == "battered":
        draw_dip_bowl(canvas, frame.create_child(u=-0.1, v=0.8, scale=0.26), sauce)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_portion(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors, thickness = plan.colors, frame.size * 0.15
    outline = frame.map_points(
        get_outline("fish_steak") * 0.88 if plan.variant == "steak_cut" else get_outline("fillet")
    )
    if plan.variant == "battered":
        tapered = frame.map_points(get_outline("cutlet") * (1, 0.7))
        draw_fried_coating(canvas, tapered, colors.crust or colors.base, thickness=thickness * 0.6, roughness=18)
        return
    top = draw_seared_slab(canvas, outline, colors.base, thickness=thickness, sear=0.5)
    draw_lacquer(top, colors.glaze)
    if plan.variant == "steak_cut":
        draw_grill_marks(top, angles=[frame.angle + 0.75])
        return
    body = create_layer(canvas, sweep_outline(outline, dx=0, dy=thickness), bevel=0)
    lines = create_muscle_lines(canvas.rng, frame)
    draw_occlusion(body, body.rasterize_mask([line + (6, 2) for line in lines], sigma=2.5) * 0.5)
    draw_marks(canvas, lines, colors.base, tone=0.95, opacity=0.75, dryness=0.25, clip=body)
    if plan.variant == "crusted":
        draw_fried_coating(
            canvas, scale_outline(outline, 0.95) - (0, 8), colors.crust or colors.base, thickness=6, roughness=9
        )
    else:
        # Without marks of cooking, the pale muscle lines make the fillet look raw.
        draw_sear(top, strength=0.3)
        draw_grill_marks(top, angles=[frame.angle - 0.7], opacity=0.42)


def create_muscle_lines(rng: Generator, frame: Frame) -> list[Array]:
    chevron = np.array([(-0.1, -0.46), (0.08, -0.25), (0.17, -0.03), (0.1, 0.17), (0, 0.32), (0.02, 0.56)])
    return [
        frame.map_points(
            create_stroke(rng.normal(chevron, 0.008) + (u, 0), half_width=0.011, profile=rng.uniform(0.3, 1.3, 8))
        )
        for u in np.linspace(-1.05, 0.95, MUSCLE_LINE_COUNT)
    ]
