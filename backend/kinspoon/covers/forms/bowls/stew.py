"""Chunks, beans or shredded meat heaped in a thick gravy."""

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, reshape_piece, stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_pot_layout
from kinspoon.covers.forms.bowls.liquids import (
    draw_pieces_in_gravy,
)
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.toppings import draw_cream_dollop
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_blob, create_ring_points
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.toppings import draw_coating
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish
from kinspoon.covers.plan import CoverPlan, Piece

# In a bean stew, the beans are enlarged and outnumber the other pieces.
BEAN_SIZE_FACTOR = 1.3
BEAN_SHARE_FACTOR = 3
DUMPLING_COUNT = 6
DUMPLING_RADIUS = 76


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [create_pot_layout(draw_stew), *create_bowl_layouts(draw_stew, Utensil.SPOON)]


def prepare_piece(piece: Piece, plan: CoverPlan) -> Piece:
    if plan.variant == "shredded_meat" and piece.is_browned and piece.shape is PieceShape.CHUNK:
        return reshape_piece(piece, PieceShape.SHRED, size_factor=1)
    if plan.variant == "beans" and piece.shape is PieceShape.BEAN:
        bean = stain_piece(piece, plan.colors.base.mix_with(GOLDEN_BROWNING, 0.7), weight=piece.color.luminance * 0.8)
        return bean.model_copy(update={"scale": bean.scale * BEAN_SIZE_FACTOR, "share": bean.share * BEAN_SHARE_FACTOR})
    return piece


def draw_dumplings(canvas: Canvas, frame: Frame, dough: ColorRamp, gravy: ColorRamp) -> None:
    centers = frame.map_points(create_ring_points(DUMPLING_COUNT, radius=0.54, start=canvas.rng.random()))
    for center in sort_back_to_front(centers):
        outline = create_blob(canvas.rng, jitter=0.04, harmonic_count=12, falloff=0.6) * DUMPLING_RADIUS + center
        layer = create_layer(canvas, outline, depth=0.8)
        layer.height += layer.sample_texture(26) * 2.5
        draw_layer(layer, dough, tone=0.12, shadow=10)
        draw_coating(layer, gravy, amount=0.2)


def draw_stew(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    gravy = plan.colors.base.shift_tone(-0.24) if plan.variant == "beans" else plan.colors.base
    draw_pieces_in_gravy(canvas, frame, cut_to_bite_size([prepare_piece(piece, plan) for piece in plan.pieces]), gravy)
    if plan.colors.crust:
        draw_dumplings(canvas, frame, plan.colors.crust, plan.colors.base)
    draw_sides(canvas, frame, plan.sides)
    draw_cream_dollop(canvas, frame, plan)
    draw_garnish(canvas, frame.create_child(scale=0.55), plan.garnish, GARNISH_SCALE)
