"""Utensils and ingredients that lie on the table beside the vessel."""

from dataclasses import dataclass, replace
from math import sqrt, tau

import numpy as np

from kinspoon.covers.layout import Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_blob, create_stroke, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS, WOOD
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import SPECK_SHAPES, heap_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius, load_piece_metrics
from kinspoon.covers.plan import Piece
from kinspoon.covers.setting.vessels import draw_vessel, select_finish

# Centers and common radius of the pieces of a group, in units of the group's radius, by piece count.
GROUP_ARRANGEMENTS: dict[int, tuple[list[tuple[float, float]], float]] = {
    1: ([(0, 0)], 1.0),
    2: ([(-0.36, -0.36), (0.36, 0.36)], 0.52),
    3: ([(-0.45, -0.32), (0.48, -0.2), (-0.02, 0.52)], 0.45),
    5: ([(-0.55, -0.38), (0.08, -0.3), (-0.28, 0.22), (0.68, 0.1), (0.22, 0.66)], 0.3),
}
# Props are drawn larger than pieces on the dish, so that they identify it in a thumbnail.
PROP_MAGNIFICATION = 1.4
# One piece of these shapes is too thin to show in a thumbnail.
BUNCHED_SHAPES = frozenset(
    {PieceShape.CINNAMON_STICK, PieceShape.POD, PieceShape.SPEAR, PieceShape.STALK, PieceShape.SPRIG, PieceShape.FROND}
)
# (v, angle) of each piece of a bunch, from the lowest.
BUNCH_POSES = ((-0.3, -0.24), (0.3, 0.24), (0, 0))


@dataclass(frozen=True)
class IngredientProp:
    """piece, or a small group of it, fills the circle of radius frame.size."""

    frame: Frame
    piece: Piece
    # Whether the prop stands nearer to the viewer than the dish, and is therefore drawn after it.
    is_in_foreground: bool = False


@dataclass(frozen=True)
class UtensilProp:
    """The utensil runs from its head at u = -1 to the end of its handle at u = 1."""

    frame: Frame
    utensil: Utensil


def needs_pinch_bowl(piece: Piece) -> bool:
    return is_particle(piece) or piece.shape in (PieceShape.DICE, PieceShape.DOLLOP)


def is_standing_prop(piece: Piece) -> bool:
    """Return whether the prop of piece rises from the table, so that it can hide what lies behind it."""
    return needs_pinch_bowl(piece) or load_piece_metrics()[piece.shape].pose == "upright"


def draw_ingredient_prop(canvas: Canvas, prop: IngredientProp) -> None:
    if needs_pinch_bowl(prop.piece):
        draw_pinch_bowl(canvas, prop.frame, prop.piece)
    elif prop.piece.shape in BUNCHED_SHAPES:
        draw_bunch(canvas, prop.frame, prop.piece)
    else:
        draw_group(canvas, prop.frame, prop.piece)


def draw_bunch(canvas: Canvas, frame: Frame, piece: Piece) -> None:
    bunch = frame.create_child(angle=canvas.rng.uniform(-1.2, -0.5))
    for v, angle in BUNCH_POSES:
        draw_piece(canvas, bunch.create_child(v=v, scale=0.95, angle=angle), piece)


def draw_group(canvas: Canvas, frame: Frame, piece: Piece) -> None:
    """Fill the circle of frame with the number of copies of piece that keeps it nearest to its magnified size."""
    preferred_scale = get_piece_radius(piece) * PROP_MAGNIFICATION / frame.size
    centers, scale = min(GROUP_ARRANGEMENTS.values(), key=lambda arrangement: abs(arrangement[1] - preferred_scale))
    group = replace(frame, angle=canvas.rng.uniform(0, tau), y_scale=sqrt(frame.y_scale))
    for x, y in sort_back_to_front(group.map_points(centers)):
        draw_piece(canvas, Frame(x, y, frame.size * scale, canvas.rng.uniform(0, tau), frame.y_scale), piece)


def draw_pinch_bowl(canvas: Canvas, frame: Frame, piece: Piece) -> None:
    """Draw a small bowl filled with piece."""
    rim = replace(frame, size=min(frame.size * 0.95, 105), y_scale=max(frame.y_scale, 0.55))
    surface = draw_vessel(canvas, rim, Vessel.BOWL, select_finish(canvas.rng, piece.color))
    mound = surface.map_points(create_blob(canvas.rng, jitter=0.02) * 0.92)
    if piece.shape in (*SPECK_SHAPES, PieceShape.DOLLOP):
        draw_shape(
            canvas, mound, piece.color.replace_finish(gloss=0, bump_slope=0.3, bump_scale=5), depth=0.5, shadow=3
        )
    else:
        heap_pieces(canvas, scale_outline(mound, 0.88), [piece], y_scale=rim.y_scale)


def create_utensil_head(utensil: Utensil) -> list[Array]:
    if utensil is Utensil.SPOON:
        return [create_arc() * (0.29, 0.19) - (0.7, 0)]
    if utensil is Utensil.KNIFE:
        return [
            create_stroke(
                [(0.05, 0.02), (-0.5, 0.04), (-1, 0)], half_width=0.095, profile=(0.5, 1, 1, 1, 0.95, 0.75, 0.15)
            )
        ]
    tines = [
        create_stroke([(-0.58, v), (-0.8, v), (-1.02, v * 0.9)], half_width=0.022, profile=(1, 1, 0.85, 0.3))
        for v in np.linspace(-0.104, 0.104, 4)
    ]
    return [get_outline("fork_neck"), *tines]


def draw_utensil_prop(canvas: Canvas, prop: UtensilProp) -> None:
    frame = prop.frame
    if prop.utensil is Utensil.CHOPSTICKS:
        sticks = [
            create_stroke([(-1.05, v * 0.5), (1.05, v)], half_width=0.034, profile=(0.5, 1)) for v in (-0.07, 0.07)
        ]
        draw_shape(canvas, frame.map_outlines(sticks), WOOD, shadow=8, gloss=0.4)
        return
    parts = [get_outline("utensil_handle"), *create_utensil_head(prop.utensil)]
    layer = create_layer(canvas, frame.map_outlines(parts), bevel=8)
    if prop.utensil is Utensil.SPOON:
        u, v = layer.compute_coordinates(frame)
        hollow = np.maximum(0, 1 - ((u + 0.7) / 0.27) ** 2 - (v / 0.17) ** 2)
        layer.height -= hollow * 22
    engraving = [create_stroke([(0.4, 0), (0.7, v * 0.7), (0.92, v)], half_width=0.005) for v in (-0.04, 0, 0.04)]
    layer.add_grooves(frame.map_outlines(engraving), sigma=1, depth=1, tone=-0.2)
    draw_layer(layer, BRASS, shadow=8, angle=frame.angle, brush=0.035, ink=0.8)
