"""A covered dish among the recipe's own ingredients, for a recipe whose dish form is unknown."""

from dataclasses import replace
from math import cos, pi, sin, tau

import numpy as np

from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_arc,
    create_ribbon,
    create_stroke,
    create_superellipse,
    rotate_points,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.deep_vessels import draw_loop_handles
from kinspoon.covers.setting.palette import Finish
from kinspoon.covers.setting.props import IngredientProp, draw_ingredient_prop
from kinspoon.covers.setting.vessels import select_finish

# Position in units of the frame and radius in pixels of each ingredient in front of the dish, most prominent first.
FOREGROUND_SLOTS = ((-0.6, 0.72, 125), (0.62, 0.76, 115), (0.02, 1.0, 100))
POT_RADIUS = 335
POT_HEIGHT = 0.78


def list_layouts(plan: CoverPlan) -> list[Layout]:
    layout = Layout(draw_still_life, Vessel.ROUND_BOARD, radius=450, y_scale=0.42, center_y=630, food_height=520)
    return [layout, replace(layout, vessel=Vessel.BOARD, radius=400, aspect=1.15, y_scale=0.5, center_y=600)]


def draw_still_life(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    frame = frame.reset_angle()
    finish = select_finish(canvas.rng, canvas.sample_color_ramp(WIDTH / 2, HEIGHT / 4), "enamel")
    base = replace(frame.create_child(v=-0.04), size=POT_RADIUS)
    rim = base.shift_origin(0, -base.size * POT_HEIGHT)
    draw_pot_body(canvas, base, rim, finish)
    draw_lid(canvas, rim, finish)
    beside_dish = {piece.ingredient for piece in plan.whole_ingredients}
    others = [piece for piece in (*plan.pieces, *plan.garnish) if piece.ingredient not in beside_dish]
    for piece, (u, v, radius) in zip((*others, *plan.whole_ingredients[:1]), FOREGROUND_SLOTS, strict=False):
        draw_ingredient_prop(canvas, IngredientProp(replace(frame.create_child(u, v), size=radius), piece))


def draw_pot_body(canvas: Canvas, base: Frame, rim: Frame, finish: Finish) -> None:
    draw_loop_handles(canvas, rim.shift_origin(0, 50).create_child(scale=1.2), (-0.86, 0.86), finish.body)
    cast_shadow(create_layer(canvas, base.map_points(create_arc(0.92)), bevel=0), length=26)
    belly = base.shift_origin(0, -base.size * 0.16).map_points(create_arc(0.97))
    body = create_layer(
        canvas,
        compute_hull(rim.map_points(create_arc()), belly, base.map_points(create_arc(0.86))),
        bevel=60,
        depth=0.6,
    )
    body.tone -= 0.12 * body.compute_coordinates(base)[0]
    draw_layer(body, finish.body, tone=0.02, brush=0.02, angle=0, gloss=0.4)
    petal = create_stroke([(0.2, 0), (1, 0)], half_width=0.22, profile=(0.1, 0.7, 1, 0.9, 0.3))
    flower = [rotate_points(petal, index * tau / 7) for index in range(7)]
    band = rim.shift_origin(0, base.size * POT_HEIGHT * 0.52)
    petals = [
        outline * (42 * sin(angle), 42) + band.map_points((cos(angle), sin(angle)))
        for angle in np.linspace(0.5, pi - 0.5, 7)
        for outline in flower
    ]
    draw_marks(canvas, petals, finish.accent, dryness=0.15, clip=body)


def draw_lid(canvas: Canvas, rim: Frame, finish: Finish) -> None:
    upright = rim.reset_y_scale()
    draw_side_wall(canvas, rim.map_points(create_arc(1.04)), height=16, color_ramp=finish.body, tone=0.06, shadow=8)
    crown = upright.map_points(create_arc(0.94, pi, tau) * (1, rim.y_scale + 0.12))
    dome = compute_hull(rim.map_points(create_arc(0.95)), crown)
    lid = draw_shape(canvas, dome, finish.body, depth=0.5, tone=0.08, brush=0.02, gloss=0.4)
    ring = create_ribbon(rim.shift_origin(0, -34).map_points(create_arc(0.68)), half_width=4, profile=(1, 1.3, 0.8, 1))
    draw_marks(canvas, ring, finish.accent, dryness=0.15, clip=lid)
    knob = [create_superellipse(exponent=4) * (0.07, 0.08) - (0, 0.24), create_arc() * (0.17, 0.09) - (0, 0.33)]
    draw_shape(canvas, upright.map_outlines(knob), BRASS, shadow=10)
