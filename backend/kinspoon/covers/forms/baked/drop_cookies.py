"""Rounded cookies on a rack, a plate or a tray, or in a stack."""

from dataclasses import replace
from math import tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import draw_crumbs, list_overhead_batch_layouts
from kinspoon.covers.forms.baked.finishes import (
    apply_browning,
    compute_coat_tone,
    compute_crack_field,
    draw_decorations,
    enrich_brown,
    warm_highlights,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field, shift_field
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_blob, create_stroke, scale_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sample_spaced_disc
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow, draw_occlusion
from kinspoon.covers.painting.solids import create_stack_frames, draw_side_wall, sweep_outline
from kinspoon.covers.painting.toppings import draw_drizzle, draw_dusting, draw_rosette
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

THICKNESS = 0.24
STACK_COUNT = 5
CRACK_COUNT = 11
MACAROON_SHRED_COUNT = 150


def list_layouts(plan: CoverPlan) -> list[Layout]:
    stack = Layout(draw_cookie_stack, Vessel.PLATE, radius=545, y_scale=0.45, center_y=630, food_height=450)
    stacks = [stack, replace(stack, vessel=Vessel.ROUND_BOARD, radius=500, y_scale=0.5, center_y=610)]
    if plan.variant == "sandwiched":
        return stacks
    if plan.variant == "peaked":
        return list_overhead_batch_layouts(draw_peaked_cookie, may_overlap=False)
    if plan.variant in ("thumbprint", "iced"):
        return list_overhead_batch_layouts(draw_cookie, may_overlap=False)
    return [*list_overhead_batch_layouts(draw_cookie), *stacks]


def draw_cookie_stack(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, side = canvas.rng, int(canvas.rng.choice((-1, 1)))
    is_sandwiched = plan.variant == "sandwiched"
    draw_item, count, thickness = (
        (draw_sandwich, 3, THICKNESS * 2.3) if is_sandwiched else (draw_cookie, STACK_COUNT, THICKNESS * 1.25)
    )
    draw_crumbs(canvas, frame.create_child(side * 0.4, v=0.8, scale=0.25), plan.colors.base)
    draw_item(canvas, frame.create_child(-side * 0.55, v=-0.55, scale=0.42), plan)
    base = frame.create_child(side * 0.42, v=0, scale=0.5)
    for top in create_stack_frames(rng, base, count, thickness * base.size, jitter=0.1):
        draw_item(canvas, top, plan)
    draw_item(canvas, replace(frame.create_child(-side * 0.42, v=0.1, scale=0.48), y_scale=0.68), plan)


def draw_sandwich(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors, thickness = plan.colors, THICKNESS * frame.size
    draw_dough(canvas, frame.shift_origin(0, thickness * 1.45), plan)
    if filling := colors.filling or colors.frosting or colors.cream:
        outline = frame.shift_origin(0, thickness * 0.8).map_points(create_blob(canvas.rng, jitter=0.015) * 0.97)
        draw_side_wall(canvas, outline, thickness * 0.75, filling, tone=0.04, shadow=3)
    draw_decorations(draw_dough(canvas, frame, plan), frame.create_child(scale=0.7), plan, scale=0.7)


def draw_cookie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    layer = draw_dough(canvas, frame, plan)
    colors = plan.colors
    icing = colors.frosting or colors.glaze
    if plan.variant == "crinkle":
        draw_crinkles(layer, frame, plan)
        return
    if plan.variant == "thumbprint":
        draw_thumbprint(layer, frame.create_child(scale=0.5), colors.filling or icing or colors.base)
    elif plan.variant == "iced" and icing:
        outline = frame.map_points(create_blob(canvas.rng, jitter=0.035, harmonic_count=7) * 0.76)
        layer = draw_icing_swirl(canvas, outline, frame, icing)
    elif icing:
        draw_drizzle(canvas, frame.create_child(scale=0.92), icing, line_count=7, half_width=5)
    draw_decorations(layer, frame.create_child(scale=0.62), plan, scale=0.8)


def draw_icing_swirl(canvas: Canvas, outline: Array, frame: Frame, icing: ColorRamp) -> Layer:
    """Fill the pixel outline with icing that a spoon has spread in a spiral about the origin of frame."""
    layer = create_layer(canvas, outline, bevel=16, depth=0.8)
    layer.height += blur_field(np.sin(layer.compute_spiral_phase(frame, turn_count=3.2) * tau), sigma=3) * 3.2
    draw_layer(
        layer, icing.replace_finish(gloss=0.6), tone=compute_coat_tone(icing) + 0.06, shadow=4, ink=0.3, brush=0.02
    )
    return layer


def draw_dough(canvas: Canvas, frame: Frame, plan: CoverPlan) -> Layer:
    has_flakes = any(piece.shape in (PieceShape.FLAKE, PieceShape.SHRED) for piece in plan.pieces)
    dough = warm_highlights(enrich_brown(plan.colors.base)).replace_finish(
        gloss=0, bump_slope=0.26 if has_flakes else 0.12, bump_scale=14
    )
    outline = frame.map_points(
        create_blob(canvas.rng, jitter=0.022, harmonic_count=18, falloff=0.5 if has_flakes else 1.1)
    )
    silhouette = sweep_outline(outline, dx=0, dy=compute_visible_thickness(frame, THICKNESS * frame.size))
    layer = create_layer(canvas, silhouette, bevel=frame.size * 0.25, depth=0.7)
    layer.height += layer.sample_texture(40) * 2.4
    radius, _ = layer.compute_polar_coordinates(frame)
    # The side wall, beyond the unit radius, is lightened so that the cookies of a stack stay distinct.
    layer.tone += 0.14 * apply_smoothstep(radius, 1.05, 0.5) + 0.14 * apply_smoothstep(radius, 1.05, 1.3) - 0.02
    if plan.variant == "crisscross":
        add_fork_marks(layer, frame)
    else:
        add_cracks(layer, frame)
    if plan.variant == "chips" and not plan.pieces:
        add_crackle(layer, frame, weight=apply_smoothstep(radius, 1, 0.75))
    cast_shadow(create_layer(canvas, scale_outline(silhouette[-1], 1.02), bevel=0), length=13)
    draw_layer(layer, dough, tone=compute_coat_tone(dough) * 1.6 - 0.04, ink=0.9)
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.66), layer.mask * apply_smoothstep(radius, 0.6, 1.05) * 0.4)
    if frame.y_scale < 1:
        draw_rim_light(layer, radius, dough)
    embed_pieces(layer, plan.pieces, coverage=0.18 if plan.variant == "chips" else 0.07, scale=frame.size / 145)
    return layer


def draw_rim_light(layer: Layer, radius: Array, dough: ColorRamp) -> None:
    """Lighten the rim, where the field radius is 1; shadows alone cannot separate the dark cookies of a stack."""
    distance = np.abs(radius - 1.02) + 0.05 * layer.sample_texture(12, "fractal", stretch=2)
    opacity = apply_smoothstep(distance, 0.2, 0.02) * 0.75 * (1 - dough.luminance)
    draw_wash(layer, dough.mix_with(GOLDEN_BROWNING, weight=0.12), opacity, tone=0.86)


def add_cracks(layer: Layer, frame: Frame) -> None:
    rng = layer.canvas.rng
    arcs = [
        create_arc(rng.uniform(0.2, 0.8), start, start + rng.uniform(0.6, 1.3), count=6)
        for start in rng.uniform(0, tau, CRACK_COUNT)
    ]
    cracks = [create_stroke(rng.normal(arc, 0.03), half_width=rng.uniform(0.005, 0.014)) for arc in arcs]
    layer.add_grooves(frame.map_outlines(cracks), sigma=5, depth=18, tone=-0.22)
    layer.line_tone += 0.13 * layer.rasterize_mask(frame.shift_origin(3, 4).map_outlines(cracks), sigma=1)


def add_crackle(layer: Layer, frame: Frame, weight: Array) -> None:
    """Add a network of cracks, faded by the field weight, and a sugary grain to a dough that has no pieces."""
    crackle = compute_crack_field(layer, frame, cell_count=22, width=0.06) * weight
    layer.line_tone += 0.24 * shift_field(crackle, dx=3, dy=4) * (1 - crackle) - 0.55 * crackle
    layer.add_pores(scale=3.5, strength=0.16)


def add_fork_marks(layer: Layer, frame: Frame) -> None:
    tines = [
        create_stroke([(u, -0.68), (u, 0.68)], half_width=0.045, profile=(0.4, 1, 1, 0.4))
        for u in np.linspace(-0.42, 0.42, 4)
    ]
    layer.add_grooves(frame.map_outlines(tines + [tine[:, ::-1] for tine in tines]), sigma=3.5, depth=8, tone=-0.1)


def draw_crinkles(layer: Layer, frame: Frame, plan: CoverPlan) -> None:
    dusting = plan.colors.dusting
    cracks = compute_crack_field(layer, frame, cell_count=20, width=0.1 if dusting else 0.05)
    if dusting:
        is_powdered_sugar = dusting.luminance > 0.85
        draw_dusting(
            layer,
            dusting,
            density=(1 - cracks) * apply_smoothstep(layer.distance, -8, 22) * (0.82 if is_powdered_sugar else 0.5),
        )
    draw_occlusion(layer, cracks * (0.75 - 0.55 * shift_field(cracks, dx=3, dy=4)))


def draw_thumbprint(cookie: Layer, frame: Frame, filling: ColorRamp) -> None:
    """Sink a well of filling, which fills frame, into the drawn layer cookie."""
    outline = frame.map_points(create_blob(cookie.canvas.rng, jitter=0.035))
    draw_occlusion(cookie, cookie.rasterize_mask(scale_outline(outline, 1.12) - (4, 5), sigma=5) * 0.8)
    well = create_layer(cookie.canvas, outline, depth=0.4)
    well.tone -= 0.2 * apply_smoothstep(well.distance, 26, 0)
    draw_layer(well, filling.replace_finish(gloss=1, bump_slope=0.1, bump_scale=18), tone=-0.02, brush=0.02)


def draw_macaroon(canvas: Canvas, frame: Frame, dough: ColorRamp, shred: Piece) -> Layer:
    """Draw a mound of shreds that is toasted at its peak and around its foot."""
    outline = frame.map_points(create_blob(canvas.rng, jitter=0.03, harmonic_count=30, falloff=0.3) * 0.94)
    layer = draw_shape(canvas, outline, apply_browning(dough, weight=0.4), depth=0.9, tone=0.14, shadow=18)
    draw_pieces_at(canvas, frame.map_points(sample_spaced_disc(canvas.rng, MACAROON_SHRED_COUNT) * 0.84), shred)
    radius, _ = layer.compute_polar_coordinates(frame.shift_origin(-frame.size * 0.1, -frame.size * 0.16))
    toast = np.abs(radius - 0.56) + 0.07 * layer.sample_texture(12, "fractal")
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.6), layer.mask * (0.25 + 0.7 * apply_smoothstep(toast, 0.1, 0.45)))
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(toast, 0.36, 0.62) * 0.7)
    return layer


def draw_peaked_cookie(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a coconut macaroon if the plan has shreds, and a piped meringue otherwise."""
    shreds = [piece for piece in (*plan.pieces, *plan.garnish) if piece.shape is PieceShape.SHRED]
    if shreds:
        layer = draw_macaroon(canvas, frame, plan.colors.base, shreds[0])
    else:
        layer = draw_rosette(canvas, frame.shift_origin(0, frame.size * 0.25), plan.colors.base)
        embed_pieces(layer, plan.pieces, coverage=0.06, scale=0.7)
    if plan.colors.glaze:
        draw_drizzle(canvas, frame.create_child(scale=0.85), plan.colors.glaze, line_count=6, half_width=5)
    draw_decorations(layer, frame.create_child(scale=0.5), plan, scale=0.8)
