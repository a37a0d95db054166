"""Flat portions of meat, on a plate or in their pan sauce."""

from collections.abc import Sequence
from functools import partial
from itertools import pairwise
from math import tau

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import stain_piece
from kinspoon.covers.forms.bowls.noodles import draw_noodle_nest
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.forms.plated.meats import (
    draw_fried_coating,
    draw_grill_marks,
    draw_lacquer,
    draw_seared_slab,
    draw_seared_top,
    get_cooked_center_color,
    get_seared_color,
)
from kinspoon.covers.forms.plated.plating import (
    darken_brown_sauce,
    draw_finishing_garnish,
    draw_pan_sauce,
    draw_sides,
    list_pan_layouts,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_stroke,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_knots
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_melted_cheese, draw_sauce_pool, draw_sear
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

# (u, v, scale, angle) of each portion, from back to front.
PLATED_POSES = ((0.08, -0.38, 0.72, 0.05), (-0.06, 0.3, 0.7, -0.05))
PAN_POSES = ((0.02, -0.48, 0.58, 0.1), (-0.46, 0.18, 0.58, -2.0), (0.4, 0.28, 0.58, 2.2))
# The u of each cut across a sliced portion, including its two ends.
CUT_POSITIONS = (-1.1, -0.56, -0.28, 0, 0.28, 0.56, 1.1)
# Unit distance that each slice is drawn away from the previous one, to show its cut face.
SLICE_GAP = 0.11
SCORE_POSITIONS = (-0.54, -0.22, 0.1, 0.42)
CREAM_SAUCE_MIN_LUMINANCE = 0.62
BIAS_CUT_SHEAR = np.array([(1, 0), (-0.25, 1)])


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if noodles := find_piece(plan.sides, {PieceShape.NOODLE}):
        return list_plate_layouts(partial(draw_cutlets_on_noodles, noodles=noodles))
    if plan.variant == "pan_sauce":
        return list_pan_layouts(draw_cutlets_in_sauce)
    return list_plate_layouts(draw_plated_cutlets)


def draw_cutlets_on_noodles(canvas: Canvas, frame: Frame, plan: CoverPlan, *, noodles: Piece) -> None:
    draw_noodle_nest(canvas, frame.create_child(scale=1.04), noodles.color, half_width=6)
    main = frame.create_child(scale=0.8, angle=-0.35)
    if plan.colors.sauce:
        draw_sauce_pool(canvas, main.create_child(scale=0.85), plan.colors.sauce)
    draw_cutlet_pair(canvas, frame, main, plan)


def draw_plated_cutlets(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce:
        draw_sauce_pool(canvas, frame.create_child(v=0.08, scale=0.9), plan.colors.sauce)
    draw_cutlet_pair(canvas, frame, draw_sides(canvas, frame, plan), plan)


def draw_cutlet_pair(canvas: Canvas, frame: Frame, main: Frame, plan: CoverPlan) -> None:
    """Draw two portions in main, which is the part of the vessel's frame that the sides leave free."""
    back, front = (main.create_child(*pose) for pose in PLATED_POSES)
    draw_cutlet(canvas, back, plan)
    draw_front = draw_cutlet if plan.variant == "melted_cheese" else draw_sliced_cutlet
    draw_front(canvas, front, plan)
    draw_sauteed_topping(canvas, back, plan.pieces)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_sauteed_topping(canvas: Canvas, frame: Frame, pieces: Sequence[Piece]) -> None:
    """Pile pieces on the portion at frame in two tiers, of which the lower is browned more."""
    region = frame.map_points(create_arc() * (0.62, 0.3))
    # Rings hide little of the portion, so they are larger and overlap.
    coverage, scale = (1.0, 2.0) if find_piece(pieces[:1], {PieceShape.RING}) else (0.4, 1.0)
    for browning in (DEEP_BROWNING, GOLDEN_BROWNING):
        tier = [stain_piece(piece, browning, weight=0.8 * piece.color.luminance**2) for piece in pieces]
        scatter_pieces(canvas, region, tier[:1], coverage=coverage, scale=scale, y_scale=frame.y_scale * 0.7)
        scatter_pieces(canvas, region, tier[1:], coverage=0.2)


def draw_cutlets_in_sauce(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce or get_seared_color(plan.colors.base)
    draw_pan_sauce(canvas, frame, darken_brown_sauce(sauce), (*plan.pieces, *list_vegetable_sides(plan)))
    pan = frame.create_child(angle=canvas.rng.uniform(0, tau))
    for pose in PAN_POSES:
        cutlet = pan.create_child(*pose)
        draw_cutlet(canvas, cutlet, plan)
        scatter_pieces(canvas, cutlet.map_points(create_arc() * (0.7, 0.4)), plan.pieces[:2], coverage=0.12, scale=0.75)
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.2), plan)


def create_cutlet_outline(rng: Generator) -> Array:
    return interpolate_spline(rng.normal(get_knots("cutlet"), 0.025), step_count=40)


def draw_cutlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    outline = frame.map_points(create_cutlet_outline(canvas.rng))
    if plan.variant == "breaded" or (colors.crust and plan.variant == "melted_cheese"):
        draw_fried_coating(canvas, outline, colors.crust or colors.base, thickness=22, roughness=8)
    else:
        top = draw_seared_slab(canvas, outline, colors.base, thickness=frame.size * 0.11)
        finish_seared_top(top, frame, plan)
        if plan.variant == "pan_sauce" and not plan.pieces:
            draw_score_marks(top, frame, colors.base)
    if plan.variant == "melted_cheese":
        draw_cheese_topping(canvas, outline, plan)


def finish_seared_top(layer: Layer, frame: Frame, plan: CoverPlan) -> None:
    sauce = plan.colors.sauce if plan.variant == "pan_sauce" else None
    is_creamy = sauce is not None and sauce.luminance > CREAM_SAUCE_MIN_LUMINANCE
    if glaze := plan.colors.glaze or (None if is_creamy else sauce):
        # Without caramelized patches beneath it, a red glaze makes the meat look raw.
        draw_sear(layer, strength=1)
        draw_lacquer(layer, glaze)
    if plan.variant == "grill_marked":
        draw_grill_marks(layer, angles=[frame.angle + 0.75, frame.angle - 0.75], opacity=0.7)
    if is_creamy:
        draw_sear(layer, strength=0.7)


def draw_score_marks(top: Layer, frame: Frame, flesh: ColorRamp) -> None:
    """Open diagonal cuts with caramelized edges in the drawn layer top."""
    cuts = [
        create_stroke([(u + 0.14, -0.3), (u + 0.04, 0), (u - 0.14, 0.28)], half_width=0.036) for u in SCORE_POSITIONS
    ]
    mask = top.rasterize_mask(frame.map_outlines(cuts)) * apply_smoothstep(top.distance, 8, 16)
    draw_wash(top, DEEP_BROWNING, np.minimum(blur_field(mask, sigma=10) * 2, 0.85), tone=0.2)
    draw_layer(top.create_sublayer(mask, depth=-0.8), flesh, tone=0.14, ink=0.3, gloss=0.5)


def draw_cheese_topping(canvas: Canvas, outline: Array, plan: CoverPlan) -> None:
    sauce_outline, cheese_outline = (
        jitter_outline(canvas.rng, scale_outline(outline, factor), amplitude=7) for factor in (0.8, 0.62)
    )
    if plan.colors.sauce:
        draw_shape(canvas, sauce_outline, plan.colors.sauce, bevel=12, shadow=3, ink=0.3)
    if plan.colors.cheese:
        draw_melted_cheese(canvas, cheese_outline, plan.colors.cheese, coverage=1)


def draw_sliced_cutlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a portion cut across and fanned out, from its right end so that every cut face shows."""
    colors, whole = plan.colors, create_cutlet_outline(canvas.rng)
    center_color = get_cooked_center_color(colors.base).replace_finish(gloss=0.2)
    for index, (start, end) in reversed(list(enumerate(pairwise(CUT_POSITIONS)))):
        offset = index - len(CUT_POSITIONS) / 2 + 1
        cut = frame.create_child(u=offset * SLICE_GAP, angle=-0.035 * offset)
        section = whole[(whole[:, 0] >= start) & (whole[:, 0] <= end)]
        outline = jitter_outline(canvas.rng, cut.map_points(compute_hull(section) @ BIAS_CUT_SHEAR), amplitude=1.5)
        face = create_layer(canvas, sweep_outline(outline, dx=frame.size * SLICE_GAP, dy=frame.size * 0.1), bevel=6)
        face.line_tone += 0.05 * face.sample_texture(5, angle=0.7, stretch=5)
        draw_layer(face, center_color, tone=0.04, shadow=9, ink=0.7)
        if plan.variant == "breaded":
            draw_fried_coating(canvas, outline, colors.crust or colors.base, thickness=2, roughness=8)
        else:
            finish_seared_top(draw_seared_top(canvas, outline, colors.base), frame, plan)
