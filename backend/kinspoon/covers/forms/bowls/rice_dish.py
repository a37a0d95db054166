"""A mound of grains with pieces mixed through it."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.grains import LONG_GRAIN, ROUND_GRAIN, SHORT_GRAIN, draw_grain_bed
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_mound_layouts, create_skillet_layout
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_mound_region,
    create_top_frame,
    get_piece_y_scale,
)
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, jitter_outline, scale_outline
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

GRAIN_STYLES = {"fluffy": LONG_GRAIN, "fried": LONG_GRAIN, "risotto": SHORT_GRAIN, "small_grains": ROUND_GRAIN}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if not plan.pieces:
        # Plain grains read as a mound only from the side.
        return create_mound_layouts(draw_rice_dish)
    utensil = Utensil.CHOPSTICKS if plan.variant == "fried" else Utensil.FORK
    return [*create_bowl_layouts(draw_rice_dish, utensil), create_skillet_layout(draw_rice_dish)]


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
        scatter_pieces(
            canvas,
            scale_outline(region, 0.88),
            cut_to_bite_size(plan.pieces),
            coverage=min(0.5, 0.14 + 0.1 * len(plan.pieces)),
            scale=1.15,
            y_scale=get_piece_y_scale(frame),
        )
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
