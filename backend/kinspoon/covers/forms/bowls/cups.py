"""Mugs and ramekins."""

from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.containers import Container
from kinspoon.covers.forms.bowls.glassware import draw_container_shadow, draw_reflections
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_dabs, create_stroke
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import PORCELAIN
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.setting.palette import Finish
from kinspoon.covers.setting.vessels import select_finish


def draw_handle(canvas: Canvas, container: Container, color_ramp: ColorRamp) -> None:
    top, bottom = (container.create_section(level, inset=10).map_points((1, 0)) for level in (0.8, 0.25))
    reach = container.height * 0.3
    knots = [
        top,
        top + (reach * 0.7, -reach * 0.12),
        top + (reach, reach * 0.5),
        bottom + (reach * 0.65, -reach * 0.3),
        bottom,
    ]
    draw_shape(
        canvas, create_stroke(knots, reach * 0.17, profile=(1.3, 1, 1, 0.9, 1.1)), color_ramp, tone=0.05, brush=0.02
    )


def draw_ceramic_cup(canvas: Canvas, container: Container, finish: Finish, is_fluted: bool = False) -> Frame:
    """Draw an opaque container, fluted or with a dotted band, and return the frame of the surface inside it."""
    draw_container_shadow(canvas, container)
    body = create_layer(canvas, container.create_body(), depth=0.35)
    u = body.compute_coordinates(container.base)[0]
    body.tone -= 0.1 * u
    if is_fluted:
        body.line_tone += 0.07 * np.sin(np.arcsin(u.clip(-1, 1)) * 34)
    draw_layer(body, finish.body, tone=0.04, brush=0.015, angle=0)
    if not is_fluted:
        rings = [container.create_section(level).map_points(create_arc(1, 0, pi, 15)) for level in (0.36, 0.52, 0.68)]
        stripes = [create_stroke(ring, half_width=7, profile=(1, 1.2, 0.9, 1)) for ring in rings[::2]]
        dots = create_dabs(canvas.rng, rings[1][1:-1], radius=13, aspect=1.1, jitter=0.04, size_variation=0.05)
        draw_marks(canvas, stripes + dots, finish.accent, dryness=0.15, clip=body)
    draw_reflections(canvas, container, strength=0.4)
    rim = container.create_section(1)
    draw_shape(canvas, rim.map_points(create_arc(1.02)), finish.body, bevel=9, tone=0.12, shadow=4, brush=0.015)
    draw_shape(canvas, rim.map_points(create_arc(0.94)), PORCELAIN, bevel=30, depth=-0.6, tone=-0.08, ink=0.3)
    return rim.create_child(v=0.06, scale=0.88)


def select_cup_finish(canvas: Canvas, cup: Container) -> Finish:
    """Return a finish that contrasts with whatever is already painted behind the rim of cup."""
    rim = cup.create_section(1)
    backdrop = canvas.sample_color_ramp(rim.x, rim.y)
    return select_finish(canvas.rng, backdrop)


def draw_mug(canvas: Canvas, mug: Container) -> Frame:
    """Draw mug and return the frame of the surface inside it."""
    finish = select_cup_finish(canvas, mug)
    draw_handle(canvas, mug, finish.body)
    return draw_ceramic_cup(canvas, mug, finish)
