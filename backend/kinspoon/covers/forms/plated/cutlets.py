"""Flat portions of meat, on a plate or in their pan sauce."""

from itertools import pairwise
from math import tau

import numpy as np
from numpy.random import Generator

from kinspoon.covers.forms.plated.meats import (
    draw_fried_coating,
    draw_grill_marks,
    draw_lacquer,
    draw_seared_slab,
    draw_seared_top,
    draw_spooned_sauce,
    get_cooked_center_color,
    get_seared_color,
)
from kinspoon.covers.forms.plated.plating import (
    darken_brown_sauce,
    draw_finishing_garnish,
    draw_pan_sauce,
    draw_sides,
    list_pan_layouts,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.outlines import get_knots
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_melted_cheese, draw_sauce_pool, draw_sear
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v, scale, angle) of each portion, from back to front.
PLATED_POSES = ((0.08, -0.38, 0.72, 0.05), (-0.06, 0.3, 0.7, -0.05))
PAN_POSES = ((0.02, -0.48, 0.58, 0.1), (-0.46, 0.18, 0.58, -2.0), (0.4, 0.28, 0.58, 2.2))
# The u of each cut across a sliced portion, including its two ends.
CUT_POSITIONS = (-1.1, -0.56, -0.28, 0, 0.28, 0.56, 1.1)
# Unit distance that each slice is drawn away from the previous one, to show its cut face.
SLICE_GAP = 0.11
CREAM_SAUCE_MIN_LUMINANCE = 0.62
BIAS_CUT_SHEAR = np.array([(1, 0), (-0.25, 1)])


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return (
        list_pan_layouts(draw_cutlets_in_sauce)
        if plan.variant == "pan_sauce"
        else list_plate_layouts(draw_plated_cutlets)
    )


def draw_plated_cutlets(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce:
        draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.9), plan.colors.sauce)
    main = draw_sides(canvas, frame, plan)
    back, front = (main.create_child(*pose) for pose in PLATED_POSES)
    draw_cutlet(canvas, back, plan)
    draw_front = draw_cutlet if plan.variant == "melted_cheese" else draw_sliced_cutlet
    draw_front(canvas, front, plan)
    scatter_pieces(canvas, main.map_points(create_arc(0.6)), plan.pieces, coverage=0.2, scale=0.85)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_cutlets_in_sauce(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce or get_seared_color(plan.colors.base)
    draw_pan_sauce(canvas, frame, darken_brown_sauce(sauce), (*plan.pieces, *list_vegetable_sides(plan)))
    pan = frame.create_child(angle=canvas.rng.uniform(0, tau))
    for pose in PAN_POSES:
        cutlet = pan.create_child(*pose)
        draw_cutlet(canvas, cutlet, plan)
        scatter_pieces(canvas, cutlet.map_points(create_arc() * (0.7, 0.4)), plan.pieces[:2], coverage=0.12, scale=0.75)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.2), plan)


def create_cutlet_outline(rng: Generator) -> Array:
    return interpolate_spline(rng.normal(get_knots("cutlet"), 0.025), step_count=40)


def draw_cutlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    outline = frame.map_points(create_cutlet_outline(canvas.rng))
    if plan.variant == "breaded" or (colors.crust and plan.variant == "melted_cheese"):
        draw_fried_coating(canvas, outline, colors.crust or colors.base, thickness=22, roughness=8)
    else:
        finish_seared_top(draw_seared_slab(canvas, outline, colors.base, thickness=frame.size * 0.11), frame, plan)
    if plan.variant == "melted_cheese":
        draw_cheese_topping(canvas, outline, plan)


def finish_seared_top(layer: Layer, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce if plan.variant == "pan_sauce" else None
    is_creamy = sauce is not None and sauce.luminance > CREAM_SAUCE_MIN_LUMINANCE
    if glaze := plan.colors.glaze or (None if is_creamy else sauce):
        # Without caramelized patches beneath it, a red glaze makes the meat look raw.
        draw_sear(layer, strength=1)
        draw_lacquer(layer, glaze)
    if plan.variant == "grill_marked":
        draw_grill_marks(layer, angles=[frame.angle + 0.75, frame.angle - 0.75], opacity=0.7)
    if sauce and is_creamy:
        draw_spooned_sauce(layer, frame.create_child(u=0.6, v=0.2, scale=0.5), sauce)


def draw_cheese_topping(canvas: Canvas, outline: Array, plan: CoverPlan) -> None:
    sauce_outline, cheese_outline = (
        jitter_outline(canvas.rng, scale_outline(outline, factor), amplitude=7) for factor in (0.8, 0.62)
    )
    if plan.colors.sauce:
        draw_shape(canvas, sauce_outline, plan.colors.sauce, bevel=12, shadow=3, ink=0.3)
    if plan.colors.cheese:
        draw_melted_cheese(canvas, cheese_outline, plan.colors.cheese, coverage=1)


def draw_sliced_cutlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a portion cut across and fanned out, from its right end so that every cut face shows."""
    colors, whole = plan.colors, create_cutlet_outline(canvas.rng)
    center_color = get_cooked_center_color(colors.base).replace_finish(gloss=0.2)
    for index, (start, end) in reversed(list(enumerate(pairwise(CUT_POSITIONS)))):
        offset = index - len(CUT_POSITIONS) / 2 + 1
        cut = frame.create_child(u=offset * SLICE_GAP, angle=-0.035 * offset)
        section = whole[(whole[:, 0] >= start) & (whole[:, 0] <= end)]
        outline = jitter_outline(canvas.rng, cut.map_points(compute_hull(section) @ BIAS_CUT_SHEAR), amplitude=1.5)
        face = create_layer(canvas, sweep_outline(outline, dx=frame.size * SLICE_GAP, dy=frame.size * 0.1), bevel=6)
        face.line_tone += 0.05 * face.sample_texture(5, angle=0.7, stretch=5)
        draw_layer(face, center_color, tone=0.04, shadow=9, ink=0.7)
        if plan.variant == "breaded":
            draw_fried_coating(canvas, outline, colors.crust or colors.base, thickness=2, roughness=8)
        else:
            finish_seared_top(draw_seared_top(canvas, outline, colors.base), frame, plan)
