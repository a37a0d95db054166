"""Pieces that are baked into a surface or cut through with it, such as chips in a cookie or nuts in a slice."""

from collections.abc import Sequence
from math import ceil, pi

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import (
    Array,
    create_dabs,
    create_ring_points,
    distribute_outlines,
    interpolate_spline,
)
from kinspoon.covers.painting.layer import Layer
from kinspoon.covers.painting.materials import RARE_CENTER
from kinspoon.covers.painting.sampling import select_spaced_points
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.particles import CANDY_COLORS, create_particle_outlines, is_particle, load_particle_styles
from kinspoon.covers.pieces.registry import compute_piece_area, get_piece_radius
from kinspoon.covers.plan import Piece

MAX_INCLUSION_KINDS = 4
INCLUSION_RADIUS_RANGE = (13.0, 21.0)
MAX_INCLUSION_COUNT = 160
ROUND_SHAPES = frozenset(
    {PieceShape.BLUEBERRY, PieceShape.RASPBERRY, PieceShape.CHERRY, PieceShape.OLIVE, PieceShape.PEA, PieceShape.CANDY}
)
JUICY_SHAPES = frozenset(
    {PieceShape.BLUEBERRY, PieceShape.RASPBERRY, PieceShape.CHERRY, PieceShape.STRAWBERRY, PieceShape.STRAWBERRY_HALF}
)
# These keep their own outline and lie flush with the surface.
THIN_SHAPES = frozenset(
    {
        PieceShape.SHRED,
        PieceShape.FLAKE,
        PieceShape.FLECK,
        PieceShape.POWDER,
        PieceShape.SEED,
        PieceShape.GRAIN,
        PieceShape.SPRINKLE,
    }
)
MIN_AREA_PER_THIN_PIECE = 130


def embed_pieces(layer: Layer, pieces: Sequence[Piece], *, coverage: float = 0.16, scale: float = 1.0) -> None:
    """Sink pieces into the drawn layer over about the fraction coverage of its mask, in proportion to their shares."""
    pieces = pieces[:MAX_INCLUSION_KINDS]
    interior = np.argwhere(
        (layer.mask[::3, ::3] > 0.9) & (layer.distance[::3, ::3] >= min(layer.distance.max() / 2, 20 * scale))
    )
    if not pieces or len(interior) == 0:
        return
    rng = layer.canvas.rng
    area_per_share = float(layer.mask.sum()) * coverage / sum(piece.share for piece in pieces)
    counts = [
        min(ceil(area_per_share * piece.share / (compute_inclusion_area(piece) * scale**2)), MAX_INCLUSION_COUNT)
        for piece in pieces
    ]
    candidates = rng.choice(interior, sum(counts) * 3)[:, ::-1] * 3.0 + (layer.left, layer.top)
    centers = select_spaced_points(candidates, sum(counts))
    # The most numerous pieces are drawn first and take the last, least evenly spread points.
    for count, piece in sorted(zip(counts, pieces, strict=True), key=lambda pair: -pair[0]):
        outlines = create_inclusion_outlines(rng, centers[-count:], piece, scale)
        centers = centers[:-count]
        is_multicolored = is_particle(piece) and load_particle_styles()[piece.shape].is_multicolored
        color_ramps = CANDY_COLORS if is_multicolored else (piece.color,)
        for index, color_ramp in enumerate(color_ramps):
            draw_inclusions(layer, outlines[index :: len(color_ramps)], color_ramp, piece.shape)


def get_inclusion_radius(piece: Piece) -> float:
    return float(np.clip(get_piece_radius(piece), *INCLUSION_RADIUS_RANGE))


def compute_inclusion_area(piece: Piece) -> float:
    if piece.shape in THIN_SHAPES:
        return max(compute_piece_area(piece), MIN_AREA_PER_THIN_PIECE)
    return pi * get_inclusion_radius(piece) ** 2


def create_inclusion_outlines(rng: Generator, centers: Array, piece: Piece, scale: float) -> list[Array]:
    if piece.shape in THIN_SHAPES:
        style = load_particle_styles()[piece.shape]
        return create_particle_outlines(rng, centers, style, style.radius * piece.scale * min(scale, 1) * 0.8)
    radius = get_inclusion_radius(piece) * scale
    if piece.shape in ROUND_SHAPES:
        return create_dabs(rng, centers, radius, aspect=1.12, jitter=0.025, size_variation=0.14)
    corners = create_ring_points(count=4) * (1.25, 1) + rng.normal(0, 0.18, (len(centers), 4, 2))
    chunks = np.array([interpolate_spline(knots, tension=rng.uniform(0.25, 0.7), step_count=5) for knots in corners])
    return distribute_outlines(rng, chunks * radius, centers, size_variation=0.22)


def draw_inclusions(layer: Layer, outlines: list[Array], color_ramp: ColorRamp, shape: PieceShape) -> None:
    mask = layer.rasterize_mask(outlines) * layer.mask
    if shape in THIN_SHAPES:
        draw_occlusion(layer, shift_field(mask, dx=1, dy=2) * 0.45)
        draw_wash(layer, color_ramp, mask * 0.92, tone=0.6)
        return
    if shape in JUICY_SHAPES:
        color_ramp = color_ramp.shift_tone(-0.1).replace_finish(gloss=0.6)
        stain = blur_field(mask, sigma=8) * (1 + 0.5 * layer.sample_texture(20, "fractal"))
        # Berry juice is redder than the skin; a blue wash would turn golden dough gray.
        juice = color_ramp.mix_with(RARE_CENTER, weight=0.35)
        draw_wash(layer, juice, apply_smoothstep(stain, 0.08, 0.5) * 0.7, tone=0.5)
    draw_occlusion(layer, np.minimum(blur_field(mask, sigma=3.5) * 1.1, 0.7))
    inclusions = layer.create_sublayer(mask, bevel=None if shape in ROUND_SHAPES else 7, depth=0.6)
    inclusions.height += inclusions.sample_texture(14) * (0.4 if shape in ROUND_SHAPES else 1.3)
    draw_layer(inclusions, color_ramp, tone=0.02, ink=0.2)
