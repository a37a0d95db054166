"""Lids, corks and labels of jars and bottles."""

from dataclasses import replace
from math import pi, tau

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.containers import Container
from kinspoon.covers.forms.bowls.glassware import (
    draw_contents,
    draw_contents_surface,
    draw_glass_back,
    draw_glass_front,
)
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    compute_hull,
    create_arc,
    create_ribbon,
    create_stroke,
    create_superellipse,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS, PAPER, WOOD
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall, sweep_outline
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.vessels import select_finish

# Pixel offsets from the knot of one loop and tail of a bow.
BOW_KNOTS = ((34, 74), (0, 0), (44, -32), (70, -6), (0, 0))
CLOTH_CHECK_SIZE = 30


def select_pattern_color(rng: Generator, food_color: ColorRamp) -> ColorRamp:
    """Return a tableware color that is dark enough for stripes or checks on white."""
    finish = select_finish(rng, food_color)
    return min(finish.body, finish.accent, key=lambda color: color.luminance)


def draw_cork(canvas: Canvas, bottle: Container) -> None:
    top = bottle.create_section(1, inset=12).shift_origin(0, -52).map_points(create_arc())
    cork = WOOD.replace_finish(gloss=0, bump_slope=0.3, bump_scale=6)
    draw_side_wall(canvas, top, 52, cork, tone=0.04, shadow=0)
    draw_shape(canvas, top, cork, bevel=5, tone=0.2)


def draw_screw_lid(canvas: Canvas, jar: Container) -> None:
    rim = jar.create_section(1, inset=-12)
    top = rim.map_points(create_arc())
    band = create_layer(canvas, sweep_outline(top, 0, jar.height * 0.1), bevel=8)
    angle = np.arcsin(band.compute_coordinates(rim)[0].clip(-1, 1))
    band.line_tone += 0.06 * np.sin(angle * 60) + 0.14 * np.cos(angle * 3 + 1.8)
    draw_layer(band, BRASS, tone=-0.04, shadow=6, angle=0, brush=0.02)
    draw_shape(canvas, top, BRASS, bevel=7, tone=0.16, brush=0.025)
    draw_shape(canvas, rim.map_points(create_arc(0.82)), BRASS, bevel=5, depth=-0.8, tone=0.1, ink=0.4)


def draw_cloth_cover(canvas: Canvas, jar: Container, check_color: ColorRamp) -> None:
    """Draw a gingham cover whose skirt flares below a string around the neck."""
    rim, neck = jar.create_section(1, inset=-10), jar.create_section(0.91, inset=-8)
    hem = replace(jar.create_section(0.81), size=rim.size * 1.3).map_points(create_arc(count=240))
    hem[:, 1] += 13 * np.sin(np.linspace(0, tau * 13, len(hem)))
    shoulder = compute_hull(neck.map_points(create_arc()), hem[[0, len(hem) // 2]])
    cap = compute_hull(rim.map_points(create_arc()), neck.map_points(create_arc()))
    for outlines, fold_depth in (([hem[: len(hem) // 2 + 1], shoulder], 0.13), ([cap], 0.0)):
        cloth = create_layer(canvas, outlines, bevel=22, depth=0.6, merge_radius=3)
        u, v = cloth.compute_coordinates(rim.reset_y_scale())
        cloth.tone += fold_depth * np.sin(np.arctan2(u, v + 0.9) * 30)
        draw_layer(cloth, PAPER, tone=0.04, shadow=7, brush=0.02)
        for coordinate in (u + v * 1.3, u - v * 1.3):
            stripes = apply_smoothstep(np.sin(coordinate * rim.size * pi / CLOTH_CHECK_SIZE), -0.15, 0.15)
            cloth.multiply_color(check_color.get_color(), cloth.mask * stripes * 0.5)
    string = create_ribbon(neck.map_points(create_arc(1.01, 0, pi)), half_width=6, profile=UNIFORM_PROFILE)
    knot = neck.map_points((0.3, 0.95))
    loops = [create_stroke(knot + np.array(BOW_KNOTS) * (side, 1), 5, UNIFORM_PROFILE) for side in (-1, 1)]
    draw_shape(canvas, [string, *loops], WOOD, tone=0.1, shadow=3)


def draw_label(canvas: Canvas, container: Container, plan: CoverPlan, level: float) -> None:
    """Draw an oval label that pictures the main ingredient, if the plan has one."""
    if not plan.whole_ingredients:
        return
    label = container.create_section(level).create_child(v=1, scale=0.5).reset_y_scale()
    oval = create_superellipse(2.5) * (1, 0.82)
    paper = draw_shape(canvas, label.map_points(oval), PAPER, bevel=3, tone=0.06, shadow=2, ink=0.3, brush=0.015)
    border = create_ribbon(label.map_points(oval * 0.9), half_width=2.5, profile=UNIFORM_PROFILE)
    draw_marks(canvas, border, plan.colors.base, tone=0.3, clip=paper)
    draw_piece(canvas, label.create_child(scale=0.56, angle=-0.4), plan.whole_ingredients[0])


def draw_bottle(canvas: Canvas, bottle: Container, plan: CoverPlan) -> None:
    draw_glass_back(canvas, bottle)
    draw_contents(canvas, bottle, plan.colors.base)
    draw_contents_surface(canvas, bottle.create_surface(), plan.colors.base)
    draw_glass_front(canvas, bottle)
    draw_label(canvas, bottle, plan, level=0.33)
    draw_cork(canvas, bottle)
