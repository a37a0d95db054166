"""Layouts, sides, sauces and garnish of a main course."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.layout import DrawDish, Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_dabs, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_disc
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import (
    ACCENT_MIN_RADIUS,
    draw_garnish,
    draw_pieces_at,
    heap_pieces,
    scatter_pieces,
)
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.palette import compute_contrast
from kinspoon.covers.setting.vessels import draw_vessel, select_finish

CITRUS_SHAPES = (PieceShape.CITRUS_WEDGE, PieceShape.CITRUS_WHEEL)
BUNDLED_SHAPES = (PieceShape.SPEAR, PieceShape.POD)
# Vegetables in these cuts brown in the pan around a roast.
ROASTED_SHAPES = (PieceShape.HALF, PieceShape.CHUNK, PieceShape.WEDGE)
BROWN_SAUCE_MAX_CONTRAST = 14
BUBBLE_COUNT = 110
MAX_SIDE_COUNT = 2
# In radians; food on a rising diagonal looks less rigid than level food.
PLATING_ANGLE_RANGE = (-0.5, -0.15)
MAX_HEAPED_PIECE_RADIUS = 100
# Angles in radians of the back of the vessel, which the sides share.
SIDE_ARC = (pi + 0.42, tau - 0.42)


def list_plate_layouts(draw_dish: DrawDish) -> list[Layout]:
    return [
        Layout(draw_dish, Vessel.PLATE, radius=455, center_y=440, utensil=Utensil.FORK),
        Layout(draw_dish, Vessel.PLATE, radius=530, y_scale=0.8, center_y=450),
    ]


def list_pan_layouts(draw_dish: DrawDish) -> list[Layout]:
    return [Layout(draw_dish, Vessel.SKILLET, radius=445), Layout(draw_dish, Vessel.POT, radius=435)]


def list_carving_layouts(draw_dish: DrawDish) -> list[Layout]:
    return [Layout(draw_dish, Vessel.ROUND_BOARD, radius=480, y_scale=0.85), list_plate_layouts(draw_dish)[1]]


def list_platter_layouts(draw_dish: DrawDish) -> list[Layout]:
    platter = Layout(
        draw_dish, Vessel.PLATE, radius=550, y_scale=0.56, center_y=540, food_height=450, food_top_width=0.88
    )
    return [platter, replace(platter, vessel=Vessel.ROUND_BOARD, radius=505, y_scale=0.6, center_y=530)]


def list_vegetable_sides(plan: CoverPlan) -> list[Piece]:
    return [piece for piece in plan.sides if piece.shape not in CITRUS_SHAPES][:MAX_SIDE_COUNT]


def draw_sides(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Frame:
    """Draw the plan's sides along the back of frame and return the slightly rotated frame left for the main item."""
    frame = frame.create_child(angle=canvas.rng.uniform(*PLATING_ANGLE_RANGE))
    sides = list_vegetable_sides(plan)
    for piece, (start, end) in zip(sides, pairwise(np.linspace(*SIDE_ARC, len(sides) + 1)), strict=True):
        portion = frame.create_child(angle=(start + end) / 2).create_child(u=0.6, angle=pi / 2)
        if piece.shape in BUNDLED_SHAPES:
            draw_bundle(canvas, portion.create_child(scale=0.76 if len(sides) == 1 else 0.48), piece)
        elif piece.shape is PieceShape.DOLLOP:
            draw_piece(canvas, portion.create_child(scale=0.46), piece)
        elif get_piece_radius(piece) > MAX_HEAPED_PIECE_RADIUS:
            draw_pieces_at(canvas, frame.map_points(create_arc(0.62, start, end, count=4)[1:-1]), piece, scale=1.2)
        else:
            region = np.vstack([create_arc(0.9, start + 0.08, end - 0.08), create_arc(0.36, end, start)])
            heap_pieces(canvas, frame.map_points(region), [piece], scale=1.05, y_scale=frame.y_scale)
    return frame.create_child(v=0.24, scale=0.92) if sides else frame.create_child(scale=1.06)


def draw_bundle(canvas: Canvas, frame: Frame, piece: Piece) -> None:
    for v in canvas.rng.permutation(np.linspace(-0.3, 0.42, 7 if piece.shape is PieceShape.SPEAR else 13)):
        draw_piece(canvas, frame.create_child(canvas.rng.normal(0, 0.08), v, angle=canvas.rng.normal(0, 0.06)), piece)


def draw_trimmings(canvas: Canvas, frame: Frame, plan: CoverPlan, start: float, end: float) -> None:
    """Lay the plan's vegetables along the rim of frame between the angles start and end."""
    region = frame.map_points(np.vstack([create_arc(0.98, start, end), create_arc(0.76, end, start)]))
    vegetables = [
        piece.model_copy(update={"is_browned": piece.is_browned or piece.shape in ROASTED_SHAPES})
        for piece in list_vegetable_sides(plan)
        # Diced vegetables flavor the pan juices and are not served.
        if piece.shape is not PieceShape.DICE
    ]
    scatter_pieces(canvas, region, vegetables, coverage=2.2, scale=1.25, y_scale=frame.y_scale)


def darken_brown_sauce(sauce: ColorRamp) -> ColorRamp:
    """Return sauce, darkened if it is so close to the color of browned meat that the two would merge."""
    return sauce.shift_tone(-0.2) if compute_contrast(sauce, DEEP_BROWNING) < BROWN_SAUCE_MAX_CONTRAST else sauce


def draw_pan_sauce(canvas: Canvas, frame: Frame, sauce: ColorRamp, pieces: Sequence[Piece]) -> None:
    """Fill the unit disc of frame with simmering sauce and pieces."""
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.008, harmonic_count=20) * 1.03)
    layer = create_layer(canvas, outline, bevel=14, depth=-0.6)
    layer.tone += 0.05 * layer.sample_texture(60, "fractal") - 0.22 * apply_smoothstep(layer.distance, 34, 0)
    layer.height += layer.sample_concentric_texture(frame, scale=30, name="smooth", period=120) * 2.5
    draw_layer(layer, sauce.replace_finish(gloss=0.8, bump_slope=0.14, bump_scale=24), ink=0.3, brush=0.03)
    bubbles = create_dabs(
        canvas.rng, frame.map_points(sample_disc(canvas.rng, BUBBLE_COUNT) * 0.96), radius=8, aspect=1, jitter=0.01
    )
    draw_shape(canvas, bubbles, sauce.mix_with(GOLDEN_BROWNING, 0.35), tone=0.1, ink=0.3, gloss=1.2)
    scatter_pieces(canvas, scale_outline(outline, 0.86), pieces, coverage=0.55, scale=0.9, y_scale=frame.y_scale)


def draw_dip_bowl(canvas: Canvas, frame: Frame, sauce: ColorRamp) -> None:
    surface = draw_vessel(canvas, frame, Vessel.BOWL, select_finish(canvas.rng, sauce))
    layer = create_layer(canvas, surface.map_points(create_arc()), bevel=10, depth=-0.6)
    layer.height += np.sin(layer.compute_spiral_phase(surface, turn_count=2) * tau) * 3
    draw_layer(layer, sauce.replace_finish(gloss=0.7), tone=0.04, ink=0.3, brush=0.02)


def draw_finishing_garnish(canvas: Canvas, frame: Frame, main: Frame, plan: CoverPlan) -> None:
    """Sprinkle the small garnish over main, and lay herb sprigs and citrus at the front of the vessel's frame."""
    accents = [piece for piece in plan.garnish if get_piece_radius(piece) >= ACCENT_MIN_RADIUS]
    draw_garnish(canvas, main.create_child(scale=0.68), [piece for piece in plan.garnish if piece not in accents])
    for piece, (u, v, angle) in zip(accents, ((-0.42, 0.72, 0.45), (0.1, 0.84, -0.1)), strict=False):
        draw_piece(canvas, replace(frame.create_child(u, v, angle=angle), size=get_piece_radius(piece) * 1.1), piece)
    for piece in [piece for piece in plan.sides if piece.shape in CITRUS_SHAPES][:1]:
        for u, v, angle in ((0.76, 0.52, -1.1), (0.54, 0.74, -0.5)):
            draw_piece(canvas, frame.create_child(u, v, scale=0.21, angle=angle), piece)
