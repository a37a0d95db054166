"""A ring-shaped cake: bundt, tube cake, pull-apart bread or a gelatin mold."""

from math import pi, tau

import cv2
import numpy as np
from numpy.random import Generator

from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep, blur_field
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_ring_points,
    resample_path,
)
from kinspoon.covers.painting.layer import Layer, create_layer
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.shading import draw_layer, draw_shape, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.toppings import draw_coating, draw_dusting, draw_sauce_pool
from kinspoon.covers.pieces.arrangement import draw_pieces_at
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness

FLUTE_COUNT = 14
ANGLE_STEP_COUNT = 252
PROFILE_STEP_COUNT = 44
# Towards the light, in (right, towards the viewer, up) coordinates.
LIGHT = np.array([-0.55, 0.4, 0.73])
# (unit radius, unit elevation, count) of each ring of dough balls, from the bottom.
PULL_APART_RINGS = ((0.82, 0.14, 14), (0.78, 0.38, 14), (0.68, 0.62, 12))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    draw_dish = draw_pull_apart_ring if plan.variant == "pull_apart" else draw_molded_ring
    return [
        Layout(draw_dish, Vessel.CAKE_STAND, radius=470, y_scale=0.44, center_y=550, food_height=420),
        Layout(draw_dish, Vessel.PLATE, radius=500, y_scale=0.6, center_y=550, food_height=430),
        Layout(draw_dish, Vessel.ROUND_BOARD, radius=460, y_scale=0.54, center_y=570, food_height=430),
    ]


def create_ring_mesh(is_fluted: bool) -> Array:
    """Return unit (right, front, up) vertices, indexed by angle and by position along the profile from the hole."""
    radius, elevation = resample_path(
        get_outline("fluted_ring_profile" if is_fluted else "tube_ring_profile"), PROFILE_STEP_COUNT
    ).T
    angles = np.linspace(0, tau, ANGLE_STEP_COUNT + 1)[:, None]
    bulge = (np.abs(np.sin(angles * FLUTE_COUNT / 2)) - 0.7) * (0.1 if is_fluted else 0.004)
    radii = radius + bulge * (radius - 0.4) * 1.7
    return np.stack([radii * np.cos(angles), radii * np.sin(angles), elevation * (1 + bulge)], axis=2)


def rasterize_mesh(layer: Layer, points: Array, depths: Array, values: Array) -> Array:
    """Return the per-vertex values, three to a vertex, at each pixel of the mesh whose vertices lie at points."""
    image = np.zeros((*layer.mask.shape, 3), np.float32)
    corners = np.stack([points[:-1, :-1], points[1:, :-1], points[1:, 1:], points[:-1, 1:]], axis=2)
    quads = np.rint(corners - (layer.left, layer.top)).astype(np.int32).reshape(-1, 4, 2)
    quad_values = values[:-1, :-1].reshape(-1, 3).tolist()
    for index in np.argsort(depths[:-1, :-1], axis=None):
        cv2.fillConvexPoly(image, quads[index], quad_values[index])
    return blur_field(image, sigma=2.4)


def compute_vertex_tones(mesh: Array) -> Array:
    normals = np.cross(np.gradient(mesh, axis=1), np.gradient(mesh, axis=0))
    diffuse = normals @ LIGHT / np.linalg.norm(normals, axis=2)
    hole_shade = apply_smoothstep(np.linspace(0, 1, PROFILE_STEP_COUNT), 0.33, 0.2)
    tones: Array = 0.46 * (diffuse - 0.58) - 0.3 * hole_shade
    return tones


def compute_glaze_margins(rng: Generator) -> Array:
    """Return how far inside the glaze each vertex lies, as a fraction of the profile; negative is bare."""
    angles = np.linspace(0, tau, ANGLE_STEP_COUNT + 1)
    flute_indices = np.rint(angles / tau * FLUTE_COUNT).astype(int) % FLUTE_COUNT
    drips = (
        apply_smoothstep(np.cos(angles * FLUTE_COUNT), -0.5, 1.1) * rng.uniform(0.08, 0.3, FLUTE_COUNT)[flute_indices]
    )
    position = np.linspace(0, 1, PROFILE_STEP_COUNT)
    margins: Array = np.minimum(0.58 + drips[:, None] - position, position - 0.2)
    return margins


def draw_molded_ring(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors, mesh = plan.colors, create_ring_mesh(is_fluted=plan.variant != "tube")
    rise = compute_visible_thickness(frame, frame.size)
    points = frame.map_points(mesh[..., :2]) - mesh[..., 2:] * (0, rise)
    bounds = create_layer(canvas, compute_hull(points.reshape(-1, 2)), bevel=0)
    values = np.dstack([np.ones(mesh.shape[:2]), compute_vertex_tones(mesh), compute_glaze_margins(canvas.rng)])
    coverage, tones, glaze_margins = cv2.split(
        rasterize_mesh(bounds, points, mesh[..., 1] + mesh[..., 2] * frame.y_scale, values)
    )
    layer = bounds.create_sublayer(apply_smoothstep(coverage, 0.4, 0.6), bevel=14, depth=0.5)
    layer.tone += tones
    cast_shadow(create_layer(canvas, frame.map_points(create_arc(0.97)), bevel=0), length=18)
    if plan.variant == "gelatin":
        draw_layer(layer, colors.base.replace_finish(gloss=1), brush=0.015)
        draw_wash(layer, IVORY, apply_smoothstep(tones, 0.165, 0.185) * 0.7, tone=0.9)
    else:
        layer.add_pores(scale=4.5, strength=0.16)
        draw_layer(
            layer, apply_browning(colors.base, weight=0.9).replace_finish(gloss=0, bump_slope=0.08), angle=pi / 2
        )
    embed_pieces(layer, plan.pieces, coverage=0.04, scale=0.85)
    if icing := colors.glaze or colors.frosting:
        glaze = layer.create_sublayer(
            layer.mask * apply_smoothstep(blur_field(glaze_margins, sigma=4), -0.002, 0.002), bevel=10, depth=0.7
        )
        glaze.tone += tones * 0.8
        draw_layer(glaze, icing.replace_finish(gloss=0.6), shadow=3, ink=0.35, brush=0.015)
    elif colors.dusting:
        draw_dusting(layer, colors.dusting, density=apply_smoothstep(glaze_margins, -0.08, 0.16) * 0.62)
    garnish_crest(canvas, frame.shift_origin(0, -rise * 0.8), plan)


def garnish_crest(canvas: Canvas, crest: Frame, plan: CoverPlan) -> None:
    for piece in plan.garnish[:2]:
        count = 60 if is_particle(piece) else 8
        centers = create_ring_points(count, start=canvas.rng.uniform(0, tau)) * canvas.rng.uniform(
            0.48, 0.66, (count, 1)
        )
        draw_pieces_at(
            canvas, crest.map_points(centers), piece, scale=min(1, 48 / get_piece_radius(piece)), y_scale=crest.y_scale
        )


def draw_pull_apart_ring(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    rng, glaze = canvas.rng, plan.colors.glaze
    dough = apply_browning(plan.colors.base, weight=1).replace_finish(gloss=0.9, bump_slope=0.06)
    if glaze:
        draw_sauce_pool(canvas, frame.create_child(v=0.06), glaze)
    for radius, elevation, count in PULL_APART_RINGS:
        if elevation > PULL_APART_RINGS[0][1]:
            cast_shadow(
                create_layer(
                    canvas, frame.shift_origin(0, -elevation * frame.size * 0.8).map_points(create_arc(0.6)), bevel=0
                ),
                length=10,
                strength=0.6,
            )
        tier = frame.shift_origin(0, -elevation * frame.size * 0.9)
        for x, y in sort_back_to_front(
            tier.map_points(rng.normal(create_ring_points(count, radius, rng.uniform(0, 1)), 0.02))
        ):
            outline = Frame(x, y, frame.size * rng.uniform(0.18, 0.21), y_scale=0.88).map_points(
                create_blob(rng, jitter=0.04)
            )
            ball = draw_shape(canvas, outline, dough, depth=0.8, tone=rng.normal(0.12, 0.06), shadow=9)
            if glaze:
                draw_coating(ball, glaze.shift_tone(-0.15))
    garnish_crest(canvas, tier, plan)
