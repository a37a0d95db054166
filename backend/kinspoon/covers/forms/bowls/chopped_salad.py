"""A bowl of cold cut pieces."""

from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_plate_layout
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    create_body_piece,
    create_top_frame,
    draw_mound,
    enlarge_small_pieces,
)
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    layouts = create_bowl_layouts(draw_chopped_salad, Utensil.SPOON if plan.variant == "fruit" else Utensil.FORK)
    return [*layouts, create_plate_layout(draw_chopped_salad, Utensil.FORK)]


def draw_chopped_salad(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pieces = enlarge_small_pieces(plan.pieces or [create_body_piece(plan, PieceShape.CUBE)])
    dressing = plan.colors.sauce if plan.variant == "mayonnaise" else None
    draw_mound(canvas, frame, pieces, scale=1.25, sauce=dressing)
    draw_garnish(canvas, create_top_frame(frame, 0.7), plan.garnish, GARNISH_SCALE)
