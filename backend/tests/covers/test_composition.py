from functools import cache
from itertools import combinations, pairwise
from math import hypot

import numpy as np
import pytest

from kinspoon.covers.composition import compose_cover, place_vessel
from kinspoon.covers.dish_forms import get_dish_form, list_dish_forms
from kinspoon.covers.forms.registry import list_layouts
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH
from kinspoon.covers.painting.geometry import UNIT_SQUARE
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.palette import MIN_CONTRAST, compute_contrast
from kinspoon.covers.setting.placement import compute_clearances, create_dish_obstacles, create_utensil_outline
from kinspoon.covers.setting.tableware import SIDE_VIEW_MAX_Y_SCALE
from kinspoon.covers.setting.vessels import compute_surface_frame

WHOLE_INGREDIENTS = (
    Piece(ingredient="apple", shape="whole_apple", color="red_apple"),
    Piece(ingredient="walnut", shape="walnut", color="nut"),
    Piece(ingredient="banana", shape="whole_banana", color="lemon"),
)
FOOD_COLORS = ("icing", "batter", "cookie", "fudge", "tomato_sauce", "herb", "#5E7764", "#B4C0AC")
DISH_FORM_IDS = [dish_form.id for dish_form in list_dish_forms()]


def create_plan(dish_form="drop_cookies", variant="chips", base="cookie"):
    return CoverPlan(dish_form=dish_form, variant=variant, colors={"base": base}, whole_ingredients=WHOLE_INGREDIENTS)


@cache
def compose_every_layout(dish_form_id):
    plan = create_plan(dish_form_id, get_dish_form(dish_form_id).variants[0])
    return [compose_cover(plan, seed) for seed in range(len(list_layouts(plan)))]


def list_obstacles(composition):
    return [outline for dish in composition.dishes for outline in create_dish_obstacles(dish.layout, dish.vessel_frame)]


def list_all_props():
    return [
        (composition.dishes[-1], prop)
        for dish_form_id in DISH_FORM_IDS
        for composition in compose_every_layout(dish_form_id)
        for prop in composition.ingredients
    ]


def is_oblique(prop):
    return prop.frame.y_scale <= SIDE_VIEW_MAX_Y_SCALE


def test_same_seed_places_the_same_props():
    assert compose_cover(create_plan(), 4).ingredients == compose_cover(create_plan(), 4).ingredients


@pytest.mark.parametrize("base", FOOD_COLORS)
def test_next_seed_changes_the_background(base):
    backgrounds = [compose_cover(create_plan(base=base), seed).background for seed in range(6)]
    assert all(previous != current for previous, current in pairwise(backgrounds))


def test_next_seed_changes_the_cloth_pattern():
    patterns = [compose_cover(create_plan(), seed).cloth.pattern for seed in range(6)]
    assert all(previous != current for previous, current in pairwise(patterns))


def test_next_seed_changes_the_vessel():
    vessels = [compose_cover(create_plan(), seed).dishes[-1].layout.vessel for seed in range(6)]
    assert all(previous != current for previous, current in pairwise(vessels))


@pytest.mark.parametrize("dish_form_id", DISH_FORM_IDS)
def test_every_variant_has_several_layouts(dish_form_id):
    layout_counts = {
        variant: len(list_layouts(create_plan(dish_form_id, variant)))
        for variant in get_dish_form(dish_form_id).variants
    }
    assert min(layout_counts.values()) >= 2, layout_counts


def test_twelve_similar_cookies_get_different_settings_from_one_seed():
    compositions = [compose_cover(create_plan(base=f"#DDA0{blue:02X}"), seed=0) for blue in range(70, 82)]
    settings = {
        (composition.background, composition.dishes[-1].layout.vessel, composition.cloth.pattern)
        for composition in compositions
    }
    assert len(settings) >= 10


@pytest.mark.parametrize("base", FOOD_COLORS)
def test_food_contrasts_with_its_vessel_and_table(base):
    plan = create_plan(base=base)
    compositions = [compose_cover(plan, seed) for seed in range(10)]
    colors = [
        color
        for composition in compositions
        for color in (composition.dishes[-1].finish.body, composition.background.table)
    ]
    assert min(compute_contrast(color, plan.colors.base) for color in colors) >= MIN_CONTRAST


@pytest.mark.parametrize("base", ["cookie", "fudge", "tomato_sauce"])
def test_vessel_contrasts_with_the_table(base):
    for seed in range(10):
        composition = compose_cover(create_plan(base=base), seed)
        assert compute_contrast(composition.dishes[-1].finish.body, composition.background.table) >= MIN_CONTRAST


@pytest.mark.parametrize("dish_form_id", DISH_FORM_IDS)
def test_ingredient_props_overlap_the_dish_only_partly_and_only_in_oblique_views(dish_form_id):
    for composition in compose_every_layout(dish_form_id):
        for prop in composition.ingredients:
            clearance = compute_clearances(np.array([(prop.frame.x, prop.frame.y)]), list_obstacles(composition))[0]
            assert clearance >= prop.frame.size * (0.5 if is_oblique(prop) else 1)


def test_oblique_props_stay_out_of_the_top_fifth():
    assert min(prop.frame.y for _, prop in list_all_props() if is_oblique(prop)) > HEIGHT / 5


def test_foreground_props_are_nearer_than_the_dish():
    offsets = [prop.frame.y - dish.vessel_frame.y for dish, prop in list_all_props() if prop.is_in_foreground]
    assert min(offsets) > 0


def test_ingredient_props_stay_clear_of_each_other():
    gaps = [
        hypot(first.frame.x - second.frame.x, first.frame.y - second.frame.y) - first.frame.size - second.frame.size
        for dish_form_id in DISH_FORM_IDS
        for composition in compose_every_layout(dish_form_id)
        for first, second in combinations(composition.ingredients, 2)
    ]
    assert min(gaps) > 0


def test_utensils_stay_clear_of_the_dish():
    clearances = [
        compute_clearances(create_utensil_outline(composition.utensil.frame), list_obstacles(composition)).min()
        for dish_form_id in DISH_FORM_IDS
        for composition in compose_every_layout(dish_form_id)
        if composition.utensil
    ]
    assert min(clearances) > 0


def test_first_whole_ingredient_is_placed_first():
    assert compose_cover(create_plan("covered_pie", "lattice"), seed=0).ingredients[0].piece == WHOLE_INGREDIENTS[0]


@pytest.mark.parametrize("max_offset", [-300, 300])
def test_vessel_offset_keeps_the_food_inside_the_central_square(max_offset):
    layout = Layout(lambda *_: None, Vessel.PLATE)
    surface = compute_surface_frame(
        place_vessel(np.random.default_rng(0), layout, max_offset), layout.vessel, layout.aspect
    )
    assert abs(surface.x - WIDTH / 2) + surface.size == pytest.approx(HEIGHT / 2, abs=1)


def test_cloth_lies_below_the_horizon():
    compositions = [compose_cover(create_plan("muffins", "domed"), seed) for seed in range(12)]
    gaps = [
        composition.cloth.frame.map_points(UNIT_SQUARE)[:, 1].min() - composition.horizon_y
        for composition in compositions
        if composition.horizon_y
    ]
    assert min(gaps) > 0


def test_green_side_is_not_served_on_a_green_plate():
    asparagus = Piece(ingredient="asparagus", shape="spear", color="#5E7764")
    plan = create_plan("fish_fillet", "pink", base="#F58648").model_copy(update={"sides": (asparagus,)})

    plate_colors = [compose_cover(plan, seed).dishes[-1].finish.body for seed in range(20)]

    assert asparagus.color not in plate_colors
