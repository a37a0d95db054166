"""A spooned dessert with a rough top: crumble, cobbler, bread pudding or self-saucing sponge."""

from dataclasses import replace
from math import pi, sqrt

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.baked_dishes import draw_bread_cubes, draw_crumb_topping, list_baked_dish_layouts
from kinspoon.covers.forms.baked.finishes import apply_browning, compute_coat_tone, compute_crack_field
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, compute_area, create_blob, scale_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_region, sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_drizzle, draw_sauce_pool
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan

BISCUIT_RADIUS = 88


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_baked_dish_layouts(plan.colors.filling or plan.colors.base, draw_sweet_topping)


def draw_sweet_topping(canvas: Canvas, frame: Frame, region: Array, plan: CoverPlan) -> None:
    colors = plan.colors
    match plan.variant:
        case "crumble":
            layer = draw_crumb_topping(canvas, region, colors.crumb or colors.base, radius=21)
            draw_bubbling_juice(layer, colors.filling or colors.base)
            embed_pieces(layer, plan.pieces, coverage=0.03, scale=1.2)
        case "biscuit_top":
            draw_biscuits(canvas, frame, region, apply_browning(colors.base, weight=0.85))
        case "bread_cubes":
            draw_bread_cubes(canvas, frame, region, colors.base)
            scatter_pieces(canvas, scale_outline(region, 0.9), plan.pieces, coverage=0.08)
        case "sponge":
            layer = create_layer(canvas, region, bevel=50, depth=0.6, merge_radius=8)
            layer.height += layer.sample_texture(80) * 6
            layer.line_tone -= 0.34 * compute_crack_field(layer, frame, cell_count=14, width=0.028)
            draw_layer(
                layer,
                apply_browning(colors.base, weight=0.7),
                tone=0.06 + 2 * compute_coat_tone(colors.base),
                shadow=12,
            )
    if colors.glaze and plan.variant == "bread_cubes":
        with canvas.clip_painting(region):
            draw_drizzle(canvas, frame.create_child(scale=1.1, angle=0.5), colors.glaze, line_count=10, half_width=8)
    if colors.cream:
        draw_melting_scoop(canvas, Frame(frame.x, frame.y - 70, frame.size * 0.33), colors.cream)


def draw_melting_scoop(canvas: Canvas, frame: Frame, cream: ColorRamp) -> None:
    cream = cream.mix_with(GOLDEN_BROWNING, weight=0.1)
    draw_sauce_pool(canvas, replace(frame.create_child(v=0.55, scale=1.4), y_scale=0.62), cream)
    dome = create_blob(canvas.rng, jitter=0.015, harmonic_count=14)
    skirt = create_blob(canvas.rng, jitter=0.05, harmonic_count=26, falloff=0.1) * (1.14, 0.7) + (0, 0.42)
    for outline, bump_slope in ((skirt, 0.4), (dome * (1, 0.88), 0.1)):
        finish = cream.replace_finish(gloss=0.2, bump_slope=bump_slope, bump_scale=18)
        draw_shape(canvas, frame.map_points(outline), finish, depth=0.8, tone=0.1, shadow=4, ink=0.35)


def draw_bubbling_juice(layer: Layer, juice: ColorRamp) -> None:
    pools = layer.sample_texture(44) + 0.3 * layer.sample_texture(12) + 1.3 * apply_smoothstep(layer.distance, 60, 0)
    bubbles = layer.create_sublayer(layer.mask * apply_smoothstep(pools, 1.45, 1.55), bevel=8, depth=0.6)
    draw_layer(bubbles, juice.replace_finish(gloss=1), tone=-0.04, ink=0.3)


def draw_biscuits(canvas: Canvas, frame: Frame, region: Array, dough: ColorRamp) -> None:
    count = round(compute_area(region) * 0.72 / (pi * BISCUIT_RADIUS**2 * frame.y_scale))
    for x, y in sort_back_to_front(sample_spaced_region(canvas.rng, scale_outline(region, 0.8), count)):
        outline = Frame(x, y, BISCUIT_RADIUS, y_scale=sqrt(frame.y_scale)).map_points(
            create_blob(canvas.rng, jitter=0.06, harmonic_count=16)
        )
        layer = create_layer(canvas, outline, depth=0.55)
        layer.height += layer.sample_texture(26) * 3.2
        layer.tone -= 0.2 * apply_smoothstep(layer.distance + 12 * layer.sample_texture(30, "fractal"), 20, 70)
        draw_layer(layer, dough, tone=0.2, shadow=9)
