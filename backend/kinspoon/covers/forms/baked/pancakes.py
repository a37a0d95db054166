"""A stack of pancakes, waffles or French toast, or folded crepes."""

from dataclasses import replace
from math import pi

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import draw_crumbs
from kinspoon.covers.forms.baked.finishes import apply_browning, draw_decorations, list_large_garnish
from kinspoon.covers.forms.baked.strata import Stratum, Texture, draw_cut_face
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, shift_field
from kinspoon.covers.painting.geometry import (
    UNIT_SQUARE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_stroke,
    create_superellipse,
    jitter_outline,
    resample_path,
    rotate_points,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_edge_highlights, draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.solids import (
    compute_front_edge,
    create_drip,
    create_stack_frames,
    draw_side_wall,
    shade_faces,
    sweep_outline,
)
from kinspoon.covers.painting.toppings import draw_drizzle, draw_rosette, draw_sauce_pool
from kinspoon.covers.pieces.arrangement import draw_cluster
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

# The left corner, the apex and the right corner of the wedge that is cut from a stack without toppings.
WEDGE_CORNERS = ((-0.36, 0.95), (0.04, 0.05), (0.66, 0.77))
WAFFLE_CELL_COUNT = 5
CREPE_ANGLES = (-0.62, 0.62, 0.0)
# (angle on the rim, length as a fraction of the stack's height, half-width in pixels) of each run of syrup.
SYRUP_RUNS = ((0.8, 0.35, 12), (1.35, 0.95, 20), (2.1, 0.55, 15))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "crepes":
        return [
            Layout(draw_crepes, Vessel.PLATE, utensil=Utensil.FORK),
            Layout(draw_crepes, Vessel.PLATE, radius=520, y_scale=0.72, center_y=480),
        ]
    low = Layout(draw_stack, Vessel.PLATE, radius=510, y_scale=0.42, center_y=635, food_height=540, food_top_width=0.85)
    return [low, replace(low, y_scale=0.56, center_y=590, food_height=520, utensil=Utensil.FORK)]


def draw_stack(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_item, count, thickness = {
        "round": (draw_pancake, 6, 60),
        "waffle": (draw_waffle, 3, 88),
        "french_toast": (draw_toast, 4, 74),
    }[plan.variant]
    step = compute_visible_thickness(frame, thickness) * 1.08
    fruit = list_large_garnish(plan)
    plan = remove_ingredients(plan, {piece.ingredient for piece in fruit})
    syrup = plan.colors.sauce
    if syrup:
        draw_sauce_pool(canvas, frame.create_child(u=0.02, v=0.14, scale=0.9), syrup)
    tops = create_stack_frames(canvas.rng, frame.create_child(scale=0.8), count, step, jitter=0.03)
    if plan.variant == "round" and not (syrup or fruit or has_toppings(plan)):
        draw_cut_stack(canvas, tops, plan, step)
        return
    for top in tops:
        face = draw_item(canvas, top, plan, step)
    embed_pieces(face, plan.pieces, coverage=0.08)
    if syrup:
        draw_syrup(
            canvas, tops[-1].create_child(scale=1 if plan.variant == "round" else 0.85), syrup, height=count * step
        )
    draw_toppings(face, tops[-1], plan)
    for side in (-1, 1):
        draw_cluster(canvas, tops[-1].create_child(u=side * 0.54, v=-0.2 + side * 0.1), fruit)
        plated = [piece for piece in (*fruit, *plan.sides) if not is_particle(piece)]
        draw_cluster(canvas, frame.create_child(u=side * 0.84, v=0.52), plated)


def has_toppings(plan: CoverPlan) -> bool:
    return any((plan.garnish, plan.colors.cream, plan.colors.glaze, plan.colors.dusting))


def get_crumb_color(plan: CoverPlan) -> ColorRamp:
    return plan.colors.base.mix_with(IVORY, weight=0.7 * plan.colors.base.luminance**2)


def draw_cut_stack(canvas: Canvas, tops: list[Frame], plan: CoverPlan, thickness: float) -> None:
    """Draw a pancake at each of tops, with a wedge cut from the stack to show the crumb."""
    height = len(tops) * thickness
    notch = tops[-1].reset_angle().map_points(WEDGE_CORNERS)
    left, center, right = notch + (0, height)
    outside = [(right[0], HEIGHT), (WIDTH, HEIGHT), (WIDTH, 0), (0, 0), (0, HEIGHT), (left[0], HEIGHT)]
    with canvas.clip_painting(np.array([left, center, right, *outside])):
        for top in tops:
            draw_pancake(canvas, top, plan, thickness)
    crust = Stratum(
        apply_browning(plan.colors.base, weight=0.9, browning=DEEP_BROWNING), Texture.SMOOTH, thickness=0.24
    )
    crumb = Stratum(get_crumb_color(plan), Texture.CRUMB, pieces=plan.pieces)
    for edge in (notch[:2], notch[1:]):
        draw_cut_face(canvas, resample_path(edge, count=70), height, [crust, crumb] * len(tops))
    draw_crumbs(canvas, tops[0].reset_angle().create_child(u=0.15, v=1.1, scale=0.25), plan.colors.base)


def remove_ingredients(plan: CoverPlan, ingredients: set[str]) -> CoverPlan:
    """Return plan without ingredients in its batter or garnish, for a caller that arranges those itself."""
    pieces, garnish = (
        tuple(piece for piece in group if piece.ingredient not in ingredients) for group in (plan.pieces, plan.garnish)
    )
    return plan.model_copy(update={"pieces": pieces, "garnish": garnish})


def draw_toppings(face: Layer, frame: Frame, plan: CoverPlan) -> None:
    draw_decorations(face, frame.create_child(scale=0.66), plan, scale=1.25)
    if plan.colors.cream:
        draw_rosette(face.canvas, frame.create_child(v=-0.1, scale=0.27), plan.colors.cream)
    elif plan.colors.glaze and plan.variant != "crepes":
        pat = frame.shift_origin(0, -34).create_child(scale=0.2, angle=0.6).map_points(create_superellipse(exponent=7))
        draw_side_wall(face.canvas, pat, height=30, color_ramp=plan.colors.glaze, tone=-0.04, shadow=6)
        draw_shape(face.canvas, pat, plan.colors.glaze, bevel=6, tone=0.18, ink=0.1)


def draw_edge(canvas: Canvas, outline: Array, plan: CoverPlan, thickness: float) -> None:
    """Draw the bulging pale side of a griddle cake below outline."""
    rings = [outline, scale_outline(outline, 1.035) + (0, thickness * 0.45), outline + (0, thickness * 0.9)]
    edge = create_layer(
        canvas, jitter_outline(canvas.rng, compute_hull(*rings), amplitude=1.8), thickness * 0.5, depth=0.6
    )
    edge.add_pores(scale=4.5)
    draw_layer(shade_faces(edge, compute_front_edge(outline)), get_crumb_color(plan), tone=0.12, shadow=10, angle=0)
    inset = edge.distance + edge.sample_texture(14, "fractal", stretch=2) * 3
    draw_wash(
        edge,
        apply_browning(plan.colors.base, weight=0.8, browning=DEEP_BROWNING),
        apply_smoothstep(inset, 15, 4),
        tone=0.5,
    )
    embed_pieces(edge, plan.pieces, coverage=0.04, scale=0.7)


def draw_griddled_face(canvas: Canvas, outline: Array, batter: ColorRamp, mottling: float) -> Layer:
    face = create_layer(canvas, [outline, outline + (0, 12)], bevel=40, depth=0.2)
    inset = face.distance + face.sample_texture(11, "fractal", stretch=2.2) * 4
    face.tone += 0.2 - 0.22 * apply_smoothstep(inset, 0, 22) + mottling * face.sample_texture(24, "fractal", stretch=2)
    browned = apply_browning(apply_browning(batter, weight=0.9), weight=0.45, browning=DEEP_BROWNING).replace_finish(
        gloss=0
    )
    draw_layer(face, browned, ink=0, angle=0, opacity=apply_smoothstep(inset, -2, 8))
    return face


def draw_pancake(canvas: Canvas, frame: Frame, plan: CoverPlan, thickness: float) -> Layer:
    outline = jitter_outline(
        canvas.rng, frame.map_points(create_blob(canvas.rng, jitter=0.012)), amplitude=3, harmonic_count=9
    )
    draw_edge(canvas, outline, plan, thickness)
    return draw_griddled_face(canvas, outline, plan.colors.base, mottling=0.04)


def draw_toast(canvas: Canvas, frame: Frame, plan: CoverPlan, thickness: float) -> Layer:
    outline = frame.create_child(angle=canvas.rng.normal(0.6, 0.22)).map_points(get_outline("bread_slice"))
    draw_side_wall(
        canvas,
        outline,
        thickness * 0.9,
        apply_browning(plan.colors.base, weight=0.7, browning=DEEP_BROWNING),
        tone=0.02,
    )
    draw_side_wall(canvas, outline, thickness * 0.3, plan.colors.base, tone=0.08, shadow=0)
    return draw_griddled_face(canvas, outline, plan.colors.base, mottling=0.13)


def draw_waffle(canvas: Canvas, frame: Frame, plan: CoverPlan, thickness: float) -> Layer:
    frame = frame.create_child(scale=0.9, angle=canvas.rng.normal(0.7, 0.16))
    outline = frame.map_points(create_superellipse(exponent=7))
    draw_edge(canvas, outline, plan, thickness)
    face = create_layer(canvas, sweep_outline(outline, dx=0, dy=14), bevel=12, depth=0.6)
    positions = np.linspace(-0.7, 0.7, WAFFLE_CELL_COUNT)
    pockets = face.rasterize_mask(
        [frame.map_points(UNIT_SQUARE * 0.125 + (u, v)) for u in positions for v in positions], sigma=1.5
    )
    face.line_tone -= pockets * (0.42 - 0.26 * shift_field(pockets, dx=5, dy=17))
    face.add_browning(strength=0.1, scale=60)
    draw_layer(face, apply_browning(plan.colors.base, weight=0.85), tone=0.14, ink=0.2, angle=0)
    return face


def draw_syrup(canvas: Canvas, top: Frame, syrup: ColorRamp, height: float) -> None:
    outlines = [top.create_child(v=0.1).map_points(create_blob(canvas.rng, jitter=0.07, harmonic_count=7) * 0.56)]
    for angle, length, half_width in SYRUP_RUNS:
        direction = rotate_points((1, 0), angle + canvas.rng.normal(0, 0.08))
        origin = top.map_points(direction * 0.97)
        knots = [top.map_points(direction * 0.4), origin - (0, 10), origin + (0, 20)]
        outlines.append(create_stroke(knots, half_width, profile=(3, 1.9, 1.5)))
        outlines += create_drip(canvas.rng, origin, length * height, half_width, jitter=3)
    layer = create_layer(canvas, outlines, bevel=15, depth=0.8, merge_radius=6)
    layer.height += layer.sample_texture(26, stretch=3) * 2
    draw_layer(layer, syrup.replace_finish(gloss=1.4), tone=-0.08, shadow=3, ink=0.4, brush=0.02, angle=0, opacity=0.84)
    draw_edge_highlights(layer, inset=7, opacity=0.75)


def draw_crepes(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    for angle in CREPE_ANGLES:
        fan = frame.create_child(
            angle * 0.5, 0.8 - abs(angle) * 0.15, scale=1.5 - abs(angle) * 0.3, angle=angle * 0.3 - pi / 2
        )
        for radius, color_ramp in ((1.06, colors.base), (1.0, colors.filling or colors.base), (0.93, colors.base)):
            sector = fan.map_points(np.vstack([[(0, 0)], create_arc(radius, -0.42, 0.42)]))
            fold = create_layer(
                canvas, jitter_outline(canvas.rng, sector, amplitude=2.5), bevel=22, depth=0.6, merge_radius=5
            )
            draw_layer(fold, apply_browning(color_ramp, weight=0.4), tone=0.08, shadow=10, brush=0.025)
        lace = apply_smoothstep(np.abs(fold.sample_texture(44, "fractal")), 0.7, 0.1) * apply_smoothstep(
            fold.distance, 0, 40
        )
        draw_wash(fold, apply_browning(colors.base, weight=1, browning=DEEP_BROWNING), lace * 0.6, tone=0.64)
    if syrup := colors.sauce:
        draw_drizzle(canvas, frame.create_child(scale=0.7, angle=1.2), syrup)
    draw_toppings(fold, frame.create_child(v=0.1, scale=1.3), plan)
