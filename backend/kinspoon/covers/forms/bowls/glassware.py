"""Transparent containers. Draw the back, then the contents, then the front."""

from collections.abc import Sequence
from math import cos, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.containers import GLASS_THICKNESS, Container
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Frame,
    compute_hull,
    create_arc,
    create_dabs,
    create_ribbon,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import GLASS, PORCELAIN
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import Piece

# Angle around the container, half-width in units of its radius, and opacity of each vertical reflection.
REFLECTIONS = ((2.4, 0.07, 0.55), (2.1, 0.022, 0.45), (0.55, 0.03, 0.32))


def draw_container_shadow(canvas: Canvas, container: Container) -> None:
    foot = container.create_section(0).map_points(create_arc())
    cast_shadow(create_layer(canvas, compute_hull(foot, foot + (70, -6)), bevel=0), length=16, strength=0.7)


def draw_glass_back(canvas: Canvas, container: Container) -> None:
    draw_container_shadow(canvas, container)
    glass = create_layer(canvas, container.create_body(), bevel=12)
    draw_layer(glass, GLASS, tone=0.08, ink=0.8, opacity=0.4 + 0.5 * apply_smoothstep(glass.distance, 16, 2))


def draw_contents(
    canvas: Canvas, container: Container, color_ramp: ColorRamp, levels: tuple[float, float] | None = None
) -> Layer:
    """Draw what shows through the glass between levels, which default to the floor and the fill level."""
    start, end = levels or (container.shape.floor_level, container.shape.fill_level)
    layer = create_layer(canvas, container.create_body(start, end, GLASS_THICKNESS), depth=0.45)
    layer.tone += (
        0.025 * layer.sample_texture(50, "fractal", -0.2, 3) - 0.07 * layer.compute_coordinates(container.base)[0]
    )
    draw_layer(layer, color_ramp, tone=0.02, ink=0.25, brush=0.02, angle=1.5, gloss=0)
    return layer


def draw_contents_surface(canvas: Canvas, surface: Frame, color_ramp: ColorRamp, is_swirled: bool = False) -> Layer:
    layer = create_layer(canvas, surface.map_points(create_arc()), bevel=10, depth=0.4)
    if is_swirled:
        spiral = create_ribbon(create_arc(np.linspace(0.05, 0.8, 120), 0, tau * 2.3), half_width=0.06)
        layer.add_grooves(surface.map_points(spiral), sigma=4, depth=8, tone=-0.08)
    draw_layer(layer, color_ramp, tone=0.14, ink=0.15, brush=0.02, angle=0, gloss=0.4)
    return layer


def draw_suspended_pieces(
    canvas: Canvas, container: Container, pieces: Sequence[Piece], coverage: float, scale: float = 1.0
) -> None:
    """Scatter pieces through the contents, cut off at the glass."""
    interior = container.create_interior()
    with canvas.clip_painting(interior):
        scatter_pieces(canvas, scale_outline(compute_hull(*interior), 0.85), pieces, coverage=coverage, scale=scale)


def draw_reflections(canvas: Canvas, container: Container, strength: float = 1.0) -> None:
    levels = np.linspace(0.94, container.shape.floor_level + 0.05, 24)
    for angle, half_width, opacity in REFLECTIONS:
        path = np.array([container.create_section(level).map_points((cos(angle), sin(angle))) for level in levels])
        streak = create_ribbon(path, half_width * min(container.base.size, 220), profile=(0.6, 1, 0.9, 0.6, 0.1))
        draw_marks(canvas, streak, PORCELAIN, tone=1, opacity=opacity * strength, dryness=0.2, angle=1.5)


def draw_glass_front(canvas: Canvas, container: Container) -> None:
    rim = create_ribbon(container.create_section(1, inset=2).map_points(create_arc()), 5, UNIFORM_PROFILE)
    draw_shape(canvas, rim, GLASS, tone=0.25, ink=0.5)
    draw_reflections(canvas, container)
    foot = container.create_section(0.015, inset=8).map_points(create_arc(1, 0.5, 2.7))
    draw_marks(canvas, create_ribbon(foot, half_width=4), PORCELAIN, tone=1)


def draw_bubbles(contents: Layer, color_ramp: ColorRamp, tone: float, radius: float) -> None:
    rng = contents.canvas.rng
    centers = rng.random((220, 2)) * contents.mask.shape[::-1] + (contents.left, contents.top)
    bubbles = create_dabs(rng, centers, radius, aspect=1.1, jitter=0.05)
    draw_marks(contents.canvas, bubbles, color_ramp, tone=tone, opacity=0.55, clip=contents)
