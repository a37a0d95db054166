"""Bread, rice and citrus served with a bowl or a pan. frame is the usable surface of that vessel."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from kinspoon.covers.forms.bowls.grains import draw_grain_bed, get_grain_style
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim, create_mound_region
from kinspoon.covers.layout import Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.painting.geometry import Frame, scale_outline
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import Piece
from kinspoon.covers.setting.vessels import draw_vessel, select_finish

GRAIN_SHAPES = frozenset({PieceShape.GRAIN, PieceShape.PEA})
CITRUS_SHAPES = frozenset({PieceShape.CITRUS_WEDGE, PieceShape.CITRUS_WHEEL})
SIDE_BOWL_RADIUS = 165
CITRUS_RADIUS = 84


def find_piece(pieces: Sequence[Piece], shapes: Collection[PieceShape]) -> Piece | None:
    return next((piece for piece in pieces if piece.shape in shapes), None)


def get_free_side(frame: Frame) -> int:
    """Return -1 (left) or 1 (right): the side that the vessel moved towards, away from the utensil and props."""
    return 1 if frame.x >= WIDTH / 2 else -1


def draw_side_bowl(canvas: Canvas, frame: Frame, grain: Piece) -> None:
    surface = draw_vessel(canvas, frame, Vessel.BOWL, select_finish(canvas.rng, grain.color))
    with clip_behind_rim(canvas, surface):
        region = scale_outline(create_mound_region(canvas, surface), 1.08)
        draw_grain_bed(canvas, region, grain.color, get_grain_style(grain))


def draw_sides(canvas: Canvas, frame: Frame, sides: Sequence[Piece]) -> None:
    """Draw the first of sides at the front edge of the vessel, on the side that has no utensil."""
    if not sides:
        return
    piece, direction = sides[0], get_free_side(frame)
    if piece.shape in GRAIN_SHAPES:
        position = Frame(frame.x + direction * frame.size * 0.88, HEIGHT * 0.8, SIDE_BOWL_RADIUS, 0, frame.y_scale)
        draw_side_bowl(canvas, position, piece)
    elif piece.shape in CITRUS_SHAPES:
        for u, v, angle in ((0.74, 0.36, -1.0), (0.56, 0.6, -0.6)):
            position = frame.create_child(direction * u, v, angle=direction * angle)
            draw_piece(canvas, replace(position, size=CITRUS_RADIUS), piece)
    else:
        for dx, y, angle in ((1.0, 0.74, 0.5), (0.8, 0.85, -0.2)):
            position = Frame(frame.x + direction * dx * frame.size, HEIGHT * y, 0, angle, frame.y_scale)
            draw_piece(canvas, replace(position, size=get_piece_radius(piece) * 1.15), piece)
