"""Pieces in a spiced sauce, sharing the bowl with rice if the recipe has it."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts
from kinspoon.covers.forms.bowls.liquids import (
    create_liquid_frame,
    draw_cream_swirl,
    draw_fat_droplets,
    draw_liquid,
    draw_submerged_pieces,
)
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim, draw_mound
from kinspoon.covers.forms.bowls.sides import GRAIN_SHAPES, draw_sides, find_piece
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    handled_pan = Layout(draw_curry, Vessel.POT, radius=425)
    return [*create_bowl_layouts(draw_curry, Utensil.SPOON), handled_pan]


def draw_curry_sauce(canvas: Canvas, level: Frame, center: Frame, plan: CoverPlan) -> None:
    """Fill level with sauce and gather the pieces in center."""
    sauce, is_dal = plan.colors.base, plan.variant == "dal"
    pieces = [stain_piece(piece, sauce, weight=0.15) for piece in cut_to_bite_size(plan.pieces)]
    liquid = draw_liquid(canvas, level, sauce, lumpiness=0.2 if is_dal else 0.14)
    draw_submerged_pieces(liquid, level, pieces, sauce, coverage=0.6 if is_dal else 0.3, scale=1.1)
    draw_fat_droplets(liquid, level, sauce)
    if plan.colors.cream:
        draw_cream_swirl(canvas, center.create_child(scale=1.1), plan.colors.cream, sauce, turn_count=2.2)
    region = center.map_points(create_arc())
    scatter_pieces(canvas, region, pieces, coverage=0.25 if is_dal else 0.6, scale=1.25, y_scale=level.y_scale)


def draw_curry(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, has_rice = create_liquid_frame(frame), bool(find_piece(plan.sides, GRAIN_SHAPES))
    center = level.create_child(0.22, 0.18, scale=0.56) if has_rice else level.create_child(scale=0.72)
    if plan.variant == "dry" and plan.pieces:
        spiced = [stain_piece(piece, plan.colors.base, weight=0.35) for piece in cut_to_bite_size(plan.pieces)]
        draw_mound(canvas, frame, spiced, scale=1.3, sauce=plan.colors.base)
    else:
        with clip_behind_rim(canvas, frame):
            draw_curry_sauce(canvas, level, center, plan)
    draw_sides(canvas, frame, plan.sides)
    draw_garnish(canvas, center.create_child(scale=0.8), plan.garnish, GARNISH_SCALE)
