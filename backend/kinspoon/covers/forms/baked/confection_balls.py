"""Small sweet balls, piled on a plate or in paper cases, or one large coated ball."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import list_overhead_batch_layouts
from kinspoon.covers.forms.baked.finishes import compute_coat_tone, draw_streusel
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_scalloped_circle, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS, DARK_WOOD, PAPER
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.toppings import draw_drizzle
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


def list_layouts(plan: CoverPlan) -> list[Layout]:
    draw_dish = draw_large_ball if plan.variant == "large" else draw_pyramid
    plate = Layout(draw_dish, Vessel.PLATE, radius=520, y_scale=0.44, center_y=640, food_height=520)
    if plan.variant == "large":
        return [plate, replace(plate, vessel=Vessel.ROUND_BOARD, radius=470, y_scale=0.5)]
    return [plate, *list_overhead_batch_layouts(draw_cased_ball, may_overlap=False)[1:]]


def draw_pyramid(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, tier in PYRAMID_POSITIONS:
        ball = frame.create_child(u, v, BALL_RADIUS, angle=canvas.rng.normal(0, 0.4))
        draw_confection(canvas, ball.shift_origin(0, -(tier + 0.5) * TIER_HEIGHT * frame.size).reset_y_scale(), plan)


def draw_large_ball(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_confection(canvas, frame.shift_origin(0, -frame.size * 0.48).create_child(scale=0.68).reset_y_scale(), plan)
    if not plan.sides:
        draw_utensil_prop(
            canvas, UtensilProp(frame.create_child(u=0.25, v=0.72, scale=0.68, angle=-0.35), Utensil.KNIFE)
        )
    for piece in plan.sides[:1]:
        draw_pieces_at(canvas, frame.map_points(create_arc(0.85, 0, pi, count=9)), piece, y_scale=frame.y_scale)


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
    return {"dipped": colors.glaze, "oval": colors.glaze, "dusted": colors.dusting}.get(plan.variant) or colors.base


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
        draw_occlusion(layer, apply_smoothstep(radius, 0.8, 1.5) * 0.5)
        return
    if is_smooth and plan.colors.glaze:
        draw_drizzle(
            canvas, frame.create_child(scale=0.8), shell.mix_with(plan.colors.base, 0.5), line_count=5, half_width=4.5
        )
    draw_garnish(canvas, frame.shift_origin(0, -frame.size * 0.25).create_child(scale=0.5), coating, scale=0.7)
