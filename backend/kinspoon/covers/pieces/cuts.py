"""Generic cuts. Each function draws one piece of half-length frame.size and returns its main layer."""

from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    UNIT_SQUARE,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_ribbon,
    create_ring_points,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    jitter_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_wash
from kinspoon.covers.plan import Piece


def draw_piece_body(layer: Layer, frame: Frame, color_ramp: ColorRamp, gloss: float | None = None) -> Layer:
    """Draw layer with the tone variation, shadow and stroke direction that all pieces share."""
    tone = layer.canvas.rng.normal(0.07, 0.03)
    shadow = 2 + min(frame.size * 0.14, float(layer.distance.max()) * 0.3)
    draw_layer(layer, color_ramp, tone=tone, shadow=shadow, brush=0.035, angle=frame.angle, gloss=gloss)
    return layer


def draw_cube(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rng = canvas.rng
    extrusion = np.array([0.2, 0.46]) * frame.size
    top = frame.map_points(UNIT_SQUARE * 0.68 + rng.normal(0, 0.06, (4, 2))) - extrusion / 2
    silhouette = jitter_outline(rng, compute_hull(top, top + extrusion), amplitude=frame.size * 0.02)
    layer = create_layer(canvas, silhouette, bevel=4)
    lowest, rightmost = top[top[:, 1].argmax()], top[top[:, 0].argmax()]
    right_face = np.array([lowest, rightmost, rightmost + extrusion, lowest + extrusion])
    layer.line_tone += 0.22 * layer.rasterize_mask(top, sigma=1.2) - 0.1 * layer.rasterize_mask(right_face) - 0.16
    draw_piece_body(layer, frame, piece.color)
    if piece.skin_color:
        draw_marks(canvas, right_face, piece.skin_color, tone=0.48, clip=layer)
    return layer


def draw_chunk(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rng = canvas.rng
    corners = UNIT_SQUARE * (0.8, 0.64) + rng.normal(0, 0.13, (4, 2))
    outline = jitter_outline(rng, interpolate_spline(corners, tension=0.33), amplitude=0.025)
    layer = create_layer(canvas, frame.map_points(outline), bevel=frame.size * 0.45)
    facet_frame = frame.shift_origin(-frame.size * 0.1, -frame.size * 0.18)
    facet = layer.rasterize_mask(facet_frame.map_points(outline * 0.72), sigma=1 + frame.size * 0.03)
    layer.tone += 0.12 * facet - 0.3 * facet * (1 - facet) - 0.03
    layer.height += layer.sample_texture(6, angle=frame.angle, stretch=5) * 0.4
    draw_piece_body(layer, frame, piece.color)
    if piece.skin_color:
        draw_wash(layer, piece.skin_color, apply_smoothstep(layer.compute_coordinates(frame)[1], 0.2, 0.32) * 0.85)
    return layer


def draw_strip(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rng = canvas.rng
    knots = np.array([(-1, 0.12), (-0.4, -0.1), (0.4, -0.1), (1, 0.14)]) + rng.normal(0, 0.06, (4, 2))
    outline = create_stroke(knots, half_width=0.21, profile=(0.6, *rng.uniform(0.85, 1.15, 5), 0.6))
    layer = create_layer(canvas, frame.map_points(outline), bevel=frame.size * 0.14, depth=0.8, merge_radius=2)
    layer.tone += 0.12 * layer.rasterize_mask(frame.map_points(create_stroke(knots + (0, 0.08), half_width=0.08)))
    draw_piece_body(layer, frame, piece.color)
    if piece.skin_color:
        peel = create_stroke(knots - (0, 0.18), half_width=0.08, profile=UNIFORM_PROFILE)
        draw_marks(canvas, frame.map_points(peel), piece.skin_color, tone=0.48, clip=layer)
    return layer


def draw_stick(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    corners = UNIT_SQUARE * (1, 0.17) + canvas.rng.normal(0, (0.06, 0.012), (4, 2))
    layer = create_layer(canvas, jitter_outline(canvas.rng, frame.map_points(corners), amplitude=0.7), bevel=4)
    layer.line_tone += 0.05 - 0.18 * apply_smoothstep(layer.compute_coordinates(frame)[1], 0.04, 0.07)
    return draw_piece_body(layer, frame, piece.color)


def draw_wedge(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rind = create_arc(1, 0, pi, count=30) * (1, 0.72) - (0, 0.35)
    outline = np.vstack([rind, create_arc(0.95, pi, 0, count=12) * (1, 0.12) - (0, 0.37)])
    layer = create_layer(canvas, frame.map_points(outline), bevel=frame.size * 0.14, depth=0.6, merge_radius=2)
    layer.tone += 0.04 - 0.2 * layer.compute_coordinates(frame)[1]
    draw_piece_body(layer, frame, piece.color)
    if piece.skin_color:
        peel = create_ribbon(rind, half_width=0.12, profile=(0.5, 1, 1, 0.5))
        draw_marks(canvas, frame.map_points(peel), piece.skin_color, tone=0.48, opacity=1, clip=layer)
    return layer


def draw_ring(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_blob(canvas.rng, jitter=0.025, harmonic_count=3) * (1, canvas.rng.uniform(0.8, 1))
    layer = create_layer(canvas, frame.map_points(outline), depth=0.7, holes=frame.map_points(outline * 0.68))
    draw_piece_body(layer, frame, piece.skin_color or piece.color)
    inner_edge = create_ribbon(outline * 0.74, half_width=0.07, profile=(1, 0.7, 1.2, 1))
    draw_marks(canvas, frame.map_points(inner_edge), piece.color, tone=0.85, clip=layer)
    return layer


def draw_half(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_blob(canvas.rng, jitter=0.035, harmonic_count=8, falloff=1.6)
    skin = create_layer(canvas, frame.map_points(outline * (1, 0.84)))
    draw_piece_body(skin, frame, piece.skin_color or piece.color)
    face = create_layer(canvas, frame.map_points(outline * (0.9, 0.6) - (0, 0.17)), bevel=8, depth=0.4)
    face.line_tone -= apply_smoothstep(face.distance + face.sample_texture(16, "fractal") * 3, 9, -2) * 0.25
    draw_layer(face, piece.color, tone=0.17, ink=0)
    return skin


def draw_ball(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    jitter = 0.022 if piece.is_browned else 0.006
    outline = create_blob(canvas.rng, jitter, harmonic_count=20, falloff=0.6)
    return draw_piece_body(create_layer(canvas, frame.map_points(outline)), frame, piece.color)


def draw_slab(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = jitter_outline(canvas.rng, create_superellipse(exponent=5) * (1, 0.56), amplitude=0.025, harmonic_count=8)
    layer = create_layer(canvas, frame.map_points(outline), bevel=7, depth=0.8)
    layer.line_tone += 0.13 * apply_smoothstep(layer.sample_texture(8, angle=frame.angle + 0.9, stretch=9), 0.7, 1.3)
    return draw_piece_body(layer, frame, piece.color)


def draw_triangle(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    corners = create_ring_points(count=3, radius=1.08) + canvas.rng.normal(0, 0.06, (3, 2))
    outline = jitter_outline(canvas.rng, interpolate_spline(corners, tension=0.14), amplitude=0.012)
    layer = create_layer(canvas, frame.map_points(outline), bevel=4)
    layer.height += layer.sample_texture(frame.size * 0.8) * frame.size * 0.06
    layer.add_pores(scale=4, strength=0.22)
    return draw_piece_body(layer, frame, piece.color, gloss=0)


def draw_dollop(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(create_blob(canvas.rng, jitter=0.05) * 0.95), depth=0.6)
    swirl = create_ribbon(create_arc(np.linspace(0.05, 0.8, 80), 0, tau * 1.8, count=80), half_width=0.06)
    layer.add_grooves(frame.map_points(swirl), sigma=frame.size * 0.06, depth=frame.size * 0.22, tone=-0.05)
    return draw_piece_body(layer, frame, piece.color)
