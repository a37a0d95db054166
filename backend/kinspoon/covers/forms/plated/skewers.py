"""A row of sticks threaded with pieces."""

from math import pi

import numpy as np

from kinspoon.covers.forms.plated.meats import draw_grill_marks
from kinspoon.covers.forms.plated.plating import (
    draw_dip_bowl,
    draw_finishing_garnish,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import UNIT_SQUARE, Frame, create_arc, create_stroke
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import WOOD
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import heap_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import draw_piece, load_piece_metrics
from kinspoon.covers.plan import CoverPlan, Piece

SKEWER_OFFSETS = (-0.63, -0.21, 0.21, 0.63)
PIECES_PER_SKEWER = 7
# Shapes that are too thin to thread are cut as chunks instead.
THIN_CUTS = (PieceShape.DICE, PieceShape.STRIP, PieceShape.RING, PieceShape.STICK, PieceShape.SLAB, PieceShape.WEDGE)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [*list_plate_layouts(draw_skewers), Layout(draw_skewers, Vessel.TRAY, radius=405, aspect=1.16, center_y=440)]


def list_threaded_pieces(plan: CoverPlan) -> list[Piece]:
    """Return one repeat of the pattern on a stick, in which the main piece alternates with each of the others."""
    main, *others = [
        piece.model_copy(update={"shape": PieceShape.CHUNK})
        if is_particle(piece) or piece.shape in THIN_CUTS
        else piece
        for piece in plan.pieces or (plan.create_body_piece(PieceShape.CHUNK),)
    ]
    main = main.model_copy(update={"is_browned": plan.variant != "fruit"})
    return [piece for other in others for piece in (main, other)] or [main]


def draw_skewers(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, pattern = canvas.rng, list_threaded_pieces(plan)
    heap_pieces(canvas, frame.map_points(create_arc(0.8)), list_vegetable_sides(plan)[:1], y_scale=frame.y_scale)
    row = frame.create_child(angle=rng.uniform(0.35, 0.7) * int(rng.choice((-1, 1))))
    for skewer_index, v in enumerate(SKEWER_OFFSETS):
        skewer = row.create_child(v=v, scale=1 - 0.12 * abs(v), angle=rng.normal(0, 0.025))
        stick = create_stroke([(-1.14, 0), (1.04, 0)], half_width=0.018, profile=(1, 1, 1, 1, 1, 1, 0.3))
        draw_shape(canvas, skewer.map_points(stick), WOOD, tone=0.15, shadow=7)
        for index, u in enumerate(np.linspace(-0.7, 0.7, PIECES_PER_SKEWER)):
            piece = pattern[(index + skewer_index * 2) % len(pattern)]
            scale = 0.16 if load_piece_metrics()[piece.shape].fill > 0.8 else 0.21
            draw_piece(
                canvas, skewer.create_child(u, scale=scale, angle=rng.normal(pi / 2, 0.15)), piece, plan.colors.glaze
            )
        if plan.variant != "fruit":
            grilled_side = create_layer(canvas, skewer.map_points(UNIT_SQUARE * (0.8, 0.14)), bevel=4)
            draw_grill_marks(grilled_side, angles=[skewer.angle + 0.5], opacity=0.6)
    if dip := plan.colors.sauce or plan.colors.cream:
        draw_dip_bowl(canvas, row.create_child(v=-0.92, scale=0.24), dip)
    draw_finishing_garnish(canvas, frame.create_child(scale=1.08), frame, plan)
