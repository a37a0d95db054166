"""Chunks, beans or shredded meat heaped in a thick gravy."""

from collections.abc import Sequence

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_pot_layout
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_liquid, draw_submerged_pieces
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_body_piece,
    get_piece_y_scale,
    is_low_view,
)
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_ring_points
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.toppings import draw_coating
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan, Piece

DUMPLING_COUNT = 6
DUMPLING_RADIUS = 76
PIECE_SCALE = 1.3


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [create_pot_layout(draw_stew), *create_bowl_layouts(draw_stew, Utensil.SPOON)]


def list_stew_pieces(plan: CoverPlan) -> list[Piece]:
    if plan.variant != "shredded_meat":
        return list(plan.pieces)
    shreds = {"shape": PieceShape.SHRED, "scale": 1.7}
    return [piece.model_copy(update=shreds) if piece.is_browned else piece for piece in plan.pieces]


def draw_pieces_in_gravy(canvas: Canvas, frame: Frame, pieces: Sequence[Piece], gravy: ColorRamp) -> None:
    """Fill the vessel whose surface is frame with gravy, and pile pieces out of it towards the center."""
    level = create_liquid_frame(frame)
    with clip_behind_rim(canvas, frame):
        liquid = draw_liquid(canvas, level, gravy, lumpiness=0.16)
        draw_submerged_pieces(liquid, level, pieces, gravy, coverage=0.7, scale=PIECE_SCALE * 0.9)
        region = level.create_child(v=-0.12 * is_low_view(frame)).map_points(create_arc(0.78))
        y_scale = get_piece_y_scale(frame)
        scatter_pieces(canvas, region, pieces, coverage=0.8, scale=PIECE_SCALE, y_scale=y_scale, sauce=gravy)


def draw_dumplings(canvas: Canvas, frame: Frame, dough: ColorRamp, gravy: ColorRamp) -> None:
    centers = frame.map_points(create_ring_points(DUMPLING_COUNT, radius=0.54, start=canvas.rng.random()))
    for center in sort_back_to_front(centers):
        outline = create_blob(canvas.rng, jitter=0.04, harmonic_count=12, falloff=0.6) * DUMPLING_RADIUS + center
        layer = create_layer(canvas, outline, depth=0.8)
        layer.height += layer.sample_texture(26) * 2.5
        draw_layer(layer, dough, tone=0.12, shadow=10)
        draw_coating(layer, gravy, amount=0.2)


def draw_cream_dollop(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.cream:
        dollop = create_body_piece(plan, PieceShape.DOLLOP).model_copy(update={"color": plan.colors.cream})
        draw_piece(canvas, frame.create_child(scale=0.22), dollop)


def draw_stew(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_pieces_in_gravy(canvas, frame, list_stew_pieces(plan), plan.colors.base)
    if plan.colors.crust:
        draw_dumplings(canvas, frame, plan.colors.crust, plan.colors.base)
    draw_cream_dollop(canvas, frame, plan)
    draw_garnish(canvas, frame.create_child(scale=0.55), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
