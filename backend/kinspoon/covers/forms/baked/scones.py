"""Thick, craggy rounds or wedges: scones, biscuits and shortcakes."""

from dataclasses import replace
from math import pi, sin, tau

import numpy as np

from kinspoon.covers.forms.baked.finishes import (
    apply_browning,
    create_drips,
    decorate_with_cluster,
    draw_decorations,
    draw_glaze,
)
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_scalloped_circle,
    interpolate_spline,
    jitter_outline,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge, create_drip, shade_faces, sweep_outline
from kinspoon.covers.painting.toppings import draw_drizzle, draw_sauce_pool
from kinspoon.covers.pieces.arrangement import draw_pieces_at, scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

# (u, v, number of scones below it) of each scone, from back to front.
PILE_POSITIONS = ((-0.5, -0.22, 0), (0.5, -0.26, 0), (0, -0.24, 1), (-0.02, 0.6, 0))
FILLED_POSITIONS = ((0.56, -0.42, 0.42), (-0.22, 0.3, 0.66))
WEDGE_COUNT = 6


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant in ("wedges", "glazed"):
        plate = Layout(draw_wedges, Vessel.PLATE, radius=520, y_scale=0.76, center_y=470)
    else:
        draw_dish = draw_shortcakes if plan.variant == "filled" else draw_rounds
        plate = Layout(draw_dish, Vessel.PLATE, radius=530, y_scale=0.45, center_y=600, food_height=470)
    if plan.variant == "gravy":
        return [plate, replace(plate, y_scale=0.56, center_y=570, utensil=Utensil.FORK)]
    return [plate, replace(plate, vessel=Vessel.ROUND_BOARD, radius=480, y_scale=plate.y_scale + 0.06)]


def draw_scone(canvas: Canvas, footprint: Array, height: float, plan: CoverPlan) -> Layer:
    """Draw a scone of height pixels on the pixel outline footprint and return its top."""
    rng, dough = canvas.rng, plan.colors.base
    top = footprint - (0, height)
    silhouette = compute_hull(top, scale_outline(footprint, 1.05) - (0, height / 2), footprint)
    wall = create_layer(canvas, jitter_outline(rng, silhouette, amplitude=3.5, harmonic_count=40), bevel=20, depth=0.7)
    edge = compute_front_edge(top)
    level = compute_drop(wall, edge) / height + 0.06 * wall.sample_texture(20, "fractal", stretch=3)
    wall.height += wall.sample_texture(13, stretch=4) * 2.2
    wall.line_tone -= 0.24 * apply_smoothstep(np.abs(level - 0.5), 0.05, 0.01)
    draw_layer(shade_faces(wall, edge), dough, tone=0.18, shadow=14, angle=0)
    draw_wash(wall, apply_browning(dough, weight=1), apply_smoothstep(level, 0.7, 1) * 0.8, tone=0.48)
    embed_pieces(wall, plan.pieces, coverage=0.08, scale=0.8)
    crown = create_layer(
        canvas,
        jitter_outline(rng, compute_hull(top - (0, 8), top + (0, 10)), amplitude=3, harmonic_count=30),
        bevel=36,
        depth=0.5,
    )
    crown.height += crown.sample_texture(30) * 2.8
    crown.tone -= 0.2 * apply_smoothstep(crown.distance + 8 * crown.sample_texture(24, "fractal"), 0, 40)
    draw_layer(crown, apply_browning(dough, weight=0.85), tone=0.22, ink=0.25, angle=0)
    embed_pieces(crown, plan.pieces, coverage=0.12, scale=0.85)
    return crown


def draw_rounds(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    gravy = plan.colors.sauce if plan.variant == "gravy" else None
    if gravy:
        draw_sauce_pool(canvas, frame.create_child(v=0.1, scale=0.95), gravy)
    height = frame.size * 0.34
    for u, v, level in PILE_POSITIONS:
        base = frame.create_child(u, v, scale=0.44).shift_origin(0, -level * height)
        layer = draw_scone(
            canvas, base.map_points(create_arc()), height, plan.model_copy(update={"pieces": ()}) if gravy else plan
        )
        top = base.shift_origin(0, -height)
        if gravy:
            pool = top.create_child(v=0.15).map_points(create_blob(canvas.rng) * 0.66)
            run = create_drip(
                canvas.rng, top.map_points((canvas.rng.normal(0, 0.2), 0.8)), height * 0.7, half_width=44, jitter=5
            )
            layer = draw_glaze(canvas, [pool, *run], gravy)
            scatter_pieces(canvas, pool, plan.pieces, coverage=0.25, sauce=gravy)
        draw_decorations(layer, top.create_child(scale=0.7), plan)


def draw_wedges(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    angles = np.linspace(0, tau, WEDGE_COUNT, endpoint=False) + canvas.rng.uniform(0, 1)
    wedge = interpolate_spline([(0.2, 0), (0.93, -0.38), (1.0, 0), (0.93, 0.38)], tension=0.2)
    height = frame.size * 0.17
    for angle in sorted(angles, key=sin):
        base = frame.create_child(v=0.08, angle=angle)
        layer = draw_scone(canvas, base.map_points(wedge), height, plan)
        top = base.shift_origin(0, -height).create_child(u=0.7, scale=0.28)
        if plan.colors.glaze:
            draw_drizzle(canvas, top, plan.colors.glaze, line_count=5, half_width=4)
        draw_decorations(layer, top, plan, scale=0.8)


def draw_shortcakes(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors, plain = plan.colors, plan.model_copy(update={"pieces": ()})
    for u, v, scale in FILLED_POSITIONS:
        base = frame.create_child(u, v, scale)
        step = base.size * 0.36
        draw_scone(canvas, base.map_points(create_arc()), step, plain)
        filling = base.shift_origin(0, -step)
        if colors.filling:
            jam = filling.map_points(create_blob(canvas.rng, jitter=0.02))
            draw_glaze(
                canvas,
                [jam, *create_drips(canvas.rng, compute_front_edge(jam), step * 0.6, spacing=110)],
                colors.filling,
            )
        for piece in [piece for piece in plan.pieces if not is_particle(piece)][:1]:
            draw_pieces_at(
                canvas,
                filling.map_points(create_arc(0.88, 0, pi, count=8)),
                piece,
                scale=scale * 1.8,
                y_scale=frame.y_scale,
            )
        if colors.cream:
            cream = filling.shift_origin(0, -step * 1.05).map_points(
                create_scalloped_circle(lobe_count=11, amplitude=0.05) * 0.95
            )
            draw_shape(
                canvas,
                sweep_outline(cream, dx=0, dy=step * 0.65),
                colors.cream,
                bevel=30,
                depth=0.7,
                tone=0.14,
                shadow=5,
                ink=0.35,
            )
        lid = filling.shift_origin(0, -step * 1.1).create_child(scale=0.92)
        layer = draw_scone(canvas, lid.map_points(create_arc()), step * 0.85, plain)
        decorate_with_cluster(layer, lid.shift_origin(0, -step).create_child(scale=0.5), plan, scale=scale * 1.9)
