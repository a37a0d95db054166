"""A glass of a cold drink with its garnish on the rim."""

from collections.abc import Sequence
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.closures import draw_bottle, select_pattern_color
from kinspoon.covers.forms.bowls.containers import GLASS_THICKNESS, Container, create_container_layouts, place_container
from kinspoon.covers.forms.bowls.glassware import (
    draw_bubbles,
    draw_contents,
    draw_contents_surface,
    draw_glass_back,
    draw_glass_front,
    draw_suspended_pieces,
)
from kinspoon.covers.forms.bowls.layouts import create_standing_layout
from kinspoon.covers.forms.bowls.toppings import HERB_SHAPES, draw_topping_cluster
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Frame,
    compute_hull,
    create_arc,
    create_dabs,
    create_stroke,
    create_superellipse,
    jitter_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import GLASS, PAPER
from kinspoon.covers.painting.sampling import sample_spaced_disc, sample_spaced_region
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape, draw_wash
from kinspoon.covers.painting.toppings import draw_dusting
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import CoverPlan, Piece

GLASS_SHAPES = {
    "iced": "tumbler",
    "smoothie": "tall_glass",
    "slush": "tumbler",
    "cocktail": "coupe",
    "foam": "tall_glass",
}
STRAW_VARIANTS = frozenset({"iced", "smoothie", "slush"})
ICE_CRYSTAL_COUNT = 110
RIM_GARNISH_RADIUS = 100
# A garnish of at least this natural radius in pixels can be notched onto the rim.
MIN_RIM_GARNISH_RADIUS = 40
# Unit position and level of each ice cube, from the lowest.
ICE_CUBES = ((0.25, 0.36), (-0.34, 0.52), (0.36, 0.66), (-0.36, 0.84), (0.24, 0.9))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "bottle":
        return [create_standing_layout(draw_bottle_and_glass, 340), create_container_layouts(draw_bottle, "cruet")[0]]
    return create_container_layouts(draw_drink, GLASS_SHAPES[plan.variant])


def draw_ice_cubes(canvas: Canvas, glass: Container, drink: ColorRamp) -> None:
    for u, level in ICE_CUBES:
        cube = glass.create_section(level).create_child(u, scale=0.33, angle=canvas.rng.uniform(0, tau)).reset_y_scale()
        layer = create_layer(canvas, cube.map_points(create_superellipse(6)), bevel=16)
        opacity = 0.35 + 0.4 * apply_smoothstep(layer.distance, 16, 4)
        draw_layer(layer, GLASS.mix_with(drink, 0.3), tone=0.22, ink=0.2, opacity=opacity, gloss=1.4)


def draw_crushed_ice(canvas: Canvas, glass: Container, contents: Layer, drink: ColorRamp) -> None:
    """Fleck contents with crystals and heap more of them above the rim."""
    ice = drink.mix_with(PAPER, 0.2).replace_finish(gloss=1.2, bump_slope=0.4, bump_scale=12)
    draw_bubbles(contents, ice, tone=0.9, radius=8)
    rim = glass.create_section(1, GLASS_THICKNESS)
    crown = rim.reset_y_scale().map_points(create_arc(1, pi, tau) * (0.9, 0.55))
    heap = compute_hull(rim.map_points(create_arc(0.94)), crown)
    draw_shape(canvas, jitter_outline(canvas.rng, heap, amplitude=4, harmonic_count=40), ice, tone=0.06, ink=0.2)
    centers = sample_spaced_region(canvas.rng, heap, ICE_CRYSTAL_COUNT)
    draw_marks(canvas, create_dabs(canvas.rng, centers, radius=6, jitter=0.3), PAPER, tone=1, opacity=0.75)


def draw_straw(canvas: Canvas, surface: Frame, drink: ColorRamp) -> None:
    start, end = surface.reset_y_scale().map_points([(-0.25, 0), (-0.62, -1)])
    straw = draw_shape(canvas, create_stroke([start, end], 15, UNIFORM_PROFILE), PAPER, tone=0.1, ink=0.8)
    stripes = [
        create_stroke([point - (26, -18), point + (26, -18)], 9, UNIFORM_PROFILE)
        for point in np.linspace(start, end, 6)
    ]
    draw_marks(canvas, stripes, select_pattern_color(canvas.rng, drink), clip=straw)


def draw_foam_head(canvas: Canvas, glass: Container, foam: ColorRamp) -> Layer:
    rim = glass.create_section(1, GLASS_THICKNESS)
    lumps = create_dabs(
        canvas.rng,
        rim.map_points(sample_spaced_disc(canvas.rng, 26) * 0.8) - (0, 10),
        32,
        jitter=0.03,
        size_variation=0.15,
    )
    layer = create_layer(canvas, [*glass.create_body(0.86, 1, GLASS_THICKNESS), *lumps], 30, 0.6, merge_radius=5)
    layer.add_pores(scale=6, strength=0.12)
    draw_layer(layer, foam, tone=0.06, ink=0.15, brush=0.02)
    return layer


def draw_drink_garnish(canvas: Canvas, glass: Container, garnish: Sequence[Piece]) -> None:
    """Notch the first large fruit onto the rim and float the rest."""
    fruits = (piece for piece in garnish if piece.shape not in HERB_SHAPES)
    rim_fruit = next((piece for piece in fruits if get_piece_radius(piece) >= MIN_RIM_GARNISH_RADIUS), None)
    draw_topping_cluster(canvas, glass.create_surface(), [piece for piece in garnish if piece is not rim_fruit])
    if rim_fruit:
        x, y = glass.create_section(1).map_points((0.92, 0.2))
        draw_piece(canvas, Frame(x, y, min(RIM_GARNISH_RADIUS, get_piece_radius(rim_fruit) * 1.7), 0.4), rim_fruit)


def draw_drink(canvas: Canvas, glass: Container, plan: CoverPlan) -> None:
    drink, is_smoothie = plan.colors.base, plan.variant == "smoothie"
    draw_glass_back(canvas, glass)
    contents = draw_contents(canvas, glass, drink)
    draw_bubbles(contents, drink, tone=0.2 if is_smoothie else 1, radius=2 if is_smoothie else 3.2)
    top = draw_contents_surface(canvas, glass.create_surface(), drink, is_swirled=is_smoothie)
    if plan.variant == "iced":
        draw_suspended_pieces(canvas, glass, plan.garnish, coverage=0.25)
        draw_wash(contents, drink, contents.mask * 0.25)
        draw_ice_cubes(canvas, glass, drink)
    draw_glass_front(canvas, glass)
    if plan.variant == "slush":
        draw_crushed_ice(canvas, glass, contents, drink)
    if plan.colors.cream:
        top = draw_foam_head(canvas, glass, plan.colors.cream)
    if plan.colors.dusting:
        draw_dusting(top, plan.colors.dusting, density=0.3)
    if plan.variant in STRAW_VARIANTS:
        draw_straw(canvas, glass.create_surface(), drink)
    # A second garnish would hide the heap of ice.
    draw_drink_garnish(canvas, glass, plan.garnish[:1] if plan.variant == "slush" else plan.garnish)


def draw_bottle_and_glass(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_bottle(canvas, place_container(frame.shift_origin(-150, -30), "bottle"), plan)
    draw_drink(canvas, place_container(frame.shift_origin(170, 30), "tumbler", scale=0.7), plan)
