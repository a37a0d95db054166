"""Whole fruit and vegetables."""

import tomllib
from functools import cache
from math import pi, tau
from typing import Literal

import numpy as np
from pydantic import TypeAdapter

from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_dabs,
    create_ribbon,
    create_stroke,
    create_superellipse,
    jitter_outline,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import BARK, FOLIAGE, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.cuts import draw_piece_body
from kinspoon.covers.plan import FrozenModel, Piece

BANANA_PROFILE = (0.2, 0.68, 0.9, 1, 1, 1, 1, 0.95, 0.78, 0.3, 0.22, 0.26)
# (u, v, scale, angle) of each knob of a piece of ginger, from the tips to the trunk.
GINGER_KNOB_POSES = (
    (-0.42, -0.32, 0.36, -2.0),
    (0.5, -0.62, 0.26, -0.6),
    (0.2, -0.3, 0.44, -1.2),
    (0.66, 0.12, 0.38, -0.2),
    (-0.62, 0.42, 0.4, 2.6),
    (-0.04, 0.16, 0.6, -0.3),
)


class ProduceStyle(FrozenModel):
    crown: Literal["calyx", "leafy_stem", "stalk", "tuft"] | None = None
    crown_v: float = 0.0
    rib_count: int = 0
    vein_count: int = 0
    streaks: float = 0.0
    speckles: float = 0.0
    has_scales: bool = False
    gloss: float = 0.0
    tilt: float = 0.0


@cache
def load_produce_styles() -> dict[PieceShape, ProduceStyle]:
    tables = tomllib.loads((DATA_DIRECTORY / "produce.toml").read_text(encoding="utf-8"))
    return TypeAdapter(dict[PieceShape, ProduceStyle]).validate_python(tables)


def draw_calyx(canvas: Canvas, frame: Frame) -> None:
    sepal = create_stroke([(0, 0), (0.25, 0.04), (0.5, -0.04)], half_width=0.09, profile=(0.7, 1, 0.5, 0.05))
    sepals = [rotate_points(sepal, index * tau / 5 + 0.3) * (1, 0.75) for index in range(5)]
    draw_shape(canvas, frame.map_outlines(sepals), FOLIAGE, shadow=3)
    draw_crown_stalk(canvas, frame.create_child(scale=0.6))


def draw_crown_stalk(canvas: Canvas, frame: Frame) -> None:
    stalk = create_stroke([(0, 0.04), (0.02, -0.2), (0.16, -0.4)], half_width=0.07, profile=(2.2, 1, 0.9, 1))
    draw_shape(canvas, frame.map_points(stalk), FOLIAGE, shadow=3)


def draw_leafy_stem(canvas: Canvas, frame: Frame) -> None:
    stem = create_stroke([(0, 0), (0, -0.22), (-0.1, -0.42)], half_width=0.04, profile=(0.7, 0.8, 1.2))
    draw_shape(canvas, frame.map_points(stem), BARK, shadow=3)
    midrib = [(0, -0.18), (0.36, -0.34), (0.76, -0.26)]
    leaf = create_layer(canvas, frame.map_points(create_stroke(midrib, half_width=0.18)), depth=0.5, merge_radius=2)
    leaf.add_grooves(frame.map_points(create_stroke(midrib, half_width=0.012)), sigma=2, depth=5, tone=0.2)
    draw_layer(leaf, FOLIAGE, tone=0.05, shadow=4)


def draw_tuft(canvas: Canvas, frame: Frame) -> None:
    for tone, reaches in ((-0.06, (-0.42, 0, 0.42)), (0.12, (-0.2, 0.2))):
        blades = [create_stroke([(0, 0), (u * 0.4, -0.34), (u, abs(u) * 0.4 - 0.72)], half_width=0.09) for u in reaches]
        draw_shape(canvas, frame.map_outlines(blades), FOLIAGE, depth=0.6, tone=tone, shadow=3)


CROWN_DRAW_FUNCTIONS = {
    "calyx": draw_calyx,
    "leafy_stem": draw_leafy_stem,
    "stalk": draw_crown_stalk,
    "tuft": draw_tuft,
}


def create_meridians(count: int, half_width: float) -> list[Array]:
    return [
        create_stroke([(u * 0.15, -0.75), (u * 0.8, -0.35), (u, 0.2), (u * 0.55, 0.85)], half_width)
        for u in np.linspace(-1.16, 1.26, count + 2)[1:-1]
    ]


def add_skin_texture(layer: Layer, frame: Frame, style: ProduceStyle) -> None:
    layer.tone += style.streaks * layer.sample_texture(8, "fractal", frame.angle + pi / 2, stretch=9)
    layer.add_pores(scale=4, strength=style.speckles)
    if style.rib_count:
        ribs = frame.map_outlines(create_meridians(style.rib_count, half_width=0.02))
        layer.add_grooves(ribs, sigma=frame.size * 0.05, depth=frame.size * 0.25, tone=-0.16)
    if style.vein_count:
        layer.line_tone -= 0.22 * layer.rasterize_mask(
            frame.map_outlines(create_meridians(style.vein_count, half_width=0.01))
        )
    if style.has_scales:
        u, v = layer.compute_coordinates(frame)
        layer.line_tone += 0.36 * np.sqrt(np.abs(np.sin((u + v) * 11) * np.sin((u - v) * 11))) - 0.28


def draw_whole_produce(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    style = load_produce_styles()[piece.shape]
    frame = frame.create_child(angle=style.tilt if frame.angle > 0 else -style.tilt)
    outline = jitter_outline(canvas.rng, get_outline(piece.shape), amplitude=0.01, harmonic_count=6)
    layer = create_layer(canvas, frame.map_points(outline), depth=0.9)
    add_skin_texture(layer, frame, style)
    draw_piece_body(layer, frame, piece.color.replace_finish(gloss=style.gloss))
    if style.crown:
        CROWN_DRAW_FUNCTIONS[style.crown](canvas, frame.create_child(v=style.crown_v))
    return layer


def draw_whole_banana(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    path = create_arc(1.05, 0.5, pi - 0.42, count=60)
    path -= path[-1]
    outline = create_ribbon(path, half_width=0.2, profile=BANANA_PROFILE)
    for angle in (0.22, -0.14):
        finger = frame.create_child(u=-0.9, v=-0.35, angle=angle)
        layer = create_layer(canvas, finger.map_points(outline), depth=0.7)
        layer.line_tone -= 0.11 * layer.rasterize_mask(
            finger.map_points(create_ribbon(path + (0, 0.13), half_width=0.1))
        )
        draw_piece_body(layer, frame, piece.color.replace_finish(gloss=0.1))
        tips = [create_arc(0.08) + path[0], create_arc(0.12) + path[-1]]
        freckles = create_dabs(canvas.rng, path + canvas.rng.normal(0, 0.08, path.shape), radius=0.007)
        draw_marks(canvas, finger.map_outlines(tips + freckles), BARK, tone=0.35, opacity=0.8, clip=layer)
    return layer


def draw_whole_ginger(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    """Draw a rhizome as overlapping knobs, each ringed with leaf scars."""
    scars = [create_stroke([(u, -0.7), (u + 0.14, 0), (u, 0.7)], half_width=0.03) for u in (-0.55, -0.2, 0.15, 0.5)]
    for u, v, scale, angle in GINGER_KNOB_POSES:
        knob = frame.create_child(u, v, scale, angle)
        layer = create_layer(canvas, knob.map_points(create_blob(canvas.rng, jitter=0.04) * (1, 0.62)), depth=0.9)
        layer.add_grooves(knob.map_outlines(scars), sigma=1.5, depth=2, tone=-0.2)
        draw_piece_body(layer, knob, piece.color.replace_finish(gloss=0.1))
    return layer


def draw_whole_mushroom(canvas: Canvas, frame: Frame, piece: Piece) -> Layer:
    stem = create_layer(canvas, frame.map_points(create_superellipse(exponent=3.5) * (0.33, 0.5) + (0, 0.42)))
    draw_piece_body(stem, frame, piece.color.mix_with(IVORY, 0.7))
    outline = get_outline("mushroom")
    cap = compute_hull(outline[outline[:, 1] < 0.25], create_arc() * (0.9, 0.36))
    return draw_piece_body(create_layer(canvas, frame.map_points(cap), depth=0.8), frame, piece.color)
