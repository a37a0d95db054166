"""A pourable sauce in a glass jug, in a cruet, or in a bowl under a dripping spoon."""

from dataclasses import replace

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.closures import draw_cork
from kinspoon.covers.forms.bowls.containers import Container, create_container_layouts, place_container
from kinspoon.covers.forms.bowls.cups import draw_handle
from kinspoon.covers.forms.bowls.glassware import (
    draw_bubbles,
    draw_contents,
    draw_contents_surface,
    draw_glass_back,
    draw_glass_front,
)
from kinspoon.covers.forms.bowls.layouts import create_low_bowl_layout, create_standing_layout
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_liquid
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_ribbon, create_stroke, interpolate_spline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BRASS, GLASS
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.inclusions import THIN_SHAPES, embed_pieces
from kinspoon.covers.plan import CoverPlan, Piece

# Fraction of a separated dressing's depth that is vinegar.
VINEGAR_FRACTION = 0.45
SPOUT_KNOTS = ((-0.86, -0.17), (-1.32, -0.12), (-1.1, 0.16), (-0.94, 0.5), (-0.9, 0.15))
STREAM_PROFILE = (2.4, 1.5, 1, 0.8, 0.75, 0.8, 1.7)


def list_layouts(plan: CoverPlan) -> list[Layout]:
    jug = create_standing_layout(draw_jug, radius=330, y_scale=0.36)
    if plan.variant == "vinaigrette":
        return [jug, create_container_layouts(draw_cruet, "cruet")[0]]
    return [jug, replace(create_low_bowl_layout(draw_sauce_bowl), radius=390, center_y=490, food_height=420)]


def list_flecks(plan: CoverPlan) -> list[Piece]:
    """Return the garnish as it appears when it is chopped into a sauce."""
    chopped = {"shape": PieceShape.FLECK, "scale": 1.2}
    return [piece if piece.shape in THIN_SHAPES else piece.model_copy(update=chopped) for piece in plan.garnish]


def draw_sauce_in_glass(canvas: Canvas, container: Container, plan: CoverPlan) -> None:
    shape, sauce = container.shape, plan.colors.base
    oil = plan.colors.glaze if plan.variant == "vinaigrette" else None
    draw_glass_back(canvas, container)
    contents = draw_contents(canvas, container, sauce)
    if oil:
        boundary = shape.floor_level + (shape.fill_level - shape.floor_level) * VINEGAR_FRACTION
        draw_bubbles(contents, oil, tone=0.6, radius=6)
        draw_contents(canvas, container, oil, (boundary, shape.fill_level))
    draw_contents_surface(canvas, container.create_surface(), oil or sauce, is_swirled=plan.variant == "creamy")
    embed_pieces(contents, list_flecks(plan), coverage=0.3 if plan.variant == "marinade" else 0.16)
    draw_glass_front(canvas, container)


def draw_spoonful(canvas: Canvas, spoon: Frame, sauce: ColorRamp, overflow: list[Array]) -> None:
    """Draw a spoon whose bowl is the frame spoon, full of sauce that merges with the outlines overflow."""
    handle = create_stroke([(0.8, 0), (1.6, -0.22), (3.2, -0.25)], half_width=0.11, profile=(1.2, 0.7, 0.9, 1.5, 1))
    bowl = create_arc() * (1, 0.52)
    draw_layer(create_layer(canvas, spoon.map_outlines([bowl, handle]), bevel=14, merge_radius=4), BRASS, ink=0.8)
    spoonful = spoon.map_points(bowl * (0.88, 0.74) - (0.04, 0.06))
    layer = create_layer(canvas, [spoonful, *overflow], bevel=16, depth=0.8, merge_radius=7)
    draw_layer(layer, sauce, tone=0.08, ink=0.4, brush=0.015, gloss=1.1)


def draw_jug(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    jug = place_container(frame.shift_origin(-10, -70), "jug", scale=1.08)
    rim = jug.create_section(1).reset_y_scale()
    draw_handle(canvas, jug, GLASS)
    draw_shape(canvas, rim.map_points(interpolate_spline(SPOUT_KNOTS, tension=0.3)), GLASS, bevel=10, tone=0.1)
    draw_sauce_in_glass(canvas, jug, plan)
    spoon = Frame(frame.x - 90, frame.y + 70, size=105, angle=-0.02)
    draw_sauce_pool(canvas, replace(spoon.create_child(-0.7, 0.25, scale=0.9), y_scale=0.3), plan.colors.base)
    draw_spoonful(canvas, spoon, plan.colors.base, overflow=[])


def draw_cruet(canvas: Canvas, cruet: Container, plan: CoverPlan) -> None:
    draw_sauce_in_glass(canvas, cruet, plan)
    draw_cork(canvas, cruet)


def draw_dripping_spoon(canvas: Canvas, level: Frame, sauce: ColorRamp) -> None:
    spoon = Frame(level.x + 95, level.y - 350, size=135, angle=-0.22)
    x, y = spoon.map_points((-0.72, 0.1))
    knots = [(x + 25, y - 10), (x - 4, y + 50), (x - 2, level.y - 120), (x, level.y)]
    draw_spoonful(canvas, spoon, sauce, [create_stroke(knots, half_width=15, profile=STREAM_PROFILE)])


def draw_sauce_bowl(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, sauce = create_liquid_frame(frame), plan.colors.base
    with clip_behind_rim(canvas, frame):
        liquid = draw_liquid(canvas, level, sauce)
        for radius in (0.5, 0.33, 0.17):
            ripple = create_ribbon(level.map_points(create_arc(radius, -1.2, 4.4)), half_width=11)
            draw_shape(canvas, ripple, sauce, depth=0.6, tone=0.1, shadow=2, ink=0, gloss=0.9)
        embed_pieces(liquid, list_flecks(plan), coverage=0.08)
    draw_dripping_spoon(canvas, level, sauce)
