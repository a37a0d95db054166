"""Scattering, heaping and garnishing. A region is an outline in pixels, and scale multiplies natural piece sizes."""

from collections.abc import Sequence
from functools import partial
from itertools import cycle
from math import ceil, sqrt, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import Array, Frame, compute_area, create_arc, create_ring_points, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.sampling import sample_region, sample_spaced_region, sort_back_to_front
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.particles import draw_particles, is_particle, load_particle_styles
from kinspoon.covers.pieces.registry import compute_piece_area, draw_piece, get_piece_radius
from kinspoon.covers.plan import Piece

MAX_PIECE_COUNT = 170
MAX_PARTICLE_COUNT = 900
# Unlit specks look like dirt when they are dense, so they get at most one for this many pixels.
MIN_AREA_PER_SPECK = 1500
SPECK_SHAPES = frozenset({PieceShape.FLECK, PieceShape.POWDER})
HEAP_COVERAGES = (1.1, 0.8)
# The garnish counts in particles.toml are for a region of this many pixels.
GARNISH_REFERENCE_AREA = 200_000
GARNISH_COVERAGE = 0.09
# A garnish of at least this half-length in pixels is one accent rather than a scatter.
ACCENT_MIN_RADIUS = 66
MAX_GARNISH_COUNT = 4
# Centers of the pieces of a cluster, in units of their radius. Only small pieces use the last two.
CLUSTER_OFFSETS = ((0.1, -0.75), (-0.85, 0.15), (0.85, 0.3), (-1.9, -0.55), (2.0, -0.45))
SMALL_CLUSTER_PIECE_RADIUS = 36
MAX_CLUSTER_PIECE_RADIUS = 60


def draw_pieces_at(
    canvas: Canvas,
    centers: Array,
    piece: Piece,
    *,
    scale: float = 1.0,
    y_scale: float = 1.0,
    sauce: ColorRamp | None = None,
) -> None:
    """Draw piece at a random angle at each pixel position of centers, from back to front."""
    if is_particle(piece):
        draw_particles(canvas, centers, piece, scale, sauce)
        return
    for x, y in sort_back_to_front(centers):
        size = get_piece_radius(piece) * scale * canvas.rng.uniform(0.88, 1.1)
        draw_piece(canvas, Frame(float(x), float(y), size, canvas.rng.uniform(0, tau), y_scale), piece, sauce)


def compute_piece_counts(pieces: Sequence[Piece], area: float, scale: float) -> list[int]:
    """Return how many of each of pieces cover area pixels in proportion to their shares; at least one each."""
    total_share = sum(piece.share for piece in pieces)
    counts = []
    for piece in pieces:
        fraction = piece.share / total_share
        count = area * fraction / (compute_piece_area(piece) * scale**2)
        if piece.shape in SPECK_SHAPES:
            count = min(count, area / MIN_AREA_PER_SPECK)
        limit = MAX_PARTICLE_COUNT if is_particle(piece) else MAX_PIECE_COUNT
        counts.append(ceil(min(count, limit * sqrt(fraction))))
    return counts


def scatter_pieces(
    canvas: Canvas,
    region: Array,
    pieces: Sequence[Piece],
    *,
    coverage: float = 0.3,
    scale: float = 1.0,
    y_scale: float = 1.0,
    sauce: ColorRamp | None = None,
) -> None:
    """Spread a mix of pieces evenly, with their centers in region, over the fraction coverage of its area."""
    if not pieces:
        return
    counts = compute_piece_counts(pieces, compute_area(region) * coverage, scale)
    centers = sample_spaced_region(canvas.rng, region, sum(counts))
    # Every prefix of centers is evenly spread, so the rarest pieces take the first points.
    order = np.argsort(counts, kind="stable")
    piece_indices = np.repeat(order, np.array(counts)[order])
    draw_at = partial(draw_pieces_at, canvas, scale=scale, y_scale=y_scale, sauce=sauce)
    for index, piece in enumerate(pieces):
        if is_particle(piece) and piece.shape not in SPECK_SHAPES:
            draw_at(centers[piece_indices == index], piece)
    for point_index in np.argsort(centers[:, 1]):
        piece = pieces[piece_indices[point_index]]
        if not is_particle(piece):
            draw_at(centers[point_index][None], piece)
    for index, piece in enumerate(pieces):
        if piece.shape in SPECK_SHAPES:
            draw_at(centers[piece_indices == index], piece)


def heap_pieces(
    canvas: Canvas,
    region: Array,
    pieces: Sequence[Piece],
    *,
    scale: float = 1.0,
    y_scale: float = 1.0,
    sauce: ColorRamp | None = None,
) -> None:
    """Fill region with an opaque pile: a dark bed, a shaded lower tier of pieces and a smaller lit tier."""
    if not pieces:
        return
    bed = create_layer(canvas, region, bevel=0)
    cast_shadow(bed, length=12)
    draw_wash(bed, sauce or pieces[0].color, bed.mask, tone=0.34)
    scatter = partial(scatter_pieces, canvas, pieces=pieces, scale=scale, y_scale=y_scale, sauce=sauce)
    scatter(region, coverage=HEAP_COVERAGES[0])
    draw_occlusion(bed, apply_smoothstep(blur_field(bed.mask, sigma=14), 0.5, 1) * 0.2)
    scatter(scale_outline(region, 0.88), coverage=HEAP_COVERAGES[1])


def draw_garnish(canvas: Canvas, frame: Frame, garnish: Sequence[Piece], scale: float = 1.0) -> None:
    """Finish the unit disc of frame: small pieces are sprinkled over it and large ones grouped at its center."""
    region = frame.map_points(create_arc(count=40))
    accents = []
    for piece in garnish[:MAX_GARNISH_COUNT]:
        if is_particle(piece):
            density = load_particle_styles()[piece.shape].garnish_count / GARNISH_REFERENCE_AREA
            count = ceil(density * compute_area(region) / scale**2) + 3
            draw_particles(canvas, sample_region(canvas.rng, region, count), piece, scale)
        elif get_piece_radius(piece) < ACCENT_MIN_RADIUS:
            inner = scale_outline(region, 0.8)
            scatter_pieces(canvas, inner, [piece], coverage=GARNISH_COVERAGE, scale=scale, y_scale=frame.y_scale)
        else:
            accents.append(piece)
    offsets = create_ring_points(len(accents), radius=0.3 * (len(accents) > 1), start=canvas.rng.uniform(0, tau))
    for piece, center in zip(accents, frame.map_points(offsets), strict=True):
        draw_pieces_at(canvas, center[None], piece, scale=scale, y_scale=frame.y_scale)


def draw_cluster(canvas: Canvas, frame: Frame, pieces: Sequence[Piece], scale: float = 1.2) -> None:
    """Draw a few of pieces, in turn and touching each other, around the origin of frame."""
    if not pieces:
        return
    radius = min(get_piece_radius(pieces[0]) * scale, MAX_CLUSTER_PIECE_RADIUS)
    offsets = np.array(CLUSTER_OFFSETS if radius < SMALL_CLUSTER_PIECE_RADIUS else CLUSTER_OFFSETS[:3])
    for center, piece in zip(sort_back_to_front(offsets * radius + (frame.x, frame.y)), cycle(pieces)):
        piece_scale = min(scale, MAX_CLUSTER_PIECE_RADIUS / get_piece_radius(piece))
        draw_pieces_at(canvas, center[None], piece, scale=piece_scale, y_scale=frame.y_scale)
