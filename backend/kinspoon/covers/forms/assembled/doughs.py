"""Griddled, baked and fried surfaces."""

from math import pi

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import Array, Frame, create_ring_points, create_stroke, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import CHAR, DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_wash


def draw_blistered_dough(layer: Layer, dough: ColorRamp, char: float, shadow: float = 12) -> Layer:
    """Draw layer with golden patches and dark blisters; char runs from 0 (pale) to 1."""
    blisters = layer.sample_texture(30, stretch=1.3) + 0.4 * layer.sample_texture(11, "fractal")
    layer.height += layer.sample_texture(50) * 3.5 * char + blur_field(blisters, sigma=4) * 2 * char
    draw_layer(layer, dough, tone=0.1, shadow=shadow, brush=0.03)
    interior = apply_smoothstep(layer.distance, 3, 18) * char
    patches = blisters * 0.6 + layer.sample_texture(90) * 0.6
    draw_wash(layer, GOLDEN_BROWNING, apply_smoothstep(patches, -0.3, 1.0) * interior * 0.75, tone=0.5)
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(blisters, 0.9, 1.6) * interior * 0.85, tone=0.45)
    draw_wash(layer, CHAR, apply_smoothstep(blisters, 1.7, 2.3) * interior * 0.7, tone=0.7)
    return layer


def draw_crumbed_shape(canvas: Canvas, outline: Array, crumbs: ColorRamp) -> Layer:
    layer = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=2.6, harmonic_count=50), depth=0.75)
    layer.height += layer.sample_texture(22) * 2
    layer.add_browning(0.16, scale=24)
    layer.tone -= 0.16 * apply_smoothstep(layer.distance, 22, 2)
    layer.add_pores(scale=5, strength=0.2)
    finish = crumbs.mix_with(GOLDEN_BROWNING, 0.7).replace_finish(gloss=0.1, bump_slope=0.3, bump_scale=7)
    draw_layer(layer, finish, tone=canvas.rng.normal(0.15, 0.03), shadow=15)
    return layer


def draw_radial_cuts(layer: Layer, frame: Frame, sector_count: int) -> None:
    """Score a drawn layer into sectors, one of which is centered on the u axis of frame."""
    ends = create_ring_points(sector_count, radius=1.05, start=pi / sector_count)
    cuts = [create_stroke([(0, 0), end], 0.005, profile=layer.canvas.rng.uniform(0.3, 1.3, 12)) for end in ends]
    draw_marks(layer.canvas, frame.map_outlines(cuts), DEEP_BROWNING, tone=0.1, opacity=0.6, clip=layer)
