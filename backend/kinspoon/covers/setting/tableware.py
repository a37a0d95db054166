"""Closed or empty tableware, which furnishes a cover whose recipe offers few ingredients to set on the table."""

from dataclasses import dataclass, replace
from math import atan2, pi

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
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
from kinspoon.covers.painting.materials import BRASS
from kinspoon.covers.painting.outlines import get_knots, get_outline
from kinspoon.covers.painting.shading import draw_marks, draw_shape
from kinspoon.covers.setting.palette import Finish, Tableware

# Above this y_scale, tableware is drawn from above instead of from the side.
SIDE_VIEW_MAX_Y_SCALE = 0.78
BAND_DOT_COUNT = 7
LID_DOT_COUNT = 16
# (u, v) of the two shakers, from back to front.
SHAKER_CENTERS = ((-0.34, -0.16), (0.32, 0.18))
SHAKER_SCALE = 0.62


@dataclass(frozen=True)
class TablewareProp:
    """frame.size is the half-width of the item, including any spout and handle."""

    frame: Frame
    tableware: Tableware
    finish: Finish


def draw_tableware_prop(canvas: Canvas, prop: TablewareProp) -> None:
    frame, is_side_view = prop.frame.reset_y_scale(), prop.frame.y_scale <= SIDE_VIEW_MAX_Y_SCALE
    if prop.tableware == "teapot":
        draw_teapot = draw_teapot_side if is_side_view else draw_teapot_top
        draw_teapot(canvas, frame, prop.finish)
        return
    draw_shaker = draw_shaker_side if is_side_view else draw_shaker_top
    inverse_finish = Finish(body=prop.finish.accent, accent=prop.finish.body)
    for (u, v), finish in zip(SHAKER_CENTERS, (inverse_finish, prop.finish), strict=True):
        draw_shaker(canvas, frame.create_child(u, v, SHAKER_SCALE), finish)


def draw_ceramic(canvas: Canvas, outline: Array, color_ramp: ColorRamp, shadow: float = 12) -> Layer:
    return draw_shape(canvas, outline, color_ramp, depth=0.7, tone=0.08, shadow=shadow, brush=0.012, gloss=0.35)


def draw_dotted_band(body: Layer, frame: Frame, accent: ColorRamp) -> None:
    """Paint a row of dots between two lines around the front of body, which spans u from -1 to 1 in frame."""
    arc = create_arc(1.1, 0, pi, BAND_DOT_COUNT + 4) * (1, 0.2)
    lines = [create_stroke(arc + (0, v), half_width=0.03, profile=UNIFORM_PROFILE) for v in (-0.22, 0.22)]
    dots = [create_arc(0.075, count=16) + center for center in arc[2:-2]]
    draw_marks(body.canvas, frame.map_outlines(lines + dots), accent, clip=body)


def draw_teapot_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    # The spout points towards the dish.
    mirror = (1 if frame.x > WIDTH / 2 else -1, 1)
    handle = create_ribbon(create_arc(0.34, -1.9, 1.9) + (0.64, 0.04), half_width=0.065, profile=UNIFORM_PROFILE)
    spout = create_stroke(get_knots("teapot_spout"), half_width=0.1, profile=(2, 1.4, 0.9, 0.7))
    for part in (handle, spout):
        draw_ceramic(canvas, frame.map_points(part * mirror), finish.body, shadow=0)
    body = draw_ceramic(canvas, frame.map_points(get_outline("teapot_body")), finish.body)
    draw_dotted_band(body, frame.create_child(v=0.08, scale=0.68), finish.accent)
    draw_ceramic(canvas, frame.map_points(create_arc() * (0.38, 0.17) - (0, 0.43)), finish.body, shadow=3)
    draw_ceramic(canvas, frame.map_points(create_arc(0.1) - (0, 0.6)), finish.accent, shadow=2)


def draw_teapot_top(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    # The spout and the handle lie along the rim of the dish.
    frame = frame.create_child(angle=atan2(frame.y - HEIGHT / 2, frame.x - WIDTH / 2) + pi / 2)
    handle = create_superellipse(exponent=4) * (0.3, 0.09) + (0.8, 0)
    spout = create_stroke([(-0.6, 0), (-1.15, 0)], half_width=0.1, profile=(2.2, 1.2, 0.7))
    for part in (handle, spout):
        draw_ceramic(canvas, frame.map_points(part), finish.body)
    body = draw_ceramic(canvas, frame.map_points(create_arc(0.78)), finish.body, shadow=20)
    dots = [create_arc(0.05, count=16) + center for center in create_ring_points(LID_DOT_COUNT, radius=0.6)]
    lid_seat = create_arc(0.46)
    draw_marks(canvas, frame.map_outlines([*dots, lid_seat]), finish.accent, clip=body)
    draw_ceramic(canvas, frame.map_points(create_arc(0.39)), finish.body, shadow=3)
    draw_ceramic(canvas, frame.map_points(create_arc(0.12)), finish.accent, shadow=5)


def draw_shaker_cap(canvas: Canvas, frame: Frame) -> None:
    draw_shape(canvas, frame.map_points(create_arc()), BRASS, depth=0.6, tone=0.06, shadow=3, brush=0.015)
    holes = [create_arc(0.1, count=12) + center for center in (*create_ring_points(5, radius=0.48), (0, 0))]
    draw_marks(canvas, frame.map_outlines(holes), BRASS, tone=0)


def draw_shaker_side(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    body = draw_ceramic(canvas, frame.map_points(get_outline("shaker_body")), finish.body)
    draw_dotted_band(body, frame.create_child(v=0.3, scale=0.5), finish.accent)
    draw_shaker_cap(canvas, replace(frame.create_child(v=-0.72, scale=0.36), y_scale=0.72))


def draw_shaker_top(canvas: Canvas, frame: Frame, finish: Finish) -> None:
    body = draw_ceramic(canvas, frame.map_points(create_arc(0.58)), finish.body, shadow=18)
    dots = [create_arc(0.04, count=12) + center for center in create_ring_points(LID_DOT_COUNT, radius=0.47)]
    draw_marks(canvas, frame.map_outlines(dots), finish.accent, clip=body)
    draw_shaker_cap(canvas, frame.create_child(scale=0.35))
