"""A mound of slow-cooked meat, pulled into bundles of fibers."""

from dataclasses import replace
from math import pi

import numpy as np
from numpy.random import Generator

from kinspoon.covers.forms.plated.meats import get_cooked_center_color, get_seared_color
from kinspoon.covers.forms.plated.plating import draw_finishing_garnish, draw_trimmings
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_arc, create_stroke
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_disc, sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.plan import CoverPlan

# (number of bundles, unit radius, elevation in pixels, tone) of each tier of the mound, from the bottom.
TIERS = ((36, 0.82, 0, -0.08), (24, 0.66, 75, 0.0), (14, 0.44, 145, 0.05), (5, 0.18, 200, 0.09))
FIBER_COUNT_RANGE = (2, 6)
# Unit distance between adjacent fibers.
FIBER_SPACING = 0.15
BUNDLE_HALF_LENGTH_RANGE = (70, 104)
# Fraction of the bundles that come from the dark outside of the joint.
BARK_FRACTION = 0.35


def list_pulled_meat_layouts() -> list[Layout]:
    bowl = Layout(
        draw_pulled_meat,
        Vessel.BOWL,
        radius=450,
        y_scale=0.55,
        center_y=420,
        food_height=310,
        food_top_width=0.6,
        utensil=Utensil.FORK,
    )
    return [bowl, replace(bowl, vessel=Vessel.SKILLET, radius=470, y_scale=0.68, center_y=470, food_height=340)]


def draw_pulled_meat(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_mound(canvas, frame.create_child(v=0.04, scale=1.06), plan)
    draw_trimmings(canvas, frame, plan, start=pi / 2 + 0.6, end=pi)
    draw_finishing_garnish(canvas, frame, frame.shift_origin(0, -110), plan)


def draw_mound(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng = canvas.rng
    core = compute_hull(*(frame.shift_origin(0, -rise).map_points(create_arc(radius)) for _, radius, rise, _ in TIERS))
    draw_shape(canvas, core, get_seared_color(plan.colors.base), bevel=0, tone=-0.3, shadow=16)
    for count, radius, elevation, tone in TIERS:
        tier = frame.shift_origin(0, -elevation)
        for u, v in sort_back_to_front(sample_spaced_disc(rng, count) * radius):
            x, y = tier.map_points((u, v))
            # Bundles slope down the sides of the mound.
            angle = rng.normal(u * 0.9, 0.45) + pi * rng.integers(2)
            draw_fiber_bundle(canvas, Frame(x, y, rng.uniform(*BUNDLE_HALF_LENGTH_RANGE), angle), plan, tone)


def create_fibers(rng: Generator) -> list[Array]:
    """Return the outlines of uneven fibers that are joined at u = -1 and fray towards u = 1."""
    count, bend = int(rng.integers(*FIBER_COUNT_RANGE)), rng.normal(0, 0.16)
    fibers = []
    for v in (np.arange(count) - (count - 1) / 2) * FIBER_SPACING:
        root = (rng.uniform(-1, -0.6), v * 0.8)
        tip = (rng.uniform(0.35, 1.2), v * 1.3 + rng.normal(0, 0.12))
        knots = [root, (-0.3, v + bend), (0.15, v * 1.1 + bend), tip]
        fibers.append(
            create_stroke(knots, rng.uniform(0.11, 0.17), profile=(0.6, *rng.uniform(0.7, 1.2, 4), 0.6, 0.25))
        )
    return fibers


def draw_fiber_bundle(canvas: Canvas, frame: Frame, plan: CoverPlan, tone: float) -> None:
    rng, colors = canvas.rng, plan.colors
    layer = create_layer(canvas, frame.map_outlines(create_fibers(rng)), bevel=20, depth=0.7, merge_radius=1.5)
    grain = layer.sample_texture(6, angle=frame.angle, stretch=9)
    layer.height += grain * 1.1
    layer.line_tone += 0.04 * grain - 0.2 * apply_smoothstep(grain, -0.7, -1.3)
    flesh = get_cooked_center_color(colors.base).mix_with(DEEP_BROWNING, weight=rng.uniform(0.45, 0.9))
    draw_layer(layer, flesh, tone=tone + 0.08, shadow=8, ink=0.6, angle=frame.angle, gloss=0.7)
    # The joined end is coated with sauce or, in a bundle from the outside of the joint, with bark.
    coat = DEEP_BROWNING.mix_with(colors.glaze or colors.sauce or DEEP_BROWNING, weight=0.55)
    u = layer.compute_coordinates(frame)[0] + 0.14 * grain
    if rng.random() < BARK_FRACTION:
        draw_layer(layer, coat, tone=-0.26, ink=0, gloss=1.1, opacity=apply_smoothstep(u, 0, -0.35))
    else:
        draw_layer(layer, coat, tone=tone, ink=0, gloss=1.1, opacity=apply_smoothstep(u, 0.8, -0.4) * 0.8)
