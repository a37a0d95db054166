"""A whole roasted bird, trussed on a platter or flattened in a pan."""

from math import pi, tau

import numpy as np

from kinspoon.covers.forms.plated.chicken_pieces import draw_chicken_piece
from kinspoon.covers.forms.plated.meats import draw_bone_end, draw_roasted_skin
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_trimmings,
    list_platter_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import UNIFORM_PROFILE, Frame, create_arc, create_stroke
from kinspoon.covers.painting.materials import GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_knots, get_outline
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (width, height) multipliers and skin tone of each kind of bird.
BIRD_BUILDS = {"chicken": ((1.0, 1.0), 0.14), "turkey": ((1.03, 1.12), 0.1), "duck": ((1.03, 0.84), 0.02)}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "spatchcocked":
        return [
            Layout(draw_flattened_bird, Vessel.SKILLET, radius=450),
            Layout(draw_flattened_bird, Vessel.TRAY, aspect=1.1),
        ]
    return list_platter_layouts(draw_trussed_bird)


def draw_trussed_bird(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    (width, height), tone = BIRD_BUILDS[plan.variant]
    bird = Frame(frame.x - 10, frame.y - 110, size=400 * width, angle=-0.07, y_scale=height / width)
    draw_sauce_pool(
        canvas, frame.create_child(v=0.04, scale=0.76), plan.colors.base.mix_with(GOLDEN_BROWNING, weight=0.4)
    )
    draw_trimmings(canvas, frame, plan, start=pi, end=tau)
    draw_leg(canvas, bird.create_child(u=0.06, v=-0.58, scale=0.88, angle=0.38), plan, tone)
    breastbone = create_stroke([(-0.8, -0.42), (-0.38, -0.56), (0.12, -0.46), (0.6, -0.18)], half_width=0.008)
    draw_roasted_skin(
        canvas, bird.map_points(get_outline("bird_body")), plan, tone, creases=[bird.map_points(breastbone)]
    )
    draw_leg(canvas, bird, plan, tone + 0.1)
    draw_roasted_skin(canvas, bird.map_points(get_outline("bird_wing")), plan, tone + 0.04)
    draw_twine(canvas, bird.create_child(u=0.83, v=-0.27))
    draw_trimmings(canvas, frame, plan, start=0.2, end=pi - 0.3)
    draw_finishing_garnish(canvas, frame, bird.create_child(u=-0.2, v=-0.15, scale=0.7), plan)


def draw_leg(canvas: Canvas, frame: Frame, plan: CoverPlan, tone: float) -> None:
    draw_bone_end(canvas, frame.create_child(u=0.85, v=-0.1, scale=0.27, angle=-0.48))
    draw_roasted_skin(canvas, frame.map_points(get_outline("bird_leg")), plan, tone)


def draw_twine(canvas: Canvas, knot: Frame) -> None:
    turn = np.array([(-0.07, -0.2), (-0.03, -0.03), (0.01, 0.13), (0.04, 0.27)])
    for knots in (turn, turn + (0.03, -0.01), get_knots("twine_bow")):
        draw_shape(
            canvas,
            knot.map_points(create_stroke(knots, half_width=0.009, profile=UNIFORM_PROFILE)),
            IVORY,
            shadow=2,
            ink=0.4,
        )


def draw_flattened_bird(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    scatter_pieces(canvas, frame.map_points(create_arc(0.88)), list_vegetable_sides(plan), coverage=0.9)
    bird = frame.create_child(v=-0.04, angle=canvas.rng.normal(0, 0.15))
    for side in (-1, 1):
        wing = (get_outline("bird_wing") * (1, -1) + (-0.05, -0.08)) * (side * 0.9, 1)
        draw_roasted_skin(canvas, bird.map_points(wing), plan)
    breastbone = bird.map_points(create_stroke([(0, -0.7), (0, 0.55)], half_width=0.012))
    draw_roasted_skin(canvas, bird.map_points(get_outline("flattened_breast")), plan, creases=[breastbone])
    for side in (-1, 1):
        draw_chicken_piece(
            canvas, bird.create_child(side * 0.56, v=0.22, scale=0.44, angle=pi / 2 - side * 0.5), "thigh", plan
        )
        draw_chicken_piece(
            canvas, bird.create_child(side * 0.52, v=0.6, scale=0.46, angle=pi / 2 + side * 0.95), "drumstick", plan
        )
    draw_finishing_garnish(canvas, frame.create_child(scale=1.1), bird, plan)
