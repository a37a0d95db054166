"""Loose fillings that show in the opening of a shell, a wrap or a vegetable."""

from collections.abc import Sequence

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, reshape_piece, stain_piece
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, jitter_outline, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece


def limit_piece_sizes(pieces: Sequence[Piece], max_radius: float) -> list[Piece]:
    bites = cut_to_bite_size(pieces)
    return [reshape_piece(piece, piece.shape, min(1, max_radius / get_piece_radius(piece))) for piece in bites]


def draw_filling(canvas: Canvas, region: Array, binder: ColorRamp, pieces: Sequence[Piece], max_radius: float) -> None:
    """Cover region with a lumpy mass of binder, then with pieces of at most max_radius pixels."""
    mass = create_layer(canvas, jitter_outline(canvas.rng, region, amplitude=3), bevel=40, depth=0.7)
    mass.height += mass.sample_texture(26) * 3
    draw_layer(mass, binder.replace_finish(gloss=0.4, bump_slope=0.25, bump_scale=10), shadow=6, ink=0.4)
    coverage = min(1.3, 0.4 * len(pieces))
    scatter_pieces(canvas, scale_outline(region, 0.9), limit_piece_sizes(pieces, max_radius), coverage=coverage)
    if pieces and is_particle(pieces[0]):
        # Particles are scattered first, so minced meat would lie hidden under the vegetables.
        scatter_pieces(canvas, scale_outline(region, 0.85), cut_to_bite_size(pieces[:1]), coverage=0.35)


def find_body_piece(plan: CoverPlan) -> Piece | None:
    """Return the piece of the ingredient that gave the dish its base color."""
    return next((piece for piece in plan.pieces if piece.color == plan.colors.base), None)


def roast_piece(piece: Piece) -> Piece:
    """Brown piece, unless it is green: browning turns greens muddy."""
    red, green, _ = piece.color.get_color()
    if red <= green:
        return piece
    return stain_piece(piece, GOLDEN_BROWNING, weight=0.25).model_copy(update={"is_browned": True})
