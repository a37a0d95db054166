"""Properties of the plans of generated recipes. derandomize makes every run use the same examples."""

from dataclasses import replace

from hypothesis import given, settings, strategies

from kinspoon.covers.dish_forms import list_dish_forms
from kinspoon.covers.planning import compute_recipe_fingerprint, plan_cover
from kinspoon.covers.planning.catalog import load_catalog
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe
from kinspoon.covers.vocabulary import list_dish_names

FOOD_NAMES = strategies.sampled_from([entry.name for entry in load_catalog()])
DISH_FORM_IDS = strategies.sampled_from([dish_form.id for dish_form in list_dish_forms()])
TITLES = strategies.builds("{} {}".format, FOOD_NAMES, strategies.sampled_from(list_dish_names()))
STEPS = strategies.builds("Slice the {} and serve with {}.".format, FOOD_NAMES, FOOD_NAMES)
QUANTITIES = strategies.none() | strategies.floats(min_value=0, max_value=1e9)
INGREDIENTS = strategies.builds(
    CoverIngredient,
    name=FOOD_NAMES,
    quantity=QUANTITIES,
    unit=strategies.sampled_from([None, "g", "cup", "tsp", "can", "knob"]),
    note=strategies.sampled_from([None, "diced", "sliced", "melted", "to serve", "for garnish"]),
)
DISSOLVED_PRODUCT_NAMES = strategies.builds(
    "{} {}".format,
    strategies.sampled_from(["chicken", "beef", "shrimp", "mushroom", "walnut", "almond", "raspberry", "onion"]),
    strategies.sampled_from(["stock", "broth", "extract", "oil", "vinegar", "flour", "powder"]),
)


@settings(derandomize=True, deadline=None, max_examples=400)
@given(TITLES, strategies.lists(INGREDIENTS, max_size=15), STEPS, strategies.none() | DISH_FORM_IDS)
def test_every_visible_food_comes_from_the_ingredients(title, ingredients, step, dish_form_id):
    plan = plan_cover(CoverRecipe(title, tuple(ingredients), (step,)), dish_form_id)

    listed_names = {line.name for line in ingredients}
    # These have catalog entries of their own: "almond, sliced" and "1 can tomato".
    listed_names |= {f"{line.note} {line.name}" for line in ingredients}
    listed_names |= {f"canned {line.name}" for line in ingredients if line.unit == "can"}
    assert set(plan.visible_ingredients) <= listed_names


@settings(derandomize=True, deadline=None, max_examples=80)
@given(TITLES, DISSOLVED_PRODUCT_NAMES, DISH_FORM_IDS)
def test_dissolved_product_shows_no_food(title, name, dish_form_id):
    plan = plan_cover(CoverRecipe(title, (CoverIngredient(name, 1, "cup"),)), dish_form_id)

    assert plan.visible_ingredients == []


@settings(derandomize=True, deadline=None, max_examples=80)
@given(strategies.text(), strategies.builds(CoverIngredient, strategies.text(), QUANTITIES), DISH_FORM_IDS)
def test_any_text_gives_a_plan_of_the_chosen_form(text, ingredient, dish_form_id):
    assert plan_cover(CoverRecipe(text, (ingredient,), (text,)), dish_form_id).dish_form == dish_form_id


@settings(derandomize=True, deadline=None, max_examples=80)
@given(TITLES, INGREDIENTS, QUANTITIES, strategies.lists(INGREDIENTS, max_size=10))
def test_quantity_edit_keeps_the_fingerprint(title, ingredient, quantity, others):
    before = CoverRecipe(title, (ingredient, *others))
    after = CoverRecipe(title, (replace(ingredient, quantity=quantity), *others))

    assert compute_recipe_fingerprint(before) == compute_recipe_fingerprint(after)
