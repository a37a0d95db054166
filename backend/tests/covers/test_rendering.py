from io import BytesIO
from pathlib import Path

import cv2
import numpy as np
import pytest
from PIL import Image

import dev
from dev.render_covers import read_recipes
from kinspoon.covers.composition import compose_cover
from kinspoon.covers.dish_forms import list_dish_forms
from kinspoon.covers.encoding import COVER_SIZE, THUMBNAIL_SIZE, encode_cover
from kinspoon.covers.layout import VISIBLE_BOTTOM
from kinspoon.covers.painting.canvas import HEIGHT, WIDTH, Canvas
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.planning import plan_cover
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe
from kinspoon.covers.rendering import render_cover
from kinspoon.covers.setting.vessels import compute_surface_frame

SAMPLE_RECIPES = read_recipes(Path(dev.__file__).with_name("cover_samples.jsonl"))
SAMPLED_VARIANTS = {(plan.dish_form, plan.variant) for plan in map(plan_cover, SAMPLE_RECIPES)}
UNSAMPLED_VARIANTS = [
    (dish_form.id, variant, variant_index)
    for dish_form in list_dish_forms()
    for variant_index, variant in enumerate(dish_form.variants)
    if (dish_form.id, variant) not in SAMPLED_VARIANTS
]
CENTRAL_COLUMNS = slice((WIDTH - HEIGHT) // 2, (WIDTH + HEIGHT) // 2)
MIN_DISH_COVERAGE = 0.08
MIN_CENTRAL_FRACTION = 0.95
MAX_HIDDEN_FRACTION = 0.04
VEGETABLES = ("carrot", "potato", "onion", "celery", "peas", "corn", "tomato", "zucchini", "mushroom", "leek")
CUTS = ("diced", "sliced", "chopped", "grated", "halved", "cubed", "minced", "shredded", "quartered", "whole")


def draw_dish_mask(plan, seed):
    """Return which pixels the main dish paints on an otherwise black canvas."""
    canvas, dish = Canvas(seed), compose_cover(plan, seed).dishes[-1]
    dish.layout.draw_dish(
        canvas, compute_surface_frame(dish.vessel_frame, dish.layout.vessel, dish.layout.aspect), plan
    )
    return canvas.pixels[..., 0] > 0


def assert_dish_fills_central_square(mask):
    assert mask.mean() >= MIN_DISH_COVERAGE
    assert mask[:, CENTRAL_COLUMNS].sum() / mask.sum() >= MIN_CENTRAL_FRACTION
    assert mask[VISIBLE_BOTTOM:].sum() / mask.sum() <= MAX_HIDDEN_FRACTION


@pytest.fixture(autouse=True)
def disable_opencv_threads():
    cv2.setNumThreads(1)


@pytest.fixture(scope="module")
def cookie_plan():
    return plan_cover(
        CoverRecipe("Chocolate chip cookies", (CoverIngredient("flour"), CoverIngredient("chocolate chips")))
    )


def test_same_plan_and_seed_give_the_same_pixels(cookie_plan):
    assert render_cover(cookie_plan, seed=7).tobytes() == render_cover(cookie_plan, seed=7).tobytes()


def test_next_seed_changes_most_of_the_picture(cookie_plan):
    first, second = (np.asarray(render_cover(cookie_plan, seed), int) for seed in (7, 8))
    assert (np.abs(first - second).max(axis=2) > 16).mean() > 0.6


def test_seed_accepts_64_bits(cookie_plan):
    assert render_cover(cookie_plan, seed=2**64 - 1).size == COVER_SIZE


def test_detailed_painting_fits_the_byte_limits_at_full_size():
    images = encode_cover(render_cover(plan_cover(SAMPLE_RECIPES[0]), seed=0))
    sizes = [Image.open(BytesIO(content)).size for content in (images.image, images.thumbnail)]
    assert sizes == [COVER_SIZE, THUMBNAIL_SIZE]


@pytest.mark.parametrize("recipe", SAMPLE_RECIPES, ids=lambda recipe: recipe.title)
def test_sample_recipe_draws_inside_the_central_square(recipe):
    assert_dish_fills_central_square(draw_dish_mask(plan_cover(recipe), seed=0))


@pytest.mark.parametrize(("dish_form_id", "variant", "seed"), UNSAMPLED_VARIANTS)
def test_variant_draws_from_only_a_base_color(dish_form_id, variant, seed):
    plan = CoverPlan(dish_form=dish_form_id, variant=variant, colors={"base": "batter"})
    assert_dish_fills_central_square(draw_dish_mask(plan, seed))


@pytest.mark.parametrize(
    "recipe",
    [
        pytest.param(CoverRecipe("Sunday special"), id="no ingredients"),
        pytest.param(
            CoverRecipe(
                "Vegetable stew", tuple(CoverIngredient(name, 1, "cup", cut) for name in VEGETABLES for cut in CUTS)
            ),
            id="100 ingredients",
        ),
        pytest.param(CoverRecipe("おばあちゃんの肉じゃが", (CoverIngredient("じゃがいも"),)), id="Japanese title"),
    ],
)
def test_edge_recipe_renders_a_cover(recipe):
    image = render_cover(plan_cover(recipe), seed=0)
    assert (image.mode, image.size) == ("RGB", COVER_SIZE)
