"""Cross-sections of fruit and vegetables: piece.color is the flesh and piece.skin_color the peel."""

from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_dabs,
    create_ribbon,
    interpolate_spline,
    jitter_outline,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import BARK, FOLIAGE, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_disc
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import Piece

CITRUS_SEGMENT_COUNT = 9
TOMATO_CHAMBER_COUNT = 5


def draw_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    disc = create_blob(canvas.rng, jitter=0.016, harmonic_count=7)
    outline = frame.map_points(disc)
    skin = create_layer(canvas, compute_hull(outline, outline + np.array([0.05, 0.12]) * frame.size), bevel=5)
    skin.tone -= 0.08
    draw_piece_body(skin, frame, piece.skin_color or piece.color)
    flesh = create_layer(canvas, frame.map_points(disc * 0.89), bevel=2, depth=0.2)
    flesh.tone += 0.1 * apply_smoothstep(flesh.distance, frame.size * 0.3, frame.size * 0.5)
    draw_layer(flesh, piece.color, tone=0.07, ink=0, brush=0.025)
    return skin


def create_segments(count: int, sweep: float, radii: tuple[float, float], gap: float, tension: float) -> list[Array]:
    """Return count rounded sectors between radii that divide sweep radians, each inset by gap radians."""
    step = sweep / count
    rim = create_arc(np.array([0.93, 1, 1, 1, 0.93]) * radii[1], gap - step / 2, step / 2 - gap, count=5)
    segment = interpolate_spline(np.vstack([rim, [(radii[0], 0)]]), tension=tension)
    return [rotate_points(segment, (index + 0.5) * step) for index in range(count)]


def draw_seed_ring(layer: Layer, frame: Frame, color_ramp: ColorRamp, count: int, radius: float, tone: float) -> None:
    seed = create_arc(count=10) * (0.08, 0.036) + (radius, 0)
    seeds = [rotate_points(seed * layer.canvas.rng.uniform(0.88, 1.1), index * tau / count) for index in range(count)]
    draw_marks(layer.canvas, frame.map_outlines(seeds), color_ramp, tone=tone, clip=layer)


def draw_tomato_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_slice(canvas, frame, piece)
    chambers = create_segments(TOMATO_CHAMBER_COUNT, tau, radii=(0.26, 0.75), gap=0.14, tension=0.5)
    draw_shape(canvas, frame.map_outlines(chambers), piece.color, bevel=5, depth=0.4, tone=-0.2, ink=0.08)
    draw_seed_ring(layer, frame, GOLDEN_BROWNING, count=15, radius=0.56, tone=0.8)
    return layer


def draw_cucumber_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_slice(canvas, frame, piece)
    chambers = create_segments(count=3, sweep=tau, radii=(0.12, 0.58), gap=0.16, tension=0.5)
    draw_marks(canvas, frame.map_outlines(chambers), piece.color, tone=0.4, opacity=0.7, clip=layer)
    draw_seed_ring(layer, frame, IVORY, count=9, radius=0.38, tone=0.6)
    return layer


def draw_banana_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_slice(canvas, frame, piece)
    rays = create_segments(count=6, sweep=tau, radii=(0.05, 0.62), gap=0.36, tension=0.5)
    draw_marks(canvas, frame.map_outlines(rays), piece.color, tone=0.35, opacity=0.5, clip=layer)
    draw_seed_ring(layer, frame.create_child(scale=0.6), BARK, count=6, radius=0.4, tone=0.25)
    return layer


def draw_pineapple_ring(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_blob(canvas.rng, jitter=0.012, harmonic_count=12)
    layer = create_layer(canvas, frame.map_points(outline), bevel=9, depth=0.8, holes=frame.map_points(outline * 0.34))
    fibers = create_segments(count=22, sweep=tau, radii=(0.4, 0.94), gap=0.11, tension=0.2)
    layer.add_grooves(frame.map_outlines(fibers), sigma=1.5, depth=2, tone=-0.12)
    return draw_piece_body(layer, frame, piece.color)


def draw_citrus_section(canvas: Canvas, frame: Frame, piece: Piece, sweep: float) -> Layer:
    outline = create_arc(1, 0, sweep, count=60)
    rind = create_layer(canvas, sweep_outline(frame.map_points(outline), dx=2, dy=frame.size * 0.09), bevel=6)
    draw_piece_body(rind, frame, piece.skin_color or piece.color)
    draw_marks(canvas, frame.map_points(outline * 0.9), piece.color.mix_with(IVORY, 0.75), tone=0.7, opacity=1.1)
    count = round(CITRUS_SEGMENT_COUNT * sweep / tau)
    segments = create_segments(count, sweep, radii=(0.11, 0.82), gap=0.06, tension=0.15)
    pulp = create_layer(canvas, frame.map_outlines(segments), bevel=5, depth=0.4)
    draw_layer(pulp, piece.color, tone=0.03, ink=0.08, gloss=0.6)
    return rind


def draw_citrus_wheel(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    return draw_citrus_section(canvas, frame, piece, sweep=tau)


def draw_citrus_wedge(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    return draw_citrus_section(canvas, frame.create_child(v=-0.4), piece, sweep=pi)


def draw_mushroom_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = jitter_outline(canvas.rng, get_outline("mushroom"), amplitude=0.025, harmonic_count=6)
    layer = draw_piece_body(create_layer(canvas, frame.map_points(outline), bevel=6, depth=0.7), frame, piece.color)
    cap = create_ribbon(
        create_arc(0.97, pi - 0.2, tau + 0.2, count=30) * (1, 0.86), half_width=0.13, profile=UNIFORM_PROFILE
    )
    gills = [create_arc(count=16) * (0.24, 0.14) + (side * 0.52, 0.08) for side in (-1, 1)]
    draw_marks(canvas, frame.map_outlines([cap, *gills]), piece.skin_color or BARK, tone=0.36, opacity=0.8, clip=layer)
    return layer


def draw_sausage_slice(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = draw_slice(canvas, frame, piece)
    for tone in (0.3, 0.92):
        specks = create_dabs(canvas.rng, frame.map_points(sample_disc(canvas.rng, count=16) * 0.76), frame.size * 0.055)
        draw_marks(canvas, specks, piece.color, tone=tone, opacity=0.75, clip=layer)
    return layer


def draw_avocado_half(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = get_outline("whole_pear")
    skin = create_layer(canvas, sweep_outline(frame.map_points(outline), dx=4, dy=frame.size * 0.08), bevel=8)
    skin.tone -= 0.25
    draw_piece_body(skin, frame, piece.skin_color or FOLIAGE)
    flesh = create_layer(canvas, frame.map_points(outline * 0.92), bevel=3, depth=0.3)
    flesh.tone += 0.28 * apply_smoothstep(flesh.distance, 0, frame.size * 0.25)
    draw_layer(flesh, piece.color, tone=-0.05, ink=0)
    draw_shape(canvas, frame.map_points(create_arc(0.32) + (0, 0.36)), BARK, shadow=4, gloss=0.8)
    return skin


def draw_coconut_half(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    rim = create_blob(canvas.rng, jitter=0.012, harmonic_count=20, falloff=0.3) * (0.96, 0.62)
    shell = create_layer(canvas, frame.map_points(compute_hull(rim, create_arc(0.96, 0, pi) * (1, 1.1)) - (0, 0.2)))
    shell.line_tone += 0.09 * shell.sample_texture(4, angle=frame.angle + pi / 2, stretch=8) - 0.15
    draw_piece_body(shell, frame, BARK)
    opening = frame.create_child(v=-0.2)
    draw_shape(canvas, opening.map_points(rim * 0.9), piece.color, bevel=3, tone=0.15, ink=0.2)
    draw_shape(canvas, opening.map_points(rim * 0.66), piece.color, depth=-0.6, tone=0, ink=0.2)
    return shell
