"""Loose leaves under scattered toppings and a drizzle of dressing."""

from math import tau

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, reshape_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_plate_layout
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_top_frame,
    draw_mound,
    get_piece_y_scale,
)
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, scale_outline
from kinspoon.covers.painting.materials import RARE_CENTER
from kinspoon.covers.painting.toppings import draw_drizzle
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece

LEAF_SHAPES = frozenset({PieceShape.LEAF, PieceShape.RUFFLED_LEAF, PieceShape.LOBED_LEAF})
LEAF_RADIUS = 88
MAX_STEAK_LUMINANCE = 0.4


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [*create_bowl_layouts(draw_leaf_salad, Utensil.FORK), create_plate_layout(draw_leaf_salad, Utensil.FORK)]


def carve_steak(piece: Piece) -> Piece:
    """Return strips of dark meat as slices with a rare center and a seared edge, and any other piece unchanged."""
    if piece.is_browned and piece.shape is PieceShape.STRIP and piece.color.luminance <= MAX_STEAK_LUMINANCE:
        update = {"color": RARE_CENTER, "skin_color": piece.color, "is_browned": False}
        return reshape_piece(piece.model_copy(update=update), PieceShape.WEDGE, size_factor=1.25)
    return piece


def draw_leaf_salad(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    leaves = [
        piece.model_copy(update={"scale": piece.scale * LEAF_RADIUS / get_piece_radius(piece)})
        for piece in plan.pieces
        if piece.shape in LEAF_SHAPES
    ]
    region = draw_mound(canvas, frame, leaves or [plan.create_body_piece(PieceShape.RUFFLED_LEAF)], scale=1)
    top = create_top_frame(frame)
    if plan.colors.sauce:
        draw_drizzle(
            canvas, top.create_child(scale=1.15, angle=canvas.rng.uniform(0, tau)), plan.colors.sauce, half_width=7
        )
    toppings = cut_to_bite_size([carve_steak(piece) for piece in plan.pieces if piece.shape not in LEAF_SHAPES])
    coverage, y_scale = min(0.62, 0.22 + 0.1 * len(toppings)), get_piece_y_scale(frame)
    with clip_behind_rim(canvas, frame):
        scatter_pieces(canvas, scale_outline(region, 0.84), toppings, coverage=coverage, scale=1.2, y_scale=y_scale)
    draw_garnish(canvas, top, plan.garnish, GARNISH_SCALE)
