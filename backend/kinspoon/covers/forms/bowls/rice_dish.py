"""A mound of grains with pieces mixed through it."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, stain_piece
from kinspoon.covers.forms.bowls.grains import LONG_GRAIN, ROUND_GRAIN, SHORT_GRAIN, draw_grain_bed
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_mound_layouts, create_skillet_layout
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_mound_region,
    create_top_frame,
    draw_spatula,
    get_piece_y_scale,
)
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_blob, jitter_outline, scale_outline
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v) of each clump on a mound of plain grains, from back to front.
CLUMP_CENTERS = (
    (-0.2, -0.58),
    (0.12, -0.58),
    (-0.45, -0.42),
    (0.24, -0.3),
    (-0.64, -0.06),
    (0.62, -0.04),
    (-0.12, -0.16),
    (-0.28, 0.2),
    (0.26, 0.18),
)
GRAIN_STYLES = {"fluffy": LONG_GRAIN, "fried": LONG_GRAIN, "risotto": SHORT_GRAIN, "small_grains": ROUND_GRAIN}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if not plan.pieces:
        # Plain grains read as a mound only from the side.
        return create_mound_layouts(draw_rice_dish)
    utensil = Utensil.CHOPSTICKS if plan.variant == "fried" else Utensil.FORK
    return [*create_bowl_layouts(draw_rice_dish, utensil), create_skillet_layout(draw_rice_dish)]


def draw_toasted_grains(canvas: Canvas, region: Array, plan: CoverPlan) -> None:
    """Vary a bed of small grains with darker and paler ones, which keeps it from reading as one flat mass."""
    grain = plan.create_body_piece(PieceShape.PEA, scale=0.56)
    germ = plan.create_body_piece(PieceShape.SMALL_RING, scale=0.66)
    grains = [stain_piece(grain, DEEP_BROWNING, weight=0.7), stain_piece(germ, IVORY, weight=0.8)]
    scatter_pieces(canvas, region, grains, coverage=0.2)


def draw_fluffed_clumps(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Heap clumps of grains around a spatula, which gives relief to a mound that has no pieces."""
    draw_spatula(canvas, frame.shift_origin(30, 0).create_child(scale=1.05))
    for u, v in CLUMP_CENTERS:
        clump = frame.reset_y_scale().map_points(create_blob(canvas.rng, jitter=0.06) * (0.36, 0.25) + (u, v))
        draw_grain_bed(canvas, clump, plan.colors.base, GRAIN_STYLES[plan.variant])
        if plan.variant == "small_grains":
            draw_toasted_grains(canvas, clump, plan)


def draw_rice_dish(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    region, grain = create_mound_region(canvas, frame), plan.colors.base
    with clip_behind_rim(canvas, frame):
        bed = draw_grain_bed(
            canvas,
            jitter_outline(canvas.rng, scale_outline(region, 1.08), amplitude=5),
            grain,
            GRAIN_STYLES[plan.variant],
        )
        if plan.variant == "risotto":
            draw_wash(bed, grain, apply_smoothstep(bed.sample_texture(50), -0.6, 0.8) * 0.65, tone=0.6)
        if plan.variant == "small_grains":
            draw_toasted_grains(canvas, region, plan)
        scatter_pieces(
            canvas,
            scale_outline(region, 0.88),
            cut_to_bite_size(plan.pieces),
            coverage=min(0.5, 0.14 + 0.1 * len(plan.pieces)),
            scale=1.15,
            y_scale=get_piece_y_scale(frame),
        )
    if not plan.pieces:
        draw_fluffed_clumps(canvas, frame, plan)
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
