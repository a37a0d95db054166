"""Painted borders of plates and bowls."""

from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.geometry import Frame, create_arc, create_ribbon, create_stroke, rotate_points
from kinspoon.covers.painting.layer import Layer
from kinspoon.covers.painting.shading import draw_marks

# A motif is a list of (knots, half_width) strokes; u points outwards and v along the rim.
MOTIFS: dict[str, list[tuple[list[tuple[float, float]], float]]] = {
    "leaves": [
        ([(0, -1), (0.1, 0), (0, 1)], 0.07),
        ([(0, -0.7), (0.5, -0.2), (0.8, 0.6)], 0.26),
        ([(0, -0.1), (-0.5, 0.4), (-0.8, 1.2)], 0.26),
    ],
    "scallops": [
        ([(0.9, -1), (-0.1, -0.65), (-0.45, 0), (-0.1, 0.65), (0.9, 1)], 0.16),
        ([(0.75, 0), (0.05, 0)], 0.26),
    ],
    "dashes": [([(0.9, -0.5), (-0.7, -0.5)], 0.2), ([(0.9, 0.5), (-0.1, 0.5)], 0.2)],
    "stars": [([(-0.6, 0), (0.7, 0)], 0.18), ([(0, -0.6), (0, 0.7)], 0.18)],
    "band": [([(0.3, -2), (0.4, 0), (0.3, 2.4)], 0.34)],
}


def draw_rim_pattern(
    layer: Layer, frame: Frame, aspect: float, color_ramp: ColorRamp, radius: float, half_width: float
) -> None:
    """Repeat a random motif on layer in the band of the unit half_width centered on the unit radius."""
    rng = layer.canvas.rng
    motif = [create_stroke(knots, width) for knots, width in MOTIFS[rng.choice(list(MOTIFS))]]
    marks = [create_ribbon(create_arc(radius + half_width * 1.25), half_width=0.006, profile=rng.uniform(0.5, 1.4, 20))]
    for angle in np.linspace(0, tau, int(pi * radius / half_width), endpoint=False):
        marks += [rotate_points(stroke * half_width * rng.uniform(0.9, 1.1) + (radius, 0), angle) for stroke in motif]
    outlines = [frame.map_points(mark * (aspect, 1)) for mark in marks]
    draw_marks(layer.canvas, outlines, color_ramp, opacity=0.85, clip=layer)
