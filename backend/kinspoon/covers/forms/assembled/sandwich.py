"""Cut sandwich halves, a filled long roll, or open-faced toast."""

from dataclasses import replace

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.assembled.buns import draw_bun_crown, draw_bun_heel
from kinspoon.covers.forms.assembled.fillings import draw_filling, limit_piece_sizes
from kinspoon.covers.forms.assembled.layouts import create_platter_layouts
from kinspoon.covers.forms.assembled.strata import draw_filling_stack
from kinspoon.covers.forms.bowls.sides import find_piece
from kinspoon.covers.forms.bowls.toppings import FANNED_SHAPES, draw_topping_group
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Array, Frame, create_stroke, jitter_outline, resample_path, scale_outline
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING, GOLDEN_BROWNING
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks
from kinspoon.covers.painting.solids import draw_side_wall, extrude_edge
from kinspoon.covers.painting.toppings import draw_melted_cheese
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

BREAD_THICKNESS = 52
MIN_FILLING_HEIGHT = 8
ROLL_HALF_LENGTH = 410
# Unit position and angle of each slice of toast.
TOAST_POSES = ((-0.42, -0.3, -0.25), (0.4, 0.32, 0.2))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "open_faced":
        return [Layout(draw_toasts, Vessel.PLATE, radius=465), Layout(draw_toasts, Vessel.ROUND_BOARD, radius=440)]
    if plan.variant == "long_roll":
        return [
            replace(layout, y_scale=0.42, center_y=640, food_height=480)
            for layout in create_platter_layouts(draw_long_roll)
        ]
    return create_platter_layouts(draw_halves)


def create_cut_edge(frame: Frame) -> Array:
    return resample_path(frame.map_points([(-0.98, 0.31), (0.98, 0.31)]), count=140)


def draw_bread_face(canvas: Canvas, outline: Array, crumb: ColorRamp, is_toasted: bool) -> None:
    face = create_layer(canvas, outline, bevel=10, depth=0.6)
    face.tone -= 0.4 * apply_smoothstep(face.distance, 10, 2)
    face.add_pores(scale=5)
    if is_toasted:
        mottling = face.sample_texture(22, "fractal", stretch=2)
        face.tone += 0.05 * mottling - 0.33 * apply_smoothstep(face.distance + 10 * mottling, 6, 42)
    color = crumb.mix_with(GOLDEN_BROWNING, 0.9) if is_toasted else crumb
    draw_layer(face, color, tone=0.2 if is_toasted else 0.02, angle=0)


def draw_half_slice(canvas: Canvas, top: Frame, plan: CoverPlan) -> None:
    outline = jitter_outline(canvas.rng, top.map_points(get_outline("sandwich_half")), amplitude=2, harmonic_count=40)
    draw_side_wall(canvas, outline, BREAD_THICKNESS, DEEP_BROWNING, tone=0.1)
    cut = jitter_outline(canvas.rng, extrude_edge(create_cut_edge(top), 0, BREAD_THICKNESS - 5), 1.6, harmonic_count=50)
    crumb = create_layer(canvas, cut, bevel=5, depth=0.4, merge_radius=4)
    crumb.tone -= 0.25 * apply_smoothstep(crumb.distance, 12, 0)
    crumb.add_pores(scale=5)
    draw_layer(crumb, plan.colors.base, ink=0, angle=0)
    draw_bread_face(canvas, outline, plan.colors.base, is_toasted=plan.variant == "toasted")


def draw_half(canvas: Canvas, frame: Frame, plan: CoverPlan) -> float:
    """Draw a triangle whose cut faces the viewer, and return its height in pixels."""
    lower = frame.shift_origin(0, -BREAD_THICKNESS)
    draw_half_slice(canvas, lower, plan)
    height = max(draw_filling_stack(canvas, create_cut_edge(lower), plan, max_layer_count=3), MIN_FILLING_HEIGHT)
    draw_half_slice(canvas, lower.shift_origin(0, -height - BREAD_THICKNESS), plan)
    return height + 2 * BREAD_THICKNESS


def draw_halves(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    # A lower viewpoint leaves room for the height of two well-filled halves.
    v, y_scale = (0.62, 0.4) if plan.pieces else (0.42, 0.55)
    lower = replace(frame.create_child(0.02, v, scale=0.92, angle=-0.16), y_scale=y_scale)
    height = draw_half(canvas, lower, plan)
    draw_half(canvas, lower.shift_origin(-10, 14 - height).create_child(v=-0.16, scale=0.95, angle=0.3), plan)


def draw_long_roll(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    crust, face = plan.colors.crust or GOLDEN_BROWNING, Frame(frame.x, frame.y - 60, ROLL_HALF_LENGTH, y_scale=0.16)
    height = draw_filling_stack(canvas, draw_bun_heel(canvas, face, crust, thickness=85), plan)
    top = replace(face.shift_origin(0, -height), y_scale=0.52)
    crown = draw_bun_crown(canvas, top, crust, plan.garnish)
    slashes = [create_stroke([(u - 0.12, -0.1), (u, -0.33), (u + 0.15, -0.48)], 0.05) for u in (-0.55, -0.2, 0.15, 0.5)]
    draw_marks(canvas, top.map_outlines(slashes), plan.colors.base, tone=0.45, dryness=0.2, clip=crown)


def draw_toast_toppings(canvas: Canvas, toast: Frame, region: Array, plan: CoverPlan) -> None:
    fanned = find_piece(plan.garnish, FANNED_SHAPES)
    if fanned:
        draw_topping_group(canvas, toast.create_child(scale=0.72), fanned)
    scatter_pieces(canvas, region, limit_piece_sizes(plan.pieces, 70), coverage=0.25 if fanned else 0.65, scale=1.2)
    draw_garnish(canvas, toast.create_child(scale=0.65), [piece for piece in plan.garnish if piece is not fanned])


def draw_toasts(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    for u, v, angle in TOAST_POSES:
        toast = frame.create_child(u, v, scale=0.58, angle=angle)
        outline = jitter_outline(canvas.rng, toast.map_points(get_outline("toast")), amplitude=2)
        draw_side_wall(canvas, outline, 22, DEEP_BROWNING, tone=0.05)
        draw_bread_face(canvas, outline, plan.colors.base, is_toasted=True)
        region = scale_outline(outline, 0.8)
        if plan.colors.filling:
            draw_filling(canvas, region, plan.colors.filling, pieces=(), max_radius=0)
        if plan.colors.cheese:
            draw_melted_cheese(canvas, region, plan.colors.cheese)
        draw_toast_toppings(canvas, toast, scale_outline(region, 0.8), plan)
