"""A topped crust: round with one slice pulled out, or rectangular and cut into squares."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.forms.assembled.doughs import draw_blistered_dough, draw_radial_cuts
from kinspoon.covers.forms.assembled.fillings import limit_piece_sizes
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas, blend_pixels
from kinspoon.covers.painting.fields import apply_smoothstep, rasterize_outlines
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_arc,
    create_blob,
    create_stroke,
    create_superellipse,
    jitter_outline,
    rotate_points,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.sampling import sample_spaced_region
from kinspoon.covers.painting.shading import draw_marks, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

SLICE_COUNT = 8
# Distance that the slice is pulled out, in units of the pizza's radius.
SLICE_OFFSET = 0.15
RECTANGLE_ASPECT = 1.16
MIN_FRESH_CHEESE_LUMINANCE = 0.88


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "rectangular":
        tray = Layout(draw_rectangular_pizza, Vessel.TRAY, radius=415, aspect=RECTANGLE_ASPECT)
        return [tray, replace(tray, vessel=Vessel.BOARD)]
    return [
        Layout(draw_round_pizza, Vessel.ROUND_BOARD, radius=440),
        Layout(draw_round_pizza, Vessel.PLATE, radius=475),
    ]


def is_fresh_cheese(piece: Piece) -> bool:
    is_white = piece.skin_color is None and piece.color.luminance >= MIN_FRESH_CHEESE_LUMINANCE
    return is_white and piece.shape in (PieceShape.BALL, PieceShape.SLICE)


def draw_cheese(canvas: Canvas, region: Array, plan: CoverPlan, fresh_cheese: Piece | None) -> None:
    if fresh_cheese:
        centers = sample_spaced_region(canvas.rng, scale_outline(region, 0.76), count=13)
        patches = [create_blob(canvas.rng, jitter=0.09, harmonic_count=10) * 58 + center for center in centers]
        layer = draw_shape(canvas, patches, fresh_cheese.color.replace_finish(gloss=0.5), bevel=24, depth=0.3, ink=0)
        scorch = apply_smoothstep(layer.distance, 14, 0) + apply_smoothstep(
            layer.sample_texture(18, "fractal"), 0.7, 1.8
        )
        draw_wash(layer, GOLDEN_BROWNING, np.minimum(scorch, 1) * 0.8)
    elif plan.colors.cheese:
        draw_melted_cheese(canvas, scale_outline(region, 0.95), plan.colors.cheese, coverage=0.8)


def draw_topped_crust(canvas: Canvas, outline: Array, plan: CoverPlan) -> Layer:
    rim_width = 16 if plan.variant == "thin" else 34
    crust = create_layer(canvas, outline, bevel=rim_width)
    crust.height -= apply_smoothstep(crust.distance, rim_width, rim_width * 2.2) * rim_width * 0.65
    draw_blistered_dough(crust, plan.colors.base.mix_with(IVORY, 0.25), char=1)
    region = jitter_outline(canvas.rng, scale_outline(outline, 1 - rim_width / 230), amplitude=3)
    if plan.colors.sauce:
        sauce = plan.colors.sauce.replace_finish(gloss=0.6, bump_slope=0.17, bump_scale=15)
        draw_shape(canvas, region, sauce, bevel=10, depth=0.4, tone=0.03, ink=0.3)
    fresh_cheese = next(filter(is_fresh_cheese, plan.pieces), None)
    draw_cheese(canvas, region, plan, fresh_cheese)
    toppings = limit_piece_sizes([piece for piece in plan.pieces if piece is not fresh_cheese], max_radius=56)
    scatter_pieces(canvas, scale_outline(region, 0.84), toppings, coverage=min(0.55, 0.22 + 0.1 * len(toppings)))
    scatter_pieces(canvas, scale_outline(region, 0.7), limit_piece_sizes(plan.garnish, max_radius=72), coverage=0.14)
    return crust


def pull_slice(canvas: Canvas, crust: Layer, frame: Frame, vessel_pixels: Array) -> None:
    """Move the painted sector on the u axis of frame outwards, uncovering vessel_pixels."""
    half_angle = pi / SLICE_COUNT
    sector = frame.map_points(np.vstack([[(0, 0)], create_arc(1.15, -half_angle, half_angle)]))
    view, region = canvas.clip_region(crust.left, crust.top, crust.mask.shape)
    pizza_pixels = np.zeros((*crust.mask.shape, 3), np.uint8)
    pizza_pixels[region] = view
    blend_pixels(canvas.pixels, vessel_pixels, rasterize_outlines(sector, 0, 0, (HEIGHT, WIDTH)))
    mask = crust.mask * crust.rasterize_mask(sector)
    draw_occlusion(crust, mask * 0.6)
    dx, dy = rotate_points((frame.size * SLICE_OFFSET, 0), frame.angle).astype(int).tolist()
    moved = replace(crust, left=crust.left + dx, top=crust.top + dy, mask=mask)
    cast_shadow(moved, length=9)
    moved.blend_color(pizza_pixels, mask)


def draw_round_pizza(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    vessel_pixels = canvas.pixels.copy()
    # The slice points at a corner of the canvas, where there is room for it.
    frame = frame.create_child(angle=pi / 4 + int(canvas.rng.integers(4)) * pi / 2)
    crust = draw_topped_crust(canvas, frame.map_points(create_blob(canvas.rng, 0.01, 18, falloff=0.6)), plan)
    draw_radial_cuts(crust, frame, SLICE_COUNT)
    pull_slice(canvas, crust, frame, vessel_pixels)


def draw_rectangular_pizza(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    outline = jitter_outline(canvas.rng, frame.map_points(create_superellipse(8, RECTANGLE_ASPECT)), amplitude=3)
    crust = draw_topped_crust(canvas, outline, plan)
    lines = [[(-0.39, -1), (-0.39, 1)], [(0.39, -1), (0.39, 1)], [(-RECTANGLE_ASPECT, 0), (RECTANGLE_ASPECT, 0)]]
    cuts = [create_stroke(line, half_width=0.006, profile=UNIFORM_PROFILE) for line in lines]
    draw_marks(canvas, frame.map_outlines(cuts), DEEP_BROWNING, tone=0.1, opacity=0.6, clip=crust)
