"""Bone-in drumsticks and thighs, on a platter or in a pan."""

from collections.abc import Sequence
from math import tau

from kinspoon.covers.forms.plated.meats import draw_bone_end, draw_fried_coating, draw_roasted_skin, get_seared_color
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
from kinspoon.covers.painting.geometry import Frame, create_arc, scale_outline
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v, angle, outline name) of each piece, from back to front.
PAN_POSES = (
    (-0.12, -0.62, -0.1, "thigh"),
    (0.6, -0.14, -1.3, "drumstick"),
    (0.42, 0.5, -0.6, "thigh"),
    (-0.7, 0.16, 1.3, "drumstick"),
    (-0.14, 0.26, 1.85, "drumstick"),
)
PLATED_POSES = (
    (-0.28, -0.5, -0.3, "thigh"),
    (0.46, -0.34, -0.9, "drumstick"),
    (-0.52, 0.14, 2.5, "drumstick"),
    (0.5, 0.26, 2.0, "thigh"),
    (-0.02, 0.4, 1.8, "drumstick"),
)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "in_sauce":
        return list_pan_layouts(draw_chicken_in_sauce)
    return list_plate_layouts(draw_plated_chicken)


def draw_chicken_in_sauce(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce = darken_brown_sauce(plan.colors.sauce or get_seared_color(plan.colors.base))
    draw_pan_sauce(canvas, frame, sauce, (*plan.pieces, *list_vegetable_sides(plan)))
    draw_chicken_pieces(canvas, frame.create_child(scale=0.92, angle=canvas.rng.uniform(0, tau)), PAN_POSES, plan)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.1), plan)


def draw_plated_chicken(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = draw_sides(canvas, frame, plan)
    main = main.create_child(v=-0.1, scale=0.96) if list_vegetable_sides(plan) else main
    scatter_pieces(canvas, main.map_points(create_arc(0.85)), plan.pieces, coverage=0.4, y_scale=frame.y_scale)
    draw_chicken_pieces(canvas, main, PLATED_POSES, plan)
    draw_finishing_garnish(canvas, frame, main.create_child(scale=1.15), plan)


def draw_chicken_pieces(
    canvas: Canvas, frame: Frame, poses: Sequence[tuple[float, float, float, str]], plan: CoverPlan
) -> None:
    for u, v, angle, outline_name in poses:
        piece = frame.create_child(u, v, scale=0.56, angle=canvas.rng.normal(angle, 0.08))
        draw_chicken_piece(canvas, piece, outline_name, plan)


def draw_chicken_piece(canvas: Canvas, frame: Frame, outline_name: str, plan: CoverPlan) -> None:
    if outline_name == "drumstick":
        draw_bone_end(canvas, frame.create_child(u=0.5, scale=0.48))
    outline = frame.map_points(get_outline(outline_name))
    if plan.variant == "battered":
        draw_fried_coating(
            canvas, scale_outline(outline, 1.06), plan.colors.crust or plan.colors.base, thickness=14, roughness=16
        )
    else:
        draw_roasted_skin(canvas, outline, plan, tone=0.2)
