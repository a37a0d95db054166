"""Bowls, pots, skillets and baking dishes. frame is the vessel's rim, of half-width aspect."""

from collections.abc import Sequence
from math import pi

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, shift_field
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_dabs,
    create_ribbon,
    create_stroke,
    create_superellipse,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import PORCELAIN
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge, extrude_edge, shade_faces
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness, draw_glazed_surface
from kinspoon.covers.setting.palette import Finish
from kinspoon.covers.setting.rim_patterns import draw_rim_pattern

BOWL_DEPTH = 0.92
POT_DEPTH = 0.6
SKILLET_DEPTH = 0.2
DISH_DEPTH = 0.36
ROUND_DISH_DEPTH = 0.26
BAKING_DISH_EXPONENT = 9


def draw_interior(canvas: Canvas, frame: Frame, rim: Array, opening: Array, color_ramp: ColorRamp) -> Layer:
    """Draw the unit outline rim and, inside opening, a hollow whose wall is lit on the lower right."""
    layer = create_layer(canvas, jitter_outline(canvas.rng, frame.map_points(rim), amplitude=0.7), bevel=0)
    u, v = layer.compute_coordinates(frame.reset_angle())
    hollow = layer.rasterize_mask(frame.map_points(opening), sigma=2)
    lit = shift_field(hollow, frame.size * 0.09, frame.size * 0.12) * hollow
    layer.line_tone += hollow * ((u + v) * 0.06 - 0.25) + 0.11 * lit + 0.07
    layer.line_tone += 0.02 * layer.sample_concentric_texture(frame, scale=16, name="brush")
    draw_glazed_surface(layer, color_ramp)
    return layer


def draw_outer_wall(canvas: Canvas, frame: Frame, rim: Array, depth: float, color_ramp: ColorRamp) -> None:
    """Draw the shadow and the tapered wall that extends the unit depth below the unit outline rim."""
    top = frame.map_points(rim)
    if frame.y_scale == 1:
        cast_shadow(create_layer(canvas, top, bevel=0), length=28)
        return
    bottom = frame.shift_origin(0, compute_visible_thickness(frame, depth * frame.size)).map_points(rim * 0.92)
    wall = create_layer(canvas, compute_hull(scale_outline(top, 0.985), bottom), bevel=0)
    edge = compute_front_edge(top)
    rim_shadow = apply_smoothstep(compute_drop(wall, edge), 26, 14)
    wall.line_tone += shade_faces(wall, edge).tone - 0.14 * rim_shadow + 0.018 * wall.sample_texture(20, "brush")
    cast_shadow(wall, length=20)
    draw_glazed_surface(wall, color_ramp, tone=-0.05)
    draw_marks(canvas, extrude_edge(edge, start=-2, end=10), color_ramp, tone=0.5, opacity=1.1)


def draw_loop_handles(canvas: Canvas, frame: Frame, positions: Sequence[float], color_ramp: ColorRamp) -> None:
    loop = create_superellipse(exponent=3.2) * (0.19, 0.27)
    for u in positions:
        handle = frame.create_child(u=u)
        layer = create_layer(canvas, handle.map_points(loop), holes=handle.map_points(loop * 0.58))
        draw_layer(layer, color_ramp, shadow=12, brush=0.02)


def draw_bowl_body(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    frame = frame.reset_angle()
    depth = max(compute_visible_thickness(frame, BOWL_DEPTH), frame.y_scale + 0.1)
    foot = frame.shift_origin(0, frame.size * (depth + 0.05 - 0.46 * frame.y_scale))
    draw_shape(canvas, foot.map_points(create_arc(0.46) * (aspect, 1)), finish.body, bevel=8, tone=-0.15, shadow=20)
    belly = frame.reset_y_scale().map_points(create_arc(1, 0, pi) * (aspect, depth))
    body = create_layer(canvas, compute_hull(frame.map_points(create_arc() * (aspect, 1)), belly), depth=0.5)
    draw_layer(body, finish.body, tone=0.1, shadow=24, brush=0.02, angle=0)

    def map_band(drop: float, count: int) -> Array:
        arc = create_arc(1 - 0.9 * drop**2, 0.1, pi - 0.1, count) * (aspect, 1)
        return frame.shift_origin(0, frame.size * drop * (depth - frame.y_scale) * 2.6).map_points(arc)

    lines = [create_ribbon(map_band(drop, count=60), half_width=3, profile=(1, 1.3, 0.8, 1)) for drop in (0.09, 0.25)]
    dots = create_dabs(
        canvas.rng, map_band(drop=0.17, count=23), frame.size * 0.017, aspect=1.1, jitter=0.05, size_variation=0.08
    )
    draw_marks(canvas, lines + dots, finish.accent, clip=body)


def draw_bowl(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    rim = create_superellipse(exponent=2, aspect=aspect)
    if frame.y_scale == 1:
        draw_outer_wall(canvas, frame, rim, BOWL_DEPTH, finish.body)
    else:
        draw_bowl_body(canvas, frame, aspect, finish)
    layer = draw_interior(canvas, frame, rim, rim * 0.955, finish.body)
    if frame.y_scale == 1:
        draw_rim_pattern(layer, frame, aspect, finish.accent, radius=0.905, half_width=0.048)


def draw_pot(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    rim = create_superellipse(exponent=2, aspect=aspect)
    draw_outer_wall(canvas, frame, rim, POT_DEPTH, finish.body)
    draw_loop_handles(canvas, frame, (-aspect, aspect), finish.body)
    draw_enamel_interior(canvas, frame, rim, aspect, finish)


def draw_enamel_interior(canvas: Canvas, frame: Frame, rim: Array, aspect: float, finish: Finish) -> None:
    """Draw a rim in the color of the body around a porcelain lining."""
    draw_glazed_surface(create_layer(canvas, frame.map_points(rim), bevel=0), finish.body, tone=0.08)
    lining, opening = (rim * (1 - inset / aspect, 1 - inset) for inset in (0.05, 0.065))
    layer = draw_interior(canvas, frame, lining, opening, PORCELAIN)
    trim = create_ribbon(frame.map_points(lining), half_width=6, profile=UNIFORM_PROFILE)
    draw_wash(layer, finish.accent, layer.rasterize_mask(trim))


def draw_skillet(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    rim = create_superellipse(exponent=2, aspect=aspect)
    draw_outer_wall(canvas, frame, rim, SKILLET_DEPTH, finish.body)
    neck = create_stroke([(aspect - 0.1, 0), (aspect + 0.25, 0)], half_width=0.07, profile=(1.8, 1, 1))
    draw_shape(canvas, frame.map_points(neck), finish.body, bevel=12, shadow=14)
    grip = create_superellipse(exponent=5) * (0.36, 0.095) + (aspect + 0.5, 0)
    draw_shape(canvas, frame.map_points(grip), finish.accent, shadow=16)
    draw_loop_handles(canvas, frame, (0.05 - aspect,), finish.body)
    draw_interior(canvas, frame, rim, rim * 0.96, finish.body)


def draw_baking_dish(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    rim = create_superellipse(BAKING_DISH_EXPONENT, aspect)
    draw_outer_wall(canvas, frame, rim, DISH_DEPTH, finish.body)
    for side in (-1, 1):
        tab = frame.map_points(create_superellipse(exponent=4) * (0.17, 0.42) + (side * aspect, 0))
        draw_shape(canvas, tab, finish.body, bevel=9, tone=0.04, shadow=10, brush=0.015)
    draw_enamel_interior(canvas, frame, rim, aspect, finish)


def draw_round_dish(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    rim = create_superellipse(exponent=2, aspect=aspect)
    draw_outer_wall(canvas, frame, rim, ROUND_DISH_DEPTH, finish.body)
    draw_enamel_interior(canvas, frame, rim, aspect, finish)
