"""Pieces in a spiced sauce, sharing the bowl with rice if the recipe has it."""

from dataclasses import replace

from kinspoon.covers.forms.bowls.grains import draw_grain_bed, get_grain_style
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts
from kinspoon.covers.forms.bowls.liquids import (
    create_liquid_frame,
    draw_cream_swirl,
    draw_fat_droplets,
    draw_liquid,
    draw_submerged_pieces,
)
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_top_frame,
    draw_mound,
    get_piece_y_scale,
)
from kinspoon.covers.forms.bowls.sides import GRAIN_SHAPES, draw_sides, find_piece
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    handled_pan = Layout(draw_curry, Vessel.POT, radius=425)
    return [*create_bowl_layouts(draw_curry, Utensil.SPOON), handled_pan]


def draw_curry_sauce(canvas: Canvas, level: Frame, center: Frame, plan: CoverPlan) -> None:
    """Fill level with sauce and gather the pieces in center."""
    sauce = plan.colors.base
    liquid = draw_liquid(canvas, level, sauce, lumpiness=0.2 if plan.variant == "dal" else 0.14)
    draw_submerged_pieces(liquid, level, plan.pieces, sauce, coverage=0.6 if plan.variant == "dal" else 0.3, scale=1.1)
    draw_fat_droplets(liquid, level, sauce)
    if plan.colors.cream:
        draw_cream_swirl(canvas, center.create_child(scale=0.95), plan.colors.cream, sauce, turn_count=1.8)
    region = center.map_points(create_arc())
    scatter_pieces(canvas, region, plan.pieces, coverage=0.6, scale=1.25, y_scale=level.y_scale, sauce=sauce)


def draw_curry(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.variant == "dry" and plan.pieces:
        draw_mound(canvas, frame, plan.pieces, scale=1.3, sauce=plan.colors.base)
        draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
        draw_sides(canvas, frame, plan.sides)
        return
    level, rice = create_liquid_frame(frame), find_piece(plan.sides, GRAIN_SHAPES)
    center = level.create_child(0.22, 0.18, scale=0.56) if rice else level.create_child(scale=0.74)
    with clip_behind_rim(canvas, frame):
        draw_curry_sauce(canvas, level, center, plan)
    if rice:
        mound = replace(level.create_child(-0.43, -0.36, angle=0.7), y_scale=get_piece_y_scale(frame))
        outline = create_blob(canvas.rng, jitter=0.02, harmonic_count=20, falloff=0.4) * (0.42, 0.68)
        draw_grain_bed(canvas, mound.map_points(outline), rice.color, get_grain_style(rice))
    draw_garnish(canvas, center.create_child(scale=0.8), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, [side for side in plan.sides if side.shape not in GRAIN_SHAPES])
