"""A round crust that shows its filling: pie, tart, quiche, frittata, galette or tartlets."""

from dataclasses import replace
from functools import partial
from math import atan2, pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import create_serving_layout, draw_batch
from kinspoon.covers.forms.baked.finishes import draw_decorations
from kinspoon.covers.forms.baked.pie_fillings import draw_filling, draw_pastry_leaves
from kinspoon.covers.forms.baked.pie_shells import CRUST_OVERHANG, FILLING_RADIUS, draw_crimped_rim, get_pastry_color
from kinspoon.covers.forms.baked.round_cakes import (
    CUT_SECTOR,
    SLICE_SECTOR,
    RoundCake,
    create_remainder,
    create_rim_points,
    decorate_cut_top,
    draw_cake_slice,
    draw_cut_cake,
    draw_radial_face,
)
from kinspoon.covers.forms.baked.strata import Stratum, Texture, create_strata
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, interpolate_spline, scale_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.toppings import draw_rosette
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.plan import CoverPlan

TARTLET_CENTERS = ((-0.5, -0.5), (0.5, -0.5), (-0.5, 0.5), (0.5, 0.5))
GALETTE_FOLD_COUNT = 9
WREATH_LEAF_COUNT = 12
# Depth of the filling and height of a cream or meringue top, in units of the pie's radius.
FILLING_DEPTH = 0.3
TOPPING_HEIGHT = 0.36
# (count, unit radius) of each ring of peaks on the top.
PEAK_RINGS = {"meringue": ((13, 0.84), (8, 0.54), (3, 0.24)), "cream": ((13, 0.84),)}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    overhead = Layout(draw_whole_pie, Vessel.ROUND_DISH, radius=415, center_y=432)
    cut = Layout(draw_cut_pie, Vessel.ROUND_DISH, radius=470, y_scale=0.62, center_y=460, food_height=380)
    serving = create_serving_layout(
        draw_pie_slice, replace(cut, radius=320, y_scale=0.55, center_y=250, food_height=230)
    )
    match plan.variant:
        case "galette":
            return [Layout(draw_galette, Vessel.ROUND_BOARD), Layout(draw_galette, Vessel.TRAY, aspect=1.1)]
        case "tartlets":
            draw_tartlets = partial(draw_batch, draw_item=draw_tartlet, centers=TARTLET_CENTERS, scale=0.5)
            return [
                Layout(draw_tartlets, Vessel.BOARD, radius=430, aspect=1.08),
                Layout(draw_tartlets, Vessel.RACK, radius=410, aspect=1.08),
            ]
        case "frittata":
            return [
                Layout(draw_whole_pie, Vessel.SKILLET),
                replace(cut, vessel=Vessel.SKILLET, y_scale=0.75, center_y=430),
            ]
        case "empty_shell" | "fruit":
            return [overhead, replace(cut, draw_dish=draw_whole_pie, y_scale=0.72, center_y=420)]
        case "cream" | "meringue":
            return [replace(cut, center_y=500), serving]
    return [cut, serving, overhead] if plan.pieces else [cut, serving]


def list_strata(plan: CoverPlan) -> list[Stratum]:
    texture = {"nuts": Texture.GLOSSY, "quiche": Texture.BAKED_CUSTARD}.get(plan.variant, Texture.SMOOTH)
    crust = None if plan.variant == "frittata" else plan.colors.crust
    return [
        Stratum(plan.colors.base, texture, pieces=plan.pieces),
        *create_strata(crust, Texture.CRUMB, thickness=0.22),
    ]


def get_tall_topping(plan: CoverPlan) -> ColorRamp | None:
    return (
        (plan.colors.cream or plan.colors.base.mix_with(IVORY, 0.8)) if plan.variant in ("cream", "meringue") else None
    )


def is_undecorated(plan: CoverPlan) -> bool:
    return plan.variant == "custard" and not (plan.garnish or plan.colors.cream or plan.colors.crumb)


def draw_whole_pie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    frame = frame.create_child(scale=CRUST_OVERHANG)
    layer = draw_filled_shell(canvas, frame, plan)
    if plan.colors.cream and plan.variant != "empty_shell":
        draw_rosette(canvas, frame.create_child(v=0.04, scale=0.22), plan.colors.cream)
    draw_decorations(layer, frame.create_child(scale=0.72), plan)


def draw_tartlet(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    layer = draw_filling(canvas, frame, plan)
    draw_crimped_rim(canvas, frame, get_pastry_color(plan), crimp_count=18)
    draw_decorations(layer, frame.create_child(scale=0.5), plan, scale=0.9)


def draw_filled_shell(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Layer:
    if plan.variant == "frittata":
        return draw_filling(canvas, frame.create_child(scale=1 / FILLING_RADIUS), plan)
    layer = draw_filling(canvas, frame, plan)
    draw_crimped_rim(canvas, frame, get_pastry_color(plan))
    return layer


def draw_cut_pie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pie = frame.create_child(scale=CRUST_OVERHANG)
    with canvas.clip_painting(frame.map_points(create_arc(1.03))):
        for angle in CUT_SECTOR:
            draw_radial_face(canvas, pie, angle, pie.size * FILLING_DEPTH, list_strata(plan))
    with canvas.clip_painting(pie.map_points(create_remainder(radius=1.3))):
        layer = draw_filled_shell(canvas, pie, plan)
    top = pie.create_child(scale=0.84)
    if topping := get_tall_topping(plan):
        mound = RoundCake([Stratum(topping, Texture.CREAM), list_strata(plan)[0]], TOPPING_HEIGHT)
        layer, top = draw_cut_cake(canvas, top, mound)
        rings = [create_rim_points(count, radius) for count, radius in PEAK_RINGS[plan.variant]]
        draw_peaks(canvas, top.map_points(np.vstack(rings)), top.size * 0.21, topping, plan.variant == "meringue")
    if plan.variant == "cream" and plan.pieces and not plan.garnish:
        draw_pieces_at(
            canvas, top.map_points(create_rim_points(count=7, radius=0.42)), plan.pieces[0], y_scale=top.y_scale
        )
    if is_undecorated(plan):
        wreath = create_rim_points(WREATH_LEAF_COUNT, radius=0.76)
        leaves = [
            top.create_child(u, v, scale=0.2, angle=atan2(v, u) + pi / 2 + 0.5 * (-1) ** index)
            for index, (u, v) in enumerate(wreath)
        ]
        draw_pastry_leaves(canvas, leaves, get_pastry_color(plan))
    decorate_cut_top(layer, top, plan, piping=None if topping else plan.colors.cream)


def draw_peaks(canvas: Canvas, centers: Array, radius: float, color_ramp: ColorRamp, is_toasted: bool) -> None:
    """Draw a toasted meringue peak, or else a rosette of cream, at each pixel position of centers."""
    for x, y in sort_back_to_front(centers):
        frame = Frame(x, y, radius * canvas.rng.uniform(0.9, 1.1), canvas.rng.normal(0, 0.12))
        if not is_toasted:
            draw_rosette(canvas, frame.create_child(scale=0.85), color_ramp)
            continue
        outline = frame.map_points(get_outline("meringue_peak") * (canvas.rng.choice((-1, 1)), 1))
        peak = draw_shape(canvas, outline, color_ramp, depth=0.6, tone=0.12, shadow=3, ink=0.15, brush=0.02)
        level = peak.compute_coordinates(frame)[1] + 0.16 * peak.sample_texture(10, angle=1.3, stretch=6)
        draw_wash(peak, GOLDEN_BROWNING, apply_smoothstep(level, 0.25, -0.6) * 0.85)
        draw_wash(peak, DEEP_BROWNING, apply_smoothstep(level, -0.45, -1.0), tone=0.4)


def draw_pie_slice(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    topping, pastry = get_tall_topping(plan), get_pastry_color(plan)
    strata = [*create_strata(topping, Texture.CREAM, thickness=0.6), *list_strata(plan)]
    layer, tip = draw_cake_slice(canvas, frame, RoundCake(strata, height=0.55 if topping else 0.28, coating=pastry))
    crimps = [
        tip.map_points(create_arc(count=24) * (0.062, 0.1) + center) - (0, 6)
        for center in create_arc(0.98, *SLICE_SECTOR, count=7)
    ]
    rim = create_layer(canvas, crimps, depth=0.7, merge_radius=5)
    rim.height += rim.rasterize_mask([scale_outline(crimp, 0.5) for crimp in crimps], sigma=6) * 12
    draw_layer(rim, pastry, tone=0.06, shadow=4, ink=0.45)
    if topping:
        centers = tip.map_points([(0.24, 0), (0.47, -0.08), (0.5, 0.12), (0.72, -0.2), (0.76, 0), (0.74, 0.22)])
        draw_peaks(canvas, centers, tip.size * 0.14, topping, plan.variant == "meringue")
    elif plan.colors.cream:
        draw_rosette(canvas, tip.create_child(u=0.66, scale=0.15), plan.colors.cream)
    elif is_undecorated(plan):
        stem = replace(tip.create_child(u=0.78, scale=0.12), y_scale=0.7)
        draw_pastry_leaves(
            canvas, [stem.create_child(angle=angle).create_child(u=1) for angle in (4.2, 2.1, pi)], pastry
        )
    draw_decorations(layer, tip.create_child(u=0.58, scale=0.22), plan, scale=1.1)


def draw_galette(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    pastry, step = get_pastry_color(plan), tau / GALETTE_FOLD_COUNT
    cast_shadow(create_layer(canvas, frame.map_points(create_arc(0.97)), bevel=0), length=14)
    layer = draw_filling(canvas, frame, plan)
    fold = np.vstack(
        [create_arc(1, -step * 0.62, step * 0.62, count=4), create_arc([0.72, 0.66], step * 0.75, -step * 0.3, count=2)]
    )
    for index in range(GALETTE_FOLD_COUNT):
        outline = interpolate_spline(canvas.rng.normal(fold, 0.012), tension=0.3)
        flap = create_layer(canvas, frame.create_child(angle=index * step).map_points(outline), bevel=34, depth=0.6)
        flap.add_browning(strength=0.2, scale=50, threshold=0)
        draw_layer(flap, pastry, tone=0.14, shadow=6)
    draw_decorations(layer, frame.create_child(scale=0.6), plan)
