"""A cake in a rectangular pan, with one tall square served in front."""

from dataclasses import replace

import numpy as np

from kinspoon.covers.forms.baked.arrangements import (
    create_cut_pan_outlines,
    create_pan_backdrop,
    create_pan_opening,
    create_serving_layout,
    draw_crumbs,
)
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations, whip_frosting
from kinspoon.covers.forms.baked.strata import (
    Stratum,
    Texture,
    create_strata,
    draw_block,
    draw_cut_face,
    draw_top_surface,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.painting.layer import Layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.solids import sweep_outline
from kinspoon.covers.painting.toppings import draw_drizzle, draw_dusting, draw_rosette
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.palette import MIN_CONTRAST, compute_contrast


def list_layouts(plan: CoverPlan) -> list[Layout]:
    serving = create_serving_layout(draw_square, create_pan_backdrop(draw_pan_contents))
    return [serving, replace(serving, vessel=Vessel.ROUND_BOARD, radius=365)]


def list_strata(plan: CoverPlan) -> list[Stratum]:
    colors = plan.colors
    cake = Stratum(colors.base, Texture.CRUMB, pieces=plan.pieces)
    match plan.variant:
        case "frosted":
            frosting = colors.frosting or colors.cream
            if frosting and compute_contrast(frosting, colors.base) < MIN_CONTRAST:
                frosting = frosting.shift_tone(0.13)
            return [*create_strata(frosting, Texture.CREAM, thickness=0.34), cake]
        case "streusel":
            streusel = Stratum(colors.crumb or colors.base, Texture.GRANULAR, thickness=0.45)
            return (
                [streusel, cake, *create_strata(colors.filling, Texture.CRUMB, thickness=0.2), cake]
                if colors.filling
                else [streusel, replace(cake, thickness=2)]
            )
        case "cream_layers":
            cream = create_strata(colors.cream or colors.frosting, Texture.CREAM, thickness=0.9)
            base = Stratum(
                colors.crust or apply_browning(colors.base, weight=0.6, browning=DEEP_BROWNING),
                Texture.CRUMB,
                thickness=0.7,
            )
            if colors.crust and colors.filling:
                return [Stratum(colors.filling, Texture.GLOSSY, pieces=plan.pieces), *cream, base]
            return [*cream, replace(base, pieces=plan.pieces), *cream, base]
    return [cake]


def draw_topping(layer: Layer, top: Frame, plan: CoverPlan, scale: float) -> None:
    if plan.colors.dusting and plan.variant == "cream_layers":
        draw_dusting(layer, plan.colors.dusting, density=0.85)
    if plan.colors.glaze:
        draw_drizzle(layer.canvas, top, plan.colors.glaze, half_width=5 * scale)
    draw_decorations(layer, top.create_child(scale=0.85), plan, scale)


def draw_square(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    base = frame.create_child(v=0.08, scale=0.64, angle=canvas.rng.uniform(0.5, 1.05))
    strata = list_strata(plan)
    draw_crumbs(canvas, frame.create_child(u=0.62, v=0.62, scale=0.22), strata[-1].color)
    height = base.size * (0.62 if len(strata) == 1 else 1.1)
    if len(strata) == 1:
        # A single stratum has little detail, so a second square is stacked on the first.
        _, lower_top = draw_block(canvas, base, height, strata)
        base = lower_top.create_child(scale=0.82, angle=0.4 if base.angle < np.pi / 4 else -0.4)
    layer, top = draw_block(canvas, base, height, strata)
    if plan.colors.cream and plan.variant == "plain":
        draw_rosette(canvas, top.create_child(scale=0.45), plan.colors.cream)
    elif plan.colors.frosting and plan.variant == "frosted" and not plan.garnish:
        draw_rosette(canvas, top.create_child(scale=0.45), whip_frosting(plan.colors.frosting))
    draw_topping(layer, top, plan, scale=1.2)


def draw_pan_contents(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    strata = list_strata(plan)
    outline, cut_edge = create_cut_pan_outlines(frame)
    with canvas.clip_painting(frame.map_points(create_pan_opening())):
        draw_cut_face(canvas, cut_edge, frame.size * 0.36, strata)
        layer = draw_top_surface(canvas, outline, frame, strata[0])
        if plan.variant in ("plain", "cornbread"):
            u, v = layer.compute_coordinates(frame)
            knife_distance = np.minimum(np.abs(np.abs(u * np.sign(frame.angle) + 0.1) - 0.4), np.abs(v - 0.05))
            draw_occlusion(layer, apply_smoothstep(knife_distance, 0.022, 0.006) * 0.8)
        with canvas.clip_painting(sweep_outline(outline, dx=0, dy=-12)):
            draw_topping(layer, frame, plan, scale=0.8)
