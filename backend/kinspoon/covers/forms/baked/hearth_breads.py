"""Crust and crumb of bread, and the loaves that are shaped by hand."""

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import apply_browning, compute_coat_tone, enrich_brown
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_blob, create_stroke, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.solids import draw_side_wall
from kinspoon.covers.painting.toppings import draw_drizzle, draw_dusting
from kinspoon.covers.pieces.arrangement import draw_garnish
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.palette import MIN_CONTRAST, compute_contrast

BRAID_LOBE_COUNT = 11


def get_crust_color(plan: CoverPlan) -> ColorRamp:
    if plan.variant == "meatloaf":
        return plan.colors.base.shift_tone(-0.14)
    crust = apply_browning(apply_browning(plan.colors.base, weight=1), weight=0.6, browning=DEEP_BROWNING)
    if compute_contrast(crust, plan.colors.base) < MIN_CONTRAST:
        crust = crust.mix_with(DEEP_BROWNING, 0.3).shift_tone(-0.1)
    return crust.replace_finish(gloss=0.2, bump_slope=0.1, bump_scale=13)


def draw_crumb_face(canvas: Canvas, outline: Array, plan: CoverPlan) -> Layer:
    """Draw the cut face of a loaf, with a line of crust around it, in the pixel outline."""
    face = create_layer(
        canvas, jitter_outline(canvas.rng, outline, amplitude=1.6, harmonic_count=40), bevel=4, depth=0.5
    )
    inset = face.distance + face.sample_texture(8, "fractal") * 2
    face.tone -= 0.2 * apply_smoothstep(inset, 50, 0)
    face.add_pores(scale=7, strength=0.2)
    if plan.variant == "free_form":
        face.add_pores(scale=15, strength=0.3)
    crumb = apply_browning(enrich_brown(plan.colors.base), weight=0.15)
    draw_layer(face, crumb, tone=compute_coat_tone(crumb) * 2.6 + 0.12, gloss=0)
    draw_wash(face, get_crust_color(plan), apply_smoothstep(inset, 15, 7), tone=0.34)
    scale = 0.5 if plan.variant == "meatloaf" else 1
    embed_pieces(face, plan.pieces, coverage=0.1 * scale, scale=0.8 * scale)
    return face


def draw_hearth_loaf(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    side, crust = 1 if frame.angle > 0 else -1, get_crust_color(plan)
    loaf = Frame(frame.x - side * 70, frame.y - 80, size=360)
    layer = create_layer(
        canvas, jitter_outline(canvas.rng, loaf.map_points(get_outline("bread_dome")), amplitude=2.5), depth=0.7
    )
    slashes = [
        create_stroke(
            [(u - 0.26, 0.1 - abs(u) * 0.2), (u - 0.08, -0.38), (u * 0.7 + 0.24, abs(u) * 0.36 - 0.8)], half_width=0.1
        )
        for u in (-0.44, 0.02, 0.48)
    ]
    scores = [jitter_outline(canvas.rng, loaf.map_points(slash), amplitude=2, harmonic_count=50) for slash in slashes]
    layer.add_grooves(scores, sigma=3, depth=14, tone=0.36)
    layer.add_browning(strength=0.14, scale=50)
    draw_layer(layer, crust, tone=0.02, shadow=22, gloss=0)
    flour = apply_smoothstep(layer.distance, 20, 130) * (1 - layer.rasterize_mask(scores, sigma=9)) ** 3
    draw_dusting(layer, plan.colors.base, density=flour * 0.42)
    draw_garnish(canvas, loaf.create_child(v=-0.3, scale=0.5), plan.garnish)
    for u, v, angle in ((0.72, 0.66, 0.15), (0.3, 0.86, -0.1)):
        outline = loaf.create_child(u * side, v, scale=0.85, angle=angle * side).map_points(
            get_outline("hearth_loaf_profile")
        )
        draw_side_wall(canvas, outline, height=30, color_ramp=crust)
        draw_crumb_face(canvas, outline, plan)


def draw_braided_loaf(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    crust = get_crust_color(plan).replace_finish(gloss=0.7)
    for index, position in enumerate(np.linspace(-1, 1, BRAID_LOBE_COUNT)):
        side, taper = (-1) ** index, 1 - 0.42 * position**2
        lobe = frame.create_child(
            position * 1.42, side * 0.36 * taper * (1 - position**6), scale=0.74 * taper, angle=-side * 0.68
        )
        layer = create_layer(canvas, lobe.map_points(create_blob(canvas.rng, jitter=0.02) * (1, 0.6)), depth=0.75)
        layer.tone += 0.36 * apply_smoothstep(layer.distance + layer.sample_texture(14, "fractal") * 3, 40, 4) - 0.04
        draw_layer(layer, crust, shadow=11, ink=0.4, angle=lobe.angle, brush=0.03)
        embed_pieces(layer, plan.pieces, coverage=0.05)
        draw_garnish(canvas, lobe.create_child(scale=0.5), [piece for piece in plan.garnish if is_particle(piece)])
    if plan.colors.glaze:
        draw_drizzle(canvas, frame.create_child(scale=0.7), plan.colors.glaze)
