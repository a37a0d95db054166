"""Plates, stands, boards, racks and trays. frame is the vessel's top face, of half-width aspect."""

from math import sqrt

import cv2
import numpy as np

from kinspoon.covers.color_ramps import MID_TONE, ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    UNIT_SQUARE,
    Array,
    Frame,
    create_arc,
    create_blob,
    create_ribbon,
    create_stroke,
    create_superellipse,
    jitter_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import PAPER
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash, map_tone_to_color
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.setting.palette import Finish
from kinspoon.covers.setting.rim_patterns import draw_rim_pattern

PLATE_WELL_RADIUS = 0.78
PLATE_THICKNESS = 15
BOARD_THICKNESS = 26
RACK_WIRE_COUNT = 21


def draw_glazed_surface(layer: Layer, color_ramp: ColorRamp, tone: float = 0.03) -> None:
    """Draw a large smooth surface from its line_tone and a lit edge, at a third of the cost of draw_layer."""
    edge = blur_field(layer.mask, sigma=2.5)
    lighting = (shift_field(edge, dx=-3, dy=-3) - edge) * 0.5 - (1 - edge) * 0.6
    noise = layer.canvas.slice_texture(edge.shape, scale=14, name="fractal")
    value = layer.line_tone + lighting + noise * 0.006 + (MID_TONE + tone)
    layer.blend_color(map_tone_to_color(layer, value, color_ramp), layer.mask)


def draw_underside(canvas: Canvas, outlines: list[Array], thickness: float, color_ramp: ColorRamp) -> None:
    """Draw the edge that shows thickness pixels below outlines, and the vessel's shadow."""
    layer = create_layer(
        canvas, [copy for outline in outlines for copy in sweep_outline(outline, dx=0, dy=thickness)], bevel=0
    )
    cast_shadow(layer, length=19)
    draw_wash(layer, color_ramp, layer.mask, tone=0.27)


def compute_visible_thickness(frame: Frame, thickness: float) -> float:
    """Return the height in pixels at which a vertical thickness appears from the viewpoint of frame."""
    return thickness * sqrt(1 - frame.y_scale**2)


def draw_plate_face(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    outline = create_blob(canvas.rng, jitter=0.002, harmonic_count=14) * (aspect, 1)
    layer = create_layer(canvas, frame.map_points(outline), bevel=0)
    u, v = layer.compute_coordinates(frame)
    strokes = layer.sample_concentric_texture(frame, scale=16, name="brush")
    well = apply_smoothstep(cv2.magnitude(u / aspect, v), PLATE_WELL_RADIUS + 0.01, PLATE_WELL_RADIUS - 0.005)
    crescent = apply_smoothstep(cv2.magnitude(u / aspect - 0.06, v - 0.07) + strokes * 0.014, 0.72, PLATE_WELL_RADIUS)
    layer.line_tone += strokes * 0.018 - well * (0.02 + 0.16 * crescent)
    draw_glazed_surface(layer, finish.body)
    draw_rim_pattern(layer, frame, aspect, finish.accent, radius=0.88, half_width=0.062)


def draw_plate(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    outline = frame.map_points(create_arc() * (aspect, 1))
    draw_underside(canvas, [outline], compute_visible_thickness(frame, PLATE_THICKNESS), finish.body)
    draw_plate_face(canvas, frame, aspect, finish)


def draw_cake_stand(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    upright = Frame(frame.x, frame.y, frame.size)
    shadow = frame.reset_angle().shift_origin(50, frame.size * 0.55).map_points(create_arc() * (0.85, 0.6))
    cast_shadow(create_layer(canvas, shadow, bevel=0), length=14, strength=0.35)
    foot = create_layer(canvas, upright.map_points(get_outline("cake_stand_foot")), depth=0.7)
    foot.tone -= 0.25 * apply_smoothstep(foot.compute_coordinates(upright)[1], 0.56, 0.42)
    draw_layer(foot, finish.body, shadow=10, brush=0.015)
    edge = frame.map_points(create_arc() * (aspect, 1)) + (0, PLATE_THICKNESS)
    draw_glazed_surface(create_layer(canvas, edge, bevel=0), finish.body, tone=-0.22)
    draw_plate_face(canvas, frame, aspect, finish)


def draw_board(canvas: Canvas, frame: Frame, aspect: float, finish: Finish, exponent: float = 9) -> None:
    handle = create_superellipse(exponent=3, aspect=2.2) * 0.14 + (aspect + 0.1, 0)
    parts = frame.map_outlines([create_superellipse(exponent, aspect), handle])
    outlines = [jitter_outline(canvas.rng, part, amplitude=1.0) for part in parts]
    draw_underside(canvas, outlines, compute_visible_thickness(frame, BOARD_THICKNESS), finish.body)
    hole = frame.map_points(create_arc(0.04) + (aspect + 0.28, 0))
    layer = create_layer(canvas, outlines, bevel=0, holes=hole, merge_radius=4)
    grain_angle = frame.angle * frame.y_scale
    growth_rings = np.sin(layer.sample_texture(70, angle=grain_angle, stretch=10) * 9)
    layer.line_tone += 0.03 * layer.sample_texture(14, "fractal", grain_angle, stretch=18)
    layer.line_tone -= 0.07 * apply_smoothstep(growth_rings, 0.75, 1)
    draw_glazed_surface(layer, finish.body)


def draw_rack(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    positions = np.linspace(-0.9, 0.9, RACK_WIRE_COUNT) * aspect
    wires = [create_stroke([(u, -0.99), (u, 0.99)], half_width=0.008, profile=UNIFORM_PROFILE) for u in positions]
    wires += [
        create_stroke([(-aspect, v), (aspect, v)], half_width=0.01, profile=UNIFORM_PROFILE) for v in (-0.55, 0.55)
    ]
    wires.append(
        create_ribbon(create_superellipse(exponent=16, aspect=aspect), half_width=0.016, profile=UNIFORM_PROFILE)
    )
    draw_shape(canvas, frame.map_outlines(wires), finish.body, bevel=4, shadow=6, ink=0.3)


def draw_tray(canvas: Canvas, frame: Frame, aspect: float, finish: Finish) -> None:
    outline = frame.map_points(create_superellipse(exponent=14, aspect=aspect))
    draw_underside(canvas, [outline], compute_visible_thickness(frame, BOARD_THICKNESS), finish.body)
    pan = create_layer(canvas, outline, bevel=0)
    floor = pan.rasterize_mask(frame.map_points(create_superellipse(exponent=14) * (aspect - 0.045, 0.955)))
    pan.line_tone += 0.1 - floor * (0.3 - 0.2 * shift_field(floor, dx=9, dy=11))
    draw_glazed_surface(pan, finish.body)
    corners = frame.create_child(angle=0.025).map_points(UNIT_SQUARE * (aspect - 0.11, 0.88))
    parchment = create_layer(canvas, jitter_outline(canvas.rng, corners, amplitude=1.6), bevel=0)
    creases = np.abs(parchment.sample_texture(150, "fractal", angle=0.7, stretch=2))
    parchment.line_tone += 0.07 * np.minimum(creases, 1) - 0.09
    draw_glazed_surface(parchment, PAPER)
