"""Berries and other small fruit."""

from math import sin

import numpy as np

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Frame,
    create_arc,
    create_blob,
    create_dabs,
    create_ribbon,
    create_ring_points,
    create_scalloped_circle,
    create_stroke,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import BARK, FOLIAGE, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_marks, draw_shape
from kinspoon.covers.pieces.cuts import draw_ball, draw_piece_body
from kinspoon.covers.plan import Piece

SEPAL_ANGLES = (0.35, -0.3, -1.1, -2.0, -2.8, 2.8)
# (ring radius, drupelet count, tone), from the outside in.
DRUPELET_RINGS = ((0.74, 11, -0.02), (0.44, 7, 0.08), (0.14, 2, 0.15))


def draw_strawberry(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(get_outline("strawberry")), depth=0.8)
    layer.tone -= 0.05
    draw_piece_body(layer, frame, piece.color)
    seed = create_arc(count=10) * (0.024, 0.045)
    seeds = [
        seed + (sin(longitude + row % 2 * 0.2) * (0.86 - 0.5 * max(v, 0) ** 1.3), v)
        for row, v in enumerate(np.linspace(-0.5, 0.82, 7))
        for longitude in np.linspace(-1.1, 0.9, 6)
    ]
    draw_marks(canvas, frame.map_outlines(seeds), GOLDEN_BROWNING, tone=0.85, clip=layer)
    sepal = create_stroke([(0, 0), (0.35, 0.05), (0.66, 0)], half_width=0.15, profile=(0.5, 1, 0.7, 0.05))
    sepals = [rotate_points(sepal, angle) * (1, 0.6) + (0, -0.76) for angle in SEPAL_ANGLES]
    draw_shape(canvas, frame.map_outlines(sepals), FOLIAGE, tone=0.05, shadow=3)
    return layer


def draw_strawberry_half(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = get_outline("strawberry")
    layer = create_layer(canvas, frame.map_points(outline), bevel=frame.size * 0.16, depth=0.8)
    layer.tone += 0.3 * apply_smoothstep(layer.distance, frame.size * 0.1, frame.size * 0.6) - 0.05
    draw_piece_body(layer, frame, piece.color)
    rays = [
        create_ribbon(np.linspace(point * (0.25, 0.45), point * 0.76, 5), half_width=0.028) for point in outline[::8]
    ]
    core = create_ribbon(outline * (0.22, 0.5), half_width=0.05, profile=UNIFORM_PROFILE)
    draw_marks(canvas, frame.map_outlines([*rays, core]), IVORY, tone=0.7, opacity=0.65, clip=layer)
    return layer


def draw_blueberry(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_ball(canvas, frame, piece)
    calyx = frame.shift_origin(0, -frame.size * 0.2).create_child(u=0.3, scale=0.27)
    star = create_scalloped_circle(lobe_count=5, amplitude=0.25)
    draw_marks(canvas, calyx.map_points(star * 1.35), piece.color, tone=0.85, opacity=0.7, clip=layer)
    draw_marks(canvas, calyx.map_points(star * 0.9), piece.color, tone=0.04, opacity=1, clip=layer)
    return layer


def draw_raspberry(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_shape(canvas, frame.map_points(create_arc(0.88)), piece.color, tone=-0.2, shadow=frame.size * 0.24)
    for radius, count, tone in DRUPELET_RINGS:
        centers = frame.shift_origin(0, (radius - 0.74) * frame.size * 0.5).map_points(
            create_ring_points(count, radius)
        )
        drupelets = create_dabs(canvas.rng, centers, frame.size * 0.2, aspect=1, jitter=0.01, size_variation=0.06)
        draw_shape(canvas, drupelets, piece.color, tone=tone + 0.04, ink=0.3, gloss=0.9)
    return layer


def draw_cherry(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(get_outline("whole_peach")))
    draw_piece_body(layer, frame, piece.color, gloss=1.2)
    stem = create_stroke([(0, -0.55), (0.12, -1.2), (0.55, -1.8)], half_width=0.06, profile=(1, 0.8, 1.3))
    draw_shape(canvas, frame.map_points(stem), FOLIAGE.mix_with(BARK, 0.5), shadow=2, ink=0.3)
    return layer


def draw_olive(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_blob(canvas.rng, jitter=0.015) * (1, 0.76)
    return draw_piece_body(create_layer(canvas, frame.map_points(outline)), frame, piece.color, gloss=1.0)
