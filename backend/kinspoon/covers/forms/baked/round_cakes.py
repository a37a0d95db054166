"""A cylinder of strata with a wedge removed, and that wedge on its own."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import partial
from math import cos, pi, sin, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.arrangements import create_serving_layout, draw_crumbs
from kinspoon.covers.forms.baked.finishes import (
    apply_browning,
    compute_coat_tone,
    create_drips,
    decorate_with_cluster,
    draw_glaze,
    draw_sprinkled_decorations,
    list_large_garnish,
)
from kinspoon.covers.forms.baked.strata import Stratum, Texture, draw_cut_face, draw_top_surface
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, create_arc, create_ribbon, jitter_outline
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import extrude_edge
from kinspoon.covers.painting.toppings import draw_rosette
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

# Angles in radians; pi / 2 faces the viewer.
CUT_SECTOR = (0.85, 1.95)
SLICE_SECTOR = (-0.4, 0.42)


@dataclass(frozen=True)
class RoundCake:
    strata: Sequence[Stratum]
    # In units of the radius.
    height: float
    # Frosting on the outer wall; without it the wall shows the strata.
    coating: ColorRamp | None = None
    drip: ColorRamp | None = None
    piping: ColorRamp | None = None


def list_round_cake_layouts(cake: RoundCake) -> list[Layout]:
    draw_whole = partial(draw_decorated_cake, cake=cake)
    rise = cake.height * 350
    stand = Layout(
        draw_whole, Vessel.CAKE_STAND, radius=465, y_scale=0.4, center_y=415 + rise * 0.62, food_height=rise + 200
    )
    plate = Layout(
        draw_whole, Vessel.PLATE, radius=480, y_scale=0.52, center_y=445 + rise * 0.5, food_height=rise + 230
    )
    backdrop = Layout(
        draw_whole, Vessel.PLATE, radius=305, y_scale=0.5, center_y=200 + rise * 0.52, food_height=rise * 0.7 + 150
    )
    return [stand, plate, create_serving_layout(partial(draw_decorated_slice, cake=cake), backdrop)]


def create_sector(start: float, end: float, radius: float = 1.0) -> Array:
    return np.vstack([[(0, 0)], create_arc(radius, start, end)])


def create_remainder(radius: float = 1.0) -> Array:
    """Return the unit disc, scaled by radius, without CUT_SECTOR."""
    return create_sector(CUT_SECTOR[1], CUT_SECTOR[0] + tau, radius)


def create_rim_points(count: int, radius: float) -> Array:
    """Return count evenly spaced points at the unit radius that avoid CUT_SECTOR."""
    margin = 0.2
    return create_arc(radius, CUT_SECTOR[1] + margin, CUT_SECTOR[0] + tau - margin, count)


def draw_radial_face(canvas: Canvas, top: Frame, angle: float, height: float, strata: Sequence[Stratum]) -> None:
    ends = top.map_points([(0, 0), (cos(angle), sin(angle))])
    left, right = ends[np.argsort(ends[:, 0])]
    draw_cut_face(canvas, np.linspace(left, right, 60), height, strata)


def draw_cake_wall(canvas: Canvas, top: Frame, angles: tuple[float, float], height: float, cake: RoundCake) -> Array:
    """Draw the outer wall between angles, listed from left to right, and return its upper edge."""
    edge = top.map_points(create_arc(1, *angles, count=80))
    if cake.coating is None:
        baked = [
            replace(stratum, color=apply_browning(stratum.color, weight=0.9))
            if stratum.texture is Texture.CRUMB
            else stratum
            for stratum in cake.strata
        ]
        draw_cut_face(canvas, edge, height, baked)
        return edge
    rng = canvas.rng
    outline = jitter_outline(rng, extrude_edge(edge, start=-2, end=height), amplitude=1.6)
    wall = create_layer(canvas, [outline - (7, 0), outline + (7, 0)], bevel=9)
    knife_marks = [
        create_ribbon(
            top.map_points(create_arc(1, angle - 0.5, angle + 0.5, count=30)) + (0, height * rng.random()),
            rng.uniform(4, 11),
        )
        for angle in rng.uniform(min(angles), max(angles), 16)
    ]
    wall.add_grooves(knife_marks, sigma=3.5, depth=5, tone=0.04)
    wall.tone -= 0.1 * wall.compute_coordinates(top)[0]
    draw_layer(
        wall,
        cake.coating.replace_finish(gloss=0),
        tone=compute_coat_tone(cake.coating) - 0.06,
        angle=0,
        ink=0.45,
        brush=0.03,
    )
    return edge


def draw_cut_cake(canvas: Canvas, base: Frame, cake: RoundCake) -> tuple[Layer, Frame]:
    """Draw cake on the unit disc of base; return its top's layer and frame."""
    height = compute_visible_thickness(base, cake.height * base.size)
    top = base.shift_origin(0, -height)
    cast_shadow(create_layer(canvas, base.map_points(create_remainder()), bevel=0), length=min(16, height / 8))
    for angle in CUT_SECTOR:
        draw_radial_face(canvas, top, angle, height, cake.strata)
    edges = [draw_cake_wall(canvas, top, angles, height, cake) for angles in ((pi, CUT_SECTOR[1]), (CUT_SECTOR[0], 0))]
    outline = top.map_points(create_remainder(radius=1.012))
    if cake.drip is None:
        return draw_top_surface(canvas, outline, top, cake.strata[0]), top
    drips = [
        drip for edge in edges for drip in create_drips(canvas.rng, edge[8:-8], min(height * 0.7, 140), spacing=42)
    ]
    return draw_glaze(canvas, [outline, *drips], cake.drip), top


def draw_decorated_cake(canvas: Canvas, frame: Frame, plan: CoverPlan, cake: RoundCake) -> None:
    draw_crumbs(canvas, frame.create_child(u=0.1, v=0.62, scale=0.26), cake.strata[-1].color)
    layer, top = draw_cut_cake(canvas, frame, cake)
    decorate_cut_top(layer, top, plan, cake.piping)


def decorate_cut_top(layer: Layer, top: Frame, plan: CoverPlan, piping: ColorRamp | None) -> None:
    """Sprinkle the plan's small garnish on layer, and ring its rim with rosettes of piping and the large garnish."""
    canvas, scale = layer.canvas, top.size / 330
    with canvas.clip_painting(top.map_points(create_remainder(radius=1.1))):
        draw_sprinkled_decorations(layer, top.create_child(scale=0.9), plan)
    if piping:
        for x, y in sort_back_to_front(top.map_points(create_rim_points(count=11, radius=0.85))):
            draw_rosette(canvas, Frame(x, y, 46 * scale), piping)
    if placed := list_large_garnish(plan):
        centers = top.map_points(
            create_rim_points(count=8, radius=0.48) if piping else create_rim_points(count=13, radius=0.74)
        )
        for index in np.argsort(centers[:, 1]):
            piece = placed[index % len(placed)]
            piece_scale = scale * float(np.clip(42 / get_piece_radius(piece), 0.7, 1.4))
            draw_pieces_at(canvas, centers[index][None] - (0, 12), piece, scale=piece_scale, y_scale=top.y_scale)


def draw_cake_slice(canvas: Canvas, frame: Frame, cake: RoundCake) -> tuple[Layer, Frame]:
    """Draw one wedge across the unit disc of frame; return its top's layer and the frame centered on its tip."""
    base = frame.create_child(u=-0.9, v=0.12, scale=1.7)
    height = frame.size * (0.28 + 0.66 * cake.height)
    tip = base.shift_origin(0, -height)
    wedge = create_sector(*SLICE_SECTOR)
    draw_crumbs(canvas, frame.create_child(u=-0.35, v=0.68, scale=0.24), cake.strata[-1].color)
    cast_shadow(create_layer(canvas, base.map_points(wedge), bevel=0), length=16)
    draw_radial_face(canvas, tip, SLICE_SECTOR[1], height, cake.strata)
    edge = draw_cake_wall(canvas, tip, (SLICE_SECTOR[1], 0), height, cake)
    if cake.drip is None:
        return draw_top_surface(canvas, tip.map_points(wedge), tip, cake.strata[0]), tip
    drips = create_drips(canvas.rng, np.linspace((tip.x, tip.y), edge[0], 60), height * 0.35, spacing=110)
    return draw_glaze(canvas, [tip.map_points(wedge), *drips], cake.drip), tip


def draw_decorated_slice(canvas: Canvas, frame: Frame, plan: CoverPlan, cake: RoundCake) -> None:
    layer, tip = draw_cake_slice(canvas, frame, cake)
    if cake.piping:
        for angle in (-0.26, 0, 0.26):
            draw_rosette(canvas, tip.create_child(angle=angle).create_child(u=0.87, scale=0.11), cake.piping)
    decorate_with_cluster(layer, tip.create_child(u=0.57, scale=0.22), plan)
