"""A filling under a topping in a deep dish with one scoop removed, as cobblers and casseroles share."""

from collections.abc import Callable
from functools import partial
from math import ceil, cos, pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import (
    create_pan_layout,
    create_pan_opening,
)
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations, draw_streusel
from kinspoon.covers.forms.baked.pie_shells import draw_chunky_filling
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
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
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_region, sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.props import UtensilProp, draw_utensil_prop

OVAL_ASPECT = 1.22
BREAD_CUBE_RADIUS = 0.18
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
            partial(draw, opening=create_superellipse(exponent=2, aspect=OVAL_ASPECT)),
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
    draw_decorations(topping, frame.create_child(-0.2 * cos(scoop_angle), v=-0.15, scale=0.75), plan)
    # The handle leaves by the middle of the front rim, where no prop fits.
    spoon = frame.create_child(0.62 * cos(scoop_angle), v=1.1, scale=0.75, angle=pi / 2 + 0.5 * cos(scoop_angle))
    draw_utensil_prop(canvas, UtensilProp(spoon, Utensil.SPOON))


def draw_bread_cubes(canvas: Canvas, frame: Frame, region: Array, bread: ColorRamp) -> None:
    """Heap toasted cubes over the pixel outline region."""
    rng, radius = canvas.rng, frame.size * BREAD_CUBE_RADIUS
    cast_shadow(create_layer(canvas, scale_outline(region, 0.95), bevel=0), length=6)
    count = ceil(compute_area(region) / (2.6 * radius**2))
    for x, y in sort_back_to_front(sample_spaced_region(rng, scale_outline(region, 0.92), count)):
        draw_bread_cube(
            canvas, Frame(x, y - radius * 0.3, radius * rng.uniform(0.85, 1.1), rng.uniform(0, tau), y_scale=0.8), bread
        )


def draw_bread_cube(canvas: Canvas, frame: Frame, bread: ColorRamp) -> None:
    """Draw a cube with soft, pale sides and a top that is toasted darkest along its edges."""
    rng = canvas.rng
    top = frame.map_points(interpolate_spline(rng.normal(UNIT_SQUARE * 0.76, 0.09), tension=0.25))
    outline = jitter_outline(rng, compute_hull(top, top + np.array((0.12, 0.62)) * frame.size), amplitude=1.4)
    layer = create_layer(canvas, outline, bevel=12, depth=0.7)
    face = layer.rasterize_mask(top, sigma=1.5)
    layer.height += face * 7 + layer.sample_texture(16) * 1.4
    layer.add_pores(scale=5, strength=0.22)
    draw_layer(layer, apply_browning(bread.shift_tone(0.16), weight=0.6), tone=0.16, shadow=9, ink=0.6, gloss=0.3)
    toast = face * (
        rng.uniform(0.3, 0.9) + 1.3 * (1 - blur_field(face, sigma=9)) + 0.16 * layer.sample_texture(14, "fractal")
    )
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.62), toast.clip(0, 1) * layer.mask * 0.8)
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(toast, 0.8, 1.4) * 0.75, tone=0.4)


def draw_crumb_topping(canvas: Canvas, region: Array, color_ramp: ColorRamp, radius: float) -> Layer:
    layer = draw_shape(canvas, scale_outline(region, 0.97), color_ramp, bevel=10, tone=-0.1, shadow=9, ink=0.2)
    draw_streusel(canvas, scale_outline(region, 0.97), color_ramp, radius)
    toasted = apply_smoothstep(layer.sample_texture(90, "fractal"), -0.2, 1.4)
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.7), layer.mask * toasted * 0.7)
    return layer
