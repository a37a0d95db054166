"""Finds free table space for props. An obstacle is a convex outline in pixels."""

from collections.abc import Sequence
from math import pi, sqrt

import cv2
import numpy as np
from numpy.random import Generator

from kinspoon.covers.layout import VISIBLE_BOTTOM, Layout
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH
from kinspoon.covers.painting.geometry import (
    UNIT_SQUARE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_superellipse,
    scale_outline,
)
from kinspoon.covers.pieces.registry import get_piece_radius
from kinspoon.covers.plan import Piece
from kinspoon.covers.setting.flat_vessels import compute_visible_thickness
from kinspoon.covers.setting.props import IngredientProp, UtensilProp, is_standing_prop
from kinspoon.covers.setting.tableware import SIDE_VIEW_MAX_Y_SCALE
from kinspoon.covers.setting.vessels import VESSEL_SPECIFICATIONS

PROP_GAP = 8
MIN_PROP_RADIUS = 62.0
PREFERRED_PROP_RADIUS_RANGE = (108.0, 150.0)
OBLIQUE_PROP_SCALE = 1.18
# In an oblique view, a prop whose center is above this row appears to float.
OBLIQUE_MIN_PROP_Y = 192
# In an oblique view, a prop overlaps the dish except for this fraction of its radius, which anchors it to the table.
OBLIQUE_CLEAR_FRACTION = 0.5
# Score that a position in an oblique view loses for each pixel that it lies above the center of the dish.
ELEVATION_PENALTY = 0.07
# Fraction of a standing prop's radius that must lie between its center and the horizon.
STANDING_HORIZON_FRACTION = 0.25
MAX_INGREDIENT_PROP_COUNT = 3
# Fraction of a prop's radius that must lie between its center and the canvas edge.
MIN_VISIBLE_FRACTION = 0.82
OBLIQUE_VISIBLE_FRACTION = 1.0
# A table with this many ingredient props needs no tableware to look furnished.
FURNISHED_INGREDIENT_COUNT = 2
TABLEWARE_RADIUS_RANGE = (115.0, 200.0)
TABLEWARE_INGREDIENT_GAP = 90
TABLEWARE_MAX_Y = 420
# Radius of the body of an item of tableware, as a fraction of its half-width.
TABLEWARE_BODY_FRACTION = 0.86
# Standing behind the dish, tableware needs only this fraction clear, and the dish may hide the remainder.
TABLEWARE_OCCLUDED_BODY_FRACTION = 0.56
# Pixels of radius that standing tableware gives up to stand one pixel lower.
TABLEWARE_ELEVATION_PENALTY = 0.3
# Pixels that the center of standing tableware may rise above the horizon while its foot stays on the table.
TABLEWARE_MAX_RISE = 50
# Score that a position loses for each pixel of the prop that a crop would hide.
CROP_PENALTY = 0.4
# Score that a position loses for each pixel of radius that would fit between it and the dish.
DISH_DISTANCE_PENALTY = 0.1
GRID_STEP = 24
FOOD_SHOULDER_EXPONENT = 3.5
UTENSIL_HALF_LENGTH = 255
UTENSIL_HALF_WIDTH = 0.17
UTENSIL_ATTEMPT_COUNT = 60


def create_dish_obstacles(layout: Layout, frame: Frame) -> list[Array]:
    """Return the outlines that the vessel at frame, its handles and its food occupy."""
    specification = VESSEL_SPECIFICATIONS[layout.vessel]
    rim = frame.map_points(create_superellipse(specification.exponent, layout.aspect)[::4])
    depth = compute_visible_thickness(frame, specification.depth * frame.size)
    obstacles = [compute_hull(rim, scale_outline(rim, 0.92) + (0, depth))]
    for side, length in zip((-1, 1), specification.handle_lengths, strict=True):
        if length:
            half_width = 0.15 if length > 0.3 else 0.4
            handle = UNIT_SQUARE * (length / 2, half_width) + (side * (layout.aspect + length / 2), 0)
            obstacles.append(frame.map_points(handle))
    if layout.food_height:
        obstacles.append(create_food_outline(layout, frame, scale_outline(rim, specification.surface_scale)))
    return obstacles


def create_food_outline(layout: Layout, frame: Frame, surface: Array) -> Array:
    """Estimate the silhouette of food that rises from the pixel outline surface of the vessel at frame."""
    rise = max(0, layout.food_height - (frame.y - surface[:, 1].min()))
    # Tall food has squarer shoulders than the surface that it stands on.
    shoulders = create_superellipse(FOOD_SHOULDER_EXPONENT)[::4] * np.ptp(surface, axis=0) / 2
    center = (frame.x + layout.food_top_offset * np.sign(frame.angle), frame.y - rise)
    return compute_hull(surface, shoulders[shoulders[:, 1] <= 0] * (layout.food_top_width, 1) + center)


def compute_clearances(points: Array, obstacles: list[Array]) -> Array:
    """Return the distance from each of points to the nearest obstacle, which is negative inside one."""
    contours = [obstacle.astype(np.float32) for obstacle in obstacles]
    return np.array(
        [
            min(-cv2.pointPolygonTest(contour, point, measureDist=True) for contour in contours)
            for point in points.tolist()
        ]
    )


def create_utensil_outline(frame: Frame) -> Array:
    return frame.map_points(UNIT_SQUARE * (1, UTENSIL_HALF_WIDTH))


def place_utensil(
    rng: Generator, layout: Layout, side: int, obstacles: list[Array], horizon_y: int
) -> UtensilProp | None:
    """Lay the layout's utensil on the left (side -1) or right (side 1), or return None if it does not fit."""
    if layout.utensil is None:
        return None
    for _ in range(UTENSIL_ATTEMPT_COUNT):
        x, y = WIDTH / 2 + side * rng.uniform(380, 530), rng.uniform(520, 740)
        angle = pi / 2 + side * rng.uniform(0, 0.3 if layout.y_scale == 1 else 0.9)
        frame = Frame(x, y, UTENSIL_HALF_LENGTH, angle, sqrt(layout.y_scale))
        axis = frame.map_points(np.linspace((-1, 0), (1, 0), 12))
        head_x, head_y = axis[0]
        margin = UTENSIL_HALF_LENGTH * UTENSIL_HALF_WIDTH
        is_head_visible = margin < head_x < WIDTH - margin and head_y > horizon_y + margin
        if is_head_visible and compute_clearances(axis, obstacles).min() > margin + PROP_GAP:
            return UtensilProp(frame, layout.utensil)
    return None


def create_candidate_points(top: int, bottom: float = HEIGHT) -> Array:
    return np.mgrid[0:WIDTH:GRID_STEP, top : int(bottom) : GRID_STEP].reshape(2, -1).T.astype(float)


def compute_edge_distances(points: Array) -> Array:
    distances: Array = np.minimum(points, (WIDTH, HEIGHT) - points).min(axis=1)
    return distances


def place_tableware(
    dish: Frame, obstacles: list[Array], ingredients: Sequence[IngredientProp], horizon_y: int
) -> Frame | None:
    """Return the largest free space behind the center of dish, or None if it is too small or ingredients suffice."""
    if len(ingredients) >= FURNISHED_INGREDIENT_COUNT:
        return None
    ingredient_outlines = [
        create_arc(prop.frame.size + TABLEWARE_INGREDIENT_GAP, count=24) + (prop.frame.x, prop.frame.y)
        for prop in ingredients
    ]
    min_radius, max_radius = TABLEWARE_RADIUS_RANGE
    top = max(horizon_y - TABLEWARE_MAX_RISE, 0)
    points = create_candidate_points(top, bottom=max(min(dish.y, TABLEWARE_MAX_Y), top + GRID_STEP))
    is_standing = dish.y_scale <= SIDE_VIEW_MAX_Y_SCALE
    clear_fraction = TABLEWARE_OCCLUDED_BODY_FRACTION if is_standing else TABLEWARE_BODY_FRACTION
    radii = np.minimum(
        (compute_clearances(points, obstacles + ingredient_outlines) - PROP_GAP) / clear_fraction,
        compute_edge_distances(points) / TABLEWARE_BODY_FRACTION,
    )
    if radii.max() < min_radius:
        return None
    radii = np.minimum(radii, max_radius)
    index = np.where(radii >= min_radius, radii + is_standing * TABLEWARE_ELEVATION_PENALTY * points[:, 1], 0).argmax()
    x, y = points[index].tolist()
    return Frame(x, y, float(radii[index]), y_scale=dish.y_scale)


def place_ingredients(
    rng: Generator,
    pieces: Sequence[Piece],
    dish: Frame,
    *,
    dish_obstacles: list[Array],
    utensil_obstacles: list[Array],
    horizon_y: int,
) -> tuple[IngredientProp, ...]:
    """Give each of pieces in turn a circle on the table beside dish, as near its preferred radius as space allows."""
    is_oblique = dish.y_scale <= SIDE_VIEW_MAX_Y_SCALE
    clear_fraction, scale = (OBLIQUE_CLEAR_FRACTION, OBLIQUE_PROP_SCALE) if is_oblique else (1, 1)
    visible_fraction = OBLIQUE_VISIBLE_FRACTION if is_oblique else MIN_VISIBLE_FRACTION
    points = create_candidate_points(top=max(horizon_y, OBLIQUE_MIN_PROP_Y) if is_oblique else 0)
    dish_radii = (compute_clearances(points, dish_obstacles) - PROP_GAP) / clear_fraction
    free_radii = np.minimum(dish_radii, compute_edge_distances(points) / visible_fraction)
    if utensil_obstacles:
        free_radii = np.minimum(free_radii, compute_clearances(points, utensil_obstacles) - PROP_GAP)
    penalties = DISH_DISTANCE_PENALTY * dish_radii + is_oblique * ELEVATION_PENALTY * (dish.y - points[:, 1]).clip(0)
    props = []
    for piece in pieces[:MAX_INGREDIENT_PROP_COUNT]:
        is_standing = is_oblique and is_standing_prop(piece)
        radii = np.minimum(free_radii, np.clip(get_piece_radius(piece) * 1.15, *PREFERRED_PROP_RADIUS_RANGE) * scale)
        if horizon_y:
            radii = np.minimum(radii, (points[:, 1] - horizon_y) / (STANDING_HORIZON_FRACTION if is_standing else 1))
        scores = (
            radii - penalties - CROP_PENALTY * compute_cropped_depths(points, radii) + rng.uniform(0, 8, len(points))
        )
        is_large_enough = radii >= MIN_PROP_RADIUS * scale
        if not is_large_enough.any():
            break
        index = np.where(is_large_enough, scores, -np.inf).argmax()
        (x, y), radius = points[index].tolist(), float(radii[index])
        props.append(IngredientProp(Frame(x, y, radius, y_scale=dish.y_scale), piece, is_standing and y > dish.y))
        free_radii = np.minimum(free_radii, np.linalg.norm(points - (x, y), axis=1) - radius - PROP_GAP)
    return tuple(props)


def compute_cropped_depths(points: Array, radii: Array) -> Array:
    """Return how many pixels each circle of radii at points extends beyond the area that every crop shows."""
    visible_radii = np.minimum(compute_edge_distances(points), VISIBLE_BOTTOM - points[:, 1])
    depths: Array = np.maximum(radii - visible_radii, 0)
    return depths
