"""The halves of a split bun. frame is centered on a cut face, with half the bun's length as its size."""

from collections.abc import Sequence

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_arc, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_spaced_disc
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.solids import compute_front_edge
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.plan import Piece

# Fraction of the thickness below the cut face, and the radius there.
HEEL_PROFILE = ((0, 0.96), (0.2, 0.99), (0.5, 1), (0.8, 0.97), (1, 0.9))


def draw_bun_heel(canvas: Canvas, frame: Frame, crust: ColorRamp, thickness: float) -> Array:
    """Draw the lower half, which extends thickness pixels below frame, and return the front edge of its face."""
    rings = [frame.shift_origin(0, thickness * drop).map_points(create_arc(radius)) for drop, radius in HEEL_PROFILE]
    heel = create_layer(canvas, jitter_outline(canvas.rng, compute_hull(*rings), amplitude=1.3), bevel=45, depth=0.6)
    heel.tone += 0.25 * apply_smoothstep(heel.distance, 15, 85) - 0.07 * heel.compute_coordinates(frame)[0]
    draw_layer(heel, crust, tone=0.07, shadow=20, angle=0, gloss=0)
    return compute_front_edge(frame.map_points(create_arc()))


def draw_bun_crown(canvas: Canvas, frame: Frame, crust: ColorRamp, garnish: Sequence[Piece]) -> Layer:
    """Draw the upper half with any seeds in garnish; frame.y_scale flattens it."""
    outline = jitter_outline(canvas.rng, frame.map_points(get_outline("bun_crown")), amplitude=1.2, harmonic_count=8)
    crown = create_layer(canvas, outline, depth=0.75)
    u, v = crown.compute_coordinates(frame)
    crown.tone += 0.42 * apply_smoothstep(v + 0.22 * u * u, -0.08, 0.3) - 0.05 * u
    draw_layer(crown, crust, shadow=9, brush=0.02, angle=-0.15)
    if seeds := find_piece(garnish, {PieceShape.SEED}):
        centers = frame.map_points(sample_spaced_disc(canvas.rng, int(frame.size / 6)) * (0.8, 0.32) - (0, 0.28))
        draw_pieces_at(canvas, centers, seeds, scale=1.35)
    return crown
