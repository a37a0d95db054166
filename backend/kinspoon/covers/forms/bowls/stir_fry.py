"""Glossy bite-size pieces in a skillet or a serving bowl."""

from dataclasses import replace

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_low_bowl_layout, create_skillet_layout
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    create_top_frame,
    draw_mound,
    get_piece_y_scale,
    is_low_view,
)
from kinspoon.covers.forms.bowls.sides import GRAIN_SHAPES, draw_sides, find_piece
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, scale_outline
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

PIECE_SCALE = 1.3


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if find_piece(plan.sides, GRAIN_SHAPES):
        return create_bowl_layouts(draw_stir_fry, Utensil.FORK)
    skillet = create_skillet_layout(draw_stir_fry)
    return [skillet, replace(skillet, radius=480, y_scale=0.72, center_y=420), create_low_bowl_layout(draw_stir_fry)]


def draw_stir_fry(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pieces, sauce = cut_to_bite_size(plan.pieces) or [plan.create_body_piece(PieceShape.CHUNK)], plan.colors.sauce
    if plan.variant == "hash":
        pieces = [piece.model_copy(update={"is_browned": True}) for piece in pieces]
    if sauce:
        pieces = [stain_piece(piece, sauce, weight=0.3 if piece.is_browned else 0.04) for piece in pieces]
    if sauce and not is_low_view(frame):
        draw_sauce_pool(canvas, frame.create_child(scale=0.94), sauce.replace_finish(gloss=1.0))
    region = draw_mound(canvas, frame, pieces, PIECE_SCALE, sauce)
    # A few uncoated pieces on top keep each ingredient recognizable.
    y_scale = get_piece_y_scale(frame)
    scatter_pieces(canvas, scale_outline(region, 0.7), pieces[:3], coverage=0.35, scale=PIECE_SCALE, y_scale=y_scale)
    draw_sides(canvas, frame, plan.sides)
    draw_garnish(canvas, create_top_frame(frame, 0.72), plan.garnish, GARNISH_SCALE)
