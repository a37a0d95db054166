"""Pasta shapes."""

from math import pi, tau

import numpy as np

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_ribbon,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
    resample_path,
    rotate_points,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_marks, draw_shape
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import Piece


def add_ridges(layer: Layer, coordinate: Array, frequency: float, strength: float = 0.06) -> None:
    """Add parallel ridges across the unit coordinate field, at frequency radians a unit."""
    layer.line_tone += np.sin(coordinate * frequency) * strength


def draw_opening(layer: Layer, outline: Array, piece: Piece) -> None:
    draw_marks(layer.canvas, outline, piece.color, tone=0.06, clip=layer)


def draw_tube(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    end = rotate_points(create_arc(count=24) * (0.17, 0.4), angle=0.65)
    layer = create_layer(canvas, frame.map_points(compute_hull(end - (0.72, 0), end + (0.72, 0))), depth=0.8)
    add_ridges(layer, layer.compute_coordinates(frame)[1], frequency=42)
    draw_piece_body(layer, frame, piece.color)
    draw_opening(layer, frame.map_points(end * 0.62 + (0.7, 0)), piece)
    return layer


def draw_elbow(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    frame = frame.create_child(u=-0.5, scale=0.75)
    sweep = canvas.rng.uniform(1.1, 1.45)
    ends = [rotate_points(create_arc(count=24) * (0.42, 0.25) + (1, 0), angle) for angle in (-sweep, sweep)]
    body = create_ribbon(create_arc(1, -sweep, sweep, count=30), half_width=0.42, profile=UNIFORM_PROFILE)
    layer = draw_piece_body(create_layer(canvas, frame.map_outlines([body, *ends]), depth=0.8), frame, piece.color)
    draw_opening(layer, frame.map_points(scale_outline(ends[0], 0.58)), piece)
    return layer


def draw_shell(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = get_outline("pasta_shell")
    layer = create_layer(canvas, frame.map_points(outline), depth=0.8)
    u, v = layer.compute_coordinates(frame)
    add_ridges(layer, v * (1 + 0.5 * u * u), frequency=30)
    draw_piece_body(layer, frame, piece.color)
    hollow = frame.map_points(outline * (0.42, 0.78) + (0.2, 0))
    draw_shape(canvas, hollow, piece.color, depth=-0.9, tone=-0.14, ink=0.5)
    return layer


def draw_spiral(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    fin = rotate_points(create_arc(count=20) * (0.17, 0.43), angle=0.45)
    core = frame.map_points(create_superellipse(exponent=3) * (0.9, 0.22))
    draw_shape(canvas, core, piece.color, tone=-0.18, ink=0.3)
    fins = frame.map_outlines([fin + (u, 0) for u in np.linspace(-0.8, 0.8, 5)])
    return draw_piece_body(create_layer(canvas, fins, depth=0.8), frame, piece.color)


def draw_bow_tie(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(get_outline("pasta_bow_tie")), bevel=6, depth=0.7)
    folds = [
        create_stroke([(u * 0.08, v * 0.3), (u * 0.7, v)], half_width=0.05) for u in (-1, 1) for v in (-0.24, 0.24)
    ]
    layer.add_grooves(frame.map_outlines(folds), sigma=2.5, depth=8, tone=-0.18)
    return draw_piece_body(layer, frame, piece.color)


def draw_gnocchi(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = jitter_outline(
        canvas.rng, create_superellipse(exponent=2.8) * (1, 0.7), amplitude=0.025, harmonic_count=5
    )
    layer = create_layer(canvas, frame.map_points(outline), depth=0.8)
    grooves = [
        create_stroke([(u, -0.55), (u + 0.07, 0), (u, 0.55)], half_width=0.04) for u in np.linspace(-0.55, 0.5, 4)
    ]
    layer.add_grooves(frame.map_outlines(grooves), sigma=2, depth=6, tone=-0.12)
    return draw_piece_body(layer, frame, piece.color)


def draw_tortellini(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    flap = interpolate_spline([(-0.95, 0.1), (0, -1), (0.95, 0.1), (0, 0.4)], tension=0.4)
    draw_piece_body(create_layer(canvas, frame.map_points(flap), bevel=6, depth=0.6), frame, piece.color)
    path = create_arc(0.48, pi / 2 - 0.2, pi / 2 + tau - 0.3, count=40) * (1.1, 0.9) + (0, 0.2)
    ring = create_ribbon(path, half_width=0.36, profile=(0.4, 0.8, 1, 0.8, 0.4))
    return draw_piece_body(create_layer(canvas, frame.map_points(ring), depth=0.8), frame, piece.color)


def draw_ravioli(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    square = resample_path(create_superellipse(exponent=10), count=280) * 0.8
    outline = square * (1 + 0.03 * np.sin(np.linspace(0, tau * 28, len(square))))[:, None]
    layer = create_layer(canvas, frame.map_points(outline), bevel=4)
    radius, angle = layer.compute_polar_coordinates(frame)
    layer.height += apply_smoothstep(radius, 0.62, 0.2) * frame.size * 0.22
    layer.line_tone += np.sin(angle * 28) * 0.06 * apply_smoothstep(radius, 0.6, 0.72)
    return draw_piece_body(layer, frame, piece.color)


def draw_noodle(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    along = np.linspace(-1, 1, 40)
    path = np.column_stack([along, 0.2 * np.sin(along * canvas.rng.uniform(2.5, 4.5) + canvas.rng.uniform(0, tau))])
    outline = create_ribbon(path, half_width=0.15, profile=(1, 1, 0.6, 1, 1))
    return draw_piece_body(create_layer(canvas, frame.map_points(outline), bevel=5, depth=0.7), frame, piece.color)
