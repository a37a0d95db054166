"""Closed or empty tableware, which furnishes a cover whose recipe offers few ingredients to set on the table."""

from dataclasses import dataclass, replace
from math import atan2, pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_arc,
    create_ribbon,
    create_ring_points,
    create_stroke,
    create_superellipse,
)
from kinspoon.covers.painting.layer import Layer
from kinspoon.covers.painting.materials import BRASS, PORCELAIN
from kinspoon.covers.painting.outlines import get_knots, get_outline
from kinspoon.covers.painting.shading import draw_marks, draw_shape
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.setting.palette import Finish, Tableware

# Above this y_scale, tableware is drawn from above instead of from the side.
SIDE_VIEW_MAX_Y_SCALE = 0.78
BAND_DOT_COUNT = 7
RING_DOT_COUNT = 16
# (u, v) of the two shakers, from back to front.
SHAKER_CENTERS = ((-0.34, -0.16), (0.32, 0.18))
SHAKER_SCALE = 0.62
JUG_STRIPE_POSITIONS = (-0.26, -0.04, 0.18, 0.4)


@dataclass(frozen=True)
class TablewareProp:
    """frame.size is the half-width of the item, including any spout and handle."""

    frame: Frame
    tableware: Tableware
    finish: Finish


def draw_tableware_prop(canvas: Canvas, prop: TablewareProp) -> None:
    draw_side_view, draw_top_view = {
        "teapot": (draw_teapot_side, draw_teapot_top),
        "teacup": (draw_teacup_side, draw_teacup_top),
        # From above, an empty jug is only a ring.
        "jug": (draw_jug_side, draw_teacup_top),
        "shakers": (draw_shakers_side, draw_shakers_top),
    }[prop.tableware]
    draw = draw_side_view if prop.frame.y_scale <= SIDE_VIEW_MAX_Y_SCALE else draw_top_view
    draw(canvas, prop.frame.reset_y_scale(), prop.finish)


def map_facing_dish(frame: Frame, outline: Array) -> Array:
    """Map the unit outline of a left-facing part to pixels, mirrored if the dish is to the right of frame."""
    return frame.map_points(outline * (1 if frame.x > WIDTH / 2 else -1, 1))


def align_with_rim(frame: Frame) -> Frame:
    """Rotate frame so that u runs along the rim of the dish, where a spout or a handle has room."""
    return frame.create_child(angle=atan2(frame.y - HEIGHT / 2, frame.x - WIDTH / 2) + pi / 2)


def create_loop_handle(u: float, v: float, radius: float) -> Array:
    return create_ribbon(create_arc(radius, -2.1, 2.1) + (u, v), half_width=0.06, profile=UNIFORM_PROFILE)


def draw_ceramic(canvas: Canvas, outline: Array, color_ramp: ColorRamp, shadow: float = 12) -> Layer:
    return draw_shape(canvas, outline, color_ramp, depth=0.7, tone=0.08, shadow=shadow, brush=0.012, gloss=0.35)


def draw_dotted_band(body: Layer, frame: Frame, accent: ColorRamp) -> None:
    """Paint a row of dots between two lines around the front of body, which spans u from -1 to 1 in frame."""
    arc = create_arc(1.1, 0, pi, BAND_DOT_COUNT + 4) * (1, 0.2)
    lines = [create_stroke(arc + (0, v), half_width=0.03, profile=UNIFORM_PROFILE) for v in (-0.22, 0.22)]
    dots = [create_arc(0.075, count=16) + center for center in arc[2:-2]]
    draw_marks(body.canvas, frame.map_outlines(lines + dots), accent, clip=body)


def draw_dotted_ring(body: Layer, frame: Frame, accent: ColorRamp) -> None:
    dots = [create_arc(0.08, count=16) + center for center in create_ring_points(RING_DOT_COUNT)]
    draw_marks(body.canvas, frame.map_outlines(dots), accent, clip=body)


def draw_teapot_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    handle = create_loop_handle(u=0.64, v=0.04, radius=0.34)
    spout = create_stroke(get_knots("teapot_spout"), half_width=0.1, profile=(2, 1.4, 0.9, 0.7))
    for part in (handle, spout):
        draw_ceramic(canvas, map_facing_dish(frame, part), finish.body, shadow=0)
    body = draw_ceramic(canvas, frame.map_points(get_outline("teapot_body")), finish.body)
    draw_dotted_band(body, frame.create_child(v=0.08, scale=0.68), finish.accent)
    draw_ceramic(canvas, frame.map_points(create_arc() * (0.38, 0.17) - (0, 0.43)), finish.body, shadow=3)
    draw_ceramic(canvas, frame.map_points(create_arc(0.1) - (0, 0.6)), finish.accent, shadow=2)


def draw_teapot_top(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    frame = align_with_rim(frame)
    handle = create_superellipse(exponent=4) * (0.3, 0.09) + (0.8, 0)
    spout = create_stroke([(-0.6, 0), (-1.15, 0)], half_width=0.1, profile=(2.2, 1.2, 0.7))
    for part in (handle, spout):
        draw_ceramic(canvas, frame.map_points(part), finish.body)
    body = draw_ceramic(canvas, frame.map_points(create_arc(0.78)), finish.body, shadow=20)
    draw_dotted_ring(body, frame.create_child(scale=0.6), finish.accent)
    draw_marks(canvas, frame.map_points(create_arc(0.46)), finish.accent)
    draw_ceramic(canvas, frame.map_points(create_arc(0.39)), finish.body, shadow=3)
    draw_ceramic(canvas, frame.map_points(create_arc(0.12)), finish.accent, shadow=5)


def draw_hollow(canvas: Canvas, outline: Array) -> None:
    """Draw an empty interior; without the shadow of its rim it would look full of milk."""
    hollow = draw_shape(canvas, outline, PORCELAIN, depth=-0.7, ink=0.4, brush=0.012, gloss=0)
    dx, dy = np.ptp(outline, axis=0) * (0.36, 0.3)
    shaded = 1 - 0.7 * blur_field(shift_field(hollow.mask, dx, dy), sigma=2)
    draw_occlusion(hollow, shaded * apply_smoothstep(hollow.distance, 4, 6) * 0.85)


def draw_saucer(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    saucer = draw_shape(
        canvas, frame.map_points(create_arc()), finish.body, bevel=8, tone=0.03, shadow=10, brush=0.012, gloss=0
    )
    draw_dotted_ring(saucer, frame.create_child(scale=0.82), finish.accent)


def draw_teacup_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    draw_saucer(canvas, replace(frame.create_child(v=0.38, scale=0.84), y_scale=0.4), finish)
    draw_ceramic(canvas, map_facing_dish(frame, create_loop_handle(u=0.58, v=0, radius=0.21)), finish.body, shadow=0)
    body = draw_ceramic(canvas, frame.map_points(get_outline("teacup_body")), finish.body, shadow=8)
    draw_dotted_band(body, frame.create_child(v=0.02, scale=0.52), finish.accent)
    draw_hollow(canvas, frame.map_points(create_arc() * (0.58, 0.2) - (0, 0.31)))


def draw_teacup_top(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    frame = align_with_rim(frame)
    draw_saucer(canvas, frame.create_child(scale=0.88), finish)
    draw_ceramic(
        canvas, frame.map_points(create_superellipse(exponent=4) * (0.26, 0.09) + (0.7, 0)), finish.accent, shadow=6
    )
    draw_ceramic(canvas, frame.map_points(create_arc(0.57)), finish.accent)
    draw_hollow(canvas, frame.map_points(create_arc(0.5)))


def draw_jug_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    draw_ceramic(
        canvas, map_facing_dish(frame, create_loop_handle(u=0.44, v=-0.12, radius=0.34)), finish.body, shadow=0
    )
    body = draw_ceramic(canvas, map_facing_dish(frame, get_outline("jug_body")), finish.body)
    stripe = create_stroke(create_arc(0.56, 0, pi, count=12) * (1, 0.2), half_width=0.05, profile=UNIFORM_PROFILE)
    draw_marks(
        canvas,
        frame.map_outlines([stripe + (0, v) for v in JUG_STRIPE_POSITIONS]),
        finish.accent,
        dryness=0.15,
        clip=body,
    )
    draw_hollow(canvas, map_facing_dish(frame, get_outline("jug_mouth")))


def list_shakers(frame: Frame, finish: Finish) -> list[tuple[Frame, Finish]]:
    """Return the back and the front shaker, whose body and accent colors are swapped."""
    back, front = (frame.create_child(u, v, SHAKER_SCALE) for u, v in SHAKER_CENTERS)
    return [(back, Finish(body=finish.accent, accent=finish.body)), (front, finish)]


def draw_shaker_cap(canvas: Canvas, frame: Frame) -> None:
    draw_shape(canvas, frame.map_points(create_arc()), BRASS, depth=0.6, tone=0.06, shadow=3, brush=0.015)
    holes = [create_arc(0.1, count=12) + center for center in (*create_ring_points(5, radius=0.48), (0, 0))]
    draw_marks(canvas, frame.map_outlines(holes), BRASS, tone=0)


def draw_shakers_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    for shaker, colors in list_shakers(frame, finish):
        body = draw_ceramic(canvas, shaker.map_points(get_outline("shaker_body")), colors.body)
        draw_dotted_band(body, shaker.create_child(v=0.3, scale=0.5), colors.accent)
        draw_shaker_cap(canvas, replace(shaker.create_child(v=-0.72, scale=0.36), y_scale=0.72))


def draw_shakers_top(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    for shaker, colors in list_shakers(frame, finish):
        body = draw_ceramic(canvas, shaker.map_points(create_arc(0.58)), colors.body, shadow=18)
        draw_dotted_ring(body, shaker.create_child(scale=0.47), colors.accent)
        draw_shaker_cap(canvas, shaker.create_child(scale=0.35))
