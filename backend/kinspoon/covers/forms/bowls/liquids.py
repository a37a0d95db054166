"""Soups, gravies and sauces seen from above. frame is the surface of the liquid."""

from collections.abc import Sequence
from math import tau

import cv2
import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.bite_sizes import stain_piece
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim, get_piece_y_scale, is_low_view
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_blob,
    create_dabs,
    create_periodic_noise,
    create_ribbon,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.sampling import sample_disc
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_marks, draw_wash
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import Piece

SWIRL_POINT_COUNT = 300
GRAVY_PIECE_SCALE = 1.3


def create_liquid_frame(frame: Frame) -> Frame:
    """Return the level of the liquid in the vessel whose usable surface is frame."""
    return frame.create_child(v=0.13, scale=1.08) if is_low_view(frame) else frame


def draw_liquid(canvas: Canvas, frame: Frame, color_ramp: ColorRamp, lumpiness: float = 0.04) -> Layer:
    """Fill frame with liquid; lumpiness runs from 0 for a broth to about 0.2 for a thick gravy."""
    rng = canvas.rng
    draw_marks(canvas, frame.map_points(create_blob(rng, 0.008, 20) * 1.025), color_ramp, tone=0.85, opacity=0.7)
    layer = create_layer(canvas, frame.map_points(create_blob(rng, 0.005, 14)), bevel=14, depth=-0.6)
    u, v = layer.compute_coordinates(frame)
    wall_shadow = apply_smoothstep(cv2.magnitude(u - 0.09, v - 0.11), 1.0, 1.02)
    layer.line_tone += 0.036 * layer.sample_concentric_texture(frame, scale=20, name="brush") - 0.18 * wall_shadow
    layer.tone += 0.12 * apply_smoothstep(cv2.magnitude(u, v), 1.0, 0.4)
    finish = color_ramp.replace_finish(gloss=0.3 + 3 * lumpiness, bump_slope=lumpiness, bump_scale=20)
    draw_layer(layer, finish, tone=-0.04, ink=0.2, brush=0.015)
    draw_edge_highlights(layer, inset=11, opacity=0.8, is_concave=True)
    glints = [
        create_ribbon(create_arc(rng.uniform(0.8, 0.93), start, start + rng.uniform(0.15, 0.4)), half_width=0.009)
        for start in rng.uniform(-0.2, 1.4, 5)
    ]
    draw_marks(canvas, frame.map_outlines(glints), IVORY, opacity=0.6, dryness=0.4)
    return layer


def draw_fat_droplets(liquid: Layer, frame: Frame, color_ramp: ColorRamp) -> None:
    rng = liquid.canvas.rng
    droplets = create_dabs(rng, frame.map_points(sample_disc(rng, 70) * 0.94), radius=8, aspect=1.1, jitter=0.03)
    mask = liquid.rasterize_mask(droplets)
    draw_wash(liquid, color_ramp, mask * 0.6, tone=0.78)
    draw_wash(liquid, IVORY, (mask - shift_field(mask, 2, 2)).clip(0, 1) * 0.7)


def draw_submerged_pieces(
    liquid: Layer, frame: Frame, pieces: Sequence[Piece], color_ramp: ColorRamp, coverage: float, scale: float
) -> None:
    """Scatter pieces and veil them unevenly with the liquid, so that they lie at several depths."""
    canvas = liquid.canvas
    with canvas.clip_painting(frame.map_points(create_arc(0.985))):
        region = frame.map_points(create_arc(0.88))
        scatter_pieces(canvas, region, pieces, coverage=coverage, scale=scale, y_scale=frame.y_scale)
    depth = 0.3 + 0.5 * apply_smoothstep(liquid.sample_texture(70), -0.5, 0.3)
    draw_wash(liquid, color_ramp, depth * apply_smoothstep(liquid.distance, 6, 30), tone=0.55)


def draw_cream_swirl(canvas: Canvas, frame: Frame, cream: ColorRamp, liquid: ColorRamp, turn_count: float) -> None:
    """Draw a spiral of cream, feathered by turning each radius through a different angle."""
    rng, count = canvas.rng, SWIRL_POINT_COUNT
    radii = np.linspace(0.08, 1, count) * (1 + 0.02 * create_periodic_noise(rng, count, 7))
    widths = (0.85 + 0.4 * create_periodic_noise(rng, count, 12, 0)).clip(0.2) * np.linspace(6, 0, count).clip(0, 1)
    spiral = create_ribbon(create_arc(radii, 0, tau * turn_count, count), half_width=0.055, profile=widths)
    area = create_layer(canvas, frame.map_points(create_arc(1.25)), bevel=0)
    streaks = area.sample_concentric_texture(frame, scale=7, name="smooth", period=50)
    radius, angle = area.compute_polar_coordinates(frame)
    x, y = cv2.polarToCart(radius * frame.size + area.sample_texture(80) * 5.5, angle + streaks * 0.13)
    ribbon = area.rasterize_mask(frame.map_points(spiral), sigma=1.5)
    feathered = cv2.remap(ribbon, x + frame.x - area.left, y * frame.y_scale + frame.y - area.top, cv2.INTER_LINEAR)
    halo = apply_smoothstep(blur_field(feathered, sigma=11) * (1 + 0.5 * streaks), 0.05, 0.5)
    draw_wash(area, liquid.mix_with(cream, 0.3), halo * 0.62, tone=0.7)
    swirl = area.create_sublayer(apply_smoothstep(feathered, 0.25, 0.8), bevel=5, depth=0.5)
    draw_layer(swirl, cream, tone=0.05, ink=0)


def draw_ladled_sauce(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> Layer:
    """Draw a thick, lumpy sauce that lies on top of other food."""
    rng = canvas.rng
    outline = create_blob(rng, jitter=0.055, harmonic_count=20, falloff=0.9)
    stain = jitter_outline(rng, frame.map_points(outline * 1.03), amplitude=3, harmonic_count=40)
    draw_marks(canvas, stain, color_ramp, tone=0.5, opacity=0.65)
    layer = create_layer(canvas, frame.map_points(outline), bevel=12, depth=0.7)
    layer.add_grooves(create_dabs(rng, frame.map_points(sample_disc(rng, 90)), radius=9), sigma=3, depth=-5)
    layer.tone += 0.07 * layer.sample_texture(60, "fractal") + 0.04 - 0.15 * apply_smoothstep(layer.distance, 45, 0)
    draw_layer(layer, color_ramp.replace_finish(gloss=0.7, bump_slope=0.15, bump_scale=15), shadow=5, ink=0.3)
    return layer


def draw_pieces_in_gravy(canvas: Canvas, frame: Frame, pieces: Sequence[Piece], gravy: ColorRamp) -> None:
    """Fill the vessel whose surface is frame with gravy, and pile pieces out of it towards the center."""
    level = create_liquid_frame(frame)
    with clip_behind_rim(canvas, frame):
        liquid = draw_liquid(canvas, level, gravy, lumpiness=0.16)
        draw_submerged_pieces(liquid, level, pieces, gravy, coverage=0.7, scale=GRAVY_PIECE_SCALE * 0.9)
        region = level.create_child(v=-0.12 * is_low_view(frame)).map_points(create_arc(0.78))
        y_scale = get_piece_y_scale(frame)
        scatter_pieces(canvas, region, pieces, coverage=0.6, scale=GRAVY_PIECE_SCALE, y_scale=y_scale, sauce=gravy)
        # The main ingredients come to the top.
        glossy = [stain_piece(piece, gravy, weight=0.12) for piece in pieces[:3]]
        scatter_pieces(
            canvas, scale_outline(region, 0.7), glossy, coverage=0.5, scale=GRAVY_PIECE_SCALE, y_scale=y_scale
        )
