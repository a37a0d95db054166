"""A round pie with a pastry top and a crimped rim."""

from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import draw_decorations
from kinspoon.covers.forms.baked.pie_shells import (
    CRUST_OVERHANG,
    FILLING_RADIUS,
    draw_chunky_filling,
    draw_crimped_rim,
    get_pastry_color,
)
from kinspoon.covers.forms.baked.round_cakes import CUT_SECTOR, create_remainder, draw_radial_face
from kinspoon.covers.forms.baked.strata import Stratum, Texture
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import (
    Frame,
    create_arc,
    create_ring_points,
    create_stroke,
    distribute_outlines,
    rotate_points,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan, Piece

LATTICE_STRIP_COUNT = 6
VENT_COUNT = 6
# (count, unit radius) of each ring of pastry cutouts.
CUTOUT_RINGS = ((10, 0.66), (5, 0.33), (1, 0))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    overhead = Layout(draw_covered_pie, Vessel.ROUND_DISH, radius=415, center_y=432)
    cut = Layout(draw_cut_covered_pie, Vessel.ROUND_DISH, radius=470, y_scale=0.68, center_y=430)
    if plan.variant == "pot_pie":
        return [cut, replace(cut, vessel=Vessel.SKILLET, y_scale=0.8)]
    return [overhead, cut]


def list_cooked_pieces(plan: CoverPlan) -> tuple[Piece, ...]:
    """Return the plan's pieces, with wedges of fruit peeled and baked golden."""
    return tuple(
        piece.model_copy(
            update={"color": piece.color.mix_with(GOLDEN_BROWNING.shift_tone(0.1), weight=0.7), "skin_color": None}
        )
        if piece.shape is PieceShape.WEDGE
        else piece
        for piece in plan.pieces
    )


def draw_cut_covered_pie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    filling, pieces = plan.colors.filling or plan.colors.base, list_cooked_pieces(plan)
    crust = Stratum(get_pastry_color(plan), Texture.CRUMB, thickness=0.22)
    with canvas.clip_painting(frame.map_points(create_arc(1.03))):
        for angle in CUT_SECTOR:
            strata = [crust, Stratum(filling, Texture.GLOSSY, pieces=pieces), crust]
            draw_radial_face(canvas, frame.create_child(scale=CRUST_OVERHANG), angle, frame.size * 0.32, strata)
        spill = frame.create_child(u=0.06, v=0.6, scale=0.3)
        draw_sauce_pool(canvas, spill, filling)
        scatter_pieces(canvas, spill.map_points(create_arc(0.6)), pieces, coverage=1.3, scale=0.85, sauce=filling)
        cast_shadow(create_layer(canvas, frame.map_points(create_remainder(radius=1.1)), bevel=0), length=22)
    with canvas.clip_painting(frame.map_points(create_remainder(radius=1.3))):
        draw_covered_pie(canvas, frame, plan)


def draw_covered_pie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    frame = frame.create_child(scale=CRUST_OVERHANG, angle=canvas.rng.uniform(0.3, 1.2))
    pastry, outline = get_pastry_color(plan), frame.map_points(create_arc(FILLING_RADIUS))
    layer = draw_chunky_filling(
        canvas, outline, plan.colors.filling or plan.colors.base, list_cooked_pieces(plan), frame.y_scale
    )
    # A filling as golden as the pastry needs shade to stand apart from it.
    draw_occlusion(layer, layer.mask * 0.5 * (plan.colors.filling or plan.colors.base).luminance)
    draw_lid = {"lattice": draw_lattice, "cut_shapes": draw_cutouts}.get(plan.variant, draw_vented_lid)
    draw_lid(canvas, frame, pastry)
    draw_crimped_rim(canvas, frame, pastry)
    draw_decorations(layer, frame.create_child(scale=0.7), plan)


def draw_lattice(canvas: Canvas, frame: Frame, pastry: ColorRamp) -> None:
    layer = create_layer(canvas, frame.map_points(create_arc(0.92)), bevel=0)
    u, v = (
        axis * LATTICE_STRIP_COUNT / 1.8 + layer.sample_texture(110) * 0.022
        for axis in layer.compute_coordinates(frame)
    )
    heights = []
    for across, along, sign in ((u, v, 1), (v, u, -1)):
        inset = 0.27 - np.abs(across - np.round(across))
        weave = np.cos(pi * along) * np.cos(pi * np.round(across)) * sign
        heights.append(apply_smoothstep(inset, 0, 0.012) * (14 + 7 * weave + 7 * np.sqrt((inset / 0.14).clip(0, 1))))
    height = np.maximum(heights[0], heights[1])
    layer.mask *= apply_smoothstep(height, 0, 7)
    layer.height = blur_field(height, sigma=1.2)
    layer.tone -= (blur_field(shift_field(height, dx=3, dy=4), sigma=5) - height).clip(0, 6) * 0.07
    layer.tone -= apply_smoothstep(height, 21, 29) * (0.27 + 0.07 * layer.sample_texture(36, "fractal"))
    draw_layer(layer, pastry, tone=0.2, shadow=6, angle=frame.angle)


def draw_cutouts(canvas: Canvas, frame: Frame, pastry: ColorRamp) -> None:
    centers = np.vstack([create_ring_points(count, radius) for count, radius in CUTOUT_RINGS])
    for star in distribute_outlines(canvas.rng, get_outline("cookie_star") * 0.18, centers, size_variation=0.05):
        layer = create_layer(canvas, frame.map_points(star), bevel=12, depth=0.7)
        layer.tone -= 0.2 * apply_smoothstep(layer.distance, 26, 4)
        draw_layer(layer, pastry, tone=0.22, shadow=6)


def draw_vented_lid(canvas: Canvas, frame: Frame, pastry: ColorRamp) -> None:
    vent = create_stroke([(0.18, 0), (0.58, 0)], half_width=0.055, profile=(0.05, 0.5, 0.9, 1, 0.2))
    vents = frame.map_outlines([rotate_points(vent, index * tau / VENT_COUNT) for index in range(VENT_COUNT)])
    layer = create_layer(canvas, frame.map_points(create_arc(0.92)), bevel=14, depth=0.7, holes=vents)
    radius, _ = layer.compute_polar_coordinates(frame)
    lumps = layer.sample_texture(70)
    layer.height += (1 - radius**2) * frame.size * 0.16 + lumps * 4
    layer.tone -= 0.15 * apply_smoothstep(lumps + 1 - 2 * radius, -0.8, 1.2)
    draw_layer(layer, pastry, tone=0.17, shadow=5)
