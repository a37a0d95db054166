"""A loaf on a board with two slices cut."""

from dataclasses import dataclass, replace
from math import cos, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import draw_crumbs
from kinspoon.covers.forms.baked.finishes import (
    create_drips,
    draw_glaze,
    draw_sprinkled_decorations,
    draw_streusel,
    list_large_garnish,
)
from kinspoon.covers.forms.baked.hearth_breads import (
    draw_braided_loaf,
    draw_crumb_face,
    draw_hearth_loaf,
    get_crust_color,
)
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_ribbon,
    create_stroke,
    jitter_outline,
    resample_path,
    scale_outline,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.shading import draw_layer, draw_marks, draw_shape
from kinspoon.covers.painting.solids import compute_front_edge, sweep_outline
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan

# Screen directions of the loaf's width, length and height.
WIDTH_AXIS = np.array([0.84, -0.26])
LENGTH_AXIS = np.array([0.72, 0.33])
HEIGHT_AXIS = np.array([0, -0.92])
LOAF_LENGTH = 1.35
SLICE_THICKNESS = 0.16
# (offset along the loaf, backward tilt in radians, offset across it) of each slice.
SLICE_POSES = ((1.05, 1.0, 0.3), (1.45, 1.03, -0.34))
RIDGE_PIECE_COUNT = 4
RIDGE_PIECE_RADIUS = 54
PROFILE_NAMES = {"quick_bread": "quick_bread_profile", "meatloaf": "meatloaf_profile"}


@dataclass(frozen=True)
class Section:
    """A plane across the loaf; side is -1 to mirror the whole arrangement."""

    frame: Frame
    side: int
    offset: float = 0.0
    tilt: float = 0.0
    lateral_offset: float = 0.0

    def map_points(self, profile: Array) -> Array:
        across, up = profile[:, :1] + self.lateral_offset, -profile[:, 1:]
        points = (
            across * WIDTH_AXIS + (self.offset - up * sin(self.tilt)) * LENGTH_AXIS + up * cos(self.tilt) * HEIGHT_AXIS
        )
        return self.frame.map_points(points * (self.side, 1))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "braided":
        board = Layout(draw_braided_loaf, Vessel.BOARD, radius=320, aspect=1.5, angle_range=(0.35, 0.55))
        return [board, replace(board, vessel=Vessel.RACK, radius=296)]
    draw_dish = draw_hearth_loaf if plan.variant == "free_form" else draw_sliced_loaf
    board = Layout(
        draw_dish,
        Vessel.BOARD,
        radius=380,
        aspect=1.3,
        y_scale=0.6,
        center_y=560,
        food_height=480,
        food_top_width=0.6,
        food_top_offset=-190,
        angle_range=(0.25, 0.35),
    )
    return [
        board,
        replace(board, vessel=Vessel.PLATE, radius=440, aspect=1.28),
        replace(board, vessel=Vessel.ROUND_BOARD, radius=440, aspect=1.16),
    ]


def draw_sliced_loaf(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    side = 1 if frame.angle > 0 else -1
    front = Section(Frame(frame.x + side * 20, frame.y - 10, size=335), side)
    profile = get_outline(PROFILE_NAMES.get(plan.variant, "tin_loaf_profile"))
    crust = get_crust_color(plan)
    draw_loaf_side(canvas, front, profile, crust)
    draw_loaf_top(canvas, front, profile, plan)
    draw_slice_face(canvas, front, profile, plan)
    for offset, tilt, lateral_offset in SLICE_POSES:
        section = replace(front, offset=offset, tilt=tilt, lateral_offset=lateral_offset)
        dx, dy = -(cos(tilt) * LENGTH_AXIS + sin(tilt) * HEIGHT_AXIS) * front.frame.size * SLICE_THICKNESS
        draw_shape(canvas, sweep_outline(section.map_points(profile), dx * side, dy), crust, bevel=6, shadow=13)
        draw_slice_face(canvas, section, profile, plan)
    draw_crumbs(canvas, Frame(frame.x - side * 200, frame.y + 120, 70, y_scale=frame.y_scale), plan.colors.base)


def draw_loaf_side(canvas: Canvas, front: Section, profile: Array, crust: ColorRamp) -> None:
    wall = profile[profile[:, 1] > -0.68]
    outline = compute_hull(front.map_points(wall), replace(front, offset=-LOAF_LENGTH).map_points(wall))
    layer = create_layer(canvas, jitter_outline(canvas.rng, outline, amplitude=2), bevel=14)
    layer.add_browning(strength=0.1, scale=50)
    layer.tone -= 0.2 * apply_smoothstep(layer.distance, 60, 0)
    layer.add_pores(scale=4)
    draw_layer(layer, crust, tone=0.18, shadow=20, angle=0.43 * front.side, gloss=0)


def draw_loaf_top(canvas: Canvas, front: Section, profile: Array, plan: CoverPlan) -> None:
    rng, colors, peak_v = canvas.rng, plan.colors, profile[:, 1].min()
    dome = profile[profile[:, 1] < peak_v * 0.62]
    far_end = replace(front, offset=-LOAF_LENGTH - 0.04).map_points(dome * (1, 0.6) + (0, peak_v * 0.25))
    shoulder = replace(front, offset=-LOAF_LENGTH * 0.75).map_points(dome * (1, 1.03))
    outline = jitter_outline(
        rng, compute_hull(front.map_points(dome), shoulder, far_end), amplitude=2.5, harmonic_count=36
    )
    ridge = np.vstack(
        [
            replace(front, offset=offset).map_points(np.array([(-0.08, peak_v * 0.94)]))
            for offset in np.linspace(0.05, -LOAF_LENGTH * 0.9, 9)
        ]
    )
    layer = create_layer(canvas, outline, bevel=60, depth=0.6)
    if plan.variant == "quick_bread":
        crack = create_stroke(rng.normal(ridge, 5), half_width=50, profile=(0.5, 1, 1, 0.9, 0.1))
        layer.add_grooves(jitter_outline(rng, crack, amplitude=5, harmonic_count=60), sigma=2.5, depth=10, tone=0.3)
        layer.height += layer.sample_texture(34) * 3
    layer.add_browning(strength=0.1, scale=50)
    draw_layer(layer, get_crust_color(plan), shadow=9, angle=0.43 * front.side)
    embed_pieces(layer, plan.pieces, coverage=0.07)
    if colors.crumb and plan.variant != "meatloaf":
        draw_streusel(canvas, scale_outline(outline, 0.85), colors.crumb)
    elif icing := colors.frosting or colors.glaze:
        coat = scale_outline(outline, 0.93) - (0, 10)
        layer = draw_glaze(canvas, [coat, *create_drips(rng, compute_front_edge(coat)[8:-8], max_length=95)], icing)
    decorate_ridge(layer, ridge, plan)


def decorate_ridge(layer: Layer, ridge: Array, plan: CoverPlan) -> None:
    """Sprinkle the plan's small garnish over the pixel path ridge, and line it with the first large garnish."""
    x, y = ridge.mean(axis=0)
    top = Frame(x, y + 10, size=170, y_scale=0.55)
    draw_sprinkled_decorations(layer, top, plan)
    for piece in list_large_garnish(plan)[:1]:
        centers = resample_path(ridge[2:], RIDGE_PIECE_COUNT) + (0, 14)
        scale = min(1.25, RIDGE_PIECE_RADIUS / get_piece_radius(piece))
        draw_pieces_at(layer.canvas, centers, piece, scale=scale, y_scale=top.y_scale)


def draw_slice_face(canvas: Canvas, section: Section, profile: Array, plan: CoverPlan) -> None:
    face = draw_crumb_face(canvas, section.map_points(profile), plan)
    if plan.variant == "swirl" and plan.colors.filling:
        path = create_arc(np.linspace(0.02, 0.4, 140), 0, tau * 2.6, count=140) * (1, 1.12) - (0, 0.56)
        swirl = create_ribbon(path, half_width=0.03, profile=(0.4, *canvas.rng.uniform(0.6, 1.4, 16), 0.2))
        draw_marks(canvas, section.map_points(swirl), plan.colors.filling, tone=0.45, clip=face)
    if icing := plan.colors.frosting or plan.colors.glaze:
        crown = profile[profile[:, 1] < profile[:, 1].min() * 0.78]
        draw_glaze(
            canvas,
            create_ribbon(
                section.map_points(crown[np.argsort(crown[:, 0])]), half_width=13, profile=(0.4, 1, 1, 1, 0.4)
            ),
            icing,
        )
