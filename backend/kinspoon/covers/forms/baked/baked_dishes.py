"""A filling under a topping in a deep dish with one scoop removed, as cobblers and casseroles share."""

from collections.abc import Callable
from functools import partial
from math import ceil, cos, pi, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import create_pan_layout, create_pan_opening
from kinspoon.covers.forms.baked.finishes import draw_decorations, draw_streusel
from kinspoon.covers.forms.baked.pie_shells import draw_chunky_filling
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIT_SQUARE,
    Array,
    Frame,
    compute_area,
    compute_hull,
    create_arc,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.sampling import sample_spaced_region, sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.toppings import draw_sear
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.props import UtensilProp, draw_utensil_prop

OVAL_ASPECT = 1.22
# The scoop removes this fraction of the radius, over about SCOOP_HALF_ANGLE radians to each side.
SCOOP_DEPTH = 0.7
SCOOP_HALF_ANGLE = 0.52

# Receives the pixel outline that the topping covers.
DrawTopping = Callable[[Canvas, Frame, Array, CoverPlan], None]


def list_baked_dish_layouts(filling: ColorRamp, draw_topping: DrawTopping) -> list[Layout]:
    draw = partial(draw_baked_dish, filling=filling, draw_topping=draw_topping)
    draw_in_pan = partial(draw, opening=create_pan_opening())
    return [
        create_pan_layout(draw_in_pan, y_scale=1),
        Layout(
            partial(draw, opening=create_superellipse(2, OVAL_ASPECT)),
            Vessel.ROUND_DISH,
            radius=405,
            aspect=OVAL_ASPECT,
            y_scale=0.82,
            center_y=425,
        ),
        create_pan_layout(draw_in_pan, y_scale=0.76),
        Layout(partial(draw, opening=create_arc(1.04, count=240)), Vessel.POT, radius=425),
    ]


def draw_baked_dish(
    canvas: Canvas, frame: Frame, plan: CoverPlan, *, opening: Array, filling: ColorRamp, draw_topping: DrawTopping
) -> None:
    layer = draw_chunky_filling(canvas, frame.map_points(opening), filling, plan.pieces, frame.y_scale)
    baked_edge = apply_smoothstep(layer.distance + 5 * layer.sample_texture(22, "fractal"), 16, 2)
    draw_occlusion(layer, baked_edge * 0.7)
    scoop_angle = float(canvas.rng.choice((0.7, pi - 0.7)))
    offsets = np.angle((opening[:, 0] + 1j * opening[:, 1]) * np.exp(-1j * scoop_angle)) / SCOOP_HALF_ANGLE
    remainder = opening * (0.95 - SCOOP_DEPTH * np.exp(-(offsets**4)))[:, None]
    region = jitter_outline(canvas.rng, frame.map_points(remainder), amplitude=4)
    topping = create_layer(canvas, region, bevel=0)
    draw_topping(canvas, frame, region, plan)
    draw_decorations(topping, frame.create_child(-0.2 * cos(scoop_angle), -0.15, scale=0.75), plan)
    spoon = frame.create_child(1.22 * cos(scoop_angle), 1.12 * sin(scoop_angle), scale=0.8, angle=scoop_angle)
    draw_utensil_prop(canvas, UtensilProp(spoon, Utensil.SPOON))


def draw_bread_cubes(canvas: Canvas, region: Array, bread: ColorRamp) -> None:
    """Heap toasted cubes over the pixel outline region."""
    radius = 46
    for x, y in sort_back_to_front(
        sample_spaced_region(canvas.rng, scale_outline(region, 0.94), ceil(compute_area(region) / (2.3 * radius**2)))
    ):
        cube = Frame(x, y, radius * canvas.rng.uniform(0.8, 1.1), canvas.rng.uniform(0, tau))
        top = cube.map_points(interpolate_spline(canvas.rng.normal(UNIT_SQUARE * 0.78, 0.08), tension=0.18))
        layer = create_layer(canvas, compute_hull(top, top + (6, 20)), bevel=8, depth=0.7)
        face = layer.rasterize_mask(top, sigma=1.5)
        layer.line_tone += 0.18 * face - 0.1
        layer.add_pores(scale=5)
        draw_layer(layer, bread, tone=canvas.rng.normal(0.04, 0.05), shadow=7, ink=0.4)
        draw_sear(layer, strength=canvas.rng.uniform(0.15, 0.65))


def draw_crumb_topping(canvas: Canvas, region: Array, color_ramp: ColorRamp, radius: float) -> Layer:
    layer = draw_shape(canvas, scale_outline(region, 0.97), color_ramp, bevel=10, tone=-0.1, shadow=9, ink=0.2)
    draw_streusel(canvas, scale_outline(region, 0.97), color_ramp, radius)
    toasted = apply_smoothstep(layer.sample_texture(90, "fractal"), -0.2, 1.4)
    draw_occlusion(layer, toasted * 0.35)
    return layer
