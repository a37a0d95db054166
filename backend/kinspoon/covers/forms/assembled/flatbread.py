"""Overlapping blistered flatbreads, a dimpled slab, or one savory pancake."""

from dataclasses import replace
from functools import partial

from kinspoon.covers.forms.assembled.doughs import draw_blistered_dough, draw_radial_cuts
from kinspoon.covers.forms.assembled.filled_wedges import draw_filled_wedges
from kinspoon.covers.forms.assembled.layouts import create_platter_layouts
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_blob,
    create_dabs,
    create_superellipse,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_spaced_region
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

# Unit position and angle of each bread, from the bottom of the pile.
BREAD_POSES = ((-0.3, -0.24, -0.7), (0.34, -0.14, 0.6), (-0.02, 0.26, 1.3))
SLAB_ASPECT = 1.2
SLAB_THICKNESS = 80


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "stuffed_wedges":
        return create_platter_layouts(partial(draw_filled_wedges, dough=plan.colors.base))
    if plan.variant == "dimpled_slab":
        board = Layout(
            draw_slab, Vessel.BOARD, radius=400, aspect=SLAB_ASPECT, y_scale=0.72, center_y=500, food_height=360
        )
        return [board, replace(board, vessel=Vessel.TRAY)]
    draw_dish = draw_savory_pancake if plan.variant == "savory_pancake" else draw_flatbreads
    return [Layout(draw_dish, Vessel.PLATE, radius=465), Layout(draw_dish, Vessel.SKILLET, radius=445)]


def draw_flatbreads(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, angle in BREAD_POSES:
        bread = frame.create_child(u, v, scale=0.7, angle=angle)
        shape = get_outline("teardrop_flatbread") if plan.variant == "teardrop" else create_arc()
        outline = jitter_outline(canvas.rng, bread.map_points(shape), amplitude=4, harmonic_count=10)
        layer = create_layer(canvas, outline, bevel=22 if plan.variant == "teardrop" else 9)
        draw_blistered_dough(layer, plan.colors.base, char=1)
        draw_garnish(canvas, bread.create_child(scale=0.62), plan.garnish)


def draw_savory_pancake(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.018, harmonic_count=24, falloff=0.5) * 0.96)
    batter = plan.colors.base.mix_with(GOLDEN_BROWNING, 0.4)
    layer = draw_blistered_dough(create_layer(canvas, outline, bevel=16), batter, char=0.9)
    scatter_pieces(canvas, scale_outline(outline, 0.82), [*plan.pieces, *plan.garnish], coverage=0.25, sauce=batter)
    draw_radial_cuts(layer, frame, sector_count=8)
    draw_garnish(canvas, frame.create_child(scale=0.6), plan.garnish, GARNISH_SCALE)


def draw_slab(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    top = frame.shift_origin(0, -SLAB_THICKNESS).create_child(scale=0.94)
    outline = jitter_outline(canvas.rng, top.map_points(create_superellipse(7, SLAB_ASPECT)), amplitude=3)
    crumb = plan.colors.base.replace_finish(gloss=0, bump_slope=0.4, bump_scale=10)
    draw_side_wall(canvas, outline, SLAB_THICKNESS, crumb, tone=0.04)
    layer = create_layer(canvas, outline, bevel=26, depth=0.7)
    dimples = create_dabs(
        canvas.rng, sample_spaced_region(canvas.rng, scale_outline(outline, 0.88), 44), 14, size_variation=0.15
    )
    layer.add_grooves(dimples, sigma=11, depth=42, tone=-0.1)
    layer.add_browning(0.16, scale=50)
    draw_layer(layer, GOLDEN_BROWNING.mix_with(plan.colors.base, 0.25), tone=0.1, gloss=0.6)
    scatter_pieces(canvas, scale_outline(outline, 0.8), plan.pieces, coverage=0.2, y_scale=frame.y_scale)
    for u in (-0.55, 0.55):
        draw_garnish(canvas, top.create_child(u, u * 0.4, scale=0.55), plan.garnish)
