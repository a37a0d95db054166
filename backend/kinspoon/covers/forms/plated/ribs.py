"""Glazed ribs with their bones showing."""

from math import tau

import numpy as np

from kinspoon.covers.forms.plated.meats import get_seared_color
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_sides,
    list_carving_layouts,
    list_plate_layouts,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_superellipse, jitter_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.plan import CoverPlan

RACK_BONE_COUNT = 5
# (u, v, angle) of each separate rib, from back to front.
CUT_RIB_POSES = (
    (-0.62, -0.04, 0.1),
    (-0.22, -0.1, 0.04),
    (0.2, -0.1, -0.05),
    (0.62, -0.02, -0.12),
    (-0.2, 0.12, 0.9),
    (0.22, 0.26, 1.05),
)
SHORT_RIB_POSES = ((-0.02, -0.36, 1.4), (-0.42, 0.18, 0.9), (0.4, 0.24, 2.0))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_plate_layouts(draw_ribs) if plan.variant == "short_ribs" else list_carving_layouts(draw_ribs)


def draw_ribs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce and plan.variant == "short_ribs":
        draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.78), plan.colors.sauce.shift_tone(0.18))
    main = draw_sides(canvas, frame, plan)
    if plan.variant == "rack":
        draw_rib_section(canvas, main.create_child(u=-0.26), plan, RACK_BONE_COUNT, half_size=(0.68, 0.52))
        for u, angle in ((0.6, -0.1), (0.88, -0.26)):
            draw_rib_section(canvas, main.create_child(u, angle=angle), plan, bone_count=1, half_size=(0.125, 0.47))
    else:
        poses, half_size = (
            (SHORT_RIB_POSES, (0.33, 0.4)) if plan.variant == "short_ribs" else (CUT_RIB_POSES, (0.185, 0.56))
        )
        for u, v, angle in poses:
            draw_rib_section(canvas, main.create_child(u, v, angle=angle), plan, bone_count=1, half_size=half_size)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_rib_section(
    canvas: Canvas, frame: Frame, plan: CoverPlan, bone_count: int, half_size: tuple[float, float]
) -> None:
    """Draw meat of the unit half_size, with bone_count bones running through it along v."""
    half_width, half_length = half_size
    spacing = 2 * half_width / bone_count
    bone = create_superellipse(exponent=4) * (min(spacing * 0.19, 0.09), half_length + 0.17)
    bones = [bone + ((index + 0.5) * spacing - half_width, 0.03) for index in range(bone_count)]
    draw_shape(
        canvas,
        frame.shift_origin(0, 14).map_outlines(bones),
        IVORY.mix_with(GOLDEN_BROWNING, weight=0.3),
        shadow=7,
        ink=0.8,
    )
    outline = jitter_outline(canvas.rng, frame.map_points(create_superellipse(exponent=5) * half_size), amplitude=3)
    draw_side_wall(canvas, outline, height=30, color_ramp=plan.colors.base, tone=0)
    layer = create_layer(canvas, outline, bevel=34, depth=0.7)
    ridges = -np.cos((layer.compute_coordinates(frame)[0] + half_width) * (tau / spacing))
    layer.height += ridges * 7
    layer.tone += ridges * 0.1
    layer.add_browning(strength=0.28, scale=26)
    bark = get_seared_color(plan.colors.base)
    draw_layer(layer, bark.mix_with(plan.colors.glaze or bark, weight=0.55), tone=0.17, ink=0.5, gloss=1.0)
