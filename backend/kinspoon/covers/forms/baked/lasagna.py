"""A savory square that shows its stacked layers, with its dish behind."""

from dataclasses import replace

import numpy as np

from kinspoon.covers.forms.baked.arrangements import (
    create_cut_pan_outlines,
    create_pan_backdrop,
    create_pan_opening,
    create_serving_layout,
)
from kinspoon.covers.forms.baked.finishes import apply_browning, create_drips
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
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import compute_front_edge, extrude_edge, shade_faces
from kinspoon.covers.painting.toppings import draw_melted_cheese, draw_sauce_pool, draw_sear
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan

SERVING_LAYER_COUNT = 3
FILO_SHEET_COUNT = 4


def list_layouts(plan: CoverPlan) -> list[Layout]:
    serving = create_serving_layout(draw_lasagna_square, create_pan_backdrop(draw_lasagna_pan))
    return [serving, replace(serving, radius=430, y_scale=0.47, center_y=690)]


def draw_lasagna_square(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.colors.sauce:
        draw_sauce_pool(canvas, frame.create_child(v=0.16, scale=0.9), plan.colors.sauce)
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
    draw_garnish(canvas, top.create_child(scale=0.85), plan.garnish)


def draw_lasagna_pan(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    outline, cut_edge = create_cut_pan_outlines(frame)
    with canvas.clip_painting(frame.map_points(create_pan_opening())):
        draw_layers(canvas, cut_edge, frame.size * 0.42, plan, layer_count=2)
        draw_baked_top(canvas, jitter_outline(canvas.rng, outline, amplitude=2), plan, drips=[])
        draw_garnish(canvas, frame.create_child(v=-0.45, scale=0.6), plan.garnish, scale=0.7)


def draw_layers(canvas: Canvas, edge: Array, height: float, plan: CoverPlan, layer_count: int) -> None:
    """Draw layer_count repeats of sauce with pieces, soft cheese and a sheet over height pixels below edge."""
    rng, colors, step = canvas.rng, plan.colors, height / layer_count
    sauce = colors.sauce or (plan.pieces[0].color if plan.pieces else apply_browning(colors.base, weight=1))
    if plan.variant == "filo":
        sheets = [Stratum(colors.base, Texture.CREAM, thickness=0.12)] * FILO_SHEET_COUNT
        draw_cut_face(canvas, edge, height, [*sheets, Stratum(sauce, Texture.GLOSSY, pieces=plan.pieces), *sheets])
        return
    draw_cut_face(canvas, edge, height, [Stratum(sauce, Texture.GLOSSY)])
    for index in reversed(range(layer_count)):
        path = edge + np.outer(
            index * step + create_periodic_noise(rng, len(edge), harmonic_count=5) * step * 0.04, (0, 1)
        )
        ruffle = 0.92 + 0.055 * np.sin(np.linspace(0, 56, len(edge)) + index * 2)
        ribbon = create_ribbon(path + np.outer(ruffle * step, (0, 1)), step * 0.15, profile=(0.7, 1, 1, 1, 1, 0.7))
        draw_layer(
            shade_faces(create_layer(canvas, ribbon, depth=0.7, merge_radius=3), edge),
            colors.base,
            tone=0.03,
            shadow=5,
            ink=0.45,
        )
        if soft_cheese := colors.filling or colors.cheese:
            ribbon = create_ribbon(path + (0, step * 0.66), step * 0.13, profile=rng.uniform(0.35, 1.3, 14))
            draw_layer(
                shade_faces(create_layer(canvas, ribbon, bevel=8, depth=0.5), edge),
                soft_cheese,
                tone=0.08,
                shadow=2,
                ink=0.1,
            )
        band = extrude_edge(path[6:-6], step * 0.22, step * 0.48)
        for piece in plan.pieces[:3]:
            scale = min(0.75, step * 0.32 / get_piece_radius(piece))
            scatter_pieces(
                canvas, band, [piece], coverage=1.1 / len(plan.pieces[:3]), scale=scale, y_scale=0.25, sauce=sauce
            )


def draw_baked_top(canvas: Canvas, outline: Array, plan: CoverPlan, drips: list[Array]) -> None:
    colors = plan.colors
    if plan.variant == "filo":
        layer = create_layer(canvas, outline, bevel=8)
        flakes = np.floor(layer.sample_texture(70, "fractal", stretch=2) * 1.2)
        layer.height += blur_field(flakes, sigma=1.2) * 4
        layer.line_tone -= flakes * 0.05
        draw_layer(layer, colors.base, tone=0.05, shadow=4)
        return
    layer = draw_shape(canvas, outline, colors.sauce or colors.base, bevel=14, depth=0.7, tone=0.05, shadow=5)
    if topping := colors.cheese or colors.filling:
        draw_melted_cheese(canvas, [outline, *drips], topping, coverage=0.72)
    else:
        draw_sear(layer, strength=0.5)
        embed_pieces(layer, plan.pieces)
