"""Filled parcels of dough: pleated half-moons, gathered purses or baked turnovers."""

from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.assembled.accompaniments import draw_dip_bowl, get_dip_color
from kinspoon.covers.forms.assembled.fillings import limit_piece_sizes
from kinspoon.covers.forms.assembled.layouts import create_overhead_layouts, create_platter_layouts
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_stroke, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.toppings import draw_drizzle, draw_sear
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

HALF_MOON_COUNT = 6
PURSE_CENTERS = ((-0.36, -0.45), (0.36, -0.45), (-0.66, 0.2), (0.66, 0.2), (0, 0.08), (-0.3, 0.74))
# Unit position and angle of each turnover.
TURNOVER_POSES = ((-0.3, -0.42, -0.45), (0.4, -0.05, 0.5), (-0.2, 0.5, -0.1))
PLEAT_COUNT = 11


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "purses":
        return create_platter_layouts(draw_purses)
    if plan.variant == "turnovers":
        return create_overhead_layouts(draw_turnovers)
    return [Layout(draw_half_moons, Vessel.PLATE, radius=465), Layout(draw_half_moons, Vessel.SKILLET, radius=445)]


def draw_half_moon(canvas: Canvas, frame: Frame, dough: ColorRamp) -> Layer:
    """Draw a parcel centered on frame with its crimped arc towards negative v, and return its filled belly."""
    frame = frame.create_child(v=0.4)
    crimp = 1 + 0.035 * np.cos(np.linspace(0, tau * PLEAT_COUNT, 120))
    fold = create_arc(1, 0, pi, count=30) * (1, 0.2)
    rim = create_layer(canvas, frame.map_points(np.vstack([create_arc(crimp, pi, tau), fold])), bevel=9, merge_radius=3)
    pleats = np.cos(rim.compute_polar_coordinates(frame)[1] * PLEAT_COUNT * 2)
    rim.height += pleats * frame.size * 0.025
    rim.line_tone -= 0.16 * apply_smoothstep(pleats, -0.6, -1)
    draw_layer(rim, dough, tone=0.04, shadow=12)
    outline = jitter_outline(canvas.rng, np.vstack([create_arc(0.76, pi, tau), fold * (0.76, 1)]), 0.008, 8)
    belly = create_layer(canvas, frame.map_points(outline), depth=0.75, merge_radius=8)
    draw_layer(belly, dough, tone=0.08, shadow=3, ink=0.2, brush=0.025, gloss=0.5)
    return belly


def draw_half_moons(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    dip, dough = get_dip_color(plan), plan.colors.base.replace_finish(gloss=0.4)
    parcels = [
        frame.create_child(angle=angle).create_child(v=-0.66, scale=0.43, angle=0.5)
        for angle in np.linspace(0, tau, HALF_MOON_COUNT, endpoint=False) + canvas.rng.random()
    ]
    for parcel in parcels if dip else [*parcels, frame.create_child(scale=0.43)]:
        belly = draw_half_moon(canvas, parcel, dough)
        sear = belly.distance / belly.distance.max() + 0.22 * belly.sample_texture(20, "fractal")
        draw_wash(belly, GOLDEN_BROWNING, apply_smoothstep(sear, 0.2, 0.7) * 0.8)
        draw_wash(belly, DEEP_BROWNING, apply_smoothstep(sear, 0.65, 1.1) * 0.7)
    toppings = limit_piece_sizes(plan.pieces, max_radius=17)
    scatter_pieces(canvas, frame.map_points(create_arc(0.85)), toppings, coverage=0.06)
    if dip:
        draw_dip_bowl(canvas, frame.create_child(scale=0.33), dip)
    draw_garnish(canvas, frame.create_child(scale=0.8), plan.garnish)


def draw_purses(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    dip = get_dip_color(plan)
    for u, v in PURSE_CENTERS if dip else (*PURSE_CENTERS, (0.36, 0.74)):
        purse = frame.create_child(u, v, scale=0.35, angle=canvas.rng.normal(0, 0.06)).reset_y_scale()
        layer = create_layer(canvas, purse.map_points(get_outline("purse_dumpling")), depth=0.8)
        pleats = [
            create_stroke([(end * 0.2, -1.02), (end * 0.35 + 0.06, -0.68), (end, -0.02 - 0.1 * abs(end))], 0.028)
            for end in np.linspace(-0.8, 0.8, 6)
        ]
        layer.add_grooves(purse.map_outlines(pleats), sigma=5, depth=22, tone=-0.14)
        draw_layer(layer, plan.colors.base.replace_finish(gloss=0.5), tone=0.05, shadow=14, brush=0.02)
        draw_garnish(canvas, purse.create_child(v=-0.3, scale=0.45), limit_piece_sizes(plan.garnish[:1], 26))
    if dip:
        draw_dip_bowl(canvas, frame.create_child(0.42, 0.66, scale=0.32), dip)


def draw_turnovers(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, angle in TURNOVER_POSES:
        turnover = frame.create_child(u, v, scale=0.66, angle=angle)
        draw_sear(draw_half_moon(canvas, turnover, plan.colors.base), strength=0.3)
        vents = [create_stroke([(x * 0.8, 0.32), (x, -0.08)], half_width=0.045) for x in (-0.3, 0, 0.3)]
        draw_shape(canvas, turnover.map_outlines(vents), plan.colors.filling or DEEP_BROWNING, depth=-0.8, tone=-0.12)
        if plan.colors.glaze:
            draw_drizzle(
                canvas, replace(turnover.create_child(v=0.1, scale=0.5), y_scale=0.7), plan.colors.glaze, line_count=5
            )
    draw_garnish(canvas, frame.create_child(scale=0.6), plan.garnish)
