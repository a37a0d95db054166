"""A folded omelette with its filling showing, or scrambled eggs."""

from math import pi

from kinspoon.covers.forms.plated.plating import draw_finishing_garnish, draw_sides, list_plate_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_ribbon, jitter_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_spaced_disc
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.toppings import draw_coating, draw_granules
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (number of curds, unit radius, tone) of each tier of scrambled egg, from the bottom.
CURD_TIERS = ((60, 0.7, -0.04), (30, 0.48, 0.06))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_plate_layouts(draw_egg_plate)


def draw_egg_plate(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = draw_sides(canvas, frame, plan)
    draw_eggs = draw_folded_omelette if plan.variant == "folded" else draw_scrambled_eggs
    draw_eggs(canvas, main, plan)
    draw_finishing_garnish(canvas, frame, main, plan)


def draw_folded_omelette(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, egg = canvas.rng, plan.colors.base.replace_finish(gloss=0.3, bump_slope=0.1, bump_scale=18)
    # The curved, open side faces the viewer.
    half_moon = get_outline("omelette") * (1, -1.15) - (0, 0.1)
    lower = jitter_outline(rng, frame.map_points(half_moon * (1.02, 1.2) + (0, 0.1)), amplitude=4, harmonic_count=40)
    draw_coating(draw_shape(canvas, lower, egg, bevel=20, depth=0.7, shadow=13), GOLDEN_BROWNING, amount=0.2)
    opening = frame.map_points(
        create_ribbon(
            create_arc(1, 0.25, pi - 0.25) * (0.88, 0.66) - (0, 0.1), half_width=0.1, profile=(0.4, 1, 1, 0.4)
        )
    )
    if plan.colors.cheese:
        draw_shape(canvas, jitter_outline(rng, opening, amplitude=6), plan.colors.cheese, bevel=12, shadow=3, ink=0.3)
    scatter_pieces(canvas, opening, plan.pieces, coverage=1.3, scale=0.9)
    upper = create_layer(
        canvas,
        jitter_outline(rng, frame.map_points(half_moon * (1, 0.94) - (0, 0.04)), amplitude=3.5, harmonic_count=40),
        bevel=80,
        depth=0.6,
    )
    upper.height += upper.sample_texture(70) * 4
    draw_layer(upper, egg, tone=0.08, shadow=10)
    lace = apply_smoothstep(upper.sample_texture(38, "fractal") + upper.distance / 110, 0.6, 2.2)
    draw_wash(upper, GOLDEN_BROWNING, lace * 0.85, tone=0.56)


def draw_scrambled_eggs(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    egg = plan.colors.base.replace_finish(gloss=0.5, bump_slope=0.22, bump_scale=18)
    draw_shape(canvas, frame.map_points(create_blob(canvas.rng) * 0.72), egg, bevel=20, tone=-0.1, shadow=14)
    for count, radius, tone in CURD_TIERS:
        draw_granules(
            canvas,
            frame.map_points(sample_spaced_disc(canvas.rng, count) * radius),
            radius=38,
            color_ramp=egg,
            tone=tone,
        )
    scatter_pieces(
        canvas, frame.map_points(create_arc(0.66)), plan.pieces, coverage=0.2, scale=0.8, y_scale=frame.y_scale
    )
