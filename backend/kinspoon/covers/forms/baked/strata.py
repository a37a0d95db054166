"""Cakes, bars and pies as a stack of strata, which determines both their cut faces and their top surface."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import (
    apply_browning,
    compute_coat_tone,
    compute_crack_field,
    draw_frosting,
    draw_glaze,
    draw_streusel,
    enrich_brown,
    warm_highlights,
)
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, shift_field
from kinspoon.covers.painting.geometry import (
    UNIT_SQUARE,
    Array,
    Frame,
    create_periodic_noise,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge, shade_faces, sweep_outline
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import Piece

# A crust darker than this luminance is rich in molasses or cocoa, and shines.
STICKY_CRUST_MAX_LUMINANCE = 0.42
CUT_STREUSEL_RADIUS = 9


class Texture(Enum):
    CRUMB = auto()
    # Dense, with a cracked top.
    BROWNIE = auto()
    # Fudge and chilled fillings.
    SMOOTH = auto()
    # Smooth, and browned towards the rim.
    BAKED_CUSTARD = auto()
    CREAM = auto()
    # Jam, fruit filling and poured chocolate.
    GLOSSY = auto()
    # Streusel.
    GRANULAR = auto()


@dataclass(frozen=True)
class Stratum:
    color: ColorRamp
    texture: Texture
    # Relative to the other strata of the stack.
    thickness: float = 1.0
    pieces: tuple[Piece, ...] = ()


def create_strata(
    color: ColorRamp | None, texture: Texture, thickness: float, pieces: tuple[Piece, ...] = ()
) -> list[Stratum]:
    """Return one stratum, or none if the plan lacks its color."""
    return [Stratum(color, texture, thickness, pieces)] if color else []


def draw_cut_face(canvas: Canvas, edge: Array, height: float, strata: Sequence[Stratum]) -> None:
    """Draw strata, listed from the top, over height pixels below edge, whose points run from left to right."""
    rng = canvas.rng
    levels = np.cumsum([0, *(stratum.thickness for stratum in strata)])
    boundaries = [
        edge
        + np.outer(
            level / levels[-1] * height + create_periodic_noise(rng, len(edge), harmonic_count=10, falloff=0.6) * 1.8,
            (0, 1),
        )
        for level in levels
    ]
    for stratum, (upper, lower) in reversed(list(zip(strata, pairwise(boundaries), strict=True))):
        outline = jitter_outline(rng, np.vstack([upper - (0, 4), lower[::-1]]), amplitude=1.1, harmonic_count=60)
        layer = create_layer(canvas, outline, bevel=7, depth=0.6)
        draw_section(shade_faces(layer, edge, strength=0.06), outline, stratum)
    face = shade_faces(create_layer(canvas, np.vstack([edge, boundaries[-1][::-1]]), bevel=0), edge, strength=0.11)
    contact_shade = apply_smoothstep(compute_drop(face, edge), height - 34, height + 6)
    draw_occlusion(face, 0.12 - face.tone + 0.3 * contact_shade)


def draw_section(layer: Layer, outline: Array, stratum: Stratum) -> None:
    match stratum.texture:
        case Texture.CRUMB | Texture.BROWNIE:
            layer.add_pores(scale=7, strength=0.22)
            rim = apply_smoothstep(layer.distance, 26, 0)
            # A cake browns at its edges, whereas a brownie is darkest in its moist center.
            layer.tone -= 0.16 * (1 - rim) if stratum.texture is Texture.BROWNIE else 0.1 * rim
            draw_layer(
                layer,
                warm_highlights(enrich_brown(stratum.color)).replace_finish(
                    gloss=0.25 if stratum.texture is Texture.BROWNIE else 0, bump_slope=0.26, bump_scale=8
                ),
                tone=0.06 + compute_coat_tone(stratum.color) / 2,
                ink=0.3,
                angle=0,
            )
        case Texture.SMOOTH | Texture.BAKED_CUSTARD:
            draw_layer(layer, stratum.color.replace_finish(gloss=0), tone=0.02, ink=0.25, brush=0.022, angle=1.3)
        case Texture.CREAM:
            draw_layer(layer, stratum.color.replace_finish(gloss=0), tone=0.08, shadow=2, ink=0.2, angle=0)
        case Texture.GLOSSY:
            draw_layer(
                layer,
                stratum.color.replace_finish(gloss=0.7, bump_slope=0.14, bump_scale=16),
                shadow=2,
                ink=0.25,
                angle=0,
            )
        case Texture.GRANULAR:
            draw_layer(layer, stratum.color, tone=-0.12, ink=0.2)
            with layer.canvas.clip_painting(outline):
                draw_streusel(
                    layer.canvas,
                    outline,
                    apply_browning(stratum.color, weight=0.7).shift_tone(-0.08),
                    CUT_STREUSEL_RADIUS,
                )
    embed_pieces(layer, stratum.pieces, coverage=0.3 if stratum.texture is Texture.GLOSSY else 0.09, scale=0.85)


def draw_top_surface(canvas: Canvas, outline: Array, frame: Frame, stratum: Stratum) -> Layer:
    """Fill the pixel outline, which lies in the plane of frame, with the upper surface of stratum."""
    outline = jitter_outline(canvas.rng, outline, amplitude=1.5, harmonic_count=40)
    if stratum.texture is Texture.CREAM:
        return draw_frosting(canvas, outline, frame, stratum.color)
    if stratum.texture is Texture.GLOSSY:
        layer = draw_glaze(canvas, outline, stratum.color)
        with canvas.clip_painting(sweep_outline(outline, dx=0, dy=-16)):
            scatter_pieces(canvas, scale_outline(outline, 0.86), stratum.pieces, coverage=1, y_scale=frame.y_scale)
        return layer
    layer = create_layer(canvas, outline, bevel=9, depth=0.7)
    match stratum.texture:
        case Texture.BROWNIE:
            draw_cracked_top(layer, frame, stratum.color)
        case Texture.SMOOTH | Texture.BAKED_CUSTARD:
            draw_smooth_top(layer, frame, stratum)
        case Texture.CRUMB:
            draw_browned_top(layer, stratum.color)
        case Texture.GRANULAR:
            draw_browned_top(layer, stratum.color)
            draw_streusel(canvas, scale_outline(outline, 0.96), stratum.color, radius=12)
    embed_pieces(layer, stratum.pieces, coverage=0.06, scale=0.85)
    return layer


def draw_cracked_top(layer: Layer, frame: Frame, batter: ColorRamp) -> None:
    cracks = compute_crack_field(layer, frame, cell_count=20, width=0.03)
    layer.line_tone += 0.16 * shift_field(cracks, dx=0, dy=3) * (1 - cracks) - 0.5 * cracks
    layer.tone += 0.12 * apply_smoothstep(layer.sample_texture(46, "fractal", stretch=2), 0, 1)
    crust = batter.shift_tone(0.32 * (1 - batter.luminance)).mix_with(GOLDEN_BROWNING, weight=0.12)
    draw_layer(layer, crust.replace_finish(gloss=0.3), tone=0.04, ink=0.35, brush=0.028, angle=0)


def draw_smooth_top(layer: Layer, frame: Frame, stratum: Stratum) -> None:
    draw_layer(layer, stratum.color.replace_finish(gloss=0.3), tone=0.12, ink=0.35, brush=0.028, angle=0)
    if stratum.texture is Texture.BAKED_CUSTARD:
        radius, _ = layer.compute_polar_coordinates(frame)
        browning = apply_smoothstep(radius + 0.1 * layer.sample_texture(50, "fractal"), 0.2, 1.1)
        draw_wash(layer, apply_browning(stratum.color, weight=1), opacity=browning * 0.75)


def draw_browned_top(layer: Layer, batter: ColorRamp) -> None:
    crust = apply_browning(enrich_brown(batter), weight=0.8).replace_finish(gloss=0.3, bump_slope=0.16, bump_scale=16)
    layer.add_pores(scale=4)
    layer.tone -= 0.16 * apply_smoothstep(layer.distance, 36, 0)
    layer.add_browning(strength=0.1, scale=60)
    layer.height += layer.sample_texture(44, stretch=2) * 2.5
    draw_layer(layer, crust, tone=0.1 - compute_coat_tone(crust), ink=0.35, brush=0.028, angle=0)
    if crust.luminance < STICKY_CRUST_MAX_LUMINANCE:
        draw_edge_highlights(layer, inset=14, opacity=0.5)


def draw_block(canvas: Canvas, base: Frame, height: float, strata: Sequence[Stratum]) -> tuple[Layer, Frame]:
    """Draw a cut portion of height pixels on the unit square of base; return its top's layer and frame."""
    top = base.shift_origin(0, -height)
    corners = top.map_points(UNIT_SQUARE + canvas.rng.normal(0, 0.02, (4, 2)))
    cast_shadow(create_layer(canvas, corners + (0, height), bevel=0), length=14)
    draw_cut_face(canvas, compute_front_edge(corners), height, strata)
    return draw_top_surface(canvas, corners, top, strata[0]), top
