"""A base of grains or leaves under toppings in separate sectors."""

from dataclasses import replace
from math import tau

import numpy as np

from kinspoon.covers.forms.bowls.grains import LONG_GRAIN, draw_grain_bed, get_grain_style
from kinspoon.covers.forms.bowls.layouts import create_overhead_bowl_layout
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.toppings import draw_cream_dollop, draw_topping_groups
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.pieces.arrangement import draw_garnish, heap_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

MIN_SECTOR_COUNT = 5
MAX_SECTOR_COUNT = 6


def list_layouts(plan: CoverPlan) -> list[Layout]:
    overhead = create_overhead_bowl_layout(draw_composed_bowl, Utensil.FORK)
    return [overhead, replace(overhead, radius=470, y_scale=0.74, center_y=410)]


def draw_composed_bowl(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    grain = next((piece for piece in plan.pieces if piece.color == plan.colors.base and is_particle(piece)), None)
    toppings = [piece for piece in plan.pieces if piece is not grain][:MAX_SECTOR_COUNT]
    if grain or not toppings:
        style = get_grain_style(grain) if grain else LONG_GRAIN
        draw_grain_bed(canvas, frame.map_points(create_arc(0.98)), plan.colors.base, style)
    else:
        base = next((piece for piece in toppings if piece.color == plan.colors.base), toppings[0])
        heap_pieces(canvas, frame.map_points(create_arc(0.82)), [base], scale=1.1)
    # One or two toppings take two sectors each, and the base shows in those that remain.
    sectors = [piece for piece in toppings for _ in range(2 if len(toppings) <= 2 else 1)]
    angles = canvas.rng.uniform(0, tau) + np.arange(len(sectors)) * tau / max(len(sectors), MIN_SECTOR_COUNT)
    draw_topping_groups(canvas, frame, sectors, angles, radius=0.6 - 0.035 * len(sectors))
    draw_cream_dollop(canvas, frame, plan)
    draw_garnish(canvas, frame.create_child(scale=0.5), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
