"""A serving of small pasta shapes, tossed in their sauce."""

from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.grains import GrainStyle, draw_grain_bed
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_skillet_layout
from kinspoon.covers.forms.bowls.liquids import draw_pieces_in_gravy
from kinspoon.covers.forms.bowls.mounds import (
    GARNISH_SCALE,
    clip_behind_rim,
    create_mound_region,
    create_top_frame,
    draw_mound,
    get_piece_y_scale,
)
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, scale_outline
from kinspoon.covers.painting.toppings import draw_granules
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

SHAPES_BY_VARIANT = {
    "tubes": PieceShape.TUBE,
    "elbows": PieceShape.ELBOW,
    "shells": PieceShape.SHELL,
    "spirals": PieceShape.SPIRAL,
    "bow_ties": PieceShape.BOW_TIE,
    "orzo": PieceShape.GRAIN,
    "gnocchi": PieceShape.GNOCCHI,
    "tortellini": PieceShape.TORTELLINI,
    "ravioli": PieceShape.RAVIOLI,
    "cold_salad": PieceShape.SPIRAL,
}
PASTA_SHAPES = frozenset({*SHAPES_BY_VARIANT.values(), PieceShape.NOODLE})
ORZO = GrainStyle(radius=9, aspect=2.7, spacing=46)
PASTA_SCALE = 1.25


def is_in_deep_sauce(plan: CoverPlan) -> bool:
    """Macaroni lies level in its sauce, whereas other shapes are only coated and form a mound."""
    return plan.variant == "elbows" and plan.colors.sauce is not None


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if is_in_deep_sauce(plan):
        handled_dish = Layout(draw_short_pasta, Vessel.POT, radius=420, utensil=Utensil.SPOON)
        return [handled_dish, create_skillet_layout(draw_short_pasta)]
    layouts = create_bowl_layouts(draw_short_pasta, Utensil.FORK)
    return layouts if plan.variant == "cold_salad" else [*layouts, create_skillet_layout(draw_short_pasta)]


def create_pasta_piece(plan: CoverPlan) -> Piece:
    listed = find_piece(plan.pieces, PASTA_SHAPES)
    shape = listed.shape if listed and plan.variant == "cold_salad" else SHAPES_BY_VARIANT[plan.variant]
    color = plan.colors.base.mix_with(plan.colors.sauce or plan.colors.base, 0.25).replace_finish(gloss=0.6)
    is_roasted = shape is PieceShape.GNOCCHI and plan.colors.sauce is None
    return plan.create_body_piece(shape).model_copy(update={"color": color, "is_browned": is_roasted})


def draw_short_pasta(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pasta, sauce, y_scale = create_pasta_piece(plan), plan.colors.sauce, get_piece_y_scale(frame)
    mix_ins = cut_to_bite_size([piece for piece in plan.pieces if piece.shape not in PASTA_SHAPES])
    region = create_mound_region(canvas, frame)
    with clip_behind_rim(canvas, frame):
        if pasta.shape is PieceShape.GRAIN:
            draw_grain_bed(canvas, scale_outline(region, 1.08), pasta.color, ORZO)
        elif sauce and is_in_deep_sauce(plan):
            draw_pieces_in_gravy(canvas, frame, [pasta], sauce)
        else:
            draw_mound(canvas, frame, [pasta], PASTA_SCALE, sauce)
        coverage = min(0.42, 0.12 + 0.08 * len(mix_ins))
        scatter_pieces(canvas, scale_outline(region, 0.88), mix_ins, coverage=coverage, scale=1.1, y_scale=y_scale)
        if mix_ins and pasta.shape is not PieceShape.GRAIN:
            scatter_pieces(canvas, scale_outline(region, 0.75), [pasta], coverage=0.15, scale=PASTA_SCALE, sauce=sauce)
    top = create_top_frame(frame)
    if plan.colors.crumb:
        draw_granules(canvas, top.map_points(canvas.rng.normal(0, 0.42, (420, 2))), 6, plan.colors.crumb)
    draw_garnish(canvas, top, plan.garnish, GARNISH_SCALE)
