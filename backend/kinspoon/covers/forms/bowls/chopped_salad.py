"""A bowl of cold cut pieces."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_plate_layout
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, create_top_frame, draw_mound
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish
from kinspoon.covers.plan import CoverPlan

SLAW_SCALE = 1.7


def list_layouts(plan: CoverPlan) -> list[Layout]:
    layouts = create_bowl_layouts(draw_chopped_salad, Utensil.SPOON if plan.variant == "fruit" else Utensil.FORK)
    return [*layouts, create_plate_layout(draw_chopped_salad, Utensil.FORK)]


def draw_chopped_salad(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pieces = cut_to_bite_size(plan.pieces or [plan.create_body_piece(PieceShape.CUBE)])
    if plan.variant == "slaw":
        pieces = [
            piece.model_copy(update={"scale": SLAW_SCALE}) if piece.shape is PieceShape.SHRED else piece
            for piece in pieces
        ]
    draw_mound(canvas, frame, pieces, scale=1.25, sauce=plan.colors.sauce)
    draw_garnish(canvas, create_top_frame(frame, 0.7), plan.garnish, GARNISH_SCALE)
