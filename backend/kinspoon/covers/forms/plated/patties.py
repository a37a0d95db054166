"""Overlapping browned discs: crumbed cakes, fritters or meat patties."""

from kinspoon.covers.forms.plated.meats import draw_fried_coating, draw_grill_marks, draw_seared_slab
from kinspoon.covers.forms.plated.plating import (
    draw_dip_bowl,
    draw_finishing_garnish,
    draw_pan_sauce,
    draw_sides,
    list_pan_layouts,
    list_plate_layouts,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_arc, create_blob, create_ring_points
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.toppings import draw_rosette
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan

PATTY_CENTERS = ((-0.28, -0.52), (0.5, -0.3), (-0.52, 0.18), (0.22, 0.36))
PATTY_RADIUS = 0.41


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "meat" and plan.colors.sauce:
        return list_pan_layouts(draw_patties)
    return list_plate_layouts(draw_patties)


def draw_patties(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    gravy = colors.sauce if plan.variant == "meat" else None
    if gravy:
        draw_pan_sauce(canvas, frame, gravy.shift_tone(0.12), plan.pieces)
        patties = [
            frame.create_child(u, v - 0.04, scale=0.35)
            for u, v in sort_back_to_front(create_ring_points(count=4, radius=0.54, start=0.5))
        ]
    else:
        main = draw_sides(canvas, frame, plan)
        patties = [main.create_child(u, v, PATTY_RADIUS) for u, v in PATTY_CENTERS]
    for patty in patties:
        draw_patty(canvas, patty, plan)
        if gravy:
            scatter_pieces(canvas, patty.map_points(create_arc(0.5)), plan.pieces, coverage=0.5, scale=0.85)
    if colors.cream:
        draw_rosette(canvas, patties[-1].create_child(v=0.1, scale=0.4), colors.cream)
    elif colors.sauce and not gravy:
        draw_dip_bowl(canvas, frame.create_child(u=-0.3, v=0.74, scale=0.28), colors.sauce)
    draw_finishing_garnish(canvas, frame, frame, plan)


def draw_patty(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors, is_fritter = plan.colors, plan.variant == "fritter"
    outline = frame.map_points(
        create_blob(canvas.rng, jitter=0.05 if is_fritter else 0.015, harmonic_count=24, falloff=0.4)
    )
    if plan.variant == "meat":
        mince = colors.base.replace_finish(gloss=0.4, bump_slope=0.3, bump_scale=10)
        layer = draw_seared_slab(canvas, outline, mince.shift_tone(-0.08), thickness=frame.size * 0.26, sear=0.7)
        draw_occlusion(layer, apply_smoothstep(layer.sample_texture(8), 0.6, 1.5) * 0.7)
        if not colors.sauce:
            draw_grill_marks(layer, angles=[canvas.rng.uniform(0.3, 1.2)])
    else:
        layer = draw_fried_coating(
            canvas,
            outline,
            colors.crust or colors.base,
            thickness=frame.size * (0.12 if is_fritter else 0.3),
            roughness=14 if is_fritter else 8,
        )
        draw_wash(
            layer,
            DEEP_BROWNING,
            apply_smoothstep(layer.distance + 22 * layer.sample_texture(26, "fractal"), 40, 130) * 0.5,
        )
        embed_pieces(layer, plan.pieces, coverage=0.18 if is_fritter else 0.06, scale=0.9 if is_fritter else 0.6)
