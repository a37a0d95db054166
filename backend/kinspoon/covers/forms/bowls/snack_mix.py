"""A bowl of loose dry pieces, with a few spilled on the table."""

from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, create_body_piece, create_top_frame, draw_mound
from kinspoon.covers.forms.bowls.sides import get_free_side
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import HEIGHT, Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

PIECE_SCALE = 1.45


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return create_bowl_layouts(draw_snack_mix, utensil=None)


def list_snack_pieces(plan: CoverPlan) -> list[Piece]:
    if plan.variant == "granola" or not plan.pieces:
        return [create_body_piece(plan, PieceShape.CRUMBLE, scale=1.4), *plan.pieces]
    return list(plan.pieces)


def draw_snack_mix(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pieces = list_snack_pieces(plan)
    draw_mound(canvas, frame, pieces, PIECE_SCALE, plan.colors.glaze)
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
    spill = Frame(frame.x + get_free_side(frame) * frame.size * 1.02, HEIGHT * 0.9, size=85, y_scale=0.5)
    scatter_pieces(canvas, spill.map_points(create_arc()), pieces[:3], coverage=0.7, scale=PIECE_SCALE)
