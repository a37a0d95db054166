"""Smooth domed rolls in a pan or piled on a board."""

from dataclasses import replace
from functools import partial
from math import pi, tau

import numpy as np

from kinspoon.covers.forms.baked.arrangements import (
    PAN_CENTERS,
    create_cluster_centers,
    create_pan_layout,
    draw_batch,
    draw_packed_batch,
)
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations
from kinspoon.covers.layout import DrawDish, Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_stroke,
    create_superellipse,
    jitter_outline,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.toppings import draw_dusting
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

# (u, v, elevation in units of the frame) of each roll of a pile, from back to front.
PILE_POSITIONS = ((-0.36, -0.42, 0), (0.4, -0.42, 0), (-0.6, 0.3, 0), (0.6, 0.3, 0), (0, -0.05, 0.36), (0, 0.62, 0))
CRESCENT_CENTERS = ((-0.44, -0.4), (0.5, 0.06), (-0.32, 0.6))
# (angle from the middle, half-length) of each band of a crescent, from the tips inwards.
CRESCENT_BANDS = ((1.25, 0.17), (0.9, 0.3), (0.48, 0.43), (0, 0.54))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant in ("long", "crescent"):
        draw_dish: DrawDish = (
            draw_long_rolls
            if plan.variant == "long"
            else partial(draw_batch, draw_item=draw_crescent, centers=CRESCENT_CENTERS, scale=0.74)
        )
        return [
            Layout(draw_dish, Vessel.TRAY, radius=425, aspect=1.12),
            Layout(draw_dish, Vessel.RACK, radius=395, aspect=1.12),
        ]
    pile = Layout(
        draw_pile, Vessel.ROUND_BOARD, radius=480, y_scale=0.5, center_y=580, food_height=370, food_top_width=0.5
    )
    if plan.variant == "steamed":
        return [pile, replace(pile, vessel=Vessel.PLATE, radius=530, y_scale=0.44, center_y=610)]
    draw_in_pan = partial(draw_packed_batch, draw_item=draw_pan_roll)
    return [
        create_pan_layout(partial(draw_in_pan, centers=PAN_CENTERS, scale=0.5), y_scale=1),
        pile,
        Layout(
            partial(draw_in_pan, centers=create_cluster_centers(radius=0.66), scale=0.37), Vessel.ROUND_DISH, radius=435
        ),
    ]


def draw_roll_crust(layer: Layer, crown: Frame, plan: CoverPlan) -> None:
    """Shade a roll that is browned around the unit disc of crown and pale at its sides, and add its topping."""
    canvas, colors = layer.canvas, plan.colors
    if plan.variant == "steamed":
        pleat = create_stroke([(0.05, 0), (0.5, 0.16), (1.0, 0.55)], half_width=0.025)
        pleats = [rotate_points(pleat, angle) for angle in np.linspace(0, tau, 9, endpoint=False)]
        layer.add_grooves(crown.shift_origin(0, -20).map_outlines(pleats), sigma=4, depth=16, tone=-0.1)
        draw_layer(layer, colors.base.mix_with(IVORY, 0.4).replace_finish(gloss=0.2), tone=0.1, shadow=14, brush=0.02)
    else:
        radius, _ = layer.compute_polar_coordinates(crown)
        paleness = (
            apply_smoothstep(layer.distance, 60, 0) if plan.variant == "long" else apply_smoothstep(radius, 0.7, 1.7)
        )
        layer.tone += 0.36 * paleness
        layer.add_pores(scale=3.5, strength=0.08)
        if plan.variant in ("round", "seeded") and not plan.garnish:
            add_slashes(layer, crown)
        crust = colors.crust or apply_browning(colors.base, weight=1)
        draw_layer(layer, crust.replace_finish(gloss=0.4), tone=-0.08, shadow=13, ink=0.8, brush=0.025)
    embed_pieces(layer, plan.pieces, coverage=0.06, scale=0.8)
    if plan.variant == "crossed":
        arm = create_stroke([(-1.4, 0.12), (0, -0.08), (1.4, 0.12)], half_width=0.12, profile=(0.7, 1, 1, 0.7))
        cross = layer.rasterize_mask(crown.map_outlines([arm, arm[:, ::-1]])) * layer.mask
        draw_layer(
            layer.create_sublayer(cross, bevel=7, depth=0.6), colors.glaze or colors.base, tone=0.1, shadow=2, ink=0.2
        )
    seeds = [piece for piece in plan.garnish if is_particle(piece)]
    scatter_pieces(canvas, crown.map_points(create_arc()), seeds, coverage=0.2 if plan.variant == "seeded" else 0.07)
    if colors.dusting:
        draw_dusting(layer, colors.dusting, density=0.45 * apply_smoothstep(layer.distance, 10, 70))


def add_slashes(layer: Layer, crown: Frame) -> None:
    """Score three cuts across the unit disc of crown, which open to show the pale crumb."""
    slashes = [
        create_stroke([(u - 0.08, -half_length), (u + 0.08, 0), (u - 0.02, half_length)], half_width=0.13)
        for u, half_length in ((-0.56, 0.72), (0, 0.98), (0.56, 0.72))
    ]
    layer.add_grooves(crown.map_outlines(slashes), sigma=2.5, depth=8, tone=0.36)


def draw_pan_roll(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    frame = replace(frame, angle=canvas.rng.normal(0, 0.1))
    outline = jitter_outline(canvas.rng, create_superellipse(exponent=2.5), amplitude=0.015, harmonic_count=5)
    draw_roll_crust(create_layer(canvas, frame.map_points(outline), depth=0.7), frame.create_child(scale=0.65), plan)


def draw_pile(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, elevation in PILE_POSITIONS:
        roll = (
            frame.create_child(u, v, scale=0.44, angle=canvas.rng.normal(0, 0.08))
            .shift_origin(0, -elevation * frame.size)
            .reset_y_scale()
        )
        outline = jitter_outline(canvas.rng, get_outline("bread_dome"), amplitude=0.012, harmonic_count=5)
        crown = replace(roll.create_child(v=-0.42, scale=0.68, angle=0.5), y_scale=0.62)
        draw_roll_crust(create_layer(canvas, roll.map_points(outline), depth=0.75), crown, plan)


def draw_long_rolls(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for v in (-0.62, 0, 0.62):
        roll = frame.create_child(canvas.rng.normal(0, 0.04), v, angle=canvas.rng.normal(0, 0.04))
        layer = create_layer(canvas, roll.map_points(create_superellipse(exponent=2.8) * (1.02, 0.29)), depth=0.75)
        slashes = [create_stroke([(u - 0.2, 0.13), (u + 0.2, -0.13)], half_width=0.05) for u in (-0.5, 0, 0.5)]
        layer.add_grooves(roll.map_outlines(slashes), sigma=3, depth=9, tone=0.32)
        draw_roll_crust(layer, replace(roll.create_child(scale=0.8), y_scale=0.22), plan)


def draw_crescent(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    crust = (plan.colors.crust or apply_browning(plan.colors.base, weight=1)).replace_finish(gloss=0.5)
    frame = replace(frame, angle=canvas.rng.normal(-pi / 2, 0.3))
    for offset, half_length in CRESCENT_BANDS:
        for angle in sorted({-offset, offset}):
            band = frame.create_child(u=-0.55, angle=angle).create_child(u=0.78)
            layer = create_layer(
                canvas, band.map_points(create_superellipse(exponent=2.5) * (half_length, 0.29)), depth=0.7
            )
            layer.tone += 0.3 * apply_smoothstep(layer.distance, 30, 0)
            layer.line_tone += 0.035 * layer.sample_texture(5, angle=band.angle, stretch=14)
            draw_layer(layer, crust, shadow=8, angle=band.angle)
    draw_decorations(layer, band.create_child(scale=0.3), plan, scale=0.8)
