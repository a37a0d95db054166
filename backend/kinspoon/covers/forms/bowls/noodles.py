"""Nests of long noodles."""

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_normals,
    create_arc,
    create_blob,
    create_periodic_noise,
    create_ribbon,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash

GOLDEN_ANGLE = 2.4
STRAND_POINT_COUNT = 60
STRAND_PROFILE = (0.4, *[1.0] * 30, 0.4)
# Width in pixels of a bundle of parallel strands.
BUNDLE_WIDTH = 62
RIM_BUNDLE_COUNT = 12
LOOP_BUNDLE_COUNT = 32


def create_bundle_path(rng: Generator, distance: float, is_loop: bool) -> Array:
    """Return a unit path that reaches distance from the center: a hairpin loop, or an arc along the rim."""
    radius, sweep = (rng.uniform(0.17, 0.36), 2.7) if is_loop else (rng.uniform(0.5, 0.7), 1.3)
    radii = radius * (1 + 0.03 * create_periodic_noise(rng, STRAND_POINT_COUNT, 2))
    path = create_arc(radii, -sweep, sweep, STRAND_POINT_COUNT) - (radius, 0)
    if is_loop:
        path[:, 0] *= max(1, (distance - 0.4) / (2 * radius))
        path[:, 1] += path[:, 0] * rng.normal(0.5, 0.35)
    path[:, 0] += distance
    return path


def draw_bundle(canvas: Canvas, path: Array, half_width: float, color_ramp: ColorRamp, tone: float) -> Layer:
    rng, normals = canvas.rng, compute_normals(path)
    strand_count = max(1, round(BUNDLE_WIDTH * rng.uniform(0.5, 1) / (2.2 * half_width)))
    strands = [path + normals * index * half_width * 2.2 for index in range(strand_count)]
    layer = create_layer(canvas, [create_ribbon(strand, half_width, STRAND_PROFILE) for strand in strands], bevel=0)
    crests = layer.rasterize_mask([create_ribbon(strand, half_width - 3, UNIFORM_PROFILE) for strand in strands], 1.7)
    layer.height, layer.tone = crests * 3.6, (crests - 1) * 0.44
    draw_layer(layer, color_ramp, tone=tone + rng.normal(0, 0.04), shadow=5, ink=0.35)
    return layer


def draw_noodle_nest(
    canvas: Canvas, frame: Frame, color_ramp: ColorRamp, half_width: float, sauce: ColorRamp | None = None
) -> None:
    """Fill frame with strands of half_width pixels that wind towards a twirl at the center."""
    rng = canvas.rng
    bed = frame.map_points(create_blob(rng, jitter=0.01) * 0.88)
    draw_shape(canvas, bed, sauce or color_ramp, bevel=0, tone=-0.3, shadow=24, ink=0, gloss=0)
    paths = [create_bundle_path(rng, 0.97, is_loop=False) for _ in range(RIM_BUNDLE_COUNT)]
    paths += [create_bundle_path(rng, distance, is_loop=True) for distance in np.linspace(1, 0.5, LOOP_BUNDLE_COUNT)]
    paths += [create_arc(np.linspace(radius, radius - 0.1, 120), 0, 5.2) for radius in (0.42, 0.33, 0.24)]
    for index, (path, tone) in enumerate(zip(paths, np.linspace(0.06, 0.2, len(paths)), strict=True)):
        pixel_path = frame.map_points(rotate_points(path, index * GOLDEN_ANGLE))
        bundle = draw_bundle(canvas, pixel_path, half_width, color_ramp, tone)
        if sauce:
            draw_wash(bundle, sauce, apply_smoothstep(bundle.sample_texture(34, "fractal"), 0.3, 1.3) * 0.55)
