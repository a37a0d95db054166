"""A large joint on a carving board: sliced, or pulled into shreds."""

from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.plated.meats import (
    RED_MEAT_MAX_LUMINANCE,
    draw_carved_face,
    draw_carved_slice,
    draw_lacquer,
    get_seared_color,
)
from kinspoon.covers.forms.plated.plating import draw_finishing_garnish, draw_trimmings, list_platter_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_ribbon,
    create_stroke,
    create_superellipse,
    distribute_outlines,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY, RARE_CENTER
from kinspoon.covers.painting.sampling import partition_spaced_points, sample_spaced_disc
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.plan import CoverPlan

# From the joint's cut face to its far end, in units of the face's half-width.
JOINT_AXIS = np.array([-1.55, -0.42])
# (u, v) of each carved slice in units of the face's half-width.
SLICE_CENTERS = ((0.62, 0.6), (0.3, 0.92), (-0.3, 1.08))
# (number of shreds, unit radius, elevation in pixels, tone) of each tier of pulled meat, from the bottom.
SHRED_TIERS = ((70, 0.78, 0, -0.1), (56, 0.64, 70, 0.0), (40, 0.46, 135, 0.06), (18, 0.24, 190, 0.1))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    platter, board = list_platter_layouts(draw_roast)
    if plan.variant in ("carved", "scored_ham"):
        return [platter, board]
    # Meat that is brown throughout would merge with a wooden board.
    return [platter, replace(platter, y_scale=0.7, center_y=500)]


def draw_roast(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_trimmings(canvas, frame, plan, start=pi, end=tau)
    if plan.colors.sauce and plan.variant in ("pulled", "braised"):
        draw_sauce_pool(canvas, frame.create_child(v=0.06, scale=0.92), plan.colors.sauce)
    top = draw_pulled_meat(canvas, frame, plan) if plan.variant == "pulled" else draw_carved_joint(canvas, frame, plan)
    draw_trimmings(canvas, frame, plan, start=pi / 2 + 0.6, end=pi)
    draw_finishing_garnish(canvas, frame, top, plan)


def get_center_color(plan: CoverPlan) -> ColorRamp:
    flesh = plan.colors.base
    if plan.variant == "scored_ham":
        return flesh
    if plan.variant == "carved" and flesh.luminance < RED_MEAT_MAX_LUMINANCE:
        return RARE_CENTER.mix_with(flesh, weight=0.15)
    return flesh.shift_tone(0.3).mix_with(IVORY, weight=0.08 + flesh.luminance**2)


def draw_carved_joint(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Frame:
    """Draw the joint and its slices; return the frame of the joint's top."""
    face = Frame(
        frame.x + 95, frame.y - 85, size=218, y_scale={"scored_ham": 1.0, "smoked": 0.66}.get(plan.variant, 0.86)
    )
    section = create_superellipse(3 if plan.variant == "smoked" else 2.2)
    crust = plan.colors.base.mix_with(DEEP_BROWNING, weight=min(1, plan.colors.base.luminance * 1.4))
    crust = crust.shift_tone(-0.2 if plan.variant == "smoked" else 0).replace_finish(
        gloss=0.6, bump_slope=0.2, bump_scale=12
    )
    near = face.map_points(section)
    body = compute_hull(
        near, face.map_points(section * 1.04 + JOINT_AXIS * 0.5), face.map_points(section * 0.82 + JOINT_AXIS)
    )
    layer = create_layer(canvas, jitter_outline(canvas.rng, body, amplitude=3), depth=0.7)
    layer.add_browning(strength=0.2, scale=36)
    if plan.variant == "scored_ham":
        scores = [
            create_girdle(face, position, skew, half_width=4)
            for position in np.linspace(-0.3, 1.5, 8)
            for skew in (-0.55, 0.55)
        ]
        layer.add_grooves(scores, sigma=6, depth=26, tone=0.3)
    draw_layer(layer, crust, tone=0.12, shadow=20)
    draw_lacquer(layer, plan.colors.glaze)
    if plan.variant == "carved":
        twine = [create_girdle(face, position, skew=0, half_width=3.5) for position in (0.22, 0.46, 0.7)]
        draw_occlusion(layer, np.minimum(layer.rasterize_mask(twine, sigma=7) * 2, 1))
        draw_marks(canvas, twine, IVORY, tone=0.4, clip=layer)
    draw_carved_face(canvas, jitter_outline(canvas.rng, near, amplitude=2), get_center_color(plan))
    for u, v in SLICE_CENTERS:
        lying = replace(
            face.reset_y_scale().create_child(u, v, scale=0.95, angle=canvas.rng.normal(0, 0.2)),
            y_scale=face.y_scale * 0.62,
        )
        draw_carved_slice(canvas, lying.map_points(section), crust, get_center_color(plan), offset=(0, 20))
    return replace(face.create_child(u=-1.3, v=-0.7, scale=1.1), y_scale=0.7)


def create_girdle(face: Frame, position: float, skew: float, half_width: float) -> Array:
    """Return a line around the joint at the fraction position of JOINT_AXIS, which drifts along it by skew."""
    arc = create_arc(1.04, pi / 2, tau - 0.9, count=40)
    drift = np.outer(position + np.linspace(-skew, skew, len(arc)), JOINT_AXIS)
    return create_ribbon(face.map_points(arc + drift), half_width, UNIFORM_PROFILE)


def draw_pulled_meat(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Frame:
    """Draw a mound of shreds; return the frame of its top."""
    rng, flesh = canvas.rng, plan.colors.base
    bark = get_seared_color(flesh).mix_with(plan.colors.glaze or plan.colors.sauce or flesh, weight=0.5)
    draw_shape(
        canvas, frame.shift_origin(0, -60).map_points(create_arc(0.76) * (1, 1.2)), bark, bevel=0, tone=-0.25, shadow=16
    )
    for count, radius, elevation, tone in SHRED_TIERS:
        centers = frame.shift_origin(0, -elevation).map_points(sample_spaced_disc(rng, count) * radius)
        for indices, color_ramp in zip(
            partition_spaced_points(centers, group_count=4), (bark, flesh, bark, flesh), strict=True
        ):
            shred = create_stroke(
                [(-75, 0), (0, rng.uniform(8, 18)), (75, 0)], half_width=18, profile=(0.2, 0.9, 0.7, 1, 0.6, 0.1)
            )
            shreds = distribute_outlines(rng, shred, centers[indices], size_variation=0.2)
            layer = create_layer(canvas, shreds, bevel=10, depth=0.7)
            # The first half of a stroke's outline is one of its long sides.
            fibers = [
                create_ribbon(scale_outline(outline, 0.6)[: len(outline) // 2], half_width=1.6) for outline in shreds
            ]
            layer.add_grooves(fibers, sigma=1.5, depth=3, tone=-0.2)
            draw_layer(layer, color_ramp, tone=tone + 0.06, shadow=5, ink=0.45, gloss=0.5)
    return frame.shift_origin(0, -110)
