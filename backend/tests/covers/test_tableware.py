from math import hypot

import numpy as np
import pytest

from kinspoon.covers.composition import compose_cover
from kinspoon.covers.dish_forms import get_dish_form, list_dish_forms
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.painting.geometry import UNIT_SQUARE, Frame
from kinspoon.covers.plan import CoverPlan, Piece
from kinspoon.covers.setting.palette import load_palette
from kinspoon.covers.setting.placement import place_tableware
from kinspoon.covers.setting.tableware import TablewareProp, draw_tableware_prop

APPLE = Piece(ingredient="apple", shape="whole_apple", color="red_apple")
WALNUT = Piece(ingredient="walnut", shape="walnut", color="nut")


def compose_covers(dish_form, whole_ingredients=()):
    variant = get_dish_form(dish_form).variants[0]
    plan = CoverPlan(
        dish_form=dish_form, variant=variant, colors={"base": "cookie"}, whole_ingredients=whole_ingredients
    )
    return [compose_cover(plan, seed) for seed in range(16)]


def list_furnished_covers(dish_form, whole_ingredients=()):
    return [composition for composition in compose_covers(dish_form, whole_ingredients) if composition.tableware]


def test_palette_lists_only_defined_dish_forms():
    listed_ids = {dish_form for group in load_palette().tableware for dish_form in group.dish_forms}

    assert listed_ids <= {dish_form.id for dish_form in list_dish_forms()}


@pytest.mark.parametrize(("dish_form", "expected"), [("loaf", {"teapot", "teacup", "jug"}), ("patties", {"shakers"})])
def test_empty_table_gets_the_tableware_of_its_dish_form(dish_form, expected):
    assert {composition.tableware.tableware for composition in list_furnished_covers(dish_form)} == expected


def test_table_with_two_ingredients_gets_no_tableware():
    assert list_furnished_covers("loaf", (APPLE, WALNUT)) == []


def test_ingredient_stays_clear_of_the_tableware():
    frame_pairs = [
        (composition.tableware.frame, prop.frame)
        for composition in list_furnished_covers("loaf", (APPLE,))
        for prop in composition.ingredients
    ]

    gaps = [hypot(first.x - second.x, first.y - second.y) - first.size - second.size for first, second in frame_pairs]

    assert min(gaps) > 0


def test_full_table_leaves_no_space_for_tableware():
    dish = Frame(WIDTH / 2, HEIGHT / 2, size=560)

    assert place_tableware(dish, [dish.map_points(UNIT_SQUARE)], ingredients=(), horizon_y=0) is None


@pytest.mark.parametrize("y_scale", [0.5, 1])
@pytest.mark.parametrize("tableware", ["teapot", "teacup", "jug", "shakers"])
def test_tableware_draws_inside_its_frame(tableware, y_scale):
    canvas, frame = Canvas(seed=0), Frame(300, 300, size=160, y_scale=y_scale)

    draw_tableware_prop(canvas, TablewareProp(frame, tableware, load_palette().finishes["stoneware"][0]))

    rows, columns = np.nonzero(canvas.pixels.max(axis=2))
    assert (np.hypot(columns - frame.x, rows - frame.y) <= frame.size).mean() > 0.95
