"""Toppings that are arranged in separate groups, as on a rice bowl or a bowl of ramen."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import chain, cycle

import numpy as np

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_blob, create_ribbon, scale_outline
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, draw_pieces_at, scatter_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece

FANNED_SHAPES = frozenset(
    {
        PieceShape.SLICE,
        PieceShape.WEDGE,
        PieceShape.SLAB,
        PieceShape.TOMATO_SLICE,
        PieceShape.CUCUMBER_SLICE,
        PieceShape.BANANA_SLICE,
        PieceShape.SAUSAGE_SLICE,
        PieceShape.SPEAR,
        PieceShape.POD,
        PieceShape.BACON,
    }
)
FAN_PIECE_COUNT = 5
HERB_SHAPES = frozenset({PieceShape.LEAF_CLUSTER, PieceShape.SPRIG, PieceShape.FROND, PieceShape.LOBED_LEAF})
CLUSTER_POSITIONS = ((-0.42, -0.05), (0.44, 0.05), (-0.18, 0.35), (0.18, 0.42))
CLUSTER_RADIUS_RANGE = (28, 88)
MAX_REPEATED_RADIUS = 60


def is_solid(piece: Piece) -> bool:
    return not is_particle(piece) and piece.shape not in HERB_SHAPES


def draw_topping_group(canvas: Canvas, frame: Frame, piece: Piece) -> None:
    """Fill the unit disc of frame with piece: slices fan out along v, and other cuts form a pile."""
    if piece.shape is PieceShape.EGG_HALF:
        for v in (-0.45, 0.45):
            draw_piece(canvas, replace(frame.create_child(v=v), size=get_piece_radius(piece) * 1.3), piece)
    elif piece.shape in FANNED_SHAPES and piece.scale == 1:
        size = min(get_piece_radius(piece) * 1.5, frame.size)
        for v in np.linspace(-0.62, 0.62, FAN_PIECE_COUNT):
            draw_piece(canvas, replace(frame.create_child(-0.3 * v * v, v, angle=v * 0.5), size=size), piece)
    else:
        region = frame.map_points(create_blob(canvas.rng) * (0.95 if is_particle(piece) else 0.72))
        for tier, coverage in ((region, 1.5), (scale_outline(region, 0.6), 0.9)):
            scatter_pieces(canvas, tier, cut_to_bite_size([piece]), coverage=coverage, scale=1.1)


def draw_topping_groups(canvas: Canvas, frame: Frame, pieces: Sequence[Piece], angles: Array, radius: float) -> None:
    """Draw a group of the unit radius for each of pieces, against the edge of frame at the matching angle."""
    # Piles of particles go first, so that larger pieces overlap them.
    for piece, angle in sorted(zip(pieces, angles, strict=True), key=lambda pair: not is_particle(pair[0])):
        group = frame.create_child(angle=angle).create_child(u=0.95 - radius, scale=radius)
        draw_topping_group(canvas, group, piece)


def draw_topping_cluster(canvas: Canvas, frame: Frame, pieces: Sequence[Piece]) -> None:
    """Crown the small surface of a glass or a scoop: herbs at the back, a few fruits, then sprinkled particles."""
    solids = [piece for piece in pieces if is_solid(piece)]
    if herb := find_piece(pieces, HERB_SHAPES):
        draw_pieces_at(canvas, frame.map_points([(0.25, -0.5)]), herb, scale=0.9)
    # Small fruits repeat until every position is taken; a large slice appears once.
    repeated = [piece for piece in solids if get_piece_radius(piece) <= MAX_REPEATED_RADIUS]
    for center, piece in zip(frame.map_points(CLUSTER_POSITIONS), chain(solids, cycle(repeated)), strict=False):
        scale = float(np.clip(get_piece_radius(piece) * 1.35, *CLUSTER_RADIUS_RANGE)) / get_piece_radius(piece)
        draw_pieces_at(canvas, center[None] - (0, 14), piece, scale=scale, y_scale=0.7)
    draw_garnish(canvas, frame.create_child(scale=0.7), [piece for piece in pieces if is_particle(piece)], 1.1)


def draw_garnish_crescent(canvas: Canvas, frame: Frame, garnish: Sequence[Piece]) -> None:
    """Finish the level surface frame: solid pieces gather in an arc, and herbs and particles lie at the center."""
    solids = [piece for piece in garnish if is_solid(piece)]
    start = canvas.rng.uniform(-0.9, 0.6)
    crescent = frame.map_points(create_ribbon(create_arc(0.48, start, start + 2.4), half_width=0.2))
    scatter_pieces(canvas, crescent, cut_to_bite_size(solids), coverage=1.1, scale=1.1, y_scale=frame.y_scale)
    draw_garnish(
        canvas, frame.create_child(scale=0.55), [piece for piece in garnish if not is_solid(piece)], GARNISH_SCALE
    )


def draw_cream_dollop(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.cream:
        dollop = plan.create_body_piece(PieceShape.DOLLOP).model_copy(update={"color": plan.colors.cream})
        draw_piece(canvas, frame.create_child(scale=0.22), dollop)
