"""Buns with a visible spiral, clustered in their pan or baked as one large coil."""

from dataclasses import replace
from functools import partial

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import (
    PAN_CENTERS,
    create_cluster_centers,
    create_pan_backdrop,
    create_pan_layout,
    create_serving_layout,
    draw_packed_batch,
)
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_blob, scale_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness
from kinspoon.covers.setting.palette import MIN_CONTRAST, compute_contrast

TURN_COUNT = 2.4
LARGE_COIL_TURN_COUNT = 5.2
GOLDEN_MIN_LUMINANCE = 0.45
# As a fraction of the coil's half-width.
ICING_HALF_WIDTH = 0.32


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "large_coil":
        draw_coil = partial(draw_bun, turn_count=LARGE_COIL_TURN_COUNT)
        return [
            Layout(draw_coil, Vessel.SKILLET),
            Layout(draw_coil, Vessel.PLATE, radius=520, y_scale=0.66, center_y=520, food_height=380),
        ]
    draw_buns = partial(draw_packed_batch, draw_item=partial(draw_bun, wall_height=0))
    draw_in_pan = partial(draw_buns, centers=PAN_CENTERS, scale=0.53)
    return [
        create_pan_layout(draw_in_pan, y_scale=1),
        Layout(
            partial(draw_buns, centers=create_cluster_centers(radius=0.66), scale=0.38), Vessel.ROUND_DISH, radius=435
        ),
        create_serving_layout(draw_served_bun, create_pan_backdrop(draw_in_pan)),
    ]


def get_dough_color(plan: CoverPlan) -> ColorRamp:
    """The spice is in the seam, so any dough but a chocolate one bakes golden."""
    base = plan.colors.base
    return base.mix_with(GOLDEN_BROWNING, weight=0.85) if base.luminance > GOLDEN_MIN_LUMINANCE else base


def draw_served_bun(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_bun(canvas, replace(frame.create_child(scale=0.86), y_scale=0.62), plan, wall_height=140)


def draw_bun(
    canvas: Canvas, frame: Frame, plan: CoverPlan, turn_count: float = TURN_COUNT, wall_height: float = 130
) -> None:
    """Draw a bun that stands on the unit disc of frame; wall_height is its true height in pixels."""
    colors = plan.colors
    dough = get_dough_color(plan).replace_finish(gloss=0.4, bump_slope=0.05, bump_scale=16)
    height = compute_visible_thickness(frame, wall_height)
    frame = frame.shift_origin(0, -height)
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.022))
    if height:
        bulge = compute_hull(outline, scale_outline(outline, 1.09) + (0, height / 2), outline + (0, height))
        wall = create_layer(canvas, bulge, bevel=height / 2, depth=0.6, merge_radius=14)
        wall.add_browning(strength=0.16, scale=60)
        wall.add_pores(scale=5, strength=0.1)
        draw_layer(wall, dough, tone=0.16, shadow=16, angle=0)
    layer = create_layer(canvas, outline, bevel=26, depth=0.7)
    # 0 along the crest of the coil and 1 in the seam between its turns.
    seam = np.abs(layer.compute_spiral_phase(frame, turn_count) - 0.5) * 2
    layer.height += blur_field(np.sqrt(1 - seam**2), sigma=2) * frame.size / turn_count * 0.22
    layer.tone += 0.2 * seam
    draw_layer(layer, dough, tone=0.02, shadow=0 if height else 10)
    filling = colors.filling or apply_browning(colors.base, weight=1, browning=DEEP_BROWNING)
    if compute_contrast(filling, dough) < MIN_CONTRAST:
        filling = filling.mix_with(DEEP_BROWNING, weight=0.55)
    ooze = seam + 0.07 * layer.sample_texture(16, "fractal")
    draw_wash(layer, filling, apply_smoothstep(ooze, 0.58, 0.74) * 0.9)
    draw_wash(layer, filling, apply_smoothstep(ooze, 0.78, 0.88), tone=0.18)
    draw_icing(layer, frame, seam, plan)
    is_sticky = plan.variant == "sticky_nut"
    scatter_pieces(
        canvas,
        scale_outline(outline, 0.7),
        plan.pieces,
        coverage=0.5 if is_sticky else 0.14,
        scale=0.85,
        y_scale=frame.y_scale,
    )
    draw_decorations(layer, frame.create_child(scale=0.7), plan, scale=0.85)


def draw_icing(layer: Layer, frame: Frame, seam: Array, plan: CoverPlan) -> None:
    """Pipe the icing along the crest of the coil, where the field seam is 0, or glaze a sticky bun all over."""
    icing = plan.colors.frosting or plan.colors.glaze
    if icing is None:
        return
    if plan.variant == "sticky_nut":
        draw_layer(layer, icing.replace_finish(gloss=1.3), ink=0, opacity=0.55)
        return
    radius, _ = layer.compute_polar_coordinates(frame)
    half_width = (
        ICING_HALF_WIDTH * apply_smoothstep(radius, 0.98, 0.62) * (1 + 0.14 * layer.sample_texture(frame.size * 0.4))
    )
    coat = layer.create_sublayer(layer.mask * apply_smoothstep(half_width - seam, 0.05, 0.09), bevel=10, depth=0.8)
    finish = icing.replace_finish(gloss=0.8).mix_with(IVORY, icing.luminance * 0.7)
    draw_layer(coat, finish, tone=0.06, shadow=2.5, ink=0.2, brush=0.02)
