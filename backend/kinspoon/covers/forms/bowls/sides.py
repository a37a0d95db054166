"""Bread, rice and citrus served with a bowl or a pan. frame is the usable surface of that vessel."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from kinspoon.covers.forms.bowls.grains import draw_grain_bed, get_grain_style
from kinspoon.covers.forms.bowls.mounds import get_piece_y_scale
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_blob
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import Piece

GRAIN_SHAPES = frozenset({PieceShape.GRAIN, PieceShape.PEA})
CITRUS_SHAPES = frozenset({PieceShape.CITRUS_WEDGE, PieceShape.CITRUS_WHEEL})
# Unit position and angle of each of the two pieces of a side.
CITRUS_POSES = ((0.74, 0.36, -1.0), (0.56, 0.6, -0.6))
BREAD_POSES = ((0.58, -0.7, 0.5), (0.8, -0.42, 1.0))
MAX_SIDE_RADIUS = 122


def find_piece(pieces: Sequence[Piece], shapes: Collection[PieceShape]) -> Piece | None:
    return next((piece for piece in pieces if piece.shape in shapes), None)


def draw_rice_portion(canvas: Canvas, frame: Frame, grain: Piece) -> None:
    """Mound grain against the back left of the vessel."""
    mound = replace(frame.create_child(-0.44, -0.38, angle=0.7), y_scale=get_piece_y_scale(frame))
    outline = create_blob(canvas.rng, jitter=0.02, harmonic_count=20, falloff=0.4) * (0.42, 0.66)
    draw_grain_bed(canvas, mound.map_points(outline), grain.color, get_grain_style(grain))


def draw_sides(canvas: Canvas, frame: Frame, sides: Sequence[Piece]) -> None:
    """Add a portion of any grain, and tuck two of the first other side against the rim."""
    if grain := find_piece(sides, GRAIN_SHAPES):
        draw_rice_portion(canvas, frame, grain)
    if piece := next((side for side in sides if side.shape not in GRAIN_SHAPES), None):
        for u, v, angle in CITRUS_POSES if piece.shape in CITRUS_SHAPES else BREAD_POSES:
            position = frame.create_child(u, v, angle=angle)
            draw_piece(canvas, replace(position, size=min(get_piece_radius(piece) * 1.2, MAX_SIDE_RADIUS)), piece)
