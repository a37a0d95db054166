"""Roasted, grilled or boiled vegetables on a tray or a platter."""

from collections.abc import Sequence
from itertools import product
from math import pi, tau

import numpy as np

from kinspoon.covers.forms.assembled.accompaniments import draw_citrus_side
from kinspoon.covers.forms.assembled.fillings import find_body_piece, roast_piece
from kinspoon.covers.forms.assembled.layouts import create_overhead_layouts
from kinspoon.covers.forms.bowls.bite_sizes import cut_to_bite_size
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_blob,
    create_ring_points,
    create_stroke,
    create_superellipse,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_drizzle, draw_sear
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan, Piece

SPEAR_COUNT = 12
ROOT_COUNT = 7
ROOT_PROFILE = (0.8, 1, 0.95, 0.85, 0.75, 0.62, 0.45, 0.15)
# Unit position and angle of each slab.
SLAB_POSES = ((-0.48, -0.46, -0.5), (0.36, -0.52, -0.3), (-0.5, 0.16, -0.5), (0.44, 0.08, -0.4), (0, 0.6, -0.3))
GRILL_MARK_SPACING = 52


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return create_overhead_layouts(draw_cooked_vegetables)


def draw_chunks(canvas: Canvas, frame: Frame, pieces: Sequence[Piece]) -> None:
    roasted = [roast_piece(piece) for piece in cut_to_bite_size(pieces)]
    for radius, coverage in ((0.86, 1.25), (0.6, 0.7)):
        scatter_pieces(
            canvas, frame.map_points(create_superellipse(2.5) * radius), roasted, coverage=coverage, scale=1.5
        )


def draw_roots(canvas: Canvas, frame: Frame, vegetable: Piece) -> None:
    rng = canvas.rng
    for index, v in enumerate(np.linspace(-0.66, 0.66, ROOT_COUNT)):
        half_length = (0.95 - 0.5 * v * v) * (-1) ** index
        knots = rng.normal([(-half_length, v), (0, v), (half_length, v)], 0.025)
        root = create_layer(canvas, frame.map_points(create_stroke(knots, 0.14, ROOT_PROFILE)), merge_radius=6)
        root.line_tone -= 0.14 * apply_smoothstep(
            root.sample_texture(7, angle=frame.angle + pi / 2, stretch=6), 0.9, 1.4
        )
        draw_layer(root, vegetable.color, tone=0.06, shadow=11, gloss=0.8)
        draw_sear(root, strength=0.45)


def draw_spears(canvas: Canvas, frame: Frame, vegetable: Piece) -> None:
    rng, frame = canvas.rng, frame.create_child(angle=-0.5)
    if vegetable.shape not in (PieceShape.SPEAR, PieceShape.POD):
        draw_roots(canvas, frame, vegetable)
        return
    columns, scale = ((0.0,), 0.88) if vegetable.shape is PieceShape.SPEAR else ((-0.36, 0.36), 0.52)
    for count, spread in ((SPEAR_COUNT, 0.66), (SPEAR_COUNT // 2, 0.45)):
        for v, u in product(np.linspace(-spread, spread, count), columns):
            draw_piece(canvas, frame.create_child(rng.normal(u, 0.05), v, scale, rng.normal(0, 0.1)), vegetable)


def draw_slabs(canvas: Canvas, frame: Frame, vegetable: Piece) -> None:
    for u, v, angle in SLAB_POSES:
        slab = frame.create_child(u, v, scale=0.52, angle=angle)
        outline = slab.map_points(create_blob(canvas.rng, jitter=0.03) * (1, 0.56))
        draw_side_wall(canvas, outline, 18, vegetable.skin_color or vegetable.color, tone=0)
        face = draw_shape(canvas, scale_outline(outline, 0.93), vegetable.color, bevel=8, tone=0.08, ink=0.2, gloss=0.6)
        draw_sear(face, strength=0.35)
        phase = face.compute_coordinates(slab.create_child(angle=0.6))[0] * slab.size * tau / GRILL_MARK_SPACING
        marks = apply_smoothstep(np.sin(phase) + 0.2 * face.sample_texture(12), 0.5, 0.9)
        draw_wash(face, DEEP_BROWNING, marks * 0.8, tone=0.2)


def draw_cobs(canvas: Canvas, frame: Frame, vegetable: Piece) -> None:
    for v in (-0.52, 0, 0.52):
        cob = frame.create_child(angle=-0.4).create_child(canvas.rng.normal(0, 0.04), v, scale=0.24)
        layer = create_layer(canvas, cob.map_points(create_superellipse(3.2, aspect=3.5)), depth=0.8)
        u, across = layer.compute_coordinates(cob)
        kernels = np.sqrt(np.abs(np.sin(u * 10) * np.sin(np.arcsin(across.clip(-1, 1)) * 8)))
        layer.height += kernels * 4
        layer.line_tone += (kernels - 0.7) * 0.25
        draw_layer(layer, vegetable.color, tone=0.08, shadow=14, gloss=0.7)
        draw_wash(layer, DEEP_BROWNING, apply_smoothstep(layer.sample_texture(50), 0.5, 1.3) * kernels, tone=0.25)


def draw_whole_head(canvas: Canvas, frame: Frame, vegetable: Piece) -> None:
    color = vegetable.color.replace_finish(gloss=0.3, bump_slope=0.4, bump_scale=13)
    draw_shape(canvas, frame.map_points(create_arc(0.8)), color, tone=-0.25, shadow=26)
    for count, radius in ((13, 0.68), (8, 0.42), (3, 0.15)):
        for u, v in create_ring_points(count, radius, start=canvas.rng.random()):
            outline = create_blob(canvas.rng, jitter=0.06, harmonic_count=12, falloff=0.2) * 0.22 + (u, v)
            lobe = draw_shape(canvas, frame.map_points(outline), color, tone=0.06 - 0.14 * (u + v), shadow=7, ink=0.35)
            draw_sear(lobe, strength=0.9 - radius * 0.7)


WHOLE_VEGETABLE_FUNCTIONS = {
    "spears": draw_spears,
    "slabs": draw_slabs,
    "cobs": draw_cobs,
    "whole_head": draw_whole_head,
}


def draw_cooked_vegetables(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = find_body_piece(plan) or plan.create_body_piece(
        PieceShape.FLORET if plan.variant == "florets" else PieceShape.CHUNK
    )
    others = [piece for piece in plan.pieces if piece is not main]
    if draw_vegetable := WHOLE_VEGETABLE_FUNCTIONS.get(plan.variant):
        draw_vegetable(canvas, frame, main)
        scatter_pieces(canvas, frame.map_points(create_arc(0.6)), cut_to_bite_size(others), coverage=0.18)
    else:
        draw_chunks(canvas, frame, [main, *others])
    if plan.colors.sauce:
        draw_drizzle(canvas, frame.create_child(scale=0.6, angle=-0.4), plan.colors.sauce, line_count=6, half_width=8)
    draw_garnish(canvas, frame.create_child(scale=0.7), plan.garnish, GARNISH_SCALE)
    draw_citrus_side(canvas, frame.create_child(0.7, 0.68), plan)
