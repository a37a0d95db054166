"""Glazed ribs with their bones showing."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.plated.meats import draw_carved_face, get_cooked_center_color, get_seared_color
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_sides,
    list_carving_layouts,
    list_plate_layouts,
)
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IVORY, RARE_CENTER
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.solids import (
    extrude_edge,
    sweep_outline,
)
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.plan import CoverPlan

RACK_BONE_COUNT = 6
# Unit half-width and half-length of the meat around one bone.
RIB_HALF_SIZE = (0.125, 0.5)
# The ribs of a rack fan out from a point this many units in front of it, RACK_FAN_STEP radians apart.
RACK_FAN_RADIUS = 3.0
RACK_FAN_STEP = 0.066
# (u, v, angle) of each separate rib, from back to front.
CARVED_RIB_POSES = ((0.56, 0.02, 0.26), (0.8, 0.2, 0.5))
CUT_RIB_POSES = (
    (-0.6, -0.04, 0.1),
    (-0.2, -0.1, 0.04),
    (0.2, -0.1, -0.05),
    (0.6, -0.02, -0.12),
    (-0.2, 0.08, 0.9),
    (0.22, 0.28, 1.05),
)
SHORT_RIB_POSES = ((0.16, -0.42, 0.2), (-0.56, 0.06, 1.05), (0.14, 0.22, 0.62))
SHORT_RIB_HEIGHT = 115
BONE_COLOR = IVORY.mix_with(GOLDEN_BROWNING, weight=0.3)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "short_ribs":
        plate = Layout(
            draw_short_ribs, Vessel.PLATE, radius=540, y_scale=0.62, center_y=520, food_height=330, food_top_width=0.7
        )
        return [plate, replace(plate, radius=510, y_scale=0.74, center_y=480, utensil=Utensil.FORK)]
    return list_carving_layouts(draw_rib_rack) if plan.variant == "rack" else list_plate_layouts(draw_cut_ribs)


def get_bark_color(plan: CoverPlan) -> ColorRamp:
    bark = get_seared_color(plan.colors.base).mix_with(DEEP_BROWNING, weight=0.5)
    return bark.mix_with(plan.colors.glaze or bark, weight=0.5).replace_finish(gloss=1, bump_slope=0.14, bump_scale=13)


def get_cut_color(plan: CoverPlan) -> ColorRamp:
    return get_cooked_center_color(plan.colors.base).mix_with(RARE_CENTER, weight=0.2)


def draw_rib_rack(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = draw_sides(canvas, frame, plan)
    draw_sauce_pool(
        canvas, replace(main.create_child(v=0.16, scale=0.86), y_scale=main.y_scale * 0.8), get_juice_color(plan)
    )
    pivot = main.create_child(u=-0.26, v=RACK_FAN_RADIUS - 0.06)
    angles = (np.arange(RACK_BONE_COUNT) - (RACK_BONE_COUNT - 1) / 2) * RACK_FAN_STEP
    draw_joined_ribs(
        canvas, [pivot.create_child(angle=angle).create_child(v=-RACK_FAN_RADIUS) for angle in angles], plan
    )
    for u, v, angle in CARVED_RIB_POSES:
        draw_joined_ribs(canvas, [main.create_child(u, v, scale=0.9, angle=angle)], plan)
    draw_finishing_garnish(canvas, frame, main.create_child(scale=0.8), plan)


def draw_cut_ribs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = draw_sides(canvas, frame, plan)
    for u, v, angle in CUT_RIB_POSES:
        draw_joined_ribs(canvas, [main.create_child(u, v, scale=1.15, angle=angle)], plan)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_joined_ribs(canvas: Canvas, ribs: Sequence[Frame], plan: CoverPlan) -> None:
    """Draw one piece of meat with a bone along v of each of ribs, and a cut face on its right."""
    rng = canvas.rng
    bone = create_stroke([(0.02, -0.6), (-0.01, 0), (0.04, 0.72)], half_width=0.042, profile=(1, 1, 1, 1, 1.2))
    bones = create_layer(canvas, [rib.shift_origin(6, 14).map_points(bone) for rib in ribs], merge_radius=5)
    draw_layer(bones, BONE_COLOR, shadow=7, ink=0.8)
    section = create_superellipse(exponent=3.6) * RIB_HALF_SIZE
    outlines = [jitter_outline(rng, rib.map_points(section), amplitude=2.6) for rib in ribs]
    wall = create_layer(
        canvas, [copy for outline in outlines for copy in sweep_outline(outline, dx=20, dy=22)], bevel=8
    )
    wall.line_tone += 0.06 * wall.sample_texture(5, angle=0.8, stretch=5)
    draw_layer(wall, get_cut_color(plan), tone=-0.1, shadow=13)
    top = create_layer(canvas, outlines, bevel=34, depth=0.7, merge_radius=4)
    crests = top.rasterize_mask([scale_outline(rib.map_points(section * (0.55, 1)), 0.9) for rib in ribs], sigma=11)
    top.height += crests * 17 + top.sample_texture(30) * 3
    top.tone += 0.26 * crests
    top.add_browning(strength=0.26, scale=24)
    draw_layer(top, get_bark_color(plan), tone=-0.04, ink=0.7)


def get_juice_color(plan: CoverPlan) -> ColorRamp:
    """Return the plan's sauce, thinned with golden fat so that the dark meat stands out from it."""
    return (plan.colors.sauce or get_bark_color(plan)).mix_with(GOLDEN_BROWNING, weight=0.55).replace_finish(gloss=0.6)


def draw_short_ribs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.88), get_juice_color(plan))
    main = draw_sides(canvas, frame, plan).reset_angle()
    for u, v, angle in SHORT_RIB_POSES:
        draw_short_rib(canvas, main.create_child(u, v, scale=0.38, angle=canvas.rng.normal(angle, 0.08)), plan)
    draw_finishing_garnish(canvas, frame, main.shift_origin(0, -SHORT_RIB_HEIGHT), plan)


def draw_short_rib(canvas: Canvas, base: Frame, plan: CoverPlan) -> None:
    """Draw a block of braised meat that has shrunk back along its flat bone, which sticks out at u = 1."""
    footprint = base.map_points(create_superellipse(exponent=6) * (1.08, 0.76))
    top = scale_outline(footprint, 0.95) - (0, SHORT_RIB_HEIGHT)
    outline = jitter_outline(canvas.rng, compute_hull(top, footprint), amplitude=3.5, harmonic_count=36)
    meat = create_layer(canvas, outline, bevel=22, depth=0.7)
    crust = meat.rasterize_mask(top, sigma=7)
    grain = meat.sample_texture(9, angle=base.angle * base.y_scale, stretch=6)
    meat.height += crust * 24 + grain * 1.1 + meat.sample_texture(40) * 2.5
    meat.tone += 0.26 * crust
    meat.line_tone += 0.05 * grain * (1 - crust)
    meat.add_browning(strength=0.24, scale=26)
    draw_layer(meat, get_bark_color(plan), tone=-0.14, shadow=16, ink=1, gloss=0.9)
    end = base.shift_origin(0, -SHORT_RIB_HEIGHT).map_points([(1.02, -0.62), (1.02, 0.62)])
    face = interpolate_spline(extrude_edge(end, start=12, end=SHORT_RIB_HEIGHT - 6), tension=0.2)
    draw_carved_face(canvas, jitter_outline(canvas.rng, face, amplitude=3), get_cut_color(plan).shift_tone(-0.25))
    draw_flat_bone(canvas, base.shift_origin(0, -SHORT_RIB_HEIGHT / 2).create_child(u=1))


def draw_flat_bone(canvas: Canvas, frame: Frame) -> None:
    """Draw a bone that leaves the meat, stained by it, at the origin of frame and runs along u."""
    blade = create_stroke([(0, 0), (0.45, 0.03), (0.88, -0.04)], half_width=0.21, profile=(1.2, 0.95, 0.9, 1.15))
    bone = create_layer(canvas, sweep_outline(frame.map_points(blade), dx=0, dy=14), depth=0.8, merge_radius=8)
    draw_layer(bone, BONE_COLOR, tone=0.04, shadow=9, ink=0.8)
    u = bone.compute_coordinates(frame)[0] + 0.08 * bone.sample_texture(12, "fractal")
    draw_wash(bone, DEEP_BROWNING, apply_smoothstep(u, 0.55, 0.05) * 0.9, tone=0.36)
