"""Cooked surfaces that meat, poultry and fish share. Outlines are in pixels."""

from collections.abc import Sequence
from math import cos, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_stroke, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import draw_side_wall, sweep_outline
from kinspoon.covers.plan import CoverPlan

GRILL_BAR_SPACING = 74
MAX_UNSEARED_MARGIN = 44
# Meat whose base color is darker than this luminance is red meat.
RED_MEAT_MAX_LUMINANCE = 0.4


def get_seared_color(flesh: ColorRamp) -> ColorRamp:
    return flesh.mix_with(DEEP_BROWNING, weight=min(1, flesh.luminance * 1.3)).replace_finish(
        gloss=0.6, bump_slope=0.16, bump_scale=11
    )


def get_cooked_center_color(flesh: ColorRamp) -> ColorRamp:
    """Return the color of a cut through meat that is cooked to its center."""
    return (
        flesh.shift_tone(0.3).mix_with(IVORY, weight=0.08 + flesh.luminance**2).mix_with(GOLDEN_BROWNING, weight=0.15)
    )


def draw_seared_slab(canvas: Canvas, outline: Array, flesh: ColorRamp, *, thickness: float, sear: float = 0.9) -> Layer:
    """Draw a portion of thickness pixels whose top is browned by sear, from 0 to 1; return its top."""
    outline = jitter_outline(canvas.rng, outline, amplitude=2, harmonic_count=40)
    wall_color = flesh.mix_with(get_seared_color(flesh), weight=sear * 0.4)
    draw_side_wall(canvas, outline, thickness, wall_color, tone=-0.1, shadow=15)
    return draw_seared_top(canvas, outline, flesh, sear)


def draw_seared_top(canvas: Canvas, outline: Array, flesh: ColorRamp, sear: float = 0.9) -> Layer:
    top = create_layer(canvas, outline, bevel=52, depth=0.6)
    top.height += top.sample_texture(50) * 3 + top.sample_texture(12, angle=1.1, stretch=4) * 0.8
    draw_layer(top, flesh, tone=0.1, ink=0.55)
    # A narrow slice browns nearer to its edge than a whole portion does.
    margin = min(MAX_UNSEARED_MARGIN, float(top.distance.max()) * 0.4 + 1)
    top.multiply_color(
        GOLDEN_BROWNING.get_color(0.76), top.mask * apply_smoothstep(top.distance, 0, margin * 0.6) * sear
    )
    crust = apply_smoothstep(top.distance, 0, margin) + 0.3 * top.sample_texture(42, "fractal")
    top.tone += 0.24 - 0.28 * apply_smoothstep(crust, 0.7, 1.5)
    draw_layer(top, get_seared_color(flesh), ink=0, opacity=apply_smoothstep(crust, 0.1, 0.9) * sear, gloss=0.8)
    return top


def draw_grill_marks(layer: Layer, angles: Sequence[float], opacity: float = 0.8) -> None:
    x, y = layer.compute_pixel_coordinates()
    noise = 0.1 * layer.sample_texture(14, "fractal")
    for angle in angles:
        bars = np.cos((x * cos(angle) + y * sin(angle)) * (tau / GRILL_BAR_SPACING)) + noise
        contact = apply_smoothstep(layer.distance, 4, 26)
        draw_wash(layer, DEEP_BROWNING, apply_smoothstep(bars, 0.62, 0.88) * contact * opacity, tone=0.12)


def draw_lacquer(layer: Layer, glaze: ColorRamp | None) -> None:
    """Brush a drawn layer with a translucent, glossy glaze, if the plan has one."""
    if glaze is None:
        return
    caramelized = glaze.mix_with(DEEP_BROWNING, weight=float(np.clip(1.6 * glaze.luminance**2, 0.3, 1)))
    opacity = (0.5 + 0.2 * layer.sample_texture(50, "fractal")).clip(0, 0.85)
    finish = caramelized.replace_finish(gloss=1.1, bump_slope=0.14, bump_scale=22)
    draw_layer(layer, finish, tone=-0.03, ink=0, opacity=opacity)
    draw_edge_highlights(layer, inset=15, opacity=0.7)


def draw_spooned_sauce(layer: Layer, frame: Frame, sauce: ColorRamp) -> None:
    """Pour a glossy spoonful of sauce over the part of a drawn layer that lies in the unit disc of frame."""
    radius, _ = layer.compute_polar_coordinates(frame)
    mask = layer.mask * apply_smoothstep(radius + 0.16 * layer.sample_texture(frame.size * 0.6), 1, 0.94)
    spoonful = layer.create_sublayer(mask, bevel=9, depth=0.7)
    finish = sauce.replace_finish(gloss=0.9, bump_slope=0.14, bump_scale=20)
    draw_layer(spoonful, finish, tone=0.08, ink=0, opacity=0.88)
    draw_edge_highlights(spoonful, inset=6, opacity=0.6)


def draw_fried_coating(
    canvas: Canvas, outline: Array, crust: ColorRamp, *, thickness: float, roughness: float
) -> Layer:
    """Draw a breaded or battered piece whose crumbs or crags are about roughness pixels across."""
    outline = jitter_outline(canvas.rng, outline, amplitude=1 + roughness * 0.14, harmonic_count=70)
    crumbs = crust.mix_with(GOLDEN_BROWNING, weight=0.5).replace_finish(
        gloss=0.1, bump_slope=0.36, bump_scale=roughness
    )
    draw_side_wall(canvas, outline, thickness, crumbs, tone=-0.2, shadow=min(thickness, 14))
    layer = create_layer(canvas, outline, bevel=44, depth=0.6)
    layer.height += layer.sample_texture(46) * 3.5
    layer.add_browning(strength=0.2, scale=50, threshold=0)
    layer.add_pores(scale=4, strength=0.2)
    layer.tone -= 0.14 * apply_smoothstep(layer.distance, 30, 0)
    draw_layer(layer, crumbs, tone=0.13, ink=0.7)
    return layer


def draw_roasted_skin(
    canvas: Canvas, outline: Array, plan: CoverPlan, tone: float = 0.18, creases: Sequence[Array] = ()
) -> Layer:
    """Draw a rounded part of a bird, darkest where it stands highest."""
    layer = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=1.3, harmonic_count=40), depth=0.9)
    layer.tone -= 0.24 * apply_smoothstep(layer.height / layer.height.max(), 0.45, 1)
    layer.height += layer.sample_texture(20, angle=1.0, stretch=2.5) * 0.8 + layer.sample_texture(60) * 2.2
    layer.add_grooves(list(creases), sigma=9, depth=36, tone=-0.07)
    layer.add_browning(strength=0.17, scale=36, threshold=0.1)
    layer.add_pores(scale=3.5, strength=0.14)
    skin = plan.colors.base.mix_with(plan.colors.glaze or plan.colors.base, weight=0.55)
    draw_layer(
        layer,
        skin.replace_finish(gloss=1.0 if plan.colors.glaze else 0.7, bump_slope=0.07, bump_scale=8),
        tone=tone,
        shadow=16,
        ink=0.85,
    )
    return layer


def draw_bone_end(canvas: Canvas, frame: Frame) -> None:
    """Draw a bone from the origin of frame to a knuckle at u = 1."""
    shaft = create_stroke([(0, 0), (0.9, 0)], half_width=0.18, profile=(1.2, 0.9, 1.1))
    knuckles = [create_arc(0.19, count=20) + (0.92, v) for v in (-0.13, 0.13)]
    draw_shape(
        canvas, frame.map_outlines([shaft, *knuckles]), IVORY.mix_with(GOLDEN_BROWNING, weight=0.3), shadow=5, ink=0.8
    )


def draw_carved_face(canvas: Canvas, outline: Array, center: ColorRamp) -> Layer:
    """Draw the cut face of meat, which shades from a well-done margin to the color center."""
    face = create_layer(canvas, outline, bevel=4, depth=0.5)
    inset = face.distance + 2.5 * face.sample_texture(14, "fractal")
    face.tone += 0.26 - 0.28 * apply_smoothstep(inset, 8, 46)
    face.line_tone += 0.04 * face.sample_texture(5, angle=0.7, stretch=5)
    marbling = apply_smoothstep(np.abs(face.sample_texture(70, "fractal")), 0.07, 0.01)
    face.line_tone += 0.14 * marbling
    draw_wash(face, center.mix_with(DEEP_BROWNING, weight=0.6), apply_smoothstep(inset, 2, 7), tone=0.5)
    draw_layer(face, center.replace_finish(gloss=0.2), ink=0, brush=0.025, opacity=apply_smoothstep(inset, 7, 16))
    return face


def draw_carved_slice(
    canvas: Canvas, outline: Array, crust: ColorRamp, center: ColorRamp, offset: tuple[float, float]
) -> None:
    """Draw a slice whose crusted edge extends by the pixel vector offset from its face."""
    outline = jitter_outline(canvas.rng, outline, amplitude=2.4, harmonic_count=14)
    edge = create_layer(canvas, sweep_outline(outline, *offset), bevel=9)
    edge.add_browning(strength=0.2, scale=12)
    draw_layer(edge, crust, shadow=9, ink=0.8)
    draw_carved_face(canvas, outline, center)
