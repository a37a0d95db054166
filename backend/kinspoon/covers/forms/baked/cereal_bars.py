"""Long bars of pressed oats or puffed cereal, in a row, drizzled or wrapped in paper."""

from dataclasses import replace
from math import ceil, cos, pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import draw_crumbs
from kinspoon.covers.forms.baked.finishes import enrich_brown
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    UNIT_SQUARE,
    Array,
    Frame,
    compute_area,
    compute_hull,
    create_dabs,
    create_ribbon,
    create_superellipse,
    jitter_outline,
    resample_path,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_spaced_region
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge, extrude_edge, shade_faces, sweep_outline
from kinspoon.covers.painting.toppings import draw_drizzle
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.vessels import select_finish

BAR_COUNT = 4
# Half-length and half-width of a bar, and the distance between bars, in units of the vessel's surface.
HALF_SIZE = (0.82, 0.235)
BAR_SPACING = 0.62
HEIGHT_IN_PIXELS = 78
WRAPPER_HALF_WIDTH = 0.2
GRAIN_RADIUS = 8.5
AREA_PER_GRAIN = 900


def list_cereal_bar_layouts() -> list[Layout]:
    board = Layout(
        draw_cereal_bars, Vessel.BOARD, radius=365, aspect=1.3, y_scale=0.72, center_y=480, angle_range=(0.3, 0.4)
    )
    return [board, replace(board, vessel=Vessel.RACK, radius=340)]


def draw_cereal_bars(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng = canvas.rng
    positions = (np.arange(BAR_COUNT) - (BAR_COUNT - 1) / 2) * BAR_SPACING
    bases = [frame.create_child(u, rng.normal(0.04, 0.05), angle=rng.normal(pi / 2, 0.035)) for u in positions]
    paper = select_finish(rng, plan.colors.base, "paper").body
    for base in sorted(bases, key=lambda bar: bar.y):
        top = base.shift_origin(0, -HEIGHT_IN_PIXELS)
        draw_cereal_bar(canvas, top, plan)
        if not (plan.colors.glaze or plan.colors.frosting):
            draw_wrapper(canvas, top, paper)
    draw_crumbs(canvas, frame.create_child(v=1, scale=0.14), plan.colors.base)


def draw_wrapper(canvas: Canvas, top: Frame, paper: ColorRamp) -> None:
    """Draw a band of paper, tied with twine, around the middle of the bar whose top face is top."""
    half_width = HALF_SIZE[1] + 0.012
    band = top.map_points(UNIT_SQUARE * (WRAPPER_HALF_WIDTH, half_width))
    near_v = half_width * np.sign(cos(top.angle))
    near_edge = top.map_points([(-WRAPPER_HALF_WIDTH, near_v), (WRAPPER_HALF_WIDTH, near_v)])
    draw_shape(canvas, extrude_edge(near_edge, start=-2, end=HEIGHT_IN_PIXELS), paper, bevel=3, tone=-0.16, gloss=0)
    draw_shape(canvas, band, paper, bevel=4, tone=0.06, shadow=2, brush=0.02, gloss=0)
    far, near = top.map_points([(0, -near_v), (0, near_v)])
    turn = resample_path(np.array([far, near, near + (0, HEIGHT_IN_PIXELS)]), count=40)
    bow = top.map_points(get_outline("twine_bow"))
    for path in (turn, bow):
        draw_shape(canvas, create_ribbon(path, half_width=3.5, profile=UNIFORM_PROFILE), IVORY, shadow=2, ink=0.3)


def draw_cereal_bar(canvas: Canvas, top: Frame, plan: CoverPlan) -> None:
    cereal = enrich_brown(plan.colors.base)
    corners = top.map_points(create_superellipse(exponent=14) * HALF_SIZE)
    outline = jitter_outline(canvas.rng, corners, amplitude=2.2, harmonic_count=70)
    bar = create_layer(canvas, sweep_outline(outline, dx=0, dy=HEIGHT_IN_PIXELS), bevel=8)
    draw_layer(bar, cereal.replace_finish(gloss=0.4, bump_slope=0.3, bump_scale=10), tone=0.08, shadow=15, ink=0.9)
    draw_pressed_grains(bar, compute_hull(corners, corners + (0, HEIGHT_IN_PIXELS)), cereal)
    embed_pieces(bar, plan.pieces, coverage=0.12, scale=0.8)
    edge = compute_front_edge(corners)
    wall = apply_smoothstep(compute_drop(bar, edge), -2, 4)
    draw_occlusion(bar, wall * (0.48 - shade_faces(bar, edge, strength=0.16).tone))
    if icing := plan.colors.glaze or plan.colors.frosting:
        with canvas.clip_painting(sweep_outline(outline, dx=0, dy=18)):
            draw_drizzle(canvas, top.create_child(scale=HALF_SIZE[0], angle=0.3), icing, line_count=12, half_width=6)
    scatter_pieces(canvas, scale_outline(corners, 0.8), plan.garnish, coverage=0.08, scale=0.8, y_scale=top.y_scale)


def draw_pressed_grains(bar: Layer, region: Array, cereal: ColorRamp) -> None:
    """Cover the drawn bar, whose pixel outline is region, with flattened grains in two tones."""
    rng = bar.canvas.rng
    for tone in (0.1, 0.28):
        centers = sample_spaced_region(rng, region, ceil(compute_area(region) / AREA_PER_GRAIN))
        grains = create_dabs(rng, centers, GRAIN_RADIUS, aspect=1.7, jitter=0.05, size_variation=0.12)
        layer = bar.create_sublayer(bar.rasterize_mask(grains) * bar.mask, bevel=4, depth=0.6)
        draw_layer(layer, cereal.replace_finish(gloss=0.3), tone=tone, shadow=1.5, ink=0.15)
