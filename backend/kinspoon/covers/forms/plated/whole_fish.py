"""A whole roasted fish on a platter."""

from dataclasses import replace

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.plated.plating import draw_finishing_garnish
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_stroke, create_superellipse, jitter_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IRON, IVORY, STEEL
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v, scale, angle) of the fins behind the body.
FIN_POSES = ((-0.42, -0.3, 1.3, -0.25), (0.02, -0.29, 1.1, -0.05), (0.14, 0.26, 0.85, 0.25), (-0.4, 0.28, 0.7, 0.6))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return [
        Layout(draw_whole_fish, Vessel.PLATE, radius=390, aspect=1.45, angle_range=(0.25, 0.45)),
        Layout(draw_whole_fish, Vessel.TRAY, radius=345, aspect=1.45, angle_range=(0.2, 0.35)),
    ]


def draw_whole_fish(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    bed = frame.map_points(create_superellipse(exponent=2.4) * (1.2, 0.85))
    if plan.colors.sauce:
        draw_shape(
            canvas, jitter_outline(canvas.rng, bed, amplitude=6), plan.colors.sauce, bevel=12, ink=0.3, gloss=0.8
        )
    scatter_pieces(canvas, bed, (*plan.pieces, *plan.sides), coverage=0.7)
    fish = replace(frame.create_child(u=-0.06), size=455)
    skin = STEEL.mix_with(plan.colors.base, weight=0.3).mix_with(GOLDEN_BROWNING, weight=0.2).replace_finish(gloss=0.5)
    for pose in FIN_POSES:
        draw_fin(canvas, fish.create_child(*pose), "fish_fin", skin)
    draw_fin(canvas, fish, "fish_tail", skin)
    draw_fish_body(canvas, fish, skin, plan.colors.base)
    draw_fin(canvas, fish.create_child(u=-0.5, v=0.08, scale=0.62, angle=0.3), "fish_fin", skin)
    eye = fish.create_child(u=-0.78, v=-0.06, scale=0.045)
    draw_shape(canvas, eye.map_points(create_arc()), IVORY, shadow=2)
    draw_shape(canvas, eye.map_points(create_arc(0.55)), IRON, tone=-0.2)
    draw_finishing_garnish(canvas, frame, frame, plan)


def draw_fin(canvas: Canvas, frame: Frame, outline_name: str, skin: ColorRamp) -> None:
    outline = get_outline(outline_name)
    layer = create_layer(canvas, frame.map_points(outline), bevel=6)
    _, angle = layer.compute_polar_coordinates(frame.create_child(u=outline[:, 0].min() - 0.12))
    layer.line_tone += 0.09 * np.sin(angle * 55)
    draw_layer(layer, skin.mix_with(DEEP_BROWNING, weight=0.5), tone=-0.1, shadow=6)


def draw_fish_body(canvas: Canvas, frame: Frame, skin: ColorRamp, flesh: ColorRamp) -> None:
    layer = create_layer(canvas, frame.map_points(get_outline("fish_body")), depth=0.5)
    u, v = layer.compute_coordinates(frame)
    scales = np.sin(u * 95 - np.abs(np.sin(v * 48)) * 3.4)
    layer.line_tone -= 0.1 * apply_smoothstep(scales, 0.6, 1) * apply_smoothstep(u, -0.54, -0.48)
    layer.tone += v * 1.05 - 0.04
    gill = create_stroke([(-0.62, -0.26), (-0.52, -0.02), (-0.64, 0.25)], half_width=0.01)
    mouth = create_stroke([(-1, 0.03), (-0.92, 0.06), (-0.84, 0.07)], half_width=0.009)
    layer.add_grooves(frame.map_outlines([gill, mouth]), sigma=4, depth=16, tone=-0.35)
    draw_layer(layer, skin, shadow=16, ink=0.8, angle=frame.angle)
    roasted = apply_smoothstep(layer.distance / 110 + 0.3 * layer.sample_texture(50, "fractal"), 0.2, 1.3)
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.66), layer.mask * roasted * 0.85)
    slashes = [
        create_stroke([(position + 0.05, -0.22), (position + 0.03, 0), (position - 0.06, 0.19)], half_width=0.03)
        for position in (-0.2, 0.02, 0.24)
    ]
    draw_shape(canvas, frame.map_outlines(slashes), flesh, depth=-0.7, tone=0.08, ink=0.8)
