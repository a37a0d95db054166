"""The stacked fillings of a burger or sandwich. An edge is the front of a layer, in pixels from left to right."""

from collections.abc import Sequence
from math import pi, tau

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.assembled.fillings import limit_piece_sizes
from kinspoon.covers.forms.bowls.leaf_salad import LEAF_SHAPES
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    compute_hull,
    create_periodic_noise,
    create_ribbon,
    create_stroke,
    jitter_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import extrude_edge
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

MAX_LAYER_COUNT = 4
SLICE_SHAPES = frozenset(
    {PieceShape.TOMATO_SLICE, PieceShape.CUCUMBER_SLICE, PieceShape.SLICE, PieceShape.WEDGE, PieceShape.PINEAPPLE_RING}
)
FOLDED_SHAPES = frozenset({PieceShape.BACON, PieceShape.SLAB, PieceShape.CUBE, PieceShape.SAUSAGE_SLICE})
# Pixels by which a layer extends up behind the next one, so that no gap shows.
LAYER_OVERLAP = 26


def widen_edge(edge: Array, overhang: float) -> Array:
    widened: Array = edge + np.outer(np.linspace(-1, 1, len(edge)), (overhang, 0))
    return widened


def create_hanging_outline(edge: Array, thickness: float, drops: Array) -> Array:
    """Return a layer of thickness pixels above edge whose lower boundary hangs down by drops, one for each point."""
    return np.vstack([edge - (0, thickness + LAYER_OVERLAP), (edge + np.outer(drops, (0, 1)))[::-1]])


def create_wave(rng: Generator, edge: Array, wavelength: float) -> Array:
    phase = np.linspace(0, tau * np.ptp(edge[:, 0]) / wavelength, len(edge))
    wave: Array = np.sin(phase + 1.2 * create_periodic_noise(rng, len(edge), 8, falloff=0.3))
    return wave


def draw_leaf_layer(canvas: Canvas, edge: Array, leaf: ColorRamp) -> float:
    for overhang, drop, tone in ((34, 16, -0.04), (20, -4, 0.12)):
        wave, frill = create_wave(canvas.rng, edge, wavelength=70), widen_edge(edge, overhang)
        hem = frill + np.outer(drop + 13 * wave, (0, 1))
        layer = create_layer(canvas, np.vstack([edge - (0, 50), hem[::-1]]), bevel=12, depth=0.7, merge_radius=3)
        folds = [create_stroke([point, point - (0, 44)], 7, profile=(1, 0.7, 0.1)) for point in hem[wave < -0.9]]
        layer.add_grooves(folds, sigma=5, depth=14, tone=-0.08)
        draw_layer(layer, leaf, tone=tone, shadow=7)
    return 28


def draw_slice_layer(canvas: Canvas, edge: Array, piece: Piece, thickness: float) -> float:
    for start, end in ((0.02, 0.4), (0.6, 0.98), (0.3, 0.7)):
        path = edge[int(start * len(edge)) : int(end * len(edge))] - (0, thickness * 0.7)
        path[:, 1] += np.sin(np.linspace(0, pi, len(path))) * 14
        outline = create_ribbon(path, thickness * 0.6, profile=(0.6, *[1] * 12, 0.6))
        layer = draw_shape(canvas, outline, piece.skin_color or piece.color, bevel=12, depth=0.8, shadow=6)
        face = create_ribbon(path - (0, thickness * 0.35), thickness * 0.22)
        draw_marks(canvas, face, piece.color, tone=0.78, clip=layer)
    return thickness


def draw_folded_layer(canvas: Canvas, edge: Array, piece: Piece) -> float:
    for rise in (6, 26):
        path = widen_edge(edge, 14) + np.outer(create_wave(canvas.rng, edge, wavelength=150) * 9 - rise, (0, 1))
        outline = create_ribbon(path, half_width=19, profile=(0.6, *[1] * 12, 0.6))
        layer = draw_shape(canvas, outline, piece.color, bevel=10, tone=0.04, shadow=6, gloss=0.6)
        fat = create_ribbon(path, half_width=4, profile=canvas.rng.uniform(0.2, 1.4, 14))
        draw_marks(canvas, fat, piece.skin_color or piece.color, tone=0.75, clip=layer)
    return 38


def draw_patty_layer(canvas: Canvas, edge: Array, color_ramp: ColorRamp, thickness: float) -> float:
    bulge = widen_edge(edge, 22) - (0, thickness / 2)
    outline = compute_hull(extrude_edge(edge, -thickness - LAYER_OVERLAP, 4), bulge)
    layer = create_layer(canvas, jitter_outline(canvas.rng, outline, 3.5, harmonic_count=70), bevel=30, depth=0.7)
    layer.add_browning(0.2, scale=18)
    layer.add_pores(scale=7, strength=0.22)
    draw_layer(layer, color_ramp.replace_finish(gloss=0.5, bump_slope=0.24, bump_scale=11), shadow=9, ink=0.8)
    return thickness


def draw_melted_layer(canvas: Canvas, edge: Array, color_ramp: ColorRamp, thickness: float, sag: float) -> float:
    """Draw cheese or sauce that oozes up to sag pixels over the layers below."""
    rng, positions = canvas.rng, np.linspace(0, 1, len(edge))
    centers, lengths = rng.normal((0.17, 0.39, 0.61, 0.83), 0.025), rng.permutation((0.3, 0.5, 0.7, 1.0))
    drops = lengths * np.exp(-(np.abs((positions[:, None] - centers) / (0.1 - 0.055 * lengths)) ** 3))
    outline = create_hanging_outline(widen_edge(edge, 6), thickness, drops.sum(axis=1) * sag + 4)
    layer = create_layer(canvas, outline, bevel=18, depth=0.8, merge_radius=6)
    layer.height += layer.sample_texture(22, stretch=3) * 1.5
    draw_layer(layer, color_ramp.replace_finish(gloss=0.8), tone=0.03, shadow=5, ink=0.45, brush=0.02, angle=0)
    draw_edge_highlights(layer, inset=8, opacity=0.6)
    return thickness


def draw_loose_layer(canvas: Canvas, edge: Array, piece: Piece, thickness: float) -> float:
    draw_shape(canvas, extrude_edge(edge, -thickness - LAYER_OVERLAP, -6), piece.color, bevel=6, tone=-0.2)
    band = extrude_edge(widen_edge(edge, -10), -thickness * 0.9, -thickness * 0.1)
    scatter_pieces(canvas, band, limit_piece_sizes([piece], max_radius=48), coverage=2.2, y_scale=0.6)
    return thickness


def draw_piece_layer(canvas: Canvas, edge: Array, piece: Piece) -> float:
    """Draw piece as one layer above edge and return its thickness in pixels."""
    if piece.shape in LEAF_SHAPES:
        return draw_leaf_layer(canvas, edge, piece.color)
    if piece.shape in SLICE_SHAPES:
        return draw_slice_layer(canvas, edge, piece, thickness=36)
    if piece.shape is PieceShape.RING:
        return draw_slice_layer(canvas, edge, piece, thickness=19)
    if piece.shape in FOLDED_SHAPES:
        return draw_folded_layer(canvas, edge, piece)
    if piece.shape is PieceShape.CHUNK:
        return draw_patty_layer(canvas, edge, piece.color, thickness=62)
    return draw_loose_layer(canvas, edge, piece, thickness=56 if piece.is_browned else 26)


def draw_piece_layers(canvas: Canvas, edge: Array, pieces: Sequence[Piece]) -> float:
    height = 0.0
    for piece in pieces:
        height += draw_piece_layer(canvas, edge - (0, height), piece)
    return height


def draw_filling_stack(canvas: Canvas, edge: Array, plan: CoverPlan, max_layer_count: int = MAX_LAYER_COUNT) -> float:
    """Stack meat, cheese, vegetables and sauce above edge, and return the height in pixels."""
    pieces, colors = plan.pieces[:max_layer_count], plan.colors
    height = draw_piece_layers(canvas, edge, [piece for piece in pieces if piece.is_browned])
    if spread := colors.cheese or (None if pieces else colors.filling):
        height += draw_melted_layer(canvas, edge - (0, height), spread, thickness=18 if pieces else 42, sag=66)
    height += draw_piece_layers(canvas, edge - (0, height), [piece for piece in pieces if not piece.is_browned])
    if colors.sauce and pieces:
        height += draw_melted_layer(canvas, edge - (0, height), colors.sauce, thickness=4, sag=26)
    return height
