"""A steaming mug."""

from dataclasses import replace

import numpy as np

from kinspoon.covers.forms.bowls.containers import place_container
from kinspoon.covers.forms.bowls.cups import draw_mug
from kinspoon.covers.forms.bowls.liquids import draw_cream_swirl, draw_liquid
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.forms.bowls.toppings import draw_topping_cluster
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_ribbon
from kinspoon.covers.painting.materials import PORCELAIN
from kinspoon.covers.painting.shading import draw_marks
from kinspoon.covers.painting.toppings import draw_dusting, draw_rosette
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan

MUG_Y_SCALE = 0.42


def list_layouts(plan: CoverPlan) -> list[Layout]:
    on_saucer = Layout(draw_mug_on_saucer, Vessel.PLATE, radius=400, y_scale=MUG_Y_SCALE, center_y=700, food_height=600)
    return [on_saucer, replace(on_saucer, vessel=Vessel.ROUND_BOARD, radius=370)]


def draw_steam(canvas: Canvas, surface: Frame) -> None:
    rise = np.linspace(0, 1, 40)
    for u in (-0.45, 0.0, 0.45):
        sway = 0.1 * np.sin(rise * 7 + canvas.rng.uniform(0, 1.5))
        path = surface.reset_y_scale().map_points(np.column_stack([u + sway, -0.3 - rise * (0.85 - abs(u) * 0.4)]))
        draw_marks(canvas, create_ribbon(path, half_width=14), PORCELAIN, tone=1, opacity=0.5, dryness=0.3, angle=1.5)


def draw_hot_drink_topping(canvas: Canvas, surface: Frame, plan: CoverPlan) -> None:
    cream = plan.colors.cream
    if cream and plan.variant == "foam":
        draw_cream_swirl(canvas, surface.create_child(scale=0.75), cream, plan.colors.base, turn_count=3.4)
    if cinnamon := find_piece(plan.whole_ingredients, {PieceShape.CINNAMON_STICK}):
        draw_piece(canvas, surface.reset_y_scale().create_child(0.62, -0.36, scale=0.62, angle=-0.95), cinnamon)
    if cream and plan.variant != "foam":
        rosette = draw_rosette(canvas, surface.create_child(v=-0.2, scale=0.62), cream)
        draw_dusting(rosette, plan.colors.dusting or plan.colors.base, density=0.2)
    if marshmallow := find_piece(plan.garnish, {PieceShape.MARSHMALLOW}):
        scatter_pieces(canvas, surface.map_points(create_arc(0.66)), [marshmallow], coverage=1, scale=1.25)
    draw_topping_cluster(canvas, surface, [piece for piece in plan.garnish if piece is not marshmallow])


def draw_mug_on_saucer(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    surface = draw_mug(canvas, place_container(frame.shift_origin(-15, 0), "mug"))
    draw_liquid(canvas, surface, plan.colors.base)
    draw_steam(canvas, surface)
    draw_hot_drink_topping(canvas, surface, plan)
