"""A nest of spaghetti, ribbons or Asian noodles."""

from dataclasses import replace

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_plate_layout
from kinspoon.covers.forms.bowls.liquids import draw_ladled_sauce
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim, create_top_frame, is_low_view
from kinspoon.covers.forms.bowls.noodles import draw_noodle_nest
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

STRAND_HALF_WIDTHS = {"spaghetti": 6.8, "ribbons": 15.0, "asian_noodles": 8.0}
# A sauce with at least this excess of red over green is tomato-based and is ladled on top rather than tossed.
MIN_LADLED_REDNESS = 0.36


def list_layouts(plan: CoverPlan) -> list[Layout]:
    utensil = Utensil.CHOPSTICKS if plan.variant == "asian_noodles" else Utensil.FORK
    return [create_plate_layout(draw_long_pasta, utensil), *create_bowl_layouts(draw_long_pasta, utensil)]


def is_ladled_sauce(sauce: ColorRamp) -> bool:
    red, green, _ = sauce.get_color()
    return bool(red - green >= MIN_LADLED_REDNESS)


def draw_long_pasta(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce, pasta = plan.colors.sauce, plan.colors.base.replace_finish(gloss=0.4)
    ladled_sauce = sauce if sauce and plan.variant != "asian_noodles" and is_ladled_sauce(sauce) else None
    tossed_sauce = None if ladled_sauce else sauce
    nest = replace(frame.create_child(v=-0.12, scale=1.08), y_scale=0.68) if is_low_view(frame) else frame
    with clip_behind_rim(canvas, frame):
        color = pasta.mix_with(tossed_sauce or pasta, 0.18)
        draw_noodle_nest(canvas, nest, color, STRAND_HALF_WIDTHS[plan.variant], tossed_sauce)
    pieces = cut_to_bite_size(plan.pieces)
    if ladled_sauce:
        pieces = [
            stain_piece(piece, ladled_sauce, 0.4) if piece.shape is PieceShape.CRUMBLE else piece for piece in pieces
        ]
        draw_ladled_sauce(canvas, create_top_frame(frame, 0.58), ladled_sauce)
    if tossed_sauce and not pieces:
        # With nothing else on the noodles, a spoonful of the sauce gives the garnish a contrasting ground.
        draw_ladled_sauce(canvas, create_top_frame(frame, 0.4), tossed_sauce)
        draw_garnish(canvas, create_top_frame(frame, 0.8), list(filter(is_particle, plan.garnish)), GARNISH_SCALE)
    region = create_top_frame(frame, 0.44 if ladled_sauce else 0.74).map_points(create_arc())
    coverage = 0.8 if ladled_sauce else min(0.6, 0.36 + 0.07 * len(plan.pieces))
    scatter_pieces(canvas, region, pieces, coverage=coverage, scale=1.15)
    draw_garnish(canvas, create_top_frame(frame, 0.5), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
