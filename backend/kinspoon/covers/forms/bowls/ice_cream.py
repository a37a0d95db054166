"""Scoops of ice cream or sorbet in a bowl, a glass or a cone."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.containers import place_container
from kinspoon.covers.forms.bowls.glassware import draw_contents, draw_glass_back, draw_glass_front
from kinspoon.covers.forms.bowls.layouts import create_low_bowl_layout, create_standing_layout
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim
from kinspoon.covers.forms.bowls.toppings import draw_topping_cluster
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_dabs
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.solids import create_drip
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan

# Unit centers of the scoops in a dish, from back to front.
SCOOP_CENTERS = ((0.0, -0.56), (-0.47, -0.1), (0.47, -0.06))
SCOOP_SCALE = 0.52
CONE_KNOTS = ((-0.86, 0.3), (0.86, 0.3), (0.05, 2.75), (-0.05, 2.75))
# Pixel offset from the layout's origin and tilt of each cone.
CONE_POSES = ((-185, -170, -0.2), (190, -130, 0.24))
CONE_SCOOP_RADIUS = 190


def list_layouts(plan: CoverPlan) -> list[Layout]:
    bowl = replace(create_low_bowl_layout(draw_ice_cream_bowl), radius=400, y_scale=0.44, center_y=480, food_height=420)
    layouts = [bowl, create_standing_layout(draw_sundae_glass, radius=290)]
    if plan.variant in ("sauce", "sorbet"):
        return layouts
    return [*layouts, Layout(draw_cones, Vessel.NONE, radius=400)]


def draw_scoop(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a ball of radius frame.size with the ragged skirt that a scoop leaves."""
    rng, is_sorbet = canvas.rng, plan.variant == "sorbet"
    color = plan.colors.base.replace_finish(gloss=0.5 if is_sorbet else 0.1, bump_slope=0.13, bump_scale=8)
    skirt_centers = frame.map_points(create_arc(1, -0.1, pi + 0.1, 15) * (0.95, 0.5) + (0, 0.36))
    skirt = create_layer(canvas, create_dabs(rng, skirt_centers, frame.size * 0.16, size_variation=0.2), merge_radius=4)
    draw_layer(skirt, color, tone=0.04, shadow=10, ink=0.35)
    outline = create_blob(rng, jitter=0.012, harmonic_count=14, falloff=0.6)
    outline[:, 1] = np.where(outline[:, 1] > 0, outline[:, 1] * 0.78, outline[:, 1])
    ball = create_layer(canvas, frame.map_points(outline), depth=0.75)
    tears = ball.sample_concentric_texture(frame.create_child(0.5, 1.2), scale=9, name="fractal", period=420)
    ball.line_tone -= 0.12 * apply_smoothstep(tears, 0.7, 1.3)
    draw_layer(ball, color, tone=0.03, shadow=3, ink=0.35, brush=0.025)
    if plan.colors.filling:
        ripple = np.abs(ball.sample_texture(frame.size * 0.5, angle=-0.5, stretch=3))
        draw_wash(ball, plan.colors.filling, apply_smoothstep(ripple, 0.3, 0.12) * 0.85)
    embed_pieces(ball, plan.pieces, coverage=0.14 if plan.variant == "chunks" else 0.06, scale=0.75)
    if plan.colors.sauce:
        draw_scoop_sauce(canvas, frame, plan.colors.sauce)


def draw_scoop_sauce(canvas: Canvas, frame: Frame, sauce: ColorRamp) -> None:
    outlines = [frame.map_points(create_blob(canvas.rng) * (0.62, 0.3) - (0, 0.72))]
    for u in (-0.46, -0.12, 0.2, 0.5):
        length = frame.size * canvas.rng.uniform(0.3, 0.85)
        outlines += create_drip(canvas.rng, frame.map_points((u, -0.6)), length, half_width=frame.size * 0.07)
    draw_layer(create_layer(canvas, outlines, bevel=12, merge_radius=6), sauce, shadow=3, ink=0.3, gloss=1.2)


def draw_scoops(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    upright = frame.reset_y_scale()
    for u, v in SCOOP_CENTERS:
        draw_scoop(canvas, upright.create_child(u, v, SCOOP_SCALE, angle=u * 0.4), plan)
    draw_topping_cluster(canvas, upright.create_child(v=-0.42, scale=0.45), plan.garnish)


def draw_ice_cream_bowl(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    with clip_behind_rim(canvas, frame):
        draw_scoops(canvas, frame.create_child(scale=1.08), plan)


def draw_sundae_glass(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    glass = place_container(frame.shift_origin(0, 50), "dessert_glass", scale=0.92)
    draw_glass_back(canvas, glass)
    embed_pieces(draw_contents(canvas, glass, plan.colors.base), plan.pieces, coverage=0.08, scale=0.75)
    draw_glass_front(canvas, glass)
    draw_scoops(canvas, glass.create_section(1).create_child(v=-0.5, scale=1.12), plan)


def draw_cones(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for dx, dy, angle in CONE_POSES:
        scoop = Frame(frame.x + dx, frame.y + dy, CONE_SCOOP_RADIUS, angle)
        cone = create_layer(canvas, scoop.map_points(CONE_KNOTS), depth=0.6, merge_radius=5)
        u, v = cone.compute_coordinates(scoop)
        for diagonal in (u + v * 0.8, u - v * 0.8):
            cone.line_tone -= 0.17 * apply_smoothstep(np.sin(diagonal * 19), 0.7, 0.95)
        draw_layer(cone, GOLDEN_BROWNING, tone=0.1, shadow=18, gloss=0)
        draw_scoop(canvas, scoop, plan)
