"""The visible filling of an open pie."""

from collections.abc import Sequence
from itertools import cycle
from math import pi, sqrt, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import draw_streusel
from kinspoon.covers.forms.baked.pie_shells import CRIMP_COUNT, FILLING_RADIUS, get_pastry_color
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    create_arc,
    create_blob,
    create_ring_points,
    create_stroke,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius, load_piece_metrics
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

PATTERN_RADIUS = 0.8
MAX_PATTERN_PIECE_RADIUS = 78


def draw_filling(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Layer:
    """Draw the filling of the pie whose crust has the unit radius of frame."""
    colors, is_savory = plan.colors, plan.variant in ("quiche", "frittata")
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.005, harmonic_count=20) * FILLING_RADIUS)
    if plan.variant == "empty_shell":
        return draw_docked_base(canvas, frame, outline, get_pastry_color(plan))
    layer = create_layer(canvas, outline, bevel=22, depth=0.35)
    radius, _ = layer.compute_polar_coordinates(frame)
    layer.tone += 0.08 - 0.2 * apply_smoothstep(radius, 0.55, FILLING_RADIUS)
    layer.line_tone += 0.025 * layer.sample_concentric_texture(frame, scale=22, name="brush")
    draw_layer(layer, colors.base, ink=0.3, brush=0.015)
    if is_savory:
        draw_wash(
            layer,
            GOLDEN_BROWNING,
            apply_smoothstep(radius + 0.22 * layer.sample_texture(40, "fractal"), 0.5, 1.1) * 0.85,
            tone=0.45,
        )
        if colors.cheese:
            draw_melted_cheese(canvas, outline, colors.cheese, coverage=0.45)
        scatter_pieces(
            canvas,
            scale_outline(outline, 0.82),
            plan.pieces,
            coverage=0.5,
            scale=0.95,
            y_scale=frame.y_scale,
        )
        toasted = apply_smoothstep(layer.sample_texture(70, "fractal"), -0.6, 1.2)
        layer.multiply_color(GOLDEN_BROWNING.get_color(0.6), layer.mask * toasted * 0.6)
    elif plan.variant in ("nuts", "fruit", "galette", "tartlets"):
        arrange_pieces_in_rings(canvas, frame.create_child(scale=PATTERN_RADIUS), plan)
    else:
        embed_pieces(layer, plan.pieces, coverage=0.1)
    if colors.crumb:
        draw_streusel(canvas, frame.map_points(create_blob(canvas.rng, jitter=0.08) * 0.5), colors.crumb)
    return layer


def draw_pastry_leaves(canvas: Canvas, frames: Sequence[Frame], pastry: ColorRamp) -> None:
    """Draw a leaf cut from the pastry's trimmings along u of each of frames."""
    blade = create_stroke([(-1, 0), (0, -0.06), (1, 0)], half_width=0.52, profile=(0.1, 0.75, 1, 0.9, 0.55, 0.03))
    veins = [create_stroke([(u, 0), (u + 0.34, v)], half_width=0.035) for u in (-0.6, -0.2, 0.2) for v in (-0.32, 0.28)]
    veins.append(create_stroke([(-0.9, 0), (0.8, 0)], half_width=0.04))
    for frame in frames:
        leaf = create_layer(canvas, sweep_outline(frame.map_points(blade), dx=0, dy=6), bevel=10, depth=0.7)
        leaf.add_grooves(frame.map_outlines(veins), sigma=1.5, depth=3, tone=-0.26)
        leaf.tone -= 0.2 * apply_smoothstep(leaf.distance, 12, 2)
        draw_layer(leaf, pastry, tone=0.26, shadow=5, ink=0.7)


def draw_docked_base(canvas: Canvas, frame: Frame, outline: Array, pastry: ColorRamp) -> Layer:
    """Draw the inside of an empty shell: a fluted wall, a pricked floor and the shadow of the rim."""
    wall = create_layer(canvas, outline, bevel=frame.size * 0.3, depth=-0.5)
    wall.height += np.cos(wall.compute_polar_coordinates(frame)[1] * CRIMP_COUNT) * 4
    draw_layer(wall, pastry, tone=0.06, gloss=0)
    base = frame.shift_origin(0, compute_visible_thickness(frame, frame.size * 0.24)).create_child(scale=0.66)
    floor = create_layer(canvas, base.map_points(create_blob(canvas.rng, jitter=0.008)), bevel=14, depth=-0.5)
    holes = [
        create_arc(0.018, count=8) + spoke * radius
        for spoke in create_ring_points(count=10)
        for radius in (0.34, 0.47, 0.6, 0.73)
    ]
    floor.add_grooves(base.map_outlines(holes), sigma=4, depth=12, tone=-0.55)
    floor.height += floor.sample_texture(60) * 3
    floor.add_browning(strength=0.1, scale=70)
    with canvas.clip_painting(outline):
        draw_layer(floor, pastry.mix_with(IVORY, weight=0.4 * pastry.luminance), tone=0.2, ink=0.35, gloss=0)
    lit = wall.rasterize_mask(outline + np.array((0.15, 0.19)) * frame.size, sigma=7)
    draw_occlusion(wall, (1 - lit) * 0.5)
    return wall


def arrange_pieces_in_rings(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Cover the unit disc of frame with concentric rings of the plan's large pieces, and scatter its particles."""
    large = [piece for piece in plan.pieces if not is_particle(piece)]
    outer_radius = frame.size
    for piece in cycle(large):
        size = float(np.clip(get_piece_radius(piece) * 1.25, 26, MAX_PATTERN_PIECE_RADIUS)) * min(
            1, sqrt(frame.size / 330)
        )
        if outer_radius < size * 0.5:
            break
        radius = max(outer_radius - size * 0.85, 0)
        half_width = size * load_piece_metrics()[piece.shape].fill
        # The long axis of these shapes is v, and it must point at the center.
        turn = pi / 2 if piece.shape in (PieceShape.WALNUT, PieceShape.ALMOND, PieceShape.STRAWBERRY_HALF) else 0.5
        for angle in np.linspace(0, tau, max(1, round(pi * radius / half_width * 1.1)), endpoint=False):
            spoke = frame.create_child(angle=angle).create_child(
                u=radius / frame.size, scale=size / frame.size, angle=turn
            )
            draw_piece(canvas, spoke, piece, sauce=plan.colors.base if piece.shape is PieceShape.WEDGE else None)
        outer_radius -= size * 1.65
    particles = [piece for piece in plan.pieces if is_particle(piece)]
    scatter_pieces(canvas, frame.map_points(create_arc()), particles, coverage=0.1 if large else 1, scale=1.2)
