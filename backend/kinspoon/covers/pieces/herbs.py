"""Leaves, sprigs and whole spices."""

from functools import cache
from math import tau

import numpy as np

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_blob,
    create_ribbon,
    create_stroke,
    create_superellipse,
    interpolate_spline,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.pieces.slices import draw_seed_ring
from kinspoon.covers.plan import Piece

CLUSTER_LEAF_SCALES = (0.52, 0.5, 0.45, 0.33, 0.26)
GOLDEN_ANGLE = 2.4
ANISE_POD_COUNT = 8


@cache
def create_leaf_veins() -> list[Array]:
    veins = [create_stroke([(-1, 0), (0, 0), (0.95, 0)], half_width=0.04, profile=(1, 0.6, 0.1))]
    for side in (-1, 1):
        for start in (-0.8, -0.45, -0.08, 0.3):
            reach = side * (0.85 - 0.9 * max(0, start + 0.3))
            knots = [(start, 0), (start + 0.2, reach * 0.6), (start + 0.5, reach)]
            veins.append(create_stroke(knots, half_width=0.012, profile=(1, 0.1)))
    return veins


def draw_leaf(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    curvature, width = canvas.rng.normal(0, 0.17), canvas.rng.uniform(0.5, 0.62)

    def bend_points(points: Array) -> Array:
        u, v = points.T
        return frame.map_points(np.column_stack([u, v * width + curvature * (u**2 - 1)]))

    half = get_outline("leaf_half")
    layer = create_layer(canvas, bend_points(np.vstack([half, half[::-1] * (1, -1)])), depth=0.5)
    veins = [bend_points(vein) for vein in create_leaf_veins()]
    layer.add_grooves(veins, sigma=max(1, frame.size * 0.05), depth=frame.size * 0.1, tone=0.17)
    layer.tone -= layer.rasterize_mask(bend_points(half * (1, 1.2))) * 0.11
    return draw_piece_body(layer, frame, piece.color)


def draw_ruffled_leaf(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    outline = create_blob(canvas.rng, jitter=0.07, harmonic_count=20, falloff=0.25) * (1, 0.72)
    layer = create_layer(canvas, frame.map_points(outline), bevel=frame.size * 0.2, depth=0.5)
    veins = [vein * (1, 0.75) for vein in create_leaf_veins()]
    layer.add_grooves(frame.map_outlines(veins), sigma=frame.size * 0.05, depth=frame.size * 0.14, tone=0.22)
    layer.height += layer.sample_texture(frame.size * 0.25) * frame.size * 0.03
    layer.tone += 0.16 * apply_smoothstep(layer.distance, 0, frame.size * 0.6) + canvas.rng.normal(-0.06, 0.05)
    return draw_piece_body(layer, frame, piece.color)


def draw_leaf_cluster(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    leaves = [
        draw_leaf(canvas, frame.create_child(scale=scale, angle=index * GOLDEN_ANGLE).create_child(u=1), piece)
        for index, scale in enumerate(CLUSTER_LEAF_SCALES)
    ]
    return leaves[-1]


def draw_lobed_leaf(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    angles = canvas.rng.normal((-1.2, 0, 1.2), 0.1)
    stem = create_stroke([(0.2, 0), (-0.4, 0.04), (-0.9, 0.2)], half_width=0.045, profile=UNIFORM_PROFILE)
    lobes = [rotate_points(get_outline("leaf_lobe"), angle) for angle in angles]
    layer = create_layer(canvas, frame.map_outlines([*lobes, stem]), depth=0.5)
    vein = create_stroke([(0, 0), (0.8, 0)], half_width=0.015)
    veins = frame.map_outlines([rotate_points(vein, angle) for angle in angles])
    layer.add_grooves(veins, sigma=1.5, depth=2, tone=0.25)
    return draw_piece_body(layer, frame, piece.color)


def draw_branched_stem(canvas: Canvas, frame: Frame, piece: Piece, branch: list[Array], spacing: int) -> Layer:
    """Draw a stem with a copy of the outlines branch at every spacing-th point, on alternating sides."""
    rng = canvas.rng
    stem = interpolate_spline([(-1, 0), (0, rng.normal(0, 0.12)), (0.7, 0)], closed=False)
    outline = frame.map_points(create_ribbon(stem, half_width=0.02, profile=(1, 0.6)))
    layer = draw_shape(canvas, outline, piece.color, tone=-0.1, shadow=3, ink=0.2)
    for side, tone in ((1, -0.06), (-1, 0.15)):
        outlines = []
        for index, (u, v) in enumerate(stem[4::spacing]):
            angle = side * (-1) ** index * rng.uniform(0.4, 1.0) * (0.8 - 0.3 * u)
            outlines += Frame(u, v, rng.uniform(0.28, 0.42), angle).map_outlines(branch)
        draw_shape(canvas, frame.map_outlines(outlines), piece.color, tone=tone, shadow=3, ink=0.25)
    return layer


def draw_sprig(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    needle = create_stroke([(0, 0), (0.5, 0.04), (1, 0)], half_width=0.1, profile=(0.3, 0.9, 1, 0.9, 0.2))
    return draw_branched_stem(canvas, frame, piece, [needle], spacing=1)


def draw_frond(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    filaments = [
        create_stroke([(start, 0), (start + 0.35, reach * 0.55), (1.7 - abs(reach), reach)], half_width=0.04)
        for start, reach in ((0, 0), (0.4, -0.6), (0.5, 0.6), (0.8, -0.4), (0.9, 0.42))
    ]
    return draw_branched_stem(canvas, frame, piece, filaments, spacing=4)


def draw_cinnamon_stick(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    layer = create_layer(canvas, frame.map_points(create_superellipse(exponent=12) * (1, 0.13)))
    seam = create_stroke([(-1, 0.02), (0, -0.01), (1, 0.03)], half_width=0.012, profile=UNIFORM_PROFILE)
    layer.add_grooves(frame.map_points(seam), sigma=3, depth=14, tone=-0.3)
    return draw_piece_body(layer, frame, piece.color)


def draw_star_anise(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    pod = create_stroke([(0, 0), (1, 0)], half_width=0.2, profile=(0.3, 0.8, 1, 0.7, 0.05))
    pods = [rotate_points(pod, index * tau / ANISE_POD_COUNT) for index in range(ANISE_POD_COUNT)]
    layer = draw_piece_body(create_layer(canvas, frame.map_outlines(pods), bevel=6), frame, piece.color)
    draw_seed_ring(layer, frame.create_child(scale=1.8), piece.color, ANISE_POD_COUNT, radius=0.3, tone=0.9)
    return layer
