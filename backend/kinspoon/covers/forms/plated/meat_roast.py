"""A large joint on a platter or a carving board."""

from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.plated.meats import (
    RED_MEAT_MAX_LUMINANCE,
    draw_carved_face,
    draw_carved_slice,
    draw_lacquer,
    get_cooked_center_color,
)
from kinspoon.covers.forms.plated.plating import (
    darken_brown_sauce,
    draw_finishing_garnish,
    draw_trimmings,
    list_platter_layouts,
)
from kinspoon.covers.forms.plated.pulled_meat import list_pulled_meat_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_ribbon,
    create_superellipse,
    jitter_outline,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY, RARE_CENTER
from kinspoon.covers.painting.shading import draw_layer, draw_marks
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.toppings import draw_sauce_pool
from kinspoon.covers.plan import CoverPlan

# From the joint's cut face to its far end, in units of the face's half-width.
JOINT_AXIS = np.array([-1.55, -0.42])
# Half-height of the cut face of each variant, in units of its half-width.
FACE_HEIGHTS = {"carved": 0.86, "braised": 0.86, "scored_ham": 1.0, "smoked": 0.66}
# (u, v) of each carved slice in units of the face's half-width.
SLICE_CENTERS = ((0.62, 0.6), (0.3, 0.92), (-0.3, 1.08))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "pulled":
        return list_pulled_meat_layouts()
    platter, board = list_platter_layouts(draw_roast)
    if plan.variant in ("carved", "scored_ham"):
        return [platter, board]
    # Meat that is brown throughout would merge with a wooden board.
    return [platter, replace(platter, y_scale=0.7, center_y=500)]


def draw_roast(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_trimmings(canvas, frame, plan, start=pi, end=tau)
    if plan.variant == "braised":
        juices = plan.colors.sauce or DEEP_BROWNING
        draw_sauce_pool(canvas, frame.create_child(v=0.06, scale=0.98), darken_brown_sauce(juices))
    top = draw_carved_joint(canvas, frame, plan)
    draw_trimmings(canvas, frame, plan, start=pi / 2 + 0.6, end=pi)
    draw_finishing_garnish(canvas, frame, top, plan)


def get_center_color(plan: CoverPlan) -> ColorRamp:
    flesh = plan.colors.base
    if plan.variant == "scored_ham":
        return flesh
    if plan.variant == "carved" and flesh.luminance < RED_MEAT_MAX_LUMINANCE:
        return RARE_CENTER.mix_with(flesh, weight=0.15)
    return get_cooked_center_color(flesh).mix_with(RARE_CENTER, weight=0.14)


def draw_carved_joint(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Frame:
    """Draw the joint and its slices; return the frame of the joint's top."""
    face = Frame(frame.x + 95, frame.y - 85, size=218, y_scale=FACE_HEIGHTS[plan.variant])
    section = create_superellipse(3 if plan.variant == "smoked" else 2.2)
    crust = plan.colors.base.mix_with(DEEP_BROWNING, weight=min(1, plan.colors.base.luminance * 1.4))
    crust = crust.shift_tone(-0.2 if plan.variant == "smoked" else 0).replace_finish(
        gloss=0.6, bump_slope=0.2, bump_scale=12
    )
    draw_joint_body(canvas, face, section, crust, plan)
    draw_carved_face(canvas, jitter_outline(canvas.rng, face.map_points(section), amplitude=2), get_center_color(plan))
    for u, v in SLICE_CENTERS:
        lying = replace(
            face.reset_y_scale().create_child(u, v, scale=0.95, angle=canvas.rng.normal(0, 0.2)),
            y_scale=face.y_scale * 0.62,
        )
        draw_carved_slice(canvas, lying.map_points(section), crust, get_center_color(plan), offset=(0, 20))
    return replace(face.create_child(u=-1.3, v=-0.7, scale=1.1), y_scale=0.7)


def draw_joint_body(canvas: Canvas, face: Frame, section: Array, crust: ColorRamp, plan: CoverPlan) -> None:
    """Draw the uncut meat, which tapers from the unit outline section at face along JOINT_AXIS."""
    body = compute_hull(
        face.map_points(section),
        face.map_points(section * 1.04 + JOINT_AXIS * 0.5),
        face.map_points(section * 0.82 + JOINT_AXIS),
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


def create_girdle(face: Frame, position: float, skew: float, half_width: float) -> Array:
    """Return a line around the joint at the fraction position of JOINT_AXIS, which drifts along it by skew."""
    arc = create_arc(1.04, pi / 2, tau - 0.9, count=40)
    drift = np.outer(position + np.linspace(-skew, skew, len(arc)), JOINT_AXIS)
    return create_ribbon(face.map_points(arc + drift), half_width, UNIFORM_PROFILE)
