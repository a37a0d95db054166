"""Thick, soft food that holds the marks of a spoon: mash, dips and frosting."""

from dataclasses import replace
from math import pi, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_arc, create_blob, create_ribbon
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape

# Radius, height above the rim and ridge count of each tier of a peaked mound. Lengths are in units of the frame.
PEAK_TIERS = ((0.88, 0.03, 8), (0.65, 0.24, 6), (0.4, 0.44, 4))
PEAK_HEIGHT = 0.46
RIDGE_POINT_COUNT = 20
RIDGE_HALF_WIDTH = 0.2


def draw_ridge(canvas: Canvas, path: Array, half_width: float, color_ramp: ColorRamp, core: Array) -> None:
    """Draw one spoon stroke, whose upper edge fades into the outline core while its lower edge casts a shadow."""
    rng = canvas.rng
    radii = half_width * np.interp(np.linspace(0, 3, len(path)), range(4), (0.5, 1, 0.85, 0.15))
    lumps = [create_blob(rng, jitter=0.06) * radius + point for point, radius in zip(path, radii, strict=True)]
    layer = create_layer(canvas, lumps, depth=0.85, merge_radius=4)
    layer.height += layer.sample_texture(32) * 20 * color_ramp.bump_slope
    layer.add_grooves([create_ribbon(path + (0, offset), half_width=4) for offset in rng.normal(0, 22, 2)], 3, depth=5)
    upper_edge = 1 - blur_field(shift_field(layer.mask, 0, 26), sigma=12)
    shadow = replace(layer, left=layer.left + 4, top=layer.top + 13)
    shadow.blend_color(color_ramp.get_color(0.17), blur_field(layer.mask, sigma=4) * (1 - upper_edge) ** 2 * 0.85)
    draw_layer(
        layer,
        color_ramp,
        tone=0.08,
        ink=0,
        brush=0.025,
        angle=-0.1,
        opacity=1 - upper_edge * layer.rasterize_mask(core, sigma=5) * 0.75,
    )


def draw_peaked_mound(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> Frame:
    """Heap spoon strokes in the low-view bowl whose surface is frame, and return the frame of the summit."""
    rng = canvas.rng
    crown = frame.reset_y_scale().map_points(create_arc(1, pi, tau) * (1.04, 0.66))
    with clip_behind_rim(canvas, frame):
        outline = compute_hull(crown, frame.map_points(create_arc(1, 0, pi) * (1.04, 1.2)))
        draw_shape(canvas, outline, color_ramp, depth=0.4, shadow=10, ink=0)
        for radius, height, count in PEAK_TIERS:
            tier, sweep = frame.shift_origin(0, -frame.size * height), 0.85 * tau / count
            for angle in sorted(np.linspace(0, tau, count, endpoint=False) + rng.random(), key=sin):
                radii = np.linspace(radius + 0.08, radius - 0.1, RIDGE_POINT_COUNT)
                path = tier.map_points(create_arc(radii, angle - sweep, angle + sweep, RIDGE_POINT_COUNT))
                path[:, 1] -= np.linspace(-1, 1, RIDGE_POINT_COUNT) * frame.size * rng.uniform(0, 0.09)
                draw_ridge(canvas, path, frame.size * RIDGE_HALF_WIDTH * rng.uniform(0.85, 1.1), color_ramp, outline)
    return frame.shift_origin(0, -frame.size * PEAK_HEIGHT).create_child(scale=0.36)


def draw_swirled_surface(
    canvas: Canvas, frame: Frame, color_ramp: ColorRamp, pooled_liquid: ColorRamp | None = None
) -> Layer:
    """Fill frame with a spread that a spoon has grooved in a spiral; pooled_liquid collects in the groove."""
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.012, harmonic_count=12))
    layer = create_layer(canvas, outline, bevel=frame.size * 0.14, depth=0.7)
    radius, angle = layer.compute_polar_coordinates(frame)
    phase = radius * 2.7 * tau - angle + 0.3 * layer.sample_texture(frame.size * 0.45)
    wave = np.cos(phase) * apply_smoothstep(radius, 0.98, 0.8) * apply_smoothstep(radius, 0.02, 0.2)
    layer.height += wave * frame.size * 0.05 * frame.y_scale
    layer.tone += wave * 0.05
    layer.line_tone += 0.1 * apply_smoothstep(wave, 0.9, 0.96) - 0.1 * apply_smoothstep(wave, -0.9, -0.97)
    layer.line_tone += 0.025 * layer.sample_concentric_texture(frame, scale=12, name="brush")
    draw_layer(layer, color_ramp.replace_finish(gloss=0.35, bump_slope=0.1, bump_scale=10), shadow=6, ink=0.3)
    if pooled_liquid:
        level = wave + 0.16 * layer.sample_texture(frame.size * 0.35)
        pool = layer.create_sublayer(apply_smoothstep(level, -0.66, -0.72), bevel=7, depth=-0.5)
        draw_layer(pool, pooled_liquid.replace_finish(gloss=1.1), ink=0.2, brush=0.02, opacity=0.9)
    return layer
