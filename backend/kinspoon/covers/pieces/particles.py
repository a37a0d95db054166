"""Small pieces that are drawn many to a layer, such as seeds, beans and chopped herbs."""

import tomllib
from functools import cache
from math import pi

import numpy as np
from numpy.random import Generator
from pydantic import Field, TypeAdapter

from kinspoon.covers.color_ramps import ColorRamp, get_color_ramp
from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    create_dabs,
    create_superellipse,
    distribute_outlines,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.sampling import partition_spaced_points
from kinspoon.covers.painting.shading import draw_layer, draw_marks
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.plan import FrozenModel, Piece

CANDY_COLORS = tuple(get_color_ramp(color) for color in ("#E2403C", "#F6C232", "#4FA85A", "#3F86CE", "#F08AB0"))
PASS_TONES = (-0.04, 0.06, 0.02, 0.09, 0.13)
# Particles that cover less than this fraction of their bounding box rarely overlap and share one layer.
SINGLE_PASS_MAX_COVERAGE = 0.12


class ParticleStyle(FrozenModel):
    radius: float = Field(gt=0)
    aspect: float = Field(ge=1)
    garnish_count: int = Field(gt=0)
    jitter: float = 0.015
    size_variation: float = 0.1
    curvature: float = 0.0
    depth: float = 0.8
    gloss: float | None = None
    hole_ratio: float = 0.0
    wrinkle_depth: float = 0.0
    is_multicolored: bool = False


@cache
def load_particle_styles() -> dict[PieceShape, ParticleStyle]:
    tables = tomllib.loads((DATA_DIRECTORY / "particles.toml").read_text(encoding="utf-8"))
    return TypeAdapter(dict[PieceShape, ParticleStyle]).validate_python(tables)


def is_particle(piece: Piece) -> bool:
    return piece.shape in load_particle_styles()


def create_particle_outlines(rng: Generator, centers: Array, style: ParticleStyle, radius: float) -> list[Array]:
    if not style.curvature:
        return create_dabs(rng, centers, radius, style.aspect, style.jitter, style.size_variation)
    outline = create_superellipse(exponent=2.6)[::8]
    outline[:, 1] += style.curvature * style.aspect * (outline[:, 0] ** 2 - 0.5)
    return distribute_outlines(rng, outline * (style.aspect, 1) * radius, centers, style.size_variation)


def draw_particles(
    canvas: Canvas, centers: Array, piece: Piece, scale: float = 1.0, sauce: ColorRamp | None = None
) -> None:
    """Draw one particle of piece at each pixel position of centers, optionally stained with sauce."""
    if len(centers) == 0:
        return
    style = load_particle_styles()[piece.shape]
    radius = style.radius * piece.scale * scale
    outlines = create_particle_outlines(canvas.rng, centers, style, radius)
    if style.depth == 0:
        draw_marks(canvas, outlines[::2], piece.color, tone=0.36)
        draw_marks(canvas, outlines[1::2], piece.color, tone=0.56)
        return
    coverage = len(centers) * pi * radius**2 * style.aspect / np.prod(np.ptp(centers, axis=0) + radius)
    if style.is_multicolored:
        passes = [(color_ramp, PASS_TONES[1]) for color_ramp in CANDY_COLORS]
    elif coverage < SINGLE_PASS_MAX_COVERAGE:
        passes = [(piece.color, PASS_TONES[1])]
    else:
        passes = [(piece.color, tone) for tone in PASS_TONES]
    for indices, (color_ramp, tone) in zip(partition_spaced_points(centers, len(passes)), passes, strict=False):
        layer = create_particle_layer(canvas, [outlines[index] for index in indices], style, radius)
        cast_shadow(layer, length=1 + radius * 0.22, strength=0.7)
        stained = color_ramp.mix_with(sauce, weight=0.2) if sauce else color_ramp
        draw_layer(layer, stained, tone=tone, ink=min(0.45, radius * 0.04), brush=0.025, gloss=style.gloss)


def create_particle_layer(canvas: Canvas, outlines: list[Array], style: ParticleStyle, radius: float) -> Layer:
    holes = [scale_outline(outline, style.hole_ratio) for outline in outlines] if style.hole_ratio else None
    layer = create_layer(canvas, outlines, bevel=radius * (0.9 - style.hole_ratio), depth=style.depth, holes=holes)
    if style.wrinkle_depth:
        layer.height += layer.sample_texture(5, stretch=3) * style.wrinkle_depth
    return layer
