"""A round bun with stacked fillings, seen from the side."""

from dataclasses import replace

from kinspoon.covers.forms.assembled.buns import draw_bun_crown, draw_bun_heel
from kinspoon.covers.forms.assembled.fillings import find_body_piece
from kinspoon.covers.forms.assembled.layouts import create_platter_layouts
from kinspoon.covers.forms.assembled.strata import (
    FOLDED_SHAPES,
    draw_filling_stack,
    draw_loose_layer,
    draw_patty_layer,
    draw_piece_layer,
    draw_piece_layers,
)
from kinspoon.covers.forms.bowls.bite_sizes import stain_piece
from kinspoon.covers.forms.bowls.leaf_salad import LEAF_SHAPES
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.plan import CoverPlan

BURGER_RADIUS = 335
SLIDER_RADIUS = 205
# Pixel offsets of the sliders, from back to front.
SLIDER_OFFSETS = ((0, -130), (-215, 40), (215, 55))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "sliders":
        return [
            replace(layout, y_scale=0.5, center_y=620, food_height=520)
            for layout in create_platter_layouts(draw_sliders)
        ]
    return [
        replace(layout, y_scale=0.32, center_y=720, food_height=680)
        for layout in create_platter_layouts(draw_single_burger)
    ]


def draw_main_layer(canvas: Canvas, edge: Array, plan: CoverPlan, thickness: float) -> float:
    meat = find_body_piece(plan)
    if plan.variant == "pulled_meat" or (meat and meat.shape is PieceShape.SHRED):
        shreds = plan.create_body_piece(PieceShape.SHRED).model_copy(update={"is_browned": True})
        return draw_loose_layer(canvas, edge, stain_piece(shreds, plan.colors.sauce or shreds.color, 0.3), thickness)
    if meat and meat.shape in FOLDED_SHAPES:
        return draw_piece_layers(canvas, edge, [meat, meat])
    return draw_patty_layer(canvas, edge, plan.colors.crumb or plan.colors.base, thickness)


def draw_burger(canvas: Canvas, frame: Frame, plan: CoverPlan, max_topping_count: int) -> None:
    bun, thickness = plan.colors.crust or GOLDEN_BROWNING, frame.size * 0.27
    face = frame.shift_origin(0, -thickness)
    edge = draw_bun_heel(canvas, face, bun, thickness)
    leaf = find_piece(plan.pieces, LEAF_SHAPES)
    toppings = tuple(piece for piece in plan.pieces if piece is not leaf and piece.color != plan.colors.base)
    height = draw_piece_layer(canvas, edge, leaf) if leaf else 0
    height += draw_main_layer(canvas, edge - (0, height), plan, thickness * 1.1)
    topped = plan.model_copy(update={"pieces": toppings})
    height += draw_filling_stack(canvas, edge - (0, height), topped, max_topping_count)
    draw_bun_crown(canvas, face.shift_origin(0, -height).reset_y_scale(), bun, plan.garnish)


def draw_single_burger(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_burger(canvas, Frame(frame.x, frame.y - 10, BURGER_RADIUS, y_scale=0.3), plan, max_topping_count=3)


def draw_sliders(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for dx, dy in SLIDER_OFFSETS:
        draw_burger(canvas, Frame(frame.x + dx, frame.y + dy, SLIDER_RADIUS, y_scale=0.3), plan, max_topping_count=1)
