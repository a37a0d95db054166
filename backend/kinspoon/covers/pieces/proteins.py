"""Seafood, bacon and eggs."""

from math import tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_normals,
    create_arc,
    create_blob,
    create_ribbon,
    create_stroke,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import BARK, DEEP_BROWNING, IRON, IVORY, PORCELAIN, STEEL
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import Piece

SHRIMP_PROFILE = (0.8, 1, 1, 0.92, 0.78, 0.58, 0.36)
SHRIMP_JOINT_INDICES = (8, 17, 26, 34, 42, 49, 55)
SHRIMP_FIN_ANGLES = (2.7, 3.45)


def draw_shrimp(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    path = create_arc(np.linspace(0.56, 0.72, 60), -2.3, 1.7, count=60)
    fin = create_stroke([(-0.08, 0), (0.64, 0)], half_width=0.15, profile=(0.5, 0.8, 1, 0.85, 0.15))
    fins = [rotate_points(fin, angle) + path[-1] for angle in SHRIMP_FIN_ANGLES]
    draw_shape(canvas, frame.map_outlines(fins), piece.skin_color or piece.color, depth=0.5, tone=-0.16, shadow=5)
    body = [create_ribbon(path, half_width=0.35, profile=SHRIMP_PROFILE), create_arc(0.28) + path[0]]
    layer = create_layer(canvas, frame.map_outlines(body), depth=0.8)
    offsets = compute_normals(path) * 0.34
    joints = frame.map_outlines(
        [
            create_stroke(
                [path[index] - offsets[index], path[index + 1], path[index] + offsets[index]], half_width=0.02
            )
            for index in SHRIMP_JOINT_INDICES
        ]
    )
    layer.add_grooves(joints, sigma=2.5, depth=7, tone=-0.12)
    layer.tone += 0.34 - 0.36 * apply_smoothstep(layer.compute_polar_coordinates(frame)[0], 0.42, 0.86)
    layer.tone -= 0.4 * layer.rasterize_mask(joints, sigma=3.5)
    return draw_piece_body(layer, frame, piece.color)


def draw_scallop(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    top = frame.map_points(create_blob(canvas.rng, jitter=0.025, harmonic_count=12) * (0.95, 0.8) - (0, 0.2))
    layer = draw_side_wall(canvas, top, frame.size * 0.42, piece.color, tone=0.04, shadow=frame.size * 0.18)
    face = create_layer(canvas, top, bevel=8, depth=0.5)
    inset = face.distance + face.sample_texture(12, "fractal") * 4
    face.tone += 0.3 * apply_smoothstep(inset, 9, 0) + 0.25 * apply_smoothstep(inset, 12, frame.size * 0.7)
    draw_layer(face, piece.color.mix_with(DEEP_BROWNING, 0.85), tone=0.04, ink=0, gloss=0.7)
    return layer


def draw_mussel(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    return draw_bivalve(canvas, frame, piece, get_outline("mussel"), piece.skin_color or IRON)


def draw_clam(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    shell_color = piece.skin_color or STEEL.mix_with(BARK, weight=0.45).shift_tone(-0.1)
    return draw_bivalve(canvas, frame, piece, get_outline("mussel") * (1, 1.65), shell_color)


def draw_bivalve(canvas: Canvas, frame: Frame, piece: Piece, outline: Array, shell_color: ColorRamp) -> Layer:
    upper_valve = frame.create_child(u=-1, angle=-0.42).create_child(u=0.96)
    draw_piece_body(create_layer(canvas, upper_valve.map_points(outline), depth=0.6), frame, shell_color, gloss=0.9)
    layer = draw_piece_body(create_layer(canvas, frame.map_points(outline), bevel=5), frame, shell_color)
    draw_shape(canvas, frame.map_points(outline * 0.84), shell_color.mix_with(PORCELAIN, 0.55), depth=-0.5, ink=0)
    meat = create_layer(canvas, frame.map_points(outline * 0.6 + (0.14, 0)), depth=0.7)
    meat.add_grooves(
        frame.map_points(create_stroke([(-0.3, 0), (0.2, -0.08), (0.66, 0)], half_width=0.03)),
        sigma=2,
        depth=5,
        tone=-0.3,
    )
    draw_layer(meat, piece.color, tone=0.08, shadow=3, gloss=0.8)
    return layer


def draw_bacon(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    along = np.linspace(-1, 1, 50)
    phase = canvas.rng.uniform(0, tau)
    path = np.column_stack([along, 0.045 * np.sin(along * 9 + phase)])
    layer = create_layer(
        canvas,
        frame.map_points(create_ribbon(path, half_width=0.21, profile=canvas.rng.uniform(0.85, 1.1, 9))),
        bevel=5,
    )
    layer.height += np.sin(layer.compute_coordinates(frame)[0] * 9 + phase) * frame.size * 0.05
    layer.add_browning(strength=0.2, scale=18)
    draw_piece_body(layer, frame, piece.color, gloss=0.7)
    fat = [
        create_ribbon(path + (0, v), half_width=0.036, profile=canvas.rng.uniform(0.3, 1.4, 9)) for v in (-0.08, 0.09)
    ]
    draw_marks(canvas, frame.map_outlines(fat), piece.color.mix_with(IVORY, 0.7), opacity=0.8, clip=layer)
    return layer


def draw_whole_egg(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    """Draw a white egg in front of a brown one; a single brown egg resembles a potato."""

    def draw_shell(egg: Frame, shell: ColorRamp) -> Layer:
        outline = egg.map_points(get_outline("whole_egg"))
        return draw_shape(canvas, outline, shell.replace_finish(gloss=0.3), depth=0.7, tone=0.06, shadow=12, brush=0.01)

    draw_shell(frame.create_child(u=0.36, v=-0.14, scale=0.74, angle=0.3), piece.color.shift_tone(-0.16))
    return draw_shell(frame.create_child(u=-0.34, v=0.14, scale=0.74, angle=-0.45), piece.color.mix_with(IVORY, 0.9))


def draw_egg_half(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    white = create_layer(canvas, frame.map_points(get_outline("whole_egg")), bevel=frame.size * 0.16, depth=0.8)
    draw_piece_body(white, frame, piece.skin_color or IVORY)
    yolk = frame.map_points(create_blob(canvas.rng, jitter=0.02) * 0.45 + (0, 0.2))
    draw_shape(canvas, yolk, piece.color, bevel=6, depth=0.4, ink=0.15)
    return white
