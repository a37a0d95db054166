"""A spoon dessert in a glass, a ramekin or a mug."""

from dataclasses import replace
from itertools import cycle, pairwise
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.containers import Container, create_container_layouts
from kinspoon.covers.forms.bowls.cups import draw_ceramic_cup, draw_mug, select_cup_finish
from kinspoon.covers.forms.bowls.glassware import (
    draw_bubbles,
    draw_contents,
    draw_contents_surface,
    draw_glass_back,
    draw_glass_front,
)
from kinspoon.covers.forms.bowls.grains import sample_grain_centers
from kinspoon.covers.forms.bowls.toppings import HERB_SHAPES, draw_topping_cluster
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    compute_hull,
    create_arc,
    create_dabs,
    create_stroke,
    jitter_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import BRASS, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_dusting, draw_rosette
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.plan import CoverPlan

TRIFLE_LAYER_COUNT = 6


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "burnt_sugar":
        return [
            replace(create_container_layouts(draw_brulee, "ramekin", y_scale)[0], center_y=640)
            for y_scale in (0.52, 0.68)
        ]
    if plan.variant == "mug_sponge":
        return create_container_layouts(draw_mug_sponge, "mug", y_scale=0.4)
    layouts = create_container_layouts(draw_glass_dessert, "verrine", y_scale=0.36)
    return [*layouts, *create_container_layouts(draw_glass_dessert, "dessert_glass", y_scale=0.36)]


def draw_trifle_layers(canvas: Canvas, glass: Container, plan: CoverPlan) -> None:
    colors = plan.colors
    layer_colors = [color for color in (colors.crust, colors.filling, colors.base, colors.cream) if color]
    levels = np.linspace(glass.shape.floor_level, glass.shape.fill_level, TRIFLE_LAYER_COUNT + 1).tolist()
    for bounds, color in zip(pairwise(levels), cycle(layer_colors), strict=False):
        draw_contents(canvas, glass, color, bounds)
    fruits = [piece for piece in plan.garnish if piece.shape not in HERB_SHAPES]
    with canvas.clip_painting(glass.create_interior()):
        for level, fruit in zip(levels[2::2][:2], cycle(fruits), strict=False):
            draw_pieces_at(canvas, glass.create_section(level).map_points(create_arc(0.9, 0.3, pi - 0.3, 6)), fruit)


def draw_pearls(layer: Layer, color_ramp: ColorRamp) -> None:
    centers = sample_grain_centers(layer, spacing=27, min_distance=8)
    pearls = create_dabs(layer.canvas.rng, centers + layer.canvas.rng.normal(0, 4, centers.shape), 8, 1.1, 0.03, 0.15)
    draw_shape(layer.canvas, pearls, color_ramp.mix_with(IVORY, 0.45), bevel=7, tone=0.06, ink=0.25, gloss=0.8)


def draw_spoon_handle(canvas: Canvas, surface: Frame) -> None:
    handle = create_stroke(
        [(0.5, 0), (0.72, -0.5), (0.98, -0.92)], half_width=0.05, profile=(1.5, 0.7, 0.7, 1, 1.6, 1.8, 0.7)
    )
    draw_shape(canvas, surface.reset_y_scale().map_points(handle), BRASS, bevel=8, ink=0.8)


def draw_dessert_topping(canvas: Canvas, surface: Frame, top: Layer, plan: CoverPlan) -> None:
    if plan.colors.cream:
        top = draw_rosette(canvas, surface.create_child(v=-0.3, scale=0.56), plan.colors.cream)
    if plan.colors.dusting:
        draw_dusting(top, plan.colors.dusting, density=0.35)
    draw_topping_cluster(canvas, surface, plan.garnish)


def draw_glass_dessert(canvas: Canvas, glass: Container, plan: CoverPlan) -> None:
    body, surface = plan.colors.base, glass.create_surface()
    draw_glass_back(canvas, glass)
    contents = draw_contents(canvas, glass, body)
    if plan.variant == "trifle":
        draw_trifle_layers(canvas, glass, plan)
    else:
        draw_bubbles(contents, body, tone=0.95 if plan.variant == "jelly" else 0.3, radius=2.5)
    top = draw_contents_surface(canvas, surface, body, is_swirled=plan.variant == "smooth")
    if plan.variant == "pearls":
        draw_pearls(contents, body)
    draw_glass_front(canvas, glass)
    draw_spoon_handle(canvas, surface)
    draw_dessert_topping(canvas, surface, top, plan)


def draw_brulee(canvas: Canvas, ramekin: Container, plan: CoverPlan) -> None:
    surface = draw_ceramic_cup(canvas, ramekin, select_cup_finish(canvas, ramekin), is_fluted=True)
    custard = draw_contents_surface(canvas, surface, plan.colors.base)
    scorch = custard.sample_texture(55, "fractal", stretch=1.6) - 2.5 * apply_smoothstep(custard.distance, 30, 0)
    crust = custard.create_sublayer(custard.mask * apply_smoothstep(scorch, -1.9, -1.2), bevel=5, depth=0.5)
    crust.tone -= 0.13 * scorch
    caramel = (plan.colors.glaze or GOLDEN_BROWNING).replace_finish(gloss=1.3, bump_slope=0.14, bump_scale=16)
    draw_layer(crust, caramel, tone=0.08, ink=0, angle=0)
    draw_topping_cluster(canvas, surface.create_child(0.25, -0.25, scale=0.6), plan.garnish)


def draw_mug_sponge(canvas: Canvas, mug: Container, plan: CoverPlan) -> None:
    surface = draw_mug(canvas, mug)
    crown = surface.reset_y_scale().map_points(create_arc(1.03, pi, tau) * (1, 0.78))
    outline = jitter_outline(canvas.rng, compute_hull(crown, surface.map_points(create_arc())), amplitude=3)
    sponge = create_layer(canvas, outline, depth=0.7)
    sponge.height += sponge.sample_texture(45) * 3
    sponge.add_pores()
    draw_layer(sponge, plan.colors.base, tone=0.06, shadow=5)
    draw_dessert_topping(canvas, surface.shift_origin(0, -surface.size * 0.35), sponge, plan)
