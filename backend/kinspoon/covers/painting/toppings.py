"""Surface treatments that many dish forms share. Regions and outlines are in pixels."""

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    Outlines,
    create_blob,
    create_dabs,
    create_ribbon,
    create_stroke,
    interpolate_spline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_wash

# (noise level at which it starts, tone of GOLDEN_BROWNING) of each band of a cheese blister, from the outside.
BLISTER_BANDS = ((-0.1, 0.78), (0.7, 0.6), (1.4, 0.42))


def draw_granules(canvas: Canvas, centers: Array, radius: float, color_ramp: ColorRamp, tone: float = 0.0) -> None:
    """Draw irregular lumps, such as streusel or ground meat, at centers in three passes of increasing tone."""
    for index, pass_tone in enumerate((-0.05, 0.03, 0.11)):
        lumps = create_dabs(canvas.rng, centers[index::3], radius, aspect=1.25, jitter=0.17, size_variation=0.3)
        layer = create_layer(canvas, lumps, bevel=radius * 0.8, depth=0.8)
        draw_layer(layer, color_ramp, tone=tone + pass_tone, shadow=radius * 0.25, ink=0.3)


def draw_sauce_pool(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> Layer:
    """Draw a glossy puddle that fills frame and is paler where it thins out at its edge."""
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.04, harmonic_count=8, falloff=0.4))
    pool = create_layer(canvas, outline, bevel=14, depth=0.7)
    ripples = pool.sample_texture(34, stretch=1.8)
    pool.height += ripples * 1.6
    pool.tone += 0.14 * color_ramp.luminance * apply_smoothstep(pool.distance, 46, 6) + 0.025 * ripples
    draw_layer(pool, color_ramp, shadow=2, ink=0.4, brush=0.02)
    draw_edge_highlights(pool, inset=9, opacity=0.7, is_concave=True)
    return pool


def draw_drizzle(
    canvas: Canvas, frame: Frame, color_ramp: ColorRamp, *, line_count: int = 8, half_width: float = 6.0
) -> None:
    """Draw a zigzag of line_count lines, half_width pixels thick, across the unit disc of frame."""
    rng = canvas.rng
    u = np.linspace(-0.88, 0.88, line_count + 1)
    v = np.sqrt(1 - u**2) * (-1) ** np.arange(line_count + 1) * rng.uniform(0.85, 1, line_count + 1)
    turn = np.array([(-0.3 / line_count, 0), (0.3 / line_count, 0)])
    knots = (np.column_stack([u + rng.normal(0, 0.2 / line_count, len(u)), v])[:, None] + turn).reshape(-1, 2)
    path = interpolate_spline(knots, closed=False, tension=0.12)
    path[:, 0] += 0.1 * path[:, 1] ** 2
    ribbon = create_ribbon(frame.map_points(path), half_width, [0.2, *rng.uniform(0.55, 1.35, line_count * 3), 0.2])
    layer = create_layer(canvas, ribbon, bevel=half_width, depth=0.7, merge_radius=half_width * 0.3)
    draw_layer(layer, color_ramp.replace_finish(gloss=0.6), tone=0.07, shadow=2.5, ink=0.2, brush=0.015)


def draw_dusting(layer: Layer, color_ramp: ColorRamp, density: float | Array = 0.5) -> None:
    """Sift powder over a drawn layer; density runs from 0 (none) to 1 (opaque) and may be a field."""
    noise = layer.sample_texture(2.6) * 0.2 + layer.sample_texture(46, "fractal") * 0.1
    grains = apply_smoothstep(noise + density, 0.45, 0.85)
    draw_wash(layer, color_ramp, (grains * 0.7 + 0.3 * density) * np.minimum(density * 6, 1), tone=0.66)


def draw_melted_cheese(
    canvas: Canvas, outlines: Outlines, color_ramp: ColorRamp, *, coverage: float = 0.8, blister_size: float = 26
) -> Layer:
    """Draw blistered cheese over about the fraction coverage of outlines, leaving what is below in the gaps."""
    region = create_layer(canvas, outlines, bevel=0, merge_radius=5)
    patches = region.sample_texture(blister_size * 1.4, stretch=1.4) + 0.1 * region.sample_texture(16, "fractal")
    threshold = (0.5 - coverage) * 3.6 if coverage < 1 else -10
    mask = region.mask * apply_smoothstep(patches, threshold, threshold + 0.12)
    cheese = region.create_sublayer(mask, bevel=12, depth=0.6)
    blisters = cheese.sample_texture(blister_size * 0.8, stretch=1.3) + 0.4 * cheese.sample_texture(11, "fractal")
    cheese.height += blur_field(blisters, sigma=3) * 2.2
    draw_layer(cheese, color_ramp.replace_finish(gloss=0.7), tone=0.13, shadow=2, ink=0.15, brush=0.025, angle=0)
    # Multiplying keeps the browning saturated, whereas an opaque wash would look like a stain.
    for min_height, tone in BLISTER_BANDS:
        band = apply_smoothstep(blisters, min_height, min_height + 0.4)
        cheese.multiply_color(GOLDEN_BROWNING.get_color(tone), cheese.mask * band * 0.55)
    return cheese


def draw_coating(layer: Layer, color_ramp: ColorRamp, amount: float = 0.5) -> None:
    """Stain a drawn layer with sauce along its edge and in patches; amount runs from 0 to 1."""
    thickness = max(float(layer.distance.max()), 4.0)
    level = layer.distance / thickness + 0.3 * layer.sample_texture(max(thickness, 14), "fractal")
    opacity = apply_smoothstep(level, amount * 0.8, amount * 0.8 - 0.35) * 0.62 + amount * 0.2
    draw_wash(layer, color_ramp, opacity)


def draw_sear(layer: Layer, strength: float = 0.6) -> None:
    """Brown a drawn layer in patches; strength runs from 0 to 1."""
    patches = layer.sample_texture(max(float(layer.distance.max()) * 0.8, 10), "fractal")
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.7), layer.mask * apply_smoothstep(patches, -1, 0.6) * strength)
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(patches, 0.5, 1.7) * strength, tone=0.35)


def draw_rosette(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> Layer:
    """Draw a piped star of cream that stands at the origin of frame."""
    frame = Frame(frame.x, frame.y, frame.size)
    layer = create_layer(canvas, frame.map_points(get_outline("rosette")), depth=0.7)
    ridges = [
        create_stroke([(0.1, -1.1), (u * 0.6 + 0.2, -0.45), (u, 0.1), (u - 0.25, 0.55)], half_width=0.04)
        for u in (-0.75, -0.3, 0.2, 0.7)
    ]
    layer.add_grooves(frame.map_outlines(ridges), sigma=frame.size * 0.07, depth=frame.size * 0.36, tone=-0.13)
    draw_layer(layer, color_ramp.replace_finish(gloss=0.2), tone=0.1, shadow=frame.size * 0.13, ink=0.45, brush=0.02)
    return layer
