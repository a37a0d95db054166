"""A savory square that shows its stacked layers, with its dish behind."""

from collections.abc import Sequence
from dataclasses import replace
from math import tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import (
    create_cut_pan_outlines,
    create_pan_backdrop,
    create_pan_opening,
    create_serving_layout,
)
from kinspoon.covers.forms.baked.finishes import create_drips
from kinspoon.covers.forms.baked.strata import Stratum, Texture, draw_cut_face
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import blur_field
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    create_periodic_noise,
    create_ribbon,
    create_superellipse,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.sampling import sample_region
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import compute_front_edge, extrude_edge, shade_faces
from kinspoon.covers.painting.toppings import draw_granules, draw_melted_cheese, draw_sauce_pool, draw_sear
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece

SERVING_LAYER_COUNT = 3
FILO_SHEET_COUNT = 4
# The center line of each part of a layer, as a fraction of the layer's height from its top.
SAUCE_LEVEL, CHEESE_LEVEL, SHEET_LEVEL = 0.33, 0.65, 0.92
RUFFLE_COUNT = 9
RAGU_GRANULE_COUNT = 130
MAX_BAND_PIECE_KINDS = 3


def list_layouts(plan: CoverPlan) -> list[Layout]:
    serving = create_serving_layout(draw_lasagna_square, create_pan_backdrop(draw_lasagna_pan))
    return [serving, replace(serving, radius=415, y_scale=0.47, center_y=650)]


def draw_lasagna_square(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce:
        draw_sauce_pool(canvas, frame.create_child(v=0.12, scale=0.88), plan.colors.sauce)
    base = frame.create_child(v=0.08, scale=0.66, angle=canvas.rng.uniform(0.55, 1.0))
    height = base.size * (0.85 if plan.variant == "filo" else 1.1)
    top = base.shift_origin(0, -height)
    outline = top.map_points(create_superellipse(exponent=12))
    edge = compute_front_edge(outline)
    cast_shadow(create_layer(canvas, outline + (0, height), bevel=0), length=14)
    draw_layers(canvas, edge, height, plan, SERVING_LAYER_COUNT)
    draw_baked_top(
        canvas,
        jitter_outline(canvas.rng, scale_outline(outline, 1.04), amplitude=3),
        plan,
        create_drips(canvas.rng, edge, max_length=46, spacing=110),
    )
    draw_garnish(canvas, top.create_child(scale=0.85), list_unmelted_garnish(plan), scale=0.85)


def draw_lasagna_pan(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    outline, cut_edge = create_cut_pan_outlines(frame)
    with canvas.clip_painting(frame.map_points(create_pan_opening())):
        draw_layers(canvas, cut_edge, frame.size * 0.42, plan, layer_count=2)
        draw_baked_top(canvas, jitter_outline(canvas.rng, outline, amplitude=2), plan, drips=[])
        draw_garnish(canvas, frame.create_child(v=-0.45, scale=0.6), list_unmelted_garnish(plan), scale=0.55)


def list_unmelted_garnish(plan: CoverPlan) -> list[Piece]:
    return [piece for piece in plan.garnish if not (plan.colors.cheese and piece.shape is PieceShape.SHRED)]


def draw_layers(canvas: Canvas, edge: Array, height: float, plan: CoverPlan, layer_count: int) -> None:
    """Draw layer_count repeats of sauce with pieces, soft cheese and a sheet over height pixels below edge."""
    colors, step = plan.colors, height / layer_count
    sauce = colors.sauce or (plan.pieces[0].color if plan.pieces else colors.base.mix_with(DEEP_BROWNING, weight=0.7))
    if plan.variant == "filo":
        sheets = [Stratum(colors.base, Texture.CREAM, thickness=0.12)] * FILO_SHEET_COUNT
        draw_cut_face(canvas, edge, height, [*sheets, Stratum(sauce, Texture.GLOSSY, pieces=plan.pieces), *sheets])
        return
    draw_cut_face(canvas, edge, height, [Stratum(sauce, Texture.GLOSSY)])
    for index in reversed(range(layer_count)):
        sag = create_periodic_noise(canvas.rng, len(edge), harmonic_count=5) * 0.05
        path = edge + np.outer((index + sag) * step, (0, 1))
        draw_ruffled_sheet(canvas, path + (0, step * SHEET_LEVEL), step, colors.base)
        if soft_cheese := colors.filling or colors.cheese:
            draw_soft_cheese(canvas, path + (0, step * CHEESE_LEVEL), step, soft_cheese)
        draw_sauce_band(canvas, path + (0, step * SAUCE_LEVEL), step, sauce, plan.pieces)


def draw_ruffled_sheet(canvas: Canvas, path: Array, step: float, pasta: ColorRamp) -> None:
    ruffle = np.sin(np.linspace(0, tau * RUFFLE_COUNT, len(path)) + canvas.rng.uniform(0, tau)) * step * 0.055
    ribbon = create_ribbon(path + np.outer(ruffle, (0, 1)), step * 0.15, profile=(0.7, 1, 1, 1, 1, 0.7))
    layer = shade_faces(create_layer(canvas, ribbon, depth=0.7, merge_radius=3), path)
    draw_layer(layer, pasta, tone=0.05, shadow=5, ink=0.45)


def draw_soft_cheese(canvas: Canvas, path: Array, step: float, cheese: ColorRamp) -> None:
    ribbon = create_ribbon(path, step * 0.13, profile=(0.2, *canvas.rng.uniform(0.3, 1.5, 26), 0.2))
    layer = shade_faces(create_layer(canvas, ribbon, bevel=8, depth=0.6, merge_radius=2), path)
    draw_layer(layer, cheese.replace_finish(gloss=0.2, bump_slope=0.25, bump_scale=8), tone=0.1, shadow=3, ink=0.1)


def draw_sauce_band(canvas: Canvas, path: Array, step: float, sauce: ColorRamp, pieces: Sequence[Piece]) -> None:
    """Draw sauce that bulges out along path. Ground meat makes it a ragù, in which the other pieces are lost."""
    rng = canvas.rng
    ribbon = create_ribbon(path, step * 0.2, profile=rng.uniform(0.7, 1.3, 22))
    layer = shade_faces(create_layer(canvas, ribbon, depth=0.6, merge_radius=3), path)
    draw_layer(layer, sauce.replace_finish(gloss=0.8, bump_slope=0.3, bump_scale=10), shadow=3, ink=0.2)
    band = extrude_edge(path[3:-3], -step * 0.15, step * 0.15)
    if pieces and pieces[0].shape is PieceShape.CRUMBLE:
        meat = pieces[0].color.mix_with(sauce, weight=0.35)
        draw_granules(canvas, sample_region(rng, band, RAGU_GRANULE_COUNT), step * 0.07, meat)
        return
    for piece in pieces[:MAX_BAND_PIECE_KINDS]:
        scale = min(0.75, step * 0.32 / get_piece_radius(piece))
        coverage = 0.9 / len(pieces[:MAX_BAND_PIECE_KINDS])
        scatter_pieces(canvas, band, [piece], coverage=coverage, scale=scale, y_scale=0.25, sauce=sauce)


def draw_baked_top(canvas: Canvas, outline: Array, plan: CoverPlan, drips: list[Array]) -> None:
    colors = plan.colors
    if plan.variant == "filo":
        layer = create_layer(canvas, outline, bevel=8)
        flakes = np.floor(layer.sample_texture(70, "fractal", stretch=2) * 1.2)
        layer.height += blur_field(flakes, sigma=1.2) * 4
        layer.line_tone -= flakes * 0.05
        draw_layer(layer, colors.base, tone=0.05, shadow=4)
        return
    surface = (colors.sauce or colors.base).replace_finish(gloss=0.7, bump_slope=0.22, bump_scale=16)
    layer = draw_shape(canvas, outline, surface, bevel=14, depth=0.7, tone=0.05, shadow=5)
    if topping := colors.cheese or colors.filling:
        draw_melted_cheese(canvas, [outline, *drips], topping, coverage=0.76)
    else:
        draw_sear(layer, strength=0.5)
        embed_pieces(layer, plan.pieces)
