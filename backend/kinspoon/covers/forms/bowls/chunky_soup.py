"""Broth or chowder with pieces floating at several depths."""

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_pot_layout
from kinspoon.covers.forms.bowls.liquids import (
    create_liquid_frame,
    draw_fat_droplets,
    draw_liquid,
    draw_submerged_pieces,
)
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.stew import draw_dumplings
from kinspoon.covers.forms.bowls.toppings import draw_cream_dollop
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [*create_bowl_layouts(draw_chunky_soup, Utensil.SPOON), create_pot_layout(draw_chunky_soup)]


def draw_soup_dumplings(canvas: Canvas, level: Frame, plan: CoverPlan, dough: ColorRamp) -> None:
    if plan.variant == "wontons":
        wonton = plan.create_body_piece(PieceShape.TORTELLINI, scale=1.7).model_copy(update={"color": dough})
        scatter_pieces(canvas, level.map_points(create_arc(0.68)), [wonton], coverage=0.7)
    else:
        draw_dumplings(canvas, level, dough, plan.colors.base)


def draw_chunky_soup(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, broth, is_chowder = create_liquid_frame(frame), plan.colors.base, plan.variant == "chowder"
    pieces = cut_to_bite_size(plan.pieces)
    with clip_behind_rim(canvas, frame):
        liquid = draw_liquid(canvas, level, broth, lumpiness=0.1 if is_chowder else 0.03)
        draw_submerged_pieces(liquid, level, pieces, broth, coverage=0.45, scale=1.05)
        if not is_chowder:
            draw_fat_droplets(liquid, level, broth)
        region = level.map_points(create_arc(0.76))
        scatter_pieces(
            canvas,
            region,
            pieces,
            coverage=0.15 if plan.colors.crust else 0.52,
            scale=1.15,
            y_scale=frame.y_scale,
            sauce=broth,
        )
    if plan.colors.crust:
        draw_soup_dumplings(canvas, level, plan, plan.colors.crust)
    if plan.variant == "red":
        draw_cream_dollop(canvas, level, plan)
    if plan.colors.cheese:
        crust = level.map_points(create_blob(canvas.rng, jitter=0.05, harmonic_count=10) * 0.72)
        draw_melted_cheese(canvas, crust, plan.colors.cheese, coverage=1)
    draw_garnish(canvas, level.create_child(scale=0.62), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
