"""Three small cakes in pleated cases."""

from collections.abc import Sequence
from dataclasses import replace
from functools import partial
from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations, draw_streusel
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_knots
from kinspoon.covers.painting.sampling import sample_spaced_disc
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_drizzle, draw_granules, draw_melted_cheese, draw_rosette, draw_sear
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_cluster, draw_garnish, scatter_pieces
from kinspoon.covers.pieces.inclusions import JUICY_SHAPES, embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.vessels import select_finish

# (u, v, scale) of each muffin on its vessel, from back to front.
TRIANGLE_POSITIONS = ((-0.55, -0.4, 0.48), (0.55, -0.44, 0.48), (0, 0.56, 0.6))
DIAGONAL_POSITIONS = ((0.1, -0.72, 0.47), (0.55, 0.02, 0.45), (-0.36, 0.44, 0.61))
# Pieces of these shapes also lie loose beside the muffins.
LOOSE_SHAPES = JUICY_SHAPES | {PieceShape.WALNUT, PieceShape.ALMOND}
# Pixels that the cakes rise above the center of the vessel.
CUPCAKE_HEIGHT = 600
MUFFIN_HEIGHT = 540
PLEAT_COUNT = 14
# (half-width, v) of each coil of a frosting swirl, from the bottom.
SWIRL_COILS = ((0.9, -1.16), (0.7, -1.45), (0.46, -1.71))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    draw_triangle = partial(draw_muffins, positions=TRIANGLE_POSITIONS, loose_centers=((-0.66, 0.44), (0.66, 0.4)))
    draw_diagonal = partial(draw_muffins, positions=DIAGONAL_POSITIONS, loose_centers=((0.34, 0.78),))
    height = CUPCAKE_HEIGHT if plan.variant == "cupcake" else MUFFIN_HEIGHT
    return [
        Layout(draw_triangle, Vessel.PLATE, radius=540, y_scale=0.42, center_y=630, food_height=height),
        Layout(draw_diagonal, Vessel.ROUND_BOARD, radius=475, y_scale=0.5, center_y=620, food_height=height),
        Layout(
            draw_triangle,
            Vessel.RACK,
            radius=450,
            y_scale=0.46,
            center_y=610,
            food_height=height,
            angle_range=(0.06, 0.12),
        ),
        Layout(draw_diagonal, Vessel.PLATE, radius=525, y_scale=0.4, center_y=645, food_height=height),
    ]


def draw_muffins(
    canvas: Canvas,
    frame: Frame,
    plan: CoverPlan,
    positions: Sequence[tuple[float, float, float]],
    loose_centers: Sequence[tuple[float, float]],
) -> None:
    side = int(canvas.rng.choice((-1, 1)))
    paper = select_finish(canvas.rng, plan.colors.base, "paper").body
    for u, v, scale in positions:
        muffin = frame.reset_angle().create_child(u * side, v, scale).reset_y_scale()
        if plan.variant == "savory_cup":
            draw_baked_shell(canvas, muffin, plan.colors.base)
        else:
            draw_case(canvas, muffin, paper)
        if plan.variant in ("domed", "streusel"):
            draw_domed_top(canvas, muffin, plan)
        else:
            draw_flat_top(canvas, muffin, plan)
    loose_pieces = [piece for piece in (*plan.pieces, *plan.garnish) if piece.shape in LOOSE_SHAPES]
    for u, v in loose_centers:
        draw_cluster(canvas, frame.reset_angle().create_child(u * side, v), loose_pieces[:1], scale=1.4)


def draw_baked_shell(canvas: Canvas, frame: Frame, batter: ColorRamp) -> None:
    """Draw the browned wall and the crumbly rim of a cup that was baked without a paper case."""
    crust = apply_browning(apply_browning(batter, weight=1), weight=0.45, browning=DEEP_BROWNING)
    rim = create_arc(0.98) * (1, 0.47) - (0, 0.95)
    outline = frame.map_points(compute_hull(rim, create_arc(0.7) * (1, 0.36)))
    wall = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=2.5, harmonic_count=60), depth=0.6)
    wall.add_browning(strength=0.18, scale=36)
    wall.add_pores(scale=5, strength=0.22)
    draw_layer(wall, crust.replace_finish(gloss=0, bump_slope=0.36, bump_scale=9), tone=0.06, shadow=16, ink=0.8)
    draw_granules(canvas, canvas.rng.normal(frame.map_points(rim), 3), radius=10, color_ramp=crust, tone=0.06)


def draw_case(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> None:
    upper = create_arc(0.88, 0, pi, PLEAT_COUNT * 2 + 1) * (1, 0.32) - (0, 0.78)
    lower = create_arc(0.64, 0, pi, PLEAT_COUNT * 2 + 1) * (1, 0.36)
    layer = create_layer(canvas, frame.map_points(compute_hull(upper - (0, 0.2), upper, lower)), bevel=4)
    pleats = [
        np.vstack([upper[index : index + 2] - (0, 0.2), lower[index : index + 2][::-1]])
        for index in range(0, PLEAT_COUNT * 2, 2)
    ]
    layer.add_grooves(frame.map_outlines(pleats), sigma=2.5, depth=4, tone=-0.11)
    layer.tone -= 0.16 * layer.compute_coordinates(frame)[0]
    draw_layer(layer, color_ramp, tone=0.08, shadow=16, angle=pi / 2, brush=0.02, gloss=0)


def draw_domed_top(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, colors = canvas.rng, plan.colors
    knots = rng.normal(get_knots("muffin_top"), 0.025)
    outline = jitter_outline(rng, frame.map_points(interpolate_spline(knots)), amplitude=3.2, harmonic_count=34)
    dome = create_layer(canvas, outline, depth=0.7)
    dome.height += dome.sample_texture(36) * 3.4
    dome.tone -= 0.14 * apply_smoothstep(dome.distance, 45, 0)
    dome.add_browning(strength=0.16, scale=40, threshold=0)
    crown = replace(frame.create_child(v=-1.26, scale=0.72), y_scale=0.55)
    cracks = [
        create_stroke(np.column_stack([np.linspace(-0.4, 0.4, 4), rng.normal(0, 0.16, 4)]) + center, half_width=0.09)
        for center in sample_spaced_disc(rng, count=6) * 0.85
    ]
    dome.add_grooves(crown.map_outlines(cracks), sigma=2.5, depth=7, tone=0.18)
    dome.add_pores(scale=4)
    draw_layer(
        dome,
        apply_browning(colors.base, weight=0.9).replace_finish(gloss=0, bump_slope=0.1, bump_scale=20),
        tone=0.15,
        shadow=9,
        ink=0.8,
    )
    if plan.variant == "streusel":
        draw_streusel(canvas, scale_outline(outline, 0.86) - (0, 14), colors.crumb or colors.base)
    embed_pieces(dome, plan.pieces, coverage=0.17, scale=frame.size / 215)
    if colors.glaze:
        draw_drizzle(canvas, crown.create_child(scale=1.15, angle=0.3), colors.glaze, line_count=7)
    draw_decorations(dome, crown, plan)


def draw_flat_top(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    top = replace(frame.create_child(v=-0.98, scale=0.95), y_scale=0.46)
    outline = top.map_points(create_blob(canvas.rng, jitter=0.015, harmonic_count=12))
    layer = draw_shape(
        canvas, outline, apply_browning(plan.colors.base, weight=0.3), bevel=40, depth=0.7, tone=0.08, shadow=6
    )
    if plan.variant == "cupcake" and (frosting := plan.colors.frosting or plan.colors.cream):
        layer = draw_frosting_swirl(canvas, frame, frosting)
        crown = replace(frame.create_child(v=-1.42, scale=0.6), y_scale=0.75)
        draw_garnish(canvas, crown, [piece for piece in plan.garnish if is_particle(piece)])
        draw_garnish(
            canvas,
            frame.create_child(u=0.12, v=-1.85, scale=0.08),
            [piece for piece in plan.garnish if not is_particle(piece)][:1],
            scale=1.3,
        )
        return
    draw_sear(layer, strength=0.45)
    if plan.colors.cheese:
        draw_melted_cheese(canvas, scale_outline(outline, 0.9), plan.colors.cheese, coverage=0.6)
    scatter_pieces(
        canvas,
        scale_outline(outline, 0.7),
        plan.pieces,
        coverage=0.6,
        scale=1.0,
        y_scale=top.y_scale,
        sauce=GOLDEN_BROWNING,
    )
    draw_decorations(layer, top.create_child(scale=0.7), plan)


def draw_frosting_swirl(canvas: Canvas, frame: Frame, frosting: ColorRamp) -> Layer:
    for half_width, v in SWIRL_COILS:
        coil = frame.create_child(v=v, angle=-0.09)
        outline = create_superellipse(exponent=2.4) * (half_width, 0.17 + half_width * 0.17)
        layer = create_layer(canvas, coil.map_points(outline), depth=0.7)
        ridges = [
            create_stroke(
                [(-half_width, drop - 0.08), (-half_width * 0.2, drop + 0.1), (half_width, drop - 0.2)], half_width=0.02
            )
            for drop in (-0.1, 0.02, 0.13)
        ]
        layer.add_grooves(coil.map_outlines(ridges), sigma=4, depth=14, tone=-0.07)
        draw_layer(layer, frosting.replace_finish(gloss=0.15), tone=0.1, shadow=6, ink=0.4, brush=0.02, angle=0)
    return draw_rosette(canvas, frame.create_child(v=-1.87, scale=0.28), frosting)
