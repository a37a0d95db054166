"""Overlapping browned discs: crumbed cakes, fritters or meat patties."""

from dataclasses import replace

from kinspoon.covers.forms.plated.meats import draw_fried_coating, draw_grill_marks, draw_seared_slab
from kinspoon.covers.forms.plated.plating import (
    draw_dip_bowl,
    draw_finishing_garnish,
    draw_pan_sauce,
    draw_sides,
    list_pan_layouts,
    list_plate_layouts,
    list_vegetable_sides,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_blob, create_ring_points
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.painting.shadows import draw_occlusion
from kinspoon.covers.painting.solids import create_stack_frames
from kinspoon.covers.painting.toppings import draw_rosette
from kinspoon.covers.pieces.arrangement import scatter_pieces
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.plan import CoverPlan

PATTY_CENTERS = ((-0.28, -0.52), (0.5, -0.3), (-0.52, 0.18), (0.22, 0.36))
PATTY_RADIUS = 0.41
# In pixels; the gap is where the rounded edges of two patties curve apart.
STACK_HEIGHT = 240
STACK_GAP = 14


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "meat" and plan.colors.sauce:
        return list_pan_layouts(draw_patties_in_gravy)
    if list_vegetable_sides(plan):
        return list_plate_layouts(draw_plated_patties)
    stack = Layout(
        draw_patty_stack, Vessel.PLATE, radius=530, y_scale=0.56, center_y=570, food_height=390, food_top_width=0.85
    )
    return [stack, replace(stack, radius=520, y_scale=0.45, center_y=610)]


def draw_patties_in_gravy(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    gravy = (plan.colors.sauce or plan.colors.base).mix_with(GOLDEN_BROWNING, weight=0.45)
    draw_pan_sauce(canvas, frame, gravy.shift_tone(0.08), plan.pieces)
    for u, v in sort_back_to_front(create_ring_points(count=4, radius=0.54, start=0.5)):
        patty = frame.create_child(u, v - 0.04, scale=0.35)
        draw_patty(canvas, patty, plan)
        scatter_pieces(canvas, patty.map_points(create_arc(0.5)), plan.pieces, coverage=0.5, scale=0.85)
    draw_finishing_garnish(canvas, frame, frame, plan)


def draw_plated_patties(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    main = draw_sides(canvas, frame, plan)
    patties = [main.create_child(u, v, PATTY_RADIUS) for u, v in PATTY_CENTERS]
    for patty in patties:
        draw_patty(canvas, patty, plan)
    draw_condiment(canvas, patties[-1], frame.create_child(u=-0.3, v=0.74, scale=0.28), plan)
    draw_finishing_garnish(canvas, frame, frame, plan)


def draw_patty_stack(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Draw a stack on the left, with one patty behind it and one leaning against it."""
    draw_patty(canvas, frame.create_child(u=0.52, v=-0.56, scale=0.44), plan)
    base = frame.create_child(u=-0.36, v=0.02, scale=0.54)
    thickness = get_thickness(plan) * base.size
    tops = create_stack_frames(
        canvas.rng, base, round(STACK_HEIGHT / (thickness + STACK_GAP)), thickness + STACK_GAP, jitter=0.09
    )
    for top in tops:
        draw_patty(canvas, top, plan)
    draw_patty(canvas, replace(frame.create_child(u=0.44, v=0.04, scale=0.48), y_scale=0.76), plan)
    draw_condiment(canvas, tops[-1], frame.create_child(u=-0.14, v=0.6, scale=0.28), plan)
    draw_finishing_garnish(canvas, frame, tops[-1].create_child(scale=1.2), plan)


def draw_condiment(canvas: Canvas, patty: Frame, bowl: Frame, plan: CoverPlan) -> None:
    """Put the plan's cream on patty or, failing that, its sauce in a dip bowl at bowl."""
    if plan.colors.cream:
        draw_rosette(canvas, patty.create_child(v=0.1, scale=0.4), plan.colors.cream)
    elif plan.colors.sauce:
        draw_dip_bowl(canvas, bowl, plan.colors.sauce)


def get_thickness(plan: CoverPlan) -> float:
    """Return the thickness of a patty in units of its radius."""
    return 0.14 if plan.variant == "fritter" else 0.28


def draw_patty(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    jitter = 0.05 if plan.variant == "fritter" else 0.015
    outline = frame.map_points(create_blob(canvas.rng, jitter, harmonic_count=24, falloff=0.4))
    draw = draw_meat_patty if plan.variant == "meat" else draw_fried_patty
    draw(canvas, outline, frame.size * get_thickness(plan), plan)


def draw_meat_patty(canvas: Canvas, outline: Array, thickness: float, plan: CoverPlan) -> None:
    mince = plan.colors.base.shift_tone(-0.08).replace_finish(gloss=0.5, bump_slope=0.3, bump_scale=10)
    layer = draw_seared_slab(canvas, outline, mince, thickness=thickness, sear=0.8)
    draw_occlusion(layer, apply_smoothstep(layer.sample_texture(8), 0.6, 1.5) * 0.7)
    if not plan.colors.sauce:
        draw_grill_marks(layer, angles=canvas.rng.normal((1.0, 2.1), 0.1).tolist(), opacity=0.7)


def draw_fried_patty(canvas: Canvas, outline: Array, thickness: float, plan: CoverPlan) -> None:
    """Draw a cake that is darkest in the middle, where it touched the pan."""
    is_fritter, crust = plan.variant == "fritter", plan.colors.crust or plan.colors.base
    layer = draw_fried_coating(canvas, outline, crust, thickness=thickness, roughness=14 if is_fritter else 10)
    contact = (layer.distance + 18 * layer.sample_texture(22, "fractal")) / layer.distance.max()
    layer.multiply_color(GOLDEN_BROWNING.get_color(0.5), layer.mask * apply_smoothstep(contact, 0.1, 0.5) * 0.5)
    draw_wash(layer, DEEP_BROWNING, apply_smoothstep(contact, 0.4, 1) * 0.5, tone=0.42)
    embed_pieces(layer, plan.pieces, coverage=0.18 if is_fritter else 0.06, scale=0.9 if is_fritter else 0.6)
