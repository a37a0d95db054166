"""A bowl of loose dry pieces, with a few spilled on the table."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, reshape_piece, stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_plate_layout, create_skillet_layout
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, create_top_frame, draw_mound, is_low_view
from kinspoon.covers.forms.bowls.toppings import draw_cream_dollop
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, scale_outline
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

PIECE_SCALE = 1.45
CLUSTER_SHARE = 2.0


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "nachos":
        return [create_plate_layout(draw_nachos, utensil=None), create_skillet_layout(draw_nachos)]
    return create_bowl_layouts(draw_snack_mix, utensil=None)


def list_snack_pieces(plan: CoverPlan) -> list[Piece]:
    if plan.variant == "granola" or not plan.pieces:
        # The lumpy outline of popcorn also serves for a cluster of oats.
        clusters = plan.create_body_piece(PieceShape.POPCORN).model_copy(update={"share": CLUSTER_SHARE})
        return [clusters, *(reshape_piece(piece, piece.shape, size_factor=0.8) for piece in plan.pieces)]
    return list(plan.pieces)


def draw_snack_mix(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pieces = list_snack_pieces(plan)
    if plan.colors.glaze:
        pieces = [stain_piece(piece, plan.colors.glaze, weight=0.3) for piece in pieces]
    draw_mound(canvas, frame, pieces, PIECE_SCALE, plan.colors.glaze)
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
    if is_low_view(frame):
        spill = frame.reset_y_scale().map_points(create_arc() * (0.36, 0.06) + (0.3, 1.04))
        scatter_pieces(canvas, spill, pieces[:3], coverage=0.8, scale=PIECE_SCALE)


def draw_nachos(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    region = scale_outline(draw_mound(canvas, frame, [plan.create_body_piece(PieceShape.TRIANGLE)], scale=1.25), 0.75)
    if plan.colors.cheese:
        draw_melted_cheese(canvas, region, plan.colors.cheese, coverage=0.6)
    scatter_pieces(canvas, region, cut_to_bite_size(plan.pieces), coverage=0.45)
    draw_cream_dollop(canvas, frame, plan)
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
