"""The Compose step: a plan and a seed determine the layout, vessel, background, cloth and props, without pixels."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.registry import list_layouts
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH
from kinspoon.covers.painting.geometry import UNIT_SQUARE, Frame, create_superellipse
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.backgrounds import Cloth, ClothPattern
from kinspoon.covers.setting.palette import (
    Background,
    Finish,
    Option,
    compute_contrast,
    filter_by_contrast,
    load_palette,
)
from kinspoon.covers.setting.placement import (
    create_dish_obstacles,
    create_utensil_outline,
    place_ingredients,
    place_tableware,
    place_utensil,
)
from kinspoon.covers.setting.props import IngredientProp, UtensilProp
from kinspoon.covers.setting.tableware import TablewareProp
from kinspoon.covers.setting.vessels import VESSEL_SPECIFICATIONS

CENTRAL_SQUARE_HALF_WIDTH = HEIGHT / 2
MAX_DISH_OFFSET = 70
MAX_PAIRED_DISH_OFFSET = 210
# A viewpoint at or below this y_scale is low enough to show the wall.
WALL_MAX_Y_SCALE = 0.45
MAX_HORIZON_Y = 400
HORIZON_GAP = 50
# Enough backgrounds for a new seed to change the picture, whatever the color of the food.
MIN_BACKGROUND_COUNT = 4
# The tone offset of the shaded edge of a piece, which is what borders the vessel.
SHADED_TONE = -0.15
# A smaller teapot looks like a toy beside the dish.
MIN_TEAPOT_RADIUS = 150


@dataclass(frozen=True)
class PlacedDish:
    layout: Layout
    vessel_frame: Frame
    finish: Finish


@dataclass(frozen=True)
class Composition:
    # From back to front; the last one is the main dish.
    dishes: tuple[PlacedDish, ...]
    background: Background
    # The row where the table meets the wall, or 0 if no wall shows.
    horizon_y: int
    cloth: Cloth
    utensil: UtensilProp | None
    tableware: TablewareProp | None
    ingredients: tuple[IngredientProp, ...]
    canvas_seed: int


def compose_cover(plan: CoverPlan, seed: int) -> Composition:
    """Compose plan. Consecutive seeds step through the layouts, backgrounds and cloth patterns."""
    plan_hash = int(plan.compute_fingerprint(), 16)
    # Each plan starts each list at its own offset, which keeps similar recipes apart when they share a seed.
    layout_index, background_index, pattern_index = (
        int(offset) + seed for offset in np.random.default_rng(plan_hash).integers(2**16, size=3)
    )
    rng = np.random.default_rng([plan_hash, seed])
    layout = select_option(list_layouts(plan), layout_index)
    background = select_background(plan, background_index)
    # The dish moves away from open_side, which leaves room there for props.
    open_side = int(rng.choice((-1, 1)))
    dishes = place_dishes(rng, plan, layout, background, -open_side)
    horizon_y = compute_horizon_y(layout)
    obstacles = [outline for dish in dishes for outline in create_dish_obstacles(dish.layout, dish.vessel_frame)]
    utensil = place_utensil(rng, layout, open_side, obstacles, horizon_y)
    utensil_obstacles = [create_utensil_outline(utensil.frame)] if utensil else []
    ingredients = place_ingredients(
        rng,
        plan.whole_ingredients,
        dishes[-1].vessel_frame,
        dish_obstacles=obstacles,
        utensil_obstacles=utensil_obstacles,
        horizon_y=horizon_y,
    )
    tableware_frame = place_tableware(dishes[0].vessel_frame, obstacles + utensil_obstacles, ingredients, horizon_y)
    return Composition(
        dishes=dishes,
        background=background,
        horizon_y=horizon_y,
        cloth=Cloth(
            frame=place_cloth(rng, layout, horizon_y),
            pattern=select_option(list(ClothPattern), pattern_index),
            color=background.cloths[rng.integers(len(background.cloths))],
        ),
        utensil=utensil,
        tableware=select_tableware(rng, plan, background, tableware_frame) if tableware_frame else None,
        ingredients=ingredients,
        canvas_seed=plan_hash + seed,
    )


def select_option(options: Sequence[Option], index: int) -> Option:
    return options[index % len(options)]


def compute_food_contrast(plan: CoverPlan, color: ColorRamp) -> float:
    """Return the least contrast between color and the colors on the outside of the dish."""
    outer_colors = (plan.colors.frosting or plan.colors.base, plan.colors.crust)
    return min(compute_contrast(color, outer_color) for outer_color in outer_colors if outer_color)


def select_background(plan: CoverPlan, index: int) -> Background:
    """Return the background at index among those whose table contrasts with the food, with a wall that does too."""
    backgrounds = load_palette().backgrounds
    distinct = filter_by_contrast(
        backgrounds, lambda option: compute_food_contrast(plan, option.table), MIN_BACKGROUND_COUNT
    )
    background = select_option(distinct, index)
    walls = filter_by_contrast(
        [option.wall for option in (background, *backgrounds)],
        lambda wall: min(compute_food_contrast(plan, wall), compute_contrast(background.table, wall)),
    )
    return background.model_copy(update={"wall": walls[0]})


def list_finishes(plan: CoverPlan, layout: Layout, background: Background) -> list[Finish]:
    """Return the finishes of the layout's vessel that contrast with the food, the table and the first side."""
    finishes = load_palette().finishes[VESSEL_SPECIFICATIONS[layout.vessel].material]
    distinct = filter_by_contrast(finishes, lambda finish: compute_food_contrast(plan, finish.body))
    distinct = filter_by_contrast(distinct, lambda finish: compute_contrast(finish.body, background.table))
    if plan.sides:
        return filter_by_contrast(
            distinct, lambda finish: compute_contrast(finish.body, plan.sides[0].color.shift_tone(SHADED_TONE))
        )
    return distinct


def select_tableware(rng: Generator, plan: CoverPlan, background: Background, frame: Frame) -> TablewareProp | None:
    """Return an item for the free space frame, or None if the palette lists none for the plan's dish form."""
    palette = load_palette()
    items = [item for group in palette.tableware if plan.dish_form in group.dish_forms for item in group.items]
    if frame.size < MIN_TEAPOT_RADIUS:
        items = [item for item in items if item != "teapot"]
    if not items:
        return None
    colors_behind = (background.table, background.wall) if frame.y_scale <= WALL_MAX_Y_SCALE else (background.table,)
    finishes = filter_by_contrast(
        palette.finishes["stoneware"],
        lambda finish: min(compute_contrast(finish.body, color) for color in colors_behind),
    )
    return TablewareProp(frame, items[rng.integers(len(items))], finishes[rng.integers(len(finishes))])


def place_dishes(
    rng: Generator, plan: CoverPlan, layout: Layout, background: Background, side: int
) -> tuple[PlacedDish, ...]:
    """Place layout towards the left (side -1) or right (side 1), and its backdrop towards the other side."""

    def place_dish(part: Layout, max_offset: float) -> PlacedDish:
        finishes = list_finishes(plan, part, background)
        return PlacedDish(part, place_vessel(rng, part, max_offset), finishes[rng.integers(len(finishes))])

    if layout.backdrop is None:
        return (place_dish(layout, side * MAX_DISH_OFFSET),)
    return place_dish(layout.backdrop, -side * MAX_PAIRED_DISH_OFFSET), place_dish(
        layout, side * MAX_PAIRED_DISH_OFFSET
    )


def place_vessel(rng: Generator, layout: Layout, max_offset: float) -> Frame:
    """Rotate the vessel and move it by up to the signed max_offset while its food stays in the central square."""
    specification = VESSEL_SPECIFICATIONS[layout.vessel]
    angle = rng.uniform(*(layout.angle_range or specification.angle_range)) * int(rng.choice((-1, 1)))
    frame = Frame(WIDTH / 2, layout.center_y, layout.radius, angle, layout.y_scale)
    surface = frame.map_points(create_superellipse(specification.exponent, layout.aspect) * specification.surface_scale)
    slack = max(0, CENTRAL_SQUARE_HALF_WIDTH - np.ptp(surface[:, 0]) / 2)
    is_centered = layout.vessel is Vessel.NONE
    return frame if is_centered else frame.shift_origin(np.clip(max_offset, -slack, slack), 0)


def compute_horizon_y(layout: Layout) -> int:
    if layout.y_scale > WALL_MAX_Y_SCALE:
        return 0
    back_edge_y = layout.center_y - layout.radius * layout.y_scale
    return int(np.clip(back_edge_y - HORIZON_GAP, 0, MAX_HORIZON_Y))


def place_cloth(rng: Generator, layout: Layout, horizon_y: int) -> Frame:
    """Return the frame of a square cloth that lies partly under the vessel and wholly below the horizon."""
    side = int(rng.choice((-1, 1)))
    angle = side * rng.uniform(0.2, 0.6)
    if layout.y_scale == 1:
        return Frame(WIDTH / 2 + side * rng.uniform(340, 430), HEIGHT / 2 + float(rng.choice((-230, 230))), 340, angle)
    frame = Frame(WIDTH / 2 + side * rng.uniform(180, 380), rng.uniform(660, 740), 450, angle, layout.y_scale)
    overlap = horizon_y + HORIZON_GAP - frame.map_points(UNIT_SQUARE)[:, 1].min()
    return frame.shift_origin(0, max(overlap, 0))
