"""Browned links on a plate, or in buns."""

import numpy as np

from kinspoon.covers.forms.plated.plating import draw_finishing_garnish, draw_sides, list_plate_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Frame,
    create_arc,
    create_ribbon,
    create_stroke,
    create_superellipse,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.toppings import draw_melted_cheese, draw_sauce_pool
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_plate_layouts(draw_sausages)


def draw_sausages(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce and plan.variant == "links":
        draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.9), plan.colors.sauce)
    main = draw_sides(canvas, frame, plan)
    if plan.variant == "in_bun":
        for v in (-0.36, 0.36):
            draw_hot_dog(canvas, main.create_child(v * 0.15, v, scale=0.92), plan)
    else:
        scatter_pieces(canvas, main.map_points(create_arc(0.74)), plan.pieces, coverage=0.5, sauce=plan.colors.sauce)
        for v in (-0.42, -0.08, 0.26, 0.58):
            draw_link(
                canvas,
                main.create_child(
                    canvas.rng.normal(0, 0.05), v, scale=0.82 - 0.2 * abs(v), angle=canvas.rng.normal(0, 0.05)
                ),
                plan,
                curvature=0.18,
            )
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_link(canvas: Canvas, frame: Frame, plan: CoverPlan, curvature: float) -> None:
    discs = [create_arc(0.18, count=24) + (u, -curvature * u**2) for u in np.linspace(-0.84, 0.84, 50)]
    layer = create_layer(canvas, frame.map_outlines(discs), depth=0.85)
    layer.tone -= 0.25 * apply_smoothstep(
        layer.distance / frame.size + 0.04 * layer.sample_texture(44, "fractal"), 0.08, 0.19
    )
    casing = plan.colors.base.mix_with(DEEP_BROWNING, weight=0.65).replace_finish(
        gloss=0.9, bump_slope=0.06, bump_scale=9
    )
    draw_layer(layer, casing, tone=0.12, shadow=12, ink=0.8, angle=frame.angle)
    scorches = [
        create_stroke([(u - 0.05, -0.12 - curvature * u**2), (u + 0.05, 0.11 - curvature * u**2)], half_width=0.024)
        for u in np.linspace(-0.6, 0.6, 5)
    ]
    draw_marks(canvas, frame.map_outlines(scorches), DEEP_BROWNING, tone=0.06, opacity=0.7, dryness=0.2, clip=layer)


def draw_hot_dog(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    if colors.crust:
        for v in (-0.18, 0.18):
            half = create_layer(
                canvas, frame.map_points(create_superellipse(exponent=3.2) * (0.88, 0.2) + (0, v)), depth=0.75
            )
            half.tone += 0.35 * apply_smoothstep(np.abs(half.compute_coordinates(frame)[1]), 0.25, 0.19)
            draw_layer(half, colors.crust, tone=0.08, shadow=13, brush=0.025, angle=frame.angle)
    draw_link(canvas, frame.create_child(scale=0.97), plan, curvature=0.02)
    topping_region = frame.map_points(create_superellipse(exponent=4) * (0.72, 0.13))
    if colors.cheese:
        draw_melted_cheese(canvas, topping_region, colors.cheese, coverage=0.6)
    scatter_pieces(canvas, topping_region, plan.pieces, coverage=0.35, scale=0.65)
    if colors.sauce:
        along = np.linspace(-0.8, 0.8, 140)
        squiggle = create_ribbon(
            np.column_stack([along, 0.075 * np.sin(along * 22)]), half_width=0.024, profile=UNIFORM_PROFILE
        )
        draw_shape(canvas, frame.map_points(squiggle), colors.sauce, tone=0.08, shadow=3, ink=0.25, gloss=0.7)
