"""Vegetables that are recognized by a compound silhouette."""

import numpy as np

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, shift_field
from kinspoon.covers.painting.geometry import (
    Frame,
    create_blob,
    create_ribbon,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    rotate_points,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import FOLIAGE
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_marks, draw_shape
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import Piece

FLORET_LOBE_CENTERS = ((-0.3, -0.55), (0.3, -0.55), (-0.6, -0.12), (0.6, -0.12), (0, -0.22))
# (position along the spear, half-width) of each tier of buds, from the tip down.
SPEAR_BUD_TIERS = ((0.9, 0.01), (0.82, 0.036), (0.73, 0.048), (0.65, 0.04))


def draw_floret(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rng = canvas.rng
    branches = [
        create_stroke([(0, 0.95), (u * 0.25, 0.45), (u, -0.1)], half_width=0.2, profile=(1.1, 0.9, 0.5))
        for u in (-0.55, 0, 0.55)
    ]
    draw_shape(canvas, frame.map_outlines(branches), piece.skin_color or piece.color, tone=0.22, shadow=6)
    lobes = [
        frame.create_child(u, v, rng.uniform(0.38, 0.46)).map_points(create_blob(rng, harmonic_count=14, falloff=0.1))
        for u, v in FLORET_LOBE_CENTERS
    ]
    crown = create_layer(canvas, lobes, depth=0.6)
    centers = [scale_outline(lobe, 0.66) for lobe in lobes]
    crown.height += crown.rasterize_mask(centers, sigma=frame.size * 0.08) * frame.size * 0.2
    buds = apply_smoothstep(crown.sample_texture(5), 0.4, 1.0)
    crown.line_tone += 0.17 * buds - 0.13 * shift_field(buds, dx=2, dy=3) - 0.05
    return draw_piece_body(crown, frame, piece.color, gloss=0.1)


def draw_spear(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    path = interpolate_spline([(-1, 0), (0, canvas.rng.normal(0, 0.03)), (0.85, 0)], closed=False)
    layer = create_layer(canvas, frame.map_points(create_ribbon(path, half_width=0.065, profile=(1, 1, 0.9, 0.7))))
    layer.tone -= 0.13 * layer.compute_coordinates(frame)[0]
    draw_piece_body(layer, frame, piece.color)
    bract = np.array([(-0.02, -0.025), (0.08, 0), (-0.02, 0.025)])
    bracts = [bract + point + (0, 0.03 * (-1) ** index) for index, point in enumerate(path[4:17:2])]
    draw_marks(canvas, frame.map_outlines(bracts), piece.color, tone=0.2, clip=layer)
    for u, half_width in SPEAR_BUD_TIERS:
        buds = [
            create_stroke([(u - 0.04, v * 0.3), (u + 0.03, v), (u + 0.12, v)], half_width=0.032)
            for v in (-half_width, half_width)
        ]
        draw_shape(canvas, frame.map_outlines(buds), piece.color, tone=(0.72 - u) * 0.7, shadow=2)
    return layer


def draw_pod(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rng = canvas.rng
    path = interpolate_spline(np.column_stack([np.linspace(-1, 1, 4), rng.normal(0, 0.07, 4)]), closed=False)
    half_width = min(0.16, 14 / frame.size)
    outline = create_ribbon(path, half_width, profile=[0.55, *rng.uniform(0.92, 1.08, 10), 0.8, 0.1])
    layer = create_layer(canvas, frame.map_points(outline), depth=0.8)
    layer.add_grooves(frame.map_points(create_ribbon(path, half_width=0.008)), sigma=1.5, depth=2, tone=-0.1)
    return draw_piece_body(layer, frame, piece.color)


def draw_corn_cob(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_superellipse(exponent=3.4) * (1, 0.3)
    outline[:, 1] *= 1 - 0.14 * outline[:, 0]
    layer = create_layer(canvas, frame.map_points(outline), depth=0.8)
    u, v = layer.compute_coordinates(frame)
    kernels = np.sqrt(np.abs(np.sin(u * 27) * np.cos(v * 25)))
    layer.height += kernels * frame.size * 0.018
    layer.line_tone += 0.26 * kernels - 0.17
    return draw_piece_body(layer, frame, piece.color)


def draw_stalk(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    leaves = [rotate_points(get_outline("leaf_lobe"), angle) * 0.42 + (0.55, 0) for angle in (-0.7, 0, 0.7)]
    draw_shape(canvas, frame.map_outlines(leaves), FOLIAGE, depth=0.5, tone=0.1, shadow=4)
    outline = create_stroke([(-1, 0), (-0.2, 0.04), (0.62, 0)], half_width=0.13, profile=(1.15, 1, 0.9, 0.7))
    layer = create_layer(canvas, frame.map_points(outline), depth=0.7)
    layer.line_tone += 0.06 * layer.sample_texture(4, angle=frame.angle, stretch=30)
    layer.tone -= 0.14 * layer.compute_coordinates(frame)[0]
    return draw_piece_body(layer, frame, piece.color)
