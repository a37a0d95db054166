"""A peaked mash with melting butter, or a level porridge with toppings."""

from itertools import cycle, islice

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import stain_piece
from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts, create_mound_layouts
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_cream_swirl, draw_liquid
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim, create_top_frame
from kinspoon.covers.forms.bowls.purees import draw_peaked_mound
from kinspoon.covers.forms.bowls.toppings import draw_topping_groups
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_stroke, create_superellipse
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_dusting
from kinspoon.covers.pieces.arrangement import SPECK_SHAPES, draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

MAX_TOPPING_COUNT = 3
BUTTER_RUN = ((0.15, 0.1), (0.5, 0.55), (0.55, 1.0), (0.8, 1.35), (0.86, 1.7))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "level":
        return create_bowl_layouts(draw_porridge, Utensil.SPOON)
    return create_mound_layouts(draw_mash)


def draw_melting_butter(canvas: Canvas, frame: Frame, butter: ColorRamp) -> None:
    run = create_stroke(frame.reset_y_scale().map_points(BUTTER_RUN), 20, profile=(2.6, 1.3, 0.8, 1.3, 0.7, 0.9))
    puddle = frame.map_points(create_blob(canvas.rng, jitter=0.08, harmonic_count=8, falloff=0.5))
    pool = create_layer(canvas, [puddle, run], bevel=9, depth=-0.4, merge_radius=8)
    pool.tone += 0.12 * apply_smoothstep(pool.distance, 4, 40)
    draw_layer(pool, butter, tone=-0.24, ink=0.2, brush=0.02, opacity=0.93, gloss=1)
    draw_edge_highlights(pool, inset=7, opacity=0.8, is_concave=True)
    pat = frame.shift_origin(0, -24).create_child(angle=0.6).map_points(create_superellipse(7) * 0.42)
    draw_side_wall(canvas, pat, 26, butter, shadow=5)
    draw_shape(canvas, pat, butter, bevel=6, tone=0.14)


def draw_mash(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    summit = draw_peaked_mound(canvas, frame, plan.colors.base)
    if plan.colors.glaze:
        draw_melting_butter(canvas, summit, plan.colors.glaze)
    draw_garnish(canvas, create_top_frame(frame), plan.garnish, GARNISH_SCALE)


def draw_porridge_surface(canvas: Canvas, level: Frame, plan: CoverPlan) -> None:
    if plan.colors.cream:
        draw_liquid(canvas, level, plan.colors.cream)
        level = level.create_child(scale=0.9)
    layer = create_layer(canvas, level.map_points(create_blob(canvas.rng, 0.018, 24, 0.4)), bevel=90, depth=0.6)
    layer.height += layer.sample_texture(70) * 7 + layer.sample_concentric_texture(level, 45, "smooth", 60) * 3
    draw_layer(layer, plan.colors.base.replace_finish(gloss=0.8, bump_slope=0.24, bump_scale=15), shadow=5, ink=0.3)
    grains = [stain_piece(piece, plan.colors.base, weight=0.5) for piece in plan.pieces]
    scatter_pieces(canvas, level.map_points(create_arc(0.9)), grains, coverage=0.3, scale=1.15)
    if plan.colors.dusting:
        phase = layer.compute_spiral_phase(level, turn_count=3)
        inside = apply_smoothstep(layer.compute_polar_coordinates(level)[0], 0.85, 0.6)
        draw_dusting(layer, plan.colors.dusting, apply_smoothstep(np.abs(phase - 0.5), 0.3, 0.05) * inside * 0.9)


def draw_porridge(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level = create_liquid_frame(frame)
    with clip_behind_rim(canvas, frame):
        draw_porridge_surface(canvas, level, plan)
    toppings = [piece for piece in plan.garnish if piece.shape not in SPECK_SHAPES][:MAX_TOPPING_COUNT]
    if plan.colors.sauce:
        draw_cream_swirl(canvas, level.create_child(scale=0.68), plan.colors.sauce, plan.colors.base, turn_count=2.4)
    if plan.colors.glaze and not toppings:
        draw_melting_butter(canvas, level.create_child(scale=0.34), plan.colors.glaze)
    # The toppings repeat until they span the same arc, however few they are.
    groups = list(islice(cycle(toppings), MAX_TOPPING_COUNT))
    angles = canvas.rng.uniform(3.2, 3.9) + np.arange(len(groups)) * 1.1
    draw_topping_groups(canvas, level, groups, angles, radius=0.4)
    draw_garnish(canvas, level.create_child(scale=0.6), [piece for piece in plan.garnish if piece not in toppings])
