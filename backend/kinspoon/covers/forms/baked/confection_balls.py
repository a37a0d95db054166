"""Small sweet balls, piled on a plate or in paper cases, or one large coated ball."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import list_overhead_batch_layouts
from kinspoon.covers.forms.baked.finishes import compute_coat_tone, draw_streusel
from kinspoon.covers.forms.bowls.bite_sizes import sear_piece
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_blob,
    create_scalloped_circle,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS, DARK_WOOD, GOLDEN_BROWNING, IVORY, PAPER
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.painting.toppings import draw_drizzle, draw_dusting, draw_rosette
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import ACCENT_MIN_RADIUS, draw_garnish, draw_pieces_at, scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.props import UtensilProp, draw_utensil_prop

# (u, v, tier) of each ball of a pyramid, from back to front.
PYRAMID_POSITIONS = (
    (-0.3, -0.42, 0),
    (0.3, -0.42, 0),
    (-0.62, 0.05, 0),
    (0.62, 0.05, 0),
    (0, -0.22, 1),
    (-0.31, 0.52, 0),
    (0.31, 0.52, 0),
    (-0.29, 0.18, 1),
    (0.29, 0.18, 1),
    (0, 0.04, 2),
)
BALL_RADIUS = 0.31
TIER_HEIGHT = 0.36
# (u, v, angle) of the two halves of a ball in front of the pyramid.
HALF_POSES = ((0.7, 0.5, 0.4), (0.22, 0.72, -0.2))
# The top and bottom of the line where the faces of the large ball's cut meet, and the outer edge of each face.
WEDGE_AXIS = ((0.06, -0.76), (0.1, 1.02))
WEDGE_FACE_KNOTS = (((-0.2, -0.36), (-0.27, 0.3), (-0.14, 1.0)), ((0.56, -0.42), (0.76, 0.2), (0.52, 0.88)))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    draw_dish = draw_large_ball if plan.variant == "large" else draw_pyramid
    plate = Layout(
        draw_dish, Vessel.PLATE, radius=520, y_scale=0.44, center_y=640, food_height=500, food_top_width=0.55
    )
    if plan.variant == "large":
        return [plate, replace(plate, radius=500, y_scale=0.56, center_y=590)]
    return [plate, *list_overhead_batch_layouts(draw_cased_ball, may_overlap=False)[1:]]


def draw_pyramid(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, tier in PYRAMID_POSITIONS:
        ball = frame.create_child(u, v, BALL_RADIUS, angle=canvas.rng.normal(0, 0.4))
        draw_confection(canvas, ball.shift_origin(0, -(tier + 0.5) * TIER_HEIGHT * frame.size).reset_y_scale(), plan)
    for u, v, angle in HALF_POSES:
        half = frame.create_child(u, v, BALL_RADIUS * 0.92)
        draw_halved_ball(canvas, Frame(half.x, half.y - half.size * 0.35, half.size, angle), plan)


def draw_halved_ball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw half of a ball with its cut face tilted towards the viewer, which shows the center inside the shell."""
    # A crumb coat lies on a wall of dough, whereas other shells are thin.
    has_dough_wall = get_shell_color(plan) is plan.colors.crumb
    shell = get_shell_color(plan).replace_finish(gloss=0, bump_slope=0.25, bump_scale=9)
    draw_shape(
        canvas, frame.map_points(create_blob(canvas.rng, jitter=0.015) * (1, 0.88)), shell, tone=-0.04, shadow=12
    )
    face = frame.map_points(create_blob(canvas.rng, jitter=0.02) * (0.93, 0.7) - (0, 0.14))
    draw_shape(canvas, face, shell.mix_with(IVORY, 0.7) if has_dough_wall else shell, bevel=5, tone=0.06, ink=0.4)
    center = create_layer(canvas, scale_outline(face, 0.68 if has_dough_wall else 0.86), bevel=12, depth=-0.4)
    center.add_pores(scale=7)
    draw_layer(center, plan.colors.base.replace_finish(gloss=0.5, bump_slope=0.2, bump_scale=14), ink=0.4)
    embed_pieces(center, plan.pieces, coverage=0.2, scale=0.6)


def draw_large_ball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    ball = frame.shift_origin(0, -frame.size * 0.36).create_child(scale=0.7).reset_y_scale()
    cast_shadow(create_layer(canvas, frame.map_points(create_arc(0.6) + (0.03, 0.14)), bevel=0), length=16)
    if plan.garnish or plan.colors.crumb:
        draw_confection(canvas, ball, plan)
    else:
        draw_uncoated_ball(canvas, ball, plan)
    draw_wedge_cut(canvas, ball, plan)
    if not plan.sides:
        draw_loaded_knife(canvas, frame.create_child(u=0.36, v=0.8, scale=0.66, angle=-0.22).reset_y_scale(), plan)
    for piece in plan.sides[:1]:
        draw_pieces_at(canvas, frame.map_points(create_arc(0.85, 0, pi, count=9)), piece, y_scale=frame.y_scale)


def draw_loaded_knife(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_utensil_prop(canvas, UtensilProp(frame, Utensil.KNIFE))
    draw_rosette(canvas, frame.create_child(u=-0.62, scale=0.2), plan.colors.base)


def draw_uncoated_ball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a ball with knife marks, densely studded with its own pieces."""
    cheese = plan.colors.base.mix_with(GOLDEN_BROWNING, weight=0.4).replace_finish(gloss=0.2, bump_slope=0.1)
    outline = frame.map_points(create_superellipse(exponent=2.15) * (1.04, 0.96))
    layer = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=2), depth=0.85)
    layer.height += np.abs(layer.sample_texture(44, stretch=3)) * 7
    draw_layer(layer, cheese, tone=0.08, shadow=18, brush=0.02)
    pieces = [piece.model_copy(update={"shape": PieceShape.CRUMBLE}) for piece in plan.pieces]
    scatter_pieces(canvas, scale_outline(outline, 0.98), pieces, coverage=0.4, scale=0.8)
    scatter_pieces(canvas, scale_outline(outline, 0.98), list(map(sear_piece, pieces)), coverage=0.36, scale=1.15)
    radius, _ = layer.compute_polar_coordinates(frame.create_child(u=-0.3, v=-0.35))
    draw_occlusion(layer, apply_smoothstep(radius, 0.7, 1.5) * 0.65)


def draw_wedge_cut(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw the two faces that a removed wedge leaves in the ball at frame; the left one is in shadow."""
    top, bottom = WEDGE_AXIS
    cheese = plan.colors.base.mix_with(GOLDEN_BROWNING, weight=0.14).replace_finish(
        gloss=0, bump_slope=0.16, bump_scale=18
    )
    for knots, tone in zip(WEDGE_FACE_KNOTS, (-0.12, 0.14), strict=True):
        rim = interpolate_spline([top, *knots], closed=False)
        outline = jitter_outline(canvas.rng, frame.map_points(np.vstack([rim, bottom])), amplitude=2.5)
        face = create_layer(canvas, outline, bevel=6, depth=-0.6)
        face.add_pores(scale=9, strength=0.16)
        draw_layer(face, cheese, tone=tone, ink=0.7, angle=1.2)
        embed_pieces(face, plan.pieces, coverage=0.14, scale=0.8)


def draw_cased_ball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pleat_count = 24
    case = create_layer(
        canvas, frame.map_points(create_scalloped_circle(pleat_count, amplitude=0.025)), bevel=30, depth=-0.5
    )
    case.line_tone += 0.09 * np.cos(case.compute_polar_coordinates(frame)[1] * pleat_count)
    draw_layer(
        case, PAPER.mix_with(BRASS, 0.45) if get_shell_color(plan).luminance < 0.6 else DARK_WOOD, tone=0.08, shadow=9
    )
    draw_confection(canvas, frame.create_child(scale=0.8), plan)


def get_shell_color(plan: CoverPlan) -> ColorRamp:
    colors = plan.colors
    shells = {"dipped": colors.glaze, "oval": colors.glaze, "dusted": colors.dusting, "rolled": colors.crumb}
    return shells.get(plan.variant) or colors.base


def draw_confection(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    shell, is_smooth = get_shell_color(plan), plan.variant in ("dipped", "oval")
    proportions = (1.1, 0.82) if plan.variant == "oval" else (1, 1)
    outline = frame.map_points(
        create_blob(canvas.rng, jitter=0.012 if is_smooth else 0.02, harmonic_count=12) * proportions
    )
    finish = (
        shell.replace_finish(gloss=0.8) if is_smooth else shell.replace_finish(gloss=0, bump_slope=0.2, bump_scale=9)
    )
    layer = draw_shape(canvas, outline, finish, tone=compute_coat_tone(shell) + 0.02, shadow=14, brush=0.025)
    coating = [piece for piece in plan.garnish if get_piece_radius(piece) < ACCENT_MIN_RADIUS]
    if plan.variant in ("rolled", "large"):
        if plan.colors.crumb:
            draw_streusel(canvas, scale_outline(outline, 0.96), plan.colors.crumb, radius=8)
        embed_pieces(layer, plan.pieces, coverage=0.22, scale=0.75)
        for piece in coating[:2]:
            scatter_pieces(canvas, scale_outline(outline, 0.92), [piece], coverage=0.85, scale=0.7)
        radius, _ = layer.compute_polar_coordinates(frame.shift_origin(-frame.size * 0.3, -frame.size * 0.35))
        draw_occlusion(layer, apply_smoothstep(radius, 0.6, 1.45) * 0.7)
        return
    if plan.variant == "dusted":
        radius, _ = layer.compute_polar_coordinates(frame.shift_origin(-frame.size * 0.2, -frame.size * 0.5))
        draw_dusting(layer, shell.shift_tone(0.3), density=0.52 * apply_smoothstep(radius, 1.6, 0.2))
    if is_smooth and plan.colors.glaze:
        draw_drizzle(
            canvas, frame.create_child(scale=0.8), shell.mix_with(plan.colors.base, 0.5), line_count=5, half_width=4.5
        )
    draw_garnish(canvas, frame.shift_origin(0, -frame.size * 0.25).create_child(scale=0.5), coating, scale=0.7)
