"""A whole boiled lobster or crab, seen from above with its head towards negative v."""

import numpy as np

from kinspoon.covers.forms.plated.plating import draw_dip_bowl, draw_finishing_garnish
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_arc,
    create_stroke,
    create_superellipse,
    jitter_outline,
    rotate_points,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import BOILED_SHELL, IRON
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_shape
from kinspoon.covers.plan import CoverPlan

TAIL_SEGMENT_COUNT = 5
LEG_PROFILE = (1, 1.1, 0.7, 1, 0.6, 0.15)


def draw_crustacean(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_animal = draw_lobster if plan.variant == "lobster" else draw_crab
    draw_animal(canvas, frame.create_child(scale=1.05, angle=canvas.rng.uniform(0.2, 0.6)))
    if plan.colors.sauce:
        draw_dip_bowl(canvas, frame.create_child(u=0.14, v=0.84, scale=0.22), plan.colors.sauce)
    draw_finishing_garnish(canvas, frame, frame, plan)


def draw_shell_parts(canvas: Canvas, frame: Frame, outlines: list[Array], is_mirrored: bool = False) -> None:
    """Draw the unit outlines as red shell, on both sides of the body if is_mirrored."""
    mirrored = [outline * (-1, 1) for outline in outlines if is_mirrored]
    layer = create_layer(canvas, frame.map_outlines(outlines + mirrored), depth=0.75)
    layer.add_pores(scale=5, strength=-0.14)
    layer.tone += 0.16 * apply_smoothstep(layer.distance, 18, 0) - 0.06
    draw_layer(layer, BOILED_SHELL, shadow=8, ink=0.8)


def draw_lobster(canvas: Canvas, frame: Frame) -> None:
    legs = [
        create_stroke([(0.1, v), (0.38, v * 1.3 + 0.02), (0.56, v * 1.6 + 0.2)], half_width=0.028, profile=LEG_PROFILE)
        for v in np.linspace(-0.14, 0.12, 4)
    ]
    antenna = create_stroke([(0.03, -0.5), (0.1, -0.85), (0.3, -1.02)], half_width=0.011, profile=(1, 0.4))
    arm = create_stroke([(0.1, -0.2), (0.38, -0.28), (0.48, -0.44)], half_width=0.06, profile=(0.8, 1, 0.8, 1.2))
    fins = [rotate_points(create_arc() * (0.075, 0.15) + (0, 0.13), angle) + (0, 0.7) for angle in (0, -0.75)]
    draw_shell_parts(canvas, frame, [*legs, antenna, arm, *fins], is_mirrored=True)
    draw_shell_parts(
        canvas, frame, [rotate_points(get_outline("claw") * 0.33, angle=-1.75) + (0.46, -0.66)], is_mirrored=True
    )
    for index in reversed(range(TAIL_SEGMENT_COUNT)):
        draw_shell_parts(
            canvas, frame, [create_superellipse(exponent=3) * (0.19 - index * 0.014, 0.085) + (0, 0.2 + index * 0.12)]
        )
    draw_shell_parts(canvas, frame, [get_outline("almond") * (0.38, 0.4) - (0, 0.2)])


def draw_crab(canvas: Canvas, frame: Frame) -> None:
    leg = create_stroke([(0.3, 0), (0.72, -0.08), (0.98, 0.16)], half_width=0.058, profile=LEG_PROFILE)
    arm = create_stroke([(0.35, -0.1), (0.64, -0.3), (0.58, -0.52)], half_width=0.075, profile=UNIFORM_PROFILE)
    draw_shell_parts(
        canvas, frame, [arm, *(rotate_points(leg, angle) for angle in np.linspace(0.02, 0.98, 4))], is_mirrored=True
    )
    draw_shell_parts(
        canvas, frame, [rotate_points(get_outline("claw") * 0.3, angle=-2.55) + (0.4, -0.64)], is_mirrored=True
    )
    draw_shell_parts(
        canvas,
        frame,
        [jitter_outline(canvas.rng, get_outline("crab_shell") * 0.6, amplitude=0.006, harmonic_count=50) + (0, 0.04)],
    )
    draw_shape(canvas, frame.map_outlines([create_arc(0.026) + (u, -0.33) for u in (-0.1, 0.1)]), IRON, tone=-0.2)
