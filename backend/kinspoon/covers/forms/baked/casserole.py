"""A savory bake with a browned top and a serving removed."""

from functools import partial

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.baked_dishes import draw_bread_cubes, draw_crumb_topping, list_baked_dish_layouts
from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size, sear_piece
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_blob, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.placement import compute_clearances

POTATO_SLICE_RADIUS = 74


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_baked_dish_layouts(plan.colors.base, draw_savory_topping)


def draw_savory_topping(canvas: Canvas, frame: Frame, region: Array, plan: CoverPlan) -> None:
    colors = plan.colors
    scatter = partial(scatter_pieces, canvas, scale_outline(region, 0.88), plan.pieces, y_scale=frame.y_scale)
    match plan.variant:
        case "cheese":
            draw_melted_cheese(canvas, region, colors.cheese or colors.base, coverage=0.82, blister_size=34)
            scatter(coverage=0.12, scale=0.85)
        case "crumbs":
            draw_crumb_topping(canvas, region, colors.crumb or apply_browning(colors.base, weight=1), radius=11)
            scatter(coverage=0.08, scale=0.85)
        case "sliced_potato":
            draw_potato_slices(canvas, frame, region, colors.crust or colors.base)
            if colors.cheese:
                draw_melted_cheese(canvas, region, colors.cheese, coverage=0.28, blister_size=34)
        case "mash":
            draw_forked_mash(canvas, frame, region, colors.cream or colors.crust or colors.base)
        case "bread_cubes":
            draw_bread_cubes(canvas, frame, region, colors.crust or colors.base)
            scatter(coverage=0.12)
    scatter_pieces(
        canvas, scale_outline(region, 0.82), list_topping_meats(plan), coverage=0.26, scale=1.35, y_scale=frame.y_scale
    )


def list_topping_meats(plan: CoverPlan) -> list[Piece]:
    """Return the meats of the plan's garnish as seared bites, which stay distinct on a browned topping."""
    return cut_to_bite_size([sear_piece(piece) for piece in plan.garnish if piece.is_browned and is_particle(piece)])


def draw_potato_slices(canvas: Canvas, frame: Frame, region: Array, potato: ColorRamp) -> None:
    step = POTATO_SLICE_RADIUS / frame.size
    grid = np.array([(u, v) for v in np.arange(-0.8, 1, step * 1.55) for u in np.arange(-1.3, 1.3, step * 0.95)])
    centers = frame.map_points(canvas.rng.normal(grid, 0.012))
    for x, y in centers[compute_clearances(centers, [region]) < -POTATO_SLICE_RADIUS * 0.4]:
        outline = Frame(x, y, POTATO_SLICE_RADIUS, y_scale=frame.y_scale).map_points(
            create_blob(canvas.rng, jitter=0.03)
        )
        layer = draw_shape(canvas, outline, potato, bevel=7, depth=0.7, tone=0.14, shadow=5, ink=0.4)
        inset = layer.distance + 5 * layer.sample_texture(26, "fractal")
        draw_wash(layer, GOLDEN_BROWNING, apply_smoothstep(inset, 28, 2) * 0.8)
        draw_wash(layer, DEEP_BROWNING, apply_smoothstep(inset, canvas.rng.uniform(10, 26), -3) * 0.9, tone=0.45)


def draw_forked_mash(canvas: Canvas, frame: Frame, region: Array, mash: ColorRamp) -> None:
    layer = create_layer(canvas, region, bevel=30, depth=0.7, merge_radius=8)
    u, v = layer.compute_coordinates(frame)
    swell = layer.sample_texture(90)
    ridges = np.sin(v * 52 + np.sin(u * 9) * 2.4 + swell * 1.3)
    layer.height += ridges * 2.6 + swell * 5
    draw_layer(layer, mash, tone=0.08, shadow=12)
    draw_wash(layer, GOLDEN_BROWNING, apply_smoothstep(ridges * 0.6 + swell * 0.5, -0.3, 0.9) * 0.75)
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(ridges * 0.7 + swell * 0.4, 0.7, 1.3) * 0.8)
