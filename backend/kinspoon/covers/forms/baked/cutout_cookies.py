"""Flat, sharp-edged cookies and crackers."""

from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.forms.baked.arrangements import BATCH_CENTER_Y, list_overhead_batch_layouts
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    create_arc,
    create_blob,
    create_dabs,
    create_ribbon,
    create_ring_points,
    create_scalloped_circle,
    create_stroke,
    create_superellipse,
    resample_path,
    rotate_points,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_drizzle
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan

# (u, v, angle) of each long cookie: a row, then two laid across it.
FINGER_POSES = (
    (-0.02, -0.66, 0.04),
    (0, -0.22, -0.03),
    (0.02, 0.22, 0.03),
    (0, 0.66, -0.04),
    (-0.36, 0.02, 1.2),
    (0.36, 0.04, 1.4),
)
# Dough darker than this luminance is gingerbread, which is cut into figures.
GINGERBREAD_MAX_LUMINANCE = 0.55
THICKNESS = 14


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant in ("fingers", "biscotti"):
        return [
            Layout(draw_fingers, Vessel.PLATE, radius=455),
            Layout(draw_fingers, Vessel.RACK, radius=385, aspect=1.12, center_y=BATCH_CENTER_Y),
            Layout(draw_fingers, Vessel.ROUND_BOARD),
        ]
    draw_item = {"iced_shapes": draw_iced_shape, "pinwheel": draw_pinwheel}.get(plan.variant, draw_stamped_round)
    return list_overhead_batch_layouts(draw_item, may_overlap=plan.variant != "iced_shapes")


def draw_flat_cookie(canvas: Canvas, outline: Array, plan: CoverPlan, imprints: list[Array]) -> Layer:
    dough = plan.colors.base.replace_finish(gloss=0, bump_slope=0.09, bump_scale=8)
    draw_shape(
        canvas,
        sweep_outline(outline, THICKNESS / 2, THICKNESS),
        apply_browning(dough, weight=0.7),
        bevel=5,
        tone=-0.14,
        shadow=10,
    )
    layer = create_layer(canvas, outline, bevel=9, depth=0.7)
    layer.add_grooves(imprints, sigma=2.5, depth=9, tone=-0.2)
    draw_layer(layer, dough, tone=0.1, ink=0.3, brush=0.025)
    draw_wash(layer, apply_browning(dough, weight=1), apply_smoothstep(layer.distance, 34, 0) * 0.55, tone=0.52)
    embed_pieces(layer, plan.pieces, coverage=0.12, scale=0.8)
    return layer


def draw_stamped_round(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if plan.variant == "embossed":
        petal = create_stroke([(0.12, 0), (0.62, 0)], half_width=0.1, profile=(0.1, 0.6, 1, 0.9, 0.2))
        imprints = [rotate_points(petal, index * tau / 8) for index in range(8)]
        imprints.append(create_ribbon(create_arc(0.76), half_width=0.02, profile=UNIFORM_PROFILE))
    else:
        centers = np.vstack([create_ring_points(count, radius) for count, radius in ((1, 0), (6, 0.3), (12, 0.6))])
        imprints = [create_arc(0.035, count=10) + center for center in centers]
    layer = draw_flat_cookie(
        canvas,
        frame.map_points(create_scalloped_circle(lobe_count=18, amplitude=0.03) * 0.96),
        plan,
        frame.map_outlines(imprints),
    )
    if icing := plan.colors.glaze or plan.colors.frosting:
        draw_drizzle(canvas, frame.create_child(scale=0.9), icing, line_count=6, half_width=5)
    draw_decorations(layer, frame.create_child(scale=0.7), plan, scale=0.75)
    if plan.colors.filling:
        window = frame.map_points(get_outline("cookie_heart") * 0.45)
        draw_shape(canvas, window, plan.colors.filling, bevel=12, depth=-0.7, gloss=1.1)


def draw_iced_shape(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, icing = canvas.rng, plan.colors.frosting or plan.colors.glaze
    frame = replace(frame, size=frame.size * 1.08, angle=rng.normal(0, 0.3))
    is_gingerbread = plan.colors.base.luminance < GINGERBREAD_MAX_LUMINANCE
    shapes = [
        get_outline("cookie_star"),
        get_outline("cookie_heart"),
        create_scalloped_circle(lobe_count=6, amplitude=0.13) * 0.85,
    ]
    shape = get_outline("cookie_figure") if is_gingerbread else shapes[rng.integers(len(shapes))]
    layer = draw_flat_cookie(canvas, frame.map_points(shape), plan, imprints=[])
    if icing and is_gingerbread:
        draw_shape(canvas, frame.map_outlines(create_figure_piping()), icing, tone=0.15, shadow=2, ink=0.1)
    elif icing:
        layer = layer.create_sublayer(apply_smoothstep(layer.distance, 13, 15), bevel=9, depth=0.7)
        draw_layer(layer, icing.replace_finish(gloss=0.4), tone=0.06, shadow=2, ink=0.25, brush=0.015)
        beads = create_dabs(
            rng,
            frame.map_points(resample_path(shape * 0.58, count=21)[:-1]),
            radius=6,
            aspect=1,
            jitter=0.01,
            size_variation=0.03,
        )
        draw_shape(canvas, beads, icing, tone=0.12, shadow=3, ink=0.3)
    draw_decorations(layer, frame.create_child(scale=0.5), plan, scale=0.75)


def create_figure_piping() -> list[Array]:
    dots = [
        create_arc(0.055, count=12) + center
        for center in ((-0.12, -0.85), (0.12, -0.85), (0, -0.28), (0, -0.04), (0, 0.2))
    ]
    smile = create_ribbon(
        create_arc(0.17, 0.5, pi - 0.5, count=12) - (0, 0.78), half_width=0.025, profile=UNIFORM_PROFILE
    )
    zigzag = create_stroke(
        [(0.03 * (-1) ** index, v) for index, v in enumerate(np.linspace(-0.16, 0.16, 5))],
        half_width=0.024,
        profile=UNIFORM_PROFILE,
    )
    cuffs = [zigzag + (0.68, -0.26), rotate_points(zigzag, angle=1.05) + (0.44, 0.78)]
    return [*dots, smile, *cuffs, *(cuff * (-1, 1) for cuff in cuffs)]


def draw_pinwheel(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    layer = draw_flat_cookie(canvas, frame.map_points(create_blob(canvas.rng, jitter=0.015) * 0.96), plan, imprints=[])
    stripe = apply_smoothstep(np.abs(layer.compute_spiral_phase(frame, turn_count=2.8) - 0.5), 0.25, 0.21)
    second_dough = plan.colors.filling or apply_browning(plan.colors.base, weight=1, browning=DEEP_BROWNING)
    draw_layer(layer, second_dough, ink=0, gloss=0, opacity=stripe * apply_smoothstep(layer.distance, 6, 10))
    draw_decorations(layer, frame.create_child(scale=0.8), plan, scale=0.75)


def draw_fingers(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    frame = frame.create_child(angle=canvas.rng.normal(0, 0.12))
    holes = [create_arc(0.022, count=10) + (u, v) for u in np.linspace(-0.7, 0.7, 6) for v in (-0.09, 0.09)]
    for u, v, angle in FINGER_POSES:
        finger = frame.create_child(u, v, scale=0.76, angle=angle)
        if plan.variant == "biscotti":
            layer = draw_flat_cookie(canvas, finger.map_points(get_outline("biscotti") * 1.1), plan, imprints=[])
        else:
            layer = draw_flat_cookie(
                canvas,
                finger.map_points(create_superellipse(exponent=14) * (0.95, 0.25)),
                plan,
                finger.map_outlines(holes),
            )
        if plan.colors.glaze:
            dipped = layer.mask * apply_smoothstep(layer.compute_coordinates(finger)[0], 0.3, 0.31)
            draw_layer(layer.create_sublayer(dipped, bevel=10), plan.colors.glaze, shadow=3, brush=0.02)
        draw_decorations(layer, finger.create_child(u=0.5, scale=0.22), plan, scale=0.7)
