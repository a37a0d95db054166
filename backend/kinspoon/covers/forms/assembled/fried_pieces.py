"""A heap of fries or crumbed pieces, with a dip if the recipe has one."""

from dataclasses import dataclass
from math import pi

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.assembled.accompaniments import draw_citrus_side, draw_dip_bowl, get_dip_color
from kinspoon.covers.forms.assembled.doughs import draw_crumbed_shape
from kinspoon.covers.forms.assembled.layouts import create_overhead_layouts
from kinspoon.covers.forms.bowls.bite_sizes import stain_piece
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_superellipse, jitter_outline, rotate_points
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_disc, sort_back_to_front
from kinspoon.covers.painting.shading import draw_edge_highlights
from kinspoon.covers.painting.toppings import draw_coating
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece


@dataclass(frozen=True)
class CrumbedStyle:
    """Lengths are in pixels; exponent is that of the superellipse and jitter the irregularity of its outline."""

    half_length: float
    half_width: float
    exponent: float
    jitter: float
    count: int


CRUMBED_STYLES = {
    "nuggets": CrumbedStyle(half_length=96, half_width=74, exponent=2.4, jitter=4, count=13),
    "sticks": CrumbedStyle(half_length=155, half_width=44, exponent=5, jitter=1, count=11),
    "strips": CrumbedStyle(half_length=170, half_width=70, exponent=2.6, jitter=4, count=9),
    "cubes": CrumbedStyle(half_length=62, half_width=60, exponent=5, jitter=0.5, count=21),
}
# These stay recognizable under a coating.
DISTINCT_SHAPES = frozenset({PieceShape.SHRIMP, PieceShape.RING, PieceShape.FLORET})


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if get_dip_color(plan):
        return create_overhead_layouts(draw_fried_pieces)
    return [*create_overhead_layouts(draw_fried_pieces), Layout(draw_fried_pieces, Vessel.BOWL)]


def draw_crumbed_pile(
    canvas: Canvas, frame: Frame, style: CrumbedStyle, crumbs: ColorRamp, glaze: ColorRamp | None
) -> None:
    rng, direction = canvas.rng, canvas.rng.uniform(0, pi)
    shape = create_superellipse(style.exponent) * (style.half_length, style.half_width)
    for radius, count in ((1, style.count), (0.55, style.count // 3)):
        for center in sort_back_to_front(frame.map_points(sample_spaced_disc(rng, count) * radius)):
            outline = rotate_points(
                jitter_outline(rng, shape, style.jitter, harmonic_count=5), rng.normal(direction, 0.4)
            )
            layer = draw_crumbed_shape(canvas, outline + center, crumbs)
            if glaze:
                draw_coating(layer, glaze, amount=0.4)
                draw_edge_highlights(layer, inset=16, opacity=0.6)


def draw_piece_pile(canvas: Canvas, frame: Frame, piece: Piece, radius: float, coverage: float) -> None:
    scale = radius / get_piece_radius(piece)
    for extent in (1, 0.7):
        scatter_pieces(canvas, frame.map_points(create_arc(extent)), [piece], coverage=coverage, scale=scale)


def coat_piece(piece: Piece, crumbs: ColorRamp) -> Piece:
    color = crumbs.mix_with(piece.color, 0.25).replace_finish(gloss=0, bump_slope=0.45, bump_scale=7)
    return piece.model_copy(update={"color": color, "skin_color": None})


def draw_fried_pieces(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    dip, crumbs = get_dip_color(plan), plan.colors.crust or GOLDEN_BROWNING
    pile = frame.create_child(-0.12, -0.08, scale=0.7) if dip else frame.create_child(scale=0.78)
    if plan.variant == "fries":
        fry = plan.create_body_piece(PieceShape.STICK)
        draw_piece_pile(canvas, pile, stain_piece(fry, GOLDEN_BROWNING, weight=0.5), radius=135, coverage=1.9)
    elif distinct := find_piece(plan.pieces[:1], DISTINCT_SHAPES):
        draw_piece_pile(canvas, pile, coat_piece(distinct, crumbs), radius=118, coverage=1.05)
    else:
        draw_crumbed_pile(canvas, pile, CRUMBED_STYLES[plan.variant], crumbs, plan.colors.glaze)
    draw_garnish(canvas, pile, plan.garnish, GARNISH_SCALE)
    draw_citrus_side(canvas, frame.create_child(-0.45, 0.78), plan)
    if dip:
        draw_dip_bowl(canvas, frame.create_child(0.62, 0.56, scale=0.4), dip)
