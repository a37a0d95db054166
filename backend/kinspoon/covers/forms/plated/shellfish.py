"""Shrimp, mussels, clams, scallops or oysters by the dozen, or one whole lobster or crab."""

from math import tau

import numpy as np

from kinspoon.covers.forms.plated.crustaceans import draw_crustacean
from kinspoon.covers.forms.plated.meats import get_seared_color
from kinspoon.covers.forms.plated.plating import (
    draw_finishing_garnish,
    draw_pan_sauce,
    list_pan_layouts,
    list_plate_layouts,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, jitter_outline, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BARK, PORCELAIN, STEEL
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sample_disc, sample_region
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.painting.toppings import draw_granules
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan

PIECE_SHAPES = {
    "shrimp": PieceShape.SHRIMP,
    "mussels": PieceShape.MUSSEL,
    "clams": PieceShape.CLAM,
    "scallops": PieceShape.SCALLOP,
}
# (count, unit radius) of each ring of pieces from the outside, and the unit half-length of a piece.
ARRANGEMENTS = {
    PieceShape.SHRIMP: (((10, 0.7), (5, 0.3)), 0.27),
    PieceShape.MUSSEL: (((12, 0.72), (7, 0.4), (2, 0.12)), 0.27),
    PieceShape.CLAM: (((11, 0.74), (6, 0.38), (1, 0.0)), 0.22),
    PieceShape.SCALLOP: (((7, 0.62), (1, 0.0)), 0.26),
}
OYSTER_COUNT = 7


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant in ("lobster", "crab"):
        return list_plate_layouts(draw_crustacean)
    if plan.variant == "oysters":
        return list_plate_layouts(draw_oysters)
    return [*list_pan_layouts(draw_shellfish_rings), Layout(draw_shellfish_rings, Vessel.BOWL, radius=450)]


def draw_shellfish_rings(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, shape = canvas.rng, PIECE_SHAPES[plan.variant]
    main = next((piece for piece in plan.pieces if piece.shape is shape), plan.create_body_piece(shape))
    juices = plan.colors.sauce or get_seared_color(plan.colors.base)
    draw_pan_sauce(
        canvas, frame, juices, [piece for piece in plan.pieces if piece.shape not in (shape, PieceShape.MUSSEL)]
    )
    rings, scale = ARRANGEMENTS[shape]
    for count, radius in rings:
        for angle in np.linspace(0, tau, count, endpoint=False) + rng.uniform(0, 1):
            draw_piece(
                canvas,
                frame.create_child(angle=angle).create_child(
                    rng.normal(radius, 0.02), scale=scale, angle=rng.normal(0.5, 0.35)
                ),
                main,
            )
    if plan.colors.crumb:
        draw_granules(
            canvas, frame.map_points(sample_disc(rng, count=160) * 0.85), radius=6, color_ramp=plan.colors.crumb
        )
    draw_finishing_garnish(canvas, frame, frame.create_child(scale=1.2), plan)


def draw_oysters(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for angle in np.linspace(0, tau, OYSTER_COUNT, endpoint=False) + canvas.rng.uniform(0, 1):
        oyster = frame.create_child(angle=angle).create_child(u=0.6, scale=0.44)
        outline = oyster.map_points(jitter_outline(canvas.rng, get_outline("mussel") * (1, 1.2), amplitude=0.03))
        shell = create_layer(canvas, outline, bevel=16)
        shell.line_tone += 0.12 * np.sin(shell.distance * 0.8 + shell.sample_texture(20) * 2)
        draw_layer(shell, STEEL.mix_with(BARK, weight=0.35), tone=-0.06, shadow=13, gloss=0)
        draw_shape(canvas, scale_outline(outline, 0.82), PORCELAIN, bevel=20, depth=-0.6, ink=0.4)
        meat = create_layer(canvas, scale_outline(outline, 0.62), depth=0.6)
        meat.tone -= 0.4 * apply_smoothstep(meat.distance + 3 * meat.sample_texture(9), 14, 2)
        draw_layer(meat, plan.colors.base, shadow=3, gloss=1.2)
        if plan.colors.crumb:
            draw_granules(
                canvas,
                sample_region(canvas.rng, scale_outline(outline, 0.55), count=50),
                radius=7,
                color_ramp=plan.colors.crumb,
            )
    draw_finishing_garnish(canvas, frame.create_child(scale=1.1), frame, plan)
