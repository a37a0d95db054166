"""Extrusion and stacking for the oblique view, in which height is a pixel offset up the canvas."""

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_arc, create_stroke, resample_path
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer

DRIP_PROFILE = (2.0, 1.2, 0.85, 1.0, 0.7, 0.85, 0.9)
SWEEP_STEP = 4


def compute_front_edge(outline: Array, count: int = 140) -> Array:
    """Return count points, from left to right, of the viewer-facing boundary of outline's convex hull."""
    hull = compute_hull(outline)
    # A slight bias towards larger y selects the lower end of a vertical side.
    hull = np.roll(hull, -np.argmax(hull @ (1, 1e-4)), axis=0)
    return resample_path(hull[: np.argmin(hull @ (1, -1e-4)) + 1][::-1], count)


def extrude_edge(edge: Array, start: float, end: float) -> Array:
    """Return the outline that edge sweeps between the downward pixel offsets start and end."""
    return np.vstack([edge + (0, start), edge[::-1] + (0, end)])


def sweep_outline(outline: Array, dx: float, dy: float) -> list[Array]:
    """Return copies of outline, which may be concave, whose union is its sweep by dx and dy pixels."""
    step_count = int(max(abs(dx), abs(dy)) / SWEEP_STEP) + 2
    return [outline + (dx * fraction, dy * fraction) for fraction in np.linspace(0, 1, step_count)]


def shade_faces(layer: Layer, edge: Array, strength: float = 0.08) -> Layer:
    """Add up to strength to the tone of left-facing columns below edge and subtract it from right-facing ones."""
    slope = np.gradient(edge[:, 1]) / (np.abs(np.gradient(edge[:, 0])) + 1e-6)
    x, _ = layer.compute_pixel_coordinates()
    layer.tone += np.interp(x, edge[:, 0], np.tanh(slope * 3) * strength).astype(np.float32)
    return layer


def compute_drop(layer: Layer, edge: Array) -> Array:
    """Return each pixel's distance below edge, whose points run from left to right."""
    x, y = layer.compute_pixel_coordinates()
    return y - np.asarray(np.interp(x, edge[:, 0], edge[:, 1]), np.float32)


def draw_side_wall(
    canvas: Canvas, top_outline: Array, height: float, color_ramp: ColorRamp, *, tone: float = -0.1, shadow: float = 12
) -> Layer:
    """Draw the solid that extends height pixels below top_outline; the caller then draws its top face."""
    wall = create_layer(canvas, sweep_outline(top_outline, dx=0, dy=height), bevel=min(height / 2, 12), depth=0.7)
    shade_faces(wall, compute_front_edge(top_outline))
    draw_layer(wall, color_ramp, tone=tone, shadow=shadow, angle=0, brush=0.025)
    return wall


def create_stack_frames(rng: Generator, base: Frame, count: int, thickness: float, jitter: float = 0.04) -> list[Frame]:
    """Return the top face of each of count items of thickness pixels stacked on base, lowest first."""
    return [base.shift_origin(rng.normal(0, jitter) * base.size, -thickness * (index + 1)) for index in range(count)]


def create_drip(rng: Generator, origin: Array, length: float, half_width: float, jitter: float = 1.0) -> list[Array]:
    """Return the outlines of a run of liquid that ends in a bead length pixels below origin."""
    knots = origin + np.column_stack([rng.normal(0, jitter, 6), np.linspace(-half_width, length, 6)])
    return [create_stroke(knots, half_width, DRIP_PROFILE), create_arc(half_width, count=24) + knots[-1]]
