"""Vegetable shells with a heaped filling."""

from dataclasses import dataclass

from kinspoon.covers.forms.assembled.fillings import draw_filling, find_body_piece, limit_piece_sizes
from kinspoon.covers.forms.assembled.layouts import create_overhead_layouts, create_platter_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    create_arc,
    create_scalloped_circle,
    create_stroke,
    create_superellipse,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_region
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_granules, draw_melted_cheese, draw_sear
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan


@dataclass(frozen=True)
class ShellStyle:
    """Shells seen from above. scale is the unit half-length along v, and aspect the relative width."""

    centers: tuple[tuple[float, float], ...]
    scale: float
    aspect: float


SHELL_STYLES = {
    "boats": ShellStyle(centers=((-0.62, 0.04), (0, -0.04), (0.62, 0.04)), scale=0.86, aspect=0.35),
    "potato": ShellStyle(centers=((-0.46, -0.4), (0.5, -0.26), (-0.06, 0.46)), scale=0.56, aspect=0.72),
    "squash_half": ShellStyle(centers=((-0.5, 0), (0.5, 0)), scale=0.9, aspect=0.54),
    "mushroom_caps": ShellStyle(
        centers=((-0.35, -0.6), (0.35, -0.6), (-0.7, 0), (0, 0), (0.7, 0), (-0.35, 0.6), (0.35, 0.6)),
        scale=0.33,
        aspect=1,
    ),
}
UPRIGHT_CENTERS = ((0.02, -0.3), (-0.52, 0.42), (0.5, 0.52))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "upright":
        return create_platter_layouts(draw_upright_shells)
    return create_overhead_layouts(draw_halved_shells)


def draw_stuffing(canvas: Canvas, region: Array, plan: CoverPlan) -> None:
    colors, shell = plan.colors, find_body_piece(plan)
    binder = colors.filling or colors.base
    pieces = [piece for piece in plan.pieces if piece is not shell]
    draw_filling(canvas, region, binder.mix_with(colors.sauce or binder, 0.3), pieces, max_radius=32)
    summit = scale_outline(region, 0.72)
    if colors.cheese:
        draw_melted_cheese(canvas, summit, colors.cheese, coverage=0.55, blister_size=18)
    if colors.crumb:
        draw_granules(canvas, sample_region(canvas.rng, summit, count=60), radius=5, color_ramp=colors.crumb)
    scatter_pieces(canvas, summit, limit_piece_sizes(plan.garnish, max_radius=34), coverage=0.12)


def draw_upright_shells(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v in UPRIGHT_CENTERS:
        shell = frame.create_child(u, v, scale=0.45, angle=u * 0.1).reset_y_scale()
        layer = create_layer(canvas, shell.map_points(get_outline("upright_vegetable")), depth=0.75)
        creases = [create_stroke([(x * 0.5, -1.1), (x * 0.55, -0.5), (x * 0.4, 0.2)], half_width=0.04) for x in (-1, 1)]
        layer.add_grooves(shell.map_outlines(creases), sigma=12, depth=60, tone=-0.05)
        draw_layer(layer, plan.colors.base, shadow=18, brush=0.025, angle=1.5, gloss=0.9)
        opening = create_scalloped_circle(lobe_count=5, amplitude=0.03) * (0.94, 0.42) - (0, 1.2)
        draw_shape(canvas, shell.map_points(opening), plan.colors.base, bevel=8, tone=0.16)
        draw_stuffing(canvas, shell.map_points(create_arc() * (0.8, 0.48) - (0, 1.36)), plan)


def draw_halved_shells(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    style, flesh, vegetable = SHELL_STYLES[plan.variant], plan.colors.base, find_body_piece(plan)
    skin = vegetable.skin_color if vegetable and vegetable.skin_color else flesh.mix_with(DEEP_BROWNING, 0.6)
    for u, v in style.centers:
        shell = frame.create_child(u, v, style.scale, angle=canvas.rng.normal(0.12, 0.05))
        if plan.variant == "squash_half":
            shape, cavity = get_outline("squash_half"), get_outline("squash_half") * (0.68, 0.7) + (0, 0.14)
        else:
            shape = create_superellipse(2.15, style.aspect)
            cavity = shape * (0.74, 0.8)
        outline = jitter_outline(canvas.rng, shell.map_points(shape), amplitude=2, harmonic_count=8)
        draw_side_wall(canvas, outline, 20, skin, tone=0.02, shadow=16)
        draw_sear(draw_shape(canvas, scale_outline(outline, 0.9), flesh, bevel=8, tone=0.06, ink=0.2), strength=0.3)
        draw_stuffing(canvas, shell.map_points(cavity), plan)
