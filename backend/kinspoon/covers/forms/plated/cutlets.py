"""Flat portions of meat, on a plate or in their pan sauce."""

from math import tau

from kinspoon.covers.forms.plated.meats import (
    draw_fried_coating,
    draw_grill_marks,
    draw_lacquer,
    draw_seared_slab,
    get_seared_color,
)
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_pan_sauce,
    draw_sides,
    list_pan_layouts,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, interpolate_spline, jitter_outline, scale_outline
from kinspoon.covers.painting.outlines import get_knots
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.painting.toppings import draw_melted_cheese, draw_sauce_pool, draw_sear
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v, scale, angle) of each portion, from back to front.
PLATED_POSES = ((0.08, -0.3, 0.76, 0.05), (-0.06, 0.26, 0.8, -0.05))
PAN_POSES = ((0.02, -0.48, 0.58, 0.1), (-0.46, 0.18, 0.58, -2.0), (0.4, 0.28, 0.58, 2.2))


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
    for pose in PLATED_POSES:
        draw_cutlet(canvas, main.create_child(*pose), plan)
    scatter_pieces(canvas, main.map_points(create_arc(0.6)), plan.pieces, coverage=0.2, scale=0.85)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_cutlets_in_sauce(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce or get_seared_color(plan.colors.base)
    draw_pan_sauce(canvas, frame, sauce, (*plan.pieces, *list_vegetable_sides(plan)))
    pan = frame.create_child(angle=canvas.rng.uniform(0, tau))
    for pose in PAN_POSES:
        cutlet = pan.create_child(*pose)
        draw_cutlet(canvas, cutlet, plan)
        scatter_pieces(canvas, cutlet.map_points(create_arc() * (0.7, 0.4)), plan.pieces[:2], coverage=0.12, scale=0.75)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.2), plan)


def draw_cutlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    outline = frame.map_points(interpolate_spline(canvas.rng.normal(get_knots("cutlet"), 0.025)))
    if plan.variant == "breaded" or (colors.crust and plan.variant == "melted_cheese"):
        draw_fried_coating(canvas, outline, colors.crust or colors.base, thickness=22, roughness=8)
    else:
        layer = draw_seared_slab(canvas, outline, colors.base, thickness=frame.size * 0.11)
        draw_lacquer(layer, colors.glaze)
        if plan.variant == "grill_marked":
            draw_grill_marks(layer, angles=[frame.angle + 0.6])
        elif colors.glaze:
            # Without caramelized patches, a red glaze makes the meat look raw.
            draw_sear(layer, strength=0.8)
    if plan.variant == "melted_cheese":
        if colors.sauce:
            draw_shape(
                canvas,
                jitter_outline(canvas.rng, scale_outline(outline, 0.8), amplitude=7),
                colors.sauce,
                bevel=12,
                shadow=3,
                ink=0.3,
            )
        if colors.cheese:
            draw_melted_cheese(
                canvas, jitter_outline(canvas.rng, scale_outline(outline, 0.62), amplitude=7), colors.cheese, coverage=1
            )
