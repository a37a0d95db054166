"""Nuts, sweets, bread and cheese."""

from math import pi

import numpy as np

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIT_SQUARE,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_dabs,
    create_ring_points,
    create_scalloped_circle,
    create_stroke,
    jitter_outline,
    resample_path,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape, draw_wash
from kinspoon.covers.painting.solids import draw_side_wall, sweep_outline
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import Piece


def draw_walnut(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(get_outline("walnut")), depth=0.6)
    grooves = [
        create_stroke(
            np.column_stack([canvas.rng.normal(u, abs(u) * 0.2, 6), np.linspace(abs(u) - 0.95, 0.8, 6)]),
            half_width=0.06,
        )
        for u in (-0.4, 0, 0.4)
    ]
    layer.add_grooves(frame.map_outlines(grooves), sigma=2, depth=frame.size * 0.2, tone=-0.3)
    layer.tone += 0.06
    return draw_piece_body(layer, frame, piece.color)


def draw_almond(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(get_outline("almond")), depth=0.7)
    layer.line_tone += 0.06 * layer.sample_texture(3.5, angle=frame.angle + pi / 2, stretch=9)
    return draw_piece_body(layer, frame, piece.color)


def draw_cashew(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    path = create_arc(0.68, -0.1, pi + 0.1, count=16) - (0, 0.3)
    discs = [
        create_arc(radius, count=20) + point for point, radius in zip(path, np.linspace(0.38, 0.26, 16), strict=True)
    ]
    return draw_piece_body(create_layer(canvas, frame.map_outlines(discs), depth=0.8), frame, piece.color)


def draw_marshmallow(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    end = create_arc(count=40) * (0.74, 0.42)
    layer = create_layer(
        canvas, frame.map_points(compute_hull(end - (0, 0.45), end + (0, 0.45))), frame.size * 0.3, depth=0.6
    )
    layer.line_tone += 0.2 * layer.rasterize_mask(frame.map_points(end * 0.94 - (0, 0.45)), sigma=1.5) - 0.1
    return draw_piece_body(layer, frame, piece.color, gloss=0)


def draw_popcorn(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    centers = frame.map_points(create_ring_points(count=4, radius=0.5) + canvas.rng.normal(0, 0.1, (4, 2)))
    puffs = create_dabs(canvas.rng, centers, frame.size * 0.46, aspect=1.1, jitter=0.03, size_variation=0.16)
    layer = draw_piece_body(create_layer(canvas, puffs, bevel=frame.size * 0.4, depth=0.8), frame, piece.color)
    draw_marks(canvas, frame.map_points(create_arc(0.24) + (0.2, 0.2)), DEEP_BROWNING, tone=0.6, clip=layer)
    draw_shape(canvas, frame.map_points(create_blob(canvas.rng) * 0.4), piece.color, tone=0.16, ink=0.3)
    return layer


def draw_pretzel(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    disc = create_arc(0.13, count=12)
    discs = [disc + point for point in resample_path(get_outline("pretzel_path"), count=110)]
    layer = draw_piece_body(create_layer(canvas, frame.map_outlines(discs)), frame, piece.color, gloss=0.6)
    draw_wash(layer, IVORY, apply_smoothstep(layer.sample_texture(4), 1.5, 1.7), tone=0.9)
    return layer


def draw_bread_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = frame.map_points(jitter_outline(canvas.rng, get_outline("bread_slice") * 0.9, amplitude=0.012))
    crust = create_layer(canvas, sweep_outline(outline, frame.size * 0.05, frame.size * 0.14), bevel=6)
    draw_piece_body(crust, frame, piece.skin_color or piece.color.mix_with(DEEP_BROWNING, 0.7))
    crumb = create_layer(canvas, scale_outline(outline, 0.92), bevel=3, depth=0.3)
    crumb.tone -= 0.16 * apply_smoothstep(crumb.distance, frame.size * 0.2, 0)
    crumb.add_pores()
    draw_layer(crumb, piece.color, tone=0.15, ink=0, gloss=0)
    return crust


def draw_cracker(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(
        canvas, frame.map_points(create_scalloped_circle(lobe_count=16, amplitude=0.03)), bevel=7, depth=0.7
    )
    holes = [create_arc(0.045, count=10) + point for point in (np.zeros(2), *create_ring_points(count=6, radius=0.5))]
    layer.add_grooves(frame.map_outlines(holes), sigma=3, depth=8, tone=-0.35)
    layer.tone += 0.14 * apply_smoothstep(layer.distance, 0, frame.size * 0.4) - 0.05
    return draw_piece_body(layer, frame, piece.color, gloss=0)


def draw_cheese_wedge(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    top = np.array([(-0.95, 0.05), (0.45, -0.65), (0.78, -0.48), (0.92, -0.18)])
    layer = create_layer(canvas, frame.map_points(compute_hull(top, top + (0, 0.65))), bevel=5)
    layer.line_tone += 0.2 * layer.rasterize_mask(frame.map_points(top)) - 0.1
    layer.add_pores(scale=frame.size * 0.14)
    return draw_piece_body(layer, frame, piece.color, gloss=0)


def draw_chocolate_bar(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    slab = jitter_outline(canvas.rng, frame.map_points(UNIT_SQUARE * (0.84, 0.57)), amplitude=1.0)
    layer = draw_side_wall(canvas, slab, frame.size * 0.12, piece.color, tone=0, shadow=frame.size * 0.1)
    squares = [UNIT_SQUARE * 0.225 + (u, v) for u in (-0.55, 0, 0.55) for v in (-0.275, 0.275)]
    draw_shape(canvas, frame.map_outlines(squares), piece.color, bevel=frame.size * 0.07, tone=0.12, shadow=3, ink=0.3)
    return layer
